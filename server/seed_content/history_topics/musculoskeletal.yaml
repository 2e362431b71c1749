- id: back_pain
  label:
    en: Back pain
    fr: Mal de dos
  default_reply:
    en: There’s no pain in the back, or over the kidneys.
    fr: Aucune douleur dans le dos, ni au niveau des reins.
  keywords:
    en:
      - back|flank|loin|spine|lumbar|kidney @pain -@detail|come-back|back-of-your-head|back-passage|go-back|get-back
      - backache|lumbago|sciatica|pain-in-your-side -@detail
      - back-pain|flank-pain +@presence|any -where|how|what|which|before|previous|history|@worse|@better|the-back-pain|your-back-pain
      - '~back-problems|back-trouble|back-issues|flank|backache|spine|how-is-your-back'
      - '~about-your-back'
      - '~back @pain'
    fr:
      - dos|lombaires|reins|flanc|colonne|rachis|dorsale|omoplates @douleur -@détail
      - lombalgie|dorsalgie|lumbago|sciatique|rachialgie|tour-de-reins -@détail
      - dos @douleur +@repère -depuis-quand|combien|où|@aggrave|@soulage
      - '~dos|lombaires|lombalgie'
      - '~dos @douleur'

- id: joint_symptoms
  label:
    en: Joints
    fr: Articulations
  default_reply:
    en: "The joints are fine: not sore, swollen or stiff."
    fr: "Les articulations, ça va : ni douloureuses, ni gonflées, ni raides."
  keywords:
    en:
      - joint|arthritis|arthralgia|gout|osteoarthritis|range-of-motion|range-of-movement|morning-stiffness -smoke
      - '@joint|ankle @pain|stiff|stiffness|click|lock|pop|give-way|give-out|unstable|bend|straighten|grind|move -@detail'
      - '@joint @swelling|red|hot|warm|redness'
      - stiff|stiffness morning -neck|back
      - dislocate|dislocation|crepitus|giving-way|give-out-on-you
      - rheumatism|bursitis|tendonitis|tendinitis|frozen-shoulder
      - '~@joint|stiff|stiffness|clicking|locking|popping|give-way'
      - '~@joint @pain'
      - '~hear-a-pop|hear-a-crack|buckle|snap'
    fr:
      - articulations|articulaire|arthralgies|arthrite|arthrose|rhumatismes|dérouillage
      - raideur-matinale|crise-de-goutte|polyarthrite
      - '@articulation|cheville @douleur|raide|raideur|craque|bloque|plier|dérobe|instable|bouger|lâche -@détail'
      - '@articulation @gonflé|rouge|chaud'
      - '~@articulation|raideur|raide|craquement'
      - '~@articulation @douleur'

- id: muscle_aches
  label:
    en: Muscle aches
    fr: Douleurs musculaires
  default_reply:
    en: There’ve been no aching muscles or cramps.
    fr: Pas de courbatures, pas de crampes.
  keywords:
    en:
      - myalgia|body-aches|ache-all-over|achy-all-over|sore-all-over|hurt-all-over
      - pain-all-over|feel-achy|generalised-aches|general-aches|body-pain
      - muscle|muscular @pain|cramp|spasm|stiff|stiffness|tight
      - aches-and-pains -other|else|joint|@bodyPart
      - charley-horse|achy-muscles|aching-everywhere|hurt-everywhere
      - '~muscle|cramps|spasms|achy'
    fr:
      - courbatures|courbaturé|myalgies|mal-partout|douleurs-diffuses|contractures|courbatu
      - muscles|musculaires @douleur|crampes|spasmes|raideur
      - '~muscles|crampes|spasmes'
