specialty: paediatrics
difficulty: 1
title:
  en: A baby who keeps vomiting
  fr: Un bébé qui vomit sans cesse
summary:
  en: A father brings in his daughter, who has been sick several times since yesterday. He is afraid that she is keeping nothing down.
  fr: Un père amène sa fille, qui a vomi plusieurs fois depuis hier. Il a peur qu’elle ne garde plus rien.
patient_summary:
  en: Girl, 11 months
  fr: Fille, 11 mois
setting:
  en: Children’s emergency department
  fr: Urgences pédiatriques
age_group: infant
vital_signs:
  heart_rate: 136
  systolic_pressure: 92
  diastolic_pressure: 56
  respiratory_rate: 32
  oxygen_saturation: 99
  temperature: 37.8
cost_budget: 2
expert_summary:
  en: "A previously well 11-month-old has a day of non-bilious vomiting followed by watery, bloodless diarrhoea, during an outbreak at her nursery. Two questions matter: could it be something else, and how dehydrated is she? She is alert, has no bouts of screaming and has a soft abdomen, so nothing suggests a surgical or neurological cause; she has lost under 4% of her weight and is well perfused, so dehydration is mild. She needs no laboratory tests or imaging. Once she has shown that she can drink oral rehydration solution, she goes home on her usual food, with written advice and a planned review."
  fr: "Nourrisson de 11 mois sans antécédent, présentant depuis un jour des vomissements non bilieux puis une diarrhée aqueuse non sanglante, en pleine épidémie à la crèche. Deux questions se posent : est-ce autre chose, et quel est le degré de déshydratation ? Elle est éveillée, sans accès de cris, avec un ventre souple : rien n’évoque une cause chirurgicale ou neurologique ; la perte de poids est inférieure à 4 % et la perfusion normale : la déshydratation est légère. Ni bilan sanguin ni imagerie ne sont utiles. Après un essai de SRO réussi, elle rentre à domicile avec son alimentation habituelle, des consignes écrites et une réévaluation programmée."
source_citation: "Guarino A et al. ESPGHAN/ESPID evidence-based guidelines for the management of acute gastroenteritis in children in Europe: update 2014. J Pediatr Gastroenterol Nutr 2014;59:132-152 (abstract)."
related_sheets:
  - gastroenteritis-in-children
  - intussusception
  - fever-in-infants
similar_cases:
  - a-baby-who-wont-settle
  - belly-pain-and-vomiting
history:
  prompt:
    en: I’m her dad. She keeps bringing up her bottles, and I don’t know what to give her any more.
    fr: Je suis son papa. Elle n’arrête pas de rendre ses biberons, et je ne sais plus quoi lui donner.
  default_topics:
    - greeting
    - previous_episodes
    - prior_workup
    - chills
    - sweats
    - palpable_masses
    - bleeding_bruising
    - dyspnea
    - orthopnea
    - cough
    - sputum
    - hemoptysis
    - wheeze
    - syncope
    - leg_swelling
    - nasal_symptoms
    - limb_weakness
    - seizures
    - neck_symptoms
    - photophobia
    - hematemesis
    - dysphagia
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
        en: Her name is Léonie Garnier. I’m Thomas, her father.
        fr: Elle s’appelle Léonie Garnier. Moi, c’est Thomas, son père.
    - id: patient-age
      topic: patient_age
      keywords:
        en:
          - your-daughter how-old|age
        fr:
          - votre-fille âge
      reply:
        en: She’s 11 months old.
        fr: Elle a 11 mois.
    - id: general-wellbeing
      topic: general_wellbeing
      keywords:
        en:
          - "~how-is-your-daughter|how-is-your-baby"
        fr:
          - comment-va-votre-fille
      reply:
        en: She’s a bit washed out, but she’s still herself.
        fr: Elle est un peu à plat, mais elle reste elle-même.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: She’s been vomiting since yesterday, and now she has diarrhoea too.
        fr: Elle vomit depuis hier, et maintenant elle a aussi la diarrhée.
    - id: additional-concerns
      topic: additional_concerns
      reply:
        en: I’d like to know whether I should stop her milk.
        fr: J’aimerais savoir si je dois arrêter son lait.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: I’m scared she’ll get dehydrated. I wondered if she needed a drip.
        fr: J’ai peur qu’elle se déshydrate. Je me demandais s’il ne lui fallait pas une perfusion.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: She started vomiting yesterday morning, and the diarrhoea began in the afternoon.
        fr: Elle a commencé à vomir hier matin, et la diarrhée est arrivée dans l’après-midi.
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It came on over a few hours. She was off her breakfast, then she was sick.
        fr: C’est venu en quelques heures. Elle a boudé son biberon du matin, puis elle a vomi.
    - id: onset-context
      topic: onset_context
      reply:
        en: It began at home. She’d been perfectly well at nursery the day before.
        fr: Ça a commencé à la maison. La veille, à la crèche, elle était en pleine forme.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: She’s vomiting a little less today, but the diarrhoea is the same.
        fr: Elle vomit un peu moins aujourd’hui, mais la diarrhée continue.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: She’s mostly sick after gulping a whole bottle. She doesn’t have screaming fits or turn pale.
        fr: Elle vomit surtout quand elle avale un biberon d’un trait. Elle ne fait pas de crises de hurlements et ne devient pas toute pâle.
    - id: pain-presence
      topic: pain_presence
      keywords:
        en:
          - your-daughter in-pain
        fr:
          - votre-fille a-mal|a-t-elle-mal -où|dormi|cœur|ventre|tête|gorge|oreilles|dos|jambes
      reply:
        en: She grizzles just before a dirty nappy, but she doesn’t seem to be in real pain.
        fr: Elle chouine juste avant une selle, mais elle n’a pas l’air de vraiment souffrir.
    - id: pain-location
      topic: pain_location
      reply:
        en: I’d guess it’s her tummy that bothers her, but she lets me touch it.
        fr: Je suppose que c’est le ventre qui la gêne, mais elle me laisse le toucher.
    - id: pain-character
      topic: pain_character
      reply:
        en: It looks like little gripes, with a lot of gurgling.
        fr: On dirait de petites coliques, avec beaucoup de gargouillis.
    - id: pain-radiation
      topic: pain_radiation
      reply:
        en: She doesn’t seem to hurt anywhere else.
        fr: Elle n’a pas l’air d’avoir mal ailleurs.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: It seems mild. A cuddle is enough to settle her.
        fr: Ça n’a pas l’air bien fort. Un câlin suffit à la calmer.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: A full bottle comes straight back up.
        fr: Un biberon entier ressort aussitôt.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: Small sips seem to stay down better.
        fr: Les petites gorgées ont l’air de mieux passer.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I gave her one dose of paracetamol last night, and some water. We have no rehydration sachets at home.
        fr: Je lui ai donné une dose de paracétamol hier soir, et de l’eau. On n’a pas de sachets de réhydratation à la maison.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: Apart from the vomiting, she has runny nappies, and she was a bit hot last night.
        fr: À part les vomissements, elle a des selles liquides, et elle était un peu chaude hier soir.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: She’s off nursery and napping more, but she still plays.
        fr: Elle ne va pas à la crèche et fait plus de siestes, mais elle joue encore.
    - id: trauma
      topic: trauma
      reply:
        en: She hasn’t had a fall or banged her head.
        fr: Elle n’est pas tombée et ne s’est pas cogné la tête.
    - id: fever
      topic: fever
      reply:
        en: She was 38.1 last night, and under 38 today without any medicine.
        fr: Elle avait 38,1 hier soir, et moins de 38 aujourd’hui, sans médicament.
      key: true
      explanation:
        en: A brief, low fever fits a virus. A high or lasting one would send you looking for a urinary or other bacterial infection.
        fr: Une fièvre brève et peu élevée cadre avec un virus. Élevée ou prolongée, elle ferait chercher une pyélonéphrite ou une autre infection bactérienne.
    - id: fatigue
      topic: fatigue
      reply:
        en: She tires more quickly than usual, but perks up after a nap.
        fr: Elle se fatigue plus vite que d’habitude, mais elle repart après la sieste.
    - id: weight-change
      topic: weight_change
      reply:
        en: She weighed 9.2 kilos at her check-up five days ago. I haven’t weighed her since.
        fr: Elle pesait 9,2 kilos à sa visite il y a cinq jours. Je ne l’ai pas repesée depuis.
    - id: weight-height
      topic: weight_height
      reply:
        en: Her health record says 9.2 kilos and 73 centimetres, five days ago.
        fr: "Sur son carnet de santé, il y a cinq jours : 9,2 kilos et 73 centimètres."
    - id: appetite
      topic: appetite
      keywords:
        en:
          - your-daughter eat
        fr:
          - votre-fille mange
      reply:
        en: She only wants a few spoonfuls of purée.
        fr: Elle ne veut que quelques cuillères de purée.
    - id: thirst-fluid-intake
      topic: thirst_fluid_intake
      reply:
        en: She’s a bit thirsty and reaches for her cup. She keeps small sips down.
        fr: Elle a un peu soif et tend les mains vers son gobelet. Elle garde les petites gorgées.
    - id: sleep
      topic: sleep
      reply:
        en: She woke twice for a nappy change and went back to sleep. She wakes easily.
        fr: Elle s’est réveillée deux fois pour être changée, puis s’est rendormie. Elle se réveille facilement.
    - id: skin-symptoms
      topic: skin_symptoms
      reply:
        en: Her bottom is a little red. She has no spots, and her colour is normal.
        fr: Elle a les fesses un peu rouges. Pas de boutons, et son teint est normal.
    - id: headache
      topic: headache
      reply:
        en: She can’t tell me, but she isn’t holding her head.
        fr: Elle ne peut pas me le dire, mais elle ne se tient pas la tête.
    - id: dizziness
      topic: dizziness
      reply:
        en: She can’t tell me, but she sits as steadily as ever.
        fr: Elle ne peut pas me le dire, mais elle tient assise aussi bien que d’habitude.
    - id: speech-difficulty
      topic: speech_difficulty
      reply:
        en: She’s babbling as usual.
        fr: Elle babille comme d’habitude.
    - id: confusion-memory
      topic: confusion_memory
      reply:
        en: She’s wide awake and follows everything that’s going on.
        fr: Elle est bien réveillée et suit tout ce qui se passe.
    - id: gait-balance
      topic: gait_balance
      reply:
        en: She isn’t walking yet. She crawls and pulls herself up as usual.
        fr: Elle ne marche pas encore. Elle fait du quatre-pattes et se met debout comme d’habitude.
    - id: abdominal-pain
      topic: abdominal_pain
      reply:
        en: Her tummy gurgles and she grizzles before a poo, but she doesn’t scream or draw her legs up.
        fr: Son ventre gargouille et elle chouine avant les selles, mais elle ne hurle pas et ne replie pas les jambes.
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
        en: She was sick four times yesterday and twice today. It’s milk or food, never green.
        fr: Elle a vomi quatre fois hier et deux fois aujourd’hui. C’est du lait ou son repas, jamais vert.
      key: true
      explanation:
        en: Milky vomit that is becoming less frequent allows oral rehydration. Green vomit would be an obstruction until proved otherwise.
        fr: Des vomissements alimentaires qui s’espacent autorisent la réhydratation orale. Verts, ils signeraient une occlusion jusqu’à preuve du contraire.
    - id: bowel-habit
      topic: bowel_habit
      reply:
        en: She’s had five very watery, yellow poos since yesterday. Normally it’s one or two a day.
        fr: Elle a fait cinq selles jaunes, liquides comme de l’eau, depuis hier. D’habitude, c’est une ou deux par jour.
      key: true
      explanation:
        en: Real watery diarrhoea is what makes this gastroenteritis. Vomiting alone would call for a much wider search.
        fr: C’est la diarrhée aqueuse franche qui permet de parler de gastro-entérite. Des vomissements isolés imposeraient une recherche bien plus large.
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
        en: I’ve checked every nappy, and there’s been no blood or slime.
        fr: "J’ai regardé chaque couche : il n’y a ni sang ni glaires."
      key: true
      explanation:
        en: Blood would suggest a bacterial infection, with a risk of haemolytic uraemic syndrome, or an intussusception.
        fr: Du sang évoquerait une diarrhée bactérienne, avec son risque de syndrome hémolytique et urémique, ou une invagination.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: She had half a bottle two hours ago. She’s had nothing new, and no raw milk or undercooked meat.
        fr: Elle a pris un demi-biberon il y a deux heures. Elle n’a rien mangé de nouveau, ni lait cru ni viande mal cuite.
    - id: urinary-symptoms
      topic: urinary_symptoms
      reply:
        en: Her wee is a little darker, but it doesn’t smell and she doesn’t cry when she goes.
        fr: Son pipi est un peu plus foncé, mais il ne sent pas mauvais et elle ne pleure pas en le faisant.
    - id: incontinence
      topic: incontinence
      reply:
        en: She’s still in nappies.
        fr: Elle porte encore des couches.
    - id: screening-history
      topic: screening_history
      reply:
        en: Her newborn tests and all her check-ups were normal.
        fr: Les tests à la naissance et toutes ses visites étaient normaux.
    - id: birth-history
      topic: birth_history
      reply:
        en: She was born at full term, weighing 3.3 kilos, with no problems.
        fr: Elle est née à terme, à 3,3 kilos, sans aucun souci.
    - id: child-feeding
      topic: child_feeding
      keywords:
        en:
          - drinking
        fr:
          - boit
          - boire
      reply:
        en: She’s on the same formula as always. She’s keen to drink, and keeps down a bit over half of what she usually has.
        fr: Elle a le même lait que d’habitude. Elle boit volontiers, et garde un peu plus de la moitié de ses quantités habituelles.
      key: true
      explanation:
        en: A baby who wants to drink and keeps some of it down can be rehydrated by mouth. Refusal would be a warning sign.
        fr: Un nourrisson qui veut boire et garde une partie de ses apports peut être réhydraté par la bouche. Un refus serait un signe d’alerte.
    - id: growth-development
      topic: growth_development
      reply:
        en: She’s growing well. She crawls, pulls herself up and says “dada”.
        fr: Elle grandit bien. Elle fait du quatre-pattes, se met debout et dit « papa ».
    - id: child-behavior
      topic: child_behavior
      reply:
        en: She’s clingier than usual, but she smiles and plays. When she cries, she’s easy to comfort.
        fr: Elle réclame plus les bras, mais elle sourit et elle joue. Quand elle pleure, elle se console facilement.
      key: true
      explanation:
        en: A playful, consolable baby is unlikely to have severe dehydration, meningitis or an intussusception.
        fr: Un nourrisson qui joue et se laisse consoler a peu de risques d’avoir une déshydratation sévère, une méningite ou une invagination.
    - id: infant-urine-output
      topic: infant_urine_output
      reply:
        en: She’s had three wet nappies today, a bit lighter than usual. The last was two hours ago.
        fr: Elle a mouillé trois couches aujourd’hui, un peu moins lourdes que d’habitude. La dernière, c’était il y a deux heures.
      key: true
      explanation:
        en: Urine output that is only slightly reduced fits mild dehydration, and is something her father can follow at home.
        fr: Une diurèse à peine diminuée cadre avec une déshydratation légère, et son père pourra la surveiller à la maison.
    - id: mood
      topic: mood
      reply:
        en: She’s a little grumpy, but we still get smiles.
        fr: Elle est un peu grognon, mais on a encore droit à des sourires.
    - id: anhedonia
      topic: anhedonia
      reply:
        en: She’s still interested in her toys.
        fr: Elle s’intéresse toujours à ses jouets.
    - id: abuse-safety
      topic: abuse_safety
      reply:
        en: All is well at home, and nobody has ever hurt her.
        fr: Tout va bien à la maison, et personne ne lui a jamais fait de mal.
    - id: medications
      topic: medications
      reply:
        en: She only has her vitamin D drops.
        fr: Elle prend seulement ses gouttes de vitamine D.
    - id: medication-adherence
      topic: medication_adherence
      reply:
        en: She gets her vitamin D every morning.
        fr: Elle a sa vitamine D tous les matins.
    - id: vaccinations
      topic: vaccinations
      reply:
        en: She’s had all her injections, but not the rotavirus drops.
        fr: Elle a eu toutes ses piqûres, mais pas le vaccin à boire contre le rotavirus.
    - id: smoking
      topic: smoking
      reply:
        en: Nobody smokes at home.
        fr: Personne ne fume à la maison.
    - id: alcohol
      topic: alcohol
      reply:
        en: She can’t have got hold of any alcohol.
        fr: Elle n’a pas pu toucher à de l’alcool.
    - id: recreational-drugs
      topic: recreational_drugs
      reply:
        en: There are no drugs at home, and medicines are locked away.
        fr: Il n’y a pas de drogue à la maison, et les médicaments sont sous clé.
    - id: occupation
      topic: occupation
      reply:
        en: She goes to nursery four days a week. I’m a teacher and her mum is a florist.
        fr: Elle va à la crèche quatre jours par semaine. Je suis enseignant et sa maman est fleuriste.
    - id: living-situation
      topic: living_situation
      reply:
        en: She lives with her mum and me, ten minutes away. We have a car, and I can stay home with her.
        fr: Elle vit avec sa maman et moi, à dix minutes d’ici. On a une voiture, et je peux rester la garder.
    - id: family-status
      topic: family_status
      reply:
        en: She’s our only child.
        fr: C’est notre seul enfant.
    - id: sick-contacts
      topic: sick_contacts
      keywords:
        en:
          - her-mother|her-mum|her-mom ill|sick|unwell
        fr:
          - sa-mère|sa-maman malade
      reply:
        en: Four children in her nursery group are off with the same thing, and her mum started this morning.
        fr: Quatre enfants de sa section ont la même chose à la crèche, et sa maman s’y est mise ce matin.
      key: true
      explanation:
        en: A cluster at nursery and at home points to a very contagious virus. It supports the diagnosis but never replaces the examination.
        fr: Des cas groupés à la crèche et à la maison orientent vers un virus très contagieux. Cela conforte le diagnostic sans jamais dispenser de l’examen.
    - id: diet
      topic: diet
      reply:
        en: She normally has formula morning and evening, with purées, yoghurt and fruit in the day. Since yesterday she’s only managed a few spoonfuls of food.
        fr: D’habitude, elle prend un biberon matin et soir, avec des purées, des yaourts et des compotes dans la journée. Depuis hier, elle ne mange que quelques cuillères.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: She usually crawls all over the place.
        fr: D’habitude, elle file partout à quatre pattes.
    - id: chest-pain
      topic: chest_pain
      reply:
        en: She can’t tell me, but her chest doesn’t seem to bother her.
        fr: Elle ne peut pas me le dire, mais sa poitrine n’a pas l’air de la gêner.
    - id: palpitations
      topic: palpitations
      reply:
        en: I haven’t noticed anything about her heartbeat.
        fr: Je n’ai rien remarqué du côté de son cœur.
    - id: leg-pain
      topic: leg_pain
      reply:
        en: She stands on both legs, and they don’t seem to hurt.
        fr: Elle prend appui sur ses deux jambes, et n’a pas l’air d’y avoir mal.
    - id: throat-symptoms
      topic: throat_symptoms
      reply:
        en: Swallowing doesn’t seem to hurt her, and she isn’t hoarse.
        fr: Elle n’a pas l’air d’avoir mal en avalant, et elle n’est pas enrouée.
    - id: ear-symptoms
      topic: ear_symptoms
      reply:
        en: She isn’t pulling at her ears, and they aren’t running.
        fr: Elle ne se touche pas les oreilles, et elles ne coulent pas.
    - id: eye-symptoms
      topic: eye_symptoms
      keywords:
        en:
          - tears
          - tears cry
        fr:
          - larmes
          - larmes pleure
      reply:
        en: Her eyes don’t look sunken or red, and she has tears when she cries.
        fr: Elle n’a les yeux ni creux ni rouges, et elle a des larmes quand elle pleure.
    - id: heartburn
      topic: heartburn
      reply:
        en: She doesn’t normally bring up her milk. This only began yesterday.
        fr: D’habitude, elle ne régurgite pas. Ça n’a commencé qu’hier.
    - id: back-pain
      topic: back_pain
      reply:
        en: Her back doesn’t seem to hurt when I pick her up.
        fr: Elle n’a pas l’air d’avoir mal au dos quand je la porte.
    - id: muscle-aches
      topic: muscle_aches
      reply:
        en: She doesn’t seem to ache. She lets me dress her as usual.
        fr: Elle n’a pas l’air courbaturée. Elle se laisse habiller comme d’habitude.
    - id: anxiety-stress
      topic: anxiety_stress
      reply:
        en: She’s an easy-going baby. I’m the one who’s worried.
        fr: C’est un bébé facile. C’est moi qui suis inquiet.
exam:
  options:
    - id: hips
      label:
        en: Hip examination
        fr: Examen des hanches
      reply:
        en: Full, symmetrical abduction
        fr: Abduction complète et symétrique
      explanation:
        en: It belongs to routine check-ups. She moves both legs freely and her complaint is digestive.
        fr: Il relève du suivi systématique. Elle bouge librement les deux jambes et le motif est digestif.
    - id: weight
      label:
        en: Weight, undressed
        fr: Pesée, enfant nue
      reply:
        en: |-
          Today: **8.85 kg ↓** (9.2 kg five days ago)
          Loss: **3.8%**
        fr: |-
          Ce jour : **8,85 kg ↓** (9,2 kg il y a cinq jours)
          Perte : **3,8 %**
      useful: true
      explanation:
        en: With a recent weight to compare, this is the best measure of dehydration. Under 5% is mild.
        fr: Comparée à un poids récent, c’est la meilleure mesure de la déshydratation. En dessous de 5 %, elle est légère.
    - id: hydration
      label:
        en: Signs of dehydration
        fr: Signes de déshydratation
      reply:
        en: |-
          **Slightly dry lips**
          Tears present, eyes not sunken
          Skin pinch goes back at once
        fr: |-
          **Lèvres un peu sèches**
          Larmes présentes, yeux non cernés
          Pas de pli cutané
      useful: true
      explanation:
        en: One minor sign agrees with a small weight loss. Sunken eyes or a slow skin pinch would mean a larger deficit.
        fr: Un seul signe mineur concorde avec la faible perte de poids. Des yeux creux ou un pli cutané traduiraient un déficit plus important.
    - id: rectal-exam
      label:
        en: Rectal examination
        fr: Toucher rectal
      reply:
        en: Liquid yellow stool, no blood
        fr: Selles liquides jaunes, sans sang
      explanation:
        en: It is distressing and shows nothing that a look in her nappy would not.
        fr: Il est pénible et n’apprend rien de plus qu’un coup d’œil dans la couche.
    - id: circulation
      label:
        en: Circulation and breathing
        fr: Hémodynamique et respiration
      reply:
        en: |-
          Warm hands and feet, strong pulses
          Capillary refill: 1.5 s (normal < 3)
          Quiet breathing, normal heart and lung sounds
        fr: |-
          Extrémités chaudes, pouls bien frappés
          Temps de recoloration : 1,5 s (N < 3)
          Respiration calme, auscultation normale
      useful: true
      explanation:
        en: "She has no sign of shock, and none of the deep breathing of acidosis: the oral route is safe."
        fr: "Elle n’a ni signe de choc ni respiration ample d’acidose : la voie orale est possible."
    - id: fundoscopy
      label:
        en: Fundoscopy
        fr: Fond d’œil
      reply:
        en: Brief view, no haemorrhage or disc swelling
        fr: Examen bref, sans hémorragie ni œdème papillaire
      explanation:
        en: She is alert, with diarrhoea to explain her vomiting. Nothing suggests raised intracranial pressure or injury.
        fr: Elle est éveillée, et la diarrhée explique ses vomissements. Rien n’évoque une hypertension intracrânienne ni un traumatisme.
    - id: development
      label:
        en: Full developmental assessment
        fr: Bilan complet du développement psychomoteur
      reply:
        en: |-
          Sits steadily, pincer grip
          Soon tires of the tasks
        fr: |-
          Station assise stable, pince pouce-index
          Se lasse vite des épreuves
      explanation:
        en: Her father has no concern, and a sick, tired baby cannot be assessed fairly.
        fr: Son père n’a pas d’inquiétude, et un nourrisson malade et fatigué ne peut pas être évalué correctement.
    - id: abdomen
      label:
        en: Abdomen and hernial orifices
        fr: Abdomen et orifices herniaires
      reply:
        en: |-
          Soft, not tender or distended
          **Active bowel sounds**
          No mass or hernia
        fr: |-
          Ventre souple, indolore, non ballonné
          **Bruits hydroaériques augmentés**
          Ni masse ni hernie
      useful: true
      explanation:
        en: Every vomiting infant needs a search for a surgical cause, with the nappy off.
        fr: Tout nourrisson qui vomit impose de chercher une cause chirurgicale, couche retirée.
    - id: alertness
      label:
        en: Alertness, tone and fontanelle
        fr: Vigilance, tonus et fontanelle
      reply:
        en: |-
          Alert, grabs your stethoscope
          Normal tone, flat fontanelle
        fr: |-
          Éveillée, attrape votre stéthoscope
          Tonus normal, fontanelle normotendue
      useful: true
      explanation:
        en: A normal neurological state argues against meningitis, raised intracranial pressure and severe dehydration.
        fr: Un état neurologique normal plaide contre une méningite, une hypertension intracrânienne et une déshydratation sévère.
    - id: joints
      label:
        en: Examination of each limb joint
        fr: Examen de toutes les articulations
      reply:
        en: No swelling, full movement
        fr: Pas de gonflement, mobilité complète
      explanation:
        en: She crawls and pulls herself up as usual, so there is no reason to suspect a bone or joint infection.
        fr: "Elle se déplace et se met debout comme d’habitude : rien ne fait suspecter une infection ostéoarticulaire."
    - id: skin-and-ears
      label:
        en: Skin, ears and throat
        fr: Peau, tympans et gorge
      reply:
        en: |-
          No purpura or pallor, mild nappy rash
          Normal eardrums and throat
        fr: |-
          Ni purpura ni pâleur, léger érythème fessier
          Tympans et gorge normaux
      useful: true
      explanation:
        en: At this age, an infection outside the gut, such as otitis, can also cause vomiting and loose stools.
        fr: À cet âge, une infection extradigestive, comme une otite, peut aussi donner vomissements et selles molles.
investigation:
  prompt:
    en: She has been vomiting and feeding less for over a day. Her capillary glucose at triage was normal, at 4.4 mmol/L. What do you need before you decide? Bedside checks count too.
    fr: Elle vomit et s’alimente moins depuis plus d’un jour. La glycémie capillaire faite à l’accueil est normale, à 4,4 mmol/L. Que vous faut-il avant de décider ? Les contrôles faits au lit de l’enfant comptent aussi.
  options:
    - id: electrolytes
      label:
        en: Electrolytes, urea and creatinine
        fr: Ionogramme sanguin, urée et créatinine
      reply:
        en: |-
          Sodium: 138 mmol/L (normal 135–145)
          Potassium: 4.1 mmol/L (normal 3.5–5.5)
          Bicarbonate: 21 mmol/L (normal 19–26)
          Urea: 5.2 mmol/L (normal 1.8–6)
          Creatinine: 26 µmol/L (normal 15–35)
        fr: |-
          Sodium : 138 mmol/L (N 135–145)
          Potassium : 4,1 mmol/L (N 3,5–5,5)
          Bicarbonates : 21 mmol/L (N 19–26)
          Urée : 5,2 mmol/L (N 1,8–6)
          Créatinine : 26 µmol/L (N 15–35)
      cost: 1
      explanation:
        en: They are for severe dehydration or intravenous treatment. With a 3.8% loss, the result would change nothing.
        fr: Il se justifie en cas de déshydratation sévère ou de perfusion. Pour une perte de 3,8 %, le résultat ne changerait rien.
      event: after-the-needle
      priority: 1
    - id: stool-culture
      label:
        en: Stool culture
        fr: Coproculture
      reply:
        en: "After 48 hours: no bacterial pathogen"
        fr: "À 48 heures : pas de bactérie pathogène"
      cost: 2
      explanation:
        en: She has no blood in her stools, high fever or recent travel. She will be better before the result arrives.
        fr: Elle n’a ni sang dans les selles, ni fièvre élevée, ni voyage récent. Elle ira mieux avant le résultat.
    - id: ultrasound
      label:
        en: Abdominal ultrasound
        fr: Échographie abdominale
      reply:
        en: |-
          Fluid-filled, active bowel loops
          No intussusception
        fr: |-
          Anses liquidiennes, péristaltisme vif
          Pas de boudin d’invagination
      cost: 2
      explanation:
        en: It would be urgent with bouts of screaming, pallor, lethargy or blood in the stool. She has none of these.
        fr: Elle serait urgente en cas d’accès de cris, de pâleur, de léthargie ou de rectorragies. Elle n’a rien de tout cela.
    - id: oral-trial
      label:
        en: Observed trial of oral fluids
        fr: Essai de boisson sous surveillance
      reply:
        en: |-
          Rehydration solution: 220 mL in 2 hours, by small sips
          Kept down
          One wet nappy
        fr: |-
          SRO : 220 mL en 2 heures, par petites gorgées
          Bien gardé
          Une couche mouillée
      useful: true
      explanation:
        en: This is the test that decides where she goes. It also teaches her father the technique.
        fr: C’est lui qui décide de l’orientation. Il permet aussi d’apprendre la technique à son père.
    - id: blood-count
      label:
        en: Full blood count
        fr: NFS
      reply:
        en: |-
          Haemoglobin: 11.9 g/dL (normal 10.5–13.5)
          White cells: 9.8 × 10⁹/L (normal 6–17)
          Platelets: 320 × 10⁹/L (normal 150–450)
        fr: |-
          Hémoglobine : 11,9 g/dL (N 10,5–13,5)
          Leucocytes : 9,8 G/L (N 6–17)
          Plaquettes : 320 G/L (N 150–450)
      cost: 1
      explanation:
        en: Without pallor, bloody diarrhoea or oliguria, there is no haemolytic uraemic syndrome to look for.
        fr: Sans pâleur, diarrhée sanglante ni oligurie, il n’y a pas lieu de chercher un syndrome hémolytique et urémique.
      event: after-the-needle
      priority: 1
    - id: crp
      label:
        en: C-reactive protein
        fr: CRP
      reply:
        en: "CRP: 4 mg/L (normal < 5)"
        fr: "CRP : 4 mg/L (N < 5)"
      cost: 1
      explanation:
        en: It separates viral from bacterial diarrhoea poorly, and would not alter the treatment of a baby who looks well.
        fr: Elle distingue mal diarrhée virale et bactérienne, et ne modifierait pas le traitement d’un nourrisson en bon état général.
      event: after-the-needle
      priority: 1
    - id: stool-virology
      label:
        en: Stool virus panel
        fr: Recherche de virus dans les selles
      reply:
        en: "**Rotavirus detected**"
        fr: "**Rotavirus détecté**"
      cost: 2
      explanation:
        en: Naming the virus changes neither her treatment nor the hygiene advice.
        fr: Identifier le virus ne change ni le traitement ni les conseils d’hygiène.
    - id: abdominal-radiograph
      label:
        en: Plain abdominal radiograph
        fr: Radiographie de l’abdomen sans préparation
      reply:
        en: Normal gas pattern
        fr: Répartition normale des gaz
      cost: 2
      explanation:
        en: It irradiates a baby with a soft, flat abdomen and no sign of obstruction.
        fr: Elle irradie un nourrisson au ventre souple et plat, sans aucun signe d’occlusion.
    - id: stool-parasites
      label:
        en: Stool examination for parasites
        fr: Examen parasitologique des selles
      reply:
        en: No cysts, eggs or larvae
        fr: Ni kyste, ni œuf, ni larve
      cost: 1
      explanation:
        en: It is for diarrhoea that drags on or follows travel. Hers began yesterday, during an outbreak at her nursery.
        fr: Il se justifie devant une diarrhée qui traîne ou au retour d’un voyage. La sienne date d’hier, en pleine épidémie à la crèche.
    - id: catheter-urine
      label:
        en: Urine culture by catheter
        fr: ECBU par sondage
      reply:
        en: |-
          White cells: < 10/mm³ (normal < 10)
          No bacteria
        fr: |-
          Leucocytes : < 10/mm³ (N < 10)
          Pas de germe
      cost: 2
      explanation:
        en: Urine must be tested in a fever with no focus. Hers was brief and low and has an obvious cause, so a catheter is unjustified.
        fr: "L’examen des urines s’impose devant une fièvre sans foyer. La sienne a été brève, modérée, et sa cause est évidente : le sondage n’est pas justifié."
    - id: blood-culture
      label:
        en: Blood culture
        fr: Hémoculture
      reply:
        en: "After 48 hours: no growth"
        fr: "À 48 heures : stérile"
      cost: 2
      explanation:
        en: In a playful, well-perfused baby, a contaminant is likelier than a true bacteraemia.
        fr: Chez un nourrisson joueur et bien perfusé, une contamination est plus probable qu’une vraie bactériémie.
      event: after-the-needle
      priority: 1
    - id: lumbar-puncture
      label:
        en: Lumbar puncture
        fr: Ponction lombaire
      reply:
        en: |-
          Clear fluid
          White cells: 1/mm³ (normal < 5)
          Protein: 0.2 g/L (normal < 0.45)
        fr: |-
          Liquide clair
          Leucocytes : 1/mm³ (N < 5)
          Protéinorachie : 0,2 g/L (N < 0,45)
      cost: 5
      harmful: true
      explanation:
        en: It is invasive, and she is alert, with normal tone and a flat fontanelle.
        fr: Le geste est invasif, alors qu’elle est éveillée, avec un tonus et une fontanelle normaux.
      event: after-the-needle
      priority: 2
diagnosis:
  options:
    - id: intussusception
      label:
        en: Intussusception
        fr: Invagination intestinale aiguë
      synonyms:
        en:
          - telescoped bowel
        fr:
          - IIA
      plausibility: high
      must_not_miss: true
      rationale:
        en: Consider it in every vomiting infant. She has no bouts of screaming, pallor or refusal to drink, and her diarrhoea is profuse.
        fr: Il faut y penser chez tout nourrisson qui vomit. Elle n’a ni accès de cris, ni pâleur, ni refus de boire, et sa diarrhée est franche.
      evidence:
        - option: patient-age
          direction: for
          text:
            en: Typical age
            fr: Âge typique
        - option: symptom-pattern
          direction: against
          text:
            en: No bouts of screaming or pallor
            fr: Pas d’accès de cris ni de pâleur
        - option: child-behavior
          direction: against
          text:
            en: Playful and consolable
            fr: Joueuse et consolable
        - option: bowel-habit
          direction: against
          text:
            en: Repeated watery stools
            fr: Selles aqueuses répétées
        - option: abdomen
          direction: against
          text:
            en: Soft abdomen, no mass
            fr: Ventre souple, sans masse
    - id: otitis
      label:
        en: Acute otitis media
        fr: Otite moyenne aiguë
      synonyms:
        en:
          - ear infection
        fr:
          - OMA
      plausibility: medium
      rationale:
        en: It can upset an infant’s stomach, but her eardrums are normal.
        fr: Elle peut donner des troubles digestifs chez le nourrisson, mais les tympans sont normaux.
      evidence:
        - option: fever
          direction: for
          text:
            en: Fever last night
            fr: Fièvre la veille
        - option: skin-and-ears
          direction: against
          text:
            en: Normal eardrums
            fr: Tympans normaux
    - id: bacterial-enteritis
      label:
        en: Bacterial gastroenteritis
        fr: Gastro-entérite bactérienne
      synonyms:
        en:
          - salmonella
          - campylobacter
          - dysentery
        fr:
          - salmonellose
          - diarrhée invasive
          - dysenterie
      plausibility: high
      rationale:
        en: It typically gives high fever, marked pain and stools with blood or mucus.
        fr: Elle donne typiquement une fièvre élevée, des douleurs marquées et des selles glairo-sanglantes.
      evidence:
        - option: bowel-habit
          direction: for
          text:
            en: Acute diarrhoea
            fr: Diarrhée aiguë
        - option: blood-in-stool
          direction: against
          text:
            en: No blood or mucus
            fr: Ni sang ni glaires
        - option: fever
          direction: against
          text:
            en: Brief, low fever
            fr: Fièvre brève et modérée
    - id: viral-gastroenteritis
      label:
        en: Viral gastroenteritis
        fr: Gastro-entérite virale
      synonyms:
        en:
          - rotavirus
          - norovirus
          - stomach bug
          - acute gastroenteritis
        fr:
          - GEA
          - gastro
          - rotavirus
          - gastro-entérite aiguë
      correct: true
      plausibility: high
      rationale:
        en: Vomiting then watery diarrhoea, a low fever and sick contacts, in an alert baby with a soft abdomen. Her dehydration is mild.
        fr: Vomissements puis diarrhée aqueuse, fièvre modérée et contage, chez un nourrisson éveillé au ventre souple. La déshydratation est légère.
      evidence:
        - option: bowel-habit
          direction: for
          text:
            en: Repeated watery stools
            fr: Selles aqueuses répétées
        - option: sick-contacts
          direction: for
          text:
            en: Outbreak at nursery
            fr: Épidémie à la crèche
        - option: blood-in-stool
          direction: for
          text:
            en: No blood or mucus
            fr: Ni sang ni glaires
        - option: fever
          direction: for
          text:
            en: Brief, low fever
            fr: Fièvre brève et modérée
        - option: child-behavior
          direction: for
          text:
            en: Playful and consolable
            fr: Joueuse et consolable
        - option: abdomen
          direction: for
          text:
            en: Soft abdomen, active sounds
            fr: Ventre souple, bruits augmentés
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
      plausibility: high
      rationale:
        en: In a baby girl it can present with vomiting, but fever dominates. Test her urine if the fever returns or persists.
        fr: Chez une petite fille, elle peut se révéler par des vomissements, mais la fièvre domine. Une bandelette s’imposera si celle-ci reprend ou persiste.
      evidence:
        - option: nausea-vomiting
          direction: for
          text:
            en: Vomiting in an infant
            fr: Vomissements du nourrisson
        - option: fever
          direction: against
          text:
            en: Fever already settling
            fr: Fièvre déjà en baisse
        - option: sick-contacts
          direction: against
          text:
            en: Same illness in her contacts
            fr: Même tableau dans l’entourage
    - id: meningitis
      label:
        en: Meningitis
        fr: Méningite
      synonyms:
        en:
          - bacterial meningitis
        fr:
          - méningite bactérienne
      plausibility: high
      rationale:
        en: Vomiting with fever should bring it to mind, but an infant with meningitis is drowsy, floppy or inconsolable.
        fr: Des vomissements fébriles doivent y faire penser, mais un nourrisson atteint de méningite est somnolent, hypotone ou inconsolable.
      evidence:
        - option: nausea-vomiting
          direction: for
          text:
            en: Repeated vomiting
            fr: Vomissements répétés
        - option: child-behavior
          direction: against
          text:
            en: Playful and consolable
            fr: Joueuse et consolable
        - option: alertness
          direction: against
          text:
            en: Normal tone and fontanelle
            fr: Tonus et fontanelle normaux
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
      plausibility: medium
      rationale:
        en: It appears within weeks of starting cow’s milk. She has thrived on the same formula for months.
        fr: Elle apparaît dans les semaines suivant l’introduction du lait de vache. Elle grandit bien avec le même lait depuis des mois.
      evidence:
        - option: aggravating-factors
          direction: for
          text:
            en: Vomits after bottles
            fr: Vomit après les biberons
        - option: child-feeding
          direction: against
          text:
            en: No change of formula
            fr: Pas de changement de lait
    - id: ketoacidosis
      label:
        en: Diabetic ketoacidosis
        fr: Acidocétose diabétique
      synonyms:
        en:
          - DKA
          - diabetes
        fr:
          - diabète
          - cétoacidose
      plausibility: low
      rationale:
        en: Her nappies would be heavy despite dehydration, her breathing deep and her glucose high.
        fr: Les couches seraient très lourdes malgré la déshydratation, la respiration ample et la glycémie élevée.
    - id: pyloric-stenosis
      label:
        en: Pyloric stenosis
        fr: Sténose du pylore
      plausibility: low
      rationale:
        en: It occurs at about 3 to 8 weeks of age and causes no diarrhoea.
        fr: Elle survient vers 3 à 8 semaines de vie et ne donne pas de diarrhée.
    - id: volvulus
      label:
        en: Midgut volvulus
        fr: Volvulus du grêle
      synonyms:
        en:
          - malrotation
          - bowel obstruction
        fr:
          - malrotation
          - occlusion
      plausibility: low
      rationale:
        en: It causes green vomit in a child who quickly becomes very ill.
        fr: Il donne des vomissements verts chez un enfant dont l’état se dégrade vite.
    - id: hernia
      label:
        en: Incarcerated inguinal hernia
        fr: Hernie inguinale étranglée
      plausibility: low
      rationale:
        en: She would be in obvious pain, with a hard lump in the groin.
        fr: Elle serait manifestement douloureuse, avec une tuméfaction inguinale dure.
    - id: haemolytic-uraemic-syndrome
      label:
        en: Haemolytic uraemic syndrome
        fr: Syndrome hémolytique et urémique
      synonyms:
        en:
          - HUS
        fr:
          - SHU
      plausibility: low
      rationale:
        en: It comes about a week after diarrhoea that is often bloody, with pallor and oliguria.
        fr: Il survient environ une semaine après une diarrhée souvent sanglante, avec pâleur et oligurie.
    - id: head-injury
      label:
        en: Head injury
        fr: Traumatisme crânien
      synonyms:
        en:
          - subdural haematoma
          - shaken baby
        fr:
          - hématome sous-dural
          - bébé secoué
      plausibility: low
      rationale:
        en: It must be considered for vomiting without diarrhoea, especially with drowsiness or a tense fontanelle.
        fr: Il s’évoque devant des vomissements sans diarrhée, surtout avec somnolence ou fontanelle tendue.
    - id: reflux
      label:
        en: Gastro-oesophageal reflux
        fr: Reflux gastro-œsophagien
      synonyms:
        en:
          - GORD
          - GERD
        fr:
          - RGO
      plausibility: low
      rationale:
        en: It causes effortless regurgitation from the first months, not an acute illness with diarrhoea.
        fr: Il donne des régurgitations sans effort dès les premiers mois, pas un tableau aigu avec diarrhée.
    - id: appendicitis
      label:
        en: Acute appendicitis
        fr: Appendicite aiguë
      plausibility: low
      rationale:
        en: It is very rare at this age, and gives a febrile, ill baby with a tender abdomen.
        fr: Exceptionnelle à cet âge, elle donne un nourrisson fébrile et altéré, au ventre douloureux.
    - id: coeliac-disease
      label:
        en: Coeliac disease
        fr: Maladie cœliaque
      synonyms:
        en:
          - gluten intolerance
          - celiac
        fr:
          - intolérance au gluten
      plausibility: low
      rationale:
        en: It causes weeks of diarrhoea with faltering growth. She was thriving two days ago.
        fr: Elle donne des semaines de diarrhée avec cassure de la courbe de poids. Elle allait très bien il y a deux jours.
management:
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      useful: true
      explanation:
        en: She has lost under 5% of her weight and drinks, and her parents can watch her and come back easily.
        fr: Elle a perdu moins de 5 % de son poids, elle boit, et ses parents peuvent la surveiller et revenir facilement.
    - disposition: ward
      label:
        en: Admit to the children’s ward
        fr: Hospitalisation en pédiatrie
      explanation:
        en: Admission is for failed oral rehydration, severe dehydration or unsafe care at home. It would also expose other children to her virus.
        fr: L’hospitalisation s’impose en cas d’échec du SRO, de déshydratation sévère ou de surveillance impossible. Elle exposerait en outre d’autres enfants au virus.
    - disposition: icu
      label:
        en: Admit to paediatric intensive care
        fr: Admission en réanimation pédiatrique
      explanation:
        en: She has no shock and is fully alert.
        fr: Elle n’a ni état de choc ni trouble de la conscience.
    - disposition: referral
      label:
        en: Transfer to a paediatric surgical centre
        fr: Transfert en centre de chirurgie pédiatrique
      explanation:
        en: With a soft abdomen, milky vomit and no bouts of pain, there is no surgical question to ask.
        fr: "Ventre souple, vomissements alimentaires, absence de crises douloureuses : il n’y a pas de question chirurgicale."
    - disposition: operating_room
      label:
        en: Transfer to the operating theatre
        fr: Transfert au bloc opératoire
      harmful: true
      explanation:
        en: There is nothing to operate on, and she would face the risks of anaesthesia for no benefit.
        fr: "Il n’y a rien à opérer : elle courrait les risques d’une anesthésie sans aucun bénéfice."
  options:
    - id: loperamide
      label:
        en: Loperamide syrup
        fr: Lopéramide en solution buvable
      harmful: true
      explanation:
        en: "It is contraindicated at her age: it can cause ileus and depress consciousness and breathing."
        fr: "Il est contre-indiqué à son âge : il expose à l’iléus et à une dépression de la conscience et de la respiration."
      event: drowsy-and-distended
      priority: 3
    - id: rehydration-solution
      label:
        en: Oral rehydration solution in small sips
        fr: SRO par petites quantités répétées
      useful: true
      explanation:
        en: Its glucose carries sodium and water across the gut wall. Start with 5 mL every 1 to 2 minutes, then offer it freely and after each stool.
        fr: Son glucose entraîne le sodium et l’eau à travers la muqueuse. On commence par 5 mL toutes les 1 à 2 minutes, puis à volonté et après chaque selle.
    - id: cola
      label:
        en: Flat cola or plain water as her only drink
        fr: Cola dégazé ou eau pure comme seule boisson
      harmful: true
      explanation:
        en: Neither replaces the sodium that she is losing, and the sugar in cola worsens diarrhoea.
        fr: Aucun des deux ne compense ses pertes en sodium, et le sucre du cola aggrave la diarrhée.
      event: back-next-day
      priority: 2
    - id: antibiotic
      label:
        en: A three-day course of azithromycin
        fr: Azithromycine pendant trois jours
      explanation:
        en: Her illness is viral. An antibiotic can only add side effects, including diarrhoea.
        fr: L’infection est virale. Un antibiotique n’ajouterait que des effets indésirables, dont la diarrhée.
    - id: usual-feeding
      label:
        en: Usual milk and food within 4 to 6 hours
        fr: Lait et repas habituels dans les 4 à 6 heures
      useful: true
      explanation:
        en: Early feeding helps the gut lining to recover. Her formula needs neither diluting nor changing.
        fr: La réalimentation précoce aide la muqueuse à se réparer. Il ne faut ni diluer ni changer son lait.
    - id: written-advice
      label:
        en: Written advice on when to come back
        fr: Consignes écrites de surveillance
      useful: true
      explanation:
        en: She can still worsen. Her parents must return for drowsiness, refusal to drink, persistent or green vomiting, blood or dry nappies.
        fr: Elle peut encore s’aggraver. Ses parents doivent revenir en cas de somnolence, de refus de boire, de vomissements persistants ou verts, de sang ou de couches sèches.
    - id: intravenous-fluids
      label:
        en: Intravenous rehydration
        fr: Réhydratation intraveineuse
      explanation:
        en: In mild dehydration the oral route works as well, with less pain and fewer complications.
        fr: Dans une déshydratation légère, la voie orale est aussi efficace, moins douloureuse et plus sûre.
    - id: ibuprofen
      label:
        en: Ibuprofen three times a day
        fr: Ibuprofène trois fois par jour
      harmful: true
      explanation:
        en: An NSAID can cause acute kidney injury in a dehydrated child. Paracetamol is enough if she is uncomfortable.
        fr: Un AINS expose un enfant déshydraté à l’insuffisance rénale aiguë. Le paracétamol suffit en cas d’inconfort.
    - id: hygiene
      label:
        en: Hand washing and time off nursery
        fr: Lavage des mains et garde à domicile
      useful: true
      explanation:
        en: The virus spreads on hands and changing mats. She is best kept at home while her symptoms last.
        fr: Le virus se transmet par les mains et le plan de change. Mieux vaut la garder à la maison pendant la phase aiguë.
    - id: domperidone
      label:
        en: Domperidone before each bottle
        fr: Dompéridone avant chaque biberon
      harmful: true
      explanation:
        en: It is ineffective in childhood gastroenteritis and can prolong the QT interval. Small sips are what settle her vomiting.
        fr: Inefficace dans la gastro-entérite de l’enfant, elle peut allonger le QT. C’est le fractionnement des prises qui calme ses vomissements.
    - id: gut-rest
      label:
        en: Nothing by mouth for 24 hours
        fr: Diète complète pendant 24 heures
      harmful: true
      explanation:
        en: Her losses would continue with nothing to replace them.
        fr: Ses pertes se poursuivraient sans aucun apport pour les compenser.
      event: back-next-day
      priority: 1
    - id: review
      label:
        en: Review and reweigh within 24 to 48 hours
        fr: Réévaluation avec pesée sous 24 à 48 heures
      useful: true
      explanation:
        en: The diarrhoea will last several more days. Today’s weight is the reference for judging how she is doing.
        fr: La diarrhée va durer encore quelques jours. Le poids du jour servira de référence pour juger de l’évolution.
events:
  - id: after-the-needle
    time_label:
      en: After the sample
      fr: Après le prélèvement
    title:
      en: She cries until she is sick
      fr: Elle pleure à en vomir
    prompt:
      en: It took three attempts, and she screamed until she vomited. Now calm and alert, she reaches for her cup. The nurse asks whether to set up a drip.
      fr: Il a fallu trois tentatives, et elle a hurlé jusqu’à vomir. De nouveau calme et éveillée, elle tend la main vers son gobelet. L’infirmière demande s’il faut la perfuser.
    vital_signs:
      heart_rate: 148
      systolic_pressure: 94
      diastolic_pressure: 58
      respiratory_rate: 34
      oxygen_saturation: 99
      temperature: 37.8
    options:
      - id: set-up-drip
        label:
          en: Insert a cannula and start a drip
          fr: Poser une voie veineuse et perfuser
        reply:
          en: Two more attempts fail. Meanwhile she drinks from her father’s spoon.
          fr: Deux nouvelles tentatives échouent. Pendant ce temps, elle boit à la cuillère avec son père.
        points: -2
        explanation:
          en: One vomit after crying is not a failure of the oral route.
          fr: Un vomissement après des pleurs n’est pas un échec de la voie orale.
      - id: metoclopramide
        label:
          en: Give her metoclopramide
          fr: Lui donner du métoclopramide
        reply:
          en: The nurse queries the prescription, and your senior cancels it.
          fr: L’infirmière s’étonne de la prescription, et votre senior l’annule.
        harmful: true
        points: -3
        explanation:
          en: Its neurological effects rule it out at her age, and in gastroenteritis throughout childhood.
          fr: Ses effets neurologiques le contre-indiquent à son âge, et le font proscrire dans toute gastro-entérite de l’enfant.
      - id: resume-sips
        label:
          en: Wait ten minutes, then offer small sips
          fr: Attendre dix minutes, puis proposer de petites gorgées
        reply:
          en: She takes 5 mL at a time on her father’s lap, and keeps it down.
          fr: Elle prend 5 mL à la fois sur les genoux de son père, et les garde.
        useful: true
        explanation:
          en: An alert baby who wants to drink should go on drinking, more slowly.
          fr: Un nourrisson éveillé qui veut boire doit continuer à boire, plus lentement.
  - id: back-next-day
    time_label:
      en: The next morning
      fr: Le lendemain matin
    title:
      en: She is worse
      fr: Son état s’est aggravé
    prompt:
      en: She is listless, with sunken eyes, cold mottled legs and a capillary refill of 4 seconds. She has lost 11% of her weight; her glucose is normal. What do you do first?
      fr: Elle est apathique, les yeux creux, les jambes froides et marbrées, avec un temps de recoloration de 4 secondes. Elle a perdu 11 % de son poids ; la glycémie est normale. Que faites-vous d’abord ?
    vital_signs:
      heart_rate: 188
      systolic_pressure: 78
      diastolic_pressure: 46
      respiratory_rate: 48
      oxygen_saturation: 97
      temperature: 37.4
    options:
      - id: isotonic-bolus
        label:
          en: Give a bolus of isotonic crystalloid
          fr: Faire un bolus de cristalloïde isotonique
        reply:
          en: After 20 mL/kg her hands warm up and she looks around. She is admitted for rehydration.
          fr: Après 20 mL/kg, ses mains se réchauffent et elle regarde autour d’elle. Elle est hospitalisée pour réhydratation.
        useful: true
        explanation:
          en: This is hypovolaemic shock. Give 10 to 20 mL/kg, into a vein or a bone, and reassess.
          fr: "C’est un choc hypovolémique : 10 à 20 mL/kg par voie veineuse ou intraosseuse, puis réévaluation."
      - id: oral-only
        label:
          en: Try rehydration solution by spoon
          fr: Essayer le SRO à la cuillère
        reply:
          en: She is too drowsy to swallow. The paediatrician gives a fluid bolus.
          fr: Elle est trop somnolente pour avaler. Le pédiatre fait un remplissage.
        points: -3
        explanation:
          en: The oral route is too slow and unsafe once there is shock or drowsiness.
          fr: La voie orale est trop lente et dangereuse en cas de choc ou de somnolence.
      - id: glucose-bolus
        label:
          en: Infuse 5% glucose rapidly
          fr: Perfuser rapidement du glucosé à 5 %
        reply:
          en: She stays mottled and her sodium falls. The paediatrician changes to isotonic fluid.
          fr: Les marbrures persistent et la natrémie chute. Le pédiatre passe à un soluté isotonique.
        harmful: true
        points: -5
        explanation:
          en: Glucose solution does not stay in the vessels, and causes hyponatraemia and cerebral oedema.
          fr: Le glucosé ne reste pas dans les vaisseaux et expose à l’hyponatrémie et à l’œdème cérébral.
  - id: drowsy-and-distended
    time_label:
      en: That night
      fr: Dans la nuit
    title:
      en: She is hard to wake
      fr: Elle est difficile à réveiller
    prompt:
      en: After three doses of loperamide, she is drowsy, with tiny pupils, slow breathing and a swollen, silent abdomen. What do you do?
      fr: Après trois prises de lopéramide, elle est somnolente, en myosis, avec une respiration lente et un ventre ballonné et silencieux. Que faites-vous ?
    vital_signs:
      heart_rate: 108
      systolic_pressure: 86
      diastolic_pressure: 50
      respiratory_rate: 14
      oxygen_saturation: 92
      temperature: 37.2
    options:
      - id: let-her-sleep
        label:
          en: Let her sleep and review in the morning
          fr: La laisser dormir et la revoir au matin
        reply:
          en: She has pauses in her breathing, and the emergency team has to ventilate her.
          fr: Elle fait des pauses respiratoires, et l’équipe de réanimation doit la ventiler.
        harmful: true
        points: -5
        explanation:
          en: Drowsiness with slow breathing is poisoning, not tiredness.
          fr: Une somnolence avec bradypnée est une intoxication, pas de la fatigue.
      - id: naloxone
        label:
          en: Stop the drug, ventilate and give naloxone
          fr: L’arrêter, ventiler et injecter de la naloxone
        reply:
          en: She wakes within minutes and is monitored in intensive care.
          fr: Elle se réveille en quelques minutes et reste surveillée en soins intensifs.
        useful: true
        explanation:
          en: Loperamide is an opioid that can reach an infant’s brain. Its effect outlasts naloxone, so she needs monitoring.
          fr: Le lopéramide est un opioïde qui peut atteindre le cerveau du nourrisson. Son effet dure plus que celui de la naloxone, d’où la surveillance.
      - id: halve-dose
        label:
          en: Halve the dose and give an enema
          fr: Diviser la dose par deux et faire un lavement
        reply:
          en: Her breathing slows further. The paediatrician stops the drug and gives the antidote.
          fr: Sa respiration ralentit encore. Le pédiatre arrête le traitement et injecte l’antidote.
        points: -4
        explanation:
          en: No dose is safe at her age, and her breathing comes before her bowel.
          fr: Aucune dose n’est sûre à son âge, et la respiration passe avant le transit.
