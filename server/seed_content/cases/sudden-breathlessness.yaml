specialty: respiratory
difficulty: 2
title:
  en: Sudden breathlessness
  fr: Un essoufflement brutal
summary:
  en: A young woman became short of breath on her way to work this morning. Every deep breath hurts.
  fr: Une jeune femme s’est retrouvée à bout de souffle ce matin en allant travailler. Chaque inspiration profonde lui fait mal.
patient_summary:
  en: Woman, 34
  fr: Femme, 34 ans
setting:
  en: Emergency department
  fr: Urgences
age_group: adult
vital_signs:
  heart_rate: 112
  systolic_pressure: 118
  diastolic_pressure: 74
  respiratory_rate: 26
  oxygen_saturation: 89
  temperature: 37.6
cost_budget: 13
expert_summary:
  en: "A 34-year-old woman has sudden dyspnoea, pleuritic pain and hypoxaemia with clear lungs, after three weeks of leg immobilisation and on a combined pill. With a swollen calf, the clinical probability of pulmonary embolism is high: anticoagulate at once and go straight to CT pulmonary angiography, without a D-dimer. Her blood pressure is normal, but a simplified PESI of 2, a dilated right ventricle and a raised troponin put her at intermediate-high risk. She needs full-dose heparin and continuous monitoring, with thrombolysis held in reserve for haemodynamic collapse."
  fr: "Femme de 34 ans présentant une dyspnée brutale, une douleur pleurale et une hypoxémie à auscultation normale, après trois semaines d’immobilisation d’un membre inférieur et sous œstroprogestatif. Avec un gros mollet, la probabilité clinique d’embolie pulmonaire est forte : on anticoagule d’emblée et on demande l’angioscanner sans passer par les D-dimères. La pression artérielle est conservée, mais le PESI simplifié à 2, la dilatation du ventricule droit et la troponine élevée définissent un risque intermédiaire élevé. Il faut une héparine à dose curative et une surveillance scopée, la thrombolyse étant réservée à une dégradation hémodynamique."
source_citation: "PEITHO trial. Fibrinolysis for patients with intermediate-risk pulmonary embolism, 2014 (abstract)."
related_sheets:
  - pulmonary-embolism
similar_cases:
  - breathless-through-the-night
  - chest-pain-since-yesterday
history:
  prompt:
    en: I can’t catch my breath, doctor. Even sitting here, I feel as if I’ve been running.
    fr: Docteur, je n’arrive pas à reprendre mon souffle. Même assise, j’ai l’impression d’avoir couru.
  default_topics:
    - greeting
    - additional_concerns
    - previous_episodes
    - fever
    - chills
    - sweats
    - weight_change
    - appetite
    - thirst_fluid_intake
    - sleep
    - palpable_masses
    - skin_symptoms
    - wheeze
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
    - past_surgical_history
    - hospitalizations
    - hypertension_history
    - diabetes_history
    - cholesterol_history
    - cardiovascular_history
    - respiratory_history
    - anticoagulant_nsaid_use
    - allergies
    - vaccinations
    - smoking
    - alcohol
    - recreational_drugs
    - travel
    - sick_contacts
    - environmental_exposure
    - diet
  options:
    - id: patient-name
      topic: patient_name
      reply:
        en: I’m Camille Roussel.
        fr: Je m’appelle Camille Roussel.
    - id: patient-age
      topic: patient_age
      reply:
        en: I’m 34.
        fr: J’ai 34 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      reply:
        en: Not good. I’m short of air and it frightens me.
        fr: Pas bien. Je manque d’air et ça me fait peur.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: I got really out of breath this morning, with a stitch in my right side, and it won’t go away.
        fr: Ce matin, je me suis retrouvée très essoufflée, avec un point de côté à droite, et ça ne passe pas.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: My colleague thinks it’s a panic attack. I’ve never had one, and I wasn’t upset about anything.
        fr: Ma collègue pense à une crise d’angoisse. Je n’en ai jamais fait, et rien ne me tracassait.
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: It started at about eight this morning, so three hours ago.
        fr: Ça a commencé vers huit heures ce matin, il y a donc trois heures.
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It hit me all at once. One second I was fine, the next I couldn’t breathe.
        fr: C’est venu d’un coup. Tout allait bien et, la seconde d’après, je n’avais plus d’air.
      key: true
      explanation:
        en: "Breathlessness that peaks within seconds is vascular or mechanical: think of embolism and pneumothorax before infection."
        fr: "Une dyspnée maximale en quelques secondes est vasculaire ou mécanique : l’embolie et le pneumothorax passent avant l’infection."
    - id: onset-context
      topic: onset_context
      reply:
        en: I had just stood up to get off the bus, nothing strenuous.
        fr: Je venais de me lever pour descendre du bus, rien de fatigant.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: It hasn’t eased at all since this morning.
        fr: Ça ne s’est pas calmé du tout depuis ce matin.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: The breathlessness is there all the time. The pain catches me with every breath in.
        fr: L’essoufflement est là tout le temps. La douleur me prend à chaque inspiration.
    - id: pain-presence
      topic: pain_presence
      reply:
        en: I’ve got a sharp pain on the right side of my chest.
        fr: J’ai une douleur vive dans la poitrine, à droite.
    - id: chest-pain
      topic: chest_pain
      reply:
        en: It hurts low down on the right of my chest, like a stab each time I breathe in.
        fr: J’ai mal en bas de la poitrine, à droite, comme un coup de couteau à chaque inspiration.
      key: true
      explanation:
        en: "One-sided pain on inspiration points to the pleura: embolism, pneumothorax or pneumonia rather than myocardial ischaemia."
        fr: "Une douleur unilatérale à l’inspiration est pleurale : embolie, pneumothorax ou pneumonie plutôt qu’ischémie myocardique."
    - id: pain-location
      topic: pain_location
      reply:
        en: Here, over my lower ribs on the right.
        fr: Là, en bas des côtes, à droite.
    - id: pain-character
      topic: pain_character
      reply:
        en: It’s sharp, like a very bad stitch.
        fr: C’est vif, comme un très gros point de côté.
    - id: pain-radiation
      topic: pain_radiation
      reply:
        en: It stays in that one spot. Nothing in my arm or my jaw.
        fr: Ça reste au même endroit. Rien dans le bras ni dans la mâchoire.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: About 6 out of 10 when I breathe in. The lack of air bothers me more.
        fr: Environ 6 sur 10 quand j’inspire. C’est surtout le manque d’air qui me gêne.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: Deep breaths make the pain worse, and the slightest effort leaves me gasping.
        fr: Respirer à fond réveille la douleur, et au moindre effort je suffoque.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: Keeping still and taking small breaths helps a little. Leaning forward changes nothing.
        fr: Ça va un peu mieux sans bouger, en respirant à petits coups. Me pencher en avant ne change rien.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I haven’t taken anything today. A colleague had me sit down and breathe slowly, but it did nothing.
        fr: Je n’ai rien pris aujourd’hui. Une collègue m’a fait asseoir et respirer lentement, mais ça n’a rien changé.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: My heart is racing, and I came over faint when it started.
        fr: J’ai le cœur qui bat très vite, et j’ai eu un début de malaise quand ça a commencé.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: I can’t go ten metres without stopping.
        fr: Je ne fais pas dix mètres sans m’arrêter.
    - id: trauma
      topic: trauma
      reply:
        en: I broke my left ankle three weeks ago, missing a step. It didn’t need an operation. I haven’t hit my chest or my head.
        fr: Je me suis cassé la cheville gauche il y a trois semaines en ratant une marche. Il n’a pas fallu opérer. Je n’ai pris aucun coup sur la poitrine ni sur la tête.
    - id: prior-workup
      topic: prior_workup
      reply:
        en: I had an ankle X-ray three weeks ago. I haven’t seen anyone about my breathing.
        fr: J’ai passé une radio de la cheville il y a trois semaines. Pour le souffle, je n’ai vu personne.
    - id: fatigue
      topic: fatigue
      reply:
        en: I was fine until this morning. Now just breathing wears me out.
        fr: J’étais en forme jusqu’à ce matin. Là, rien que respirer m’épuise.
    - id: weight-height
      topic: weight_height
      reply:
        en: I weigh 70 kilos and I’m 1.68 metres tall.
        fr: Je pèse 70 kilos pour 1,68 m.
    - id: dyspnea
      topic: dyspnea
      reply:
        en: I’m short of breath even at rest. Normally I never am.
        fr: Je suis essoufflée même au repos. D’habitude, ça ne m’arrive jamais.
    - id: orthopnea
      topic: orthopnea
      reply:
        en: It’s the same lying down or sitting up. I slept flat last night as usual.
        fr: C’est pareil allongée ou assise. Cette nuit, j’ai dormi à plat comme d’habitude.
    - id: cough
      topic: cough
      reply:
        en: I’ve had a little cough since this morning, only two or three times.
        fr: Je toussote depuis ce matin, deux ou trois fois seulement.
    - id: sputum
      topic: sputum
      reply:
        en: There’s no real phlegm, only one bit of spit with a red streak in it.
        fr: Je n’ai pas vraiment de glaires, juste un petit crachat avec un filet rouge.
    - id: hemoptysis
      topic: hemoptysis
      reply:
        en: I coughed up a streak of blood into a tissue in the waiting room, just once.
        fr: J’ai craché un filet de sang dans un mouchoir en salle d’attente, une seule fois.
      key: true
      explanation:
        en: A small haemoptysis reflects alveolar bleeding beyond a blocked artery. It counts in both the Wells and Geneva scores and does not rule out anticoagulation.
        fr: Une hémoptysie minime traduit une hémorragie alvéolaire en aval d’une artère obstruée. Elle compte dans les scores de Wells et de Genève et ne contre-indique pas l’anticoagulation.
    - id: palpitations
      topic: palpitations
      reply:
        en: My heart has been going fast since it started, but steadily.
        fr: Mon cœur bat vite depuis le début, mais régulièrement.
    - id: syncope
      topic: syncope
      reply:
        en: When it started everything went grey and I had to sit on the pavement. I didn’t quite pass out.
        fr: Au début, j’ai eu un voile devant les yeux et j’ai dû m’asseoir sur le trottoir. Je n’ai pas tout à fait perdu connaissance.
      key: true
      explanation:
        en: Near-fainting means that cardiac output fell for a moment. It warns of a large clot and a struggling right ventricle, even with a normal blood pressure now.
        fr: Une lipothymie signe une chute transitoire du débit cardiaque. Elle fait craindre une obstruction importante et une souffrance du ventricule droit, même si la pression artérielle est redevenue normale.
    - id: dizziness
      topic: dizziness
      reply:
        en: I nearly fainted when it began, and I still get light-headed if I stand.
        fr: J’ai failli m’évanouir au début, et j’ai encore la tête qui tourne si je me lève.
    - id: leg-swelling
      topic: leg_swelling
      keywords:
        en: [calf, calf pain, calf hurt, calves pain, leg pain, legs hurt]
        fr: [mollet, mal mollet, douleur mollet, mal jambe, douleur jambe]
      reply:
        en: My left calf has been swollen and sore for four days. I had to loosen the boot I wear for my broken ankle.
        fr: Mon mollet gauche est gonflé et douloureux depuis quatre jours. J’ai dû desserrer la botte que je porte pour ma cheville cassée.
      key: true
      explanation:
        en: One swollen, painful calf is a deep vein thrombosis until proved otherwise, and it shows where the embolus came from.
        fr: "Un gros mollet douloureux unilatéral est une thrombose veineuse profonde jusqu’à preuve du contraire : c’est le point de départ de l’embole."
    - id: leg-pain
      topic: leg_pain
      reply:
        en: My left calf has ached for four days, like a cramp that won’t let go, and it looks bigger.
        fr: J’ai mal au mollet gauche depuis quatre jours, comme une crampe qui ne lâche pas, et il a grossi.
    - id: gait-balance
      topic: gait_balance
      reply:
        en: I’ve been on crutches for three weeks because of my ankle. My balance is fine.
        fr: Je marche avec des béquilles depuis trois semaines à cause de ma cheville. L’équilibre, ça va.
    - id: joint-symptoms
      topic: joint_symptoms
      reply:
        en: Only my left ankle, which I broke. It was getting better.
        fr: Seulement la cheville gauche, que je me suis cassée. Elle allait mieux.
    - id: muscle-aches
      topic: muscle_aches
      reply:
        en: Only my left calf, which feels cramped.
        fr: Seulement le mollet gauche, comme une crampe.
    - id: back-pain
      topic: back_pain
      reply:
        en: My back is fine. The pain is at the side of my chest, on the right.
        fr: Le dos, ça va. La douleur est sur le côté de la poitrine, à droite.
    - id: bleeding-bruising
      topic: bleeding_bruising
      reply:
        en: I’ve never bled or bruised easily. There was only a streak of blood when I coughed this morning.
        fr: Je n’ai jamais saigné ni fait de bleus facilement. Il y a juste eu un filet de sang en toussant ce matin.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: I had tea and toast at seven.
        fr: J’ai pris un thé et des tartines à sept heures.
    - id: last-menstrual-period
      topic: last_menstrual_period
      reply:
        en: My last period was two weeks ago, in my pill break, on time.
        fr: Mes dernières règles datent de deux semaines, pendant l’arrêt de la pilule, à la date prévue.
    - id: menstrual-history
      topic: menstrual_history
      reply:
        en: My periods are regular and light on the pill.
        fr: Sous pilule, mes règles sont régulières et peu abondantes.
    - id: pregnancy-status
      topic: pregnancy_status
      reply:
        en: I don’t think I’m pregnant, but I haven’t done a test.
        fr: Je ne pense pas être enceinte, mais je n’ai pas fait de test.
    - id: obstetric-history
      topic: obstetric_history
      reply:
        en: One pregnancy, five years ago, with a normal birth. I’ve never miscarried.
        fr: Une grossesse il y a cinq ans, avec un accouchement normal. Je n’ai jamais fait de fausse couche.
    - id: contraception
      topic: contraception
      keywords:
        en: [oestrogen, estrogen, hormones]
        fr: [œstrogènes, œstroprogestatif, hormones]
      reply:
        en: I went on the combined pill four months ago. Before that I had a copper coil.
        fr: Je prends une pilule combinée depuis quatre mois. Avant, j’avais un stérilet au cuivre.
      key: true
      explanation:
        en: Combined contraception multiplies the risk of venous thrombosis about threefold or more, above all in the first year. It also has to be replaced afterwards.
        fr: Un œstroprogestatif multiplie par trois environ, voire plus, le risque de thrombose veineuse, surtout la première année. Il faudra aussi le remplacer.
    - id: sexual-history
      topic: sexual_history
      reply:
        en: There’s only my husband, and I’ve never had a sexual infection.
        fr: Il n’y a que mon mari, et je n’ai jamais eu d’infection sexuelle.
    - id: anxiety-stress
      topic: anxiety_stress
      reply:
        en: I’m scared now because I can’t breathe, but I’m not an anxious person.
        fr: Là, j’ai peur parce que je respire mal, mais je ne suis pas d’un naturel anxieux.
    - id: past-medical-history
      topic: past_medical_history
      reply:
        en: I’ve always been healthy, apart from breaking my ankle three weeks ago.
        fr: J’ai toujours été en bonne santé, à part ma cheville cassée il y a trois semaines.
    - id: thrombosis-risk
      topic: thrombosis_risk
      keywords:
        en: [boot, plaster, cast, crutches, bed rest]
        fr: [botte, plâtre, attelle, béquilles, alitée]
      reply:
        en: I’ve never had a clot. My left leg has been in a rigid boot for three weeks for a broken ankle, and I’ve hardly left the sofa. I wasn’t given any injections.
        fr: Je n’ai jamais fait de phlébite. J’ai la jambe gauche dans une botte rigide depuis trois semaines pour une cheville cassée, et je n’ai presque pas quitté le canapé. Je n’ai pas eu de piqûres.
      key: true
      explanation:
        en: A leg fracture with three weeks of immobility is a major transient risk factor. It raises the clinical probability and later sets the length of treatment.
        fr: Une fracture du membre inférieur immobilisée trois semaines est un facteur de risque majeur transitoire. Elle augmente la probabilité clinique et fixera la durée du traitement.
    - id: medications
      topic: medications
      reply:
        en: Only my contraceptive pill, and paracetamol now and then for my ankle.
        fr: Seulement ma pilule, et du paracétamol de temps en temps pour la cheville.
    - id: medication-adherence
      topic: medication_adherence
      reply:
        en: I take my pill every evening and haven’t missed one.
        fr: Je prends ma pilule tous les soirs, sans oubli.
    - id: family-history
      topic: family_history
      reply:
        en: My mother had a clot in her leg at 42. There’s no heart trouble in the family.
        fr: Ma mère a fait une phlébite à 42 ans. Personne n’est cardiaque dans la famille.
      key: true
      explanation:
        en: Venous thrombosis in a first-degree relative before 50 raises her own risk, and should have ruled out a combined pill.
        fr: Une thrombose veineuse avant 50 ans chez un parent du premier degré augmente son propre risque et aurait dû faire écarter un œstroprogestatif.
    - id: occupation
      topic: occupation
      reply:
        en: I’m an accountant. Today was my first day back after three weeks off.
        fr: Je suis comptable. Je reprenais aujourd’hui après trois semaines d’arrêt.
    - id: living-situation
      topic: living_situation
      reply:
        en: I live in a flat with my husband and our son.
        fr: Je vis en appartement avec mon mari et notre fils.
    - id: family-status
      topic: family_status
      reply:
        en: I’m married, with a five-year-old boy.
        fr: Je suis mariée, j’ai un garçon de cinq ans.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: I usually swim twice a week, but I’ve done nothing since I broke my ankle.
        fr: D’habitude, je nage deux fois par semaine, mais plus rien depuis ma fracture de la cheville.
exam:
  options:
    - id: lungs
      label:
        en: Chest percussion and auscultation
        fr: Percussion et auscultation pulmonaires
      reply:
        en: |-
          Equal breath sounds and normal percussion
          No crackles or wheeze
        fr: |-
          Murmure vésiculaire symétrique, percussion normale
          Ni crépitants ni sibilants
      useful: true
      explanation:
        en: Normal lungs in a hypoxaemic patient point to the pulmonary circulation, and argue against pneumothorax, pneumonia and asthma.
        fr: Une auscultation normale chez une patiente hypoxémique oriente vers la circulation pulmonaire, contre le pneumothorax, la pneumonie et l’asthme.
    - id: perfusion
      label:
        en: Peripheral perfusion
        fr: Perfusion périphérique
      reply:
        en: |-
          Warm hands, no mottling
          Capillary refill: 2 s (normal < 3)
          Fully alert
        fr: |-
          Extrémités chaudes, pas de marbrures
          Temps de recoloration : 2 s (normale < 3)
          Vigilance normale
      useful: true
      explanation:
        en: Shock would call for immediate reperfusion. She has none, so there is time for imaging.
        fr: "Un état de choc imposerait une reperfusion immédiate. Elle n’en a aucun signe : on a le temps de l’imagerie."
    - id: legs
      label:
        en: Legs and calves
        fr: Membres inférieurs et mollets
      reply:
        en: |-
          Boot removed
          **Left calf 4 cm larger, warm, with pitting oedema**
          **Tender along the deep veins**
        fr: |-
          Botte retirée
          **Mollet gauche chaud, œdématié, plus gros de 4 cm**
          **Douleur sur le trajet veineux profond**
      useful: true
      explanation:
        en: Signs of deep vein thrombosis weigh heavily in every probability score. They are missed if the boot stays on.
        fr: Les signes de thrombose veineuse profonde pèsent lourd dans tous les scores de probabilité. On les manque si l’on ne retire pas la botte.
    - id: cranial-nerves
      label:
        en: Cranial nerves
        fr: Paires crâniennes
      reply:
        en: No abnormality
        fr: Aucune anomalie
      explanation:
        en: Her near-faint was circulatory, with no headache or focal symptom to explain.
        fr: Sa lipothymie est d’origine circulatoire, sans céphalée ni symptôme focal à explorer.
    - id: breathing-effort
      label:
        en: Work of breathing
        fr: Signes de lutte respiratoire
      reply:
        en: |-
          **26 shallow breaths a minute**
          Speaks in full sentences
          No accessory muscle use or cyanosis
        fr: |-
          **Polypnée superficielle à 26/min**
          Parle par phrases complètes
          Ni tirage ni cyanose
      useful: true
      explanation:
        en: "She is breathing fast but is not tiring: oxygen is enough, without ventilatory support."
        fr: "Elle est polypnéique mais ne s’épuise pas : l’oxygène suffit, sans assistance ventilatoire."
    - id: heart
      label:
        en: Heart auscultation
        fr: Auscultation cardiaque
      reply:
        en: |-
          **Regular tachycardia**
          **Loud pulmonary second sound**
          No murmur or rub
        fr: |-
          **Tachycardie régulière**
          **Éclat du B2 au foyer pulmonaire**
          Ni souffle ni frottement
      useful: true
      explanation:
        en: A loud pulmonary second sound suggests raised pulmonary pressure, and there is no rub to support pericarditis.
        fr: L’éclat du B2 évoque une élévation des pressions pulmonaires ; aucun frottement ne vient soutenir une péricardite.
    - id: walk-test
      label:
        en: Oximetry while walking
        fr: Saturation à la marche
      reply:
        en: |-
          **Saturation falls to 82% after a few metres**
          She turns pale and has to stop
        fr: |-
          **Désaturation à 82 % en quelques mètres**
          Elle pâlit et doit s’arrêter
      harmful: true
      explanation:
        en: She is already hypoxaemic at rest and nearly fainted earlier. Exertion adds no information and overloads her right ventricle.
        fr: Elle est déjà hypoxémique au repos et a fait une lipothymie. L’effort n’apprend rien et surcharge son ventricule droit.
      event: faint-on-standing
      priority: 1
    - id: neck-veins
      label:
        en: Jugular veins
        fr: Veines jugulaires
      reply:
        en: |-
          **Distended at 45°**
          **Positive hepatojugular reflux**
        fr: |-
          **Turgescence jugulaire à 45°**
          **Reflux hépatojugulaire**
      useful: true
      explanation:
        en: "Full neck veins with clear lungs mean that the right ventricle is failing: a sign of severity here."
        fr: "Une turgescence jugulaire à poumons libres traduit une défaillance du ventricule droit : c’est ici un signe de gravité."
    - id: meningism
      label:
        en: Signs of meningism
        fr: Recherche d’un syndrome méningé
      reply:
        en: Supple neck
        fr: Nuque souple
      explanation:
        en: Without fever or headache, this only delays the assessment of her hypoxaemia.
        fr: Sans fièvre ni céphalée, cette recherche ne fait que retarder le bilan de l’hypoxémie.
    - id: throat
      label:
        en: Ears, nose and throat
        fr: Examen ORL
      reply:
        en: Normal throat and eardrums
        fr: Pharynx et tympans normaux
      explanation:
        en: She has no stridor, sore throat or swelling to suggest an upper airway cause.
        fr: "Ni stridor, ni mal de gorge, ni œdème : rien n’oriente vers les voies aériennes supérieures."
    - id: rectal
      label:
        en: Rectal examination
        fr: Toucher rectal
      reply:
        en: Normal stool, no blood
        fr: Selles normales, pas de sang
      explanation:
        en: It is not needed before heparin in a patient with no history of digestive bleeding.
        fr: Il n’est pas nécessaire avant l’héparine en l’absence de tout signe de saignement digestif.
investigation:
  options:
    - id: head-ct
      label:
        en: CT of the head
        fr: Scanner cérébral
      reply:
        en: No abnormality
        fr: Aucune anomalie
      cost: 3
      explanation:
        en: A near-faint without head injury or focal signs needs no brain imaging.
        fr: Une lipothymie sans traumatisme crânien ni signe focal ne justifie pas d’imagerie cérébrale.
    - id: ctpa
      label:
        en: CT pulmonary angiography
        fr: Angioscanner pulmonaire
      reply:
        en: |-
          **Clots in both main pulmonary arteries and the right lower lobe branches**
          Right-to-left ventricle ratio: **1.3 ↑** (normal < 1.0)
          Normal aorta, no pneumothorax
        fr: |-
          **Thrombus des deux artères pulmonaires et des branches lobaires inférieures droites**
          Rapport VD/VG : **1,3 ↑** (normale < 1,0)
          Aorte normale, pas de pneumothorax
      useful: true
      cost: 4
      explanation:
        en: With a high clinical probability and a stable blood pressure, this is the first-line test. It also measures the right ventricle.
        fr: Avec une probabilité clinique forte et une pression artérielle stable, c’est l’examen de première intention. Il mesure aussi le ventricule droit.
    - id: thrombophilia
      label:
        en: Inherited thrombophilia screen
        fr: Bilan de thrombophilie constitutionnelle
      reply:
        en: Samples sent; results in ten days
        fr: Prélèvements envoyés, résultats dans dix jours
      cost: 3
      explanation:
        en: It changes nothing today, and acute thrombosis, heparin and oestrogen distort several assays. Her family history can be discussed at follow-up.
        fr: Il ne change rien aujourd’hui, et la thrombose aiguë, l’héparine et les œstrogènes faussent plusieurs dosages. L’antécédent familial sera rediscuté à distance.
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
        en: Pregnancy would not prevent imaging, but it would rule out a direct oral anticoagulant.
        fr: Une grossesse n’empêcherait pas l’imagerie, mais contre-indiquerait les anticoagulants oraux directs.
    - id: ecg
      label:
        en: 12-lead ECG
        fr: ECG 12 dérivations
      reply:
        en: |-
          **Sinus tachycardia, 112/min**
          **S wave in I, Q wave and inverted T in III**
          **Inverted T waves in V1–V4**
          No ST elevation
        fr: |-
          **Tachycardie sinusale à 112/min**
          **Aspect S1Q3 avec onde T négative en DIII**
          **Ondes T négatives de V1 à V4**
          Pas de sus-décalage du ST
      useful: true
      cost: 1
      explanation:
        en: It excludes an ST-elevation infarct and shows right ventricular strain. Do not mistake these anterior T waves for coronary disease.
        fr: Il écarte un infarctus avec sus-décalage et montre un cœur pulmonaire aigu. Ces ondes T antérieures ne doivent pas faire conclure à une origine coronaire.
      image:
        file: ecg-right-heart-strain.png
        alt_text:
          en: "Simulated 12-lead ECG: sinus tachycardia at 112 per minute, an S1Q3T3 pattern and inverted T waves from V1 to V4."
          fr: "ECG 12 dérivations simulé : tachycardie sinusale à 112 par minute, aspect S1Q3T3 et ondes T négatives de V1 à V4."
    - id: coronary-angiography
      label:
        en: Coronary angiography
        fr: Coronarographie
      reply:
        en: Normal coronary arteries
        fr: Coronaires normales
      harmful: true
      cost: 5
      explanation:
        en: Her troponin and T waves come from the right ventricle. An arterial puncture adds a bleeding site should she need thrombolysis.
        fr: La troponine et les ondes T s’expliquent par le ventricule droit. Une ponction artérielle ajoute un risque de saignement en cas de thrombolyse.
      event: desaturation-in-transit
      priority: 1
    - id: echo
      label:
        en: Echocardiography
        fr: Échocardiographie
      reply:
        en: |-
          **Dilated, hypokinetic right ventricle with a flattened septum**
          TAPSE: **14 mm ↓** (normal ≥ 17)
          Normal left ventricle, no effusion
        fr: |-
          **Ventricule droit dilaté et hypokinétique, septum paradoxal**
          TAPSE : **14 mm ↓** (normale ≥ 17)
          Ventricule gauche normal, péricarde sec
      useful: true
      cost: 2
      explanation:
        en: After a near-faint with distended neck veins, it confirms right ventricular dysfunction and excludes tamponade.
        fr: Après une lipothymie avec turgescence jugulaire, elle confirme la dysfonction ventriculaire droite et écarte une tamponnade.
    - id: blood-cultures
      label:
        en: Blood cultures
        fr: Hémocultures
      reply:
        en: No growth so far
        fr: Stériles à ce stade
      cost: 1
      explanation:
        en: A temperature of 37.6 °C without rigors or purulent sputum does not suggest bacteraemia.
        fr: Une température à 37,6 °C sans frissons ni expectoration purulente n’évoque pas une bactériémie.
    - id: chest-x-ray
      label:
        en: Chest X-ray
        fr: Radiographie du thorax
      reply:
        en: |-
          Clear lungs, normal heart size
          No pneumothorax or effusion
        fr: |-
          Parenchyme normal, pas de cardiomégalie
          Ni pneumothorax ni épanchement
      useful: true
      cost: 2
      explanation:
        en: Taken at the bedside, it quickly excludes pneumothorax and pneumonia. A normal film does not explain a saturation of 89%.
        fr: Faite au lit, elle écarte vite un pneumothorax ou une pneumonie. Un cliché normal n’explique pas une saturation à 89 %.
    - id: spirometry
      label:
        en: Spirometry
        fr: Spirométrie
      reply:
        en: "Uninterpretable: pain and dizziness stop each attempt"
        fr: "Ininterprétable : douleur et malaise à chaque essai"
      harmful: true
      cost: 2
      explanation:
        en: Forced expiration cuts venous return to a failing right ventricle, and takes a hypoxaemic patient away from monitoring.
        fr: L’expiration forcée diminue le retour veineux d’un ventricule droit défaillant, et l’examen éloigne une patiente hypoxémique de toute surveillance.
      event: desaturation-in-transit
      priority: 1
    - id: baseline-bloods
      label:
        en: Blood count, creatinine and clotting
        fr: NFS, créatinine et hémostase
      reply:
        en: |-
          Haemoglobin: 13.4 g/dL (normal 12–16)
          White cells: 9.4 × 10⁹/L (normal 4–10)
          Platelets: 265 × 10⁹/L (normal 150–400)
          Creatinine: 68 µmol/L (normal 45–90)
          Normal prothrombin time and aPTT
        fr: |-
          Hémoglobine : 13,4 g/dL (normale 12–16)
          Leucocytes : 9,4 G/L (normale 4–10)
          Plaquettes : 265 G/L (normale 150–400)
          Créatinine : 68 µmol/L (normale 45–90)
          TP et TCA normaux
      useful: true
      cost: 1
      explanation:
        en: Her platelets and renal function decide which anticoagulant is safe.
        fr: Ses plaquettes et sa fonction rénale conditionnent le choix de l’anticoagulant.
    - id: troponin
      label:
        en: High-sensitivity troponin
        fr: Troponine ultrasensible
      reply:
        en: "Troponin T: **58 ng/L ↑** (normal < 14)"
        fr: "Troponine T : **58 ng/L ↑** (normale < 14)"
      useful: true
      cost: 1
      explanation:
        en: "Here it grades severity: a raised troponin with a dilated right ventricle defines intermediate-high risk."
        fr: "Elle sert ici au pronostic : une troponine élevée avec un ventricule droit dilaté définit le risque intermédiaire élevé."
    - id: d-dimer
      label:
        en: D-dimer
        fr: D-dimères
      reply:
        en: "D-dimer: **4,850 µg/L ↑** (normal < 500)"
        fr: "D-dimères : **4 850 µg/L ↑** (normale < 500)"
      cost: 1
      explanation:
        en: With a high clinical probability, even a normal result would not spare her the CT. Waiting for it only loses time.
        fr: Avec une probabilité clinique forte, même un résultat normal ne dispenserait pas de l’angioscanner. L’attendre fait perdre du temps.
diagnosis:
  options:
    - id: asthma
      label:
        en: Acute asthma
        fr: Crise d’asthme
      synonyms:
        en: [asthma attack, bronchospasm]
        fr: [exacerbation d’asthme, bronchospasme]
      plausibility: medium
      rationale:
        en: Common at her age, but she has no history of asthma and normal air entry without wheeze.
        fr: Fréquente à son âge, mais elle n’est pas asthmatique et ventile normalement, sans sibilants.
      evidence:
        - option: dyspnea
          direction: for
          text:
            en: Acute dyspnoea in a young adult
            fr: Dyspnée aiguë de l’adulte jeune
        - option: lungs
          direction: against
          text:
            en: No wheeze
            fr: Pas de sibilants
    - id: heart-failure
      label:
        en: Acute heart failure
        fr: Insuffisance cardiaque aiguë
      synonyms:
        en: [pulmonary oedema, pulmonary edema, left ventricular failure, AHF]
        fr: [OAP, œdème aigu du poumon, décompensation cardiaque]
      plausibility: low
      rationale:
        en: She has no heart disease, orthopnoea or crackles; her right heart signs are secondary to the obstruction.
        fr: Ni cardiopathie, ni orthopnée, ni crépitants ; les signes droits sont la conséquence de l’obstruction.
    - id: myocarditis
      label:
        en: Acute myocarditis
        fr: Myocardite aiguë
      synonyms:
        en: [myopericarditis]
        fr: [myopéricardite]
      plausibility: high
      rationale:
        en: Chest pain, dyspnoea and near-syncope at 34 raise it, and troponin is up. However, only the right ventricle is affected.
        fr: Douleur thoracique, dyspnée et lipothymie à 34 ans la font évoquer, d’autant que la troponine est élevée. Mais seul le ventricule droit souffre.
      evidence:
        - option: troponin
          direction: for
          text:
            en: Raised troponin
            fr: Troponine élevée
        - option: onset-mode
          direction: against
          text:
            en: Instant onset, no viral prodrome
            fr: Début instantané, sans prodrome viral
        - option: echo
          direction: against
          text:
            en: Normal left ventricle
            fr: Ventricule gauche normal
    - id: pericarditis
      label:
        en: Acute pericarditis
        fr: Péricardite aiguë
      synonyms:
        en: [pericardial inflammation]
        fr: [inflammation du péricarde]
      plausibility: high
      rationale:
        en: Worth considering for pain on inspiration in a young adult, but its pain is central and positional, and it does not cause hypoxaemia.
        fr: À évoquer devant une douleur inspiratoire de l’adulte jeune, mais la douleur serait médiane et positionnelle, sans hypoxémie.
      evidence:
        - option: chest-pain
          direction: for
          text:
            en: Pain on inspiration
            fr: Douleur inspiratoire
        - option: relieving-factors
          direction: against
          text:
            en: No relief on leaning forward
            fr: Pas de soulagement en antéflexion
        - option: ecg
          direction: against
          text:
            en: No diffuse ST elevation
            fr: Pas de sus-décalage diffus
    - id: anaphylaxis
      label:
        en: Anaphylaxis
        fr: Anaphylaxie
      synonyms:
        en: [allergic reaction]
        fr: [choc anaphylactique, réaction allergique]
      plausibility: low
      rationale:
        en: There is no trigger, rash, swelling or wheeze.
        fr: Ni allergène, ni urticaire, ni œdème, ni bronchospasme.
    - id: aortic-dissection
      label:
        en: Aortic dissection
        fr: Dissection aortique
      synonyms:
        en: [acute aortic syndrome]
        fr: [syndrome aortique aigu]
      plausibility: low
      rationale:
        en: The pain is neither tearing nor migrating, and she has no hypertension or aortic disease.
        fr: La douleur n’est ni déchirante ni migratrice, et elle n’a ni hypertension ni maladie de l’aorte.
    - id: tamponade
      label:
        en: Cardiac tamponade
        fr: Tamponnade
      synonyms:
        en: [compressive pericardial effusion]
        fr: [épanchement péricardique compressif]
      plausibility: medium
      rationale:
        en: It also gives distended neck veins with clear lungs; echocardiography separates the two at once.
        fr: Elle donne aussi une turgescence jugulaire à poumons libres ; l’échocardiographie tranche aussitôt.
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
        en: Crutches can strain the chest wall, but that explains neither hypoxaemia nor a near-faint.
        fr: Les béquilles peuvent donner une douleur de paroi, mais ni hypoxémie ni lipothymie.
    - id: pneumonia
      label:
        en: Community-acquired pneumonia
        fr: Pneumonie aiguë communautaire
      synonyms:
        en: [CAP, chest infection]
        fr: [PAC, pneumopathie, infection pulmonaire]
      plausibility: high
      rationale:
        en: It causes pleuritic pain and hypoxaemia, but with fever, crackles and consolidation, none of which she has.
        fr: Elle donne douleur pleurale et hypoxémie, mais avec de la fièvre, des crépitants et un foyer radiologique, tous absents ici.
      evidence:
        - option: chest-pain
          direction: for
          text:
            en: Pleuritic pain
            fr: Douleur pleurale
        - option: lungs
          direction: against
          text:
            en: No focal crackles
            fr: Pas de foyer de crépitants
        - option: chest-x-ray
          direction: against
          text:
            en: No consolidation
            fr: Pas de condensation
    - id: fat-embolism
      label:
        en: Fat embolism syndrome
        fr: Embolie graisseuse
      synonyms:
        en: [fat emboli]
        fr: [syndrome d’embolie graisseuse]
      plausibility: low
      rationale:
        en: It occurs one to three days after a long-bone fracture, with confusion and petechiae, not three weeks after an ankle fracture.
        fr: Elle survient un à trois jours après une fracture d’un os long, avec confusion et pétéchies, pas trois semaines après une fracture de cheville.
    - id: nste-acs
      label:
        en: Non-ST-elevation acute coronary syndrome
        fr: Syndrome coronarien aigu sans sus-décalage du ST
      synonyms:
        en: [NSTEMI, ACS, unstable angina]
        fr: [SCA non ST+, NSTEMI, angor instable]
      plausibility: medium
      rationale:
        en: "The T waves and troponin are a trap: she has no coronary risk factor and her pain is pleuritic."
        fr: "Les ondes T et la troponine sont un piège : elle n’a pas de terrain coronarien et sa douleur est pleurale."
      evidence:
        - option: troponin
          direction: for
          text:
            en: Raised troponin
            fr: Troponine élevée
        - option: chest-pain
          direction: against
          text:
            en: Lateral, pleuritic pain
            fr: Douleur latérale, pleurale
        - option: echo
          direction: against
          text:
            en: Left ventricle contracts normally
            fr: Cinétique ventriculaire gauche normale
    - id: panic-attack
      label:
        en: Panic attack
        fr: Attaque de panique
      synonyms:
        en: [anxiety, hyperventilation]
        fr: [crise d’angoisse, anxiété, hyperventilation]
      plausibility: low
      rationale:
        en: Anxiety never lowers the saturation to 89%.
        fr: L’angoisse ne fait jamais chuter la saturation à 89 %.
    - id: pleural-effusion
      label:
        en: Pleural effusion
        fr: Épanchement pleural
      synonyms:
        en: [pleurisy]
        fr: [pleurésie]
      plausibility: low
      rationale:
        en: An effusion builds up over days and is dull to percussion.
        fr: Un épanchement s’installe en plusieurs jours et donne une matité.
    - id: pulmonary-embolism
      label:
        en: Pulmonary embolism
        fr: Embolie pulmonaire
      synonyms:
        en: [PE, lung clot, venous thromboembolism]
        fr: [EP, maladie thromboembolique veineuse]
      correct: true
      plausibility: high
      must_not_miss: true
      rationale:
        en: Sudden hypoxaemia with clear lungs, a swollen calf and two clear risk factors make it the leading diagnosis; CT confirms it.
        fr: Une hypoxémie brutale à auscultation normale, un gros mollet et deux facteurs de risque nets en font la première hypothèse ; l’angioscanner la confirme.
      evidence:
        - option: onset-mode
          direction: for
          text:
            en: Onset within seconds
            fr: Début en quelques secondes
        - option: thrombosis-risk
          direction: for
          text:
            en: Leg immobilised for three weeks
            fr: Jambe immobilisée depuis trois semaines
        - option: contraception
          direction: for
          text:
            en: Combined pill started recently
            fr: Œstroprogestatif récent
        - option: hemoptysis
          direction: for
          text:
            en: Small haemoptysis
            fr: Hémoptysie minime
        - option: legs
          direction: for
          text:
            en: One swollen, tender calf
            fr: Gros mollet douloureux unilatéral
        - option: lungs
          direction: for
          text:
            en: Hypoxaemia with clear lungs
            fr: Hypoxémie à auscultation normale
        - option: ecg
          direction: for
          text:
            en: Right ventricular strain
            fr: Cœur pulmonaire aigu
        - option: ctpa
          direction: for
          text:
            en: Clots in both pulmonary arteries
            fr: Thrombus des deux artères pulmonaires
    - id: anaemia
      label:
        en: Severe anaemia
        fr: Anémie sévère
      synonyms:
        en: [anemia, low haemoglobin]
        fr: [déglobulisation]
      plausibility: low
      rationale:
        en: Anaemia causes gradual breathlessness on exertion, with a normal saturation and no pleuritic pain.
        fr: L’anémie donne une dyspnée d’effort progressive, sans désaturation ni douleur pleurale.
    - id: pneumothorax
      label:
        en: Spontaneous pneumothorax
        fr: Pneumothorax spontané
      synonyms:
        en: [collapsed lung, PTX]
        fr: [PNO, décollement pleural]
      plausibility: high
      must_not_miss: true
      rationale:
        en: Sudden pleuritic pain with dyspnoea fits, but one large enough to cause this hypoxaemia would be heard and seen.
        fr: La douleur pleurale brutale avec dyspnée est compatible, mais un pneumothorax aussi hypoxémiant s’entendrait et se verrait.
      evidence:
        - option: onset-mode
          direction: for
          text:
            en: Abrupt onset
            fr: Début brutal
        - option: chest-pain
          direction: for
          text:
            en: One-sided pleuritic pain
            fr: Douleur pleurale unilatérale
        - option: lungs
          direction: against
          text:
            en: Equal breath sounds, no hyperresonance
            fr: Murmure symétrique, pas de tympanisme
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
        en: Home treatment is only for low-risk embolism. She needs oxygen and her right ventricle is failing.
        fr: Le traitement ambulatoire est réservé aux embolies à faible risque. Elle est oxygénorequérante et son ventricule droit souffre.
      event: collapse
      priority: 3
    - disposition: ward
      label:
        en: Admit to a medical ward
        fr: Hospitalisation en médecine
      explanation:
        en: At intermediate-high risk she may collapse in the first two or three days; an unmonitored bed would reveal it too late.
        fr: À risque intermédiaire élevé, elle peut se dégrader dans les deux ou trois premiers jours ; sans scope, on s’en apercevrait trop tard.
      event: collapse
      priority: 2
    - disposition: icu
      label:
        en: Admit to intensive care
        fr: Admission en soins intensifs
      useful: true
      explanation:
        en: Right ventricular dysfunction with a raised troponin calls for continuous monitoring, where rescue reperfusion can start at once.
        fr: Dysfonction ventriculaire droite et troponine élevée imposent une surveillance continue, là où une reperfusion de sauvetage est possible sans délai.
    - disposition: referral
      label:
        en: Outpatient specialist referral
        fr: Consultation spécialisée en externe
      harmful: true
      explanation:
        en: A clinic appointment leaves a hypoxaemic patient unmonitored during the most dangerous days.
        fr: Une consultation différée laisse une patiente hypoxémique sans surveillance pendant les jours les plus à risque.
      event: collapse
      priority: 3
    - disposition: operating_room
      label:
        en: Transfer to the operating theatre
        fr: Transfert au bloc opératoire
      explanation:
        en: Surgical embolectomy is for shock when thrombolysis is contraindicated or has failed.
        fr: L’embolectomie chirurgicale s’adresse aux états de choc, si la thrombolyse est contre-indiquée ou a échoué.
  options:
    - id: fluid-load
      label:
        en: Rapid infusion of 2 L of saline
        fr: Remplissage rapide par 2 L de NaCl 0,9 %
      harmful: true
      explanation:
        en: More volume stretches her dilated right ventricle, which compresses the left and lowers cardiac output.
        fr: Le remplissage distend un ventricule droit déjà dilaté, qui comprime le gauche et fait chuter le débit.
      event: collapse
      priority: 1
    - id: oxygen
      label:
        en: Oxygen by nasal cannula
        fr: Oxygène aux lunettes
      useful: true
      explanation:
        en: Her saturation is below 90%. Correcting it also eases the pulmonary vasoconstriction that loads the right ventricle.
        fr: Sa saturation est inférieure à 90 %. La corriger lève aussi la vasoconstriction pulmonaire qui pèse sur le ventricule droit.
    - id: lmwh
      label:
        en: Treatment-dose low-molecular-weight heparin
        fr: HBPM à dose curative
      useful: true
      explanation:
        en: Enoxaparin 1 mg/kg every 12 hours suits her normal renal function. With a high probability, the first dose goes in before the CT.
        fr: L’énoxaparine à 100 UI/kg toutes les 12 heures convient à sa fonction rénale normale. Si la probabilité est forte, la première injection précède le scanner.
    - id: antiplatelets
      label:
        en: Aspirin and ticagrelor loading doses
        fr: Dose de charge d’aspirine et de ticagrélor
      harmful: true
      explanation:
        en: Her troponin is not coronary. Antiplatelets would add bleeding risk without treating the clot.
        fr: Sa troponine n’est pas d’origine coronaire. Les antiagrégants ajouteraient un risque hémorragique sans traiter le thrombus.
    - id: antibiotics
      label:
        en: Amoxicillin–clavulanate
        fr: Amoxicilline–acide clavulanique
      explanation:
        en: Nothing suggests infection; a slightly raised temperature is common in embolism.
        fr: Rien n’évoque une infection ; un décalage thermique est banal dans l’embolie.
    - id: monitoring
      label:
        en: Continuous monitoring and venous access
        fr: Scope et voie veineuse
      useful: true
      explanation:
        en: A falling blood pressure is the signal for rescue reperfusion, so it must be seen at once.
        fr: "Une chute de la pression artérielle déclenche la reperfusion de sauvetage : il faut la voir tout de suite."
    - id: paracetamol
      label:
        en: Paracetamol for the pain
        fr: Antalgie par paracétamol
      useful: true
      explanation:
        en: Easing her pleuritic pain helps her breathe without adding to the bleeding risk.
        fr: Calmer la douleur pleurale l’aide à respirer sans majorer le risque hémorragique.
    - id: thrombolysis
      label:
        en: Immediate systemic thrombolysis
        fr: Thrombolyse systémique d’emblée
      harmful: true
      explanation:
        en: Without shock or hypotension, major and intracranial bleeding outweigh the benefit.
        fr: Sans choc ni hypotension, le risque d’hémorragie grave, notamment cérébrale, l’emporte sur le bénéfice.
      event: sudden-headache
      priority: 4
    - id: change-contraception
      label:
        en: Plan an oestrogen-free contraceptive
        fr: Prévoir une contraception sans œstrogène
      useful: true
      explanation:
        en: Oestrogen is now contraindicated in the long term, yet she needs reliable contraception without a gap while anticoagulated.
        fr: Les œstrogènes sont désormais contre-indiqués, mais il lui faut une contraception efficace, sans interruption, sous anticoagulant.
    - id: cava-filter
      label:
        en: Inferior vena cava filter
        fr: Pose d’un filtre cave
      explanation:
        en: A filter is for patients who cannot be anticoagulated. One streak of blood is no contraindication.
        fr: Le filtre est réservé aux contre-indications de l’anticoagulation. Un crachat hémoptoïque n’en est pas une.
events:
  - id: faint-on-standing
    time_label:
      en: A minute later
      fr: Une minute plus tard
    title:
      en: She slumps in the corridor
      fr: Elle s’affaisse dans le couloir
    prompt:
      en: You catch her as her legs give way. She is conscious, grey and gasping. What do you do?
      fr: Vous la rattrapez au moment où ses jambes se dérobent. Elle est consciente, grise, très polypnéique. Que faites-vous ?
    vital_signs:
      heart_rate: 130
      systolic_pressure: 98
      diastolic_pressure: 62
      respiratory_rate: 34
      oxygen_saturation: 82
      temperature: 37.6
    options:
      - id: rebreathing
        label:
          en: Have her breathe into a paper bag
          fr: La faire respirer dans un sac
        reply:
          en: Her saturation drops to 78%. The nurse puts her on oxygen and she slowly recovers.
          fr: La saturation tombe à 78 %. L’infirmière la met sous oxygène et elle récupère lentement.
        harmful: true
        points: -4
        explanation:
          en: She hyperventilates because she lacks oxygen. Rebreathing deepens the hypoxaemia.
          fr: Elle hyperventile parce qu’elle manque d’oxygène. Le sac aggrave l’hypoxémie.
      - id: trolley-and-oxygen
        label:
          en: Lie her down, give oxygen, monitor
          fr: L’allonger, l’oxygéner, la scoper
        reply:
          en: Within five minutes her saturation is 95% and her blood pressure 116/72 mmHg.
          fr: En cinq minutes, la saturation remonte à 95 % et la pression artérielle à 116/72 mmHg.
        useful: true
        explanation:
          en: Stopping the effort and correcting hypoxaemia come before any further test.
          fr: Arrêter l’effort et corriger l’hypoxémie passent avant tout autre examen.
      - id: rest-and-retry
        label:
          en: Sit her down, then repeat the walk
          fr: L’asseoir, puis refaire le test de marche
        reply:
          en: She cannot get up again. A colleague brings a trolley and oxygen, and she recovers.
          fr: Elle ne peut pas se relever. Un collègue apporte un brancard et de l’oxygène, et elle récupère.
        points: -2
        explanation:
          en: Near-syncope on exertion means that her cardiac output cannot rise. A second attempt risks cardiac arrest.
          fr: Un malaise d’effort signifie que son débit cardiaque ne peut plus augmenter. Recommencer expose à l’arrêt cardiaque.
  - id: desaturation-in-transit
    time_label:
      en: Forty minutes later
      fr: Quarante minutes plus tard
    title:
      en: A call from the test room
      fr: Appel de la salle d’examen
    prompt:
      en: At the end of the test, far from the emergency department, she becomes restless and her lips turn blue. What do you ask for?
      fr: À la fin de l’examen, loin des urgences, elle s’agite et ses lèvres bleuissent. Que demandez-vous ?
    vital_signs:
      heart_rate: 124
      systolic_pressure: 106
      diastolic_pressure: 68
      respiratory_rate: 32
      oxygen_saturation: 84
      temperature: 37.6
    options:
      - id: sedation
        label:
          en: Intravenous midazolam to calm her
          fr: Du midazolam intraveineux pour la calmer
        reply:
          en: She becomes drowsy and needs bag-mask ventilation before she recovers.
          fr: Elle devient somnolente et doit être ventilée au ballon avant de récupérer.
        harmful: true
        points: -5
        explanation:
          en: Her agitation is hypoxia. A sedative removes the respiratory drive and sympathetic tone that keep her going.
          fr: Son agitation est hypoxique. Un sédatif supprime la commande ventilatoire et le tonus sympathique qui la maintiennent.
      - id: nebuliser
        label:
          en: Nebulised salbutamol, then reassessment
          fr: Un aérosol de salbutamol, puis une réévaluation
        reply:
          en: Her pulse climbs to 140. She improves only once back on oxygen in the resuscitation room.
          fr: Le pouls monte à 140. Elle ne s’améliore qu’une fois sous oxygène, au déchocage.
        points: -2
        explanation:
          en: She has no bronchospasm; salbutamol only worsens the tachycardia.
          fr: Elle n’a pas de bronchospasme ; le salbutamol ne fait qu’aggraver la tachycardie.
      - id: escorted-return
        label:
          en: Mask oxygen and an escorted return
          fr: De l’oxygène et un retour médicalisé
        reply:
          en: Her saturation rises to 96% and she settles in the resuscitation room.
          fr: La saturation remonte à 96 % et elle s’apaise au déchocage.
        useful: true
        explanation:
          en: A hypoxaemic patient travels only for a decisive test, with oxygen, a monitor and an escort.
          fr: Une patiente hypoxémique ne se déplace que pour un examen décisif, oxygénée, scopée et accompagnée.
  - id: sudden-headache
    time_label:
      en: During the thrombolysis
      fr: Pendant la thrombolyse
    title:
      en: A sudden, violent headache
      fr: Une céphalée brutale
    prompt:
      en: An hour into the infusion she clutches her head and vomits. Her left arm is weak. What do you do?
      fr: Après une heure de perfusion, elle se tient la tête et vomit. Son bras gauche est parétique. Que faites-vous ?
    vital_signs:
      heart_rate: 72
      systolic_pressure: 172
      diastolic_pressure: 96
      respiratory_rate: 18
      oxygen_saturation: 96
      temperature: 37.5
    options:
      - id: treat-the-headache
        label:
          en: Treat the headache and finish the infusion
          fr: Soulager la céphalée et terminer la perfusion
        reply:
          en: She slips into a coma. CT shows a large brain haemorrhage.
          fr: Elle sombre dans le coma. Le scanner montre un volumineux hématome cérébral.
        harmful: true
        points: -4
        explanation:
          en: A new headache or deficit during thrombolysis is a bleed until proved otherwise.
          fr: Toute céphalée ou tout déficit sous thrombolyse est une hémorragie jusqu’à preuve du contraire.
      - id: stop-and-scan
        label:
          en: Stop all antithrombotics and scan her head
          fr: Arrêter tout antithrombotique, puis scanner cérébral
        reply:
          en: CT shows a small haemorrhage. Her clotting is corrected and she goes to neurological intensive care.
          fr: Le scanner montre un petit hématome. L’hémostase est corrigée et elle est admise en neuroréanimation.
        useful: true
        explanation:
          en: Stop first, then image. This complication is why thrombolysis is withheld from patients who are not in shock.
          fr: L’arrêt passe avant l’imagerie. C’est à cause de cette complication qu’on ne thrombolyse pas en l’absence de choc.
      - id: add-aspirin
        label:
          en: Add aspirin for a suspected embolic stroke
          fr: Ajouter de l’aspirine pour un probable AVC embolique
        reply:
          en: Her deficit worsens. CT shows an expanding brain haemorrhage.
          fr: Le déficit s’aggrave. Le scanner montre un hématome cérébral en expansion.
        harmful: true
        points: -5
        explanation:
          en: No antithrombotic is given for a stroke before imaging, least of all during thrombolysis.
          fr: Aucun antithrombotique ne se donne pour un AVC avant l’imagerie, surtout pas sous thrombolyse.
  - id: collapse
    time_label:
      en: Four hours later
      fr: Quatre heures plus tard
    title:
      en: She is in shock
      fr: Elle est en état de choc
    prompt:
      en: She is rushed to the resuscitation room, mottled and confused. Her pressure has been low for 20 minutes. Echocardiography shows a hugely dilated right ventricle and no effusion. Noradrenaline is being started. What else?
      fr: Elle est conduite en urgence au déchocage, marbrée et confuse. L’hypotension dure depuis 20 minutes. L’échographie montre un ventricule droit très dilaté, sans épanchement. On débute la noradrénaline. Que décidez-vous ?
    vital_signs:
      heart_rate: 136
      systolic_pressure: 76
      diastolic_pressure: 44
      respiratory_rate: 34
      oxygen_saturation: 85
      temperature: 37.4
    options:
      - id: rescue-thrombolysis
        label:
          en: Give intravenous alteplase now
          fr: Thrombolyser par altéplase
        reply:
          en: Within an hour her pressure is 108/66 mmHg and the mottling fades. She goes to intensive care.
          fr: En une heure, la pression remonte à 108/66 mmHg et les marbrures s’effacent. Elle est admise en réanimation.
        useful: true
        explanation:
          en: "Shock makes this a high-risk embolism: the benefit of thrombolysis now clearly exceeds the bleeding risk."
          fr: "Le choc en fait une embolie à haut risque : le bénéfice de la thrombolyse dépasse désormais nettement le risque hémorragique."
      - id: intubation
        label:
          en: Sedate and intubate her first
          fr: La sédater et l’intuber d’abord
        reply:
          en: She arrests on induction. Circulation returns after chest compressions and alteplase.
          fr: Elle fait un arrêt cardiaque à l’induction, récupéré après massage et altéplase.
        harmful: true
        points: -5
        explanation:
          en: Anaesthetic drugs and positive pressure cut the venous return on which her right ventricle depends.
          fr: L’induction et la pression positive effondrent le retour veineux dont dépend son ventricule droit.
      - id: repeat-ct
        label:
          en: Send her for an urgent CT scan
          fr: L’envoyer au scanner en urgence
        reply:
          en: The intensivist stops the transfer as her pressure falls further, and gives alteplase.
          fr: La pression chute encore ; le réanimateur annule le transport et thrombolyse.
        points: -3
        explanation:
          en: She is too unstable to travel, and the echocardiogram is enough to decide.
          fr: Elle est intransportable, et l’échographie suffit pour décider.
      - id: more-fluid
        label:
          en: Infuse 2 L of saline under pressure
          fr: Passer 2 L de NaCl 0,9 % en débit libre
        reply:
          en: Her pressure falls to 64/38 mmHg. The intensivist stops the fluid and gives alteplase.
          fr: La pression tombe à 64/38 mmHg. Le réanimateur arrête le remplissage et thrombolyse.
        harmful: true
        points: -4
        explanation:
          en: The problem is obstruction, not volume. Overfilling the right ventricle compresses the left.
          fr: Le problème est l’obstacle, pas la volémie. Trop remplir le ventricule droit comprime le gauche.
