- id: headache
  label:
    en: Headache
    fr: Maux de tête
  default_reply:
    en: There hasn’t been any headache.
    fr: Pas de mal de tête.
  keywords:
    en:
      - headache|migraine|cephalalgia -@detail
      - head @pain|pounding|pressure|throbbing -@detail
      - any-headaches -before|previous
      - headache +tell-me-about|more-about
      - headache +@presence -where|how|what|which|before|@worse|@better
      - '~headache|migraine|head'
      - '~head @pain'
    fr:
      - céphalées|migraine|migraineux -@détail
      - tête|crâne|tempes|front @douleur -@détail
      - mal-de-bloc|mal-au-crâne|mal-aux-cheveux -@détail
      - tête @douleur +@repère -depuis-quand|combien|où|@aggrave|@soulage
      - '~céphalées|migraine|tête'
      - '~tête @douleur'

- id: dizziness
  label:
    en: Dizziness
    fr: Vertiges
  default_reply:
    en: There’ve been no dizzy spells.
    fr: Pas de vertiges, pas la tête qui tourne.
  keywords:
    en:
      - dizzy|dizziness|vertigo|lightheaded|light-headed|lightheadedness|light-headedness
      - giddy|giddiness|woozy|spinning|room-spin
      - dizzy|dizziness|lightheaded|light-headed stand|get-up
      - light-headed|light-headedness stand +when
      - head-spin|head-rush|swimmy|vertiginous|off-kilter
    fr:
      - vertiges|vertigineux|étourdi|étourdissements|tournis|tangue|ébriété
      - tourne tête|pièce|autour|tout -@douleur|pouvez|quand-vous-tournez

- id: limb_weakness
  label:
    en: Weakness
    fr: Déficit moteur
  default_reply:
    en: I haven’t noticed any weakness in an arm, a leg or the face.
    fr: Je n’ai pas remarqué de faiblesse d’un bras, d’une jambe ou du visage.
  keywords:
    en:
      - weakness|paralysis|paralysed|hemiparesis|hemiplegia|paresis|droop|droopy|strength
      - foot-drop|motor-deficit|lopsided|dropping-things|grip
      - weak|weakness arm|@leg|hand|face|side|limb|foot|muscle|facial
      - move|lift|raise|use arm|@leg|hand|limb|fingers|toes +can|able|@trouble|unable -@pain
      - drag|dragging foot|leg
      - wiggle toes|fingers
      - '~weak|neurological'
    fr:
      - paralysie|paralysé|hémiplégie|hémiparésie|parésie|déficit-moteur|motricité|de-force|la-force|votre-force|vos-forces
      - faiblesse|lâchez-des-objets|asymétrie
      - faible|faiblesse bras|@jambe|main|visage|côté|membre|musculaire|muscles
      - bouger|lever|utiliser|serrer bras|@jambe|main|membre|doigts +pouvez|arrivez|difficulté|mal-à -douleur
      - mal-à-bouger|mal-à-lever bras|@jambe|main
      - bouche|visage déviée|travers|tombe|affaissé|déformé
      - traînez jambe|pied
      - '~faible|neurologique|déficit'

- id: numbness_tingling
  label:
    en: Numbness and tingling
    fr: Troubles sensitifs
  default_reply:
    en: Nothing’s gone numb, and there are no pins and needles.
    fr: Pas de fourmis, rien d’engourdi.
  keywords:
    en:
      - numb|numbness|tingle|tingly|pins-and-needles|paraesthesia|prickling|saddle|sensory
      - neuropathy
      - sensation lose|altered|change|reduced|decreased|abnormal|normal|strange|funny|odd
      - loss-of-feeling|lost-any-feeling|lack-of-feeling
      - numb|numbness|tingle|sensation @genitals|groin|buttocks|back-passage|between-your-legs -burning
      - can-you-feel toes|foot|fingers|hands|legs -@pain|@swelling
      - dead-arm|dead-leg|gone-dead|crawling-sensation|burning-feet
    fr:
      - engourdi|engourdissement|fourmillements|fourmis|fourmille|picotements|paresthésies
      - hypoesthésie|dysesthésie|sensitif|anesthésie-en-selle|insensible
      - sensibilité -lumière|bruit
      - perte|perdu|diminution|moins sensation

- id: speech_difficulty
  label:
    en: Speech
    fr: Parole
  default_reply:
    en: I haven’t noticed any change in speech.
    fr: Je n’ai rien remarqué de changé dans la façon de parler.
  keywords:
    en:
      - speech|slur|aphasia|dysarthria|dysphasia|garbled
      - speak|talk|words @trouble|difficult|hard|finding|unable|normally|muddled|jumbled|struggle|getting-out|mixing -about|to-you|own-words
      - understanding @trouble +people|others|words|said|saying
      - trouble-speaking|difficulty-speaking -speaking-about|speaking-to
    fr:
      - élocution|aphasie|dysarthrie|parole|langage|articuler|bafouillez|manque-du-mot
      - bredouille
      - parler|mots|exprimer difficulté|trouver|cherchez|trouble|normalement|bizarrement|peine -me-parler|parlez-moi
      - mal-à-parler|mal-à-trouver|mal-à-vous-exprimer|mal-à-articuler|mal-à-comprendre
      - problème-pour-parler
      - difficulté comprendre|articuler

- id: seizures
  label:
    en: Seizures and tremor
    fr: Convulsions et tremblements
  default_reply:
    en: Nothing like a fit, and no shaking or odd movements.
    fr: Pas de convulsions, pas de tremblements ni de mouvements bizarres.
  keywords:
    en:
      - seizure|convulsion|convulse|epilepsy|epileptic|tremor|tremble|twitch|jerk|jerky|shaky
      - shakiness|tics|foaming
      - a-fit|any-fits|had-fits|been-fitting|fits-or-faints -cough|person
      - involuntary|abnormal|unusual|uncontrolled movements
      - bite|bit|bitten tongue
      - shake hands|arms|legs|limbs|body
      - eyes roll
      - muscle-contractions
      - '~shaking'
      - '~fits -clothes|you'
    fr:
      - convulsions|convulsé|convulsive|épilepsie|épileptique|comitiale|tremblements|tremblez
      - tremblent|secousses|myoclonies|clonies|tics|révulsés
      - mouvements anormaux|involontaires|saccadés|incontrôlés
      - mordu|morsure|mordez langue
      - yeux révulsés

- id: confusion_memory
  label:
    en: Confusion and memory
    fr: Confusion et mémoire
  default_reply:
    en: Not muddled or drowsy, and no trouble with memory.
    fr: "Les idées sont claires : pas de somnolence, pas de trous de mémoire."
  keywords:
    en:
      - confused|confusion|memory|forgetful|forgetfulness|disoriented|disorientated
      - disorientation|muddled|drowsy|drowsiness|sleepy|sleepier|concentrate|concentration
      - brain-fog|foggy|amnesia|dementia|delirium|delirious|cognitive|mental-status
      - thinking-clearly|think-straight|not-making-sense|is-he-making-sense|forgetting-things
      - remembering|focusing|thinking trouble|difficulty|hard -you-think|you-remember
      - know|tell-me where-you-are|what-day|the-date|what-year
      - what-day-is-it|what-year-is-it
      - absent-minded|spaced-out|groggy|alzheimer|train-of-thought|attention-span|incoherent
    fr:
      - confus|confusion|confuse|mémoire|désorienté|désorientation|somnolent|somnolence
      - concentrer|concentration|amnésie|démence|incohérent|cognitif|mnésique|vigilance
      - embrouillé|perd-la-tête|idées-claires|mal-à-vous-concentrer|alzheimer|vous-reconnaît
      - oubliez|oublis -@médicament|pilule|j’ai|dire|prendre|dose
      - quel-jour|quelle-année|où sommes-nous|nous-sommes|on-est|est-on

- id: photophobia
  label:
    en: Light and noise
    fr: Lumière et bruit
  default_reply:
    en: Light and noise aren’t a bother.
    fr: Ni la lumière ni le bruit ne dérangent.
  keywords:
    en:
      - photophobia|phonophobia|photosensitivity|photosensitive|photophobic|dark-room
      - in-the-dark
      - light|noise|sound|sunlight|brightness sensitive|sensitivity|bother|hurt|avoid|tolerate|intolerance|uncomfortable|aversion|bright|loud|painful -sounds-like|that-sounds|flashing|light-headed|light-headedness
      - light eye hurt|bother|sensitive|@pain
      - light|noise|sunlight @worse
      - '~light-and-noise|light-or-noise|light-or-sound'
    fr:
      - photophobie|phonophobie|photophobe|photosensibilité|sonophobie|dans-le-noir|obscurité
      - pénombre|ébloui
      - lumière|bruit|luminosité gêne|gênent|supportez|sensible|sensibilité|dérange|mal|intolérance|insupportable|aggrave|vive|tolérez|évitez
      - lumière yeux mal
      - '~lumière'

- id: gait_balance
  label:
    en: Walking and balance
    fr: Marche et équilibre
  default_reply:
    en: There’s been no unsteadiness, and no loss of balance.
    fr: Pas de perte d’équilibre, ni de démarche instable.
  keywords:
    en:
      - gait|unsteady|unsteadiness|coordination|clumsy|clumsiness|stumble|stagger|limp|wobbly
      - ataxia|mobility|off-balance|walking-stick|walking-aid|cane|walker|zimmer|wheelchair
      - crutches|steady-on-your-feet
      - balance -diet|meals
      - walk|stand @trouble|able|can-you|unable|ok|normally|unaided|how-is|change|still -through|when-you-stand|@breath
      - weight bear|put-on-it|on-it -when|@worse
      - falls frequent|recurrent|repeated|often|keep
      - walking-frame|rollator|shuffling|veer|bump-into-things|weight-bear -@worse|@pain
      - trouble-walking|difficulty-walking -because|due-to
      - '~walking'
    fr:
      - équilibre -alimentation|mangez|repas|diabète|régime|tension|alimentaire
      - déséquilibre|coordination|maladroit|maladresse|titubez|boiterie|ataxie|démarche|canne
      - déambulateur|béquilles|fauteuil-roulant|instable|instabilité
      - marcher|debout|déplacer difficulté|trouble|arrivez|pouvez|normalement|problème|tenir|tenez|droit|capable|seul|aide -@souffle|âge
      - mal-à-marcher|poser-le-pied|prendre-appui
      - chutes|tombez répétition|souvent|fréquentes|répétées
      - '~marcher|boitez'
