specialty: digestive
difficulty: 2
premium: true
title:
  en: Belly pain and vomiting
  fr: Mal au ventre et vomissements
summary:
  en: A young woman has been vomiting since yesterday and now has pain all over her abdomen. Her flatmate found her too weak to get up.
  fr: Une jeune femme vomit depuis hier et a maintenant mal dans tout le ventre. Sa colocataire l’a trouvée trop faible pour se lever.
patient_summary:
  en: Woman, 19
  fr: Femme, 19 ans
setting:
  en: Emergency department
  fr: Urgences
age_group: adult
vital_signs:
  heart_rate: 124
  systolic_pressure: 98
  diastolic_pressure: 60
  respiratory_rate: 30
  oxygen_saturation: 99
  temperature: 36.6
expert_summary:
  en: A 19-year-old woman has vomiting and diffuse abdominal pain after three weeks of thirst, polyuria and weight loss. She is dehydrated and breathes deeply with clear lungs, which signals a metabolic acidosis, and her abdomen is soft. Two finger-prick tests and a blood gas show severe ketoacidosis revealing type 1 diabetes; the pain comes from the acidosis and needs imaging only if it outlasts it. Give saline first, then an insulin infusion once the potassium is known, and replace potassium although its level looks normal. A bicarbonate of 6 mmol/L with drowsiness calls for intensive care.
  fr: Une femme de 19 ans présente des vomissements et des douleurs abdominales diffuses après trois semaines de syndrome polyuropolydipsique et d’amaigrissement. Elle est déshydratée, son ventre est souple, et sa respiration ample à auscultation normale trahit une acidose métabolique. La glycémie et la cétonémie capillaires, avec les gaz du sang, montrent une acidocétose sévère révélant un diabète de type 1 ; la douleur vient de l’acidose et ne justifie une imagerie que si elle persiste après sa correction. On réhydrate d’abord, puis on débute l’insuline intraveineuse une fois la kaliémie connue, en apportant du potassium bien que son taux paraisse normal. Des bicarbonates à 6 mmol/L et une somnolence imposent les soins critiques.
related_sheets:
  - diabetic-ketoacidosis
  - acute-appendicitis
similar_cases:
  - belly-pain-since-last-night
  - stomach-ache-at-35-weeks
history:
  prompt:
    en: I can’t stop being sick and my tummy hurts so much. Is it my appendix?
    fr: Je n’arrête pas de vomir et j’ai tellement mal au ventre. C’est l’appendicite ?
  default_topics:
    - greeting
    - additional_concerns
    - previous_episodes
    - trauma
    - prior_workup
    - chills
    - sweats
    - palpable_masses
    - skin_symptoms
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
    - numbness_tingling
    - speech_difficulty
    - seizures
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
    - past_medical_history
    - past_surgical_history
    - hospitalizations
    - hypertension_history
    - cholesterol_history
    - cardiovascular_history
    - respiratory_history
    - thrombosis_risk
    - medication_adherence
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
        en: Inès Morel.
        fr: Inès Morel.
    - id: patient-age
      topic: patient_age
      reply:
        en: I’m 19.
        fr: J’ai 19 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      reply:
        en: Awful. I’ve got no strength left.
        fr: Très mal. Je n’ai plus aucune force.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: I’ve been throwing up since yesterday and my whole tummy hurts. This morning I couldn’t get out of bed.
        fr: Je vomis depuis hier et j’ai mal dans tout le ventre. Ce matin, je n’arrivais plus à sortir du lit.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: I thought it was a tummy bug. Now I’m scared I’ll need an operation.
        fr: Je croyais que c’était une gastro. Maintenant j’ai peur qu’on doive m’opérer.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: The vomiting began yesterday morning and the pain last night. But I haven’t felt right for about three weeks.
        fr: Les vomissements ont commencé hier matin, et la douleur hier soir. Mais ça fait bien trois semaines que je ne suis pas dans mon assiette.
      key: true
      explanation:
        en: Three weeks of decline before the acute symptoms do not fit appendicitis or gastroenteritis. Something has been building up.
        fr: Trois semaines d’altération avant l’épisode aigu ne cadrent ni avec une appendicite ni avec une gastro-entérite. Quelque chose couvait.
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It came on bit by bit, over the day.
        fr: C’est venu peu à peu, au fil de la journée.
    - id: onset-context
      topic: onset_context
      reply:
        en: I wasn’t doing anything special. I just woke up feeling sick.
        fr: Je ne faisais rien de spécial. Je me suis réveillée avec la nausée, c’est tout.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: It’s getting worse by the hour.
        fr: C’est pire d’heure en heure.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: The pain is there all the time, and I’m sick every two or three hours.
        fr: La douleur est là tout le temps, et je vomis toutes les deux ou trois heures.
    - id: pain-presence
      topic: pain_presence
      reply:
        en: Mostly my tummy, and my head a bit.
        fr: Surtout au ventre, et un peu à la tête.
    - id: abdominal-pain
      topic: abdominal_pain
      reply:
        en: My whole tummy aches.
        fr: J’ai mal dans tout le ventre.
    - id: pain-location
      topic: pain_location
      reply:
        en: All over, maybe a bit more at the top. I can’t point to one spot.
        fr: Partout, peut-être un peu plus en haut. Je ne peux pas montrer un endroit précis.
    - id: pain-character
      topic: pain_character
      reply:
        en: A heavy ache, like one long cramp.
        fr: Une douleur sourde, comme une longue crampe.
    - id: pain-radiation
      topic: pain_radiation
      reply:
        en: It hasn’t moved, and it doesn’t go to my back or shoulders.
        fr: Ça n’a pas bougé, et ça ne va ni dans le dos ni dans les épaules.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: About 7 out of 10.
        fr: À peu près 7 sur 10.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: Being sick makes it worse. Moving or the bumps in the road made no difference.
        fr: C’est pire quand je vomis. Bouger ou les secousses de la route, ça ne change rien.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: Nothing helps, whatever position I’m in.
        fr: Rien ne me soulage, quelle que soit la position.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I tried paracetamol and some cola, but it all came back up.
        fr: J’ai essayé du paracétamol et du coca, mais j’ai tout rendu.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: I’m exhausted, my mouth is like cardboard and I feel out of breath.
        fr: Je suis épuisée, j’ai la bouche en carton et je me sens essoufflée.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: I’ve missed classes all week, and today I can barely stand.
        fr: J’ai manqué les cours toute la semaine, et aujourd’hui je tiens à peine debout.
    - id: nausea-vomiting
      topic: nausea_vomiting
      reply:
        en: About ten times since yesterday, well before the pain started. I can’t even keep water down now.
        fr: Une dizaine de fois depuis hier, bien avant d’avoir mal. Je ne garde même plus l’eau.
      key: true
      explanation:
        en: Vomiting before pain favours a medical cause. It also stopped her from replacing her urinary losses, which is why she has worsened so fast.
        fr: Des vomissements précédant la douleur orientent vers une cause médicale. Ils l’ont aussi empêchée de compenser ses pertes urinaires, d’où la décompensation.
    - id: thirst-fluid-intake
      topic: thirst_fluid_intake
      reply:
        en: I’ve been thirsty non-stop for three weeks. I was getting through four or five litres a day, water and fruit juice.
        fr: J’ai soif sans arrêt depuis trois semaines. Je buvais quatre ou cinq litres par jour, de l’eau et du jus de fruits.
      key: true
      explanation:
        en: Intense thirst that began weeks before the vomiting points to hyperglycaemia.
        fr: Une soif intense, apparue des semaines avant les vomissements, oriente vers une hyperglycémie.
    - id: urinary-symptoms
      topic: urinary_symptoms
      reply:
        en: I pee all the time, loads, even three or four times a night. It doesn’t burn.
        fr: Je fais pipi tout le temps, beaucoup, même trois ou quatre fois par nuit. Ça ne brûle pas.
      key: true
      explanation:
        en: Someone dehydrated by vomiting should pass little urine. Large volumes mean an osmotic diuresis.
        fr: Déshydratée par des vomissements, elle devrait uriner peu. Des urines abondantes traduisent une diurèse osmotique.
    - id: weight-change
      topic: weight_change
      reply:
        en: I’ve lost six kilos in a month without trying. And I was eating more than usual.
        fr: J’ai perdu six kilos en un mois sans le vouloir. Pourtant, je mangeais plus que d’habitude.
      key: true
      explanation:
        en: 'Losing weight while eating well is the mark of insulin deficiency: she is burning fat and muscle.'
        fr: 'Maigrir en mangeant bien est la marque de la carence en insuline : elle consomme sa graisse et ses muscles.'
    - id: dyspnea
      topic: dyspnea
      reply:
        en: Since last night I’ve had to take big breaths, as if I’d been running. My chest doesn’t feel tight.
        fr: Depuis cette nuit, je suis obligée de respirer fort, comme si j’avais couru. Je ne me sens pas oppressée.
      key: true
      explanation:
        en: Deep breathing with a normal saturation is compensation for an acidosis, not anxiety. Vomiting alone would cause an alkalosis.
        fr: Une respiration ample avec une saturation normale compense une acidose ; ce n’est pas de l’angoisse. Des vomissements seuls donneraient une alcalose.
    - id: bowel-habit
      topic: bowel_habit
      reply:
        en: I haven’t had any diarrhoea. I last went two days ago, and I’m passing wind.
        fr: Je n’ai pas eu de diarrhée. Mes dernières selles datent d’avant-hier, et j’ai des gaz.
      key: true
      explanation:
        en: Vomiting without diarrhoea should not be called gastroenteritis. Passing wind argues against obstruction.
        fr: Des vomissements sans diarrhée ne doivent pas être étiquetés gastro-entérite. La persistance des gaz plaide contre une occlusion.
    - id: last-menstrual-period
      topic: last_menstrual_period
      reply:
        en: About five weeks ago. I’m a few days late, but that does happen.
        fr: Il y a cinq semaines environ. J’ai quelques jours de retard, mais ça m’arrive.
      key: true
      explanation:
        en: Abdominal pain, vomiting and a late period require a pregnancy test, however convincing another diagnosis seems.
        fr: Douleur abdominale, vomissements et retard de règles imposent un test de grossesse, même si un autre diagnostic paraît évident.
    - id: menstrual-history
      topic: menstrual_history
      reply:
        en: They started when I was 13. They come about every month, sometimes a few days late.
        fr: Je suis réglée depuis mes 13 ans. J’ai mes règles à peu près tous les mois, parfois avec quelques jours de retard.
    - id: pregnancy-status
      topic: pregnancy_status
      reply:
        en: I don’t think I’m pregnant, but I haven’t done a test.
        fr: Je ne pense pas être enceinte, mais je n’ai pas fait de test.
    - id: obstetric-history
      topic: obstetric_history
      reply:
        en: I’ve never been pregnant.
        fr: Je n’ai jamais été enceinte.
    - id: contraception
      topic: contraception
      reply:
        en: We use condoms, nearly always.
        fr: On met des préservatifs, presque toujours.
    - id: sexual-history
      topic: sexual_history
      reply:
        en: I’ve been with my boyfriend for six months. I’ve never had an STI.
        fr: Je suis avec mon copain depuis six mois. Je n’ai jamais eu d’IST.
    - id: genital-symptoms
      topic: genital_symptoms
      reply:
        en: I had thrush two weeks ago, for the first time. It cleared up with a cream.
        fr: J’ai eu une mycose il y a deux semaines, pour la première fois. C’est parti avec une crème.
    - id: appetite
      topic: appetite
      reply:
        en: I was starving all the time until two days ago. Now I can’t face anything.
        fr: J’avais tout le temps faim jusqu’à avant-hier. Maintenant, plus rien ne passe.
    - id: fatigue
      topic: fatigue
      reply:
        en: I’ve been shattered for weeks. I was dozing off in class.
        fr: Je suis crevée depuis des semaines. Je m’endormais en cours.
    - id: fever
      topic: fever
      reply:
        en: I haven’t had a temperature. My flatmate checked this morning.
        fr: Je n’ai pas eu de fièvre. Ma coloc a vérifié ce matin.
    - id: sleep
      topic: sleep
      reply:
        en: I keep waking up to drink and go to the toilet.
        fr: Je me réveille sans arrêt pour boire et aller aux toilettes.
    - id: eye-symptoms
      topic: eye_symptoms
      reply:
        en: Things have looked a bit blurry for the last couple of weeks.
        fr: Je vois un peu flou depuis une quinzaine de jours.
    - id: headache
      topic: headache
      reply:
        en: I’ve got a slight, dull headache.
        fr: J’ai un peu mal à la tête, c’est sourd.
    - id: dizziness
      topic: dizziness
      reply:
        en: My head swims when I stand up.
        fr: J’ai la tête qui tourne quand je me lève.
    - id: palpitations
      topic: palpitations
      reply:
        en: My heart’s been beating fast since this morning.
        fr: Mon cœur bat vite depuis ce matin.
    - id: confusion-memory
      topic: confusion_memory
      reply:
        en: I know where I am, but I’m so sleepy that it’s hard to think.
        fr: Je sais où je suis, mais j’ai tellement sommeil que j’ai du mal à réfléchir.
    - id: limb-weakness
      topic: limb_weakness
      reply:
        en: I’m weak all over, but no more on one side than the other.
        fr: Je suis faible de partout, mais pas plus d’un côté que de l’autre.
    - id: gait-balance
      topic: gait_balance
      reply:
        en: I needed my flatmate’s arm to get to the car.
        fr: Il a fallu que ma coloc me tienne pour aller jusqu’à la voiture.
    - id: muscle-aches
      topic: muscle_aches
      reply:
        en: I’ve been getting cramps in my feet at night.
        fr: J’ai des crampes dans les pieds la nuit, ces temps-ci.
    - id: diabetes-history
      topic: diabetes_history
      reply:
        en: Nobody has ever said I have diabetes. I don’t think my sugar has ever been checked.
        fr: On ne m’a jamais parlé de diabète. Je ne crois pas qu’on ait déjà contrôlé mon sucre.
    - id: family-history
      topic: family_history
      reply:
        en: Mum takes tablets for an underactive thyroid, and my brother can’t eat gluten.
        fr: Ma mère prend des comprimés pour une thyroïde paresseuse, et mon frère ne peut pas manger de gluten.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: Some rice the night before last, the same as my flatmate. Nothing has stayed down since.
        fr: Du riz avant-hier soir, comme ma coloc. Depuis, je n’ai rien gardé.
    - id: weight-height
      topic: weight_height
      reply:
        en: I’m 1.68 m, and down to 52 kg.
        fr: Je mesure 1,68 m, et je suis descendue à 52 kg.
    - id: alcohol
      topic: alcohol
      reply:
        en: A drink or two at parties. Nothing for a month.
        fr: Un verre ou deux en soirée. Rien depuis un mois.
    - id: medications
      topic: medications
      reply:
        en: I don’t take anything regularly, and I haven’t swallowed anything I shouldn’t have.
        fr: Je ne prends aucun traitement, et je n’ai rien avalé que je n’aurais pas dû.
    - id: occupation
      topic: occupation
      reply:
        en: I’m in my first year of a history degree.
        fr: Je suis en première année de licence d’histoire.
    - id: living-situation
      topic: living_situation
      reply:
        en: I share a flat with a friend. My parents live two hours away.
        fr: Je suis en colocation avec une amie. Mes parents habitent à deux heures d’ici.
    - id: family-status
      topic: family_status
      reply:
        en: I have a boyfriend and no children. I’ve got one older brother.
        fr: J’ai un copain, pas d’enfant. J’ai un grand frère.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: I usually dance twice a week, but I’ve been too tired lately.
        fr: D’habitude je fais de la danse deux fois par semaine, mais là je suis trop fatiguée.
exam:
  options:
    - id: breathing
      label:
        en: Breathing pattern and lung auscultation
        fr: Observation de la respiration et auscultation pulmonaire
      reply:
        en: |-
          **Deep, regular, sighing breaths**
          **Fruity smell on the breath**
          Clear lungs
        fr: |-
          **Respiration ample, profonde et régulière**
          **Haleine à l’odeur de pomme reinette**
          Auscultation normale
      useful: true
      explanation:
        en: Kussmaul breathing with clear lungs means metabolic acidosis, and the smell of acetone names the acid.
        fr: Une dyspnée de Kussmaul à auscultation normale signe l’acidose métabolique, et l’odeur d’acétone en désigne la cause.
    - id: consciousness
      label:
        en: Consciousness and brief neurological check
        fr: Vigilance et examen neurologique rapide
      reply:
        en: |-
          **Drowsy, opens her eyes to voice: Glasgow Coma Scale 14**
          Orientated, no focal deficit
          Supple neck
        fr: |-
          **Somnolente, ouvre les yeux à l’appel : score de Glasgow à 14**
          Orientée, sans déficit focal
          Nuque souple
      useful: true
      explanation:
        en: Drowsiness is a sign of severity, and a baseline for detecting cerebral oedema during treatment.
        fr: La somnolence est un signe de gravité et sert de référence pour dépister un œdème cérébral sous traitement.
    - id: infection-search
      label:
        en: Throat, skin and renal angles
        fr: Gorge, peau et fosses lombaires
      reply:
        en: |-
          Normal throat
          No wound, abscess or rash
          No renal angle tenderness
        fr: |-
          Gorge normale
          Ni plaie, ni abcès, ni éruption
          Fosses lombaires indolores
      useful: true
      explanation:
        en: Infection is a common trigger, and acidosis can keep the temperature normal despite it.
        fr: L’infection est un facteur déclenchant fréquent, et l’acidose peut en masquer la fièvre.
    - id: monofilament
      label:
        en: Monofilament test of the feet
        fr: Test au monofilament
      reply:
        en: Normal sensation at every site
        fr: Sensibilité normale en tous points
      explanation:
        en: Neuropathy takes years of hyperglycaemia. It has no place in this emergency.
        fr: La neuropathie demande des années d’hyperglycémie. Ce test n’a pas sa place dans l’urgence.
    - id: dix-hallpike
      label:
        en: Dix-Hallpike manoeuvre
        fr: Manœuvre de Dix-Hallpike
      reply:
        en: No vertigo or nystagmus
        fr: Ni vertige ni nystagmus
      explanation:
        en: Her dizziness on standing comes from hypovolaemia, not from the inner ear.
        fr: Ses étourdissements au lever viennent de l’hypovolémie et non de l’oreille interne.
    - id: hydration
      label:
        en: Hydration and perfusion
        fr: Hydratation et perfusion périphérique
      reply:
        en: |-
          **Dry tongue, sunken eyes, reduced skin turgor**
          **Cool hands, capillary refill 3 seconds**
          No mottling or abnormal pigmentation
        fr: |-
          **Langue sèche, yeux cernés, pli cutané**
          **Extrémités fraîches, temps de recoloration à 3 secondes**
          Ni marbrures ni mélanodermie
      useful: true
      explanation:
        en: She is far drier than one day of vomiting would explain. The deficit is about five litres.
        fr: Elle est bien plus déshydratée que ne l’expliquerait un jour de vomissements. Le déficit avoisine cinq litres.
    - id: abdominal-palpation
      label:
        en: Abdomen and hernial orifices
        fr: Abdomen et orifices herniaires
      reply:
        en: |-
          **Diffuse tenderness, mostly epigastric**
          No guarding, rebound or distension
          No hernia
        fr: |-
          **Sensibilité diffuse, à prédominance épigastrique**
          Ni défense, ni douleur à la décompression, ni météorisme
          Orifices herniaires libres
      useful: true
      explanation:
        en: A soft abdomen in someone this ill suggests that the cause lies elsewhere. Repeat the examination as she improves.
        fr: Un ventre souple chez une patiente aussi atteinte fait chercher la cause ailleurs. L’examen est à répéter au fil du traitement.
    - id: shifting-dullness
      label:
        en: Shifting dullness
        fr: Recherche d’une matité déclive
      reply:
        en: No shifting dullness
        fr: Pas de matité déclive
      explanation:
        en: Her abdomen is flat and she is losing fluid, not retaining it.
        fr: Son ventre est plat, et elle perd de l’eau au lieu d’en retenir.
    - id: rectal-examination
      label:
        en: Digital rectal examination
        fr: Toucher rectal
      reply:
        en: No tenderness, blood or mass
        fr: Indolore, sans sang ni masse
      explanation:
        en: With no bleeding or obstruction, it is intrusive and tells you nothing.
        fr: Sans saignement ni occlusion, il est intrusif et n’apprend rien.
    - id: joints
      label:
        en: Joint examination
        fr: Examen des articulations
      reply:
        en: No swelling or tenderness
        fr: Ni gonflement ni douleur
      explanation:
        en: She has no joint symptoms or rash to suggest a vasculitis or inflammatory bowel disease.
        fr: Aucune plainte articulaire ni éruption ne fait évoquer une vascularite ou une maladie inflammatoire de l’intestin.
investigation:
  options:
    - id: stool-culture
      label:
        en: Stool culture
        fr: Coproculture
      reply:
        en: No stool passed, so no sample sent
        fr: Pas de selle émise, prélèvement non réalisé
      cost: 1
      explanation:
        en: She has neither diarrhoea nor fever.
        fr: Elle n’a ni diarrhée ni fièvre.
    - id: head-ct
      label:
        en: Unenhanced head CT
        fr: Scanner cérébral sans injection
      reply:
        en: No oedema, haemorrhage or mass
        fr: Ni œdème, ni hémorragie, ni masse
      cost: 3
      explanation:
        en: Mild drowsiness without focal signs fits the acidosis. Scan if consciousness worsens despite treatment.
        fr: Une somnolence légère sans signe focal s’explique par l’acidose. Le scanner se justifie si la vigilance se dégrade sous traitement.
    - id: gastroscopy
      label:
        en: Upper endoscopy
        fr: Endoscopie œsogastroduodénale
      reply:
        en: 'Declined by the endoscopist: she is drowsy, with a full stomach'
        fr: 'Récusée par l’endoscopiste : patiente somnolente, estomac plein'
      harmful: true
      cost: 5
      explanation:
        en: She has not bled, and sedation would risk aspiration and blunt the breathing that protects her pH.
        fr: Elle n’a pas saigné, et une sédation l’exposerait à l’inhalation tout en freinant l’hyperventilation qui protège son pH.
    - id: glucose-and-ketones
      label:
        en: Capillary glucose and ketones
        fr: Glycémie et cétonémie capillaires
      reply:
        en: |-
          Glucose: **27.5 mmol/L ↑** (normal 3.9–7.8)
          Ketones: **6.4 mmol/L ↑** (normal < 0.6)
        fr: |-
          Glycémie : **27,5 mmol/L ↑**, soit 4,95 g/L (normale 3,9–7,8 mmol/L)
          Cétonémie : **6,4 mmol/L ↑** (normale < 0,6)
      useful: true
      cost: 1
      explanation:
        en: One drop of blood redirects the whole case. Check glucose in anyone with unexplained vomiting or abdominal pain.
        fr: Une goutte de sang réoriente tout le dossier. La glycémie s’impose devant des vomissements ou une douleur abdominale inexpliqués.
    - id: electrolytes
      label:
        en: Electrolytes and creatinine
        fr: Ionogramme et créatinine
      reply:
        en: |-
          Sodium: **131 mmol/L ↓** (normal 135–145)
          Potassium: 4.6 mmol/L (normal 3.5–5.0)
          Chloride: 98 mmol/L (normal 98–107)
          Anion gap: **27 mmol/L ↑** (normal 8–12)
          Creatinine: **118 µmol/L ↑** (normal 45–90)
        fr: |-
          Sodium : **131 mmol/L ↓** (normale 135–145)
          Potassium : 4,6 mmol/L (normale 3,5–5,0)
          Chlore : 98 mmol/L (normale 98–107)
          Trou anionique : **27 mmol/L ↑** (normale 8–12)
          Créatinine : **118 µmol/L ↑** (normale 45–90)
      useful: true
      cost: 1
      explanation:
        en: Potassium must be known before insulin. Her normal level hides a large deficit, and the low sodium is dilution by glucose.
        fr: La kaliémie doit être connue avant l’insuline. Normale, elle cache un déficit important ; l’hyponatrémie est liée à l’hyperglycémie.
    - id: blood-gas
      label:
        en: Venous blood gas with lactate
        fr: Gaz du sang veineux avec lactate
      reply:
        en: |-
          pH: **7.08 ↓** (normal 7.32–7.42)
          Bicarbonate: **6 mmol/L ↓** (normal 22–28)
          PCO₂: **21 mmHg ↓** (normal 41–51)
          Lactate: 1.8 mmol/L (normal < 2)
        fr: |-
          pH : **7,08 ↓** (normale 7,32–7,42)
          Bicarbonates : **6 mmol/L ↓** (normale 22–28)
          PCO₂ : **21 mmHg ↓** (normale 41–51)
          Lactate : 1,8 mmol/L (normale < 2)
      useful: true
      cost: 1
      explanation:
        en: It confirms a severe metabolic acidosis that lactate does not explain. A venous sample is enough.
        fr: Ils confirment une acidose métabolique sévère, que le lactate n’explique pas. Un prélèvement veineux suffit.
    - id: urine-dipstick
      label:
        en: Urine dipstick
        fr: Bandelette urinaire
      reply:
        en: |-
          **Glucose ++++**
          **Ketones ++++**
          Leucocytes, nitrites and blood: negative
        fr: |-
          **Glucose ++++**
          **Corps cétoniques ++++**
          Leucocytes, nitrites et sang : négatifs
      useful: true
      cost: 1
      explanation:
        en: It explains her polyuria and finds no urinary infection as a trigger.
        fr: Elle explique la polyurie et ne trouve pas d’infection urinaire déclenchante.
    - id: abdominal-ct
      label:
        en: Abdominal CT with contrast
        fr: Scanner abdominopelvien injecté
      reply:
        en: |-
          Fluid-filled stomach
          Normal appendix, pancreas and bowel
        fr: |-
          Estomac de stase
          Appendice, pancréas et anses digestives normaux
      harmful: true
      cost: 4
      explanation:
        en: It delays treatment and gives contrast to dehydrated kidneys. Scan only if pain persists once the acidosis has cleared.
        fr: Il retarde le traitement et expose au produit de contraste des reins déshydratés. Il ne se discute que si la douleur persiste après correction de l’acidose.
      event: collapse-in-radiology
      priority: 2
    - id: abdominal-x-ray
      label:
        en: Plain abdominal X-ray
        fr: Radiographie de l’abdomen sans préparation
      reply:
        en: |-
          Distended stomach
          No small bowel fluid levels or free air
        fr: |-
          Distension gastrique
          Ni niveau hydroaérique grêlique ni pneumopéritoine
      cost: 2
      explanation:
        en: She is passing wind and her abdomen is flat and soft. The trip only takes her away from treatment.
        fr: Elle a des gaz, et son ventre est plat et souple. Le déplacement ne fait que l’éloigner du traitement.
      event: collapse-in-radiology
      priority: 1
    - id: blood-count
      label:
        en: Full blood count and CRP
        fr: Hémogramme et CRP
      reply:
        en: |-
          White cells: **15.8 × 10⁹/L ↑** (normal 4–10)
          Haemoglobin: 15.6 g/dL (normal 12–16)
          CRP: 4 mg/L (normal < 5)
        fr: |-
          Leucocytes : **15,8 G/L ↑** (normale 4–10)
          Hémoglobine : 15,6 g/dL (normale 12–16)
          CRP : 4 mg/L (normale < 5)
      useful: true
      cost: 1
      explanation:
        en: Ketoacidosis raises the white count by itself. With a normal CRP and no focus, this is not evidence of infection.
        fr: L’acidocétose élève à elle seule les leucocytes. Avec une CRP normale et sans foyer, ce n’est pas un signe d’infection.
    - id: d-dimer
      label:
        en: D-dimer
        fr: D-dimères
      reply:
        en: 'D-dimer: 420 µg/L (normal < 500)'
        fr: 'D-dimères : 420 µg/L (normale < 500)'
      cost: 1
      explanation:
        en: Her breathing is deep rather than laboured, with a saturation of 99%. The acidosis explains it.
        fr: Sa respiration est ample, sans lutte, avec une saturation à 99 %. L’acidose suffit à l’expliquer.
    - id: pregnancy-test
      label:
        en: Pregnancy test
        fr: Test de grossesse
      reply:
        en: 'hCG: < 2 IU/L (normal < 5)'
        fr: 'hCG : < 2 UI/L (normale < 5)'
      useful: true
      cost: 1
      explanation:
        en: Her period is late and she has pain and tachycardia. A negative result excludes an ectopic pregnancy.
        fr: Elle a un retard de règles, des douleurs et une tachycardie. Un résultat négatif élimine une grossesse extra-utérine.
    - id: ecg
      label:
        en: 12-lead ECG
        fr: ECG 12 dérivations
      reply:
        en: |-
          **Sinus tachycardia, 124/min**
          Narrow QRS, normal T waves, no U wave
        fr: |-
          **Tachycardie sinusale à 124/min**
          QRS fins, ondes T normales, pas d’onde U
      useful: true
      cost: 1
      explanation:
        en: It shows the cardiac effect of any potassium disorder before the laboratory answers.
        fr: Il montre le retentissement d’une éventuelle dyskaliémie avant le retour du laboratoire.
diagnosis:
  options:
    - id: diabetic-ketoacidosis
      label:
        en: Diabetic ketoacidosis
        fr: Acidocétose diabétique
      synonyms:
        en:
          - DKA
          - type 1 diabetes
        fr:
          - cétoacidose diabétique
          - diabète de type 1
      correct: true
      plausibility: high
      must_not_miss: true
      rationale:
        en: Hyperglycaemia, ketones above 3 mmol/L and a metabolic acidosis, after weeks of thirst, polyuria and weight loss.
        fr: Hyperglycémie, cétonémie supérieure à 3 mmol/L et acidose métabolique, après des semaines de syndrome cardinal.
      evidence:
        - option: thirst-fluid-intake
          direction: for
          text:
            en: Three weeks of intense thirst
            fr: Trois semaines de polydipsie
        - option: urinary-symptoms
          direction: for
          text:
            en: Polyuria despite dehydration
            fr: Polyurie malgré la déshydratation
        - option: weight-change
          direction: for
          text:
            en: Six kilos lost while eating well
            fr: Six kilos perdus en mangeant bien
        - option: breathing
          direction: for
          text:
            en: Kussmaul breathing
            fr: Dyspnée de Kussmaul
        - option: glucose-and-ketones
          direction: for
          text:
            en: High glucose and ketones
            fr: Hyperglycémie et hypercétonémie
        - option: blood-gas
          direction: for
          text:
            en: pH 7.08, bicarbonate 6
            fr: pH à 7,08, bicarbonates à 6
    - id: ovarian-torsion
      label:
        en: Ovarian torsion
        fr: Torsion d’annexe
      plausibility: low
      rationale:
        en: It causes sudden, one-sided pelvic pain.
        fr: Elle donne une douleur pelvienne brutale et latéralisée.
    - id: acute-pancreatitis
      label:
        en: Acute pancreatitis
        fr: Pancréatite aiguë
      plausibility: high
      rationale:
        en: Upper abdominal pain with vomiting fits, but not the preceding weeks. Reconsider it if the pain outlasts the acidosis, which can itself raise lipase.
        fr: Douleur épigastrique et vomissements concordent, mais pas les semaines précédentes. À reconsidérer si la douleur persiste après correction de l’acidose, qui peut elle-même élever la lipase.
      evidence:
        - option: abdominal-palpation
          direction: for
          text:
            en: Epigastric tenderness
            fr: Sensibilité épigastrique
        - option: pain-radiation
          direction: against
          text:
            en: No radiation to the back
            fr: Pas d’irradiation dorsale
        - option: alcohol
          direction: against
          text:
            en: Very little alcohol
            fr: Très peu d’alcool
    - id: adrenal-crisis
      label:
        en: Adrenal crisis
        fr: Insuffisance surrénale aiguë
      synonyms:
        en:
          - Addison’s disease
        fr:
          - maladie d’Addison
      plausibility: medium
      rationale:
        en: It also causes weight loss, vomiting, pain and hyponatraemia in an autoimmune family, but glucose is low.
        fr: Elle associe aussi amaigrissement, vomissements, douleurs et hyponatrémie sur terrain auto-immun, mais la glycémie y est basse.
      evidence:
        - option: family-history
          direction: for
          text:
            en: Autoimmune disease in the family
            fr: Auto-immunité familiale
        - option: glucose-and-ketones
          direction: against
          text:
            en: Marked hyperglycaemia
            fr: Hyperglycémie franche
    - id: bowel-obstruction
      label:
        en: Small bowel obstruction
        fr: Occlusion du grêle
      plausibility: medium
      rationale:
        en: Vomiting and pain raise it, but she has no scar, hernia or distension.
        fr: Vomissements et douleurs la font évoquer, mais il n’y a ni cicatrice, ni hernie, ni météorisme.
      evidence:
        - option: nausea-vomiting
          direction: for
          text:
            en: Repeated vomiting
            fr: Vomissements répétés
        - option: bowel-habit
          direction: against
          text:
            en: Still passing wind
            fr: Gaz conservés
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
        en: Her frequent trips to the toilet are polyuria, not bladder irritation.
        fr: Ses mictions fréquentes sont une polyurie et non une pollakiurie irritative.
      evidence:
        - option: urinary-symptoms
          direction: for
          text:
            en: Frequent urination
            fr: Mictions fréquentes
        - option: fever
          direction: against
          text:
            en: No fever
            fr: Pas de fièvre
        - option: urine-dipstick
          direction: against
          text:
            en: No leucocytes or nitrites
            fr: Ni leucocytes ni nitrites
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
        en: The usual wrong label. It would bring diarrhoea and scanty urine, and would not explain the previous weeks.
        fr: C’est l’erreur habituelle. Elle donnerait une diarrhée et des urines rares, et n’expliquerait pas les semaines précédentes.
      evidence:
        - option: nausea-vomiting
          direction: for
          text:
            en: Repeated vomiting
            fr: Vomissements répétés
        - option: bowel-habit
          direction: against
          text:
            en: No diarrhoea
            fr: Pas de diarrhée
        - option: urinary-symptoms
          direction: against
          text:
            en: Abundant urine
            fr: Urines abondantes
    - id: perforated-ulcer
      label:
        en: Perforated peptic ulcer
        fr: Ulcère gastroduodénal perforé
      plausibility: low
      rationale:
        en: The pain would start suddenly and the abdomen would be rigid.
        fr: La douleur serait brutale et l’abdomen contracturé.
    - id: ectopic-pregnancy
      label:
        en: Ectopic pregnancy
        fr: Grossesse extra-utérine
      synonyms:
        en:
          - tubal pregnancy
        fr:
          - GEU
      plausibility: high
      must_not_miss: true
      rationale:
        en: Pain, tachycardia and a late period make it essential to exclude, and the negative hCG does so.
        fr: Douleur, tachycardie et retard de règles obligent à l’éliminer, ce que font les hCG négatives.
      evidence:
        - option: last-menstrual-period
          direction: for
          text:
            en: Late period
            fr: Retard de règles
        - option: contraception
          direction: for
          text:
            en: Inconsistent condom use
            fr: Préservatif non systématique
        - option: pregnancy-test
          direction: against
          text:
            en: Negative hCG
            fr: hCG négatives
    - id: panic-attack
      label:
        en: Panic attack
        fr: Attaque de panique
      synonyms:
        en:
          - hyperventilation
          - anxiety
        fr:
          - crise d’angoisse
          - spasmophilie
      plausibility: low
      rationale:
        en: Anxious overbreathing causes an alkalosis and does not dehydrate.
        fr: L’hyperventilation anxieuse donne une alcalose et ne déshydrate pas.
    - id: hyperosmolar-state
      label:
        en: Hyperosmolar hyperglycaemic state
        fr: Syndrome d’hyperglycémie hyperosmolaire
      synonyms:
        en:
          - HHS
        fr:
          - coma hyperosmolaire
      plausibility: low
      rationale:
        en: It affects older people with type 2 diabetes, with little ketosis or acidosis.
        fr: Il touche le diabétique de type 2 âgé, sans cétose ni acidose notables.
    - id: alcoholic-ketoacidosis
      label:
        en: Alcoholic or starvation ketoacidosis
        fr: Acidocétose alcoolique ou de jeûne
      plausibility: low
      rationale:
        en: Glucose would be normal or low, and she hardly drinks alcohol.
        fr: La glycémie serait normale ou basse, et elle ne boit presque pas d’alcool.
    - id: eating-disorder
      label:
        en: Eating disorder
        fr: Trouble des conduites alimentaires
      synonyms:
        en:
          - anorexia
          - bulimia
        fr:
          - anorexie mentale
          - boulimie
          - TCA
      plausibility: low
      rationale:
        en: A hasty label for a thin student who vomits. Her weight loss was unintended.
        fr: Une étiquette hâtive chez une étudiante maigre qui vomit. Son amaigrissement est involontaire.
    - id: acute-appendicitis
      label:
        en: Acute appendicitis
        fr: Appendicite aiguë
      plausibility: high
      rationale:
        en: Her age, pain and white count suggest it, but the pain never localised, vomiting came first and there is no guarding.
        fr: L’âge, la douleur et l’hyperleucocytose y font penser, mais la douleur ne s’est jamais localisée, les vomissements l’ont précédée et il n’y a pas de défense.
      evidence:
        - option: blood-count
          direction: for
          text:
            en: Raised white count
            fr: Hyperleucocytose
        - option: pain-radiation
          direction: against
          text:
            en: No migration
            fr: Pas de migration
        - option: nausea-vomiting
          direction: against
          text:
            en: Vomiting before the pain
            fr: Vomissements précédant la douleur
        - option: abdominal-palpation
          direction: against
          text:
            en: No guarding
            fr: Pas de défense
    - id: salicylate-poisoning
      label:
        en: Salicylate poisoning
        fr: Intoxication aux salicylés
      synonyms:
        en:
          - aspirin overdose
        fr:
          - intoxication à l’aspirine
      plausibility: medium
      rationale:
        en: It gives vomiting, hyperventilation and a high anion gap, but not this degree of hyperglycaemia and ketosis.
        fr: Elle donne vomissements, hyperventilation et trou anionique élevé, mais pas une hyperglycémie et une cétose de ce niveau.
      evidence:
        - option: electrolytes
          direction: for
          text:
            en: High anion gap
            fr: Trou anionique élevé
        - option: medications
          direction: against
          text:
            en: No ingestion
            fr: Aucune ingestion
        - option: glucose-and-ketones
          direction: against
          text:
            en: Ketones explain the acidosis
            fr: La cétose explique l’acidose
management:
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      harmful: true
      explanation:
        en: Untreated ketoacidosis leads to coma and death, and she cannot even keep water down.
        fr: Non traitée, l’acidocétose évolue vers le coma et le décès, et elle ne garde même pas l’eau.
      event: unmonitored-decline
      priority: 9
    - disposition: ward
      label:
        en: Admit to a medical ward
        fr: Hospitalisation en service de médecine
      harmful: true
      explanation:
        en: An ordinary ward cannot provide the hourly checks and cardiac monitoring that she needs.
        fr: Un service conventionnel ne peut assurer ni la surveillance horaire ni le monitorage dont elle a besoin.
      event: unmonitored-decline
      priority: 6
    - disposition: icu
      label:
        en: Intensive care
        fr: Réanimation ou soins intensifs
      useful: true
      explanation:
        en: A bicarbonate of 6 mmol/L, ketones above 6 mmol/L, drowsiness and kidney injury make this severe.
        fr: Des bicarbonates à 6 mmol/L, une cétonémie supérieure à 6 mmol/L, la somnolence et l’insuffisance rénale en font une forme sévère.
    - disposition: referral
      label:
        en: Outpatient specialist referral
        fr: Consultation spécialisée en externe
      harmful: true
      explanation:
        en: She will need a diabetes team, but first she must get through the night.
        fr: Elle aura besoin d’un diabétologue, mais il lui faut d’abord passer la nuit.
      event: unmonitored-decline
      priority: 8
    - disposition: operating_room
      label:
        en: Operating theatre
        fr: Bloc opératoire
      harmful: true
      explanation:
        en: There is nothing to operate on, and anaesthesia in uncorrected acidosis and hypovolaemia could be fatal.
        fr: Il n’y a rien à opérer, et une anesthésie sur acidose et hypovolémie non corrigées pourrait être fatale.
      event: unmonitored-decline
      priority: 7
  options:
    - id: monitoring
      label:
        en: Monitor glucose, ketones and potassium closely
        fr: Surveiller de près glycémie, cétonémie et kaliémie
      useful: true
      explanation:
        en: 'Check glucose, ketones and consciousness hourly, and potassium and pH at 2 hours and then every 4: the treatment has its own dangers.'
        fr: 'Glycémie, cétonémie et vigilance toutes les heures, kaliémie et pH à 2 heures puis toutes les 4 heures : le traitement a ses propres dangers.'
    - id: potassium
      label:
        en: Add potassium chloride to the next fluids
        fr: Ajouter du chlorure de potassium aux perfusions suivantes
      useful: true
      explanation:
        en: She has lost potassium for weeks and is passing urine. Insulin will drive what remains into her cells.
        fr: Elle perd du potassium depuis des semaines et sa diurèse est conservée. L’insuline va faire entrer dans les cellules ce qu’il en reste.
    - id: insulin-bolus
      label:
        en: Inject 50 units of insulin intravenously
        fr: Injecter 50 UI d’insuline en bolus intraveineux
      harmful: true
      explanation:
        en: Ten hours’ dose at once would send her potassium and glucose plummeting.
        fr: Dix heures de traitement en une injection feraient s’effondrer la kaliémie et la glycémie.
      event: irregular-pulse
      priority: 4
    - id: antibiotics
      label:
        en: Start broad-spectrum antibiotics
        fr: Débuter une antibiothérapie à large spectre
      explanation:
        en: Her white count reflects stress. She has no fever, no focus and a normal CRP.
        fr: L’hyperleucocytose est liée au stress. Elle n’a ni fièvre ni foyer, et sa CRP est normale.
    - id: insulin-infusion
      label:
        en: Infuse insulin at 0.1 unit/kg/h
        fr: Perfuser de l’insuline à 0,1 UI/kg/h
      useful: true
      explanation:
        en: Only insulin stops ketone production. Her potassium of 4.6 mmol/L allows it to start now, at about 5 units an hour.
        fr: Seule l’insuline arrête la cétogenèse. Sa kaliémie à 4,6 mmol/L permet de la débuter tout de suite, à environ 5 UI par heure.
    - id: metformin
      label:
        en: Start metformin
        fr: Débuter de la metformine
      harmful: true
      explanation:
        en: She lacks insulin, and metformin is contraindicated in acidosis and acute kidney injury.
        fr: Elle manque d’insuline, et la metformine est contre-indiquée en cas d’acidose et d’insuffisance rénale aiguë.
    - id: stop-insulin
      label:
        en: Stop insulin as soon as glucose is normal
        fr: Arrêter l’insuline dès que la glycémie est normale
      harmful: true
      explanation:
        en: Ketosis would resume within an hour or two. The infusion runs until it has cleared and subcutaneous insulin has taken over.
        fr: La cétose reprendrait en une ou deux heures. La perfusion se poursuit jusqu’à sa disparition et au relais sous-cutané.
    - id: bicarbonate
      label:
        en: Infuse sodium bicarbonate
        fr: Perfuser du bicarbonate de sodium
      harmful: true
      explanation:
        en: At a pH above 7.0 it brings no benefit and deepens the fall in potassium.
        fr: Avec un pH supérieur à 7,0, il n’apporte aucun bénéfice et aggrave la chute de la kaliémie.
      event: irregular-pulse
      priority: 3
    - id: saline
      label:
        en: Infuse 1 L of isotonic saline over an hour
        fr: Perfuser 1 L de sérum salé isotonique en une heure
      useful: true
      explanation:
        en: 'Fluid comes first: it restores her circulation and kidney function. The rest of the deficit is replaced over 24 to 48 hours.'
        fr: 'La réhydratation passe en premier : elle restaure la volémie et la fonction rénale. Le reste du déficit se corrige en 24 à 48 heures.'
    - id: sedative
      label:
        en: Give a benzodiazepine to slow her breathing
        fr: Donner une benzodiazépine pour calmer la polypnée
      harmful: true
      explanation:
        en: Hyperventilation is all that keeps her pH above 7.
        fr: Seule l’hyperventilation maintient son pH au-dessus de 7.
    - id: add-glucose
      label:
        en: Add 10% glucose once blood glucose is below 14 mmol/L
        fr: Ajouter du glucosé à 10 % quand la glycémie passe sous 14 mmol/L
      useful: true
      explanation:
        en: Glucose falls hours before the ketones clear. Infusing it lets the insulin continue safely.
        fr: La glycémie baisse des heures avant la cétonémie. Le glucosé permet de poursuivre l’insuline sans hypoglycémie.
events:
  - id: collapse-in-radiology
    time_label:
      en: An hour later
      fr: Une heure plus tard
    title:
      en: She collapses in radiology
      fr: Elle fait un malaise en radiologie
    prompt:
      en: She has had no treatment during her trip to radiology, and has vomited again. Her knees are mottled and she answers slowly. What do you do first?
      fr: Elle n’a reçu aucun traitement pendant son passage en radiologie et a de nouveau vomi. Ses genoux sont marbrés et elle répond avec lenteur. Que faites-vous d’abord ?
    vital_signs:
      heart_rate: 138
      systolic_pressure: 80
      diastolic_pressure: 46
      respiratory_rate: 32
      oxygen_saturation: 98
      temperature: 36.4
    options:
      - id: intubate
        label:
          en: Sedate and intubate her to rest her breathing
          fr: La sédater et l’intuber pour soulager sa respiration
        reply:
          en: The intensivist stops you and gives fluid instead. Her pressure recovers.
          fr: Le réanimateur vous arrête et la remplit. La pression remonte.
        harmful: true
        points: -5
        explanation:
          en: She is protecting her airway. Apnoea at induction would drop her pH and pressure enough to stop her heart.
          fr: Elle protège ses voies aériennes. L’apnée de l’induction ferait chuter le pH et la pression, au risque d’un arrêt cardiaque.
      - id: noradrenaline
        label:
          en: Start an infusion of noradrenaline
          fr: Débuter une perfusion de noradrénaline
        reply:
          en: The mottling spreads. She improves only when the intensivist runs in a litre of saline.
          fr: Les marbrures s’étendent. Elle ne s’améliore qu’après le litre de sérum salé prescrit par le réanimateur.
        harmful: true
        points: -3
        explanation:
          en: Constricting empty vessels worsens tissue perfusion.
          fr: Contracter des vaisseaux vides aggrave l’hypoperfusion tissulaire.
      - id: fluid-bolus
        label:
          en: Infuse 500 mL of saline over 15 minutes
          fr: Passer 500 mL de sérum salé en 15 minutes
        reply:
          en: After a second bolus her pressure is 102/62 and she is more alert.
          fr: Après un second remplissage, la pression remonte à 102/62 et elle est plus présente.
        useful: true
        explanation:
          en: This is hypovolaemic shock from urinary and digestive losses. Volume comes before any other treatment.
          fr: C’est un choc hypovolémique par pertes urinaires et digestives. Le remplissage précède tout autre traitement.
  - id: irregular-pulse
    time_label:
      en: Two hours later
      fr: Deux heures plus tard
    title:
      en: Her pulse turns irregular
      fr: Son pouls devient irrégulier
    prompt:
      en: She can hardly lift her arms. The monitor shows ventricular ectopic beats, flat T waves and U waves. Her potassium is 2.5 mmol/L. What do you do?
      fr: Elle peut à peine lever les bras. Le scope montre des extrasystoles ventriculaires, des ondes T plates et des ondes U. La kaliémie est à 2,5 mmol/L. Que faites-vous ?
    vital_signs:
      heart_rate: 118
      systolic_pressure: 104
      diastolic_pressure: 62
      respiratory_rate: 24
      oxygen_saturation: 98
      temperature: 36.7
    options:
      - id: potassium-push
        label:
          en: Inject potassium as a rapid bolus
          fr: Injecter du potassium en intraveineux direct
        reply:
          en: The nurse refuses, and your senior sets up a controlled infusion.
          fr: L’infirmière refuse, et votre senior met en place une perfusion à débit contrôlé.
        harmful: true
        points: -5
        explanation:
          en: A potassium bolus causes cardiac arrest. It is always diluted and given at a controlled rate.
          fr: Un bolus de potassium provoque un arrêt cardiaque. Il s’administre toujours dilué, à débit contrôlé.
      - id: amiodarone
        label:
          en: Give a loading dose of intravenous amiodarone
          fr: Administrer une dose de charge d’amiodarone intraveineuse
        reply:
          en: Her QT lengthens and she has a run of torsades de pointes, which stops with magnesium and potassium.
          fr: Le QT s’allonge et elle fait une salve de torsades de pointes, qui cède sous magnésium et potassium.
        harmful: true
        points: -4
        explanation:
          en: The arrhythmia comes from hypokalaemia, and a drug that prolongs the QT makes it worse.
          fr: Le trouble du rythme vient de l’hypokaliémie, et un médicament allongeant le QT l’aggrave.
      - id: pause-and-replace
        label:
          en: Withhold insulin and infuse potassium
          fr: Suspendre l’insuline et perfuser du potassium
        reply:
          en: The ectopic beats settle under monitoring. Insulin resumes once her potassium is above 3.5 mmol/L.
          fr: Les extrasystoles disparaissent sous scope. L’insuline est reprise une fois la kaliémie au-dessus de 3,5 mmol/L.
        useful: true
        explanation:
          en: Insulin and bicarbonate both push potassium into cells. At this level, arrhythmia is a greater danger than ketosis.
          fr: L’insuline comme le bicarbonate font entrer le potassium dans les cellules. À ce niveau, le trouble du rythme menace plus que la cétose.
  - id: unmonitored-decline
    time_label:
      en: Four hours later
      fr: Quatre heures plus tard
    title:
      en: She barely responds
      fr: Elle répond à peine
    prompt:
      en: Her treatment has lapsed, and she is rushed to the resuscitation room, mottled and very drowsy. Her pH is 7.01, glucose 33 mmol/L and potassium 5.2 mmol/L. What do you do?
      fr: Son traitement n’a pas été poursuivi, et elle arrive au déchocage marbrée et très somnolente. Le pH est à 7,01, la glycémie à 33 mmol/L et la kaliémie à 5,2 mmol/L. Que faites-vous ?
    vital_signs:
      heart_rate: 140
      systolic_pressure: 78
      diastolic_pressure: 44
      respiratory_rate: 34
      oxygen_saturation: 97
      temperature: 35.9
    options:
      - id: subcutaneous-insulin
        label:
          en: Give subcutaneous insulin and oral rehydration
          fr: Injecter l’insuline en sous-cutané et réhydrater per os
        reply:
          en: She vomits and keeps getting worse until the intensivist takes over.
          fr: Elle vomit et continue de s’aggraver jusqu’à l’arrivée du réanimateur.
        harmful: true
        points: -4
        explanation:
          en: In shock, subcutaneous insulin is not absorbed, and a drowsy patient cannot drink safely.
          fr: En état de choc, l’insuline sous-cutanée n’est pas absorbée, et une patiente somnolente ne peut pas boire sans risque.
      - id: scan-before-treatment
        label:
          en: Get a head CT before treating
          fr: Obtenir un scanner cérébral avant de traiter
        reply:
          en: The scan is normal, and her pressure falls further on the table.
          fr: Le scanner est normal, et sa pression chute encore sur la table.
        harmful: true
        points: -3
        explanation:
          en: Shock and acidosis explain her drowsiness and cannot wait.
          fr: Le choc et l’acidose expliquent la somnolence et ne peuvent pas attendre.
      - id: fluid-then-insulin
        label:
          en: Give rapid saline, then intravenous insulin
          fr: Remplir au sérum salé, puis insuline intraveineuse
        reply:
          en: Her pressure recovers. In intensive care, the acidosis clears over the next day.
          fr: La pression remonte. En réanimation, l’acidose se corrige en vingt-quatre heures.
        useful: true
        explanation:
          en: Restore the circulation first, then switch off ketone production under close monitoring.
          fr: On restaure d’abord la volémie, puis on bloque la cétogenèse sous surveillance rapprochée.
cost_budget: 8
