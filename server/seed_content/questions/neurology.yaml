- slug: neurology-stroke-bedside-test
  stem:
    en: A 68-year-old man on gliclazide has had right hemiparesis and slurred speech for 40 minutes. Which test comes first?
    fr: Un homme de 68 ans sous gliclazide a une hémiparésie droite et une dysarthrie depuis 40 minutes. Quel examen réalisez-vous en premier ?
  options:
    - en: Capillary glucose
      fr: Glycémie capillaire
      correct: true
    - en: Electroencephalogram
      fr: Électroencéphalogramme
    - en: 12-lead ECG
      fr: ECG 12 dérivations
    - en: Carotid Doppler ultrasound
      fr: Écho-Doppler carotidien
  explanation:
    en: Hypoglycaemia, likely enough on a sulfonylurea, mimics stroke and is checked in seconds on the way to imaging. The ECG looks for atrial fibrillation but must not delay the scan.
    fr: L’hypoglycémie, plausible sous sulfamide, mime un AVC et se vérifie en quelques secondes avant l’imagerie. L’ECG cherche une fibrillation atriale, mais ne doit pas retarder l’imagerie.
  related_sheet: ischaemic-stroke

- slug: neurology-large-vessel-occlusion
  stem:
    en: An independent 70-year-old woman has had aphasia and hemiplegia for 2 hours. Imaging shows a small infarct core and a proximal left middle cerebral artery occlusion. She has no contraindication to any treatment. What do you propose?
    fr: Une femme autonome de 70 ans a une aphasie et une hémiplégie depuis 2 heures. L’imagerie montre une nécrose limitée et une occlusion proximale de l’artère cérébrale moyenne gauche. Elle n’a aucune contre-indication. Que proposez-vous ?
  options:
    - en: Thrombolysis, then thrombectomy tomorrow if it fails
      fr: Thrombolyse, puis thrombectomie le lendemain en cas d’échec
    - en: Thrombolysis and immediate thrombectomy
      fr: Thrombolyse et thrombectomie immédiate
      correct: true
    - en: Full-dose intravenous heparin
      fr: Héparine intraveineuse à dose curative
    - en: Aspirin and clopidogrel loading doses
      fr: Doses de charge d’aspirine et de clopidogrel
  explanation:
    en: Within 4.5 hours, a proximal occlusion gets both treatments. Thrombolysis alone reopens only a minority of large arteries, and waiting to see whether it works sacrifices the penumbra.
    fr: Avant 4 h 30, une occlusion proximale relève des deux traitements. La thrombolyse seule ne recanalise qu’une minorité des gros troncs, et attendre son effet sacrifie la pénombre.
  related_sheet: ischaemic-stroke

- slug: neurology-thrombolysis-contraindications
  premium: true
  stem:
    en: A patient arrives 90 minutes into a disabling ischaemic stroke. Which findings rule out giving thrombolysis now?
    fr: Un patient arrive à 90 minutes du début d’un infarctus cérébral invalidant. Quels éléments interdisent de le thrombolyser en l’état ?
  options:
    - en: Active infective endocarditis
      fr: Endocardite infectieuse évolutive
      correct: true
    - en: Blood pressure of 205/118 mmHg despite treatment
      fr: Pression à 205/118 mmHg malgré le traitement
      correct: true
    - en: Age of 84 years
      fr: Âge de 84 ans
    - en: An INR of 2.6 on warfarin
      fr: INR à 2,6 sous warfarine
      correct: true
    - en: Long-term aspirin 75 mg a day
      fr: Aspirine 75 mg par jour au long cours
  explanation:
    en: An INR above 1.7, a pressure that stays above 185/110 mmHg and endocarditis make brain haemorrhage too likely. Patients over 80 and those on aspirin still benefit.
    fr: Un INR supérieur à 1,7, une pression restant au-dessus de 185/110 mmHg et une endocardite rendent le risque hémorragique excessif. Le bénéfice persiste après 80 ans et sous aspirine.
  related_sheet: ischaemic-stroke

- slug: neurology-stroke-blood-pressure
  premium: true
  stem:
    en: A 72-year-old man has an ischaemic stroke that began 14 hours ago, with no indication for reperfusion. His blood pressure is 190/100 mmHg, with no heart failure or aortic dissection. What do you do about it?
    fr: Un homme de 72 ans a un infarctus cérébral datant de 14 heures, sans indication de recanalisation. Sa pression est à 190/100 mmHg, sans insuffisance cardiaque ni dissection aortique. Quelle est votre attitude ?
  options:
    - en: Give sublingual nifedipine
      fr: Donner de la nifédipine sublinguale
    - en: Give intravenous furosemide
      fr: Injecter du furosémide
    - en: Monitor it without lowering it
      fr: La surveiller sans l’abaisser
      correct: true
    - en: Infuse nicardipine to reach 140/90 mmHg
      fr: Perfuser de la nicardipine pour viser 140/90 mmHg
  explanation:
    en: The penumbra depends on systemic pressure, which is left alone up to 220/120 mmHg. Infusing nicardipine to normalise it could enlarge the infarct.
    fr: La perfusion de la pénombre dépend de la pression systémique, que l’on respecte jusqu’à 220/120 mmHg. La normaliser par la nicardipine risquerait d’étendre l’infarctus.
  related_sheet: ischaemic-stroke

- slug: neurology-transient-monocular-blindness
  stem:
    en: A 69-year-old smoker lost the sight of his right eye for 5 minutes yesterday. This morning his left hand was weak for 10 minutes. Which artery is most likely diseased?
    fr: Un fumeur de 69 ans a perdu la vue de l’œil droit pendant 5 minutes hier. Ce matin, sa main gauche a été faible pendant 10 minutes. Quelle artère est le plus probablement en cause ?
  options:
    - en: Basilar
      fr: Tronc basilaire
    - en: Left internal carotid
      fr: Carotide interne gauche
    - en: Right posterior cerebral
      fr: Cérébrale postérieure droite
    - en: Right internal carotid
      fr: Carotide interne droite
      correct: true
  explanation:
    en: The right carotid supplies both the right retina and the hemisphere that moves the left hand; it needs imaging today. Posterior cerebral ischaemia would remove half the field of both eyes.
    fr: La carotide droite vascularise la rétine droite et l’hémisphère qui commande la main gauche ; il faut l’explorer le jour même. Une ischémie cérébrale postérieure amputerait un hémichamp des deux yeux.
  related_sheet: ischaemic-stroke

- slug: neurology-lateral-medullary-signs
  premium: true
  stem:
    en: A 58-year-old man has sudden vertigo and hiccups. MRI shows a left lateral medullary infarct. Which signs do you expect?
    fr: Un homme de 58 ans a un vertige brutal avec hoquet. L’IRM montre un infarctus latérobulbaire gauche. Quels signes attendez-vous ?
  options:
    - en: Dense right hemiplegia
      fr: Hémiplégie droite massive
    - en: Dysphagia and a hoarse voice
      fr: Dysphagie et dysphonie
      correct: true
    - en: Right homonymous hemianopia
      fr: Hémianopsie latérale homonyme droite
    - en: Left Horner’s syndrome
      fr: Signe de Claude Bernard-Horner gauche
      correct: true
    - en: Loss of pain and temperature sense in the right limbs
      fr: Anesthésie thermoalgique des membres droits
      correct: true
  explanation:
    en: Wallenberg’s syndrome affects the sympathetic tract, the nucleus ambiguus and the already crossed spinothalamic tract. The pyramidal tract lies medially, so there is no hemiplegia, which is why this stroke is missed.
    fr: 'Le syndrome de Wallenberg touche la voie sympathique, le noyau ambigu et le faisceau spinothalamique, déjà croisé. La voie pyramidale, plus médiale, est épargnée : l’absence d’hémiplégie explique qu’on le méconnaisse.'
  related_sheet: ischaemic-stroke

- slug: neurology-stroke-with-atrial-fibrillation
  stem:
    en: A 76-year-old woman has recovered from a small embolic stroke. She has atrial fibrillation, normal valves and normal kidney function. Which long-term antithrombotic do you choose?
    fr: Une femme de 76 ans a récupéré d’un petit infarctus cérébral embolique. Elle a une fibrillation atriale, sans valvulopathie ni insuffisance rénale. Quel antithrombotique choisissez-vous au long cours ?
  options:
    - en: Aspirin alone
      fr: L’aspirine seule
    - en: Warfarin combined with aspirin
      fr: La warfarine associée à l’aspirine
    - en: A direct oral anticoagulant
      fr: Un anticoagulant oral direct
      correct: true
    - en: Aspirin combined with clopidogrel
      fr: L’aspirine associée au clopidogrel
  explanation:
    en: Anticoagulation prevents about two thirds of strokes in atrial fibrillation, and direct agents cause less brain haemorrhage than warfarin. Aspirin with clopidogrel protects much less while still causing bleeding.
    fr: L’anticoagulation évite environ deux tiers des AVC de la fibrillation atriale, et les anticoagulants directs donnent moins d’hémorragies cérébrales que la warfarine. L’association aspirine-clopidogrel protège bien moins tout en faisant saigner.
  related_sheet: ischaemic-stroke

- slug: neurology-haemorrhage-on-warfarin
  premium: true
  stem:
    en: A 79-year-old man on warfarin has had a deep intracerebral haemorrhage for 2 hours. His INR is 3.4, platelets 230 × 10⁹/L and blood pressure 192/104 mmHg. Which treatments are indicated?
    fr: Un homme de 79 ans sous warfarine a un hématome intracérébral profond depuis 2 heures. L’INR est à 3,4, les plaquettes à 230 G/L et la pression à 192/104 mmHg. Quels traitements sont indiqués ?
  options:
    - en: Prothrombin complex concentrate
      fr: Concentré de complexe prothrombinique
      correct: true
    - en: Platelet transfusion
      fr: Transfusion de plaquettes
    - en: High-dose intravenous dexamethasone
      fr: Dexaméthasone intraveineuse à forte dose
    - en: Lowering systolic pressure to about 140 mmHg
      fr: Baisse de la systolique vers 140 mmHg
      correct: true
    - en: Intravenous vitamin K
      fr: Vitamine K intraveineuse
      correct: true
  explanation:
    en: The haematoma grows in the first hours. The concentrate corrects the INR in minutes, vitamin K keeps it corrected and pressure control limits expansion. His platelets are normal, and dexamethasone only adds complications.
    fr: L’hématome grossit dans les premières heures. Le concentré corrige l’INR en quelques minutes, la vitamine K prend le relais et le contrôle tensionnel limite l’expansion. Les plaquettes sont normales, et la dexaméthasone n’ajoute que des complications.

- slug: neurology-migraine-features
  stem:
    en: A 24-year-old woman has recurrent headaches and a normal examination. Which features favour migraine over tension-type headache?
    fr: Une femme de 24 ans a des céphalées récurrentes et un examen normal. Quels caractères orientent vers une migraine plutôt qu’une céphalée de tension ?
  options:
    - en: A pulsating quality
      fr: Caractère pulsatile
      correct: true
    - en: Tenderness of the scalp muscles
      fr: Sensibilité des muscles péricrâniens
    - en: Worsening on climbing stairs
      fr: Aggravation à la montée des escaliers
      correct: true
    - en: Band-like pressure on both sides
      fr: Serrement bilatéral en casque
    - en: Nausea during attacks
      fr: Nausées pendant les crises
      correct: true
  explanation:
    en: Migraine throbs, worsens with routine activity and brings nausea. Band-like pressure and tender scalp muscles are typical of tension-type headache, during which people usually carry on.
    fr: La migraine est pulsatile, aggravée par l’activité courante et accompagnée de nausées. Le serrement en casque et la sensibilité péricrânienne évoquent la céphalée de tension, qui n’interrompt guère les activités.
  related_sheet: migraine

- slug: neurology-aura-and-contraception
  stem:
    en: A 28-year-old woman has migraine with visual aura. Which contraceptives can you offer her?
    fr: Une femme de 28 ans a une migraine avec aura visuelle. Quelles contraceptions pouvez-vous lui proposer ?
  options:
    - en: A copper intrauterine device
      fr: Un dispositif intra-utérin au cuivre
      correct: true
    - en: A pill with 20 µg of ethinylestradiol
      fr: Une pilule à 20 µg d’éthinylestradiol
    - en: A combined vaginal ring
      fr: Un anneau vaginal œstroprogestatif
    - en: A contraceptive patch
      fr: Un patch contraceptif
    - en: An etonogestrel implant
      fr: Un implant à l’étonogestrel
      correct: true
  explanation:
    en: Aura and oestrogen together multiply the risk of ischaemic stroke, so only oestrogen-free methods are suitable. The ring, the patch and low-dose pills all deliver ethinylestradiol.
    fr: 'L’aura et les œstrogènes multiplient ensemble le risque d’infarctus cérébral : seules conviennent les méthodes sans œstrogène. L’anneau, le patch et les pilules faiblement dosées délivrent tous de l’éthinylestradiol.'
  related_sheet: migraine

- slug: neurology-triptan-contraindication
  premium: true
  stem:
    en: Ibuprofen no longer relieves a 52-year-old man’s migraine attacks. Which item in his history contraindicates a triptan?
    fr: L’ibuprofène ne soulage plus les crises de migraine d’un homme de 52 ans. Quel antécédent contre-indique un triptan ?
  options:
    - en: A healed duodenal ulcer
      fr: Un ulcère duodénal cicatrisé
    - en: Recurrent kidney stones
      fr: Des coliques néphrétiques récidivantes
    - en: Well-controlled asthma
      fr: Un asthme bien contrôlé
    - en: Vasospastic angina
      fr: Un angor vasospastique
      correct: true
  explanation:
    en: Triptans constrict arteries and are contraindicated in any coronary disease, including spasm. Asthma matters for propranolol, an ulcer for NSAIDs and stones for topiramate.
    fr: Vasoconstricteurs, les triptans sont contre-indiqués dans toute coronaropathie, spasme compris. L’asthme concerne le propranolol, l’ulcère les AINS et la lithiase le topiramate.
  related_sheet: migraine

- slug: neurology-daily-headache-on-triptans
  premium: true
  stem:
    en: A 41-year-old woman with migraine has had headache almost daily for 6 months. She takes a triptan 18 days a month. Her examination and MRI are normal. What is the most likely explanation?
    fr: Une migraineuse de 41 ans a des céphalées presque quotidiennes depuis 6 mois. Elle prend un triptan 18 jours par mois. L’examen et l’IRM sont normaux. Quelle est l’explication la plus probable ?
  options:
    - en: Chronic cluster headache
      fr: Une algie vasculaire de la face chronique
    - en: Medication-overuse headache
      fr: Une céphalée par abus médicamenteux
      correct: true
    - en: Idiopathic intracranial hypertension
      fr: Une hypertension intracrânienne idiopathique
    - en: Spontaneous intracranial hypotension
      fr: Une hypotension intracrânienne spontanée
  explanation:
    en: A triptan on 10 or more days a month for over 3 months sustains the headache; she needs an explanation, fewer doses and a preventive. Intracranial hypertension would usually cause papilloedema.
    fr: 'Un triptan pris au moins 10 jours par mois depuis plus de 3 mois entretient la céphalée : il faut l’expliquer, réduire les prises et instaurer un traitement de fond. Une hypertension intracrânienne donnerait en règle un œdème papillaire.'
  related_sheet: migraine

- slug: neurology-cluster-attack-treatment
  stem:
    en: A 36-year-old man with no vascular disease has two 60-minute attacks of cluster headache a day. Which treatments stop an attack?
    fr: Un homme de 36 ans, sans maladie vasculaire, fait chaque jour deux crises d’algie vasculaire de la face de 60 minutes. Quels traitements arrêtent la crise ?
  options:
    - en: Oxygen at 12 to 15 L/min by mask
      fr: Oxygène à 12 à 15 L/min au masque
      correct: true
    - en: Oral paracetamol with codeine
      fr: Paracétamol codéiné per os
    - en: Subcutaneous sumatriptan
      fr: Sumatriptan sous-cutané
      correct: true
    - en: Oral carbamazepine
      fr: Carbamazépine per os
    - en: Oral verapamil
      fr: Vérapamil per os
  explanation:
    en: Injected sumatriptan and high-flow oxygen work within about 15 minutes. Verapamil prevents attacks but does not stop one, and oral painkillers are too slow and too weak.
    fr: Le sumatriptan injectable et l’oxygène à haut débit agissent en 15 minutes environ. Le vérapamil prévient les crises sans les arrêter, et les antalgiques oraux sont trop lents et inefficaces.

- slug: neurology-electric-facial-pain
  premium: true
  stem:
    en: A 66-year-old woman has electric shocks in the right cheek that last seconds, triggered by chewing or touching her lip. Her examination is normal and MRI shows no tumour or demyelination. What is the first-line treatment?
    fr: Une femme de 66 ans a des décharges électriques de quelques secondes dans la joue droite, déclenchées par la mastication ou l’effleurement de la lèvre. L’examen est normal et l’IRM ne montre ni tumeur ni démyélinisation. Quel est le traitement de première intention ?
  options:
    - en: Carbamazepine
      fr: Carbamazépine
      correct: true
    - en: Modified-release morphine
      fr: Morphine à libération prolongée
    - en: Indometacin
      fr: Indométacine
    - en: Sumatriptan
      fr: Sumatriptan
  explanation:
    en: This is trigeminal neuralgia, which usually responds to carbamazepine; monitor sodium, blood count and liver tests. Morphine, despite the intensity of the pain, does little for the shocks.
    fr: Cette névralgie du trijumeau répond en général à la carbamazépine, sous surveillance de la natrémie, de l’hémogramme et du bilan hépatique. Malgré l’intensité de la douleur, la morphine agit peu sur les décharges.

- slug: neurology-thunderclap-first-test
  stem:
    en: A 50-year-old man had a headache that peaked in 30 seconds, 3 hours ago. Paracetamol has eased it and his examination is normal. What do you do?
    fr: Un homme de 50 ans a eu il y a 3 heures une céphalée maximale en 30 secondes. Le paracétamol l’a soulagé et son examen est normal. Que faites-vous ?
  options:
    - en: Perform a lumbar puncture first
      fr: Commencer par une ponction lombaire
    - en: Arrange an MRI within the week
      fr: Programmer une IRM dans la semaine
    - en: Request an immediate head CT
      fr: Demander un scanner cérébral immédiat
      correct: true
    - en: Discharge him with return advice
      fr: Le laisser sortir avec des consignes de surveillance
  explanation:
    en: 'Every thunderclap headache needs immediate imaging: neither relief nor a normal examination excludes a bleed. Lumbar puncture is only considered after a normal scan.'
    fr: 'Tout coup de tonnerre impose une imagerie immédiate : ni le soulagement ni un examen normal n’éliminent une hémorragie. La ponction lombaire ne se discute qu’après une imagerie normale.'
  related_sheet: subarachnoid-haemorrhage

- slug: neurology-late-thunderclap-fluid
  premium: true
  stem:
    en: A woman is seen 3 days after a thunderclap headache. CT is normal, and lumbar puncture yields bloodstained fluid. Which findings favour a true haemorrhage over a traumatic tap?
    fr: Une femme consulte 3 jours après une céphalée en coup de tonnerre. Le scanner est normal et la ponction lombaire ramène un liquide sanglant. Quels éléments plaident pour une hémorragie plutôt qu’une ponction traumatique ?
  options:
    - en: Fluid that clots in the tube
      fr: Liquide coagulant dans le tube
    - en: Fluid that clears from the first tube to the third
      fr: Liquide s’éclaircissant du premier au troisième tube
    - en: A yellow supernatant after centrifugation
      fr: Surnageant xanthochromique après centrifugation
      correct: true
    - en: Bilirubin on spectrophotometry
      fr: Bilirubine en spectrophotométrie
      correct: true
  explanation:
    en: Bilirubin, which turns the supernatant yellow, forms only after red cells have spent hours in the subarachnoid space. Fluid that clears or clots suggests fresh blood from the needle.
    fr: La bilirubine, qui jaunit le surnageant, ne se forme qu’après plusieurs heures de séjour des hématies dans les espaces sous-arachnoïdiens. Un liquide qui s’éclaircit ou coagule évoque une piqûre vasculaire.
  related_sheet: subarachnoid-haemorrhage

- slug: neurology-deficit-on-day-seven
  premium: true
  stem:
    en: Seven days after a ruptured aneurysm was coiled, a 53-year-old woman develops right arm weakness and aphasia over a few hours. She is fully alert and has no new headache. What is the most likely cause?
    fr: Sept jours après l’embolisation d’un anévrisme rompu, une femme de 53 ans présente en quelques heures un déficit du bras droit et une aphasie. Sa vigilance est normale, sans nouvelle céphalée. Quelle est la cause la plus probable ?
  options:
    - en: Aneurysm rebleeding
      fr: Un resaignement de l’anévrisme
    - en: Delayed cerebral ischaemia
      fr: Une ischémie cérébrale retardée
      correct: true
    - en: Nimodipine toxicity
      fr: Un surdosage en nimodipine
    - en: Acute hydrocephalus
      fr: Une hydrocéphalie aiguë
  explanation:
    en: A new focal deficit between days 4 and 14 suggests ischaemia linked to vasospasm, and needs urgent vascular imaging. Rebleeding is abrupt and rare after coiling, and hydrocephalus causes drowsiness rather than a focal deficit.
    fr: Un nouveau déficit focal entre J4 et J14 évoque une ischémie liée au vasospasme et impose une imagerie vasculaire urgente. Un resaignement est brutal et rare après embolisation, et l’hydrocéphalie donne une somnolence plutôt qu’un déficit focal.
  related_sheet: subarachnoid-haemorrhage

- slug: neurology-headache-red-flags
  stem:
    en: Which of these patients with headache need urgent investigation?
    fr: Parmi ces patients céphalalgiques, lesquels doivent être explorés en urgence ?
  options:
    - en: A student with band-like evening pain during every exam period
      fr: Un étudiant avec un serrement vespéral à chaque période d’examens
    - en: A woman with worsening pain 8 days after childbirth
      fr: Une femme dont la douleur s’aggrave à 8 jours d’un accouchement
      correct: true
    - en: A man of 72 with a first headache and a tender scalp
      fr: Un homme de 72 ans avec une première céphalée et un cuir chevelu sensible
      correct: true
    - en: A woman with her usual severe attack on the first day of her period
      fr: Une femme ayant sa crise sévère habituelle au premier jour des règles
    - en: A woman with morning vomiting and papilloedema
      fr: Une femme avec des vomissements matinaux et un œdème papillaire
      correct: true
  explanation:
    en: 'Think of venous thrombosis or pre-eclampsia after childbirth, of arteritis with a tender scalp at 72, and of raised intracranial pressure with papilloedema. A usual menstrual attack, even severe, is not a red flag: change matters more than intensity.'
    fr: 'Le post-partum fait craindre une thrombose veineuse ou une prééclampsie, le cuir chevelu sensible à 72 ans une artérite, et l’œdème papillaire une hypertension intracrânienne. Une crise cataméniale habituelle, même sévère, n’alarme pas : le changement compte plus que l’intensité.'
  related_sheet: migraine

- slug: neurology-seizure-without-a-line
  stem:
    en: A 30-year-old man weighing 75 kg has been convulsing for 7 minutes. His glucose is normal and nobody can get a line in. What do you give?
    fr: Un homme de 30 ans, pesant 75 kg, convulse depuis 7 minutes. La glycémie est normale et la pose d’une voie veineuse échoue. Qu’administrez-vous ?
  options:
    - en: Levetiracetam by nasogastric tube
      fr: Du lévétiracétam par sonde gastrique
    - en: Intramuscular phenobarbital
      fr: Du phénobarbital intramusculaire
    - en: Nothing until there is venous access
      fr: Rien avant d’avoir un abord veineux
    - en: Intramuscular midazolam
      fr: Du midazolam intramusculaire
      correct: true
  explanation:
    en: Beyond 5 minutes this is status epilepticus, and 10 mg of intramuscular midazolam works as well as an intravenous benzodiazepine. Waiting for venous access makes the seizure harder to stop.
    fr: Au-delà de 5 minutes, c’est un état de mal, et 10 mg de midazolam intramusculaire valent une benzodiazépine intraveineuse. Attendre un abord veineux rend la crise plus difficile à arrêter.
  related_sheet: status-epilepticus

- slug: neurology-status-second-line
  premium: true
  stem:
    en: A 55-year-old man with no heart or liver disease is still convulsing after two adequate doses of a benzodiazepine. Which drugs are suitable as the next step?
    fr: Un homme de 55 ans, sans cardiopathie ni hépatopathie, convulse toujours après deux injections de benzodiazépine à bonne dose. Quels médicaments conviennent pour l’étape suivante ?
  options:
    - en: A third benzodiazepine bolus
      fr: Troisième bolus de benzodiazépine
    - en: Intravenous levetiracetam
      fr: Lévétiracétam intraveineux
      correct: true
    - en: Intravenous valproate
      fr: Valproate intraveineux
      correct: true
    - en: Intravenous fosphenytoin
      fr: Fosphénytoïne intraveineuse
      correct: true
    - en: Carbamazepine by nasogastric tube
      fr: Carbamazépine par sonde gastrique
  explanation:
    en: Levetiracetam, valproate and fosphenytoin each stop about half of these seizures; give one at a full loading dose. A third benzodiazepine bolus mainly adds respiratory depression.
    fr: Lévétiracétam, valproate et fosphénytoïne arrêtent chacun environ la moitié de ces crises ; on en choisit un, à pleine dose de charge. Un troisième bolus de benzodiazépine ajoute surtout une dépression respiratoire.
  related_sheet: status-epilepticus
  source_citation: "Kapur J et al. Randomized trial of three anticonvulsant medications for status epilepticus. N Engl J Med 2019;381:2103-2113 (abstract)."

- slug: neurology-seizure-or-syncope
  stem:
    en: A 22-year-old man lost consciousness in the street. Which findings favour an epileptic seizure over syncope?
    fr: Un homme de 22 ans a perdu connaissance dans la rue. Quels éléments orientent vers une crise épileptique plutôt qu’une syncope ?
  options:
    - en: A bite on the side of the tongue
      fr: Morsure du bord latéral de la langue
      correct: true
    - en: Confusion for 20 minutes afterwards
      fr: Confusion de 20 minutes au réveil
      correct: true
    - en: Pallor and sweating beforehand
      fr: Pâleur et sueurs avant la chute
    - en: Onset after prolonged standing
      fr: Survenue après une station debout prolongée
    - en: Three or four brief jerks after falling
      fr: Trois ou quatre secousses brèves après la chute
  explanation:
    en: A lateral tongue bite and prolonged confusion are the best pointers to a seizure. A few brief jerks are common in syncope, and often lead to a wrong diagnosis of epilepsy.
    fr: La morsure latérale de langue et la confusion prolongée sont les meilleurs arguments pour une crise. Quelques secousses brèves sont fréquentes dans la syncope et font souvent porter à tort le diagnostic d’épilepsie.

- slug: neurology-antiseizure-drug-and-pregnancy
  stem:
    en: A 23-year-old woman with newly diagnosed epilepsy hopes to have children. Which drug carries the highest risk of malformations and neurodevelopmental disorders?
    fr: Une femme de 23 ans, dont l’épilepsie vient d’être diagnostiquée, souhaite avoir des enfants. Quel médicament expose le plus aux malformations et aux troubles du neurodéveloppement ?
  options:
    - en: Valproate
      fr: Valproate
      correct: true
    - en: Lamotrigine
      fr: Lamotrigine
    - en: Oxcarbazepine
      fr: Oxcarbazépine
    - en: Levetiracetam
      fr: Lévétiracétam
  explanation:
    en: Valproate causes major malformations in about 11% of exposed pregnancies and developmental disorders in up to 30 to 40%. Lamotrigine and levetiracetam have the most reassuring data.
    fr: Le valproate entraîne environ 11 % de malformations majeures et jusqu’à 30 à 40 % de troubles du développement. La lamotrigine et le lévétiracétam ont les données les plus rassurantes.

- slug: neurology-morning-jerks
  premium: true
  stem:
    en: A 16-year-old has a tonic-clonic seizure after a sleepless night. For a year she has been spilling her breakfast because of sudden arm jerks. EEG shows generalised polyspike-and-wave discharges. What is the diagnosis?
    fr: Une adolescente de 16 ans fait une crise tonico-clonique après une nuit blanche. Depuis un an, des secousses des bras lui font renverser son bol le matin. L’EEG montre des polypointes-ondes généralisées. Quel est le diagnostic ?
  options:
    - en: Juvenile myoclonic epilepsy
      fr: Épilepsie myoclonique juvénile
      correct: true
    - en: Childhood absence epilepsy
      fr: Épilepsie-absences de l’enfant
    - en: Epilepsy with centrotemporal spikes
      fr: Épilepsie à pointes centrotemporales
    - en: Mesial temporal lobe epilepsy
      fr: Épilepsie temporale mésiale
  explanation:
    en: Myoclonus on waking, sensitivity to sleep loss and generalised polyspikes define this syndrome. Childhood absence epilepsy starts earlier, with staring spells and regular 3 Hz spike-and-wave.
    fr: Myoclonies du réveil, sensibilité à la dette de sommeil et polypointes généralisées définissent ce syndrome. L’épilepsie-absences de l’enfant débute plus tôt, par des ruptures de contact avec pointes-ondes régulières à 3 Hz.

- slug: neurology-not-waking-after-status
  premium: true
  stem:
    en: An hour after treatment stopped his convulsions, a 64-year-old man remains unresponsive, with faint eyelid twitching. Glucose, sodium, blood gases and head CT are normal. What is the priority?
    fr: Une heure après l’arrêt des convulsions sous traitement, un homme de 64 ans reste inconscient, avec de fines clonies palpébrales. Glycémie, natrémie, gaz du sang et scanner sont normaux. Quelle est la priorité ?
  options:
    - en: Request a brain MRI
      fr: Demander une IRM cérébrale
    - en: Observe him until morning
      fr: Le surveiller jusqu’au lendemain
    - en: Record an urgent EEG
      fr: Réaliser un EEG en urgence
      correct: true
    - en: Inject flumazenil
      fr: Injecter du flumazénil
  explanation:
    en: Failure to wake with subtle twitching suggests that seizure activity continues, which only EEG can show; MRI can look for the cause afterwards. Flumazenil would remove the benzodiazepine’s protection and could restart the convulsions.
    fr: L’absence de réveil avec de fines clonies fait craindre un état de mal larvé, que seul l’EEG peut montrer ; l’IRM en cherchera ensuite la cause. Le flumazénil lèverait l’effet de la benzodiazépine et pourrait relancer les convulsions.
  related_sheet: status-epilepticus

- slug: neurology-parkinson-features
  stem:
    en: A 64-year-old man has become slower over a year. Which findings support Parkinson’s disease rather than another cause of parkinsonism?
    fr: Un homme de 64 ans est de plus en plus lent depuis un an. Quels éléments plaident pour une maladie de Parkinson plutôt qu’un autre syndrome parkinsonien ?
  options:
    - en: Paralysis of downward gaze
      fr: Paralysie du regard vers le bas
    - en: A long-standing loss of smell
      fr: Perte ancienne de l’odorat
      correct: true
    - en: A marked response to levodopa
      fr: Réponse franche à la lévodopa
      correct: true
    - en: Repeated falls in the first year
      fr: Chutes répétées dès la première année
    - en: A rest tremor of one hand
      fr: Tremblement de repos d’une seule main
      correct: true
  explanation:
    en: Asymmetrical rest tremor, a clear levodopa response and hyposmia support Parkinson’s disease. Early falls and a vertical gaze palsy point to progressive supranuclear palsy.
    fr: Tremblement de repos asymétrique, dopasensibilité franche et hyposmie plaident pour la maladie de Parkinson. Des chutes précoces et une paralysie de la verticalité orientent vers une paralysie supranucléaire progressive.

- slug: neurology-gambling-on-treatment
  premium: true
  stem:
    en: A 57-year-old man treated for Parkinson’s disease has started gambling online and has run up large debts. Which of his drugs is most likely responsible?
    fr: Un homme de 57 ans traité pour une maladie de Parkinson s’est mis à jouer en ligne et s’est lourdement endetté. Lequel de ses médicaments est le plus probablement responsable ?
  options:
    - en: Levodopa with carbidopa
      fr: Lévodopa-carbidopa
    - en: Pramipexole
      fr: Pramipexole
      correct: true
    - en: Entacapone
      fr: Entacapone
    - en: Domperidone
      fr: Dompéridone
  explanation:
    en: Dopamine agonists are the main cause of impulse control disorders, so ask about them at every visit and taper the drug if they appear. Levodopa does this much less often.
    fr: 'Les agonistes dopaminergiques sont la première cause de troubles du contrôle des impulsions : on les dépiste à chaque consultation et on diminue progressivement la dose s’ils surviennent. La lévodopa est bien plus rarement en cause.'

- slug: neurology-optic-neuritis-findings
  premium: true
  stem:
    en: A 27-year-old woman’s left vision has blurred over three days. Which findings fit a typical demyelinating optic neuritis?
    fr: Une femme de 27 ans a une baisse de vision de l’œil gauche installée en trois jours. Quels signes cadrent avec une névrite optique démyélinisante typique ?
  options:
    - en: A pale retina with a cherry-red spot
      fr: Rétine pâle avec macula rouge cerise
    - en: A normal-looking optic disc
      fr: Papille d’aspect normal
      correct: true
    - en: A relative afferent pupillary defect
      fr: Déficit pupillaire afférent relatif
      correct: true
    - en: A red eye with a cloudy cornea
      fr: Œil rouge avec cornée trouble
    - en: Pain on moving the eye
      fr: Douleur à la mobilisation du globe
      correct: true
  explanation:
    en: The inflammation is usually behind the globe, so the disc looks normal while movement hurts and the pupil reacts poorly. A cherry-red spot means retinal artery occlusion, which is sudden and painless.
    fr: 'L’inflammation est le plus souvent rétrobulbaire : la papille est normale, alors que le mouvement est douloureux et le réflexe pupillaire altéré. La macula rouge cerise signe une occlusion artérielle rétinienne, brutale et indolore.'

- slug: neurology-multiple-sclerosis-relapse
  premium: true
  stem:
    en: A 31-year-old woman with multiple sclerosis has had new leg weakness and ataxia for four days and can barely walk. She has no fever or infection. What is the first-line treatment?
    fr: Une femme de 31 ans atteinte de sclérose en plaques a depuis quatre jours un nouveau déficit d’une jambe et une ataxie qui gênent beaucoup la marche. Elle n’a ni fièvre ni infection. Quel est le traitement de première intention ?
  options:
    - en: Immunoglobulin 0.4 g/kg a day for 5 days
      fr: Immunoglobulines 0,4 g/kg par jour pendant 5 jours
    - en: Prednisolone 20 mg a day for 3 months
      fr: Prednisolone 20 mg par jour pendant 3 mois
    - en: Five sessions of plasma exchange
      fr: Cinq séances d’échanges plasmatiques
    - en: Methylprednisolone 1 g a day for 3 to 5 days
      fr: Méthylprednisolone 1 g par jour pendant 3 à 5 jours
      correct: true
  explanation:
    en: A short course of high-dose corticosteroid speeds recovery from a disabling relapse, without changing the long-term course. Plasma exchange is kept for severe relapses that do not respond.
    fr: Une cure brève de corticoïdes à forte dose accélère la récupération d’une poussée invalidante, sans modifier le pronostic à long terme. Les échanges plasmatiques se réservent aux poussées sévères qui y résistent.

- slug: neurology-guillain-barre-severity
  stem:
    en: A 45-year-old man is admitted with Guillain-Barré syndrome. Which findings call for intensive care?
    fr: Un homme de 45 ans est hospitalisé pour un syndrome de Guillain-Barré. Quels signes imposent la réanimation ?
  options:
    - en: Loss of all tendon reflexes
      fr: Abolition de tous les réflexes ostéotendineux
    - en: Choking on liquids
      fr: Fausses routes aux liquides
      correct: true
    - en: A weak cough and falling vital capacity
      fr: Toux faible et capacité vitale en baisse
      correct: true
    - en: Episodes of marked bradycardia
      fr: Accès de bradycardie marquée
      correct: true
    - en: Cerebrospinal fluid protein of 1.5 g/L
      fr: Protéinorachie à 1,5 g/L
  explanation:
    en: Bulbar weakness, respiratory muscle failure and dysautonomia are what kill, and oxygen saturation falls late. Areflexia and a raised protein support the diagnosis but do not measure its severity.
    fr: L’atteinte bulbaire, l’atteinte respiratoire et la dysautonomie engagent le pronostic vital, et la désaturation est tardive. L’aréflexie et l’hyperprotéinorachie étayent le diagnostic sans en mesurer la gravité.

- slug: neurology-guillain-barre-treatment
  premium: true
  stem:
    en: On day 6 of Guillain-Barré syndrome, a 50-year-old woman can no longer walk unaided. Which treatments have been shown to speed recovery?
    fr: Au sixième jour d’un syndrome de Guillain-Barré, une femme de 50 ans ne marche plus sans aide. Quels traitements ont démontré qu’ils accélèrent la récupération ?
  options:
    - en: Pyridostigmine
      fr: Pyridostigmine
    - en: Intravenous immunoglobulin
      fr: Immunoglobulines intraveineuses
      correct: true
    - en: Plasma exchange
      fr: Échanges plasmatiques
      correct: true
    - en: High-dose methylprednisolone
      fr: Méthylprednisolone à forte dose
  explanation:
    en: Immunoglobulin and plasma exchange are equally effective; one or the other is given, not both. Although the disease is inflammatory, corticosteroids such as methylprednisolone do not help.
    fr: Immunoglobulines et échanges plasmatiques ont une efficacité équivalente ; on utilise l’un ou l’autre. Bien que la maladie soit inflammatoire, les corticoïdes comme la méthylprednisolone sont inefficaces.

- slug: neurology-myasthenia-imaging
  premium: true
  stem:
    en: A 48-year-old man has fatigable ptosis and limb weakness, with acetylcholine receptor antibodies. Which imaging test does he need?
    fr: Un homme de 48 ans a un ptosis et une faiblesse des membres à l’effort, avec des anticorps anti-récepteur de l’acétylcholine. Quelle imagerie faut-il demander ?
  options:
    - en: Chest CT
      fr: Un scanner thoracique
      correct: true
    - en: Brain MRI
      fr: Une IRM cérébrale
    - en: Orbital ultrasound
      fr: Une échographie orbitaire
    - en: Cervical spine MRI
      fr: Une IRM du rachis cervical
  explanation:
    en: Between 10 and 15% of patients with myasthenia have a thymoma, which must be removed. Brain MRI adds nothing once the antibodies have placed the disorder at the neuromuscular junction.
    fr: De 10 à 15 % des myasthéniques ont un thymome, qu’il faut opérer. L’IRM cérébrale n’apporte rien dès lors que les anticorps situent l’atteinte à la jonction neuromusculaire.

- slug: neurology-back-pain-with-cancer
  stem:
    en: A 71-year-old man with prostate cancer has had thoracic back pain at night for a month, and stiff, weak legs since yesterday. Both plantar responses are extensor. Which test do you request?
    fr: Un homme de 71 ans, suivi pour un cancer de la prostate, a des dorsalgies nocturnes depuis un mois et les jambes raides et faibles depuis hier. Il a un signe de Babinski bilatéral. Quel examen demandez-vous ?
  options:
    - en: A bone scan within the week
      fr: Scintigraphie osseuse dans la semaine
    - en: Emergency whole-spine MRI
      fr: IRM de tout le rachis en urgence
      correct: true
    - en: Emergency thoracic spine X-rays
      fr: Radiographies du rachis dorsal en urgence
    - en: Nerve conduction studies of the legs
      fr: Électroneuromyogramme des membres inférieurs
  explanation:
    en: This is metastatic cord compression, often at several levels, and his chance of walking depends on treatment within hours. X-rays and a bone scan show bone, not the cord.
    fr: C’est une compression médullaire métastatique, souvent étagée, et la marche dépend d’un traitement dans les heures qui viennent. Radiographies et scintigraphie montrent l’os, pas la moelle.

- slug: neurology-upper-motor-neuron-signs
  stem:
    en: You examine a 59-year-old woman with a weak right leg. Which signs point to an upper motor neuron lesion?
    fr: Vous examinez une femme de 59 ans qui a une faiblesse de la jambe droite. Quels signes indiquent une atteinte pyramidale ?
  options:
    - en: Cogwheel rigidity
      fr: Rigidité en roue dentée
    - en: Fasciculations in the thigh
      fr: Fasciculations de la cuisse
    - en: Sustained ankle clonus
      fr: Clonus inépuisable de la cheville
      correct: true
    - en: An extensor plantar response
      fr: Signe de Babinski
      correct: true
    - en: An absent ankle jerk
      fr: Abolition du réflexe achilléen
  explanation:
    en: An extensor plantar response and clonus show that spinal reflexes have escaped descending control. Fasciculations and a lost reflex are lower motor neuron signs, and cogwheeling is extrapyramidal.
    fr: Le signe de Babinski et le clonus traduisent la libération des réflexes médullaires. Fasciculations et aréflexie sont des signes périphériques, et la roue dentée est extrapyramidale.

- slug: neurology-progressive-wasting
  premium: true
  stem:
    en: Over 8 months a 63-year-old man has developed a wasted hand, then a foot drop and slurred speech. He has tongue fasciculations and brisk reflexes in the wasted limbs. Sensation is normal. What is the most likely diagnosis?
    fr: En 8 mois, un homme de 63 ans a développé une amyotrophie d’une main, puis un steppage et une dysarthrie. Il a des fasciculations linguales et des réflexes vifs dans les territoires amyotrophiés. La sensibilité est normale. Quel est le diagnostic le plus probable ?
  options:
    - en: Myasthenia gravis
      fr: Myasthénie auto-immune
    - en: Cervical spondylotic myelopathy
      fr: Myélopathie cervicarthrosique
    - en: Amyotrophic lateral sclerosis
      fr: Sclérose latérale amyotrophique
      correct: true
    - en: Chronic demyelinating polyneuropathy
      fr: Polyradiculonévrite inflammatoire chronique
  explanation:
    en: Spreading upper and lower motor neuron signs without sensory loss define this disease. Cervical myelopathy can waste the hands and quicken the reflexes, but cannot affect the tongue.
    fr: Une atteinte extensive des deux motoneurones, sans trouble sensitif, définit cette maladie. Une myélopathie cervicale peut donner une amyotrophie des mains et des réflexes vifs, mais n’atteint pas la langue.

- slug: neurology-night-time-hand-tingling
  stem:
    en: A 52-year-old cashier wakes at night with tingling in her right thumb, index and middle fingers, relieved by shaking her hand. Her neck and reflexes are normal. Which structure is compressed?
    fr: Une caissière de 52 ans est réveillée par des paresthésies du pouce, de l’index et du majeur droits, qui cèdent quand elle secoue la main. Le rachis cervical et les réflexes sont normaux. Quelle structure est comprimée ?
  options:
    - en: The C8 root in its foramen
      fr: La racine C8 dans son foramen
    - en: The ulnar nerve at the elbow
      fr: Le nerf ulnaire au coude
    - en: The radial nerve in the upper arm
      fr: Le nerf radial au bras
    - en: The median nerve at the wrist
      fr: Le nerf médian au poignet
      correct: true
  explanation:
    en: Night-time tingling of the first three fingers is carpal tunnel syndrome. The ulnar nerve and the C8 root supply the little finger side of the hand.
    fr: Des paresthésies nocturnes des trois premiers doigts signent un syndrome du canal carpien. Le nerf ulnaire et la racine C8 innervent le bord médial de la main.

- slug: neurology-central-vertigo-signs
  premium: true
  stem:
    en: A 67-year-old man with diabetes has had continuous vertigo with nystagmus for 6 hours. Which findings suggest a stroke rather than vestibular neuritis?
    fr: Un diabétique de 67 ans a depuis 6 heures un vertige continu avec nystagmus. Quels signes évoquent un AVC plutôt qu’une névrite vestibulaire ?
  options:
    - en: A normal head impulse test
      fr: Test d’impulsion de la tête normal
      correct: true
    - en: Vertigo that worsens on head movement
      fr: Vertige majoré par les mouvements de la tête
    - en: Nystagmus that lessens with visual fixation
      fr: Nystagmus diminué par la fixation visuelle
    - en: Nystagmus that changes direction with gaze
      fr: Nystagmus changeant de sens selon le regard
      correct: true
    - en: Vertical misalignment on the cover test
      fr: Décalage vertical des yeux au test de l’écran
      correct: true
  explanation:
    en: Direction-changing nystagmus and skew are central, and a normal head impulse shows that the vestibular nerve works. Fixation damps peripheral nystagmus, and head movement worsens vertigo of any cause.
    fr: Un nystagmus multidirectionnel et un décalage vertical sont centraux, et un test d’impulsion normal montre que le nerf vestibulaire fonctionne. La fixation atténue un nystagmus périphérique, et bouger la tête majore tout vertige.
  related_sheet: ischaemic-stroke

- slug: neurology-confusion-and-ataxia
  stem:
    en: A malnourished 54-year-old man with alcohol dependence is confused and unsteady, with nystagmus and a bilateral sixth nerve palsy. His glucose is 5.2 mmol/L. What do you give first?
    fr: Un homme de 54 ans, alcoolodépendant et dénutri, est confus et ataxique, avec un nystagmus et une paralysie bilatérale du VI. La glycémie est à 5,2 mmol/L. Qu’administrez-vous en premier ?
  options:
    - en: Intramuscular vitamin B12
      fr: Vitamine B12 intramusculaire
    - en: High-dose intravenous thiamine
      fr: Vitamine B1 intraveineuse à forte dose
      correct: true
    - en: A 10% glucose infusion
      fr: Perfusion de glucosé à 10 %
    - en: Intravenous diazepam
      fr: Diazépam intraveineux
  explanation:
    en: Confusion, ataxia and eye signs are Wernicke’s encephalopathy, treated without waiting for any test. A glucose infusion on its own uses up the remaining thiamine and can worsen it.
    fr: Confusion, ataxie et signes oculomoteurs signent l’encéphalopathie de Gayet-Wernicke, à traiter sans attendre aucun examen. Du glucosé seul consomme la thiamine restante et peut l’aggraver.

- slug: neurology-delirium-features
  stem:
    en: An 84-year-old woman is disorientated two days after hip surgery. Which features favour delirium over Alzheimer’s disease?
    fr: Une femme de 84 ans est désorientée deux jours après une chirurgie de hanche. Quels éléments orientent vers un syndrome confusionnel plutôt qu’une maladie d’Alzheimer ?
  options:
    - en: Word-finding difficulty for the past two years
      fr: Manque du mot évoluant depuis deux ans
    - en: Poor recall of recent events
      fr: Oubli des faits récents
    - en: Alertness that fluctuates through the day
      fr: Vigilance fluctuant au cours de la journée
      correct: true
    - en: Onset over a few hours
      fr: Installation en quelques heures
      correct: true
    - en: Inability to sustain attention
      fr: Incapacité à maintenir l’attention
      correct: true
  explanation:
    en: 'Acute onset, fluctuation and inattention define delirium: look for pain, retention, infection and drugs. Poor recall of recent events occurs in both and does not separate them.'
    fr: 'Début aigu, fluctuations et inattention définissent la confusion : chercher douleur, globe, infection et cause médicamenteuse. L’oubli des faits récents existe dans les deux cas et ne les distingue pas.'

- slug: neurology-hallucinations-and-stiffness
  premium: true
  stem:
    en: For a year a 75-year-old man has had fluctuating cognition and has seen children in his living room. He acts out his dreams and has recently become slow and stiff. What is the most likely diagnosis?
    fr: Depuis un an, un homme de 75 ans a des troubles cognitifs fluctuants et voit des enfants dans son salon. Il s’agite en rêvant et il est depuis peu lent et raide. Quel est le diagnostic le plus probable ?
  options:
    - en: Normal pressure hydrocephalus
      fr: Hydrocéphalie à pression normale
    - en: Alzheimer’s disease
      fr: Maladie d’Alzheimer
    - en: Frontotemporal dementia
      fr: Dégénérescence frontotemporale
    - en: Dementia with Lewy bodies
      fr: Maladie à corps de Lewy
      correct: true
  explanation:
    en: Fluctuation, visual hallucinations, REM sleep behaviour disorder and parkinsonism are its four core features; antipsychotics can be dangerous. Alzheimer’s disease begins with memory loss, and hallucinations come late.
    fr: Fluctuations, hallucinations visuelles, trouble du comportement en sommeil paradoxal et parkinsonisme en sont les quatre signes cardinaux ; les neuroleptiques y sont dangereux. La maladie d’Alzheimer débute par des troubles de la mémoire, et les hallucinations y sont tardives.

- slug: neurology-lucid-interval
  stem:
    en: A 19-year-old cyclist hits his right temple, is briefly knocked out, then feels well. Two hours later he becomes drowsy and his right pupil dilates. What is the most likely lesion?
    fr: Un cycliste de 19 ans reçoit un choc sur la tempe droite, perd brièvement connaissance, puis se sent bien. Deux heures plus tard, il devient somnolent, avec une mydriase droite. Quelle est la lésion la plus probable ?
  options:
    - en: Right extradural haematoma
      fr: Hématome extradural droit
      correct: true
    - en: Right carotid dissection
      fr: Dissection carotidienne droite
    - en: Left extradural haematoma
      fr: Hématome extradural gauche
    - en: Diffuse axonal injury
      fr: Lésions axonales diffuses
  explanation:
    en: 'A lucid interval after a temporal blow suggests a torn middle meningeal artery, and the pupil dilates on the side of the clot: he needs surgery now. Diffuse axonal injury causes coma from the outset.'
    fr: 'Un intervalle libre après un choc temporal évoque une plaie de l’artère méningée moyenne, et la mydriase est du côté de l’hématome : c’est une urgence chirurgicale. Les lésions axonales diffuses donnent un coma d’emblée.'
