- id: past_medical_history
  label:
    en: Medical history
    fr: Antécédents médicaux
  default_reply:
    en: Never had anything serious, and nothing long-term.
    fr: Jamais rien eu de grave, et pas de maladie chronique.
  keywords:
    en:
      - medical|health|chronic|underlying|long-term|existing|ongoing|serious|major|significant|childhood @illness|@trouble|history|background|concerns -mental
      - pmh|pmhx|comorbidities|past-history|overall-health|general-health|good-health
      - fit-and-well|fit-and-healthy|how-is-your-health|otherwise-well|otherwise-healthy
      - generally-healthy|normally-well|usually-well|generally-well|are-you-healthy
      - usually-healthy|been-healthy|health-in-general
      - '@illness any|other|past|previous|suffer|known|have -@organ|depression|anxiety|@sti|recent|recently|contact|mental|anyone|like|such-as|this|sexually'
      - see-a-doctor|see-your-gp|see-your-family-doctor|treated|followed|under for +anything|@illness|regularly
      - family-doctor +@illness
      - been-sick|been-ill|been-unwell past|before
      - seriously-ill|seriously-unwell
      - diagnosed anything|any|other|previous -this|with-any
      - cancer|tumour|leukaemia|lymphoma|thyroid|hypothyroidism|hyperthyroidism|anaemia
      - anaemic|hepatitis|cirrhosis|liver|parkinson|lupus|autoimmune|crohn|colitis|ibd|ibs
      - coeliac|gallstones|pancreatitis|osteoporosis|sickle|multiple-sclerosis
      - immunosuppressed|immunocompromised|immune-system|chemotherapy|glaucoma|endometriosis
      - fibroids|pcos|diverticulitis|stomach-ulcer|peptic-ulcer|dialysis|kidney-stones
      - ovarian-cyst
      - kidney|renal @illness|@trouble|failure|function
      - medical-history +anything-else
      - health-issues|health-problems|medical-issues|medical-problems|medical-conditions -mental
      - rheumatic-fever|sarcoidosis|glandular-fever|scarlet-fever|chickenpox|measles -contact|@vaccine|anyone
      - myasthenia|fibromyalgia|rheumatoid|spondylitis|scoliosis|herniated-disc|slipped-disc -contact|@vaccine
      - hiatal-hernia|hiatus-hernia|gastritis|meningitis|myeloma|melanoma|metastatic -contact|@vaccine
      - metastases|thalassaemia|addison|cushing|graves|hashimoto|marfan|malnutrition -contact|@vaccine
      - radiotherapy|radiation-therapy|ckd -contact|@vaccine
      - transfusion|blood-transfusion
      - '*itis|*opathy|*aemia|*emia|carcinoma|sarcoma|malignancy|chemo|polyps|diverticular'
      - lyme|shingles|polio|mononucleosis|sepsis|cerebral-palsy|muscular-dystrophy|down-syndrome -contact|@vaccine|anyone
      - irritable-bowel|inflammatory-bowel|bowel-obstruction|fatty-liver|gall-stones|renal-colic
      - polycystic|haemochromatosis|osteopenia|duodenal-ulcer|gastric-ulcer|spinal-stenosis
      - cancer|tumour|carcinoma skin|bowel|breast|prostate|bladder|throat|stomach|testicular -screening|screened
      - history|diagnosed|known +arthritis|osteoarthritis|gout|migraine|ulcer|hernia
      - '~history|diagnosed|health|healthy|@illness|kidney|suffer-from|malaria'
      - '~syndrome|deficiency|pancreas|gallbladder'
      - '~risk-factors'
      - '~*osis|*oma|disability|born-with'
    fr:
      - antécédents|atcd médicaux|personnels|particuliers|notables|autres|quels|importants -chirurgicaux|cardiaques
      - antécédents-médicaux|passé-médical|histoire-médicale|comorbidités|ald
      - affection-longue-durée|bonne-santé|état-de-santé|déjà-été-malade|souvent-malade
      - gravement-malade
      - problèmes|soucis|ennuis|troubles santé|médicaux -mentale
      - '@maladie -@organe|@ist|sexuellement|mentale|arrêt|contact|comme|contagieuse'
      - suivi|soigné|traité pour-quelque-chose|pour-autre-chose|médicalement|pour-quoi|médical|régulièrement
      - cancer|tumeur|leucémie|lymphome|thyroïde|thyroïdien|hypothyroïdie|hyperthyroïdie
      - anémie|anémique|hépatite|cirrhose|foie|hépatique|parkinson|lupus|auto-immune|crohn
      - rectocolite|calculs|vésicule-biliaire|pancréatite|ostéoporose|drépanocytose|sclérose
      - immunodéprimé|immunosupprimé|immunitaire|chimiothérapie|glaucome|endométriose|fibrome
      - diverticulite|dialyse|colique-néphrétique|kyste
      - reins|rénale @maladie|problème|insuffisance|insuffisant
      - myasthénie|fibromyalgie|spondylarthrite|scoliose|hernie-discale|hernie-hiatale -contact|@vaccin
      - gastrite|méningite|myélome|mélanome|métastases|thalassémie|addison|cushing|basedow -contact|@vaccin
      - hashimoto|marfan|dénutrition|radiothérapie|colopathie|côlon-irritable -contact|@vaccin
      - colique-hépatique|lithiase|cholécystite|occlusion|varicelle|rougeole -contact|@vaccin
      - ulcère -bouche|peau|@jambe|@sexe
      - transfusion|transfusé
      - '*opathie|carcinome|sarcome|chimio|polypes|diverticules|diverticulose|sigmoïdite|péritonite'
      - lyme|zona|poliomyélite|mononucléose|septicémie|oreillons|rubéole|scarlatine|picote -contact|@vaccin
      - pyélonéphrite|prostatite|colite|œsophagite|cœliaque|sarcoïdose|hémochromatose|trisomie
      - intestin-irritable|ovaires-polykystiques|sopk|pierres-aux-reins|pierres-au-foie|stéatose
      - cancer|tumeur|carcinome peau|sein|prostate|vessie|gorge|estomac|testicule -dépistage
      - antécédents|diagnostiqué|connu +arthrite|arthrose|goutte|eczéma|psoriasis|migraine|hernie
      - médicaux +chirurgicaux
      - antécédents|atcd -antécédents-de|antécédents-d’|@organe|chirurgicaux|familiaux|allergiques|gynécologiques|obstétricaux|anesthésiques|traumatiques|thromboemboliques
      - '~antécédents|atcd|santé|diagnostiqué|atteint|suivi|paludisme'
      - '~syndrome|carence|pancréas|vésicule|reins|rénal'
      - '~êtes-vous-malade|vous-êtes-malade|dossier-médical|facteurs-de-risque'
      - '~problème-particulier|souci-particulier|handicap|invalidité|malformation'

- id: past_surgical_history
  label:
    en: Operations
    fr: Antécédents chirurgicaux
  default_reply:
    en: Never had an operation.
    fr: Jamais d’opération.
  keywords:
    en:
      - '@surgery|anaesthetic|anaesthesia|post-op|keyhole|put-under|put-to-sleep|epidural'
      - postoperative|under-the-knife|appendectomy|appendicectomy|cholecystectomy|hysterectomy
      - tonsillectomy|splenectomy|laparoscopy|transplant|psh|ops
      - appendix|gallbladder|tonsils|spleen|womb|uterus|anything removed|taken-out|still-have
      - appendix|tonsils-out|gallbladder-out
      - hip|knee|joint|valve replacement|replaced
      - '@surgery @bodyPart|@abdomen|tumour|cancer|heart|bowel|hernia|breast|nose|sinus|bladder|prostate|thyroid|liver|joint|gallstones'
      - hernia-repair|gastric-band|gastric-bypass|gastric-sleeve|spinal-fusion|skin-graft|stoma
      - wisdom-teeth|grommets|ear-tubes|lasik|adenoids|metalwork|plates-or-screws|pins-or-plates
      - ovary|kidney|thyroid|prostate|breast|cataract|mole|lump|cyst|polyp|tumour|organ removed|removal|taken-out
    fr:
      - '@chirurgie|anesthésie|anesthésié|laparoscopie|végétations|curetage|conisation|stomie'
      - bloc-opératoire|sur-le-billard|appendicectomie|cholécystectomie|hystérectomie
      - amygdalectomie|cœlioscopie|greffe|ablation|prothèse|postopératoire|appendice
      - appendicite|dents-de-sagesse
      - enlevé|retiré|toujours|encore vésicule|amygdales|utérus|rate|organe|vésicule-biliaire
      - '@chirurgie @partieDuCorps|cœur|vésicule|hernie|cancer|tumeur|thyroïde|vésicule-biliaire|sein|nez|sinus|vessie|prostate|foie|varices|cataracte|calculs|kyste'
      - été-endormi|vous-a-endormi|vous-a-déjà-endormi|péridurale|rachianesthésie|intubation
      - intubé|cicatrice-sur-le-ventre
      - sleeve|bypass|by-pass|anneau-gastrique|ostéosynthèse|arthrodèse|sous-le-bistouri
      - enlevé|retiré|ablation ovaire|rein|thyroïde|prostate|sein|kyste|polype|tumeur|grain-de-beauté

- id: hospitalizations
  label:
    en: Hospital stays
    fr: Hospitalisations
  default_reply:
    en: Never been kept in hospital for an illness.
    fr: Jamais de séjour à l’hôpital pour une maladie.
  keywords:
    en:
      - hospitalised|hospitalisation|admitted|admission|inpatient|intensive-care|icu
      - hospital been-in|been-to|stay|ever|before|overnight|night|previous|past|recently|last|spent -bring|coming|came
      - hospitalised|admitted|hospitalisation asthma|copd|pneumonia|heart|@illness|before
      - emergency-room|er admitted|overnight
      - kept-in|stay-overnight|stayed-overnight|on-a-ventilator|intubated|high-dependency
      - '~hospital'
      - '~discharged'
    fr:
      - hospitalisé|hospitalisation|réanimation|soins-intensifs
      - hôpital|clinique séjour|séjourné|déjà|été|admis|nuit|récemment|resté|passage -amène|pourquoi
      - hospitalisé|hospitalisation asthme|bpco|pneumonie|cœur|@maladie
      - '~hôpital'

- id: hypertension_history
  label:
    en: Blood pressure
    fr: Hypertension
  default_reply:
    en: Blood pressure’s never been a problem.
    fr: Jamais eu de problème de tension.
  keywords:
    en:
      - hypertension|hypertensive|blood-pressure|bp|htn|antihypertensive|pre-eclampsia
      - preeclampsia|hypotension
      - blood-pressure|hypertension @illness|treated
    fr:
      - hypertension|hypertendu|hta|tension|pression-artérielle|antihypertenseur
      - haute-pression|hypotension|prééclampsie|pré-éclampsie|hypertendue
      - tension|hypertension @maladie|traité
      - faites-de-la-pression|basse-pression|votre-pression|pression-sanguine|tensiomètre

- id: diabetes_history
  label:
    en: Diabetes
    fr: Diabète
  default_reply:
    en: Nobody’s ever found any diabetes.
    fr: On n’a jamais trouvé de diabète.
  keywords:
    en:
      - diabetes|diabetic|prediabetes|prediabetic|blood-sugar|sugar-levels|glucose
      - blood-glucose|hba1c|a1c|insulin|hypoglycaemia|hyperglycaemia|hypos|t2dm|high-sugar
      - diabetes @illness|treated|gestational
      - glucometer|finger-prick|ketones|ketoacidosis|dka|t1dm|sugar-problems|sugar-diabetes
      - '~sugars'
    fr:
      - diabète|diabétique|prédiabète|glycémie|hba1c|glyquée|insuline|hypoglycémie
      - hyperglycémie|dextro|sucre-dans-le-sang|taux-de-sucre|problème-de-sucre
      - diabète @maladie|traité|gestationnel
      - avez-du-sucre|avez-vous-du-sucre|trop-de-sucre-dans
      - glucomètre|acidocétose|cétones|acétone|antidiabétique|faites-du-sucre

- id: cholesterol_history
  label:
    en: Cholesterol
    fr: Cholestérol
  default_reply:
    en: Cholesterol’s never been a problem.
    fr: Jamais eu de cholestérol.
  keywords:
    en:
      - cholesterol|lipids|triglycerides|hyperlipidaemia|dyslipidaemia|hypercholesterolaemia
      - statin|ldl|blood-fats
      - cholesterol @illness|treated|test
    fr:
      - cholestérol|hypercholestérolémie|dyslipidémie|triglycérides|lipides|bilan-lipidique
      - hyperlipidémie|statine|ldl|graisses-dans-le-sang|gras-dans-le-sang
      - cholestérol @maladie|traité

- id: cardiovascular_history
  label:
    en: Heart and vessel disease
    fr: Antécédents cardiovasculaires
  default_reply:
    en: Never had any heart trouble, or a stroke.
    fr: Jamais eu de problème de cœur, ni d’AVC.
  keywords:
    en:
      - heart|cardiac|cardiovascular|coronary|vascular|artery|arterial|valve|circulation @illness|@trouble|history|failure|attack|defect|blocked|event|risk
      - stroke|tia|mini-stroke|angina|myocardial|infarction|mi|stent|bypass|pacemaker
      - defibrillator|murmur|atrial-fibrillation|afib|a-fib|af|arrhythmia|aneurysm
      - cerebrovascular|cva|angioplasty|cardiomyopathy|pericarditis|endocarditis|chf|cad|ihd
      - poor-circulation|transient-ischaemic
      - cabg|pci|stemi|nstemi|atherosclerosis|myocarditis|aortic|carotid|atrial-flutter|svt|pvd
      - hole-in-the-heart|enlarged-heart|weak-heart|bad-heart|leaky-valve|cardiac-arrest
      - fluid|water on-the-lungs|in-the-lungs|on-your-lungs|in-your-lungs
      - '~heart|cardiac|cardiovascular'
    fr:
      - cœur|cardiaque|cardiovasculaire|cardio|vasculaire|coronaires|artères|valve|circulation|cardiologiques @maladie|problème|antécédents|insuffisance|insuffisant|crise|souci|malformation|bouchées|accident|attaque|malade|souffrez|risque|trouble|atcd|arrêt
      - infarctus|avc|angine-de-poitrine|angor|de-l’angine|stent|pontage|pacemaker|pace-maker
      - défibrillateur|souffle-au-cœur|fibrillation|arythmie|trouble-du-rythme|anévrisme
      - artérite|aomi|cardiopathie|coronaropathie|coronarien|valvulopathie|angioplastie
      - péricardite|idm|attaque-cérébrale|accident-ischémique|êtes-cardiaque|artériopathie
      - cœur suivi|suivi-pour|traité|soigné
      - athérosclérose|athérome|myocardite|endocardite|cardiomyopathie|aortique|carotide|flutter
      - eau|œdème poumons|pulmonaire
      - '~cœur|cardiaque|cardiovasculaire|attaque'

- id: respiratory_history
  label:
    en: Lung disease
    fr: Antécédents respiratoires
  default_reply:
    en: Never had asthma, or any other lung trouble.
    fr: Jamais eu d’asthme, ni rien aux poumons.
  keywords:
    en:
      - bronchitis|bronchiolitis|pneumonia|tuberculosis|tb -contact|exposed|@vaccine
      - pneumothorax|collapsed-lung|cystic-fibrosis|bronchiectasis|sleep-apnoea -contact|exposed|@vaccine
      - chest-infection|pleurisy|home-oxygen|croup -contact|exposed|@vaccine
      - lung|respiratory|pulmonary @illness|@trouble|history|cancer|fibrosis
      - chest|breathing @illness
      - breathing-problems +history|past|ever|child
      - asbestosis|silicosis|pleural-effusion|cpap|nebuliser|on-oxygen|reactive-airway
      - asthma|asthmatic|copd|emphysema
      - '~lungs'
    fr:
      - asthme|asthmatique|bpco|mpoc|emphysème|bronchite|bronchiolite|pneumonie|pneumopathie -contact|@vaccin
      - tuberculose|pneumothorax|mucoviscidose|pleurésie|apnées|sahos|saos|oxygène-à-domicile -contact|@vaccin
      - apnées sommeil
      - poumons|pulmonaire|respiratoire|bronches @maladie|problème|antécédents|insuffisance|infection|souci|cancer|insuffisant|atcd -embolie
      - asbestose|silicose|épanchement-pleural|dilatation-des-bronches|fibrose-kystique|cpap|ppc
      - '~poumons|pulmonaire'

- id: thrombosis_risk
  label:
    en: Clots and immobility
    fr: Risque thromboembolique
  default_reply:
    en: Never had a blood clot, and not been laid up lately.
    fr: Jamais de phlébite ni d’embolie, et pas de période sans bouger ces derniers temps.
  keywords:
    en:
      - dvt|thrombosis|embolism|embolus|pe|vte|phlebitis|thrombophilia|clotting-disorder
      - factor-v|immobile|immobilised|immobilisation|immobility|bedridden|bed-rest|bedrest
      - bedbound|plaster-cast|in-a-cast|in-plaster|laid-up|varicose
      - clot|blood-clot -@period|@urine|@stool|@vomit|bleeding|pass
      - clot|blood-clot @leg|lung|vein
      - sitting|in-bed|still|inactive|seated|sat|not-moving long-time|long-periods|prolonged|stuck|confined|for-days|for-hours|extended-periods -@pain|@worse
      - unable-to-get-up|unable-to-move|off-your-feet|less-mobile +days|recently|lately -arm|side
      - thrombus|thromboembolism|thrombophlebitis|antiphospholipid|compression-stockings
      - '~bed-bound'
    fr:
      - phlébite|thrombose|embolie|embolie-pulmonaire|tvp|mtev|thromboembolique|thrombo
      - thrombophilie|facteur-v|immobilisé|immobilisation|immobile|alité|alitement|plâtre
      - varices|bas-de-contention
      - caillot -@règles|@urine|saignements|pertes
      - caillot sang|@jambe|poumon|veine
      - resté lit|assis|allongé|couché|sans-bouger +longtemps|jours|prolongé|récemment|heures -@douleur
      - thromboembolique|veineuse @maladie
      - thrombus|thrombophlébite|paraphlébite|antiphospholipides

- id: medications
  label:
    en: Medicines
    fr: Traitements
  default_reply:
    en: Nothing regular, on prescription or otherwise.
    fr: Aucun traitement habituel, avec ou sans ordonnance.
  keywords:
    en:
      - '@medicine|over-the-counter|otc|supplements|vitamins|herbal|homeopathic|dose|dosage'
      - side-effects|milligrams|mg|drug-history|prescription-drugs|prescribed-drugs
      - regular-drugs|inhaler|puffer|water-tablets|sleeping-pills|sleeping-tablets
      - herbal-remedies|natural-remedies|counter-drugs
      - antibiotics|steroids|corticosteroids|prednisolone|prednisone|antidepressants -allergic|allergy|reaction
      - antipsychotics|diuretics|beta-blockers|ace-inhibitors|metformin|levothyroxine|hormones -allergic|allergy|reaction
      - hrt|decongestants|immunosuppressants|lithium|antimalarials|prophylaxis|ramipril -allergic|allergy|reaction
      - lisinopril|spironolactone|furosemide|amlodipine|omeprazole|digoxin|amiodarone -allergic|allergy|reaction
      - benzodiazepines|folic-acid -allergic|allergy|reaction
      - take|taking|on anything|drugs +regularly|regular|daily|every-day|prescribed
      - '*pril|*sartan|*olol|*dipine|*thiazide|*semide|*prazole|*tidine|*gliptin|*gliflozin|*glutide -allergic|allergy|reaction'
      - '*cillin|*mycin|*oxacin|*cycline|*azole|*azepam|*zolam|*oxetine|*pram|*triptyline|*apine -allergic|allergy|reaction'
      - '*asone|*olone|*terol|*tropium|*dronate|*umab|*imab|salbutamol|ventolin|symbicort|seretide -allergic|allergy|reaction'
      - sertraline|prozac|zoloft|venlafaxine|mirtazapine|xanax|valium|zopiclone|ambien|melatonin -allergic|allergy|reaction
      - gabapentin|pregabalin|valproate|lamotrigine|levetiracetam|keppra|carbamazepine|phenytoin -allergic|allergy|reaction
      - methotrexate|allopurinol|colchicine|tamoxifen|gliclazide|ozempic|thyroxine|synthroid|lasix -allergic|allergy|reaction
      - viagra|sildenafil|tamsulosin|accutane|isotretinoin|trimethoprim|nitrofurantoin|ssri|ppi -allergic|allergy|reaction
      - multivitamin|probiotics|fish-oil|st-johns-wort|herbs|refill|*statin|lipitor|crestor|ezetimibe
      - take-anything|taking-anything +blood-pressure|hypertension|diabetes|cholesterol|asthma|thyroid
      - drugs prescribed|prescription|for-it|for-your -not-prescribed|recreational|illicit|illegal
      - '~take-anything|taking-anything|what-do-you-take|what-are-you-taking|do-you-take'
      - '~are-you-taking|still-taking|been-taking|you-are-taking|are-you-on-anything'
      - '~how-often|how-many-times|how-much|how-many|how-long take|taking -it-take|time-off'
    fr:
      - '@médicament|ordonnance|compléments|compléments-alimentaires|vitamines|phytothérapie'
      - des-plantes|de-plantes|tisanes|homéopathie|posologie|dose|dosage|effets-secondaires|effets-indésirables|mg
      - inhalateur|ventoline|somnifères|prescrit|thérapeutique
      - antibiotiques|corticoïdes|cortisone|corticostéroïdes|antidépresseurs|anxiolytiques -allergique|allergie|réaction
      - neuroleptiques|diurétiques|bêtabloquants|bêta-bloquants|iec|metformine|lévothyrox -allergique|allergie|réaction
      - hormones|hormonal|décongestionnants|immunosuppresseurs|lithium|antipaludique -allergique|allergie|réaction
      - prophylaxie|chimioprophylaxie|ramipril|spironolactone|furosémide|lasilix|amlodipine -allergique|allergie|réaction
      - oméprazole|digoxine|amiodarone|benzodiazépines -allergique|allergie|réaction
      - '*pril|*sartan|*olol|*dipine|*thiazide|*prazole|*tidine|*gliptine|*gliflozine|*glutide -allergique|allergie|réaction'
      - '*cilline|*mycine|*oxacine|*cycline|*azole|*azépam|*zolam|*oxétine|*pram|*triptyline|*apine -allergique|allergie|réaction'
      - '*asone|*olone|*térol|*tropium|*dronate|*umab|*imab|salbutamol|symbicort|sérétide|prednisone -allergique|allergie|réaction'
      - sertraline|prozac|séroplex|deroxat|effexor|xanax|lexomil|valium|témesta|stilnox|zopiclone -allergique|allergie|réaction
      - gabapentine|lyrica|dépakine|lamictal|keppra|tégrétol|méthotrexate|allopurinol|colchicine -allergique|allergie|réaction
      - coversyl|triatec|amlor|cardensiel|cordarone|glucophage|ozempic|synthroid|inexium|mopral -allergique|allergie|réaction
      - solupred|cortancyl|augmentin|clamoxyl|bactrim|viagra|roaccutane|mélatonine|ipp|*statine|tahor|crestor -allergique|allergie|réaction
      - vente-libre|produits-naturels|huiles-essentielles|probiotiques|millepertuis|vos-pompes|des-pompes
      - prenez-quelque-chose +tension|hypertension|diabète|cholestérol|asthme|thyroïde
      - '~prenez-vous|vous-prenez|tu-prends|prenez-quelque-chose|que-prenez-vous'
      - '~en-prenez|le-prenez|la-prenez|les-prenez'

- id: medication_adherence
  label:
    en: Adherence
    fr: Observance
  default_reply:
    en: There’s no regular treatment to miss.
    fr: Pas de traitement régulier, donc rien à oublier.
  keywords:
    en:
      - adherence|adherent|compliance|compliant|as-prescribed|as-directed|dosette|pill-box
      - pillbox
      - '@medicine|dose|insulin|inhaler|to-take|taking-them|taking-it miss|forget|forgot|forgotten|skip|stop|run-out|ran-out|remember|as-prescribed|as-directed|properly|correctly|compliant|consistently|stick|supposed|always|faithfully|as-you-should|finish -name|what|@pain'
      - '@medicine|them|insulin take every-day|regularly -any|what|which|other|anything'
    fr:
      - observance|observant|compliance|pilulier|comme-prescrit|rupture-de-traitement
      - '@médicament|dose|prise|insuline|prendre oubliez|oublis|sautez|arrêté|arrêt|cessé|stoppé|interrompu|manqué|correctement|respectez|comme-prescrit|scrupuleusement|raté|comme-il-faut|jusqu’au-bout -nom|poids'
      - '@médicament prenez-bien|suivez-bien|bien-pris|bien-suivi'
      - votre-traitement|vos-médicaments|vos-comprimés|vos-traitements tous-les-jours|régulièrement +prenez -quel
      - '~prenez-bien|prenez-tous-les-jours|prenez-régulièrement'

- id: anticoagulant_nsaid_use
  label:
    en: Blood thinners and NSAIDs
    fr: Anticoagulants et AINS
  default_reply:
    en: "Nothing like that: no blood thinners, aspirin or anti-inflammatories."
    fr: "Rien de tout ça : ni anticoagulant, ni aspirine, ni anti-inflammatoire."
  keywords:
    en:
      - '@nsaid|anticoagulant|anticoagulation|anticoagulated|blood-thinner|blood-thinning -allergic|allergy'
      - thin-your-blood|antiplatelet|warfarin|coumadin|heparin|apixaban|eliquis|rivaroxaban -allergic|allergy
      - xarelto|dabigatran|edoxaban|clopidogrel|plavix|doac|noac -allergic|allergy
      - '@medicine|drugs|painkillers @nsaid|blood-thinning|thin-your-blood|anticoagulant|blood-thinner -allergic|allergy|tried|help'
      - '*parin|*grel|*grelor|pradaxa|lovenox|clexane|brilinta|inr'
    fr:
      - '@ains|anticoagulant|anti-coagulant|antiagrégant|anti-agrégant|antiplaquettaire -allergique|allergie'
      - fluidifiant|avk|aod|warfarine|coumadine|préviscan|sintrom|héparine|lovenox|eliquis -allergique|allergie
      - apixaban|xarelto|rivaroxaban|pradaxa|plavix|clopidogrel|kardégic -allergique|allergie
      - fluidifier|fluidifiant|éclaircir|liquéfier|fluide sang
      - '@médicament fluidifier|fluidifiant|éclaircir|@ains|anticoagulant -allergique|allergie|essayé'
      - '*parine|*grel|*grélor|dabigatran|fluindione|innohep|brilique|inr'

- id: allergies
  label:
    en: Allergies
    fr: Allergies
  default_reply:
    en: Not allergic to anything, as far as I know.
    fr: Pas d’allergie, à ma connaissance.
  keywords:
    en:
      - '@allergy|anaphylaxis|anaphylactic|hay-fever|hayfever|epipen|nkda|atopy|penicillin'
      - latex|pollen
      - intolerance|intolerant -heat|cold|light|exercise
      - '@medicine|drugs|food|antibiotics|pets|animals|dust|environmental|cats|anaesthetic|contrast @allergy|reaction|react -take|taking|on-any'
      - '@medicine|drugs|food allergic-to|allergy-to|reaction-to'
      - not-agree-with-you|can-not-take|can-not-tolerate|bad-reaction|adverse-reaction -heat|light|breath|care
      - '@medicine not-agree|can-not-take|can-not-tolerate'
      - adrenaline-pen|auto-injector|sulfa|iodine|contrast-dye
      - '~reaction|what-happens-when-you-take'
    fr:
      - '@allergie|anaphylaxie|anaphylactique|œdème-de-quincke|quincke|rhume-des-foins|atopie'
      - atopique|pénicilline|latex|pollen|iode
      - intolérance|intolérant -chaleur|froid|lumière|effort|bruit
      - '@médicament|médicamenteuse|alimentaire|aliments|antibiotiques|animaux|poussière|chats|anesthésie|produits @allergie|réaction|supportez-pas|intolérance|tolérez-pas -prenez'
      - sulfamides|produit-de-contraste|épipen|anapen|stylo-d’adrénaline|acariens|désensibilisation
      - '~réaction'

- id: vaccinations
  label:
    en: Vaccinations
    fr: Vaccinations
  default_reply:
    en: All the vaccinations are up to date.
    fr: Tous les vaccins sont à jour.
  keywords:
    en:
      - '@vaccine|tetanus|mmr|bcg|inoculated|flu-shot|flu-jab'
      - shots +up-to-date|had|get|childhood|all|covid|travel -drink|alcohol|steroid|cortisone
      - '@vaccine hepatitis|@travel|yellow-fever|pneumonia|whooping-cough|childhood|hpv'
      - injections|needles up-to-date
      - pneumococcal|meningococcal|rotavirus|dtap|tdap|pneumovax|gardasil
      - '@vaccine covid|flu|influenza|meningitis|measles|chickenpox|shingles|tb'
      - '~up-to-date'
    fr:
      - '@vaccin|tétanos|ror|bcg|dtp|immunisé'
      - rappels +jour|dernier|fait|eu -vous-rappelez-quand|quand
      - '@vaccin hépatite|@voyage|fièvre-jaune|grippe|@maladie|hpv'
      - pneumocoque|méningocoque|rotavirus|gardasil|prévenar|antitétanique|antigrippal
      - '@vaccin covid|méningite|rougeole|varicelle|zona|tuberculose|coqueluche'

- id: family_history
  label:
    en: Family history
    fr: Antécédents familiaux
  default_reply:
    en: Nothing in particular runs in the family.
    fr: Rien de particulier dans la famille.
  keywords:
    en:
      - '!@relative -@household|family-doctor|family-planning|family-name|are-you-the-mother|are-you-the-father|are-you-mum|hello|hi|notice-you|notice-that-you|get-along|relationship'
      - '!family-history|runs-in-the-family|run-in-your-family|hereditary|inherited|genetic'
      - '!familial|fhx|fh|blood-relatives'
      - '!@relative alive|still-living|died|passed-away|deceased|death|@illness|history|cancer|diabetes|heart -family-doctor|contact|you-or-anyone'
      - '!@relative living +are -with|where|near'
      - '!they die|died|pass-away|alive|healthy|conditions|medical|health|diagnosed'
      - '!did-he-die|he-died|he-passed-away|cause-of-death'
      - '!anyone @illness|diabetes|cancer|asthma|heart|stroke|blood-pressure|diagnosed -told|tell|seen|see|said|contact|around|checked|mentioned|diagnosed-you'
      - '!children|son|daughter medical-problems|health-problems|healthy|medical-conditions +do-your-children|are-your-children'
      - family-history +@allergy|@medicine|smoke|alcohol|surgery|travel|personal -family-history-of
      - '@relative +you-or-anyone|you-or-your-family'
    fr:
      - '!@parent -@foyer|médecin-de-famille|nom-de-famille|situation|bonjour|vous-êtes-la-maman|vous-êtes-le-papa|planning'
      - '!antécédents-familiaux|atcd-familiaux|héréditaire|hérédité|génétique|histoire-familiale'
      - '!terrain-familial'
      - '!@parent vivants|en-vie|décédé|mort|décès|@maladie|antécédents|cancer|diabète|cardiaque|santé -médecin-de-famille|contact'
      - '!de-quoi mort|décédé'
      - '!quel-âge mort|décédé'
      - '!mort-subite'
      - '!proches @maladie|antécédents|cancer|diabète|cardiaque|infarctus'
      - '!chez-vos-proches|parmi-vos-proches|ascendants|du-côté-de-votre -malade|@symptôme'
      - familiaux antécédents +personnels|chirurgicaux|@médicament|tabac|fumez
      - familiaux +personnels
      - '!vos-enfants bonne-santé|problèmes-de-santé|@maladie'
