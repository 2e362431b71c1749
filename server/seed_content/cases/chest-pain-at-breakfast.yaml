specialty: cardiology
difficulty: 1
title:
  en: Chest pain at breakfast
  fr: Une douleur au petit-déjeuner
summary:
  en: A man is driven in by his wife with a pain that began at the breakfast table. He is sure that it is indigestion.
  fr: Un homme est amené par sa femme pour une douleur apparue au petit-déjeuner. Il est persuadé qu’il s’agit d’une indigestion.
patient_summary:
  en: Man, 58
  fr: Homme, 58 ans
setting:
  en: Emergency department, university hospital
  fr: Urgences d’un CHU
age_group: adult
vital_signs:
  heart_rate: 56
  systolic_pressure: 98
  diastolic_pressure: 62
  respiratory_rate: 18
  oxygen_saturation: 96
  temperature: 36.6
cost_budget: 8
expert_summary:
  en: "A 58-year-old smoker with diabetes and hypertension has had an hour of crushing chest pain with sweating, after two weeks of exertional angina. The ECG, due within ten minutes, shows inferior ST elevation with reciprocal depression: that is enough to call the catheter laboratory, without waiting for troponin. A borderline pressure, distended neck veins and clear lungs suggest right ventricular involvement, which V4R confirms. He needs antiplatelet drugs, heparin and immediate angioplasty; nitrates, diuretics and beta-blockers could each make him collapse."
  fr: "Homme de 58 ans, fumeur, diabétique et hypertendu, présentant depuis une heure une douleur thoracique constrictive avec sueurs, après deux semaines d’angor d’effort. L’ECG, à obtenir dans les dix minutes, montre un sus-décalage inférieur avec miroir : cela suffit pour appeler la salle de coronarographie, sans attendre la troponine. La pression limite, la turgescence jugulaire et les poumons libres évoquent une extension au ventricule droit, confirmée en V4R. Il faut des antiagrégants, de l’héparine et une angioplastie immédiate ; dérivés nitrés, diurétiques et bêtabloquants exposent chacun au collapsus."
related_sheets:
  - acute-coronary-syndrome
similar_cases:
  - chest-pain-since-yesterday
history:
  prompt:
    en: It’s probably just indigestion, doctor, but my wife insisted. I’ve got this weight on my chest.
    fr: C’est sûrement une indigestion, docteur, mais ma femme a insisté. J’ai comme un poids sur la poitrine.
  default_topics:
    - greeting
    - additional_concerns
    - trauma
    - fever
    - chills
    - weight_change
    - thirst_fluid_intake
    - sleep
    - palpable_masses
    - bleeding_bruising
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
    - eye_symptoms
    - headache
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
    - bloating
    - jaundice
    - urinary_symptoms
    - hematuria
    - incontinence
    - genital_symptoms
    - back_pain
    - joint_symptoms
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
    - hospitalizations
    - respiratory_history
    - thrombosis_risk
    - anticoagulant_nsaid_use
    - vaccinations
    - recreational_drugs
    - travel
    - sick_contacts
  options:
    - id: patient-name
      topic: patient_name
      reply:
        en: Philippe Garnier.
        fr: Philippe Garnier.
    - id: patient-age
      topic: patient_age
      reply:
        en: I’m 58.
        fr: J’ai 58 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      reply:
        en: Dreadful, to be honest. I’ve never felt like this.
        fr: Franchement, ça ne va pas. Je ne me suis jamais senti comme ça.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: A pain gripped my chest while I was having my coffee, and it won’t let go.
        fr: Une douleur m’a pris dans la poitrine pendant que je buvais mon café, et elle ne me lâche plus.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: I keep telling myself it’s last night’s dinner. But I can’t help thinking about my father.
        fr: Je me dis que c’est le dîner d’hier qui ne passe pas. Mais je ne peux pas m’empêcher de penser à mon père.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: It began at half past seven, so just over an hour ago.
        fr: Ça a commencé à sept heures et demie, il y a un peu plus d’une heure.
      key: true
      explanation:
        en: Pain lasting over 20 minutes at rest is not stable angina. At one hour, most of the threatened muscle can still be saved.
        fr: Une douleur de repos de plus de 20 minutes n’est pas un angor stable. À une heure du début, l’essentiel du myocarde menacé peut encore être sauvé.
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It built up over five or ten minutes.
        fr: C’est monté en cinq ou dix minutes.
    - id: onset-context
      topic: onset_context
      reply:
        en: I was sitting at the kitchen table, doing nothing special.
        fr: J’étais assis à la table de la cuisine, je ne faisais rien de spécial.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: It’s just as strong as it was an hour ago.
        fr: C’est toujours aussi fort qu’il y a une heure.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: It’s constant. It hasn’t let up for a second.
        fr: C’est continu. Ça n’a pas lâché une seconde.
    - id: previous-episodes
      topic: previous_episodes
      keywords:
        en:
          - angina
          - chest @pain exertion|exercise|effort|uphill|stairs -worse
        fr:
          - angor
          - angine-de-poitrine
          - "@douleur poitrine effort -aggrave|augmente|pire"
      reply:
        en: For two weeks I’ve had the same tightness when I walk uphill, but milder. It always went after a couple of minutes’ rest.
        fr: Depuis quinze jours, ça me serre pareil quand je monte une côte, mais moins fort. Ça passait toujours en deux minutes quand je m’arrêtais.
      key: true
      explanation:
        en: New exertional angina followed by pain at rest is the story of an unstable plaque that has now closed the artery.
        fr: Un angor d’effort récent suivi d’une douleur de repos raconte l’histoire d’une plaque instable qui vient d’occlure l’artère.
    - id: pain-presence
      topic: pain_presence
      reply:
        en: It’s my chest that hurts, right in the middle.
        fr: C’est la poitrine qui me fait mal, en plein milieu.
    - id: chest-pain
      topic: chest_pain
      reply:
        en: I’ve got a heavy pain in the middle of my chest.
        fr: J’ai une grosse douleur au milieu de la poitrine.
    - id: pain-location
      topic: pain_location
      reply:
        en: Behind the breastbone, down to the pit of my stomach. It covers an area as big as my hand.
        fr: Derrière le sternum, jusqu’au creux de l’estomac. C’est large comme ma main.
    - id: pain-character
      topic: pain_character
      reply:
        en: It’s crushing, as if my chest were in a vice. It doesn’t tear or stab.
        fr: Ça serre, comme dans un étau. Ça ne déchire pas, ça ne pique pas.
      key: true
      explanation:
        en: A diffuse, crushing pain suggests ischaemia. A tearing pain would point to the aorta, and a stabbing one to the pleura or pericardium.
        fr: Une douleur large et constrictive évoque l’ischémie. Déchirante, elle orienterait vers l’aorte ; en coup de poignard, vers la plèvre ou le péricarde.
    - id: pain-radiation
      topic: pain_radiation
      reply:
        en: It goes up into my jaw and down both arms. Nothing in my back.
        fr: Ça monte dans la mâchoire et ça descend dans les deux bras. Rien dans le dos.
      key: true
      explanation:
        en: Radiation to both arms is one of the strongest historical pointers to infarction. Pain migrating to the back would suggest dissection.
        fr: L’irradiation aux deux bras est l’un des meilleurs arguments d’interrogatoire pour un infarctus. Une migration dorsale ferait craindre une dissection.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: I’d say 8 out of 10.
        fr: Je dirais 8 sur 10.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: Walking from the car made it worse. Breathing and changing position make no difference.
        fr: Marcher depuis la voiture l’a aggravée. Respirer ou changer de position ne change rien.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: Nothing helps, not resting, not sitting forward, not burping.
        fr: "Rien ne me soulage : ni le repos, ni me pencher en avant, ni roter."
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I took a sachet of antacid, which did nothing. That’s all.
        fr: J’ai pris un sachet d’antiacide, sans aucun effet. C’est tout.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: I broke out in a cold sweat and I was sick once.
        fr: J’ai eu des sueurs froides et j’ai vomi une fois.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: I couldn’t even drive. My wife had to bring me.
        fr: Je n’étais même pas capable de conduire. C’est ma femme qui m’a amené.
    - id: prior-workup
      topic: prior_workup
      reply:
        en: I see my GP twice a year for my prescriptions. I’ve never had my heart checked.
        fr: Je vois mon généraliste deux fois par an pour l’ordonnance. Je n’ai jamais fait de bilan du cœur.
    - id: sweats
      topic: sweats
      reply:
        en: I’ve been in a cold sweat since it started. My shirt is soaked.
        fr: J’ai des sueurs froides depuis le début. Ma chemise est trempée.
    - id: fatigue
      topic: fatigue
      reply:
        en: I’ve felt completely drained since this started.
        fr: Je me sens complètement vidé depuis que ça a commencé.
    - id: weight-height
      topic: weight_height
      reply:
        en: I’m 88 kilos and 1.76 metres.
        fr: 88 kilos pour 1,76 m.
    - id: appetite
      topic: appetite
      reply:
        en: I was eating well until this morning. I couldn’t swallow a thing now.
        fr: Je mangeais bien jusqu’à ce matin. Là, je ne pourrais rien avaler.
    - id: skin-symptoms
      topic: skin_symptoms
      reply:
        en: My wife says I’ve gone grey. I haven’t got a rash.
        fr: Ma femme dit que je suis tout gris. Je n’ai pas de boutons.
    - id: dyspnea
      topic: dyspnea
      reply:
        en: My chest feels tight, but I’m not really short of breath.
        fr: Je me sens oppressé, mais pas vraiment essoufflé.
    - id: syncope
      topic: syncope
      reply:
        en: I haven’t passed out, though I felt woozy getting out of the car.
        fr: Je n’ai pas perdu connaissance, mais j’ai eu les jambes en coton en sortant de la voiture.
    - id: dizziness
      topic: dizziness
      reply:
        en: I get light-headed as soon as I stand up.
        fr: La tête me tourne dès que je me lève.
    - id: abdominal-pain
      topic: abdominal_pain
      reply:
        en: The pain reaches the pit of my stomach, but the rest of my belly is fine.
        fr: La douleur descend au creux de l’estomac, mais le reste du ventre, ça va.
    - id: nausea-vomiting
      topic: nausea_vomiting
      reply:
        en: I feel sick, and I brought up my coffee in the car.
        fr: J’ai la nausée, et j’ai vomi mon café dans la voiture.
    - id: heartburn
      topic: heartburn
      reply:
        en: I get acid now and then after a big meal, but it’s nothing like this.
        fr: J’ai parfois des aigreurs après un gros repas, mais ça n’a rien à voir.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: Half a coffee and some toast at half past seven. We had a heavy dinner last night.
        fr: Un demi-café et une tartine à sept heures et demie. Hier soir, on a fait un repas copieux.
    - id: sexual-history
      topic: sexual_history
      reply:
        en: There’s only my wife. I don’t take any tablets for that.
        fr: Il n’y a que ma femme. Je ne prends pas de comprimés pour ça.
    - id: anxiety-stress
      topic: anxiety_stress
      reply:
        en: Work is busy, but no more than usual. It’s this pain that worries me.
        fr: Il y a du travail, mais pas plus que d’habitude. C’est cette douleur qui m’inquiète.
    - id: past-medical-history
      topic: past_medical_history
      keywords:
        en:
          - risk-factors
          - cardiovascular|cardiac risk-factors
        fr:
          - facteurs-de-risque
          - facteurs-de-risque cardiovasculaire
      reply:
        en: I’ve got diabetes, high blood pressure and cholesterol. I’ve never had a stroke, an ulcer or any bleeding.
        fr: J’ai du diabète, de la tension et du cholestérol. Je n’ai jamais eu d’AVC, d’ulcère ni d’hémorragie.
      key: true
      explanation:
        en: Three coronary risk factors raise the probability of infarction. The absence of stroke or bleeding clears the way for potent antithrombotics.
        fr: Trois facteurs de risque coronarien augmentent la probabilité d’infarctus. L’absence d’AVC et d’hémorragie autorise des antithrombotiques puissants.
    - id: hypertension-history
      topic: hypertension_history
      reply:
        en: I’ve been treated for blood pressure for ten years. It’s usually about 140 over 80.
        fr: Je suis traité pour la tension depuis dix ans. D’habitude, j’ai autour de 14/8.
    - id: diabetes-history
      topic: diabetes_history
      reply:
        en: I’ve had type 2 diabetes for six years. I only take tablets for it.
        fr: J’ai un diabète de type 2 depuis six ans. Je ne prends que des comprimés.
    - id: cholesterol-history
      topic: cholesterol_history
      reply:
        en: My cholesterol is high. I was given a statin, but I gave it up last year.
        fr: J’ai trop de cholestérol. On m’avait donné une statine, mais je l’ai arrêtée l’an dernier.
    - id: cardiovascular-history
      topic: cardiovascular_history
      reply:
        en: I’ve never been told I had heart trouble, and I’ve never had a stroke.
        fr: On ne m’a jamais trouvé de problème de cœur, et je n’ai jamais fait d’AVC.
    - id: medications
      topic: medications
      keywords:
        en: [viagra, sildenafil, tadalafil, cialis]
        fr: [viagra, sildénafil, tadalafil, cialis]
      reply:
        en: I take metformin 1,000 mg twice a day and ramipril 5 mg. No blood thinner, and nothing for erections.
        fr: Je prends de la metformine 1 000 matin et soir, et du ramipril 5. Rien pour fluidifier le sang, et rien pour l’érection.
      key: true
      explanation:
        en: He takes no anticoagulant, so usual antithrombotic doses apply, and no beta-blocker, so his slow pulse comes from the illness itself.
        fr: Sans anticoagulant, il peut recevoir les antithrombotiques aux doses habituelles ; sans bêtabloquant, sa bradycardie vient bien de la maladie.
    - id: medication-adherence
      topic: medication_adherence
      reply:
        en: I take the diabetes and blood pressure tablets most days. I stopped the statin on my own.
        fr: Je prends presque toujours ceux du diabète et de la tension. La statine, je l’ai arrêtée de moi-même.
    - id: allergies
      topic: allergies
      reply:
        en: I’m not allergic to anything. I took aspirin years ago with no trouble.
        fr: Je ne suis allergique à rien. J’ai pris de l’aspirine il y a des années, sans problème.
      key: true
      explanation:
        en: He is about to receive aspirin, heparin and iodinated contrast. Asking takes five seconds.
        fr: Il va recevoir de l’aspirine, de l’héparine et un produit de contraste iodé. La question prend cinq secondes.
    - id: family-history
      topic: family_history
      reply:
        en: My father died of a heart attack at 52.
        fr: Mon père est mort d’une crise cardiaque à 52 ans.
    - id: smoking
      topic: smoking
      reply:
        en: I’ve smoked a pack a day since I was 20.
        fr: Je fume un paquet par jour depuis mes 20 ans.
      key: true
      explanation:
        en: With 38 pack-years, smoking is his main modifiable risk factor, and stopping is the most effective way to prevent a second event.
        fr: Avec 38 paquets-années, le tabac est son principal facteur de risque modifiable, et l’arrêt la mesure la plus efficace contre la récidive.
    - id: alcohol
      topic: alcohol
      reply:
        en: I have a glass of wine with dinner, two at the weekend.
        fr: Je bois un verre de vin au dîner, deux le week-end.
    - id: occupation
      topic: occupation
      reply:
        en: I run a lorry depot. It’s mostly desk work.
        fr: Je dirige un dépôt de camions. Je suis surtout derrière un bureau.
    - id: living-situation
      topic: living_situation
      reply:
        en: I live with my wife, twenty minutes from here.
        fr: J’habite avec ma femme, à vingt minutes d’ici.
    - id: family-status
      topic: family_status
      reply:
        en: I’m married, with two grown-up daughters.
        fr: Je suis marié, j’ai deux grandes filles.
    - id: environmental-exposure
      topic: environmental_exposure
      reply:
        en: We have a dog, and there are diesel fumes at the depot. Nothing else.
        fr: Nous avons un chien, et il y a les gaz d’échappement au dépôt. Rien d’autre.
    - id: diet
      topic: diet
      reply:
        en: Too much cheese and cured meat, according to my wife.
        fr: Trop de fromage et de charcuterie, d’après ma femme.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: I walk the dog, and that’s about it.
        fr: Je promène le chien, et c’est à peu près tout.
exam:
  options:
    - id: perfusion
      label:
        en: Peripheral perfusion
        fr: Perfusion périphérique
      reply:
        en: |-
          **Pale and clammy**
          No mottling, fully alert
          Capillary refill: 2 s (normal < 3)
        fr: |-
          **Pâleur et sueurs**
          Pas de marbrures, vigilance normale
          Temps de recoloration : 2 s (normale < 3)
      useful: true
      explanation:
        en: "He is not yet in shock, but has little reserve: anything that lowers his preload could tip him over."
        fr: "Il n’est pas en choc, mais sa marge est faible : toute baisse de précharge peut le faire basculer."
    - id: carotid-massage
      label:
        en: Carotid sinus massage
        fr: Massage sinocarotidien
      reply:
        en: "**A four-second pause on the monitor**"
        fr: "**Pause de quatre secondes au scope**"
      harmful: true
      explanation:
        en: It has no purpose at 56 beats a minute, and is contraindicated when an acute infarct is suspected.
        fr: Il n’a aucun intérêt à 56 battements par minute, et il est contre-indiqué en cas de suspicion d’infarctus.
      event: slow-and-faint
      priority: 1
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
        en: A murmur would suggest aortic regurgitation from a dissection, or a mechanical complication. This is also the baseline for the coming days.
        fr: Un souffle ferait craindre une insuffisance aortique par dissection ou une complication mécanique. C’est aussi la référence pour les jours suivants.
    - id: abdomen
      label:
        en: Abdominal palpation
        fr: Palpation abdominale
      reply:
        en: |-
          Soft and not tender, including the epigastrium
          No pulsatile mass
        fr: |-
          Abdomen souple et indolore, y compris à l’épigastre
          Pas de masse battante
      useful: true
      explanation:
        en: Epigastric pain and vomiting with a painless abdomen should send you back to the heart.
        fr: Une épigastralgie avec vomissements et un ventre indolore doit ramener au cœur.
    - id: rectal
      label:
        en: Rectal examination
        fr: Toucher rectal
      reply:
        en: Normal stool, no blood
        fr: Selles normales, pas de sang
      explanation:
        en: He has had no black stool or blood in his vomit. It only delays reperfusion.
        fr: Il n’a ni méléna ni hématémèse. Ce geste ne fait que retarder la reperfusion.
    - id: fundoscopy
      label:
        en: Fundoscopy
        fr: Fond d’œil
      reply:
        en: A few microaneurysms
        fr: Quelques microanévrismes
      explanation:
        en: His diabetic eye check can wait; his coronary artery cannot.
        fr: Le dépistage de sa rétinopathie peut attendre, pas sa coronaire.
    - id: lymph-nodes
      label:
        en: Lymph nodes
        fr: Aires ganglionnaires
      reply:
        en: No enlarged nodes
        fr: Pas d’adénopathie
      explanation:
        en: No cause of an hour of chest pain is found in the lymph nodes.
        fr: Aucune cause de douleur thoracique évoluant depuis une heure ne se trouve dans les aires ganglionnaires.
    - id: lungs
      label:
        en: Chest percussion and auscultation
        fr: Percussion et auscultation pulmonaires
      reply:
        en: |-
          Equal breath sounds
          No crackles
        fr: |-
          Murmure vésiculaire symétrique
          Pas de crépitants
      useful: true
      explanation:
        en: Clear lungs show that his low pressure is not due to left ventricular failure or a tension pneumothorax.
        fr: Des poumons libres montrent que sa pression basse ne vient ni d’une défaillance gauche ni d’un pneumothorax compressif.
    - id: both-arms
      label:
        en: Pulses and pressure in both arms
        fr: Pouls et pression artérielle aux deux bras
      reply:
        en: |-
          Right arm: **98/62 mmHg**
          Left arm: **96/60 mmHg**
          All pulses present and equal
        fr: |-
          Bras droit : **98/62 mmHg**
          Bras gauche : **96/60 mmHg**
          Pouls tous perçus et symétriques
      useful: true
      explanation:
        en: Before antithrombotics, look for the asymmetry of a dissection. His pressure is equal, but low for a man with hypertension.
        fr: Avant les antithrombotiques, on cherche l’asymétrie d’une dissection. Sa pression est symétrique, mais basse pour un hypertendu.
    - id: neck-veins
      label:
        en: Jugular veins
        fr: Veines jugulaires
      reply:
        en: "**Distended at 45°, more so on inspiration**"
        fr: "**Turgescence jugulaire à 45°, majorée à l’inspiration**"
      useful: true
      explanation:
        en: Distended neck veins, a low pressure and clear lungs are the triad of right ventricular infarction.
        fr: Turgescence jugulaire, pression basse et poumons libres forment la triade de l’infarctus du ventricule droit.
    - id: standing-pressure
      label:
        en: Standing blood pressure
        fr: Recherche d’une hypotension orthostatique
      reply:
        en: |-
          **74/48 mmHg on standing**
          He sways and has to lie down
        fr: |-
          **74/48 mmHg au lever**
          Il vacille et doit se rallonger
      harmful: true
      explanation:
        en: A man with ongoing chest pain and a low pressure stays on the trolley. Standing removes the preload that he depends on.
        fr: Un patient qui a encore mal et dont la pression est basse reste sur le brancard. Le lever le prive de la précharge dont il dépend.
      event: slow-and-faint
      priority: 1
investigation:
  options:
    - id: exercise-test
      label:
        en: Exercise ECG
        fr: Épreuve d’effort
      reply:
        en: "Cancelled in the test room: **ST elevation at rest**"
        fr: "Annulée en salle d’examen : **sus-décalage du ST au repos**"
      harmful: true
      cost: 3
      explanation:
        en: Stress testing is contraindicated during ongoing chest pain.
        fr: Tout test d’effort est contre-indiqué tant que la douleur persiste.
      event: cardiac-arrest
      priority: 1
    - id: d-dimer
      label:
        en: D-dimer
        fr: D-dimères
      reply:
        en: "D-dimer: 410 µg/L (normal < 580 at his age)"
        fr: "D-dimères : 410 µg/L (normale < 580 à son âge)"
      cost: 1
      explanation:
        en: He has no dyspnoea, hypoxaemia or risk factor for venous thrombosis, and the ECG already explains the pain.
        fr: Ni dyspnée, ni hypoxémie, ni facteur de risque thromboembolique, et l’ECG explique déjà la douleur.
    - id: ct-aorta
      label:
        en: CT angiography of the chest
        fr: Angioscanner thoracique
      reply:
        en: |-
          No dissection or pulmonary embolus
          Calcified coronary arteries
        fr: |-
          Ni dissection ni embolie pulmonaire
          Calcifications coronaires
      cost: 4
      explanation:
        en: The pain built up gradually and did not migrate, and his pulses are equal. The scan costs half an hour of ischaemia.
        fr: La douleur est montée progressivement, sans migrer, et les pouls sont symétriques. Le scanner coûte une demi-heure d’ischémie.
      event: cardiac-arrest
      priority: 1
    - id: glucose
      label:
        en: Capillary glucose
        fr: Glycémie capillaire
      reply:
        en: "Glucose: **10.4 mmol/L ↑** (normal 4.0–7.8)"
        fr: "Glycémie : **1,87 g/L ↑**, soit 10,4 mmol/L (normale 0,70–1,40 g/L)"
      useful: true
      cost: 1
      explanation:
        en: A pale, sweating patient with diabetes could be hypoglycaemic. He has stress hyperglycaemia instead, to be monitored.
        fr: Un diabétique pâle et en sueur peut être en hypoglycémie. Il a au contraire une hyperglycémie de stress, à surveiller.
    - id: repeat-troponin
      label:
        en: Wait for a second troponin at 3 hours
        fr: Attendre une seconde troponine à 3 heures
      reply:
        en: "Troponin T: **1,240 ng/L ↑** (normal < 14)"
        fr: "Troponine T : **1 240 ng/L ↑** (normale < 14)"
      harmful: true
      cost: 1
      explanation:
        en: Serial troponin is for patients without ST elevation. In these three hours he has lost much of the muscle that could have been saved.
        fr: Le cycle de troponine s’adresse aux patients sans sus-décalage. En trois heures, il a perdu une grande part du myocarde que l’on pouvait sauver.
      event: cardiac-arrest
      priority: 1
    - id: extra-leads
      label:
        en: Right and posterior ECG leads
        fr: Dérivations droites et postérieures
      reply:
        en: |-
          **ST elevation of 2 mm in V3R and V4R**
          No elevation in V7–V9
        fr: |-
          **Sus-décalage de 2 mm en V3R et V4R**
          Pas de sus-décalage de V7 à V9
      useful: true
      cost: 1
      explanation:
        en: Every inferior infarct needs them. Here they prove right ventricular involvement, which rules out nitrates and diuretics.
        fr: Elles s’imposent dans tout infarctus inférieur. Elles prouvent ici l’atteinte du ventricule droit, qui interdit nitrés et diurétiques.
    - id: chest-x-ray
      label:
        en: Chest X-ray
        fr: Radiographie du thorax
      reply:
        en: |-
          Clear lungs
          Normal heart and mediastinum
        fr: |-
          Parenchyme normal
          Silhouette cardiomédiastinale normale
      cost: 2
      explanation:
        en: With a diagnostic ECG and clear lungs, it changes nothing and holds up the transfer.
        fr: Avec un ECG diagnostique et des poumons libres, elle ne change rien et retarde le transfert.
    - id: lipase
      label:
        en: Lipase
        fr: Lipasémie
      reply:
        en: "Lipase: 32 U/L (normal < 60)"
        fr: "Lipase : 32 UI/L (normale < 60)"
      cost: 1
      explanation:
        en: Pancreatitis does not radiate to the jaw and arms, and would make the epigastrium tender.
        fr: Une pancréatite n’irradie ni à la mâchoire ni aux bras, et l’épigastre serait douloureux.
    - id: troponin
      label:
        en: High-sensitivity troponin
        fr: Troponine ultrasensible
      reply:
        en: "Troponin T: 12 ng/L (normal < 14)"
        fr: "Troponine T : 12 ng/L (normale < 14)"
      useful: true
      cost: 1
      explanation:
        en: Draw it, but never wait for it. One hour after onset it can still be normal, as it is here.
        fr: On la prélève sans jamais l’attendre. Une heure après le début, elle peut être encore normale, comme ici.
    - id: abdominal-ultrasound
      label:
        en: Abdominal ultrasound
        fr: Échographie abdominale
      reply:
        en: |-
          Fatty liver
          Normal gallbladder and aorta
        fr: |-
          Stéatose hépatique
          Vésicule et aorte normales
      cost: 2
      explanation:
        en: His nausea and epigastric pain come from the inferior wall of the heart; the abdomen is not tender.
        fr: Nausées et épigastralgie viennent de la paroi inférieure du cœur ; l’abdomen est indolore.
    - id: ecg
      label:
        en: 12-lead ECG
        fr: ECG 12 dérivations
      reply:
        en: |-
          Sinus rhythm, 56/min, PR 190 ms
          **ST elevation of 4 mm in III, 3 mm in aVF and 2.5 mm in II**
          **Reciprocal ST depression in I and aVL**
          **ST elevation of 1 mm in V1**
        fr: |-
          Rythme sinusal à 56/min, PR à 190 ms
          **Sus-décalage du ST de 4 mm en DIII, 3 mm en aVF et 2,5 mm en DII**
          **Miroir en DI et aVL**
          **Sus-décalage de 1 mm en V1**
      useful: true
      cost: 1
      explanation:
        en: This tracing alone justifies reperfusion. Elevation that is greater in III than in II points to the right coronary artery.
        fr: Ce tracé suffit à décider de la reperfusion. Un sus-décalage plus marqué en DIII qu’en DII désigne la coronaire droite.
      image:
        file: ecg-inferior-stemi.png
        alt_text:
          en: "Simulated 12-lead ECG: sinus rhythm at 56 per minute, ST elevation in II, III and aVF, and ST depression in I and aVL."
          fr: "ECG 12 dérivations simulé : rythme sinusal à 56 par minute, sus-décalage du ST en DII, DIII et aVF, sous-décalage en DI et aVL."
    - id: baseline-bloods
      label:
        en: Blood count, electrolytes and clotting
        fr: NFS, ionogramme et hémostase
      reply:
        en: |-
          Haemoglobin: 15.1 g/dL (normal 13–17)
          Platelets: 240 × 10⁹/L (normal 150–400)
          Potassium: 4.2 mmol/L (normal 3.5–5.0)
          Creatinine: 88 µmol/L (normal 60–110)
          Normal prothrombin time and aPTT
        fr: |-
          Hémoglobine : 15,1 g/dL (normale 13–17)
          Plaquettes : 240 G/L (normale 150–400)
          Kaliémie : 4,2 mmol/L (normale 3,5–5,0)
          Créatinine : 88 µmol/L (normale 60–110)
          TP et TCA normaux
      useful: true
      cost: 1
      explanation:
        en: Taken as the cannula goes in, they give a baseline before antithrombotics and contrast at no cost in time.
        fr: Prélevés à la pose de la voie veineuse, ils servent de référence avant antithrombotiques et produit de contraste, sans perte de temps.
    - id: echo
      label:
        en: Focused bedside echocardiography
        fr: Échocardiographie ciblée au lit
      reply:
        en: |-
          **Akinetic inferior wall**
          **Dilated, hypokinetic right ventricle**
          No effusion, normal aortic root
        fr: |-
          **Akinésie inférieure**
          **Ventricule droit dilaté et hypokinétique**
          Péricarde sec, aorte initiale normale
      useful: true
      cost: 2
      explanation:
        en: With a low pressure and distended neck veins, a two-minute look excludes tamponade, provided that it does not delay angioplasty.
        fr: Devant une pression basse avec turgescence jugulaire, deux minutes d’échographie écartent une tamponnade, à condition de ne pas retarder l’angioplastie.
diagnosis:
  options:
    - id: myocarditis
      label:
        en: Acute myocarditis
        fr: Myocardite aiguë
      synonyms:
        en: [myopericarditis]
        fr: [myopéricardite]
      plausibility: low
      rationale:
        en: It can mimic an infarct, but at his age and with his risk factors it is considered only after a normal angiogram.
        fr: Elle peut mimer un infarctus, mais sur ce terrain on ne l’envisage qu’après une coronarographie normale.
    - id: pancreatitis
      label:
        en: Acute pancreatitis
        fr: Pancréatite aiguë
      synonyms:
        en: [pancreas inflammation]
        fr: [inflammation du pancréas]
      plausibility: medium
      rationale:
        en: Epigastric pain and vomiting after a heavy meal fit, but the abdomen would be tender.
        fr: Épigastralgie et vomissements après un repas copieux sont compatibles, mais l’abdomen serait douloureux.
      evidence:
        - option: nausea-vomiting
          direction: for
          text:
            en: Vomiting with epigastric pain
            fr: Vomissement et épigastralgie
        - option: abdomen
          direction: against
          text:
            en: No tenderness
            fr: Abdomen indolore
    - id: pericarditis
      label:
        en: Acute pericarditis
        fr: Péricardite aiguë
      synonyms:
        en: [pericardial inflammation]
        fr: [inflammation du péricarde]
      plausibility: high
      rationale:
        en: It is the other common cause of chest pain with ST elevation, but its pain varies with breathing and its ST elevation is widespread.
        fr: C’est l’autre cause fréquente de douleur avec sus-décalage, mais la douleur varie avec la respiration et le sus-décalage est diffus.
      evidence:
        - option: pain-location
          direction: for
          text:
            en: Prolonged central chest pain
            fr: Douleur rétrosternale prolongée
        - option: aggravating-factors
          direction: against
          text:
            en: Unchanged by breathing or position
            fr: Ni respiratoire ni positionnelle
        - option: ecg
          direction: against
          text:
            en: One territory, with reciprocal change
            fr: Un seul territoire, avec miroir
    - id: aortic-dissection
      label:
        en: Aortic dissection
        fr: Dissection aortique
      synonyms:
        en: [acute aortic syndrome]
        fr: [syndrome aortique aigu]
      plausibility: high
      must_not_miss: true
      rationale:
        en: Always consider it before antithrombotics, since it can extend into the right coronary artery. His pain was neither abrupt nor migrating, and his pulses are equal.
        fr: À évoquer avant tout antithrombotique, car elle peut s’étendre à la coronaire droite. Mais la douleur n’a été ni brutale ni migratrice, et les pouls sont symétriques.
      evidence:
        - option: hypertension-history
          direction: for
          text:
            en: Long-standing hypertension
            fr: HTA ancienne
        - option: onset-mode
          direction: against
          text:
            en: Built up over several minutes
            fr: Installation en plusieurs minutes
        - option: pain-radiation
          direction: against
          text:
            en: No spread to the back
            fr: Pas d’irradiation dorsale
        - option: both-arms
          direction: against
          text:
            en: Equal pulses and pressures
            fr: Pouls et pressions symétriques
    - id: biliary-colic
      label:
        en: Biliary colic
        fr: Colique hépatique
      synonyms:
        en: [gallstones, cholecystitis]
        fr: [lithiase biliaire, calculs, cholécystite]
      plausibility: low
      rationale:
        en: Biliary pain spreads to the right shoulder blade, not the jaw, and is not brought on by walking uphill.
        fr: La douleur biliaire irradie vers l’omoplate droite, pas vers la mâchoire, et n’est pas déclenchée par la marche en côte.
    - id: tamponade
      label:
        en: Cardiac tamponade
        fr: Tamponnade
      synonyms:
        en: [compressive pericardial effusion]
        fr: [épanchement péricardique compressif]
      plausibility: medium
      rationale:
        en: A low pressure with distended neck veins raises it, but the pulse would be fast and there is no effusion.
        fr: L’hypotension avec turgescence jugulaire la fait évoquer, mais le pouls serait rapide et il n’y a pas d’épanchement.
      evidence:
        - option: neck-veins
          direction: for
          text:
            en: Distended neck veins
            fr: Turgescence jugulaire
        - option: echo
          direction: against
          text:
            en: No pericardial effusion
            fr: Péricarde sec
    - id: chest-wall-pain
      label:
        en: Chest wall pain
        fr: Douleur pariétale thoracique
      synonyms:
        en: [costochondritis, muscle strain]
        fr: [syndrome de Tietze, douleur intercostale]
      plausibility: low
      rationale:
        en: Chest wall pain is localised, varies with movement and causes no sweating or hypotension.
        fr: Une douleur pariétale est localisée, varie avec les mouvements et ne donne ni sueurs ni hypotension.
    - id: pneumonia
      label:
        en: Community-acquired pneumonia
        fr: Pneumonie aiguë communautaire
      synonyms:
        en: [CAP, chest infection]
        fr: [PAC, pneumopathie, infection pulmonaire]
      plausibility: low
      rationale:
        en: He has no fever, cough or crackles.
        fr: Il n’a ni fièvre, ni toux, ni crépitants.
    - id: reflux
      label:
        en: Gastro-oesophageal reflux
        fr: Reflux gastro-œsophagien
      synonyms:
        en: [GORD, GERD, heartburn, indigestion, oesophagitis]
        fr: [RGO, pyrosis, indigestion, œsophagite]
      plausibility: medium
      rationale:
        en: It is the patient’s own explanation, and the classic way to miss an inferior infarct. Reflux does not cause cold sweats and hypotension.
        fr: C’est l’explication du patient, et la façon classique de manquer un infarctus inférieur. Un reflux ne donne ni sueurs froides ni hypotension.
      evidence:
        - option: heartburn
          direction: for
          text:
            en: Occasional acid reflux
            fr: Aigreurs occasionnelles
        - option: sweats
          direction: against
          text:
            en: Drenching cold sweat
            fr: Sueurs froides profuses
        - option: ecg
          direction: against
          text:
            en: ST elevation
            fr: Sus-décalage du ST
    - id: nste-acs
      label:
        en: Non-ST-elevation acute coronary syndrome
        fr: Syndrome coronarien aigu sans sus-décalage du ST
      synonyms:
        en: [NSTEMI, ACS, unstable angina]
        fr: [SCA non ST+, NSTEMI, angor instable]
      plausibility: high
      rationale:
        en: The history is identical, and only the ECG separates the two. Persistent ST elevation makes reperfusion immediate.
        fr: L’histoire est la même, et seul l’ECG les distingue. Un sus-décalage persistant impose une reperfusion immédiate.
      evidence:
        - option: previous-episodes
          direction: for
          text:
            en: Recent angina, now at rest
            fr: Angor récent, devenu de repos
        - option: ecg
          direction: against
          text:
            en: Persistent ST elevation
            fr: Sus-décalage persistant
    - id: oesophageal-rupture
      label:
        en: Oesophageal rupture
        fr: Rupture de l’œsophage
      synonyms:
        en: [Boerhaave syndrome, esophageal perforation]
        fr: [syndrome de Boerhaave, perforation œsophagienne]
      plausibility: low
      rationale:
        en: The pain would follow violent vomiting. His came first.
        fr: La douleur suivrait des vomissements violents. Ici, elle les a précédés.
    - id: panic-attack
      label:
        en: Panic attack
        fr: Attaque de panique
      synonyms:
        en: [anxiety, hyperventilation]
        fr: [crise d’angoisse, anxiété, hyperventilation]
      plausibility: low
      rationale:
        en: Panic speeds up the pulse and raises the pressure; his are both low.
        fr: Une attaque de panique accélère le pouls et élève la pression ; chez lui, les deux sont bas.
    - id: pulmonary-embolism
      label:
        en: Pulmonary embolism
        fr: Embolie pulmonaire
      synonyms:
        en: [PE, lung clot, venous thromboembolism]
        fr: [EP, maladie thromboembolique veineuse]
      plausibility: high
      rationale:
        en: It also gives chest pain, a low pressure and a dilated right ventricle, but with dyspnoea, tachycardia and hypoxaemia.
        fr: Elle donne aussi douleur, hypotension et dilatation du ventricule droit, mais avec dyspnée, tachycardie et hypoxémie.
      evidence:
        - option: neck-veins
          direction: for
          text:
            en: Distended neck veins, clear lungs
            fr: Turgescence jugulaire à poumons libres
        - option: dyspnea
          direction: against
          text:
            en: No breathlessness
            fr: Pas de dyspnée
        - option: ecg
          direction: against
          text:
            en: Bradycardia and territorial ST elevation
            fr: Bradycardie et sus-décalage systématisé
    - id: pneumothorax
      label:
        en: Spontaneous pneumothorax
        fr: Pneumothorax spontané
      synonyms:
        en: [collapsed lung, PTX]
        fr: [PNO, décollement pleural]
      plausibility: low
      rationale:
        en: The pain is not pleuritic and the breath sounds are equal.
        fr: La douleur n’est pas pleurale et l’auscultation est symétrique.
    - id: stemi
      label:
        en: ST-elevation myocardial infarction
        fr: Infarctus du myocarde avec sus-décalage du ST
      synonyms:
        en: [STEMI, heart attack, MI, ACS, inferior infarct, acute coronary syndrome]
        fr: [SCA ST+, STEMI, IDM, crise cardiaque, syndrome coronarien aigu]
      correct: true
      plausibility: high
      must_not_miss: true
      rationale:
        en: "Prolonged crushing pain with inferior ST elevation and reciprocal depression means an occluded artery: here the proximal right coronary, since the right ventricle is involved."
        fr: "Une douleur constrictive prolongée avec sus-décalage inférieur et miroir signe une occlusion : ici celle de la coronaire droite proximale, puisque le ventricule droit est atteint."
      evidence:
        - option: pain-character
          direction: for
          text:
            en: Crushing pain
            fr: Douleur constrictive
        - option: pain-radiation
          direction: for
          text:
            en: Spreads to the jaw and both arms
            fr: Irradiation à la mâchoire et aux deux bras
        - option: previous-episodes
          direction: for
          text:
            en: Two weeks of exertional angina
            fr: Angor d’effort depuis quinze jours
        - option: past-medical-history
          direction: for
          text:
            en: Diabetes, hypertension, high cholesterol
            fr: Diabète, HTA, hypercholestérolémie
        - option: ecg
          direction: for
          text:
            en: Inferior ST elevation with reciprocal change
            fr: Sus-décalage inférieur avec miroir
        - option: extra-leads
          direction: for
          text:
            en: ST elevation in V4R
            fr: Sus-décalage en V4R
    - id: takotsubo
      label:
        en: Takotsubo syndrome
        fr: Syndrome de Takotsubo
      synonyms:
        en: [stress cardiomyopathy, broken heart syndrome]
        fr: [cardiomyopathie de stress, tako-tsubo]
      plausibility: low
      rationale:
        en: It mostly affects older women after intense stress, and involves the apex rather than one coronary territory.
        fr: Il touche surtout la femme ménopausée après un stress intense, et atteint l’apex plutôt qu’un territoire coronaire.
management:
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      harmful: true
      explanation:
        en: His artery is blocked. A normal first troponin does not make it safe to leave.
        fr: Son artère est occluse. Une première troponine normale n’autorise pas la sortie.
      event: heart-block
      priority: 3
    - disposition: ward
      label:
        en: Admit to a medical ward
        fr: Hospitalisation en médecine
      harmful: true
      explanation:
        en: Ventricular fibrillation and heart block are most likely in the first hours, and a ward bed is not monitored.
        fr: Fibrillation ventriculaire et bloc atrioventriculaire surviennent surtout dans les premières heures, et un lit de médecine n’est pas scopé.
      event: heart-block
      priority: 3
    - disposition: icu
      label:
        en: Admit to intensive care
        fr: Admission en soins intensifs
      useful: true
      explanation:
        en: He goes straight to the catheter laboratory, then to coronary care for at least 24 hours of rhythm monitoring.
        fr: Il va directement en salle de coronarographie, puis en USIC pour au moins 24 heures de surveillance du rythme.
    - disposition: referral
      label:
        en: Outpatient specialist referral
        fr: Consultation spécialisée en externe
      harmful: true
      explanation:
        en: He needs a cardiologist within minutes, not an appointment.
        fr: Il lui faut un cardiologue dans les minutes qui viennent, pas un rendez-vous.
      event: heart-block
      priority: 3
    - disposition: operating_room
      label:
        en: Transfer for open heart surgery
        fr: Transfert au bloc de chirurgie cardiaque
      explanation:
        en: Emergency surgery is for failed angioplasty or a mechanical complication. A catheter opens the artery much sooner.
        fr: La chirurgie en urgence est réservée aux échecs d’angioplastie et aux complications mécaniques. Le cathétérisme rouvre l’artère bien plus vite.
  options:
    - id: aspirin
      label:
        en: Aspirin loading dose
        fr: Dose de charge d’aspirine
      useful: true
      explanation:
        en: "He has no allergy or bleeding: give 150–300 mg by mouth or, since he is vomiting, up to 250 mg intravenously."
        fr: Sans allergie ni saignement, il reçoit 150 à 300 mg per os ou, puisqu’il vomit, jusqu’à 250 mg par voie intraveineuse.
    - id: nitrate
      label:
        en: Sublingual glyceryl trinitrate
        fr: Trinitrine sublinguale
      harmful: true
      explanation:
        en: His infarcted right ventricle depends on its filling pressure. Dilating the veins can cause profound hypotension.
        fr: Son ventricule droit infarci dépend de sa précharge. La veinodilatation peut provoquer un collapsus.
      event: preload-collapse
      priority: 2
    - id: furosemide
      label:
        en: Intravenous furosemide
        fr: Furosémide intraveineux
      harmful: true
      explanation:
        en: His neck veins are full because the right ventricle is failing, not because he is overloaded. His lungs are dry.
        fr: Ses jugulaires sont turgescentes par défaillance droite, pas par surcharge. Ses poumons sont secs.
      event: preload-collapse
      priority: 2
    - id: heparin
      label:
        en: Intravenous heparin bolus
        fr: Bolus intraveineux d’héparine
      useful: true
      explanation:
        en: Primary angioplasty needs anticoagulation, usually 70–100 units/kg of unfractionated heparin.
        fr: L’angioplastie primaire se fait sous anticoagulant, en règle 70 à 100 UI/kg d’héparine non fractionnée.
    - id: monitoring
      label:
        en: Monitor and defibrillator at hand
        fr: Scope et défibrillateur à proximité
      useful: true
      explanation:
        en: Ventricular fibrillation can strike without warning, and the right coronary artery also supplies his atrioventricular node.
        fr: La fibrillation ventriculaire survient sans prévenir, et la coronaire droite irrigue aussi son nœud atrioventriculaire.
    - id: angioplasty
      label:
        en: Immediate coronary angioplasty
        fr: Angioplastie coronaire immédiate
      useful: true
      explanation:
        en: "The hospital has a catheter laboratory: the artery should be open within 60 minutes of the ECG."
        fr: "L’hôpital dispose d’une salle de coronarographie : l’artère doit être rouverte dans les 60 minutes qui suivent l’ECG."
    - id: beta-blocker
      label:
        en: Intravenous beta-blocker
        fr: Bêtabloquant intraveineux
      harmful: true
      explanation:
        en: With a pulse of 56 and a systolic pressure of 98 mmHg, it invites heart block and shock.
        fr: Avec un pouls à 56 et une PAS à 98 mmHg, il expose au bloc atrioventriculaire et au choc.
      event: heart-block
      priority: 1
    - id: fibrinolysis
      label:
        en: Intravenous fibrinolysis
        fr: Fibrinolyse intraveineuse
      explanation:
        en: It is for patients who cannot have angioplasty within 120 minutes. Here it would only add bleeding risk.
        fr: Elle s’adresse aux patients qui ne peuvent pas avoir d’angioplastie dans les 120 minutes. Ici, elle n’ajouterait qu’un risque hémorragique.
    - id: oxygen
      label:
        en: High-flow oxygen
        fr: Oxygène à haut débit
      explanation:
        en: Oxygen brings no benefit at a saturation of 96%. It is given below 90%.
        fr: L’oxygène n’apporte rien à 96 % de saturation. Il est indiqué en dessous de 90 %.
    - id: p2y12-inhibitor
      label:
        en: Prasugrel or ticagrelor
        fr: Prasugrel ou ticagrélor
      useful: true
      explanation:
        en: A second antiplatelet, given by the time of angioplasty, prevents stent thrombosis. He has had no stroke, so either is possible.
        fr: Un second antiagrégant, donné au plus tard lors de l’angioplastie, prévient la thrombose de stent. Sans antécédent d’AVC, les deux sont possibles.
    - id: analgesia
      label:
        en: Cautious intravenous analgesia
        fr: Antalgie intraveineuse prudente
      useful: true
      explanation:
        en: Pain at 8 out of 10 needs treating. If morphine is used, give small doses, since it can lower his pressure and pulse.
        fr: Une douleur à 8 sur 10 doit être traitée. Si l’on utilise la morphine, c’est à petites doses, car elle peut abaisser sa pression et son pouls.
events:
  - id: slow-and-faint
    time_label:
      en: Moments later
      fr: Quelques instants plus tard
    title:
      en: He is about to pass out
      fr: Il est au bord de la syncope
    prompt:
      en: He is ashen and barely answers. The monitor shows a sinus bradycardia that does not recover. What do you do?
      fr: Il est livide et répond à peine. Le scope montre une bradycardie sinusale qui persiste. Que faites-vous ?
    vital_signs:
      heart_rate: 38
      systolic_pressure: 76
      diastolic_pressure: 46
      respiratory_rate: 20
      oxygen_saturation: 95
      temperature: 36.6
    options:
      - id: atropine
        label:
          en: Keep him flat and give atropine
          fr: Le garder allongé et injecter de l’atropine
        reply:
          en: His pulse rises to 62 and his pressure to 100/64 mmHg. The chest pain is still there.
          fr: Le pouls remonte à 62 et la pression à 100/64 mmHg. La douleur thoracique est toujours là.
        useful: true
        explanation:
          en: "This bradycardia is vagal and poorly tolerated: 0.5 mg of intravenous atropine, repeated if needed, usually corrects it."
          fr: "Cette bradycardie est vagale et mal tolérée : 0,5 mg d’atropine IV, à renouveler si besoin, la corrige en général."
      - id: adrenaline-bolus
        label:
          en: Give 1 mg of intravenous adrenaline
          fr: Injecter 1 mg d’adrénaline IV
        reply:
          en: His pressure soars, with runs of ventricular tachycardia, before it settles.
          fr: La pression s’envole, avec des salves de tachycardie ventriculaire, avant de redescendre.
        harmful: true
        points: -5
        explanation:
          en: That is a cardiac arrest dose. In a patient with a pulse it can cause ventricular fibrillation.
          fr: C’est la dose de l’arrêt cardiaque. Chez un patient qui a un pouls, elle peut déclencher une fibrillation ventriculaire.
      - id: sit-and-wait
        label:
          en: Sit him up and give him a sweet drink
          fr: L’asseoir et lui donner une boisson sucrée
        reply:
          en: He faints. A colleague lays him flat and gives atropine, and he comes round.
          fr: Il perd connaissance. Un collègue l’allonge et injecte de l’atropine ; il revient à lui.
        points: -2
        explanation:
          en: His brain lacks pressure, not sugar. Sitting up lowers it further.
          fr: Son cerveau manque de pression, pas de sucre. La position assise aggrave les choses.
  - id: cardiac-arrest
    time_label:
      en: While you wait
      fr: Pendant l’attente
    title:
      en: He stops responding
      fr: Il ne répond plus
    prompt:
      en: His eyes roll back and he has no pulse. The monitor shows ventricular fibrillation. A nurse starts compressions, and the defibrillator is beside you. What comes first?
      fr: Ses yeux se révulsent, il n’a plus de pouls. Le scope montre une fibrillation ventriculaire. L’infirmier commence le massage et le défibrillateur est à côté de vous. Quelle est la priorité ?
    options:
      - id: arrest-adrenaline
        label:
          en: Adrenaline 1 mg intravenously
          fr: Adrénaline 1 mg IV
        reply:
          en: Nothing changes until a colleague delivers a shock. His pulse returns and he wakes up.
          fr: Rien ne change jusqu’à ce qu’un collègue délivre un choc. Le pouls revient et il se réveille.
        points: -3
        explanation:
          en: In a shockable rhythm, adrenaline comes only after the third shock.
          fr: Dans un rythme choquable, l’adrénaline ne vient qu’après le troisième choc.
      - id: arrest-intubation
        label:
          en: Tracheal intubation
          fr: Intubation trachéale
        reply:
          en: Two minutes pass before the first shock. His pulse returns, and he slowly wakes up.
          fr: Deux minutes passent avant le premier choc. Le pouls revient et il se réveille lentement.
        harmful: true
        points: -4
        explanation:
          en: Survival falls with every minute without defibrillation. The airway can wait.
          fr: La survie chute à chaque minute sans défibrillation. Les voies aériennes peuvent attendre.
      - id: arrest-amiodarone
        label:
          en: Amiodarone 300 mg intravenously
          fr: Amiodarone 300 mg IV
        reply:
          en: The fibrillation continues until he is shocked. His pulse returns and he wakes up.
          fr: La fibrillation persiste jusqu’au choc. Le pouls revient et il se réveille.
        points: -3
        explanation:
          en: Amiodarone is for fibrillation that persists after three shocks.
          fr: L’amiodarone est réservée à la fibrillation qui persiste après trois chocs.
      - id: defibrillation
        label:
          en: An immediate shock
          fr: Choc immédiat
        reply:
          en: One shock restores sinus rhythm. He wakes up, still in pain.
          fr: Un seul choc rétablit le rythme sinusal. Il se réveille, toujours douloureux.
        useful: true
        explanation:
          en: Only defibrillation ends ventricular fibrillation. Its cause must now be treated without further delay.
          fr: Seule la défibrillation arrête une fibrillation ventriculaire. Il faut maintenant en traiter la cause sans plus attendre.
  - id: preload-collapse
    time_label:
      en: Fifteen minutes later
      fr: Quinze minutes plus tard
    title:
      en: His pressure collapses
      fr: Sa pression s’effondre
    prompt:
      en: After your prescription he turns grey and drowsy. His neck veins are still visible and his lungs are clear. What do you do while the catheter laboratory gets ready?
      fr: Après votre prescription, il devient gris et somnolent. Les jugulaires restent visibles et les poumons sont libres. Que faites-vous pendant que la salle de coronarographie se prépare ?
    vital_signs:
      heart_rate: 64
      systolic_pressure: 68
      diastolic_pressure: 40
      respiratory_rate: 22
      oxygen_saturation: 95
      temperature: 36.6
    options:
      - id: more-diuretic
        label:
          en: Sit him up and give a diuretic
          fr: L’asseoir et injecter un diurétique
        reply:
          en: He loses consciousness. The cardiologist lays him flat, gives fluid and takes him for angioplasty.
          fr: Il perd connaissance. Le cardiologue l’allonge, le remplit et l’emmène en coronarographie.
        harmful: true
        points: -5
        explanation:
          en: Both measures empty a right ventricle that needs filling.
          fr: Ces deux mesures vident un ventricule droit qui a besoin d’être rempli.
      - id: fluid-bolus
        label:
          en: Raise his legs and give 250–500 mL of saline
          fr: Surélever les jambes et passer 250 à 500 mL de NaCl
        reply:
          en: His pressure climbs to 100/64 mmHg, and he leaves for angioplasty.
          fr: La pression remonte à 100/64 mmHg, et il part en coronarographie.
        useful: true
        explanation:
          en: Restore preload in small boluses, listening to the lungs, and give no more of the drug. The lasting remedy is to open the artery.
          fr: On restaure la précharge par petits bolus, en auscultant, et l’on arrête le médicament en cause. Le vrai traitement reste la désobstruction.
      - id: postpone-angioplasty
        label:
          en: Postpone angioplasty until he is stable
          fr: Différer la coronarographie jusqu’à stabilisation
        reply:
          en: He stays in shock until the cardiologist gives fluid and opens the artery.
          fr: Il reste en choc jusqu’à ce que le cardiologue le remplisse et rouvre l’artère.
        points: -3
        explanation:
          en: Shock makes reperfusion more urgent, not less.
          fr: Le choc rend la reperfusion plus urgente encore.
  - id: heart-block
    time_label:
      en: Twenty minutes later
      fr: Vingt minutes plus tard
    title:
      en: He has collapsed
      fr: Il vient de faire une syncope
    prompt:
      en: His artery has not yet been opened when he is rushed to the resuscitation room. The ECG shows complete heart block with narrow complexes, and the ST segments are still raised. What do you do?
      fr: Son artère n’a pas encore été rouverte quand il est conduit en urgence au déchocage. L’ECG montre un bloc atrioventriculaire complet à QRS fins, et le sus-décalage persiste. Que faites-vous ?
    vital_signs:
      heart_rate: 32
      systolic_pressure: 72
      diastolic_pressure: 44
      respiratory_rate: 22
      oxygen_saturation: 94
      temperature: 36.6
    options:
      - id: permanent-pacemaker
        label:
          en: Request a permanent pacemaker
          fr: Demander la pose d’un stimulateur définitif
        reply:
          en: The cardiologist declines, gives atropine and opens the artery. The block resolves.
          fr: Le cardiologue refuse, injecte de l’atropine et rouvre l’artère. Le bloc régresse.
        points: -3
        explanation:
          en: In an inferior infarct the block is nodal and nearly always transient.
          fr: Dans l’infarctus inférieur, le bloc est nodal et presque toujours transitoire.
      - id: block-amiodarone
        label:
          en: Start an intravenous amiodarone infusion
          fr: Débuter une perfusion d’amiodarone
        reply:
          en: His escape rhythm slows further. He needs external pacing on the way to angioplasty.
          fr: L’échappement ralentit encore. Il faut une stimulation externe jusqu’à l’angioplastie.
        harmful: true
        points: -5
        explanation:
          en: Amiodarone depresses the escape rhythm that is keeping him alive.
          fr: L’amiodarone déprime le rythme d’échappement qui le maintient en vie.
      - id: atropine-and-angioplasty
        label:
          en: Atropine, then immediate angioplasty
          fr: Atropine, puis angioplastie immédiate
        reply:
          en: His pulse rises to 54. Conduction returns to normal once the artery is open.
          fr: Le pouls remonte à 54. La conduction se normalise une fois l’artère rouverte.
        useful: true
        explanation:
          en: Atropine, with pacing pads ready, buys time; reperfusion treats the ischaemic node.
          fr: L’atropine, électrodes de stimulation en place, fait gagner du temps ; la reperfusion traite l’ischémie du nœud.
