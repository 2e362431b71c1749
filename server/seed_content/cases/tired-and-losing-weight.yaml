specialty: renal_endocrine
difficulty: 1
premium: true
title:
  en: Tired and losing weight
  fr: Fatigue et perte de poids
summary:
  en: A young mother has felt exhausted for three months, and her clothes have become too big.
  fr: Une jeune mère se sent épuisée depuis trois mois et flotte dans ses vêtements.
patient_summary:
  en: Woman, 31
  fr: Femme, 31 ans
setting:
  en: General practice
  fr: Cabinet de médecine générale
age_group: adult
vital_signs:
  heart_rate: 108
  systolic_pressure: 134
  diastolic_pressure: 64
  respiratory_rate: 16
  oxygen_saturation: 99
  temperature: 37.3
cost_budget: 9
expert_summary:
  en: "A 31-year-old smoker has lost 7 kg in three months despite eating more, with heat intolerance, tremor and a resting tachycardia: this is thyrotoxicosis. Nine months after childbirth, the question is whether it is Graves’ disease or postpartum thyroiditis, since only the first responds to antithyroid drugs. A goitre with a bruit and bulging eyes answer it at the bedside, and TSH receptor antibodies confirm it without imaging. With no cardiac complication or sign of storm, she is treated as an outpatient with an endocrinologist: a beta-blocker, carbimazole with reliable contraception, and help to stop smoking."
  fr: "Femme de 31 ans, fumeuse, ayant perdu 7 kg en trois mois malgré un appétit augmenté, avec thermophobie, tremblement et tachycardie de repos : c’est une thyrotoxicose. À neuf mois d’un accouchement, il faut trancher entre maladie de Basedow et thyroïdite du post-partum, car seule la première répond aux antithyroïdiens. Le goitre soufflant et l’exophtalmie donnent la réponse dès l’examen, et les anticorps anti-récepteur de la TSH la confirment sans imagerie. Sans cardiothyréose ni signe de crise aiguë, la prise en charge est ambulatoire, avec l’endocrinologue : bêtabloquant, carbimazole sous contraception efficace et sevrage tabagique."
source_citation: "Kahaly GJ et al. 2018 European Thyroid Association guideline for the management of Graves’ hyperthyroidism. Eur Thyroid J 2018;7:167-186 (abstract)."
related_sheets:
  - hyperthyroidism
similar_cases:
  - too-weak-to-stand
history:
  prompt:
    en: I’m exhausted and I’m wasting away. Everyone says that’s normal with a baby, but I don’t feel like myself.
    fr: Je suis épuisée et je fonds à vue d’œil. Tout le monde me dit que c’est normal avec un bébé, mais je ne me reconnais plus.
  default_topics:
    - greeting
    - additional_concerns
    - previous_episodes
    - pain_presence
    - pain_location
    - pain_character
    - pain_radiation
    - trauma
    - prior_workup
    - chills
    - bleeding_bruising
    - chest_pain
    - orthopnea
    - cough
    - sputum
    - hemoptysis
    - wheeze
    - syncope
    - leg_swelling
    - leg_pain
    - throat_symptoms
    - nasal_symptoms
    - ear_symptoms
    - smell_taste
    - headache
    - dizziness
    - numbness_tingling
    - speech_difficulty
    - photophobia
    - gait_balance
    - abdominal_pain
    - nausea_vomiting
    - hematemesis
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
    - anhedonia
    - suicidal_ideation
    - self_harm_history
    - psychotic_symptoms
    - psychiatric_history
    - abuse_safety
    - past_surgical_history
    - hypertension_history
    - diabetes_history
    - cholesterol_history
    - cardiovascular_history
    - respiratory_history
    - thrombosis_risk
    - medication_adherence
    - anticoagulant_nsaid_use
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
        en: I’m Inès Carvalho.
        fr: Je m’appelle Inès Carvalho.
    - id: patient-age
      topic: patient_age
      reply:
        en: I’m 31.
        fr: J’ai 31 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      reply:
        en: Worn out and wound up at the same time.
        fr: À la fois vidée et sur les nerfs.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: I’m tired all the time, and I keep losing weight without trying.
        fr: Je suis tout le temps fatiguée, et je n’arrête pas de maigrir sans le vouloir.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: My partner thinks it’s stress. With the weight loss, I’m scared it’s cancer.
        fr: Mon compagnon pense que c’est le stress. Moi, avec ce poids qui baisse, j’ai peur d’un cancer.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: It started about three months ago.
        fr: Ça a commencé il y a trois mois environ.
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It crept up on me over several weeks.
        fr: Ça s’est installé peu à peu, sur plusieurs semaines.
    - id: onset-context
      topic: onset_context
      reply:
        en: My son was six months old and I had just gone back to work. I hadn’t been ill.
        fr: Mon fils avait six mois et je venais de reprendre le travail. Je n’avais pas été malade.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: It’s getting steadily worse.
        fr: Ça ne fait qu’empirer.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: It’s all day, every day, even on holiday. It doesn’t come in attacks.
        fr: C’est toute la journée, tous les jours, même en vacances. Ça ne vient pas par crises.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: Nothing hurts. For the tiredness, I’d say 7 out of 10.
        fr: Je n’ai pas mal. Pour la fatigue, je dirais 7 sur 10.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: Heat, coffee and any effort make it worse.
        fr: La chaleur, le café et le moindre effort aggravent tout.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: I feel a bit better somewhere cool. Rest doesn’t help.
        fr: Je me sens un peu mieux au frais. Le repos n’y change rien.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I tried magnesium for a month. It made no difference.
        fr: J’ai fait un mois de magnésium. Ça n’a rien changé.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: I’m always too hot, my heart races and my hands shake.
        fr: J’ai toujours trop chaud, mon cœur s’emballe et mes mains tremblent.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: I’m still working, but I struggle to carry my son upstairs.
        fr: Je travaille encore, mais j’ai du mal à monter l’escalier avec mon fils dans les bras.
    - id: fever
      topic: fever
      reply:
        en: I always feel too hot, but the thermometer never goes above 37.4.
        fr: J’ai toujours trop chaud, mais le thermomètre ne dépasse jamais 37,4.
    - id: sweats
      topic: sweats
      keywords:
        en: [heat, heat intolerance, hot weather]
        fr: [chaleur, thermophobie]
      reply:
        en: I sweat all day and can’t stand the heat any more. I’m in a T-shirt when everyone else is in a jumper.
        fr: Je transpire toute la journée et je ne supporte plus la chaleur. Je suis en tee-shirt quand tout le monde est en pull.
      key: true
      explanation:
        en: Heat intolerance with constant sweating reflects a raised metabolic rate, unlike the drenching night sweats of lymphoma or tuberculosis.
        fr: Une thermophobie avec sueurs permanentes traduit un hypermétabolisme, à la différence des sueurs nocturnes d’un lymphome ou d’une tuberculose.
    - id: fatigue
      topic: fatigue
      reply:
        en: I’m tired from the moment I wake, and yet I can’t sit still.
        fr: Je suis fatiguée dès le réveil, et pourtant je ne tiens pas en place.
    - id: weight-change
      topic: weight_change
      reply:
        en: I’ve lost seven kilos in three months, without dieting. I’m well below what I was before my pregnancy.
        fr: J’ai perdu sept kilos en trois mois, sans régime. Je suis bien en dessous de mon poids d’avant la grossesse.
      key: true
      explanation:
        en: An unintended loss of 11% of body weight is organic until proved otherwise. It cannot be put down to a new baby.
        fr: Une perte involontaire de 11 % du poids est organique jusqu’à preuve du contraire. On ne la met pas sur le compte du bébé.
    - id: weight-height
      topic: weight_height
      reply:
        en: I’m 55 kilos, down from 62, and 1.66 metres.
        fr: Je fais 55 kilos, contre 62 avant, pour 1,66 m.
    - id: appetite
      topic: appetite
      reply:
        en: I’m hungry all the time. I eat more than my partner does.
        fr: J’ai tout le temps faim. Je mange plus que mon compagnon.
      key: true
      explanation:
        en: "Losing weight while eating more leaves three main causes: thyrotoxicosis, diabetes and malabsorption. Cancer and depression usually reduce appetite."
        fr: "Maigrir en mangeant plus ne laisse guère que trois causes : thyrotoxicose, diabète et malabsorption. Cancer et dépression coupent en général l’appétit."
    - id: thirst-fluid-intake
      topic: thirst_fluid_intake
      reply:
        en: I drink a bit more because I’m hot, but I don’t get up at night for it.
        fr: Je bois un peu plus parce que j’ai chaud, mais je ne me lève pas la nuit pour ça.
    - id: sleep
      topic: sleep
      reply:
        en: I can’t get to sleep, even though my son sleeps through now.
        fr: Je n’arrive pas à m’endormir, alors que mon fils fait ses nuits.
    - id: palpable-masses
      topic: palpable_masses
      keywords:
        en: [goitre, goiter]
        fr: [goitre]
      reply:
        en: The front of my neck looks fuller, and my necklace feels tight. I haven’t found any other lump.
        fr: J’ai le devant du cou un peu gonflé, mon collier me serre. Je n’ai pas senti d’autre grosseur.
    - id: neck-symptoms
      topic: neck_symptoms
      reply:
        en: My neck isn’t sore or stiff, but it looks a bit swollen at the front.
        fr: Mon cou n’est ni douloureux ni raide, mais il me paraît un peu gonflé devant.
    - id: skin-symptoms
      topic: skin_symptoms
      reply:
        en: My skin is always damp and my hair has got finer. I haven’t got a rash.
        fr: J’ai toujours la peau moite et mes cheveux sont plus fins. Je n’ai pas de boutons.
    - id: dyspnea
      topic: dyspnea
      reply:
        en: I get puffed on the stairs, but never at rest.
        fr: Je m’essouffle dans les escaliers, mais jamais au repos.
    - id: palpitations
      topic: palpitations
      reply:
        en: My heart beats fast all the time, even in bed. It feels regular.
        fr: Mon cœur bat vite en permanence, même au lit. Il me semble régulier.
      key: true
      explanation:
        en: A tachycardia that persists at rest and at night is unlikely to be anxiety. It calls for an ECG, to look for atrial fibrillation.
        fr: Une tachycardie qui persiste au repos et la nuit est rarement d’origine anxieuse. Elle impose un ECG, à la recherche d’une fibrillation atriale.
    - id: eye-symptoms
      topic: eye_symptoms
      reply:
        en: My eyes feel gritty and they water. My sister says I look as if I’m staring. I see perfectly well, and not double.
        fr: J’ai les yeux qui piquent et qui pleurent. Ma sœur trouve que j’ai le regard fixe. Je vois très bien, et pas double.
      key: true
      explanation:
        en: Gritty, prominent eyes suggest orbital disease, which occurs in Graves’ disease and not in the other causes of thyrotoxicosis.
        fr: Des yeux irrités et saillants évoquent une orbitopathie, qui accompagne la maladie de Basedow et non les autres causes de thyrotoxicose.
    - id: limb-weakness
      topic: limb_weakness
      reply:
        en: Both my thighs feel weak on the stairs.
        fr: J’ai les deux cuisses qui manquent de force dans les escaliers.
    - id: seizures
      topic: seizures
      reply:
        en: My hands shake a little all the time. I’ve never had a fit.
        fr: Mes mains tremblent un peu en permanence. Je n’ai jamais fait de convulsions.
    - id: confusion-memory
      topic: confusion_memory
      reply:
        en: I find it hard to concentrate, but I’m never confused.
        fr: J’ai du mal à me concentrer, mais j’ai toute ma tête.
    - id: bowel-habit
      topic: bowel_habit
      reply:
        en: I go three times a day instead of once. The stools look normal, not greasy.
        fr: Je vais à la selle trois fois par jour au lieu d’une. Les selles sont normales, pas grasses.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: I had a big breakfast two hours ago, and I’m hungry already.
        fr: J’ai pris un gros petit-déjeuner il y a deux heures, et j’ai déjà faim.
    - id: last-menstrual-period
      topic: last_menstrual_period
      reply:
        en: My last period was five weeks ago, and very light.
        fr: Mes dernières règles datent de cinq semaines, et elles étaient très peu abondantes.
    - id: menstrual-history
      topic: menstrual_history
      reply:
        en: They came back when I stopped breastfeeding, six months ago. Lately they’ve been lighter and further apart.
        fr: Elles sont revenues à l’arrêt de l’allaitement, il y a six mois. Ces derniers temps, elles sont moins abondantes et plus espacées.
    - id: pregnancy-status
      topic: pregnancy_status
      reply:
        en: I don’t think I’m pregnant, but I haven’t checked. We don’t plan another for two or three years.
        fr: Je ne pense pas être enceinte, mais je n’ai pas vérifié. On ne veut pas de deuxième avant deux ou trois ans.
    - id: obstetric-history
      topic: obstetric_history
      keywords:
        en:
          - give-birth
          - gave-birth
          - breastfeeding
          - breastfeed
          - how-old-is your-baby
        fr:
          - accouché
          - accouchement
          - allaitez
          - allaitement
          - votre-bébé âge
      reply:
        en: I’ve had one pregnancy. My son was born nine months ago with no problems, and I breastfed for three months.
        fr: J’ai eu une seule grossesse. Mon fils est né il y a neuf mois, sans problème, et je l’ai allaité trois mois.
      key: true
      explanation:
        en: The year after childbirth favours both Graves’ disease and postpartum thyroiditis, whose treatments differ.
        fr: L’année qui suit un accouchement favorise à la fois la maladie de Basedow et la thyroïdite du post-partum, dont les traitements diffèrent.
    - id: contraception
      topic: contraception
      reply:
        en: We use condoms, though not every time.
        fr: On utilise des préservatifs, mais pas à chaque fois.
      key: true
      explanation:
        en: She could be pregnant or become so. That matters before carbimazole, which is teratogenic, and before any isotope.
        fr: Elle peut être enceinte ou le devenir. Il faut le savoir avant le carbimazole, tératogène, et avant tout isotope.
    - id: sexual-history
      topic: sexual_history
      reply:
        en: There’s only my partner. My HIV test was negative during the pregnancy.
        fr: Il n’y a que mon compagnon. Le test du VIH était négatif pendant la grossesse.
    - id: mood
      topic: mood
      reply:
        en: I snap at everyone and cry over nothing, but I’m not sad deep down.
        fr: Je m’énerve contre tout le monde et je pleure pour un rien, mais au fond je ne suis pas triste.
    - id: anxiety-stress
      topic: anxiety_stress
      reply:
        en: I feel on edge, as if I’d had ten coffees, though nothing is really worrying me except this.
        fr: Je suis à cran, comme après dix cafés, alors que rien ne me tracasse à part ça.
    - id: manic-symptoms
      topic: manic_symptoms
      reply:
        en: I’m restless and sleep badly, but it exhausts me. I don’t feel high or do anything reckless.
        fr: Je suis agitée et je dors mal, mais ça m’épuise. Je ne suis pas euphorique et je ne fais pas de folies.
    - id: past-medical-history
      topic: past_medical_history
      reply:
        en: I’ve always been well. I’ve never had asthma, or any liver or thyroid trouble.
        fr: J’ai toujours été en bonne santé. Je n’ai jamais eu d’asthme, ni de problème de foie ou de thyroïde.
    - id: hospitalizations
      topic: hospitalizations
      reply:
        en: Only to have my son.
        fr: Seulement pour la naissance de mon fils.
    - id: medications
      topic: medications
      keywords:
        en: [iodine, biotin, slimming pills, amiodarone, levothyroxine]
        fr: [iode, biotine, produits amaigrissants, amiodarone, lévothyroxine]
      reply:
        en: "I don’t take anything: no slimming pills, seaweed or hair supplements. I haven’t had a scan with dye either."
        fr: "Je ne prends rien : ni produit pour maigrir, ni algues, ni complément pour les cheveux. Je n’ai pas non plus passé de scanner avec injection."
      key: true
      explanation:
        en: Iodine, amiodarone and hormone hidden in slimming products cause thyrotoxicosis, and biotin can fake it in the laboratory.
        fr: L’iode, l’amiodarone et les hormones cachées dans des produits amaigrissants provoquent des thyrotoxicoses, et la biotine peut en simuler une au laboratoire.
    - id: family-history
      topic: family_history
      reply:
        en: My mother takes tablets for an underactive thyroid, and my sister has vitiligo.
        fr: Ma mère est traitée pour une thyroïde paresseuse, et ma sœur a un vitiligo.
    - id: smoking
      topic: smoking
      reply:
        en: I stopped while I was pregnant, but I’m back to ten a day.
        fr: J’avais arrêté pendant la grossesse, mais je suis revenue à dix cigarettes par jour.
      key: true
      explanation:
        en: Smoking is the main modifiable risk factor for Graves’ eye disease, and it makes relapse more likely.
        fr: Le tabac est le principal facteur de risque modifiable de l’orbitopathie, et il favorise la récidive.
    - id: alcohol
      topic: alcohol
      reply:
        en: I have a glass of wine once or twice a month.
        fr: Un verre de vin une ou deux fois par mois.
    - id: occupation
      topic: occupation
      reply:
        en: I’m an optician. With my hands shaking, the tiny screws are a nightmare.
        fr: Je suis opticienne. Avec mes mains qui tremblent, les petites vis sont un cauchemar.
    - id: living-situation
      topic: living_situation
      reply:
        en: I live with my partner and our son. My partner helps a lot.
        fr: Je vis avec mon compagnon et notre fils. Mon compagnon m’aide beaucoup.
    - id: family-status
      topic: family_status
      reply:
        en: I have a partner and a nine-month-old boy.
        fr: Je suis en couple, avec un garçon de neuf mois.
    - id: diet
      topic: diet
      reply:
        en: I eat everything, and lots of it. I’ve cut down to one coffee a day.
        fr: Je mange de tout, et beaucoup. Je suis descendue à un café par jour.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: I used to run, but I haven’t the strength any more.
        fr: Je faisais de la course à pied, mais je n’en ai plus la force.
exam:
  options:
    - id: rectal
      label:
        en: Rectal examination
        fr: Toucher rectal
      reply:
        en: Normal stool, no blood
        fr: Selles normales, pas de sang
      explanation:
        en: Frequent, normal stools without blood do not justify it.
        fr: Des selles fréquentes mais normales, sans saignement, ne le justifient pas.
    - id: step-test
      label:
        en: Thirty squats to test her fitness
        fr: Test d’effort de trente flexions
      reply:
        en: "**She stops at twelve, with a pulse of 160**"
        fr: "**Elle s’arrête à la douzième, le pouls à 160**"
      harmful: true
      explanation:
        en: Her pulse is already 108 at rest, for a reason that you do not yet know. Exertion adds only risk.
        fr: Son pouls est déjà à 108 au repos, pour une raison encore inconnue. L’effort n’ajoute que du risque.
      event: racing-heart
      priority: 1
    - id: joints
      label:
        en: Hips and knees
        fr: Hanches et genoux
      reply:
        en: Full, painless movement
        fr: Mobilités complètes et indolores
      explanation:
        en: Her trouble on the stairs is weakness, not joint pain.
        fr: Sa gêne dans les escaliers vient d’un manque de force, pas d’une douleur articulaire.
    - id: hands
      label:
        en: Hands and skin
        fr: Mains et peau
      reply:
        en: |-
          **Fine, fast tremor of the outstretched fingers**
          **Warm, moist palms**
          No pigmentation
        fr: |-
          **Tremblement fin et rapide des doigts tendus**
          **Paumes chaudes et moites**
          Pas de mélanodermie
      useful: true
      explanation:
        en: Anxious hands are moist but cold. Warm ones point to a raised metabolic rate.
        fr: Les mains de l’anxieux sont moites mais froides. Chaudes, elles signent l’hypermétabolisme.
    - id: heart
      label:
        en: Heart and signs of heart failure
        fr: Cœur et signes d’insuffisance cardiaque
      reply:
        en: |-
          **Regular tachycardia with forceful beats**
          No crackles, oedema or distended neck veins
        fr: |-
          **Tachycardie régulière avec éréthisme cardiaque**
          Ni crépitants, ni œdèmes, ni turgescence jugulaire
      useful: true
      explanation:
        en: Atrial fibrillation or heart failure would send her to hospital today.
        fr: Une fibrillation atriale ou une insuffisance cardiaque imposerait de l’hospitaliser aujourd’hui.
    - id: meningism
      label:
        en: Signs of meningism
        fr: Recherche d’un syndrome méningé
      reply:
        en: Supple neck
        fr: Nuque souple
      explanation:
        en: She has had three months of symptoms without headache or fever.
        fr: Les symptômes évoluent depuis trois mois, sans céphalée ni fièvre.
    - id: lymph-nodes
      label:
        en: Lymph nodes, liver and spleen
        fr: Aires ganglionnaires, foie et rate
      reply:
        en: No enlarged nodes, liver or spleen
        fr: Ni adénopathie ni hépatosplénomégalie
      useful: true
      explanation:
        en: Weight loss with sweats at 31 requires a search for lymphoma, and it answers her own fear.
        fr: Un amaigrissement avec sueurs à 31 ans impose de chercher un lymphome, et cela répond à sa propre crainte.
    - id: limbs
      label:
        en: Muscle power and reflexes
        fr: Force musculaire et réflexes
      reply:
        en: |-
          **Needs her arms to rise from a low stool**
          **Brisk reflexes**
        fr: |-
          **Signe du tabouret**
          **Réflexes vifs**
      useful: true
      explanation:
        en: Proximal weakness shows that her tiredness is partly a myopathy, which will recover with treatment.
        fr: Le déficit proximal montre que sa fatigue est en partie musculaire ; il régressera sous traitement.
    - id: pelvic
      label:
        en: Pelvic examination
        fr: Examen gynécologique
      reply:
        en: No abnormality
        fr: Aucune anomalie
      explanation:
        en: She has no pelvic pain or abnormal bleeding. A test, not an examination, tells you whether she is pregnant.
        fr: Elle n’a ni douleur pelvienne ni métrorragie. C’est un test, et non l’examen, qui dira si elle est enceinte.
    - id: eyes
      label:
        en: Eyes and eyelids
        fr: Yeux et paupières
      reply:
        en: |-
          **Upper lid retraction and mild proptosis on both sides**
          Lids close fully, no redness
          Normal eye movements, acuity and colour vision
        fr: |-
          **Rétraction des paupières supérieures et exophtalmie bilatérale discrète**
          Occlusion complète, pas de rougeur
          Oculomotricité, acuité et vision des couleurs normales
      useful: true
      explanation:
        en: Proptosis with thyrotoxicosis is almost diagnostic. Her cornea and optic nerve are not threatened.
        fr: Une exophtalmie avec thyrotoxicose suffit presque au diagnostic. La cornée et le nerf optique ne sont pas menacés.
    - id: thyroid
      label:
        en: Neck and thyroid
        fr: Cou et thyroïde
      reply:
        en: |-
          **Smooth, symmetrical goitre, about twice normal size**
          **Bruit over both lobes**
          No tenderness or nodule
        fr: |-
          **Goitre homogène et symétrique, environ deux fois le volume normal**
          **Souffle sur les deux lobes**
          Ni douleur ni nodule
      useful: true
      explanation:
        en: A bruit means that the whole gland is overactive and richly perfused, which is not the case in thyroiditis.
        fr: Un souffle signifie que toute la glande est hyperactive et hypervascularisée, ce qui n’est pas le cas dans une thyroïdite.
investigation:
  options:
    - id: body-ct
      label:
        en: Contrast CT of chest, abdomen and pelvis
        fr: Scanner thoraco-abdomino-pelvien injecté
      reply:
        en: |-
          No tumour or enlarged node
          **Diffusely enlarged thyroid**
        fr: |-
          Ni tumeur ni adénomégalie
          **Thyroïde globalement augmentée de volume**
      harmful: true
      cost: 4
      explanation:
        en: Blood tests come first. Iodinated contrast can fuel an overactive thyroid, and prevents the use of radioiodine for weeks.
        fr: La biologie passe avant. Le produit iodé peut emballer une thyroïde hyperactive, et empêche le recours à l’iode radioactif pendant des semaines.
      event: iodine-load
      priority: 1
    - id: thyroglobulin
      label:
        en: Thyroglobulin
        fr: Thyroglobuline
      reply:
        en: "Thyroglobulin: **120 µg/L ↑** (normal < 55)"
        fr: "Thyroglobuline : **120 µg/L ↑** (normale < 55)"
      cost: 1
      explanation:
        en: It rises in nearly every thyroid disease. It helps only when hidden hormone intake is suspected, which her goitre argues against.
        fr: Elle s’élève dans presque toutes les maladies thyroïdiennes. Elle ne sert que si l’on suspecte une prise cachée d’hormones, ce que son goitre dément.
    - id: liver-tests
      label:
        en: Liver tests
        fr: Bilan hépatique
      reply:
        en: |-
          ALT: 32 U/L (normal < 35)
          Bilirubin: 10 µmol/L (normal < 20)
        fr: |-
          ALAT : 32 UI/L (normale < 35)
          Bilirubine : 10 µmol/L (normale < 20)
      useful: true
      cost: 1
      explanation:
        en: Both the disease and its treatment can disturb the liver, so you need a baseline.
        fr: "La maladie comme son traitement peuvent perturber le bilan hépatique : il faut une valeur de départ."
    - id: endoscopy
      label:
        en: Gastroscopy and colonoscopy
        fr: Gastroscopie et coloscopie
      reply:
        en: Normal mucosa
        fr: Muqueuses normales
      cost: 5
      explanation:
        en: She has no bleeding, anaemia or true diarrhoea, and anaesthesia is hazardous in untreated thyrotoxicosis.
        fr: Ni saignement, ni anémie, ni vraie diarrhée, et une anesthésie est risquée en thyrotoxicose non traitée.
    - id: crp
      label:
        en: Blood count and CRP
        fr: NFS et CRP
      reply:
        en: |-
          Haemoglobin: 12.6 g/dL (normal 12–16)
          Neutrophils: 2.8 × 10⁹/L (normal 1.5–7.0)
          CRP: 2 mg/L (normal < 5)
        fr: |-
          Hémoglobine : 12,6 g/dL (normale 12–16)
          Polynucléaires neutrophiles : 2,8 G/L (normale 1,5–7,0)
          CRP : 2 mg/L (normale < 5)
      useful: true
      cost: 1
      explanation:
        en: They screen for anaemia and inflammation, and give a neutrophil baseline before an antithyroid drug.
        fr: Elles dépistent une anémie ou une inflammation, et donnent le chiffre de neutrophiles de référence avant l’antithyroïdien.
    - id: ecg
      label:
        en: 12-lead ECG
        fr: ECG 12 dérivations
      reply:
        en: |-
          **Sinus tachycardia, 108/min**
          Normal conduction and repolarisation
        fr: |-
          **Tachycardie sinusale à 108/min**
          Conduction et repolarisation normales
      useful: true
      cost: 1
      explanation:
        en: It excludes atrial fibrillation, and a conduction disorder before a beta-blocker.
        fr: Il écarte une fibrillation atriale, et un trouble de conduction avant le bêtabloquant.
    - id: metanephrines
      label:
        en: Plasma metanephrines
        fr: Métanéphrines plasmatiques
      reply:
        en: |-
          Normetanephrine: 0.4 nmol/L (normal < 0.7)
          Metanephrine: 0.2 nmol/L (normal < 0.4)
        fr: |-
          Normétanéphrine : 0,4 nmol/L (normale < 0,7)
          Métanéphrine : 0,2 nmol/L (normale < 0,4)
      cost: 2
      explanation:
        en: Her symptoms are constant, with no headache or hypertension. Look for the common cause first.
        fr: Ses symptômes sont permanents, sans céphalée ni hypertension. On cherche d’abord la cause fréquente.
    - id: receptor-antibodies
      label:
        en: TSH receptor antibodies
        fr: Anticorps anti-récepteur de la TSH
      reply:
        en: "Antibodies: **14 IU/L ↑** (normal < 1.8)"
        fr: "Anticorps : **14 UI/L ↑** (normale < 1,8)"
      useful: true
      cost: 2
      explanation:
        en: Once TSH is low, this one test settles the cause and spares her scintigraphy.
        fr: Une fois la TSH basse, ce seul dosage établit la cause et dispense de la scintigraphie.
    - id: tumour-markers
      label:
        en: Tumour markers
        fr: Marqueurs tumoraux
      reply:
        en: |-
          CEA: 3 µg/L (normal < 5)
          CA 125: 18 kU/L (normal < 35)
        fr: |-
          ACE : 3 µg/L (normale < 5)
          CA 125 : 18 kU/L (normale < 35)
      cost: 2
      explanation:
        en: They neither detect nor exclude cancer in someone who is losing weight.
        fr: Ils ne permettent ni de dépister ni d’exclure un cancer devant un amaigrissement.
    - id: needle-aspiration
      label:
        en: Thyroid needle aspiration
        fr: Cytoponction thyroïdienne
      reply:
        en: Bloody sample, benign follicular cells
        fr: Prélèvement hémorragique, cellules folliculaires bénignes
      cost: 3
      explanation:
        en: It is for a suspicious nodule, and she has none.
        fr: Elle s’adresse à un nodule suspect, et elle n’en a pas.
    - id: tsh
      label:
        en: TSH, then free T4 if abnormal
        fr: TSH, puis T4 libre si elle est anormale
      reply:
        en: |-
          TSH: **< 0.01 mU/L ↓** (normal 0.4–4.0)
          Free T4: **54 pmol/L ↑** (normal 10–22)
        fr: |-
          TSH : **< 0,01 mUI/L ↓** (normale 0,4–4,0)
          T4 libre : **54 pmol/L ↑** (normale 10–22)
      useful: true
      cost: 1
      explanation:
        en: A suppressed TSH with a high free T4 proves thyrotoxicosis, and the T4 level sets the starting dose. Neither gives the cause.
        fr: Une TSH effondrée avec une T4 libre élevée affirme la thyrotoxicose ; le taux de T4 fixe la dose d’attaque. Aucun de ces dosages ne donne la cause.
    - id: glucose
      label:
        en: Blood glucose
        fr: Glycémie
      reply:
        en: "Random glucose: 5.6 mmol/L (normal 4.0–7.8)"
        fr: "Glycémie non à jeun : 1,01 g/L, soit 5,6 mmol/L (normale 0,70–1,40 g/L)"
      useful: true
      cost: 1
      explanation:
        en: Type 1 diabetes also causes weight loss with hunger, and could not wait until next week.
        fr: Un diabète de type 1 fait aussi maigrir malgré la faim, et n’attendrait pas la semaine suivante.
    - id: hcg
      label:
        en: Pregnancy test
        fr: Test de grossesse
      reply:
        en: "Serum hCG: < 2 IU/L (normal < 5)"
        fr: "hCG plasmatiques : < 2 UI/L (normale < 5)"
      useful: true
      cost: 1
      explanation:
        en: Her period is late and her contraception unreliable. Pregnancy would change the choice of drug.
        fr: Elle a un retard de règles et une contraception aléatoire. Une grossesse changerait le choix du médicament.
diagnosis:
  options:
    - id: adrenal-insufficiency
      label:
        en: Adrenal insufficiency
        fr: Insuffisance surrénale
      synonyms:
        en: [Addison disease]
        fr: [maladie d’Addison]
      plausibility: low
      rationale:
        en: It causes fatigue and weight loss, but with anorexia, hypotension and pigmentation.
        fr: Elle fatigue et fait maigrir, mais avec anorexie, hypotension et mélanodermie.
    - id: anorexia-nervosa
      label:
        en: Anorexia nervosa
        fr: Anorexie mentale
      synonyms:
        en: [eating disorder]
        fr: [trouble du comportement alimentaire, TCA]
      plausibility: low
      rationale:
        en: She is alarmed by her weight loss, and starvation would make her cold and bradycardic.
        fr: Elle s’inquiète de maigrir, et la dénutrition la rendrait frileuse et bradycarde.
    - id: coeliac-disease
      label:
        en: Coeliac disease
        fr: Maladie cœliaque
      synonyms:
        en: [celiac disease, malabsorption, gluten intolerance]
        fr: [malabsorption, intolérance au gluten]
      plausibility: medium
      rationale:
        en: Malabsorption causes weight loss despite eating, but with loose stools and deficiencies, not tremor and heat intolerance.
        fr: Une malabsorption fait maigrir malgré les apports, mais avec diarrhée et carences, sans tremblement ni thermophobie.
      evidence:
        - option: appetite
          direction: for
          text:
            en: Weight loss despite eating well
            fr: Amaigrissement à appétit conservé
        - option: bowel-habit
          direction: against
          text:
            en: Stools of normal appearance
            fr: Selles d’aspect normal
    - id: anxiety-disorder
      label:
        en: Generalised anxiety disorder
        fr: Trouble anxieux généralisé
      synonyms:
        en: [GAD, anxiety, stress]
        fr: [TAG, anxiété, stress]
      plausibility: high
      rationale:
        en: It shares the irritability, insomnia and palpitations, and is the label most often given in error. It does not cause a goitre.
        fr: Il partage l’irritabilité, l’insomnie et les palpitations, et c’est l’étiquette le plus souvent posée à tort. Il ne donne pas de goitre.
      evidence:
        - option: anxiety-stress
          direction: for
          text:
            en: Constantly on edge
            fr: Nervosité permanente
        - option: hands
          direction: against
          text:
            en: Warm hands
            fr: Mains chaudes
        - option: tsh
          direction: against
          text:
            en: Suppressed TSH
            fr: TSH effondrée
    - id: gestational-thyrotoxicosis
      label:
        en: Gestational thyrotoxicosis
        fr: Thyrotoxicose gestationnelle
      synonyms:
        en: [early pregnancy, hCG-mediated hyperthyroidism]
        fr: [grossesse débutante, hyperthyroïdie gravidique]
      plausibility: low
      rationale:
        en: It accompanies the vomiting of the first trimester. Her symptoms are older than her late period, and hCG is negative.
        fr: Elle accompagne les vomissements du premier trimestre. Ses symptômes précèdent le retard de règles, et les hCG sont négatives.
    - id: graves
      label:
        en: Graves’ disease
        fr: Maladie de Basedow
      synonyms:
        en: [Basedow disease, autoimmune hyperthyroidism, thyrotoxicosis]
        fr: [hyperthyroïdie auto-immune, thyrotoxicose, maladie de Graves]
      correct: true
      plausibility: high
      rationale:
        en: Thyrotoxicosis with a diffuse, vascular goitre and proptosis is Graves’ disease; the antibodies confirm it.
        fr: Une thyrotoxicose avec goitre diffus soufflant et exophtalmie est une maladie de Basedow ; les anticorps le confirment.
      evidence:
        - option: appetite
          direction: for
          text:
            en: Weight loss despite hunger
            fr: Amaigrissement malgré la polyphagie
        - option: sweats
          direction: for
          text:
            en: Heat intolerance
            fr: Thermophobie
        - option: family-history
          direction: for
          text:
            en: Autoimmunity in the family
            fr: Auto-immunité familiale
        - option: thyroid
          direction: for
          text:
            en: Diffuse goitre with a bruit
            fr: Goitre diffus soufflant
        - option: eyes
          direction: for
          text:
            en: Proptosis
            fr: Exophtalmie
        - option: tsh
          direction: for
          text:
            en: Suppressed TSH, high free T4
            fr: TSH effondrée, T4 libre élevée
        - option: receptor-antibodies
          direction: for
          text:
            en: Positive receptor antibodies
            fr: Anticorps anti-récepteur positifs
    - id: iron-deficiency
      label:
        en: Iron deficiency anaemia
        fr: Anémie ferriprive
      synonyms:
        en: [anemia, low iron]
        fr: [carence martiale, manque de fer]
      plausibility: low
      rationale:
        en: It is common after childbirth and tiring, but it does not cause weight loss.
        fr: Fréquente après un accouchement, elle fatigue mais ne fait pas maigrir.
    - id: lymphoma
      label:
        en: Lymphoma
        fr: Lymphome
      synonyms:
        en: [Hodgkin disease, blood cancer]
        fr: [maladie de Hodgkin, hémopathie]
      plausibility: medium
      rationale:
        en: Weight loss and sweats suggest it at her age, but not with a ravenous appetite and no nodes.
        fr: Amaigrissement et sueurs le font évoquer à son âge, mais pas avec un tel appétit et sans adénopathie.
      evidence:
        - option: weight-change
          direction: for
          text:
            en: Over 10% of weight lost
            fr: Perte de plus de 10 % du poids
        - option: lymph-nodes
          direction: against
          text:
            en: No enlarged nodes or spleen
            fr: Ni adénopathie ni splénomégalie
    - id: phaeochromocytoma
      label:
        en: Phaeochromocytoma
        fr: Phéochromocytome
      synonyms:
        en: [pheochromocytoma, paraganglioma]
        fr: [paragangliome]
      plausibility: low
      rationale:
        en: It comes in attacks, with headache, pallor and hypertension.
        fr: Il évolue par crises, avec céphalées, pâleur et hypertension.
    - id: depression
      label:
        en: Postnatal depression
        fr: Dépression du post-partum
      synonyms:
        en: [postpartum depression, depressive episode]
        fr: [dépression postnatale, épisode dépressif]
      plausibility: medium
      rationale:
        en: Screen for it in any exhausted mother, but she has no lasting sadness and her signs are physical.
        fr: Elle se dépiste chez toute mère épuisée, mais il n’y a pas de tristesse durable et les signes sont physiques.
      evidence:
        - option: sleep
          direction: for
          text:
            en: Insomnia and fatigue after childbirth
            fr: Insomnie et fatigue après une naissance
        - option: mood
          direction: against
          text:
            en: No persistent low mood
            fr: Pas de tristesse durable
    - id: postpartum-thyroiditis
      label:
        en: Postpartum thyroiditis
        fr: Thyroïdite du post-partum
      synonyms:
        en: [painless thyroiditis, silent thyroiditis, transient hyperthyroidism]
        fr: [thyroïdite silencieuse, thyroïdite indolore, hyperthyroïdie transitoire]
      plausibility: high
      rationale:
        en: It is the main rival after childbirth, but it comes earlier, is milder and fades within about two months, with no bruit or proptosis.
        fr: C’est la principale rivale après un accouchement, mais elle est plus précoce, plus discrète et régresse en deux mois environ, sans souffle ni exophtalmie.
      evidence:
        - option: obstetric-history
          direction: for
          text:
            en: Childbirth nine months ago
            fr: Accouchement il y a neuf mois
        - option: symptom-course
          direction: against
          text:
            en: Still worsening after three months
            fr: Aggravation continue depuis trois mois
        - option: eyes
          direction: against
          text:
            en: Proptosis
            fr: Exophtalmie
        - option: receptor-antibodies
          direction: against
          text:
            en: Positive receptor antibodies
            fr: Anticorps anti-récepteur positifs
    - id: subacute-thyroiditis
      label:
        en: Subacute thyroiditis
        fr: Thyroïdite subaiguë
      synonyms:
        en: [de Quervain thyroiditis, viral thyroiditis]
        fr: [thyroïdite de De Quervain, thyroïdite virale]
      plausibility: low
      rationale:
        en: The gland would be very tender, with fever and a high CRP.
        fr: La glande serait très douloureuse, avec de la fièvre et une CRP élevée.
    - id: hormone-intake
      label:
        en: Thyroid hormone misuse
        fr: Thyrotoxicose factice
      synonyms:
        en: [factitious thyrotoxicosis, levothyroxine abuse]
        fr: [prise cachée d’hormones thyroïdiennes, hyperthyroïdie factice]
      plausibility: medium
      rationale:
        en: Hormone taken to lose weight puts the gland to rest, so there would be no goitre.
        fr: "Des hormones prises pour maigrir mettent la glande au repos : il n’y aurait pas de goitre."
      evidence:
        - option: tsh
          direction: for
          text:
            en: Thyrotoxicosis
            fr: Thyrotoxicose
        - option: thyroid
          direction: against
          text:
            en: Large, vascular gland
            fr: Glande volumineuse et soufflante
    - id: toxic-nodule
      label:
        en: Toxic adenoma or nodular goitre
        fr: Adénome ou goitre nodulaire toxique
      synonyms:
        en: [hot nodule, toxic multinodular goitre, nodular hyperthyroidism]
        fr: [nodule chaud, goitre multinodulaire toxique, hyperthyroïdie nodulaire]
      plausibility: high
      rationale:
        en: It gives the same symptoms, usually in older patients, with a nodular gland and no eye disease.
        fr: Il donne les mêmes symptômes, en général plus tard dans la vie, avec une glande nodulaire et sans orbitopathie.
      evidence:
        - option: tsh
          direction: for
          text:
            en: Thyrotoxicosis
            fr: Thyrotoxicose
        - option: thyroid
          direction: against
          text:
            en: Smooth gland, no nodule
            fr: Glande homogène, sans nodule
        - option: receptor-antibodies
          direction: against
          text:
            en: Positive receptor antibodies
            fr: Anticorps anti-récepteur positifs
    - id: tuberculosis
      label:
        en: Tuberculosis
        fr: Tuberculose
      synonyms:
        en: [TB]
        fr: [BK]
      plausibility: low
      rationale:
        en: She has no cough, fever, contact or inflammation.
        fr: Ni toux, ni fièvre, ni contage, ni syndrome inflammatoire.
    - id: type-1-diabetes
      label:
        en: Type 1 diabetes
        fr: Diabète de type 1
      synonyms:
        en: [T1DM, insulin-dependent diabetes]
        fr: [DT1, diabète insulinodépendant]
      plausibility: high
      must_not_miss: true
      rationale:
        en: It is the other cause of weight loss with hunger in a young adult, and missing it leads to ketoacidosis.
        fr: C’est l’autre cause d’amaigrissement avec polyphagie de l’adulte jeune, et le méconnaître conduit à l’acidocétose.
      evidence:
        - option: appetite
          direction: for
          text:
            en: Weight loss despite hunger
            fr: Amaigrissement malgré la polyphagie
        - option: thirst-fluid-intake
          direction: against
          text:
            en: No marked thirst
            fr: Pas de vraie polydipsie
        - option: glucose
          direction: against
          text:
            en: Normal glucose
            fr: Glycémie normale
management:
  dispositions:
    - disposition: home
      label:
        en: Home, to return if needed
        fr: Retour à domicile, à revoir si besoin
      explanation:
        en: She needs 12 to 18 months of supervised treatment. Without planned follow-up, it will lapse.
        fr: Il lui faut 12 à 18 mois de traitement surveillé. Sans suivi programmé, il sera interrompu.
      event: storm
      priority: 1
    - disposition: ward
      label:
        en: Admit to a medical ward
        fr: Hospitalisation en médecine
      explanation:
        en: She is in sinus rhythm, with no heart failure, and is well supported at home.
        fr: Elle est en rythme sinusal, sans insuffisance cardiaque, et bien entourée.
    - disposition: icu
      label:
        en: Admit to intensive care
        fr: Admission en soins intensifs
      explanation:
        en: Intensive care is for thyroid storm, with fever, confusion or heart failure.
        fr: La réanimation est réservée à la crise aiguë thyrotoxique, avec fièvre, confusion ou défaillance cardiaque.
    - disposition: referral
      label:
        en: Outpatient specialist referral
        fr: Consultation spécialisée en externe
      useful: true
      explanation:
        en: Treatment starts now, agreed with an endocrinologist, who sees her soon and arranges an eye assessment.
        fr: Le traitement débute maintenant, en accord avec l’endocrinologue, qui la verra rapidement et organisera le bilan ophtalmologique.
    - disposition: operating_room
      label:
        en: Urgent surgery
        fr: Chirurgie en urgence
      harmful: true
      explanation:
        en: Thyroidectomy is not first-line treatment, and operating on an unprepared thyrotoxic patient can trigger a storm.
        fr: La thyroïdectomie n’est pas le traitement de première intention, et opérer en thyrotoxicose sans préparation expose à la crise aiguë.
  options:
    - id: fever-advice
      label:
        en: Written advice on fever and sore throat
        fr: Consignes écrites en cas de fièvre ou d’angine
      useful: true
      explanation:
        en: "Agranulocytosis is rare but abrupt: she must stop the drug and have a blood count the same day."
        fr: "L’agranulocytose est rare mais brutale : elle doit arrêter le traitement et faire une NFS le jour même."
    - id: stop-smoking
      label:
        en: Help to stop smoking
        fr: Aide au sevrage tabagique
      useful: true
      explanation:
        en: Along with artificial tears, it is the best thing that she can do for her eyes.
        fr: Avec les larmes artificielles, c’est ce qu’elle peut faire de mieux pour ses yeux.
    - id: carbimazole
      label:
        en: Carbimazole
        fr: Carbimazole
      useful: true
      explanation:
        en: "It is first-line treatment for a first episode outside pregnancy: about 40 mg daily at her level of free T4, then reduced."
        fr: "C’est le traitement d’une première poussée en dehors de la grossesse : environ 40 mg par jour pour ce niveau de T4 libre, puis à dose dégressive."
    - id: benzodiazepine
      label:
        en: Alprazolam for three months
        fr: Alprazolam pendant trois mois
      explanation:
        en: Her nervousness is hormonal and will go with treatment. This would only create dependence.
        fr: Sa nervosité est hormonale et cédera au traitement. On ne créerait qu’une dépendance.
    - id: standby-antibiotic
      label:
        en: Standby amoxicillin for sore throats
        fr: Amoxicilline d’avance en cas d’angine
      harmful: true
      explanation:
        en: On an antithyroid drug, a sore throat needs a blood count. Self-treatment delays the diagnosis of agranulocytosis.
        fr: Sous antithyroïdien, une angine impose une NFS. L’automédication retarde le diagnostic d’agranulocytose.
      event: sore-throat
      priority: 2
    - id: propranolol
      label:
        en: Propranolol
        fr: Propranolol
      useful: true
      explanation:
        en: She has no asthma. It calms her pulse and tremor during the weeks that carbimazole takes to work.
        fr: Elle n’est pas asthmatique. Il calme la tachycardie et le tremblement pendant les semaines que met le carbimazole à agir.
    - id: reliable-contraception
      label:
        en: Reliable contraception
        fr: Contraception efficace
      useful: true
      explanation:
        en: Carbimazole is teratogenic, and uncontrolled thyrotoxicosis endangers a pregnancy.
        fr: Le carbimazole est tératogène, et une thyrotoxicose non contrôlée met une grossesse en danger.
    - id: follow-up-test
      label:
        en: Free T4 in about four weeks
        fr: T4 libre dans quatre semaines environ
      useful: true
      explanation:
        en: The dose is adjusted on free T4, because TSH stays suppressed for months.
        fr: La dose s’adapte sur la T4 libre, car la TSH reste freinée pendant des mois.
    - id: iodine-supplement
      label:
        en: Iodine supplements
        fr: Supplémentation en iode
      explanation:
        en: Her goitre is not due to deficiency. Dietary iodine gives an overactive gland more raw material.
        fr: Son goitre n’est pas carentiel. Un apport d’iode fournit du substrat à une glande déjà hyperactive.
    - id: propylthiouracil
      label:
        en: Propylthiouracil
        fr: Propylthiouracile
      explanation:
        en: Because it can cause liver failure, it is kept for early or planned pregnancy and for thyroid storm.
        fr: Du fait de sa toxicité hépatique, il est réservé au début ou au projet de grossesse et à la crise aiguë.
    - id: radioiodine
      label:
        en: Radioactive iodine now
        fr: Iode radioactif d’emblée
      harmful: true
      explanation:
        en: It can worsen eye disease, above all in a smoker, and would keep her away from her baby.
        fr: Il peut aggraver l’orbitopathie, surtout chez une fumeuse, et l’obligerait à s’éloigner de son bébé.
events:
  - id: racing-heart
    time_label:
      en: Two minutes later
      fr: Deux minutes plus tard
    title:
      en: Her heart is pounding
      fr: Son cœur s’emballe
    prompt:
      en: She is trembling and drenched in sweat, and her pulse is slow to come down. She has no chest pain. What do you do?
      fr: Elle tremble, ruisselle de sueur, et son pouls tarde à redescendre. Elle n’a pas de douleur thoracique. Que faites-vous ?
    vital_signs:
      heart_rate: 148
      systolic_pressure: 146
      diastolic_pressure: 62
      respiratory_rate: 24
      oxygen_saturation: 99
      temperature: 37.5
    options:
      - id: tranquilliser
        label:
          en: Give a tranquilliser for a panic attack
          fr: Donner un anxiolytique pour une crise d’angoisse
        reply:
          en: She becomes sleepy, but her pulse stays above 105.
          fr: Elle somnole, mais son pouls reste au-dessus de 105.
        points: -2
        explanation:
          en: Calling it panic closes the case before the tachycardia has been explained.
          fr: Parler d’angoisse clôt le raisonnement avant d’avoir expliqué la tachycardie.
      - id: rest-and-rhythm
        label:
          en: Lie her down and record her rhythm
          fr: L’allonger et enregistrer son rythme
        reply:
          en: It is a sinus tachycardia, which returns to 110 in a quarter of an hour.
          fr: C’est une tachycardie sinusale, qui revient à 110 en un quart d’heure.
        useful: true
        explanation:
          en: Identify a well-tolerated tachycardia before treating it. If it is sinus, look for its cause.
          fr: Une tachycardie bien tolérée s’identifie avant de se traiter. Si elle est sinusale, on en cherche la cause.
      - id: blind-antiarrhythmic
        label:
          en: Give her a dose of flecainide
          fr: Lui faire prendre du flécaïnide
        reply:
          en: Your colleague stops you and records a sinus tachycardia, which settles with rest.
          fr: Votre associée vous arrête et enregistre une tachycardie sinusale, qui cède au repos.
        harmful: true
        points: -4
        explanation:
          en: An antiarrhythmic is never given for a rhythm that has not been recorded.
          fr: On ne donne jamais d’antiarythmique pour un rythme qui n’a pas été enregistré.
  - id: iodine-load
    time_label:
      en: Ten days after the scan
      fr: Dix jours après le scanner
    title:
      en: Everything is worse
      fr: Tout s’est aggravé
    prompt:
      en: She comes back for her results, shakier than before, with a fast, irregular pulse since the morning. What do you do?
      fr: Elle revient chercher ses résultats, plus tremblante qu’avant, avec un pouls rapide et irrégulier depuis le matin. Que faites-vous ?
    vital_signs:
      heart_rate: 138
      systolic_pressure: 132
      diastolic_pressure: 66
      respiratory_rate: 20
      oxygen_saturation: 98
      temperature: 37.5
    options:
      - id: holter
        label:
          en: Book a 24-hour ECG for next month
          fr: Programmer un Holter le mois prochain
        reply:
          en: Her partner takes her to hospital that night. The arrhythmia stops, and she is sent back to you.
          fr: Son compagnon l’emmène aux urgences le soir même. L’arythmie cède, et elle vous est réadressée.
        points: -3
        explanation:
          en: The arrhythmia is happening now, and it needs recording and slowing today.
          fr: "L’arythmie est en cours : il faut l’enregistrer et la ralentir aujourd’hui."
      - id: reassurance
        label:
          en: Reassure her that the scan shows no cancer
          fr: "La rassurer : le scanner ne montre pas de cancer"
        reply:
          en: She faints the next day. In hospital the arrhythmia stops, and she is sent back to you.
          fr: Elle fait un malaise le lendemain. Aux urgences, l’arythmie cède, et elle vous est réadressée.
        points: -4
        explanation:
          en: A scan without a tumour does not explain an irregular pulse of 138.
          fr: Un scanner sans tumeur n’explique pas un pouls irrégulier à 138.
      - id: same-day-assessment
        label:
          en: Send her to hospital today
          fr: L’adresser aux urgences aujourd’hui
        reply:
          en: It is atrial fibrillation, which stops within hours on a beta-blocker. She returns to you in sinus rhythm.
          fr: C’est une fibrillation atriale, qui cède en quelques heures sous bêtabloquant. Elle vous revient en rythme sinusal.
        useful: true
        explanation:
          en: A new, fast arrhythmia needs same-day care. Worsening after iodinated contrast is also a clue to the cause.
          fr: Une arythmie rapide récente se prend en charge le jour même. L’aggravation après un produit iodé est aussi un indice sur la cause.
  - id: sore-throat
    time_label:
      en: Five weeks later
      fr: Cinq semaines plus tard
    title:
      en: A fever that will not settle
      fr: Une fièvre qui ne cède pas
    prompt:
      en: She is now taking carbimazole. She has treated a sore throat with amoxicillin for two days, and comes in with rigors and mouth ulcers. What do you do?
      fr: Elle est maintenant sous carbimazole. Elle traite une angine par amoxicilline depuis deux jours, et consulte avec des frissons et des ulcérations buccales. Que faites-vous ?
    vital_signs:
      heart_rate: 116
      systolic_pressure: 108
      diastolic_pressure: 62
      respiratory_rate: 20
      oxygen_saturation: 98
      temperature: 39.4
    options:
      - id: change-antibiotic
        label:
          en: Change the antibiotic and review in two days
          fr: Changer d’antibiotique et la revoir dans deux jours
        reply:
          en: She is admitted that night in septic shock, with no neutrophils.
          fr: Elle est hospitalisée dans la nuit en choc septique, sans aucun neutrophile.
        harmful: true
        points: -5
        explanation:
          en: Fever on an antithyroid drug is agranulocytosis until a blood count says otherwise.
          fr: Toute fièvre sous antithyroïdien est une agranulocytose tant que la NFS n’a pas dit le contraire.
      - id: stop-and-count
        label:
          en: Stop carbimazole and send her straight to hospital
          fr: Arrêter le carbimazole et l’adresser aussitôt aux urgences
        reply:
          en: Neutrophils are 0.2 × 10⁹/L. She recovers in ten days on intravenous antibiotics.
          fr: Les neutrophiles sont à 0,2 G/L. Elle guérit en dix jours sous antibiotiques intraveineux.
        useful: true
        explanation:
          en: She needs an immediate blood count and broad-spectrum antibiotics, and must never take an antithyroid drug again.
          fr: Il faut une NFS immédiate et une antibiothérapie à large spectre ; les antithyroïdiens sont désormais contre-indiqués.
      - id: switch-drug
        label:
          en: Replace carbimazole with propylthiouracil
          fr: Remplacer le carbimazole par du propylthiouracile
        reply:
          en: She is admitted the next day with febrile neutropenia.
          fr: Elle est hospitalisée le lendemain pour une neutropénie fébrile.
        harmful: true
        points: -4
        explanation:
          en: The two drugs cross-react, and the infection is the emergency.
          fr: La toxicité est croisée entre les deux molécules, et l’urgence est l’infection.
  - id: storm
    time_label:
      en: Three months later
      fr: Trois mois plus tard
    title:
      en: Feverish and confused
      fr: Fébrile et confuse
    prompt:
      en: With no appointment to keep, she has been without treatment for weeks. After a bout of flu, her partner brings her in agitated, confused and vomiting. What do you do?
      fr: Faute de rendez-vous, elle est sans traitement depuis des semaines. Au décours d’une grippe, son compagnon l’amène agitée, confuse, avec des vomissements. Que faites-vous ?
    vital_signs:
      heart_rate: 156
      systolic_pressure: 104
      diastolic_pressure: 52
      respiratory_rate: 28
      oxygen_saturation: 95
      temperature: 39.8
    options:
      - id: emergency-transfer
        label:
          en: Call an ambulance for intensive care
          fr: Appeler le 15 pour un transfert en réanimation
        reply:
          en: She recovers with an antithyroid drug, a beta-blocker, hydrocortisone, iodine and cooling.
          fr: Elle récupère sous antithyroïdien, bêtabloquant, hydrocortisone, iode et refroidissement.
        useful: true
        explanation:
          en: Fever, confusion and extreme tachycardia in thyrotoxicosis are a thyroid storm, which kills about one patient in ten.
          fr: Fièvre, confusion et tachycardie majeure sur thyrotoxicose définissent la crise aiguë, mortelle environ une fois sur dix.
      - id: restart-at-home
        label:
          en: Prescribe carbimazole and paracetamol at home
          fr: Prescrire carbimazole et paracétamol à domicile
        reply:
          en: She is admitted that night in a coma, with heart failure.
          fr: Elle est hospitalisée dans la nuit, dans le coma et en insuffisance cardiaque.
        harmful: true
        points: -5
        explanation:
          en: Carbimazole alone takes weeks to work, and she is vomiting.
          fr: Le carbimazole seul met des semaines à agir, et elle vomit.
      - id: wait-for-results
        label:
          en: Check free T4 and decide tomorrow
          fr: Doser la T4 libre et décider demain
        reply:
          en: She collapses before the result arrives, and is taken to intensive care.
          fr: Elle fait un collapsus avant le résultat et part en réanimation.
        harmful: true
        points: -4
        explanation:
          en: "The diagnosis is clinical: hormone levels do not distinguish a storm from simple thyrotoxicosis."
          fr: "Le diagnostic est clinique : les dosages ne distinguent pas la crise aiguë d’une thyrotoxicose simple."
