- id: chest_pain
  label:
    en: Chest pain
    fr: Douleur thoracique
  default_reply:
    en: "Nothing in the chest: no pain, no tightness."
    fr: "Rien dans la poitrine : ça ne fait pas mal et ça ne serre pas."
  keywords:
    en:
      - chest|breastbone|sternum|ribs|retrosternal|thoracic @pain|tight|tightness|pressure|heavy|heaviness|squeezing|burning|weight|twinge -@detail
      - heart-pain|heart-hurt|cp
      - chest @pain|tightness|pressure @exertion -@worse|@better|@start
      - chest @pain|tightness +any -@worse|@better|before|previous|@start
      - chest-pain +tell-me-about|more-about
      - elephant|band|sitting|crushing|gripping on-your-chest|around-your-chest|across-your-chest -is-it|like
      - chest @pain|tightness|pressure +@presence|when-you -where|how|what|which|before|@worse|@better
      - '~chest'
      - '~chest @pain'
    fr:
      - poitrine|thorax|thoracique|sternum|rétrosternale|torse|précordiale @douleur|serrement|serre|oppression|oppressé|poids|pression|barre|brûlure|pointe|étau -@détail
      - précordialgie|oppression|oppressé|douleur-au-cœur|douleur-cardiaque|pointe-au-cœur -@détail
      - poitrine|thorax|thoracique @douleur|serrement|oppression @effort -@aggrave|@soulage|@début
      - ça-serre|ça-brûle poitrine|thorax
      - poitrine|thorax|thoracique @douleur|serrement|oppression +@repère|quand-vous -depuis-quand|combien|où|@aggrave|@soulage
      - '~poitrine|thorax'
      - '~poitrine|thoracique|cœur @douleur'

- id: dyspnea
  label:
    en: Breathlessness
    fr: Essoufflement
  default_reply:
    en: Breathing’s been fine, never short of breath.
    fr: Le souffle, ça va. Pas d’essoufflement.
  keywords:
    en:
      - '@breath'
      - '@breath +when-you|how-far|at-rest -@worse|@better|@pain'
      - '@exertion|rest @breath -@worse|@better|@pain|@start'
      - breathing @trouble|hard|harder|ok|how-is|fast|faster|rapid|laboured|struggle|heavy|normal|normally|can-not|change|quickly|properly|how-has|well
      - how-far-can-you-walk +before|stop|without
      - flights|how-many stairs
      - full-sentences|complete-sentences
      - hyperventilate|hyperventilating|tachypnoea|smothering|exercise-tolerance
      - '~breathing|@breath'
    fr:
      - '@souffle'
      - '@souffle +quand|repos -@aggrave|@soulage|@douleur|depuis|@début'
      - '@effort|repos @souffle -@aggrave|@soulage|@début'
      - respirer|respiration|respiratoire difficulté|difficile|gêne|bien|comment|vite|rapide|normalement|peine|détresse|arrivez|correctement|difficilement|courte|coupée
      - mal-à-respirer|mal-pour-respirer|problème-pour-respirer
      - problème-de-respiration
      - combien étages|marches +monter
      - reprendre-votre-souffle|manquer-de-souffle|cherchez-votre-air
      - polypnée|hyperventilation|pompez-l’air
      - respirez-mal -ou-mal|et-mal
      - '~respirer|respiration|@souffle -fort|fond|profondément|calmement'
      - '~monter escaliers|étages'

- id: orthopnea
  label:
    en: Breathlessness lying flat
    fr: Orthopnée
  default_reply:
    en: Lying flat makes no difference to the breathing, and there’s no waking up gasping.
    fr: S’allonger ne change rien à la respiration, et il n’y a pas de réveil en manquant d’air.
  keywords:
    en:
      - orthopnoea|pillows|pnd|paroxysmal-nocturnal|paroxysmal-nocturnal-dyspnoea|propped-up
      - prop-yourself|recliner
      - '@breath|breathing lie|lying|lay|flat|at-night|the-night|nighttime|in-bed|wake -@pain'
      - '@breath|breathing lie|lying|lay|flat @worse|@trouble|harder'
      - '@breath|breathing wake night|sleep|suddenly'
      - sleep pillows|upright|sitting-up|chair|flat|propped
      - lie-flat|lay-flat|lying-flat able|can-you|@trouble
    fr:
      - orthopnée|oreillers|coussins|dyspnée-paroxystique|dyspnée-de-décubitus|demi-assis
      - semi-assis
      - '@souffle|respirer|mal-à-respirer allongé|couché|à-plat|nuit|décubitus|réveille|nocturne -douleur|sueurs'
      - '@souffle|respirer allongé|couché @aggrave|difficulté|gêne'
      - '@souffle|respirer réveille nuit'
      - dormez oreillers|assis|fauteuil|à-plat|coussins|surélevé
      - allonger|rester à-plat

- id: cough
  label:
    en: Cough
    fr: Toux
  default_reply:
    en: There’s been no cough at all.
    fr: Pas de toux du tout.
  keywords:
    en:
      - cough|tussis|whooping
      - cough dry|wet|barking|chesty|tickly|fits|productive
      - cough night|morning +do-you-cough
    fr:
      - toux|toussez|toussote|quintes|tousse
      - toux sèche|grasse|productive|rauque

- id: sputum
  label:
    en: Phlegm
    fr: Expectorations
  default_reply:
    en: There’s no phlegm coming up.
    fr: Pas de crachats, rien ne remonte.
  keywords:
    en:
      - sputum|phlegm|flem|expectorate|expectoration|catarrh
      - mucus|mucous|gunk -@stool|nose|@genitals|eye
      - cough|bring up +anything|what|stuff|much -vomit|like-to|want|keep|wake
      - cough phlegm|sputum|mucus +up|with|when
      - productive|produce +cough|is-it
      - anything-come-up|anything-coming-up
      - cough bring-anything-up|bring-up-anything|anything-come-up
      - hack-up|hawk-up|loogie
    fr:
      - crachats|crachez|expectorations|expectorez|mucosités|sécrétions-bronchiques|encombré
      - encombrement|graillons
      - glaires|mucus -@selles|nez|@sexe
      - toussez|toux crachez|crachats|glaires +quand|en|ramène
      - mollards|flegme|des-sécrétions -nez|nasal|@sexe
      - '~productive|grasse'

- id: hemoptysis
  label:
    en: Coughing up blood
    fr: Hémoptysie
  default_reply:
    en: Never coughed up any blood.
    fr: Jamais craché de sang.
  keywords:
    en:
      - haemoptysis
      - '@blood cough|cough-up|sputum|phlegm|mucus|spit|bring-up -@stool|@vomit|@urine|vaginal|blood-pressure|blood-test|blood-clot'
      - sputum|phlegm pink|rusty|red|streaks -red-eyes
      - '@blood cough phlegm|sputum|mucus +in'
    fr:
      - hémoptysie|hémoptoïque
      - '@sang crachez|crachats|toussez|toux|expectorations|toussant|glaires -@selles|@urine|vaginaux|prise-de-sang'
      - crachats|expectorations rosés|rouillés|rouges -yeux-rouges
      - '@sang crachez|crachats toussez|toussant'

- id: wheeze
  label:
    en: Wheeze
    fr: Sifflements
  default_reply:
    en: I haven’t heard any wheezing or noisy breathing.
    fr: Je n’ai pas entendu de sifflement, ni de bruit en respirant.
  keywords:
    en:
      - wheeze|wheezy|wheeziness|stridor|grunting
      - whistling|rattle -ear
      - breathing|breathe-in|breathe-out|exhale|inhale|chest noisy|noise|sound|whistling|high-pitched|wheeze|squeak
    fr:
      - sibilants|sibilances|stridor|wheezing|cornage|râles
      - siffle|sifflements|sifflante -oreille
      - respiration|respirez|respiratoire|inspiration|expiration|respirant bruit|bruyante|siffle|sifflante|sifflements

- id: palpitations
  label:
    en: Palpitations
    fr: Palpitations
  default_reply:
    en: Nothing like a racing or thumping heart.
    fr: Pas de palpitations, pas de cœur qui s’emballe.
  keywords:
    en:
      - palpitations|flutter|tachycardia|heartbeat|heart-beat|heart-rate|skipped-beats
      - missed-beats|extra-beats
      - heart|pulse racing|race|pounding|skip|fast|faster|irregular|thumping|beating|jump|rapid|flutter|quickly|slow|funny|irregularly|hammering -a-fib|fibrillation
      - chest racing|pounding|thumping|flutter
      - miss-a-beat|skip-a-beat|flip-flop|aware-of-your-heart|bradycardia
    fr:
      - palpitations|palpite|tachycardie|extrasystoles|battements|chamade
      - cœur|pouls|rythme-cardiaque bat|battre|emballe|vite|rapide|irrégulier|accélère|accélération|cogne|tape|saute|ratés|battait|fort

- id: syncope
  label:
    en: Fainting
    fr: Perte de connaissance
  default_reply:
    en: There’s been no fainting, and no blackouts.
    fr: Pas d’évanouissement, pas de perte de connaissance.
  keywords:
    en:
      - faint|syncope|presyncope|syncopal|pass-out|black-out|blackout|collapse|unconscious
      - consciousness|lose-consciousness|knocked-out|loc|unresponsive|keel-over|conscious
      - funny-turn|vasovagal|grey-out|out-cold|come-round|came-round|lose-awareness
    fr:
      - syncope|lipothymie|évanoui|évanouissement|malaise|inconscient|dans-les-pommes
      - dans-les-vapes|tourné-de-l’œil|pdc|voile-noir|présyncope|coma|défaillir
      - perdu|perte connaissance|conscience

- id: leg_swelling
  label:
    en: Leg swelling
    fr: Œdèmes des jambes
  default_reply:
    en: I haven’t noticed any swelling in the legs or ankles.
    fr: Je n’ai pas remarqué de jambes ou de chevilles gonflées.
  keywords:
    en:
      - '@leg|ankle|foot @swelling|bigger|larger'
      - oedema|fluid-retention|water-retention|retaining-water|retaining-fluid
      - shoes|socks|rings tight|tighter|marks
      - hands|face|fingers @swelling
      - ankles|legs|foot puff-up
      - swelling +any-swelling -@bodyPart|@joint|@genitals|glands|nodes|lump|lips|tongue|mouth|breast|redness|bruising|there|stiffness|rash|@pain
      - '~@swelling'
    fr:
      - '@jambe|chevilles|pieds @gonflé|grosses|volume|grossi'
      - œdèmes|omi|rétention-d’eau
      - chaussures|chaussettes|bagues serrent|marque|serrées|enfiler
      - mains|visage|doigts @gonflé
      - '~@gonflé'

- id: leg_pain
  label:
    en: Leg pain
    fr: Douleur des jambes
  default_reply:
    en: There’s no pain in the legs or calves.
    fr: Aucune douleur dans les jambes, ni dans les mollets.
  keywords:
    en:
      - '@leg @pain|cramp|heavy|heaviness'
      - '@leg @pain|cramp walk'
      - claudication
      - '~@leg'
      - '~foot @pain'
    fr:
      - '@jambe @douleur|crampes|lourdes|lourdeur|sensible|tire|dur'
      - '@jambe @douleur|crampes marchez|marchant'
      - claudication|périmètre-de-marche
      - '~@jambe'
      - '~pied @douleur'
