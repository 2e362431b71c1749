specialty: renal_endocrine
difficulty: 3
premium: true
title:
  en: Too weak to stand
  fr: Il ne tient plus debout
summary:
  en: An older man could not get out of his armchair this morning. He has been off colour for a few days.
  fr: Un homme âgé n’a pas pu se lever de son fauteuil ce matin. Il est patraque depuis quelques jours.
patient_summary:
  en: Man, 74
  fr: Homme, 74 ans
setting:
  en: Emergency department
  fr: Urgences
age_group: adult
vital_signs:
  heart_rate: 48
  systolic_pressure: 94
  diastolic_pressure: 56
  respiratory_rate: 24
  oxygen_saturation: 97
  temperature: 36.4
cost_budget: 9
expert_summary:
  en: "A 74-year-old with diabetes and chronic kidney disease has flaccid weakness and oliguria after four days of diarrhoea, during which he kept taking ramipril and spironolactone and added ibuprofen. A pulse of 48 in a dehydrated man is the alarm: it calls for an ECG and a blood gas before any neurological work-up. He has prerenal acute kidney injury with a potassium of 7.9 mmol/L and a broad QRS. Give calcium first, then insulin with glucose and salbutamol; restore his volume, stop the drugs responsible, and monitor him where dialysis is available."
  fr: "Homme de 74 ans, diabétique et insuffisant rénal chronique, présentant un déficit flasque et une oligurie après quatre jours de diarrhée, pendant lesquels il a poursuivi ramipril et spironolactone et ajouté de l’ibuprofène. Un pouls à 48 chez un patient déshydraté doit alerter : ECG et gaz du sang passent avant tout bilan neurologique. Il s’agit d’une insuffisance rénale aiguë fonctionnelle avec une kaliémie à 7,9 mmol/L et des QRS larges. On injecte d’abord du calcium, puis insuline–glucose et salbutamol ; on le réhydrate, on arrête les médicaments en cause et on le surveille là où une dialyse est possible."
related_sheets:
  - hyperkalaemia
  - acute-kidney-injury
similar_cases:
  - tired-and-losing-weight
history:
  prompt:
    en: My legs won’t hold me, doctor. This morning I couldn’t even get out of my chair.
    fr: Mes jambes ne me portent plus, docteur. Ce matin, je n’ai même pas pu sortir de mon fauteuil.
  default_topics:
    - greeting
    - additional_concerns
    - previous_episodes
    - trauma
    - chills
    - sweats
    - sleep
    - palpable_masses
    - skin_symptoms
    - bleeding_bruising
    - chest_pain
    - orthopnea
    - cough
    - sputum
    - hemoptysis
    - wheeze
    - leg_swelling
    - throat_symptoms
    - nasal_symptoms
    - ear_symptoms
    - smell_taste
    - eye_symptoms
    - headache
    - speech_difficulty
    - seizures
    - confusion_memory
    - neck_symptoms
    - photophobia
    - hematemesis
    - blood_in_stool
    - dysphagia
    - heartburn
    - bloating
    - jaundice
    - hematuria
    - incontinence
    - genital_symptoms
    - back_pain
    - joint_symptoms
    - screening_history
    - breast_symptoms
    - mood
    - anhedonia
    - anxiety_stress
    - suicidal_ideation
    - self_harm_history
    - psychotic_symptoms
    - manic_symptoms
    - psychiatric_history
    - abuse_safety
    - past_surgical_history
    - hospitalizations
    - cholesterol_history
    - cardiovascular_history
    - respiratory_history
    - allergies
    - vaccinations
    - smoking
    - recreational_drugs
    - travel
  options:
    - id: patient-name
      topic: patient_name
      reply:
        en: Gérard Marchand.
        fr: Gérard Marchand.
    - id: patient-age
      topic: patient_age
      reply:
        en: I’m 74.
        fr: J’ai 74 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      reply:
        en: Like a rag doll. I’ve no strength at all.
        fr: Comme une chiffe molle. Je n’ai plus aucune force.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: I’ve been getting weaker since yesterday, and now I can’t stand. I’d been poorly for a few days before that.
        fr: Je perds mes forces depuis hier, et maintenant je ne tiens plus debout. Ça faisait quelques jours que j’étais patraque.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: My wife is afraid it’s a stroke. I thought I was just run down after my tummy bug.
        fr: Ma femme a peur que ce soit une attaque. Moi, je pensais que c’était le contrecoup de ma gastro.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: The weakness started yesterday afternoon. I’ve been unwell for four days.
        fr: La faiblesse a commencé hier après-midi. Je suis malade depuis quatre jours.
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It came on gradually, over several hours.
        fr: C’est venu progressivement, en plusieurs heures.
    - id: onset-context
      topic: onset_context
      reply:
        en: I was resting at home, getting over a tummy bug.
        fr: Je me reposais à la maison, je me remettais d’une gastro.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: It’s getting worse. Yesterday it was my thighs, and today my arms are heavy too.
        fr: Ça s’aggrave. Hier c’étaient les cuisses, et aujourd’hui j’ai aussi les bras lourds.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: It’s there all the time.
        fr: C’est tout le temps.
    - id: pain-presence
      topic: pain_presence
      reply:
        en: I ached all over for the first few days, but nothing hurts now.
        fr: J’avais des courbatures les premiers jours, mais je n’ai plus mal nulle part.
    - id: pain-character
      topic: pain_character
      reply:
        en: It isn’t a pain. My legs just feel like lead.
        fr: Ce n’est pas une douleur. J’ai simplement des jambes de plomb.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: It doesn’t hurt, but I’m so weak that I can barely lift my legs.
        fr: Ça ne fait pas mal, mais je suis si faible que je soulève à peine les jambes.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: Nothing in particular, though my head spins if I’m sat up.
        fr: Rien de particulier, sauf que la tête me tourne quand on m’assoit.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: Nothing helps. I was no better after a night’s rest.
        fr: Rien n’y fait. Ce n’était pas mieux après une nuit de repos.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I’ve been taking ibuprofen for the aches, three a day for three days.
        fr: J’ai pris de l’ibuprofène pour les courbatures, trois par jour pendant trois jours.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: I’ve had the runs, and my lips and fingers are tingling.
        fr: J’ai eu la diarrhée, et j’ai des fourmis dans les lèvres et les doigts.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: Last week I was digging the garden. Today the ambulance crew had to carry me.
        fr: La semaine dernière, je bêchais mon jardin. Aujourd’hui, les ambulanciers ont dû me porter.
    - id: prior-workup
      topic: prior_workup
      reply:
        en: I haven’t seen a doctor this week. At my blood test two months ago the creatinine was 118; my wife has the sheet.
        fr: Je n’ai pas vu de médecin cette semaine. À ma prise de sang d’il y a deux mois, la créatinine était à 118 ; ma femme a la feuille.
    - id: fever
      topic: fever
      reply:
        en: My temperature was 37.9 on the first day, and normal since.
        fr: J’ai eu 37,9 le premier jour, et plus rien depuis.
    - id: fatigue
      topic: fatigue
      reply:
        en: I’m exhausted, and weak all over.
        fr: Je suis épuisé, et faible de partout.
    - id: weight-change
      topic: weight_change
      reply:
        en: I’ve lost four kilos in four days.
        fr: J’ai perdu quatre kilos en quatre jours.
    - id: weight-height
      topic: weight_height
      reply:
        en: I’m usually 82 kilos, and I was 78 yesterday. I’m 1.74 metres.
        fr: Je fais 82 kilos d’habitude, et 78 hier. Je mesure 1,74 m.
    - id: appetite
      topic: appetite
      reply:
        en: I’ve hardly eaten for four days.
        fr: Je ne mange presque rien depuis quatre jours.
    - id: thirst-fluid-intake
      topic: thirst_fluid_intake
      reply:
        en: I’m parched, but I feel so sick that I only manage two or three glasses a day.
        fr: J’ai très soif, mais avec les nausées je ne bois que deux ou trois verres par jour.
    - id: dyspnea
      topic: dyspnea
      reply:
        en: My wife says I’m breathing heavily, but I don’t feel short of air.
        fr: Ma femme trouve que je respire fort, mais je ne manque pas d’air.
    - id: palpitations
      topic: palpitations
      reply:
        en: My heart feels slow, as if it missed a beat now and then.
        fr: Mon cœur me paraît lent, comme s’il sautait un battement de temps en temps.
    - id: syncope
      topic: syncope
      reply:
        en: I nearly passed out when they lifted me, but I didn’t quite go.
        fr: J’ai failli tourner de l’œil quand on m’a soulevé, mais je n’ai pas perdu connaissance.
    - id: dizziness
      topic: dizziness
      reply:
        en: My head has been spinning for two days whenever I sit up.
        fr: Depuis deux jours, la tête me tourne dès que je me redresse.
    - id: limb-weakness
      topic: limb_weakness
      keywords:
        en:
          - weakness one-side
          - weakness both-sides
          - where weakness
        fr:
          - faiblesse seul-côté
          - faiblesse deux-côtés
          - où faiblesse
      reply:
        en: Both legs are equally weak, and now both arms. My face is all right.
        fr: Les deux jambes sont aussi faibles l’une que l’autre, et maintenant les deux bras. Le visage, ça va.
      key: true
      explanation:
        en: Symmetrical weakness of all four limbs is not a hemispheric stroke. Think of nerve, muscle or cord, and check the potassium first.
        fr: Un déficit symétrique des quatre membres n’est pas un AVC hémisphérique. On pense au nerf, au muscle ou à la moelle, et d’abord à la kaliémie.
    - id: numbness-tingling
      topic: numbness_tingling
      reply:
        en: I’ve had pins and needles round my mouth and in my fingers since last night. Nothing is numb.
        fr: J’ai des fourmillements autour de la bouche et dans les doigts depuis hier soir. Je sens tout normalement.
    - id: gait-balance
      topic: gait_balance
      reply:
        en: My knees buckle as soon as I try to stand. I normally walk without a stick.
        fr: Mes genoux lâchent dès que j’essaie de me lever. D’habitude, je marche sans canne.
    - id: abdominal-pain
      topic: abdominal_pain
      reply:
        en: I had some cramps with the diarrhoea, but they’ve gone.
        fr: J’ai eu des crampes avec la diarrhée, mais c’est passé.
    - id: nausea-vomiting
      topic: nausea_vomiting
      reply:
        en: I vomited several times in the first two days, and I still feel sick.
        fr: J’ai vomi plusieurs fois les deux premiers jours, et j’ai encore des nausées.
    - id: bowel-habit
      topic: bowel_habit
      reply:
        en: I’ve had watery diarrhoea for four days, six or seven times a day. It’s only just easing.
        fr: J’ai une diarrhée comme de l’eau depuis quatre jours, six ou sept fois par jour. Ça commence tout juste à se calmer.
      key: true
      explanation:
        en: Four days of fluid loss with little intake is what cut the blood flow to his kidneys.
        fr: "Quatre jours de pertes digestives non compensées : voilà ce qui a fait chuter la perfusion rénale."
    - id: recent-meals
      topic: recent_meals
      reply:
        en: I had some broth and a banana last night. I haven’t eaten any home preserves or anything that was off.
        fr: Un bouillon et une banane hier soir. Je n’ai mangé ni conserve maison ni rien d’avarié.
    - id: urinary-symptoms
      topic: urinary_symptoms
      reply:
        en: "I’ve hardly passed water since yesterday morning: half a glass, very dark. I don’t even feel the need."
        fr: "Je n’ai presque pas uriné depuis hier matin : un demi-verre, très foncé. Je n’en ai même pas envie."
      key: true
      explanation:
        en: Oliguria with no urge to void suggests that the kidneys have stopped making urine, and so have stopped excreting potassium.
        fr: Une oligurie sans envie d’uriner suggère que les reins ne produisent plus d’urine, et n’éliminent donc plus le potassium.
    - id: muscle-aches
      topic: muscle_aches
      reply:
        en: I ached all over for the first three days. Now I’m only weak.
        fr: J’ai eu des courbatures les trois premiers jours. Maintenant, je suis seulement faible.
    - id: sexual-history
      topic: sexual_history
      reply:
        en: There has only ever been my wife.
        fr: Il n’y a jamais eu que ma femme.
    - id: past-medical-history
      topic: past_medical_history
      keywords:
        en: [kidney disease, kidney problems, kidney failure, renal]
        fr: [maladie rénale, insuffisance rénale, problèmes de reins, problèmes rénaux]
      reply:
        en: I have diabetes and stubborn blood pressure, and my doctor says my kidneys are a bit tired.
        fr: J’ai du diabète, une tension difficile à faire baisser, et mon médecin dit que mes reins sont un peu fatigués.
      key: true
      explanation:
        en: Chronic kidney disease and diabetes leave him little reserve, both for filtration and for excreting potassium.
        fr: La maladie rénale chronique et le diabète lui laissent peu de réserve, pour filtrer comme pour éliminer le potassium.
    - id: hypertension-history
      topic: hypertension_history
      reply:
        en: I’ve had high blood pressure for twenty years, and it takes three tablets to keep it at 140.
        fr: J’ai de la tension depuis vingt ans, et il faut trois médicaments pour la tenir à 14.
    - id: diabetes-history
      topic: diabetes_history
      reply:
        en: I’ve had type 2 diabetes for twelve years. I’m not on insulin.
        fr: J’ai un diabète de type 2 depuis douze ans. Je ne suis pas sous insuline.
    - id: thrombosis-risk
      topic: thrombosis_risk
      reply:
        en: I’ve never had a clot. I’ve only been stuck in my chair these last few days.
        fr: Je n’ai jamais fait de phlébite. Je ne suis cloué au fauteuil que depuis ces derniers jours.
    - id: medications
      topic: medications
      reply:
        en: I take ramipril 10, amlodipine 10, spironolactone 25 and metformin. There’s nothing else on my prescription.
        fr: Je prends du ramipril 10, de l’amlodipine 10, de la spironolactone 25 et de la metformine. Il n’y a rien d’autre sur mon ordonnance.
      key: true
      explanation:
        en: Ramipril and spironolactone both retain potassium, and metformin accumulates in renal failure. None of his drugs slows the heart directly.
        fr: Ramipril et spironolactone retiennent tous deux le potassium, et la metformine s’accumule en cas d’insuffisance rénale. Aucun de ses médicaments n’est directement bradycardisant.
    - id: medication-adherence
      topic: medication_adherence
      reply:
        en: I’ve taken every tablet, even while I was ill. Nobody told me to stop.
        fr: J’ai pris tous mes comprimés, même malade. Personne ne m’a dit d’arrêter.
    - id: anticoagulant-nsaid-use
      topic: anticoagulant_nsaid_use
      keywords:
        en: [ibuprofen, over the counter, without a prescription]
        fr: [ibuprofène, automédication, sans ordonnance]
      reply:
        en: I took my wife’s ibuprofen, 400 three times a day for three days. No aspirin or blood thinner.
        fr: J’ai pris l’ibuprofène de ma femme, du 400, trois fois par jour pendant trois jours. Pas d’aspirine ni d’anticoagulant.
      key: true
      explanation:
        en: "An NSAID constricts the afferent arteriole while ramipril dilates the efferent one: in a dehydrated patient, filtration collapses."
        fr: "L’AINS contracte l’artériole afférente pendant que le ramipril dilate l’efférente : chez un patient déshydraté, la filtration s’effondre."
    - id: family-history
      topic: family_history
      reply:
        en: My mother had diabetes. There’s no kidney or nerve disease in the family.
        fr: Ma mère était diabétique. Il n’y a pas de maladie des reins ni des nerfs dans la famille.
    - id: alcohol
      topic: alcohol
      reply:
        en: I have a glass of red with lunch, but none this week.
        fr: Un verre de rouge le midi, mais rien cette semaine.
    - id: occupation
      topic: occupation
      reply:
        en: I’m a retired postman.
        fr: Je suis facteur à la retraite.
    - id: living-situation
      topic: living_situation
      reply:
        en: I live with my wife in a bungalow. We manage without help.
        fr: Je vis avec ma femme dans une maison de plain-pied. On se débrouille sans aide.
    - id: family-status
      topic: family_status
      reply:
        en: I’ve been married for fifty years. We have a son and two grandchildren.
        fr: Je suis marié depuis cinquante ans. Nous avons un fils et deux petits-enfants.
    - id: sick-contacts
      topic: sick_contacts
      reply:
        en: Our grandson had a tummy bug when we looked after him last week.
        fr: Notre petit-fils avait une gastro quand on l’a gardé la semaine dernière.
    - id: diet
      topic: diet
      keywords:
        en: [salt substitute, salt, bananas, potassium]
        fr: [sel de régime, sel, bananes, potassium]
      reply:
        en: I use a salt substitute for my blood pressure. This week I’ve lived on bananas and broth, well seasoned with that salt.
        fr: J’utilise du sel de régime pour ma tension. Cette semaine, je n’ai pris que des bananes et du bouillon, bien assaisonné avec ce sel.
      key: true
      explanation:
        en: Salt substitutes are potassium chloride. He has been adding potassium just when he could no longer excrete it.
        fr: Les sels de régime sont du chlorure de potassium. Il en a consommé au moment même où il ne pouvait plus l’éliminer.
    - id: environmental-exposure
      topic: environmental_exposure
      reply:
        en: I garden, but I don’t use pesticides and I haven’t had a tick bite.
        fr: Je jardine, mais sans pesticides, et je n’ai pas été piqué par une tique.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: I normally garden every day.
        fr: En temps normal, je jardine tous les jours.
    - id: pain-location
      topic: pain_location
      reply:
        en: Nothing hurts. It’s weakness, in both legs and now in my arms.
        fr: Je n’ai mal nulle part. C’est une faiblesse, dans les deux jambes et maintenant dans les bras.
    - id: pain-radiation
      topic: pain_radiation
      reply:
        en: It isn’t a pain. The weakness began in my thighs and has reached my arms.
        fr: Ce n’est pas une douleur. La faiblesse a commencé dans les cuisses et a gagné les bras.
    - id: leg-pain
      topic: leg_pain
      reply:
        en: My legs don’t hurt. They just won’t hold me.
        fr: Mes jambes ne me font pas mal. Elles ne me portent plus, c’est tout.
exam:
  options:
    - id: throat
      label:
        en: Ears, nose and throat
        fr: Examen ORL
      reply:
        en: Dry tongue, normal throat and eardrums
        fr: Langue sèche, pharynx et tympans normaux
      explanation:
        en: His dizziness is postural, and he has no ear or throat symptom.
        fr: Ses vertiges sont orthostatiques, et il n’a aucun symptôme ORL.
    - id: gait
      label:
        en: Assisted walking test
        fr: Épreuve de marche avec aide
      reply:
        en: "**His legs give way at the first step**"
        fr: "**Ses jambes se dérobent au premier pas**"
      harmful: true
      explanation:
        en: Power can be tested on the trolley. With this pulse and pressure, he must stay lying down and monitored.
        fr: La force se teste sur le brancard. Avec ce pouls et cette pression, il doit rester allongé et scopé.
      event: faint-and-slow
      priority: 1
    - id: abdomen
      label:
        en: Abdomen and bladder
        fr: Abdomen et recherche d’un globe
      reply:
        en: |-
          Soft, not tender
          No palpable bladder or loin tenderness
        fr: |-
          Abdomen souple et indolore
          Pas de globe, fosses lombaires indolores
      useful: true
      explanation:
        en: In an older man who is not passing urine, retention is the first thing to exclude.
        fr: Chez un homme âgé qui n’urine plus, la rétention est la première chose à éliminer.
    - id: lungs
      label:
        en: Chest percussion and auscultation
        fr: Percussion et auscultation pulmonaires
      reply:
        en: |-
          **Deep, regular breathing**
          No crackles
        fr: |-
          **Respiration ample et régulière**
          Pas de crépitants
      useful: true
      explanation:
        en: Deep breathing with clear lungs suggests metabolic acidosis, and shows that he can take fluid.
        fr: Une respiration ample à poumons libres évoque une acidose métabolique, et montre qu’on peut le remplir.
    - id: lymph-nodes
      label:
        en: Lymph nodes
        fr: Aires ganglionnaires
      reply:
        en: No enlarged nodes
        fr: Pas d’adénopathie
      explanation:
        en: Nothing in this four-day illness suggests a blood disorder.
        fr: Rien dans cette histoire de quatre jours n’évoque une hémopathie.
    - id: heart
      label:
        en: Heart auscultation
        fr: Auscultation cardiaque
      reply:
        en: |-
          **Slow, regular heart sounds**
          No murmur or rub
        fr: |-
          **Bruits du cœur réguliers et lents**
          Ni souffle ni frottement
      useful: true
      explanation:
        en: A dehydrated, hypotensive man should be tachycardic. A slow pulse means that something is poisoning conduction.
        fr: Un patient déshydraté et hypotendu devrait être tachycarde. Un pouls lent signifie que quelque chose déprime la conduction.
    - id: standing-pressure
      label:
        en: Standing blood pressure
        fr: Recherche d’une hypotension orthostatique
      reply:
        en: "**Pressure unrecordable when he is held upright**"
        fr: "**Pression imprenable une fois mis debout**"
      harmful: true
      explanation:
        en: He is already hypotensive and bradycardic lying down. Standing him up proves nothing and risks a collapse.
        fr: Il est déjà hypotendu et bradycarde couché. Le lever ne prouve rien et expose à la syncope.
      event: faint-and-slow
      priority: 1
    - id: cranial-nerves
      label:
        en: Cranial nerves
        fr: Paires crâniennes
      reply:
        en: |-
          Alert, with normal speech
          Normal pupils, eye movements, face and swallowing
        fr: |-
          Vigilance et parole normales
          Pupilles, oculomotricité, face et déglutition normales
      useful: true
      explanation:
        en: In acute weakness of all four limbs, bulbar signs would threaten the airway and suggest the brainstem, botulism or myasthenia.
        fr: Devant une tétraparésie aiguë, des signes bulbaires menaceraient les voies aériennes et orienteraient vers le tronc cérébral, un botulisme ou une myasthénie.
    - id: limbs
      label:
        en: Power, reflexes and sensation
        fr: Force, réflexes et sensibilité
      reply:
        en: |-
          **Symmetrical flaccid weakness: legs 2/5, arms 4/5**
          **Reduced reflexes**
          Flexor plantar responses, no sensory level
        fr: |-
          **Déficit flasque symétrique : 2/5 aux membres inférieurs, 4/5 aux supérieurs**
          **Réflexes diminués**
          Pas de signe de Babinski ni de niveau sensitif
      useful: true
      explanation:
        en: The pattern is peripheral, with no sign of a cord lesion. A potassium disorder can closely mimic Guillain–Barré syndrome.
        fr: L’atteinte est de type périphérique, sans signe médullaire. Une dyskaliémie peut mimer de très près un syndrome de Guillain-Barré.
    - id: hydration
      label:
        en: Hydration and perfusion
        fr: État d’hydratation et perfusion
      reply:
        en: |-
          **Dry mouth and axillae, reduced skin turgor**
          **Flat neck veins when lying down**
          Cool hands, no mottling or oedema
        fr: |-
          **Muqueuses et aisselles sèches, pli cutané**
          **Jugulaires plates en décubitus**
          Mains fraîches, ni marbrures ni œdèmes
      useful: true
      explanation:
        en: "He is clearly volume-depleted: he needs fluid, not a diuretic."
        fr: "Il est nettement hypovolémique : il lui faut un remplissage, pas un diurétique."
    - id: joints
      label:
        en: Hips and knees
        fr: Hanches et genoux
      reply:
        en: Full, painless passive movement
        fr: Mobilités passives complètes et indolores
      explanation:
        en: "He has not fallen and has no pain: the problem is strength, not the joints."
        fr: "Il n’est pas tombé et n’a pas mal : le problème est moteur, pas articulaire."
investigation:
  options:
    - id: renal-ultrasound
      label:
        en: Kidney and bladder ultrasound
        fr: Échographie rénale et vésicale
      reply:
        en: |-
          Normal-sized kidneys, no dilatation
          Almost empty bladder
        fr: |-
          Reins de taille normale, cavités fines
          Vessie presque vide
      useful: true
      cost: 2
      explanation:
        en: Done at the bedside once treatment has begun, it excludes obstruction in an oliguric older man.
        fr: Faite au lit une fois le traitement lancé, elle élimine un obstacle chez cet homme âgé oligurique.
    - id: d-dimer
      label:
        en: D-dimer
        fr: D-dimères
      reply:
        en: "D-dimer: **820 µg/L ↑** (normal < 740 at his age)"
        fr: "D-dimères : **820 µg/L ↑** (normale < 740 à son âge)"
      cost: 1
      explanation:
        en: He breathes fast to compensate for acidosis, with a normal saturation. Renal failure raises the D-dimer anyway.
        fr: Il hyperventile pour compenser une acidose, sans désaturer. L’insuffisance rénale élève de toute façon les D-dimères.
    - id: contrast-ct
      label:
        en: Abdominal CT with contrast
        fr: Scanner abdominal injecté
      reply:
        en: Fluid-filled bowel, otherwise normal
        fr: Anses liquidiennes, sans autre anomalie
      harmful: true
      cost: 4
      explanation:
        en: His abdomen is soft and his lactate normal. It adds a contrast load to failing kidneys and delays treatment.
        fr: L’abdomen est souple et les lactates sont normaux. C’est une injection de produit de contraste sur des reins défaillants, et un retard de traitement.
      event: sine-wave
      priority: 1
    - id: renal-function
      label:
        en: Electrolytes and creatinine
        fr: Ionogramme et créatinine
      reply:
        en: |-
          Potassium: **7.9 mmol/L ↑** (normal 3.5–5.0), no haemolysis
          Sodium: 136 mmol/L (normal 135–145)
          Urea: **46 mmol/L ↑** (normal 2.5–7.5)
          Creatinine: **412 µmol/L ↑** (normal 60–110; 118 two months ago)
        fr: |-
          Kaliémie : **7,9 mmol/L ↑** (normale 3,5–5,0), sans hémolyse
          Natrémie : 136 mmol/L (normale 135–145)
          Urée : **46 mmol/L ↑** (normale 2,5–7,5)
          Créatinine : **412 µmol/L ↑** (normale 60–110 ; 118 il y a deux mois)
      useful: true
      cost: 1
      explanation:
        en: His creatinine has more than tripled, which is stage 3. Urea has risen even more, as it does in dehydration.
        fr: "La créatinine a plus que triplé : c’est un stade 3. L’urée a monté plus encore, comme dans toute déshydratation."
    - id: ecg
      label:
        en: 12-lead ECG
        fr: ECG 12 dérivations
      reply:
        en: |-
          **Bradycardia, 48/min**
          **Flattened P waves, PR 260 ms** (normal 120–200)
          **QRS 160 ms** (normal < 120)
          **Tall, peaked T waves**
        fr: |-
          **Bradycardie à 48/min**
          **Ondes P aplaties, PR à 260 ms** (normale 120–200)
          **QRS à 160 ms** (normale < 120)
          **Ondes T amples et pointues**
      useful: true
      cost: 1
      explanation:
        en: This tracing precedes cardiac arrest. It is enough to give calcium, without waiting for the laboratory.
        fr: Ce tracé précède l’arrêt cardiaque. Il justifie à lui seul l’injection de calcium, sans attendre le laboratoire.
      image:
        file: ecg-hyperkalaemia.png
        alt_text:
          en: "Simulated 12-lead ECG: a rate of 48 per minute, flattened P waves, broad QRS complexes and tall, peaked T waves."
          fr: "ECG 12 dérivations simulé : fréquence à 48 par minute, ondes P aplaties, QRS larges, ondes T amples et pointues."
    - id: head-ct
      label:
        en: CT of the head
        fr: Scanner cérébral
      reply:
        en: No bleed or recent infarct
        fr: Ni hémorragie ni ischémie récente
      cost: 3
      explanation:
        en: Symmetrical flaccid weakness with a normal face and speech does not come from the brain, and the scanner is no place for this heart.
        fr: Un déficit flasque symétrique, sans atteinte de la face ni de la parole, n’est pas cérébral, et ce cœur n’a rien à faire au scanner.
      event: sine-wave
      priority: 1
    - id: blood-count
      label:
        en: Blood count, CRP and creatine kinase
        fr: NFS, CRP et CPK
      reply:
        en: |-
          Haemoglobin: 15.8 g/dL (normal 13–17)
          Platelets: 280 × 10⁹/L (normal 150–400)
          CRP: **12 mg/L ↑** (normal < 5)
          Creatine kinase: 140 U/L (normal < 190)
        fr: |-
          Hémoglobine : 15,8 g/dL (normale 13–17)
          Plaquettes : 280 G/L (normale 150–400)
          CRP : **12 mg/L ↑** (normale < 5)
          CPK : 140 UI/L (normale < 190)
      useful: true
      cost: 1
      explanation:
        en: After diarrhoea and muscle aches, they exclude haemolytic uraemic syndrome and rhabdomyolysis.
        fr: Après une diarrhée et des myalgies, ils écartent un syndrome hémolytique et urémique et une rhabdomyolyse.
    - id: spine-mri
      label:
        en: MRI of the spine
        fr: IRM médullaire
      reply:
        en: No cord compression
        fr: Pas de compression médullaire
      harmful: true
      cost: 5
      explanation:
        en: He has no back pain, sensory level or full bladder. It leaves him almost unmonitored for forty minutes.
        fr: Ni rachialgie, ni niveau sensitif, ni globe. L’examen le laisse quarante minutes presque sans surveillance.
      event: sine-wave
      priority: 1
    - id: urine
      label:
        en: Urine dipstick and electrolytes
        fr: Bandelette et ionogramme urinaires
      reply:
        en: |-
          No blood, leucocytes or nitrites; trace of protein
          Sodium: **16 mmol/L** (< 20 indicates sodium retention)
          Fractional urea excretion: **22%** (< 35% indicates hypoperfusion)
        fr: |-
          Ni sang, ni leucocytes, ni nitrites ; traces de protéines
          Natriurèse : **16 mmol/L** (< 20 : rétention sodée)
          Fraction d’excrétion de l’urée : **22 %** (< 35 % : hypoperfusion)
      useful: true
      cost: 1
      explanation:
        en: "His tubules are still retaining salt, and there is no sign of glomerular disease: fluid may reverse the injury."
        fr: "Ses tubules retiennent encore le sel, sans signe d’atteinte glomérulaire : la réhydratation peut tout corriger."
    - id: lumbar-puncture
      label:
        en: Lumbar puncture
        fr: Ponction lombaire
      reply:
        en: |-
          Protein: 0.40 g/L (normal < 0.45)
          White cells: 1/mm³ (normal < 5)
        fr: |-
          Protéinorachie : 0,40 g/L (normale < 0,45)
          Leucocytes : 1/mm³ (normale < 5)
      cost: 3
      explanation:
        en: Guillain–Barré syndrome is considered only once the potassium is known, and the fluid is often normal in its first week.
        fr: On n’évoque un Guillain-Barré qu’une fois la kaliémie connue, et le liquide y est souvent normal la première semaine.
      event: sine-wave
      priority: 1
    - id: glucose
      label:
        en: Capillary glucose and ketones
        fr: Glycémie et cétonémie capillaires
      reply:
        en: |-
          Glucose: 6.4 mmol/L (normal 4.0–7.8)
          Ketones: 0.5 mmol/L (normal < 0.6)
        fr: |-
          Glycémie : 1,15 g/L, soit 6,4 mmol/L (normale 0,70–1,40 g/L)
          Cétonémie : 0,5 mmol/L (normale < 0,6)
      useful: true
      cost: 1
      explanation:
        en: It excludes hypoglycaemia and ketoacidosis. Starting below 7 mmol/L, he is at high risk of hypoglycaemia after insulin.
        fr: Elles écartent l’hypoglycémie et l’acidocétose. Partant de moins de 7 mmol/L, il risque fort une hypoglycémie après l’insuline.
    - id: blood-gas
      label:
        en: Venous blood gas with lactate
        fr: Gaz du sang veineux avec lactates
      reply:
        en: |-
          Potassium: **7.8 mmol/L ↑** (normal 3.5–5.0)
          pH: **7.24 ↓** (normal 7.32–7.42)
          Bicarbonate: **14 mmol/L ↓** (normal 22–28)
          PCO₂: **34 mmHg ↓** (normal 41–51)
          Lactate: 1.9 mmol/L (normal < 2)
        fr: |-
          Potassium : **7,8 mmol/L ↑** (normale 3,5–5,0)
          pH : **7,24 ↓** (normale 7,32–7,42)
          Bicarbonates : **14 mmol/L ↓** (normale 22–28)
          PCO₂ : **34 mmHg ↓** (normale 41–51)
          Lactates : 1,9 mmol/L (normale < 2)
      useful: true
      cost: 1
      explanation:
        en: It gives the potassium in two minutes. The normal lactate excludes lactic acidosis from metformin.
        fr: Il donne la kaliémie en deux minutes. Les lactates normaux écartent une acidose lactique à la metformine.
    - id: nerve-conduction
      label:
        en: Nerve conduction studies
        fr: Électroneuromyogramme
      reply:
        en: Diffuse, non-specific slowing
        fr: Ralentissement diffus, non spécifique
      cost: 3
      explanation:
        en: They cannot be interpreted until his electrolytes are corrected, and they take time that he does not have.
        fr: Il est ininterprétable tant que l’ionogramme n’est pas corrigé, et prend un temps dont le patient ne dispose pas.
      event: sine-wave
      priority: 1
diagnosis:
  options:
    - id: hyperkalaemia
      label:
        en: Acute kidney injury with hyperkalaemia
        fr: Insuffisance rénale aiguë avec hyperkaliémie
      synonyms:
        en: [AKI, hyperkalemia, high potassium, acute renal failure, prerenal]
        fr: [IRA, insuffisance rénale fonctionnelle, potassium élevé]
      correct: true
      plausibility: high
      must_not_miss: true
      rationale:
        en: Dehydration on ramipril, spironolactone and ibuprofen shut down filtration. Potassium explains the weakness, the tingling and the slow, broad rhythm together.
        fr: La déshydratation sous ramipril, spironolactone et ibuprofène a effondré la filtration. Le potassium explique à la fois le déficit, les paresthésies et la bradycardie à QRS larges.
      evidence:
        - option: bowel-habit
          direction: for
          text:
            en: Four days of fluid loss
            fr: Quatre jours de pertes digestives
        - option: urinary-symptoms
          direction: for
          text:
            en: Oliguria
            fr: Oligurie
        - option: medications
          direction: for
          text:
            en: Ramipril with spironolactone
            fr: Ramipril et spironolactone
        - option: anticoagulant-nsaid-use
          direction: for
          text:
            en: Recent ibuprofen
            fr: Prise récente d’ibuprofène
        - option: diet
          direction: for
          text:
            en: Potassium salt substitute
            fr: Sel de régime potassique
        - option: ecg
          direction: for
          text:
            en: Peaked T waves, broad QRS
            fr: Ondes T pointues, QRS larges
        - option: renal-function
          direction: for
          text:
            en: Potassium 7.9, creatinine tripled
            fr: Kaliémie à 7,9, créatinine triplée
    - id: adrenal-crisis
      label:
        en: Adrenal crisis
        fr: Insuffisance surrénale aiguë
      synonyms:
        en: [Addison disease, adrenal insufficiency]
        fr: [maladie d’Addison, crise addisonienne]
      plausibility: medium
      rationale:
        en: It combines digestive upset, hypotension and hyperkalaemia, but with low sodium, low glucose and salt loss in the urine.
        fr: Elle associe troubles digestifs, hypotension et hyperkaliémie, mais avec hyponatrémie, hypoglycémie et fuite urinaire de sel.
      evidence:
        - option: hydration
          direction: for
          text:
            en: Volume depletion with hypotension
            fr: Déshydratation avec hypotension
        - option: urine
          direction: against
          text:
            en: The kidneys are retaining sodium
            fr: Les reins retiennent le sodium
    - id: botulism
      label:
        en: Botulism
        fr: Botulisme
      synonyms:
        en: [botulinum poisoning]
        fr: [intoxication botulique]
      plausibility: low
      rationale:
        en: Its paralysis descends, beginning with the eyes and swallowing.
        fr: Sa paralysie est descendante et commence par les yeux et la déglutition.
    - id: heart-block
      label:
        en: Degenerative atrioventricular block
        fr: Bloc atrioventriculaire dégénératif
      synonyms:
        en: [AV block, complete heart block, conduction disease]
        fr: [BAV, trouble de conduction, bloc auriculoventriculaire]
      plausibility: high
      rationale:
        en: A slow pulse with near-fainting at 74 suggests it, but a metabolic or drug cause must be excluded before anyone thinks of a pacemaker.
        fr: Une bradycardie avec lipothymie à 74 ans le fait évoquer, mais il faut éliminer une cause métabolique ou médicamenteuse avant de parler de stimulateur.
      evidence:
        - option: heart
          direction: for
          text:
            en: Pulse of 48 despite hypotension
            fr: Pouls à 48 malgré l’hypotension
        - option: ecg
          direction: against
          text:
            en: Peaked T waves and flat P waves
            fr: Ondes T pointues et ondes P aplaties
        - option: renal-function
          direction: against
          text:
            en: A reversible cause
            fr: Une cause réversible
    - id: hypokalaemia
      label:
        en: Dehydration with hypokalaemia
        fr: Déshydratation avec hypokaliémie
      synonyms:
        en: [hypokalemia, low potassium]
        fr: [potassium bas, déplétion potassique]
      plausibility: high
      rationale:
        en: It is the expected cause of weakness after diarrhoea, but his drugs and oliguria push potassium the other way. Never replace it unmeasured.
        fr: C’est la cause attendue d’une faiblesse après une diarrhée, mais ses médicaments et l’oligurie poussent la kaliémie en sens inverse. On ne supplémente jamais à l’aveugle.
      evidence:
        - option: bowel-habit
          direction: for
          text:
            en: Profuse diarrhoea
            fr: Diarrhée profuse
        - option: ecg
          direction: against
          text:
            en: Peaked T waves, no U waves
            fr: Ondes T pointues, pas d’onde U
        - option: renal-function
          direction: against
          text:
            en: High potassium
            fr: Kaliémie élevée
    - id: ketoacidosis
      label:
        en: Diabetic ketoacidosis
        fr: Acidocétose diabétique
      synonyms:
        en: [DKA]
        fr: [ACD, cétoacidose]
      plausibility: low
      rationale:
        en: He is acidotic, but with normal glucose and ketones.
        fr: Il est en acidose, mais glycémie et cétonémie sont normales.
    - id: guillain-barre
      label:
        en: Guillain–Barré syndrome
        fr: Syndrome de Guillain-Barré
      synonyms:
        en: [GBS, acute polyradiculoneuropathy]
        fr: [SGB, polyradiculonévrite aiguë]
      plausibility: high
      rationale:
        en: Ascending weakness with reduced reflexes after diarrhoea fits well, but it usually follows by one to three weeks and explains neither the oliguria nor the ECG.
        fr: Un déficit ascendant hyporéflexique après une diarrhée est évocateur, mais il survient en règle une à trois semaines plus tard et n’explique ni l’oligurie ni l’ECG.
      evidence:
        - option: limbs
          direction: for
          text:
            en: Flaccid weakness, reduced reflexes
            fr: Déficit flasque, réflexes diminués
        - option: symptom-onset
          direction: against
          text:
            en: Began during the diarrhoea
            fr: Début pendant la diarrhée
        - option: renal-function
          direction: against
          text:
            en: Potassium explains the weakness
            fr: La kaliémie explique le déficit
    - id: hypoglycaemia
      label:
        en: Hypoglycaemia
        fr: Hypoglycémie
      synonyms:
        en: [hypoglycemia, low blood sugar]
        fr: [malaise hypoglycémique]
      plausibility: low
      rationale:
        en: Metformin alone does not cause it, and his glucose is normal.
        fr: La metformine seule n’en provoque pas, et sa glycémie est normale.
    - id: stroke
      label:
        en: Ischaemic stroke
        fr: AVC ischémique
      synonyms:
        en: [CVA, cerebral infarction]
        fr: [accident vasculaire cérébral, infarctus cérébral]
      plausibility: low
      rationale:
        en: A stroke is sudden and nearly always one-sided.
        fr: Un AVC est brutal et presque toujours latéralisé.
    - id: lactic-acidosis
      label:
        en: Metformin-associated lactic acidosis
        fr: Acidose lactique à la metformine
      synonyms:
        en: [MALA, metformin toxicity]
        fr: [intoxication à la metformine, acidose aux biguanides]
      plausibility: high
      must_not_miss: true
      rationale:
        en: Deep breathing in a dehydrated patient who is still taking metformin demands a lactate. His acidosis comes from diarrhoea and renal failure instead.
        fr: Une respiration ample chez un patient déshydraté toujours sous metformine impose de doser les lactates. Son acidose vient en fait de la diarrhée et de l’insuffisance rénale.
      evidence:
        - option: medications
          direction: for
          text:
            en: Metformin continued while dehydrated
            fr: Metformine poursuivie malgré la déshydratation
        - option: lungs
          direction: for
          text:
            en: Deep breathing with clear lungs
            fr: Respiration ample à poumons libres
        - option: blood-gas
          direction: against
          text:
            en: Normal lactate
            fr: Lactates normaux
    - id: myasthenia
      label:
        en: Myasthenia gravis
        fr: Myasthénie
      synonyms:
        en: [myasthenic crisis]
        fr: [crise myasthénique]
      plausibility: low
      rationale:
        en: Its weakness fluctuates, affects the eyes and spares the reflexes.
        fr: Le déficit y est fluctuant, touche les yeux et respecte les réflexes.
    - id: rhabdomyolysis
      label:
        en: Rhabdomyolysis
        fr: Rhabdomyolyse
      synonyms:
        en: [muscle breakdown, crush syndrome]
        fr: [lyse musculaire, crush syndrome]
      plausibility: medium
      rationale:
        en: It also causes weakness, renal failure and hyperkalaemia, but he has not been lying on the floor and his creatine kinase is normal.
        fr: Elle donne aussi faiblesse, insuffisance rénale et hyperkaliémie, mais il n’est pas resté au sol et les CPK sont normales.
      evidence:
        - option: muscle-aches
          direction: for
          text:
            en: Recent muscle aches
            fr: Myalgies récentes
        - option: blood-count
          direction: against
          text:
            en: Normal creatine kinase
            fr: CPK normales
    - id: sepsis
      label:
        en: Sepsis from a digestive source
        fr: Sepsis à point de départ digestif
      synonyms:
        en: [septic shock, septicaemia]
        fr: [choc septique, septicémie]
      plausibility: medium
      rationale:
        en: Hypotension and fast breathing after an infection warrant the thought, but he has no fever and his lactate is normal.
        fr: Hypotension et polypnée après une infection doivent y faire penser, mais il est apyrétique et ses lactates sont normaux.
      evidence:
        - option: bowel-habit
          direction: for
          text:
            en: Recent gut infection
            fr: Infection digestive récente
        - option: blood-count
          direction: against
          text:
            en: CRP barely raised
            fr: CRP à peine élevée
    - id: cord-compression
      label:
        en: Spinal cord compression
        fr: Compression médullaire
      synonyms:
        en: [myelopathy, cauda equina]
        fr: [myélopathie, syndrome de la queue de cheval]
      plausibility: low
      rationale:
        en: He has no back pain, sensory level, extensor plantar response or full bladder.
        fr: Ni rachialgie, ni niveau sensitif, ni signe de Babinski, ni globe.
    - id: stemi
      label:
        en: ST-elevation myocardial infarction
        fr: Infarctus du myocarde avec sus-décalage du ST
      synonyms:
        en: [STEMI, heart attack, MI, ACS, inferior infarct, acute coronary syndrome]
        fr: [SCA ST+, STEMI, IDM, crise cardiaque, syndrome coronarien aigu]
      plausibility: low
      rationale:
        en: An inferior infarct can be painless and slow the pulse in diabetes, but it does not paralyse four limbs.
        fr: Un infarctus inférieur peut être indolore et bradycardisant chez le diabétique, mais il ne paralyse pas les quatre membres.
    - id: urinary-retention
      label:
        en: Urinary retention from prostatic obstruction
        fr: Rétention d’urine sur obstacle prostatique
      synonyms:
        en: [obstructive uropathy, postrenal, BPH]
        fr: [globe vésical, HBP, insuffisance rénale obstructive]
      plausibility: medium
      rationale:
        en: It must be excluded in any older man who stops passing urine, but his bladder is empty.
        fr: Elle doit être éliminée chez tout homme âgé qui n’urine plus, mais sa vessie est vide.
      evidence:
        - option: urinary-symptoms
          direction: for
          text:
            en: Almost no urine
            fr: Quasi-absence d’urines
        - option: renal-ultrasound
          direction: against
          text:
            en: Empty bladder, no dilatation
            fr: Vessie vide, cavités fines
management:
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      harmful: true
      explanation:
        en: He could arrest at any moment, and treatment only hides potassium in the cells for a few hours.
        fr: Il peut faire un arrêt cardiaque à tout moment, et le traitement ne fait que déplacer le potassium pour quelques heures.
      event: rebound
      priority: 2
    - disposition: ward
      label:
        en: Admit to a medical ward
        fr: Hospitalisation en médecine
      harmful: true
      explanation:
        en: A broad QRS with oliguria needs continuous monitoring and hourly reassessment, which a ward cannot give.
        fr: Des QRS larges avec oligurie exigent un scope et une réévaluation horaire, impossibles en service conventionnel.
      event: rebound
      priority: 2
    - disposition: icu
      label:
        en: Admit to intensive care
        fr: Admission en soins intensifs
      useful: true
      explanation:
        en: He needs continuous monitoring, repeated potassium and glucose checks, and dialysis at hand.
        fr: Il lui faut un scope, des contrôles répétés de la kaliémie et de la glycémie, et une dialyse à portée de main.
    - disposition: referral
      label:
        en: Outpatient specialist referral
        fr: Consultation spécialisée en externe
      harmful: true
      explanation:
        en: The nephrologist must be involved now, not in a clinic.
        fr: Le néphrologue doit intervenir maintenant, pas en consultation.
      event: rebound
      priority: 2
    - disposition: operating_room
      label:
        en: Transfer to the operating theatre
        fr: Transfert au bloc opératoire
      explanation:
        en: There is no obstruction to relieve, and a pacemaker would not treat the cause.
        fr: Il n’y a pas d’obstacle à lever, et un stimulateur ne traiterait pas la cause.
  options:
    - id: pacing-wire
      label:
        en: Temporary pacing wire
        fr: Sonde d’entraînement électrosystolique
      explanation:
        en: A heart poisoned by potassium captures poorly. Calcium works faster and treats the mechanism.
        fr: Un myocarde hyperkaliémique répond mal à la stimulation. Le calcium agit plus vite et traite le mécanisme.
    - id: furosemide
      label:
        en: High-dose intravenous furosemide
        fr: Furosémide intraveineux à forte dose
      harmful: true
      explanation:
        en: It is for patients with fluid overload. In him, it deepens the hypovolaemia that stopped his kidneys.
        fr: Il s’adresse aux patients en surcharge. Chez lui, il aggrave l’hypovolémie qui a arrêté les reins.
      event: rebound
      priority: 1
    - id: stop-drugs
      label:
        en: Withhold all his current medicines
        fr: Suspendre tous ses médicaments
      useful: true
      explanation:
        en: Ramipril, spironolactone and ibuprofen caused this; metformin accumulates, and amlodipine lowers his pressure further.
        fr: Ramipril, spironolactone et ibuprofène sont en cause ; la metformine s’accumule, et l’amlodipine aggrave l’hypotension.
    - id: nephrologist
      label:
        en: Alert the dialysis team
        fr: Prévenir l’équipe de dialyse
      useful: true
      explanation:
        en: If he stays oliguric or his potassium does not fall, only dialysis will remove it.
        fr: S’il reste oligurique ou si la kaliémie ne baisse pas, seule la dialyse éliminera le potassium.
    - id: immunoglobulin
      label:
        en: Intravenous immunoglobulin
        fr: Immunoglobulines intraveineuses
      explanation:
        en: His weakness will resolve with his potassium, and immunoglobulin can itself injure the kidneys.
        fr: Le déficit régressera avec la kaliémie, et les immunoglobulines sont elles-mêmes néphrotoxiques.
    - id: potassium-infusion
      label:
        en: Glucose–saline with potassium chloride
        fr: Soluté glucosalé avec chlorure de potassium
      harmful: true
      explanation:
        en: The routine infusion for diarrhoea could kill a man whose potassium is already 7.9 mmol/L.
        fr: La perfusion habituelle d’une diarrhée peut tuer un patient dont la kaliémie est déjà à 7,9 mmol/L.
      event: rebound
      priority: 3
    - id: salbutamol
      label:
        en: Nebulised salbutamol
        fr: Salbutamol en nébulisation
      useful: true
      explanation:
        en: At 10–20 mg it adds to the effect of insulin. It is never used alone.
        fr: À la dose de 10 à 20 mg, son effet s’ajoute à celui de l’insuline. Il ne s’utilise jamais seul.
    - id: insulin-glucose
      label:
        en: Intravenous insulin with glucose
        fr: Insuline–glucose par voie intraveineuse
      useful: true
      explanation:
        en: Ten units with 25 g of glucose lower potassium by about 1 mmol/L. With his kidneys, follow it with a glucose infusion.
        fr: Dix unités avec 25 g de glucose abaissent la kaliémie d’environ 1 mmol/L. Vu sa fonction rénale, on prend le relais par du glucosé.
    - id: antibiotics
      label:
        en: Ceftriaxone and gentamicin
        fr: Ceftriaxone et gentamicine
      harmful: true
      explanation:
        en: His gastroenteritis is resolving without sepsis, and an aminoglycoside would damage ischaemic tubules.
        fr: Sa gastro-entérite guérit sans sepsis, et un aminoside léserait des tubules déjà ischémiques.
    - id: fluids
      label:
        en: Intravenous crystalloid
        fr: Remplissage par cristalloïdes
      useful: true
      explanation:
        en: He has lost about four litres. Restoring renal perfusion is what will actually remove potassium.
        fr: Il a perdu environ quatre litres. C’est en rétablissant la perfusion rénale qu’on éliminera réellement le potassium.
    - id: monitoring
      label:
        en: Monitor rhythm, potassium, glucose and urine
        fr: Surveiller rythme, kaliémie, glycémie et diurèse
      useful: true
      explanation:
        en: Hypoglycaemia and a rebound in potassium both occur in the hours after insulin.
        fr: L’hypoglycémie et le rebond de la kaliémie surviennent tous deux dans les heures qui suivent l’insuline.
    - id: calcium
      label:
        en: Intravenous calcium gluconate
        fr: Gluconate de calcium intraveineux
      useful: true
      explanation:
        en: "It comes first: 30 mL of the 10% solution narrows the QRS within minutes. Repeat it if the ECG stays abnormal."
        fr: "C’est le premier geste : 30 mL à 10 % affinent les QRS en quelques minutes. On renouvelle si l’ECG reste anormal."
events:
  - id: faint-and-slow
    time_label:
      en: As he is stood up
      fr: Au moment du lever
    title:
      en: He passes out
      fr: Il perd connaissance
    prompt:
      en: He goes limp in your arms, then comes round on the floor. His pulse is slower still. What do you do?
      fr: Il s’affaisse dans vos bras, puis revient à lui une fois au sol. Son pouls est encore plus lent. Que faites-vous ?
    vital_signs:
      heart_rate: 38
      systolic_pressure: 78
      diastolic_pressure: 44
      respiratory_rate: 26
      oxygen_saturation: 96
      temperature: 36.4
    options:
      - id: call-it-vagal
        label:
          en: Reassure him and let him rest in a chair
          fr: Le rassurer et l’installer au fauteuil
        reply:
          en: He faints again. The nurse lays him on a trolley and connects the monitor.
          fr: Il refait une syncope. L’infirmière l’allonge sur un brancard et branche le scope.
        points: -3
        explanation:
          en: His pulse was slow before he fainted. This cannot be called vasovagal without an ECG.
          fr: Son pouls était lent avant la syncope. On ne parle pas de malaise vagal sans ECG.
      - id: monitor-and-access
        label:
          en: Lie him flat, monitor, insert a cannula
          fr: L’allonger, le scoper, le perfuser
        reply:
          en: His pressure returns to 94/56 mmHg. The complexes on the monitor look broad.
          fr: La pression remonte à 94/56 mmHg. Sur le scope, les complexes paraissent larges.
        useful: true
        explanation:
          en: Syncope with bradycardia is cardiac until proved otherwise. A 12-lead ECG is the next step.
          fr: Une syncope avec bradycardie est cardiaque jusqu’à preuve du contraire. L’ECG 12 dérivations doit suivre.
      - id: stroke-call
        label:
          en: Call the stroke team for urgent imaging
          fr: Déclencher l’alerte AVC pour une imagerie urgente
        reply:
          en: The neurologist finds no focal sign and asks what the ECG shows.
          fr: Le neurologue ne trouve aucun signe focal et demande ce que montre l’ECG.
        points: -2
        explanation:
          en: A brief loss of consciousness on standing is a failure of circulation, not a stroke.
          fr: Une perte de connaissance brève au lever est d’origine circulatoire, ce n’est pas un AVC.
  - id: sine-wave
    time_label:
      en: Forty minutes later
      fr: Quarante minutes plus tard
    title:
      en: The complexes are widening
      fr: Les complexes s’élargissent
    prompt:
      en: At the end of the test he barely responds, but still has a pulse. On the monitor, very broad complexes merge with the T waves in a slow undulation. What do you inject?
      fr: À la fin de l’examen, il répond à peine mais garde un pouls. Au scope, des complexes très larges fusionnent avec les ondes T en une lente ondulation. Qu’injectez-vous ?
    vital_signs:
      heart_rate: 32
      systolic_pressure: 72
      diastolic_pressure: 40
      respiratory_rate: 26
      oxygen_saturation: 95
      temperature: 36.4
    options:
      - id: amiodarone
        label:
          en: Amiodarone 300 mg
          fr: Amiodarone 300 mg
        reply:
          en: The pauses lengthen. The intensivist gives calcium, and the rhythm recovers.
          fr: Les pauses s’allongent. Le réanimateur injecte du calcium, et le rythme se rétablit.
        harmful: true
        points: -5
        explanation:
          en: An antiarrhythmic slows conduction that is already failing.
          fr: Un antiarythmique ralentit une conduction déjà défaillante.
      - id: atropine
        label:
          en: Atropine 1 mg, repeated up to 3 mg
          fr: Atropine 1 mg, à répéter jusqu’à 3 mg au total
        reply:
          en: Nothing changes until a colleague gives calcium.
          fr: Rien ne change jusqu’à ce qu’un collègue injecte du calcium.
        points: -2
        explanation:
          en: "This bradycardia is not vagal: the whole myocardium is conducting slowly."
          fr: "Cette bradycardie n’est pas vagale : c’est tout le myocarde qui conduit mal."
      - id: emergency-calcium
        label:
          en: Calcium gluconate 10%, 30 mL
          fr: Gluconate de calcium à 10 %, 30 mL
        reply:
          en: Within minutes the complexes narrow and he wakes up.
          fr: En quelques minutes, les complexes s’affinent et il se réveille.
        useful: true
        explanation:
          en: A slow sine-wave rhythm calls for calcium at once. It protects for under an hour, so the cause must be treated now.
          fr: "Un rythme lent d’aspect sinusoïdal impose le calcium sur-le-champ. Il protège moins d’une heure : il faut traiter la cause sans attendre."
  - id: rebound
    time_label:
      en: Four hours later
      fr: Quatre heures plus tard
    title:
      en: His heart is slowing further
      fr: Le cœur ralentit encore
    prompt:
      en: He collapses and is rushed to the resuscitation room, where he is given calcium, insulin with glucose, and fluid. Despite this, potassium is 8.1 mmol/L and he has passed only 15 mL of urine. What now?
      fr: Il fait un malaise et est conduit en urgence au déchocage, où il reçoit calcium, insuline–glucose et remplissage. La kaliémie reste pourtant à 8,1 mmol/L et il n’a uriné que 15 mL. Que décidez-vous ?
    vital_signs:
      heart_rate: 40
      systolic_pressure: 92
      diastolic_pressure: 52
      respiratory_rate: 28
      oxygen_saturation: 95
      temperature: 36.3
    options:
      - id: dialysis
        label:
          en: Repeat calcium and dialyse now
          fr: Refaire du calcium et dialyser
        reply:
          en: After two hours of dialysis, potassium is 5.4 mmol/L and he can lift his legs.
          fr: Après deux heures de dialyse, la kaliémie est à 5,4 mmol/L et il soulève les jambes.
        useful: true
        explanation:
          en: Refractory hyperkalaemia with anuria is an absolute indication. Calcium protects him while the catheter goes in.
          fr: Une hyperkaliémie réfractaire avec anurie est une indication formelle. Le calcium le protège pendant la pose du cathéter.
      - id: resin
        label:
          en: Give a potassium-binding resin
          fr: Donner une résine échangeuse d’ions
        reply:
          en: He has a brief cardiac arrest before emergency dialysis.
          fr: Il fait un bref arrêt cardiaque avant d’être dialysé en urgence.
        harmful: true
        points: -4
        explanation:
          en: A resin takes many hours to act, and he has minutes.
          fr: Une résine met des heures à agir, et il n’a que quelques minutes.
      - id: more-insulin
        label:
          en: Repeat insulin and recheck in four hours
          fr: Refaire de l’insuline et contrôler dans quatre heures
        reply:
          en: Potassium dips, then climbs again. He is dialysed in extremis.
          fr: La kaliémie fléchit, puis remonte. Il est dialysé in extremis.
        points: -3
        explanation:
          en: Insulin only moves potassium. With no urine, none leaves the body.
          fr: L’insuline ne fait que déplacer le potassium. Sans diurèse, rien ne quitte l’organisme.
