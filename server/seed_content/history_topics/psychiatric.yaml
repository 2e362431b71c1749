- id: mood
  label:
    en: Mood
    fr: Moral
  default_reply:
    en: Spirits are normally good, and there’s been no low mood.
    fr: Le moral est bon en temps normal, pas de déprime.
  keywords:
    en:
      - mood|moody|depressed|sad|sadness|hopeless|hopelessness|worthless|tearful
      - unhappy|miserable|irritable|irritability|self-esteem|emotionally
      - in-good-spirits|your-spirits|low-spirits
      - feel-low|feel-down|feel-blue|feel-happy|been-low|been-down|get-you-down|lonely -energy|blood|sugar|@bodyPart
      - cry +feel|sad|easily|spells
      - feel about-the-future|about-yourself
      - despair|despondent|gloomy|down-in-the-dumps|fed-up|weepy|short-tempered|mood-swings
      - guilty|guilt|angry|emotional -drink|stress
      - '~depression|happy|mentally'
    fr:
      - moral|humeur|déprimé|triste|tristesse|cafard|désespoir|désespéré|culpabilité|coupable
      - dévalorisation|irritable|irritabilité|malheureux|découragé|estime-de|blues
      - envie-de-pleurer|moralement|psychologiquement|broyez-du-noir|colère
      - sentez inutile|vide|heureux|dépressif|nul
      - voyez avenir
      - morose|abattement|mélancolie|sautes-d’humeur|à-fleur-de-peau|bout-du-rouleau|le-bourdon
      - '~dépression|dépressif|heureux'

- id: anhedonia
  label:
    en: Interest and pleasure
    fr: Intérêt et plaisir
  default_reply:
    en: There’s been no loss of interest or pleasure in things.
    fr: Pas de perte d’envie ni de plaisir.
  keywords:
    en:
      - anhedonia|enjoyment|motivation|motivated|unmotivated|apathy|look-forward|joy
      - interest|interested|pleasure lose|less|little|lack|still|no|things|activities|hobbies|decreased|reduced|take|find -sex|food|meet
      - enjoy still|things|used-to|anymore|any-more|no-longer|life|able|less|usually|normally|stopped -job|work|what
      - hobbies|activities enjoy|interest|pleasure +still|lose|anymore|used-to|less
      - interest-or-pleasure
    fr:
      - anhédonie|motivation|motivé|démotivé|désintérêt|aboulie|apragmatisme|élan-vital
      - entrain|envie-de-rien|goût-à-rien|goût-de-vivre|goût-à-la-vie
      - plaisir|intérêt -rencontrer|avec-plaisir
      - goût|envie|intéressez choses|activités|loisirs|sortir
      - activités|loisirs plaisir|intérêt
      - aimez|appréciez toujours|encore|avant -@travail

- id: anxiety_stress
  label:
    en: Anxiety and stress
    fr: Anxiété et stress
  default_reply:
    en: Apart from all this, there’s been no particular stress or anxiety.
    fr: À part ce qui arrive là, pas de stress ni d’angoisse en particulier.
  keywords:
    en:
      - anxiety|anxious|stress|stressful|stressors|panic|panicky|panic-attack|nervous
      - nervousness|on-edge|tense|overwhelmed|worrier|burnout|burnt-out|under-pressure
      - restless|jittery|phobia|bereavement|life-events|unable-to-relax|trouble-relaxing
      - agitated
      - worry a-lot|too-much|constantly|excessively|all-the-time|everything|often|more-than
      - stress|stressful|pressure work|job|home|school|family -blood
      - major|big|recent changes life
      - pressure-at-work|pressure-at-home
      - keyed-up|wound-up|uptight|apprehensive|impending-doom|sense-of-dread|grieving|on-your-plate
    fr:
      - anxiété|anxieux|angoisse|stress|stressé|stressant|panique|nerveux|nervosité|surmené
      - surmenage|burn-out|burnout|sous-pression|débordé|phobie|deuil|contrariété|contrarié
      - ruminez|ruminations|à-cran|sur-les-nerfs|choc-émotionnel|crise-d’angoisse
      - stress|stressé|stressant|pression|soucis|tensions @travail|maison|famille|familiaux|personnels|argent -santé|artérielle
      - sentez|êtes tendu -@ventre|seins
      - inquiet nature|tempérament|tout|souvent
      - événement difficile|marquant|vie
      - '~soucis|soucieux|préoccupé|appréhension|détendu'

- id: suicidal_ideation
  label:
    en: Suicidal thoughts
    fr: Idées suicidaires
  default_reply:
    en: Never had any thoughts like that.
    fr: Jamais eu d’idées de ce genre.
  keywords:
    en:
      - suicide|suicidal|kill-yourself|end-your-life|end-it-all|ending-it|ending-things
      - take-your-own-life|take-your-life|end-your-own-life|better-off-dead|worth-living
      - want-to-die|wish-you-were-dead|not-wake-up|better-off-without|can-not-go-on
      - thoughts|think|thinking|plans|urge|want|feel-like|considered|intention harm-yourself|hurt-yourself|self-harm|dying|death|suicide|kill-yourself|end-your-life|not-being-here|harming
      - dark-thoughts|doing-anything-stupid|no-point-in-living|not-want-to-live
      - not-want-to-be-here
    fr:
      - suicide|suicidaire|suicider|idées-noires|idées-sombres|pensées-noires|en-finir
      - fin-à-vos-jours|fin-à-votre-vie|vous-tuer|donner-la-mort|ids|peine-d’être-vécue
      - pensé|pensez|envie|idées|songé|envisagé|souhaité|voulu|intention|préféreriez mourir|mort|faire-du-mal|disparaître|plus-vivre|plus-être-là|blesser -que-ça|qui

- id: self_harm_history
  label:
    en: Past self-harm
    fr: Gestes auto-agressifs
  default_reply:
    en: "Never anything like that: no self-harm, no suicide attempt."
    fr: Jamais de tentative de suicide, ni de geste pour se faire du mal.
  keywords:
    en:
      - self-harm|selfharm|self-injury|overdose|harmed-yourself|cut-yourself|self-mutilation -thoughts|think|thinking|plans|bleed
      - attempt|tried|acted suicide|kill-yourself|end-your-life|take-your-own-life|harm-yourself|hurt-yourself|take-your-life|end-it|end-your-own-life|on-your-life|on-those-thoughts|on-these-thoughts
      - hurt-yourself|injured-yourself|burned-yourself on-purpose|deliberately|intentionally|ever -thoughts|think
      - previous-attempts|past-attempts
    fr:
      - automutilation|mutilé|scarifications|scarifié|ts|autolyse|passage-à-l’acte
      - passé-à-l’acte|overdose|surdose|auto-agressif|intoxication-volontaire
      - intoxication-médicamenteuse
      - tentative|tenté|essayé|geste|attenté suicide|suicider|fin-à-vos-jours|en-finir|tuer|faire-du-mal|suicidaire|fin-à-votre-vie|vos-jours
      - fait-du-mal|blessé|coupé|brûlé volontairement|exprès|délibérément|intentionnellement|vous-même -pensé|envie|idées
      - vous-êtes-vous-déjà-fait-du-mal|déjà-fait-du-mal

- id: psychotic_symptoms
  label:
    en: Hallucinations and delusions
    fr: Hallucinations et délire
  default_reply:
    en: Nothing like voices, visions or strange ideas.
    fr: Pas de voix, pas de visions, pas d’idées bizarres.
  keywords:
    en:
      - hallucination|hallucinate|delusion|delusional|paranoid|paranoia|psychosis|psychotic
      - special-powers|conspiracy|plotting|spying|spied|out-to-get-you|being-watched
      - being-followed|persecuted
      - hear|heard voices|things
      - see-things|seen-things|saw-things
      - see|seen|hear|heard others-can-not|other-people-can-not|not-there|others-do-not|other-people-do-not|no-one-else|nobody-else
      - thoughts|mind control|read|inserted|broadcast|put-into|interfering
      - messages tv|television|radio|special
      - people|anyone against-you|trying-to-harm-you|following-you|watching-you|talking-about-you
      - the-voices|any-voices|not-your-own
    fr:
      - hallucinations|halluciné|délire|délirantes|paranoïa|paranoïaque|parano|psychose
      - psychotique|persécuté|persécution|complot|espionné|épié|pouvoirs-spéciaux|veut-du-mal
      - veulent-du-mal
      - entendez|entendu|entendre voix|choses
      - voyez|vu choses +autres|personne|existent|pas-là|étranges|bizarres|seul
      - sentez|impression surveillé|observé|suivi|menacé-par
      - pensées contrôle|lire|lit|vole|devine|imposées
      - messages télévision|télé|radio

- id: manic_symptoms
  label:
    en: Elevated mood
    fr: Exaltation de l’humeur
  default_reply:
    en: There’ve been no spells of being high or overexcited.
    fr: Pas de période de surexcitation ni d’euphorie.
  keywords:
    en:
      - manic|mania|hypomania|hypomanic|euphoric|euphoria|elated|elation|grandiose|invincible
      - on-top-of-the-world|reckless|recklessly|impulsive|spree|hyperactive
      - mood elevated|high|highs -blood
      - racing thoughts|mind
      - energy|energetic|happy|confident excess|excessive|too-much|unusually|full-of|lots-of|extra|increased|overly|extremely|bursts|abnormally
      - need less|little|reduced|not|decreased|without sleep
      - spending money|excessive|too-much|more-than
      - talking faster
      - periods energy|energetic|happy|high -blood|heavy
    fr:
      - maniaque|manie|hypomanie|hypomaniaque|euphorie|euphorique|exalté|exaltation|surexcité
      - invincible|tout-puissant|mégalomanie|désinhibé|tachypsychie|logorrhée|hyperactif
      - survolté|impulsif
      - humeur élevée|exaltée|haute
      - pensées|idées accélérées|défilent|fusent|bousculent|vite|grandeur -pensez-vous|vous-pensez
      - énergie trop|débordant|excès|débordez|plein|excessive|inhabituelle
      - besoin moins|pas|peu|sans|réduit dormir|sommeil
      - dépenses|dépensé|achats

- id: psychiatric_history
  label:
    en: Mental health history
    fr: Antécédents psychiatriques
  default_reply:
    en: Never had a mental health problem, or treatment for one.
    fr: Jamais eu de souci psychologique, ni de suivi pour ça.
  keywords:
    en:
      - psychiatric|psychiatrist|psychiatry|psychologist|psychological|psychotherapy|psych
      - mental-health|mental-illness|mental-disorder|counsellor|counselor|counselling
      - counseling|cbt|bipolar|schizophrenia|ptsd|ocd|adhd|eating-disorder|bulimia|sectioned
      - therapist -physical|occupational|speech
      - depression|anxiety diagnosed|history|treated|past|ever-had|suffered|treatment|diagnosis|previous|before|@medicine
      - mental-health|psychiatric|psychological|mental @illness|@trouble|history|hospital|admission|hospitalised|admitted|treatment
    fr:
      - psychiatrique|psychiatre|psychiatrie|psychologue|psychologique|psychothérapie
      - psychothérapeute|psy|santé-mentale|maladie-mentale|troubles-mentaux|bipolaire
      - schizophrénie|schizophrène|toc|tdah|boulimie|cmp|psychique
      - dépression|dépressif|anxiété|anxieux déjà|antécédents|diagnostiqué|traité|auparavant|suivi|fait|diagnostic|traitement|souffert
      - psychiatrique|psychiatrie|psychologique|psy|psychiatre|psychologue antécédents|@maladie|hospitalisé|suivi|hospitalisation|déjà-consulté|traitement

- id: abuse_safety
  label:
    en: Safety at home
    fr: Violences et sécurité
  default_reply:
    en: Home is safe, and nobody’s been violent.
    fr: Aucune violence, ni à la maison ni ailleurs.
  keywords:
    en:
      - abuse|abusive|violence|violent|assault|rape|mistreated|neglect|bullied|bullying -drug|substance|alcohol|muscle|cough|headache|@vomit
      - threatened|unsafe|safeguarding|molested -drug|substance|alcohol|muscle|cough|headache|@vomit
      - safe|safety feel|home|relationship -sex
      - anyone|@partner hurt-you|hit-you|harm-you|force|control|kick|slap|push|hurt-or|beat
      - afraid|scared|frightened|fear @partner|anyone|at-home|go-home
      - been-hit-by anyone|@partner
      - sexual|sexually|sex abuse|assault|forced|against-your-will|pressured
      - '@partner|home|relationship|family violent|abusive|safe|threatened|violence|abuse'
      - safe|abused|threatened in-your-relationship
    fr:
      - violences|maltraitance|maltraité|agressé|agression|viol|harcelé|harcèlement|battu -accident|avc|infarctus
      - frappé|menacé|sévices|attouchements|insécurité|en-sécurité|en-danger|victime|brutalisé -accident|avc|infarctus
      - humilie|levé-la-main -accident|avc|infarctus
      - abus|abusé -alcool|drogue|substances|@médicament
      - '@conjoint|quelqu’un|maison violent|peur|fait-du-mal|bat|frappe|menace|force|insulte|agressif|violences|sécurité'
      - sexuel|rapports violences|abus|forcé|agression|non-consentis
      - violences conjugales|familiales|couple|famille
