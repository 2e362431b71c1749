specialty: paediatrics
difficulty: 3
premium: true
title:
  en: A baby who won’t settle
  fr: Un bébé inconsolable
summary:
  en: A baby has been crying and vomiting since this morning, a week after his sister’s stomach bug. He has just dozed off in his mother’s arms.
  fr: Un nourrisson pleure et vomit depuis ce matin, une semaine après la gastro de sa sœur. Il vient de s’assoupir dans les bras de sa mère.
patient_summary:
  en: Boy, 9 months
  fr: Garçon, 9 mois
setting:
  en: Local emergency department
  fr: Urgences de proximité
age_group: infant
vital_signs:
  heart_rate: 156
  systolic_pressure: 94
  diastolic_pressure: 56
  respiratory_rate: 34
  oxygen_saturation: 99
  temperature: 37.4
cost_budget: 6
expert_summary:
  en: "A 9-month-old has had eight hours of sudden bouts of screaming with pallor, vomits, refuses his bottle and is unusually quiet in between. One soft stool and a sister who was ill do not make this gastroenteritis: this history is intussusception until an ultrasound says otherwise, even when the baby looks peaceful. The mass and the trace of blood support it, but their absence would not have changed the plan. With no shock, peritonitis or perforation, the treatment is an image-guided enema rather than surgery. He is kept fasted, given fluids and analgesia, and transferred at once to a centre with a paediatric radiologist, surgeon and anaesthetist."
  fr: "Nourrisson de 9 mois présentant depuis huit heures des accès brutaux de cris avec pâleur, des vomissements, un refus du biberon et une apathie entre les crises. Une selle molle et une sœur malade ne font pas une gastro-entérite : c’est une invagination jusqu’à preuve échographique du contraire, même si l’enfant paraît paisible. Le boudin et la trace de sang la confortent, mais leur absence n’aurait rien changé. Sans choc, péritonite ni perforation, le traitement est le lavement sous contrôle d’imagerie, et non la chirurgie. À jeun, perfusé et soulagé, il est transféré sans délai vers un centre disposant d’un radiologue, d’un chirurgien et d’un anesthésiste pédiatriques."
source_citation: Hwang et al. Current diagnosis and image-guided reduction for intussusception in children. Clin Exp Pediatr 2023;66(1) (abstract).
related_sheets:
  - intussusception
  - gastroenteritis-in-children
similar_cases:
  - a-baby-who-keeps-vomiting
  - belly-pain-since-last-night
history:
  prompt:
    en: He’s been crying so much today, and of course now we’re here he’s gone quiet. Maybe I’ve come for nothing.
    fr: Il a tellement pleuré aujourd’hui, et évidemment, maintenant qu’on est là, il est tout calme. Je suis peut-être venue pour rien.
  default_topics:
    - greeting
    - additional_concerns
    - prior_workup
    - chills
    - palpable_masses
    - bleeding_bruising
    - dyspnea
    - orthopnea
    - cough
    - sputum
    - hemoptysis
    - wheeze
    - leg_swelling
    - neck_symptoms
    - photophobia
    - hematemesis
    - bloating
    - jaundice
    - hematuria
    - genital_symptoms
    - joint_symptoms
    - past_medical_history
    - past_surgical_history
    - hospitalizations
    - hypertension_history
    - diabetes_history
    - cardiovascular_history
    - respiratory_history
    - thrombosis_risk
    - anticoagulant_nsaid_use
    - allergies
    - family_history
    - travel
    - environmental_exposure
  options:
    - id: patient-name
      topic: patient_name
      reply:
        en: His name is Sacha Benali. I’m Nadia, his mum.
        fr: Il s’appelle Sacha Benali. Je suis Nadia, sa maman.
    - id: patient-age
      topic: patient_age
      keywords:
        en:
          - your-son how-old|age
        fr:
          - votre-fils âge
      reply:
        en: He’s 9 months old.
        fr: Il a 9 mois.
    - id: general-wellbeing
      topic: general_wellbeing
      keywords:
        en:
          - "~how-is-your-son|how-is-your-baby"
        fr:
          - comment-va-votre-fils
      reply:
        en: He’s quiet right now, but he isn’t himself at all.
        fr: Là, il est calme, mais je ne le reconnais pas.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: He’s been screaming on and off since this morning, and he’s been sick.
        fr: Il hurle par moments depuis ce matin, et il a vomi.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: I thought it was his teeth, or his sister’s bug. But I’ve never heard him cry like that.
        fr: J’ai pensé aux dents, ou à la gastro de sa sœur. Mais je ne l’ai jamais entendu pleurer comme ça.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: It started at nine this morning, so about eight hours ago.
        fr: Ça a commencé à neuf heures ce matin, il y a donc environ huit heures.
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It came out of nowhere. One moment he was laughing, the next he was screaming.
        fr: C’est arrivé d’un seul coup. Il riait et, l’instant d’après, il hurlait.
      key: true
      explanation:
        en: A parent who can name the minute it began is describing a mechanical event. Infections start more gradually.
        fr: Un parent capable de dater le début à la minute décrit un accident mécanique. Une infection s’installe plus progressivement.
    - id: onset-context
      topic: onset_context
      reply:
        en: He was playing on his mat, right in front of me.
        fr: Il jouait sur son tapis, juste devant moi.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: The screaming attacks are getting closer together, and he’s more worn out after each one.
        fr: Les crises se rapprochent, et il est un peu plus épuisé après chacune.
    - id: symptom-pattern
      topic: symptom_pattern
      keywords:
        en:
          - draw his legs up
          - pull his legs up
          - knees up
          - cry|scream all-the-time|constantly
        fr:
          - replie les jambes
          - remonte les jambes
          - intervalle libre
          - pleure|hurle tout-le-temps|sans-arrêt
          - "~crises"
      reply:
        en: It comes in attacks, every fifteen or twenty minutes. He screams for two or three minutes, goes white and pulls his legs up, then it stops dead.
        fr: Ça vient par crises, toutes les quinze ou vingt minutes. Il hurle deux ou trois minutes, devient tout blanc, replie les jambes, puis ça s’arrête net.
      key: true
      explanation:
        en: Regular bouts with pallor, separated by calm, are waves of peristalsis against an obstacle. This alone justifies an ultrasound.
        fr: Des accès réguliers avec pâleur, séparés d’intervalles libres, traduisent un péristaltisme qui lutte contre un obstacle. Cela suffit à demander une échographie.
    - id: previous-episodes
      topic: previous_episodes
      reply:
        en: He’s never done this before. He didn’t even have colic as a newborn.
        fr: Il n’a jamais fait ça. Il n’a même pas eu de coliques tout petit.
    - id: pain-presence
      topic: pain_presence
      keywords:
        en:
          - your-son in-pain
        fr:
          - votre-fils a-mal|a-t-il-mal -où|dormi|cœur|ventre|tête|gorge|oreilles|dos|jambes
      reply:
        en: I’m sure he’s in pain when he screams. In between, he doesn’t seem to be.
        fr: Pendant les crises, je suis sûre qu’il a mal. Entre deux, on dirait que non.
    - id: pain-location
      topic: pain_location
      reply:
        en: I think it’s his tummy, from the way he curls up.
        fr: Je pense que c’est le ventre, vu comme il se recroqueville.
    - id: pain-character
      topic: pain_character
      reply:
        en: It looks like terrible cramps. His scream is really piercing.
        fr: On dirait des crampes terribles. Son cri est vraiment perçant.
    - id: pain-radiation
      topic: pain_radiation
      reply:
        en: I can’t tell whether it hurts anywhere else.
        fr: Je ne saurais pas dire s’il a mal ailleurs.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: It’s the worst I’ve ever seen him, far worse than his injections.
        fr: Je ne l’ai jamais vu souffrir autant, c’est bien pire que pour les vaccins.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: Nothing seems to set it off. It even wakes him up.
        fr: Rien ne semble déclencher les crises. Elles le réveillent même.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: Nothing works, not cuddles or his dummy. It just stops by itself.
        fr: Rien n’y fait, ni les bras ni la tétine. Ça s’arrête tout seul.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I gave him paracetamol at ten, and it made no difference.
        fr: Je lui ai donné du paracétamol à dix heures, sans aucun effet.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: He’s been sick, he won’t feed and he looks pale to me.
        fr: Il a vomi, il ne veut rien boire et je le trouve pâle.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: He hasn’t played or crawled since lunchtime.
        fr: Depuis midi, il ne joue plus et ne se déplace plus.
    - id: trauma
      topic: trauma
      reply:
        en: He hasn’t fallen or had a knock. He’s been with me since yesterday.
        fr: Il n’est pas tombé et ne s’est pas cogné. Il est avec moi depuis hier.
    - id: fever
      topic: fever
      reply:
        en: I’ve checked twice, and he was 37.2 and then 37.4.
        fr: "J’ai vérifié deux fois : 37,2 puis 37,4."
      key: true
      explanation:
        en: Vomiting and lethargy without fever should turn you from infection towards a surgical, neurological or toxic cause.
        fr: Des vomissements et une apathie sans fièvre doivent faire chercher une cause chirurgicale, neurologique ou toxique plutôt qu’infectieuse.
    - id: sweats
      topic: sweats
      reply:
        en: He goes clammy when he screams.
        fr: Il devient moite pendant les crises.
    - id: fatigue
      topic: fatigue
      reply:
        en: He’s exhausted. He just lies against me.
        fr: Il est épuisé. Il reste affalé contre moi.
    - id: weight-change
      topic: weight_change
      reply:
        en: He’s been gaining steadily. He was 9 kilos last week.
        fr: Il grossit régulièrement. Il faisait 9 kilos la semaine dernière.
    - id: weight-height
      topic: weight_height
      reply:
        en: He was 9 kilos and 72 centimetres last week.
        fr: Il faisait 9 kilos et 72 centimètres la semaine dernière.
    - id: appetite
      topic: appetite
      keywords:
        en:
          - your-son eat
        fr:
          - votre-fils mange
      reply:
        en: He’s refused everything since this morning, and he normally loves his food.
        fr: Il refuse tout depuis ce matin, lui qui est si gourmand.
    - id: thirst-fluid-intake
      topic: thirst_fluid_intake
      reply:
        en: He won’t even take water.
        fr: Il ne veut même pas d’eau.
    - id: sleep
      topic: sleep
      reply:
        en: He slept well last night. Today he drops off after each screaming attack, until the next one wakes him.
        fr: Il a bien dormi cette nuit. Aujourd’hui, il s’endort après chaque crise, jusqu’à ce que la suivante le réveille.
    - id: skin-symptoms
      topic: skin_symptoms
      reply:
        en: He goes as white as a sheet when he screams. I haven’t seen any spots or bruises.
        fr: Il devient blanc comme un linge quand il hurle. Je n’ai vu ni boutons ni bleus.
    - id: nasal-symptoms
      topic: nasal_symptoms
      reply:
        en: He had a cold last week, but it’s cleared up.
        fr: Il a eu un rhume la semaine dernière, mais c’est fini.
    - id: headache
      topic: headache
      reply:
        en: He can’t tell me, but he doesn’t mind me touching his head.
        fr: Il ne peut pas me le dire, mais il me laisse lui toucher la tête.
    - id: limb-weakness
      topic: limb_weakness
      reply:
        en: He’s a bit floppy after screaming, but he moves both arms and both legs.
        fr: Il est un peu mou après les crises, mais il bouge bien les bras et les jambes.
    - id: syncope
      topic: syncope
      reply:
        en: He goes very pale and then limp, but he hasn’t passed out.
        fr: Il devient tout pâle, puis tout mou, mais il n’a pas perdu connaissance.
    - id: dizziness
      topic: dizziness
      reply:
        en: I couldn’t say. He’s too little to tell me.
        fr: Je ne saurais pas dire, il est trop petit pour l’exprimer.
    - id: speech-difficulty
      topic: speech_difficulty
      reply:
        en: He usually babbles all day. This afternoon he’s hardly made a sound, except to cry.
        fr: D’habitude, il babille toute la journée. Cet après-midi, on ne l’entend que pour pleurer.
    - id: seizures
      topic: seizures
      reply:
        en: He doesn’t jerk or roll his eyes. He looks at me while he’s screaming.
        fr: Il n’a pas de secousses et ses yeux ne se révulsent pas. Il me regarde pendant qu’il hurle.
    - id: confusion-memory
      topic: confusion_memory
      reply:
        en: He’s unusually sleepy between the screaming attacks, though he wakes when I talk to him.
        fr: Il est anormalement endormi entre les crises, même s’il se réveille quand je lui parle.
    - id: gait-balance
      topic: gait_balance
      reply:
        en: He isn’t walking yet, and today he doesn’t want to crawl.
        fr: Il ne marche pas encore et, aujourd’hui, il ne veut pas faire de quatre-pattes.
    - id: abdominal-pain
      topic: abdominal_pain
      reply:
        en: I think his tummy hurts. He pulls his knees right up when he screams.
        fr: Je crois qu’il a mal au ventre. Il remonte les genoux quand il hurle.
    - id: nausea-vomiting
      topic: nausea_vomiting
      keywords:
        en:
          - green vomit
          - bile
          - bilious
        fr:
          - vomi vert
          - bile
          - bilieux
      reply:
        en: He’s been sick four times, just after screaming. It was milk, then clear liquid, but not green.
        fr: Il a vomi quatre fois, juste après les crises. C’était du lait, puis du liquide clair, mais pas vert.
      key: true
      explanation:
        en: Early vomiting is a reflex to traction on the mesentery. Do not wait for it to turn green, which means established obstruction.
        fr: Les vomissements précoces sont réflexes, par traction du mésentère. Il ne faut pas attendre qu’ils deviennent verts, signe d’occlusion constituée.
    - id: bowel-habit
      topic: bowel_habit
      reply:
        en: He did one soft poo just after it began, and nothing since.
        fr: Il a fait une selle molle juste après le début, et plus rien depuis.
      key: true
      explanation:
        en: One soft stool is the bowel emptying below the obstacle, not diarrhoea. Without diarrhoea, do not call it gastroenteritis.
        fr: Une selle molle unique correspond à la vidange de l’intestin d’aval, pas à une diarrhée. Sans diarrhée, on ne parle pas de gastro-entérite.
    - id: blood-in-stool
      topic: blood_in_stool
      keywords:
        en:
          - blood in nappy
          - blood in diaper
          - redcurrant jelly
        fr:
          - sang dans la couche
          - gelée de groseille
      reply:
        en: I didn’t see any blood this morning. I haven’t looked in his nappy for a couple of hours.
        fr: Je n’ai pas vu de sang ce matin. Je n’ai pas regardé sa couche depuis deux bonnes heures.
      key: true
      explanation:
        en: You must ask, then look for yourself. Bleeding is a late sign, and its absence is no reassurance.
        fr: Il faut poser la question, puis vérifier soi-même. Les rectorragies sont tardives, et leur absence ne rassure pas.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: His last full bottle was at seven this morning. He’s had nothing new to eat.
        fr: Son dernier vrai biberon remonte à sept heures ce matin. Il n’a rien mangé de nouveau.
    - id: urinary-symptoms
      topic: urinary_symptoms
      reply:
        en: He’s weeing a bit less today. It doesn’t smell odd.
        fr: Il fait un peu moins pipi aujourd’hui. Il n’y a pas d’odeur particulière.
    - id: incontinence
      topic: incontinence
      reply:
        en: He’s still in nappies.
        fr: Il porte encore des couches.
    - id: screening-history
      topic: screening_history
      reply:
        en: His newborn tests and all his check-ups were normal.
        fr: Les tests à la naissance et toutes ses visites étaient normaux.
    - id: birth-history
      topic: birth_history
      reply:
        en: He was born at full term, weighing 3.5 kilos. Everything went well.
        fr: Il est né à terme, à 3,5 kilos. Tout s’est bien passé.
    - id: child-feeding
      topic: child_feeding
      keywords:
        en:
          - drinking
        fr:
          - boit
          - boire
      reply:
        en: He turns his head away from the bottle. He’s taken nothing since seven this morning.
        fr: Il détourne la tête devant le biberon. Il n’a rien pris depuis sept heures ce matin.
      key: true
      explanation:
        en: A baby who is losing fluid through gastroenteritis is thirsty. Flat refusal of the bottle suggests an obstruction.
        fr: Un nourrisson qui se déshydrate sur une gastro-entérite a soif. Un refus net du biberon évoque un obstacle.
    - id: growth-development
      topic: growth_development
      reply:
        en: He’s growing well. He sits on his own and has just started crawling.
        fr: Il grandit bien. Il tient assis tout seul et commence le quatre-pattes.
    - id: child-behavior
      topic: child_behavior
      keywords:
        en:
          - between episodes
          - between the fits
          - between attacks
        fr:
          - entre les crises
          - entre les épisodes
      reply:
        en: At first he played between the screaming attacks. Now he just lies there, limp and far too quiet.
        fr: Au début, il rejouait entre les crises de hurlements. Maintenant, il reste tout mou, beaucoup trop sage.
      key: true
      explanation:
        en: His calm is lethargy, not recovery. It is a classic sign of intussusception, and is easily taken for tiredness.
        fr: Son calme est une léthargie, pas une amélioration. C’est un signe classique d’invagination, facilement pris pour de la fatigue.
    - id: infant-urine-output
      topic: infant_urine_output
      reply:
        en: He’s had two wet nappies today. The second was quite light.
        fr: Il a mouillé deux couches aujourd’hui. La deuxième était assez légère.
    - id: mood
      topic: mood
      reply:
        en: He’s normally such a happy baby. I haven’t had a smile since lunchtime.
        fr: C’est un bébé très gai d’habitude. Je n’ai pas eu un sourire depuis midi.
    - id: anhedonia
      topic: anhedonia
      reply:
        en: He won’t even look at his toys this afternoon.
        fr: Cet après-midi, il ne regarde même plus ses jouets.
    - id: abuse-safety
      topic: abuse_safety
      reply:
        en: Nobody has shaken or hurt him. I understand that you have to ask.
        fr: Personne ne l’a secoué ni ne lui a fait de mal. Je comprends que vous posiez la question.
    - id: medications
      topic: medications
      reply:
        en: He only has his vitamin D drops.
        fr: Il prend seulement ses gouttes de vitamine D.
    - id: medication-adherence
      topic: medication_adherence
      reply:
        en: He gets his vitamin D every morning.
        fr: Il a sa vitamine D tous les matins.
    - id: vaccinations
      topic: vaccinations
      reply:
        en: He’s up to date. His last rotavirus dose was five months ago.
        fr: Il est à jour. Sa dernière dose contre le rotavirus remonte à cinq mois.
    - id: smoking
      topic: smoking
      reply:
        en: Nobody smokes around him.
        fr: Personne ne fume autour de lui.
    - id: alcohol
      topic: alcohol
      reply:
        en: He can’t have got hold of any alcohol.
        fr: Il n’a pas pu toucher à de l’alcool.
    - id: recreational-drugs
      topic: recreational_drugs
      reply:
        en: There’s no cannabis or anything like that at home.
        fr: Il n’y a ni cannabis ni rien de ce genre à la maison.
    - id: ingestion
      keywords:
        en:
          - swallowed something
          - swallowed anything
          - foreign body
          - battery
          - magnet
          - poisoning
        fr:
          - avalé quelque chose
          - avalé un objet
          - corps étranger
          - pile bouton
          - ingestion
      label:
        en: Accidental ingestion
        fr: Ingestion accidentelle
      reply:
        en: I don’t see what he could have swallowed. Medicines, batteries and magnets are all out of reach.
        fr: Je ne vois pas ce qu’il aurait pu avaler. Les médicaments, les piles et les aimants sont hors de portée.
    - id: occupation
      topic: occupation
      reply:
        en: I look after him at home. I’m on parental leave.
        fr: C’est moi qui le garde. Je suis en congé parental.
    - id: living-situation
      topic: living_situation
      reply:
        en: He lives with his dad, his sister and me, in a village half an hour away.
        fr: Il vit avec son papa, sa sœur et moi, dans un village à une demi-heure d’ici.
    - id: family-status
      topic: family_status
      reply:
        en: He has a four-year-old sister.
        fr: Il a une grande sœur de quatre ans.
    - id: sick-contacts
      topic: sick_contacts
      keywords:
        en:
          - his-sister ill|sick|unwell|bug
        fr:
          - sa-sœur malade|gastro
      reply:
        en: His sister had a stomach bug a week ago. Nobody else has caught it.
        fr: Sa sœur a eu une gastro il y a une semaine. Personne d’autre ne l’a attrapée.
    - id: diet
      topic: diet
      reply:
        en: He normally has three bottles of formula a day, plus purées and fruit. He’s refused everything since this morning.
        fr: D’habitude, il prend trois biberons par jour, avec des purées et des compotes. Depuis ce matin, il refuse tout.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: He normally never keeps still.
        fr: D’habitude, il ne tient pas en place.
    - id: chest-pain
      topic: chest_pain
      reply:
        en: He can’t tell me, but I don’t think it’s his chest.
        fr: Il ne peut pas me le dire, mais je ne crois pas que ça vienne de la poitrine.
    - id: palpitations
      topic: palpitations
      reply:
        en: I haven’t noticed anything about his heartbeat.
        fr: Je n’ai rien remarqué du côté de son cœur.
    - id: leg-pain
      topic: leg_pain
      reply:
        en: He pulls his legs up when he screams, but he doesn’t mind me touching them.
        fr: Il replie les jambes quand il hurle, mais il me laisse les toucher.
    - id: throat-symptoms
      topic: throat_symptoms
      reply:
        en: I haven’t seen anything in his mouth, and he isn’t hoarse.
        fr: Je n’ai rien vu dans sa bouche, et il n’est pas enroué.
    - id: ear-symptoms
      topic: ear_symptoms
      reply:
        en: He isn’t pulling at his ears, and they aren’t running.
        fr: Il ne se touche pas les oreilles, et elles ne coulent pas.
    - id: eye-symptoms
      topic: eye_symptoms
      reply:
        en: His eyes aren’t red, and he looks at me when he’s awake.
        fr: Il n’a pas les yeux rouges, et il me regarde quand il est réveillé.
    - id: dysphagia
      topic: dysphagia
      reply:
        en: He’s never had trouble swallowing. Today he just won’t take anything.
        fr: Il n’a jamais eu de mal à avaler. Aujourd’hui, il refuse tout, simplement.
    - id: heartburn
      topic: heartburn
      reply:
        en: He’s never had reflux. He was keeping everything down until this morning.
        fr: Il n’a jamais eu de reflux. Il gardait tout jusqu’à ce matin.
    - id: back-pain
      topic: back_pain
      reply:
        en: I don’t think it’s his back. He curls up rather than arching.
        fr: Je ne crois pas que ce soit le dos. Il se recroqueville, il ne se cambre pas.
    - id: muscle-aches
      topic: muscle_aches
      reply:
        en: He can’t tell me, but he doesn’t cry when I move his arms or legs.
        fr: Il ne peut pas me le dire, mais il ne pleure pas quand je lui bouge les bras ou les jambes.
    - id: anxiety-stress
      topic: anxiety_stress
      reply:
        en: He’s normally a calm baby. It frightens me to see him like this.
        fr: C’est un bébé calme d’habitude. Ça me fait peur de le voir comme ça.
exam:
  options:
    - id: circulation
      label:
        en: Circulation, breathing, hydration and weight
        fr: Hémodynamique, respiration, hydratation et poids
      reply:
        en: |-
          **Pale, slightly dry mouth**
          Warm hands, capillary refill 2 s (normal < 3)
          Normal heart and lung sounds
          Weight: 8.8 kg (9 kg last week)
        fr: |-
          **Pâleur, bouche un peu sèche**
          Mains chaudes, recoloration en 2 s (N < 3)
          Auscultation cardiopulmonaire normale
          Poids : 8,8 kg (9 kg il y a une semaine)
      useful: true
      explanation:
        en: He is not in shock, which matters for the treatment. A 2% weight loss is far too small to explain his lethargy.
        fr: Il n’est pas en choc, ce qui compte pour le traitement. Une perte de poids de 2 % est bien trop faible pour expliquer son apathie.
    - id: test-feed
      label:
        en: Coax him through a full test feed
        fr: Biberon d’épreuve complet, en insistant
      reply:
        en: "**Turns away, swallows a little, then retches**"
        fr: "**Se détourne, avale un peu, puis a des haut-le-cœur**"
      harmful: true
      explanation:
        en: A drowsy, vomiting baby who may have a surgical abdomen must stay fasted. Pressing him to drink risks aspiration.
        fr: Un nourrisson somnolent qui vomit, suspect d’urgence chirurgicale, doit rester à jeun. Le forcer à boire l’expose à l’inhalation.
      event: vomits-the-feed
      priority: 1
    - id: gums
      label:
        en: Check the gums for teething
        fr: Recherche d’une poussée dentaire
      reply:
        en: One upper incisor coming through
        fr: Une incisive supérieure en éruption
      explanation:
        en: Most babies of this age are teething. It never explains pallor, vomiting or lethargy, and finding it invites you to stop looking.
        fr: À cet âge, presque tous les bébés font leurs dents. Cela n’explique jamais pâleur, vomissements ou apathie, et incite à tort à ne plus chercher.
    - id: alertness
      label:
        en: Alertness, fontanelle and head circumference
        fr: Vigilance, fontanelle et périmètre crânien
      reply:
        en: |-
          **Listless, slightly floppy**, wakes to voice
          Flat fontanelle, equal pupils, no focal sign
          Head circumference on his usual centile
        fr: |-
          **Apathique, un peu hypotone**, réveillable à la voix
          Fontanelle normotendue, pupilles symétriques, pas de signe focal
          Périmètre crânien dans son couloir
      useful: true
      explanation:
        en: Lethargy with vomiting could be meningitis or a head injury. Nothing here suggests raised intracranial pressure.
        fr: Apathie et vomissements peuvent révéler une méningite ou un traumatisme crânien. Rien n’évoque ici une hypertension intracrânienne.
    - id: hips
      label:
        en: Hip stability tests
        fr: Recherche d’une instabilité des hanches
      reply:
        en: Stable hips, symmetrical abduction
        fr: Hanches stables, abduction symétrique
      explanation:
        en: Hip dysplasia is painless. He draws up his legs because his abdomen hurts.
        fr: La luxation congénitale de hanche est indolore. Il replie les jambes parce qu’il a mal au ventre.
    - id: abdomen
      label:
        en: Abdominal palpation between bouts
        fr: Palpation abdominale entre deux crises
      reply:
        en: |-
          **Tender, elongated mass under the right ribs**
          **Right iliac fossa feels empty**
          Soft, no guarding or distension
        fr: |-
          **Masse allongée et sensible de l’hypochondre droit**
          **Fosse iliaque droite vide**
          Ventre souple, sans défense ni météorisme
      useful: true
      explanation:
        en: The mass is the telescoped bowel, which has pulled the caecum up with it. The absence of guarding allows an enema.
        fr: La masse est le boudin, qui a entraîné le cæcum avec lui. L’absence de défense autorise le lavement.
    - id: groins
      label:
        en: Groins and testes
        fr: Orifices herniaires et testicules
      reply:
        en: |-
          No hernia
          Both testes in the scrotum, not tender
        fr: |-
          Orifices herniaires libres
          Testicules en place, indolores
      useful: true
      explanation:
        en: A strangulated hernia or a twisted testis gives the same screaming and vomiting, and is missed unless the nappy comes off.
        fr: Une hernie étranglée ou une torsion testiculaire donne les mêmes cris et vomissements, et passe inaperçue si l’on ne retire pas la couche.
    - id: development
      label:
        en: Full developmental assessment
        fr: Bilan complet du développement psychomoteur
      reply:
        en: Too listless to take part
        fr: Enfant trop apathique pour participer
      explanation:
        en: He was developing normally until this morning, and cannot be assessed while acutely ill.
        fr: Son développement était normal jusqu’à ce matin, et ne s’évalue pas en pleine maladie aiguë.
    - id: nappy
      label:
        en: Inspect the nappy and anus
        fr: Inspection de la couche et de l’anus
      reply:
        en: |-
          **Small streak of blood-stained mucus**
          No stool, no anal fissure
        fr: |-
          **Petite traînée de glaires sanglantes**
          Pas de selles, pas de fissure anale
      useful: true
      explanation:
        en: Bloody mucus shows that the bowel lining is congested. His mother had not seen it yet.
        fr: Ces glaires sanglantes traduisent la souffrance de la muqueuse. Sa mère ne les avait pas encore vues.
    - id: squint-test
      label:
        en: Cover test for a squint
        fr: Recherche d’un strabisme (test de l’écran)
      reply:
        en: Eyes aligned, poor cooperation
        fr: Yeux alignés, coopération médiocre
      explanation:
        en: This screening test needs an attentive child, and does not help to explain his pain.
        fr: Ce test de dépistage demande un enfant attentif, et n’aide pas à expliquer sa douleur.
    - id: skin-and-limbs
      label:
        en: Skin, limbs and ears, fully undressed
        fr: Peau, membres et tympans, enfant nu
      reply:
        en: |-
          No purpura or bruises
          Limbs painless, no hair wound round a toe
          Normal eardrums
        fr: |-
          Ni purpura ni ecchymoses
          Membres indolores, pas de cheveu étrangleur
          Tympans normaux
      useful: true
      explanation:
        en: An inconsolable baby is examined from head to toe, for injury, purpura or otitis.
        fr: Un nourrisson inconsolable s’examine de la tête aux pieds, à la recherche d’un traumatisme, d’un purpura ou d’une otite.
investigation:
  options:
    - id: stool-tests
      label:
        en: Stool culture and virus panel
        fr: Coproculture et virologie des selles
      reply:
        en: Rectal swab sent, result in 48 hours
        fr: Écouvillon rectal envoyé, résultat dans 48 heures
      cost: 2
      explanation:
        en: He has no diarrhoea or fever. Blaming the blood on an infection is the classic way to lose a day.
        fr: Il n’a ni diarrhée ni fièvre. Attribuer le sang à une infection est la façon classique de perdre une journée.
    - id: capillary-glucose
      label:
        en: Capillary blood glucose
        fr: Glycémie capillaire
      reply:
        en: "Glucose: 4.8 mmol/L (normal 3.5–7.8)"
        fr: "Glycémie : 4,8 mmol/L (N 3,5–7,8)"
      cost: 1
      useful: true
      explanation:
        en: Any lethargic infant needs one, all the more after ten hours without a feed.
        fr: Elle s’impose chez tout nourrisson apathique, a fortiori après dix heures de jeûne.
    - id: abdominal-radiograph
      label:
        en: Plain abdominal radiograph
        fr: Radiographie de l’abdomen sans préparation
      reply:
        en: |-
          Little gas in the right iliac fossa
          No fluid levels or free air
        fr: |-
          Fosse iliaque droite peu aérée
          Ni niveaux hydroaériques ni pneumopéritoine
      cost: 2
      explanation:
        en: It can neither confirm nor exclude the diagnosis. It is kept for suspected perforation, and his abdomen is soft.
        fr: Elle ne permet ni d’affirmer ni d’éliminer le diagnostic. On la réserve à la suspicion de perforation, or son ventre est souple.
    - id: lumbar-puncture
      label:
        en: Lumbar puncture
        fr: Ponction lombaire
      reply:
        en: |-
          Clear fluid
          White cells: 2/mm³ (normal < 5)
          Protein: 0.22 g/L (normal < 0.45)
        fr: |-
          Liquide clair
          Leucocytes : 2/mm³ (N < 5)
          Protéinorachie : 0,22 g/L (N < 0,45)
      cost: 5
      harmful: true
      explanation:
        en: He has no fever and a flat fontanelle, and his abdomen explains the lethargy. It hurts him and uses up time.
        fr: Il est apyrétique, la fontanelle est normale et l’abdomen explique l’apathie. Le geste est douloureux et fait perdre du temps.
      event: hours-lost
      priority: 3
    - id: electrolytes
      label:
        en: Electrolytes, creatinine and venous gas
        fr: Ionogramme, créatinine et gaz veineux
      reply:
        en: |-
          Sodium: 136 mmol/L (normal 135–145)
          Potassium: 4.0 mmol/L (normal 3.5–5.5)
          Creatinine: 27 µmol/L (normal 15–35)
          pH: 7.39 (normal 7.32–7.42)
          Lactate: 1.7 mmol/L (normal < 2)
        fr: |-
          Sodium : 136 mmol/L (N 135–145)
          Potassium : 4,0 mmol/L (N 3,5–5,5)
          Créatinine : 27 µmol/L (N 15–35)
          pH : 7,39 (N 7,32–7,42)
          Lactate : 1,7 mmol/L (N < 2)
      cost: 1
      useful: true
      explanation:
        en: Taken as the cannula goes in, they guide his fluids. A normal lactate does not prove that the bowel is safe.
        fr: Prélevés à la pose de la voie, ils guident la perfusion. Un lactate normal ne garantit pas la vitalité de l’intestin.
    - id: abdominal-ct
      label:
        en: Contrast CT of the abdomen
        fr: Scanner abdominal injecté
      reply:
        en: |-
          **Ileum drawn into the right colon**
          No free air
        fr: |-
          **Iléon engagé dans le côlon droit**
          Pas de pneumopéritoine
      cost: 4
      harmful: true
      explanation:
        en: It gives the same answer as ultrasound, later and at the cost of irradiating an infant.
        fr: Il donne la même réponse que l’échographie, plus tard et au prix de l’irradiation d’un nourrisson.
      event: hours-lost
      priority: 2
    - id: eeg
      label:
        en: Electroencephalogram
        fr: Électroencéphalogramme
      reply:
        en: Normal, including during a bout of screaming
        fr: Tracé normal, y compris pendant un accès de cris
      cost: 3
      explanation:
        en: Epileptic spasms last a second or two and come in clusters. His bouts last minutes, and he keeps eye contact.
        fr: Les spasmes épileptiques durent une à deux secondes et surviennent en salves. Ses crises durent plusieurs minutes, sans rupture de contact.
      event: hours-lost
      priority: 1
    - id: ultrasound
      label:
        en: Abdominal ultrasound
        fr: Échographie abdominale
      reply:
        en: |-
          **32 mm target-shaped mass under the liver**, layered in long section
          Doppler flow present in its wall
          No lead point or free fluid
          Mesenteric vessels normally placed
        fr: |-
          **Image en cocarde sous-hépatique de 32 mm**, en sandwich en coupe longitudinale
          Paroi vascularisée au Doppler
          Ni lésion causale ni épanchement
          Vaisseaux mésentériques en place
      cost: 2
      useful: true
      explanation:
        en: It confirms an ileocolic intussusception without radiation, and shows a perfused bowel that an enema is likely to reduce.
        fr: Elle confirme sans irradiation une invagination iléocolique, et montre un intestin vascularisé, accessible à un lavement.
    - id: milk-ige
      label:
        en: Cow’s milk specific IgE
        fr: IgE spécifiques du lait de vache
      reply:
        en: "Specific IgE: < 0.1 kU/L (normal < 0.35)"
        fr: "IgE spécifiques : < 0,1 kU/L (N < 0,35)"
      cost: 2
      explanation:
        en: He has tolerated formula for months, and allergy does not cause regular bouts of pain while fasting.
        fr: Il tolère son lait depuis des mois, et une allergie ne donne pas de crises douloureuses régulières à jeun.
    - id: blood-count
      label:
        en: Full blood count, CRP and blood group
        fr: NFS, CRP et groupe sanguin
      reply:
        en: |-
          Haemoglobin: 11.6 g/dL (normal 10.5–13.5)
          White cells: 13.4 × 10⁹/L (normal 6–17)
          Platelets: 360 × 10⁹/L (normal 150–450)
          CRP: 4 mg/L (normal < 5)
          Group O, RhD-positive
        fr: |-
          Hémoglobine : 11,6 g/dL (N 10,5–13,5)
          Leucocytes : 13,4 G/L (N 6–17)
          Plaquettes : 360 G/L (N 150–450)
          CRP : 4 mg/L (N < 5)
          Groupe O, RhD positif
      cost: 1
      useful: true
      explanation:
        en: His pallor is not anaemia, and he is ready for surgery should the enema fail. The results must not delay transfer.
        fr: Sa pâleur n’est pas une anémie, et le bilan est prêt en cas d’échec du lavement. Les résultats ne doivent pas retarder le transfert.
    - id: meckel-scan
      label:
        en: Technetium scan for a Meckel’s diverticulum
        fr: Scintigraphie à la recherche d’un Meckel
      reply:
        en: No ectopic gastric mucosa
        fr: Pas de muqueuse gastrique ectopique
      cost: 4
      explanation:
        en: It investigates painless, heavy rectal bleeding, and has no place in this emergency.
        fr: Elle explore des rectorragies abondantes et indolores, et n’a pas sa place dans cette urgence.
      event: hours-lost
      priority: 2
    - id: lipase
      label:
        en: Lipase and liver tests
        fr: Lipase et bilan hépatique
      reply:
        en: |-
          Lipase: 18 U/L (normal < 60)
          ALT: 22 U/L (normal < 45)
        fr: |-
          Lipase : 18 UI/L (N < 60)
          ALAT : 22 UI/L (N < 45)
      cost: 1
      explanation:
        en: Pancreatic and biliary disease are very rare at this age, and he is not jaundiced.
        fr: Les atteintes pancréatiques et biliaires sont exceptionnelles à cet âge, et il n’a pas d’ictère.
diagnosis:
  options:
    - id: viral-gastroenteritis
      label:
        en: Viral gastroenteritis
        fr: Gastro-entérite virale
      synonyms:
        en:
          - rotavirus
          - stomach bug
          - acute gastroenteritis
        fr:
          - GEA
          - gastro
          - gastro-entérite aiguë
      plausibility: high
      rationale:
        en: His sister’s illness makes it tempting, but he has no diarrhoea, refuses to drink and is too lethargic for so little fluid loss.
        fr: La maladie de sa sœur la rend tentante, mais il n’a pas de diarrhée, refuse de boire et est trop apathique pour une si faible perte de poids.
      evidence:
        - option: sick-contacts
          direction: for
          text:
            en: Sister ill a week ago
            fr: Sœur malade il y a une semaine
        - option: bowel-habit
          direction: against
          text:
            en: One stool, then none
            fr: Une selle, puis plus rien
        - option: symptom-pattern
          direction: against
          text:
            en: Bouts of screaming with pallor
            fr: Accès de cris avec pâleur
        - option: child-feeding
          direction: against
          text:
            en: Refuses the bottle
            fr: Refus du biberon
        - option: abdomen
          direction: against
          text:
            en: Right upper abdominal mass
            fr: Masse de l’hypochondre droit
    - id: intussusception
      label:
        en: Intussusception
        fr: Invagination intestinale aiguë
      synonyms:
        en:
          - ileocolic intussusception
          - telescoped bowel
        fr:
          - IIA
          - invagination iléocolique
      correct: true
      plausibility: high
      must_not_miss: true
      rationale:
        en: Bouts of screaming with pallor, vomiting, refusal to feed and lethargy at 9 months, a week after a cold. The target on ultrasound confirms it.
        fr: Accès de cris avec pâleur, vomissements, refus du biberon et apathie à 9 mois, une semaine après un rhume. La cocarde échographique la confirme.
      evidence:
        - option: symptom-pattern
          direction: for
          text:
            en: Bouts of screaming with pallor
            fr: Accès de cris avec pâleur
        - option: child-feeding
          direction: for
          text:
            en: Refuses the bottle
            fr: Refus du biberon
        - option: child-behavior
          direction: for
          text:
            en: Lethargy between bouts
            fr: Apathie entre les crises
        - option: abdomen
          direction: for
          text:
            en: Right upper abdominal mass
            fr: Masse de l’hypochondre droit
        - option: nappy
          direction: for
          text:
            en: Blood-stained mucus
            fr: Glaires sanglantes
        - option: ultrasound
          direction: for
          text:
            en: Target sign
            fr: Image en cocarde
    - id: bacterial-enteritis
      label:
        en: Bacterial gastroenteritis
        fr: Gastro-entérite bactérienne
      synonyms:
        en:
          - salmonella
          - dysentery
        fr:
          - salmonellose
          - diarrhée invasive
      plausibility: medium
      rationale:
        en: It causes cramps and bloody mucus, but with fever and frequent stools.
        fr: Elle donne des douleurs et des glaires sanglantes, mais avec de la fièvre et des selles nombreuses.
      evidence:
        - option: nappy
          direction: for
          text:
            en: Blood-stained mucus
            fr: Glaires sanglantes
        - option: fever
          direction: against
          text:
            en: No fever
            fr: Apyrexie
        - option: bowel-habit
          direction: against
          text:
            en: No diarrhoea
            fr: Pas de diarrhée
    - id: hernia
      label:
        en: Incarcerated inguinal hernia
        fr: Hernie inguinale étranglée
      synonyms:
        en:
          - strangulated hernia
        fr:
          - étranglement herniaire
      plausibility: high
      rationale:
        en: It is a leading cause of sudden screaming and vomiting in a baby boy. A look at the groins excludes it.
        fr: C’est une grande cause de cris et de vomissements brutaux chez le petit garçon. L’examen des orifices herniaires l’élimine.
      evidence:
        - option: onset-mode
          direction: for
          text:
            en: Sudden screaming
            fr: Cris de début brutal
        - option: groins
          direction: against
          text:
            en: No groin lump
            fr: Orifices herniaires libres
    - id: volvulus
      label:
        en: Midgut volvulus
        fr: Volvulus du grêle
      synonyms:
        en:
          - malrotation
        fr:
          - malrotation
          - mésentère commun
      plausibility: high
      rationale:
        en: It also strangles the bowel, but mostly in the first weeks of life, with green vomit from the start.
        fr: Il étrangle lui aussi l’intestin, mais surtout dans les premières semaines de vie, avec des vomissements verts d’emblée.
      evidence:
        - option: nappy
          direction: for
          text:
            en: Blood-stained mucus
            fr: Glaires sanglantes
        - option: nausea-vomiting
          direction: against
          text:
            en: Vomit is not green
            fr: Vomissements non bilieux
        - option: ultrasound
          direction: against
          text:
            en: Mesenteric vessels normally placed
            fr: Vaisseaux mésentériques en place
    - id: head-injury
      label:
        en: Abusive head trauma
        fr: Traumatisme crânien infligé
      synonyms:
        en:
          - shaken baby
          - subdural haematoma
          - head injury
          - child abuse
        fr:
          - bébé secoué
          - hématome sous-dural
          - maltraitance
      plausibility: high
      rationale:
        en: Vomiting, pallor and lethargy without fever must raise it, whatever the history. Without an abdominal explanation he would need brain imaging.
        fr: Vomissements, pâleur et apathie sans fièvre doivent le faire évoquer, quel que soit le récit. Sans explication abdominale, une imagerie cérébrale s’imposerait.
      evidence:
        - option: child-behavior
          direction: for
          text:
            en: Lethargy
            fr: Apathie
        - option: alertness
          direction: against
          text:
            en: Normal fontanelle and head size
            fr: Fontanelle et périmètre crânien normaux
        - option: ultrasound
          direction: against
          text:
            en: An abdominal cause is found
            fr: Cause abdominale identifiée
    - id: meningitis
      label:
        en: Meningitis
        fr: Méningite
      synonyms:
        en:
          - bacterial meningitis
        fr:
          - méningite bactérienne
      plausibility: medium
      rationale:
        en: It makes a baby irritable and drowsy, but continuously, and nearly always with fever at this age.
        fr: Elle rend le nourrisson irritable et somnolent, mais de façon continue, et presque toujours avec de la fièvre à cet âge.
      evidence:
        - option: child-behavior
          direction: for
          text:
            en: Lethargy
            fr: Apathie
        - option: fever
          direction: against
          text:
            en: No fever
            fr: Apyrexie
        - option: alertness
          direction: against
          text:
            en: Flat fontanelle
            fr: Fontanelle normotendue
    - id: testicular-torsion
      label:
        en: Testicular torsion
        fr: Torsion du testicule
      synonyms:
        en:
          - twisted testis
        fr:
          - torsion du cordon spermatique
      plausibility: medium
      rationale:
        en: It causes sudden pain and vomiting, with a swollen, tender testis.
        fr: Elle donne une douleur brutale et des vomissements, avec un testicule gros et douloureux.
      evidence:
        - option: onset-mode
          direction: for
          text:
            en: Sudden pain
            fr: Douleur brutale
        - option: groins
          direction: against
          text:
            en: Normal testes
            fr: Testicules normaux
    - id: colic
      label:
        en: Infantile colic
        fr: Coliques du nourrisson
      plausibility: low
      rationale:
        en: Colic is over by 4 to 5 months, and never causes pallor, vomiting or lethargy.
        fr: Les coliques cessent vers 4 à 5 mois, et ne donnent jamais pâleur, vomissements ou apathie.
    - id: otitis
      label:
        en: Acute otitis media
        fr: Otite moyenne aiguë
      synonyms:
        en:
          - ear infection
        fr:
          - OMA
      plausibility: low
      rationale:
        en: It often follows a cold, but he has no fever and his eardrums are normal.
        fr: Elle suit souvent un rhume, mais il n’a pas de fièvre et les tympans sont normaux.
    - id: urinary-infection
      label:
        en: Acute pyelonephritis
        fr: Pyélonéphrite aiguë
      synonyms:
        en:
          - UTI
          - urinary tract infection
        fr:
          - PNA
          - infection urinaire
      plausibility: low
      rationale:
        en: At this age it presents with fever, not with bouts of pain.
        fr: À cet âge, elle se révèle par de la fièvre, pas par des crises douloureuses.
    - id: meckel
      label:
        en: Bleeding Meckel’s diverticulum
        fr: Diverticule de Meckel hémorragique
      plausibility: low
      rationale:
        en: It causes heavy, painless bleeding, not a streak of mucus with severe pain.
        fr: Il donne des rectorragies abondantes et indolores, pas une trace de glaires avec de violentes douleurs.
    - id: spasms
      label:
        en: Infantile spasms
        fr: Spasmes infantiles
      synonyms:
        en:
          - West syndrome
          - epilepsy
        fr:
          - syndrome de West
          - épilepsie
      plausibility: low
      rationale:
        en: They are clusters of very brief jerks, with developmental regression over weeks.
        fr: Ce sont des salves de contractions très brèves, avec une régression psychomotrice sur plusieurs semaines.
    - id: poisoning
      label:
        en: Accidental poisoning
        fr: Intoxication accidentelle
      synonyms:
        en:
          - ingestion
        fr:
          - ingestion de toxique
      plausibility: low
      rationale:
        en: It could explain drowsiness, but not regular bouts of pain or an abdominal mass.
        fr: Elle expliquerait la somnolence, mais ni les crises douloureuses régulières ni la masse abdominale.
    - id: milk-allergy
      label:
        en: Cow’s milk protein allergy
        fr: Allergie aux protéines du lait de vache
      synonyms:
        en:
          - CMPA
          - food allergy
        fr:
          - APLV
          - allergie alimentaire
      plausibility: low
      rationale:
        en: It can cause blood-streaked stools, but in younger babies, soon after cow’s milk is introduced.
        fr: Elle peut donner des selles striées de sang, mais chez un nourrisson plus jeune, peu après l’introduction du lait.
    - id: constipation
      label:
        en: Constipation with an anal fissure
        fr: Constipation avec fissure anale
      plausibility: low
      rationale:
        en: His last stool was soft, he has no fissure, and constipation does not make a baby lethargic.
        fr: Sa dernière selle était molle, il n’a pas de fissure, et la constipation ne rend pas apathique.
management:
  prompt:
    en: Your hospital has a children’s ward and an adult surgical team. The children’s hospital is 40 minutes away. What do you decide?
    fr: Votre hôpital dispose d’un service de pédiatrie et d’une équipe de chirurgie adulte. L’hôpital pédiatrique est à 40 minutes. Que décidez-vous ?
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      harmful: true
      explanation:
        en: His calm is misleading. The trapped bowel will become necrotic if it is not freed.
        fr: Son calme est trompeur. L’intestin invaginé se nécrosera s’il n’est pas libéré.
      event: peritonitis
      priority: 5
    - disposition: ward
      label:
        en: Observe on the children’s ward
        fr: Surveillance en service de pédiatrie
      harmful: true
      explanation:
        en: An ileocolic intussusception rarely reduces by itself, and each hour lowers the chance that an enema will work.
        fr: Une invagination iléocolique se réduit rarement seule, et chaque heure diminue les chances de succès du lavement.
      event: peritonitis
      priority: 4
    - disposition: icu
      label:
        en: Admit to intensive care
        fr: Admission en réanimation
      explanation:
        en: He has no organ failure. He needs a reduction, which monitoring does not provide.
        fr: Il n’a aucune défaillance d’organe. Il lui faut une réduction, que la surveillance ne remplace pas.
    - disposition: referral
      label:
        en: Transfer to a paediatric surgical centre
        fr: Transfert en centre de chirurgie pédiatrique
      useful: true
      explanation:
        en: He needs an urgent, escorted transfer to where an enema can be done with a paediatric surgeon and anaesthetist at hand.
        fr: Il faut un transfert médicalisé urgent vers un centre où le lavement se fait avec un chirurgien et un anesthésiste pédiatriques à proximité.
    - disposition: operating_room
      label:
        en: Immediate laparotomy on site
        fr: Laparotomie immédiate sur place
      explanation:
        en: Surgery is for peritonitis, perforation, persistent shock or a failed enema. An enema avoids it in about 8 children out of 10.
        fr: La chirurgie se réserve à la péritonite, à la perforation, au choc persistant ou à l’échec du lavement. Celui-ci l’évite environ 8 fois sur 10.
  options:
    - id: oral-rehydration
      label:
        en: Oral rehydration solution in small sips
        fr: SRO par petites quantités répétées
      harmful: true
      explanation:
        en: His bowel is obstructed and he may need an anaesthetic. Anything he swallows could be aspirated.
        fr: Son intestin est obstrué et une anesthésie est possible. Tout ce qu’il avale risque d’être inhalé.
    - id: fasting
      label:
        en: Nil by mouth
        fr: Mise à jeun
      useful: true
      explanation:
        en: It limits vomiting and prepares for sedation or surgery. Add a gastric tube if the vomit turns green or he distends.
        fr: Elle limite les vomissements et prépare une sédation ou une chirurgie. On ajoute une sonde gastrique en cas de vomissements verts ou de météorisme.
    - id: intravenous-fluids
      label:
        en: Isotonic intravenous fluids with glucose
        fr: Perfusion de cristalloïde isotonique avec glucose
      useful: true
      explanation:
        en: He has taken nothing for ten hours and is losing fluid into his bowel. Any hypovolaemia must be corrected before the reduction.
        fr: Il n’a rien pris depuis dix heures et constitue un troisième secteur. La volémie doit être correcte avant la réduction.
    - id: laxative
      label:
        en: A laxative enema on the spot
        fr: Lavement évacuateur sur place
      harmful: true
      explanation:
        en: "It is not a reduction: it is done blind, on a fragile bowel, with no paediatric surgeon at hand."
        fr: "Ce n’est pas une réduction : il se fait à l’aveugle, sur un intestin fragilisé, sans chirurgien pédiatre à proximité."
    - id: azithromycin
      label:
        en: A three-day course of azithromycin
        fr: Azithromycine pendant trois jours
      explanation:
        en: The blood comes from strangled bowel, not from dysentery.
        fr: Le sang provient d’un intestin étranglé, pas d’une diarrhée invasive.
    - id: analgesia
      label:
        en: Intravenous paracetamol and titrated opioid
        fr: Paracétamol intraveineux et morphinique titré
      useful: true
      explanation:
        en: His pain is severe. Relieving it, with close watch on his alertness and breathing, hides nothing.
        fr: Sa douleur est intense. La soulager, en surveillant de près vigilance et respiration, ne masque rien.
    - id: rescan-tomorrow
      label:
        en: Wait for a repeat ultrasound tomorrow
        fr: Attente d’une échographie de contrôle demain
      harmful: true
      explanation:
        en: Waiting suits a short, symptomless small-bowel intussusception. His is ileocolic and already bleeding.
        fr: L’attente convient à une invagination du grêle courte et asymptomatique. La sienne est iléocolique et saigne déjà.
      event: peritonitis
      priority: 3
    - id: call-surgeon
      label:
        en: Call the paediatric surgeon now
        fr: Appel immédiat du chirurgien pédiatre
      useful: true
      explanation:
        en: The team can prepare while he travels, and must be ready to operate if the reduction fails or perforates.
        fr: L’équipe se prépare pendant le trajet, et doit pouvoir opérer en cas d’échec ou de perforation.
    - id: ibuprofen
      label:
        en: Oral ibuprofen
        fr: Ibuprofène par voie orale
      harmful: true
      explanation:
        en: He must stay fasted, and an NSAID is unsafe with dehydration and a bleeding bowel.
        fr: Il doit rester à jeun, et un AINS est dangereux en cas de déshydratation et de saignement digestif.
    - id: hydrolysed-formula
      label:
        en: Change to a hydrolysed formula
        fr: Passage à un hydrolysat de protéines
      explanation:
        en: This is not a milk allergy, and he should not be fed at all for now.
        fr: Il ne s’agit pas d’une allergie au lait, et il ne doit pas être alimenté pour l’instant.
    - id: enema-reduction
      label:
        en: Arrange an image-guided air or liquid enema
        fr: Organisation d’un lavement guidé par l’imagerie
      useful: true
      explanation:
        en: With a short history, a soft abdomen and a perfused bowel wall, it is very likely to succeed. About 1 in 10 recur.
        fr: Avec une évolution courte, un ventre souple et une paroi vascularisée, il a de grandes chances de réussir. La récidive survient environ 1 fois sur 10.
    - id: monitoring
      label:
        en: Monitor and re-examine the abdomen
        fr: Surveillance scopée et palpations répétées
      useful: true
      explanation:
        en: A rising pulse, distension or guarding would mean that he needs surgery rather than an enema.
        fr: Une tachycardie croissante, un météorisme ou une défense feraient préférer la chirurgie au lavement.
events:
  - id: vomits-the-feed
    time_label:
      en: Five minutes later
      fr: Cinq minutes plus tard
    title:
      en: He vomits and chokes
      fr: Il vomit et s’étouffe
    prompt:
      en: Lying on his back, he brings up the milk, splutters and coughs hard. What do you do?
      fr: Allongé sur le dos, il rend le lait, s’étrangle et tousse vigoureusement. Que faites-vous ?
    vital_signs:
      heart_rate: 172
      systolic_pressure: 96
      diastolic_pressure: 58
      respiratory_rate: 44
      oxygen_saturation: 93
      temperature: 37.4
    options:
      - id: thickened-feed
        label:
          en: Try again with a thickened feed
          fr: Réessayer avec un lait épaissi
        reply:
          en: He vomits again. The nurse clears his mouth and takes the bottle away.
          fr: Il vomit de nouveau. L’infirmière lui dégage la bouche et retire le biberon.
        points: -3
        explanation:
          en: This is not reflux. His refusal to feed is a sign to respect.
          fr: Ce n’est pas un reflux. Son refus de boire est un signe à respecter.
      - id: finger-sweep
        label:
          en: Sweep his throat with your finger
          fr: Lui passer un doigt au fond de la gorge
        reply:
          en: He gags and vomits again, then recovers on his side.
          fr: Il a un haut-le-cœur, vomit encore, puis récupère sur le côté.
        harmful: true
        points: -4
        explanation:
          en: A blind sweep injures the throat and provokes more vomiting. His cough is effective.
          fr: Un balayage à l’aveugle blesse le pharynx et refait vomir. Sa toux est efficace.
      - id: side-and-suction
        label:
          en: Turn him on his side, suction, stop feeds
          fr: Le tourner sur le côté, aspirer, laisser à jeun
        reply:
          en: His breathing settles and his saturation returns to 99%.
          fr: Sa respiration se calme et la saturation remonte à 99 %.
        useful: true
        explanation:
          en: Clear the mouth, let him cough, and keep his stomach empty until you know the cause.
          fr: On dégage la bouche, on le laisse tousser et on garde l’estomac vide tant que la cause est inconnue.
  - id: hours-lost
    time_label:
      en: Three hours later
      fr: Trois heures plus tard
    title:
      en: His vomit turns green
      fr: Ses vomissements deviennent verts
    prompt:
      en: The test took a long time to arrange. He now vomits green fluid, and his abdomen is fuller but still soft. What do you do?
      fr: L’examen a été long à organiser. Il vomit maintenant un liquide vert, et son ventre est plus ballonné, mais reste souple. Que faites-vous ?
    vital_signs:
      heart_rate: 174
      systolic_pressure: 90
      diastolic_pressure: 54
      respiratory_rate: 40
      oxygen_saturation: 98
      temperature: 37.7
    options:
      - id: decompress
        label:
          en: Gastric tube, IV fluids and a surgical opinion
          fr: Sonde gastrique, perfusion et avis chirurgical
        reply:
          en: The tube drains green fluid and his pulse slows. The surgeon asks for your diagnosis.
          fr: La sonde ramène un liquide vert et le pouls ralentit. Le chirurgien vous demande votre diagnostic.
        useful: true
        explanation:
          en: Green vomit in an infant is a surgical obstruction until proved otherwise.
          fr: Un vomissement vert chez un nourrisson est une occlusion chirurgicale jusqu’à preuve du contraire.
      - id: ondansetron
        label:
          en: Ondansetron, then a trial of oral fluids
          fr: Ondansétron, puis essai de boisson
        reply:
          en: His abdomen swells further. The paediatrician stops the drinks and passes a gastric tube.
          fr: Le ventre se ballonne davantage. Le pédiatre arrête les boissons et pose une sonde gastrique.
        points: -3
        explanation:
          en: An antiemetic hides the sign and leaves the obstacle in place.
          fr: Un antiémétique masque le signe et laisse l’obstacle en place.
      - id: wait-for-results
        label:
          en: Wait until all the results are back
          fr: Attendre le retour de tous les résultats
        reply:
          en: He grows paler. The nurse calls the paediatrician, who starts fluids.
          fr: Il pâlit encore. L’infirmière appelle le pédiatre, qui le perfuse.
        points: -4
        explanation:
          en: No pending result matters more than this new sign.
          fr: Aucun résultat en attente ne compte davantage que ce nouveau signe.
  - id: peritonitis
    time_label:
      en: At four in the morning
      fr: À quatre heures du matin
    title:
      en: He is grey and barely responds
      fr: Il a le teint gris et réagit à peine
    prompt:
      en: You see him again as an emergency. He is mottled, with a rigid, distended abdomen and dark red jelly in his nappy. What do you do?
      fr: Vous le revoyez en urgence. Il est marbré, le ventre distendu et contracturé, avec une gelée rouge sombre dans la couche. Que faites-vous ?
    vital_signs:
      heart_rate: 198
      systolic_pressure: 66
      diastolic_pressure: 38
      respiratory_rate: 54
      oxygen_saturation: 95
      temperature: 39.1
    options:
      - id: late-enema
        label:
          en: Attempt an air enema straight away
          fr: Tenter tout de suite un lavement à l’air
        reply:
          en: The radiologist refuses. After this delay he is resuscitated, and loses 30 cm of bowel at surgery.
          fr: Le radiologue refuse. Après ce retard, il est réanimé puis opéré, avec une résection de 30 cm d’intestin.
        harmful: true
        points: -5
        explanation:
          en: "Peritonitis and shock contraindicate an enema: the bowel may already be perforated."
          fr: "Péritonite et choc contre-indiquent le lavement : l’intestin est peut-être déjà perforé."
      - id: resuscitate-and-operate
        label:
          en: Fluid bolus, antibiotics and emergency surgery
          fr: Remplissage, antibiotiques et chirurgie en urgence
        reply:
          en: The paediatric surgical team takes over. A necrotic length of ileum is removed, and he recovers.
          fr: L’équipe de chirurgie pédiatrique prend le relais. Un segment d’iléon nécrosé est réséqué, et il se rétablit.
        useful: true
        explanation:
          en: The bowel is now necrotic. Only resuscitation followed by surgery can save him.
          fr: L’intestin est désormais nécrosé. Seule une réanimation suivie d’une chirurgie peut le sauver.
      - id: antibiotics-alone
        label:
          en: Antibiotics, then review on the morning round
          fr: Antibiotiques, puis réévaluation à la visite
        reply:
          en: His shock deepens. The intensive care team is called and arranges emergency surgery.
          fr: Le choc s’aggrave. Les réanimateurs sont appelés et organisent une chirurgie en urgence.
        harmful: true
        points: -4
        explanation:
          en: Antibiotics cannot control sepsis while dead bowel remains in the abdomen.
          fr: Les antibiotiques ne contrôlent pas un sepsis tant que l’intestin nécrosé reste en place.
