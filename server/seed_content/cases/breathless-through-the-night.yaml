specialty: respiratory
difficulty: 3
premium: true
title:
  en: Breathless through the night
  fr: Une nuit à chercher son air
summary:
  en: An older woman arrives by ambulance at five in the morning, wheezing. Her inhaler is no longer helping.
  fr: Une femme âgée arrive en ambulance à cinq heures du matin, la respiration sifflante. Son inhalateur ne la soulage plus.
patient_summary:
  en: Woman, 76
  fr: Femme, 76 ans
setting:
  en: Emergency department
  fr: Urgences
age_group: adult
vital_signs:
  heart_rate: 128
  systolic_pressure: 168
  diastolic_pressure: 94
  respiratory_rate: 24
  oxygen_saturation: 87
  temperature: 36.8
cost_budget: 11
expert_summary:
  en: A 76-year-old with hypertension and COPD has a week of worsening dyspnoea and wheeze, which invites the label of an exacerbation. But her sputum has not changed, whereas orthopnoea, a 4 kg weight gain, distended neck veins and crackles all indicate congestion. This is acute heart failure, triggered by new, rapid atrial fibrillation and ten days of ibuprofen. She needs titrated oxygen, a loop diuretic, anticoagulation and rate control that spares a weak ventricle; more salbutamol, fluid or verapamil would make her worse.
  fr: "Femme de 76 ans, hypertendue et atteinte de BPCO, dont la dyspnée sifflante s’aggrave depuis une semaine : l’étiquette d’exacerbation est tentante. Pourtant l’expectoration n’a pas changé, alors que l’orthopnée, la prise de 4 kg, la turgescence jugulaire et les crépitants signent la congestion. Il s’agit d’une insuffisance cardiaque aiguë, déclenchée par un passage en fibrillation atriale rapide et dix jours d’ibuprofène. Il faut une oxygénothérapie titrée, un diurétique de l’anse, une anticoagulation et un ralentisseur qui ménage le ventricule ; davantage de salbutamol, un remplissage ou du vérapamil l’aggraveraient."
related_sheets:
  - acute-heart-failure
  - atrial-fibrillation
  - copd-exacerbation
similar_cases:
  - sudden-breathlessness
history:
  prompt:
    en: It’s my bronchitis again, doctor… I’ve been on my inhaler all night and it does nothing.
    fr: C’est encore mes bronches, docteur… J’ai pris mon inhalateur toute la nuit et ça ne fait rien.
  default_topics:
    - greeting
    - additional_concerns
    - trauma
    - fever
    - chills
    - sweats
    - thirst_fluid_intake
    - palpable_masses
    - skin_symptoms
    - bleeding_bruising
    - chest_pain
    - hemoptysis
    - syncope
    - throat_symptoms
    - nasal_symptoms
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
    - neck_symptoms
    - photophobia
    - abdominal_pain
    - nausea_vomiting
    - hematemesis
    - bowel_habit
    - blood_in_stool
    - dysphagia
    - heartburn
    - jaundice
    - hematuria
    - incontinence
    - genital_symptoms
    - back_pain
    - muscle_aches
    - vaginal_bleeding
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
    - diabetes_history
    - cholesterol_history
    - thrombosis_risk
    - allergies
    - vaccinations
    - recreational_drugs
    - travel
    - sick_contacts
    - environmental_exposure
  options:
    - id: patient-name
      topic: patient_name
      reply:
        en: Monique Lefèvre.
        fr: Monique Lefèvre.
    - id: patient-age
      topic: patient_age
      reply:
        en: I’m 76.
        fr: J’ai 76 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      reply:
        en: Worn out. I feel as if I’m drowning.
        fr: Je n’en peux plus. J’ai l’impression de me noyer.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: I’ve been getting more and more puffed, and tonight I thought I’d suffocate.
        fr: Je suis de plus en plus essoufflée, et cette nuit j’ai cru étouffer.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: I expect I need cortisone and antibiotics, like last time.
        fr: Il me faut sûrement de la cortisone et des antibiotiques, comme la dernière fois.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: It’s been going on for about a week.
        fr: Ça dure depuis une semaine environ.
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It came on little by little.
        fr: C’est venu petit à petit.
    - id: onset-context
      topic: onset_context
      reply:
        en: I first noticed it carrying my shopping. I hadn’t caught a cold; I’d only had a bad knee.
        fr: Je l’ai remarqué en portant mes courses. Je n’avais pas pris froid, j’avais juste mal au genou.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: It’s worse every day. First it was the stairs, then getting dressed, and now even at rest.
        fr: C’est pire de jour en jour. D’abord dans l’escalier, puis en m’habillant, et maintenant même au repos.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: It’s there all day, but the nights are by far the worst.
        fr: C’est toute la journée, mais le pire, de loin, c’est la nuit.
    - id: previous-episodes
      topic: previous_episodes
      reply:
        en: I had a flare-up two winters ago, but then I was feverish and coughing up green stuff. This feels different.
        fr: J’ai fait une poussée il y a deux hivers, mais j’avais de la fièvre et je crachais vert. Là, ce n’est pas pareil.
    - id: pain-presence
      topic: pain_presence
      reply:
        en: Only my right knee hurts, with my arthritis.
        fr: Je n’ai mal qu’au genou droit, c’est mon arthrose.
    - id: pain-location
      topic: pain_location
      reply:
        en: The only pain is in my right knee.
        fr: La seule douleur, c’est au genou droit.
    - id: pain-character
      topic: pain_character
      reply:
        en: My chest doesn’t hurt; it’s more like being smothered. The knee is a dull ache.
        fr: La poitrine ne me fait pas mal, c’est plutôt que j’étouffe. Le genou, c’est une douleur sourde.
    - id: pain-radiation
      topic: pain_radiation
      reply:
        en: The pain stays in my knee. I’ve nothing in my arms or jaw.
        fr: La douleur reste dans le genou. Je n’ai rien dans les bras ni dans la mâchoire.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: For the breathing, I’d say 8 out of 10. The knee is nothing next to that.
        fr: Pour le souffle, je dirais 8 sur 10. Le genou, ce n’est rien à côté.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: The slightest effort, and above all lying down.
        fr: Le moindre effort, et surtout m’allonger.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: I’m a bit better sitting up by the open window.
        fr: Je suis un peu mieux assise, devant la fenêtre ouverte.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I’ve had at least twelve puffs of salbutamol since last night. It only makes my heart race.
        fr: J’ai pris au moins douze bouffées de salbutamol depuis hier soir. Ça ne fait que m’emballer le cœur.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: My heart is all over the place, and I can’t get my shoes on.
        fr: J’ai le cœur qui bat n’importe comment, et je ne rentre plus dans mes chaussures.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: I usually do my own shopping. For two days I haven’t managed to wash.
        fr: D’habitude, je fais mes courses toute seule. Depuis deux jours, je n’arrive plus à faire ma toilette.
    - id: prior-workup
      topic: prior_workup
      reply:
        en: I haven’t seen anyone this week. Last year my breathing test was 62% and my heart tracing was normal.
        fr: Je n’ai vu personne cette semaine. L’an dernier, mon souffle était à 62 % et l’électrocardiogramme était normal.
    - id: fatigue
      topic: fatigue
      reply:
        en: I’ve been exhausted all week.
        fr: Je suis épuisée depuis une semaine.
    - id: weight-change
      topic: weight_change
      reply:
        en: I’ve put on four kilos in ten days, though I’m hardly eating.
        fr: J’ai pris quatre kilos en dix jours, alors que je ne mange presque rien.
      key: true
      explanation:
        en: Four kilos in ten days can only be water. It also tells you how much fluid there is to remove.
        fr: Quatre kilos en dix jours, ce ne peut être que de l’eau. C’est aussi la mesure de la déplétion à obtenir.
    - id: weight-height
      topic: weight_height
      reply:
        en: I was 72 kilos yesterday, and I’m usually 68. I’m 1.60 metres.
        fr: Je faisais 72 kilos hier, contre 68 d’habitude. Je mesure 1,60 m.
    - id: appetite
      topic: appetite
      reply:
        en: I’m not hungry. I feel full after a few mouthfuls.
        fr: Je n’ai pas faim. Je cale au bout de trois bouchées.
    - id: sleep
      topic: sleep
      reply:
        en: I’ve hardly slept for three nights. I wake up gasping.
        fr: Je ne dors presque plus depuis trois nuits. Je me réveille en suffoquant.
    - id: dyspnea
      topic: dyspnea
      reply:
        en: I’m normally only puffed on hills. Now I’m breathless just talking to you.
        fr: D’habitude, je ne suis essoufflée que dans les côtes. Là, rien que de vous parler, je manque d’air.
    - id: orthopnea
      topic: orthopnea
      reply:
        en: I can’t lie flat any more. I went from one pillow to three, and I spent tonight in my armchair.
        fr: Je ne peux plus rester à plat. Je suis passée d’un oreiller à trois, et cette nuit je suis restée dans mon fauteuil.
      key: true
      explanation:
        en: Lying down returns blood to a left ventricle that cannot take it. New, progressive orthopnoea points to the heart rather than the airways.
        fr: Le décubitus ramène du sang à un ventricule gauche qui ne peut l’absorber. Une orthopnée récente et croissante oriente vers le cœur plutôt que vers les bronches.
    - id: cough
      topic: cough
      reply:
        en: I have my usual morning cough, and a dry one when I lie down.
        fr: J’ai ma toux habituelle du matin, et une toux sèche quand je m’allonge.
    - id: sputum
      topic: sputum
      reply:
        en: I bring up a little white phlegm in the morning, no more than usual. It isn’t yellow or green.
        fr: Je crache un peu blanc le matin, pas plus que d’habitude. Ce n’est ni jaune ni vert.
      key: true
      explanation:
        en: Sputum that is unchanged in amount and colour argues against an infective exacerbation, and against antibiotics.
        fr: Une expectoration inchangée en volume et en couleur plaide contre une exacerbation infectieuse, et contre les antibiotiques.
    - id: wheeze
      topic: wheeze
      reply:
        en: My chest has been whistling for three nights, mostly when I lie down.
        fr: Ça siffle depuis trois nuits, surtout quand je suis couchée.
    - id: palpitations
      topic: palpitations
      reply:
        en: My heart has been fluttering, fast and uneven, for a week or so. I couldn’t tell you the exact day.
        fr: Mon cœur bat vite et de travers depuis une huitaine de jours. Je ne saurais pas vous dire le jour exact.
      key: true
      explanation:
        en: Irregular palpitations reveal the trigger. Since they began days ago, cardioversion without prior anticoagulation could cause a stroke.
        fr: Ces palpitations irrégulières révèlent le facteur déclenchant. Comme elles datent de plusieurs jours, une cardioversion sans anticoagulation préalable exposerait à l’AVC.
    - id: leg-swelling
      topic: leg_swelling
      reply:
        en: Both my ankles have been swelling for a week. I can only wear slippers.
        fr: J’ai les deux chevilles qui enflent depuis une semaine. Je ne mets plus que des chaussons.
      key: true
      explanation:
        en: New swelling of both legs reflects salt and water retention. One swollen leg would have suggested thrombosis.
        fr: Des œdèmes bilatéraux récents traduisent une rétention hydrosodée. Une seule grosse jambe aurait fait évoquer une phlébite.
    - id: leg-pain
      topic: leg_pain
      reply:
        en: My legs feel heavy, but my calves don’t hurt.
        fr: J’ai les jambes lourdes, mais pas mal aux mollets.
    - id: gait-balance
      topic: gait_balance
      reply:
        en: I limp a little with my knee, but I haven’t fallen.
        fr: Je boite un peu à cause du genou, mais je ne suis pas tombée.
    - id: bloating
      topic: bloating
      reply:
        en: My waistband has been tight this week.
        fr: Ma jupe me serre depuis cette semaine.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: I had a bowl of packet soup at seven last night.
        fr: J’ai pris un bol de soupe en sachet hier à dix-neuf heures.
    - id: urinary-symptoms
      topic: urinary_symptoms
      reply:
        en: I pass less water in the day, and get up twice at night. It doesn’t burn.
        fr: J’urine moins dans la journée, et je me lève deux fois la nuit. Ça ne brûle pas.
    - id: joint-symptoms
      topic: joint_symptoms
      reply:
        en: The arthritis in my right knee flared up two weeks ago. It isn’t red or hot.
        fr: L’arthrose de mon genou droit s’est réveillée il y a quinze jours. Il n’est ni rouge ni chaud.
    - id: last-menstrual-period
      topic: last_menstrual_period
      reply:
        en: My periods stopped twenty-five years ago.
        fr: Je n’ai plus de règles depuis vingt-cinq ans.
    - id: menstrual-history
      topic: menstrual_history
      reply:
        en: I had my menopause at 51, with no hormone treatment.
        fr: J’ai été ménopausée à 51 ans, sans traitement hormonal.
    - id: pregnancy-status
      topic: pregnancy_status
      reply:
        en: At 76? There’s no chance of that.
        fr: À 76 ans ? Ça ne risque pas.
    - id: obstetric-history
      topic: obstetric_history
      reply:
        en: I had two pregnancies, both straightforward.
        fr: J’ai eu deux grossesses, sans problème.
    - id: contraception
      topic: contraception
      reply:
        en: I haven’t needed that for a long time.
        fr: Il y a longtemps que je n’en ai plus besoin.
    - id: sexual-history
      topic: sexual_history
      reply:
        en: There’s been nobody since my husband died.
        fr: Il n’y a eu personne depuis la mort de mon mari.
    - id: anxiety-stress
      topic: anxiety_stress
      reply:
        en: I get frightened when I can’t breathe, but I’m not a worrier.
        fr: J’ai peur quand j’étouffe, mais je ne suis pas du genre angoissé.
    - id: past-medical-history
      topic: past_medical_history
      reply:
        en: I have COPD, arthritis in my knee, and I’ve had high blood pressure for twenty years.
        fr: J’ai une BPCO, de l’arthrose au genou, et de la tension depuis vingt ans.
      key: true
      explanation:
        en: COPD is the obvious label, but twenty years of hypertension and her smoking make heart disease just as likely.
        fr: La BPCO saute aux yeux, mais vingt ans d’hypertension et son tabagisme rendent une cardiopathie tout aussi probable.
    - id: past-surgical-history
      topic: past_surgical_history
      reply:
        en: I had my gallbladder out at 50.
        fr: On m’a enlevé la vésicule à 50 ans.
    - id: hospitalizations
      topic: hospitalizations
      reply:
        en: Once for my gallbladder, and four days for my chest two winters ago. I’ve never been in intensive care.
        fr: Une fois pour la vésicule, et quatre jours pour mes bronches il y a deux hivers. Je n’ai jamais été en réanimation.
    - id: hypertension-history
      topic: hypertension_history
      reply:
        en: I’ve had high blood pressure for twenty years. It’s often about 160, even with my tablet.
        fr: J’ai de la tension depuis vingt ans. Je suis souvent à 16, même avec le comprimé.
    - id: cardiovascular-history
      topic: cardiovascular_history
      reply:
        en: I’ve never been told anything was wrong with my heart, and I’ve never had a stroke.
        fr: On ne m’a jamais rien trouvé au cœur, et je n’ai jamais fait d’attaque.
    - id: respiratory-history
      topic: respiratory_history
      reply:
        en: I’ve had COPD for eight years; moderate, they say. I don’t have oxygen at home, and my level is usually 94.
        fr: J’ai une BPCO depuis huit ans, modérée paraît-il. Je n’ai pas d’oxygène à la maison, et d’habitude je sature à 94.
    - id: medications
      topic: medications
      reply:
        en: I take tiotropium, salbutamol when I need it, and amlodipine, the same for years. And for ten days, ibuprofen for my knee.
        fr: Je prends du tiotropium, du salbutamol au besoin et de l’amlodipine, les mêmes depuis des années. Et depuis dix jours, de l’ibuprofène pour mon genou.
      key: true
      explanation:
        en: The ibuprofen is not on her prescription. It retains salt and water, raises blood pressure and blunts diuretics.
        fr: L’ibuprofène ne figure pas sur son ordonnance. Il retient l’eau et le sel, élève la pression artérielle et s’oppose aux diurétiques.
    - id: medication-adherence
      topic: medication_adherence
      reply:
        en: I never miss my inhaler or my tablet.
        fr: Je n’oublie jamais mon inhalateur ni mon comprimé.
    - id: anticoagulant-nsaid-use
      topic: anticoagulant_nsaid_use
      reply:
        en: I’ve been taking ibuprofen, 400 three times a day, for ten days. No aspirin or blood thinner.
        fr: Je prends de l’ibuprofène 400 trois fois par jour depuis dix jours. Pas d’aspirine ni d’anticoagulant.
    - id: family-history
      topic: family_history
      reply:
        en: My mother had a stroke at 80. My father died of old age.
        fr: Ma mère a fait une attaque à 80 ans. Mon père est mort de vieillesse.
    - id: smoking
      topic: smoking
      reply:
        en: I smoked a pack a day for forty years. I gave up eight years ago.
        fr: J’ai fumé un paquet par jour pendant quarante ans. J’ai arrêté il y a huit ans.
    - id: alcohol
      topic: alcohol
      reply:
        en: A small glass of wine on Sundays.
        fr: Un petit verre de vin le dimanche.
    - id: occupation
      topic: occupation
      reply:
        en: I’m retired. I used to run a newsagent’s.
        fr: Je suis à la retraite. Je tenais une maison de la presse.
    - id: living-situation
      topic: living_situation
      reply:
        en: I live alone on the first floor, with no help. My daughter calls in at weekends.
        fr: Je vis seule, au premier étage, sans aide. Ma fille passe me voir le week-end.
    - id: family-status
      topic: family_status
      reply:
        en: I’m a widow, with a daughter and a son.
        fr: Je suis veuve, j’ai une fille et un fils.
    - id: diet
      topic: diet
      reply:
        en: Since my knee flared up I’ve been living on packet soup and ham.
        fr: Depuis que j’ai mal au genou, je vis de soupes en sachet et de jambon.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: I normally walk to the market every morning.
        fr: En temps normal, je vais au marché à pied tous les matins.
exam:
  options:
    - id: walk-test
      label:
        en: Oximetry while walking
        fr: Saturation à la marche
      reply:
        en: |-
          **Saturation falls to 80% after a few steps**
          She has to be laid on the trolley
        fr: |-
          **Désaturation à 80 % en quelques pas**
          Il faut l’allonger sur le brancard
      harmful: true
      explanation:
        en: She is hypoxaemic at rest; exertion can only do harm.
        fr: Elle est hypoxémique au repos ; l’effort ne peut que lui nuire.
      event: flat-on-the-trolley
      priority: 1
    - id: meningism
      label:
        en: Signs of meningism
        fr: Recherche d’un syndrome méningé
      reply:
        en: Supple neck
        fr: Nuque souple
      explanation:
        en: She has no fever, headache or confusion.
        fr: Elle n’a ni fièvre, ni céphalée, ni confusion.
    - id: neck-veins
      label:
        en: Jugular veins
        fr: Veines jugulaires
      reply:
        en: |-
          **Distended to the angle of the jaw at 45°**
          **Positive hepatojugular reflux**
        fr: |-
          **Turgescence jusqu’à l’angle de la mâchoire à 45°**
          **Reflux hépatojugulaire**
      useful: true
      explanation:
        en: In a breathless patient, it is one of the most specific bedside signs of raised filling pressures.
        fr: Chez un patient dyspnéique, c’est l’un des signes cliniques les plus spécifiques d’élévation des pressions de remplissage.
    - id: lying-flat
      label:
        en: Full examination lying flat
        fr: Examen complet en décubitus dorsal
      reply:
        en: "**She starts to suffocate within a minute**"
        fr: "**Elle suffoque en moins d’une minute**"
      harmful: true
      explanation:
        en: A breathless patient who insists on sitting is examined sitting. Lying flat sends more blood to her flooded lungs.
        fr: Un patient dyspnéique qui tient à rester assis s’examine assis. Le décubitus envoie encore plus de sang vers ses poumons inondés.
      event: flat-on-the-trolley
      priority: 1
    - id: heart
      label:
        en: Heart auscultation
        fr: Auscultation cardiaque
      reply:
        en: |-
          **Fast, irregularly irregular rhythm**
          **Apex beat displaced to the left**
          No murmur
        fr: |-
          **Bruits rapides et irréguliers**
          **Choc de pointe dévié à gauche**
          Pas de souffle
      useful: true
      explanation:
        en: The rhythm reveals the trigger, and the apex an enlarged heart. There is no murmur of aortic stenosis to make a nitrate hazardous.
        fr: Le rythme révèle le facteur déclenchant, et le choc de pointe un gros cœur. Aucun souffle de rétrécissement aortique ne fait redouter les dérivés nitrés.
    - id: lymph-nodes
      label:
        en: Lymph nodes
        fr: Aires ganglionnaires
      reply:
        en: No enlarged nodes
        fr: Pas d’adénopathie
      explanation:
        en: It does not help to explain a week of dyspnoea with weight gain.
        fr: Cette recherche n’aide pas à expliquer une semaine de dyspnée avec prise de poids.
    - id: perfusion
      label:
        en: Peripheral perfusion
        fr: Perfusion périphérique
      reply:
        en: |-
          Warm hands, no mottling
          Capillary refill: 2 s (normal < 3)
        fr: |-
          Extrémités chaudes, pas de marbrures
          Temps de recoloration : 2 s (normale < 3)
      useful: true
      explanation:
        en: "She is congested but well perfused: she needs a diuretic, not an inotrope."
        fr: "Elle est congestive mais bien perfusée : il lui faut un diurétique, pas un inotrope."
    - id: lungs
      label:
        en: Chest percussion and auscultation
        fr: Percussion et auscultation pulmonaires
      reply:
        en: |-
          **Fine crackles up to both mid-zones**
          **Scattered expiratory wheeze**
          **Both bases slightly dull**
        fr: |-
          **Crépitants fins bilatéraux jusqu’à mi-champs**
          **Sibilants expiratoires diffus**
          **Submatité des deux bases**
      useful: true
      explanation:
        en: Symmetrical crackles rising from the bases mean alveolar fluid. Congested bronchi wheeze too, so the wheeze decides nothing.
        fr: "Des crépitants symétriques montant des bases traduisent un œdème alvéolaire. Des bronches congestives sifflent aussi : les sibilants ne tranchent pas."
    - id: throat
      label:
        en: Ears, nose and throat
        fr: Examen ORL
      reply:
        en: Normal throat, no stridor
        fr: Pharynx normal, pas de stridor
      explanation:
        en: Her noisy breathing is expiratory, and she has no upper airway symptom.
        fr: Le bruit respiratoire est expiratoire, et elle n’a aucun symptôme ORL.
    - id: legs
      label:
        en: Legs and calves
        fr: Membres inférieurs et mollets
      reply:
        en: |-
          **Symmetrical pitting oedema to mid-shin**
          Calves not tender
        fr: |-
          **Œdèmes symétriques prenant le godet jusqu’à mi-jambe**
          Mollets indolores
      useful: true
      explanation:
        en: Soft, symmetrical oedema confirms fluid overload, with no sign of venous thrombosis.
        fr: Des œdèmes mous et symétriques confirment la surcharge, sans signe de phlébite.
    - id: breathing-effort
      label:
        en: Work of breathing
        fr: Signes de lutte respiratoire
      reply:
        en: |-
          **Sits upright and speaks in short sentences**
          No paradoxical breathing
          No drowsiness or asterixis
        fr: |-
          **Assise, parle par phrases courtes**
          Pas de respiration paradoxale
          Ni somnolence ni astérixis
      useful: true
      explanation:
        en: Exhaustion or signs of hypercapnia would call for immediate ventilation. She has neither for now.
        fr: Un épuisement ou des signes d’hypercapnie imposeraient une ventilation immédiate. Elle n’en a pas pour l’instant.
investigation:
  options:
    - id: ctpa
      label:
        en: CT pulmonary angiography
        fr: Angioscanner pulmonaire
      reply:
        en: |-
          No embolus
          **Ground-glass shadowing, thickened septa and effusions on both sides**
          Moderate emphysema
        fr: |-
          Pas d’embolie
          **Verre dépoli, épaississements septaux et épanchements bilatéraux**
          Emphysème modéré
      cost: 4
      explanation:
        en: It lays her flat and gives her contrast, to show what the X-ray already could.
        fr: Il impose le décubitus et une injection de produit de contraste, pour montrer ce qu’une radiographie suffit à révéler.
      event: too-much-oxygen
      priority: 1
    - id: chest-x-ray
      label:
        en: Chest X-ray
        fr: Radiographie du thorax
      reply:
        en: |-
          **Enlarged heart**
          **Perihilar shadowing and septal lines on both sides**
          **Two small pleural effusions**
          No focal consolidation or pneumothorax
        fr: |-
          **Cardiomégalie**
          **Opacités périhilaires bilatérales et lignes de Kerley**
          **Comblement des deux culs-de-sac pleuraux**
          Ni foyer ni pneumothorax
      useful: true
      cost: 2
      explanation:
        en: It shows pulmonary oedema, and excludes the pneumonia and pneumothorax to which COPD exposes her.
        fr: Elle montre l’œdème pulmonaire, et écarte la pneumonie et le pneumothorax auxquels sa BPCO l’expose.
    - id: natriuretic-peptide
      label:
        en: NT-proBNP
        fr: NT-proBNP
      reply:
        en: "NT-proBNP: **6,840 ng/L ↑** (unlikely < 300; likely > 1,800 over age 75)"
        fr: "NT-proBNP : **6 840 ng/L ↑** (exclusion < 300 ; évocateur > 1 800 après 75 ans)"
      useful: true
      cost: 1
      explanation:
        en: It is most useful when both heart and lungs could be to blame. Atrial fibrillation raises it, but seldom this far on its own.
        fr: Il est surtout utile quand le cœur et le poumon peuvent tous deux être en cause. La fibrillation atriale l’élève, mais rarement autant à elle seule.
    - id: d-dimer
      label:
        en: D-dimer
        fr: D-dimères
      reply:
        en: "D-dimer: **910 µg/L ↑** (normal < 760 at her age)"
        fr: "D-dimères : **910 µg/L ↑** (normale < 760 à son âge)"
      cost: 1
      explanation:
        en: Congestion explains everything. Heart failure and atrial fibrillation raise the D-dimer, so the result only misleads.
        fr: "La congestion explique tout. L’insuffisance cardiaque et la fibrillation atriale élèvent les D-dimères : le résultat ne fait qu’égarer."
    - id: troponin
      label:
        en: High-sensitivity troponin
        fr: Troponine ultrasensible
      reply:
        en: |-
          Troponin T: **24 ng/L ↑** (normal < 14)
          Two hours later: **25 ng/L ↑**
        fr: |-
          Troponine T : **24 ng/L ↑** (normale < 14)
          Deux heures plus tard : **25 ng/L ↑**
      useful: true
      cost: 1
      explanation:
        en: A painless infarct can trigger this picture. A small, flat elevation reflects strain, not a coronary event.
        fr: Un infarctus indolore peut déclencher ce tableau. Une élévation faible et stable traduit une souffrance myocardique, pas un accident coronaire.
    - id: baseline-bloods
      label:
        en: Blood count, CRP, electrolytes and creatinine
        fr: NFS, CRP, ionogramme et créatinine
      reply:
        en: |-
          Haemoglobin: 13.1 g/dL (normal 12–16)
          White cells: 8.2 × 10⁹/L (normal 4–10)
          CRP: 4 mg/L (normal < 5)
          Sodium: 136 mmol/L (normal 135–145)
          Potassium: 4.3 mmol/L (normal 3.5–5.0)
          Creatinine: **98 µmol/L ↑** (normal 45–90)
        fr: |-
          Hémoglobine : 13,1 g/dL (normale 12–16)
          Leucocytes : 8,2 G/L (normale 4–10)
          CRP : 4 mg/L (normale < 5)
          Natrémie : 136 mmol/L (normale 135–145)
          Kaliémie : 4,3 mmol/L (normale 3,5–5,0)
          Créatinine : **98 µmol/L ↑** (normale 45–90)
      useful: true
      cost: 1
      explanation:
        en: They exclude anaemia and infection as triggers, and guide the doses of diuretic, digoxin and anticoagulant.
        fr: Ils écartent une anémie et une infection déclenchantes, et guident les doses de diurétique, de digoxine et d’anticoagulant.
    - id: urinary-antigens
      label:
        en: Legionella and pneumococcal urinary antigens
        fr: Antigénuries légionelle et pneumocoque
      reply:
        en: Both negative
        fr: Toutes deux négatives
      cost: 1
      explanation:
        en: They are for severe pneumonia, of which she has no sign.
        fr: Elles s’adressent aux pneumonies graves, dont elle n’a aucun signe.
    - id: sputum-culture
      label:
        en: Sputum culture
        fr: Examen cytobactériologique des crachats
      reply:
        en: Salivary sample, mixed oral flora
        fr: Prélèvement salivaire, flore oropharyngée
      cost: 1
      explanation:
        en: Her sputum is not purulent; a culture could only show colonisation.
        fr: Ses crachats ne sont pas purulents ; la culture ne pourrait montrer qu’une colonisation.
    - id: ecg
      label:
        en: 12-lead ECG
        fr: ECG 12 dérivations
      reply:
        en: |-
          **Irregularly irregular rhythm, about 128/min**
          **No P waves, fibrillating baseline**
          Narrow QRS, no ST change
        fr: |-
          **Rythme irrégulièrement irrégulier à 128/min environ**
          **Pas d’onde P, trémulation de la ligne de base**
          QRS fins, segment ST normal
      useful: true
      cost: 1
      explanation:
        en: It shows atrial fibrillation, absent a year ago, and no acute ischaemia.
        fr: Il montre une fibrillation atriale, absente il y a un an, et pas d’ischémie aiguë.
      image:
        file: ecg-atrial-fibrillation.png
        alt_text:
          en: "Simulated 12-lead ECG: irregular narrow complexes at about 128 per minute, with no P waves."
          fr: "ECG 12 dérivations simulé : QRS fins et irréguliers à 128 par minute environ, sans onde P."
    - id: blood-cultures
      label:
        en: Blood cultures
        fr: Hémocultures
      reply:
        en: No growth so far
        fr: Stériles à ce stade
      cost: 1
      explanation:
        en: She has no fever, rigors or murmur.
        fr: Elle n’a ni fièvre, ni frissons, ni souffle.
    - id: spirometry
      label:
        en: Spirometry
        fr: Spirométrie
      reply:
        en: "Uninterpretable: she cannot sustain a forced breath"
        fr: "Ininterprétable : elle ne peut pas tenir une expiration forcée"
      cost: 2
      explanation:
        en: Spirometry is for stable patients. Congestion itself narrows the airways and would distort the result.
        fr: La spirométrie se fait à l’état stable. La congestion crée elle-même une obstruction et fausserait le résultat.
      event: too-much-oxygen
      priority: 1
    - id: blood-gas
      label:
        en: Arterial blood gas
        fr: Gaz du sang artériel
      reply:
        en: |-
          On air, pH: 7.43 (normal 7.35–7.45)
          PaO₂: **53 mmHg ↓**, or 7.1 kPa (normal > 75 mmHg)
          PaCO₂: 39 mmHg, or 5.2 kPa (normal 35–45 mmHg)
          Bicarbonate: 25 mmol/L (normal 22–26)
          Lactate: 1.6 mmol/L (normal < 2)
        fr: |-
          En air ambiant, pH : 7,43 (normale 7,35–7,45)
          PaO₂ : **53 mmHg ↓** (normale > 75)
          PaCO₂ : 39 mmHg (normale 35–45)
          Bicarbonates : 25 mmol/L (normale 22–26)
          Lactates : 1,6 mmol/L (normale < 2)
      useful: true
      cost: 1
      explanation:
        en: With COPD and a saturation of 87%, you must know her PaCO₂ and pH. She has no acidosis yet.
        fr: Avec une BPCO et une saturation à 87 %, il faut connaître la PaCO₂ et le pH. Elle n’est pas en acidose à ce stade.
    - id: tsh
      label:
        en: TSH
        fr: TSH
      reply:
        en: "TSH: 1.8 mU/L (normal 0.4–4.0)"
        fr: "TSH : 1,8 mUI/L (normale 0,4–4,0)"
      useful: true
      cost: 1
      explanation:
        en: At her age, new atrial fibrillation may be the only sign of hyperthyroidism.
        fr: À son âge, une fibrillation atriale récente peut être le seul signe d’une hyperthyroïdie.
    - id: echo
      label:
        en: Heart and lung ultrasound
        fr: Échographie cardiaque et pulmonaire
      reply:
        en: |-
          Ejection fraction: **35% ↓** (normal ≥ 50), global hypokinesia
          **Dilated left atrium, high filling pressures**
          **Diffuse B-lines in both lungs**
          No severe valve disease, effusion or right ventricular dilatation
        fr: |-
          FEVG : **35 % ↓** (normale ≥ 50), hypokinésie globale
          **Oreillette gauche dilatée, pressions de remplissage élevées**
          **Lignes B diffuses et bilatérales**
          Ni valvulopathie sévère, ni épanchement péricardique, ni dilatation du ventricule droit
      useful: true
      cost: 2
      explanation:
        en: It confirms congestion. Her low ejection fraction also rules out verapamil, diltiazem and flecainide.
        fr: Elle confirme la congestion. La FEVG abaissée contre-indique en outre vérapamil, diltiazem et flécaïnide.
diagnosis:
  options:
    - id: asthma
      label:
        en: Acute asthma
        fr: Crise d’asthme
      synonyms:
        en: [asthma attack, bronchospasm]
        fr: [exacerbation d’asthme, bronchospasme]
      plausibility: low
      rationale:
        en: Asthma rarely begins at 76, and causes neither crackles nor oedema.
        fr: Un asthme débute rarement à 76 ans, et ne donne ni crépitants ni œdèmes.
    - id: heart-failure
      label:
        en: Acute heart failure
        fr: Insuffisance cardiaque aiguë
      synonyms:
        en: [pulmonary oedema, pulmonary edema, left ventricular failure, AHF]
        fr: [OAP, œdème aigu du poumon, décompensation cardiaque]
      correct: true
      plausibility: high
      must_not_miss: true
      rationale:
        en: Left- and right-sided congestion, a very high NT-proBNP and a weak ventricle establish it. Rapid atrial fibrillation, ibuprofen and salt are the triggers.
        fr: La congestion gauche et droite, le NT-proBNP très élevé et la dysfonction ventriculaire l’affirment. Fibrillation atriale rapide, ibuprofène et excès de sel l’ont déclenchée.
      evidence:
        - option: orthopnea
          direction: for
          text:
            en: New orthopnoea
            fr: Orthopnée récente
        - option: weight-change
          direction: for
          text:
            en: Four kilos gained in ten days
            fr: Prise de quatre kilos en dix jours
        - option: medications
          direction: for
          text:
            en: Ten days of ibuprofen
            fr: Dix jours d’ibuprofène
        - option: neck-veins
          direction: for
          text:
            en: Distended neck veins
            fr: Turgescence jugulaire
        - option: lungs
          direction: for
          text:
            en: Crackles on both sides
            fr: Crépitants bilatéraux
        - option: natriuretic-peptide
          direction: for
          text:
            en: NT-proBNP of 6,840 ng/L
            fr: NT-proBNP à 6 840 ng/L
        - option: chest-x-ray
          direction: for
          text:
            en: Large heart and pulmonary oedema
            fr: Cardiomégalie et œdème pulmonaire
        - option: echo
          direction: for
          text:
            en: Ejection fraction of 35%, B-lines
            fr: FEVG à 35 %, lignes B
    - id: ards
      label:
        en: Acute respiratory distress syndrome
        fr: Syndrome de détresse respiratoire aiguë
      synonyms:
        en: [ARDS, non-cardiogenic oedema]
        fr: [SDRA, œdème lésionnel]
      plausibility: low
      rationale:
        en: It needs an insult such as sepsis or aspiration, and oedema that the heart does not explain.
        fr: Il suppose une agression, sepsis ou inhalation par exemple, et un œdème que le cœur n’explique pas.
    - id: acute-bronchitis
      label:
        en: Acute viral bronchitis
        fr: Bronchite aiguë virale
      synonyms:
        en: [chest cold]
        fr: [trachéobronchite]
      plausibility: low
      rationale:
        en: She has had no cold or fever, and bronchitis does not cause fluid overload.
        fr: Elle n’a eu ni rhume ni fièvre, et une bronchite ne donne pas de surcharge.
    - id: tamponade
      label:
        en: Cardiac tamponade
        fr: Tamponnade
      synonyms:
        en: [compressive pericardial effusion]
        fr: [épanchement péricardique compressif]
      plausibility: low
      rationale:
        en: "Her pressure is high and her lungs are wet: the opposite of tamponade."
        fr: "Sa pression est haute et ses poumons sont inondés : l’inverse d’une tamponnade."
    - id: cor-pulmonale
      label:
        en: Chronic cor pulmonale
        fr: Cœur pulmonaire chronique
      synonyms:
        en: [pulmonary hypertension, pulmonary heart disease]
        fr: [CPC, hypertension pulmonaire]
      plausibility: medium
      rationale:
        en: It would explain her neck veins and ankles, but it complicates severe, hypoxaemic COPD and leaves the lungs dry.
        fr: Il expliquerait les jugulaires et les œdèmes, mais il complique les BPCO sévères et hypoxémiques et laisse les poumons secs.
      evidence:
        - option: neck-veins
          direction: for
          text:
            en: Right-sided congestion
            fr: Signes droits
        - option: echo
          direction: against
          text:
            en: The left ventricle is the one failing
            fr: C’est le ventricule gauche qui défaille
    - id: pneumonia
      label:
        en: Community-acquired pneumonia
        fr: Pneumonie aiguë communautaire
      synonyms:
        en: [CAP, chest infection]
        fr: [PAC, pneumopathie, infection pulmonaire]
      plausibility: high
      rationale:
        en: It may come without fever at her age, but her crackles are symmetrical and her CRP is normal.
        fr: Elle peut être apyrétique à son âge, mais les crépitants sont symétriques et la CRP normale.
      evidence:
        - option: lungs
          direction: for
          text:
            en: Crackles with hypoxaemia
            fr: Crépitants et hypoxémie
        - option: baseline-bloods
          direction: against
          text:
            en: Normal CRP and white cells
            fr: CRP et leucocytes normaux
        - option: chest-x-ray
          direction: against
          text:
            en: No focal consolidation
            fr: Pas de foyer
    - id: copd-exacerbation
      label:
        en: COPD exacerbation
        fr: Exacerbation de BPCO
      synonyms:
        en: [AECOPD, chronic bronchitis, emphysema]
        fr: [EABPCO, décompensation de BPCO, bronchite chronique]
      plausibility: high
      rationale:
        en: Her history and wheeze make it the obvious guess, and she offers it herself. It explains neither the weight gain nor the pulmonary oedema.
        fr: Le terrain et les sibilants en font l’hypothèse évidente, et elle la suggère elle-même. Elle n’explique ni la prise de poids ni l’œdème pulmonaire.
      evidence:
        - option: respiratory-history
          direction: for
          text:
            en: Known COPD
            fr: BPCO connue
        - option: wheeze
          direction: for
          text:
            en: Wheeze
            fr: Sibilants
        - option: sputum
          direction: against
          text:
            en: Sputum unchanged
            fr: Expectoration inchangée
        - option: treatment-tried
          direction: against
          text:
            en: No response to salbutamol
            fr: Salbutamol inefficace
        - option: chest-x-ray
          direction: against
          text:
            en: Oedema on the X-ray
            fr: Œdème à la radiographie
    - id: lung-cancer
      label:
        en: Lung cancer
        fr: Cancer bronchique
      synonyms:
        en: [bronchial carcinoma, lung tumour]
        fr: [cancer du poumon, tumeur pulmonaire]
      plausibility: low
      rationale:
        en: Her smoking puts her at risk, but it evolves over months, with weight loss.
        fr: Son tabagisme l’y expose, mais il évolue sur des mois, avec un amaigrissement.
    - id: nephrotic-syndrome
      label:
        en: Nephrotic syndrome
        fr: Syndrome néphrotique
      synonyms:
        en: [nephrosis]
        fr: [néphrose]
      plausibility: low
      rationale:
        en: It causes oedema and weight gain, but usually with flat neck veins and no pulmonary oedema.
        fr: Il donne œdèmes et prise de poids, mais en général sans turgescence jugulaire ni œdème pulmonaire.
    - id: nste-acs
      label:
        en: Non-ST-elevation acute coronary syndrome
        fr: Syndrome coronarien aigu sans sus-décalage du ST
      synonyms:
        en: [NSTEMI, ACS, unstable angina]
        fr: [SCA non ST+, NSTEMI, angor instable]
      plausibility: high
      must_not_miss: true
      rationale:
        en: Dyspnoea can be the only symptom of an infarct in an older woman. Her troponin is barely raised and does not move.
        fr: La dyspnée peut être le seul symptôme d’un infarctus chez la femme âgée. Sa troponine est à peine élevée et ne bouge pas.
      evidence:
        - option: smoking
          direction: for
          text:
            en: Forty pack-years
            fr: Quarante paquets-années
        - option: ecg
          direction: against
          text:
            en: No ST change
            fr: Segment ST normal
        - option: troponin
          direction: against
          text:
            en: No rise or fall
            fr: Pas de cinétique
    - id: pleural-effusion
      label:
        en: Pleural effusion
        fr: Épanchement pleural
      synonyms:
        en: [pleurisy]
        fr: [pleurésie]
      plausibility: medium
      rationale:
        en: She has two small effusions, but they are a result of congestion and too small to cause this.
        fr: Elle a deux petits épanchements, mais ils sont la conséquence de la congestion et trop minimes pour expliquer le tableau.
      evidence:
        - option: lungs
          direction: for
          text:
            en: Dull bases
            fr: Submatité des bases
        - option: chest-x-ray
          direction: against
          text:
            en: Small and bilateral
            fr: Minimes et bilatéraux
    - id: pulmonary-embolism
      label:
        en: Pulmonary embolism
        fr: Embolie pulmonaire
      synonyms:
        en: [PE, lung clot, venous thromboembolism]
        fr: [EP, maladie thromboembolique veineuse]
      plausibility: high
      must_not_miss: true
      rationale:
        en: Consider it in any COPD patient who worsens without infection, especially with new atrial fibrillation. It does not flood both lungs.
        fr: À évoquer chez tout patient BPCO qui s’aggrave sans infection, surtout avec une fibrillation atriale récente. Elle n’inonde pas les deux poumons.
      evidence:
        - option: ecg
          direction: for
          text:
            en: New atrial fibrillation with hypoxaemia
            fr: Fibrillation atriale récente et hypoxémie
        - option: legs
          direction: against
          text:
            en: Symmetrical, painless oedema
            fr: Œdèmes symétriques et indolores
        - option: chest-x-ray
          direction: against
          text:
            en: Oedema explains the hypoxaemia
            fr: L’œdème explique l’hypoxémie
    - id: pulmonary-fibrosis
      label:
        en: Pulmonary fibrosis
        fr: Fibrose pulmonaire
      synonyms:
        en: [interstitial lung disease, ILD, IPF]
        fr: [pneumopathie interstitielle diffuse, PID, FPI]
      plausibility: low
      rationale:
        en: It gives basal crackles, but over months or years and without orthopnoea.
        fr: Elle donne des crépitants des bases, mais sur des mois ou des années et sans orthopnée.
    - id: anaemia
      label:
        en: Severe anaemia
        fr: Anémie sévère
      synonyms:
        en: [anemia, low haemoglobin]
        fr: [déglobulisation]
      plausibility: low
      rationale:
        en: It is worth checking after ibuprofen, but anaemia does not lower the saturation and her haemoglobin is normal.
        fr: Elle mérite d’être cherchée sous ibuprofène, mais ne fait pas désaturer, et l’hémoglobine est normale.
    - id: pneumothorax
      label:
        en: Spontaneous pneumothorax
        fr: Pneumothorax spontané
      synonyms:
        en: [collapsed lung, PTX]
        fr: [PNO, décollement pleural]
      plausibility: medium
      rationale:
        en: Emphysema predisposes to it, but it is sudden and one-sided.
        fr: L’emphysème y prédispose, mais il est brutal et unilatéral.
      evidence:
        - option: respiratory-history
          direction: for
          text:
            en: Underlying COPD
            fr: BPCO sous-jacente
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
management:
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      harmful: true
      explanation:
        en: She needs oxygen and intravenous treatment, and she lives alone.
        fr: Elle a besoin d’oxygène et d’un traitement intraveineux, et elle vit seule.
      event: flooded-lungs
      priority: 2
    - disposition: ward
      label:
        en: Admit to a monitored ward bed
        fr: Hospitalisation en médecine sous télémétrie
      useful: true
      explanation:
        en: This is appropriate if she responds quickly to oxygen and the diuretic, with no acidosis or shock.
        fr: Cette orientation convient si elle répond vite à l’oxygène et au diurétique, sans acidose ni choc.
    - disposition: icu
      label:
        en: Admit to intensive care
        fr: Admission en soins intensifs
      useful: true
      explanation:
        en: A saturation of 87% with rapid atrial fibrillation justifies a cardiac intensive care bed, where ventilation is at hand.
        fr: Une saturation à 87 % avec fibrillation atriale rapide justifie l’USIC, où la ventilation non invasive est disponible.
    - disposition: referral
      label:
        en: Outpatient specialist referral
        fr: Consultation spécialisée en externe
      harmful: true
      explanation:
        en: She will need a cardiologist’s follow-up, but pulmonary oedema cannot wait for an appointment.
        fr: Elle aura besoin d’un suivi cardiologique, mais un œdème pulmonaire n’attend pas un rendez-vous.
      event: flooded-lungs
      priority: 2
    - disposition: operating_room
      label:
        en: Transfer to the operating theatre
        fr: Transfert au bloc opératoire
      explanation:
        en: She has no acute valve lesion or other surgical cause.
        fr: Elle n’a ni valvulopathie aiguë ni autre cause chirurgicale.
  options:
    - id: saline
      label:
        en: One litre of saline over an hour
        fr: Un litre de NaCl 0,9 % en une heure
      harmful: true
      explanation:
        en: Her tachycardia and creatinine reflect congestion, not dehydration. The fluid goes to her lungs.
        fr: Sa tachycardie et sa créatinine traduisent la congestion, pas une déshydratation. Ce litre finira dans ses poumons.
      event: flooded-lungs
      priority: 1
    - id: cardioversion
      label:
        en: Immediate electrical cardioversion
        fr: Cardioversion électrique immédiate
      harmful: true
      explanation:
        en: She is not in shock, and after a week without anticoagulation it could dislodge an atrial clot.
        fr: Elle n’est pas en choc, et après une semaine sans anticoagulant le choc électrique peut mobiliser un thrombus atrial.
    - id: verapamil
      label:
        en: Verapamil if the rate stays high
        fr: Vérapamil si la fréquence reste élevée
      harmful: true
      explanation:
        en: It is tempting in COPD, but with an ejection fraction of 35% its negative inotropic effect can cause shock.
        fr: Il est tentant en cas de BPCO, mais avec une FEVG à 35 % son effet inotrope négatif expose au choc.
      event: low-output
      priority: 3
    - id: anticoagulation
      label:
        en: Treatment-dose anticoagulation
        fr: Anticoagulation à dose curative
      useful: true
      explanation:
        en: "Her CHA₂DS₂-VA score is 4: heart failure, hypertension and two points for age."
        fr: "Son score CHA₂DS₂-VA est de 4 : insuffisance cardiaque, HTA et deux points pour l’âge."
    - id: digoxin
      label:
        en: Digoxin if the rate stays high
        fr: Digoxine si la fréquence reste élevée
      useful: true
      explanation:
        en: It slows the ventricle without weakening it. Her potassium is normal; adjust the dose to her age and kidneys.
        fr: Elle ralentit le ventricule sans le déprimer. La kaliémie est normale ; la dose s’adapte à l’âge et à la fonction rénale.
    - id: furosemide
      label:
        en: Intravenous furosemide 40 mg
        fr: Furosémide 40 mg intraveineux
      useful: true
      explanation:
        en: She is carrying about four litres too much. Check her urine output within two hours and double the dose if it is poor.
        fr: Elle a environ quatre litres de trop. On contrôle la diurèse dans les deux heures, et l’on double la dose si elle est insuffisante.
    - id: salbutamol
      label:
        en: Repeated salbutamol nebulisers
        fr: Aérosols répétés de salbutamol
      explanation:
        en: Twelve puffs have done nothing. More would only speed up her atrial fibrillation.
        fr: Douze bouffées n’ont rien fait. En rajouter ne ferait qu’accélérer la fibrillation atriale.
    - id: stop-ibuprofen
      label:
        en: Paracetamol as her only painkiller
        fr: Paracétamol comme seul antalgique
      useful: true
      explanation:
        en: "Ibuprofen must stop: it retains salt, opposes the diuretic and would add to the bleeding risk of anticoagulation."
        fr: "L’ibuprofène doit être arrêté : il retient le sel, s’oppose au diurétique et majorerait le risque hémorragique de l’anticoagulant."
    - id: oxygen
      label:
        en: Sit upright, with titrated oxygen
        fr: Position assise et oxygène titré
      useful: true
      explanation:
        en: She is hypoxaemic. With COPD, aim for 88–92% at first, and move to non-invasive ventilation if she tires.
        fr: Elle est hypoxémique. Du fait de la BPCO, on vise d’abord 88 à 92 %, avec recours à la ventilation non invasive si elle s’épuise.
    - id: nitrate
      label:
        en: Intravenous nitrate
        fr: Dérivé nitré intraveineux
      useful: true
      explanation:
        en: At 168 mmHg she has room for a vasodilator, which unloads the ventricle and eases dyspnoea quickly.
        fr: Avec une PAS à 168 mmHg, elle peut recevoir un vasodilatateur, qui décharge le ventricule et soulage vite la dyspnée.
    - id: antibiotics
      label:
        en: Amoxicillin–clavulanate
        fr: Amoxicilline–acide clavulanique
      explanation:
        en: She has no fever, purulent sputum or consolidation.
        fr: Elle n’a ni fièvre, ni crachats purulents, ni foyer.
    - id: prednisone
      label:
        en: Prednisone for five days
        fr: Prednisone pendant cinq jours
      explanation:
        en: This is not a COPD exacerbation, and corticosteroids retain salt and water.
        fr: Ce n’est pas une exacerbation de BPCO, et les corticoïdes aggravent la rétention hydrosodée.
events:
  - id: flat-on-the-trolley
    time_label:
      en: During the examination
      fr: Pendant l’examen
    title:
      en: She is suffocating
      fr: Elle suffoque
    prompt:
      en: Flat on the trolley, she turns blue, panics and claws at the rails. What do you do?
      fr: À plat sur le brancard, elle se cyanose, panique et s’agrippe aux barrières. Que faites-vous ?
    vital_signs:
      heart_rate: 142
      systolic_pressure: 184
      diastolic_pressure: 102
      respiratory_rate: 36
      oxygen_saturation: 79
      temperature: 36.8
    options:
      - id: sit-her-up
        label:
          en: Sit her up, legs down, with oxygen
          fr: L’asseoir jambes pendantes, sous oxygène
        reply:
          en: Within minutes her saturation is 91% and she can speak again.
          fr: En quelques minutes, la saturation remonte à 91 % et elle peut de nouveau parler.
        useful: true
        explanation:
          en: Sitting reduces venous return and frees the diaphragm. It works faster than any drug.
          fr: La position assise diminue le retour veineux et libère le diaphragme. Elle agit plus vite que tout médicament.
      - id: sedation
        label:
          en: Give midazolam to calm her
          fr: Lui injecter du midazolam pour la calmer
        reply:
          en: Her breathing slows dangerously. She recovers after flumazenil, sitting up with oxygen.
          fr: Sa respiration ralentit dangereusement. Elle récupère après flumazénil, assise et sous oxygène.
        harmful: true
        points: -5
        explanation:
          en: Her panic is hypoxia. Sedating a patient with COPD invites respiratory arrest.
          fr: Sa panique est hypoxique. Sédater une patiente BPCO expose à l’arrêt respiratoire.
      - id: raise-legs
        label:
          en: Keep her flat and raise both her legs
          fr: La laisser à plat et lui surélever les jambes
        reply:
          en: She gets worse, until the nurse sits her up and gives oxygen.
          fr: Elle s’aggrave, jusqu’à ce que l’infirmier l’assoie et la mette sous oxygène.
        harmful: true
        points: -4
        explanation:
          en: That position is for hypotension. Here it sends yet more blood to the chest.
          fr: Cette position est celle de l’hypotension. Ici, elle envoie encore plus de sang vers le thorax.
  - id: too-much-oxygen
    time_label:
      en: An hour later
      fr: Une heure plus tard
    title:
      en: She comes back drowsy
      fr: Elle revient somnolente
    prompt:
      en: She was put on 15 L/min of oxygen for the trip to her test. She opens her eyes to voice and has asterixis. Her pH is now 7.26 and her PaCO₂ 64 mmHg (8.5 kPa). What do you do?
      fr: Elle a été mise sous 15 L/min d’oxygène pour aller à son examen. Elle ouvre les yeux à l’appel et a un astérixis. Le pH est à 7,26 et la PaCO₂ à 64 mmHg. Que faites-vous ?
    vital_signs:
      heart_rate: 124
      systolic_pressure: 162
      diastolic_pressure: 90
      respiratory_rate: 16
      oxygen_saturation: 100
      temperature: 36.8
    options:
      - id: stop-oxygen
        label:
          en: Take her off oxygen altogether until she wakes up
          fr: Arrêter tout oxygène jusqu’à ce qu’elle se réveille
        reply:
          en: Her saturation plunges to 72%. She recovers with titrated oxygen and non-invasive ventilation.
          fr: La saturation plonge à 72 %. Elle récupère sous oxygène titré et ventilation non invasive.
        harmful: true
        points: -4
        explanation:
          en: Abrupt withdrawal causes rebound hypoxaemia, which kills faster than hypercapnia.
          fr: L’arrêt brutal provoque une hypoxémie de rebond, qui tue plus vite que l’hypercapnie.
      - id: let-her-sleep
        label:
          en: Let her rest and reassess in an hour
          fr: La laisser se reposer et la revoir dans une heure
        reply:
          en: She becomes hard to wake. The intensivist starts ventilation just in time, and she recovers.
          fr: Elle devient difficile à réveiller. Le réanimateur la ventile juste à temps, et elle récupère.
        harmful: true
        points: -5
        explanation:
          en: This is carbon dioxide narcosis, not sleep. A saturation of 100% is the warning.
          fr: Ce n’est pas du sommeil, c’est une encéphalopathie hypercapnique. La saturation à 100 % doit alerter.
      - id: titrate-and-ventilate
        label:
          en: Lower the oxygen and start non-invasive ventilation
          fr: Baisser l’oxygène et débuter une ventilation non invasive
        reply:
          en: An hour later she is awake, with a pH of 7.36.
          fr: Une heure plus tard, elle est réveillée et le pH est à 7,36.
        useful: true
        explanation:
          en: Hypercapnic acidosis calls for non-invasive ventilation, with oxygen titrated to 88–92%.
          fr: Une acidose hypercapnique impose la ventilation non invasive, avec un oxygène titré pour 88 à 92 %.
  - id: flooded-lungs
    time_label:
      en: Two hours later
      fr: Deux heures plus tard
    title:
      en: She is fighting for breath
      fr: Elle est en détresse respiratoire
    prompt:
      en: She is rushed to the resuscitation room, coughing pink froth, with crackles up to both apices. She is conscious but stays hypoxaemic on a mask. What do you do?
      fr: Elle est conduite en urgence au déchocage, avec une expectoration mousseuse rosée et des crépitants jusqu’aux sommets. Elle est consciente mais reste hypoxémique au masque. Que faites-vous ?
    vital_signs:
      heart_rate: 146
      systolic_pressure: 192
      diastolic_pressure: 108
      respiratory_rate: 38
      oxygen_saturation: 82
      temperature: 36.8
    options:
      - id: morphine
        label:
          en: Give intravenous morphine for her distress
          fr: Injecter de la morphine pour la soulager
        reply:
          en: She becomes drowsy and hypercapnic, and has to be intubated.
          fr: Elle devient somnolente et hypercapnique, et doit être intubée.
        harmful: true
        points: -3
        explanation:
          en: Morphine does not treat the oedema and depresses breathing, all the more in COPD.
          fr: La morphine ne traite pas l’œdème et déprime la ventilation, d’autant plus en cas de BPCO.
      - id: ventilation-and-nitrate
        label:
          en: Non-invasive ventilation, nitrate and furosemide
          fr: Ventilation non invasive, dérivé nitré et furosémide
        reply:
          en: Within thirty minutes her breathing eases. She is admitted to intensive care.
          fr: En trente minutes, la détresse régresse. Elle est admise en soins intensifs.
        useful: true
        explanation:
          en: Positive pressure reopens the alveoli and, with the nitrate, unloads the left ventricle.
          fr: La pression positive rouvre les alvéoles et, avec le dérivé nitré, décharge le ventricule gauche.
      - id: intravenous-beta-blocker
        label:
          en: Slow her heart with an intravenous beta-blocker
          fr: Ralentir le cœur par un bêtabloquant intraveineux
        reply:
          en: Her pressure collapses. She needs intubation and an inotrope.
          fr: La pression s’effondre. Il faut l’intuber et débuter un inotrope.
        harmful: true
        points: -5
        explanation:
          en: A weak, flooded ventricle depends on its sympathetic drive.
          fr: Un ventricule défaillant en plein œdème dépend de son tonus sympathique.
  - id: low-output
    time_label:
      en: Soon after the verapamil
      fr: Peu après le vérapamil
    title:
      en: Slower, but much worse
      fr: Le cœur ralentit, elle s’aggrave
    prompt:
      en: She is cold, mottled and confused, and her crackles have spread. Lactate is 4.6 mmol/L. What do you do?
      fr: Elle est froide, marbrée, confuse, et les crépitants s’étendent. Les lactates sont à 4,6 mmol/L. Que faites-vous ?
    vital_signs:
      heart_rate: 74
      systolic_pressure: 76
      diastolic_pressure: 48
      respiratory_rate: 32
      oxygen_saturation: 85
      temperature: 36.5
    options:
      - id: shock-fluids
        label:
          en: Infuse two litres of saline as fast as possible
          fr: Passer deux litres de NaCl 0,9 % en débit libre
        reply:
          en: Her lungs flood and she has to be intubated.
          fr: L’œdème pulmonaire s’aggrave et il faut l’intuber.
        harmful: true
        points: -4
        explanation:
          en: The pump is failing; she already has too much volume.
          fr: C’est la pompe qui défaille ; elle est déjà en surcharge.
      - id: shock-cardioversion
        label:
          en: Deliver a synchronised shock
          fr: Délivrer un choc synchronisé
        reply:
          en: Her pressure stays low until the intensivist gives calcium and an inotrope.
          fr: La pression reste basse jusqu’à ce que le réanimateur injecte du calcium et un inotrope.
        points: -3
        explanation:
          en: At 74 beats a minute, the rhythm is not the cause of her shock.
          fr: À 74 battements par minute, le rythme n’est pas la cause du choc.
      - id: calcium-and-support
        label:
          en: Give calcium and call intensive care
          fr: Injecter du calcium et appeler le réanimateur
        reply:
          en: With calcium and vasoactive support, her circulation recovers over a few hours.
          fr: Sous calcium et catécholamines, l’hémodynamique se rétablit en quelques heures.
        useful: true
        explanation:
          en: "This is drug-induced cardiogenic shock: stop the verapamil, counter it with calcium and support the circulation."
          fr: "C’est un choc cardiogénique iatrogène : on arrête le vérapamil, on l’antagonise par le calcium et l’on soutient la circulation."
