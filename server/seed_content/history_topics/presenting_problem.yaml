- id: symptom_onset
  label:
    en: Onset
    fr: Début
  keywords:
    en:
      - how-long|since-when -@background|do-you-sleep|can-you-walk|can-you-stand|can-you-sit
      - how-long|since-when +@pain
      - how-long-ago -@background
      - how-long going-on|been-like|been-feeling|been-happening
      - how-many-days|how-many-weeks|how-many-months|how-many-hours -@background|sleep|a-week|per-week|a-day|per-day|a-month|last
      - when @start|notice|happen +tell-me|remember|know|recall|say|ask -@background|doing|what|if|how
      - when-did|when-was|when-have|what-time|what-day|began-when|started-when @start|notice|happen|occur|first -@background|@circumstance|doing|what-happened|do-it|usually|where|were-you|compared|than|before
      - when-did|when-exactly @start +@pain
      - when-did -@background|last
      - how-long-have +last
      - '@start today|yesterday|this-morning|last-night|recently|ago|last-week -@background|@circumstance|doing|before'
      - when last +well|normal|fine -@period|@stool
      - when-did first
      - what-time-did|what-time-was -@background|last|bed
      - how-long going-on-for|been-there|had-it|had-this
      - for-days|for-weeks|for-months|for-long|for-a-while|for-a-long-time|days-or-weeks +been|had -@background|sit|bed|immobile
      - going-on-long|long-has-it-been|how-far-back
      - date injury|accident|onset|@start
      - '@start weekend|monday|tuesday|wednesday|thursday|friday|saturday|sunday|days|weeks|months +did -@background|@circumstance|doing|before|anything|over'
      - '~onset|duration|since|when-was-that|when-was-this|is-this-new|is-it-new|is-it-recent'
      - '~how-recent|long-time'
      - '~when @start'
      - '~that-is-new|is-that-new|how-recently|how-long-ago'
      - '~first-notice|how-new|start-date'
    fr:
      - depuis-quand|depuis-combien|combien-de-temps|depuis-longtemps|fait-longtemps|depuis-quelle-heure -@habitude|dormez-vous|pouvez-vous-marcher|pas-vus
      - depuis-quand|depuis-combien|combien-de-temps|depuis-longtemps +@douleur
      - combien-de-jours|combien-d’heures|combien-de-semaines +depuis|fait -@habitude
      - quand-avez-vous remarqué|constaté|ressenti -@habitude
      - quand|quelle-heure|quel-jour|quel-moment|quelle-date @début|remonte|date|première-fois -@habitude|quand-vous|faisiez|train|étiez|avez-eu|avez-vous-eu|senti|généralement|journée|dernier|dernière
      - '@début hier|aujourd’hui|matin|récemment|longtemps|jours|semaine -@habitude'
      - depuis-combien-de-temps|depuis-quand|fait-combien-de-temps dure|durent
      - ça-fait plusieurs-jours|quelques-jours|des-jours|des-semaines|plusieurs-semaines|un-moment -@habitude
      - ça-date|date-de-quand -@habitude
      - '~depuis|début|ancienneté|récent|c’était-quand|c’est-nouveau'
      - '~quand -@habitude|quand-vous|je|j|on'
      - '~il-y-a-longtemps'
      - '~depuis-hier|depuis-ce-matin'

- id: onset_mode
  label:
    en: Sudden or gradual
    fr: Mode d’installation
  keywords:
    en:
      - sudden|suddenly|abrupt|abruptly|all-at-once|out-of-the-blue|out-of-nowhere|thunderclap|insidious|instantly|creep-up|crept-up +@complaint|gradual|gradually -death|died|weight|urge|movement|vision|weakness
      - gradual|gradually|build-up|built-up|little-by-little -getting|worse|better
      - quickly|slowly|fast|rapidly|slow|quick|acute|progressively @start|onset|peak|maximum|worst|reach
      - how-long peak|maximum|reach|build
      - seconds|minutes|hours come-on-over|develop-over|build-over
      - came-on-over|come-on-all
      - overnight @start
      - immediate|immediately|instant|instantaneous|straight-away|right-away +onset|@start|slow|gradual|build|@pain -@better|@medicine|walk
      - '~sudden|suddenly|abrupt|thunderclap'
    fr:
      - brutal|brutalement|brusque|brusquement|soudain|soudainement|subitement|d’un-seul-coup -mort|poids|mouvement
      - tout-d’un-coup|coup-de-tonnerre|jour-au-lendemain|insidieux|d’emblée -mort|poids|mouvement
      - progressif|progressivement|petit-à-petit|peu-à-peu|graduel|graduellement|crescendo -@aggrave
      - coup|rapidement|vite|vitesse|lentement|doucement|rapide @début|installé|venu|installation -reçu|pris|après|cœur|respirez
      - mode installation|début|apparition|survenue
      - combien-de-temps maximum|maximale|atteindre
      - d’un-coup -poignard|couteau|suite|reçu|pied|poing
      - tout-de-suite|immédiatement|d’entrée violent|fort|intense|maximale|très-mal

- id: onset_context
  label:
    en: Circumstances
    fr: Circonstances
  keywords:
    en:
      - what-were-you-doing|what-you-were-doing|what-had-you-been-doing|you-were-doing -@travel|born|out-in
      - were-you-doing|where-were-you -@travel|born|out-in
      - how-did|how-it|how-this|how-the-pain|how-that @start|happen|occur|come-about -sudden|suddenly|gradually|often
      - what-happened +before|@start|time|first|that-day
      - anything|what triggered-it|brought-it-on|brought-this-on|set-it-off|set-this-off|cause|trigger|precipitate|provoke +did|have|first|were -think|know|idea|any-triggers|@worse
      - what-caused|what-started-it|what-started-this|what-started-the-pain|what-led
      - anything happen|change|unusual|different|new|strenuous|particular|special +before|@start|the-time|that-time|beforehand|prior -eat|ate|eaten|like-this|similar|ever|time-of-day
      - '@circumstance|@exertion @start +did|were|after -@background|do-it|do-the-pain|did-you-have|any'
      - '@start after|while|following|when-you|during -do-it|do-the-pain|@medicine|usually|do-they'
      - did-you-do-anything -@better
      - circumstances|precipitating-event|inciting-event
      - lift|lifting|carry heavy -@worse|job|work
      - incident|specific-event|particular-event
      - how-did +hurt|injure|injury|fall
      - doing before|at-the-time|when-it|when-this|when-the-pain|beforehand|that-day -do-you-stop
      - change|changed|new|different routine|habits|lifestyle|activities +recently|lately|before|@start -@stool|@urine|bladder|eating|sleep
      - anything|what led-up|leading-up|contributed|sparked-it|kicked-it-off|started-it
      - overdo|overdone|overexert|strenuous +did|have|recently|anything -@worse
      - '~context|at-the-time|lifting'
    fr:
      - que-faisiez|que-vous-faisiez|faisiez-quoi|faisiez-quelque-chose|en-train-de-faire|circonstances|contexte|quelle-occasion -@travail|sport|retraite|dans-la-vie
      - comment @début|arrivé|venu|produit -urgences|hôpital|ici|coup|brutalement|progressivement|brutal|progressif
      - '@début|venu|arrivé après|suite|pendant|lors|en-faisant -@médicament'
      - '@déclencheur @début|venu|arrivé -@habitude|quand|avant-que'
      - facteur|élément|événement déclenchant|déclencheur
      - chose|événement particulier|spécial|inhabituel|changé|passé +avant|@début|fait|veille -mangé|ingéré
      - qui-a-pu déclencher|provoquer|causer
      - où-étiez-vous
      - porté|soulevé|port lourd|charge -@travail|@aggrave
      - faux-mouvement|effort-particulier|effort-inhabituel|effort-important|gros-effort
      - qui-s’est-passé +avant|@début|moment
      - qui-a-déclenché|qui-a-provoqué|qui-a-causé|qui-l’a-déclenché +qui-a|qui-l’a
      - étiez|aviez-fait +quand-c’est-arrivé|quand-ça-a-commencé|à-ce-moment|au-moment|quand-la-douleur -@souffle|sueur|pâle|stressé
      - avant-que @début|arrive -@symptôme
      - changé|changement|modifié habitudes|routine|activités +récemment|dernièrement|avant|@début -@selles|@urine|alimentaires|intestinales
      - étiez-en-train
      - '~faisiez -ça|@douleur'

- id: symptom_course
  label:
    en: Course
    fr: Évolution
  keywords:
    en:
      - getting|become|becoming|grown|growing worse|better|bigger|stronger|severe|intense|frequent -when|with|if|after|make|anything|@trigger|night|morning|you-better
      - better-or-worse|worse-or-better -make|anything|when|with|@trigger
      - worsening|improving|improvement|easing-off|settling|deteriorating|subsided|resolved -make|anything|what|when|with|if|after|@trigger|@remedy|@medicine|factors|settle-him|baby
      - progressed|progression|evolved|evolution|stayed-the-same|about-the-same -weight|relationship|mood|@background
      - remained-the-same|stable|unchanged|over-time|time-course|plateaued -weight|relationship|mood|housing|@joint|@background
      - changed|different|worse|better|increased|same since|over-the-last|over-the-past|now|today|than-yesterday -weight|@stool|@medicine|appetite|vision
      - it-changed|pain-changed|symptoms-changed -when|with|if|@trigger
      - still-there
      - still @pain|have-it|present|going-on|happening|feel-it|symptoms
      - feeling-better|feeling-any-better|feeling-worse|gone-away|has-it-gone|pain-gone -when|with|after|make|if
      - things|symptoms improving|worsening|getting-better|getting-worse -what|make|when|with|after|@trigger
      - is-it|is-the-pain the-same -@trigger|side|before|day
      - getting more-painful|progressively|any-easier -when|with|@trigger
      - come-back|returned +it|@pain|symptoms -when-did-you
      - increase|decrease frequency|intensity|severity +since -@urine
      - getting-any-worse|getting-any-better|getting-worse|getting-better -when|with|after|make|@trigger|night|morning|anything|what|do-it|do-the-pain|do-they|you-better
      - how-has-it-been|how-have-things-been|what-has-happened since
      - getting-any-worse|getting-any-better +the-same
      - how-is|how-has|how-have been|since|now|today +the-pain|your-pain|symptoms -affect|impact|rate|sleep|appetite|mood|energy|since-the-pain
      - intensity|severity|character|frequency|quality changed|increased|decreased -@urine|@stool
      - gone-down|calmed-down|cleared-up|settled-down|eased-off|worn-off|died-down +has-it|has-the|has-that -leg|arm|weight
      - improved|improving|worsened|worsening|getting-better|getting-worse +your-cough|the-cough|your-breathing -when|with|make|what|anything|night
      - '~any-better|any-worse|any-change|course|persisted|got-worse|gotten-better|no-better'
      - '~is-the-pain-there|is-it-there|have-it-now'
    fr:
      - évolué|évolution|stable|stationnaire|stagne|dégradé|détériore|de-pire-en-pire -poids|couple|relation|@habitude
      - de-plus-en-plus|de-moins-en-moins|régressé|amplifié|avec-le-temps|fil-du-temps -poids|couple|relation|@habitude
      - aggravé|aggravation|empiré|amélioré|amélioration|intensifié -qui|chose|quand|facteurs|quoi|par|avec|si|@déclencheur|@remède|@médicament|nuit
      - changé|modifié|augmenté|diminué|pire|mieux|pareil|même|calmé|plus-fort|moins-fort depuis|maintenant|aujourd’hui|qu’hier|qu’au-début -poids|@médicament|@selles|appétit
      - '@douleur est-passée|pas-passée|disparu|persiste|changé|cessé|augmenté|diminué -qui|chose|quand|par|avec|si|@déclencheur|@remède|@médicament|quoi'
      - toujours-mal|encore-mal|toujours-là|toujours-présent|encore-présent|encore-là
      - toujours-pareil|toujours-la-même|augmente-ou-diminue
      - va-mieux|sentez-mieux -qui|quand|après|avec|si|@déclencheur
      - depuis pas-arrêté|pas-cessé|pas-bougé|ça-continue -@habitude
      - ça-augmente|ça-diminue|elle-augmente|elle-diminue|ça-s’arrange|ça-progresse -qui|chose|quand|par|avec|si|@déclencheur|@remède|@médicament|nuit
      - s’est-aggravé|a-empiré|s’est-amélioré|s’est-calmé|s’est-intensifié -avec|après|quand|en|comment|@effort|@remède
      - '~pas-passé|est-passé|est-resté|persiste|disparu|changement|changé|ça-continue|estompé'

- id: symptom_pattern
  label:
    en: Pattern
    fr: Rythme
  keywords:
    en:
      - constant|constantly|continuous|continuously|persistent|all-the-time|all-day|whole-time|non-stop|nonstop|steady +@complaint|is-the|is-your|is-that|was-the|has-the -tired|fatigue|thirsty|@background|@urine|worry|feet|bed|sit|stand|weight
      - intermittent|intermittently|come-and-go|on-and-off|off-and-on|in-waves|always-there
      - episodic|fluctuate|wax-and-wane|periodic|sporadic|timing|time-of-day|time-in-the-day
      - day-or-night|pain-free
      - how-often|how-frequently|how-frequent|how-many-times|how-many-episodes|how-many-attacks +@complaint|get|happen|feel -@background|opening|@stool|@urine|@vomit|bathroom|toilet|wake|get-up|fall|sick
      - how-often|how-frequently +@pain -take
      - how-long last|each|episode|attack|go-on-for|at-a-time -how-long-have|period|cycle|ago|since
      - episodes|attacks last|duration|length -when
      - worse|better|worst|more|mostly|mainly|only|happen|occur|come at-night|in-the-morning|in-the-evening|during-the-day|nighttime|end-of-the-day|during-the-night -@urine|sweat
      - particular-time|certain-times|specific-time|special-time
      - throughout-the-day|through-the-day -@background
      - pattern +@complaint -heart|heartbeat|sleep|@stool|@background
      - same-time each-day|every-day|each-night
      - go-away|let-up|ease-off|stop ever|completely|at-times|in-between +it|@pain -make|@trigger|@medicine
      - how-long each|bout|spell go-on
      - times-a-week|times-a-month|times-a-day +@pain|it -@background|@stool|@urine|@vomit|toilet|bathroom|going|eat
      - when worst|worse|most +when-is|when-do -when-you|when-it-is
      - worse|better|worst particular-time|certain-times|time-of-day|any-time
      - any-breaks|any-respite|off-or-on
      - at-night|in-the-morning|in-the-evening|during-the-day +@pain -wake|sleep|keep|awake|@urine|@start|@medicine|@leg
      - when-you-get +tell-me|about -when-you-get-up
      - '~at-night|in-the-morning|every-day +@complaint -@background'
      - '~pattern|frequency|episodes|when-do-you-get|when-does-it|when-does-the-pain'
      - '~when-do-you-feel|always'
      - '~how-often|how-many-times -@background'
      - '~constant|continuous|all-the-time|all-day|seasonal|time-of-year'
    fr:
      - continue|continuelle|constante|permanente -fatigue|soif|@habitude|@urine|continuez-à|continuez-de|continuez-vous|ça-continue
      - constamment|en-permanence|tout-le-temps|toute-la-journée|sans-arrêt|sans-cesse|non-stop +@douleur|@symptôme|c’est|elle-est|est-elle|présent -fatigue|soif|lit|@habitude|@urine
      - intermittente|intermittence|par-crises|par-moments|par-vagues|par-épisodes
      - par-périodes|par-à-coups|par-poussées|par-pics|va-et-vient|ça-va-ça-vient
      - part-et-revient|paroxystique|fluctuante|épisodique|accalmie|répit|périodicité|cyclique
      - fréquence|combien-de-fois|combien-d’épisodes|combien-de-crises|tous-les-combien -@habitude|@selles|@urine|@vomi|toilettes|cardiaque|levez|réveillez|tombé
      - dure|durent|durer combien-de-temps|longtemps|combien -depuis|règles|cycle|ça-fait
      - moment journée|particulier|précis
      - horaire|rythme -@travail|@selles|@règles|cardiaque|cœur|trouble|sommeil|vie
      - matin-ou-le-soir|jour-ou-la-nuit|nuit-ou-le-jour|soir-ou-le-matin|jour-comme-de-nuit
      - nuit|matin|soir surtout|plus-présents|plus-marqués|plus-fréquents|pire|plus-fort|plus-mal|davantage|prédomine|plus-intense -@urine|sueurs
      - arrive|revient|survient|produit souvent|régulièrement|tous-les-jours +ça|@douleur
      - la-nuit|le-matin|le-soir +@douleur -réveille|dormir|empêche|sueurs|@urine|@début|@médicament|@jambe|passée
      - ça-vous-prend|ça-vous-arrive|ça-arrive|ça-revient|ça-survient combien-de-fois|quand|quel-moment -quand-vous|depuis
      - quand-est-ce-que-vous-avez-mal|quand-avez-vous-mal|à-quel-moment-avez-vous-mal -depuis|@déclencheur|faites|prenez|ça
      - '~durée -@habitude|cycle'
      - '~souvent|la-nuit|le-matin|fréquent|tous-les-jours|nocturne|quel-moment|de-temps-en-temps'
      - '~tout-le-temps|toute-la-journée|en-permanence|constamment|sans-arrêt|saisonnier'

- id: previous_episodes
  label:
    en: Previous episodes
    fr: Épisodes antérieurs
  default_reply:
    en: Nothing like this has ever happened before.
    fr: C’est la première fois que ça arrive.
  keywords:
    en:
      - before|previously|in-the-past|ever|never like-this|anything-like-it|happened|had-this|had-these|had-it|had-that|experienced-this|felt-this|this-way|same|similar|occurred -@start|anything-happen|what-happened|anyone
      - '@pain|headache|symptoms before|previously|in-the-past +ever|had|experienced -@start|before-the-pain|before-it|before-you|week|days|month'
      - previous|prior|past|earlier|similar|other episodes|attacks|bouts|occurrences
      - previous|prior|history @pain -prior-to
      - first-time|first-episode|first-attack -when|@background
      - recurrent|recurrence|recurring -infection
      - history|previous|past|before|ever back-problems|back-trouble|back-issues
      - normally|usually|often like-this +get|have
      - happen|had|felt once-before|other-times|another-time
      - '~before|similar|previously'
    fr:
      - déjà|jamais|auparavant arrivé|eu-ça|ressenti|similaire|semblable|pareil|identique|même-chose|ce-genre|ce-type|produit|connu-ça|vécu-ça|comparable -arrivé-de|ressenti-des|entourage|quelqu’un|@habitude|perdre|évanouir
      - '@douleur|symptômes|crise|épisode déjà-eu|jamais-eu|auparavant|déjà-ressenti|déjà-présenté -cardiaque|asthme|épilepsie|cœur|angoisse|dépressif|convulsive|goutte|panique'
      - première-fois|premier-épisode|première-crise -quand|@habitude
      - épisodes|crises|@douleur similaires|antérieurs|précédents|semblables|identiques|antécédents
      - déjà|l’habitude|jamais comme-ça|comme-celle|même
      - récidive|récidivant|récurrent
      - '@douleur connaissez|habituelle|habituel -cause|origine|traitement'
      - '~auparavant|déjà-eu-avant'

- id: pain_presence
  label:
    en: Pain
    fr: Douleur
  default_reply:
    en: Nothing hurts anywhere.
    fr: Ça ne fait mal nulle part.
  keywords:
    en:
      - other-pain|other-aches|pain-anywhere|hurt-anywhere|pain-elsewhere|hurt-elsewhere -@medicine|killer|relief|spread|radiate|go|move|@bodyPart
      - sore-anywhere|anything-hurt|anything-else-hurt|anywhere-else-hurt -@medicine|killer|relief|spread|radiate|go|move|@bodyPart
      - '~@pain|in-pain|any-pain|suffering -the-pain|your-pain|this-pain|that-pain|what|when|how|which|why'
    fr:
      - autres-douleurs|mal-ailleurs|douleurs-ailleurs|mal-quelque-part|douleur-quelque-part
      - mal-autre-part
      - '~@douleur|souffrez-vous -la-douleur|cette-douleur|votre-douleur|pas-mal-de|comme|comment|quel|quoi|quand|pourquoi|c’est-une'

- id: pain_location
  label:
    en: Site of the pain
    fr: Siège de la douleur
  default_reply:
    en: 'There’s no sore spot to show you: nothing hurts.'
    fr: 'Il n’y a pas d’endroit à vous montrer : rien ne fait mal.'
  keywords:
    en:
      - where|whereabouts @pain|@symptom|feel|located|exactly|worst -go|spread|radiate|travel|move|live|work|were-you|come-from|think|scale|10|ten|times-where|point-where|episodes-where|position
      - where-is-it -scale|ten|10
      - where-is-that|where-it-is|where-was-it|where-did-it-start|show-me-where|point-to
      - point-with|point-where|pinpoint|one-finger
      - whereabouts|location|located|localised|localise|site -@background|live
      - which-side|what-side|one-side|both-sides|left-or-right|right-or-left|unilateral|bilateral -strength|weak|weakness|numb|numbness|droop|swelling|family
      - which|what part|area|spot|region -@travel|@background|day
      - which-leg|which-arm|which-knee|which-ear|which-eye|which-hand|which-foot
      - which-shoulder|which-joint
      - one-spot|one-place|one-area -stay
      - is-it-in|is-it-on|is-it-behind|is-it-at|is-it-around|is-it-more|is-the-pain-in|is-the-pain-on|is-it-under|is-it-across +@bodyPart|side|left|right-side|middle|front|top|centre|center|upper|lower
      - is-it-behind|is-it-in|is-it-around|is-the-pain-in @bodyPart
      - where|which-part|what-part|whereabouts|which-side @bodyPart @pain
      - particular|specific|one|certain spot|place|area|location +it|@pain -stay|move|spread
      - front|top|side|back|middle of-your-head +is-it|is-the -hit|bang
      - front-or-back|inside-or-outside|high-or-low|what-hurts|which-one-hurts|what-is-hurting -most|more|when
      - '~where|show-me|left-side|right-side|on-the-left|on-the-right|upper-or-lower'
      - '~is-it-all-over'
      - '~top-or-bottom|which-bit|near-the|in-the-middle|deep-or-superficial|diffuse'
    fr:
      - où @douleur|@symptôme|situe|exactement|précisément|trouve|siège|commencé -irradie|va|jusqu’où|habitez|travaillez|étiez|vient|vers
      - quel-niveau|quel-côté|quelle-partie|quelle-zone|quelle-région -études|famille|habitez|@voyage|échelle
      - localisée|localisation|localiser|situez|siège|topographie|montrez-moi|me-montrer|avec-le-doigt -échelle|10|carnet|ordonnance|bébé
      - gauche-ou-à-droite|droite-ou-à-gauche|un-seul-côté|deux-côtés|unilatérale|bilatérale -faiblesse|force|gonflé|famille
      - haut-ou-en-bas|bas-ou-en-haut|point-précis|endroit-précis -faiblesse|force|gonflé|famille
      - zone|endroit|région|point douloureuse|indiquez|exact|mal
      - '~où|à-droite|à-gauche|au-milieu|en-haut|en-bas|partout -@habitude'
      - '~sous-les-côtes|creux-de-l’estomac|autour-du-nombril|devant-ou-derrière'
      - '~côté-droit|côté-gauche|plutôt-à-droite|au-centre'

- id: pain_character
  label:
    en: Type of pain
    fr: Type de douleur
  default_reply:
    en: There’s no pain to describe.
    fr: Il n’y a pas de douleur à décrire.
  keywords:
    en:
      - describe|description|characterise|character|nature|quality|explain @pain|it|sensation|feeling|headache -sleep|life|allergy|scale|cough|@stool|where
      - what-kind|what-type|what-sort|which-type @pain|sensation|headache|feeling -@medicine|things|@worse|@better|activities|killer|relief
      - feel-like +what -@worse|@better|cause
      - what pain-like|it-like|pain-is-like|headache-like -ten|10
      - how-does-it-feel|how-does-the-pain-feel
      - sharp|dull|stabbing|throbbing|crushing|squeezing|tearing|ripping|gnawing|colicky
      - pulsating|pulsatile|knife|vice|vise|band-like|tight-band|electric|piercing|searing
      - crampy
      - burning|aching|cramping|pressure|tight|heavy|shooting|pounding|pressing +is-it|is-the-pain|was-it|feel-like|more-like|like-a|sharp|dull|stabbing -lifting|@urine|blood-pressure|@worse|period|bleeding
      - a-cramp|an-ache|a-pressure|a-burning|a-tightness +it -@bodyPart|@urine
      - headache pounding|throbbing|dull|sharp +is-it|is-the-headache
      - is-it-achy|is-it-aching|is-it-burning|words-to-describe
      - stinging|gripping|twisting|pinching|boring|niggling|nagging|pulling +is-it|is-the-pain|feel-like|pain -@urine|@worse|when|with|by
      - '~burning|describe|type-of-pain|kind-of-pain|character|quality|what-is-it-like'
      - '~what-would-it-be-like|what-was-it-like|how-did-it-feel'
    fr:
      - décrire|décrivez|décririez|description|caractériser|qualifier|qualifieriez|définir @douleur|sensation|ressentez -où
      - caractéristiques|caractère|nature @douleur|sensation|ressentez -où
      - type|genre|sorte @douleur|sensation -déjà|@médicament|jamais
      - comment-est|est-comment|comment-sont|était-comment|comment-était|comme-quoi|ressemble +@douleur|ça -@selles|@urine|@vomi|@habitude|crachats|appétit|sommeil|moral|passé|@début|arrivé
      - mal-comment|douleur-comment|comment-la-douleur|quelle-sensation
      - coup-de-poignard|coup-de-couteau|étau|lancinante|pulsatile|sourde|transfixiante -@urine|yeux|@jambe|gorge
      - constrictive|déchirure|déchirement|décharge|torsion|broiement|ça-serre|ça-lance -@urine|yeux|@jambe|gorge
      - ça-tape|ça-tire|ça-pique|ça-tord|élancement|pincement|tiraillement -@urine|yeux|@jambe|gorge
      - brûlure|brûle|crampe|serrement|pesanteur|piqûre|poids|pression|barre|spasme +comme-un|comme-une|comme-des|type|genre|plutôt-une|ça-brûle|c’est -@urine|estomac|remonte|quel|perdu|pris|artérielle|stable
      - qui-serre|qui-brûle|qui-pique|qui-lance|qui-tire|qui-tord|qui-tape|qui-appuie|qui-pèse +douleur
      - quoi-comme-douleur|comme-douleur|quelle-douleur -comme-une|comme-des
      - '~brûlure|décrire|décrivez|est-comment|ressemble|pesanteur'

- id: pain_radiation
  label:
    en: Radiation
    fr: Irradiation
  default_reply:
    en: There’s no pain, so nothing that spreads.
    fr: Il n’y a pas de douleur, donc rien qui se propage.
  keywords:
    en:
      - radiate|radiation|irradiate|migrate|referred-pain -therapy|exposure|exposed
      - spread -rash|cancer|redness|spots|infection
      - do-it-go|did-it-go|pain-go|it-move|pain-move|it-travel|pain-travel|it-shoot|pain-shoot|it-extend|pain-extend|it-run|that-go|it-shift|pain-shift|discomfort-go +anywhere|elsewhere|down|into|to|through|up|around|where|towards|across -away
      - it-move|pain-move|it-travel|pain-travel -any
      - '@bodyPart radiate|radiation|spread|shoot|it-travel|pain-travel|travel-down|extend|go-down|go-into|it-go-to|pain-go-to|go-through|go-up|move-to|move-into|move-down|move-up -rash|swelling|redness|go-back|went-back|travel-back'
      - stay one-place|one-spot|there|same-place|put|one-area|same-spot +it|@pain
      - feel-it|feel-the-pain anywhere-else|elsewhere|other-places|other-parts
      - '@bodyPart feel-it-in|feel-it-down -where|which'
      - '@pain @bodyPart radiate|spread|shoot|travel-to|travel-down|travel-up|travel-into|extend|go-down|go-into|go-to|go-through|move-to|move-into|move-down|move-up|run-down -when'
      - '~anywhere-else'
    fr:
      - irradie|irradiation|irradiante|propage|propagation|migre|rayonne|jusqu’où
      - déplace|diffuse|étend|descend|bouge|remonte|monte|part|va|répand|lance|voyage ailleurs|autre-part|quelque-part|vers|autre-endroit -quand
      - douleur-se-déplace|douleur-bouge|ça-se-déplace|ça-diffuse|ça-s’étend|douleur-s’étend -quand
      - douleur-s’est-déplacée|ça-descend|trajet-de-la-douleur|changé-de-place -quand
      - '@partieDuCorps irradie|irradiation|propage|descend|remonte-dans|monte-dans|va-dans|part-dans|lance-dans|s’étend|diffuse-dans|jusque|jusqu’à|vers -brûlure|acide|boutons|éruption'
      - reste même-endroit|localisée|fixe|sur-place
      - se-déplace|elle-bouge|elle-descend|elle-remonte|elle-diffuse|s’est-déplacée -quand|seule|comment|canne|bébé|@souffle
      - '@douleur @partieDuCorps irradie|descend|remonte|propage|va-dans|part-dans|jusque|déplace|s’étend|vers -quand|escaliers'
      - '~ailleurs|fixe'

- id: pain_severity
  label:
    en: Severity
    fr: Intensité
  default_reply:
    en: 'Zero out of ten: nothing hurts.'
    fr: 'Zéro sur dix : rien ne fait mal.'
  keywords:
    en:
      - scale|out-of-ten|out-of-10|1-to-10|0-to-10|one-to-ten|zero-to-ten|1-10|0-10|one-to-10 -@background|any-scales|anxiety|stress|energy|weigh
      - one-and-ten|nought-to-ten|severity|intensity|how-bad|how-badly|how-severe|how-intense -@background|anxiety|stress
      - how-painful|how-strong|how-sore|how-itchy|unbearable|bearable|excruciating|tolerable -@background|anxiety|stress
      - mild-moderate|mild-or-severe|moderate-or-severe|how-serious|how-uncomfortable -@background|anxiety|stress
      - rate|score|grade|rank|level|number|quantify @pain|it|headache -heart|sugar|energy
      - how-much-pain|how-much-does-it-hurt -@medicine|relief|killer
      - worst @pain|headache|ten|10 +ever|life|imaginable|ten|10|imagine
      - is-it|is-the-pain|is-the-headache severe|bad|mild|intense|strong -when|@trigger
      - where +scale|ten|10 -@bodyPart
      - scale|out-of-ten|out-of-10|how-bad|how-severe +@pain
      - '~severe|hurt-a-lot|lot-of-pain|how-is-the-pain'
    fr:
      - échelle|sur-10|sur-dix|0-à-10|1-à-10|zéro-à-dix|intensité|eva|insupportable -tombé|chute
      - supportable|intolérable|atroce|quel-point|sévérité -tombé|chute
      - notez|noteriez|évaluez|évalueriez|coter|coteriez|chiffrer|quantifier|estimez|note @douleur -côté-droit|gauche|droite|quel-côté|un-côté-seul|autre +combien|comment|pouvez|quelle
      - '@douleur forte|intense|violente|sévère|importante|très|beaucoup|modérée|grosse|légère|terrible -plus|moins|soif|@partieDuCorps'
      - pire +vie|jamais
      - '@douleur combien -temps|depuis|fois|jours|dure|heures|@médicament'
      - cotez-votre-douleur|coter-la-douleur|notez-votre-douleur|notez-la-douleur|évaluez-votre-douleur -quel-côté|avez-vous-noté
      - légère-modérée|modérée-ou-sévère|modérée-ou-intense|légère-ou-forte
      - '~intense|c’est-fort'

- id: aggravating_factors
  label:
    en: What makes it worse
    fr: Facteurs aggravants
  keywords:
    en:
      - '@worse +make|anything|what|when|with|if|after|factors|things|on|by -worst|the-same|increase-in|any-increased|increased-thirst|increased-appetite|increased-frequency|dose'
      - aggravate|exacerbate|provoke|provocation
      - '@trigger @worse -any-increased|increased-thirst|increased-appetite|increase-in|your-cough|the-cough|your-breathing'
      - '@trigger @pain +when|while|whenever|after|if|during|pain-with|pain-on|discomfort-with|discomfort-on|hurt-with|hurt-on|painful-with|painful-on|hurt-to|hurt-you-to|painful-to|sore-to|tender-to|uncomfortable-to -@start|@better|chest|calf|leg|@joint|stop|prevent|able|keep|were-you|did-you|can-you|interfere|affect'
      - '@trigger affect|change|difference|related|linked|associated|relation|effect +it|@pain -ability|it-affect|pain-affect|any-change'
      - trigger|brings-it-on|brings-on|brings-them-on|bring-the-pain-on|sets-it-off|sets-off -did|flare-up
      - sparks|precipitate|makes-it-hurt|makes-it-come|makes-it-start|makes-it-happen -did|flare-up
      - flare-up +what|make|cause
      - '@trigger happen|occur|come-on|come|get-it|notice-it|bring-it-on|cause +when|while|after|with|during|on -did|were|come-with'
      - pleuritic|positional|exertional
      - '@trigger bother|irritate|bring-it-on|set-it-off|cause-pain|cause-the-pain -light'
      - '@trigger brought-on|triggered|set-off|provoked|comes-on-with|induced -did|were'
      - triggers dust|cold-air|pets|weather|anything +like|such-as|any-triggers
      - '@trigger make-it-hurt|makes-it-painful|cause-it-to-hurt'
      - pain-affected-by|it-affected-by|influenced-by|depend-on
      - '@trigger affected-by|vary-with|change-with|related-to'
      - '@trigger link|connection|relation|relationship-to|relationship-with|association'
      - hurt-when-i|hurt-if-i|painful-when-i|sore-when-i
      - '@pain|happen|occur|come-on|get-it|notice-it when-you|whenever|if-you|after-you|while-you +do|is-it|is-the-pain -@start|@better|@urine|@stool|@leg|@joint|@period|chest|swallow|sex|intercourse|take|wake|toilet'
      - '@worse alcohol|coffee|caffeine|drink|smoke|heat|cold|dust|work|sex|period +make|with|by|after|when|during'
      - '~worse'
      - '~triggers'
    fr:
      - '@aggrave +qui|chose|quand|facteurs|quoi|par|avec|si|lors|après|éléments|en-position'
      - aggravant|exacerbe|majore|favorisant|positionnelle|réveille-la-douleur
      - '@déclencheur @aggrave -votre-toux'
      - '@déclencheur @douleur +quand|en|lors|après|si|pendant|effort|inspiration|palpation|mouvement -du-mal|@début|@soulage|mollet|jambes|empêche|venu|en-êtes'
      - déclenche|provoque|favorise +qui|chose|quoi|par -pu|a-été
      - '@déclencheur déclenche|provoque|liée|rapport-avec|rythmée|change|modifie|dépend|varie|influence|survient|lien'
      - '@douleur|ça-vient|ça-arrive|ça-survient|ça-revient|ça-vous-prend quand-vous|quand-tu|quand-on|quand-je|quand-j’appuie|si-vous|dès-que -@début|@soulage|@urine|@selles|@jambe|@règles|avalez|rapports|prenez|réveillez|toilettes|depuis|poitrine'
      - ça-vient|ça-arrive|ça-survient|ça-revient|ça-vous-prend @déclencheur
      - '@aggrave|déclenche|provoque alcool|café|tabac|froid|chaleur|poussière|travail|fatigue|règles'
      - '~pire|appuie'

- id: relieving_factors
  label:
    en: What makes it better
    fr: Facteurs soulageants
  keywords:
    en:
      - '@better +make|anything|what|when|with|if|after|factors|things|by|nothing -take|took|taken|tried|@remedy|@medicine|i-help|can-help-you|we-help|home|anyone|@partner|help-you|need|i'
      - alleviate|relieving-factors|palliating
      - '@trigger|rest|nothing @better -has-your-cough|has-the-cough|is-your-cough|your-breathing|with-the-shopping'
      - makes-it-go-away|makes-it-stop|make-the-pain-go-away|takes-the-pain-away
      - takes-the-edge-off
      - comfortable position
      - '~better|relief|relieve|ease'
      - '~help +does -you|i|anyone|need|it-help|that-help'
    fr:
      - '@soulage +qui|chose|quand|facteurs|quoi|par|avec|si|rien|comment|pour|après|éléments -pris|prenez|essayé|@remède|@médicament|qui-se-passe|s’est-passé|comment-se-passe|sont-passés|bien-passé|comment-ça-se-passe|quelqu’un|je|passé-un|passé-une|passé-des|où|appétit'
      - position-antalgique|soulageant
      - '@déclencheur|repos|reposez @soulage -s’est-passé|comment|votre-toux'
      - '@vomi|@selles soulage|calme -@médicament|@remède|pris'
      - '~soulage|calme|soulagement'

- id: treatment_tried
  label:
    en: Treatment tried
    fr: Traitement essayé
  default_reply:
    en: I haven’t tried anything for it.
    fr: Je n’ai rien essayé pour ça.
  keywords:
    en:
      - take|took|taken|use|give|gave|given|tried|put|done|applied anything|what|@medicine +for-it|for-this|for-that|for-them|@pain|to-help|relieve|ease|for-the-fever|for-the-cough|for-the-headache|for-your-symptoms|on-it|so-far|treat -tests|doing|@doctor|pain-away|edge
      - '@medicine for-it|for-this|for-that|for-the-pain|for-the-fever|for-the-cough|for-the-headache|help|tried|gave|given|relieve|relief|effective|better|work -diabetes|pressure|cholesterol'
      - tried anything|what|treatment|remedy -baby|quit|harm|kill
      - taken-anything|took-anything|given-you-anything|did-you-take-anything
      - give-you-anything|what-did-you-take|what-have-you-taken
      - '@remedy -allergic|allergy|regularly'
      - pain-medication|pain-medicine|pain-meds|pain-relief|pain-killer|pain-reliever
      - pain-pills|home-remedies|self-medicated|other-treatments
      - '@nsaid help|tried|work|relieve|relief|for-it|for-this|for-the-pain|better|effective|ease|how-much|how-many|how-often|dose'
      - over-the-counter|otc for-it|for-this|for-the-pain|tried|help
      - injections|therapy|exercises|brace|splint|stretches for-this|for-it|for-the-pain|tried|help
      - anything-for|medicine-for|medication-for @symptom|@pain +take|took|taken|use|tried|given|gave -blood-pressure
      - do-for-it|done-for-it|do-about-it|done-about-it|doing-for-it|do-for-the-pain
      - done-for-the-pain|doing-for-the-pain|manage-the-pain|treat-it|treat-the-pain
      - treat-this
      - antibiotics|steroids|inhaler|puffer help|work|relief|difference|effective
      - heat|ice|rest|elevation|stretching tried|applied|put|used
      - treatment|treated|therapy so-far|already|received|did-you-get|were-you-given
      - '~did-it-help|did-that-help|did-it-work|does-it-help|does-that-help|has-it-helped'
      - '~has-that-helped|did-they-help|did-that-work|remedy|treated|tried'
      - '~helping +is|are|has|have -you|i|anyone|who'
    fr:
      - pris|prenez|donné|essayé|mis|utilisé|tenté|appliqué chose|quoi|@médicament|rien +@douleur|soulager|calmer|pour-ça|contre-ça|fièvre|toux|nausées|diarrhée|vomissements|passer
      - pris|donné|essayé|tenté quelque-chose|quoi|rien -poids|repas|dîner|déjeuner
      - qu’avez-vous-pris|qu’avez-vous-essayé|que-lui-avez-vous-donné -repas|déjeuner
      - '@médicament soulagé|calmé|essayé|efficace|pour-la-douleur|contre-la-douleur|pour-ça|fait-effet|a-marché|ont-marché|ça-marche|aidé|donné|pour-la-fièvre|tenté'
      - '@remède -allergique|allergie'
      - '@ains soulagé|calmé|essayé|efficace|pour-la-douleur|effet|aidé'
      - automédication|anti-douleur
      - '~ça-a-soulagé|fait-effet|été-efficace|fonctionné|avez-essayé|vous-essayé|déjà-essayé|remède|ça-a-aidé|ça-a-marché|fait-du-bien'

- id: associated_symptoms
  label:
    en: Other symptoms
    fr: Signes associés
  keywords:
    en:
      - other|associated|additional|accompanying|more|further|new|related symptoms|signs -like|such-as|anyone|people|tell-me-more|@trigger|urinary
      - noticed|felt|experienced|feeling anything-else|what-else -share|tell|should
      - anything-else going-on|wrong|unusual|with-it|along|at-the-same-time|happening|also|associated|out-of-the-ordinary
      - anything|symptoms come-with|go-with|along-with|accompany|alongside -smell
      - '~any-symptoms|noticed-anything|accompanied|other-changes'
    fr:
      - autres|associés|accompagnateurs|supplémentaires|nouveaux symptômes|signes|manifestations|troubles|plaintes -comme|personnes|quelqu’un|entourage|urinaires|digestifs
      - remarqué|ressenti|noté|senti|constaté|observé autre-chose|quoi-d’autre
      - autre-chose avec|en-même-temps|gêne|anormal|en-plus
      - accompagne chose|quoi|autres
      - symptômes|signes en-plus|en-même-temps|avec-ça
      - '~accompagné|associé|des-symptômes'

- id: functional_impact
  label:
    en: Impact on daily life
    fr: Retentissement
  keywords:
    en:
      - affect|impact|interfere|limit|restrict|stop-you|prevent|keep-you|kept-you|disrupt|get-in-the-way|effect life|work|job|activities|daily|day-to-day|doing|things|routine|function|school|ability|anything|hobbies|exercise|sport|relationship -side-effect|affect-it|affect-the-pain
      - daily-activities|daily-life|everyday-activities|everyday-life|usual-activities -enjoy|enjoyment|interest|pleasure
      - normal-activities|daily-living|daily-tasks|day-to-day-activities|adls|housework|chores -enjoy|enjoyment|interest|pleasure
      - self-care -enjoy|enjoyment|interest|pleasure
      - able|can-you|still|manage|unable to-work|go-to-work|dress|wash|shower|bathe|function|look-after-yourself|care-of-yourself|drive|cook|shopping|go-to-school|to-exercise|play-sport|normal-things|usual-things|things-you-need|do-your-job|get-around|get-out-of-bed
      - can-you-work|can-you-still-work|off-work|time-off|off-school|sick-leave|days-off
      - missed-work|missed-school|missed-any-work
      - how affecting-you|impacting-you|coping|managing -stress|diabetes|heat|cold
      - can-not-you-do|you-can-not-do|can-you-not-do|unable-to-do|no-longer-do|not-able-to-do
      - managing-around|managing-at-home|stopped-doing|hold-you-back|quality-of-life
      - housebound|house-bound|incapacitated|disabling|debilitating|slow-you-down
      - '@trouble|struggle|need-help|any-help dressing|washing|bathing|showering|cooking|shopping|getting-dressed'
      - '~affect|impact|limit|interfere|coping'
    fr:
      - empêche|gêne|limite|impact|handicape|perturbe|affecte|répercussions|conséquences travailler|travail|activités|quotidien|vie|faire|tous-les-jours|école|sport
      - retentissement|retentit|invalidant|handicapant|arrêt-de-travail|arrêt-maladie
      - vie-quotidienne|tâches-ménagères|gestes-du-quotidien
      - activités quotidiennes|habituelles -plaisir|intérêt|physique
      - arrivez|pouvez|capable|incapable|difficulté|continuez|pu|réussissez travailler|habiller|laver|courses|ménage|conduire|aller-au-travail|faire-votre-toilette|activités -dire|parler|décrire
      - manqué|arrêté|raté travail|travailler|école|cours|activités -quand|âge|retraite
      - cloué-au-lit|garder-le-lit|qualité-de-vie|congé-de-maladie|incapacitant
      - empêche|gêne|limite faire-du-sport|faire-de-l’exercice
      - '~empêche|impact|gênant|handicape'
      - '~ménage|vos-courses|votre-toilette'

- id: trauma
  label:
    en: Injury
    fr: Traumatisme
  default_reply:
    en: There hasn’t been a fall, a knock or any injury.
    fr: Pas de chute, pas de coup, pas de blessure.
  keywords:
    en:
      - injury|injured|trauma|traumatic|crash|collision|whiplash|concussion|sprain|fracture
      - broken-bone|fallen
      - accident -since-the-accident|before-the-accident|cerebrovascular|@urine|bladder|bowel|toilet
      - fall|fell -when-you-fell|since-the-fall|after-the-fall|asleep|sleep|pregnant|ill|hair|sick|going-to
      - hit|bang|bump|knock|blow|struck|twist|injury|injured|trauma|broke|broken|land @bodyPart|yourself -nose|any-bumps
      - did-you-hurt yourself|@bodyPart
      - did-you-land
      - anything-to-injure|hurt-it|hurt-yourself-at|sports-injury|car-accident|mva|rta -when|if|does
      - rear-ended|seatbelt|airbag -when|if|does
      - roll|rolled|jam|jammed|crush|tweak|wrench|pull|pulled|tore|torn ankle|muscle|ligament|tendon|hamstring
      - head-injury|blow-to|knock-to|run-over|knocked-over|knocked-down|tumble
      - '~fell|accident|trip-over|slip|twist|hit|knock'
      - '~tripped'
    fr:
      - traumatisme|trauma|traumatique|blessé|blessure|cogné|heurté|fracture|entorse|cassé|avp
      - percuté|commotion|tordu|foulé|trébuché|glissé
      - accident -vasculaire|cérébral|cardiaque|ischémique|cardio
      - chute|chuté|tombé -cheveux|pommes|enceinte|malade|tension|paupière|fièvre|dans-les-vapes
      - choc -anaphylactique|émotionnel|allergique
      - coup reçu|pris|eu-un|donné -froid|d’un-coup|d’un-seul|poignard
      - coup|choc|cogné|traumatisme @partieDuCorps -poignard|couteau
      - luxation|déboîté|claquage|élongation|coup-du-lapin|renversé|carambolage|enfargé

- id: prior_workup
  label:
    en: Previous consultations
    fr: Consultations et examens
  default_reply:
    en: You’re the first doctor to look into it, and there’ve been no tests.
    fr: C’est la première consultation pour ça, et il n’y a pas eu d’examen.
  keywords:
    en:
      - seen|saw|see|consulted|visited|been-to|went-to|spoken|spoke|talked|contacted|called|go-to @doctor|anyone-about|anyone-for|anyone-else-about|anyone-else-for -@illness|i-am|i-see
      - family-doctor|regular-doctor|usual-doctor|own-doctor|primary-care|have-a-doctor -@illness
      - have-a-gp|who-is-your-doctor|who-is-your-gp|another-doctor|other-doctor|pcp|doctor-say -@illness
      - gp-say -@illness
      - x-ray|xray|mri|ct|scan|ultrasound|imaging|ecg|ekg|echocardiogram|blood-work|bloodwork
      - blood-test|bloods-done|labs|lab-work|investigations|workup|work-up-done|stress-test
      - endoscopy|gastroscopy|urine-test|check-up|checkup|last-physical|medical-attention
      - medical-advice|medical-help
      - tests had|done|any|results|recent -@sti|pregnancy
      - er|a-and-e|a-e|emergency-department|walk-in-clinic go-to|been-to|went-to|seen-in|visit -what|why
      - covid-test|tested-for-covid|swab|seen-anyone|been-seen|sought|second-opinion -@sti|sick|ill|mental|dating
      - follow-up-with|last-visit-to -@sti|sick|ill|mental|dating
      - '*scopy|*scopies|*ography|*ogram|biopsy|echo|eeg|emg|holter|doppler|cat-scan|radiograph'
      - spirometry|peak-flow|lung-function|breathing-test|lumbar-puncture|spinal-tap|urinalysis
      - urine-sample|stool-sample|blood-sample|blood-drawn|bloods-taken|nerve-conduction
      - x-ray|xray|mri|ct|scan|ultrasound|biopsy @bodyPart|liver|kidney|thyroid|bladder|bowel|breast|skin|joint
      - sleep-study|imaging-studies|other-studies
      - '~results|checked-out|looked-at|reports|investigated|evaluated'
      - '~consultations +previous|prior|other'
    fr:
      - vu|consulté|voir|allé|appelé|parlé|contacté|suivi|voyez @médecin|quelqu’un -je-suis|malade|psychiatre|psychologue
      - médecin-traitant|médecin-de-famille|médecin-généraliste|autre-médecin
      - qui-est-votre-médecin|déjà-consulté|avis-médical|dernière-consultation|dernière-visite
      - consulté-pour-ça|consulté-avant
      - radio|radiographie|scanner|irm|échographie|écho|imagerie|ecg|électrocardiogramme
      - prise-de-sang|bilan|bilan-sanguin|analyses|analyse-de-sang|analyse-d’urine|ecbu
      - fibroscopie|gastroscopie|endoscopie|épreuve-d’effort|test-d’effort|coronarographie
      - biologie
      - examens|tests fait|déjà|eu|passé|complémentaires|résultats|récents|réalisé -grossesse|@ist|dépistage
      - '*scopie|*ographie|*ogramme|biopsie|doppler|holter|eeg|emg|efr|spirométrie|tdm|taco'
      - résonance-magnétique|ponction-lombaire|bandelette|bandelette-urinaire|prélèvement|nfs
      - radio|radiographie|scanner|irm|échographie|écho|biopsie|bilan @partieDuCorps|foie|hépatique|thyroïde|thyroïdien|vessie|sein|peau|vésicule-biliaire
      - suivi dentaire|gynécologique|cardiologique|ophtalmologique|spécialisé
      - '~résultats|compte-rendu|consulté|examens|spécialiste|cardiologue|médecin -je-suis'
