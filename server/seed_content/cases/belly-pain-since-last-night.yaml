specialty: digestive
difficulty: 1
title:
  en: Belly pain since last night
  fr: Mal au ventre depuis hier soir
summary:
  en: A student has had abdominal pain since yesterday evening and has vomited once. He blames a takeaway.
  fr: Un étudiant a mal au ventre depuis hier soir et a vomi une fois. Il met en cause un repas à emporter.
patient_summary:
  en: Man, 22
  fr: Homme, 22 ans
setting:
  en: Emergency department
  fr: Urgences
age_group: adult
vital_signs:
  heart_rate: 96
  systolic_pressure: 126
  diastolic_pressure: 74
  respiratory_rate: 16
  oxygen_saturation: 99
  temperature: 38.1
expert_summary:
  en: A healthy 22-year-old man has 16 hours of abdominal pain that moved from the navel to the right iliac fossa, followed by anorexia, one vomit and a low fever. Localised guarding shows that the parietal peritoneum is inflamed, which gastroenteritis does not do. Normal testes, hernial orifices, urine and glucose remove the dangerous mimics, and in a slim young adult ultrasound confirms appendicitis without radiation. It is not yet perforated, but the appendicolith makes antibiotics alone a poor choice. Relieve his pain, keep him fasting and arrange laparoscopic appendicectomy within 24 hours.
  fr: Un homme de 22 ans sans antécédent a depuis 16 heures une douleur périombilicale ayant migré en fosse iliaque droite, suivie d’une anorexie, d’un vomissement et d’une fièvre modérée. La défense localisée traduit une irritation du péritoine pariétal, absente dans une gastro-entérite. La normalité des testicules, des orifices herniaires, de la bandelette et de la glycémie écarte les pièges, et chez cet adulte jeune et mince l’échographie confirme l’appendicite sans irradier. Elle n’est pas perforée, mais le stercolithe rend l’antibiothérapie seule peu fiable. Il faut le soulager, le laisser à jeun et organiser une appendicectomie par cœlioscopie dans les 24 heures.
related_sheets:
  - acute-appendicitis
similar_cases:
  - belly-pain-and-vomiting
  - pelvic-pain-this-morning
history:
  prompt:
    en: My belly’s been hurting since last night and it won’t go away. I reckon it’s the kebab I had yesterday.
    fr: J’ai mal au ventre depuis hier soir et ça ne passe pas. À mon avis, c’est le kebab d’hier.
  default_topics:
    - greeting
    - additional_concerns
    - trauma
    - prior_workup
    - chills
    - sweats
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
    - syncope
    - leg_swelling
    - leg_pain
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
    - hematemesis
    - blood_in_stool
    - dysphagia
    - heartburn
    - bloating
    - jaundice
    - hematuria
    - incontinence
    - back_pain
    - joint_symptoms
    - muscle_aches
    - screening_history
    - mood
    - anhedonia
    - suicidal_ideation
    - self_harm_history
    - psychotic_symptoms
    - manic_symptoms
    - psychiatric_history
    - abuse_safety
    - past_medical_history
    - hospitalizations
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
    - smoking
    - recreational_drugs
    - travel
    - environmental_exposure
  options:
    - id: patient-name
      topic: patient_name
      reply:
        en: Hugo Lefèvre.
        fr: Hugo Lefèvre.
    - id: patient-age
      topic: patient_age
      reply:
        en: I’m 22.
        fr: J’ai 22 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      reply:
        en: Not great. It’s bearable as long as I don’t move.
        fr: Pas terrible. C’est supportable tant que je ne bouge pas.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: I got a stomach ache yesterday evening. I thought I’d sleep it off, but this morning it’s worse.
        fr: J’ai commencé à avoir mal au ventre hier soir. Je pensais que ça passerait en dormant, mais ce matin c’est pire.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: Food poisoning, I suppose. I’ve got an exam in three days, so I hope it’s nothing.
        fr: Une intoxication, j’imagine. J’ai un partiel dans trois jours, alors j’espère que ce n’est rien.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: It began at about seven yesterday evening, so sixteen hours ago. I was fine before that.
        fr: Ça a commencé hier vers dix-neuf heures, donc il y a seize heures. Avant, j’allais très bien.
      key: true
      explanation:
        en: A first pain that has lasted for hours without easing needs a surgical opinion. Weeks of symptoms would have suggested Crohn’s disease.
        fr: Une douleur inaugurale qui dure depuis des heures sans céder demande un avis chirurgical. Des semaines d’évolution auraient évoqué une maladie de Crohn.
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It came on slowly, just a vague ache at first.
        fr: C’est venu doucement, juste une gêne vague au départ.
    - id: onset-context
      topic: onset_context
      reply:
        en: I was at my desk revising, nothing special.
        fr: J’étais à mon bureau en train de réviser, rien de spécial.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: It’s been getting steadily worse, and it’s sharper than last night.
        fr: Ça empire régulièrement, et c’est plus vif qu’hier soir.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: It’s there all the time now. It doesn’t come in waves.
        fr: Maintenant c’est en continu. Ça ne vient pas par vagues.
    - id: previous-episodes
      topic: previous_episodes
      reply:
        en: I’ve never had a pain like this. My stomach never gives me trouble.
        fr: Je n’ai jamais eu une douleur pareille. Je n’ai jamais de problème de ventre.
    - id: pain-presence
      topic: pain_presence
      reply:
        en: It’s only my belly that hurts.
        fr: Je n’ai mal qu’au ventre.
    - id: abdominal-pain
      topic: abdominal_pain
      reply:
        en: My belly really hurts, mostly low down.
        fr: J’ai vraiment mal au ventre, surtout en bas.
    - id: pain-location
      topic: pain_location
      reply:
        en: Here, low down on the right. I can put one finger on it.
        fr: Là, en bas à droite. Je peux montrer l’endroit avec un doigt.
      key: true
      explanation:
        en: Pain that he can point to with one finger comes from the parietal peritoneum, and tells you which organ lies beneath.
        fr: Une douleur désignée d’un doigt vient du péritoine pariétal et indique l’organe sous-jacent.
    - id: pain-radiation
      topic: pain_radiation
      keywords:
        en:
          - migrate
          - always been in the same place
        fr:
          - migré
          - déplacée
          - changé de place
          - toujours au même endroit
      reply:
        en: It started around my belly button, then moved down to the right during the night. It doesn’t go to my back or groin.
        fr: Au début c’était autour du nombril, puis c’est descendu à droite pendant la nuit. Ça ne va ni dans le dos ni dans l’aine.
      key: true
      explanation:
        en: 'Migration from the navel to the right iliac fossa is the most telling symptom of appendicitis: visceral pain has become parietal.'
        fr: 'La migration de l’ombilic vers la fosse iliaque droite est le symptôme le plus évocateur d’appendicite : la douleur viscérale est devenue pariétale.'
    - id: pain-character
      topic: pain_character
      reply:
        en: It was a dull ache at first. Now it’s sharp, like something digging in.
        fr: Au début c’était sourd. Maintenant c’est vif, comme une pointe qui s’enfonce.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: Six out of ten lying still, eight when I move.
        fr: Six sur dix sans bouger, huit quand je bouge.
    - id: aggravating-factors
      topic: aggravating_factors
      keywords:
        en:
          - speed bumps
          - car journey
        fr:
          - dos-d’âne
          - ralentisseurs
          - secousses en voiture
      reply:
        en: Walking, or if I have to cough. I felt every speed bump on the way here.
        fr: Marcher, ou tousser. J’ai senti tous les dos-d’âne en venant.
      key: true
      explanation:
        en: Pain with every jolt signals peritoneal irritation. Someone with renal colic cannot keep still.
        fr: Une douleur à chaque secousse traduit une irritation péritonéale. Dans une colique néphrétique, le patient ne tient pas en place.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: Lying still with my right knee bent helps a little.
        fr: Rester allongé sans bouger, le genou droit plié, ça aide un peu.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I took a paracetamol at midnight. It hardly did anything.
        fr: J’ai pris un paracétamol à minuit. Ça n’a presque rien fait.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: I feel a bit sick and a bit hot.
        fr: J’ai un peu mal au cœur et un peu chaud.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: I missed my lectures. I’m walking like an old man.
        fr: J’ai raté les cours. Je marche comme un petit vieux.
    - id: gait-balance
      topic: gait_balance
      reply:
        en: I can walk, but slowly and bent over because of the pain.
        fr: J’arrive à marcher, mais doucement et plié en deux à cause de la douleur.
    - id: fever
      topic: fever
      reply:
        en: I felt hot this morning, and the thermometer said 38.
        fr: J’avais chaud ce matin, et le thermomètre indiquait 38.
      key: true
      explanation:
        en: A low fever that follows the pain fits local inflammation. A high fever from the outset would suggest another cause.
        fr: Une fièvre modérée, apparue après la douleur, cadre avec une inflammation locale. Élevée d’emblée, elle orienterait vers une autre cause.
    - id: appetite
      topic: appetite
      reply:
        en: I’m not hungry at all, which really isn’t like me.
        fr: Je n’ai pas faim du tout, et ça ne me ressemble vraiment pas.
      key: true
      explanation:
        en: Anorexia is usual in appendicitis and counts in the Alvarado score. A hungry patient should make you think again.
        fr: L’anorexie est habituelle dans l’appendicite et compte dans le score d’Alvarado. Un appétit conservé doit faire douter.
    - id: nausea-vomiting
      topic: nausea_vomiting
      reply:
        en: I was sick once, at about two in the morning, well after the pain began. Just food. I still feel queasy.
        fr: J’ai vomi une fois, vers deux heures du matin, bien après le début de la douleur. Juste des aliments. J’ai encore la nausée.
      key: true
      explanation:
        en: Pain before vomiting suggests a surgical cause. In gastroenteritis, vomiting usually comes first and is repeated.
        fr: Une douleur qui précède les vomissements évoque une cause chirurgicale. Dans la gastro-entérite, ils sont en général inauguraux et répétés.
    - id: bowel-habit
      topic: bowel_habit
      reply:
        en: I went normally yesterday morning. No diarrhoea, and I’m still passing wind.
        fr: Je suis allé à la selle normalement hier matin. Pas de diarrhée, et j’ai toujours des gaz.
      key: true
      explanation:
        en: Without diarrhoea, his theory of food poisoning is weak. Passing wind argues against obstruction.
        fr: Sans diarrhée, son hypothèse d’intoxication alimentaire ne tient guère. La persistance des gaz plaide contre une occlusion.
    - id: recent-meals
      topic: recent_meals
      keywords:
        en:
          - kebab
        fr:
          - kebab
      reply:
        en: A kebab yesterday lunchtime and a few crackers in the evening. Since then just a sip of water, at seven this morning.
        fr: Un kebab hier midi et quelques biscottes le soir. Depuis, juste une gorgée d’eau, ce matin à sept heures.
    - id: sick-contacts
      topic: sick_contacts
      reply:
        en: My flatmate ate the same thing and he’s fine. Nobody around me is ill.
        fr: Mon coloc a mangé la même chose et il va très bien. Personne n’est malade autour de moi.
    - id: urinary-symptoms
      topic: urinary_symptoms
      reply:
        en: I’m peeing normally. It doesn’t burn, and I’m not going more often.
        fr: J’urine normalement. Ça ne brûle pas, et je n’y vais pas plus souvent.
    - id: genital-symptoms
      topic: genital_symptoms
      reply:
        en: Everything’s fine down there. My testicles don’t hurt, and there’s no discharge.
        fr: Tout va bien de ce côté-là. Je n’ai pas mal aux testicules, et pas d’écoulement.
    - id: thirst-fluid-intake
      topic: thirst_fluid_intake
      reply:
        en: I’m not especially thirsty. I’ve hardly drunk anything since last night.
        fr: Je n’ai pas spécialement soif. Je n’ai presque rien bu depuis hier soir.
    - id: weight-change
      topic: weight_change
      reply:
        en: My weight hasn’t changed in years.
        fr: Mon poids n’a pas bougé depuis des années.
    - id: weight-height
      topic: weight_height
      reply:
        en: I’m 1.80 m and 70 kg.
        fr: Je fais 1,80 m pour 70 kg.
    - id: fatigue
      topic: fatigue
      reply:
        en: I’m tired after the night I’ve had, that’s all.
        fr: Je suis fatigué à cause de ma nuit, c’est tout.
    - id: sleep
      topic: sleep
      reply:
        en: The pain woke me every time I turned over. I usually sleep like a log.
        fr: La douleur me réveillait dès que je me retournais. D’habitude, je dors comme un loir.
    - id: anxiety-stress
      topic: anxiety_stress
      reply:
        en: I’m a bit stressed about exams, no more than usual.
        fr: Un peu stressé par les partiels, pas plus que d’habitude.
    - id: past-surgical-history
      topic: past_surgical_history
      keywords:
        en:
          - appendix
          - appendicectomy
        fr:
          - appendice
          - appendicectomie
      reply:
        en: Just my wisdom teeth, under local anaesthetic. Nothing on my belly.
        fr: Juste les dents de sagesse, sous anesthésie locale. Rien au ventre.
    - id: alcohol
      topic: alcohol
      reply:
        en: A few beers on Saturdays. Nothing this week.
        fr: Quelques bières le samedi. Rien cette semaine.
    - id: diet
      topic: diet
      reply:
        en: 'Student food: lots of pasta, and takeaways.'
        fr: 'Un régime d’étudiant : beaucoup de pâtes, et des plats à emporter.'
    - id: sexual-history
      topic: sexual_history
      reply:
        en: I’ve been with my girlfriend for a year. We both got tested and it was all clear.
        fr: Je suis avec ma copine depuis un an. On a fait un dépistage tous les deux, tout était négatif.
    - id: contraception
      topic: contraception
      reply:
        en: We use condoms.
        fr: On utilise des préservatifs.
    - id: occupation
      topic: occupation
      reply:
        en: I’m a law student.
        fr: Je suis étudiant en droit.
    - id: living-situation
      topic: living_situation
      reply:
        en: I share a flat with a friend.
        fr: Je suis en colocation avec un ami.
    - id: family-status
      topic: family_status
      reply:
        en: I’ve got a girlfriend, and no children.
        fr: J’ai une copine, pas d’enfant.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: I play football twice a week.
        fr: Je fais du foot deux fois par semaine.
exam:
  options:
    - id: psoas-sign
      label:
        en: Psoas and obturator signs
        fr: Recherche d’un psoïtis et du signe de l’obturateur
      reply:
        en: |-
          **Pain on extending the right hip**
          No pain on internal rotation
        fr: |-
          **Douleur à l’extension de la hanche droite**
          Rotation interne indolore
      useful: true
      explanation:
        en: He keeps his knee bent because the inflamed organ lies against the psoas muscle.
        fr: Il garde le genou fléchi parce que l’organe inflammatoire est au contact du psoas.
    - id: hernial-orifices
      label:
        en: Hernial orifices
        fr: Orifices herniaires
      reply:
        en: No inguinal, femoral or umbilical hernia
        fr: Orifices inguinaux, fémoraux et ombilical libres
      useful: true
      explanation:
        en: Pain and vomiting can come from a strangulated hernia, which is missed unless the groins are uncovered.
        fr: Douleur et vomissements peuvent venir d’une hernie étranglée, que l’on manque si l’on ne découvre pas les aines.
    - id: renal-angles
      label:
        en: Renal angle percussion
        fr: Percussion des fosses lombaires
      reply:
        en: No tenderness on either side
        fr: Fosses lombaires indolores
      useful: true
      explanation:
        en: Right-sided pain with fever could be renal. A painless loin makes that less likely.
        fr: Une douleur droite fébrile pourrait être rénale. Une fosse lombaire indolore rend l’hypothèse moins probable.
    - id: abdominal-palpation
      label:
        en: Abdominal palpation
        fr: Palpation abdominale
      reply:
        en: |-
          **Tenderness and guarding at McBurney’s point**
          Soft elsewhere, no mass
          Negative Murphy’s sign
        fr: |-
          **Douleur et défense au point de McBurney**
          Abdomen souple par ailleurs, sans masse
          Pas de signe de Murphy
      useful: true
      explanation:
        en: Guarding confined to the right iliac fossa is the central sign. Rigidity everywhere would mean perforation.
        fr: La défense limitée à la fosse iliaque droite est le signe essentiel. Une contracture généralisée signerait la perforation.
    - id: rectal-examination
      label:
        en: Digital rectal examination
        fr: Toucher rectal
      reply:
        en: Soft stool, no blood or mass
        fr: Selles de consistance normale, pas de sang ni de masse
      explanation:
        en: Once routine, it neither confirms nor excludes appendicitis, and he has no bleeding or obstruction.
        fr: Autrefois systématique, il ne confirme ni n’écarte une appendicite, et il n’y a ici ni saignement ni occlusion.
    - id: general-appearance
      label:
        en: General appearance and perfusion
        fr: État général et perfusion périphérique
      reply:
        en: |-
          Lying still, alert
          Warm hands, capillary refill 2 seconds
          Coated tongue, no jaundice
        fr: |-
          Immobile, bien conscient
          Extrémités chaudes, temps de recoloration à 2 secondes
          Langue saburrale, pas d’ictère
      useful: true
      explanation:
        en: He is febrile but well perfused, so there is time for imaging before surgery.
        fr: 'Il est fébrile mais bien perfusé : on a le temps d’une imagerie avant l’intervention.'
    - id: leg-neurology
      label:
        en: Neurological examination of the legs
        fr: Examen neurologique des membres inférieurs
      reply:
        en: Normal power, sensation and reflexes
        fr: Force, sensibilité et réflexes normaux
      explanation:
        en: He walks bent over because his abdomen hurts, not because his legs are weak.
        fr: Il marche courbé à cause de son ventre, et non d’un déficit des jambes.
    - id: abdominal-bruits
      label:
        en: Auscultation for abdominal bruits
        fr: Recherche de souffles vasculaires abdominaux
      reply:
        en: No aortic or renal bruit
        fr: Pas de souffle aortique ni rénal
      explanation:
        en: Aortic and mesenteric disease belong to older patients with vascular risk factors.
        fr: Les atteintes aortiques et mésentériques concernent des patients plus âgés, à risque vasculaire.
    - id: testes
      label:
        en: Examination of the testes
        fr: Examen des testicules
      reply:
        en: |-
          Non-tender testes in a normal position
          Cremasteric reflexes present
        fr: |-
          Testicules indolores, en position normale
          Réflexes crémastériens présents
      useful: true
      explanation:
        en: At his age, torsion can present as lower abdominal pain alone, and the testis survives only hours.
        fr: À son âge, une torsion peut se résumer à une douleur abdominale basse, et le testicule ne survit que quelques heures.
    - id: peritoneal-signs
      label:
        en: Percussion, rebound and Rovsing’s sign
        fr: Percussion, décompression et signe de Rovsing
      reply:
        en: |-
          **Percussion and rebound tenderness in the right iliac fossa**
          **Pressing on the left hurts on the right**
        fr: |-
          **Douleur à la percussion et à la décompression de la fosse iliaque droite**
          **La pression à gauche réveille la douleur à droite**
      useful: true
      explanation:
        en: They confirm local peritoneal irritation, which simple gastroenteritis does not cause.
        fr: Ils confirment une irritation péritonéale localisée, que ne donne pas une simple gastro-entérite.
    - id: shifting-dullness
      label:
        en: Shifting dullness
        fr: Recherche d’une matité déclive
      reply:
        en: |-
          No shifting dullness
          Rolling over is painful
        fr: |-
          Pas de matité déclive
          Le changement de position est douloureux
      explanation:
        en: He has no liver disease or distension to suggest ascites.
        fr: Ni hépatopathie ni distension ne font suspecter une ascite.
investigation:
  options:
    - id: lipase
      label:
        en: Lipase
        fr: Lipasémie
      reply:
        en: 'Lipase: 28 U/L (normal < 60)'
        fr: 'Lipase : 28 U/L (normale < 60)'
      cost: 1
      explanation:
        en: It is for upper abdominal or unexplained diffuse pain. His is sharply localised to the right iliac fossa.
        fr: Elle se dose devant une douleur épigastrique ou diffuse inexpliquée. La sienne est nettement localisée en fosse iliaque droite.
    - id: ultrasound
      label:
        en: Abdominal ultrasound, then CT if inconclusive
        fr: Échographie abdominale, puis scanner si besoin
      reply:
        en: |-
          **Non-compressible appendix, 11 mm wide** (normal ≤ 6)
          **Appendicolith and inflamed surrounding fat**
          No collection or free fluid
          Normal terminal ileum, lymph nodes and right kidney
          No CT needed
        fr: |-
          **Appendice incompressible de 11 mm** (normale ≤ 6)
          **Stercolithe et infiltration de la graisse voisine**
          Ni collection ni épanchement
          Dernière anse iléale, ganglions et rein droit normaux
          Scanner inutile
      useful: true
      cost: 2
      explanation:
        en: In a slim young adult, ultrasound often gives the answer without radiation. Imaging avoids removing a healthy appendix.
        fr: Chez un adulte jeune et mince, l’échographie suffit souvent, sans irradiation. L’imagerie évite d’opérer un appendice sain.
    - id: crp
      label:
        en: C-reactive protein
        fr: CRP
      reply:
        en: 'CRP: **42 mg/L ↑** (normal < 5)'
        fr: 'CRP : **42 mg/L ↑** (normale < 5)'
      useful: true
      cost: 1
      explanation:
        en: A moderate rise fits sixteen hours of illness. A normal CRP with a normal white count would have made appendicitis unlikely.
        fr: Une élévation modérée cadre avec seize heures d’évolution. Une CRP et des leucocytes normaux auraient rendu l’appendicite peu probable.
    - id: stool-culture
      label:
        en: Stool culture
        fr: Coproculture
      reply:
        en: No stool passed, so no sample sent
        fr: Pas de selle émise, prélèvement non réalisé
      cost: 1
      explanation:
        en: He has no diarrhoea, and the friend who shared his meal is well.
        fr: Il n’a pas de diarrhée, et l’ami qui a partagé son repas va bien.
    - id: electrolytes
      label:
        en: Electrolytes, creatinine and glucose
        fr: Ionogramme, créatinine et glycémie
      reply:
        en: |-
          Sodium: 139 mmol/L (normal 135–145)
          Potassium: 4.0 mmol/L (normal 3.5–5.0)
          Creatinine: 82 µmol/L (normal 60–110)
          Glucose: 5.4 mmol/L (normal 3.9–7.8)
        fr: |-
          Sodium : 139 mmol/L (normale 135–145)
          Potassium : 4,0 mmol/L (normale 3,5–5,0)
          Créatinine : 82 µmol/L (normale 60–110)
          Glycémie : 5,4 mmol/L (normale 3,9–7,8)
      useful: true
      cost: 1
      explanation:
        en: He has vomited and barely drunk. The results guide his fluids while he fasts.
        fr: Il a vomi et presque rien bu. Les résultats guident la perfusion pendant le jeûne.
    - id: abdominal-x-ray
      label:
        en: Plain abdominal X-ray
        fr: Radiographie de l’abdomen sans préparation
      reply:
        en: No fluid levels or free air
        fr: Ni niveau hydroaérique ni pneumopéritoine
      cost: 2
      explanation:
        en: It can neither show nor exclude appendicitis, and a normal film falsely reassures.
        fr: L’ASP ne peut ni montrer ni éliminer une appendicite, et sa normalité rassure à tort.
    - id: procalcitonin
      label:
        en: Procalcitonin
        fr: Procalcitonine
      reply:
        en: 'Procalcitonin: 0.12 µg/L (normal < 0.5)'
        fr: 'Procalcitonine : 0,12 µg/L (normale < 0,5)'
      cost: 1
      explanation:
        en: It is often normal in uncomplicated appendicitis and adds nothing to the CRP.
        fr: Souvent normale dans l’appendicite non compliquée, elle n’ajoute rien à la CRP.
    - id: urine-dipstick
      label:
        en: Urine dipstick
        fr: Bandelette urinaire
      reply:
        en: |-
          Leucocytes and nitrites: negative
          Blood: negative
          Glucose and ketones: negative
        fr: |-
          Leucocytes et nitrites : négatifs
          Sang : négatif
          Glucose et corps cétoniques : négatifs
      useful: true
      cost: 1
      explanation:
        en: In a minute it argues against a stone, a urinary infection and ketoacidosis.
        fr: En une minute, elle plaide contre un calcul, une infection urinaire et une acidocétose.
    - id: blood-count
      label:
        en: Full blood count
        fr: Hémogramme
      reply:
        en: |-
          White cells: **14.2 × 10⁹/L ↑** (normal 4–10)
          Neutrophils: **11.6 × 10⁹/L ↑** (normal 1.5–7)
          Haemoglobin: 15.1 g/dL (normal 13–17)
          Platelets: 276 × 10⁹/L (normal 150–400)
        fr: |-
          Leucocytes : **14,2 G/L ↑** (normale 4–10)
          Neutrophiles : **11,6 G/L ↑** (normale 1,5–7)
          Hémoglobine : 15,1 g/dL (normale 13–17)
          Plaquettes : 276 G/L (normale 150–400)
      useful: true
      cost: 1
      explanation:
        en: Neutrophilia supports an acute inflammation, though it does not say where.
        fr: La polynucléose conforte l’hypothèse d’une inflammation aiguë, sans en préciser le siège.
    - id: colonoscopy
      label:
        en: Colonoscopy after bowel preparation
        fr: Coloscopie après préparation
      reply:
        en: He vomits the preparation, and the procedure is put off until tomorrow
        fr: Il vomit la préparation, et l’examen est reporté au lendemain
      harmful: true
      cost: 5
      explanation:
        en: With peritoneal signs, preparation and insufflation risk perforation and waste a day.
        fr: En présence de signes péritonéaux, la préparation et l’insufflation exposent à la perforation et font perdre une journée.
      event: worse-by-evening
      priority: 2
    - id: mr-enterography
      label:
        en: MR enterography
        fr: Entéro-IRM
      reply:
        en: No slot before tomorrow afternoon
        fr: Pas de créneau avant demain après-midi
      cost: 5
      explanation:
        en: It maps known or suspected Crohn’s disease. He has no chronic symptoms and cannot wait for it.
        fr: Elle sert au bilan d’une maladie de Crohn. Il n’a aucun symptôme chronique et ne peut pas l’attendre.
      event: worse-by-evening
      priority: 1
    - id: scrotal-ultrasound
      label:
        en: Scrotal Doppler ultrasound
        fr: Écho-Doppler scrotal
      reply:
        en: Normal testes and blood flow
        fr: Testicules normaux, bien vascularisés
      cost: 2
      explanation:
        en: Examining the testes is enough here. If torsion were suspected, he would need surgery rather than a scan.
        fr: L’examen clinique suffit ici. Une vraie suspicion de torsion relèverait de la chirurgie et non de l’échographie.
diagnosis:
  options:
    - id: irritable-bowel
      label:
        en: Irritable bowel syndrome
        fr: Syndrome de l’intestin irritable
      synonyms:
        en:
          - IBS
        fr:
          - SII
          - colopathie fonctionnelle
      plausibility: low
      rationale:
        en: A chronic disorder that never causes fever or guarding, even at exam time.
        fr: Ce trouble chronique ne donne jamais de fièvre ni de défense, même en période d’examens.
    - id: perforated-ulcer
      label:
        en: Perforated peptic ulcer
        fr: Ulcère gastroduodénal perforé
      plausibility: low
      rationale:
        en: The onset would be sudden and epigastric, and the whole abdomen rigid.
        fr: Le début serait brutal et épigastrique, avec une contracture généralisée.
    - id: renal-colic
      label:
        en: Renal colic
        fr: Colique néphrétique
      synonyms:
        en:
          - ureteric stone
          - kidney stone
        fr:
          - calcul urétéral
          - lithiase urinaire
      plausibility: high
      rationale:
        en: A low ureteric stone hurts here too, but abruptly, in waves, and the patient cannot keep still.
        fr: Un calcul du bas uretère fait mal au même endroit, mais brutalement, par paroxysmes, chez un patient agité.
      evidence:
        - option: pain-location
          direction: for
          text:
            en: One-sided lower abdominal pain
            fr: Douleur abdominale basse unilatérale
        - option: aggravating-factors
          direction: against
          text:
            en: Lies still to avoid pain
            fr: Reste immobile pour ne pas souffrir
        - option: urine-dipstick
          direction: against
          text:
            en: No haematuria
            fr: Pas d’hématurie
    - id: meckel-diverticulitis
      label:
        en: Meckel’s diverticulitis
        fr: Diverticulite de Meckel
      plausibility: medium
      rationale:
        en: A rare mimic, to look for when the appendix turns out to be normal.
        fr: Un piège rare, à rechercher quand l’appendice se révèle normal.
      evidence:
        - option: peritoneal-signs
          direction: for
          text:
            en: Local peritoneal irritation
            fr: Irritation péritonéale localisée
        - option: ultrasound
          direction: against
          text:
            en: The appendix itself is inflamed
            fr: L’appendice lui-même est inflammatoire
    - id: sigmoid-diverticulitis
      label:
        en: Sigmoid diverticulitis
        fr: Diverticulite sigmoïdienne
      plausibility: low
      rationale:
        en: It is usually left-sided, and rare at 22.
        fr: Elle siège habituellement à gauche et reste rare à 22 ans.
    - id: gastroenteritis
      label:
        en: Acute gastroenteritis
        fr: Gastro-entérite aiguë
      synonyms:
        en:
          - food poisoning
        fr:
          - intoxication alimentaire
          - GEA
      plausibility: high
      rationale:
        en: His own theory, and the label most often given to a missed appendicitis. It brings diarrhoea and a soft abdomen.
        fr: C’est son hypothèse, et l’étiquette la plus souvent posée sur une appendicite manquée. Elle donne une diarrhée et un ventre souple.
      evidence:
        - option: recent-meals
          direction: for
          text:
            en: Takeaway the day before
            fr: Repas à emporter la veille
        - option: bowel-habit
          direction: against
          text:
            en: No diarrhoea
            fr: Pas de diarrhée
        - option: nausea-vomiting
          direction: against
          text:
            en: One vomit, after the pain
            fr: Un seul vomissement, après la douleur
        - option: abdominal-palpation
          direction: against
          text:
            en: Localised guarding
            fr: Défense localisée
    - id: bowel-obstruction
      label:
        en: Small bowel obstruction
        fr: Occlusion du grêle
      plausibility: low
      rationale:
        en: He is passing wind, is not distended and has never had abdominal surgery.
        fr: Il a des gaz, n’est pas météorisé et n’a jamais été opéré de l’abdomen.
    - id: testicular-torsion
      label:
        en: Testicular torsion
        fr: Torsion testiculaire
      synonyms:
        en:
          - torsion of the spermatic cord
        fr:
          - torsion du cordon spermatique
      plausibility: high
      must_not_miss: true
      rationale:
        en: Any young man with lower abdominal pain and vomiting may have it. The slow onset and normal testes rule it out.
        fr: À évoquer chez tout homme jeune qui a une douleur abdominale basse et vomit. Le début progressif et des testicules normaux l’écartent.
      evidence:
        - option: nausea-vomiting
          direction: for
          text:
            en: Low pain with vomiting
            fr: Douleur basse avec vomissement
        - option: onset-mode
          direction: against
          text:
            en: Gradual onset
            fr: Début progressif
        - option: testes
          direction: against
          text:
            en: Normal testes and reflexes
            fr: Testicules et réflexes normaux
    - id: acute-cholecystitis
      label:
        en: Acute cholecystitis
        fr: Cholécystite aiguë
      plausibility: low
      rationale:
        en: The pain would be under the right ribs, with a positive Murphy’s sign.
        fr: La douleur siégerait dans l’hypocondre droit, avec un signe de Murphy.
    - id: acute-appendicitis
      label:
        en: Acute appendicitis
        fr: Appendicite aiguë
      correct: true
      plausibility: high
      must_not_miss: true
      rationale:
        en: Migrating pain, anorexia, low fever and right iliac fossa guarding, with neutrophilia and a swollen appendix on ultrasound.
        fr: Douleur migratrice, anorexie, fièvre modérée et défense en fosse iliaque droite, avec polynucléose et appendice épaissi à l’échographie.
      evidence:
        - option: pain-radiation
          direction: for
          text:
            en: Moved from navel to right iliac fossa
            fr: Migration de l’ombilic à la fosse iliaque droite
        - option: aggravating-factors
          direction: for
          text:
            en: Hurts with every jolt
            fr: Douleur à chaque secousse
        - option: nausea-vomiting
          direction: for
          text:
            en: Pain came before vomiting
            fr: Douleur précédant le vomissement
        - option: abdominal-palpation
          direction: for
          text:
            en: Guarding at McBurney’s point
            fr: Défense au point de McBurney
        - option: blood-count
          direction: for
          text:
            en: Neutrophilia
            fr: Polynucléose neutrophile
        - option: ultrasound
          direction: for
          text:
            en: Non-compressible 11 mm appendix
            fr: Appendice incompressible de 11 mm
    - id: diabetic-ketoacidosis
      label:
        en: Diabetic ketoacidosis
        fr: Acidocétose diabétique
      synonyms:
        en:
          - DKA
        fr:
          - cétoacidose diabétique
      plausibility: low
      rationale:
        en: It can mimic a surgical abdomen, but he has no thirst, polyuria or deep breathing, and his glucose is normal.
        fr: Elle peut mimer un abdomen chirurgical, mais il n’a ni soif, ni polyurie, ni polypnée, et sa glycémie est normale.
      evidence:
        - option: thirst-fluid-intake
          direction: against
          text:
            en: No thirst
            fr: Pas de soif
        - option: electrolytes
          direction: against
          text:
            en: Normal glucose
            fr: Glycémie normale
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
      plausibility: medium
      rationale:
        en: Uncommon in a young man, and he has no urinary symptoms or loin tenderness.
        fr: Elle est rare chez l’homme jeune, et il n’a ni signe urinaire ni douleur lombaire.
      evidence:
        - option: fever
          direction: for
          text:
            en: Fever with one-sided pain
            fr: Fièvre et douleur latéralisée
        - option: renal-angles
          direction: against
          text:
            en: Painless loins
            fr: Fosses lombaires indolores
        - option: urine-dipstick
          direction: against
          text:
            en: No leucocytes or nitrites
            fr: Ni leucocytes ni nitrites
    - id: strangulated-hernia
      label:
        en: Strangulated inguinal hernia
        fr: Hernie inguinale étranglée
      plausibility: medium
      rationale:
        en: It gives pain and vomiting, but with a tender, irreducible lump in the groin.
        fr: Elle donne douleur et vomissements, mais avec une tuméfaction inguinale douloureuse et irréductible.
      evidence:
        - option: nausea-vomiting
          direction: for
          text:
            en: Pain with vomiting
            fr: Douleur avec vomissement
        - option: hernial-orifices
          direction: against
          text:
            en: No hernia
            fr: Orifices herniaires libres
    - id: terminal-ileitis
      label:
        en: Terminal ileitis
        fr: Iléite terminale
      synonyms:
        en:
          - Crohn’s disease
          - inflammatory bowel disease
          - yersiniosis
        fr:
          - maladie de Crohn
          - MICI
          - yersiniose
      plausibility: high
      rationale:
        en: Crohn’s disease or Yersinia can inflame the same area at this age, but usually with diarrhoea and a thickened ileum.
        fr: Une maladie de Crohn ou une yersiniose touchent la même région à cet âge, mais en général avec une diarrhée et un iléon épaissi.
      evidence:
        - option: pain-location
          direction: for
          text:
            en: Right iliac fossa pain
            fr: Douleur de la fosse iliaque droite
        - option: weight-change
          direction: against
          text:
            en: No weight loss
            fr: Pas d’amaigrissement
        - option: ultrasound
          direction: against
          text:
            en: Normal terminal ileum
            fr: Dernière anse iléale normale
    - id: mesenteric-adenitis
      label:
        en: Mesenteric adenitis
        fr: Adénolymphite mésentérique
      plausibility: medium
      rationale:
        en: It mainly affects children after a respiratory infection, and seldom causes guarding.
        fr: Elle touche surtout l’enfant après une infection ORL et donne rarement une défense.
      evidence:
        - option: fever
          direction: for
          text:
            en: Low fever
            fr: Fièvre modérée
        - option: ultrasound
          direction: against
          text:
            en: No enlarged nodes
            fr: Pas d’adénopathie
    - id: acute-pancreatitis
      label:
        en: Acute pancreatitis
        fr: Pancréatite aiguë
      plausibility: low
      rationale:
        en: It causes epigastric pain going through to the back, usually with gallstones or heavy drinking.
        fr: Elle donne une douleur épigastrique transfixiante, en général sur un terrain biliaire ou alcoolique.
management:
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      harmful: true
      explanation:
        en: An obstructed, inflamed appendix may perforate within a day or two.
        fr: Un appendice obstrué et inflammatoire peut se perforer en un ou deux jours.
      event: two-days-later
      priority: 9
    - disposition: ward
      label:
        en: Admit to a ward for observation
        fr: Hospitalisation pour simple surveillance
      explanation:
        en: Observation is for a doubtful diagnosis. His is confirmed, and watching does not treat it.
        fr: La surveillance convient à un diagnostic douteux. Le sien est confirmé, et surveiller ne le traite pas.
      event: two-days-later
      priority: 5
    - disposition: icu
      label:
        en: Intensive care
        fr: Réanimation ou soins intensifs
      explanation:
        en: He has no shock or organ failure.
        fr: Il n’a ni état de choc ni défaillance d’organe.
    - disposition: referral
      label:
        en: Outpatient specialist referral
        fr: Consultation spécialisée en externe
      harmful: true
      explanation:
        en: He needs a surgeon today, not an appointment.
        fr: Il lui faut un chirurgien aujourd’hui, pas un rendez-vous.
      event: two-days-later
      priority: 8
    - disposition: operating_room
      label:
        en: Operating theatre
        fr: Bloc opératoire
      useful: true
      explanation:
        en: Laparoscopic appendicectomy within 24 hours cures him, usually with a stay of a day or less.
        fr: Une appendicectomie par cœlioscopie dans les 24 heures le guérit, avec en général une journée d’hospitalisation au plus.
  options:
    - id: nil-by-mouth
      label:
        en: Keep him nil by mouth
        fr: Le laisser à jeun
      useful: true
      explanation:
        en: He is nauseated and will have a general anaesthetic in the coming hours.
        fr: Il est nauséeux et aura une anesthésie générale dans les prochaines heures.
    - id: intravenous-fluid
      label:
        en: Infuse isotonic crystalloid
        fr: Perfuser un cristalloïde isotonique
      useful: true
      explanation:
        en: He is febrile, has vomited and has barely drunk since yesterday.
        fr: Il est fébrile, a vomi et n’a presque rien bu depuis hier.
    - id: withhold-analgesia
      label:
        en: Withhold painkillers until the surgeon comes
        fr: Différer les antalgiques jusqu’à l’avis chirurgical
      harmful: true
      explanation:
        en: 'This old rule only leaves him in pain: guarding persists under morphine.'
        fr: 'Cette vieille règle ne fait que le laisser souffrir : la défense persiste sous morphine.'
    - id: urinary-catheter
      label:
        en: Insert an indwelling urinary catheter
        fr: Poser une sonde urinaire à demeure
      explanation:
        en: He is stable and passes urine normally. A catheter would only add a risk of infection.
        fr: Il est stable et urine normalement. Une sonde n’ajouterait qu’un risque infectieux.
    - id: oral-antibiotics
      label:
        en: Treat with a week of oral antibiotics alone
        fr: Traiter par une semaine d’antibiotiques oraux seuls
      explanation:
        en: Antibiotics alone often fail when there is an appendicolith, as here, and the risk of perforation is higher.
        fr: L’antibiothérapie seule échoue souvent en présence d’un stercolithe, comme ici, avec un risque accru de perforation.
      event: two-days-later
      priority: 4
    - id: analgesia
      label:
        en: Give paracetamol and titrated morphine
        fr: Administrer du paracétamol et titrer la morphine
      useful: true
      explanation:
        en: His pain reaches 8 out of 10. Early analgesia does not cause diagnostic errors or delay surgery.
        fr: Sa douleur atteint 8 sur 10. Une antalgie précoce n’entraîne ni erreur diagnostique ni retard opératoire.
    - id: nasogastric-tube
      label:
        en: Insert a nasogastric tube
        fr: Poser une sonde nasogastrique
      explanation:
        en: One vomit, without distension or obstruction, does not justify it.
        fr: Un seul vomissement, sans météorisme ni occlusion, ne la justifie pas.
    - id: enema
      label:
        en: Give a laxative enema
        fr: Administrer un lavement évacuateur
      harmful: true
      explanation:
        en: He is not constipated, and an enema is unsafe when the abdomen shows peritoneal signs.
        fr: Il n’est pas constipé, et un lavement est dangereux en présence de signes péritonéaux.
    - id: call-surgeon
      label:
        en: Call the surgeon and the anaesthetist
        fr: Appeler le chirurgien et l’anesthésiste
      useful: true
      explanation:
        en: They need to see him, explain the operation and its risks, and obtain his consent today.
        fr: Ils doivent le voir, lui expliquer l’intervention et ses risques, et recueillir son consentement dès aujourd’hui.
    - id: corticosteroids
      label:
        en: Start corticosteroids
        fr: Débuter une corticothérapie
      harmful: true
      explanation:
        en: Nothing supports Crohn’s disease, and steroids would mask a spreading infection.
        fr: Rien n’étaye une maladie de Crohn, et les corticoïdes masqueraient l’extension de l’infection.
    - id: antibiotic-prophylaxis
      label:
        en: Plan a single intravenous antibiotic dose
        fr: Prévoir une dose unique d’antibiotique intraveineux
      useful: true
      explanation:
        en: One dose before incision reduces wound infections and abscesses. With no perforation, he needs none afterwards.
        fr: Une dose avant l’incision réduit les infections de paroi et les abcès. Sans perforation, il n’y a pas à la prolonger.
events:
  - id: worse-by-evening
    time_label:
      en: That evening
      fr: Le soir même
    title:
      en: The pain is getting worse
      fr: La douleur s’aggrave
    prompt:
      en: He is still on a trolley, waiting for tomorrow’s test. His fever is climbing and the guarding is more marked, though still confined to the right side. What do you do?
      fr: Il attend toujours sur un brancard l’examen du lendemain. La fièvre monte et la défense est plus nette, mais reste localisée à droite. Que faites-vous ?
    vital_signs:
      heart_rate: 112
      systolic_pressure: 120
      diastolic_pressure: 70
      respiratory_rate: 20
      oxygen_saturation: 98
      temperature: 38.7
    options:
      - id: wait-overnight
        label:
          en: Give paracetamol and review him in the morning
          fr: Donner du paracétamol et le revoir demain matin
        reply:
          en: His temperature dips but the pain does not. The night nurse calls the surgeon herself.
          fr: La fièvre baisse, pas la douleur. L’infirmière de nuit appelle elle-même la chirurgienne.
        harmful: true
        points: -4
        explanation:
          en: Lowering the fever hides a warning while the risk of perforation grows.
          fr: Faire baisser la fièvre masque un signal d’alarme pendant que le risque de perforation augmente.
      - id: repeat-bloods
        label:
          en: Repeat the blood tests in six hours
          fr: Recontrôler le bilan dans six heures
        reply:
          en: Your senior examines him and will not wait for them.
          fr: Votre senior l’examine et refuse de les attendre.
        points: -2
        explanation:
          en: A higher CRP would tell you nothing that his abdomen has not already shown.
          fr: Une CRP plus haute n’apprendrait rien de plus que l’examen de son ventre.
      - id: cancel-and-call
        label:
          en: Cancel the test and get a surgical opinion
          fr: Annuler l’examen et demander un avis chirurgical
        reply:
          en: The surgeon is on her way, and asks for your diagnosis and plan.
          fr: La chirurgienne arrive et vous demande votre diagnostic et votre conduite à tenir.
        useful: true
        explanation:
          en: Worsening peritoneal signs outrank any pending test.
          fr: Des signes péritonéaux qui s’aggravent priment sur tout examen en attente.
  - id: two-days-later
    time_label:
      en: Two days later
      fr: Deux jours plus tard
    title:
      en: His whole abdomen is rigid
      fr: Tout l’abdomen est contracturé
    prompt:
      en: The operation was put off, and the pain has suddenly spread. He is grey and mottled, with a board-like abdomen. What do you do?
      fr: L’intervention a été différée, et la douleur s’est brutalement généralisée. Il a le teint gris, des marbrures et un ventre de bois. Que faites-vous ?
    vital_signs:
      heart_rate: 128
      systolic_pressure: 88
      diastolic_pressure: 52
      respiratory_rate: 26
      oxygen_saturation: 95
      temperature: 39.5
    options:
      - id: resuscitate-and-operate
        label:
          en: Give fluids and antibiotics, and operate now
          fr: Remplir, débuter les antibiotiques et opérer aussitôt
        reply:
          en: The surgeon removes a perforated appendix and washes out the pus. He goes home a week later.
          fr: La chirurgienne retire un appendice perforé et fait une toilette péritonéale. Il sort une semaine plus tard.
        useful: true
        explanation:
          en: Generalised peritonitis needs resuscitation and source control together.
          fr: Une péritonite généralisée impose de mener de front réanimation et contrôle de la source.
      - id: image-first
        label:
          en: Request an MRI before starting treatment
          fr: Demander une IRM avant tout traitement
        reply:
          en: His pressure falls further while he waits, and the anaesthetist takes him to theatre.
          fr: Sa pression chute encore pendant l’attente, et l’anesthésiste l’emmène au bloc.
        harmful: true
        points: -3
        explanation:
          en: With rigidity and shock, imaging must not delay resuscitation or surgery.
          fr: Devant une contracture avec état de choc, l’imagerie ne doit retarder ni la réanimation ni la chirurgie.
      - id: antibiotics-only
        label:
          en: Give fluids and antibiotics, and review tomorrow
          fr: Remplir, débuter les antibiotiques et réévaluer demain
        reply:
          en: He goes into septic shock, has surgery during the night and spends five days in intensive care.
          fr: Il fait un choc septique, est opéré dans la nuit et passe cinq jours en réanimation.
        harmful: true
        points: -5
        explanation:
          en: No antibiotic can control a perforation that keeps soiling the peritoneum.
          fr: Aucun antibiotique ne contrôle une perforation qui continue de contaminer le péritoine.
cost_budget: 7
