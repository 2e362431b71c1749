specialty: infectious_diseases
difficulty: 3
premium: true
title:
  en: Fever and confusion
  fr: Fièvre et confusion
summary:
  en: An older woman who lives alone was found feverish and muddled this morning. Her daughter answers your questions.
  fr: Une femme âgée qui vit seule a été retrouvée fébrile et confuse ce matin. Sa fille répond à vos questions.
patient_summary:
  en: Woman, 79
  fr: Femme, 79 ans
setting:
  en: Emergency department
  fr: Urgences
age_group: adult
vital_signs:
  heart_rate: 116
  systolic_pressure: 94
  diastolic_pressure: 54
  respiratory_rate: 26
  oxygen_saturation: 95
  temperature: 39.2
expert_summary:
  en: An independent 79-year-old woman with diabetes and a past kidney stone has two days of colicky right loin pain, then rigors, delirium, fast breathing and a low blood pressure. She has sepsis, with brain, kidney and platelet dysfunction, so cultures, antibiotics and fluids belong in the first hour. A positive dipstick proves little at her age; it is the loin pain that locates the source, and the colic and kidney injury that demand immediate imaging. CT shows a stone blocking an infected kidney, which no antibiotic can cure. She goes to theatre for drainage while resuscitation continues, then to critical care; the stone is removed weeks later.
  fr: 'Une femme autonome de 79 ans, diabétique et aux antécédents de lithiase, a depuis deux jours une douleur lombaire droite paroxystique, puis des frissons, une confusion, une polypnée et une hypotension. C’est un sepsis, avec encéphalopathie, insuffisance rénale et thrombopénie : prélèvements, antibiotiques et remplissage se font dans l’heure. À son âge, une bandelette positive prouve peu ; c’est la douleur lombaire qui désigne la porte d’entrée, et la colique avec insuffisance rénale qui impose l’imagerie immédiate. Le scanner montre un calcul obstruant un rein infecté, ce qu’aucun antibiotique ne peut guérir. Elle part au bloc pour une dérivation, sans interrompre la réanimation, puis en soins critiques ; le calcul sera traité à distance.'
related_sheets:
  - sepsis
  - urinary-tract-infection
similar_cases:
  - fever-and-aching-all-over
history:
  prompt:
    en: I’m her daughter. I found Mum in bed this morning, burning hot and talking nonsense. She can’t really answer you, so ask me.
    fr: Je suis sa fille. J’ai trouvé maman au lit ce matin, brûlante, et elle disait n’importe quoi. Elle ne peut pas vraiment vous répondre, alors demandez-moi.
  default_topics:
    - greeting
    - additional_concerns
    - weight_change
    - palpable_masses
    - bleeding_bruising
    - orthopnea
    - sputum
    - hemoptysis
    - wheeze
    - leg_swelling
    - leg_pain
    - throat_symptoms
    - nasal_symptoms
    - ear_symptoms
    - smell_taste
    - eye_symptoms
    - neck_symptoms
    - photophobia
    - hematemesis
    - bowel_habit
    - blood_in_stool
    - dysphagia
    - heartburn
    - bloating
    - jaundice
    - incontinence
    - genital_symptoms
    - joint_symptoms
    - muscle_aches
    - vaginal_bleeding
    - screening_history
    - breast_symptoms
    - anhedonia
    - anxiety_stress
    - self_harm_history
    - manic_symptoms
    - psychiatric_history
    - abuse_safety
    - cholesterol_history
    - respiratory_history
    - vaccinations
    - family_history
    - smoking
    - recreational_drugs
    - travel
    - sick_contacts
    - environmental_exposure
  options:
    - id: patient-name
      topic: patient_name
      keywords:
        en:
          - your-mother|your-mum|your-mom name
        fr:
          - votre-mère|votre-maman nom|prénom|appelle
      reply:
        en: Her name is Monique Garnier.
        fr: Elle s’appelle Monique Garnier.
    - id: patient-age
      topic: patient_age
      keywords:
        en:
          - your-mother|your-mum|your-mom how-old|age
        fr:
          - votre-mère|votre-maman âge
      reply:
        en: She’s 79.
        fr: Elle a 79 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      keywords:
        en:
          - "~how-is-your-mother|how-is-your-mum|how-is-your-mom"
        fr:
          - comment-va-votre-mère|comment-va-votre-maman
      reply:
        en: She’s not herself at all. I’ve never seen her like this.
        fr: Elle n’est plus du tout elle-même. Je ne l’ai jamais vue comme ça.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: She didn’t answer the phone, so I went round. She was feverish and took me for her sister.
        fr: Elle ne répondait pas au téléphone, alors je suis passée. Elle avait de la fièvre et m’a prise pour sa sœur.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: I’m afraid it’s a stroke, or the start of Alzheimer’s.
        fr: J’ai peur que ce soit une attaque, ou un début d’Alzheimer.
    - id: symptom-onset
      topic: symptom_onset
      keywords:
        en:
          - your-mother|your-mum|your-mom when unwell|ill|sick
        fr:
          - votre-mère|votre-maman depuis-quand malade
      reply:
        en: She’s been off colour for two days. The fever began last night, and she’s only been muddled since this morning.
        fr: Elle n’est pas bien depuis deux jours. La fièvre a commencé hier soir, et elle n’est confuse que depuis ce matin.
    - id: onset-mode
      topic: onset_mode
      reply:
        en: It’s all happened very fast. She was making perfect sense on the phone last night.
        fr: Tout est allé très vite. Hier soir au téléphone, elle était parfaitement cohérente.
    - id: onset-context
      topic: onset_context
      reply:
        en: It began with a pain in her side while she was watching television. She put it down to lumbago.
        fr: Ça a commencé par une douleur sur le côté, devant la télévision. Elle a cru à un lumbago.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: She’s getting worse. She’s sleepier now than when I found her.
        fr: Ça s’aggrave. Elle est plus endormie que quand je l’ai trouvée.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: One minute she knows me, the next she doesn’t. The pain seemed to come in waves.
        fr: Par moments elle me reconnaît, et l’instant d’après non. La douleur, elle, semblait venir par crises.
    - id: previous-episodes
      topic: previous_episodes
      reply:
        en: She’s never been confused. She did have a pain like this eight years ago, and it was a kidney stone.
        fr: Elle n’a jamais été confuse. Mais elle a eu une douleur de ce genre il y a huit ans, et c’était un calcul.
    - id: confusion-memory
      topic: confusion_memory
      keywords:
        en:
          - your-mother|your-mum|your-mom confused|drowsy|memory|dementia
        fr:
          - votre-mère|votre-maman confuse|somnolente|mémoire|désorientée|démence
      reply:
        en: 'She doesn’t know what day it is and keeps drifting off. Normally she’s sharp as a tack: she does her own accounts and the crossword.'
        fr: 'Elle ne sait plus quel jour on est et s’assoupit sans arrêt. D’habitude elle a toute sa tête : elle fait ses comptes et ses mots croisés.'
      key: true
      explanation:
        en: An abrupt, fluctuating change from a normal baseline is delirium, not dementia. With an infection, it counts as organ dysfunction.
        fr: Une rupture brutale et fluctuante avec un état antérieur normal est une confusion, pas une démence. Au cours d’une infection, c’est une dysfonction d’organe.
    - id: pain-presence
      topic: pain_presence
      keywords:
        en:
          - your-mother|your-mum|your-mom in-pain
        fr:
          - votre-mère|votre-maman a-mal|a-t-elle-mal -où|dormi|cœur|ventre|tête|gorge|poitrine|dos|jambes|nuque|cou|urinant
      reply:
        en: She’s been complaining of her right side for two days.
        fr: Elle se plaint du côté droit depuis deux jours.
    - id: pain-location
      topic: pain_location
      reply:
        en: She keeps holding her right side, at the back, just under the ribs.
        fr: Elle se tient le côté droit, en arrière, juste sous les côtes.
    - id: back-pain
      topic: back_pain
      keywords:
        en:
          - your-mother|your-mum|your-mom back|loin|flank @pain
        fr:
          - votre-mère|votre-maman @douleur dos|lombaire
      reply:
        en: For two days she’s had bad attacks of pain in the right side of her back, under the ribs. She couldn’t get comfortable.
        fr: Depuis deux jours, elle a de grosses crises de douleur dans le dos, à droite, sous les côtes. Elle ne savait plus comment se mettre.
    - id: pain-character
      topic: pain_character
      reply:
        en: She said it gripped her in waves, like labour pains.
        fr: Elle disait que ça la serrait par vagues, comme des contractions.
    - id: pain-radiation
      topic: pain_radiation
      reply:
        en: She said it went round to the front and down towards the groin.
        fr: Elle disait que ça tournait vers l’avant et que ça descendait vers l’aine.
      key: true
      explanation:
        en: Pain that runs from loin to groin is ureteric colic. Followed by fever, it means an infected, blocked kidney until proved otherwise.
        fr: Une douleur lombaire irradiant vers l’aine est une colique néphrétique. Suivie de fièvre, elle signe une infection sur obstacle jusqu’à preuve du contraire.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: Bad enough to make her cry yesterday, and she’s not one to complain.
        fr: Au point d’en pleurer hier, et elle n’est pas du genre à se plaindre.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: Nothing in particular. The attacks came whether she moved or not.
        fr: Rien de spécial. Les crises venaient qu’elle bouge ou non.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: Changing position didn’t help, and neither did a hot-water bottle.
        fr: Aucune position ne la soulageait, et la bouillotte non plus.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: She’s been taking ibuprofen from her cupboard, three a day for two days. No antibiotics this time.
        fr: Elle a pris de l’ibuprofène qu’elle avait chez elle, trois par jour depuis deux jours. Pas d’antibiotique cette fois-ci.
    - id: anticoagulant-nsaid-use
      topic: anticoagulant_nsaid_use
      reply:
        en: She’s had ibuprofen for the last two days. She isn’t on aspirin or blood thinners.
        fr: Elle prend de l’ibuprofène depuis deux jours. Elle n’a ni aspirine ni anticoagulant.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: She’s had a pain in her side, she’s been shivering and she was sick yesterday.
        fr: Elle a eu mal sur le côté, elle a frissonné et elle a vomi hier.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: Today she can’t even stand. Last week she was driving and doing her own shopping.
        fr: Aujourd’hui elle ne tient même pas debout. La semaine dernière, elle conduisait et faisait ses courses.
    - id: fever
      topic: fever
      keywords:
        en:
          - your-mother|your-mum|your-mom fever|temperature
        fr:
          - votre-mère|votre-maman fièvre|température
      reply:
        en: It was 39.5 when I took it this morning.
        fr: Elle avait 39,5 quand j’ai pris sa température ce matin.
    - id: chills
      topic: chills
      keywords:
        en:
          - your-mother|your-mum|your-mom chills|shivers|rigors
        fr:
          - votre-mère|votre-maman frissons
      reply:
        en: She was shaking so hard this morning that the bed rattled.
        fr: Ce matin, elle grelottait tellement que le lit en tremblait.
      key: true
      explanation:
        en: Rigors suggest bacteria in the blood. Take blood cultures and treat within the hour.
        fr: De grands frissons évoquent une bactériémie. Il faut prélever des hémocultures et traiter dans l’heure.
    - id: sweats
      topic: sweats
      reply:
        en: Her nightdress was soaked when I found her.
        fr: Sa chemise de nuit était trempée quand je l’ai trouvée.
    - id: urinary-symptoms
      topic: urinary_symptoms
      keywords:
        en:
          - your-mother|your-mum|your-mom @urine
        fr:
          - votre-mère|votre-maman @urine
      reply:
        en: She mentioned some stinging a few days ago. Last night she told me she was hardly passing any water, and that it was cloudy.
        fr: Elle a parlé de brûlures il y a quelques jours. Hier soir, elle m’a dit qu’elle n’urinait presque plus, et que c’était trouble.
      key: true
      explanation:
        en: Recent dysuria points to the source, and a falling urine output warns of kidney injury.
        fr: Des brûlures récentes désignent la porte d’entrée, et la chute de la diurèse annonce l’atteinte rénale.
    - id: hematuria
      topic: hematuria
      reply:
        en: She thought her water looked a bit pink two days ago.
        fr: Elle a trouvé ses urines un peu rosées il y a deux jours.
    - id: nausea-vomiting
      topic: nausea_vomiting
      keywords:
        en:
          - your-mother|your-mum|your-mom @vomit|nausea
          - your-mother|your-mum|your-mom been-sick
        fr:
          - votre-mère|votre-maman @vomi|nausées
      reply:
        en: She was sick twice yesterday, when the pain was at its worst.
        fr: Elle a vomi deux fois hier, au plus fort de la douleur.
    - id: abdominal-pain
      topic: abdominal_pain
      reply:
        en: It’s more her right side and back than her tummy.
        fr: C’est plutôt le côté droit et le dos que le ventre.
    - id: dyspnea
      topic: dyspnea
      reply:
        en: She’s breathing fast, but she hasn’t complained of being short of breath.
        fr: Elle respire vite, mais elle ne s’est pas plainte d’être essoufflée.
    - id: fatigue
      topic: fatigue
      reply:
        en: She’s exhausted. She can hardly keep her eyes open.
        fr: Elle est épuisée. Elle a du mal à garder les yeux ouverts.
    - id: appetite
      topic: appetite
      keywords:
        en:
          - your-mother|your-mum|your-mom eat|appetite
        fr:
          - votre-mère|votre-maman mange|appétit
      reply:
        en: She’s barely eaten for two days.
        fr: Elle n’a presque rien mangé depuis deux jours.
    - id: thirst-fluid-intake
      topic: thirst_fluid_intake
      keywords:
        en:
          - your-mother|your-mum|your-mom drinking|thirsty -alcohol|wine
        fr:
          - votre-mère|votre-maman boit|soif -alcool|vin
      reply:
        en: She’s hardly drunk anything. The glass by her bed was still full.
        fr: Elle n’a presque rien bu. Le verre sur sa table de nuit était encore plein.
    - id: sleep
      topic: sleep
      keywords:
        en:
          - your-mother|your-mum|your-mom sleep -tablet|pill
        fr:
          - votre-mère|votre-maman dort|sommeil
      reply:
        en: The pain kept her up for two nights. Now she keeps nodding off.
        fr: La douleur l’a empêchée de dormir deux nuits de suite. Maintenant, elle somnole tout le temps.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: A little soup yesterday evening, I think. Nothing today.
        fr: Un peu de soupe hier soir, je crois. Rien aujourd’hui.
    - id: weight-height
      topic: weight_height
      reply:
        en: About 70 kg, and 1.60 m.
        fr: Environ 70 kg, pour 1,60 m.
    - id: speech-difficulty
      topic: speech_difficulty
      reply:
        en: Her words are clear. It’s what she says that makes no sense.
        fr: Elle articule bien. C’est ce qu’elle raconte qui n’a pas de sens.
    - id: limb-weakness
      topic: limb_weakness
      reply:
        en: She’s weak all over, but she moves both sides and her face isn’t drooping.
        fr: Elle est faible de partout, mais elle bouge des deux côtés et son visage n’est pas déformé.
    - id: gait-balance
      topic: gait_balance
      reply:
        en: She couldn’t stand this morning. Normally she walks without a stick.
        fr: Ce matin, elle ne tenait pas debout. D’habitude, elle marche sans canne.
    - id: seizures
      topic: seizures
      reply:
        en: She shook with the shivers, but she stayed awake. It wasn’t a fit.
        fr: Elle tremblait à cause des frissons, mais elle restait éveillée. Ce n’étaient pas des convulsions.
    - id: psychotic-symptoms
      topic: psychotic_symptoms
      reply:
        en: This morning she saw a cat in the room that wasn’t there. That’s never happened before.
        fr: Ce matin, elle voyait un chat dans la chambre, alors qu’il n’y en a pas. Ça ne lui était jamais arrivé.
    - id: skin-symptoms
      topic: skin_symptoms
      keywords:
        en:
          - your-mother|your-mum|your-mom rash
        fr:
          - votre-mère|votre-maman boutons|éruption
      reply:
        en: Her knees look blotchy. I haven’t seen any rash or sores.
        fr: Ses genoux sont un peu violacés. Je n’ai vu ni boutons ni plaie.
    - id: trauma
      topic: trauma
      keywords:
        en:
          - your-mother|your-mum|your-mom fall|fallen|fell
        fr:
          - votre-mère|votre-maman tombée|chute
      reply:
        en: She hasn’t fallen. She was in her bed, without a mark on her.
        fr: Elle n’est pas tombée. Elle était dans son lit, sans aucune marque.
    - id: past-medical-history
      topic: past_medical_history
      keywords:
        en:
          - your-mother|your-mum|your-mom @illness|medical-problems|medical-history
          - kidney stone
          - renal colic
        fr:
          - votre-mère|votre-maman @maladie|antécédents|problèmes-de-santé
          - calcul
          - colique néphrétique
          - lithiase
      reply:
        en: She has diabetes and high blood pressure. She passed a kidney stone eight years ago, and had cystitis two months ago.
        fr: Elle a du diabète et de la tension. Elle a éliminé un calcul du rein il y a huit ans, et elle a fait une cystite il y a deux mois.
      key: true
      explanation:
        en: Stones recur, so a past one makes obstruction likely. Diabetes makes urinary infections both more severe and less obvious.
        fr: 'Les calculs récidivent : cet antécédent rend un obstacle probable. Le diabète rend les infections urinaires à la fois plus graves et moins parlantes.'
    - id: diabetes-history
      topic: diabetes_history
      keywords:
        en:
          - your-mother|your-mum|your-mom diabetes|diabetic
        fr:
          - votre-mère|votre-maman diabète|diabétique
      reply:
        en: She’s had type 2 diabetes for twelve years, on tablets. Her doctor is happy with it.
        fr: Elle a un diabète de type 2 depuis douze ans, sous comprimés. Son médecin le trouve bien équilibré.
    - id: hypertension-history
      topic: hypertension_history
      keywords:
        en:
          - your-mother|your-mum|your-mom blood-pressure|hypertension
        fr:
          - votre-mère|votre-maman tension|hypertension|hypertendue
      reply:
        en: She takes a tablet for her blood pressure. It’s usually around 140 over 80.
        fr: Elle prend un comprimé pour la tension. D’habitude, elle a 14/8.
    - id: medications
      topic: medications
      keywords:
        en:
          - your-mother|your-mum|your-mom @medicine
        fr:
          - votre-mère|votre-maman @médicament
      reply:
        en: Metformin 1,000 mg twice a day and ramipril 5 mg. Nothing for sleep. And she’s been taking ibuprofen for the pain.
        fr: De la metformine 1 000 mg matin et soir, et du ramipril 5 mg. Rien pour dormir. Et elle a pris de l’ibuprofène pour la douleur.
      key: true
      explanation:
        en: Ramipril and ibuprofen worsen her kidney injury, and metformin then accumulates. All three must stop.
        fr: Le ramipril et l’ibuprofène aggravent l’insuffisance rénale, et la metformine s’accumule alors. Les trois sont à suspendre.
    - id: medication-adherence
      topic: medication_adherence
      reply:
        en: She never misses them. Going by her pill box, she took them up to last night.
        fr: Elle ne les oublie jamais. D’après son pilulier, elle les a pris jusqu’à hier soir.
    - id: recent-antibiotics
      keywords:
        en:
          - antibiotic recent|recently|lately|taken|had|months|course
          - resistant
          - ESBL
          - ciprofloxacin
          - quinolone
        fr:
          - antibiotique récent|récemment|dernièrement|pris|reçu|eu|mois
          - antibiothérapie
          - résistante
          - BLSE
          - ciprofloxacine
          - quinolone
      label:
        en: Recent antibiotics
        fr: Antibiotiques récents
      reply:
        en: She had ciprofloxacin for cystitis two months ago. The lab said it was an ordinary germ, not a resistant one.
        fr: Elle a eu de la ciprofloxacine pour une cystite il y a deux mois. D’après le labo, c’était un microbe ordinaire, pas résistant.
    - id: allergies
      topic: allergies
      keywords:
        en:
          - your-mother|your-mum|your-mom @allergy
        fr:
          - votre-mère|votre-maman @allergie
      reply:
        en: She isn’t allergic to anything. She’s had penicillin without any trouble.
        fr: Elle n’est allergique à rien. Elle a déjà eu de la pénicilline sans problème.
      key: true
      explanation:
        en: She needs a beta-lactam within the hour and cannot tell you herself. Ask while her daughter is there.
        fr: Il lui faut une bêtalactamine dans l’heure, et elle ne peut pas répondre elle-même. On pose la question tant que sa fille est là.
    - id: prior-workup
      topic: prior_workup
      reply:
        en: She hasn’t seen anyone for this. Her blood test last month was fine, kidneys included.
        fr: Elle n’a vu personne pour ça. Sa prise de sang du mois dernier était bonne, y compris pour les reins.
    - id: past-surgical-history
      topic: past_surgical_history
      reply:
        en: Her appendix as a child, and both cataracts. No trouble with anaesthetics.
        fr: L’appendicite quand elle était petite, et la cataracte des deux yeux. Jamais de souci avec l’anesthésie.
    - id: hospitalizations
      topic: hospitalizations
      reply:
        en: One night for her kidney stone, eight years ago. Nothing since.
        fr: Une nuit pour son calcul, il y a huit ans. Rien depuis.
    - id: alcohol
      topic: alcohol
      reply:
        en: A glass of wine on Sundays, no more.
        fr: Un verre de vin le dimanche, pas plus.
    - id: last-menstrual-period
      topic: last_menstrual_period
      reply:
        en: Her periods stopped nearly thirty years ago.
        fr: Elle n’a plus ses règles depuis près de trente ans.
    - id: menstrual-history
      topic: menstrual_history
      reply:
        en: She went through the menopause at about 50.
        fr: Elle a été ménopausée vers 50 ans.
    - id: pregnancy-status
      topic: pregnancy_status
      reply:
        en: She’s 79, doctor. That’s long behind her.
        fr: Elle a 79 ans, docteur. C’est loin derrière elle.
    - id: obstetric-history
      topic: obstetric_history
      reply:
        en: She had my brother and me, both normal births.
        fr: Elle nous a eus, mon frère et moi, avec des accouchements normaux.
    - id: contraception
      topic: contraception
      reply:
        en: She hasn’t needed any for a very long time.
        fr: Elle n’en a plus besoin depuis bien longtemps.
    - id: sexual-history
      topic: sexual_history
      reply:
        en: There’s been nobody since Dad died, as far as I know.
        fr: Il n’y a eu personne depuis la mort de papa, à ma connaissance.
    - id: occupation
      topic: occupation
      reply:
        en: She’s retired. She was a primary school teacher.
        fr: Elle est à la retraite. Elle était institutrice.
    - id: living-situation
      topic: living_situation
      keywords:
        en:
          - independent
          - autonomy
          - your-mother|your-mum|your-mom live alone
        fr:
          - autonome
          - autonomie
          - votre-mère|votre-maman vit seule
      reply:
        en: She lives alone in her own house and manages everything without help. I’m ten minutes away.
        fr: Elle vit seule dans sa maison et se débrouille sans aucune aide. J’habite à dix minutes.
      key: true
      explanation:
        en: She was fully independent three days ago. That, not her age, should set the intensity of treatment.
        fr: Elle était parfaitement autonome il y a trois jours. C’est cela, et non son âge, qui doit fixer l’intensité des soins.
    - id: family-status
      topic: family_status
      reply:
        en: She’s been a widow for six years. There’s my brother and me.
        fr: Elle est veuve depuis six ans. Il y a mon frère et moi.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: She walks every day and does her own garden.
        fr: Elle marche tous les jours et s’occupe de son jardin.
    - id: headache
      topic: headache
      keywords:
        en:
          - your-mother|your-mum|your-mom headache
        fr:
          - votre-mère|votre-maman mal-à-la-tête|maux-de-tête
      reply:
        en: She hasn’t complained of her head, even yesterday when she was making sense.
        fr: Elle ne s’est pas plainte de la tête, même hier quand elle était encore cohérente.
    - id: chest-pain
      topic: chest_pain
      keywords:
        en:
          - your-mother|your-mum|your-mom chest @pain
        fr:
          - votre-mère|votre-maman @douleur poitrine|thoracique
      reply:
        en: She hasn’t complained of her chest.
        fr: Elle ne s’est pas plainte de la poitrine.
    - id: palpitations
      topic: palpitations
      reply:
        en: She hasn’t mentioned her heart racing.
        fr: Elle ne m’a pas parlé de palpitations.
    - id: dizziness
      topic: dizziness
      reply:
        en: She didn’t mention feeling dizzy, but this morning she couldn’t stay on her feet.
        fr: Elle ne m’a pas parlé de vertiges, mais ce matin elle ne tenait pas sur ses jambes.
    - id: syncope
      topic: syncope
      reply:
        en: She hasn’t fainted, as far as I know. She’s drowsy, but I can wake her.
        fr: Elle ne s’est pas évanouie, que je sache. Elle somnole, mais j’arrive à la réveiller.
    - id: numbness-tingling
      topic: numbness_tingling
      reply:
        en: She hasn’t mentioned any numbness or pins and needles.
        fr: Elle ne m’a parlé ni d’engourdissement ni de fourmis.
    - id: thrombosis-risk
      topic: thrombosis_risk
      reply:
        en: She’s never had a clot. She was up and about until two days ago.
        fr: Elle n’a jamais fait de phlébite. Elle allait et venait encore il y a deux jours.
    - id: mood
      topic: mood
      reply:
        en: She was her usual cheerful self until this began.
        fr: Elle était gaie comme d’habitude jusqu’à ce que ça commence.
    - id: suicidal-ideation
      topic: suicidal_ideation
      reply:
        en: She’s never said anything of the kind.
        fr: Elle n’a jamais rien dit de tel.
    - id: diet
      topic: diet
      reply:
        en: She normally eats a bit of everything and watches her sugar. She’s barely eaten for two days.
        fr: D’habitude, elle mange de tout en faisant attention au sucre. Depuis deux jours, elle ne mange presque rien.
    - id: cough
      topic: cough
      keywords:
        en:
          - your-mother|your-mum|your-mom cough -blood
        fr:
          - votre-mère|votre-maman tousse|toux -sang
      reply:
        en: I haven’t heard her cough.
        fr: Je ne l’ai pas entendue tousser.
    - id: cardiovascular-history
      topic: cardiovascular_history
      keywords:
        en:
          - your-mother|your-mum|your-mom heart problem|trouble|disease|condition
          - your-mother|your-mum|your-mom stroke
        fr:
          - votre-mère|votre-maman cardiaque|avc
      reply:
        en: She’s never had any heart trouble, or a stroke.
        fr: Elle n’a jamais eu de problème de cœur, ni d’AVC.
    # Catches "your mother" in questions that no other item's keyword covers. The required context
    # wins the tie with the dominant family_history keyword, so the other topics still match.
    - id: speaking-for-her
      keywords:
        en:
          - mother|mum|mom +mother|mum|mom -her-mother|her-mum|her-mom
        fr:
          - mère|maman +mère|maman -sa-mère|sa-maman
      label:
        en: Who is answering
        fr: Qui répond
      reply:
        en: I can only tell you what I’ve seen, and what Mum told me.
        fr: Je ne peux vous dire que ce que j’ai vu, et ce que maman m’a raconté.
exam:
  options:
    - id: cognitive-test
      label:
        en: Mini-Mental State Examination
        fr: Mini-Mental State Examination (MMSE)
      reply:
        en: 'Abandoned: she cannot attend to the questions'
        fr: 'Interrompu : elle ne peut pas fixer son attention'
      explanation:
        en: A dementia screen cannot be interpreted during delirium, and it uses minutes that she does not have.
        fr: Un test de dépistage de démence est ininterprétable pendant une confusion, et coûte de précieuses minutes.
    - id: abdomen
      label:
        en: Abdomen and bladder
        fr: Abdomen et recherche d’un globe vésical
      reply:
        en: |-
          **Tender right flank**
          No guarding, negative Murphy’s sign
          No palpable bladder or pulsatile mass
        fr: |-
          **Flanc droit sensible**
          Pas de défense ni de signe de Murphy
          Ni globe vésical ni masse battante
      useful: true
      explanation:
        en: It looks for a biliary or bowel source, retention and, with loin pain and hypotension, an aortic aneurysm.
        fr: On cherche un foyer biliaire ou digestif, une rétention et, devant une lombalgie avec hypotension, un anévrisme aortique.
    - id: meningeal-signs
      label:
        en: Meningeal signs
        fr: Recherche d’un syndrome méningé
      reply:
        en: |-
          Supple neck
          Negative Kernig and Brudzinski signs
        fr: |-
          Nuque souple
          Pas de signe de Kernig ni de Brudzinski
      useful: true
      explanation:
        en: Fever with confusion is a brain infection until another cause is clearly found.
        fr: Une confusion fébrile est une infection neuroméningée tant qu’une autre cause n’est pas clairement établie.
    - id: perfusion
      label:
        en: Hydration and perfusion
        fr: Hydratation et perfusion périphérique
      reply:
        en: |-
          **Mottled knees**
          **Capillary refill 4 seconds**
          **Dry tongue**
        fr: |-
          **Marbrures des genoux**
          **Temps de recoloration à 4 secondes**
          **Langue sèche**
      useful: true
      explanation:
        en: In a usually hypertensive woman, 94/54 with mottling is hypoperfusion. She needs fluid now.
        fr: Chez une hypertendue, 94/54 avec des marbrures traduit une hypoperfusion. Le remplissage est urgent.
    - id: renal-angles
      label:
        en: Renal angle percussion
        fr: Percussion des fosses lombaires
      reply:
        en: |-
          **She cries out on percussion of the right loin**
          Left side painless
        fr: |-
          **Cri de douleur à la percussion de la fosse lombaire droite**
          Côté gauche indolore
      useful: true
      explanation:
        en: Even a confused patient reacts to this. It locates the source far better than a dipstick does.
        fr: Même confuse, la patiente y réagit. Ce signe localise la porte d’entrée bien mieux qu’une bandelette.
    - id: walking-test
      label:
        en: Standing and walking test
        fr: Épreuve du lever et de la marche
      reply:
        en: Her legs give way as soon as she is upright
        fr: Ses jambes se dérobent dès qu’elle est debout
      harmful: true
      explanation:
        en: Standing up a hypotensive, mottled patient teaches nothing and risks a collapse.
        fr: Lever une patiente hypotendue et marbrée n’apprend rien et l’expose au collapsus.
      event: collapse-on-standing
      priority: 1
    - id: straight-leg-raise
      label:
        en: Straight leg raise
        fr: Recherche d’un signe de Lasègue
      reply:
        en: No nerve root pain
        fr: Pas de douleur radiculaire
      explanation:
        en: She called it lumbago, but pain unrelated to movement is not mechanical.
        fr: Elle a parlé de lumbago, mais une douleur indépendante des mouvements n’est pas mécanique.
    - id: heart-and-lungs
      label:
        en: Heart and lung auscultation
        fr: Auscultation cardiopulmonaire
      reply:
        en: |-
          Regular tachycardia, no murmur
          **Fast breathing** with clear lungs
        fr: |-
          Tachycardie régulière, sans souffle
          **Polypnée** avec auscultation normale
      useful: true
      explanation:
        en: Pneumonia is the commonest source at her age. With clear lungs, her fast breathing reflects acidosis.
        fr: La pneumonie est la première porte d’entrée à son âge. Avec une auscultation normale, la polypnée reflète l’acidose.
    - id: neurology
      label:
        en: Consciousness, attention and focal signs
        fr: Vigilance, attention et signes de localisation
      reply:
        en: |-
          **Glasgow Coma Scale 13: opens her eyes to voice, disorientated**
          **Cannot count backwards**
          No focal deficit, equal pupils
        fr: |-
          **Score de Glasgow à 13 : ouvre les yeux à l’appel, désorientée**
          **Incapable de compter à rebours**
          Pas de déficit focal, pupilles symétriques
      useful: true
      explanation:
        en: Inattention without a focal sign is delirium, which sends you looking for a cause outside the brain.
        fr: Une inattention sans signe focal est un syndrome confusionnel, qui fait chercher une cause extracérébrale.
    - id: temporal-arteries
      label:
        en: Temporal artery palpation
        fr: Palpation des artères temporales
      reply:
        en: Pulsatile, non-tender arteries
        fr: Artères battantes et indolores
      explanation:
        en: Giant cell arteritis causes weeks of low fever, not rigors and hypotension overnight.
        fr: L’artérite à cellules géantes donne des semaines de fébricule, pas des frissons et une hypotension en une nuit.
    - id: skin
      label:
        en: Whole skin, including the feet
        fr: Revêtement cutané, pieds compris
      reply:
        en: |-
          No purpura or jaundice
          No cellulitis, foot ulcer or pressure sore
        fr: |-
          Ni purpura ni ictère
          Ni dermohypodermite, ni plaie du pied, ni escarre
      useful: true
      explanation:
        en: 'A septic patient with diabetes is undressed completely: purpura or an infected foot would change the treatment.'
        fr: 'Chez une diabétique en sepsis, on examine toute la peau : un purpura ou un pied infecté changeraient le traitement.'
investigation:
  options:
    - id: blood-cultures
      label:
        en: Blood cultures
        fr: Hémocultures
      reply:
        en: |-
          Two sets taken before antibiotics
          Incubation in progress
        fr: |-
          Deux paires prélevées avant les antibiotiques
          Incubation en cours
      useful: true
      cost: 1
      explanation:
        en: They take minutes, are often positive in this setting and will let you narrow the treatment.
        fr: Prélevées en quelques minutes, elles sont souvent positives dans ce contexte et permettront de réduire le spectre.
    - id: urine
      label:
        en: Urine dipstick, microscopy and culture
        fr: Bandelette urinaire et ECBU
      reply:
        en: |-
          **Leucocytes +++, nitrites +, blood ++**
          **Gram-negative rods on microscopy**
          Culture in progress
        fr: |-
          **Leucocytes +++, nitrites +, sang ++**
          **Bacilles à Gram négatif à l’examen direct**
          Culture en cours
      useful: true
      cost: 1
      explanation:
        en: Many women of her age have harmless bacteriuria. It counts here because she has loin pain and dysuria too.
        fr: La colonisation urinaire est fréquente à son âge. Le résultat compte ici parce qu’il s’y ajoute une douleur lombaire et des brûlures.
    - id: d-dimer
      label:
        en: D-dimer
        fr: D-dimères
      reply:
        en: 'D-dimer: **2,900 µg/L ↑** (age-adjusted normal < 790)'
        fr: 'D-dimères : **2 900 µg/L ↑** (normale ajustée à l’âge < 790)'
      cost: 1
      explanation:
        en: Sepsis nearly always raises it. The result invites a needless contrast scan.
        fr: Le sepsis les élève presque toujours. Le résultat pousse à un angioscanner inutile.
    - id: chest-x-ray
      label:
        en: Bedside chest X-ray
        fr: Radiographie thoracique au lit
      reply:
        en: No consolidation, effusion or oedema
        fr: Ni foyer, ni épanchement, ni surcharge
      useful: true
      cost: 2
      explanation:
        en: At her age pneumonia may show only as confusion and fast breathing. A bedside film costs no time.
        fr: À son âge, une pneumonie peut se résumer à une confusion avec polypnée. Un cliché au lit ne fait pas perdre de temps.
    - id: eeg
      label:
        en: Electroencephalogram
        fr: Électroencéphalogramme
      reply:
        en: '**Diffuse slowing**, no seizure activity'
        fr: '**Ralentissement diffus**, sans activité critique'
      cost: 3
      explanation:
        en: It only confirms an encephalopathy whose cause is already in front of you.
        fr: Il ne fait que confirmer une encéphalopathie dont la cause est déjà sous vos yeux.
      event: pressure-keeps-falling
      priority: 1
    - id: brain-mri
      label:
        en: Brain MRI
        fr: IRM cérébrale
      reply:
        en: |-
          Mild age-related white matter change
          No infarct or encephalitis
        fr: |-
          Discrète leucopathie liée à l’âge
          Ni infarctus ni encéphalite
      cost: 5
      explanation:
        en: She has no focal sign, and an unstable patient should not spend half an hour in a magnet.
        fr: Elle n’a aucun signe focal, et une patiente instable ne doit pas passer une demi-heure dans une IRM.
      event: pressure-keeps-falling
      priority: 2
    - id: blood-count
      label:
        en: Blood count, CRP and clotting
        fr: Hémogramme, CRP et hémostase
      reply:
        en: |-
          White cells: **19.6 × 10⁹/L ↑** (normal 4–10)
          Haemoglobin: 12.6 g/dL (normal 12–16)
          Platelets: **118 × 10⁹/L ↓** (normal 150–400)
          CRP: **246 mg/L ↑** (normal < 5)
          INR: 1.2 (normal 0.8–1.2)
        fr: |-
          Leucocytes : **19,6 G/L ↑** (normale 4–10)
          Hémoglobine : 12,6 g/dL (normale 12–16)
          Plaquettes : **118 G/L ↓** (normale 150–400)
          CRP : **246 mg/L ↑** (normale < 5)
          INR : 1,2 (normale 0,8–1,2)
      useful: true
      cost: 1
      explanation:
        en: Falling platelets are another organ dysfunction, and clotting must be known before a procedure.
        fr: La thrombopénie est une dysfonction d’organe de plus, et l’hémostase doit être connue avant un geste.
    - id: lactate
      label:
        en: Blood gas with lactate
        fr: Gaz du sang avec lactate
      reply:
        en: |-
          Lactate: **3.4 mmol/L ↑** (normal < 2)
          Arterial pH: **7.33 ↓** (normal 7.35–7.45)
          Bicarbonate: **16 mmol/L ↓** (normal 22–26)
          PaCO₂: **31 mmHg ↓** (normal 35–45)
        fr: |-
          Lactate : **3,4 mmol/L ↑** (normale < 2)
          pH artériel : **7,33 ↓** (normale 7,35–7,45)
          Bicarbonates : **16 mmol/L ↓** (normale 22–26)
          PaCO₂ : **31 mmHg ↓** (normale 35–45)
      useful: true
      cost: 1
      explanation:
        en: Lactate grades the hypoperfusion and, when repeated, shows whether resuscitation is working.
        fr: Le lactate mesure l’hypoperfusion et, répété, montre si la réanimation est efficace.
    - id: chemistry
      label:
        en: Electrolytes, creatinine, glucose and liver tests
        fr: Ionogramme, créatinine, glycémie et bilan hépatique
      reply:
        en: |-
          Creatinine: **212 µmol/L ↑** (normal 45–90)
          Sodium: 137 mmol/L (normal 135–145)
          Potassium: 4.9 mmol/L (normal 3.5–5.0)
          Glucose: **12.4 mmol/L ↑** (normal 3.9–7.8)
          Bilirubin: 14 µmol/L (normal < 21)
          ALT: 30 U/L (normal < 35)
        fr: |-
          Créatinine : **212 µmol/L ↑** (normale 45–90)
          Sodium : 137 mmol/L (normale 135–145)
          Potassium : 4,9 mmol/L (normale 3,5–5,0)
          Glycémie : **12,4 mmol/L ↑** (normale 3,9–7,8)
          Bilirubine : 14 µmol/L (normale < 21)
          ALAT : 30 U/L (normale < 35)
      useful: true
      cost: 1
      explanation:
        en: They exclude hypoglycaemia and hyponatraemia, and reveal an acute kidney injury that makes imaging urgent.
        fr: Ils écartent une hypoglycémie et une hyponatrémie, et révèlent une insuffisance rénale aiguë qui rend l’imagerie urgente.
    - id: dementia-screen
      label:
        en: TSH and vitamin B12
        fr: TSH et vitamine B12
      reply:
        en: |-
          TSH: 1.1 mU/L (normal 0.4–4.0)
          Vitamin B12: 240 pmol/L (normal 150–650)
        fr: |-
          TSH : 1,1 mUI/L (normale 0,4–4,0)
          Vitamine B12 : 240 pmol/L (normale 150–650)
      cost: 1
      explanation:
        en: They investigate slow cognitive decline, not a febrile delirium that began this morning.
        fr: Ces dosages explorent un déclin cognitif lent, pas une confusion fébrile apparue ce matin.
    - id: ecg
      label:
        en: 12-lead ECG
        fr: ECG 12 dérivations
      reply:
        en: |-
          **Sinus tachycardia, 116/min**
          No sign of ischaemia or hyperkalaemia
        fr: |-
          **Tachycardie sinusale à 116/min**
          Pas de signe d’ischémie ni d’hyperkaliémie
      useful: true
      cost: 1
      explanation:
        en: She has diabetes, hypotension and kidney injury on ramipril, and is about to be anaesthetised.
        fr: Elle est diabétique, hypotendue, en insuffisance rénale sous ramipril, et va être anesthésiée.
    - id: lumbar-puncture
      label:
        en: Lumbar puncture
        fr: Ponction lombaire
      reply:
        en: |-
          Clear fluid
          White cells: 2/mm³ (normal < 5)
          Protein: 0.40 g/L (normal < 0.45)
        fr: |-
          Liquide clair
          Leucocytes : 2/mm³ (normale < 5)
          Protéinorachie : 0,40 g/L (normale < 0,45)
      harmful: true
      cost: 5
      explanation:
        en: She is unstable, her neck is supple and there is a clear source elsewhere. Reconsider only if the confusion outlasts the sepsis.
        fr: Elle est instable, sa nuque est souple et il existe un autre foyer évident. À rediscuter seulement si la confusion persiste une fois le sepsis contrôlé.
      event: pressure-keeps-falling
      priority: 3
    - id: abdominal-ct
      label:
        en: Unenhanced CT of abdomen and pelvis
        fr: Scanner abdominopelvien sans injection
      reply:
        en: |-
          **9 mm stone in the upper right ureter**
          **Dilated right renal pelvis and calyces, with perinephric stranding**
          No gas or abscess
          Normal bile ducts, colon and aorta
        fr: |-
          **Calcul de 9 mm de l’uretère lombaire droit**
          **Dilatation pyélocalicielle droite et infiltration périrénale**
          Ni gaz ni abcès
          Voies biliaires, côlon et aorte normaux
      useful: true
      cost: 3
      explanation:
        en: Urinary sepsis needs immediate imaging. CT shows both the obstruction and its cause, with no contrast for her injured kidneys.
        fr: Un sepsis urinaire impose une imagerie immédiate. Le scanner montre l’obstacle et sa cause, sans produit de contraste pour ses reins déjà atteints.
diagnosis:
  options:
    - id: simple-renal-colic
      label:
        en: Uncomplicated renal colic
        fr: Colique néphrétique simple
      synonyms:
        en:
          - kidney stone
        fr:
          - calcul urinaire
      plausibility: low
      rationale:
        en: That is how it began. With fever it is no longer uncomplicated, but an emergency.
        fr: 'C’est ainsi que tout a commencé. Avec de la fièvre, elle n’est plus simple : c’est une urgence.'
    - id: endocarditis
      label:
        en: Infective endocarditis
        fr: Endocardite infectieuse
      plausibility: medium
      rationale:
        en: Emboli could explain confusion and loin pain, but she has no murmur, valve disease or skin sign.
        fr: Des emboles pourraient expliquer confusion et douleur lombaire, mais il n’y a ni souffle, ni valvulopathie, ni signe cutané.
      evidence:
        - option: chills
          direction: for
          text:
            en: Rigors
            fr: Frissons
        - option: heart-and-lungs
          direction: against
          text:
            en: No murmur
            fr: Pas de souffle
    - id: acute-cholangitis
      label:
        en: Acute cholangitis
        fr: Angiocholite aiguë
      synonyms:
        en:
          - biliary sepsis
        fr:
          - sepsis biliaire
      plausibility: high
      rationale:
        en: It also gives right-sided pain, rigors, confusion and hypotension in older people, but with cholestasis.
        fr: Elle donne aussi douleur droite, frissons, confusion et hypotension chez le sujet âgé, mais avec une cholestase.
      evidence:
        - option: chills
          direction: for
          text:
            en: Rigors
            fr: Grands frissons
        - option: chemistry
          direction: against
          text:
            en: Normal bilirubin
            fr: Bilirubine normale
        - option: abdominal-ct
          direction: against
          text:
            en: Normal bile ducts
            fr: Voies biliaires fines
    - id: pneumonia
      label:
        en: Community-acquired pneumonia
        fr: Pneumonie aiguë communautaire
      synonyms:
        en:
          - chest infection
        fr:
          - pneumopathie
          - PAC
      plausibility: high
      rationale:
        en: The leading cause of febrile delirium with fast breathing, but her lungs are clear and acidosis explains the rate.
        fr: C’est la première cause de confusion fébrile avec polypnée, mais les poumons sont normaux et l’acidose explique la fréquence respiratoire.
      evidence:
        - option: dyspnea
          direction: for
          text:
            en: Fast breathing
            fr: Polypnée
        - option: heart-and-lungs
          direction: against
          text:
            en: Clear lungs
            fr: Auscultation normale
        - option: chest-x-ray
          direction: against
          text:
            en: No consolidation
            fr: Pas de foyer
    - id: non-obstructive-pyelonephritis
      label:
        en: Pyelonephritis without obstruction
        fr: Pyélonéphrite aiguë sans obstacle
      synonyms:
        en:
          - urinary tract infection
          - UTI
        fr:
          - infection urinaire
          - PNA
      plausibility: high
      rationale:
        en: 'The dangerous half-answer: it leads to antibiotics alone. Colic before the fever and kidney injury should prompt imaging.'
        fr: 'La demi-réponse dangereuse : elle conduit aux seuls antibiotiques. Une colique précédant la fièvre et une insuffisance rénale doivent faire demander l’imagerie.'
      evidence:
        - option: urine
          direction: for
          text:
            en: Infected urine
            fr: Urines infectées
        - option: pain-character
          direction: against
          text:
            en: Colic before the fever
            fr: Colique précédant la fièvre
        - option: abdominal-ct
          direction: against
          text:
            en: The ureter is blocked
            fr: L’uretère est obstrué
    - id: acute-cholecystitis
      label:
        en: Acute cholecystitis
        fr: Cholécystite aiguë
      plausibility: medium
      rationale:
        en: It can be severe and quiet in diabetes, but her tenderness is in the loin.
        fr: Elle peut être grave et peu bruyante chez le diabétique, mais la douleur siège ici dans la fosse lombaire.
      evidence:
        - option: nausea-vomiting
          direction: for
          text:
            en: Right-sided pain with vomiting
            fr: Douleur droite avec vomissements
        - option: abdomen
          direction: against
          text:
            en: Negative Murphy’s sign
            fr: Pas de signe de Murphy
    - id: dementia
      label:
        en: Alzheimer’s disease
        fr: Maladie d’Alzheimer
      synonyms:
        en:
          - dementia
        fr:
          - démence
          - trouble neurocognitif
      plausibility: low
      rationale:
        en: Dementia develops over years. She was lucid last night.
        fr: Une démence s’installe sur des années. Elle était lucide hier soir.
    - id: stroke
      label:
        en: Stroke
        fr: Accident vasculaire cérébral
      synonyms:
        en:
          - CVA
        fr:
          - AVC
      plausibility: low
      rationale:
        en: Her daughter’s fear, but there is no focal sign, and a stroke explains neither rigors nor hypotension.
        fr: C’est la crainte de sa fille, mais il n’y a aucun signe focal, et un AVC n’explique ni les frissons ni l’hypotension.
    - id: influenza
      label:
        en: Influenza
        fr: Grippe
      synonyms:
        en:
          - flu
        fr:
          - syndrome grippal
      plausibility: low
      rationale:
        en: She has no cough or sick contact, and it would not explain a tender kidney.
        fr: Elle n’a ni toux ni contage, et une grippe n’expliquerait pas un rein douloureux.
    - id: hyperosmolar-state
      label:
        en: Hyperosmolar hyperglycaemic state
        fr: Syndrome d’hyperglycémie hyperosmolaire
      synonyms:
        en:
          - HHS
        fr:
          - coma hyperosmolaire
      plausibility: medium
      rationale:
        en: A cause of confusion in a dehydrated patient with diabetes, but glucose would exceed 30 mmol/L.
        fr: C’est une cause de confusion chez le diabétique déshydraté, mais la glycémie dépasserait 30 mmol/L.
      evidence:
        - option: diabetes-history
          direction: for
          text:
            en: Type 2 diabetes
            fr: Diabète de type 2
        - option: chemistry
          direction: against
          text:
            en: Glucose only 12.4 mmol/L
            fr: Glycémie à 12,4 mmol/L seulement
    - id: cystitis
      label:
        en: Acute cystitis
        fr: Cystite aiguë
      plausibility: low
      rationale:
        en: Cystitis causes no fever, loin pain or organ dysfunction.
        fr: Une cystite ne donne ni fièvre, ni douleur lombaire, ni dysfonction d’organe.
    - id: meningoencephalitis
      label:
        en: Meningitis or encephalitis
        fr: Méningite ou méningo-encéphalite
      synonyms:
        en:
          - bacterial meningitis
          - herpes encephalitis
        fr:
          - méningite bactérienne
          - encéphalite herpétique
      plausibility: high
      must_not_miss: true
      rationale:
        en: It must be considered in any febrile confusion. Without a clear source elsewhere, she would need treatment and a lumbar puncture.
        fr: À évoquer devant toute confusion fébrile. Sans autre foyer évident, il faudrait la traiter et faire une ponction lombaire.
      evidence:
        - option: confusion-memory
          direction: for
          text:
            en: Acute febrile confusion
            fr: Confusion fébrile aiguë
        - option: meningeal-signs
          direction: against
          text:
            en: Supple neck
            fr: Nuque souple
        - option: abdominal-ct
          direction: against
          text:
            en: A clear source elsewhere
            fr: Un autre foyer évident
    - id: obstructive-pyelonephritis
      label:
        en: Obstructive pyelonephritis with sepsis
        fr: Pyélonéphrite obstructive avec sepsis
      synonyms:
        en:
          - urosepsis
          - infected obstructed kidney
          - pyonephrosis
        fr:
          - sepsis urinaire
          - pyélonéphrite sur obstacle
          - colique néphrétique fébrile
      correct: true
      plausibility: high
      must_not_miss: true
      rationale:
        en: Ureteric colic followed by rigors and organ dysfunction, with infected urine and a dilated kidney above a stone.
        fr: Une colique néphrétique suivie de frissons et de dysfonctions d’organe, avec des urines infectées et un rein dilaté en amont d’un calcul.
      evidence:
        - option: pain-radiation
          direction: for
          text:
            en: Loin-to-groin pain
            fr: Douleur lombaire irradiant vers l’aine
        - option: past-medical-history
          direction: for
          text:
            en: Past stone, and diabetes
            fr: Antécédent de calcul et diabète
        - option: renal-angles
          direction: for
          text:
            en: Very tender right loin
            fr: Fosse lombaire droite très douloureuse
        - option: urine
          direction: for
          text:
            en: Pyuria with Gram-negative rods
            fr: Leucocyturie et bacilles à Gram négatif
        - option: chemistry
          direction: for
          text:
            en: Acute kidney injury
            fr: Insuffisance rénale aiguë
        - option: abdominal-ct
          direction: for
          text:
            en: Dilatation above a 9 mm stone
            fr: Dilatation en amont d’un calcul de 9 mm
    - id: metformin-acidosis
      label:
        en: Metformin-associated lactic acidosis
        fr: Acidose lactique à la metformine
      plausibility: low
      rationale:
        en: Metformin may add to her lactate, but does not cause fever or loin pain.
        fr: La metformine peut contribuer à l’hyperlactatémie, mais ne donne ni fièvre ni douleur lombaire.
    - id: complicated-diverticulitis
      label:
        en: Complicated diverticulitis
        fr: Diverticulite compliquée
      synonyms:
        en:
          - peritonitis
        fr:
          - péritonite
          - sigmoïdite
      plausibility: medium
      rationale:
        en: A common abdominal source at her age, usually on the left and with guarding.
        fr: C’est un foyer abdominal fréquent à son âge, en général à gauche et avec une défense.
      evidence:
        - option: blood-count
          direction: for
          text:
            en: Marked inflammation
            fr: Syndrome inflammatoire majeur
        - option: abdominal-ct
          direction: against
          text:
            en: Normal colon
            fr: Côlon normal
    - id: ruptured-aneurysm
      label:
        en: Ruptured abdominal aortic aneurysm
        fr: Rupture d’anévrisme de l’aorte abdominale
      synonyms:
        en:
          - AAA
        fr:
          - AAA
      plausibility: medium
      rationale:
        en: Always a thought with loin pain and hypotension in old age, but it does not cause rigors and a high fever.
        fr: Toujours à évoquer devant une lombalgie avec hypotension chez le sujet âgé, mais elle ne donne ni frissons ni forte fièvre.
      evidence:
        - option: perfusion
          direction: for
          text:
            en: Loin pain with poor perfusion
            fr: Lombalgie et hypoperfusion
        - option: abdominal-ct
          direction: against
          text:
            en: Normal aorta
            fr: Aorte normale
management:
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      harmful: true
      explanation:
        en: She has sepsis with several failing organs and would not survive at home.
        fr: Elle a un sepsis avec plusieurs dysfonctions d’organe et n’y survivrait pas à domicile.
      event: shock-in-the-night
      priority: 9
    - disposition: ward
      label:
        en: Admit to a medical ward
        fr: Hospitalisation en service de médecine
      harmful: true
      explanation:
        en: Antibiotics on a ward leave pus under pressure in the kidney, and shock follows.
        fr: Des antibiotiques en service de médecine laissent du pus sous pression dans le rein, et le choc s’ensuit.
      event: shock-in-the-night
      priority: 7
    - disposition: icu
      label:
        en: Intensive care for medical treatment alone
        fr: Réanimation pour traitement médical seul
      explanation:
        en: She will need critical care afterwards, but she will not stabilise until the kidney is drained.
        fr: Elle aura besoin de soins critiques ensuite, mais ne se stabilisera pas tant que le rein n’est pas drainé.
      event: shock-in-the-night
      priority: 5
    - disposition: referral
      label:
        en: Outpatient specialist referral
        fr: Consultation spécialisée en externe
      harmful: true
      explanation:
        en: She needs a urologist within hours, not an appointment.
        fr: Il lui faut un urologue dans les heures qui viennent, pas un rendez-vous.
      event: shock-in-the-night
      priority: 8
    - disposition: operating_room
      label:
        en: Operating theatre, then critical care
        fr: Bloc opératoire, puis soins critiques
      useful: true
      explanation:
        en: Emergency drainage is what saves her. Resuscitation continues on the way, and critical care follows.
        fr: C’est la dérivation en urgence qui la sauve. La réanimation se poursuit pendant le transfert, et les soins critiques prennent le relais.
  options:
    - id: crystalloid
      label:
        en: Give crystalloid in 500 mL boluses
        fr: Remplir par bolus de 500 mL de cristalloïde
      useful: true
      explanation:
        en: She is mottled, with a raised lactate. Give up to about 2 L, reassessing each time, and add noradrenaline if mean pressure falls below 65 mmHg.
        fr: Elle est marbrée et son lactate est élevé. On va jusqu’à environ 2 L en réévaluant à chaque bolus, avec de la noradrénaline si la pression moyenne passe sous 65 mmHg.
    - id: stop-medicines
      label:
        en: Stop metformin, ramipril and ibuprofen
        fr: Suspendre metformine, ramipril et ibuprofène
      useful: true
      explanation:
        en: Ramipril and ibuprofen reduce filtration further, and metformin accumulates and adds to the acidosis.
        fr: Le ramipril et l’ibuprofène diminuent encore la filtration, et la metformine s’accumule et aggrave l’acidose.
    - id: furosemide
      label:
        en: Give furosemide to restore urine output
        fr: Injecter du furosémide pour relancer la diurèse
      harmful: true
      explanation:
        en: Her oliguria comes from hypoperfusion and obstruction. A diuretic worsens the first and cannot relieve the second.
        fr: Son oligurie vient de l’hypoperfusion et de l’obstacle. Un diurétique aggrave la première sans lever le second.
    - id: expulsive-therapy
      label:
        en: Give tamsulosin and wait for the stone to pass
        fr: Donner de la tamsulosine et attendre l’expulsion du calcul
      harmful: true
      explanation:
        en: A 9 mm upper ureteric stone seldom passes, and an infected kidney cannot wait for it.
        fr: Un calcul lombaire de 9 mm s’élimine rarement seul, et un rein infecté ne peut pas attendre.
      event: shock-in-the-night
      priority: 4
    - id: critical-care-team
      label:
        en: Involve the anaesthetist and intensivist now
        fr: Prévenir dès maintenant l’anesthésiste-réanimateur
      useful: true
      explanation:
        en: Sepsis often worsens briefly after drainage. She was fully independent, and her age is no reason to limit care.
        fr: Le sepsis s’aggrave souvent transitoirement après la dérivation. Elle était autonome, et son âge ne justifie aucune limitation.
    - id: stone-removal
      label:
        en: Have the stone fragmented by laser today
        fr: Faire fragmenter le calcul au laser aujourd’hui
      harmful: true
      explanation:
        en: Irrigating an infected kidney forces bacteria into the blood. Drain now and treat the stone once she has recovered.
        fr: Irriguer un rein infecté provoque des décharges bactériennes. On draine maintenant, et on traite le calcul après guérison.
    - id: drainage
      label:
        en: Arrange an emergency stent or nephrostomy
        fr: Organiser en urgence une sonde JJ ou une néphrostomie
      useful: true
      explanation:
        en: Antibiotics barely enter a blocked kidney. Either method relieves the pressure and provides urine for culture.
        fr: Les antibiotiques pénètrent mal dans un rein obstrué. Les deux techniques lèvent l’hyperpression et permettent de prélever les urines pyéliques.
    - id: ciprofloxacin
      label:
        en: Treat with ciprofloxacin alone
        fr: Traiter par ciprofloxacine seule
      harmful: true
      explanation:
        en: She took it two months ago, so resistance is too likely to gamble on in sepsis.
        fr: 'Elle en a reçu il y a deux mois : le risque de résistance est trop élevé pour un sepsis.'
    - id: haloperidol
      label:
        en: Give haloperidol for the confusion
        fr: Donner de l’halopéridol contre la confusion
      harmful: true
      explanation:
        en: She is drowsy, not agitated. Sedation would lower her pressure and hide any deterioration.
        fr: Elle est somnolente, pas agitée. La sédater ferait baisser sa pression et masquerait une aggravation.
    - id: monitoring
      label:
        en: Monitor hourly urine output and repeat lactate
        fr: Surveiller la diurèse horaire et recontrôler le lactate
      useful: true
      explanation:
        en: With mottling and blood pressure, they show whether she is responding or sliding into shock.
        fr: Avec les marbrures et la pression artérielle, ils montrent si elle répond ou si elle évolue vers le choc.
    - id: ketoprofen
      label:
        en: Infuse ketoprofen for the colic
        fr: Perfuser du kétoprofène contre la colique
      harmful: true
      explanation:
        en: The usual drug for renal colic is contraindicated in sepsis with acute kidney injury.
        fr: Le traitement habituel de la colique néphrétique est contre-indiqué dans un sepsis avec insuffisance rénale aiguë.
    - id: antibiotics
      label:
        en: Give cefotaxime and one dose of amikacin
        fr: Injecter du céfotaxime et une dose d’amikacine
      useful: true
      explanation:
        en: Give them within the hour. Amikacin covers a possible ESBL producer, and one full dose is justified despite her kidney injury. If she were in septic shock, her recent ciprofloxacin would call for a carbapenem instead of cefotaxime.
        fr: À injecter dans l’heure. L’amikacine couvre une éventuelle BLSE, et une dose unique complète se justifie malgré l’insuffisance rénale. En cas de choc septique, la prise récente de ciprofloxacine ferait remplacer le céfotaxime par un carbapénème.
events:
  - id: collapse-on-standing
    time_label:
      en: During the examination
      fr: Pendant l’examen
    title:
      en: She slumps in your arms
      fr: Elle s’affaisse dans vos bras
    prompt:
      en: As soon as she is upright she turns grey and stops answering. She is breathing and has a fast, weak pulse. What do you do?
      fr: À peine debout, elle blêmit et ne répond plus. Elle respire, et son pouls est rapide et filant. Que faites-vous ?
    vital_signs:
      heart_rate: 128
      systolic_pressure: 76
      diastolic_pressure: 42
      respiratory_rate: 28
      oxygen_saturation: 94
      temperature: 39.2
    options:
      - id: beta-blocker
        label:
          en: Slow her heart with an intravenous beta-blocker
          fr: Ralentir le cœur par un bêtabloquant intraveineux
        reply:
          en: Your senior stops you, lays her flat and starts fluids.
          fr: Votre senior vous arrête, l’allonge et débute un remplissage.
        harmful: true
        points: -5
        explanation:
          en: The tachycardia is what maintains her cardiac output.
          fr: C’est la tachycardie qui maintient son débit cardiaque.
      - id: lie-flat-and-fill
        label:
          en: Lay her flat and give 500 mL of crystalloid
          fr: L’allonger et passer 500 mL de cristalloïde
        reply:
          en: She opens her eyes, and her pressure returns to 96/56.
          fr: Elle rouvre les yeux, et sa pression remonte à 96/56.
        useful: true
        explanation:
          en: Dilated, underfilled vessels cannot compensate for standing. Restore venous return first.
          fr: Des vaisseaux dilatés et mal remplis ne compensent pas l’orthostatisme. Il faut d’abord rétablir le retour veineux.
      - id: stroke-alert
        label:
          en: Send her for an emergency brain scan
          fr: L’envoyer en urgence au scanner cérébral
        reply:
          en: The nurse will not move her with that pressure. She comes round lying flat, with fluid running.
          fr: L’infirmière refuse de la déplacer avec une telle pression. Elle revient à elle une fois allongée et perfusée.
        points: -3
        explanation:
          en: A systolic pressure of 76 mmHg explains the collapse, and is treated before any transfer.
          fr: Une systolique à 76 mmHg explique le malaise et se traite avant tout déplacement.
  - id: pressure-keeps-falling
    time_label:
      en: Ninety minutes later
      fr: Une heure et demie plus tard
    title:
      en: Her pressure is falling
      fr: Sa pression chute
    prompt:
      en: The neurological tests have held everything up, and she has had no antibiotic yet. The mottling has reached her thighs. What do you do?
      fr: Les explorations neurologiques ont tout retardé, et elle n’a encore reçu aucun antibiotique. Les marbrures atteignent les cuisses. Que faites-vous ?
    vital_signs:
      heart_rate: 126
      systolic_pressure: 84
      diastolic_pressure: 46
      respiratory_rate: 28
      oxygen_saturation: 94
      temperature: 39.6
    options:
      - id: fluids-and-antibiotics
        label:
          en: Give fluids and intravenous antibiotics now
          fr: Remplir et injecter aussitôt les antibiotiques
        reply:
          en: After a litre and a half her pressure is 102/58 and the mottling recedes. The source still has to be dealt with.
          fr: Après un litre et demi, la pression est à 102/58 et les marbrures régressent. Reste à traiter la porte d’entrée.
        useful: true
        explanation:
          en: In sepsis with hypotension, every hour without antibiotics increases mortality.
          fr: Dans un sepsis avec hypotension, chaque heure sans antibiotique augmente la mortalité.
      - id: antipyretic
        label:
          en: Give paracetamol and recheck in an hour
          fr: Donner du paracétamol et réévaluer dans une heure
        reply:
          en: Her temperature falls, and so does her pressure. The nurse calls the intensivist.
          fr: La température baisse, la pression aussi. L’infirmière appelle le réanimateur.
        harmful: true
        points: -4
        explanation:
          en: The danger is hypoperfusion, not the fever.
          fr: Le danger vient de l’hypoperfusion et non de la fièvre.
      - id: await-cultures
        label:
          en: Give fluids and await the cultures before treating
          fr: Remplir et attendre les cultures pour choisir l’antibiotique
        reply:
          en: Her pressure rises briefly, then falls again. The intensivist starts antibiotics.
          fr: La pression remonte brièvement, puis rechute. Le réanimateur débute les antibiotiques.
        harmful: true
        points: -5
        explanation:
          en: Cultures take a day or more. Treat empirically and adjust afterwards.
          fr: Les cultures demandent un jour ou plus. On traite de façon probabiliste, puis on adapte.
  - id: shock-in-the-night
    time_label:
      en: Six hours later
      fr: Six heures plus tard
    title:
      en: She is in shock
      fr: Elle est en état de choc
    prompt:
      en: The infection is not under control. Despite 2 L of crystalloid and broad-spectrum antibiotics given on the spot, she is mottled and anuric, with a lactate of 6.2 mmol/L. Her right kidney is still dilated. What do you do?
      fr: L’infection n’est pas contrôlée. Malgré 2 L de cristalloïde et une antibiothérapie à large spectre administrés en urgence, elle est marbrée et anurique, avec un lactate à 6,2 mmol/L. Le rein droit est toujours dilaté. Que faites-vous ?
    vital_signs:
      heart_rate: 134
      systolic_pressure: 74
      diastolic_pressure: 40
      respiratory_rate: 32
      oxygen_saturation: 92
      temperature: 39.8
    options:
      - id: more-fluid
        label:
          en: Give another 3 L of fluid and reassess
          fr: Passer 3 L de plus et réévaluer
        reply:
          en: She develops pulmonary oedema and is intubated on the way to theatre.
          fr: Elle fait un œdème pulmonaire et doit être intubée avant le bloc.
        harmful: true
        points: -4
        explanation:
          en: Shock that persists after 30 mL/kg needs a vasopressor. More fluid floods an anuric patient.
          fr: Un choc qui persiste après 30 mL/kg demande un vasopresseur. Remplir davantage surcharge une patiente anurique.
      - id: noradrenaline-and-drainage
        label:
          en: Start noradrenaline and drain the kidney now
          fr: Débuter la noradrénaline et drainer le rein aussitôt
        reply:
          en: Pus runs from the stent. She comes off noradrenaline two days later and slowly recovers.
          fr: Du pus s’écoule par la sonde. Elle est sevrée de noradrénaline deux jours plus tard et récupère lentement.
        useful: true
        explanation:
          en: The vasopressor buys time, but only source control reverses the shock.
          fr: Le vasopresseur fait gagner du temps, mais seul le contrôle de la source fait régresser le choc.
      - id: stabilise-first
        label:
          en: Start noradrenaline and drain once she is stable
          fr: Débuter la noradrénaline et drainer une fois stabilisée
        reply:
          en: The dose climbs all night. She is drained at dawn and needs a week of dialysis.
          fr: Les doses augmentent toute la nuit. Drainée à l’aube, elle aura besoin d’une semaine de dialyse.
        harmful: true
        points: -4
        explanation:
          en: She will not become stable while the kidney stays blocked.
          fr: Elle ne se stabilisera pas tant que le rein restera obstrué.
cost_budget: 12
