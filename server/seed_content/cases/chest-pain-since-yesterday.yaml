specialty: cardiology
difficulty: 2
premium: true
title:
  en: Chest pain since yesterday
  fr: Mal à la poitrine depuis hier
summary:
  en: A young man comes in after a sleepless night with pain in the middle of his chest. He is afraid for his heart.
  fr: Un homme jeune consulte après une nuit blanche, avec une douleur au milieu de la poitrine. Il a peur pour son cœur.
patient_summary:
  en: Man, 27
  fr: Homme, 27 ans
setting:
  en: Emergency department
  fr: Urgences
age_group: adult
vital_signs:
  heart_rate: 92
  systolic_pressure: 126
  diastolic_pressure: 76
  respiratory_rate: 16
  oxygen_saturation: 98
  temperature: 37.7
cost_budget: 9
expert_summary:
  en: "A healthy 27-year-old has a day of sharp central chest pain, worse on inspiration and lying flat, ten days after a cold. A friction rub, widespread concave ST elevation with PR depression, and a small effusion establish acute pericarditis. The real decision is whether he needs a bed: he has no fever above 38 °C, large effusion, tamponade, troponin rise, immunosuppression, trauma or anticoagulant. He can go home on an anti-inflammatory drug and colchicine, off sport, with a review in a week."
  fr: "Homme de 27 ans sans antécédent, présentant depuis la veille une douleur rétrosternale vive, majorée par l’inspiration et le décubitus, dix jours après une rhinopharyngite. Le frottement, le sus-décalage concave diffus avec sous-décalage du PQ et le petit épanchement affirment la péricardite aiguë. La vraie question est celle de l’hospitalisation : il n’a ni fièvre supérieure à 38 °C, ni épanchement abondant, ni tamponnade, ni élévation de la troponine, ni immunodépression, traumatisme ou anticoagulant. Il peut rentrer sous anti-inflammatoire et colchicine, avec arrêt du sport et consultation à une semaine."
source_citation: "European Society of Cardiology. Management of acute pericarditis: treatment and follow-up. E-Journal of Cardiology Practice, volume 15 (abstract)."
related_sheets:
  - acute-pericarditis
  - acute-coronary-syndrome
similar_cases:
  - chest-pain-at-breakfast
  - sudden-breathlessness
history:
  prompt:
    en: My chest has been hurting since yesterday and I hardly slept. You can’t have a heart attack at 27, can you?
    fr: J’ai mal à la poitrine depuis hier, je n’ai presque pas dormi. On ne fait pas un infarctus à 27 ans, si ?
  default_topics:
    - greeting
    - previous_episodes
    - trauma
    - prior_workup
    - chills
    - sweats
    - weight_change
    - appetite
    - thirst_fluid_intake
    - palpable_masses
    - skin_symptoms
    - bleeding_bruising
    - sputum
    - hemoptysis
    - wheeze
    - palpitations
    - syncope
    - leg_swelling
    - leg_pain
    - ear_symptoms
    - smell_taste
    - eye_symptoms
    - headache
    - dizziness
    - limb_weakness
    - numbness_tingling
    - speech_difficulty
    - seizures
    - confusion_memory
    - photophobia
    - gait_balance
    - abdominal_pain
    - nausea_vomiting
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
    - screening_history
    - breast_symptoms
    - mood
    - anhedonia
    - suicidal_ideation
    - self_harm_history
    - psychotic_symptoms
    - manic_symptoms
    - psychiatric_history
    - abuse_safety
    - past_surgical_history
    - hospitalizations
    - hypertension_history
    - diabetes_history
    - cholesterol_history
    - cardiovascular_history
    - respiratory_history
    - thrombosis_risk
    - medication_adherence
    - anticoagulant_nsaid_use
    - allergies
    - smoking
    - travel
    - environmental_exposure
    - diet
  options:
    - id: patient-name
      topic: patient_name
      reply:
        en: Yanis Belkacem.
        fr: Yanis Belkacem.
    - id: patient-age
      topic: patient_age
      reply:
        en: I’m 27.
        fr: J’ai 27 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      reply:
        en: Tired and a bit worried. Apart from the pain, I don’t feel too bad.
        fr: Fatigué et un peu inquiet. À part la douleur, ça ne va pas trop mal.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: I’ve had a pain in the middle of my chest since yesterday, and it kept me up all night.
        fr: J’ai une douleur au milieu de la poitrine depuis hier, et elle m’a tenu éveillé toute la nuit.
    - id: additional-concerns
      topic: additional_concerns
      reply:
        en: I’ve got a football match on Sunday. Will I be able to play?
        fr: J’ai un match de foot dimanche. Je vais pouvoir jouer ?
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: I looked it up online, and now I’m scared it’s a heart attack.
        fr: J’ai regardé sur Internet, et maintenant j’ai peur que ce soit un infarctus.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: It started yesterday at about two in the afternoon, so roughly twenty hours ago.
        fr: Ça a commencé hier vers quatorze heures, il y a une vingtaine d’heures.
      key: true
      explanation:
        en: An onset over a day, rather than weeks, is a low-risk feature. After twenty hours of pain, a single normal troponin is also reliable.
        fr: Un début sur une journée, et non sur des semaines, est un élément rassurant. Après vingt heures de douleur, une seule troponine normale est en outre fiable.
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It crept up over two or three hours.
        fr: C’est venu petit à petit, en deux ou trois heures.
    - id: onset-context
      topic: onset_context
      reply:
        en: I was at my desk. I hadn’t lifted anything or done any sport.
        fr: J’étais à mon bureau. Je n’avais rien porté et pas fait de sport.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: It got worse when I went to bed, and it’s been the same since.
        fr: Ça a empiré quand je me suis couché, et depuis c’est pareil.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: It’s always there, with a jab each time I breathe in.
        fr: C’est là en permanence, avec une pointe à chaque inspiration.
    - id: pain-presence
      topic: pain_presence
      reply:
        en: Only my chest hurts.
        fr: Je n’ai mal qu’à la poitrine.
    - id: chest-pain
      topic: chest_pain
      reply:
        en: I’ve got a sharp pain in the middle of my chest.
        fr: J’ai une douleur vive au milieu de la poitrine.
    - id: pain-location
      topic: pain_location
      reply:
        en: Behind the breastbone and a little to the left.
        fr: Derrière le sternum, un peu vers la gauche.
    - id: pain-character
      topic: pain_character
      reply:
        en: It’s sharp, like a blade. It doesn’t feel tight or heavy.
        fr: C’est aigu, comme une lame. Ça ne serre pas, ça ne pèse pas.
      key: true
      explanation:
        en: A sharp, stabbing pain suggests an inflamed serous membrane rather than ischaemic muscle.
        fr: Une douleur aiguë, en coup de couteau, évoque l’inflammation d’une séreuse plutôt qu’une ischémie.
    - id: pain-radiation
      topic: pain_radiation
      reply:
        en: It goes up to the ridge between my neck and my left shoulder. Not into my arms or my back.
        fr: Ça remonte entre le cou et l’épaule gauche. Pas dans les bras ni dans le dos.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: About 4 out of 10 as I am now, and 7 at its worst.
        fr: Environ 4 sur 10 comme je suis là, et 7 au pire.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: It’s much worse when I lie on my back or take a deep breath. Walking makes no difference.
        fr: C’est bien pire quand je m’allonge sur le dos ou que j’inspire à fond. Marcher ne change rien.
      key: true
      explanation:
        en: Pain that depends on breathing and posture, and not on effort, is typical of the pericardium.
        fr: Une douleur qui dépend de la respiration et de la position, et non de l’effort, est typiquement péricardique.
    - id: relieving-factors
      topic: relieving_factors
      keywords:
        en: [lean forward, leaning forward, sit forward, sitting forward]
        fr: [penché en avant, penchez en avant, pencher en avant, antéflexion]
      reply:
        en: It eases a lot when I sit up and lean forward. I spent the night like that.
        fr: Ça se calme nettement quand je suis assis, penché en avant. J’ai passé la nuit comme ça.
      key: true
      explanation:
        en: Relief on sitting forward is the most characteristic feature of pericardial pain. Ischaemic pain has no comfortable position.
        fr: Le soulagement en antéflexion est le trait le plus caractéristique de la douleur péricardique. La douleur ischémique n’a pas de position antalgique.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I took paracetamol twice. It barely helped.
        fr: J’ai pris deux fois du paracétamol. Ça n’a presque rien fait.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: I feel a bit achy and run down, nothing else.
        fr: Je suis un peu courbaturé et patraque, rien d’autre.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: I can walk and climb stairs as usual, but I stayed off work today.
        fr: Je marche et je monte les escaliers normalement, mais je ne suis pas allé travailler.
    - id: fever
      topic: fever
      reply:
        en: I felt a bit warm. I checked three times, and the highest was 37.8.
        fr: "Je me suis senti un peu chaud. J’ai pris ma température trois fois : 37,8 au maximum."
      key: true
      explanation:
        en: A fever above 38 °C would raise the possibility of a bacterial cause and call for admission. His stays below that.
        fr: Une fièvre supérieure à 38 °C ferait craindre une cause bactérienne et imposerait l’hospitalisation. Il reste en dessous.
    - id: fatigue
      topic: fatigue
      reply:
        en: I’ve been a bit tired since my cold, and last night didn’t help.
        fr: Je suis un peu fatigué depuis mon rhume, et la nuit n’a rien arrangé.
    - id: weight-height
      topic: weight_height
      reply:
        en: I’m 78 kilos and 1.81 metres.
        fr: Je fais 78 kilos pour 1,81 m.
    - id: sleep
      topic: sleep
      reply:
        en: I normally sleep well. Last night the pain came back whenever I lay down, so I hardly slept.
        fr: D’habitude, je dors bien. Cette nuit, la douleur reprenait dès que je m’allongeais, alors je n’ai presque pas dormi.
    - id: dyspnea
      topic: dyspnea
      reply:
        en: I avoid deep breaths because they hurt, but I’m not short of breath, even on the stairs.
        fr: J’évite de respirer à fond parce que ça fait mal, mais je ne suis pas essoufflé, même dans les escaliers.
      key: true
      explanation:
        en: True breathlessness would suggest tamponade, myocarditis or pulmonary embolism, and he could not go home.
        fr: Une vraie dyspnée ferait craindre une tamponnade, une myocardite ou une embolie pulmonaire, et interdirait le retour à domicile.
    - id: orthopnea
      topic: orthopnea
      reply:
        en: I can’t lie flat, but that’s because of the pain, not for lack of air.
        fr: Je ne tiens pas à plat, mais c’est à cause de la douleur, pas par manque d’air.
    - id: cough
      topic: cough
      reply:
        en: I coughed a little with my cold ten days ago. That’s over now.
        fr: J’ai un peu toussé avec mon rhume il y a dix jours. C’est fini.
    - id: nasal-symptoms
      topic: nasal_symptoms
      keywords:
        en: [recent infection, recent illness, ill recently, unwell recently, sick recently, virus, viral]
        fr: [infection récente, malade récemment, virus, viral, virose, épisode infectieux]
      reply:
        en: I had a heavy cold ten days ago, with a sore throat and aches. It cleared up by itself.
        fr: J’ai eu un gros rhume il y a dix jours, avec mal à la gorge et des courbatures. C’est passé tout seul.
      key: true
      explanation:
        en: A viral illness one to three weeks earlier is the usual setting. It spares him a search for rarer causes.
        fr: Une virose dans les une à trois semaines précédentes est le contexte habituel. Elle dispense de chercher une cause plus rare.
    - id: throat-symptoms
      topic: throat_symptoms
      reply:
        en: My throat was sore when I had a cold ten days ago. It’s fine now.
        fr: J’ai eu mal à la gorge pendant mon rhume, il y a dix jours. C’est passé.
    - id: neck-symptoms
      topic: neck_symptoms
      reply:
        en: The pain reaches the base of my neck on the left, but my neck isn’t stiff.
        fr: La douleur remonte à la base du cou, à gauche, mais je n’ai pas la nuque raide.
    - id: muscle-aches
      topic: muscle_aches
      reply:
        en: I’m a little achy all over.
        fr: J’ai quelques courbatures un peu partout.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: I had cereal this morning. Eating makes no difference to the pain.
        fr: J’ai pris des céréales ce matin. Manger ne change rien à la douleur.
    - id: sexual-history
      topic: sexual_history
      reply:
        en: I’ve been with my girlfriend for three years. We both tested negative for HIV.
        fr: Je suis avec ma copine depuis trois ans. On a fait le test du VIH tous les deux, il était négatif.
    - id: anxiety-stress
      topic: anxiety_stress
      reply:
        en: This pain worries me, but I’m not usually stressed.
        fr: Cette douleur m’inquiète, mais d’habitude je ne suis pas stressé.
    - id: past-medical-history
      topic: past_medical_history
      reply:
        en: "I’ve never had anything serious: no tuberculosis, no kidney or immune problem, no stomach ulcer."
        fr: "Je n’ai jamais rien eu de grave : ni tuberculose, ni problème de reins ou d’immunité, ni ulcère."
      key: true
      explanation:
        en: Immunosuppression, cancer or an autoimmune disease would change the work-up. An ulcer or kidney disease would change the treatment.
        fr: Une immunodépression, un cancer ou une maladie auto-immune changerait le bilan. Un ulcère ou une insuffisance rénale changerait le traitement.
    - id: medications
      topic: medications
      reply:
        en: I don’t take anything regularly, and I’ve had no antibiotics or blood thinners.
        fr: Je ne prends rien régulièrement, et je n’ai eu ni antibiotique ni anticoagulant.
      key: true
      explanation:
        en: An anticoagulant would be a reason to admit him, and a macrolide given for his cold would make colchicine dangerous.
        fr: Un anticoagulant serait un motif d’hospitalisation, et un macrolide prescrit pour son rhume rendrait la colchicine dangereuse.
    - id: vaccinations
      topic: vaccinations
      reply:
        en: I’m up to date. I haven’t had any jabs in the past year.
        fr: Je suis à jour. Je n’ai eu aucun vaccin depuis un an.
    - id: family-history
      topic: family_history
      reply:
        en: My grandfather had a heart attack at 78. Nobody has died suddenly or young.
        fr: Mon grand-père a fait un infarctus à 78 ans. Personne n’est mort jeune ni subitement.
    - id: alcohol
      topic: alcohol
      reply:
        en: I have two or three beers at the weekend.
        fr: Je bois deux ou trois bières le week-end.
    - id: recreational-drugs
      topic: recreational_drugs
      reply:
        en: I’ve never taken cocaine or any other drug.
        fr: Je n’ai jamais pris de cocaïne ni aucune autre drogue.
    - id: occupation
      topic: occupation
      reply:
        en: I’m a graphic designer.
        fr: Je suis graphiste.
    - id: living-situation
      topic: living_situation
      reply:
        en: I live with my girlfriend, ten minutes from the hospital. My GP is just down the road.
        fr: J’habite avec ma copine, à dix minutes de l’hôpital. Mon médecin est au bout de la rue.
    - id: family-status
      topic: family_status
      reply:
        en: I have a partner, and no children.
        fr: Je suis en couple, sans enfant.
    - id: sick-contacts
      topic: sick_contacts
      reply:
        en: My girlfriend and I both had a cold about ten days ago.
        fr: Ma copine et moi avons eu un rhume il y a une dizaine de jours.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: I play football twice a week, and I’ve never had pain on the pitch.
        fr: Je joue au foot deux fois par semaine, et je n’ai jamais eu mal sur le terrain.
exam:
  options:
    - id: paradoxical-pulse
      label:
        en: Pulsus paradoxus
        fr: Recherche d’un pouls paradoxal
      reply:
        en: "Inspiratory fall in systolic pressure: 4 mmHg (normal ≤ 10)"
        fr: "Baisse inspiratoire de la PAS : 4 mmHg (normale ≤ 10)"
      useful: true
      explanation:
        en: A fall of more than 10 mmHg would mean that an effusion is compressing the heart.
        fr: Une baisse de plus de 10 mmHg signifierait qu’un épanchement comprime le cœur.
    - id: chest-wall
      label:
        en: Chest wall palpation
        fr: Palpation de la paroi thoracique
      reply:
        en: |-
          Pressure does not reproduce the pain
          No rash or crepitus
        fr: |-
          Douleur non reproduite à la palpation
          Ni éruption ni emphysème sous-cutané
      useful: true
      explanation:
        en: Chest wall pain is the commonest cause at his age, and crepitus would reveal a pneumomediastinum.
        fr: La douleur pariétale est la cause la plus fréquente à son âge, et un emphysème sous-cutané révélerait un pneumomédiastin.
    - id: neck-veins
      label:
        en: Jugular veins
        fr: Veines jugulaires
      reply:
        en: |-
          Not distended
          No hepatojugular reflux
        fr: |-
          Pas de turgescence jugulaire
          Pas de reflux hépatojugulaire
      useful: true
      explanation:
        en: Flat neck veins make tamponade very unlikely.
        fr: Des jugulaires plates rendent la tamponnade très improbable.
    - id: cranial-nerves
      label:
        en: Cranial nerves
        fr: Paires crâniennes
      reply:
        en: No abnormality
        fr: Aucune anomalie
      explanation:
        en: He has no headache or neurological symptom.
        fr: Il n’a ni céphalée ni symptôme neurologique.
    - id: both-arms
      label:
        en: Pulses and pressure in both arms
        fr: Pouls et pression artérielle aux deux bras
      reply:
        en: |-
          Right arm: 126/76 mmHg
          Left arm: 124/74 mmHg
          All pulses present and equal
        fr: |-
          Bras droit : 126/76 mmHg
          Bras gauche : 124/74 mmHg
          Pouls tous perçus et symétriques
      useful: true
      explanation:
        en: A dissection can leak into the pericardium and mimic this picture. The check takes a minute.
        fr: Une dissection peut se fissurer dans le péricarde et mimer ce tableau. La vérification prend une minute.
    - id: legs
      label:
        en: Legs and calves
        fr: Membres inférieurs et mollets
      reply:
        en: |-
          Soft, equal calves
          No oedema
        fr: |-
          Mollets souples et symétriques
          Pas d’œdème
      useful: true
      explanation:
        en: With no leg sign, risk factor, tachycardia or hypoxaemia, pulmonary embolism can be set aside without a test.
        fr: Sans signe de phlébite, facteur de risque, tachycardie ni hypoxémie, l’embolie pulmonaire s’écarte sans examen.
    - id: rectal
      label:
        en: Rectal examination
        fr: Toucher rectal
      reply:
        en: Normal stool, no blood
        fr: Selles normales, pas de sang
      explanation:
        en: He has no digestive symptom, and it is not needed before an anti-inflammatory drug.
        fr: Il n’a aucun signe digestif, et ce geste n’est pas un préalable aux anti-inflammatoires.
    - id: stair-test
      label:
        en: Stair climb to provoke the pain
        fr: Montée d’escalier pour provoquer la douleur
      reply:
        en: "**He stops after two flights: deep breathing sharpens the pain**"
        fr: "**Il s’arrête au deuxième étage : l’hyperventilation avive la douleur**"
      harmful: true
      explanation:
        en: Never exercise a patient with unexplained, ongoing chest pain. If the myocardium is inflamed, effort can trigger an arrhythmia.
        fr: On ne fait pas faire d’effort à un patient dont la douleur thoracique persiste sans explication. En cas d’atteinte myocardique, il peut déclencher une arythmie.
      event: pain-on-the-stairs
      priority: 1
    - id: heart
      label:
        en: Heart auscultation
        fr: Auscultation cardiaque
      reply:
        en: |-
          **Scratchy sound in systole and diastole at the left sternal edge**
          **Louder leaning forward, and persists when he holds his breath**
          No murmur or gallop
        fr: |-
          **Bruit râpeux systolodiastolique au bord gauche du sternum**
          **Plus net en antéflexion, persistant en apnée**
          Ni souffle ni galop
      useful: true
      explanation:
        en: A rub that continues when the breath is held is pericardial, not pleural. It is almost specific, but comes and goes.
        fr: Un frottement qui persiste en apnée est péricardique, et non pleural. Il est quasi spécifique, mais fugace.
    - id: meningism
      label:
        en: Signs of meningism
        fr: Recherche d’un syndrome méningé
      reply:
        en: Supple neck
        fr: Nuque souple
      explanation:
        en: The pain at the base of his neck is referred through the phrenic nerve; he has no headache.
        fr: La douleur à la base du cou est projetée par le nerf phrénique ; il n’a pas de céphalée.
    - id: lungs
      label:
        en: Chest percussion and auscultation
        fr: Percussion et auscultation pulmonaires
      reply:
        en: |-
          Equal breath sounds and normal percussion
          No crackles
        fr: |-
          Murmure vésiculaire symétrique, percussion normale
          Pas de crépitants
      useful: true
      explanation:
        en: Pleuritic pain in a young man is a pneumothorax or pneumonia until you have listened.
        fr: Une douleur inspiratoire chez un homme jeune impose de chercher un pneumothorax ou une pneumonie.
    - id: fundoscopy
      label:
        en: Fundoscopy
        fr: Fond d’œil
      reply:
        en: Normal fundi
        fr: Fond d’œil normal
      explanation:
        en: His blood pressure is normal and nothing suggests endocarditis.
        fr: Sa pression artérielle est normale et rien n’évoque une endocardite.
investigation:
  options:
    - id: echo
      label:
        en: Echocardiography
        fr: Échocardiographie
      reply:
        en: |-
          **Pericardial effusion of 6 mm** (small: < 10)
          No chamber collapse
          Ejection fraction: 62% (normal ≥ 50), normal wall motion
        fr: |-
          **Épanchement péricardique de 6 mm** (minime : < 10)
          Pas de compression des cavités
          FEVG : 62 % (normale ≥ 50), cinétique normale
      useful: true
      cost: 2
      explanation:
        en: "It decides where he is treated: the effusion is small and the ventricle contracts normally."
        fr: "Elle décide de l’orientation : l’épanchement est minime et le ventricule se contracte normalement."
    - id: renal-function
      label:
        en: Electrolytes and creatinine
        fr: Ionogramme et créatinine
      reply:
        en: |-
          Potassium: 4.1 mmol/L (normal 3.5–5.0)
          Urea: 4.8 mmol/L (normal 2.5–7.5)
          Creatinine: 79 µmol/L (normal 60–110)
        fr: |-
          Kaliémie : 4,1 mmol/L (normale 3,5–5,0)
          Urée : 4,8 mmol/L (normale 2,5–7,5)
          Créatinine : 79 µmol/L (normale 60–110)
      useful: true
      cost: 1
      explanation:
        en: Both of the drugs that he needs require normal kidneys.
        fr: Les deux médicaments dont il a besoin supposent une fonction rénale normale.
    - id: pericardiocentesis
      label:
        en: Diagnostic pericardiocentesis
        fr: Ponction péricardique exploratrice
      reply:
        en: "Abandoned: too little fluid to reach safely"
        fr: "Geste interrompu : épanchement trop mince pour être ponctionné"
      harmful: true
      cost: 5
      explanation:
        en: It is for tamponade or a suspected bacterial or malignant cause. With 6 mm of fluid, the needle is likely to hit the heart.
        fr: Elle est réservée à la tamponnade et aux suspicions de cause bactérienne ou tumorale. Avec 6 mm de liquide, l’aiguille risque de blesser le cœur.
    - id: chest-x-ray
      label:
        en: Chest X-ray
        fr: Radiographie du thorax
      reply:
        en: |-
          Normal heart size and mediastinum
          Clear lungs, no pneumothorax
        fr: |-
          Silhouette cardiomédiastinale normale
          Parenchyme normal, pas de pneumothorax
      useful: true
      cost: 2
      explanation:
        en: It excludes a small pneumothorax, pneumonia and signs of tuberculosis or a mediastinal mass.
        fr: Elle écarte un petit pneumothorax, une pneumonie, des signes de tuberculose ou une masse médiastinale.
    - id: crp
      label:
        en: Blood count and CRP
        fr: NFS et CRP
      reply:
        en: |-
          CRP: **48 mg/L ↑** (normal < 5)
          White cells: 9.6 × 10⁹/L (normal 4–10)
          Haemoglobin: 14.8 g/dL (normal 13–17)
        fr: |-
          CRP : **48 mg/L ↑** (normale < 5)
          Leucocytes : 9,6 G/L (normale 4–10)
          Hémoglobine : 14,8 g/dL (normale 13–17)
      useful: true
      cost: 1
      explanation:
        en: CRP supports the diagnosis today, and its return to normal will tell you when to taper treatment.
        fr: La CRP conforte le diagnostic aujourd’hui, et sa normalisation dira quand diminuer le traitement.
    - id: viral-serology
      label:
        en: Enterovirus and adenovirus serology
        fr: Sérologies entérovirus et adénovirus
      reply:
        en: Results in eight days
        fr: Résultats dans huit jours
      cost: 2
      explanation:
        en: Naming the virus would not change his treatment, and antibodies do not prove that it reached the pericardium.
        fr: Identifier le virus ne changerait pas le traitement, et des anticorps ne prouvent pas l’atteinte péricardique.
    - id: coronary-angiography
      label:
        en: Coronary angiography
        fr: Coronarographie
      reply:
        en: Normal coronary arteries
        fr: Coronaires normales
      cost: 5
      explanation:
        en: Not every ST elevation is an infarct. His pain, rub, ECG and normal wall motion make an invasive test unnecessary.
        fr: Tout sus-décalage n’est pas un infarctus. La douleur, le frottement, l’ECG et la cinétique normale rendent ce geste invasif inutile.
      event: contrast-reaction
      priority: 1
    - id: troponin
      label:
        en: High-sensitivity troponin
        fr: Troponine ultrasensible
      reply:
        en: "Troponin T: 6 ng/L (normal < 14)"
        fr: "Troponine T : 6 ng/L (normale < 14)"
      useful: true
      cost: 1
      explanation:
        en: Normal after twenty hours of pain, it excludes infarction and the myocardial involvement that would require admission.
        fr: Normale après vingt heures de douleur, elle écarte l’infarctus et l’atteinte myocardique qui imposerait l’hospitalisation.
    - id: ecg
      label:
        en: 12-lead ECG
        fr: ECG 12 dérivations
      reply:
        en: |-
          Sinus rhythm, 92/min
          **Concave ST elevation of 1–2 mm in I, II, aVF and V2–V6**
          **PR depression**
          No reciprocal change outside aVR and V1, no Q waves
        fr: |-
          Rythme sinusal à 92/min
          **Sus-décalage concave du ST de 1 à 2 mm en DI, DII, aVF et de V2 à V6**
          **Sous-décalage du PQ**
          Pas de miroir en dehors d’aVR et de V1, pas d’onde Q
      useful: true
      cost: 1
      explanation:
        en: The elevation fits no single artery and has no mirror image. With PR depression, it reflects inflammation around the whole heart.
        fr: Le sus-décalage ne correspond à aucune artère et n’a pas de miroir. Avec le sous-décalage du PQ, il traduit une inflammation de toute la surface du cœur.
      image:
        file: ecg-pericarditis.png
        alt_text:
          en: "Simulated 12-lead ECG: sinus rhythm at 92 per minute, with widespread concave ST elevation and PR depression."
          fr: "ECG 12 dérivations simulé : rythme sinusal à 92 par minute, sus-décalage concave et diffus du ST, sous-décalage du PQ."
    - id: d-dimer
      label:
        en: D-dimer
        fr: D-dimères
      reply:
        en: "D-dimer: **640 µg/L ↑** (normal < 500)"
        fr: "D-dimères : **640 µg/L ↑** (normale < 500)"
      cost: 1
      explanation:
        en: Embolism was already excluded clinically. Inflammation raises the D-dimer, and this false positive invites a needless scan.
        fr: L’embolie était déjà écartée par la clinique. L’inflammation élève les D-dimères, et ce faux positif pousse à un scanner inutile.
    - id: ctpa
      label:
        en: CT pulmonary angiography
        fr: Angioscanner pulmonaire
      reply:
        en: |-
          No embolus, normal aorta
          **Thin pericardial effusion**
        fr: |-
          Pas d’embolie, aorte normale
          **Fine lame d’épanchement péricardique**
      cost: 4
      explanation:
        en: He has no risk factor, dyspnoea or hypoxaemia. It exposes him to radiation and contrast for nothing.
        fr: "Ni facteur de risque, ni dyspnée, ni hypoxémie : c’est une irradiation et une injection inutiles."
      event: contrast-reaction
      priority: 1
    - id: autoantibodies
      label:
        en: Antinuclear antibodies
        fr: Anticorps antinucléaires
      reply:
        en: Negative
        fr: Négatifs
      cost: 2
      explanation:
        en: A first, low-risk episode without joint or skin signs needs no search for a cause.
        fr: Un premier épisode sans critère de gravité ni signe articulaire ou cutané ne justifie pas de bilan étiologique.
diagnosis:
  options:
    - id: myocarditis
      label:
        en: Acute myocarditis
        fr: Myocardite aiguë
      synonyms:
        en: [myopericarditis]
        fr: [myopéricardite]
      plausibility: high
      must_not_miss: true
      rationale:
        en: The same viruses cause it, and it carries a risk of arrhythmia. A normal troponin and ventricle are what allow him home.
        fr: Les mêmes virus en sont responsables, et elle expose aux troubles du rythme. C’est la normalité de la troponine et du ventricule qui autorise la sortie.
      evidence:
        - option: nasal-symptoms
          direction: for
          text:
            en: Chest pain after a viral illness
            fr: Douleur thoracique après une virose
        - option: troponin
          direction: against
          text:
            en: Normal troponin
            fr: Troponine normale
        - option: echo
          direction: against
          text:
            en: Normal ventricular function
            fr: Fonction ventriculaire normale
    - id: pericarditis
      label:
        en: Acute pericarditis
        fr: Péricardite aiguë
      synonyms:
        en: [pericardial inflammation]
        fr: [inflammation du péricarde]
      correct: true
      plausibility: high
      rationale:
        en: "He has all four classic features: typical pain, a rub, widespread ST elevation and an effusion, with a normal troponin."
        fr: "Les quatre signes classiques sont réunis : douleur typique, frottement, sus-décalage diffus et épanchement, avec une troponine normale."
      evidence:
        - option: aggravating-factors
          direction: for
          text:
            en: Worse on inspiration and lying flat
            fr: Majorée par l’inspiration et le décubitus
        - option: relieving-factors
          direction: for
          text:
            en: Eased by sitting forward
            fr: Soulagée par l’antéflexion
        - option: nasal-symptoms
          direction: for
          text:
            en: Viral illness ten days earlier
            fr: Virose dix jours plus tôt
        - option: heart
          direction: for
          text:
            en: Pericardial rub
            fr: Frottement péricardique
        - option: ecg
          direction: for
          text:
            en: Widespread ST elevation, PR depression
            fr: Sus-décalage diffus, sous-décalage du PQ
        - option: echo
          direction: for
          text:
            en: Small effusion
            fr: Épanchement minime
        - option: crp
          direction: for
          text:
            en: Raised CRP
            fr: CRP élevée
    - id: aortic-dissection
      label:
        en: Aortic dissection
        fr: Dissection aortique
      synonyms:
        en: [acute aortic syndrome]
        fr: [syndrome aortique aigu]
      plausibility: low
      rationale:
        en: The pain came on gradually and does not migrate, and he has no known aortic disease.
        fr: La douleur est apparue progressivement, ne migre pas, et il n’a pas de maladie aortique connue.
    - id: tamponade
      label:
        en: Cardiac tamponade
        fr: Tamponnade
      synonyms:
        en: [compressive pericardial effusion]
        fr: [épanchement péricardique compressif]
      plausibility: medium
      rationale:
        en: It is the complication to look for, but his circulation is normal and the effusion compresses nothing.
        fr: C’est la complication à rechercher, mais l’hémodynamique est normale et l’épanchement ne comprime rien.
      evidence:
        - option: neck-veins
          direction: against
          text:
            en: Flat neck veins
            fr: Jugulaires plates
        - option: paradoxical-pulse
          direction: against
          text:
            en: No pulsus paradoxus
            fr: Pas de pouls paradoxal
        - option: echo
          direction: against
          text:
            en: No chamber collapse
            fr: Pas de compression des cavités
    - id: chest-wall-pain
      label:
        en: Chest wall pain
        fr: Douleur pariétale thoracique
      synonyms:
        en: [costochondritis, muscle strain]
        fr: [syndrome de Tietze, douleur intercostale]
      plausibility: medium
      rationale:
        en: It is common and varies with breathing, but it is reproduced by pressure and leaves the ECG normal.
        fr: Elle est fréquente et varie avec la respiration, mais la palpation la reproduit et l’ECG reste normal.
      evidence:
        - option: aggravating-factors
          direction: for
          text:
            en: Varies with breathing and posture
            fr: Varie avec la respiration et la position
        - option: chest-wall
          direction: against
          text:
            en: Not reproduced by pressure
            fr: Non reproduite à la palpation
        - option: ecg
          direction: against
          text:
            en: Abnormal ECG
            fr: ECG anormal
    - id: pneumonia
      label:
        en: Community-acquired pneumonia
        fr: Pneumonie aiguë communautaire
      synonyms:
        en: [CAP, chest infection]
        fr: [PAC, pneumopathie, infection pulmonaire]
      plausibility: medium
      rationale:
        en: Pleuritic pain with a raised CRP after a cold could fit, but he no longer coughs and his lungs are clear.
        fr: Une douleur inspiratoire avec CRP élevée après un rhume est compatible, mais il ne tousse plus et ses poumons sont normaux.
      evidence:
        - option: crp
          direction: for
          text:
            en: Raised CRP
            fr: CRP élevée
        - option: chest-x-ray
          direction: against
          text:
            en: No consolidation
            fr: Pas de condensation
    - id: reflux
      label:
        en: Gastro-oesophageal reflux
        fr: Reflux gastro-œsophagien
      synonyms:
        en: [GORD, GERD, heartburn, indigestion, oesophagitis]
        fr: [RGO, pyrosis, indigestion, œsophagite]
      plausibility: low
      rationale:
        en: Reflux is also worse lying down, but it burns, follows meals and does not vary with breathing.
        fr: Le reflux est lui aussi majoré en décubitus, mais il brûle, suit les repas et ne varie pas avec la respiration.
    - id: endocarditis
      label:
        en: Infective endocarditis
        fr: Endocardite infectieuse
      synonyms:
        en: [IE, valve infection]
        fr: [EI, maladie d’Osler]
      plausibility: low
      rationale:
        en: The sound is a rub, not a murmur, and he has no true fever, valve disease or drug injection.
        fr: Le bruit entendu est un frottement, pas un souffle, et il n’a ni vraie fièvre, ni valvulopathie, ni toxicomanie.
    - id: nste-acs
      label:
        en: Non-ST-elevation acute coronary syndrome
        fr: Syndrome coronarien aigu sans sus-décalage du ST
      synonyms:
        en: [NSTEMI, ACS, unstable angina]
        fr: [SCA non ST+, NSTEMI, angor instable]
      plausibility: low
      rationale:
        en: Twenty hours of positional pain with a normal troponin and no risk factor is not ischaemia.
        fr: Vingt heures de douleur positionnelle, à troponine normale et sans facteur de risque, ne relèvent pas de l’ischémie.
    - id: panic-attack
      label:
        en: Panic attack
        fr: Attaque de panique
      synonyms:
        en: [anxiety, hyperventilation]
        fr: [crise d’angoisse, anxiété, hyperventilation]
      plausibility: low
      rationale:
        en: He is anxious because he is in pain. Panic lasts minutes and causes no rub.
        fr: Il est anxieux parce qu’il a mal. Une attaque de panique dure quelques minutes et ne donne pas de frottement.
    - id: pleural-effusion
      label:
        en: Pleural effusion
        fr: Épanchement pleural
      synonyms:
        en: [pleurisy]
        fr: [pleurésie]
      plausibility: low
      rationale:
        en: The pain would be lateral and the base dull; a pleural rub stops when the breath is held.
        fr: La douleur serait latérale et la base mate ; un frottement pleural disparaît en apnée.
    - id: pulmonary-embolism
      label:
        en: Pulmonary embolism
        fr: Embolie pulmonaire
      synonyms:
        en: [PE, lung clot, venous thromboembolism]
        fr: [EP, maladie thromboembolique veineuse]
      plausibility: high
      rationale:
        en: It belongs on the list for any pleuritic pain, but he has no risk factor, dyspnoea, tachycardia or hypoxaemia.
        fr: Elle se discute devant toute douleur inspiratoire, mais il n’a ni facteur de risque, ni dyspnée, ni tachycardie, ni hypoxémie.
      evidence:
        - option: aggravating-factors
          direction: for
          text:
            en: Pain on inspiration
            fr: Douleur inspiratoire
        - option: dyspnea
          direction: against
          text:
            en: No breathlessness
            fr: Pas de dyspnée
        - option: legs
          direction: against
          text:
            en: No sign of venous thrombosis
            fr: Pas de signe de phlébite
    - id: pneumomediastinum
      label:
        en: Spontaneous pneumomediastinum
        fr: Pneumomédiastin spontané
      synonyms:
        en: [mediastinal emphysema]
        fr: [emphysème médiastinal]
      plausibility: low
      rationale:
        en: It follows straining or violent coughing, with crepitus in the neck and air on the X-ray.
        fr: Il suit un effort à glotte fermée ou une toux violente, avec emphysème cervical et air visible à la radiographie.
    - id: pneumothorax
      label:
        en: Spontaneous pneumothorax
        fr: Pneumothorax spontané
      synonyms:
        en: [collapsed lung, PTX]
        fr: [PNO, décollement pleural]
      plausibility: high
      rationale:
        en: It is a classic cause of pleuritic pain in a young man, but it starts abruptly and on one side.
        fr: C’est une cause classique de douleur inspiratoire de l’homme jeune, mais son début est brutal et la douleur latéralisée.
      evidence:
        - option: pain-character
          direction: for
          text:
            en: Sharp pain in a young man
            fr: Douleur aiguë chez un homme jeune
        - option: onset-mode
          direction: against
          text:
            en: Gradual onset
            fr: Début progressif
        - option: chest-x-ray
          direction: against
          text:
            en: Both lungs fully expanded
            fr: Poumons à la paroi
    - id: stemi
      label:
        en: ST-elevation myocardial infarction
        fr: Infarctus du myocarde avec sus-décalage du ST
      synonyms:
        en: [STEMI, heart attack, MI, ACS, inferior infarct, acute coronary syndrome]
        fr: [SCA ST+, STEMI, IDM, crise cardiaque, syndrome coronarien aigu]
      plausibility: high
      must_not_miss: true
      rationale:
        en: Prolonged central chest pain demands that you consider it at any age. Here the elevation is widespread, with no mirror image or troponin rise.
        fr: Une douleur rétrosternale prolongée impose de l’évoquer à tout âge. Ici, le sus-décalage est diffus, sans miroir ni élévation de la troponine.
      evidence:
        - option: pain-location
          direction: for
          text:
            en: Prolonged central chest pain
            fr: Douleur rétrosternale prolongée
        - option: aggravating-factors
          direction: against
          text:
            en: Varies with posture, not effort
            fr: Positionnelle, sans lien avec l’effort
        - option: ecg
          direction: against
          text:
            en: No territory, no reciprocal change
            fr: Ni territoire ni miroir
        - option: troponin
          direction: against
          text:
            en: Normal after twenty hours
            fr: Normale après vingt heures
    - id: shingles
      label:
        en: Thoracic shingles
        fr: Zona intercostal
      synonyms:
        en: [herpes zoster]
        fr: [herpès zoster]
      plausibility: low
      rationale:
        en: Its pain burns along one dermatome and is not relieved by posture.
        fr: Sa douleur est une brûlure en hémiceinture, sans position antalgique.
management:
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      useful: true
      explanation:
        en: He has no high-risk feature, is not alone and lives close by. Treatment at home is safe, with a planned review.
        fr: Il n’a aucun critère de gravité, n’est pas seul et habite à proximité. Le traitement ambulatoire est sûr, avec un suivi programmé.
    - disposition: ward
      label:
        en: Admit to a medical ward
        fr: Hospitalisation en médecine
      explanation:
        en: Admission is for fever above 38 °C, a subacute course, a large effusion, a raised troponin or a vulnerable patient. He has none of these.
        fr: L’hospitalisation s’impose en cas de fièvre supérieure à 38 °C, d’évolution subaiguë, d’épanchement abondant, de troponine élevée ou de terrain à risque. Il n’a rien de tout cela.
    - disposition: icu
      label:
        en: Admit to intensive care
        fr: Admission en soins intensifs
      explanation:
        en: Without tamponade or myocardial involvement, there is nothing to monitor.
        fr: Sans tamponnade ni atteinte myocardique, rien ne justifie une surveillance scopée.
    - disposition: referral
      label:
        en: Outpatient specialist referral
        fr: Consultation spécialisée en externe
      useful: true
      explanation:
        en: Treatment at home with an early cardiology appointment is equally sound, as long as it starts today.
        fr: Un traitement à domicile avec consultation de cardiologie rapprochée convient aussi, à condition de le débuter aujourd’hui.
    - disposition: operating_room
      label:
        en: Transfer to the operating theatre
        fr: Transfert au bloc opératoire
      harmful: true
      explanation:
        en: Surgical drainage of a 6 mm effusion carries every risk and no benefit.
        fr: Drainer chirurgicalement un épanchement de 6 mm n’apporte que des risques.
  options:
    - id: anticoagulation
      label:
        en: Treatment-dose heparin
        fr: Héparine à dose curative
      harmful: true
      explanation:
        en: There is no clot to treat, and an inflamed pericardium may bleed.
        fr: Il n’y a aucun thrombus à traiter, et un péricarde inflammatoire peut saigner.
      event: bleeding-into-the-sac
      priority: 2
    - id: furosemide
      label:
        en: Oral furosemide for a week
        fr: Furosémide per os pendant une semaine
      explanation:
        en: Diuretics do not clear an inflammatory effusion, and would make a larger one less well tolerated.
        fr: Les diurétiques n’assèchent pas un épanchement inflammatoire, et le rendraient moins bien toléré s’il augmentait.
    - id: review
      label:
        en: Review in a week, with warning signs explained
        fr: Consultation à une semaine et consignes de retour
      useful: true
      explanation:
        en: No response at a week is a reason to admit. Breathlessness, faintness or fever should bring him back at once.
        fr: L’absence de réponse à une semaine est un motif d’hospitalisation. Essoufflement, malaise ou fièvre doivent le faire revenir aussitôt.
    - id: clarithromycin
      label:
        en: Clarithromycin for seven days
        fr: Clarithromycine pendant sept jours
      harmful: true
      explanation:
        en: The cause is not bacterial, and clarithromycin blocks the elimination of colchicine, which can be fatal.
        fr: La cause n’est pas bactérienne, et la clarithromycine bloque l’élimination de la colchicine, avec un risque d’intoxication mortelle.
    - id: no-sport
      label:
        en: No sport until cleared
        fr: Arrêt du sport jusqu’à nouvel avis
      useful: true
      explanation:
        en: Exercise sustains the inflammation. He misses Sunday’s match, and waits at least a month, until symptoms, CRP and ECG are normal.
        fr: "L’effort entretient l’inflammation. Pas de match dimanche : il s’arrête au moins un mois, jusqu’à disparition des symptômes et normalisation de la CRP et de l’ECG."
    - id: gastroprotection
      label:
        en: Proton pump inhibitor
        fr: Inhibiteur de la pompe à protons
      useful: true
      explanation:
        en: It protects his stomach during several weeks of high-dose anti-inflammatory treatment.
        fr: Il protège l’estomac pendant plusieurs semaines d’anti-inflammatoire à forte dose.
    - id: colchicine
      label:
        en: Colchicine for at least three months
        fr: Colchicine pendant au moins trois mois
      useful: true
      explanation:
        en: At 78 kg he takes 0.5 mg twice daily. It halves a recurrence risk of up to 30%.
        fr: À 78 kg, la dose est de 0,5 mg deux fois par jour. Elle divise par deux un risque de récidive qui atteint 30 %.
    - id: prednisone
      label:
        en: Prednisone 1 mg/kg for ten days
        fr: Prednisone 1 mg/kg pendant dix jours
      explanation:
        en: A short, high-dose course relieves quickly but favours recurrence. He has no contraindication to first-line treatment.
        fr: Une cure courte à forte dose soulage vite mais favorise les récidives. Rien ne contre-indique chez lui le traitement de première intention.
      event: relapse
      priority: 1
    - id: fibrinolysis
      label:
        en: Intravenous fibrinolysis
        fr: Fibrinolyse intraveineuse
      harmful: true
      explanation:
        en: Mistaking this ST elevation for an infarct can turn a benign illness into a haemopericardium.
        fr: Prendre ce sus-décalage pour un infarctus peut transformer une maladie bénigne en hémopéricarde.
      event: bleeding-into-the-sac
      priority: 3
    - id: ibuprofen
      label:
        en: Ibuprofen 600 mg three times daily
        fr: Ibuprofène 600 mg trois fois par jour
      useful: true
      explanation:
        en: He needs a full anti-inflammatory dose for one to two weeks, tapered once the pain has gone and CRP is normal.
        fr: Il lui faut une dose anti-inflammatoire pendant une à deux semaines, diminuée une fois la douleur disparue et la CRP normalisée.
events:
  - id: pain-on-the-stairs
    time_label:
      en: Back in the cubicle
      fr: De retour dans le box
    title:
      en: The pain has flared
      fr: La douleur redouble
    prompt:
      en: He is doubled over, frightened, and rates the pain 9 out of 10. What do you do?
      fr: Il est plié en deux, effrayé, et cote sa douleur à 9 sur 10. Que faites-vous ?
    vital_signs:
      heart_rate: 118
      systolic_pressure: 134
      diastolic_pressure: 80
      respiratory_rate: 24
      oxygen_saturation: 98
      temperature: 37.7
    options:
      - id: nitrate-test
        label:
          en: Try glyceryl trinitrate as a test
          fr: Faire un test à la trinitrine
        reply:
          en: He gets a headache. The pain settles only after ten minutes of sitting still.
          fr: Il a mal à la tête. La douleur ne se calme qu’après dix minutes assis sans bouger.
        points: -2
        explanation:
          en: The response to a nitrate neither proves nor excludes ischaemia, and it is risky before an ECG.
          fr: La réponse à la trinitrine n’affirme ni n’élimine une ischémie, et le test est risqué avant l’ECG.
      - id: rest-and-monitor
        label:
          en: Rest, monitor and relieve the pain
          fr: Le mettre au repos, le scoper, le soulager
        reply:
          en: The monitor shows a sinus tachycardia, which settles with the pain.
          fr: Le scope montre une tachycardie sinusale, qui cède avec la douleur.
        useful: true
        explanation:
          en: Worsening chest pain calls for rest, rhythm monitoring and an ECG without delay.
          fr: Une douleur thoracique qui s’aggrave impose repos, surveillance du rythme et ECG sans délai.
      - id: anxiolytic
        label:
          en: Give an anxiolytic in the waiting room
          fr: Lui donner un anxiolytique en salle d’attente
        reply:
          en: The nurse brings him back, still in pain, and connects the monitor.
          fr: L’infirmière le ramène, toujours douloureux, et branche le scope.
        points: -3
        explanation:
          en: Anxiety is a diagnosis of exclusion, and nothing has been excluded yet.
          fr: L’anxiété est un diagnostic d’élimination, et rien n’a encore été éliminé.
  - id: contrast-reaction
    time_label:
      en: Minutes after the contrast
      fr: Peu après le produit de contraste
    title:
      en: He cannot breathe
      fr: Il étouffe
    prompt:
      en: As the test ends, he breaks out in hives, wheezes and feels faint. What do you give first?
      fr: À la fin de l’examen, il se couvre d’urticaire, siffle et se sent partir. Qu’administrez-vous en premier ?
    vital_signs:
      heart_rate: 128
      systolic_pressure: 82
      diastolic_pressure: 48
      respiratory_rate: 28
      oxygen_saturation: 91
      temperature: 37.7
    options:
      - id: adrenaline
        label:
          en: Adrenaline 0.5 mg intramuscularly
          fr: Adrénaline 0,5 mg par voie intramusculaire
        reply:
          en: With oxygen and fluid, he recovers in ten minutes. A period of observation passes without relapse.
          fr: Avec oxygène et remplissage, il récupère en dix minutes. La surveillance qui suit se passe sans récidive.
        useful: true
        explanation:
          en: Hives with bronchospasm and hypotension are anaphylaxis. Even a routine test carries a risk.
          fr: Urticaire, bronchospasme et hypotension définissent une anaphylaxie. Aucun examen n’est anodin.
      - id: steroid-first
        label:
          en: Methylprednisolone 120 mg intravenously
          fr: Méthylprednisolone 120 mg par voie intraveineuse
        reply:
          en: He keeps getting worse until a colleague gives adrenaline. He then recovers under observation.
          fr: Il s’aggrave jusqu’à ce qu’un collègue injecte de l’adrénaline. Il récupère ensuite sous surveillance.
        harmful: true
        points: -4
        explanation:
          en: Corticosteroids take hours to act and do not treat shock.
          fr: Les corticoïdes mettent des heures à agir et ne traitent pas le choc.
      - id: antihistamine-first
        label:
          en: An intravenous antihistamine
          fr: Un antihistaminique intraveineux
        reply:
          en: The itch eases but his pressure falls. He recovers after adrenaline and a period of observation.
          fr: Le prurit diminue mais la pression chute. Il récupère après adrénaline et surveillance.
        harmful: true
        points: -4
        explanation:
          en: Antihistamines treat the skin, not the airways or the circulation.
          fr: Les antihistaminiques traitent la peau, pas les bronches ni la circulation.
  - id: bleeding-into-the-sac
    time_label:
      en: Six hours later
      fr: Six heures plus tard
    title:
      en: He is breathless and grey
      fr: Il est gris et dyspnéique
    prompt:
      en: He is brought to the resuscitation room with distended neck veins. The effusion now measures 22 mm and the right ventricle collapses in diastole. You stop all antithrombotics. What next?
      fr: Il est amené au déchocage, jugulaires turgescentes. L’épanchement mesure maintenant 22 mm et le ventricule droit se collabe en diastole. Vous arrêtez tout antithrombotique. Et ensuite ?
    vital_signs:
      heart_rate: 132
      systolic_pressure: 78
      diastolic_pressure: 58
      respiratory_rate: 30
      oxygen_saturation: 94
      temperature: 37.5
    options:
      - id: tamponade-diuretic
        label:
          en: Give intravenous furosemide
          fr: Injecter du furosémide
        reply:
          en: His pressure becomes unrecordable. Emergency drainage saves him.
          fr: La pression devient imprenable. Un drainage en extrême urgence le sauve.
        harmful: true
        points: -5
        explanation:
          en: High venous pressure is all that still fills his heart.
          fr: Seule la pression veineuse élevée remplit encore son cœur.
      - id: tamponade-intubation
        label:
          en: Lie him flat and intubate him
          fr: L’allonger à plat et l’intuber sans attendre
        reply:
          en: He arrests on induction, and recovers only once the pericardium is drained.
          fr: Il fait un arrêt à l’induction et ne récupère qu’après le drainage.
        harmful: true
        points: -5
        explanation:
          en: Lying flat and positive pressure abolish his remaining venous return.
          fr: Le décubitus et la pression positive désamorcent la pompe cardiaque.
      - id: drainage
        label:
          en: Drain the pericardium now
          fr: Drainer le péricarde en urgence
        reply:
          en: His pressure recovers as 300 mL of bloody fluid is removed. He is admitted to intensive care.
          fr: La pression remonte dès l’évacuation de 300 mL de liquide sanglant. Il est admis en soins intensifs.
        useful: true
        explanation:
          en: Tamponade is mechanical. A small fluid bolus may buy minutes, but only drainage treats it.
          fr: La tamponnade est mécanique. Un remplissage prudent fait gagner quelques minutes, mais seul le drainage la traite.
  - id: relapse
    time_label:
      en: Seven weeks later
      fr: Sept semaines plus tard
    title:
      en: The pain is back
      fr: La douleur est revenue
    prompt:
      en: He felt so well on prednisone that he stopped everything when the course ended. Now the same pain has returned. CRP is 62 mg/L, troponin is normal and the effusion is still small. What do you prescribe?
      fr: Il allait si bien sous prednisone qu’il a tout arrêté à la fin de la cure. La même douleur est revenue. La CRP est à 62 mg/L, la troponine est normale et l’épanchement reste minime. Que prescrivez-vous ?
    vital_signs:
      heart_rate: 90
      systolic_pressure: 124
      diastolic_pressure: 76
      respiratory_rate: 16
      oxygen_saturation: 98
      temperature: 37.6
    options:
      - id: more-prednisone
        label:
          en: Another short course of prednisone
          fr: Une nouvelle cure courte de prednisone
        reply:
          en: He improves, then relapses again soon after it ends.
          fr: Il s’améliore, puis rechute de nouveau peu après l’arrêt.
        points: -3
        explanation:
          en: Repeated high-dose courses lead to steroid dependence.
          fr: Les cures répétées à forte dose conduisent à la corticodépendance.
      - id: nsaid-and-colchicine
        label:
          en: Ibuprofen, and colchicine for six months
          fr: De l’ibuprofène, et six mois de colchicine
        reply:
          en: The pain goes within a week and does not return.
          fr: La douleur disparaît en une semaine et ne revient pas.
        useful: true
        explanation:
          en: A recurrence is treated like a first episode, with colchicine for at least six months.
          fr: Une récidive se traite comme un premier épisode, avec au moins six mois de colchicine.
      - id: pericardiectomy
        label:
          en: A surgical opinion on removing the pericardium
          fr: Un avis chirurgical en vue d’une péricardectomie
        reply:
          en: The surgeon sends him back, still in pain, for medical treatment.
          fr: Le chirurgien vous le réadresse, toujours douloureux, pour un traitement médical.
        points: -3
        explanation:
          en: Surgery is a last resort, after every drug has failed.
          fr: La chirurgie est un dernier recours, après échec de tous les traitements médicaux.
