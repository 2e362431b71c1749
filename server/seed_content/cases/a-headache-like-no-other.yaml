specialty: neurology
difficulty: 2
premium: true
title:
  en: Headache and vomiting
  fr: Mal de tête et vomissements
summary:
  en: A woman who is used to headaches has had one since this morning, with vomiting. She would like an injection so that she can go home.
  fr: Une femme sujette aux maux de tête souffre depuis ce matin et a vomi. Elle voudrait une piqûre pour pouvoir rentrer chez elle.
patient_summary:
  en: Woman, 47
  fr: Femme, 47 ans
setting:
  en: Emergency department
  fr: Urgences
age_group: adult
vital_signs:
  heart_rate: 74
  systolic_pressure: 188
  diastolic_pressure: 102
  respiratory_rate: 16
  oxygen_saturation: 98
  temperature: 37.3
expert_summary:
  en: A 47-year-old hypertensive smoker, whose mother died of a brain haemorrhage, has a headache that peaked in seconds during exertion, with a brief collapse, vomiting and a stiff neck. This is a subarachnoid haemorrhage until proved otherwise; her migraine is a distraction, since she says herself that this pain is different. Unenhanced CT shows the blood, which makes lumbar puncture needless, and CT angiography finds the aneurysm. She is WFNS grade I and has everything to lose from a rebleed. Control pain and blood pressure, start nimodipine and admit her to neurocritical care to have the aneurysm secured within 24 hours.
  fr: Une femme de 47 ans, hypertendue et fumeuse, dont la mère est morte d’une hémorragie cérébrale, présente une céphalée d’effort maximale en quelques secondes, avec brève perte de connaissance, vomissements et raideur de nuque. C’est une hémorragie sous-arachnoïdienne jusqu’à preuve du contraire ; la migraine est un piège, car elle dit elle-même que cette douleur est différente. Le scanner sans injection montre le sang, ce qui rend la ponction lombaire inutile, et l’angioscanner trouve l’anévrisme. En grade WFNS I, elle a tout à perdre d’un resaignement. Il faut contrôler la douleur et la pression artérielle, débuter la nimodipine et l’admettre en neuroréanimation pour exclure l’anévrisme dans les 24 heures.
related_sheets:
  - subarachnoid-haemorrhage
  - migraine
similar_cases:
  - headache-at-the-office
history:
  prompt:
    en: My head is splitting. It must be one of my migraines. Can you give me something so I can go home?
    fr: J’ai la tête qui va éclater. Ça doit être une de mes migraines. Vous pouvez me donner quelque chose, que je rentre chez moi ?
  default_topics:
    - greeting
    - additional_concerns
    - fever
    - chills
    - sweats
    - weight_change
    - thirst_fluid_intake
    - sleep
    - palpable_masses
    - skin_symptoms
    - bleeding_bruising
    - chest_pain
    - dyspnea
    - orthopnea
    - cough
    - sputum
    - hemoptysis
    - wheeze
    - palpitations
    - leg_swelling
    - leg_pain
    - throat_symptoms
    - nasal_symptoms
    - ear_symptoms
    - smell_taste
    - dizziness
    - limb_weakness
    - numbness_tingling
    - speech_difficulty
    - seizures
    - gait_balance
    - abdominal_pain
    - hematemesis
    - bowel_habit
    - blood_in_stool
    - dysphagia
    - heartburn
    - bloating
    - jaundice
    - urinary_symptoms
    - hematuria
    - incontinence
    - genital_symptoms
    - back_pain
    - joint_symptoms
    - muscle_aches
    - vaginal_bleeding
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
    - diabetes_history
    - cholesterol_history
    - cardiovascular_history
    - respiratory_history
    - thrombosis_risk
    - anticoagulant_nsaid_use
    - allergies
    - vaccinations
    - recreational_drugs
    - travel
    - sick_contacts
    - environmental_exposure
    - diet
  options:
    - id: patient-name
      topic: patient_name
      reply:
        en: Nathalie Perrin.
        fr: Nathalie Perrin.
    - id: patient-age
      topic: patient_age
      reply:
        en: I’m 47.
        fr: J’ai 47 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      reply:
        en: Dreadful. I hardly dare move my head.
        fr: Très mal. J’ose à peine bouger la tête.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: I’ve had an awful headache since this morning and I’ve been sick. My husband insisted on bringing me.
        fr: J’ai un mal de tête atroce depuis ce matin et j’ai vomi. C’est mon mari qui a insisté pour m’amener.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: I keep telling myself it’s a migraine. To be honest, I’m frightened.
        fr: Je me répète que c’est une migraine. Mais pour être franche, j’ai peur.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: It started at ten past nine, five hours ago. I could tell you to the minute.
        fr: Ça a commencé à neuf heures dix, il y a cinq heures. Je peux vous le dire à la minute près.
    - id: onset-mode
      topic: onset_mode
      keywords:
        en:
          - thunderclap
          - peak
          - how quickly
          - how fast
        fr:
          - coup de tonnerre
          - maximum
          - maximale
      reply:
        en: It hit me all at once, like a blow from a bat. Within seconds it was as bad as it could get.
        fr: C’est arrivé d’un seul coup, comme un coup de batte. En quelques secondes, c’était au maximum.
      key: true
      explanation:
        en: Pain that peaks in under a minute is a thunderclap headache. This answer alone requires an immediate CT.
        fr: Une douleur maximale en moins d’une minute est une céphalée en coup de tonnerre. Cette seule réponse impose un scanner immédiat.
    - id: onset-context
      topic: onset_context
      reply:
        en: I was heaving a big bag of compost out of the car.
        fr: J’étais en train de sortir un gros sac de terreau du coffre.
      key: true
      explanation:
        en: Straining raises arterial pressure and can rupture an aneurysm. Onset during exertion is a red flag in itself.
        fr: Un effort à glotte fermée élève la pression artérielle et peut rompre un anévrisme. Un début à l’effort est en soi un signe d’alarme.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: It has eased very slightly, but my neck is getting stiffer.
        fr: Ça s’est à peine calmé, et ma nuque se raidit de plus en plus.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: It’s there all the time, without a break.
        fr: C’est là tout le temps, sans répit.
    - id: previous-episodes
      topic: previous_episodes
      keywords:
        en:
          - usual migraine
          - usual headache
          - different from usual
        fr:
          - migraines habituelles
          - céphalée|douleur inhabituelle
      reply:
        en: I’ve never had anything like this. My migraines come on slowly, over one eye, and I know them by heart. This is something else.
        fr: Je n’ai jamais rien eu de pareil. Mes migraines montent doucement, au-dessus d’un œil, je les connais par cœur. Là, c’est autre chose.
      key: true
      explanation:
        en: When someone with migraine says that this headache is different, treat it as a new, secondary headache.
        fr: Quand une migraineuse dit que sa céphalée est différente, il faut la considérer comme une céphalée secondaire.
    - id: pain-presence
      topic: pain_presence
      reply:
        en: My head hurts terribly, and so does the back of my neck.
        fr: J’ai terriblement mal à la tête, et à la nuque aussi.
    - id: headache
      topic: headache
      reply:
        en: My whole head hurts, worst at the back.
        fr: J’ai mal dans toute la tête, surtout derrière.
    - id: pain-location
      topic: pain_location
      reply:
        en: It began at the back of my head. Now it’s everywhere, on both sides.
        fr: Ça a commencé derrière la tête. Maintenant c’est partout, des deux côtés.
    - id: pain-character
      topic: pain_character
      reply:
        en: Like an explosion, and now an enormous pressure. It doesn’t throb.
        fr: Comme une explosion, et maintenant une pression énorme. Ça ne tape pas.
    - id: pain-radiation
      topic: pain_radiation
      reply:
        en: It goes down the back of my neck.
        fr: Ça descend dans la nuque.
    - id: pain-severity
      topic: pain_severity
      keywords:
        en:
          - worst ever|life
        fr:
          - pire vie
      reply:
        en: Ten out of ten at the start, nine now. It’s the worst pain of my life, worse than giving birth.
        fr: Dix sur dix au début, neuf maintenant. C’est la pire douleur de ma vie, pire que mes accouchements.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: Bending my head, coughing, any movement at all.
        fr: Pencher la tête, tousser, le moindre mouvement.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: Nothing helps, not even lying in the dark.
        fr: Rien ne me soulage, même pas de rester allongée dans le noir.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I took paracetamol but brought it straight back up. I’d run out of my migraine tablets.
        fr: J’ai pris du paracétamol, mais je l’ai vomi aussitôt. Je n’avais plus de comprimés pour la migraine.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: I’ve been sick, my neck hurts, and I had a funny turn when it started.
        fr: J’ai vomi, j’ai mal à la nuque, et j’ai eu une sorte de malaise au début.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: I can’t do a thing. I’ve been lying down since it happened.
        fr: Je ne peux rien faire. Je suis couchée depuis que c’est arrivé.
    - id: syncope
      topic: syncope
      reply:
        en: My husband says I passed out for about twenty seconds, just after the pain hit. He caught me. I didn’t shake.
        fr: Mon mari dit que j’ai perdu connaissance une vingtaine de secondes, juste après le début de la douleur. Il m’a rattrapée. Je n’ai pas eu de secousses.
      key: true
      explanation:
        en: A collapse at onset reflects a surge in intracranial pressure that briefly stops cerebral perfusion. It should never be put down to pain.
        fr: Une perte de connaissance inaugurale traduit un pic de pression intracrânienne qui interrompt brièvement la perfusion cérébrale. Il ne faut pas l’attribuer à la douleur.
    - id: trauma
      topic: trauma
      reply:
        en: I didn’t hit my head or hurt my neck. My husband caught me before I reached the ground.
        fr: Je ne me suis cogné ni la tête ni le cou. Mon mari m’a rattrapée avant que je touche le sol.
    - id: neck-symptoms
      topic: neck_symptoms
      reply:
        en: My neck has been stiffening for the last hour or two. I can’t look down at my feet.
        fr: Ma nuque se raidit depuis une heure ou deux. Je n’arrive plus à regarder mes pieds.
      key: true
      explanation:
        en: Stiffness that appears hours after the pain, without fever, suggests blood irritating the meninges.
        fr: Une raideur apparue quelques heures après la douleur, sans fièvre, évoque une irritation des méninges par le sang.
    - id: nausea-vomiting
      topic: nausea_vomiting
      reply:
        en: I’ve vomited three times, the first right after it began. My migraines never make me actually sick.
        fr: J’ai vomi trois fois, la première tout de suite après le début. Mes migraines ne me font jamais vomir.
      key: true
      explanation:
        en: Vomiting from the first minutes points to raised intracranial pressure. Each retch also strains the aneurysm, so it needs treating.
        fr: 'Des vomissements dès les premières minutes évoquent une hypertension intracrânienne. Chaque effort sollicite aussi l’anévrisme : il faut les traiter.'
    - id: photophobia
      topic: photophobia
      reply:
        en: The light hurts my eyes. I’d rather keep them shut.
        fr: La lumière me fait mal aux yeux. Je préfère les garder fermés.
    - id: eye-symptoms
      topic: eye_symptoms
      reply:
        en: I can see normally. No zigzags, and no double vision.
        fr: Je vois normalement. Pas de zigzags, et je ne vois pas double.
    - id: confusion-memory
      topic: confusion_memory
      reply:
        en: I was dazed for a few minutes afterwards. My mind is clear now.
        fr: Je suis restée sonnée quelques minutes. Maintenant j’ai les idées claires.
    - id: fatigue
      topic: fatigue
      reply:
        en: This has drained me. I was fine when I got up.
        fr: Ça m’a vidée. J’étais en pleine forme au réveil.
    - id: appetite
      topic: appetite
      reply:
        en: I couldn’t eat a thing. My appetite was fine until today.
        fr: Je ne pourrais rien avaler. Jusqu’à aujourd’hui, j’avais bon appétit.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: Toast and coffee at half past seven. Nothing since.
        fr: Des tartines et un café à sept heures et demie. Rien depuis.
    - id: weight-height
      topic: weight_height
      reply:
        en: I’m 1.65 m and 68 kg.
        fr: Je fais 1,65 m et 68 kg.
    - id: past-medical-history
      topic: past_medical_history
      keywords:
        en:
          - suffer-from|history migraine
        fr:
          - migraineuse
      reply:
        en: Migraines since my teens, about one a month, and high blood pressure.
        fr: Des migraines depuis l’adolescence, à peu près une par mois, et de la tension.
    - id: hypertension-history
      topic: hypertension_history
      reply:
        en: I’ve had high blood pressure for five years. It’s often around 160, as I’m not good with the tablets.
        fr: J’ai de la tension depuis cinq ans. Je suis souvent à 16, parce que je ne suis pas très sérieuse avec les comprimés.
    - id: medications
      topic: medications
      reply:
        en: Amlodipine 5 mg for blood pressure, and sumatriptan for migraines, last taken a month ago. No blood thinners, antidepressants or nose sprays.
        fr: De l’amlodipine 5 mg pour la tension, et du sumatriptan pour les migraines, la dernière fois il y a un mois. Pas d’anticoagulant, d’antidépresseur ni de spray pour le nez.
      key: true
      explanation:
        en: An anticoagulant would need urgent reversal, and a recent vasoconstrictor would suggest reversible vasoconstriction. The list also reveals her hypertension.
        fr: Un anticoagulant serait à antagoniser en urgence, et un vasoconstricteur récent évoquerait une vasoconstriction réversible. L’ordonnance révèle aussi son HTA.
    - id: medication-adherence
      topic: medication_adherence
      reply:
        en: I forget the blood pressure tablet about every other day.
        fr: J’oublie le comprimé pour la tension à peu près un jour sur deux.
    - id: prior-workup
      topic: prior_workup
      reply:
        en: My GP looks after my blood pressure. I’ve never had a brain scan, and I’ve seen nobody today.
        fr: Mon médecin traitant suit ma tension. Je n’ai jamais passé de scanner de la tête, et je n’ai vu personne aujourd’hui.
    - id: hospitalizations
      topic: hospitalizations
      reply:
        en: Only to have my two children.
        fr: Seulement pour mes deux accouchements.
    - id: family-history
      topic: family_history
      keywords:
        en:
          - aneurysm
        fr:
          - anévrisme
      reply:
        en: My mother died suddenly at 52. They said a blood vessel had burst in her brain. There’s no kidney disease that I know of.
        fr: Ma mère est morte brutalement à 52 ans. On nous a dit qu’un vaisseau avait éclaté dans son cerveau. Pas de maladie des reins, à ma connaissance.
      key: true
      explanation:
        en: A first-degree relative with a probable ruptured aneurysm raises her own risk several times over.
        fr: Une probable rupture d’anévrisme chez un parent au premier degré multiplie son propre risque.
    - id: smoking
      topic: smoking
      reply:
        en: A packet a day, for about twenty-five years.
        fr: Un paquet par jour, depuis vingt-cinq ans environ.
      key: true
      explanation:
        en: With hypertension, smoking is the main modifiable risk factor for the growth and rupture of an aneurysm.
        fr: Avec l’HTA, le tabac est le principal facteur modifiable de croissance et de rupture d’un anévrisme.
    - id: alcohol
      topic: alcohol
      reply:
        en: A glass of wine with dinner, most evenings.
        fr: Un verre de vin au dîner, presque tous les soirs.
    - id: last-menstrual-period
      topic: last_menstrual_period
      reply:
        en: They finished last week, on time.
        fr: Elles se sont terminées la semaine dernière, à la date prévue.
    - id: menstrual-history
      topic: menstrual_history
      reply:
        en: They’re still regular, every four weeks.
        fr: Elles sont encore régulières, toutes les quatre semaines.
    - id: pregnancy-status
      topic: pregnancy_status
      reply:
        en: I can’t be pregnant. I have a coil and I’ve just had my period.
        fr: Je ne peux pas être enceinte. J’ai un stérilet et je viens d’avoir mes règles.
    - id: obstetric-history
      topic: obstetric_history
      reply:
        en: Two pregnancies and two normal births, the last one seventeen years ago.
        fr: Deux grossesses et deux accouchements normaux, le dernier il y a dix-sept ans.
    - id: contraception
      topic: contraception
      reply:
        en: I have a copper coil.
        fr: J’ai un stérilet au cuivre.
    - id: sexual-history
      topic: sexual_history
      reply:
        en: Only with my husband, and there’s never been any problem.
        fr: Seulement avec mon mari, et il n’y a jamais eu de souci.
    - id: occupation
      topic: occupation
      reply:
        en: I’m a school secretary.
        fr: Je suis secrétaire dans un collège.
    - id: living-situation
      topic: living_situation
      reply:
        en: I live in a house with my husband and our younger son.
        fr: J’habite une maison avec mon mari et notre plus jeune fils.
    - id: family-status
      topic: family_status
      reply:
        en: I’m married, with two sons aged 21 and 17.
        fr: Je suis mariée, j’ai deux fils de 21 et 17 ans.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: Gardening, and not much else.
        fr: Du jardinage, et pas grand-chose d’autre.
exam:
  options:
    - id: sinuses
      label:
        en: Sinus palpation
        fr: Palpation des sinus
      reply:
        en: No tenderness or nasal discharge
        fr: Pas de douleur provoquée ni de rhinorrhée
      explanation:
        en: Sinusitis explains neither the collapse nor the explosive onset.
        fr: Une sinusite n’explique ni la perte de connaissance ni le début explosif.
    - id: temporal-arteries
      label:
        en: Temporal artery palpation
        fr: Palpation des artères temporales
      reply:
        en: Pulsatile, non-tender arteries
        fr: Artères battantes et indolores
      explanation:
        en: Giant cell arteritis builds over weeks in people over 50. It does not strike in seconds.
        fr: L’artérite à cellules géantes s’installe en quelques semaines après 50 ans, pas en quelques secondes.
    - id: consciousness
      label:
        en: Consciousness, orientation and speech
        fr: Vigilance, orientation et langage
      reply:
        en: |-
          Glasgow Coma Scale 15
          Orientated, normal speech, in obvious pain
        fr: |-
          Score de Glasgow à 15
          Orientée, langage normal, très algique
      useful: true
      explanation:
        en: Her level of consciousness sets the grade and prognosis, and is the baseline for spotting hydrocephalus or a rebleed.
        fr: La vigilance fixe le grade et le pronostic, et sert de référence pour dépister une hydrocéphalie ou un resaignement.
    - id: fundoscopy
      label:
        en: Fundoscopy without dilating drops
        fr: Fond d’œil sans dilatation
      reply:
        en: |-
          Sharp discs
          No vitreous or retinal haemorrhage, no exudate
        fr: |-
          Papilles nettes
          Pas d’hémorragie vitréenne ou rétinienne, pas d’exsudat
      useful: true
      explanation:
        en: It looks for bleeding in the eye (Terson’s syndrome) and, at 188/102, for malignant hypertension. Undilated pupils can still be monitored.
        fr: Il cherche une hémorragie intraoculaire (syndrome de Terson) et, à 188/102, une HTA maligne. Sans dilatation, les pupilles restent surveillables.
    - id: standing-pressure
      label:
        en: Lying and standing blood pressure
        fr: Recherche d’une hypotension orthostatique
      reply:
        en: |-
          No postural drop
          Standing makes her retch
        fr: |-
          Pas de chute tensionnelle
          Le lever déclenche des haut-le-cœur
      explanation:
        en: Her collapse followed an explosive headache, not standing up. She should stay in bed.
        fr: La perte de connaissance a suivi une céphalée explosive et non un lever. Elle doit rester alitée.
    - id: meningeal-signs
      label:
        en: Meningeal signs
        fr: Recherche d’un syndrome méningé
      reply:
        en: |-
          **Painful resistance to neck flexion**
          Rotation is free
          **Positive Kernig sign**
        fr: |-
          **Raideur douloureuse à la flexion de la nuque**
          Rotations libres
          **Signe de Kernig présent**
      useful: true
      explanation:
        en: Stiffness in flexion alone is meningeal, not muscular. Without fever, it suggests blood.
        fr: Une raideur limitée à la flexion est méningée et non musculaire. Sans fièvre, elle évoque un saignement.
    - id: heart-and-lungs
      label:
        en: Heart and lung auscultation
        fr: Auscultation cardiopulmonaire
      reply:
        en: |-
          Regular rhythm, no murmur
          Clear lungs
        fr: |-
          Rythme régulier, pas de souffle
          Auscultation pulmonaire normale
      useful: true
      explanation:
        en: 'She collapsed and vomited: look for aspiration and for the pulmonary oedema that a catecholamine surge can cause.'
        fr: Après une perte de connaissance et des vomissements, on cherche une inhalation et l’œdème pulmonaire que peut provoquer la décharge adrénergique.
    - id: limb-neurology
      label:
        en: Power, sensation and coordination
        fr: Motricité, sensibilité et coordination
      reply:
        en: |-
          No drift, sensory loss or limb ataxia
          Flexor plantar responses
        fr: |-
          Pas de déficit moteur ou sensitif, pas de dysmétrie
          Réflexes cutanés plantaires en flexion
      useful: true
      explanation:
        en: A deficit would suggest a haematoma within the brain, which might need immediate surgery.
        fr: Un déficit ferait craindre un hématome intraparenchymateux, parfois à opérer sans délai.
    - id: skin
      label:
        en: Inspection of the whole skin
        fr: Inspection de tout le revêtement cutané
      reply:
        en: No purpura or bruising
        fr: Ni purpura ni ecchymose
      useful: true
      explanation:
        en: Anyone with meningism is undressed to look for purpura, which would call for antibiotics before any scan.
        fr: Tout syndrome méningé fait chercher un purpura, qui imposerait un antibiotique avant toute imagerie.
    - id: dix-hallpike
      label:
        en: Dix-Hallpike manoeuvre
        fr: Manœuvre de Dix-Hallpike
      reply:
        en: |-
          Stopped because of severe pain
          No nystagmus
        fr: |-
          Interrompue en raison de la douleur
          Pas de nystagmus
      harmful: true
      explanation:
        en: She has no vertigo, and tipping her head back provokes pain and a pressure surge when she needs strict rest.
        fr: Elle n’a pas de vertige, et la basculer déclenche douleur et poussée tensionnelle alors qu’il lui faut un repos strict.
    - id: cranial-nerves
      label:
        en: Pupils and cranial nerves
        fr: Pupilles et nerfs crâniens
      reply:
        en: |-
          Equal reactive pupils, white eyes
          No ptosis, full eye movements and visual fields
        fr: |-
          Pupilles symétriques et réactives, yeux blancs
          Pas de ptosis, oculomotricité et champ visuel normaux
      useful: true
      explanation:
        en: A third nerve palsy would locate an aneurysm, Horner’s syndrome suggest dissection and a field defect pituitary apoplexy.
        fr: Une paralysie du III localiserait un anévrisme ; un Claude Bernard-Horner évoquerait une dissection, et une atteinte du champ visuel une apoplexie hypophysaire.
investigation:
  options:
    - id: neck-x-ray
      label:
        en: Cervical spine X-ray
        fr: Radiographie du rachis cervical
      reply:
        en: Mild C5–C6 degenerative change
        fr: Discrète arthrose C5–C6
      cost: 2
      explanation:
        en: Blaming the neck pain on a strain from lifting is a classic way to miss this diagnosis.
        fr: Attribuer la cervicalgie à un faux mouvement est une façon classique de manquer ce diagnostic.
    - id: clotting
      label:
        en: Blood count, clotting and blood group
        fr: Hémogramme, hémostase et groupe sanguin
      reply:
        en: |-
          Haemoglobin: 13.8 g/dL (normal 12–16)
          Platelets: 268 × 10⁹/L (normal 150–400)
          INR: 1.0 (normal 0.8–1.2)
          Group A positive
        fr: |-
          Hémoglobine : 13,8 g/dL (normale 12–16)
          Plaquettes : 268 G/L (normale 150–400)
          INR : 1,0 (normale 0,8–1,2)
          Groupe A positif
      useful: true
      cost: 1
      explanation:
        en: 'She is bleeding inside the skull and faces a procedure: any clotting defect must be corrected first.'
        fr: 'Elle saigne dans la boîte crânienne et va subir un geste : tout trouble de l’hémostase serait à corriger d’abord.'
    - id: esr
      label:
        en: Erythrocyte sedimentation rate
        fr: Vitesse de sédimentation
      reply:
        en: 'ESR: 12 mm/h (normal < 20)'
        fr: 'VS : 12 mm/h (normale < 20)'
      cost: 1
      explanation:
        en: Neither her age nor the onset fits giant cell arteritis.
        fr: Ni son âge ni le mode de début ne cadrent avec une artérite à cellules géantes.
    - id: electrolytes
      label:
        en: Electrolytes, creatinine and glucose
        fr: Ionogramme, créatinine et glycémie
      reply:
        en: |-
          Sodium: 138 mmol/L (normal 135–145)
          Potassium: 3.7 mmol/L (normal 3.5–5.0)
          Creatinine: 68 µmol/L (normal 45–90)
          Glucose: 7.2 mmol/L (normal 3.9–7.8)
        fr: |-
          Sodium : 138 mmol/L (normale 135–145)
          Potassium : 3,7 mmol/L (normale 3,5–5,0)
          Créatinine : 68 µmol/L (normale 45–90)
          Glycémie : 7,2 mmol/L (normale 3,9–7,8)
      useful: true
      cost: 1
      explanation:
        en: Hyponatraemia is common in the following days, and potassium matters with vomiting and a long QT.
        fr: L’hyponatrémie est fréquente les jours suivants, et la kaliémie compte devant des vomissements et un QT long.
    - id: ct-angiography
      label:
        en: CT angiography of head and neck
        fr: Angioscanner cérébral et cervical
      reply:
        en: |-
          **7 mm aneurysm of the anterior communicating artery, with a narrow neck**
          No dissection or segmental narrowing
          Patent venous sinuses
        fr: |-
          **Anévrisme de 7 mm de l’artère communicante antérieure, à collet étroit**
          Ni dissection ni rétrécissement segmentaire
          Sinus veineux perméables
      useful: true
      cost: 4
      explanation:
        en: Done in the same visit to the scanner, it finds the source and lets the team plan its treatment.
        fr: Réalisé dans le même temps, il trouve l’origine du saignement et permet de planifier son traitement.
    - id: ecg
      label:
        en: 12-lead ECG
        fr: ECG 12 dérivations
      reply:
        en: |-
          Sinus rhythm, 74/min
          **Inverted T waves in V2–V5**
          QTc: **478 ms ↑** (normal < 460)
        fr: |-
          Rythme sinusal à 74/min
          **Ondes T négatives de V2 à V5**
          QTc : **478 ms ↑** (normale < 460)
      useful: true
      cost: 1
      explanation:
        en: 'Any collapse needs an ECG. These changes are neurogenic: they call for monitoring, not antithrombotics.'
        fr: 'Toute perte de connaissance impose un ECG. Ces anomalies sont neurogènes : elles demandent un monitorage, pas des antithrombotiques.'
    - id: d-dimer
      label:
        en: D-dimer
        fr: D-dimères
      reply:
        en: 'D-dimer: **840 µg/L ↑** (normal < 500)'
        fr: 'D-dimères : **840 µg/L ↑** (normale < 500)'
      cost: 1
      explanation:
        en: Bleeding raises it too. The result could only push you towards a dangerous anticoagulant.
        fr: Un saignement les élève aussi. Le résultat ne peut que pousser vers une anticoagulation dangereuse.
    - id: troponin
      label:
        en: Troponin
        fr: Troponine
      reply:
        en: 'Troponin T: **26 ng/L ↑** (normal < 14)'
        fr: 'Troponine T : **26 ng/L ↑** (normale < 14)'
      useful: true
      cost: 1
      explanation:
        en: A small rise reflects catecholamine injury to the heart and warns of cardiac complications. It is not a coronary occlusion.
        fr: Cette faible élévation traduit l’agression adrénergique du myocarde et annonce un risque de complications cardiaques. Ce n’est pas une occlusion coronaire.
    - id: lumbar-puncture
      label:
        en: Lumbar puncture
        fr: Ponction lombaire
      reply:
        en: |-
          **Evenly bloodstained fluid in all three tubes**
          Opening pressure: **31 cmH₂O ↑** (normal < 25)
          No organisms
        fr: |-
          **Liquide uniformément sanglant dans les trois tubes**
          Pression d’ouverture : **31 cmH₂O ↑** (normale < 25)
          Pas de germe
      harmful: true
      cost: 5
      explanation:
        en: It is only considered after a normal CT. Here it adds nothing, delays transfer and may provoke a rebleed.
        fr: Elle ne se discute qu’après un scanner normal. Ici, elle n’apporte rien, retarde le transfert et peut favoriser un resaignement.
      event: harder-to-wake
      priority: 3
    - id: eeg
      label:
        en: Electroencephalogram
        fr: Électroencéphalogramme
      reply:
        en: Mild diffuse slowing, no epileptiform activity
        fr: Discret ralentissement diffus, sans activité épileptique
      cost: 3
      explanation:
        en: The collapse was not a seizure and she is fully awake. The recording only costs time.
        fr: La perte de connaissance n’était pas une crise et elle est bien réveillée. L’enregistrement n’est qu’une perte de temps.
      event: harder-to-wake
      priority: 1
    - id: head-ct
      label:
        en: Unenhanced head CT
        fr: Scanner cérébral sans injection
      reply:
        en: |-
          **Hyperdense blood in the basal cisterns and the interhemispheric and both sylvian fissures**
          **Slightly dilated temporal horns**
          No parenchymal haematoma
        fr: |-
          **Hyperdensité spontanée des citernes de la base, de la scissure interhémisphérique et des vallées sylviennes**
          **Discrète dilatation des cornes temporales**
          Pas d’hématome intraparenchymateux
      useful: true
      cost: 3
      explanation:
        en: The first test for a thunderclap headache. At five hours it misses almost no bleed, and it also shows early hydrocephalus.
        fr: C’est le premier examen devant un coup de tonnerre. À cinq heures, il ne manque presque aucun saignement et montre aussi une hydrocéphalie débutante.
    - id: brain-mri
      label:
        en: Brain MRI
        fr: IRM cérébrale
      reply:
        en: |-
          Obtained after a two-hour wait
          **High FLAIR signal in the basal cisterns and sulci**
        fr: |-
          Obtenue après deux heures d’attente
          **Hypersignal FLAIR des citernes de la base et des sillons**
      cost: 5
      explanation:
        en: MRI can show the blood, but CT answers in minutes and keeps her within reach of the team.
        fr: L’IRM peut montrer le sang, mais le scanner répond en quelques minutes, sans l’éloigner de la surveillance.
      event: harder-to-wake
      priority: 2
diagnosis:
  options:
    - id: subarachnoid-haemorrhage
      label:
        en: Subarachnoid haemorrhage
        fr: Hémorragie sous-arachnoïdienne
      synonyms:
        en:
          - SAH
          - ruptured aneurysm
        fr:
          - HSA
          - hémorragie méningée
          - rupture d’anévrisme
      correct: true
      plausibility: high
      must_not_miss: true
      rationale:
        en: An exertional thunderclap headache with collapse and afebrile meningism, confirmed by cisternal blood and an aneurysm on CT.
        fr: Un coup de tonnerre à l’effort, avec perte de connaissance et syndrome méningé sans fièvre, confirmé par le sang cisternal et l’anévrisme au scanner.
      evidence:
        - option: onset-mode
          direction: for
          text:
            en: Peaked within seconds
            fr: Maximale en quelques secondes
        - option: syncope
          direction: for
          text:
            en: Collapse at onset
            fr: Perte de connaissance inaugurale
        - option: previous-episodes
          direction: for
          text:
            en: Unlike her migraines
            fr: Différente de ses migraines
        - option: family-history
          direction: for
          text:
            en: Mother died of a brain haemorrhage
            fr: Mère décédée d’une hémorragie cérébrale
        - option: meningeal-signs
          direction: for
          text:
            en: Meningism without fever
            fr: Syndrome méningé sans fièvre
        - option: head-ct
          direction: for
          text:
            en: Blood in the basal cisterns
            fr: Sang dans les citernes de la base
        - option: ct-angiography
          direction: for
          text:
            en: Anterior communicating aneurysm
            fr: Anévrisme de la communicante antérieure
    - id: pituitary-apoplexy
      label:
        en: Pituitary apoplexy
        fr: Apoplexie hypophysaire
      plausibility: medium
      rationale:
        en: A cause of sudden headache with vomiting, but usually with visual loss, ophthalmoplegia or hypotension.
        fr: Elle donne une céphalée brutale avec vomissements, mais en général avec baisse visuelle, ophtalmoplégie ou hypotension.
      evidence:
        - option: onset-mode
          direction: for
          text:
            en: Sudden headache
            fr: Céphalée brutale
        - option: cranial-nerves
          direction: against
          text:
            en: Normal fields and eye movements
            fr: Champ visuel et oculomotricité normaux
    - id: intracerebral-haemorrhage
      label:
        en: Intracerebral haemorrhage
        fr: Hématome intracérébral
      synonyms:
        en:
          - haemorrhagic stroke
          - cerebellar haemorrhage
          - ICH
        fr:
          - AVC hémorragique
          - hémorragie intraparenchymateuse
          - hématome cérébelleux
      plausibility: high
      must_not_miss: true
      rationale:
        en: Sudden headache and vomiting in poorly controlled hypertension fit, but there is usually a deficit or ataxia.
        fr: Céphalée brutale et vomissements sur une HTA mal contrôlée concordent, mais il existe en général un déficit ou une ataxie.
      evidence:
        - option: hypertension-history
          direction: for
          text:
            en: Poorly controlled hypertension
            fr: HTA mal contrôlée
        - option: limb-neurology
          direction: against
          text:
            en: No deficit or ataxia
            fr: Ni déficit ni ataxie
        - option: head-ct
          direction: against
          text:
            en: No parenchymal haematoma
            fr: Pas d’hématome parenchymateux
    - id: angle-closure-glaucoma
      label:
        en: Acute angle-closure glaucoma
        fr: Glaucome aigu par fermeture de l’angle
      plausibility: low
      rationale:
        en: Her eyes are white, her pupils reactive and her vision normal.
        fr: Les yeux sont blancs, les pupilles réactives et la vision normale.
    - id: meningitis
      label:
        en: Acute meningitis
        fr: Méningite aiguë
      synonyms:
        en:
          - bacterial meningitis
          - viral meningitis
        fr:
          - méningite bactérienne
          - méningite virale
      plausibility: high
      rationale:
        en: It gives the same meningeal syndrome, but over hours and with fever.
        fr: Elle donne le même syndrome méningé, mais en quelques heures et avec de la fièvre.
      evidence:
        - option: meningeal-signs
          direction: for
          text:
            en: Stiff neck
            fr: Raideur de nuque
        - option: photophobia
          direction: for
          text:
            en: Photophobia
            fr: Photophobie
        - option: onset-mode
          direction: against
          text:
            en: Instant onset
            fr: Début instantané
        - option: head-ct
          direction: against
          text:
            en: Blood explains the meningism
            fr: Le sang explique le syndrome méningé
    - id: cerebral-venous-thrombosis
      label:
        en: Cerebral venous thrombosis
        fr: Thrombose veineuse cérébrale
      synonyms:
        en:
          - CVT
          - venous sinus thrombosis
        fr:
          - TVC
          - thrombophlébite cérébrale
      plausibility: medium
      rationale:
        en: It occasionally starts as a thunderclap, but she has no prothrombotic factor and her sinuses are patent.
        fr: Elle débute parfois en coup de tonnerre, mais il n’y a aucun facteur prothrombotique et les sinus sont perméables.
      evidence:
        - option: nausea-vomiting
          direction: for
          text:
            en: Repeated vomiting
            fr: Vomissements répétés
        - option: contraception
          direction: against
          text:
            en: No oestrogen
            fr: Pas d’œstrogènes
        - option: ct-angiography
          direction: against
          text:
            en: Patent sinuses
            fr: Sinus perméables
    - id: acute-coronary-syndrome
      label:
        en: Acute coronary syndrome
        fr: Syndrome coronarien aigu
      synonyms:
        en:
          - ACS
          - myocardial infarction
        fr:
          - SCA
          - infarctus du myocarde
      plausibility: low
      rationale:
        en: 'The T waves and troponin are a trap: she has no chest pain, and the brain injury explains both.'
        fr: 'Les ondes T et la troponine sont un piège : il n’y a pas de douleur thoracique, et l’agression cérébrale explique les deux.'
    - id: migraine
      label:
        en: Migraine attack
        fr: Crise de migraine
      plausibility: medium
      rationale:
        en: Her own label, and the commonest wrong diagnosis. Migraine does not peak in seconds or cause meningism.
        fr: C’est son propre diagnostic, et l’erreur la plus fréquente. Une migraine n’est pas maximale en quelques secondes et ne donne pas de syndrome méningé.
      evidence:
        - option: past-medical-history
          direction: for
          text:
            en: Known migraine
            fr: Migraineuse connue
        - option: onset-mode
          direction: against
          text:
            en: Thunderclap onset
            fr: Début en coup de tonnerre
        - option: previous-episodes
          direction: against
          text:
            en: Unlike any earlier attack
            fr: Différente de toutes ses crises
    - id: giant-cell-arteritis
      label:
        en: Giant cell arteritis
        fr: Artérite à cellules géantes
      synonyms:
        en:
          - temporal arteritis
          - GCA
        fr:
          - maladie de Horton
      plausibility: low
      rationale:
        en: She is under 50 and was perfectly well until this morning.
        fr: Elle a moins de 50 ans et allait parfaitement bien jusqu’à ce matin.
    - id: hypertensive-encephalopathy
      label:
        en: Hypertensive encephalopathy
        fr: Encéphalopathie hypertensive
      synonyms:
        en:
          - PRES
          - hypertensive emergency
        fr:
          - PRES
          - urgence hypertensive
      plausibility: medium
      rationale:
        en: Her blood pressure is largely a response to the bleed. Encephalopathy develops gradually, with confusion, visual loss or seizures.
        fr: La poussée tensionnelle est surtout réactionnelle au saignement. L’encéphalopathie s’installe progressivement, avec confusion, troubles visuels ou crises.
      evidence:
        - option: medication-adherence
          direction: for
          text:
            en: Missed antihypertensive doses
            fr: Oublis de l’antihypertenseur
        - option: consciousness
          direction: against
          text:
            en: Fully lucid
            fr: Parfaitement lucide
        - option: fundoscopy
          direction: against
          text:
            en: No hypertensive retinopathy
            fr: Pas de rétinopathie hypertensive
    - id: exercise-headache
      label:
        en: Primary exercise headache
        fr: Céphalée primaire d’effort
      plausibility: low
      rationale:
        en: A diagnosis of exclusion, never made on a first episode without imaging.
        fr: C’est un diagnostic d’élimination, jamais retenu lors d’un premier épisode sans imagerie.
    - id: reversible-vasoconstriction
      label:
        en: Reversible cerebral vasoconstriction syndrome
        fr: Syndrome de vasoconstriction cérébrale réversible
      synonyms:
        en:
          - RCVS
        fr:
          - SVCR
      plausibility: high
      rationale:
        en: The other main cause of thunderclap headache. Attacks recur over days, often after a vasoactive drug, and any blood lies over the convexity.
        fr: C’est l’autre grande cause de coup de tonnerre. Les accès se répètent sur quelques jours, souvent après un vasoconstricteur, et le sang éventuel siège à la convexité.
      evidence:
        - option: onset-context
          direction: for
          text:
            en: Triggered by straining
            fr: Déclenchée par un effort
        - option: medications
          direction: against
          text:
            en: No recent vasoconstrictor
            fr: Pas de vasoconstricteur récent
        - option: ct-angiography
          direction: against
          text:
            en: An aneurysm, no beading
            fr: Un anévrisme, pas d’aspect en chapelet
    - id: subdural-haematoma
      label:
        en: Subdural haematoma
        fr: Hématome sous-dural
      plausibility: low
      rationale:
        en: There was no head injury and she takes no anticoagulant.
        fr: Il n’y a eu aucun traumatisme crânien et elle ne prend pas d’anticoagulant.
    - id: cervical-artery-dissection
      label:
        en: Cervical artery dissection
        fr: Dissection artérielle cervicale
      synonyms:
        en:
          - carotid dissection
          - vertebral dissection
        fr:
          - dissection carotidienne
          - dissection vertébrale
      plausibility: high
      rationale:
        en: Head and neck pain after lifting suggests it, but true meningism does not, and the neck arteries are normal.
        fr: Céphalée et cervicalgie après un effort y font penser, mais pas un vrai syndrome méningé, et les artères cervicales sont normales.
      evidence:
        - option: neck-symptoms
          direction: for
          text:
            en: Neck pain after lifting
            fr: Cervicalgie après un effort
        - option: cranial-nerves
          direction: against
          text:
            en: No Horner’s syndrome
            fr: Pas de Claude Bernard-Horner
        - option: ct-angiography
          direction: against
          text:
            en: Normal neck arteries
            fr: Artères cervicales normales
    - id: neck-strain
      label:
        en: Acute neck strain
        fr: Cervicalgie aiguë commune
      synonyms:
        en:
          - torticollis
        fr:
          - torticolis
      plausibility: low
      rationale:
        en: A strain limits rotation, and causes neither collapse nor vomiting.
        fr: Elle limite les rotations et ne donne ni perte de connaissance ni vomissements.
management:
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      harmful: true
      explanation:
        en: An unsecured aneurysm is most likely to rebleed on the first day, and rebleeding is often fatal.
        fr: Un anévrisme non exclu resaigne surtout le premier jour, et ce resaignement est souvent mortel.
      event: sudden-coma
      priority: 9
    - disposition: ward
      label:
        en: Admit to a medical ward
        fr: Hospitalisation en service de médecine
      harmful: true
      explanation:
        en: She seems stable, but a general ward can neither detect nor treat a rebleed or hydrocephalus in time.
        fr: Elle paraît stable, mais un service conventionnel ne peut ni dépister ni traiter à temps un resaignement ou une hydrocéphalie.
      event: sudden-coma
      priority: 8
    - disposition: icu
      label:
        en: Intensive care
        fr: Réanimation ou soins intensifs
      useful: true
      explanation:
        en: She needs hourly neurological checks and blood pressure control, in a centre with neurosurgery and interventional neuroradiology.
        fr: Il lui faut une surveillance neurologique horaire et un contrôle tensionnel, dans un centre doté de neurochirurgie et de neuroradiologie interventionnelle.
    - disposition: referral
      label:
        en: Outpatient specialist referral
        fr: Consultation spécialisée en externe
      harmful: true
      explanation:
        en: An appointment, even tomorrow, leaves her unmonitored through the hours of greatest risk.
        fr: Un rendez-vous, même demain, la laisse sans surveillance pendant les heures les plus dangereuses.
      event: sudden-coma
      priority: 7
    - disposition: operating_room
      label:
        en: Straight to the operating theatre
        fr: Bloc opératoire d’emblée
      explanation:
        en: 'She is awake, with no haematoma to evacuate. Stabilise her first: this narrow-necked aneurysm will probably be coiled.'
        fr: 'Elle est consciente, sans hématome à évacuer. On la stabilise d’abord : cet anévrisme à collet étroit sera probablement embolisé.'
  options:
    - id: ketoprofen
      label:
        en: Infuse ketoprofen
        fr: Perfuser du kétoprofène
      harmful: true
      explanation:
        en: An NSAID impairs platelets while only a clot is sealing the aneurysm.
        fr: Un AINS inhibe les plaquettes, alors que seul un caillot obture l’anévrisme.
      event: sudden-coma
      priority: 5
    - id: sumatriptan
      label:
        en: Inject subcutaneous sumatriptan
        fr: Injecter du sumatriptan en sous-cutané
      harmful: true
      explanation:
        en: A vasoconstrictor is contraindicated in cerebral haemorrhage and in uncontrolled hypertension.
        fr: Un vasoconstricteur est contre-indiqué en cas d’hémorragie cérébrale comme d’HTA non contrôlée.
      event: sudden-coma
      priority: 4
    - id: fluid-restriction
      label:
        en: Restrict fluids to 750 mL a day
        fr: Restreindre les apports à 750 mL par jour
      harmful: true
      explanation:
        en: Hypovolaemia would increase her risk of delayed cerebral ischaemia.
        fr: L’hypovolémie majorerait son risque d’ischémie cérébrale retardée.
    - id: nimodipine
      label:
        en: Start nimodipine
        fr: Débuter la nimodipine
      useful: true
      explanation:
        en: At 60 mg every 4 hours for 21 days, it reduces delayed cerebral ischaemia and improves outcome.
        fr: À raison de 60 mg toutes les 4 heures pendant 21 jours, elle réduit l’ischémie cérébrale retardée et améliore le pronostic.
    - id: neurological-checks
      label:
        en: Bed rest with hourly neurological checks
        fr: Repos au lit et surveillance neurologique horaire
      useful: true
      explanation:
        en: Her temporal horns were already widening on arrival. Drowsiness is the first sign of worsening hydrocephalus.
        fr: Ses cornes temporales se dilataient déjà à l’arrivée. La somnolence est le premier signe d’une hydrocéphalie qui s’aggrave.
    - id: analgesia
      label:
        en: Give paracetamol, morphine and an antiemetic
        fr: Administrer paracétamol, morphine et antiémétique
      useful: true
      explanation:
        en: Pain and retching drive her pressure up. Titrate the morphine, and monitor her long QT when giving the antiemetic.
        fr: La douleur et les vomissements font monter sa pression. La morphine se titre, et son QT long se surveille sous antiémétique.
    - id: phenytoin
      label:
        en: Load with phenytoin
        fr: Faire une dose de charge de phénytoïne
      explanation:
        en: She has had no seizure, and prophylactic phenytoin is linked to poorer cognitive recovery.
        fr: Elle n’a pas convulsé, et la phénytoïne préventive est associée à une moins bonne récupération cognitive.
    - id: pressure-control
      label:
        en: Titrate an intravenous antihypertensive
        fr: Titrer un antihypertenseur intraveineux
      useful: true
      explanation:
        en: If her systolic pressure stays above 180 mmHg despite analgesia, lower it gradually while avoiding hypotension.
        fr: Si la systolique reste au-dessus de 180 mmHg malgré l’antalgie, il faut l’abaisser progressivement, sans hypotension.
    - id: neurovascular-team
      label:
        en: Call the neurosurgeon and neuroradiologist
        fr: Appeler le neurochirurgien et le neuroradiologue
      useful: true
      explanation:
        en: Only securing the aneurysm prevents a rebleed. It should be done as early as possible, ideally within 24 hours.
        fr: Seule l’exclusion de l’anévrisme prévient le resaignement. Elle doit avoir lieu au plus tôt, si possible dans les 24 heures.
    - id: isotonic-fluid
      label:
        en: Infuse maintenance isotonic saline
        fr: Perfuser du sérum salé isotonique en entretien
      useful: true
      explanation:
        en: She is vomiting and fasting. A normal blood volume protects cerebral perfusion.
        fr: Elle vomit et reste à jeun. Une volémie normale protège la perfusion cérébrale.
    - id: dexamethasone
      label:
        en: Give dexamethasone
        fr: Administrer de la dexaméthasone
      explanation:
        en: It helps in bacterial meningitis and tumour oedema, but has no proven benefit when blood causes the meningism.
        fr: Utile dans la méningite bactérienne et l’œdème tumoral, elle n’a pas de bénéfice démontré quand le syndrome méningé est dû au sang.
    - id: antithrombotics
      label:
        en: Give aspirin and heparin
        fr: Administrer de l’aspirine et de l’héparine
      harmful: true
      explanation:
        en: Treating her ECG as a coronary syndrome could make the next bleed fatal.
        fr: Traiter son ECG comme un syndrome coronarien pourrait rendre fatal le prochain saignement.
      event: sudden-coma
      priority: 6
events:
  - id: harder-to-wake
    time_label:
      en: Two hours later
      fr: Deux heures plus tard
    title:
      en: She is harder to wake
      fr: Elle devient somnolente
    prompt:
      en: The extra tests have taken time. She has slowly become drowsy, opens her eyes only to voice and no longer knows the date. Her pupils are equal. What do you do?
      fr: Les examens supplémentaires ont pris du temps. Elle s’est peu à peu assoupie, n’ouvre les yeux qu’à l’appel et ne sait plus la date. Les pupilles sont symétriques. Que faites-vous ?
    vital_signs:
      heart_rate: 58
      systolic_pressure: 196
      diastolic_pressure: 104
      respiratory_rate: 14
      oxygen_saturation: 96
      temperature: 37.5
    options:
      - id: urgent-ct
        label:
          en: Get a CT now and call the neurosurgeon
          fr: Scanner immédiat et appel du neurochirurgien
        reply:
          en: The ventricles are enlarged. An external drain is placed urgently and she wakes up.
          fr: Les ventricules sont dilatés. Une dérivation externe est posée en urgence et elle se réveille.
        useful: true
        explanation:
          en: A gradual fall in consciousness suggests acute hydrocephalus, which drainage reverses.
          fr: Une baisse progressive de la vigilance évoque une hydrocéphalie aiguë, réversible après dérivation.
      - id: let-her-sleep
        label:
          en: Let her sleep and reassess her in two hours
          fr: La laisser dormir et réévaluer dans deux heures
        reply:
          en: The nurse soon finds her barely rousable. CT shows enlarged ventricles, and she wakes slowly after emergency drainage.
          fr: L’infirmière la retrouve à peine réveillable. Le scanner montre des ventricules dilatés ; elle se réveille lentement après une dérivation en urgence.
        harmful: true
        points: -5
        explanation:
          en: Drowsiness after a sudden headache means rising intracranial pressure, not tiredness.
          fr: Une somnolence après une céphalée brutale traduit une hypertension intracrânienne, pas de la fatigue.
      - id: rapid-lowering
        label:
          en: Bring the systolic pressure down to 110
          fr: Abaisser rapidement la systolique à 110
        reply:
          en: She becomes drowsier still. Your senior stops the infusion and orders a CT; she improves after ventricular drainage.
          fr: La somnolence s’aggrave. Votre senior arrête la perfusion et demande un scanner ; elle s’améliore après une dérivation ventriculaire.
        harmful: true
        points: -4
        explanation:
          en: Hypertension with a slowing pulse is the brain defending its perfusion. An abrupt fall causes ischaemia.
          fr: L’hypertension avec bradycardie défend la perfusion cérébrale. Une baisse brutale provoque une ischémie.
  - id: sudden-coma
    time_label:
      en: Three hours later
      fr: Trois heures plus tard
    title:
      en: She suddenly collapses
      fr: Elle s’effondre brutalement
    prompt:
      en: She cries out, clutches her head and becomes unresponsive. By the time you see her she is snoring, with a Glasgow score of 6. What do you do first?
      fr: Elle pousse un cri, se tient la tête et ne répond plus. Quand vous la voyez, elle a une respiration stertoreuse et un score de Glasgow à 6. Que faites-vous d’abord ?
    vital_signs:
      heart_rate: 48
      systolic_pressure: 214
      diastolic_pressure: 118
      respiratory_rate: 8
      oxygen_saturation: 88
      temperature: 37.6
    options:
      - id: atropine
        label:
          en: Give atropine and watch the heart rate
          fr: Injecter de l’atropine et surveiller la fréquence
        reply:
          en: Her pulse rises, but one pupil dilates. The intensivist intubates her.
          fr: Le pouls s’accélère, mais une pupille se dilate. Le réanimateur l’intube.
        harmful: true
        points: -4
        explanation:
          en: Her bradycardia is part of Cushing’s response to intracranial pressure. Treating the number leaves the cause untouched.
          fr: Sa bradycardie relève du réflexe de Cushing. Corriger le chiffre ne traite pas l’hypertension intracrânienne.
      - id: scan-first
        label:
          en: Take her to the scanner on an oxygen mask
          fr: L’emmener au scanner sous masque à oxygène
        reply:
          en: She vomits and aspirates on the table, and has to be intubated there.
          fr: Elle vomit et inhale sur la table d’examen, où il faut l’intuber.
        harmful: true
        points: -3
        explanation:
          en: A comatose patient who is hypoventilating must not travel with an unprotected airway.
          fr: Une patiente comateuse qui hypoventile ne se transporte pas sans protection des voies aériennes.
      - id: secure-airway
        label:
          en: Intubate, then scan and call neurosurgery
          fr: Intuber, puis scanner et avis neurochirurgical
        reply:
          en: Her oxygenation recovers. CT confirms a rebleed, and she goes for drainage and emergency coiling.
          fr: L’oxygénation se corrige. Le scanner confirme un resaignement ; elle part pour une dérivation et une embolisation en urgence.
        useful: true
        explanation:
          en: Sudden coma means a rebleed. Hypoxia and hypercapnia worsen the injury, so the airway comes before the scan.
          fr: 'Un coma brutal signe le resaignement. L’hypoxie et l’hypercapnie aggravent les lésions : les voies aériennes passent avant le scanner.'
cost_budget: 12
