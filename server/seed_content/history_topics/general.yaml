- id: fever
  label:
    en: Fever
    fr: Fièvre
  default_reply:
    en: There hasn’t been any fever.
    fr: Pas de fièvre.
  keywords:
    en:
      - fever|feverish|febrile|pyrexia|temperature|temp|thermometer|burning-up|hot-and-cold
      - running-hot
      - feel|been hot|warm -@joint|@leg|skin|flush|weather|intolerance|bath|shower|water|drinks|country|room
      - hot-to-touch -@joint|@leg
      - high-temp|pyrexial|feverishness|afebrile
      - feel boiling|roasting
      - get-hot -@joint|@leg|flush|flash
      - '~degrees|celsius|fahrenheit'
    fr:
      - fièvre|fiévreux|fébrile|fébricule|température|hyperthermie|thermomètre|pyrexie
      - apyrétique
      - senti|sentez|trouvé|eu|est chaud|brûlant -@articulation|@jambe|@douleur|rouge
      - était-chaud|était-brûlant -@articulation|@jambe
      - chaud +nuit|froid|frissons|sueurs -@articulation|@jambe|@douleur|pays|bain|douche
      - '~38|39|degrés'

- id: chills
  label:
    en: Chills
    fr: Frissons
  default_reply:
    en: There’s been no shivering, no chills.
    fr: Pas de frissons.
  keywords:
    en:
      - chills|chilly|shiver|shivery|rigors|shaking-chills|teeth-chattering|goosebumps
      - shakes|shaking +fever|cold|chills|shiver|sweats|uncontrollable
      - feel-cold -hands|feet
    fr:
      - frissons|frissonner|grelotter|grelottements|claquez-des-dents|chair-de-poule
      - tremblements|tremblez froid|fièvre
      - eu-froid|sensation-de-froid

- id: sweats
  label:
    en: Sweating
    fr: Sueurs
  default_reply:
    en: I haven’t noticed any unusual sweating, day or night.
    fr: Pas plus de transpiration que d’habitude, ni le jour ni la nuit.
  keywords:
    en:
      - sweat|sweaty|night-sweats|cold-sweat|sweat-at-night|perspire|perspiration|clammy
      - diaphoresis|diaphoretic|drenched|drenching
      - soak|wet|change sheets|pyjamas|pajamas|bedclothes
      - wake sweat|drenched|soaked
      - heat intolerance|intolerant|tolerate|cope|sensitive|bother|stand
    fr:
      - sueurs|suez|suer|suées|transpirez|transpiration|sudation|hypersudation|moite
      - diaphorèse|sueurs-nocturnes|sueurs-froides
      - trempé|mouillé|changer draps|pyjama|réveillez
      - thermophobie
      - chaleur supportez|intolérance|tolérez|craignez|sensible

- id: fatigue
  label:
    en: Tiredness
    fr: Fatigue
  default_reply:
    en: Not any more tired than usual.
    fr: Pas plus de fatigue que d’habitude.
  keywords:
    en:
      - tired|tiredness|fatigue|exhausted|exhaustion|energy|lethargic|lethargy|malaise
      - worn-out|run-down|rundown|drained|weary|sluggish|knackered|wiped-out|asthenia
      - general|generally|generalised|overall|all-over weak|weakness|unwell
      - feel-weak -@bodyPart|side
      - shattered|zonked|pooped-out|stamina|lassitude|washed-out|get-up-and-go|fatigability
      - '~unwell|under-the-weather'
      - '~weak +feel -@bodyPart'
    fr:
      - fatigue|fatigabilité|fatiguant|épuisé|épuisement|asthénie|asthénique|énergie|crevé
      - lassitude|exténué|coup-de-pompe|tonus|affaibli|abattu|patraque
      - faible|faiblesse sentez|générale|généralisée -@partieDuCorps|côté
      - altération-de-l’état-général|aeg
      - raplapla|flagada|magané|coup-de-barre|sans-force|à-bout-de-forces

- id: weight_change
  label:
    en: Weight change
    fr: Variation de poids
  default_reply:
    en: The weight’s been steady.
    fr: Le poids n’a pas bougé.
  keywords:
    en:
      - weight lose|gain|change|put-on|putting-on|drop|stable|steady|increase|decrease|fluctuate|gone-up|gone-down|same|up-or-down
      - lose|gain|put-on|drop kilos|kg|pounds|lbs|stone|kilograms
      - clothes|trousers|pants loose|looser|tighter|fit|baggy
      - thinner|slimmer|weightloss|skinnier
      - weight-issues|weight-problems|trying-to-lose
      - belt|waistband loose|looser|notch|tighter
    fr:
      - poids perdu|perte|pris|prise|changé|changement|varié|variation|stable|bougé|modification|gagné|baissé|augmenté|évolué|prend|diminué|reprise
      - maigri|amaigrissement|amaigri|grossi|minci|pondérale|engraissé
      - kilos|kg perdu|pris|perte
      - vêtements|pantalons flottez|larges|grands|serrés|amples
      - combien kilos|kg perdu|pris

- id: weight_height
  label:
    en: Weight and height
    fr: Poids et taille
  keywords:
    en:
      - weigh|height|how-tall|bmi|body-mass|overweight|obese|obesity|underweight
      - weight -bear|lift|on-it|chest
      - how-heavy-are-you
    fr:
      - poids|pesez|pèse|taille|mesurez-combien|combien-mesurez|imc|masse-corporelle|surpoids -comme-un-poids|poitrine|boule|lésion|ganglion
      - obèse|obésité|corpulence -comme-un-poids|poitrine|boule|lésion|ganglion
      - combien-de-kilos-faites|combien-faites-vous-de-kilos
      - '~kilos|vous-mesurez'

- id: appetite
  label:
    en: Appetite
    fr: Appétit
  default_reply:
    en: Appetite’s the same as usual.
    fr: L’appétit, c’est comme d’habitude.
  keywords:
    en:
      - appetite|hungry|hunger|anorexia|off-your-food|feel-like-eating|early-satiety
      - full-quickly|interest-in-food
      - eating ok|well|normally|less|more|enough|properly|able|managing|as-usual|as-much|still|stopped -@pain|@worse|healthy|swallow
      - eating +eating-and-drinking -last|when|what|@worse|@pain|anything
      - how-is-your-eating|have-you-been-eating -what|anything|out
      - off-food|peckish|ravenous|skipping-meals|finish-your-meals|feel-full
    fr:
      - appétit|faim|anorexie|inappétence|envie-de-manger|dégoût|satiété|rassasié
      - mangez|alimenter|nourrir bien|normalement|moins|plus|assez|arrivez|pouvez|correctement|comme-d’habitude|réussi|refuse|suffisamment|toujours -@douleur|@aggrave|équilibré|dire|gras|salé
      - mangez|alimenter|nourrir empêche|difficulté|capable|incapable -avaler

- id: thirst_fluid_intake
  label:
    en: Thirst and fluids
    fr: Soif et hydratation
  default_reply:
    en: Not especially thirsty, and drinking the same as ever.
    fr: Pas plus soif que d’habitude, et rien de changé côté boisson.
  keywords:
    en:
      - thirst|thirsty|polydipsia|dehydrated|dehydration|hydrated|hydration|parched
      - fluid-intake|water-intake|oral-intake
      - dry mouth|lips|tongue
      - drink|drank|drunk|keep|getting|taking|how-much water|fluids|liquids -pass|tablet|pill|milk|bottle|formula
      - drinking enough|plenty|more-than-usual|able|managing|normally|ok|lots|well|less -alcohol|smoke|how-much|beer|wine
      - keep fluids-down|liquids-down|water-down
      - drinking +eating-and-drinking -last|when|what|@worse|@pain|anything|alcohol
      - '~fluids|drinking-more'
    fr:
      - soif|assoiffé|polydipsie|déshydraté|déshydratation|hydratez|hydratation
      - apports-hydriques
      - bouche|lèvres|langue sèche|sécheresse|pâteuse
      - buvez|bu eau|liquides|litres|assez|suffisamment|plus-que-d’habitude|arrivez|normalement|bien|davantage|refuse|réussi|accepte|pouvez -alcool|vin|biberon|lait
      - combien litres|eau
      - il-boit|elle-boit|boit-il|boit-elle|a-t-il-bu|a-t-elle-bu -alcool|vin|bière|biberon|lait|café|@conjoint|@parent

- id: sleep
  label:
    en: Sleep
    fr: Sommeil
  default_reply:
    en: Sleep’s been the same as usual.
    fr: Les nuits sont comme d’habitude.
  keywords:
    en:
      - sleep|asleep|insomnia|snore|sleepless|nightmares|awake|keep-you-up|kept-you-up|nap
      - restless-nights
      - wake night|you-up|early|it-wake|pain-wake -@urine|@breath|toilet|what-time
      - how-are-your-nights
      - go-to-bed|bedtime|enough-rest|well-rested|feel-rested|refreshed
      - toss-and-turn|drop-off|nod-off|doze|shut-eye|sleepwalk|up-all-night|up-at-night -@urine|toilet|bathroom|loo|@breath
    fr:
      - sommeil|dormez|dormir|insomnie|endormir|endormissement|ronflez|ronflements|cauchemars
      - sieste|nuit-blanche|insomniante|réveils-nocturnes|rendormir
      - réveille nuit|@douleur|ça|tôt|souvent -@urine|@souffle|quelle-heure
      - nuits comment|bonnes|agitées|mauvaises
      - somnambule|somnambulisme|grasse-matinée|fermé-l’œil|réveil-précoce

- id: palpable_masses
  label:
    en: Lumps and glands
    fr: Ganglions et masses
  default_reply:
    en: I haven’t felt any lumps or swollen glands.
    fr: Je n’ai senti ni boule ni ganglion.
  keywords:
    en:
      - lump|lumps-or-bumps|glands|lymph|nodes|lymphadenopathy|nodule|mass|goitre|goiter|bulge|hernia -breast|throat|body-mass|surgery|repair
      - '@swelling glands|nodes|neck|armpit|groin|underarm'
      - lump|glands|nodes|mass neck|armpit|groin|@abdomen
      - '~bumps'
    fr:
      - ganglions|adénopathie|grosseur|nodule|goitre|tuméfaction|bosse|glandes
      - boule|masse|hernie -sein|gorge|corporelle|discale|hiatale|opéré
      - '@gonflé ganglions|cou|aisselle|aine'
      - ganglions|boule|masse|grosseur cou|aisselle|aine|@ventre

- id: skin_symptoms
  label:
    en: Skin
    fr: Peau
  default_reply:
    en: "I haven’t noticed anything on the skin: no rash, no itching."
    fr: "Je n’ai rien remarqué sur la peau : pas de boutons, et ça ne gratte pas."
  keywords:
    en:
      - rash|skin|hives|urticaria|eczema|psoriasis|blister|lesion|mole|pimples|acne
      - blotches|blotchy|petechiae|purpura|welts|pale|paler|pallor|mottled|wound|scab|peel
      - flaky|scaly|nails|hair|dermatitis|any-cuts|a-cut|graze|complexion|pruritus|cyanosis
      - itch|itchy|itchiness|scratch|redness|flushed -eye|nose|throat|ear|@genitals|@joint
      - blue lips|turn|go|fingers
      - rash|spots|redness spread|fade|@pain
      - rash|spots|lesions|itch where|spread
      - spread +rash|spots|redness
      - cheeks|face|area red
      - boil|abscess|wart|pustules|papules|vesicles|plaques|freckles|birthmark|sunburn|dandruff
      - pigmentation|stretch-marks|bedsore|pressure-sore|ashen|alopecia|bald|break-out-in
      - spots -vision|the-spot|sore-spot|tender-spot|exact-spot
      - '~red|sores|ulcer|marks'
      - '~weeping|oozing|pus|crusting|raised|warm-to-touch|discolouration|scar'
    fr:
      - peau|éruption|boutons|cutané|urticaire|eczéma|psoriasis|plaques|cloques
      - vésicules|lésions|grain-de-beauté|acné|pétéchies|purpura|pâle|pâleur|marbrures|plaie
      - croûtes|desquamation|ongles|cheveux|érythème|rash|exanthème|dermatologique|coupure
      - cyanose|pèle
      - démange|démangeaisons|grattez|grattage|prurit|rougeurs -yeux|nez|gorge|oreille|@sexe|@articulation
      - lèvres|doigts bleues
      - boutons|éruption|lésions|rougeurs @douleur|étendu
      - joues|visage rouges
      - furoncle|abcès|verrue|pustules|papules|squames|pellicules|vergetures|escarre|dartres
      - coup-de-soleil|pigmentation|blême|livide|alopécie|égratignure|écorchure|grafigne|gerçures
      - taches -vision|yeux|vue
      - '~rouge|teint|cicatrice'

- id: bleeding_bruising
  label:
    en: Bleeding and bruising
    fr: Saignements et bleus
  default_reply:
    en: I haven’t noticed any unusual bleeding or bruises.
    fr: Je n’ai pas remarqué de saignement ni de bleus inhabituels.
  keywords:
    en:
      - bruise|bruising|nosebleed|nose-bleed|epistaxis|haemophilia|ecchymosis|haematoma
      - coagulation
      - bleed|blood gums|nose
      - bleed easily|disorder|tendency|problems|anywhere|prolonged
      - bleeding +any-bleeding|or-bleeding|bleeding-or -@period|@genitals|@stool|@urine|discharge|spotting|cramps|pregnant|rash|mole|skin|ear|contractions
      - '~bleeding|haemorrhage|blood-loss|lost-blood|any-blood'
    fr:
      - bleus|ecchymoses|hématomes|épistaxis|gingivorragie|hémophilie|coagulation|hémostase -lèvres|doigts
      - '@sang gencives|nez|facilement|brossez|coupez|longtemps|prolongé|tendance'
      - des-saignements -@règles|@sexe|@selles|@urine|pertes|enceinte|contractions|digestifs
      - '~saignez|saignements|hémorragie|sang'
