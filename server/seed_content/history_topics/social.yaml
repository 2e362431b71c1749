- id: smoking
  label:
    en: Smoking
    fr: Tabac
  default_reply:
    en: Never any cigarettes, and no vaping either.
    fr: Jamais de tabac, et pas de vapoteuse non plus.
  keywords:
    en:
      - smoke|smoker|nonsmoker|cigarette|cigs|cigar|tobacco|nicotine|vape|e-cig|fags|roll-ups
      - rollies|pipe|shisha|hookah|pack-years|packs-a-day|packs-per-day|how-many-packs|snuff
      - secondhand
      - smoke|smoker anyone|home|house|around|household
      - smoke|smoker|vape how-long|since-when|start
      - juul|ciggies|chain-smoke|ex-smoker|chewing-tobacco|light-up|pack-a-day
      - '~quit|packs'
      - '~how-many-a-day|a-pack'
    fr:
      - fumez|fumeur|tabac|tabagisme|tabagique|cigarettes|clopes|cigare|cigarillos|nicotine
      - vapotez|vapoteuse|vapotage|vape|pipe|chicha|narguilé|paquets
      - fume|fumeur quelqu’un|maison|entourage|autour
      - fumez|fumeur|vapotez depuis-quand|depuis-combien-de-temps|depuis
      - puff|e-cigarette|ex-fumeur|non-fumeur
      - '~sevrage|sevré|patchs'

- id: alcohol
  label:
    en: Alcohol
    fr: Alcool
  default_reply:
    en: Not a drop of alcohol, ever.
    fr: Jamais une goutte d’alcool.
  keywords:
    en:
      - alcohol|alcoholic|alcoholism|beer|wine|liquor|booze|whisky|whiskey|vodka|gin|cider
      - pints|units|etoh|drinker|binge|hangover|hungover|cocktails|teetotal|eye-opener
      - get-drunk|pub
      - drink|drank -@trigger|@worse|swallow|anything-to|last-eat
      - drink +smoke|do-you-drink -@worse
      - drink|drinking cut-down|guilty|annoyed|criticised|morning
      - lager|ale|rum|brandy|bourbon|scotch|tequila|prosecco|champagne|sherry|tipple|nightcap
      - sober|sobriety|tipsy|alcoholics-anonymous|happy-hour
      - '~spirits|drunk|glasses'
    fr:
      - alcool|alcoolisées|alcoolique|alcoolisme|alcoolisation|vin|bière|whisky|vodka|pastis
      - rhum|cidre|apéritif|apéro|spiritueux|éthylisme|éthylique|œnolisme|exogénose|ivre
      - ivresse|cuite|picolez|buveur|gueule-de-bois|saoul
      - verres -eau|contact|lait
      - buvez -@aggrave|avaler|mange|bébé|quand-vous
      - alcool depuis-quand|depuis-combien-de-temps
      - champagne|cognac|gin|ricard|pinard|pinte|cocktails|éméché
      - abstinent|sobre|alcoolo|état-d’ébriété
      - '~bu|boisson'

- id: recreational_drugs
  label:
    en: Recreational drugs
    fr: Drogues
  default_reply:
    en: Never touched drugs.
    fr: Jamais touché à la drogue.
  keywords:
    en:
      - drugs|recreational|recreationally|illicit|illegal|cannabis|marijuana|weed|pot|hash
      - cocaine|crack-cocaine|heroin|ecstasy|mdma|amphetamines|meth|methamphetamine|ketamine
      - lsd|opioids|opiates|narcotics|substances|thc|cbd|edibles|ivdu|legal-highs
      - stimulants
      - smoke cannabis|marijuana|weed|pot|joints|crack|anything-else|hash
      - inject yourself|ever|anything|drugs
      - share|sharing|used needles
      - addiction|addicted -alcohol|smoke|nicotine
      - drugs not-prescribed|recreational|illicit|illegal|street|recreationally|abuse|misuse
      - fentanyl|methadone|suboxone|crystal-meth|magic-mushrooms|shrooms|hallucinogens|psychedelics
      - poppers|nitrous|laughing-gas|ghb|pcp|spliff|dope|snort|shoot-up|inhalants
      - get-high -blood|temperature|fever|sugar
    fr:
      - drogues|droguez|stupéfiants|cannabis|joints|shit|herbe|beuh|haschich|marijuana|pétards
      - cocaïne|coke|crack|héroïne|ecstasy|mdma|amphétamines|kétamine|lsd|opiacés|toxicomanie
      - toxicomane|illicites|récréatives|psychoactives|addictions|cbd|protoxyde|poppers
      - dopants|stimulants
      - substances|toxiques -exposé|exposition|@travail|chimiques|contact
      - fumez cannabis|joints|shit|herbe|autre-chose|beuh|pétards
      - injecté déjà|produits|drogues
      - consommez produits|autre-chose -laitiers
      - fentanyl|méthadone|subutex|hallucinogènes|gaz-hilarant|ghb|speed|weed|sniffez|du-pot
      - fumez du-pot|weed|crack
      - '~dépendance'

- id: occupation
  label:
    en: Occupation
    fr: Profession
  keywords:
    en:
      - occupation|job|profession|career|employed|employment|unemployed|employer|retired
      - retirement|for-a-living|for-work|line-of-work|workplace|livelihood|are-you-a-student
      - study|university|college|education|what-grade|what-year-are-you
      - work do-you|are-you|where|what|kind|type|sort|still|did-you|how-is|involve|full-time|part-time|how-long|used-to|about -at-work|stress|stressful|work-out|it-work|that-work|@medicine|blood-work|@remedy
      - school|nursery|daycare|day-care|kindergarten|creche go|attend|in|at|how-is|which -anyone|sick|ill|else|other
      - support-yourself|source-of-income|how-do-you-earn
      - what-do-you-do-for +money|income
      - what-you-do-for|working-at-the-moment|working-from-home|on-disability|night-shifts
      - shift-work|manual-labour|desk-job|level-of-education
      - make-a-living|earn-a-living|day-job|your-boss|laid-off|redundant|pension|self-employed
      - homemaker|housewife|stay-at-home|apprenticeship|your-major|military|veteran|uni
      - '~what-do-you-do|work|school|student|daycare'
    fr:
      - '@travail|retraité|retraite|chômage|chômeur|études|étudiez|salarié|employeur|carrière'
      - gagnez-votre-vie|scolarisé|scolarité|quelle-classe|en-activité
      - activité-professionnelle
      - faites|faisiez dans-la-vie +que|quoi
      - êtes-étudiant|êtes-actif -sexuellement|physiquement
      - école|crèche|collège|lycée|fac|université|nounou -malade|cas|épidémie|autres|gastro
      - mode-de-garde|est-gardé
      - quel-domaine|quel-secteur|quel-poste|quelle-est-votre-activité|exercez -physique|sportive|sport
      - fonctionnaire|intérimaire|artisan|ouvrier|au-foyer|licenciement|télétravail|cégep|garderie|cpe -malade|cas|épidémie|autres|gastro
      - '~occupation|étudiant -je-suis'

- id: living_situation
  label:
    en: Home life
    fr: Mode de vie
  keywords:
    en:
      - live|living alone|with|where|who|own|house|flat|apartment|together|by-yourself|nearby|situation|arrangements|conditions|home|near|close|independently|city|area -worth|for-a-living|abroad
      - '@relative|@partner|child live|living +with|together|nearby|near|close|home'
      - at-home who|anyone|help|support|how-are-things|manage|cope|stairs|alone -sick|ill|unwell|poorly|safe|safety|same|similar|@symptom|smoke
      - housing|accommodation|homeless|household|carer|caregiver|care-home|nursing-home -sick|ill|unwell
      - home-help|home-situation|home-life|roommate|flatmate|housemate|bungalow|social-history -sick|ill|unwell
      - social-situation|social-support|support-system|support-network|independent -sick|ill|unwell
      - assisted-living|package-of-care|house-or-flat|house-or-apartment -sick|ill|unwell
      - '@relative|friends|anyone|neighbours|who help-you|support|look-after|care-for|care-of-you|help-out|rely|can-help|nearby|close-by|check-on'
      - home-environment|who-do-you-have-at-home|who-is-with-you|on-your-own-at-home
      - next-of-kin|accommodation
      - sheltered|hostel|dorm|dormitory|condo|ground-floor|stairlift|meals-on-wheels|social-worker
      - '@relative get-along|relationship'
      - '@partner|son|daughter|neighbours help -@medicine'
      - '~live|home|support|your-address|friends|social-life|stairs|lifestyle'
    fr:
      - vivez|habitez seul|avec|où|qui|maison|appartement|ville|campagne|ensemble|étage|domicile|chez|loin|près
      - '@parent|@conjoint|@enfant vivez|habitez -en-couple'
      - habitez|logement|hébergé|hébergement|appartement|ehpad|maison-de-retraite|sdf
      - sans-abri|colocation|mode-de-vie|conditions-de-vie|lieu-de-vie|auxiliaire-de-vie
      - aide-ménagère|aidant|autonome|autonomie|entouré|isolé|plain-pied|ascenseur
      - situation-sociale|portage-des-repas
      - maison|domicile|chez-vous aide|qui-est|seul|escaliers|infirmière|comment-ça-se-passe -malade|diagnostiqué
      - '@parent|amis|quelqu’un|voisins|proches|entourage aider|soutien|soutenir|occuper|compter|proximité|soutient'
      - qui s’occupe
      - chsld|résidence|foyer-logement|hlm|pavillon|colocataire|téléalarme|assistante-sociale
      - '~domicile|maison|adresse|soutien|amis|vivez|aides|habitudes-de-vie|hygiène-de-vie'
      - '~personne-de-confiance|personne-à-prévenir|êtes-seul|êtes-vous-seul'

- id: family_status
  label:
    en: Family and relationships
    fr: Situation familiale
  keywords:
    en:
      - married|marriage|marital|divorced|widowed|widow|separated|dating|in-a-relationship
      - relationship-status|are-you-single|significant-other|grandchildren|dependants
      - only-child
      - child|son|daughter|siblings|brothers|sisters|@partner do-you-have|have-you-got|how-many -with|who|@illness|history|sick|ill|sexual|as-a-child|new|@symptom
      - any-children|any-siblings|any-brothers|brothers-or-sisters -with|who|@illness|history|sick|ill|@symptom|@trouble|healthy|parents
      - children|son|daughter|@partner how-old|ages
      - '~@partner|children|relationship|single|son|daughter'
      - '~do-you-have-family|do-you-have-a-family|have-any-family'
    fr:
      - marié -frappe|violent|malade|@symptôme|remarqué|dit
      - mariage|célibataire|divorcé|veuf|veuve|pacsé|séparé|en-couple|concubinage
      - situation-familiale|situation-de-famille|situation-matrimoniale|situation-conjugale
      - statut-marital|petits-enfants|enfant-unique|fils-unique|fille-unique|vivez-en-couple
      - enfants combien|quel-âge|eu -pèse|temps|fois|@symptôme|biberons|couches
      - frères-et-sœurs|fratrie|combien-de-frères -@maladie|santé|malade|antécédents|problème|@symptôme|parents|diabète|même|chez
      - '~@conjoint|@enfant'

- id: travel
  label:
    en: Travel
    fr: Voyages
  default_reply:
    en: There’ve been no trips lately.
    fr: Pas de voyage ces derniers temps.
  keywords:
    en:
      - '@travel -it-travel|pain-travel|that-travel|stairs|trip-over|fall'
      - out-of-the-country|outside-the-country|another-country|other-countries|which-country
      - what-country|foreign-country|left-the-country|out-of-town|been-away|been-anywhere
      - long-drive|long-car|long-haul|outside-the-province|out-of-state|africa|asia|india
      - south-america|thailand|vietnam|mexico|caribbean|china|middle-east
      - when get-back|come-back|return +did-you
      - europe|spain|brazil|peru|egypt|kenya|nigeria|ghana|pakistan|indonesia|safari|backpacking
      - where-did-you-go|where-have-you-been|gone-away-anywhere|go-away-anywhere -@pain|feeling|getting|having
    fr:
      - '@voyage -douleur-voyage|corps-étranger'
      - êtes-parti|êtes-allé|été|revenez|rentré|revenu|retour|séjourné|quitté pays|loin|france|métropole|zone
      - quel-pays|autre-pays|pays-chaud|hors-de-france|hors-du-pays|extérieur-du-pays
      - long-trajet|outre-mer|afrique|asie|inde|amérique|thaïlande|antilles|guyane|maghreb
      - parti-récemment
      - quand êtes-rentré|êtes-revenu -@douleur|ça
      - maroc|algérie|tunisie|sénégal|cameroun|madagascar|égypte|mexique|brésil|vietnam|chine
      - où êtes-allé|êtes-parti
      - '~séjour|pays|trajet|là-bas'

- id: sick_contacts
  label:
    en: Sick contacts
    fr: Contage
  default_reply:
    en: Nobody around us has been ill.
    fr: Personne n’a été malade autour de nous.
  keywords:
    en:
      - anyone|people|others|the-kids|your-kids|@partner|friends|colleagues|coworkers|classmates|contacts|person|everyone|other-children|household|else sick|ill|unwell|poorly|same-symptoms|similar-symptoms|same-thing|similar-illness|contagious|bug|these-symptoms|anything-similar -@relative|anything-else
      - '@relative sick|ill|unwell|poorly|bug|cold|flu +recently|home|else|too|also|lately|moment|now|anyone|been -history|ever'
      - contact|exposed|exposure|been-around|been-near anyone|people|covid|tb|tuberculosis|flu|infection|infectious|person|measles|chickenpox|sick|illness|virus
      - '@symptom|cold|flu|covid|same|similar anyone-else|anyone-around|anyone-at-home|anyone-at-work|anyone-at-school|anyone-at-nursery|anyone-close|other-children|anyone-you-know|anyone-in-the-house -@relative|seen|smoke'
      - going-around|going-round +anything|bug|virus|illness|is-there
      - outbreak|epidemic|contagious
      - '@symptom|whooping-cough|cold contact-with|been-around|exposed-to +anyone|people|person -it|this'
      - anyone-you-live-with|people-you-live-with|anyone-at-home|anyone-else-at-home sick|ill|unwell|poorly|similar|same
      - anyone-at-work|anyone-at-school sick|ill|unwell|poorly|similar|same
      - sick|ill|unwell|poorly +anyone-you|people-you -@relative
      - son|daughter|child sick|ill|unwell|poorly +too|also
      - '~contacts'
    fr:
      - entourage|quelqu’un|personnes|autour|proches|collègues|gens|@conjoint|autres-enfants|crèche|école|maison|camarades malade|mêmes-symptômes|même-chose|symptômes-similaires|pareil|contagieux|gastro|grippe|mêmes-signes|cas|mêmes-troubles -@parent
      - '@parent malade|gastro|grippe|rhume|enrhumé +récemment|aussi|maison|autre|quelqu’un|jours -antécédents'
      - contact|côtoyé|exposé|fréquenté malade|quelqu’un|personne|covid|tuberculose|infecté|contagieux|grippe|cas|rougeole|varicelle|coqueluche
      - '@symptôme entourage|autour-de-vous|quelqu’un-d’autre|autres-personnes -@parent|@douleur|tourne'
      - contage|contagion|épidémie|contagieux
      - quelqu’un|personne|gens qui-tousse|qui-vomit|qui-a-de-la-fièvre|qui-a-la-diarrhée
      - '~entourage|contact'

- id: environmental_exposure
  label:
    en: Exposures
    fr: Expositions
  default_reply:
    en: "Nothing I can think of: no animals, insect bites, dust or chemicals."
    fr: "Je ne vois pas : ni animaux, ni piqûres d’insecte, ni poussières, ni produits chimiques."
  keywords:
    en:
      - pets|animals|cat|dog|birds|pigeons|livestock|farm|insect|mosquito|tick|bug-bites|stung -cat-scan
      - asbestos|mould|mold|damp|dust|dusty|chemicals|fumes|toxins|toxic|pesticides|solvents -cat-scan
      - pollution|carbon-monoxide|hazards|hazardous|silica|irritants|fresh-water|freshwater -cat-scan
      - detergent|soap|repellent|well-water|tap-water -cat-scan
      - bite|bitten -tongue|eat
      - exposed|exposure|asbestos|chemicals|dust|fumes work|job|occupational|environmental
      - swim|swam lake|river
      - kitten|puppy|parrot|poultry|cattle|sheep|horses|rodents|rats|reptiles|fleas|bedbugs|spider
      - radon|lead-paint|paint-fumes|coal|sawdust|welding|gas-heater|boiler|wood-stove|hot-tub
      - poison-ivy|washing-powder|fabric-softener|cosmetics|shampoo|perfume|air-conditioning
      - '~exposed|exposure|hiking|camping|woods|environment'
    fr:
      - animaux|animal|chat|chien|oiseaux|pigeons|bétail|rongeurs|insectes|moustiques
      - moustiquaire|tique|amiante|moisissures|humidité|poussières|chimiques|pesticides
      - solvants|pollution|monoxyde|plomb|silice|eau-douce|lessive|répulsif|produits-toxiques
      - eau-du-robinet|irritants
      - mordu|morsure|griffé|été-piqué|fait-piquer -langue
      - exposé|exposition|amiante|chimiques|poussières @travail|fumées|toxiques|substances|produits
      - baigné|baignade lac|rivière|eau
      - logement humide|insalubre|moisissures
      - chaton|chiot|perroquet|volailles|moutons|chevaux|rats|reptiles|puces|punaises|araignée
      - radon|peintures|sciure|soudure|chaudière|chauffe-eau|chauffage-au-gaz|climatisation|jacuzzi
      - maringouins|herbe-à-puce|adoucissant|cosmétiques|shampoing|savon|parfum
      - '~exposé|exposition|piqûre|forêt|environnement|chauffage|ferme'

- id: diet
  label:
    en: Diet
    fr: Alimentation
  default_reply:
    en: A bit of everything, with no special diet.
    fr: Un peu de tout, sans régime particulier.
  keywords:
    en:
      - diet|dietary|nutrition|vegetarian|vegan|caffeine|caffeinated|coffee|tea|soda|cola
      - energy-drinks|fizzy-drinks|soft-drinks|sugary-drinks|eating-habits|junk-food|fast-food
      - fibre|fiber|fruit|vegetables|salt|meat|dairy|gluten|chocolate|bananas|sweets
      - drink coffee|tea|caffeine|soda|cola|caffeinated|juice|energy-drinks|soft-drinks
      - eat|food|meals usually|typical|typically|healthy|healthily|balanced|kind|type|sort|a-lot-of|fatty|spicy|salty|processed|regular|how-many|normal-day -@worse|@pain
      - what-do-you-eat|what-do-you-normally-eat
      - breakfast|lunch|dinner usually|typical|normally|typically
      - carbs|carbohydrates|protein|calories|snacks|veggies|veg|fried-food|keto|espresso|red-bull -@urine
      - '~food|eat|meals'
    fr:
      - alimentation|régime|nutrition|végétarien|végétalien|végan|caféine|café|thé|sodas|coca
      - boissons-énergisantes|boissons-sucrées|boissons-gazeuses|habitudes-alimentaires
      - fast-food|fibres|légumes|sel|viande|laitages|produits-laitiers|gluten|chocolat
      - charcuterie|grignotez|sucreries|bananes|réglisse
      - fruits -mer
      - buvez café|thé|sodas|coca|jus|boissons-énergisantes|boissons-sucrées
      - mangez|repas|nourriture équilibré|gras|salé|sucré|épicé|sainement|habituellement|général|varié|de-tout|type|par-jour|souvent|quoi -@aggrave|@douleur|après
      - que-mangez-vous
      - féculents|calories|fritures|malbouffe|plats-préparés|bonbons|pâtisseries|expresso|red-bull
      - '~mangez|nourriture|alimentaire|nourrissez'

- id: physical_activity
  label:
    en: Exercise and hobbies
    fr: Activité physique
  keywords:
    en:
      - exercise|sport|sporty|gym|work-out|workout|physical-activity|physically-active|fitness
      - hobby|pastimes|leisure|sedentary|jog|yoga|athletic|for-fun|spare-time|free-time
      - keep-fit|keep-active|stay-active|how-active|active-person|activity-level
      - active-lifestyle|football|tennis|golf|soccer
      - do-you-run|do-you-swim|do-you-cycle|go-running|go-for-walks|go-swimming|lift-weights
      - are-you-active
      - like-to-do|do-on-weekends|enjoy-doing|do-to-relax -today|about|drink|alcohol|still|used-to
      - pilates|basketball|rugby|hockey|baseball|cricket|skiing|biking|bike|dancing
      - weightlifting|weight-lifting|bodybuilding|crossfit|marathon|treadmill|aerobics|photography
      - '~active|activities|swimming|running|interests'
    fr:
      - sport|sportif|activité-physique|activité-sportive|exercice|gym|gymnastique|musculation
      - fitness|loisirs|hobby|hobbies|passe-temps|temps-libre|sédentaire|sédentarité|jogging
      - footing|course-à-pied|natation|vélo|yoga|randonnée|foot|football|tennis|courez|nagez
      - physiquement-actif|actif-physiquement|passions|jardinage
      - marchez|bougez régulièrement|tous-les-jours|beaucoup|par-jour|souvent|assez
      - faites-de-la-marche
      - pilates|basket|rugby|hockey|handball|ski|danse|golf|pétanque|piscine|marathon|bricolage
      - entraînez-vous|entraînement|aquagym|photographie
      - '~activités'
