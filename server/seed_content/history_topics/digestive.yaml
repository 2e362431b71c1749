- id: abdominal_pain
  label:
    en: Abdominal pain
    fr: Douleur abdominale
  default_reply:
    en: There’s been no tummy ache.
    fr: Aucune douleur au ventre.
  keywords:
    en:
      - '@abdomen @pain|cramp|colic|spasm -@detail'
      - stomachache|bellyache|tummyache -@detail
      - '@abdomen @pain +any -@worse|@better|before|previous|@start'
      - '@abdomen @pain +tell-me-about|more-about'
      - '@abdomen @pain|cramp +@presence -where|how|what|which|before|@worse|@better'
      - '~@abdomen|stomachache|bellyache'
      - '~@abdomen @pain'
    fr:
      - '@ventre @douleur|crampes|spasmes|coliques|barre|pesanteur -@détail'
      - épigastralgie|gastralgie
      - '@ventre @douleur +@repère -depuis-quand|combien|où|@aggrave|@soulage'
      - '~@ventre|coliques'
      - '~@ventre @douleur'

- id: nausea_vomiting
  label:
    en: Nausea and vomiting
    fr: Nausées et vomissements
  default_reply:
    en: There’s been no feeling sick, and no being sick.
    fr: Pas de nausées, pas de vomissements.
  keywords:
    en:
      - '@vomit|nausea|nauseous|nauseated|queasy|retch|gag|sick-to-your-stomach'
      - morning-sickness|projectile|bilious|dry-heave|n-v
      - feel-sick|been-sick|being-sick|be-sick|were-you-sick|any-sickness|sickness-or-diarrhoea -kids|anyone|around|contact|past|who|people|else|family|before|how-long
      - keep down +food|anything|things|meals
      - '@vomit colour|food|bile|look-like|after-eating'
      - bring back-up +food|anything|milk|feed
      - upset-stomach|upset-tummy|stomach-upset|queasiness|heaving|posset|spit-up -@blood|phlegm|sputum
      - '~sickness|sick -note|leave|day'
    fr:
      - '@vomi|nausées|nauséeux|mal-au-cœur|haut-le-cœur|écœuré|barbouillé|envie-de-rendre|en-jet'
      - garder aliments|repas|nourriture|mange
      - '@vomi couleur|bile|alimentaires|repas|mangé|aspect'
      - mal-des-transports|mal-de-mer
      - '~digestifs|rendu'

- id: hematemesis
  label:
    en: Vomiting blood
    fr: Hématémèse
  default_reply:
    en: Never vomited any blood.
    fr: Jamais vomi de sang.
  keywords:
    en:
      - haematemesis|coffee-grounds|ground-coffee
      - '@blood @vomit|in-the-sick -blood-pressure|vaginal'
      - '@vomit coffee-grounds|coffee|black|red -red-eyes|black-out'
    fr:
      - hématémèse|marc-de-café
      - '@sang @vomi -vaginaux'
      - '@vomi noir|rouge|marc-de-café|noirâtre -yeux-rouges'

- id: bowel_habit
  label:
    en: Bowel habit
    fr: Transit
  default_reply:
    en: "The bowels are the same as ever: no diarrhoea, no constipation."
    fr: "Les selles, c’est comme d’habitude : ni diarrhée ni constipation."
  keywords:
    en:
      - '@stool|constipated|constipation|flatus|flatulence|fart|laxative|tenesmus|steatorrhoea'
      - pass|passing|break wind|gas
      - '@stool colour|loose|watery|hard|pale|change|mucus|smell|@pain|runny|greasy|last|regular|frequency'
      - backed-up|bunged-up-down|stool-softener|enema|suppository|bristol
      - '~toilet|bathroom|loo|restroom'
      - '~watery|loose|runny'
    fr:
      - '@selles|transit|constipé|constipation|des-gaz|de-gaz|les-gaz|flatulences|pets|péter|laxatif|ténesme'
      - intestinaux
      - '@selles couleur|molles|liquides|dures|décolorées|pâles|glaires|aspect|@douleur|fréquence|odeur|jaunes|grasses'
      - arrêt-des-matières|allez-aux-toilettes-normalement|gastro-entérite -entourage|crèche|quelqu’un|autour
      - '~toilettes|intestins|troubles-digestifs|problèmes-digestifs|signes-digestifs'
      - '~gaz'

- id: blood_in_stool
  label:
    en: Blood in the stool
    fr: Sang dans les selles
  default_reply:
    en: I haven’t seen any blood in the stools, and they aren’t black.
    fr: Je n’ai pas vu de sang dans les selles, et elles ne sont pas noires.
  keywords:
    en:
      - melaena|haematochezia|tarry|haemorrhoids|piles|pr-bleeding
      - '@stool @blood -blood-pressure|blood-test|vaginal-bleeding'
      - '@blood rectal|rectum|back-passage|bottom|anus|wipe|toilet-paper|bum|toilet-bowl|anal|toilet'
      - blood-in-your-stool|black-stools
      - '@stool black|tar|red|dark|darker -dark-urine|red-eyes'
    fr:
      - méléna|mélæna|rectorragie|hématochézie|hémorroïdes|goudron
      - '@selles @sang -prise-de-sang'
      - selles-foncées
      - '@sang anus|rectum|rectal|anal|papier|essuyez|cuvette|toilettes'
      - '@selles noires|rouges|noirâtres|goudron -yeux-rouges'

- id: dysphagia
  label:
    en: Swallowing
    fr: Déglutition
  default_reply:
    en: Swallowing’s no problem.
    fr: Aucun mal à avaler.
  keywords:
    en:
      - swallow|dysphagia|odynophagia|choke|down-the-wrong-way
      - swallow @pain|@trouble|food|liquids|solids
      - food stuck|stick|catch
      - food stuck|stick throat|chest
    fr:
      - avaler|avalant|déglutir|déglutition|dysphagie|odynophagie|fausse-route
      - avaler|déglutir|avalant @douleur|aliments|liquides|travers|salive
      - aliments|nourriture bloquent|coincent|accrochent|blocage|passent-mal

- id: heartburn
  label:
    en: Heartburn
    fr: Reflux
  default_reply:
    en: There’s been no heartburn, and no acid coming up.
    fr: Pas de brûlures d’estomac, pas de remontées acides.
  keywords:
    en:
      - heartburn|heart-burn|reflux|gerd|gord|indigestion|dyspepsia|regurgitate|regurgitation
      - acidity|belch|burp|waterbrash|spit-up-milk
      - acid -folic|uric
      - taste sour|bitter|acid|acidic
      - burning throat|stomach|breastbone +up|rising|after|behind
      - burning stomach throat|mouth|chest
    fr:
      - reflux|rgo|pyrosis|aigreurs|régurgitations|régurgite|indigestion|dyspepsie|acidité
      - éructations|rots|renvois|brûlures-d’estomac|brûlures-gastriques|digérez|digestion
      - mal-à-digérer|remontées-acides
      - acide -folique|urique
      - goût amer|acide
      - brûlure|brûle remonte|œsophage|estomac
      - brûlure|brûle remonte gorge|bouche|estomac
      - brûlements-d’estomac|brûlements-de-l’estomac
      - '~remontées'

- id: bloating
  label:
    en: Bloating
    fr: Ballonnements
  default_reply:
    en: The tummy isn’t bloated or swollen.
    fr: Le ventre n’est ni ballonné ni gonflé.
  keywords:
    en:
      - bloat|distended|distension|distention|gassy|ascites|trapped-wind
      - '@abdomen @swelling|bigger|hard|larger|blown-up|full'
    fr:
      - ballonné|ballonnements|météorisme|distendu|distension|aérophagie|ascite
      - '@ventre @gonflé|tendu|dur|volume|gros|grossi'

- id: jaundice
  label:
    en: Jaundice
    fr: Ictère
  default_reply:
    en: I haven’t noticed any yellow in the skin or eyes.
    fr: Je n’ai pas remarqué de teint jaune, ni d’yeux jaunes.
  keywords:
    en:
      - jaundice|icterus|icteric
      - skin|eye|whites|complexion|look|turn|gone yellow|yellowish -sputum|phlegm|discharge|@stool|@vomit
      - yellow-skin|yellow-eyes
      - '~yellow'
    fr:
      - ictère|jaunisse|ictérique|subictère
      - peau|yeux|teint|blanc|devenu|visage|étiez jaune|jauni|jaunâtre|jaunissement
      - '~jaune|jaunir'

- id: recent_meals
  label:
    en: Recent meals
    fr: Derniers repas
  keywords:
    en:
      - last eat|ate|eaten|meal|food|eat-or-drink|to-eat
      - eat|ate|eaten|food|meal unusual|different|out-of-the-ordinary|dodgy|undercooked|raw|spoiled|bad|new|yesterday|today|this-morning|last-night|recently|suspicious|strange|funny|contaminated|street|recent|before -do-you-eat|able|appetite|off-your-food|@allergy|taste|@worse
      - what-did-you-eat|what-have-you-eaten|have-you-eaten|did-you-eat|eaten-out|eat-out -typical|usually
      - food-poisoning|takeaway|takeout|restaurant|leftovers|barbecue|fasting|nil-by-mouth -typical|usually
      - have|had|eat breakfast|lunch|dinner|supper -usually|typical|normally
      - '~seafood|shellfish|eaten|ate'
    fr:
      - dernier-repas|à-jeun|intoxication-alimentaire|restaurant|avarié|périmé|pas-frais
      - mal-cuit
      - ingéré -bien|normalement|moins|depuis|après
      - mangé|repas|aliment|nourriture|plat inhabituel|suspect|hier|ce-matin|ce-midi|dernière-fois|récemment|cru|douteux|copieux|aujourd’hui|veille|spécial|arrosé|nouveau -@aggrave|allergie
      - dîné|déjeuné -habituellement|général
      - '~fruits-de-mer|coquillages|huîtres|champignons|repas'
