- id: throat_symptoms
  label:
    en: Throat
    fr: Gorge
  default_reply:
    en: The throat isn’t sore, and the voice hasn’t changed.
    fr: Pas de mal de gorge, et la voix n’a pas changé.
  keywords:
    en:
      - throat|hoarse|hoarseness|tonsils|tonsillitis|pharyngitis|laryngitis|strep|croaky|drool -removed|out
      - saliva|thrush-in-mouth|toothache|canker -removed|out
      - throat @pain|@swelling|itchy|scratchy|lump|tight
      - back-of-your-throat
      - voice change|lose|husky|different|raspy|muffled
      - mouth|tongue|lips ulcers|sores|@swelling|@pain|lesions|spots|blisters
      - sore-throat|clear-your-throat
      - globus|cold-sore|bad-breath|halitosis|white-patches
      - '~mouth|teeth|tongue|dental'
    fr:
      - gorge|enroué|enrouement|amygdales|pharyngite|laryngite|dysphonie|aphtes|aphone|salive|bave|pharyngée -opéré|enlevé
      - angine -poitrine|cœur|de-l’angine
      - gorge @douleur|@gonflé|gratte|boule|serrée
      - voix changé|cassée|rauque|modifiée|extinction|perdu|modification|changement
      - bouche|langue|lèvres|dents lésions|plaies|@gonflé|@douleur|boutons|ulcères
      - prothèse|appareil|implant dentaire
      - '~bouche|dents|dentaire|orl'

- id: nasal_symptoms
  label:
    en: Nose and colds
    fr: Nez et rhume
  default_reply:
    en: There’s been no cold, and no runny or blocked nose.
    fr: Pas de rhume, pas de nez bouché ou qui coule.
  keywords:
    en:
      - nose|nasal|nostril|sneeze|sinus|sinusitis|congested|congestion|stuffy|sniffles|snotty
      - snot|rhinorrhoea|rhinitis|coryza|coryzal|postnasal|bunged-up|urti|uri
      - upper-respiratory|flu-like
      - flu|influenza|virus|viral|covid -@vaccine|contact|anyone|exposed|exposure|test
      - cold had|recent|recently|catch|caught|symptoms|cough|flu|have-a|got|like|common|any -the-cold|feel|sweat|hands|feet|weather|intolerance|air|hot|heat|sore
      - cold +cough|flu -feel|sweat|air|weather
      - viral|respiratory|recent|recently infection|illness|bug -anyone|contact|urinary|urine|@sti|chest|around
      - been-ill|been-sick|been-unwell recently|lately -anyone|contact|around|who
      - post-nasal|stuffed-up|head-cold|sniffly|sniffling|runny-nose|blocked-nose
      - nose|nasal polyps|discharge|itchy|blocked
      - '~cold'
    fr:
      - nez|nasal|nasaux|narines|éternuez|éternuements|sinus|sinusite|rhume|enrhumé|rhinite
      - rhinorrhée|rhinopharyngite|rhino|mouchez|pris-froid|coup-de-froid|attrapé-froid
      - grippal|grippé|virose
      - virus|viral|covid -@vaccin|contact|entourage|test|hépatite
      - infection|infectieux|été-malade récente|récemment|derniers|dernièrement|orl -urinaire|entourage|quelqu’un|contact
      - nez|nasal polypes|écoulement|bouché|coule|congestion
      - congestionné|morve|guédille|reniflez

- id: ear_symptoms
  label:
    en: Ears
    fr: Oreilles
  default_reply:
    en: The ears don’t hurt, and hearing’s the same as ever.
    fr: Aucune douleur aux oreilles, et l’audition n’a pas changé.
  keywords:
    en:
      - ear|earache|otitis|otalgia|tinnitus|deaf|deafness|ringing|buzzing|earwax
      - ear @pain|discharge|infection|pulling|fluid|itchy
      - hearing loss|@trouble|change|aid|ok|how-is|muffled|reduced|well|vision|affected|normal -voices|things|me
      - otorrhoea|eardrum|glue-ear|hearing-aid
      - hearing-loss|loss-of-hearing
      - '~your-hearing|can-you-hear-well|hard-of-hearing'
    fr:
      - oreilles|otite|otalgie|otorrhée|acouphènes|bourdonnements|surdité|audition|auditif
      - ouïe|hypoacousie|malentendant
      - oreille @douleur|écoulement|sifflements|coule
      - entendez bien|mal|moins|difficulté|correctement -voix|m’entendez
      - êtes-sourd -@douleur|elle|c’est

- id: smell_taste
  label:
    en: Smell and taste
    fr: Odorat et goût
  default_reply:
    en: Smell and taste haven’t changed.
    fr: L’odorat et le goût n’ont pas changé.
  keywords:
    en:
      - anosmia|ageusia|dysgeusia|sense-of-smell|sense-of-taste
      - smell|taste -@urine|@stool|discharge|acid|sour|bitter|@vomit|foul|sputum|phlegm|breath|sensitive
      - loss-of-smell|loss-of-taste
    fr:
      - odorat|anosmie|agueusie|dysgueusie|olfaction|saveurs
      - goût|odeurs -@urine|@selles|pertes-vaginales|acide|amer|@vomi|vie|vivre|rien|choses|mauvaise|haleine|activités

- id: eye_symptoms
  label:
    en: Eyes and vision
    fr: Yeux et vision
  default_reply:
    en: The eyes are fine, and so is the eyesight.
    fr: Les yeux et la vue, ça va.
  keywords:
    en:
      - vision|visual|eyesight|sight|blurry|blurred|blurriness|diplopia|seeing-double|blind
      - blindness|floaters|zigzag|zig-zag|aura|scotoma|conjunctivitis|eyelid|contact-lenses
      - wear-glasses|flashing-lights|flashes-of-light|halos|eye
      - eye @pain|red|itchy|discharge|watery|@swelling|dry|bulging
      - see|seeing spots|stars|lights|flashes|lines|clearly|properly|sparkles|dots
      - trouble-seeing|difficulty-seeing|problems-seeing|can-you-see-ok|blind-spots
      - cataracts|bloodshot|stye|pink-eye|squint|tunnel-vision|curtain|spectacles|ptosis
      - eye tested|test|exam|checked
    fr:
      - vision|visuel|flou|diplopie|voyez-double|aveugle|cécité|phosphènes|scotome
      - aura-visuelle|mouches-volantes|conjonctivite|paupières|lunettes|lentilles|oculaire
      - larmoiement|zigzags|scintillements|ophtalmologique|yeux|myodésopsies
      - vue trouble|baisse|problème|bonne|changé|perte|brouillée|comment|baissé|modification
      - yeux @douleur|rouges|@gonflé|grattent|coulent|piquent
      - voyez|vu trouble|double|bien|mal|moins|taches|éclairs|étoiles|points|mouches|flashs|lumières -je|@médecin
      - points|taches|éclairs|flashs lumineux|brillants|scintillants
      - cataracte|orgelet|strabisme|ptosis|ptose|myope|myopie|presbyte|voile-devant|vue-embrouillée
      - '~vue|aura'

- id: neck_symptoms
  label:
    en: Neck
    fr: Nuque
  default_reply:
    en: The neck isn’t stiff or sore.
    fr: Le cou et la nuque ne sont ni raides ni douloureux.
  keywords:
    en:
      - neck @pain|stiff|stiffness|rigid|rigidity|move|bend|turn|@trouble
      - nuchal|meningism|torticollis
      - chin chest
      - '~neck'
    fr:
      - nuque|cou|cervicales @douleur|raide|raideur|bloqué|bouger|tourner|plier|rigide|tendu
      - cervicalgie|torticolis|méningé
      - menton poitrine|thorax|sternum
      - '~nuque|cou'
