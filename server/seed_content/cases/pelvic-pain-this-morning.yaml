specialty: obstetrics_gynaecology
difficulty: 2
premium: true
title:
  en: Pelvic pain this morning
  fr: Douleur pelvienne ce matin
summary:
  en: A young woman is brought in by her partner with pain low in her abdomen. She puts it down to a bad period.
  fr: Une jeune femme est amenée par son compagnon pour une douleur du bas-ventre. Elle l’attribue à des règles difficiles.
patient_summary:
  en: Woman, 29
  fr: Femme, 29 ans
setting:
  en: Emergency department
  fr: Urgences
age_group: adult
vital_signs:
  heart_rate: 116
  systolic_pressure: 102
  diastolic_pressure: 66
  respiratory_rate: 22
  oxygen_saturation: 99
  temperature: 36.8
cost_budget: 9
expert_summary:
  en: "A 29-year-old woman has sudden right pelvic pain, dark spotting and a near-faint, seven weeks after her last true period. Shoulder-tip pain, pallor and a heart rate above her systolic pressure mean blood in the peritoneum, even though the pressure still looks acceptable. A coil makes pregnancy rare, not impossible: a positive urine test with an empty uterus and abundant free fluid is a ruptured ectopic pregnancy. Everything needed is done at the bedside, and resuscitation runs alongside the transfer to theatre, because only surgery stops the bleeding."
  fr: "Femme de 29 ans présentant une douleur pelvienne droite brutale, des métrorragies noirâtres et une lipothymie, à sept semaines de ses dernières vraies règles. La scapulalgie, la pâleur et une fréquence cardiaque supérieure à la pression systolique traduisent un hémopéritoine, même si la pression paraît encore correcte. Un stérilet rend la grossesse rare, pas impossible : test urinaire positif, utérus vide et épanchement abondant signent une GEU rompue. Tout le bilan se fait au lit de la patiente, et la réanimation accompagne le transfert au bloc, car seule la chirurgie arrête le saignement."
related_sheets:
  - ectopic-pregnancy
  - pelvic-inflammatory-disease
  - acute-appendicitis
similar_cases:
  - belly-pain-since-last-night
  - stomach-ache-at-35-weeks
history:
  prompt:
    en: It really hurts, low down in my belly. I’ve had painful periods before, but never anything like this.
    fr: J’ai vraiment mal dans le bas du ventre. J’ai déjà eu des règles douloureuses, mais jamais à ce point.
  default_topics:
    - greeting
    - additional_concerns
    - previous_episodes
    - trauma
    - prior_workup
    - chills
    - weight_change
    - sleep
    - palpable_masses
    - chest_pain
    - dyspnea
    - cough
    - sputum
    - hemoptysis
    - wheeze
    - leg_swelling
    - leg_pain
    - throat_symptoms
    - nasal_symptoms
    - ear_symptoms
    - smell_taste
    - eye_symptoms
    - headache
    - limb_weakness
    - numbness_tingling
    - speech_difficulty
    - seizures
    - confusion_memory
    - neck_symptoms
    - photophobia
    - hematemesis
    - blood_in_stool
    - dysphagia
    - heartburn
    - jaundice
    - hematuria
    - incontinence
    - back_pain
    - screening_history
    - mood
    - anhedonia
    - suicidal_ideation
    - self_harm_history
    - psychotic_symptoms
    - manic_symptoms
    - psychiatric_history
    - abuse_safety
    - past_surgical_history
    - hypertension_history
    - diabetes_history
    - cholesterol_history
    - cardiovascular_history
    - respiratory_history
    - thrombosis_risk
    - medications
    - medication_adherence
    - anticoagulant_nsaid_use
    - allergies
    - vaccinations
    - family_history
    - recreational_drugs
    - travel
    - sick_contacts
    - environmental_exposure
    - diet
  options:
    - id: patient-name
      topic: patient_name
      reply:
        en: I’m Inès Marchal.
        fr: Je m’appelle Inès Marchal.
    - id: patient-age
      topic: patient_age
      reply:
        en: I’m 29.
        fr: J’ai 29 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      reply:
        en: I feel awful, completely drained.
        fr: Je me sens très mal, complètement vidée.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: I got a terrible pain low in my belly this morning, and I’ve felt weak ever since.
        fr: J’ai eu une douleur terrible dans le bas-ventre ce matin, et depuis je me sens toute faible.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: I thought it was my period. Now I’m wondering about my appendix.
        fr: J’ai cru que c’étaient mes règles. Maintenant, je me demande si ce n’est pas l’appendicite.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: The bad pain began at seven, about two hours ago. I’d had a few twinges low on the right for three or four days.
        fr: La grosse douleur a commencé à sept heures, il y a deux heures environ. Ça me tiraillait un peu en bas à droite depuis trois ou quatre jours.
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It came all at once, like being stabbed. It doubled me over.
        fr: C’est venu d’un seul coup, comme un coup de poignard. Ça m’a pliée en deux.
      key: true
      explanation:
        en: Pain that peaks in seconds means that something has ruptured or twisted. Appendicitis and salpingitis build up over hours or days.
        fr: Une douleur maximale en quelques secondes évoque une rupture ou une torsion. L’appendicite et la salpingite s’installent en heures ou en jours.
    - id: onset-context
      topic: onset_context
      reply:
        en: I was just getting dressed for work.
        fr: J’étais simplement en train de m’habiller pour aller travailler.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: It’s spreading across my belly, and I feel weaker and weaker.
        fr: Ça gagne tout le ventre, et je me sens de plus en plus faible.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: It’s there all the time. It doesn’t come in waves.
        fr: C’est là tout le temps. Ça ne vient pas par vagues.
    - id: pain-presence
      topic: pain_presence
      reply:
        en: My lower belly hurts a lot, and my right shoulder aches too.
        fr: J’ai très mal au bas-ventre, et l’épaule droite me lance aussi.
    - id: pain-location
      topic: pain_location
      reply:
        en: It’s very low down, on the right. Now the whole bottom of my belly is sore.
        fr: C’est tout en bas, à droite. Maintenant, tout le bas du ventre est sensible.
    - id: pain-character
      topic: pain_character
      reply:
        en: It was sharp at first. Now it’s a deep, heavy ache that presses towards my back passage.
        fr: Au début, c’était très vif. Maintenant, c’est profond, comme un poids qui appuie vers l’anus.
    - id: pain-radiation
      topic: pain_radiation
      keywords:
        en:
          - shoulder
          - shoulder pain
          - shoulder tip
        fr:
          - épaule
          - mal à l’épaule
          - scapulalgie
      reply:
        en: It’s odd, but the tip of my right shoulder hurts, especially lying flat. I haven’t knocked it.
        fr: C’est bizarre, j’ai mal à la pointe de l’épaule droite, surtout allongée. Pourtant je ne me suis pas cognée.
      key: true
      explanation:
        en: "Shoulder-tip pain is referred from the diaphragm: fluid has travelled all the way up from her pelvis, so there is a lot of it."
        fr: "La scapulalgie est une douleur projetée du diaphragme : l’épanchement est remonté depuis le pelvis, il est donc abondant."
    - id: pain-severity
      topic: pain_severity
      reply:
        en: It’s eight out of ten.
        fr: Je dirais huit sur dix.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: Any movement makes it worse. I felt every bump in the road.
        fr: Le moindre mouvement réveille la douleur. J’ai senti chaque bosse sur la route.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: Keeping still with my knees bent helps a little.
        fr: Ça se calme un peu quand je ne bouge pas, les genoux pliés.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I took a 500 mg paracetamol at half past seven, with a sip of water. It did nothing.
        fr: J’ai pris un paracétamol 500 à sept heures et demie, avec une gorgée d’eau. Ça n’a rien fait.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: I feel sick and light-headed, and I’m bleeding a tiny bit down below.
        fr: J’ai mal au cœur, la tête qui tourne, et je perds un tout petit peu de sang.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: I can barely stand. My partner had to help me to the car.
        fr: Je tiens à peine debout. Mon compagnon a dû me soutenir jusqu’à la voiture.
    - id: fever
      topic: fever
      reply:
        en: I took my temperature before we left and it was 36.7.
        fr: "J’ai pris ma température avant de partir : 36,7."
    - id: sweats
      topic: sweats
      reply:
        en: I broke out in a cold sweat when the pain hit.
        fr: J’ai eu des sueurs froides quand la douleur est arrivée.
    - id: fatigue
      topic: fatigue
      reply:
        en: I’ve been tired for a couple of weeks, and since this morning I have no strength at all.
        fr: Je suis fatiguée depuis une quinzaine de jours, et depuis ce matin je n’ai plus aucune force.
    - id: weight-height
      topic: weight_height
      reply:
        en: I weigh 60 kilos and I’m 1.66 metres tall.
        fr: Je pèse 60 kilos pour 1,66 m.
    - id: appetite
      topic: appetite
      reply:
        en: I ate normally until last night. I couldn’t face anything now.
        fr: J’ai mangé normalement jusqu’à hier soir. Là, je ne pourrais rien avaler.
    - id: thirst-fluid-intake
      topic: thirst_fluid_intake
      reply:
        en: I’ve been very thirsty for the past hour.
        fr: J’ai très soif depuis une heure.
    - id: skin-symptoms
      topic: skin_symptoms
      reply:
        en: My partner says I’m as white as a sheet. I haven’t got a rash.
        fr: Mon compagnon me trouve blanche comme un linge. Je n’ai pas de boutons.
    - id: bleeding-bruising
      topic: bleeding_bruising
      reply:
        en: I don’t bruise easily or get nosebleeds. There’s only a bit of spotting down below.
        fr: Je ne fais pas de bleus et je ne saigne pas du nez. J’ai juste de petites pertes de sang en bas.
    - id: orthopnea
      topic: orthopnea
      reply:
        en: I can breathe lying flat, but it makes my shoulder hurt more.
        fr: Allongée, je respire bien, mais j’ai plus mal à l’épaule.
    - id: palpitations
      topic: palpitations
      reply:
        en: My heart has been beating fast since the pain began.
        fr: Mon cœur bat vite depuis que j’ai mal.
    - id: syncope
      topic: syncope
      reply:
        en: I nearly passed out in the bathroom. Everything went black and I had to lie on the floor.
        fr: J’ai failli tomber dans les pommes dans la salle de bains. J’ai vu tout noir et j’ai dû m’allonger par terre.
      key: true
      explanation:
        en: A near-faint with pelvic pain is internal bleeding until proved otherwise. Do not put it down to the pain.
        fr: Une lipothymie associée à une douleur pelvienne est une hémorragie interne jusqu’à preuve du contraire. Il ne faut pas l’attribuer à la douleur.
    - id: dizziness
      topic: dizziness
      reply:
        en: My head swims as soon as I sit up.
        fr: J’ai la tête qui tourne dès que je me redresse.
    - id: gait-balance
      topic: gait_balance
      reply:
        en: My legs work, but I feel too faint to walk on my own.
        fr: Mes jambes répondent, mais je me sens trop faible pour marcher seule.
    - id: abdominal-pain
      topic: abdominal_pain
      reply:
        en: It hurts a lot at the bottom of my belly, mostly on the right. It started there, not round my navel.
        fr: J’ai très mal en bas du ventre, surtout à droite. Ça a commencé là, pas autour du nombril.
    - id: nausea-vomiting
      topic: nausea_vomiting
      reply:
        en: I’ve felt queasy in the mornings for about ten days, but I haven’t been sick.
        fr: J’ai des nausées le matin depuis une dizaine de jours, mais je n’ai pas vomi.
    - id: bowel-habit
      topic: bowel_habit
      reply:
        en: I opened my bowels normally yesterday. Since this morning I keep feeling I need to go, but nothing comes.
        fr: Je suis allée à la selle normalement hier. Depuis ce matin, j’ai sans arrêt envie d’y aller, mais rien ne vient.
    - id: bloating
      topic: bloating
      reply:
        en: My belly feels a bit swollen and tight.
        fr: J’ai le ventre un peu gonflé et tendu.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: I had pasta at eight last night, and nothing since but a sip of water.
        fr: J’ai mangé des pâtes hier à vingt heures. Depuis, juste une gorgée d’eau.
    - id: urinary-symptoms
      topic: urinary_symptoms
      reply:
        en: It doesn’t burn when I pee, and I’m not going more often.
        fr: Ça ne me brûle pas quand j’urine, et je n’y vais pas plus souvent.
    - id: genital-symptoms
      topic: genital_symptoms
      reply:
        en: There’s only some brownish spotting. Nothing that smells or itches.
        fr: J’ai seulement de petites pertes marron. Pas d’odeur, pas de démangeaisons.
    - id: joint-symptoms
      topic: joint_symptoms
      reply:
        en: My joints are fine. My right shoulder aches, but moving it makes no difference.
        fr: Mes articulations vont bien. J’ai mal à l’épaule droite, mais la bouger n’y change rien.
    - id: last-menstrual-period
      topic: last_menstrual_period
      reply:
        en: My last proper period was seven weeks ago, come to think of it. I thought it had finally come this week, but it isn’t like usual.
        fr: Mes dernières vraies règles datent de sept semaines, maintenant que j’y pense. Je croyais qu’elles arrivaient enfin cette semaine, mais ce n’est pas comme d’habitude.
      key: true
      explanation:
        en: What she calls a period came over two weeks late and is unusual. Always date the last normal period.
        fr: Ce qu’elle prend pour ses règles a plus de deux semaines de retard et un aspect inhabituel. Il faut toujours dater les dernières règles normales.
    - id: menstrual-history
      topic: menstrual_history
      reply:
        en: I’m normally regular, every 28 days. They last five days, with cramps on the first.
        fr: D’habitude, je suis réglée tous les 28 jours. Ça dure cinq jours, avec des crampes le premier.
    - id: vaginal-bleeding
      topic: vaginal_bleeding
      keywords:
        en:
          - bleeding
          - losing blood
        fr:
          - saignement
          - saignez
          - perdez du sang
      reply:
        en: I’ve had a little dark brown blood for four days. A panty liner is enough.
        fr: Je perds un peu de sang marron foncé depuis quatre jours. Un protège-slip suffit.
      key: true
      explanation:
        en: Scanty dark bleeding is typical of an ectopic pregnancy. It is far too little to explain her tachycardia, so the blood is elsewhere.
        fr: "Des métrorragies noirâtres peu abondantes sont typiques de la GEU. Elles sont bien trop minimes pour expliquer la tachycardie : le sang est ailleurs."
    - id: pregnancy-status
      topic: pregnancy_status
      reply:
        en: I don’t see how I could be pregnant, with a coil. I haven’t done a test.
        fr: Je ne vois pas comment je serais enceinte, avec un stérilet. Je n’ai pas fait de test.
      key: true
      explanation:
        en: Her certainty is not a test. Asking shows that nobody has yet excluded a pregnancy, let alone located it.
        fr: Sa conviction ne vaut pas un test. La question montre que personne n’a encore éliminé une grossesse, ni vérifié sa localisation.
    - id: obstetric-history
      topic: obstetric_history
      reply:
        en: I’ve been pregnant once. My son was born normally three years ago. We’d like another one day.
        fr: J’ai été enceinte une fois. Mon fils est né par voie basse il y a trois ans. On aimerait un deuxième un jour.
    - id: contraception
      topic: contraception
      reply:
        en: I’ve had a copper coil for two years. We don’t use condoms.
        fr: J’ai un stérilet au cuivre depuis deux ans. On n’utilise pas de préservatifs.
      key: true
      explanation:
        en: A coil prevents almost all pregnancies, but one that occurs despite it is much more likely to be ectopic.
        fr: Le stérilet évite presque toutes les grossesses, mais celle qui survient malgré lui est bien plus souvent extra-utérine.
    - id: sexual-history
      topic: sexual_history
      keywords:
        en:
          - chlamydia
          - salpingitis
          - pelvic infection
          - pelvic inflammatory disease
        fr:
          - chlamydia
          - salpingite
          - infection des trompes
          - infection génitale haute
      reply:
        en: I’ve had the same partner for six years. At 21 I caught chlamydia, and it spread to my tubes.
        fr: J’ai le même partenaire depuis six ans. À 21 ans, j’ai attrapé une chlamydia qui était montée dans les trompes.
      key: true
      explanation:
        en: Chlamydial salpingitis scars the tubes and is a major risk factor for ectopic pregnancy. A stable partner makes a new infection less likely.
        fr: Une salpingite à Chlamydia laisse des séquelles tubaires, facteur de risque majeur de GEU. Un partenaire stable rend une nouvelle infection moins probable.
    - id: breast-symptoms
      topic: breast_symptoms
      reply:
        en: My breasts have been tender for two weeks. I haven’t felt a lump.
        fr: J’ai les seins tendus depuis deux semaines. Je n’ai pas senti de boule.
    - id: anxiety-stress
      topic: anxiety_stress
      reply:
        en: I’m not usually anxious, but this is frightening me.
        fr: Je ne suis pas anxieuse d’habitude, mais là, j’ai peur.
    - id: past-medical-history
      topic: past_medical_history
      reply:
        en: I’m normally healthy. I only had a gynaecological infection years ago, caught from an ex.
        fr: Je suis en bonne santé d’habitude. J’ai juste eu une infection gynécologique il y a des années, transmise par un ex.
    - id: hospitalizations
      topic: hospitalizations
      reply:
        en: I’ve only been in hospital to have my son.
        fr: J’ai seulement été hospitalisée pour mon accouchement.
    - id: smoking
      topic: smoking
      reply:
        en: I’ve smoked about ten a day since I was 18.
        fr: Je fume une dizaine de cigarettes par jour depuis mes 18 ans.
    - id: alcohol
      topic: alcohol
      reply:
        en: I have a glass or two of wine at the weekend.
        fr: Je bois un ou deux verres de vin le week-end.
    - id: occupation
      topic: occupation
      reply:
        en: I work in an optician’s shop.
        fr: Je travaille dans un magasin d’optique.
    - id: living-situation
      topic: living_situation
      reply:
        en: I live in a flat with my partner and our son, twenty minutes away.
        fr: Je vis en appartement avec mon compagnon et notre fils, à vingt minutes d’ici.
    - id: family-status
      topic: family_status
      reply:
        en: I have a partner, and we have a three-year-old boy.
        fr: Je suis en couple, et nous avons un garçon de trois ans.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: I swim once a week.
        fr: Je vais à la piscine une fois par semaine.
    - id: blood-group
      keywords:
        en:
          - blood group
          - blood type
          - rhesus
        fr:
          - groupe sanguin
          - rhésus
          - carte de groupe
      label:
        en: Blood group
        fr: Groupe sanguin
      reply:
        en: My card from the maternity unit says A positive.
        fr: Sur ma carte de la maternité, c’est écrit A positif.
    - id: muscle-aches
      topic: muscle_aches
      reply:
        en: My muscles don’t ache. The pain in my belly is steady, not like period cramps.
        fr: Je n’ai pas de courbatures. La douleur au ventre est continue, pas comme des crampes de règles.
exam:
  options:
    - id: neurological-exam
      label:
        en: Full neurological examination
        fr: Examen neurologique complet
      reply:
        en: |-
          No motor or sensory deficit
          Normal cranial nerves
        fr: |-
          Pas de déficit sensitivomoteur
          Paires crâniennes normales
      explanation:
        en: Her near-faint is circulatory, and she has no focal symptom. A full examination uses minutes that she does not have.
        fr: Sa lipothymie est d’origine circulatoire, sans aucun signe focal. Un examen complet fait perdre des minutes précieuses.
    - id: abdomen
      label:
        en: Abdominal palpation
        fr: Palpation abdominale
      reply:
        en: |-
          **Guarding above the pubis and in the right iliac fossa**
          **Diffuse rebound tenderness**
          Slight distension, loins not tender, no hernia
        fr: |-
          **Défense hypogastrique et de la fosse iliaque droite**
          **Douleur diffuse à la décompression**
          Léger météorisme, fosses lombaires et orifices herniaires libres
      useful: true
      explanation:
        en: Diffuse peritoneal irritation only two hours after onset, without fever, suggests blood rather than pus.
        fr: Une irritation péritonéale diffuse dès la deuxième heure, sans fièvre, évoque du sang plutôt que du pus.
    - id: perfusion
      label:
        en: Colour and peripheral perfusion
        fr: Coloration et perfusion périphérique
      reply:
        en: |-
          **Pale conjunctivae, cold clammy hands**
          Capillary refill: **3 s ↑** (normal < 3)
          Alert and orientated
        fr: |-
          **Conjonctives pâles, mains froides et moites**
          Temps de recoloration : **3 s ↑** (N < 3)
          Consciente et orientée
      useful: true
      explanation:
        en: "She is in compensated shock: vasoconstriction and tachycardia are all that maintain her blood pressure."
        fr: "Elle est en choc compensé : seules la vasoconstriction et la tachycardie maintiennent sa pression artérielle."
    - id: standing-pressure
      label:
        en: Blood pressure after standing for 3 minutes
        fr: Pression artérielle après 3 minutes debout
      reply:
        en: |-
          **She cannot stay upright**
          Last reading: **78/50 mmHg ↓**
        fr: |-
          **Station debout impossible à tenir**
          Dernière mesure : **78/50 mmHg ↓**
      harmful: true
      explanation:
        en: With a pulse of 116 lying down and a near-faint at home, hypovolaemia is already evident. Standing her up only risks a collapse.
        fr: Avec un pouls à 116 en décubitus et une lipothymie à domicile, l’hypovolémie est déjà évidente. La lever ne fait que l’exposer à la syncope.
      event: faint-at-the-bedside
      priority: 1
    - id: breasts
      label:
        en: Breast examination
        fr: Examen des seins
      reply:
        en: Mild tenderness on both sides, no lump
        fr: Seins un peu tendus, sans nodule
      explanation:
        en: Tender breasts neither prove nor exclude a pregnancy; a urine test answers in three minutes.
        fr: Une tension mammaire n’affirme ni n’élimine une grossesse ; le test urinaire répond en trois minutes.
    - id: speculum
      label:
        en: Speculum examination
        fr: Examen au spéculum
      reply:
        en: |-
          **A little dark blood from a closed cervix**
          Coil threads visible
          No pus or tissue
        fr: |-
          **Un peu de sang noirâtre issu d’un col fermé**
          Fils du stérilet visibles
          Ni leucorrhées purulentes ni débris
      useful: true
      explanation:
        en: It shows that the external loss is trivial, and finds neither a miscarriage in progress nor cervicitis.
        fr: Il montre que le saignement extériorisé est minime, sans fausse couche en cours ni cervicite.
    - id: calves
      label:
        en: Calf examination
        fr: Examen des mollets
      reply:
        en: Soft, symmetrical and painless
        fr: Mollets souples, symétriques et indolores
      explanation:
        en: She has no breathlessness or chest pain, and her abdomen explains the faintness better than an embolism would.
        fr: Elle n’a ni dyspnée ni douleur thoracique, et son abdomen explique mieux le malaise qu’une embolie.
    - id: thyroid
      label:
        en: Thyroid palpation
        fr: Palpation thyroïdienne
      reply:
        en: No goitre or nodule
        fr: Ni goitre ni nodule
      explanation:
        en: Sudden tachycardia with cold hands is a response to lost volume, not thyrotoxicosis.
        fr: Une tachycardie brutale avec des mains froides répond à une hypovolémie, pas à une thyrotoxicose.
    - id: bimanual
      label:
        en: Gentle bimanual examination
        fr: Toucher vaginal prudent
      reply:
        en: |-
          **Very tender right adnexa**
          **Sharp pain in the posterior fornix**
          Uterus of normal size
        fr: |-
          **Cul-de-sac latéral droit très douloureux**
          **Cri du Douglas**
          Utérus de taille normale
      useful: true
      explanation:
        en: It places the problem in the right adnexa, with an irritated pouch of Douglas. It must not delay the ultrasound.
        fr: Il situe le problème à l’annexe droite, avec une irritation du Douglas. Il ne doit pas retarder l’échographie.
    - id: rectal-exam
      label:
        en: Rectal examination
        fr: Toucher rectal
      reply:
        en: |-
          **Anterior tenderness**
          Normal stool, no blood
        fr: |-
          **Douleur à la face antérieure**
          Selles normales, pas de sang
      explanation:
        en: With no digestive bleeding, it painfully repeats what the vaginal examination shows.
        fr: En l’absence de saignement digestif, il répète douloureusement ce que montre le toucher vaginal.
    - id: heart-and-lungs
      label:
        en: Heart and lung auscultation
        fr: Auscultation cardiopulmonaire
      reply:
        en: |-
          **Regular tachycardia**, no murmur
          Flat neck veins
          Clear lungs
        fr: |-
          **Tachycardie régulière**, sans souffle
          Jugulaires plates
          Auscultation pulmonaire normale
      useful: true
      explanation:
        en: Flat neck veins and clear lungs point to an empty circulation rather than a failing or obstructed heart.
        fr: Jugulaires plates et poumons libres orientent vers une hypovolémie plutôt que vers un choc cardiogénique ou obstructif.
investigation:
  options:
    - id: abdominal-ct
      label:
        en: Contrast CT of the abdomen and pelvis
        fr: Scanner abdominopelvien injecté
      reply:
        en: |-
          **Large haemoperitoneum**
          **Bleeding right adnexal mass**
          Normal appendix
        fr: |-
          **Hémopéritoine abondant**
          **Masse annexielle droite avec saignement actif**
          Appendice normal
      cost: 4
      harmful: true
      explanation:
        en: It takes a bleeding patient away from the resuscitation room to show what bedside ultrasound shows in two minutes.
        fr: Il éloigne du déchocage une patiente qui saigne, pour montrer ce que l’échographie au lit montre en deux minutes.
      event: collapse-in-radiology
      priority: 2
    - id: urine-hcg
      label:
        en: Urine pregnancy test
        fr: Test de grossesse urinaire
      reply:
        en: "**Positive**"
        fr: "**Positif**"
      cost: 1
      useful: true
      explanation:
        en: It is required for any pelvic pain at this age, coil or not. In three minutes it changes the whole differential.
        fr: Il s’impose devant toute douleur pelvienne à cet âge, stérilet ou non. En trois minutes, il change toutes les hypothèses.
    - id: lipase
      label:
        en: Lipase
        fr: Lipasémie
      reply:
        en: "Lipase: 28 U/L (normal < 60)"
        fr: "Lipase : 28 UI/L (N < 60)"
      cost: 1
      explanation:
        en: Her pain is pelvic, with no epigastric component or vomiting.
        fr: Sa douleur est pelvienne, sans composante épigastrique ni vomissements.
    - id: blood-count
      label:
        en: Full blood count and CRP
        fr: NFS et CRP
      reply:
        en: |-
          Haemoglobin: **9.1 g/dL ↓** (normal 12–16)
          Mean cell volume: 89 fL (normal 80–100)
          White cells: **11.2 × 10⁹/L ↑** (normal 4–10)
          Platelets: 238 × 10⁹/L (normal 150–400)
          CRP: 3 mg/L (normal < 5)
        fr: |-
          Hémoglobine : **9,1 g/dL ↓** (N 12–16)
          VGM : 89 fL (N 80–100)
          Leucocytes : **11,2 G/L ↑** (N 4–10)
          Plaquettes : 238 G/L (N 150–400)
          CRP : 3 mg/L (N < 5)
      cost: 1
      useful: true
      explanation:
        en: Normocytic anaemia supports acute bleeding, and this early value underestimates the loss. Mild leucocytosis is a stress response.
        fr: L’anémie normocytaire conforte l’hémorragie aiguë, que ce chiffre précoce sous-estime. La discrète hyperleucocytose est réactionnelle.
    - id: progesterone
      label:
        en: Serum progesterone
        fr: Progestéronémie
      reply:
        en: "Progesterone: **7 ng/mL ↓** (usually > 20 in a viable pregnancy)"
        fr: "Progestérone : **7 ng/mL ↓** (en général > 20 si la grossesse est évolutive)"
      cost: 1
      explanation:
        en: It hints at whether a pregnancy is viable, never at where it is, and changes nothing for her.
        fr: Elle renseigne sur l’évolutivité d’une grossesse, jamais sur son siège, et ne change rien pour elle.
    - id: bedside-ultrasound
      label:
        en: Bedside abdominal and pelvic ultrasound
        fr: Échographie abdominopelvienne au lit
      reply:
        en: |-
          **No intrauterine sac**, coil in place
          **42 mm mixed mass, separate from the right ovary**
          **Abundant echogenic fluid, up to the hepatorenal recess**
          Ovaries of normal size, kidneys not dilated
        fr: |-
          **Pas de sac intra-utérin**, stérilet en place
          **Masse hétérogène de 42 mm, distincte de l’ovaire droit**
          **Épanchement échogène abondant, jusqu’à l’espace de Morison**
          Ovaires de taille normale, reins non dilatés
      cost: 2
      useful: true
      explanation:
        en: With a positive test, an empty uterus and fluid up to the liver are enough to operate, and she never leaves the monitor.
        fr: Avec un test positif, un utérus vide et un épanchement remontant jusqu’au foie suffisent à opérer, sans qu’elle quitte le scope.
    - id: abdominal-radiograph
      label:
        en: Plain abdominal radiograph
        fr: Radiographie de l’abdomen sans préparation
      reply:
        en: |-
          No free air or fluid levels
          Coil projected over the pelvis
        fr: |-
          Ni pneumopéritoine ni niveaux hydroaériques
          Stérilet en projection pelvienne
      cost: 2
      explanation:
        en: It shows neither blood nor the adnexa, and means a trip to radiology while she is bleeding.
        fr: Elle ne montre ni le sang ni les annexes, et impose un passage en radiologie alors qu’elle saigne.
      event: collapse-in-radiology
      priority: 1
    - id: d-dimer
      label:
        en: D-dimer
        fr: D-dimères
      reply:
        en: "D-dimer: **1,240 µg/L ↑** (normal < 500)"
        fr: "D-dimères : **1 240 µg/L ↑** (N < 500)"
      cost: 1
      explanation:
        en: Pregnancy and bleeding both raise it. The result could lure you into anticoagulating a haemorrhage.
        fr: La grossesse et l’hémorragie les élèvent. Ce résultat pourrait conduire à anticoaguler une patiente qui saigne.
    - id: crossmatch
      label:
        en: Blood group, antibody screen and crossmatch
        fr: Groupe sanguin, rhésus et RAI
      reply:
        en: |-
          Group A, RhD-positive
          No irregular antibodies
        fr: |-
          Groupe A, RhD positif
          RAI négative
      cost: 1
      useful: true
      explanation:
        en: She may need blood within the hour. Being RhD-positive, she needs no anti-D.
        fr: Une transfusion peut s’imposer dans l’heure. Étant RhD positif, elle ne relève pas des anti-D.
    - id: ca-125
      label:
        en: CA-125
        fr: CA 125
      reply:
        en: "CA-125: **58 U/mL ↑** (normal < 35)"
        fr: "CA 125 : **58 U/mL ↑** (N < 35)"
      cost: 2
      explanation:
        en: Any peritoneal irritation raises it, as does early pregnancy. It has no place in acute pain.
        fr: Toute irritation péritonéale l’élève, de même qu’une grossesse débutante. Il n’a aucune place en urgence.
    - id: coagulation
      label:
        en: Coagulation screen with fibrinogen
        fr: TP, TCA et fibrinogène
      reply:
        en: |-
          INR: 1.1 (normal 0.8–1.2)
          APTT ratio: 1.0 (normal < 1.2)
          Fibrinogen: 2.6 g/L (normal 2–4)
        fr: |-
          TP : 86 % (N > 70)
          Ratio du TCA : 1,0 (N < 1,2)
          Fibrinogène : 2,6 g/L (N 2–4)
      cost: 1
      useful: true
      explanation:
        en: It gives a baseline to guide transfusion if she keeps bleeding. Surgery does not wait for it.
        fr: Ce bilan de référence guidera la transfusion si le saignement se poursuit. On ne l’attend pas pour opérer.
    - id: serum-hcg
      label:
        en: Quantitative serum hCG
        fr: hCG plasmatiques quantitatives
      reply:
        en: "hCG: **6,800 IU/L ↑** (normal < 5)"
        fr: "hCG : **6 800 UI/L ↑** (N < 5)"
      cost: 1
      useful: true
      explanation:
        en: At this level a pregnancy in the uterus would be visible. Send it with the first samples, but do not wait for it.
        fr: À ce taux, une grossesse intra-utérine serait visible. Le dosage part avec le premier bilan, mais ne doit pas être attendu.
    - id: pelvic-mri
      label:
        en: Pelvic MRI
        fr: IRM pelvienne
      reply:
        en: |-
          **Right tubal mass and large haemoperitoneum**
          Stopped before the last sequences
        fr: |-
          **Masse tubaire droite et hémopéritoine abondant**
          Examen interrompu avant les dernières séquences
      cost: 5
      harmful: true
      explanation:
        en: Half an hour out of reach in a scanner is dangerous in compensated shock, and adds nothing to ultrasound.
        fr: Une demi-heure hors de portée dans la machine est dangereuse en état de choc compensé, et n’ajoute rien à l’échographie.
      event: collapse-in-radiology
      priority: 3
    - id: venous-gas
      label:
        en: Venous blood gas with lactate
        fr: Gaz du sang veineux avec lactate
      reply:
        en: |-
          pH: 7.34 (normal 7.32–7.42)
          Lactate: **3.1 mmol/L ↑** (normal < 2)
          Glucose: 6.4 mmol/L (normal 4–7.8)
        fr: |-
          pH : 7,34 (N 7,32–7,42)
          Lactate : **3,1 mmol/L ↑** (N < 2)
          Glycémie : 6,4 mmol/L (N 4–7,8)
      cost: 1
      useful: true
      explanation:
        en: The lactate shows that her tissues are underperfused despite a near-normal blood pressure.
        fr: Le lactate prouve l’hypoperfusion tissulaire malgré une pression artérielle presque normale.
diagnosis:
  options:
    - id: appendicitis
      label:
        en: Acute appendicitis
        fr: Appendicite aiguë
      synonyms:
        en:
          - appendix
        fr:
          - appendice
      plausibility: high
      rationale:
        en: Right-sided pain with guarding suggests it, but it builds up over hours, and causes neither anaemia nor shock within two.
        fr: Une douleur droite avec défense l’évoque, mais elle s’installe progressivement et ne donne ni anémie ni choc en deux heures.
      evidence:
        - option: abdomen
          direction: for
          text:
            en: Guarding in the right iliac fossa
            fr: Défense de la fosse iliaque droite
        - option: onset-mode
          direction: against
          text:
            en: Pain maximal at once
            fr: Douleur d’emblée maximale
        - option: fever
          direction: against
          text:
            en: No fever
            fr: Apyrexie
        - option: blood-count
          direction: against
          text:
            en: Anaemia with a normal CRP
            fr: Anémie avec CRP normale
    - id: miscarriage
      label:
        en: Early miscarriage
        fr: Fausse couche précoce
      synonyms:
        en:
          - spontaneous abortion
          - pregnancy loss
        fr:
          - FCS
          - avortement spontané
      plausibility: high
      rationale:
        en: It causes central cramps and red bleeding with clots. Any shock matches the visible loss, and the peritoneum stays free of blood.
        fr: Elle donne des douleurs médianes et un saignement rouge avec caillots. Un éventuel choc est en rapport avec les pertes visibles, sans hémopéritoine.
      evidence:
        - option: urine-hcg
          direction: for
          text:
            en: Positive pregnancy test
            fr: Test de grossesse positif
        - option: vaginal-bleeding
          direction: against
          text:
            en: Scanty dark loss
            fr: Pertes noirâtres minimes
        - option: speculum
          direction: against
          text:
            en: Closed cervix, no tissue
            fr: Col fermé, pas de débris
        - option: bedside-ultrasound
          direction: against
          text:
            en: Adnexal mass and free fluid
            fr: Masse annexielle et épanchement
    - id: adnexal-torsion
      label:
        en: Adnexal torsion
        fr: Torsion d’annexe
      synonyms:
        en:
          - ovarian torsion
          - twisted ovary
        fr:
          - torsion ovarienne
      plausibility: high
      must_not_miss: true
      rationale:
        en: Sudden one-sided pain must raise it, since the ovary is at stake. It usually causes vomiting and an enlarged ovary, not blood loss.
        fr: Toute douleur latéralisée brutale doit la faire évoquer, car l’ovaire est en jeu. Elle donne des vomissements et un gros ovaire, pas une déglobulisation.
      evidence:
        - option: onset-mode
          direction: for
          text:
            en: Sudden severe pain
            fr: Douleur brutale et intense
        - option: bedside-ultrasound
          direction: against
          text:
            en: Ovaries of normal size
            fr: Ovaires de taille normale
        - option: perfusion
          direction: against
          text:
            en: Signs of blood loss
            fr: Signes d’hémorragie
    - id: renal-colic
      label:
        en: Renal colic
        fr: Colique néphrétique
      synonyms:
        en:
          - kidney stone
          - ureteric stone
        fr:
          - calcul urinaire
          - lithiase urétérale
      plausibility: medium
      rationale:
        en: A low stone gives sudden iliac pain, but the patient writhes and the abdomen stays soft.
        fr: Un calcul pelvien donne une douleur iliaque brutale, mais le patient s’agite et le ventre reste souple.
      evidence:
        - option: onset-mode
          direction: for
          text:
            en: Sudden severe pain
            fr: Douleur brutale et intense
        - option: abdomen
          direction: against
          text:
            en: Peritoneal signs
            fr: Signes péritonéaux
        - option: bedside-ultrasound
          direction: against
          text:
            en: Kidneys not dilated
            fr: Reins non dilatés
    - id: ruptured-ectopic
      label:
        en: Ruptured ectopic pregnancy
        fr: Grossesse extra-utérine rompue
      synonyms:
        en:
          - ectopic
          - tubal pregnancy
          - tubal rupture
        fr:
          - GEU
          - grossesse tubaire
          - grossesse ectopique
      correct: true
      plausibility: high
      must_not_miss: true
      rationale:
        en: She is pregnant, her uterus is empty and her abdomen is filling with blood. Past salpingitis, smoking and conception with a coil in place all point to the tube.
        fr: Elle est enceinte, l’utérus est vide et l’abdomen se remplit de sang. Antécédent de salpingite, tabac et grossesse sur stérilet désignent la trompe.
      evidence:
        - option: last-menstrual-period
          direction: for
          text:
            en: Seven weeks since her last period
            fr: Sept semaines d’aménorrhée
        - option: onset-mode
          direction: for
          text:
            en: Pain maximal at once
            fr: Douleur d’emblée maximale
        - option: vaginal-bleeding
          direction: for
          text:
            en: Scanty dark loss
            fr: Pertes noirâtres minimes
        - option: pain-radiation
          direction: for
          text:
            en: Shoulder-tip pain
            fr: Scapulalgie
        - option: sexual-history
          direction: for
          text:
            en: Previous salpingitis
            fr: Antécédent de salpingite
        - option: perfusion
          direction: for
          text:
            en: Signs of blood loss
            fr: Signes d’hémorragie
        - option: blood-count
          direction: for
          text:
            en: Acute anaemia
            fr: Anémie aiguë
        - option: urine-hcg
          direction: for
          text:
            en: Positive pregnancy test
            fr: Test de grossesse positif
        - option: bedside-ultrasound
          direction: for
          text:
            en: Empty uterus, mass and haemoperitoneum
            fr: Utérus vide, masse et hémopéritoine
    - id: pelvic-inflammatory-disease
      label:
        en: Pelvic inflammatory disease
        fr: Infection génitale haute
      synonyms:
        en:
          - PID
          - salpingitis
          - tubo-ovarian abscess
        fr:
          - IGH
          - salpingite
          - abcès tubo-ovarien
      plausibility: medium
      rationale:
        en: Her past infection and adnexal tenderness fit, but it develops over days, is often bilateral and does not cause blood loss.
        fr: Son antécédent et la douleur annexielle sont compatibles, mais elle évolue sur plusieurs jours, est souvent bilatérale et ne fait pas déglobuliser.
      evidence:
        - option: bimanual
          direction: for
          text:
            en: Adnexal tenderness
            fr: Douleur annexielle provoquée
        - option: speculum
          direction: against
          text:
            en: No purulent discharge
            fr: Pas de leucorrhées purulentes
        - option: onset-mode
          direction: against
          text:
            en: Pain maximal at once
            fr: Douleur d’emblée maximale
        - option: blood-count
          direction: against
          text:
            en: Anaemia with a normal CRP
            fr: Anémie avec CRP normale
    - id: ruptured-cyst
      label:
        en: Ruptured haemorrhagic ovarian cyst
        fr: Rupture hémorragique de kyste ovarien
      synonyms:
        en:
          - corpus luteum rupture
          - ovarian cyst
        fr:
          - corps jaune hémorragique
          - kyste de l’ovaire
      plausibility: high
      rationale:
        en: "This is the closest mimic: the same sudden pain and the same haemoperitoneum. A positive test with an empty uterus and a mass outside the ovary separates them."
        fr: "C’est le tableau le plus proche : même douleur brutale, même hémopéritoine. Le test positif, l’utérus vide et la masse extra-ovarienne les départagent."
      evidence:
        - option: pain-radiation
          direction: for
          text:
            en: Shoulder-tip pain
            fr: Scapulalgie
        - option: urine-hcg
          direction: against
          text:
            en: Positive pregnancy test
            fr: Test de grossesse positif
        - option: bedside-ultrasound
          direction: against
          text:
            en: Mass separate from a normal ovary
            fr: Masse distincte d’un ovaire normal
    - id: dysmenorrhoea
      label:
        en: Primary dysmenorrhoea
        fr: Dysménorrhée primaire
      synonyms:
        en:
          - period pain
        fr:
          - règles douloureuses
      plausibility: low
      rationale:
        en: It is her own explanation, but this bleeding is not a period, and period pain causes neither guarding nor shock.
        fr: C’est son explication, mais ces saignements ne sont pas des règles, et une dysménorrhée ne donne ni défense ni choc.
    - id: endometriosis
      label:
        en: Endometriosis
        fr: Endométriose
      plausibility: low
      rationale:
        en: It causes pain that returns with each cycle over years, not a sudden collapse.
        fr: Elle donne des douleurs rythmées par les cycles pendant des années, pas un tableau brutal avec malaise.
    - id: pyelonephritis
      label:
        en: Acute pyelonephritis
        fr: Pyélonéphrite aiguë
      synonyms:
        en:
          - kidney infection
          - UTI
        fr:
          - PNA
          - infection urinaire
      plausibility: low
      rationale:
        en: She has no fever, loin pain or urinary symptom.
        fr: Elle n’a ni fièvre, ni douleur lombaire, ni signes urinaires.
    - id: coil-perforation
      label:
        en: Uterine perforation by the coil
        fr: Perforation utérine sur stérilet
      synonyms:
        en:
          - IUD migration
        fr:
          - migration de DIU
      plausibility: low
      rationale:
        en: Perforation nearly always dates from insertion. Hers was fitted two years ago and is still in place.
        fr: La perforation date presque toujours de la pose. Son stérilet a deux ans et il est en place.
    - id: fibroid-degeneration
      label:
        en: Degenerating fibroid
        fr: Nécrobiose de fibrome
      synonyms:
        en:
          - myoma
          - leiomyoma
        fr:
          - myome
      plausibility: low
      rationale:
        en: It gives a large, locally tender uterus, often with mild fever. Hers is of normal size.
        fr: Elle donne un gros utérus douloureux en un point, souvent avec une fébricule. Le sien est de taille normale.
    - id: molar-pregnancy
      label:
        en: Molar pregnancy
        fr: Môle hydatiforme
      synonyms:
        en:
          - hydatidiform mole
        fr:
          - grossesse môlaire
      plausibility: low
      rationale:
        en: The uterus would be large and full of vesicles, with a much higher hCG.
        fr: L’utérus serait gros et rempli de vésicules, avec des hCG bien plus élevées.
    - id: perforated-ulcer
      label:
        en: Perforated peptic ulcer
        fr: Ulcère gastroduodénal perforé
      synonyms:
        en:
          - peritonitis
        fr:
          - péritonite
      plausibility: low
      rationale:
        en: It also gives sudden pain felt in the shoulder, but starts in the epigastrium, with board-like rigidity.
        fr: Il donne aussi une douleur brutale projetée à l’épaule, mais à début épigastrique, avec un ventre de bois.
    - id: gastroenteritis
      label:
        en: Acute gastroenteritis
        fr: Gastro-entérite aiguë
      synonyms:
        en:
          - stomach bug
        fr:
          - GEA
          - gastro
      plausibility: low
      rationale:
        en: Her urge to open her bowels comes from blood in the pouch of Douglas. She has no diarrhoea or vomiting.
        fr: Ses faux besoins viennent du sang dans le Douglas. Elle n’a ni diarrhée ni vomissements.
    - id: pulmonary-embolism
      label:
        en: Pulmonary embolism
        fr: Embolie pulmonaire
      synonyms:
        en:
          - PE
        fr:
          - EP
      plausibility: low
      rationale:
        en: It can cause faintness and tachycardia, but not pelvic guarding, and her neck veins are flat.
        fr: Elle peut donner malaise et tachycardie, mais pas de défense pelvienne, et les jugulaires sont plates.
management:
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      harmful: true
      explanation:
        en: She is bleeding into her abdomen and could die within hours.
        fr: Elle saigne dans l’abdomen et peut en mourir en quelques heures.
      event: haemorrhagic-shock
      priority: 5
    - disposition: ward
      label:
        en: Admit to the gynaecology ward
        fr: Hospitalisation en gynécologie
      harmful: true
      explanation:
        en: Observation suits a stable pregnancy of unknown location. Here it only lets the haemoperitoneum grow.
        fr: La surveillance convient à une grossesse de localisation indéterminée stable. Ici, elle laisse l’hémopéritoine s’aggraver.
      event: haemorrhagic-shock
      priority: 4
    - disposition: icu
      label:
        en: Admit to intensive care
        fr: Admission en réanimation
      explanation:
        en: No amount of resuscitation closes a torn tube. Intensive care, if she needs it, comes after surgery.
        fr: Aucune réanimation ne referme une trompe rompue. Les soins critiques, s’ils sont nécessaires, viennent après l’hémostase.
      event: haemorrhagic-shock
      priority: 3
    - disposition: referral
      label:
        en: Refer to the gynaecology clinic
        fr: Consultation de gynécologie en externe
      harmful: true
      explanation:
        en: She needs a gynaecologist at her side now, not an appointment.
        fr: Il lui faut un gynécologue à son chevet immédiatement, pas un rendez-vous.
      event: haemorrhagic-shock
      priority: 5
    - disposition: operating_room
      label:
        en: Transfer to the operating theatre
        fr: Transfert au bloc opératoire
      useful: true
      explanation:
        en: "Only surgery stops the bleeding: usually salpingectomy, by laparoscopy if her circulation allows."
        fr: "Seule la chirurgie arrête le saignement : en général une salpingectomie, par cœlioscopie si l’hémodynamique le permet."
  options:
    - id: venous-access
      label:
        en: Two large cannulas and cautious crystalloid
        fr: Deux voies de bon calibre, remplissage prudent
      useful: true
      explanation:
        en: She can decompensate at any moment. Small boluses maintain perfusion until surgery without diluting her clotting factors.
        fr: Elle peut décompenser à tout moment. De petits bolus maintiennent la perfusion jusqu’au bloc sans diluer les facteurs de coagulation.
    - id: methotrexate
      label:
        en: Treat with intramuscular methotrexate
        fr: Traitement par méthotrexate intramusculaire
      harmful: true
      explanation:
        en: It takes days to act and is only for a small, unruptured ectopic pregnancy in a stable woman.
        fr: Il agit en plusieurs jours et ne s’adresse qu’aux petites GEU non rompues, chez une patiente stable.
      event: haemorrhagic-shock
      priority: 2
    - id: anti-d
      label:
        en: Anti-D immunoglobulin
        fr: Immunoglobulines anti-D
      explanation:
        en: She is RhD-positive, so she cannot become immunised against the D antigen.
        fr: "Elle est RhD positif : elle ne peut pas s’immuniser contre l’antigène D."
    - id: call-team
      label:
        en: Call the gynaecologist and anaesthetist
        fr: Appel du gynécologue et de l’anesthésiste
      useful: true
      explanation:
        en: Time to haemostasis decides her outcome. Call as soon as the test and the scan are positive.
        fr: Le délai d’hémostase fait le pronostic. On les appelle dès que le test et l’échographie sont positifs.
    - id: red-cells
      label:
        en: Order red cells for urgent transfusion
        fr: Commande de culots globulaires en urgence
      useful: true
      explanation:
        en: Fluid up to the liver means a large loss, and her haemoglobin will fall further. Use O-negative blood if she cannot wait.
        fr: Un épanchement atteignant le foie traduit une perte importante, et l’hémoglobine va encore baisser. En urgence vitale, on transfuse du O négatif.
    - id: repeat-hcg
      label:
        en: Wait for a repeat hCG at 48 hours
        fr: Attente d’un contrôle des hCG à 48 heures
      harmful: true
      explanation:
        en: Serial hCG is for a stable woman whose scan shows nothing. Her diagnosis is already made.
        fr: La cinétique des hCG concerne une patiente stable dont l’échographie ne montre rien. Ici, le diagnostic est fait.
      event: haemorrhagic-shock
      priority: 2
    - id: ketoprofen
      label:
        en: Intravenous ketoprofen
        fr: Kétoprofène intraveineux
      harmful: true
      explanation:
        en: An NSAID impairs her platelets while she bleeds, and threatens her underperfused kidneys.
        fr: Un AINS altère la fonction plaquettaire en pleine hémorragie et menace des reins hypoperfusés.
    - id: morphine
      label:
        en: Titrated intravenous morphine
        fr: Titration de morphine intraveineuse
      useful: true
      explanation:
        en: Her pain is 8 out of 10. Small monitored doses relieve it without hiding anything that matters.
        fr: Sa douleur est à 8 sur 10. De petites doses sous surveillance la soulagent sans rien masquer d’utile.
    - id: misoprostol
      label:
        en: Vaginal misoprostol
        fr: Misoprostol par voie vaginale
      harmful: true
      explanation:
        en: It empties the uterus in a miscarriage. Hers is already empty, and the tube would go on bleeding.
        fr: Il évacue l’utérus en cas de fausse couche. Le sien est déjà vide, et la trompe continuerait de saigner.
    - id: fasting-and-monitoring
      label:
        en: Nil by mouth, continuous monitoring
        fr: Mise à jeun et surveillance scopée
      useful: true
      explanation:
        en: She is about to have a general anaesthetic, and a rising pulse will be the first sign that she is losing ground.
        fr: Une anesthésie générale est imminente, et l’accélération du pouls sera le premier signe d’aggravation.
    - id: antibiotics
      label:
        en: Ceftriaxone, doxycycline and metronidazole
        fr: Ceftriaxone, doxycycline et métronidazole
      explanation:
        en: Her salpingitis was eight years ago. Today she has no fever, pus or raised CRP.
        fr: Sa salpingite date de huit ans. Aujourd’hui, elle n’a ni fièvre, ni leucorrhées, ni élévation de la CRP.
    - id: consent
      label:
        en: Explain the treatment and obtain consent
        fr: Information et recueil du consentement
      useful: true
      explanation:
        en: She is learning at once of a pregnancy, its loss and the likely loss of a tube. Tell her that most women conceive again with one tube.
        fr: Elle apprend à la fois une grossesse, sa perte et l’ablation probable d’une trompe. Il faut lui dire qu’une grossesse reste le plus souvent possible avec une seule trompe.
events:
  - id: faint-at-the-bedside
    time_label:
      en: A moment later
      fr: Un instant plus tard
    title:
      en: She faints in your arms
      fr: Elle perd connaissance dans vos bras
    prompt:
      en: Her eyes roll back and her knees give way. She is breathing, and her pulse is fast and thready. What do you do?
      fr: Son regard se voile et ses genoux lâchent. Elle respire, le pouls est rapide et filant. Que faites-vous ?
    vital_signs:
      heart_rate: 134
      systolic_pressure: 78
      diastolic_pressure: 50
      respiratory_rate: 24
      oxygen_saturation: 98
      temperature: 36.8
    options:
      - id: sit-with-sugar
        label:
          en: Sit her in a chair with a sweet drink
          fr: L’asseoir et lui donner une boisson sucrée
        reply:
          en: She slumps again. The nurse lays her flat and starts a drip, and she comes round.
          fr: Elle s’affaisse de nouveau. L’infirmière l’allonge et la perfuse, et elle reprend connaissance.
        points: -3
        explanation:
          en: Sitting keeps her brain underperfused, and she must stay fasted in case of surgery.
          fr: La position assise entretient l’hypoperfusion cérébrale, et elle doit rester à jeun en vue d’une éventuelle chirurgie.
      - id: lie-flat
        label:
          en: Lay her flat, raise her legs and start a drip
          fr: L’allonger, surélever les jambes et la perfuser
        reply:
          en: She wakes within seconds. Her pressure returns to 100/62, but her pulse stays fast.
          fr: Elle se réveille en quelques secondes. La pression remonte à 100/62, mais le pouls reste rapide.
        useful: true
        explanation:
          en: Restoring venous return buys the time to find where the volume has gone.
          fr: Rétablir le retour veineux laisse le temps de chercher la cause de l’hypovolémie.
      - id: atropine
        label:
          en: Inject atropine for a vasovagal episode
          fr: Injecter de l’atropine pour malaise vagal
        reply:
          en: Her pulse reaches 150. She only recovers once she is lying flat with a drip running.
          fr: Le pouls monte à 150. Elle ne récupère qu’une fois allongée et perfusée.
        points: -3
        explanation:
          en: A vasovagal faint slows the heart. Hers is racing to make up for lost volume.
          fr: Un malaise vagal ralentit le cœur. Le sien s’accélère pour compenser l’hypovolémie.
  - id: collapse-in-radiology
    time_label:
      en: Thirty minutes later
      fr: Trente minutes plus tard
    title:
      en: Radiology calls for help
      fr: La radiologie appelle à l’aide
    prompt:
      en: On the imaging table she has turned grey and barely answers. What do you do?
      fr: Sur la table d’examen, elle est devenue livide et répond à peine. Que faites-vous ?
    vital_signs:
      heart_rate: 138
      systolic_pressure: 76
      diastolic_pressure: 44
      respiratory_rate: 28
      oxygen_saturation: 97
      temperature: 36.3
    options:
      - id: more-images
        label:
          en: Take further images to find the cause
          fr: Compléter les images pour trouver la cause
        reply:
          en: Her pulse becomes hard to feel. The resuscitation team takes her back and transfuses her.
          fr: Le pouls devient difficile à percevoir. L’équipe de déchocage la récupère et la transfuse.
        harmful: true
        points: -5
        explanation:
          en: No image is worth leaving shock untreated.
          fr: Aucune image ne justifie de laisser un choc sans traitement.
      - id: noradrenaline-alone
        label:
          en: Start noradrenaline and await the report
          fr: Débuter la noradrénaline et attendre le compte rendu
        reply:
          en: The pressure rises briefly, but her knees mottle. Your senior orders blood.
          fr: La pression remonte un instant, mais des marbrures apparaissent. Votre senior fait transfuser.
        points: -3
        explanation:
          en: A vasopressor can bridge a few minutes, but replaces neither the lost volume nor control of its cause.
          fr: Un vasopresseur fait gagner quelques minutes, mais ne remplace ni le volume perdu ni le traitement de la cause.
      - id: back-to-resuscitation
        label:
          en: Return to resuscitation and transfuse
          fr: La ramener au déchocage et transfuser
        reply:
          en: With emergency red cells her pressure reaches 94/58. You must now decide quickly.
          fr: Sous culots globulaires délivrés en urgence vitale, la pression remonte à 94/58. Il faut maintenant décider vite.
        useful: true
        explanation:
          en: An unstable patient belongs where she can be resuscitated, and tests come to her.
          fr: "Une patiente instable doit rester là où l’on peut la réanimer : ce sont les examens qui viennent à elle."
  - id: haemorrhagic-shock
    time_label:
      en: Forty minutes later
      fr: Quarante minutes plus tard
    title:
      en: She collapses
      fr: Elle s’effondre
    prompt:
      en: While your plan is being arranged, she becomes drowsy and mottled. Her abdomen is more distended, and bedside haemoglobin is 6.2 g/dL. What do you do?
      fr: Pendant que votre prise en charge s’organise, elle devient somnolente et marbrée. L’abdomen est plus distendu, l’hémoglobine capillaire à 6,2 g/dL. Que faites-vous ?
    vital_signs:
      heart_rate: 146
      systolic_pressure: 68
      diastolic_pressure: 38
      respiratory_rate: 30
      oxygen_saturation: 95
      temperature: 35.9
    options:
      - id: transfuse-and-operate
        label:
          en: Transfuse and operate immediately
          fr: Transfuser et opérer immédiatement
        reply:
          en: The surgeon finds two litres of blood and removes the torn right tube. She recovers.
          fr: Le chirurgien évacue deux litres de sang et retire la trompe droite rompue. Les suites sont simples.
        useful: true
        explanation:
          en: In haemorrhagic shock, stopping the bleeding is part of the resuscitation.
          fr: Dans le choc hémorragique, l’hémostase fait partie de la réanimation.
      - id: saline-first
        label:
          en: Infuse saline until the pressure is normal
          fr: Remplir au NaCl 0,9 % jusqu’à normaliser la pression
        reply:
          en: After three litres she is cold and oozing from her puncture sites. The surgeon rushes her to theatre.
          fr: Après trois litres, elle est hypotherme et saigne aux points de ponction. Le chirurgien l’emmène au bloc en catastrophe.
        harmful: true
        points: -4
        explanation:
          en: Her pressure will not normalise while the tube bleeds, and saline dilutes her clotting factors.
          fr: La pression ne se normalisera pas tant que la trompe saigne, et le remplissage dilue les facteurs de coagulation.
      - id: ct-angiography
        label:
          en: Locate the bleeding by CT angiography
          fr: Localiser le saignement par angioscanner
        reply:
          en: She nearly arrests in the lift and is diverted to theatre.
          fr: Elle frôle l’arrêt cardiaque dans l’ascenseur et est conduite directement au bloc.
        harmful: true
        points: -5
        explanation:
          en: The source is the tube until proved otherwise. Imaging only delays the one effective treatment.
          fr: Le saignement est tubaire jusqu’à preuve du contraire. L’imagerie ne fait que retarder le seul traitement efficace.
