- id: urinary_symptoms
  label:
    en: Urinary symptoms
    fr: Troubles urinaires
  default_reply:
    en: Passing water’s been normal, with no burning.
    fr: Pour uriner, tout est normal, ça ne brûle pas.
  keywords:
    en:
      - '@urine|dysuria|nocturia|polyuria|oliguria|anuria|bladder|waterworks|uti|cystitis'
      - urgency|hesitancy|stream|dribble|prostate|water-infection
      - '@urine @pain|burn|sting|frequency|often|colour|smell|dark|cloudy|night|more|less|@trouble|infection|weak'
      - '@urine wake|get-up night'
      - toilet|bathroom|loo|restroom more-often|frequently|at-night|rush|more-than-usual|a-lot|during-the-night
      - weak stream|flow
      - catheter|urinary-retention|kidney-infection|bladder-infection|frothy-urine|empty-your-bladder
    fr:
      - '@urine|dysurie|pollakiurie|nycturie|polyurie|oligurie|anurie|vessie|cystite|urgenturie'
      - impériosités|diurèse|prostate|envies-pressantes|jet-faible
      - '@urine @douleur|brûlures|brûle|souvent|couleur|odeur|foncées|troubles|nuit|difficulté|pique|infection|fréquence|forcer'
      - '@urine levez|réveillez nuit'
      - toilettes plus-souvent|nuit|souvent
      - '@urine brûlements|concentrées|chauffe|mousseuses|rétention|sonde'
      - '~jet'

- id: hematuria
  label:
    en: Blood in the urine
    fr: Sang dans les urines
  default_reply:
    en: I haven’t seen any blood in the urine.
    fr: Je n’ai pas vu de sang dans les urines.
  keywords:
    en:
      - haematuria
      - '@urine|in-your-water @blood|red|pink|cola -blood-pressure|blood-test|blood-sugar'
      - blood-in-your-urine
    fr:
      - hématurie
      - '@urine @sang|rouges|rosées|porto|caillots -prise-de-sang'

- id: incontinence
  label:
    en: Incontinence
    fr: Incontinence
  default_reply:
    en: There’ve been no leaks or accidents, bladder or bowels.
    fr: Pas de fuites, ni d’urine ni de selles.
  keywords:
    en:
      - incontinence|incontinent|wet-yourself|soiled-yourself|wet-the-bed|bedwetting|enuresis
      - soiling|continence
      - '@urine|@stool|bladder control|leak|leakage|hold|accidents|incontinence|incontinent|involuntary'
      - loss-of-urine
      - toilet|bathroom in-time
      - accidents +toilet|bathroom|loo
      - '~leak|leakage'
    fr:
      - incontinence|incontinent|énurésie|fuites|sphinctériens|sphincters|pipi-au-lit
      - pipi-dessus|uriné-dessus|uriné-sur
      - '@urine|@selles|vessie retenir|contrôle|fuites|incontinence|involontaire'
      - perte-d’urine|perdu-vos-urines|perte-de-selles|perdu-des-selles
      - mal-à-retenir @urine|@selles

- id: genital_symptoms
  label:
    en: Genital symptoms
    fr: Symptômes génitaux
  default_reply:
    en: "Nothing wrong down there: no discharge, pain or itching."
    fr: "Rien de ce côté-là : pas de pertes, pas de douleur, pas de démangeaisons."
  keywords:
    en:
      - '@genitals|erection|erectile|impotence|ejaculation|dyspareunia|thrush|yeast-infection'
      - leucorrhoea
      - '@genitals discharge|@pain|itch|itchy|sores|@swelling|lump|rash|lesions|dryness|ulcers|burning'
      - discharge -ear|eye|nose|nasal|nipple|breast|wound|hospital|rash|skin
      - '@pain sex|intercourse'
    fr:
      - '@sexe|érection|érectile|impuissance|éjaculation|dyspareunie|leucorrhées|mycose'
      - '@sexe pertes|écoulement|@douleur|démangeaisons|@gonflé|boutons|lésions|brûlures|sécheresse|boule'
      - pertes blanches|anormales|malodorantes|inhabituelles|odorantes|jaunes|gynécologiques|verdâtres|odeur|sales -poids|sang
      - '@douleur rapports'
      - des-pertes -pertes-de|pertes-d’
      - '~pertes|écoulement|gynécologique'
