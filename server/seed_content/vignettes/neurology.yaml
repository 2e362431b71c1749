- slug: neurology-dropped-his-fork
  text:
    en: A 74-year-old man with untreated atrial fibrillation drops his fork at lunch. Fifty minutes later his right face and arm are still weak and he cannot find his words. There were no abnormal movements. Glucose is 6.1 mmol/L and an unenhanced CT is normal.
    fr: Un homme de 74 ans, en fibrillation atriale non traitée, lâche sa fourchette à table. Cinquante minutes plus tard, il garde un déficit brachiofacial droit et un manque du mot. Il n’a pas eu de mouvements anormaux. La glycémie est à 6,1 mmol/L et le scanner sans injection est normal.
  choices:
    - en: Hemiplegic migraine
      fr: Migraine hémiplégique
    - en: Intracerebral haemorrhage
      fr: Hématome intracérébral
    - en: Postictal paralysis
      fr: Déficit postcritique
    - en: Ischaemic stroke
      fr: Infarctus cérébral
      correct: true
  must_not_miss: true
  explanation:
    en: A sudden, persisting deficit in the left middle cerebral artery territory is an infarct, and he is within the reperfusion window. A normal early CT excludes intracerebral haemorrhage, not ischaemia.
    fr: Un déficit brutal et persistant du territoire sylvien gauche est un infarctus, ici dans les délais de recanalisation. Un scanner précoce normal élimine l’hématome intracérébral, pas l’ischémie.
  related_sheet: ischaemic-stroke

- slug: neurology-headache-during-sex
  text:
    en: A 44-year-old smoker had an occipital headache that peaked within seconds during intercourse. Eight hours later it persists, she has vomited twice and her neck is stiff. Her temperature is 37.2 °C.
    fr: Une fumeuse de 44 ans a ressenti pendant un rapport sexuel une céphalée occipitale, maximale en quelques secondes. Huit heures plus tard, la douleur persiste, elle a vomi deux fois et sa nuque est raide. La température est à 37,2 °C.
  choices:
    - en: Subarachnoid haemorrhage
      fr: Hémorragie sous-arachnoïdienne
      correct: true
    - en: Bacterial meningitis
      fr: Méningite bactérienne
    - en: Migraine without aura
      fr: Migraine sans aura
    - en: Primary headache of sexual activity
      fr: Céphalée primaire liée à l’activité sexuelle
  must_not_miss: true
  explanation:
    en: A thunderclap headache followed by meningism without fever is a bleed until CT proves otherwise. Primary headache of sexual activity is a diagnosis of exclusion and does not stiffen the neck.
    fr: Un coup de tonnerre suivi d’un syndrome méningé sans fièvre est une hémorragie jusqu’à preuve du contraire. La céphalée primaire liée à l’activité sexuelle est un diagnostic d’élimination et ne raidit pas la nuque.
  related_sheet: subarachnoid-haemorrhage

- slug: neurology-woken-by-eye-pain
  text:
    en: For two weeks a 34-year-old smoker has woken at 2 am with excruciating pain around the right eye. Each attack lasts 45 minutes, during which he paces about, his eye waters and his nostril blocks. Between attacks, his examination and vision are normal.
    fr: Depuis deux semaines, un fumeur de 34 ans est réveillé à 2 heures par une douleur périorbitaire droite atroce. Chaque crise dure 45 minutes, pendant lesquelles il tourne en rond, l’œil larmoyant et la narine bouchée. Entre les crises, l’examen et la vision sont normaux.
  choices:
    - en: Acute angle-closure glaucoma
      fr: Glaucome aigu par fermeture de l’angle
    - en: Trigeminal neuralgia
      fr: Névralgie du trijumeau
    - en: Cluster headache
      fr: Algie vasculaire de la face
      correct: true
    - en: Migraine attack
      fr: Crise de migraine
  explanation:
    en: One-sided orbital attacks of 15 to 180 minutes at a fixed time, with autonomic signs and restlessness, define cluster headache. Trigeminal neuralgia gives shocks that last seconds.
    fr: Des crises orbitaires unilatérales de 15 à 180 minutes, à horaire fixe, avec signes dysautonomiques et agitation, définissent l’algie vasculaire. La névralgie du trijumeau donne des décharges de quelques secondes.

- slug: neurology-spinning-in-bed
  text:
    en: For three days a 62-year-old woman has felt the room spin for 20 seconds whenever she rolls over in bed. Her hearing and gait are normal. Lying back with the head turned right brings on, after a short delay, an upbeating torsional nystagmus that fades.
    fr: Depuis trois jours, une femme de 62 ans voit la pièce tourner pendant 20 secondes quand elle se retourne dans son lit. L’audition et la marche sont normales. La bascule en arrière, tête tournée à droite, déclenche après une brève latence un nystagmus verticorotatoire épuisable.
  choices:
    - en: Vestibular neuritis
      fr: Névrite vestibulaire
    - en: Benign paroxysmal positional vertigo
      fr: Vertige positionnel paroxystique bénin
      correct: true
    - en: Ménière’s disease
      fr: Maladie de Menière
    - en: Cerebellar infarction
      fr: Infarctus cérébelleux
  explanation:
    en: Brief positional attacks with a delayed, transient nystagmus point to the posterior canal, and a repositioning manoeuvre treats them. Vestibular neuritis causes continuous vertigo for days, even at rest.
    fr: Des accès positionnels brefs, avec un nystagmus retardé et transitoire, désignent le canal postérieur ; une manœuvre libératoire les traite. La névrite vestibulaire donne un vertige continu de plusieurs jours, même au repos.

- slug: neurology-weak-legs-after-diarrhoea
  text:
    en: Two weeks after a bout of diarrhoea, a 38-year-old man has tingling feet and weakness that has climbed from his legs to his hands in four days. All tendon reflexes are absent. There is no sensory level or bladder disturbance.
    fr: Deux semaines après une diarrhée, un homme de 38 ans a des paresthésies des pieds et une faiblesse des jambes qui a gagné les mains en quatre jours. Tous les réflexes ostéotendineux sont abolis. Il n’y a ni niveau sensitif ni trouble sphinctérien.
  choices:
    - en: Myasthenia gravis
      fr: Myasthénie auto-immune
    - en: Cervical cord compression
      fr: Compression médullaire cervicale
    - en: Guillain-Barré syndrome
      fr: Syndrome de Guillain-Barré
      correct: true
    - en: Acute transverse myelitis
      fr: Myélite aiguë transverse
  must_not_miss: true
  explanation:
    en: 'Ascending, symmetrical weakness with areflexia after an infection is Guillain-Barré syndrome: admit him and monitor breathing and swallowing. Transverse myelitis would give a sensory level and sphincter problems.'
    fr: 'Un déficit ascendant et symétrique avec aréflexie, après une infection, est un syndrome de Guillain-Barré : il faut hospitaliser et surveiller respiration et déglutition. Une myélite donnerait un niveau sensitif et des troubles sphinctériens.'

- slug: neurology-jaw-pain-when-chewing
  premium: true
  text:
    en: A 77-year-old woman has had a new temporal headache for three weeks. Brushing her hair hurts, and her jaw aches after a minute of chewing. She has lost 3 kg. CRP is 86 mg/L.
    fr: Une femme de 77 ans a des céphalées temporales inhabituelles depuis trois semaines. Se coiffer est douloureux, et sa mâchoire lui fait mal après une minute de mastication. Elle a perdu 3 kg. La CRP est à 86 mg/L.
  choices:
    - en: Temporomandibular joint disorder
      fr: Dysfonction temporomandibulaire
    - en: Giant cell arteritis
      fr: Artérite à cellules géantes
      correct: true
    - en: Tension-type headache
      fr: Céphalée de tension
    - en: Trigeminal neuralgia
      fr: Névralgie du trijumeau
  must_not_miss: true
  explanation:
    en: A new headache after 50 with jaw claudication and inflammation needs corticosteroids today to protect her sight. A temporomandibular disorder explains neither the weight loss nor the CRP.
    fr: Une céphalée récente après 50 ans, avec claudication de la mâchoire et syndrome inflammatoire, impose une corticothérapie le jour même pour protéger la vue. Une dysfonction temporomandibulaire n’explique ni l’amaigrissement ni la CRP.

- slug: neurology-neck-pain-and-small-pupil
  premium: true
  text:
    en: Two days after a judo class, a 39-year-old man has persistent left neck pain and an unfamiliar left-sided headache. His left eyelid droops slightly and the left pupil is smaller than the right. Eye movements are normal.
    fr: Deux jours après un cours de judo, un homme de 39 ans a une cervicalgie gauche continue et une hémicrânie gauche inhabituelle. Il présente un léger ptosis et un myosis gauches. L’oculomotricité est normale.
  choices:
    - en: Cluster headache
      fr: Algie vasculaire de la face
    - en: Posterior communicating artery aneurysm
      fr: Anévrisme de la communicante postérieure
    - en: C6 radiculopathy
      fr: Névralgie cervicobrachiale C6
    - en: Internal carotid artery dissection
      fr: Dissection de la carotide interne
      correct: true
  must_not_miss: true
  explanation:
    en: A painful Horner’s syndrome is a carotid dissection until proved otherwise, and a stroke may follow. A posterior communicating aneurysm compresses the third nerve and dilates the pupil.
    fr: Un signe de Claude Bernard-Horner douloureux est une dissection carotidienne jusqu’à preuve du contraire, avec un risque d’infarctus cérébral. Un anévrisme de la communicante postérieure comprime le III et donne une mydriase.
  related_sheet: ischaemic-stroke

- slug: neurology-slower-since-a-fall
  premium: true
  text:
    en: An 82-year-old man on apixaban, previously independent, has become slow and intermittently confused over ten days, with a dull headache. He fell in his garden five weeks ago. He is afebrile and his left arm drifts.
    fr: Un homme de 82 ans sous apixaban, jusque-là autonome, est ralenti et confus par moments depuis dix jours, avec des céphalées sourdes. Il est tombé dans son jardin il y a cinq semaines. Il est apyrétique et a un discret déficit du bras gauche.
  choices:
    - en: Chronic subdural haematoma
      fr: Hématome sous-dural chronique
      correct: true
    - en: Alzheimer’s disease
      fr: Maladie d’Alzheimer
    - en: Extradural haematoma
      fr: Hématome extradural
    - en: Normal pressure hydrocephalus
      fr: Hydrocéphalie à pression normale
  must_not_miss: true
  explanation:
    en: Fluctuating decline with headache and a focal sign, weeks after a minor fall on an anticoagulant, needs a CT today. An extradural haematoma declares itself within hours of the injury.
    fr: Un déclin fluctuant avec céphalées et signe focal, plusieurs semaines après une chute banale sous anticoagulant, impose un scanner le jour même. L’hématome extradural se révèle dans les heures qui suivent le choc.

- slug: neurology-evening-double-vision
  premium: true
  text:
    en: For two months a 29-year-old teacher has had double vision and a drooping eyelid, sometimes left and sometimes right, towards evening. Her voice turns nasal by the end of a lesson. Pupils, reflexes and sensation are normal.
    fr: Depuis deux mois, une enseignante de 29 ans a en fin de journée une diplopie et un ptosis, tantôt gauche, tantôt droit. Sa voix devient nasonnée à la fin des cours. Les pupilles, les réflexes et la sensibilité sont normaux.
  choices:
    - en: Myasthenia gravis
      fr: Myasthénie auto-immune
      correct: true
    - en: Multiple sclerosis
      fr: Sclérose en plaques
    - en: Miller Fisher syndrome
      fr: Syndrome de Miller Fisher
    - en: Amyotrophic lateral sclerosis
      fr: Sclérose latérale amyotrophique
  explanation:
    en: Purely motor, fatigable weakness of the eye and bulbar muscles that changes sides lies at the neuromuscular junction. A multiple sclerosis relapse gives a sustained deficit over days, and rarely ptosis.
    fr: Un déficit oculobulbaire purement moteur, fatigable et à bascule, siège à la jonction neuromusculaire. Une poussée de sclérose en plaques donne un déficit soutenu sur plusieurs jours, et rarement un ptosis.

- slug: neurology-fever-and-odd-behaviour
  premium: true
  text:
    en: A 56-year-old man has had fever and headache for three days. Since yesterday he has behaved oddly, muddled his words and complained of a smell of burning. He has just had a focal seizure. His neck is supple.
    fr: Un homme de 56 ans a de la fièvre et des céphalées depuis trois jours. Depuis hier, il a un comportement étrange, emploie un mot pour un autre et se plaint d’une odeur de brûlé. Il vient de faire une crise focale. La nuque est souple.
  choices:
    - en: Wernicke’s encephalopathy
      fr: Encéphalopathie de Gayet-Wernicke
    - en: Herpes simplex encephalitis
      fr: Encéphalite herpétique
      correct: true
    - en: Enteroviral meningitis
      fr: Méningite à entérovirus
    - en: Middle cerebral artery infarction
      fr: Infarctus sylvien
  must_not_miss: true
  explanation:
    en: Fever with temporal lobe signs calls for intravenous aciclovir before any confirmation. Enteroviral meningitis spares the brain itself, so language and behaviour stay normal.
    fr: 'Une fièvre associée à des signes temporaux impose l’aciclovir intraveineux avant toute confirmation. Une méningite à entérovirus épargne le parenchyme : le langage et le comportement restent normaux.'

- slug: neurology-back-pain-and-retention
  premium: true
  text:
    en: After lifting a crate, a 45-year-old man has low back pain running down both legs. He has not passed urine for 12 hours and cannot feel the toilet paper. Both ankle jerks are absent and the plantar responses are flexor.
    fr: Après avoir soulevé une caisse, un homme de 45 ans a une lombalgie irradiant dans les deux jambes. Il n’a pas uriné depuis 12 heures et ne sent plus le papier toilette. Les réflexes achilléens sont abolis, sans signe de Babinski.
  choices:
    - en: Thoracic cord compression
      fr: Compression médullaire thoracique
    - en: Simple S1 sciatica
      fr: Lombosciatique S1 commune
    - en: Cauda equina syndrome
      fr: Syndrome de la queue de cheval
      correct: true
    - en: Guillain-Barré syndrome
      fr: Syndrome de Guillain-Barré
  must_not_miss: true
  explanation:
    en: Saddle anaesthesia, retention and lower motor neuron signs require immediate MRI and decompression. Thoracic cord compression would give a sensory level on the trunk and extensor plantar responses.
    fr: Anesthésie en selle, rétention et signes périphériques imposent une IRM et une décompression immédiates. Une compression médullaire thoracique donnerait un niveau sensitif sur le tronc et un signe de Babinski.

- slug: neurology-lopsided-face
  premium: true
  text:
    en: A 33-year-old man’s right face has become weak over 24 hours, after an ache behind the ear. He cannot wrinkle that side of his forehead or close the eye. The ear and mouth look normal, as does the rest of the neurological examination.
    fr: Chez un homme de 33 ans, l’hémiface droite s’est paralysée en 24 heures, après une douleur rétro-auriculaire. Il ne peut ni plisser le front ni fermer l’œil de ce côté. L’oreille, la bouche et le reste de l’examen neurologique sont normaux.
  choices:
    - en: Hemispheric stroke
      fr: AVC hémisphérique
    - en: Ramsay Hunt syndrome
      fr: Zona du ganglion géniculé
    - en: Vestibular schwannoma
      fr: Schwannome vestibulaire
    - en: Bell’s palsy
      fr: Paralysie faciale a frigore
      correct: true
  explanation:
    en: 'An isolated palsy of both the upper and lower face is peripheral: give early corticosteroids and protect the eye. A hemispheric stroke largely spares the forehead, and Ramsay Hunt syndrome brings vesicles.'
    fr: 'Une paralysie isolée des territoires supérieur et inférieur est périphérique : corticothérapie précoce et protection oculaire. Un AVC hémisphérique respecte largement le front, et le zona s’accompagne de vésicules.'
