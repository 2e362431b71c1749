specialty: obstetrics_gynaecology
difficulty: 3
premium: true
title:
  en: Stomach ache at 35 weeks
  fr: Mal à l’estomac à 35 SA
summary:
  en: Late in her first pregnancy, a woman has had upper abdominal pain since last night. She would like something stronger for her indigestion.
  fr: En fin de première grossesse, une femme a mal à l’estomac depuis hier soir. Elle voudrait quelque chose de plus fort pour digérer.
patient_summary:
  en: Woman, 36
  fr: Femme, 36 ans
setting:
  en: Maternity assessment unit
  fr: Urgences obstétricales
age_group: adult
vital_signs:
  heart_rate: 92
  systolic_pressure: 168
  diastolic_pressure: 112
  respiratory_rate: 18
  oxygen_saturation: 98
  temperature: 36.9
cost_budget: 12
expert_summary:
  en: "A 36-year-old woman at 35 weeks of her first pregnancy has band-like epigastric pain with severe hypertension: this is pre-eclampsia until proved otherwise, whatever she ate. Headache, flashing lights and clonus warn of eclampsia, while haemolysis, raised transaminases and low platelets define HELLP syndrome. Normal glucose and clotting argue against acute fatty liver, and a soft uterus with a normal fetal trace against abruption. Stabilise her first under continuous monitoring, with magnesium sulfate and nicardipine, since her asthma rules out labetalol. Birth should then follow without delay: at 35 weeks, waiting gains nothing."
  fr: "Primigeste de 36 ans, à 35 SA, présentant une barre épigastrique et une HTA sévère : c’est une prééclampsie jusqu’à preuve du contraire, quel qu’ait été le dîner. Céphalées, phosphènes et réflexes polycinétiques annoncent l’éclampsie ; hémolyse, cytolyse et thrombopénie définissent le HELLP syndrome. Glycémie et hémostase normales plaident contre une stéatose aiguë gravidique, l’utérus souple et le rythme fœtal normal contre un hématome rétroplacentaire. On la stabilise d’abord sous surveillance continue, par sulfate de magnésium et nicardipine, son asthme contre-indiquant le labétalol. La naissance doit suivre sans tarder : à 35 SA, l’expectative n’apporte rien."
source_citation: "The HELLP syndrome: clinical issues and management. A review. BMC Pregnancy Childbirth 2009;9:8 (abstract). The Magpie Trial. Lancet 2002;359:1877-1890 (abstract)."
related_sheets:
  - pre-eclampsia
  - gallstone-complications
similar_cases:
  - belly-pain-and-vomiting
  - pelvic-pain-this-morning
history:
  prompt:
    en: I’m sorry to bother you with indigestion, but it kept me up all night and my usual sachets aren’t working.
    fr: Désolée de vous déranger pour une indigestion, mais je n’ai pas dormi de la nuit et mes sachets habituels ne font rien.
  default_topics:
    - greeting
    - trauma
    - chills
    - sweats
    - palpable_masses
    - chest_pain
    - cough
    - sputum
    - hemoptysis
    - palpitations
    - syncope
    - leg_pain
    - throat_symptoms
    - nasal_symptoms
    - smell_taste
    - dizziness
    - limb_weakness
    - numbness_tingling
    - speech_difficulty
    - seizures
    - confusion_memory
    - neck_symptoms
    - photophobia
    - gait_balance
    - hematemesis
    - bowel_habit
    - blood_in_stool
    - dysphagia
    - jaundice
    - hematuria
    - incontinence
    - back_pain
    - muscle_aches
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
    - cholesterol_history
    - cardiovascular_history
    - thrombosis_risk
    - anticoagulant_nsaid_use
    - allergies
    - vaccinations
    - smoking
    - recreational_drugs
    - travel
    - sick_contacts
    - environmental_exposure
    - diet
  options:
    - id: patient-name
      topic: patient_name
      reply:
        en: I’m Aurélie Diallo.
        fr: Je m’appelle Aurélie Diallo.
    - id: patient-age
      topic: patient_age
      reply:
        en: I’m 36.
        fr: J’ai 36 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      reply:
        en: I feel really off, as if I were coming down with something.
        fr: Je me sens vraiment patraque, comme si je couvais quelque chose.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: I’ve had a pain at the top of my stomach since last night, and I’ve been sick.
        fr: J’ai mal au creux de l’estomac depuis hier soir, et j’ai vomi.
    - id: additional-concerns
      topic: additional_concerns
      reply:
        en: I’d just like to be sure that the baby is all right.
        fr: Je voudrais juste être sûre que le bébé va bien.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: I think it’s last night’s cheese, with the baby pushing on my stomach.
        fr: Je pense que c’est la raclette d’hier, avec le bébé qui appuie sur l’estomac.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: It began at about ten last night, so twelve hours ago.
        fr: Ça a commencé hier vers vingt-deux heures, il y a donc douze heures.
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It built up over an hour or two.
        fr: C’est monté petit à petit, en une heure ou deux.
    - id: onset-context
      topic: onset_context
      reply:
        en: I was on the sofa, a couple of hours after dinner.
        fr: J’étais sur le canapé, deux heures après le dîner.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: It’s slowly getting worse.
        fr: Ça empire petit à petit.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: It never lets up. It doesn’t come and go.
        fr: Ça ne me lâche pas. Ce n’est pas par crises.
    - id: previous-episodes
      topic: previous_episodes
      reply:
        en: I’ve had heartburn for weeks, but never this kind of pain.
        fr: J’ai des brûlures d’estomac depuis des semaines, mais jamais ce genre de douleur.
    - id: pain-presence
      topic: pain_presence
      reply:
        en: The top of my stomach hurts, and so does my head.
        fr: J’ai mal en haut du ventre, et aussi à la tête.
    - id: pain-location
      topic: pain_location
      reply:
        en: It’s in the pit of my stomach and under my right ribs.
        fr: C’est au creux de l’estomac et sous les côtes à droite.
    - id: pain-character
      topic: pain_character
      keywords:
        en:
          - tight band
          - band-like pain
        fr:
          - douleur en barre
          - barre épigastrique
      reply:
        en: It’s like a tight bar pressing across, under my ribs. It doesn’t burn like my usual heartburn.
        fr: C’est comme une barre qui serre, en travers, sous les côtes. Ça ne brûle pas comme mes remontées habituelles.
      key: true
      explanation:
        en: A constant band across the epigastrium in late pregnancy comes from the stretched liver capsule. She herself can tell it from her reflux.
        fr: Une barre épigastrique continue en fin de grossesse traduit la mise en tension de la capsule hépatique. Elle-même la distingue de son reflux.
    - id: pain-radiation
      topic: pain_radiation
      reply:
        en: It goes round to the right under my ribs, but not into my back or shoulder.
        fr: Ça part vers la droite sous les côtes, mais pas dans le dos ni dans l’épaule.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: It’s about seven out of ten now.
        fr: C’est à sept sur dix, maintenant.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: Pressing on it makes it worse. Lying down changes nothing.
        fr: C’est pire quand on appuie. M’allonger n’y change rien.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: Nothing helps, not even sitting forward.
        fr: Rien ne me soulage, même pas de me pencher en avant.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I took two antacid sachets, and one gram of paracetamol at midnight. Neither helped.
        fr: J’ai pris deux sachets d’antiacide, et un gramme de paracétamol à minuit. Aucun effet.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: I feel sick, my head hurts and I’m all puffy.
        fr: J’ai des nausées, mal à la tête, et je suis toute gonflée.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: I can’t do anything. My husband had to drive me here.
        fr: Je n’arrive plus à rien faire. Mon mari a dû me conduire.
    - id: prior-workup
      topic: prior_workup
      reply:
        en: I saw my midwife three weeks ago. My urine and blood tests were fine, platelets included.
        fr: J’ai vu ma sage-femme il y a trois semaines. Les urines et la prise de sang étaient bonnes, plaquettes comprises.
    - id: fever
      topic: fever
      reply:
        en: I checked this morning and it was 36.8.
        fr: "J’ai vérifié ce matin : 36,8."
    - id: fatigue
      topic: fatigue
      reply:
        en: I’ve been worn out for two or three days.
        fr: Je suis épuisée depuis deux ou trois jours.
    - id: weight-change
      topic: weight_change
      reply:
        en: I’ve put on three kilos in one week, without eating more.
        fr: J’ai pris trois kilos en une semaine, sans manger plus.
    - id: weight-height
      topic: weight_height
      reply:
        en: I’m 1.65 metres and 91 kilos. I was 76 before the pregnancy.
        fr: Je fais 1,65 m pour 91 kilos. J’en pesais 76 avant la grossesse.
    - id: appetite
      topic: appetite
      reply:
        en: I haven’t felt like eating since last night.
        fr: Je n’ai envie de rien depuis hier soir.
    - id: thirst-fluid-intake
      topic: thirst_fluid_intake
      reply:
        en: I’m no thirstier than usual.
        fr: Je n’ai pas plus soif que d’habitude.
    - id: sleep
      topic: sleep
      reply:
        en: The pain kept me awake all night.
        fr: La douleur m’a tenue éveillée toute la nuit.
    - id: skin-symptoms
      topic: skin_symptoms
      reply:
        en: I haven’t had any itching or rash.
        fr: Je n’ai ni démangeaisons ni boutons.
    - id: bleeding-bruising
      topic: bleeding_bruising
      reply:
        en: My gums bled a little when I brushed my teeth this morning.
        fr: Mes gencives ont un peu saigné au brossage ce matin.
    - id: dyspnea
      topic: dyspnea
      reply:
        en: I get puffed on the stairs with this bump, but no more than last week.
        fr: Je m’essouffle dans les escaliers avec ce ventre, mais pas plus que la semaine dernière.
    - id: orthopnea
      topic: orthopnea
      reply:
        en: I sleep on my side with one pillow, and I don’t wake up short of breath.
        fr: Je dors sur le côté avec un seul oreiller, et je ne me réveille pas essoufflée.
    - id: wheeze
      topic: wheeze
      reply:
        en: I’m not wheezing today. It happens when my asthma flares up.
        fr: Je ne siffle pas aujourd’hui. Ça m’arrive quand mon asthme se réveille.
    - id: leg-swelling
      topic: leg_swelling
      keywords:
        en:
          - swollen hands
          - swollen face
          - puffy
          - rings
        fr:
          - mains gonflées
          - visage gonflé
          - bouffi
          - bagues
      reply:
        en: Both ankles have ballooned this week. My face is puffy too, and I’ve had to take my rings off.
        fr: Mes deux chevilles ont doublé cette semaine. J’ai aussi le visage bouffi, et j’ai dû enlever mes bagues.
      key: true
      explanation:
        en: Ankle swelling is common in pregnancy. Sudden swelling of the face and hands suggests the capillary leak of pre-eclampsia.
        fr: Des chevilles gonflées sont banales pendant la grossesse. Des œdèmes brutaux du visage et des mains évoquent la fuite capillaire de la prééclampsie.
    - id: ear-symptoms
      topic: ear_symptoms
      reply:
        en: My ears have been buzzing since this morning.
        fr: J’ai les oreilles qui bourdonnent depuis ce matin.
    - id: eye-symptoms
      topic: eye_symptoms
      keywords:
        en:
          - flashing lights
          - sparkles
          - floaters
        fr:
          - phosphènes
          - mouches volantes
          - points lumineux
          - points brillants
      reply:
        en: I’ve been seeing little sparkles, in both eyes, since I got up.
        fr: Je vois des petits points brillants, des deux yeux, depuis que je suis levée.
      key: true
      explanation:
        en: "Flashing lights with hypertension show that the brain is involved: a warning of eclampsia, and a reason to give magnesium sulfate."
        fr: "Des phosphènes avec une HTA traduisent une atteinte cérébrale : ils annoncent l’éclampsie et justifient le sulfate de magnésium."
    - id: headache
      topic: headache
      reply:
        en: My whole head has been pounding since last night, more and more. I don’t usually get headaches.
        fr: J’ai mal dans toute la tête depuis hier soir, de plus en plus. D’habitude, je n’ai jamais mal à la tête.
      key: true
      explanation:
        en: Indigestion does not cause headache. A new, persistent one at this blood pressure is a feature of severe disease.
        fr: Une indigestion ne donne pas de céphalées. Inhabituelles et persistantes à ce niveau de pression, elles sont un signe de gravité.
    - id: abdominal-pain
      topic: abdominal_pain
      reply:
        en: It hurts right at the top, above the bump. Lower down I feel nothing unusual.
        fr: J’ai mal tout en haut du ventre, au-dessus du bébé. Plus bas, je ne sens rien de spécial.
    - id: nausea-vomiting
      topic: nausea_vomiting
      reply:
        en: I was sick twice in the night, just food. That hadn’t happened since the third month.
        fr: J’ai vomi deux fois cette nuit, juste le repas. Ça ne m’était pas arrivé depuis le troisième mois.
    - id: heartburn
      topic: heartburn
      reply:
        en: I get acid coming up most evenings, and a sachet normally settles it. This is different.
        fr: J’ai des remontées acides presque tous les soirs, et un sachet suffit d’habitude. Là, c’est différent.
    - id: bloating
      topic: bloating
      reply:
        en: Apart from the bump, I don’t feel bloated.
        fr: À part mon gros ventre, je ne me sens pas ballonnée.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: We had raclette at eight last night, and my husband is fine. I’ve only had water since.
        fr: On a mangé une raclette hier à vingt heures, et mon mari va bien. Depuis, je n’ai bu que de l’eau.
    - id: urinary-symptoms
      topic: urinary_symptoms
      reply:
        en: It doesn’t burn. I’m going a bit less than usual, and it looks frothy.
        fr: Ça ne brûle pas. J’urine un peu moins que d’habitude, et ça mousse.
    - id: genital-symptoms
      topic: genital_symptoms
      keywords:
        en:
          - waters broken
          - waters broke
          - leaking fluid
        fr:
          - perdu les eaux
          - perte de liquide
          - poche des eaux
      reply:
        en: I haven’t lost any fluid or had any unusual discharge.
        fr: Je n’ai pas perdu de liquide, et je n’ai pas de pertes inhabituelles.
    - id: joint-symptoms
      topic: joint_symptoms
      reply:
        en: My fingers and ankles are puffy, but the joints don’t hurt.
        fr: J’ai les doigts et les chevilles gonflés, mais pas mal aux articulations.
    - id: last-menstrual-period
      topic: last_menstrual_period
      reply:
        en: My last period was about eight months ago. I’m 35 weeks and two days today.
        fr: Mes dernières règles remontent à huit mois environ. Je suis à 35 semaines et deux jours aujourd’hui.
    - id: menstrual-history
      topic: menstrual_history
      reply:
        en: My periods were regular before the pregnancy.
        fr: Mes cycles étaient réguliers avant la grossesse.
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
        en: I haven’t lost a drop of blood down below.
        fr: Je n’ai pas eu la moindre perte de sang.
      key: true
      explanation:
        en: Pain with hypertension in late pregnancy raises the question of abruption. The absence of bleeding makes it less likely, without excluding it.
        fr: Douleur et HTA en fin de grossesse font craindre un hématome rétroplacentaire. L’absence de métrorragies le rend moins probable, sans l’éliminer.
    - id: pregnancy-status
      topic: pregnancy_status
      keywords:
        en:
          - baby growing|growth
        fr:
          - bébé grandit|grossit|croissance
          - à-combien-de-semaines
      reply:
        en: I’m 35 weeks, with one baby. It’s all gone well, though he was on the small side at the last scan.
        fr: Je suis à 35 semaines, d’un seul bébé. Tout s’est bien passé, même s’il était un peu petit à la dernière échographie.
    - id: fetal-movements
      keywords:
        en:
          - baby moving
          - baby move
          - baby movements
          - fetal movements
          - foetal movements
          - feel baby
          - felt baby
          - felt baby moving
          - felt baby kicking
          - feel baby moving
          - feel baby kicking
          - baby kicking
          - kicks
          - how-is-the-baby
        fr:
          - bébé bouge
          - bébé bouger
          - bouger le bébé
          - sentez le bébé
          - sentez le bébé bouger
          - bouge bien
          - mouvements du bébé
          - mouvements fœtaux
          - mouvements actifs
          - comment va le bébé
      label:
        en: Fetal movements
        fr: Mouvements fœtaux
      reply:
        en: He’s moving as much as ever. He kicked me in the waiting room.
        fr: Il bouge autant que d’habitude. Il m’a donné des coups dans la salle d’attente.
      key: true
      explanation:
        en: There are two patients. Reduced movements would suggest fetal hypoxia or abruption, and bring the birth forward.
        fr: Il y a deux patients. Une diminution des mouvements ferait craindre une hypoxie fœtale ou un hématome rétroplacentaire, et hâterait la naissance.
    - id: contractions
      keywords:
        en:
          - contractions
          - tightenings
          - labour pains
          - labor pains
        fr:
          - contractions
          - ventre dur
          - ventre durcit
      label:
        en: Contractions
        fr: Contractions
      reply:
        en: My bump isn’t going hard, and I’ve had nothing like contractions.
        fr: Mon ventre ne durcit pas, et je n’ai rien senti qui ressemble à des contractions.
    - id: obstetric-history
      topic: obstetric_history
      reply:
        en: This is my first pregnancy. I’ve never had a miscarriage or a termination.
        fr: C’est ma première grossesse. Je n’ai jamais fait de fausse couche ni d’IVG.
    - id: contraception
      topic: contraception
      reply:
        en: I stopped the pill two years ago to try for a baby.
        fr: J’ai arrêté la pilule il y a deux ans pour avoir un enfant.
    - id: sexual-history
      topic: sexual_history
      reply:
        en: There’s only my husband, and the infection tests early in the pregnancy were clear.
        fr: Il n’y a que mon mari, et les dépistages du début de grossesse étaient négatifs.
    - id: anxiety-stress
      topic: anxiety_stress
      reply:
        en: I wasn’t worried until the midwife took my blood pressure twice.
        fr: Je n’étais pas inquiète, jusqu’à ce que la sage-femme reprenne ma tension deux fois.
    - id: past-medical-history
      topic: past_medical_history
      reply:
        en: I have asthma, and a bad attack put me in hospital two years ago. Nothing else, no gallstones.
        fr: Je suis asthmatique, et une grosse crise m’a envoyée à l’hôpital il y a deux ans. Rien d’autre, pas de calculs.
      key: true
      explanation:
        en: "Her asthma decides the treatment: labetalol, a usual first choice, could cause severe bronchospasm."
        fr: "Son asthme conditionne le traitement : le labétalol, souvent choisi en premier, pourrait déclencher un bronchospasme grave."
    - id: hospitalizations
      topic: hospitalizations
      reply:
        en: I spent three days in hospital for an asthma attack two years ago.
        fr: J’ai été hospitalisée trois jours pour une crise d’asthme il y a deux ans.
    - id: hypertension-history
      topic: hypertension_history
      reply:
        en: My blood pressure has always been normal, about 110 over 70. At my last visit it was 135 over 85.
        fr: J’ai toujours eu une tension normale, autour de 11/7. À la dernière visite, j’avais 13,5/8,5.
      key: true
      explanation:
        en: Normal readings earlier in pregnancy show that this hypertension is new, neither chronic nor simply due to pain.
        fr: "Des chiffres normaux en début de grossesse montrent que cette HTA est récente : elle n’est pas chronique, et la douleur ne suffit pas à l’expliquer."
    - id: diabetes-history
      topic: diabetes_history
      reply:
        en: I’m not diabetic, and the sugar test at six months was normal.
        fr: Je ne suis pas diabétique, et le test du sucre au sixième mois était normal.
    - id: respiratory-history
      topic: respiratory_history
      reply:
        en: I’ve had asthma since childhood. A bad attack put me in hospital two years ago.
        fr: J’ai de l’asthme depuis l’enfance. Une grosse crise m’a envoyée à l’hôpital il y a deux ans.
    - id: medications
      topic: medications
      reply:
        en: I use a budesonide and formoterol inhaler for my asthma, and I take iron and antacid sachets.
        fr: Je prends un inhalateur de budésonide-formotérol pour mon asthme, du fer et des sachets d’antiacide.
    - id: medication-adherence
      topic: medication_adherence
      reply:
        en: I take my inhaler morning and evening, or I start wheezing.
        fr: Je prends mon inhalateur matin et soir, sinon je me remets à siffler.
    - id: family-history
      topic: family_history
      reply:
        en: My mother had blood pressure trouble when she was expecting me, and I was delivered early.
        fr: Ma mère a fait de la tension quand elle m’attendait, et on m’a fait naître en avance.
    - id: alcohol
      topic: alcohol
      reply:
        en: I haven’t had a drink since I knew I was pregnant, and hardly any before.
        fr: Je n’ai pas bu un verre depuis que je me sais enceinte, et très peu avant.
    - id: occupation
      topic: occupation
      reply:
        en: I’m an accountant, and I’ve just started maternity leave.
        fr: Je suis comptable, et je viens de commencer mon congé de maternité.
    - id: living-situation
      topic: living_situation
      reply:
        en: I live with my husband, half an hour from here.
        fr: J’habite avec mon mari, à une demi-heure d’ici.
    - id: family-status
      topic: family_status
      reply:
        en: I’m married, and this will be our first child.
        fr: Je suis mariée, et ce sera notre premier enfant.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: I walked every day until my ankles swelled up.
        fr: Je marchais tous les jours, jusqu’à ce que mes chevilles gonflent.
exam:
  options:
    - id: repeat-pressure
      label:
        en: Repeat blood pressure at rest, both arms
        fr: Contrôle tensionnel au repos, aux deux bras
      reply:
        en: |-
          Right arm, after 15 minutes: **172/114 mmHg ↑**
          Left arm: **170/112 mmHg ↑**
        fr: |-
          Bras droit, après 15 minutes : **172/114 mmHg ↑**
          Bras gauche : **170/112 mmHg ↑**
      useful: true
      explanation:
        en: A pressure that stays at or above 160/110 is severe hypertension and needs treatment now, to prevent a stroke.
        fr: "Une pression qui reste à 160/110 ou plus définit l’HTA sévère : il faut la traiter tout de suite pour prévenir l’AVC."
    - id: otoscopy
      label:
        en: Otoscopy
        fr: Otoscopie
      reply:
        en: Normal eardrums
        fr: Tympans normaux
      explanation:
        en: The buzzing in her ears is a neurosensory sign of hypertension, not an ear disease.
        fr: Ses acouphènes sont un signe neurosensoriel d’HTA, pas une maladie de l’oreille.
    - id: upper-abdomen
      label:
        en: Gentle palpation of the upper abdomen
        fr: Palpation douce de l’étage sus-ombilical
      reply:
        en: |-
          **Tender epigastrium and liver edge**
          No guarding, negative Murphy’s sign
          Right flank and loins not tender
        fr: |-
          **Épigastre et rebord hépatique douloureux**
          Pas de défense, pas de signe de Murphy
          Flanc droit et fosses lombaires indolores
      useful: true
      explanation:
        en: "The tenderness is over the liver itself rather than the gallbladder. Be gentle: its capsule may be under tension."
        fr: "La douleur siège sur le foie lui-même plutôt que sur la vésicule. La palpation reste douce : la capsule peut être sous tension."
    - id: rectal-exam
      label:
        en: Rectal examination
        fr: Toucher rectal
      reply:
        en: Dark stool in keeping with iron tablets, no melaena
        fr: Selles foncées sous fer, pas de méléna
      explanation:
        en: She has vomited no blood and shows no sign of blood loss.
        fr: Elle n’a pas vomi de sang et n’a aucun signe d’hémorragie.
    - id: uterus
      label:
        en: Uterine palpation and fundal height
        fr: Palpation utérine et hauteur utérine
      reply:
        en: |-
          Soft, painless uterus, no contractions
          Fundal height: **27 cm ↓** (small for dates)
          Head down, fetal heart 140/min
        fr: |-
          Utérus souple et indolore, sans contractions
          Hauteur utérine : **27 cm ↓** (insuffisante pour le terme)
          Présentation céphalique, bruits du cœur à 140/min
      useful: true
      explanation:
        en: A soft uterus argues against abruption and labour. Its small size suggests that the placenta has been failing for weeks.
        fr: Un utérus souple plaide contre un hématome rétroplacentaire et un début de travail. Sa petite taille évoque une insuffisance placentaire installée.
    - id: reflexes
      label:
        en: Tendon reflexes and neurological screen
        fr: Réflexes ostéotendineux, examen neurologique
      reply:
        en: |-
          **Very brisk, spreading reflexes**
          **Four beats of ankle clonus**
          Alert, no focal deficit, supple neck
        fr: |-
          **Réflexes vifs, diffusés et polycinétiques**
          **Clonus de la cheville (quatre secousses)**
          Vigilance normale, pas de déficit, nuque souple
      useful: true
      explanation:
        en: Clonus warns that she may be about to convulse. The reflexes are also your baseline for monitoring magnesium.
        fr: Cette hyperréflexie fait craindre une crise imminente. Les réflexes serviront aussi de référence pour surveiller le magnésium.
    - id: pelvimetry
      label:
        en: Clinical pelvimetry
        fr: Pelvimétrie clinique
      reply:
        en: Clinically normal pelvis
        fr: Bassin cliniquement normal
      explanation:
        en: It predicts the course of labour poorly, and has no bearing on her pain or on today’s decisions.
        fr: Elle prédit mal le déroulement du travail, et n’éclaire ni sa douleur ni les décisions du jour.
    - id: breasts
      label:
        en: Breast examination
        fr: Examen des seins
      reply:
        en: Normal changes of pregnancy
        fr: Modifications gravidiques normales
      explanation:
        en: She has no breast symptom, and her pain is below the ribs.
        fr: Elle n’a aucun symptôme mammaire, et sa douleur est sous-costale.
    - id: heart-and-lungs
      label:
        en: Heart and lung auscultation
        fr: Auscultation cardiopulmonaire
      reply:
        en: |-
          Normal heart sounds
          No crackles or wheeze
        fr: |-
          Bruits du cœur normaux
          Ni crépitants ni sibilants
      useful: true
      explanation:
        en: Leaking capillaries expose her to pulmonary oedema. Check before starting any infusion.
        fr: La fuite capillaire l’expose à l’œdème pulmonaire. Il faut le rechercher avant toute perfusion.
    - id: lymph-nodes
      label:
        en: Lymph node palpation
        fr: Palpation des aires ganglionnaires
      reply:
        en: No enlarged nodes
        fr: Aires ganglionnaires libres
      explanation:
        en: Nothing in twelve hours of pain without fever suggests an infection or a blood cancer.
        fr: Rien, dans cette douleur de douze heures sans fièvre, n’évoque une infection ou une hémopathie.
    - id: skin-and-oedema
      label:
        en: Skin, sclerae and oedema
        fr: Peau, conjonctives et œdèmes
      reply:
        en: |-
          **Oedema of the face, hands and both legs**
          No jaundice, purpura or scratch marks
        fr: |-
          **Œdèmes du visage, des mains et des deux jambes**
          Ni ictère, ni purpura, ni lésions de grattage
      useful: true
      explanation:
        en: Generalised oedema supports pre-eclampsia. Frank jaundice would point to acute fatty liver or hepatitis instead.
        fr: Des œdèmes diffus confortent la prééclampsie. Un ictère franc orienterait plutôt vers une stéatose aiguë ou une hépatite.
investigation:
  options:
    - id: blood-count
      label:
        en: Full blood count and film
        fr: NFS, plaquettes et frottis sanguin
      reply:
        en: |-
          Haemoglobin: **10.1 g/dL ↓** (normal ≥ 11)
          Platelets: **68 × 10⁹/L ↓** (normal 150–400)
          White cells: 11 × 10⁹/L (normal in pregnancy 6–16)
          **Schistocytes present**
        fr: |-
          Hémoglobine : **10,1 g/dL ↓** (N ≥ 11)
          Plaquettes : **68 G/L ↓** (N 150–400)
          Leucocytes : 11 G/L (N 6–16 pendant la grossesse)
          **Présence de schizocytes**
      cost: 1
      useful: true
      explanation:
        en: Low platelets with fragmented red cells show a microangiopathy. The count also guides the choice of anaesthesia.
        fr: Thrombopénie et schizocytes signent une microangiopathie. Le chiffre de plaquettes guide aussi le choix de l’anesthésie.
    - id: gastroscopy
      label:
        en: Upper gastrointestinal endoscopy
        fr: Endoscopie œsogastroduodénale
      reply:
        en: |-
          Mild reflux oesophagitis
          No ulcer
        fr: |-
          Œsophagite peptique minime
          Pas d’ulcère
      cost: 5
      harmful: true
      explanation:
        en: It chases the wrong organ, delays treatment and provokes a surge in an already dangerous blood pressure.
        fr: Elle explore le mauvais organe, retarde le traitement et provoque une poussée sur une HTA déjà menaçante.
      event: pressure-surge
      priority: 2
    - id: d-dimer
      label:
        en: D-dimer
        fr: D-dimères
      reply:
        en: "D-dimer: **1,900 µg/L ↑** (normal outside pregnancy < 500)"
        fr: "D-dimères : **1 900 µg/L ↑** (N < 500 hors grossesse)"
      cost: 1
      explanation:
        en: It is nearly always raised at 35 weeks, and she has no sign of embolism.
        fr: Ils sont presque toujours élevés à 35 SA, et rien n’évoque une embolie.
    - id: urine-protein
      label:
        en: Urine dipstick and protein/creatinine ratio
        fr: Bandelette et rapport protéinurie/créatininurie
      reply:
        en: |-
          **Protein 3+**, no nitrites, leucocytes or ketones
          Protein/creatinine ratio: **310 mg/mmol ↑** (normal < 30)
        fr: |-
          **Protéines 3+**, sans nitrites, leucocytes ni cétones
          Protéinurie/créatininurie : **310 mg/mmol ↑** (N < 30)
      cost: 1
      useful: true
      explanation:
        en: With new hypertension, this proteinuria confirms pre-eclampsia from a single sample.
        fr: Avec une HTA récente, cette protéinurie confirme la prééclampsie sur un simple échantillon.
    - id: liver-tests
      label:
        en: Liver tests, LDH and haptoglobin
        fr: Bilan hépatique, LDH et haptoglobine
      reply:
        en: |-
          AST: **286 U/L ↑** (normal < 35)
          ALT: **241 U/L ↑** (normal < 35)
          Bilirubin: **24 µmol/L ↑** (normal < 17), mostly unconjugated
          LDH: **890 U/L ↑** (normal < 250)
          Haptoglobin: **< 0.1 g/L ↓** (normal 0.3–2)
        fr: |-
          ASAT : **286 UI/L ↑** (N < 35)
          ALAT : **241 UI/L ↑** (N < 35)
          Bilirubine : **24 µmol/L ↑** (N < 17), surtout libre
          LDH : **890 UI/L ↑** (N < 250)
          Haptoglobine : **< 0,1 g/L ↓** (N 0,3–2)
      cost: 1
      useful: true
      explanation:
        en: They show haemolysis and liver injury, two of the three components of HELLP syndrome, and explain her pain.
        fr: Ils montrent l’hémolyse et la cytolyse, deux des trois composantes du HELLP syndrome, et expliquent sa douleur.
    - id: angiogenic-ratio
      label:
        en: sFlt-1/PlGF ratio
        fr: Rapport sFlt-1/PlGF
      reply:
        en: "sFlt-1/PlGF: **212 ↑** (normal ≤ 38)"
        fr: "sFlt-1/PlGF : **212 ↑** (N ≤ 38)"
      cost: 3
      explanation:
        en: It helps to rule out pre-eclampsia in doubtful cases. Hers is not doubtful, and the result changes nothing.
        fr: Il aide à écarter une prééclampsie dans les cas douteux. Ici, il n’y a pas de doute et le résultat ne change rien.
    - id: cardiotocography
      label:
        en: Cardiotocography
        fr: Enregistrement du rythme cardiaque fœtal
      reply:
        en: |-
          Baseline: 140/min (normal 110–160)
          Normal variability, accelerations, no decelerations
          No contractions
        fr: |-
          Rythme de base : 140/min (N 110–160)
          Variabilité normale, accélérations, pas de ralentissements
          Pas de contractions
      cost: 1
      useful: true
      explanation:
        en: A normal trace means that there is time to stabilise the mother before the birth.
        fr: Un tracé normal laisse le temps de stabiliser la mère avant la naissance.
    - id: coagulation
      label:
        en: Coagulation screen, group and antibody screen
        fr: Hémostase, groupe sanguin et RAI
      reply:
        en: |-
          INR: 1.0 (normal 0.8–1.2)
          Fibrinogen: 4.3 g/L (normal in pregnancy 4–6)
          Group O, RhD-positive, no antibodies
        fr: |-
          TP : 96 % (N > 70)
          Fibrinogène : 4,3 g/L (N 4–6 pendant la grossesse)
          Groupe O, RhD positif, RAI négative
      cost: 1
      useful: true
      explanation:
        en: Normal clotting argues against liver failure and disseminated intravascular coagulation, and you need it before the birth.
        fr: Une hémostase normale plaide contre une insuffisance hépatique et une CIVD. Elle est indispensable avant la naissance.
    - id: biliary-mri
      label:
        en: MR cholangiography
        fr: Bili-IRM
      reply:
        en: Bile ducts not dilated, no stone
        fr: Voies biliaires fines, sans calcul
      cost: 5
      harmful: true
      explanation:
        en: Nothing suggests a blocked duct, and it leaves a woman who may convulse untreated inside a scanner.
        fr: Rien n’évoque un obstacle biliaire, et l’examen laisse sans traitement, dans la machine, une femme qui risque de convulser.
      event: pressure-surge
      priority: 1
    - id: chemistry
      label:
        en: Creatinine, electrolytes, glucose and lipase
        fr: Créatinine, ionogramme, glycémie et lipase
      reply:
        en: |-
          Creatinine: **82 µmol/L ↑** (normal in pregnancy < 75)
          Sodium: 136 mmol/L (normal 135–145)
          Potassium: 4.2 mmol/L (normal 3.5–5)
          Glucose: 4.9 mmol/L (normal 3.9–7.8)
          Lipase: 34 U/L (normal < 60)
        fr: |-
          Créatinine : **82 µmol/L ↑** (N < 75 pendant la grossesse)
          Sodium : 136 mmol/L (N 135–145)
          Potassium : 4,2 mmol/L (N 3,5–5)
          Glycémie : 4,9 mmol/L (N 3,9–7,8)
          Lipase : 34 UI/L (N < 60)
      cost: 1
      useful: true
      explanation:
        en: Normal glucose and lipase argue against acute fatty liver and pancreatitis. Creatinine matters because the kidneys clear magnesium.
        fr: Glycémie et lipase normales plaident contre une stéatose aiguë et une pancréatite. La créatinine compte, car le magnésium s’élimine par le rein.
    - id: bile-acids
      label:
        en: Serum bile acids
        fr: Acides biliaires sériques
      reply:
        en: "Bile acids: 6 µmol/L (normal < 10)"
        fr: "Acides biliaires : 6 µmol/L (N < 10)"
      cost: 1
      explanation:
        en: Cholestasis of pregnancy causes itching, not pain or hypertension, and she does not itch.
        fr: La cholestase gravidique donne un prurit, sans douleur ni HTA. Or elle ne se gratte pas.
    - id: liver-ultrasound
      label:
        en: Bedside liver and biliary ultrasound
        fr: Échographie hépatobiliaire au lit
      reply:
        en: |-
          No subcapsular haematoma or free fluid
          Thin-walled gallbladder, no stones
        fr: |-
          Ni hématome sous-capsulaire ni épanchement
          Vésicule alithiasique, à paroi fine
      cost: 2
      useful: true
      explanation:
        en: With this much liver pain, it looks for a subcapsular haematoma, and excludes gallstones at the same time.
        fr: Devant une telle douleur hépatique, elle recherche un hématome sous-capsulaire et écarte du même coup une lithiase.
    - id: urine-collection
      label:
        en: 24-hour urine protein
        fr: Protéinurie des 24 heures
      reply:
        en: Collection started, result tomorrow
        fr: Recueil débuté, résultat demain
      cost: 2
      explanation:
        en: A spot ratio gives the answer now, and she should have given birth before the collection ends.
        fr: Le rapport sur échantillon répond tout de suite, et elle devrait avoir accouché avant la fin du recueil.
    - id: obstetric-ultrasound
      label:
        en: Bedside obstetric ultrasound with Doppler
        fr: Échographie obstétricale avec Doppler, au lit
      reply:
        en: |-
          Estimated weight: **2,000 g ↓** (below the 10th centile)
          Umbilical end-diastolic flow present
          Fundal placenta, no visible haematoma
        fr: |-
          Poids estimé : **2 000 g ↓** (inférieur au 10e percentile)
          Diastole ombilicale positive
          Placenta fundique, sans hématome visible
      cost: 2
      useful: true
      explanation:
        en: It shows a small fetus, in keeping with placental disease, and helps to plan the birth. It cannot exclude an abruption.
        fr: Elle montre un petit fœtus, cohérent avec l’atteinte placentaire, et aide à organiser la naissance. Elle n’élimine pas un hématome rétroplacentaire.
    - id: ct-pulmonary-angiography
      label:
        en: CT pulmonary angiography
        fr: Angioscanner thoracique
      reply:
        en: No embolism, normal aorta
        fr: Pas d’embolie, aorte normale
      cost: 4
      explanation:
        en: She has no new breathlessness, pleuritic pain or hypoxaemia. The trip only delays her treatment.
        fr: Elle n’a ni dyspnée récente, ni douleur pleurale, ni hypoxémie. Le déplacement ne fait que retarder le traitement.
      event: pressure-surge
      priority: 1
    - id: ecg
      label:
        en: 12-lead ECG
        fr: ECG 12 dérivations
      reply:
        en: |-
          Sinus rhythm, 90/min
          Normal conduction and ST segments
        fr: |-
          Rythme sinusal à 90/min
          Conduction et repolarisation normales
      cost: 1
      useful: true
      explanation:
        en: Epigastric pain with severe hypertension deserves an ECG, which also checks conduction before magnesium.
        fr: Une douleur épigastrique avec HTA sévère justifie un ECG, qui vérifie aussi la conduction avant le magnésium.
diagnosis:
  options:
    - id: reflux
      label:
        en: Gastro-oesophageal reflux
        fr: Reflux gastro-œsophagien
      synonyms:
        en:
          - GORD
          - GERD
          - heartburn
          - indigestion
        fr:
          - RGO
          - pyrosis
          - dyspepsie
      plausibility: medium
      rationale:
        en: She does have reflux, which is the trap. This pain is different, resists antacids and comes with severe hypertension.
        fr: Elle a bien un reflux, et c’est le piège. Cette douleur est différente, résiste aux antiacides et s’accompagne d’une HTA sévère.
      evidence:
        - option: heartburn
          direction: for
          text:
            en: Heartburn most evenings
            fr: Pyrosis presque quotidien
        - option: pain-character
          direction: against
          text:
            en: A tight band, not burning
            fr: Barre, et non brûlure
        - option: treatment-tried
          direction: against
          text:
            en: No relief from antacids
            fr: Antiacides inefficaces
    - id: cholecystitis
      label:
        en: Acute cholecystitis
        fr: Cholécystite aiguë
      synonyms:
        en:
          - gallstones
          - biliary colic
        fr:
          - lithiase biliaire
          - colique hépatique
      plausibility: high
      rationale:
        en: Pregnancy favours gallstones and the pain followed a rich meal, but she has no fever and her gallbladder is normal.
        fr: La grossesse favorise la lithiase et la douleur a suivi un repas gras, mais elle est apyrétique et la vésicule est normale.
      evidence:
        - option: recent-meals
          direction: for
          text:
            en: Onset after a fatty meal
            fr: Début après un repas gras
        - option: upper-abdomen
          direction: against
          text:
            en: Negative Murphy’s sign
            fr: Pas de signe de Murphy
        - option: liver-ultrasound
          direction: against
          text:
            en: Normal gallbladder
            fr: Vésicule normale
    - id: hellp
      label:
        en: Pre-eclampsia with HELLP syndrome
        fr: Prééclampsie avec HELLP syndrome
      synonyms:
        en:
          - severe pre-eclampsia
          - preeclampsia
          - toxaemia
        fr:
          - pré-éclampsie sévère
          - toxémie gravidique
      correct: true
      plausibility: high
      must_not_miss: true
      rationale:
        en: New severe hypertension with proteinuria after 20 weeks is pre-eclampsia. Haemolysis, raised transaminases and platelets below 100 × 10⁹/L add HELLP syndrome.
        fr: Une HTA sévère récente avec protéinurie après 20 SA définit la prééclampsie. Hémolyse, cytolyse et plaquettes inférieures à 100 G/L y ajoutent un HELLP syndrome.
      evidence:
        - option: pain-character
          direction: for
          text:
            en: Band-like epigastric pain
            fr: Barre épigastrique
        - option: eye-symptoms
          direction: for
          text:
            en: Flashing lights
            fr: Phosphènes
        - option: repeat-pressure
          direction: for
          text:
            en: Sustained severe hypertension
            fr: HTA sévère confirmée
        - option: reflexes
          direction: for
          text:
            en: Brisk reflexes and clonus
            fr: Réflexes vifs et clonus
        - option: urine-protein
          direction: for
          text:
            en: Heavy proteinuria
            fr: Protéinurie abondante
        - option: blood-count
          direction: for
          text:
            en: Low platelets and schistocytes
            fr: Thrombopénie et schizocytes
        - option: liver-tests
          direction: for
          text:
            en: Haemolysis and liver injury
            fr: Hémolyse et cytolyse
    - id: acute-fatty-liver
      label:
        en: Acute fatty liver of pregnancy
        fr: Stéatose hépatique aiguë gravidique
      synonyms:
        en:
          - AFLP
        fr:
          - SHAG
      plausibility: high
      must_not_miss: true
      rationale:
        en: "It also causes pain and vomiting in the third trimester, but with thirst and liver failure: jaundice, low glucose and abnormal clotting."
        fr: "Elle donne aussi douleur et vomissements au troisième trimestre, mais avec polydipsie et insuffisance hépatique : ictère, hypoglycémie, chute du TP."
      evidence:
        - option: nausea-vomiting
          direction: for
          text:
            en: Vomiting in late pregnancy
            fr: Vomissements du troisième trimestre
        - option: thirst-fluid-intake
          direction: against
          text:
            en: No excessive thirst
            fr: Pas de polydipsie
        - option: chemistry
          direction: against
          text:
            en: Normal glucose
            fr: Glycémie normale
        - option: coagulation
          direction: against
          text:
            en: Normal INR and fibrinogen
            fr: TP et fibrinogène normaux
    - id: ttp
      label:
        en: Thrombotic thrombocytopenic purpura
        fr: Purpura thrombotique thrombocytopénique
      synonyms:
        en:
          - TTP
          - thrombotic microangiopathy
        fr:
          - PTT
          - microangiopathie thrombotique
          - MAT
      plausibility: medium
      rationale:
        en: It gives much lower platelets with near-normal transaminases. Reconsider it if she has not improved three days after the birth.
        fr: Il donne une thrombopénie bien plus profonde, avec des transaminases presque normales. Il faudra y repenser en l’absence d’amélioration trois jours après la naissance.
      evidence:
        - option: blood-count
          direction: for
          text:
            en: Low platelets and schistocytes
            fr: Thrombopénie et schizocytes
        - option: liver-tests
          direction: against
          text:
            en: Marked liver injury
            fr: Cytolyse marquée
        - option: repeat-pressure
          direction: against
          text:
            en: Severe hypertension dominates
            fr: HTA sévère au premier plan
    - id: abruption
      label:
        en: Placental abruption
        fr: Hématome rétroplacentaire
      synonyms:
        en:
          - abruptio placentae
        fr:
          - HRP
          - décollement placentaire
      plausibility: high
      must_not_miss: true
      rationale:
        en: It must be considered for any pain in a hypertensive pregnancy. The uterus would be hard and tender, usually with bleeding and an abnormal trace.
        fr: Il doit être évoqué devant toute douleur chez une femme enceinte hypertendue. L’utérus serait dur et douloureux, en général avec métrorragies et anomalies du rythme fœtal.
      evidence:
        - option: repeat-pressure
          direction: for
          text:
            en: Hypertension, a major risk factor
            fr: HTA, facteur de risque majeur
        - option: vaginal-bleeding
          direction: against
          text:
            en: No bleeding
            fr: Pas de métrorragies
        - option: uterus
          direction: against
          text:
            en: Soft, painless uterus
            fr: Utérus souple et indolore
        - option: cardiotocography
          direction: against
          text:
            en: Normal fetal trace
            fr: Rythme fœtal normal
    - id: pancreatitis
      label:
        en: Acute pancreatitis
        fr: Pancréatite aiguë
      plausibility: high
      rationale:
        en: Constant epigastric pain with vomiting fits, but it does not go through to the back and her lipase is normal.
        fr: Une douleur épigastrique continue avec vomissements est compatible, mais elle n’est pas transfixiante et la lipase est normale.
      evidence:
        - option: nausea-vomiting
          direction: for
          text:
            en: Vomiting overnight
            fr: Vomissements dans la nuit
        - option: pain-radiation
          direction: against
          text:
            en: No radiation to the back
            fr: Pas d’irradiation dorsale
        - option: chemistry
          direction: against
          text:
            en: Normal lipase
            fr: Lipase normale
    - id: appendicitis
      label:
        en: Acute appendicitis
        fr: Appendicite aiguë
      plausibility: medium
      rationale:
        en: The appendix can lie high in late pregnancy, but would explain neither her blood pressure nor her blood results.
        fr: L’appendice peut être haut situé en fin de grossesse, mais n’expliquerait ni l’HTA ni la biologie.
      evidence:
        - option: pain-location
          direction: for
          text:
            en: Right-sided pain
            fr: Douleur latéralisée à droite
        - option: fever
          direction: against
          text:
            en: No fever
            fr: Apyrexie
        - option: upper-abdomen
          direction: against
          text:
            en: Right flank not tender
            fr: Flanc droit indolore
    - id: preterm-labour
      label:
        en: Preterm labour
        fr: Menace d’accouchement prématuré
      synonyms:
        en:
          - premature labour
        fr:
          - MAP
          - travail prématuré
      plausibility: medium
      rationale:
        en: Any abdominal pain at 35 weeks raises it, but hers is constant, above the uterus and without contractions.
        fr: Toute douleur abdominale à 35 SA la fait évoquer, mais celle-ci est continue, sus-utérine et sans contractions.
      evidence:
        - option: symptom-pattern
          direction: against
          text:
            en: Constant pain
            fr: Douleur continue
        - option: cardiotocography
          direction: against
          text:
            en: No contractions
            fr: Pas de contractions
    - id: viral-hepatitis
      label:
        en: Acute viral hepatitis
        fr: Hépatite virale aiguë
      plausibility: low
      rationale:
        en: Transaminases are usually far higher, with jaundice, and without hypertension or proteinuria.
        fr: La cytolyse y est en général bien plus forte, avec un ictère, sans HTA ni protéinurie.
    - id: cholestasis
      label:
        en: Intrahepatic cholestasis of pregnancy
        fr: Cholestase gravidique
      synonyms:
        en:
          - obstetric cholestasis
          - ICP
        fr:
          - cholestase intrahépatique
      plausibility: low
      rationale:
        en: It raises transaminases too, but presents with itching, and is painless.
        fr: Elle élève aussi les transaminases, mais se révèle par un prurit et ne fait pas mal.
    - id: gestational-hypertension
      label:
        en: Isolated gestational hypertension
        fr: HTA gravidique isolée
      synonyms:
        en:
          - pregnancy-induced hypertension
        fr:
          - hypertension gestationnelle
      plausibility: low
      rationale:
        en: The term applies only without proteinuria or organ damage. She has both.
        fr: Ce terme suppose l’absence de protéinurie et d’atteinte d’organe. Elle a les deux.
    - id: coronary-syndrome
      label:
        en: Acute coronary syndrome
        fr: Syndrome coronarien aigu
      synonyms:
        en:
          - ACS
          - myocardial infarction
          - heart attack
        fr:
          - SCA
          - infarctus du myocarde
          - IDM
      plausibility: low
      rationale:
        en: It can present as epigastric pain, but her liver is tender and her ECG is normal after twelve hours of pain.
        fr: Il peut se révéler par une épigastralgie, mais le foie est douloureux et l’ECG normal après douze heures de douleur.
    - id: aortic-dissection
      label:
        en: Aortic dissection
        fr: Dissection aortique
      plausibility: low
      rationale:
        en: Pregnancy and hypertension favour it, but her pain built up slowly and the pressure is equal in both arms.
        fr: Grossesse et HTA la favorisent, mais la douleur s’est installée lentement et la pression est symétrique.
    - id: ketoacidosis
      label:
        en: Diabetic ketoacidosis
        fr: Acidocétose diabétique
      synonyms:
        en:
          - DKA
        fr:
          - cétoacidose
      plausibility: low
      rationale:
        en: It causes pain and vomiting, but she has no thirst, deep breathing or ketones.
        fr: Elle donne douleurs et vomissements, mais il n’y a ni soif, ni polypnée, ni cétonurie.
    - id: migraine
      label:
        en: Migraine with aura
        fr: Migraine avec aura
      plausibility: low
      rationale:
        en: A first headache with visual symptoms in a hypertensive pregnant woman must never be labelled migraine.
        fr: Une première céphalée avec signes visuels chez une femme enceinte hypertendue ne doit jamais être étiquetée migraine.
management:
  prompt:
    en: Her blood pressure is now 172/114 and the fetal heart rate is normal. Where does she go first, and what do you prescribe?
    fr: La pression est maintenant à 172/114 et le rythme cardiaque fœtal est normal. Où l’orientez-vous d’abord, et que prescrivez-vous ?
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      harmful: true
      explanation:
        en: She risks a seizure, a stroke or liver rupture within hours.
        fr: Elle risque dans les heures qui viennent une éclampsie, un AVC ou une rupture hépatique.
      event: seizure
      priority: 5
    - disposition: ward
      label:
        en: Admit to the antenatal ward
        fr: Hospitalisation en grossesses pathologiques
      harmful: true
      explanation:
        en: A ward suits non-severe pre-eclampsia. She needs intravenous treatment and continuous monitoring of herself and the fetus.
        fr: Ce secteur convient à une prééclampsie non sévère. Il lui faut un traitement intraveineux et une surveillance maternelle et fœtale continue.
      event: seizure
      priority: 4
    - disposition: icu
      label:
        en: Admit to obstetric critical care
        fr: Admission en soins intensifs obstétricaux
      useful: true
      explanation:
        en: Her pressure is controlled and magnesium started under continuous monitoring, next to the theatre, so that birth can follow safely.
        fr: On y contrôle la pression et on y débute le magnésium sous surveillance continue, à proximité du bloc, pour faire naître ensuite en sécurité.
    - disposition: referral
      label:
        en: Refer to the hepatology clinic
        fr: Consultation d’hépatologie en externe
      harmful: true
      explanation:
        en: Her liver is suffering from the pregnancy. The treatment is obstetric and cannot wait.
        fr: Son atteinte hépatique est due à la grossesse. Le traitement est obstétrical et ne peut pas attendre.
      event: seizure
      priority: 5
    - disposition: operating_room
      label:
        en: Transfer to the obstetric theatre suite
        fr: Transfert au bloc obstétrical
      useful: true
      explanation:
        en: This suits a birth that must come soon, provided that she is stabilised there first. The fetus is well, and intubating her at this pressure risks a cerebral haemorrhage.
        fr: Ce choix convient à une naissance proche, à condition d’y stabiliser d’abord la patiente. Le fœtus va bien, et une intubation à ce niveau de pression expose la mère à l’hémorragie cérébrale.
  options:
    - id: labetalol
      label:
        en: Intravenous labetalol
        fr: Labétalol intraveineux
      harmful: true
      explanation:
        en: It is a usual first choice, but it blocks bronchial beta receptors and she has asthma that has needed admission.
        fr: C’est un traitement habituel de première intention, mais il bloque les récepteurs bêta bronchiques et son asthme l’a déjà conduite à l’hôpital.
      event: bronchospasm
      priority: 3
    - id: nicardipine
      label:
        en: Intravenous nicardipine
        fr: Nicardipine intraveineuse
      useful: true
      explanation:
        en: A calcium-channel blocker is safe in asthma. Titrate it to bring her below 160/110 without an abrupt fall, which magnesium makes more likely.
        fr: Un inhibiteur calcique est utilisable chez l’asthmatique. On le titre pour passer sous 160/110, sans chute brutale, d’autant que le magnésium en majore l’effet.
    - id: fluid-load
      label:
        en: Volume expansion with 1.5 L of saline
        fr: Remplissage par 1,5 L de NaCl 0,9 %
      harmful: true
      explanation:
        en: Her capillaries leak, so the fluid would end up in her lungs. Intake should be restricted.
        fr: Avec sa fuite capillaire, ce volume finirait dans les poumons. Les apports doivent au contraire être limités.
      event: pulmonary-oedema
      priority: 2
    - id: platelet-transfusion
      label:
        en: Immediate platelet transfusion
        fr: Transfusion de plaquettes immédiate
      explanation:
        en: At 68 × 10⁹/L without significant bleeding she needs none. It is considered below 50 × 10⁹/L before a caesarean.
        fr: À 68 G/L sans saignement significatif, elle est inutile. Elle se discute en dessous de 50 G/L avant une césarienne.
    - id: magnesium
      label:
        en: Magnesium sulfate, 4 g then 1 g/h
        fr: Sulfate de magnésium, 4 g puis 1 g/h
      useful: true
      explanation:
        en: Headache, flashing lights and clonus put her at high risk of eclampsia, which magnesium more than halves.
        fr: Céphalées, phosphènes et clonus l’exposent fortement à l’éclampsie, dont le magnésium réduit le risque de plus de moitié.
    - id: plan-birth
      label:
        en: Plan the birth as soon as she is stable
        fr: Naissance dès la stabilisation maternelle
      useful: true
      explanation:
        en: Only delivery of the placenta stops the disease. The route depends on the cervix, the fetus and how fast she worsens.
        fr: Seule la naissance arrête la maladie. La voie d’accouchement dépend du col, du fœtus et de la vitesse d’aggravation.
    - id: steroids-and-wait
      label:
        en: Betamethasone, then wait 48 hours
        fr: Bétaméthasone, puis expectative de 48 heures
      harmful: true
      explanation:
        en: At 35 weeks the baby gains little, and steroids do not treat HELLP syndrome. Two days’ delay endangers them both.
        fr: À 35 SA, le bénéfice fœtal est faible, et les corticoïdes ne traitent pas le HELLP syndrome. Deux jours d’attente les mettent tous deux en danger.
      event: seizure
      priority: 1
    - id: senior-team
      label:
        en: Call obstetrician, anaesthetist and paediatrician
        fr: Appel de l’obstétricien, de l’anesthésiste et du pédiatre
      useful: true
      explanation:
        en: Her low platelets complicate anaesthesia and birth, and the baby will be preterm and small.
        fr: La thrombopénie complique l’anesthésie et l’accouchement, et l’enfant sera prématuré et de petit poids.
    - id: ketoprofen
      label:
        en: Intravenous ketoprofen
        fr: Kétoprofène intraveineux
      harmful: true
      explanation:
        en: "NSAIDs are contraindicated at this stage: they constrict the fetal ductus, and would harm her kidneys and platelets."
        fr: "Les AINS sont contre-indiqués à ce terme : ils ferment le canal artériel et aggraveraient son atteinte rénale et son risque hémorragique."
    - id: enalapril
      label:
        en: Oral enalapril
        fr: Énalapril par voie orale
      harmful: true
      explanation:
        en: ACE inhibitors cause fetal kidney failure. They become an option only after the birth.
        fr: Les IEC provoquent une insuffisance rénale fœtale. Ils ne sont envisageables qu’après l’accouchement.
    - id: close-monitoring
      label:
        en: Monitor pressure, reflexes, urine and fetal heart
        fr: "Surveillance : pression, réflexes, diurèse, rythme fœtal"
      useful: true
      explanation:
        en: Lost reflexes are the first sign of magnesium overdose, which falling urine output makes more likely. The trace shows how the fetus tolerates the lower pressure.
        fr: L’abolition des réflexes est le premier signe de surdosage en magnésium, favorisé par l’oligurie. Le tracé vérifie la tolérance fœtale de la baisse tensionnelle.
    - id: repeat-bloods
      label:
        en: Repeat the blood tests within 6 hours
        fr: Contrôle biologique dans les 6 heures
      useful: true
      explanation:
        en: Her platelets can fall within hours, and often go on falling for a day or two after the birth.
        fr: Ses plaquettes peuvent chuter en quelques heures, et baissent souvent encore un à deux jours après la naissance.
events:
  - id: pressure-surge
    time_label:
      en: An hour later
      fr: Une heure plus tard
    title:
      en: Her headache is much worse
      fr: Ses céphalées s’aggravent
    prompt:
      en: She comes back from the test holding her head, still untreated. She is alert, with no focal deficit. What do you do?
      fr: Elle revient de l’examen en se tenant la tête, toujours sans traitement. Elle est bien consciente, sans déficit focal. Que faites-vous ?
    vital_signs:
      heart_rate: 98
      systolic_pressure: 194
      diastolic_pressure: 122
      respiratory_rate: 20
      oxygen_saturation: 97
      temperature: 36.9
    options:
      - id: analgesia-and-recheck
        label:
          en: Give paracetamol and recheck in an hour
          fr: Donner du paracétamol et recontrôler dans une heure
        reply:
          en: Her pressure does not move. The midwife calls the anaesthetist, who starts an infusion.
          fr: La pression ne bouge pas. La sage-femme appelle l’anesthésiste, qui débute un antihypertenseur.
        harmful: true
        points: -4
        explanation:
          en: The headache is a result of the pressure, not its cause. Every minute at this level risks a cerebral haemorrhage.
          fr: La céphalée est la conséquence de l’HTA, pas sa cause. Chaque minute à ce niveau expose à l’hémorragie cérébrale.
      - id: normalise-pressure
        label:
          en: Bring the pressure down to 110/70 at once
          fr: Ramener d’emblée la pression à 110/70
        reply:
          en: The fetal heart slows to 90/min, and recovers only when the infusion is turned down.
          fr: Le cœur fœtal ralentit à 90/min et ne récupère qu’à la baisse du débit.
        harmful: true
        points: -3
        explanation:
          en: "The placenta cannot regulate its own flow: an abrupt fall deprives the fetus of oxygen."
          fr: "Le placenta n’autorégule pas son débit : une chute brutale prive le fœtus d’oxygène."
      - id: titrate-pressure
        label:
          en: Titrate an antihypertensive to below 160/110
          fr: Titrer un antihypertenseur pour passer sous 160/110
        reply:
          en: The first dose lowers it for a while and her headache eases. She will need continued treatment.
          fr: La première dose la fait baisser un temps et la céphalée diminue. Il faudra un traitement d’entretien.
        useful: true
        explanation:
          en: A prompt but controlled fall protects her brain and preserves placental flow.
          fr: Une baisse rapide mais contrôlée protège son cerveau et préserve la perfusion placentaire.
  - id: seizure
    time_label:
      en: A few hours later
      fr: Quelques heures plus tard
    title:
      en: She has a seizure
      fr: Elle convulse
    prompt:
      en: Still pregnant, she stiffens and convulses for a minute. When you see her again she is on her side, with oxygen. What next?
      fr: Alors qu’elle n’a toujours pas accouché, elle se raidit et convulse pendant une minute. Vous la retrouvez sur le côté, sous oxygène. Et ensuite ?
    vital_signs:
      heart_rate: 118
      systolic_pressure: 190
      diastolic_pressure: 120
      respiratory_rate: 24
      oxygen_saturation: 92
      temperature: 37.1
    options:
      - id: diazepam
        label:
          en: Diazepam, then a phenytoin infusion
          fr: Diazépam, puis perfusion de phénytoïne
        reply:
          en: She convulses again. The obstetrician gives a magnesium bolus and prepares for the birth.
          fr: Elle convulse de nouveau. L’obstétricien injecte un bolus de magnésium et prépare la naissance.
        points: -3
        explanation:
          en: Both prevent further eclamptic seizures less well than magnesium, and diazepam sedates the baby.
          fr: Tous deux préviennent moins bien la récidive que le magnésium, et le diazépam déprime le nouveau-né.
      - id: magnesium-then-birth
        label:
          en: Magnesium, pressure control, then birth
          fr: Magnésium, contrôle tensionnel, puis naissance
        reply:
          en: There is no further seizure. Her son is born two hours later, and both recover.
          fr: Il n’y a pas de récidive. Son fils naît deux heures plus tard, et tous deux se rétablissent.
        useful: true
        explanation:
          en: A magnesium bolus prevents recurrence. Stabilising the mother is also the best resuscitation for the fetus.
          fr: Un bolus de magnésium prévient la récidive. Stabiliser la mère est aussi la meilleure réanimation du fœtus.
      - id: scan-first
        label:
          en: Brain CT and EEG before any treatment
          fr: Scanner cérébral et EEG avant tout traitement
        reply:
          en: A second seizure starts in the corridor. She is brought back for magnesium and an emergency birth.
          fr: Une deuxième crise survient dans le couloir. On la ramène pour du magnésium et une naissance en urgence.
        harmful: true
        points: -4
        explanation:
          en: This is eclampsia until proved otherwise. Imaging comes after treatment, for a focal deficit or a slow recovery.
          fr: C’est une éclampsie jusqu’à preuve du contraire. L’imagerie vient après le traitement, en cas de déficit focal ou de réveil retardé.
  - id: bronchospasm
    time_label:
      en: Ten minutes later
      fr: Dix minutes plus tard
    title:
      en: She is fighting for breath
      fr: Elle cherche son air
    prompt:
      en: After the labetalol she can barely speak. There is loud wheeze in both lungs, with no crackles or rash. What do you do?
      fr: Après le labétalol, elle peut à peine parler. Les sibilants sont diffus, sans crépitants ni éruption. Que faites-vous ?
    vital_signs:
      heart_rate: 78
      systolic_pressure: 158
      diastolic_pressure: 104
      respiratory_rate: 30
      oxygen_saturation: 90
      temperature: 36.9
    options:
      - id: stop-labetalol
        label:
          en: Stop it; give oxygen and bronchodilators
          fr: L’arrêter ; oxygène et bronchodilatateurs
        reply:
          en: The wheeze eases with salbutamol and ipratropium. Nicardipine controls her pressure.
          fr: Les sibilants cèdent sous salbutamol et ipratropium. La nicardipine contrôle la pression.
        useful: true
        explanation:
          en: This is beta-blocker bronchospasm. Ipratropium helps because it does not act through the blocked receptors.
          fr: C’est un bronchospasme sous bêtabloquant. L’ipratropium est précieux, car il n’agit pas sur les récepteurs bloqués.
      - id: furosemide-for-wheeze
        label:
          en: Continue it and inject furosemide
          fr: Le poursuivre et injecter du furosémide
        reply:
          en: She worsens until the anaesthetist stops the labetalol and starts nebulisers.
          fr: Elle s’aggrave jusqu’à ce que l’anesthésiste arrête le labétalol et débute les aérosols.
        points: -3
        explanation:
          en: Wheeze without crackles, minutes after a beta-blocker in a woman with asthma, is not pulmonary oedema.
          fr: Des sibilants sans crépitants, quelques minutes après un bêtabloquant chez une asthmatique, ne sont pas un œdème pulmonaire.
      - id: sedate
        label:
          en: Calm her with intravenous midazolam
          fr: La calmer par du midazolam intraveineux
        reply:
          en: Her saturation falls to 82% and the fetal heart slows. The anaesthetist takes over.
          fr: La saturation chute à 82 % et le cœur fœtal ralentit. L’anesthésiste prend le relais.
        harmful: true
        points: -5
        explanation:
          en: She is agitated because she is hypoxic. Sedation removes the effort that keeps her breathing.
          fr: Son agitation vient de l’hypoxie. La sédation supprime l’effort qui lui permet de ventiler.
  - id: pulmonary-oedema
    time_label:
      en: An hour later
      fr: Une heure plus tard
    title:
      en: She cannot lie down
      fr: Elle ne supporte plus d’être allongée
    prompt:
      en: As the saline finishes she becomes breathless, with crackles halfway up both lungs. Her reflexes are present. What do you do?
      fr: À la fin du remplissage, elle devient dyspnéique, avec des crépitants jusqu’à mi-champs. Les réflexes sont présents. Que faites-vous ?
    vital_signs:
      heart_rate: 116
      systolic_pressure: 178
      diastolic_pressure: 116
      respiratory_rate: 32
      oxygen_saturation: 88
      temperature: 36.9
    options:
      - id: heparin
        label:
          en: Start full-dose heparin
          fr: Débuter une héparine à dose curative
        reply:
          en: Her breathing worsens and her gums bleed. The anaesthetist stops it and gives a diuretic.
          fr: La dyspnée s’aggrave et ses gencives saignent. L’anesthésiste l’arrête et injecte un diurétique.
        harmful: true
        points: -5
        explanation:
          en: Bilateral crackles after a fluid load are not an embolism, and heparin is dangerous with her platelets and liver.
          fr: Des crépitants bilatéraux après remplissage ne sont pas une embolie, et l’héparine est dangereuse avec sa thrombopénie et son atteinte hépatique.
      - id: calcium
        label:
          en: Inject calcium gluconate
          fr: Injecter du gluconate de calcium
        reply:
          en: Nothing changes until she is given oxygen and a diuretic.
          fr: Rien ne change avant la mise sous oxygène et diurétique.
        points: -2
        explanation:
          en: Magnesium overdose abolishes reflexes and slows breathing. She has her reflexes and is breathing fast.
          fr: Un surdosage en magnésium abolit les réflexes et ralentit la respiration. Elle a des réflexes et elle est polypnéique.
      - id: oxygen-and-diuretic
        label:
          en: Stop fluids; oxygen and furosemide
          fr: Arrêter les apports ; oxygène et furosémide
        reply:
          en: Sitting up, with her pressure treated, she improves within half an hour.
          fr: Assise, une fois l’HTA traitée, elle s’améliore en une demi-heure.
        useful: true
        explanation:
          en: This is pulmonary oedema, the one situation in pre-eclampsia that calls for a diuretic.
          fr: C’est un œdème pulmonaire, seule situation où la prééclampsie justifie un diurétique.
