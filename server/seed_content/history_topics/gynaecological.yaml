- id: last_menstrual_period
  label:
    en: Last period
    fr: Dernières règles
  keywords:
    en:
      - lmp|amenorrhoea
      - '@period last|late|missed|recent|latest|overdue|due|skipped|delayed|on-time -how-long-do|how-many-days|usually|period-of-time'
      - last-menstrual-period
      - when @period +did-you-have|when-was|did-you-get -first|old|age
      - are-you-late|on-your-period|are-you-menstruating
    fr:
      - ddr|aménorrhée -semaines
      - '@règles dernières|retard|date|remontent|absence|ce-mois|manqué -premières|durent'
      - '@règles quand +eu|étaient -premières'
      - '~retard'

- id: menstrual_history
  label:
    en: Periods
    fr: Cycles menstruels
  keywords:
    en:
      - '@period -period-of|long-period|short-period|this-period|that-period|prolonged-period|for-a-period|periods-when|periods-where|extended-period|time-period'
      - menarche|menopause|menopausal|postmenopausal|perimenopause|dysmenorrhoea|menorrhagia
      - hot-flushes|hot-flashes|tampons|through-the-change
      - '@period regular|irregular|heavy|@pain|first|flow|length|how-long|how-many-days|cramps|clots|start|lighter|heavier|stop|bleed -last-period|last-menstrual|between|outside'
      - '@period how-long|how-many-days last +do'
      - '~pads'
    fr:
      - '@règles|ménopause|ménopausée|ménarche|dysménorrhée|ménorragies|bouffées-de-chaleur'
      - préménopause|tampons|spanioménorrhée
      - '@règles régulières|irrégulières|abondantes|@douleur|premières|durée|durent|combien-de-jours|combien-de-temps|caillots -dernières|retard'
      - '~serviettes|protections'

- id: vaginal_bleeding
  label:
    en: Vaginal bleeding
    fr: Saignements vaginaux
  default_reply:
    en: I haven’t seen any unusual bleeding down below.
    fr: Je n’ai pas vu de pertes de sang anormales.
  keywords:
    en:
      - metrorrhagia|intermenstrual|postcoital|post-coital|pv-bleeding|pv-loss|spotting
      - '@blood|spotting vagina|vaginal|vaginally|down-below|down-there|underwear|after-sex|after-intercourse|postmenopausal|pv'
      - '@blood|spotting between|outside|apart|other-than @period'
      - '@blood menopause|pregnancy|this-pregnancy|pregnant -blood-pressure|blood-test|blood-group|blood-sugar|blood-clot'
      - bleeding|spotting since-your-last-period|since-your-period
      - bleeding +discharge|cramps|contractions -ear|nose|nipple|wound|rash|skin|@stool|@period|rectal
    fr:
      - métrorragies|spotting|pertes-de-sang|pertes-sanglantes|pertes-brunes|pertes-marron
      - perdez-du-sang
      - '@sang vaginal|vaginaux|vagin|gynécologiques|génitaux|en-bas|par-le-bas|culotte|ménopause|grossesse|rapports|voie-basse -prise-de-sang'
      - '@sang entre|dehors|hors @règles'
      - saignements +pertes|contractions -poids|connaissance|nez|@selles

- id: pregnancy_status
  label:
    en: Pregnancy
    fr: Grossesse en cours
  keywords:
    en:
      - pregnant|expecting-a-baby|pregnancy-test|hcg|due-date|how-far-along|trimester
      - gestation|antenatal|prenatal|contractions|fetal-movements|trying-for-a-baby
      - trying-to-conceive|this-pregnancy|current-pregnancy
      - pregnancy chance|possibility|possible|risk|going|weeks|so-far|scan|ultrasound|planned
      - baby moving|kicking|due|movements
      - waters broken|broke|break|gone
      - leak|gush|loss fluid
      - how-many-weeks are-you|pregnant|along
      - when-are-you-due|be-expecting|are-you-expecting -what|period
      - '~pregnancy|are-you-expecting'
    fr:
      - enceinte|test-de-grossesse|hcg|semaines-d’aménorrhée|trimestre|contractions
      - mouvements-fœtaux|mouvements-actifs|perdu-les-eaux|poche-des-eaux|perte-des-eaux
      - perte-de-liquide|perdu-du-liquide|attendez-un-enfant|attendez-un-bébé|date-du-terme
      - grossesse possible|possibilité|risque|en-cours|actuelle|semaines|mois|suivi|se-passe|déroule|désir|échographie|terme|chance|début -précédente|s’est|première|dernière|était|déjà
      - bébé bouger|mouvements|coups
      - accouchement|terme|accoucher prévu|devez|pour-quand
      - êtes-à-combien semaines|mois
      - '~grossesse|quel-terme'

- id: obstetric_history
  label:
    en: Previous pregnancies
    fr: Antécédents obstétricaux
  keywords:
    en:
      - miscarriage|miscarried|abortion|termination|stillbirth|ectopic|ectopic-pregnancy
      - obstetric|gravida|parity|gravidity|given-birth|give-birth|gave-birth|childbirth
      - postpartum|deliveries|pregnancies|ivf|infertility|fertility
      - pregnant|pregnancy before|ever|previous|past|how-many-times|first|last|prior|other|previously|earlier|history -test
      - caesarean|c-section -born
      - first-baby|other-babies
      - stillborn|episiotomy|pregnancy-loss|lost-a-baby|lost-a-pregnancy|postnatal
      - '~delivery|labour'
    fr:
      - fausse-couche|ivg|avortement|avorté|interruption-de-grossesse|interruption-volontaire
      - img|geu|extra-utérine|obstétricaux|obstétrical|gestité|parité|grossesses|fiv
      - infertilité|post-partum|primipare|nullipare
      - accouché|accouchements|césarienne -né|prévu|naissance
      - grossesse|enceinte déjà|précédente|antérieure|première|dernière|combien-de-fois|eu|autre|jamais -test|pendant|règles
      - premier-bébé|premier-enfant
      - mort-né|épisiotomie|multipare|perdu-un-bébé|suites-de-couches

- id: contraception
  label:
    en: Contraception
    fr: Contraception
  keywords:
    en:
      - contraception|contraceptive|birth-control|condom|iud|ius|coil|mirena|nexplanon|depo
      - morning-after|family-planning|tubes-tied|vasectomy|diaphragm|ocp|cocp|combined-pill
      - mini-pill|contraceptive-pill|birth-control-pill|morning-after-pill|plan-b
      - use protection|precautions
      - prevent|avoid|stop-you pregnancy|pregnant|getting-pregnant
      - the-pill +take|on|use|miss|stop -for-the|for-your
      - condom|protection sex|intercourse
      - nuvaring|vaginal-ring|implanon|spermicide|sterilised|sterilisation|tubal-ligation
      - '~implant|protection'
    fr:
      - contraception|contraceptif|préservatif|capote|stérilet|diu|nexplanon|anneau-vaginal
      - ligature|vasectomie|implant-contraceptif|œstroprogestatif
      - pilule -dormir|tension|pour-le
      - protégez-vous|vous-protégez -soleil|moustiques
      - préservatif|protégez rapports +pendant|lors
      - éviter grossesse|enceinte
      - oublié|oubli pilule
      - '~implant|moyen-de-protection'

- id: sexual_history
  label:
    en: Sexual history
    fr: Vie sexuelle
  keywords:
    en:
      - sex|sexual|sexually|sexuality|intercourse|unprotected|libido|intimate|@sti
      - sleep-with-anyone|men-women|men-or-women|women-or-men|gay|bisexual|heterosexual
      - homosexual
      - partners how-many|new|multiple|other|casual|male|female|number|more-than-one|regular
      - sexually-transmitted infection|disease|illness
      - '@sti tested|test|screened|history|screening'
      - monogamous|hook-up|one-night-stand|virgin
      - people|partners|men|women|anyone slept-with
    fr:
      - sexuel|sexuellement|sexualité|libido|@ist|fidèle|infidèle|faites-l’amour|vie-intime
      - relations-intimes|homosexuel|hétérosexuel|bisexuel
      - rapports -rapports-avec
      - rapports|rapport protégés|non-protégés|risque|dernier|eu-un
      - partenaires combien|nouveau|nouvelle|plusieurs|multiples|autres|changé|occasionnels|stable|régulier|seul
      - sexuellement-transmissible maladie|infection
      - '@ist dépistage|test|antécédents'
      - rapports +hommes|femmes|partenaire|quelqu’un
      - '~partenaire|sexe'

- id: screening_history
  label:
    en: Screening
    fr: Dépistages
  default_reply:
    en: All the usual screening tests are up to date.
    fr: Les dépistages habituels sont à jour.
  keywords:
    en:
      - smear|pap|mammogram|mammography|colonoscopy|screening|screened|psa|fit-test|fobt
      - cologuard|bone-density|dexa|hpv-test|smear-test|pap-test|stool-test
      - screening|screened cancer|bowel|breast|cervical|colon|test|prostate
      - screening|screened cancer bowel|breast|cervical|colon|prostate
    fr:
      - frottis|mammographie|mammo|coloscopie|colonoscopie|dépistage|dépisté|psa|hémoccult
      - ostéodensitométrie|test-hpv|test-immunologique
      - dépistage cancer|colorectal|sein|col|côlon|test|examens
      - dépistage cancer sein|prostate

- id: breast_symptoms
  label:
    en: Breasts
    fr: Seins
  default_reply:
    en: "Nothing wrong with the breasts: no lump, pain or discharge."
    fr: "Rien aux seins : pas de boule, pas de douleur, pas d’écoulement."
  keywords:
    en:
      - breast|nipple|mastalgia|galactorrhoea|mastitis|boob -feed|fed|milk|bottle|cancer|formula
      - breast|nipple lump|@pain|discharge|@swelling|mass|change|skin|bleeding
    fr:
      - seins|mamelon|mammaire|mastodynie|galactorrhée|téton -nourri|biberon|allaité|cancer|tète|famille|prend|lait|donnez|couple
      - seins|mamelon|mammaire boule|@douleur|écoulement|@gonflé|masse|grosseur|tendus|tension|nodule|sensibles
