specialty: infectious_diseases
difficulty: 2
title:
  en: Fever and aching all over
  fr: Fièvre et courbatures
summary:
  en: A usually healthy man has had fever, headache and aches for three days, and is now vomiting. He thinks that he has the flu.
  fr: Un homme habituellement en bonne santé a de la fièvre, des maux de tête et des courbatures depuis trois jours, et se met à vomir. Il pense avoir la grippe.
patient_summary:
  en: Man, 35
  fr: Homme, 35 ans
setting:
  en: Emergency department
  fr: Urgences
age_group: adult
vital_signs:
  heart_rate: 106
  systolic_pressure: 118
  diastolic_pressure: 70
  respiratory_rate: 18
  oxygen_saturation: 98
  temperature: 39.4
expert_summary:
  en: 'A 35-year-old man has three days of fever, rigors, headache and vomiting with no focus, beginning nine days after a stay in Côte d’Ivoire without prophylaxis. That is malaria until a blood film says otherwise, and thrombocytopenia with a normal white count strengthens the suspicion. The film shows Plasmodium falciparum at 1.2%, and a deliberate search finds no clinical or laboratory sign of severity. Vomiting makes tablets unreliable, so he is admitted to start treatment intravenously, then completes an oral artemisinin combination. He does not mention the journey himself: ask every febrile patient about travel.'
  fr: 'Un homme de 35 ans a depuis trois jours une fièvre avec frissons, céphalées et vomissements, sans foyer, apparue neuf jours après un séjour en Côte d’Ivoire sans prophylaxie. C’est un paludisme jusqu’à preuve du contraire, et la thrombopénie sans hyperleucocytose renforce la suspicion. Le frottis montre Plasmodium falciparum à 1,2 %, et la recherche systématique des critères de gravité, cliniques et biologiques, est négative. Les vomissements rendant la voie orale incertaine, il est hospitalisé pour un traitement d’abord intraveineux, relayé par une bithérapie orale à base d’artémisinine. Il ne parle pas spontanément de son séjour : toute fièvre doit faire demander s’il y a eu un voyage.'
related_sheets:
  - malaria
similar_cases:
  - fever-and-confusion
history:
  prompt:
    en: I think I’ve caught a nasty flu. I’m burning up, I ache all over and now I can’t keep anything down.
    fr: Je crois que j’ai attrapé une sale grippe. Je suis brûlant, j’ai mal partout et maintenant je ne garde plus rien.
  default_topics:
    - greeting
    - additional_concerns
    - trauma
    - prior_workup
    - weight_change
    - palpable_masses
    - skin_symptoms
    - bleeding_bruising
    - chest_pain
    - dyspnea
    - orthopnea
    - sputum
    - hemoptysis
    - wheeze
    - palpitations
    - syncope
    - leg_swelling
    - throat_symptoms
    - nasal_symptoms
    - ear_symptoms
    - smell_taste
    - eye_symptoms
    - dizziness
    - limb_weakness
    - numbness_tingling
    - speech_difficulty
    - neck_symptoms
    - photophobia
    - gait_balance
    - abdominal_pain
    - hematemesis
    - blood_in_stool
    - dysphagia
    - heartburn
    - bloating
    - jaundice
    - hematuria
    - incontinence
    - genital_symptoms
    - joint_symptoms
    - screening_history
    - mood
    - anhedonia
    - anxiety_stress
    - suicidal_ideation
    - self_harm_history
    - psychotic_symptoms
    - manic_symptoms
    - psychiatric_history
    - abuse_safety
    - past_medical_history
    - past_surgical_history
    - hospitalizations
    - hypertension_history
    - diabetes_history
    - cholesterol_history
    - cardiovascular_history
    - respiratory_history
    - medication_adherence
    - anticoagulant_nsaid_use
    - allergies
    - family_history
    - smoking
    - recreational_drugs
    - diet
  options:
    - id: patient-name
      topic: patient_name
      reply:
        en: Julien Rocher.
        fr: Julien Rocher.
    - id: patient-age
      topic: patient_age
      reply:
        en: I’m 35.
        fr: J’ai 35 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      reply:
        en: I feel as if I’ve been run over by a lorry.
        fr: J’ai l’impression d’être passé sous un camion.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: I’ve had a high temperature for three days, with a headache and aches everywhere. Since last night I’ve been throwing up too.
        fr: J’ai beaucoup de fièvre depuis trois jours, avec mal à la tête et des courbatures partout. Et depuis hier soir, je vomis.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: It must be flu, it’s going round at work. I just need something for the sickness, and a sick note.
        fr: Ça doit être la grippe, elle circule au boulot. Il me faudrait juste quelque chose contre les vomissements, et un arrêt de travail.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: It started three days ago, in the evening.
        fr: Ça a commencé il y a trois jours, dans la soirée.
      key: true
      explanation:
        en: 'The date of onset gives the incubation period. It also measures the delay: untreated falciparum malaria grows more dangerous every day.'
        fr: 'La date de début donne la durée d’incubation. Elle mesure aussi le retard : non traité, un accès à P. falciparum devient chaque jour plus dangereux.'
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It came on over a few hours. I was fine at lunch and in bed by the evening.
        fr: C’est venu en quelques heures. À midi j’allais bien, et le soir j’étais au lit.
    - id: onset-context
      topic: onset_context
      reply:
        en: I’d just got home from an ordinary day at work.
        fr: Je rentrais d’une journée de travail tout à fait normale.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: It’s getting worse. I thought I’d be over it by now.
        fr: Ça s’aggrave. Je pensais que ce serait déjà passé.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: It comes in bouts, at no particular time. In between I feel a bit better.
        fr: Ça vient par poussées, sans horaire précis. Entre deux, je me sens un peu mieux.
    - id: previous-episodes
      topic: previous_episodes
      reply:
        en: I had flu years ago, but it was nothing like as bad.
        fr: J’ai eu la grippe il y a des années, mais ça n’avait rien à voir.
    - id: pain-presence
      topic: pain_presence
      reply:
        en: My head hurts, and so do all my muscles.
        fr: J’ai mal à la tête, et dans tous les muscles.
    - id: pain-location
      topic: pain_location
      reply:
        en: My whole head, my back, my thighs. Everywhere, really.
        fr: Toute la tête, le dos, les cuisses. Partout, en fait.
    - id: pain-character
      topic: pain_character
      reply:
        en: A deep ache, like the day after a hard match.
        fr: Des courbatures, comme au lendemain d’un gros match.
    - id: pain-radiation
      topic: pain_radiation
      reply:
        en: It doesn’t go anywhere in particular. It’s just all over.
        fr: Ça ne part pas dans une direction précise. C’est partout.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: About 5 out of 10, more when the fever’s up.
        fr: Environ 5 sur 10, plus quand la fièvre monte.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: Everything’s worse when my temperature climbs.
        fr: Tout est pire quand la température grimpe.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: I feel better for a few hours once I’ve sweated it out.
        fr: Je me sens mieux pendant quelques heures après avoir bien transpiré.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: Paracetamol, a gram three times a day. It helped a bit, but today I brought it back up.
        fr: Du paracétamol, un gramme trois fois par jour. Ça aidait un peu, mais aujourd’hui je l’ai vomi.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: Shivering, sweating, and no energy at all.
        fr: Des frissons, des suées, et plus aucune énergie.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: I’ve been off work for two days. I can still get up and have a shower.
        fr: Je ne travaille plus depuis deux jours. J’arrive encore à me lever et à prendre une douche.
    - id: fever
      topic: fever
      reply:
        en: It went up to 40 last night. It drops, then comes back.
        fr: C’est monté à 40 cette nuit. Ça redescend, puis ça revient.
    - id: chills
      topic: chills
      reply:
        en: I get shivers so bad that my teeth chatter, even under two duvets.
        fr: J’ai des frissons à claquer des dents, même sous deux couettes.
      key: true
      explanation:
        en: True rigors suggest parasites or bacteria in the blood. They call for blood films and cultures, not a label of flu.
        fr: De vrais frissons évoquent des parasites ou des bactéries dans le sang. Ils appellent un frottis et des hémocultures, pas une étiquette de grippe.
    - id: sweats
      topic: sweats
      reply:
        en: After the shivers I’m drenched. I had to change the sheets.
        fr: Après les frissons, je suis trempé. J’ai dû changer les draps.
    - id: travel
      topic: travel
      keywords:
        en:
          - Africa
          - tropics
          - Ivory Coast
        fr:
          - Afrique
          - tropiques
          - Côte d’Ivoire
      reply:
        en: I spent three weeks in Côte d’Ivoire, partly in a village, for a friend’s wedding. But I got back twelve days ago, and I was fine out there.
        fr: J’ai passé trois semaines en Côte d’Ivoire, en partie dans un village, pour le mariage d’un ami. Mais je suis rentré il y a douze jours, et là-bas j’allais très bien.
      key: true
      explanation:
        en: This question decides the case. Fever after a stay in sub-Saharan Africa is malaria until proved otherwise.
        fr: Cette question décide de tout. Une fièvre au retour d’Afrique subsaharienne est un paludisme jusqu’à preuve du contraire.
    - id: prophylaxis
      keywords:
        en:
          - malaria
          - malaria tablets|pills|medication|treatment
          - antimalarial
          - prophylaxis
          - chemoprophylaxis
          - Malarone
          - atovaquone
          - preventive treatment
          - tablets|pills|medication for-the-trip|for-the-holiday
          - take anything prevent malaria
        fr:
          - paludisme
          - palu
          - traitement|comprimés|médicament paludisme|palu
          - antipaludique
          - antipaludéen
          - prophylaxie
          - chimioprophylaxie
          - Malarone
          - atovaquone
          - traitement préventif
          - traitement|comprimés|médicament pour-le-voyage|pour-le-séjour
      label:
        en: Malaria prophylaxis
        fr: Chimioprophylaxie
      reply:
        en: I was prescribed malaria tablets for my trip to Côte d’Ivoire, but they were expensive and I never bought them. I’ve never had malaria.
        fr: On m’avait prescrit des comprimés contre le palu pour mon voyage en Côte d’Ivoire, mais c’était cher et je ne les ai pas achetés. Je n’ai jamais eu le palu.
      key: true
      explanation:
        en: Without prophylaxis or immunity, his risk is high. Even tablets taken correctly would not have excluded malaria.
        fr: Sans prophylaxie ni immunité, son risque est élevé. Même bien suivie, une chimioprophylaxie n’aurait pas éliminé le diagnostic.
    - id: environmental-exposure
      topic: environmental_exposure
      keywords:
        en:
          - mosquito
          - bed net
          - repellent
          - fresh water
        fr:
          - moustique
          - moustiquaire
          - répulsif
          - eau douce
          - baignade
      reply:
        en: On holiday the mosquitoes ate me alive every evening, and I had no net. I didn’t swim in any rivers or touch any animals, and I saw no ticks.
        fr: En vacances, je me suis fait dévorer par les moustiques tous les soirs, et je n’avais pas de moustiquaire. Pas de baignade en rivière, pas de contact avec des animaux, pas de tique.
      key: true
      explanation:
        en: Anopheles mosquitoes bite from dusk to dawn. No fresh water or ticks makes leptospirosis, schistosomiasis and rickettsiosis less likely.
        fr: L’anophèle pique du crépuscule à l’aube. L’absence de baignade et de tique rend moins probables leptospirose, bilharziose et rickettsiose.
    - id: nausea-vomiting
      topic: nausea_vomiting
      reply:
        en: I’ve been sick five times since last night. Even water and tablets come back up.
        fr: J’ai vomi cinq fois depuis hier soir. Même l’eau et les comprimés ressortent.
      key: true
      explanation:
        en: Vomiting is not a criterion of severity, but it rules out oral treatment at home.
        fr: Les vomissements ne sont pas un critère de gravité, mais ils interdisent un traitement oral à domicile.
    - id: confusion-memory
      topic: confusion_memory
      reply:
        en: My head’s clear. My partner hasn’t noticed me being muddled or unusually sleepy.
        fr: J’ai les idées claires. Ma compagne ne m’a trouvé ni confus ni anormalement endormi.
      key: true
      explanation:
        en: Even slight drowsiness or confusion would make this severe malaria and send him to intensive care.
        fr: La moindre somnolence ou confusion en ferait un accès grave, relevant de la réanimation.
    - id: cough
      topic: cough
      reply:
        en: I haven’t been coughing at all, come to think of it.
        fr: Je ne tousse pas du tout, maintenant que vous le dites.
      key: true
      explanation:
        en: Three days of supposed flu without any respiratory symptom should make you doubt the label.
        fr: Trois jours de prétendue grippe sans aucun signe respiratoire doivent faire douter du diagnostic.
    - id: headache
      topic: headache
      reply:
        en: My whole head aches, mostly when the fever’s high. It came on gradually.
        fr: J’ai mal dans toute la tête, surtout quand la fièvre est haute. C’est venu progressivement.
    - id: muscle-aches
      topic: muscle_aches
      reply:
        en: All my muscles ache, especially my back and thighs.
        fr: J’ai des courbatures partout, surtout dans le dos et les cuisses.
    - id: back-pain
      topic: back_pain
      reply:
        en: My back aches like the rest of me, the same on both sides.
        fr: J’ai le dos courbaturé comme le reste, pareil des deux côtés.
    - id: leg-pain
      topic: leg_pain
      reply:
        en: Both thighs ache. My calves are no worse than anywhere else.
        fr: J’ai mal aux deux cuisses. Les mollets, pas plus qu’ailleurs.
    - id: seizures
      topic: seizures
      reply:
        en: I shake when I’m shivering, but I haven’t had any sort of fit.
        fr: Je tremble pendant les frissons, mais je n’ai pas fait de convulsions.
    - id: fatigue
      topic: fatigue
      reply:
        en: I’m wiped out, though I can still get about.
        fr: Je suis lessivé, même si j’arrive encore à me déplacer.
    - id: appetite
      topic: appetite
      reply:
        en: I’ve had no appetite for three days.
        fr: Je n’ai plus d’appétit depuis trois jours.
    - id: thirst-fluid-intake
      topic: thirst_fluid_intake
      reply:
        en: I’m thirsty, but I can only manage tiny sips.
        fr: J’ai soif, mais je n’arrive à prendre que de toutes petites gorgées.
    - id: sleep
      topic: sleep
      reply:
        en: I’m sleeping badly because of the fever.
        fr: Je dors mal à cause de la fièvre.
    - id: bowel-habit
      topic: bowel_habit
      reply:
        en: One slightly loose stool yesterday, that’s all.
        fr: Une selle un peu molle hier, c’est tout.
    - id: urinary-symptoms
      topic: urinary_symptoms
      reply:
        en: I’m going a bit less and it’s dark yellow, but not red or brown. It doesn’t burn.
        fr: J’urine un peu moins et c’est jaune foncé, mais ni rouge ni marron. Ça ne brûle pas.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: A bit of soup last night, which didn’t stay down. Nothing unusual this week.
        fr: Un peu de soupe hier soir, que je n’ai pas gardée. Rien d’inhabituel cette semaine.
    - id: weight-height
      topic: weight_height
      reply:
        en: I’m 1.78 m and 76 kg.
        fr: Je fais 1,78 m pour 76 kg.
    - id: medications
      topic: medications
      reply:
        en: I don’t take anything regularly, just paracetamol these last few days.
        fr: Je n’ai aucun traitement habituel, juste du paracétamol ces derniers jours.
    - id: vaccinations
      topic: vaccinations
      reply:
        en: I’m up to date, and I had yellow fever and hepatitis A jabs before my holiday. Not typhoid or flu.
        fr: Je suis à jour, et je me suis fait vacciner contre la fièvre jaune et l’hépatite A avant mes vacances. Pas contre la typhoïde ni la grippe.
    - id: sick-contacts
      topic: sick_contacts
      reply:
        en: Two colleagues are off with flu. My partner’s fine, and I haven’t been near anyone else who was ill.
        fr: Deux collègues sont arrêtés pour la grippe. Ma compagne va bien, et je n’ai approché personne d’autre de malade.
    - id: thrombosis-risk
      topic: thrombosis_risk
      reply:
        en: I’ve never had a clot. I did have a six-hour flight twelve days ago.
        fr: Je n’ai jamais fait de phlébite. J’ai juste eu six heures d’avion il y a douze jours.
    - id: sexual-history
      topic: sexual_history
      reply:
        en: Only with my partner, for the last eight years.
        fr: Uniquement avec ma compagne, depuis huit ans.
    - id: contraception
      topic: contraception
      reply:
        en: My partner has a coil.
        fr: Ma compagne a un stérilet.
    - id: alcohol
      topic: alcohol
      reply:
        en: Two or three beers at the weekend.
        fr: Deux ou trois bières le week-end.
    - id: occupation
      topic: occupation
      reply:
        en: I’m an accountant in a building firm.
        fr: Je suis comptable dans une entreprise du bâtiment.
    - id: living-situation
      topic: living_situation
      reply:
        en: I live in a flat in town with my partner.
        fr: Je vis en appartement, en ville, avec ma compagne.
    - id: family-status
      topic: family_status
      reply:
        en: I live with my partner. We don’t have children yet.
        fr: Je vis en couple. On n’a pas encore d’enfant.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: I play handball once a week.
        fr: Je fais du hand une fois par semaine.
exam:
  options:
    - id: abdomen
      label:
        en: Abdomen, liver and spleen
        fr: Abdomen, foie et rate
      reply:
        en: |-
          Soft, non-tender abdomen and loins
          **Spleen tip just palpable**
          Normal liver
        fr: |-
          Abdomen souple, fosses lombaires indolores
          **Pointe de rate palpable**
          Foie normal
      useful: true
      explanation:
        en: The spleen enlarges as it clears infected red cells, although it is often normal this early.
        fr: La rate grossit en épurant les hématies parasitées, même si elle est souvent normale à ce stade.
    - id: throat-and-nodes
      label:
        en: Throat and lymph nodes
        fr: Gorge et aires ganglionnaires
      reply:
        en: |-
          Normal throat
          No enlarged lymph nodes
        fr: |-
          Gorge normale
          Pas d’adénopathie
      useful: true
      explanation:
        en: Pharyngitis or nodes would point to a virus, including acute HIV. Malaria causes neither.
        fr: Une pharyngite ou des adénopathies orienteraient vers un virus, dont le VIH. Le paludisme ne donne ni l’une ni les autres.
    - id: temporal-arteries
      label:
        en: Temporal artery palpation
        fr: Palpation des artères temporales
      reply:
        en: Pulsatile, non-tender arteries
        fr: Artères battantes et indolores
      explanation:
        en: Fever, headache and aches suggest giant cell arteritis after 50, not at 35.
        fr: Fièvre, céphalées et myalgies évoquent une artérite à cellules géantes après 50 ans, pas à 35.
    - id: heart-and-lungs
      label:
        en: Heart and lung auscultation
        fr: Auscultation cardiopulmonaire
      reply:
        en: |-
          Regular tachycardia, no murmur
          Clear lungs, easy breathing
        fr: |-
          Tachycardie régulière, sans souffle
          Auscultation pulmonaire normale, eupnéique
      useful: true
      explanation:
        en: It looks for pneumonia as a cause, and for pulmonary oedema as a complication.
        fr: Elle cherche une pneumonie, comme cause, et un œdème pulmonaire, comme complication.
    - id: perfusion
      label:
        en: Hydration and perfusion
        fr: Hydratation et perfusion périphérique
      reply:
        en: |-
          **Dry mouth**
          Warm hands, capillary refill 2 seconds, no mottling
        fr: |-
          **Bouche sèche**
          Extrémités chaudes, temps de recoloration à 2 secondes, pas de marbrures
      useful: true
      explanation:
        en: He is mildly dehydrated but not in shock, so he needs measured fluids rather than large boluses.
        fr: 'Il est un peu déshydraté, sans état de choc : il lui faut une hydratation mesurée et non un remplissage massif.'
    - id: meningeal-signs
      label:
        en: Meningeal signs
        fr: Recherche d’un syndrome méningé
      reply:
        en: |-
          Supple neck
          Negative Kernig and Brudzinski signs
        fr: |-
          Nuque souple
          Pas de signe de Kernig ni de Brudzinski
      useful: true
      explanation:
        en: Fever, headache and vomiting always require a check for meningitis, traveller or not.
        fr: Fièvre, céphalées et vomissements font toujours chercher une méningite, voyage ou non.
    - id: straight-leg-raise
      label:
        en: Spinal mobility and straight leg raise
        fr: Mobilité rachidienne et signe de Lasègue
      reply:
        en: Supple spine, no nerve root pain
        fr: Rachis souple, sans douleur radiculaire
      explanation:
        en: His back and thigh pain is part of a diffuse myalgia, not a spinal problem.
        fr: Ses douleurs du dos et des cuisses font partie de myalgies diffuses et ne sont pas rachidiennes.
    - id: thyroid
      label:
        en: Thyroid palpation
        fr: Palpation thyroïdienne
      reply:
        en: No goitre or tenderness
        fr: Pas de goitre ni de douleur
      explanation:
        en: A temperature of 39.4 °C explains his pulse, and his neck does not hurt.
        fr: Une fièvre à 39,4 °C suffit à expliquer son pouls, et il n’a pas de cervicalgie.
    - id: rectal-examination
      label:
        en: Digital rectal examination
        fr: Toucher rectal
      reply:
        en: Small, non-tender prostate
        fr: Prostate de petite taille, indolore
      explanation:
        en: He has no burning, frequency or pelvic pain to suggest prostatitis.
        fr: Ni brûlures, ni pollakiurie, ni douleur pelvienne n’évoquent une prostatite.
    - id: skin-and-eyes
      label:
        en: Skin and conjunctivae
        fr: Peau et conjonctives
      reply:
        en: |-
          No rash, purpura or eschar
          No jaundice or pallor
          Healing insect bites on both ankles
        fr: |-
          Ni éruption, ni purpura, ni escarre d’inoculation
          Ni ictère ni pâleur
          Traces de piqûres d’insectes aux chevilles
      useful: true
      explanation:
        en: Jaundice or bleeding would mean severe disease. A rash would suggest dengue, and an eschar rickettsiosis.
        fr: Un ictère ou un saignement signeraient la gravité. Une éruption évoquerait une dengue, et une escarre une rickettsiose.
    - id: consciousness
      label:
        en: Consciousness and neurological examination
        fr: Vigilance et examen neurologique
      reply:
        en: |-
          Glasgow Coma Scale 15, fully orientated
          Sits and walks unaided
          No focal deficit
        fr: |-
          Score de Glasgow à 15, bien orienté
          S’assoit et marche sans aide
          Pas de déficit focal
      useful: true
      explanation:
        en: Any drowsiness, confusion or inability to sit up would be a criterion of severity.
        fr: Toute somnolence, confusion ou incapacité à tenir assis serait un critère de gravité.
investigation:
  options:
    - id: stool-parasites
      label:
        en: Stool examination for parasites
        fr: Examen parasitologique des selles
      reply:
        en: No cysts, eggs or larvae
        fr: Ni kyste, ni œuf, ni larve
      cost: 1
      explanation:
        en: One loose stool is not a diarrhoeal illness, and gut parasites would not explain these rigors.
        fr: Une selle molle n’est pas une diarrhée, et une parasitose intestinale n’expliquerait pas ces frissons.
    - id: blood-films
      label:
        en: Thick and thin blood films with rapid antigen test
        fr: Frottis sanguin, goutte épaisse et test antigénique rapide
      reply:
        en: |-
          **HRP2 antigen positive**
          **Plasmodium falciparum trophozoites**
          Parasitaemia: **1.2%** (severe above 4%)
        fr: |-
          **Antigène HRP2 positif**
          **Trophozoïtes de Plasmodium falciparum**
          Parasitémie : **1,2 %** (grave au-delà de 4 %)
      useful: true
      cost: 1
      explanation:
        en: They give the diagnosis, species and parasite load within two hours. Do not wait for a fever spike to take them.
        fr: Ils donnent en deux heures le diagnostic, l’espèce et la parasitémie. On n’attend pas un pic fébrile pour prélever.
    - id: body-ct
      label:
        en: CT of chest, abdomen and pelvis
        fr: Scanner thoraco-abdomino-pelvien
      reply:
        en: |-
          **Spleen 14 cm** (normal < 13)
          No focus of infection
        fr: |-
          **Rate de 14 cm** (normale < 13)
          Pas de foyer infectieux
      cost: 4
      explanation:
        en: Hunting for a hidden focus makes no sense before a simple blood film has been read.
        fr: Chercher un foyer profond n’a pas de sens avant d’avoir lu un simple frottis.
      event: faint-while-waiting
      priority: 2
    - id: chemistry
      label:
        en: Electrolytes, creatinine, glucose and liver tests
        fr: Ionogramme, créatinine, glycémie et bilan hépatique
      reply:
        en: |-
          Sodium: 136 mmol/L (normal 135–145)
          Potassium: 3.7 mmol/L (normal 3.5–5.0)
          Creatinine: 98 µmol/L (normal 60–110)
          Glucose: 5.6 mmol/L (normal 3.9–7.8)
          Bilirubin: **28 µmol/L ↑** (normal < 21)
          ALT: **58 U/L ↑** (normal < 45)
        fr: |-
          Sodium : 136 mmol/L (normale 135–145)
          Potassium : 3,7 mmol/L (normale 3,5–5,0)
          Créatinine : 98 µmol/L (normale 60–110)
          Glycémie : 5,6 mmol/L (normale 3,9–7,8)
          Bilirubine : **28 µmol/L ↑** (normale < 21)
          ALAT : **58 U/L ↑** (normale < 45)
      useful: true
      cost: 1
      explanation:
        en: Kidney failure, hypoglycaemia and bilirubin above 50 µmol/L are criteria of severity. He has none.
        fr: Insuffisance rénale, hypoglycémie et bilirubine au-dessus de 50 µmol/L sont des critères de gravité. Il n’en a aucun.
    - id: blood-count
      label:
        en: Full blood count and CRP
        fr: Hémogramme et CRP
      reply:
        en: |-
          Platelets: **78 × 10⁹/L ↓** (normal 150–400)
          Haemoglobin: 13.2 g/dL (normal 13–17)
          White cells: 4.6 × 10⁹/L (normal 4–10), no eosinophilia
          CRP: **112 mg/L ↑** (normal < 5)
        fr: |-
          Plaquettes : **78 G/L ↓** (normale 150–400)
          Hémoglobine : 13,2 g/dL (normale 13–17)
          Leucocytes : 4,6 G/L (normale 4–10), sans éosinophilie
          CRP : **112 mg/L ↑** (normale < 5)
      useful: true
      cost: 1
      explanation:
        en: Low platelets with a normal white count and a high CRP are typical of malaria. Anaemia often comes later.
        fr: Une thrombopénie sans hyperleucocytose, avec une CRP élevée, est typique du paludisme. L’anémie est souvent plus tardive.
    - id: antinuclear-antibodies
      label:
        en: Antinuclear antibodies
        fr: Anticorps antinucléaires
      reply:
        en: Titre < 1:80 (normal < 1:160)
        fr: Titre < 1/80 (normale < 1/160)
      cost: 2
      explanation:
        en: They belong to the work-up of a prolonged fever, not of three days of rigors.
        fr: Ils relèvent du bilan d’une fièvre prolongée, pas de trois jours de frissons.
    - id: blood-cultures
      label:
        en: Blood cultures
        fr: Hémocultures
      reply:
        en: |-
          Two sets taken
          No growth so far
        fr: |-
          Deux paires prélevées
          Négatives à ce stade
      useful: true
      cost: 1
      explanation:
        en: He is not vaccinated against typhoid, which looks the same and can coexist with malaria.
        fr: Il n’est pas vacciné contre la typhoïde, qui donne le même tableau et peut s’associer au paludisme.
    - id: head-ct
      label:
        en: Unenhanced head CT
        fr: Scanner cérébral sans injection
      reply:
        en: No abnormality
        fr: Pas d’anomalie
      cost: 3
      explanation:
        en: A gradual headache that follows the fever, with a normal neurological examination, needs no scan.
        fr: Une céphalée progressive qui suit la fièvre, avec un examen neurologique normal, ne justifie pas de scanner.
      event: faint-while-waiting
      priority: 1
    - id: lactate
      label:
        en: Venous blood gas with lactate
        fr: Gaz du sang veineux avec lactate
      reply:
        en: |-
          pH: 7.41 (normal 7.32–7.42)
          Bicarbonate: 26 mmol/L (normal 22–28)
          Lactate: 1.4 mmol/L (normal < 2)
        fr: |-
          pH : 7,41 (normale 7,32–7,42)
          Bicarbonates : 26 mmol/L (normale 22–28)
          Lactate : 1,4 mmol/L (normale < 2)
      useful: true
      cost: 1
      explanation:
        en: Acidosis and a raised lactate are among the strongest predictors of death, and cannot be judged at the bedside.
        fr: L’acidose et l’hyperlactatémie comptent parmi les plus forts prédicteurs de décès, et échappent à l’examen clinique.
    - id: dengue-test
      label:
        en: Dengue NS1 antigen and arbovirus PCR
        fr: Antigène NS1 de la dengue et PCR des arbovirus
      reply:
        en: |-
          NS1 antigen: negative
          Dengue, chikungunya and Zika PCR: negative
        fr: |-
          Antigène NS1 : négatif
          PCR dengue, chikungunya et Zika : négatives
      useful: true
      cost: 1
      explanation:
        en: His fever began within two weeks of return, so dengue is possible and also lowers the platelets.
        fr: 'La fièvre a débuté moins de deux semaines après le retour : une dengue est possible, et donne aussi une thrombopénie.'
    - id: malaria-serology
      label:
        en: Plasmodium serology
        fr: Sérologie du paludisme
      reply:
        en: Sent to a reference laboratory, result in five days
        fr: Envoyée à un laboratoire spécialisé, résultat dans cinq jours
      cost: 2
      explanation:
        en: Antibodies appear late and show only past contact. Serology has no place in an acute fever.
        fr: Les anticorps apparaissent tard et ne témoignent que d’un contact. La sérologie n’a aucune place devant une fièvre aiguë.
    - id: lumbar-puncture
      label:
        en: Lumbar puncture
        fr: Ponction lombaire
      reply:
        en: |-
          Clear fluid
          White cells: 2/mm³ (normal < 5)
          Protein: 0.32 g/L (normal < 0.45)
        fr: |-
          Liquide clair
          Leucocytes : 2/mm³ (normale < 5)
          Protéinorachie : 0,32 g/L (normale < 0,45)
      harmful: true
      cost: 5
      explanation:
        en: His neck is supple and his mind clear. The puncture delays the real treatment, in a patient whose platelets are falling.
        fr: La nuque est souple et la conscience normale. La ponction retarde le vrai traitement, chez un patient dont les plaquettes chutent.
      event: faint-while-waiting
      priority: 3
    - id: ecg
      label:
        en: 12-lead ECG
        fr: ECG 12 dérivations
      reply:
        en: |-
          Sinus rhythm, 104/min
          QTc: 410 ms (normal < 450)
        fr: |-
          Rythme sinusal à 104/min
          QTc : 410 ms (normale < 450)
      useful: true
      cost: 1
      explanation:
        en: Several antimalarials and antiemetics prolong the QT interval, so check it first.
        fr: 'Plusieurs antipaludiques et antiémétiques allongent le QT : on le mesure avant de traiter.'
diagnosis:
  options:
    - id: acute-schistosomiasis
      label:
        en: Acute schistosomiasis
        fr: Bilharziose en phase d’invasion
      synonyms:
        en:
          - Katayama fever
        fr:
          - schistosomose
      plausibility: low
      rationale:
        en: It follows freshwater bathing, with hives and eosinophilia.
        fr: Elle suit une baignade en eau douce, avec urticaire et hyperéosinophilie.
    - id: severe-malaria
      label:
        en: Severe falciparum malaria
        fr: Paludisme grave à P. falciparum
      synonyms:
        en:
          - cerebral malaria
        fr:
          - accès palustre grave
          - neuropaludisme
      plausibility: medium
      rationale:
        en: The right parasite, but no criterion of severity. High fever, vomiting and thrombocytopenia are not among them.
        fr: C’est le bon parasite, mais sans critère de gravité. Ni la fièvre élevée, ni les vomissements, ni la thrombopénie n’en font partie.
      evidence:
        - option: prophylaxis
          direction: for
          text:
            en: No protection or immunity
            fr: Ni protection ni immunité
        - option: consciousness
          direction: against
          text:
            en: Alert and walking
            fr: Vigilance normale, marche sans aide
        - option: lactate
          direction: against
          text:
            en: Normal lactate
            fr: Lactate normal
        - option: chemistry
          direction: against
          text:
            en: No organ failure
            fr: Pas de défaillance d’organe
    - id: rickettsiosis
      label:
        en: Rickettsial infection
        fr: Rickettsiose
      synonyms:
        en:
          - African tick bite fever
        fr:
          - fièvre à tiques africaine
      plausibility: medium
      rationale:
        en: A common cause of fever after rural Africa, usually with a black eschar and local nodes.
        fr: Cause fréquente de fièvre au retour d’Afrique rurale, en général avec une escarre noire et une adénopathie satellite.
      evidence:
        - option: travel
          direction: for
          text:
            en: Stay in a village
            fr: Séjour en zone rurale
        - option: skin-and-eyes
          direction: against
          text:
            en: No eschar or rash
            fr: Ni escarre ni éruption
    - id: pneumonia
      label:
        en: Community-acquired pneumonia
        fr: Pneumonie aiguë communautaire
      plausibility: low
      rationale:
        en: He has no cough, his breathing is normal and his lungs are clear.
        fr: Il ne tousse pas, respire normalement et son auscultation est normale.
    - id: uncomplicated-malaria
      label:
        en: Uncomplicated falciparum malaria
        fr: Paludisme non compliqué à P. falciparum
      synonyms:
        en:
          - non-severe malaria
          - Plasmodium
        fr:
          - accès palustre simple
          - palu
          - Plasmodium
      correct: true
      plausibility: high
      must_not_miss: true
      rationale:
        en: Fever after West Africa without prophylaxis, with Plasmodium falciparum on the film and no clinical or laboratory criterion of severity.
        fr: Fièvre au retour d’Afrique de l’Ouest sans prophylaxie, avec Plasmodium falciparum au frottis et aucun critère de gravité clinique ou biologique.
      evidence:
        - option: travel
          direction: for
          text:
            en: Back from Côte d’Ivoire twelve days ago
            fr: Retour de Côte d’Ivoire il y a douze jours
        - option: prophylaxis
          direction: for
          text:
            en: No prophylaxis
            fr: Aucune chimioprophylaxie
        - option: chills
          direction: for
          text:
            en: True rigors
            fr: Grands frissons
        - option: blood-count
          direction: for
          text:
            en: Low platelets, normal white count
            fr: Thrombopénie sans hyperleucocytose
        - option: blood-films
          direction: for
          text:
            en: P. falciparum at 1.2%
            fr: P. falciparum à 1,2 %
        - option: consciousness
          direction: for
          text:
            en: No neurological sign
            fr: Aucun signe neurologique
    - id: influenza
      label:
        en: Influenza
        fr: Grippe
      synonyms:
        en:
          - flu
          - viral infection
        fr:
          - syndrome grippal
          - virose
      plausibility: high
      rationale:
        en: The label behind many malaria deaths. Influenza nearly always brings a cough, and is never assumed in a returning traveller.
        fr: C’est l’étiquette à l’origine de bien des décès par paludisme. La grippe fait presque toujours tousser, et ne se retient jamais d’emblée au retour des tropiques.
      evidence:
        - option: sick-contacts
          direction: for
          text:
            en: Flu among colleagues
            fr: Collègues grippés
        - option: muscle-aches
          direction: for
          text:
            en: Fever with diffuse aches
            fr: Fièvre et myalgies diffuses
        - option: cough
          direction: against
          text:
            en: No cough
            fr: Pas de toux
        - option: blood-count
          direction: against
          text:
            en: Marked thrombocytopenia
            fr: Thrombopénie franche
    - id: acute-hiv
      label:
        en: Acute HIV infection
        fr: Primo-infection par le VIH
      plausibility: medium
      rationale:
        en: Worth considering in any unexplained flu-like illness, but he reports no exposure and has no rash, pharyngitis or nodes.
        fr: À évoquer devant tout syndrome grippal inexpliqué, mais il ne rapporte pas d’exposition et n’a ni éruption, ni pharyngite, ni adénopathie.
      evidence:
        - option: blood-count
          direction: for
          text:
            en: Thrombocytopenia
            fr: Thrombopénie
        - option: throat-and-nodes
          direction: against
          text:
            en: No pharyngitis or nodes
            fr: Ni pharyngite ni adénopathie
    - id: viral-hepatitis
      label:
        en: Acute viral hepatitis
        fr: Hépatite virale aiguë
      synonyms:
        en:
          - hepatitis A
          - hepatitis E
        fr:
          - hépatite A
          - hépatite E
      plausibility: medium
      rationale:
        en: It can begin with fever and vomiting, but transaminases would be above ten times normal.
        fr: Elle peut débuter par de la fièvre et des vomissements, mais les transaminases dépasseraient dix fois la normale.
      evidence:
        - option: nausea-vomiting
          direction: for
          text:
            en: Fever with vomiting
            fr: Fièvre et vomissements
        - option: vaccinations
          direction: against
          text:
            en: Vaccinated against hepatitis A
            fr: Vacciné contre l’hépatite A
        - option: chemistry
          direction: against
          text:
            en: ALT barely raised
            fr: ALAT à peine élevées
    - id: chikungunya
      label:
        en: Chikungunya
        fr: Chikungunya
      plausibility: low
      rationale:
        en: Severe pain in the small joints dominates, and he has no joint pain.
        fr: Des arthralgies distales intenses dominent le tableau, or il n’en a aucune.
    - id: typhoid-fever
      label:
        en: Typhoid fever
        fr: Fièvre typhoïde
      synonyms:
        en:
          - enteric fever
          - Salmonella Typhi
        fr:
          - typhoïde
          - Salmonella Typhi
      plausibility: high
      rationale:
        en: The incubation fits and he is unvaccinated, but the fever usually climbs over a week, and the film explains his illness.
        fr: L’incubation concorde et il n’est pas vacciné, mais la fièvre monte en général sur une semaine, et le frottis explique le tableau.
      evidence:
        - option: vaccinations
          direction: for
          text:
            en: No typhoid vaccine
            fr: Pas de vaccin contre la typhoïde
        - option: onset-mode
          direction: against
          text:
            en: Abrupt onset
            fr: Début rapide
        - option: blood-films
          direction: against
          text:
            en: Another cause found
            fr: Une autre cause est trouvée
    - id: gastroenteritis
      label:
        en: Acute gastroenteritis
        fr: Gastro-entérite aiguë
      synonyms:
        en:
          - traveller’s diarrhoea
        fr:
          - turista
          - GEA
      plausibility: low
      rationale:
        en: Vomiting began two days after a high fever, and he has no real diarrhoea.
        fr: Les vomissements ont suivi de deux jours une forte fièvre, et il n’a pas de vraie diarrhée.
    - id: pyelonephritis
      label:
        en: Acute pyelonephritis
        fr: Pyélonéphrite aiguë
      synonyms:
        en:
          - urinary tract infection
          - UTI
        fr:
          - infection urinaire
          - PNA
      plausibility: low
      rationale:
        en: His backache is diffuse and muscular, with painless loins and no bladder symptoms.
        fr: Ses dorsalgies sont diffuses et musculaires, sans douleur des fosses lombaires ni signe vésical.
    - id: bacterial-meningitis
      label:
        en: Bacterial meningitis
        fr: Méningite bactérienne
      synonyms:
        en:
          - meningococcal disease
        fr:
          - infection à méningocoque
      plausibility: high
      must_not_miss: true
      rationale:
        en: Fever, headache and vomiting must raise it. After three days it would have stiffened his neck or clouded his mind.
        fr: Fièvre, céphalées et vomissements doivent la faire évoquer. En trois jours, elle aurait raidi la nuque ou altéré la conscience.
      evidence:
        - option: headache
          direction: for
          text:
            en: Headache with a high fever
            fr: Céphalée fébrile
        - option: meningeal-signs
          direction: against
          text:
            en: Supple neck
            fr: Nuque souple
        - option: skin-and-eyes
          direction: against
          text:
            en: No purpura
            fr: Pas de purpura
    - id: amoebic-liver-abscess
      label:
        en: Amoebic liver abscess
        fr: Amœbose hépatique
      synonyms:
        en:
          - amoebiasis
        fr:
          - abcès amibien
          - amibiase
      plausibility: low
      rationale:
        en: It gives a large, tender liver and a high neutrophil count.
        fr: Elle donne un gros foie douloureux et une polynucléose.
    - id: dengue
      label:
        en: Dengue
        fr: Dengue
      synonyms:
        en:
          - arbovirus infection
        fr:
          - arbovirose
      plausibility: high
      rationale:
        en: It also gives fever, aches and low platelets, but usually within a week of the bite, often with a rash and a low CRP.
        fr: Elle donne aussi fièvre, myalgies et thrombopénie, mais en général dans la semaine suivant la piqûre, souvent avec une éruption et une CRP basse.
      evidence:
        - option: environmental-exposure
          direction: for
          text:
            en: Many mosquito bites
            fr: Nombreuses piqûres de moustiques
        - option: blood-count
          direction: for
          text:
            en: Thrombocytopenia
            fr: Thrombopénie
        - option: skin-and-eyes
          direction: against
          text:
            en: No rash
            fr: Pas d’éruption
        - option: dengue-test
          direction: against
          text:
            en: Negative antigen and PCR
            fr: Antigène et PCR négatifs
    - id: leptospirosis
      label:
        en: Leptospirosis
        fr: Leptospirose
      plausibility: medium
      rationale:
        en: It causes fever, muscle pain and low platelets, but after contact with fresh water or rodents, and with neutrophilia.
        fr: Elle donne fièvre, myalgies et thrombopénie, mais après un contact avec de l’eau douce ou des rongeurs, et avec une polynucléose.
      evidence:
        - option: muscle-aches
          direction: for
          text:
            en: Marked myalgia
            fr: Myalgies marquées
        - option: environmental-exposure
          direction: against
          text:
            en: No fresh water or animals
            fr: Ni eau douce ni animaux
management:
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      harmful: true
      explanation:
        en: He cannot keep tablets down, and untreated falciparum malaria can become severe overnight.
        fr: Il ne garde pas les comprimés, et un accès à P. falciparum non traité peut s’aggraver en une nuit.
      event: drowsy-the-next-day
      priority: 9
    - disposition: ward
      label:
        en: Admit to a medical ward
        fr: Hospitalisation en service de médecine
      useful: true
      explanation:
        en: He needs intravenous treatment and regular observation, but has no criterion of severity.
        fr: Il lui faut un traitement intraveineux et une surveillance régulière, mais il n’a aucun critère de gravité.
    - disposition: icu
      label:
        en: Intensive care
        fr: Réanimation ou soins intensifs
      explanation:
        en: He has no organ failure and his parasitaemia is 1.2%. Call intensive care if any criterion appears.
        fr: Il n’a aucune défaillance d’organe et sa parasitémie est à 1,2 %. On appelle le réanimateur si un critère apparaît.
    - disposition: referral
      label:
        en: Outpatient specialist referral
        fr: Consultation spécialisée en externe
      harmful: true
      explanation:
        en: Specialist advice is welcome by telephone, but treatment must start here and now.
        fr: L’avis de l’infectiologue est bienvenu par téléphone, mais le traitement doit commencer sur place et tout de suite.
      event: drowsy-the-next-day
      priority: 8
    - disposition: operating_room
      label:
        en: Operating theatre
        fr: Bloc opératoire
      harmful: true
      explanation:
        en: His abdomen is soft and his spleen intact. There is nothing to operate on.
        fr: L’abdomen est souple et la rate intacte. Il n’y a rien à opérer.
  options:
    - id: intravenous-antimalarial
      label:
        en: Start an intravenous antimalarial now
        fr: Débuter aussitôt un antipaludique intraveineux
      useful: true
      explanation:
        en: Vomiting makes absorption unreliable. Use artesunate or quinine, according to the local protocol, until he can take tablets.
        fr: Les vomissements rendent l’absorption incertaine. On utilise l’artésunate ou la quinine, selon le protocole local, jusqu’à la reprise de la voie orale.
    - id: oral-combination
      label:
        en: Follow with an oral artemisinin combination
        fr: Relayer par une bithérapie orale à base d’artémisinine
      useful: true
      explanation:
        en: Once the vomiting stops, a full three-day course clears the remaining parasites.
        fr: Dès l’arrêt des vomissements, une cure complète de trois jours élimine les parasites restants.
    - id: follow-up-films
      label:
        en: Plan blood counts and films on days 3, 7 and 28
        fr: Prévoir hémogramme et frottis à J3, J7 et J28
      useful: true
      explanation:
        en: They confirm that the parasites have cleared, and detect a late failure or anaemia.
        fr: Ils confirment la clairance parasitaire et dépistent un échec tardif ou une anémie.
    - id: airborne-isolation
      label:
        en: Place him in airborne isolation
        fr: Le placer en isolement respiratoire
      explanation:
        en: Malaria does not spread from person to person by contact or through the air.
        fr: Le paludisme ne se transmet ni par contact ni par voie aérienne.
    - id: chloroquine
      label:
        en: Treat with chloroquine alone
        fr: Traiter par chloroquine seule
      harmful: true
      explanation:
        en: Plasmodium falciparum from Africa must be assumed to resist it.
        fr: Un Plasmodium falciparum africain doit être considéré comme résistant à la chloroquine.
      event: drowsy-the-next-day
      priority: 6
    - id: platelet-transfusion
      label:
        en: Transfuse platelets
        fr: Transfuser des plaquettes
      explanation:
        en: He is not bleeding, and the count recovers within days of treatment.
        fr: Il ne saigne pas, et les plaquettes remontent en quelques jours sous traitement.
    - id: rapid-fluid
      label:
        en: Infuse 3 L of saline over two hours
        fr: Perfuser 3 L de sérum salé en deux heures
      harmful: true
      explanation:
        en: He is not in shock, and rapid fluid loading in malaria can cause pulmonary oedema.
        fr: Il n’est pas en choc, et un remplissage rapide expose à l’œdème pulmonaire au cours du paludisme.
    - id: oseltamivir
      label:
        en: Give only oseltamivir and reassess in 48 hours
        fr: Donner seulement de l’oseltamivir et réévaluer à 48 heures
      harmful: true
      explanation:
        en: In 48 hours the parasites complete a cycle and can multiply tenfold.
        fr: En 48 heures, les parasites accomplissent un cycle et peuvent se multiplier par dix.
      event: drowsy-the-next-day
      priority: 5
    - id: monitoring
      label:
        en: Monitor consciousness, glucose and urine output
        fr: Surveiller conscience, glycémie et diurèse
      useful: true
      explanation:
        en: Severity can appear during the first day of treatment, and both malaria and quinine cause hypoglycaemia.
        fr: La gravité peut apparaître le premier jour du traitement, et le paludisme comme la quinine exposent à l’hypoglycémie.
    - id: ibuprofen
      label:
        en: Give ibuprofen for the aches
        fr: Donner de l’ibuprofène contre les courbatures
      harmful: true
      explanation:
        en: With low platelets and dehydration, an NSAID risks bleeding and kidney injury.
        fr: Sur une thrombopénie et une déshydratation, un AINS expose au saignement et à l’insuffisance rénale.
    - id: supportive-care
      label:
        en: Give paracetamol and maintenance fluids
        fr: Administrer du paracétamol et une hydratation d’entretien
      useful: true
      explanation:
        en: They relieve his fever and replace what he has lost, without overloading leaky lung capillaries.
        fr: Ils soulagent la fièvre et compensent ses pertes, sans surcharger des capillaires pulmonaires fragilisés.
events:
  - id: faint-while-waiting
    time_label:
      en: Three hours later
      fr: Trois heures plus tard
    title:
      en: He feels faint
      fr: Il se sent partir
    prompt:
      en: The extra tests have taken all afternoon. He has vomited twice more, and turned pale and sweaty when he stood up. Lying down again, he is lucid and his hands are warm. What do you do?
      fr: Les examens supplémentaires ont pris tout l’après-midi. Il a encore vomi deux fois, et il est devenu pâle et moite en se levant. Recouché, il est lucide et ses extrémités sont chaudes. Que faites-vous ?
    vital_signs:
      heart_rate: 118
      systolic_pressure: 104
      diastolic_pressure: 62
      respiratory_rate: 20
      oxygen_saturation: 98
      temperature: 40.1
    options:
      - id: large-bolus
        label:
          en: Infuse 3 L of saline as fast as it will run
          fr: Passer 3 L de sérum salé en débit libre
        reply:
          en: He becomes short of breath during the third litre, and recovers once the infusion is stopped.
          fr: Il s’essouffle pendant le troisième litre et récupère à l’arrêt de la perfusion.
        harmful: true
        points: -3
        explanation:
          en: He is not in shock. Fluid is given in small amounts, with a reassessment after each.
          fr: Il n’est pas en choc. On remplit par petits volumes, en réévaluant à chaque fois.
      - id: glucose-and-fluid
        label:
          en: Check his glucose and infuse 500 mL of saline
          fr: Contrôler la glycémie et perfuser 500 mL de sérum salé
        reply:
          en: His glucose is 4.8 mmol/L, and he feels better after the fluid. The cause of his fever is still untreated.
          fr: La glycémie est à 4,8 mmol/L, et il se sent mieux après la perfusion. La cause de la fièvre reste à traiter.
        useful: true
        explanation:
          en: Vomiting and fever have dehydrated him, and a fasting, sweating patient may be hypoglycaemic. Both are quick to check and correct.
          fr: Les vomissements et la fièvre l’ont déshydraté, et des sueurs chez un patient à jeun peuvent révéler une hypoglycémie. Les deux se vérifient et se corrigent vite.
      - id: oral-fluid
        label:
          en: Give him water to drink and let him rest
          fr: Le faire boire et le laisser se reposer
        reply:
          en: He brings it straight back up, and the nurse asks you for a drip.
          fr: Il vomit aussitôt, et l’infirmière vous réclame une perfusion.
        points: -2
        explanation:
          en: He has kept nothing down since last night, so the oral route cannot replace his losses.
          fr: 'Il ne garde rien depuis hier soir : la voie orale ne peut pas compenser ses pertes.'
  - id: drowsy-the-next-day
    time_label:
      en: Thirty-six hours later
      fr: Trente-six heures plus tard
    title:
      en: He is confused and jaundiced
      fr: Il est confus et ictérique
    prompt:
      en: The infection has not been brought under control. Brought to the resuscitation room, he is drowsy and does not recognise his partner. Parasitaemia is 9%, lactate 4.8 mmol/L and glucose 4.4 mmol/L. What do you do?
      fr: L’infection n’a pas été contrôlée. Amené au déchocage, il est somnolent et ne reconnaît pas sa compagne. La parasitémie est à 9 %, le lactate à 4,8 mmol/L et la glycémie à 4,4 mmol/L. Que faites-vous ?
    vital_signs:
      heart_rate: 126
      systolic_pressure: 98
      diastolic_pressure: 56
      respiratory_rate: 28
      oxygen_saturation: 94
      temperature: 40.2
    options:
      - id: steroids-and-scan
        label:
          en: Give dexamethasone and wait for a brain MRI
          fr: Injecter de la dexaméthasone et attendre une IRM cérébrale
        reply:
          en: He slips into a coma and is intubated before receiving artesunate.
          fr: Il sombre dans le coma et doit être intubé avant de recevoir l’artésunate.
        harmful: true
        points: -5
        explanation:
          en: Corticosteroids are harmful in cerebral malaria, and no image should delay the antimalarial.
          fr: Les corticoïdes sont délétères dans le neuropaludisme, et aucune imagerie ne doit retarder l’antipaludique.
      - id: artesunate
        label:
          en: Inject artesunate and call intensive care
          fr: Injecter de l’artésunate et appeler le réanimateur
        reply:
          en: He wakes on the second day and leaves intensive care on the fourth.
          fr: Il se réveille le deuxième jour et quitte la réanimation le quatrième.
        useful: true
        explanation:
          en: This is now severe malaria. Intravenous artesunate saves more lives than quinine, and the first dose does not wait for transfer.
          fr: C’est maintenant un accès grave. L’artésunate intraveineux réduit la mortalité par rapport à la quinine, et la première dose n’attend pas le transfert.
      - id: tablets-by-tube
        label:
          en: Give artemether-lumefantrine by nasogastric tube
          fr: Donner de l’artéméther-luméfantrine par sonde gastrique
        reply:
          en: He vomits, then has a seizure. The intensivist gives artesunate.
          fr: Il vomit, puis convulse. Le réanimateur injecte de l’artésunate.
        harmful: true
        points: -4
        explanation:
          en: Absorption from the gut is too slow and uncertain in severe malaria.
          fr: L’absorption digestive est trop lente et trop incertaine dans un accès grave.
cost_budget: 8
