specialty: neurology
difficulty: 1
title:
  en: Headache at the office
  fr: Mal de tête au bureau
summary:
  en: A young woman had trouble seeing her screen this morning, then developed a bad headache. A worried colleague has brought her in.
  fr: Une jeune femme a eu du mal à voir son écran ce matin, puis un fort mal de tête est apparu. Une collègue inquiète l’accompagne.
patient_summary:
  en: Woman, 26
  fr: Femme, 26 ans
setting:
  en: Emergency department
  fr: Urgences
age_group: adult
vital_signs:
  heart_rate: 78
  systolic_pressure: 118
  diastolic_pressure: 72
  respiratory_rate: 14
  oxygen_saturation: 99
  temperature: 36.8
expert_summary:
  en: 'A 26-year-old woman has a gradual, one-sided throbbing headache with nausea and intolerance of light and noise, after visual then sensory symptoms that spread slowly and cleared. She has had identical attacks for seven years and her examination is normal: this is migraine with typical aura, and it needs no imaging. The slow march of positive symptoms separates it from a TIA, and the hour-long build-up from a haemorrhage. Treat with an NSAID and a triptan, never an opioid. Her real danger is aura combined with oestrogen and tobacco, so change her contraception today.'
  fr: 'Une femme de 26 ans présente une hémicrânie pulsatile progressive, avec nausées, photophobie et phonophobie, précédée de troubles visuels puis sensitifs lentement extensifs et régressifs. Les crises sont identiques depuis sept ans et l’examen est normal : c’est une migraine avec aura typique, qui ne demande aucune imagerie. La progression lente de symptômes positifs plaide contre un AIT, et une céphalée installée en une heure contre une hémorragie méningée. On traite par AINS et triptan, jamais par opioïde. Le vrai danger est l’association aura, œstrogènes et tabac : la contraception doit être changée dès aujourd’hui.'
related_sheets:
  - migraine
  - ischaemic-stroke
  - subarachnoid-haemorrhage
similar_cases:
  - a-headache-like-no-other
history:
  prompt:
    en: My sight went funny at work and now my head is killing me. My colleague was afraid it might be a stroke.
    fr: Ma vue s’est brouillée au travail et maintenant j’ai un mal de tête terrible. Ma collègue a eu peur que ce soit un AVC.
  default_topics:
    - greeting
    - additional_concerns
    - trauma
    - prior_workup
    - fever
    - chills
    - sweats
    - weight_change
    - thirst_fluid_intake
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
    - dizziness
    - speech_difficulty
    - seizures
    - confusion_memory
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
  options:
    - id: patient-name
      topic: patient_name
      reply:
        en: I’m Léa Marchand.
        fr: Je m’appelle Léa Marchand.
    - id: patient-age
      topic: patient_age
      reply:
        en: I’m 26.
        fr: J’ai 26 ans.
    - id: general-wellbeing
      topic: general_wellbeing
      reply:
        en: Pretty rough. I just want to lie down in the dark.
        fr: Pas terrible. J’ai juste envie de m’allonger dans le noir.
    - id: chief-complaint
      topic: chief_complaint
      reply:
        en: I couldn’t see my screen properly for a while this morning. That cleared up, but then this headache came on and I feel sick.
        fr: Ce matin, pendant un moment, je ne voyais plus bien mon écran. C’est passé, mais ensuite le mal de tête est arrivé et j’ai mal au cœur.
    - id: patient-perspective
      topic: patient_perspective
      reply:
        en: I thought I was just overtired, but my colleague scared me with her talk of strokes. Do I need a scan?
        fr: Je pensais que c’était la fatigue, mais ma collègue m’a fait peur avec son histoire d’AVC. Il faut que je passe un scanner ?
    - id: symptom-onset
      topic: symptom_onset
      reply:
        en: The trouble with my eyes began at about ten, and the headache half an hour later. That’s three hours of it now.
        fr: Les yeux, ça a commencé vers dix heures, et le mal de tête une demi-heure après. Ça fait trois heures que j’ai mal.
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
        en: It crept up on me. It was only a dull ache at first and took a good hour to get this bad.
        fr: C’est venu petit à petit. Au début c’était juste une gêne, et ça a mis une bonne heure à devenir aussi fort.
      key: true
      explanation:
        en: Pain that builds over an hour is not a thunderclap headache. Had it peaked within a minute, she would have needed an immediate CT, whatever her past attacks.
        fr: Une douleur qui monte en une heure n’est pas un coup de tonnerre. Maximale en moins d’une minute, elle aurait imposé un scanner immédiat, quels que soient ses antécédents.
    - id: onset-context
      topic: onset_context
      reply:
        en: I was just sitting at my computer. I’d been up late finishing a project and had skipped breakfast.
        fr: J’étais simplement assise devant mon ordinateur. J’avais veillé pour finir un dossier et sauté le petit déjeuner.
    - id: symptom-course
      topic: symptom_course
      reply:
        en: My sight is completely back to normal. The headache has stayed about the same for the last two hours.
        fr: Ma vue est redevenue tout à fait normale. Le mal de tête, lui, ne bouge plus depuis deux heures.
    - id: symptom-pattern
      topic: symptom_pattern
      reply:
        en: It hasn’t let up since this morning. When I get one it lasts most of the day, and then I’m fine for months.
        fr: Ça ne me lâche pas depuis ce matin. Quand ça me prend, j’en ai pour la journée, puis plus rien pendant des mois.
    - id: previous-episodes
      topic: previous_episodes
      keywords:
        en:
          - usual headache
          - different from usual
          - suffer-from|ever|history|often migraine|headache -take|family
        fr:
          - céphalée|douleur inhabituelle
          - maux de tête habituels
          - migraineuse
          - souvent|déjà migraine|mal-à-la-tête|maux-de-tête -pris|prenez|famille
      reply:
        en: I’ve had the very same thing two or three times a year since I was 19, sometimes on the left, sometimes on the right. I sleep it off. I’ve never told a doctor.
        fr: J’ai exactement la même chose deux ou trois fois par an depuis mes 19 ans, tantôt à gauche, tantôt à droite. Je dors et ça passe. Je n’en ai jamais parlé à un médecin.
      key: true
      explanation:
        en: Seven years of identical attacks that change sides, with full recovery in between, point to a primary headache and make imaging unnecessary.
        fr: Sept ans de crises identiques, à bascule, avec des intervalles libres, signent une céphalée primaire et rendent l’imagerie inutile.
    - id: pain-presence
      topic: pain_presence
      reply:
        en: Only my head hurts.
        fr: Je n’ai mal qu’à la tête.
    - id: headache
      topic: headache
      reply:
        en: My head is pounding, all on the left side.
        fr: J’ai la tête qui cogne, tout du côté gauche.
    - id: pain-location
      topic: pain_location
      reply:
        en: On the left, in my temple and behind my eye.
        fr: À gauche, dans la tempe et derrière l’œil.
    - id: pain-character
      topic: pain_character
      keywords:
        en:
          - throbbing
          - pulsating
          - pounding
        fr:
          - pulsatile
          - ça tape
          - ça cogne
      reply:
        en: It throbs, as if my heart were beating in my left temple.
        fr: Ça tape, comme si mon cœur battait dans ma tempe gauche.
      key: true
      explanation:
        en: Pulsating, one-sided pain gives her two of the four migraine features. Tension-type headache presses on both sides.
        fr: Une douleur pulsatile et unilatérale réunit déjà deux des quatre caractères de la migraine. La céphalée de tension serre des deux côtés.
    - id: pain-radiation
      topic: pain_radiation
      reply:
        en: It stays on that side of my head. It doesn’t go down into my neck.
        fr: Ça reste de ce côté de la tête. Ça ne descend pas dans le cou.
    - id: pain-severity
      topic: pain_severity
      reply:
        en: About 7 out of 10, much like the other times.
        fr: À peu près 7 sur 10, comme les autres fois.
    - id: aggravating-factors
      topic: aggravating_factors
      reply:
        en: Moving about makes it worse. On the stairs it thumped with every step.
        fr: C’est pire dès que je bouge. Dans l’escalier, ça cognait à chaque marche.
    - id: relieving-factors
      topic: relieving_factors
      reply:
        en: Keeping still in the dark with my eyes shut helps a bit.
        fr: Rester immobile dans le noir, les yeux fermés, ça me soulage un peu.
    - id: treatment-tried
      topic: treatment_tried
      reply:
        en: I took a gram of paracetamol two hours ago. It hasn’t done much.
        fr: J’ai pris un gramme de paracétamol il y a deux heures. Ça n’a pas fait grand-chose.
    - id: associated-symptoms
      topic: associated_symptoms
      reply:
        en: I feel sick, and before the headache there was that odd business with my sight and my hand.
        fr: J’ai mal au cœur, et avant le mal de tête il y a eu ces choses bizarres avec ma vue et ma main.
    - id: functional-impact
      topic: functional_impact
      reply:
        en: I had to stop working. I can’t even look at my phone.
        fr: J’ai dû arrêter de travailler. Je ne peux même pas regarder mon téléphone.
    - id: eye-symptoms
      topic: eye_symptoms
      keywords:
        en:
          - aura
          - zigzag
          - flashing lights
          - blind spot
        fr:
          - aura
          - zigzag
          - scintillements
          - scotome
          - points lumineux
      reply:
        en: A shimmering spot grew into a zigzag that slowly spread to the right. I could still see it with my eyes shut. After twenty minutes it had completely gone.
        fr: Une tache brillante s’est transformée en zigzag qui s’est étendu lentement vers la droite. Je le voyais même les yeux fermés. Au bout de vingt minutes, tout avait disparu.
      key: true
      explanation:
        en: A shimmering figure that spreads and clears in twenty minutes is a typical aura. Ischaemia usually takes vision away, all at once.
        fr: Un scotome scintillant qui s’étend puis disparaît en vingt minutes est une aura typique. L’ischémie, elle, ampute la vision d’un seul coup.
    - id: numbness-tingling
      topic: numbness_tingling
      reply:
        en: As the zigzag faded, pins and needles crept from my right fingers up to my lips over about ten minutes, then went. It often does that.
        fr: Quand le zigzag s’est estompé, des fourmis sont montées des doigts de la main droite jusqu’aux lèvres, en dix minutes environ, puis c’est parti. Ça me le fait souvent.
    - id: limb-weakness
      topic: limb_weakness
      reply:
        en: I never lost any strength. I could hold my cup, and my colleague says my face looked normal.
        fr: Je n’ai jamais perdu de force. Je tenais ma tasse, et ma collègue dit que mon visage était normal.
      key: true
      explanation:
        en: A typical aura never includes weakness. A motor deficit would have sent her down the stroke pathway.
        fr: Une aura typique ne comporte jamais de déficit moteur. Sa présence aurait fait déclencher l’alerte AVC.
    - id: photophobia
      topic: photophobia
      reply:
        en: Light really hurts, and so does noise. Could you turn that lamp off?
        fr: La lumière me fait mal, et le bruit aussi. Vous pourriez éteindre cette lampe ?
      key: true
      explanation:
        en: Intolerance of both light and noise is a migraine criterion. Without fever or a stiff neck, it does not suggest meningitis.
        fr: L’association photophobie et phonophobie est un critère de migraine. Sans fièvre ni raideur de nuque, elle n’oriente pas vers une méningite.
    - id: nausea-vomiting
      topic: nausea_vomiting
      reply:
        en: I feel very queasy, but I haven’t been sick.
        fr: J’ai très mal au cœur, mais je n’ai pas vomi.
    - id: neck-symptoms
      topic: neck_symptoms
      reply:
        en: My neck is fine. It isn’t stiff or sore.
        fr: Mon cou va bien. Il n’est ni raide ni douloureux.
    - id: appetite
      topic: appetite
      reply:
        en: I couldn’t face food right now. I was eating normally until yesterday.
        fr: Là, je ne pourrais rien avaler. Jusqu’à hier, je mangeais normalement.
    - id: fatigue
      topic: fatigue
      reply:
        en: I’m worn out. It’s been a long week.
        fr: Je suis épuisée. La semaine a été longue.
    - id: sleep
      topic: sleep
      reply:
        en: I only got four hours last night. Usually I sleep well, and headaches never wake me.
        fr: Je n’ai dormi que quatre heures cette nuit. D’habitude je dors bien, et les maux de tête ne me réveillent jamais.
    - id: anxiety-stress
      topic: anxiety_stress
      reply:
        en: Work has been stressful. We have a big deadline this week.
        fr: C’est tendu au travail. On a un gros projet à rendre cette semaine.
    - id: recent-meals
      topic: recent_meals
      reply:
        en: Pasta last night, and only a coffee this morning.
        fr: Des pâtes hier soir, et juste un café ce matin.
    - id: diet
      topic: diet
      reply:
        en: I eat a bit of everything, but I skip meals when I’m busy. Two or three coffees a day.
        fr: Je mange de tout, mais je saute des repas quand je suis débordée. Deux ou trois cafés par jour.
    - id: weight-height
      topic: weight_height
      reply:
        en: I’m 1.67 m and weigh 59 kg.
        fr: Je mesure 1,67 m pour 59 kg.
    - id: medications
      topic: medications
      reply:
        en: Nothing apart from my contraception. I take paracetamol one day a month at most.
        fr: Rien à part ma contraception. Du paracétamol, j’en prends un jour par mois tout au plus.
    - id: medication-adherence
      topic: medication_adherence
      reply:
        en: I did forget my pill twice last month.
        fr: J’ai oublié ma pilule deux fois le mois dernier.
    - id: contraception
      topic: contraception
      keywords:
        en:
          - oestrogen
          - combined pill
        fr:
          - œstroprogestatif
          - œstrogènes
      reply:
        en: I’ve been on the pill for two years, the one with ethinylestradiol and levonorgestrel. I forgot it twice last month.
        fr: Je prends la pilule depuis deux ans, celle avec de l’éthinylestradiol et du lévonorgestrel. Je l’ai oubliée deux fois le mois dernier.
      key: true
      explanation:
        en: Oestrogen multiplies the stroke risk that comes with aura, so her pill is contraindicated. The missed tablets also call for a pregnancy test.
        fr: 'Les œstrogènes multiplient le risque d’infarctus cérébral lié à l’aura : sa pilule est contre-indiquée. Les oublis justifient aussi un test de grossesse.'
    - id: last-menstrual-period
      topic: last_menstrual_period
      reply:
        en: About three weeks ago, a bit lighter than usual.
        fr: Il y a trois semaines environ, un peu moins abondantes que d’habitude.
    - id: menstrual-history
      topic: menstrual_history
      reply:
        en: They’re regular on the pill. The headaches don’t seem to follow them.
        fr: Elles sont régulières avec la pilule. Les maux de tête n’ont pas l’air d’y être liés.
    - id: pregnancy-status
      topic: pregnancy_status
      reply:
        en: I don’t think I’m pregnant, but I missed a couple of pills and haven’t done a test.
        fr: Je ne pense pas être enceinte, mais j’ai oublié deux comprimés et je n’ai pas fait de test.
    - id: obstetric-history
      topic: obstetric_history
      reply:
        en: I’ve never been pregnant.
        fr: Je n’ai jamais été enceinte.
    - id: sexual-history
      topic: sexual_history
      reply:
        en: I’ve had the same partner for three years. We don’t use condoms, and I’ve never had an infection.
        fr: J’ai le même partenaire depuis trois ans. On n’utilise pas de préservatif, et je n’ai jamais eu d’infection.
    - id: smoking
      topic: smoking
      reply:
        en: I’ve smoked about ten a day since I was 18.
        fr: Je fume une dizaine de cigarettes par jour depuis mes 18 ans.
      key: true
      explanation:
        en: Aura, oestrogen and tobacco compound one another’s risk of ischaemic stroke. Two of the three can be removed.
        fr: Aura, œstrogènes et tabac se potentialisent dans le risque d’infarctus cérébral. Deux de ces trois facteurs peuvent être supprimés.
    - id: alcohol
      topic: alcohol
      reply:
        en: Two or three glasses of wine at the weekend. None last night.
        fr: Deux ou trois verres de vin le week-end. Rien hier soir.
    - id: family-history
      topic: family_history
      reply:
        en: Mum used to shut herself in the dark with sick headaches. Nobody has had a stroke, a clot or an aneurysm.
        fr: Ma mère s’enfermait dans le noir quand elle avait ses maux de tête. Personne n’a eu d’AVC, de phlébite ni d’anévrisme.
    - id: sick-contacts
      topic: sick_contacts
      reply:
        en: Everyone else at the office and at home is fine.
        fr: Tout le monde va bien, au bureau comme à la maison.
    - id: environmental-exposure
      topic: environmental_exposure
      keywords:
        en:
          - heating
          - boiler
          - carbon monoxide
        fr:
          - chauffage
          - chaudière
          - monoxyde
      reply:
        en: Nothing I can think of. The heating is electric, at home and at work.
        fr: Je ne vois rien de particulier. Le chauffage est électrique, chez moi comme au travail.
    - id: occupation
      topic: occupation
      reply:
        en: I’m a graphic designer, at a screen all day.
        fr: Je suis graphiste, devant un écran toute la journée.
    - id: living-situation
      topic: living_situation
      reply:
        en: I share a flat with my boyfriend. He can pick me up and stay with me.
        fr: Je vis en appartement avec mon copain. Il peut venir me chercher et rester avec moi.
    - id: family-status
      topic: family_status
      reply:
        en: I have a boyfriend, and no children.
        fr: Je suis en couple, sans enfant.
    - id: physical-activity
      topic: physical_activity
      reply:
        en: I swim once a week when I have time.
        fr: Je vais à la piscine une fois par semaine, quand j’ai le temps.
exam:
  options:
    - id: limb-neurology
      label:
        en: Power, sensation, reflexes and gait
        fr: Motricité, sensibilité, réflexes et marche
      reply:
        en: |-
          No drift or sensory loss
          Symmetrical reflexes, flexor plantars
          Normal coordination and gait
        fr: |-
          Pas de déficit moteur ni sensitif
          Réflexes symétriques, cutanés plantaires en flexion
          Coordination et marche normales
      useful: true
      explanation:
        en: An aura must resolve completely. Any remaining sign in her right arm would have required urgent MRI.
        fr: Une aura doit régresser totalement. Le moindre signe persistant au bras droit aurait imposé une IRM en urgence.
    - id: abdomen
      label:
        en: Abdominal palpation
        fr: Palpation abdominale
      reply:
        en: Soft, non-tender abdomen
        fr: Abdomen souple et indolore
      explanation:
        en: Her nausea came with the headache, and she has no abdominal pain to explain.
        fr: Les nausées accompagnent la céphalée, sans aucune douleur abdominale à expliquer.
    - id: consciousness
      label:
        en: Consciousness, orientation and speech
        fr: Vigilance, orientation et langage
      reply:
        en: |-
          Glasgow Coma Scale 15
          Fully orientated, fluent speech
        fr: |-
          Score de Glasgow à 15
          Bien orientée, langage fluide
      useful: true
      explanation:
        en: Drowsiness or a persisting aphasia would have ruled out a simple attack. She is in pain but entirely lucid.
        fr: Une somnolence ou une aphasie persistante auraient exclu une simple crise. Elle est algique mais parfaitement lucide.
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
        en: Headache with photophobia and nausea could be meningeal. A supple neck, without fever, argues against it.
        fr: Céphalée, photophobie et nausées pourraient être méningées. Une nuque souple, sans fièvre, plaide contre.
    - id: cardiovascular
      label:
        en: Heart and carotid auscultation
        fr: Auscultation cardiaque et carotidienne
      reply:
        en: |-
          Regular rhythm, no murmur
          No carotid bruit or tenderness
        fr: |-
          Rythme régulier, pas de souffle
          Carotides indolores, sans souffle
      useful: true
      explanation:
        en: Transient focal symptoms justify a quick search for an arrhythmia or an arterial source.
        fr: Des symptômes focaux transitoires justifient de chercher rapidement une arythmie ou une cause artérielle.
    - id: thyroid
      label:
        en: Thyroid palpation
        fr: Palpation thyroïdienne
      reply:
        en: No goitre or nodule
        fr: Ni goitre ni nodule
      explanation:
        en: Nothing in her weight, pulse or history suggests thyroid disease.
        fr: Ni son poids, ni son pouls, ni l’interrogatoire n’évoquent une dysthyroïdie.
    - id: dix-hallpike
      label:
        en: Dix-Hallpike manoeuvre
        fr: Manœuvre de Dix-Hallpike
      reply:
        en: |-
          No vertigo or nystagmus
          The movement worsens her nausea
        fr: |-
          Ni vertige ni nystagmus
          La manœuvre majore les nausées
      explanation:
        en: It tests for positional vertigo, which she does not have.
        fr: Elle explore un vertige positionnel, dont la patiente ne se plaint pas.
    - id: otoscopy
      label:
        en: Otoscopy
        fr: Otoscopie
      reply:
        en: Normal eardrums
        fr: Tympans normaux
      explanation:
        en: Without earache, fever or hearing loss, the ears cannot account for this attack.
        fr: Sans otalgie, fièvre ni hypoacousie, l’oreille ne peut pas expliquer cette crise.
    - id: cranial-nerves
      label:
        en: Pupils, visual fields and cranial nerves
        fr: Pupilles, champ visuel et nerfs crâniens
      reply:
        en: |-
          White eyes, equal reactive pupils, no ptosis
          Full visual fields and eye movements
          Symmetrical face
        fr: |-
          Yeux blancs, pupilles symétriques et réactives, pas de ptosis
          Champ visuel et oculomotricité normaux
          Visage symétrique
      useful: true
      explanation:
        en: After visual symptoms and pain behind one eye, look for a hemianopia, Horner’s syndrome and a third nerve palsy.
        fr: Après des troubles visuels et une douleur rétro-orbitaire, on cherche une hémianopsie, un signe de Claude Bernard-Horner et une paralysie du III.
    - id: temporal-arteries
      label:
        en: Temporal artery palpation
        fr: Palpation des artères temporales
      reply:
        en: Soft, pulsatile, non-tender arteries
        fr: Artères souples, battantes et indolores
      explanation:
        en: Her pain is temporal, but giant cell arteritis is a disease of people over 50.
        fr: La douleur est temporale, mais l’artérite à cellules géantes survient après 50 ans.
    - id: fundoscopy
      label:
        en: Fundoscopy
        fr: Fond d’œil
      reply:
        en: |-
          Sharp optic discs, venous pulsation present
          No haemorrhage
        fr: |-
          Papilles à bords nets, pouls veineux présent
          Pas d’hémorragie
      useful: true
      explanation:
        en: In a young woman on oestrogen, papilloedema would have pointed to venous thrombosis or intracranial hypertension.
        fr: Chez une jeune femme sous œstrogènes, un œdème papillaire aurait orienté vers une thrombose veineuse ou une hypertension intracrânienne.
investigation:
  prompt:
    en: Her capillary glucose at triage was normal, at 4.9 mmol/L. What else do you need before you treat her?
    fr: La glycémie capillaire faite à l’accueil est normale, à 4,9 mmol/L. Que vous faut-il d’autre avant de la traiter ?
  options:
    - id: d-dimer
      label:
        en: D-dimer
        fr: D-dimères
      reply:
        en: 'D-dimer: 310 µg/L (normal < 500)'
        fr: 'D-dimères : 310 µg/L (normale < 500)'
      cost: 1
      explanation:
        en: Tempting because of the pill, but a normal value cannot exclude cerebral venous thrombosis. Real suspicion calls for venous imaging.
        fr: Tentants à cause de la pilule, mais un taux normal n’élimine pas une thrombose veineuse cérébrale. Une vraie suspicion impose une imagerie veineuse.
    - id: pregnancy-test
      label:
        en: Urine pregnancy test
        fr: Test de grossesse urinaire
      reply:
        en: 'Urine hCG: negative'
        fr: 'hCG urinaires : négatives'
      useful: true
      cost: 1
      explanation:
        en: She missed two pills and her last bleed was light. Pregnancy would change both the causes to consider and the choice of painkiller.
        fr: Elle a oublié deux comprimés et ses dernières règles étaient peu abondantes. Une grossesse modifierait les hypothèses et le choix de l’antalgique.
    - id: blood-count
      label:
        en: Full blood count
        fr: Hémogramme
      reply:
        en: |-
          Haemoglobin: 13.4 g/dL (normal 12–16)
          White cells: 6.8 × 10⁹/L (normal 4–10)
          Platelets: 254 × 10⁹/L (normal 150–400)
        fr: |-
          Hémoglobine : 13,4 g/dL (normale 12–16)
          Leucocytes : 6,8 G/L (normale 4–10)
          Plaquettes : 254 G/L (normale 150–400)
      cost: 1
      explanation:
        en: Nothing suggests anaemia or infection, and no blood test confirms a primary headache.
        fr: Rien n’évoque une anémie ou une infection, et aucun dosage ne confirme une céphalée primaire.
    - id: head-ct
      label:
        en: Unenhanced head CT
        fr: Scanner cérébral sans injection
      reply:
        en: No haemorrhage, mass or hydrocephalus
        fr: Pas d’hémorragie, de masse ni d’hydrocéphalie
      cost: 3
      explanation:
        en: A familiar, gradual headache with a normal examination needs no scan. It only exposes her to radiation and incidental findings.
        fr: Une céphalée habituelle et progressive, avec un examen normal, ne justifie pas de scanner. Il l’expose seulement aux rayons et aux découvertes fortuites.
    - id: thrombophilia
      label:
        en: Inherited thrombophilia screen
        fr: Bilan de thrombophilie constitutionnelle
      reply:
        en: Samples sent; results in ten days
        fr: Prélèvements envoyés, résultats dans dix jours
      cost: 3
      explanation:
        en: Neither she nor her family has had a clot, and her oestrogen has to stop whatever the result.
        fr: Ni elle ni sa famille n’ont fait de thrombose, et les œstrogènes sont à arrêter quel que soit le résultat.
    - id: carotid-ultrasound
      label:
        en: Carotid Doppler ultrasound
        fr: Écho-Doppler des troncs supra-aortiques
      reply:
        en: Normal carotid and vertebral flow
        fr: Flux carotidiens et vertébraux normaux
      cost: 2
      explanation:
        en: Her symptoms were positive and spread slowly, which is not how carotid disease presents.
        fr: 'Ses symptômes étaient positifs et lentement extensifs : ce n’est pas ainsi que se révèle une atteinte carotidienne.'
    - id: eeg
      label:
        en: Electroencephalogram
        fr: Électroencéphalogramme
      reply:
        en: Normal background, no epileptiform activity
        fr: Tracé de fond normal, sans anomalie épileptique
      cost: 3
      explanation:
        en: Occipital seizures last seconds to a few minutes. Symptoms that spread over twenty minutes need no EEG.
        fr: Une crise occipitale dure de quelques secondes à quelques minutes. Des symptômes qui progressent en vingt minutes ne justifient pas d’EEG.
    - id: inflammatory-markers
      label:
        en: CRP and ESR
        fr: CRP et VS
      reply:
        en: |-
          CRP: 2 mg/L (normal < 5)
          ESR: 8 mm/h (normal < 20)
        fr: |-
          CRP : 2 mg/L (normale < 5)
          VS : 8 mm/h (normale < 20)
      cost: 1
      explanation:
        en: They matter in a febrile headache or a new one after 50. She is 26 and afebrile.
        fr: Elles comptent devant une céphalée fébrile ou récente après 50 ans. Elle a 26 ans et pas de fièvre.
    - id: ct-angiography
      label:
        en: CT angiography of head and neck
        fr: Angioscanner cérébral et cervical
      reply:
        en: |-
          No aneurysm or dissection
          Patent venous sinuses
        fr: |-
          Ni anévrisme ni dissection
          Sinus veineux perméables
      cost: 4
      explanation:
        en: Without a sudden onset, neck pain or a lasting deficit, it exposes her to contrast for no benefit.
        fr: Sans début brutal, cervicalgie ni déficit persistant, il l’expose au produit de contraste sans bénéfice.
      event: reaction-in-the-scanner
      priority: 2
    - id: sinus-ct
      label:
        en: Sinus CT
        fr: Scanner des sinus
      reply:
        en: Clear sinuses
        fr: Sinus normalement aérés
      cost: 3
      explanation:
        en: Pain behind the eye is often blamed on the sinuses, but she has no nasal discharge, blockage or fever.
        fr: Une douleur rétro-orbitaire est souvent attribuée aux sinus, mais elle n’a ni rhinorrhée, ni obstruction nasale, ni fièvre.
    - id: brain-mri
      label:
        en: Brain MRI
        fr: IRM cérébrale
      reply:
        en: |-
          No restricted diffusion
          Normal brain and venous sinuses
        fr: |-
          Pas d’anomalie en diffusion
          Parenchyme et sinus veineux normaux
      cost: 5
      explanation:
        en: 'MRI is for a first aura or an atypical one: sudden, motor, longer than an hour or always on the same side. Hers is none of these.'
        fr: 'L’IRM se justifie devant une première aura ou une aura atypique : brutale, motrice, de plus d’une heure ou toujours du même côté. Ce n’est pas son cas.'
    - id: lumbar-puncture
      label:
        en: Lumbar puncture
        fr: Ponction lombaire
      reply:
        en: |-
          Clear fluid, opening pressure 15 cmH₂O (normal < 25)
          White cells: 1/mm³ (normal < 5)
          Protein: 0.28 g/L (normal < 0.45)
        fr: |-
          Liquide clair, pression d’ouverture 15 cmH₂O (normale < 25)
          Leucocytes : 1/mm³ (normale < 5)
          Protéinorachie : 0,28 g/L (normale < 0,45)
      harmful: true
      cost: 5
      explanation:
        en: She has no fever, meningism or thunderclap onset, and young women are the most prone to post-puncture headache.
        fr: Elle n’a ni fièvre, ni syndrome méningé, ni début brutal, et les femmes jeunes sont les plus exposées au syndrome post-ponction lombaire.
      event: faint-after-the-procedure
      priority: 1
diagnosis:
  options:
    - id: angle-closure-glaucoma
      label:
        en: Acute angle-closure glaucoma
        fr: Glaucome aigu par fermeture de l’angle
      plausibility: low
      rationale:
        en: The eye would be red, with a fixed mid-dilated pupil and persistently blurred vision.
        fr: L’œil serait rouge, en semi-mydriase aréactive, avec une baisse de vision persistante.
    - id: brain-tumour
      label:
        en: Brain tumour
        fr: Tumeur cérébrale
      plausibility: low
      rationale:
        en: Seven years of unchanged attacks that switch sides do not fit a growing lesion.
        fr: Sept ans de crises inchangées et à bascule ne cadrent pas avec une lésion expansive.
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
      plausibility: high
      must_not_miss: true
      rationale:
        en: 'Every severe acute headache raises it. The speed of onset settles it here: an hour, not a minute.'
        fr: 'Toute céphalée aiguë intense la fait évoquer. Le mode d’installation tranche ici : une heure, et non une minute.'
      evidence:
        - option: pain-severity
          direction: for
          text:
            en: Severe acute headache
            fr: Céphalée aiguë intense
        - option: onset-mode
          direction: against
          text:
            en: No thunderclap onset
            fr: Pas de coup de tonnerre
        - option: meningeal-signs
          direction: against
          text:
            en: Supple neck
            fr: Nuque souple
    - id: cluster-headache
      label:
        en: Cluster headache
        fr: Algie vasculaire de la face
      plausibility: low
      rationale:
        en: Attacks last 15 to 180 minutes, with a red, watering eye and restlessness. She wants to lie still.
        fr: Les crises durent 15 à 180 minutes, avec œil rouge, larmoiement et agitation. Elle, au contraire, cherche l’immobilité.
    - id: intracranial-hypertension
      label:
        en: Idiopathic intracranial hypertension
        fr: Hypertension intracrânienne idiopathique
      synonyms:
        en:
          - IIH
          - pseudotumor cerebri
        fr:
          - HTIC idiopathique
      plausibility: low
      rationale:
        en: She is slim, free of headache for months at a time, and her discs are normal.
        fr: Elle est mince, sans céphalée pendant des mois, et ses papilles sont normales.
    - id: meningitis
      label:
        en: Meningitis
        fr: Méningite
      plausibility: medium
      rationale:
        en: Photophobia and nausea are shared, but she has no fever and her neck is supple.
        fr: Photophobie et nausées sont communes aux deux, mais elle est apyrétique et sa nuque est souple.
      evidence:
        - option: photophobia
          direction: for
          text:
            en: Photophobia
            fr: Photophobie
        - option: meningeal-signs
          direction: against
          text:
            en: No meningism
            fr: Pas de syndrome méningé
    - id: migraine-without-aura
      label:
        en: Migraine without aura
        fr: Migraine sans aura
      synonyms:
        en:
          - common migraine
        fr:
          - migraine commune
      plausibility: medium
      rationale:
        en: The headache fits, but missing the aura means missing the contraindication to her pill.
        fr: La céphalée concorde, mais méconnaître l’aura, c’est méconnaître la contre-indication de sa pilule.
      evidence:
        - option: pain-character
          direction: for
          text:
            en: Throbbing, one-sided pain
            fr: Hémicrânie pulsatile
        - option: eye-symptoms
          direction: against
          text:
            en: A typical aura came first
            fr: Aura typique inaugurale
    - id: migraine-with-aura
      label:
        en: Migraine with aura
        fr: Migraine avec aura
      synonyms:
        en:
          - classic migraine
        fr:
          - migraine ophtalmique
          - migraine accompagnée
      correct: true
      plausibility: high
      rationale:
        en: Recurrent, reversible visual then sensory symptoms that spread slowly, followed by a one-sided throbbing headache, with a normal examination.
        fr: Des troubles visuels puis sensitifs récurrents, progressifs et réversibles, suivis d’une hémicrânie pulsatile, avec un examen normal.
      evidence:
        - option: eye-symptoms
          direction: for
          text:
            en: Zigzag spreading over twenty minutes
            fr: Zigzag s’étendant en vingt minutes
        - option: previous-episodes
          direction: for
          text:
            en: Identical attacks for seven years
            fr: Crises identiques depuis sept ans
        - option: onset-mode
          direction: for
          text:
            en: Built up over an hour
            fr: Installation en une heure
        - option: pain-character
          direction: for
          text:
            en: One-sided and throbbing
            fr: Hémicrânie pulsatile
        - option: photophobia
          direction: for
          text:
            en: Light and noise intolerance
            fr: Photophobie et phonophobie
        - option: limb-neurology
          direction: for
          text:
            en: Complete recovery
            fr: Récupération complète
    - id: transient-ischaemic-attack
      label:
        en: Transient ischaemic attack
        fr: Accident ischémique transitoire
      synonyms:
        en:
          - TIA
          - mini-stroke
          - stroke
        fr:
          - AIT
          - AVC
      plausibility: high
      must_not_miss: true
      rationale:
        en: It must be considered in a smoker on oestrogen, but ischaemia causes sudden, simultaneous losses of function, not a slow march of positive symptoms.
        fr: À évoquer chez une fumeuse sous œstrogènes, mais l’ischémie donne des déficits brutaux et simultanés, pas une marche lente de symptômes positifs.
      evidence:
        - option: contraception
          direction: for
          text:
            en: Takes oestrogen
            fr: Prise d’œstrogènes
        - option: smoking
          direction: for
          text:
            en: Ten cigarettes a day
            fr: Dix cigarettes par jour
        - option: eye-symptoms
          direction: against
          text:
            en: Positive, spreading symptoms
            fr: Symptômes positifs et extensifs
        - option: numbness-tingling
          direction: against
          text:
            en: One symptom after the other
            fr: Symptômes successifs
    - id: carbon-monoxide-poisoning
      label:
        en: Carbon monoxide poisoning
        fr: Intoxication au monoxyde de carbone
      synonyms:
        en:
          - CO poisoning
        fr:
          - intoxication au CO
      plausibility: low
      rationale:
        en: There is no combustion source, and nobody around her is unwell.
        fr: Il n’y a aucun appareil à combustion, et personne d’autre n’est malade.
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
        en: One-sided pain with symptoms on the other side fits in a young adult, but she has no neck pain or Horner’s syndrome, and the attack is familiar.
        fr: Une hémicrânie avec signes controlatéraux y fait penser chez l’adulte jeune, mais il n’y a ni cervicalgie ni signe de Claude Bernard-Horner, et la crise est habituelle.
      evidence:
        - option: pain-location
          direction: for
          text:
            en: One-sided pain behind the eye
            fr: Douleur rétro-orbitaire unilatérale
        - option: neck-symptoms
          direction: against
          text:
            en: No neck pain
            fr: Pas de cervicalgie
        - option: cranial-nerves
          direction: against
          text:
            en: No Horner’s syndrome
            fr: Pas de Claude Bernard-Horner
    - id: occipital-seizure
      label:
        en: Focal occipital seizure
        fr: Crise épileptique occipitale
      synonyms:
        en:
          - epilepsy
        fr:
          - épilepsie
          - crise focale
      plausibility: medium
      rationale:
        en: It also gives positive visual symptoms and a headache, but typically coloured circles that last under three minutes.
        fr: Elle donne aussi des phénomènes visuels positifs puis une céphalée, mais plutôt des ronds colorés durant moins de trois minutes.
      evidence:
        - option: previous-episodes
          direction: for
          text:
            en: Stereotyped episodes
            fr: Épisodes stéréotypés
        - option: eye-symptoms
          direction: against
          text:
            en: Far too slow a spread
            fr: Progression bien trop lente
    - id: tension-type-headache
      label:
        en: Tension-type headache
        fr: Céphalée de tension
      plausibility: medium
      rationale:
        en: Stress suggests it, but it is bilateral, pressing and mild enough to keep working, without nausea or aura.
        fr: Le stress y fait penser, mais elle est bilatérale, en étau et compatible avec le travail, sans nausées ni aura.
      evidence:
        - option: anxiety-stress
          direction: for
          text:
            en: Stress at work
            fr: Stress professionnel
        - option: aggravating-factors
          direction: against
          text:
            en: Worse on the stairs
            fr: Aggravation dans l’escalier
        - option: nausea-vomiting
          direction: against
          text:
            en: Marked nausea
            fr: Nausées marquées
    - id: retinal-detachment
      label:
        en: Retinal detachment
        fr: Décollement de rétine
      plausibility: low
      rationale:
        en: It is painless and affects one eye, with a shadow that does not clear.
        fr: Il est indolore et monoculaire, avec un voile qui ne régresse pas.
    - id: acute-sinusitis
      label:
        en: Acute sinusitis
        fr: Sinusite aiguë
      plausibility: low
      rationale:
        en: She has no fever or nasal symptoms, and sinusitis does not cause an aura.
        fr: Elle n’a ni fièvre ni signe rhinologique, et une sinusite ne donne pas d’aura.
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
      plausibility: high
      rationale:
        en: The pill raises the question. It causes a new headache that usually worsens over days, whereas she recognises this one.
        fr: La pilule fait poser la question. Elle donne une céphalée inhabituelle, s’aggravant souvent en quelques jours, alors que la patiente reconnaît la sienne.
      evidence:
        - option: contraception
          direction: for
          text:
            en: Combined pill
            fr: Pilule œstroprogestative
        - option: previous-episodes
          direction: against
          text:
            en: Her usual headache
            fr: Céphalée habituelle
        - option: fundoscopy
          direction: against
          text:
            en: No papilloedema
            fr: Pas d’œdème papillaire
management:
  dispositions:
    - disposition: home
      label:
        en: Discharge home
        fr: Retour à domicile
      useful: true
      explanation:
        en: 'Once relieved she can go home with her partner and see her GP: the attack is typical and her examination normal.'
        fr: 'Une fois soulagée, elle peut rentrer avec son compagnon et revoir son médecin traitant : la crise est typique et l’examen normal.'
    - disposition: ward
      label:
        en: Admit to a ward
        fr: Hospitalisation en service de médecine
      explanation:
        en: Admission is for an attack lasting over 72 hours, intractable vomiting or a doubtful diagnosis.
        fr: L’hospitalisation se réserve aux crises de plus de 72 heures, aux vomissements incoercibles ou au doute diagnostique.
    - disposition: icu
      label:
        en: Intensive care or stroke unit
        fr: Réanimation ou unité neurovasculaire
      explanation:
        en: She has no deficit and no vascular event to monitor.
        fr: Elle n’a ni déficit ni accident vasculaire à surveiller.
    - disposition: referral
      label:
        en: Urgent specialist referral
        fr: Transfert pour avis spécialisé urgent
      explanation:
        en: Two or three typical attacks a year are managed in primary care. Refer if the aura changes or treatment fails.
        fr: Deux ou trois crises typiques par an relèvent du médecin traitant. Le neurologue intervient si l’aura change ou si le traitement échoue.
    - disposition: operating_room
      label:
        en: Operating theatre
        fr: Bloc opératoire
      harmful: true
      explanation:
        en: There is no lesion to operate on.
        fr: Il n’y a aucune lésion à opérer.
  options:
    - id: diary-and-advice
      label:
        en: Give a headache diary and return advice
        fr: Remettre un agenda des crises et des consignes
      useful: true
      explanation:
        en: Regular sleep and meals prevent attacks. She must return for a sudden or unusual headache, weakness or an aura lasting over an hour.
        fr: Un sommeil et des repas réguliers préviennent les crises. Elle doit reconsulter en cas de céphalée brutale ou inhabituelle, de déficit moteur ou d’aura de plus d’une heure.
    - id: vaginal-ring
      label:
        en: Replace the pill with a vaginal ring
        fr: Remplacer la pilule par un anneau vaginal
      harmful: true
      explanation:
        en: The ring would solve her missed pills, but it also delivers ethinylestradiol and carries the same arterial risk.
        fr: L’anneau réglerait les oublis, mais il délivre lui aussi de l’éthinylestradiol et expose au même risque artériel.
      event: call-from-the-pharmacy
      priority: 3
    - id: nsaid
      label:
        en: Give an NSAID now
        fr: Administrer un AINS
      useful: true
      explanation:
        en: Paracetamol has failed. With a negative pregnancy test, ibuprofen or ketoprofen is the first-line treatment.
        fr: Le paracétamol a échoué. Le test de grossesse étant négatif, l’ibuprofène ou le kétoprofène est le traitement de première intention.
    - id: oxygen
      label:
        en: Give high-flow oxygen
        fr: Administrer de l’oxygène à haut débit
      explanation:
        en: Oxygen treats cluster headache and carbon monoxide poisoning, and she has neither.
        fr: L’oxygène traite l’algie vasculaire de la face et l’intoxication au monoxyde de carbone ; elle n’a ni l’une ni l’autre.
    - id: daily-aspirin
      label:
        en: Start daily low-dose aspirin
        fr: Débuter de l’aspirine à faible dose au long cours
      explanation:
        en: This was an aura, not a TIA. An antiplatelet would add bleeding risk with no proven benefit.
        fr: C’était une aura et non un AIT. Un antiagrégant ajouterait un risque hémorragique sans bénéfice démontré.
    - id: topiramate
      label:
        en: Start topiramate
        fr: Débuter du topiramate
      harmful: true
      explanation:
        en: Three attacks a year need no prevention, and topiramate is teratogenic in a woman who misses pills.
        fr: Trois crises par an ne justifient pas de traitement de fond, et le topiramate est tératogène chez une femme qui oublie sa pilule.
    - id: change-contraception
      label:
        en: Switch to oestrogen-free contraception
        fr: Passer à une contraception sans œstrogène
      useful: true
      explanation:
        en: Aura contraindicates oestrogen at any age. Offer a progestogen-only method or a copper device today, so that she is not left unprotected.
        fr: L’aura contre-indique les œstrogènes à tout âge. Proposer dès aujourd’hui un progestatif seul ou un DIU au cuivre, pour ne pas la laisser sans contraception.
    - id: tramadol
      label:
        en: Prescribe tramadol
        fr: Prescrire du tramadol
      harmful: true
      explanation:
        en: Opioids work poorly here, would worsen her nausea and lead to medication overuse and dependence.
        fr: Les opioïdes sont peu efficaces ici, majoreraient ses nausées et exposent à l’abus médicamenteux et à la dépendance.
    - id: smoking-cessation
      label:
        en: Offer help with stopping smoking
        fr: Proposer une aide au sevrage tabagique
      useful: true
      explanation:
        en: After the pill, tobacco is her other avoidable risk factor for stroke.
        fr: Après la pilule, le tabac est son autre facteur de risque évitable d’infarctus cérébral.
    - id: triptan
      label:
        en: Prescribe a triptan
        fr: Prescrire un triptan
      useful: true
      explanation:
        en: Her aura is over, the pain is severe and she has no vascular disease. In future she should take it when the headache starts.
        fr: L’aura est terminée, la douleur est sévère et elle n’a pas de maladie vasculaire. À l’avenir, elle le prendra dès le début de la céphalée.
    - id: low-dose-pill
      label:
        en: Switch to a lower-dose combined pill
        fr: Passer à un œstroprogestatif moins dosé
      harmful: true
      explanation:
        en: No dose of contraceptive oestrogen is acceptable with aura, least of all in a smoker.
        fr: Aucune dose d’œstrogène contraceptif n’est acceptable en cas d’aura, encore moins chez une fumeuse.
      event: call-from-the-pharmacy
      priority: 2
    - id: antiemetic
      label:
        en: Give metoclopramide
        fr: Administrer du métoclopramide
      useful: true
      explanation:
        en: It relieves her marked nausea and helps her absorb oral treatment.
        fr: Il soulage ses nausées marquées et facilite l’absorption du traitement oral.
events:
  - id: reaction-in-the-scanner
    time_label:
      en: Minutes after the injection
      fr: Quelques minutes après l’injection
    title:
      en: She cannot catch her breath
      fr: Elle a du mal à respirer
    prompt:
      en: The radiographer calls you. Just after the contrast injection she has come out in hives, is wheezing and feels faint. What do you give first?
      fr: Le manipulateur vous appelle. Juste après l’injection du produit de contraste, elle présente une urticaire, des sibilants et un malaise. Qu’administrez-vous en premier ?
    vital_signs:
      heart_rate: 128
      systolic_pressure: 78
      diastolic_pressure: 44
      respiratory_rate: 28
      oxygen_saturation: 91
      temperature: 36.8
    options:
      - id: corticosteroid
        label:
          en: Methylprednisolone 80 mg intravenously
          fr: Méthylprednisolone 80 mg en intraveineux
        reply:
          en: Nothing changes until a colleague gives adrenaline. She recovers and completes a period of observation.
          fr: Rien ne change avant qu’un collègue injecte de l’adrénaline. Elle récupère, et la surveillance se termine sans récidive.
        harmful: true
        points: -4
        explanation:
          en: Corticosteroids take hours to act, and she has minutes.
          fr: Les corticoïdes agissent en plusieurs heures, alors que tout se joue en minutes.
      - id: adrenaline
        label:
          en: Adrenaline 0.5 mg intramuscularly
          fr: Adrénaline 0,5 mg en intramusculaire
        reply:
          en: With oxygen and fluids, her pressure and breathing recover in minutes. She stays well through the period of observation, and you return to her headache.
          fr: Avec l’oxygène et le remplissage, la pression et la respiration se normalisent en quelques minutes. La surveillance se passe sans récidive, et vous revenez à sa céphalée.
        useful: true
        explanation:
          en: 'Hives with wheeze and hypotension is anaphylaxis: adrenaline comes first. Even a needless test carries real risk.'
          fr: 'Urticaire, bronchospasme et hypotension signent l’anaphylaxie : l’adrénaline d’abord. Même inutile, un examen comporte un vrai risque.'
      - id: antihistamine
        label:
          en: An intravenous antihistamine
          fr: Antihistaminique par voie intraveineuse
        reply:
          en: Her pressure keeps falling until the anaesthetist gives adrenaline. She recovers and completes a period of observation.
          fr: La pression continue de chuter jusqu’à ce que l’anesthésiste injecte de l’adrénaline. Elle récupère, et la surveillance se termine sans récidive.
        harmful: true
        points: -4
        explanation:
          en: An antihistamine eases the rash but treats neither shock nor bronchospasm.
          fr: L’antihistaminique soulage l’urticaire, mais ne traite ni le choc ni le bronchospasme.
  - id: faint-after-the-procedure
    time_label:
      en: Just after the puncture
      fr: Juste après la ponction
    title:
      en: She turns pale
      fr: Elle devient toute pâle
    prompt:
      en: Still sitting on the edge of the trolley, she yawns, sweats and says that everything is going grey. What do you do?
      fr: Encore assise au bord du brancard, elle bâille, transpire et dit voir un voile gris. Que faites-vous ?
    vital_signs:
      heart_rate: 46
      systolic_pressure: 82
      diastolic_pressure: 50
      respiratory_rate: 14
      oxygen_saturation: 99
      temperature: 36.8
    options:
      - id: intravenous-adrenaline
        label:
          en: Inject intravenous adrenaline
          fr: Injecter de l’adrénaline en intraveineux
        reply:
          en: Her pressure surges and she has frightening palpitations before things settle.
          fr: Elle fait une poussée hypertensive avec des palpitations angoissantes, puis tout rentre dans l’ordre.
        harmful: true
        points: -4
        explanation:
          en: A simple faint does not warrant a drug that can cause arrhythmia and severe hypertension.
          fr: Un simple malaise vagal ne justifie pas un produit qui expose aux troubles du rythme et à l’hypertension sévère.
      - id: emergency-scan
        label:
          en: Take her straight to the CT scanner
          fr: L’emmener aussitôt au scanner
        reply:
          en: She faints as she is being moved, and comes round as soon as she is lying down.
          fr: Elle perd connaissance pendant le transfert et se réveille dès qu’elle est allongée.
        points: -2
        explanation:
          en: Brain herniation slows the pulse but raises the pressure. Both are low here, which points to a vagal reaction.
          fr: Un engagement ralentit le pouls mais élève la pression. Ici les deux sont bas, ce qui oriente vers une réaction vagale.
      - id: lie-flat
        label:
          en: Lay her flat and raise her legs
          fr: L’allonger, jambes surélevées
        reply:
          en: Her colour, pulse and pressure return within two minutes.
          fr: Elle se recolore ; le pouls et la pression se normalisent en deux minutes.
        useful: true
        explanation:
          en: Pallor, sweating and bradycardia after a painful procedure are vasovagal. Restoring venous return is enough.
          fr: Pâleur, sueurs et bradycardie après un geste douloureux signent un malaise vagal. Rétablir le retour veineux suffit.
  - id: call-from-the-pharmacy
    time_label:
      en: The next morning
      fr: Le lendemain matin
    title:
      en: The pharmacist sends her back
      fr: La pharmacienne vous la renvoie
    prompt:
      en: Her headache has gone. She mentioned the zigzags at the pharmacy, and the pharmacist will not dispense the contraceptive that you prescribed. What do you do?
      fr: La céphalée a disparu. Elle a parlé de ses zigzags à la pharmacienne, qui refuse de délivrer le contraceptif prescrit. Que faites-vous ?
    vital_signs:
      heart_rate: 72
      systolic_pressure: 116
      diastolic_pressure: 70
      respiratory_rate: 14
      oxygen_saturation: 99
      temperature: 36.7
    options:
      - id: no-contraception
        label:
          en: Cancel it and leave the matter to her GP
          fr: Annuler et s’en remettre au médecin traitant
        reply:
          en: Her next appointment is in five weeks. Until then she has no contraception.
          fr: Son prochain rendez-vous est dans cinq semaines. D’ici là, elle n’a plus de contraception.
        points: -2
        explanation:
          en: Stopping oestrogen is right, but without a replacement she risks an unplanned pregnancy.
          fr: Arrêter les œstrogènes est justifié, mais sans relais elle risque une grossesse non désirée.
      - id: desogestrel
        label:
          en: Prescribe a desogestrel-only pill
          fr: Prescrire une pilule au désogestrel seul
        reply:
          en: She starts it that day and books a visit to discuss an intrauterine device.
          fr: Elle la commence le jour même et prend rendez-vous pour discuter d’un stérilet.
        useful: true
        explanation:
          en: A progestogen alone protects her from pregnancy without adding to her risk of stroke.
          fr: Un progestatif seul assure la contraception sans majorer son risque d’infarctus cérébral.
      - id: patch
        label:
          en: Prescribe a contraceptive patch instead
          fr: Prescrire plutôt un patch contraceptif
        reply:
          en: The pharmacist refuses again and rings your senior.
          fr: La pharmacienne refuse de nouveau et appelle votre senior.
        harmful: true
        points: -4
        explanation:
          en: The patch contains oestrogen too. The contraindication covers every route.
          fr: Le patch contient lui aussi un œstrogène. La contre-indication vaut pour toutes les voies.
cost_budget: 3
