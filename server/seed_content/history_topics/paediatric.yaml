- id: birth_history
  label:
    en: Birth
    fr: Naissance
  keywords:
    en:
      - premature|prematurely|preterm|prem|preemie|full-term|at-term|to-term|birth-weight
      - birthweight|birth-history|at-birth|after-birth|since-birth|neonatal|nicu|scbu
      - special-care|newborn|apgar|incubator|forceps|ventouse|perinatal|heel-prick
      - born early|time|weeks|how|weigh|weight|caesarean|c-section|vaginally|naturally|@trouble|complications|healthy|late|gestation|jaundice|how-many-weeks
      - birth|delivery|delivered normal|how-was|complications|@trouble|weigh|vaginal|natural|jaundice|type|go -give|gave|given|control|previous|date|your-last
      - pregnancy birth|delivery|with-him +how|complications|@trouble|normal
      - pregnancy-and-birth|pregnancy-and-delivery|pregnancy-or-labour
      - '~birth|born'
      - '~was-he-early|come-early|arrive-early'
    fr:
      - prématuré|prématurité|néonatal|néonatalogie|néonatologie|néonat|couveuse|apgar|forceps
      - ventouse|périnatal|guthrie|maternité
      - naissance -date|année|lieu|nom|donné
      - naissance poids|pesait|taille|jaunisse|ictère|problème|hospitalisé
      - né terme|avance|semaines|césarienne|voie-basse|comment|tôt|combien-de-semaines
      - grossesse-et-l’accouchement|grossesse-et-la-naissance
      - '~né|à-terme'

- id: child_feeding
  label:
    en: Feeding
    fr: Alimentation du nourrisson
  keywords:
    en:
      - breastfeed|breastfed|breast-feed|breast-fed|breast-milk|breastmilk|bottle-fed -fed-up|swallow|alcohol|beer|wine
      - bottle-feed|breast-or-bottle|formula|feed|feeding|fed|latch|suck|weaned|weaning|solids -fed-up|swallow|alcohol|beer|wine
      - solid-food|purees|ounces -fed-up|swallow|alcohol|beer|wine
      - bottle|milk take|taking|finish|how-much|how-many|drink|refuse|taken|took -wine|beer|alcohol|water|vodka|whisky
      - feed|feeding how-often|how-long|how-many-times
      - '~bottle|milk|nursing'
    fr:
      - biberons|bibs|tétées|tète|téter|allaité|allaitement|lait-maternel|lait-infantile
      - lait-artificiel|lait-en-poudre|diversification|diversifié|petits-pots|purées|succion
      - sein nourri|prend|donnez
      - lait boit|prend|quel|combien|quantité|changé|refuse|bu
      - biberons boit|bu|finit|prend|refuse|mange
      - diversification alimentaire
      - comment nourri +est
      - alimentation bébé|nourrisson
      - '~lait'

- id: growth_development
  label:
    en: Growth and development
    fr: Croissance et développement
  keywords:
    en:
      - milestones|developmental|growth-chart|growth-curve|centile|percentile|thriving|thrive
      - red-book|crawl|babble|first-words|first-steps|roll-over|head-circumference
      - health-visitor|puberty
      - development|growth -any-growths|lump
      - growing|developing well|normally|ok|properly|expected|how-is
      - sit|sitting unsupported|unaided|on-own|by-himself|without-support|alone
      - walking|talking|sitting|smiling|standing yet|what-age
      - gaining-weight|putting-on-weight well|normally|properly|ok
    fr:
      - croissance|développement|psychomoteur|courbe|courbe-de-poids|percentile
      - périmètre-crânien|quatre-pattes|4-pattes|babille|gazouille|premiers-mots|premiers-pas
      - acquisitions|grandit|staturo|puberté|rampe|tient-assis|tient-sa-tête
      - développe bien|normalement
      - marché|parlé|assis quel-âge|déjà -@médecin|quelqu’un|en
      - grossit-bien|prend-bien-du-poids
      - '~carnet-de-santé'

- id: child_behavior
  label:
    en: Behaviour
    fr: Comportement
  keywords:
    en:
      - playful|fussy|fussier|cranky|grizzly|clingy|inconsolable|consolable|console|floppy
      - listless|unsettled|scream|alert|responsive|interactive|interacting|behaviour|behaving
      - usual-self|normal-self|soothe|settle-him|comforted|tantrums|toys
      - sleepy|drowsy +floppy|more-sleepy
      - cry -feel|sad|low|down|depressed
      - playing still|normally|usual|happy|is-he|been -sport|football|tennis|golf
      - acting normal|normally|differently|himself|strange|usual
      - irritable|sleepy|drowsy|lethargic|active|settle baby|child|son|daughter
      - seem himself|irritable|happy
      - draw|pull legs-up|knees-up|up-legs|up-knees
      - hard|difficult|easy to-wake|to-rouse|to-settle
      - '~tears|smile|between-the-episodes|between-episodes|in-between'
    fr:
      - comportement|comporte|grognon|geignard|geint|inconsolable|consolable|consoler|mou
      - hypotonique|tonique|apathique|amorphe|éveillé|réactif|réagit|hurle|cris|crie|souriant
      - sourit|grincheux|ronchon|jouets|interagit|plus-endormi|agité
      - pleure|pleurs|larmes -triste|envie|moral|yeux
      - joue comme-d’habitude|encore|normalement|toujours|continue|envie
      - irritable|somnolent|endormi|calme|abattu bébé|enfant|fils|fille|petit
      - replie|remonte|ramène jambes|genoux -@douleur|dans
      - difficile|difficulté à-réveiller
      - '~joue'
      - '~entre-les-crises|entre-les-épisodes'

- id: infant_urine_output
  label:
    en: Wet nappies
    fr: Couches mouillées
  keywords:
    en:
      - nappy|diaper -rash|dirty|@blood|@stool
      - nappy|diaper wet|dry|how-many|@urine|heavy|lighter|fewer|how-often
    fr:
      - couches mouillées|mouille|sèches|combien|pleines|lourdes|@urine|changez|nombre|humides|remplit|moins|légères|trempées|comment-sont -fausse|@selles|@sang|oreillers|@douleur|@souffle
      - '~couches -fausse|quand|heure'
