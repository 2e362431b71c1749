- id: greeting
  label:
    en: Greeting
    fr: Accueil
  default_reply:
    en: Hello, doctor.
    fr: Bonjour, docteur.
  keywords:
    en:
      - '~hello|hi|hey|hiya|greetings|welcome|good-morning|good-afternoon|good-evening|morning-mr|morning-mrs -@pain|what|how|tell'
      - '~nice|pleased|pleasure|good|lovely|glad meet|meeting|see-you -what-happened|tell-me'
      - '~my-name|i-am-doctor|this-is-doctor|introduce-myself -what-happened|tell-me'
      - '~i-am student|intern|resident|registrar|nurse|doctor|gp -what-happened|tell-me'
    fr:
      - '~bonjour|bonsoir|salut|coucou|hello|bjr|enchanté|bienvenue|asseyez|installez -@douleur|dites|comment|que'
      - '~je-m’appelle|mon-nom|je-me-présente|ravi-rencontrer -est-passé|dites|en-dire'
      - '~je-suis docteur|dr|médecin|interne|externe|étudiant|infirmier|anesthésiste|chirurgien|urgentiste -est-passé|dites|en-dire'

- id: patient_name
  label:
    en: Name
    fr: Nom
  keywords:
    en:
      - name|surname -my-name|name-of|@medicine|@doctor|@relative|@illness|@partner
      - what-is-your-name|full-name|first-name|last-name|family-name -@medicine|@doctor|@illness|mother|father
      - name +my-name +what|confirm|tell
      - who speaking-with|speaking-to|talking-to|pleasure
      - call-you|be-called|you-called|i-address-you|be-addressed +what|how|like|prefer|can|may -@medicine|it|ambulance|@doctor
      - prefer|go-by mr|mrs|ms|miss
      - who-are-you -living|with|seeing
      - who-am-i speaking|talking
      - identity|nickname|identify-yourself|introduce-yourself|pronouns
    fr:
      - nom|prénom -mon-nom|@médicament|@médecin|@parent|@conjoint|@enfant|@maladie
      - nom-de-famille|nom-de-jeune-fille|identité|qui-êtes-vous|pouvez-vous-vous-présenter
      - quel-est-votre-nom|votre-prénom -@médicament|@médecin|@parent|@conjoint|@maladie
      - appelez|appelle|nommez|prénomme comment -@médicament|@médecin|@parent|@conjoint|@maladie|ça
      - êtes-bien-madame|êtes-bien-monsieur|vous-êtes-madame|vous-êtes-monsieur
      - '~présentez-vous -@symptôme|autre'

- id: patient_age
  label:
    en: Age
    fr: Âge
  keywords:
    en:
      - how-old -@background|@partner|child|son|daughter|they|were-you
      - age -at-what-age|@background|child|they
      - how-old-are-you|date-of-birth|birth-date|birthdate|birthday|dob|years-old|how-young
      - born when-were|what-year -weigh|weight|problem|complication|how
      - how-old-is-your-baby
      - '~you-are years|yo'
    fr:
      - âge -@habitude|@conjoint|enfants|fils|premier|marché|parlé
      - quel-âge-avez-vous -@habitude|@conjoint|@enfant|premier|marché|parlé
      - date-de-naissance|année-de-naissance|anniversaire|combien-de-mois-a-t-il
      - né quand|quelle-année
      - a-combien-de-mois|combien-de-mois-a -depuis|êtes|@habitude
      - '~ans +quel|combien'

- id: general_wellbeing
  label:
    en: How you feel
    fr: État général
  keywords:
    en:
      - '~how-are-you|how-do-you-feel|how-are-you-feeling|how-have-you-been|how-are-you-doing'
      - '~how-is-it-going|how-are-things|how-you-doing|how-you-feeling|how-do-you-do'
      - '~how-is-your-day|how-is-everything'
      - '~are-you-ok|feeling-ok|feeling-well|are-you-well|doing-ok|feel-in-yourself'
      - '~well-in-yourself'
      - '~how-are-we|how-have-things|how-has-it-been|how-is-life|how-have-you-been-feeling'
      - '~how-have-you-been-doing|how-were-you|how-you-are-doing|how-you-are-feeling'
    fr:
      - '~comment-va|comment-ça-va|comment-vous-sentez|sentez-comment|ça-va|vous-allez-bien'
      - '~comment-vous-portez|sentez-bien|état-général|la-forme|allez-comment'

- id: chief_complaint
  label:
    en: Reason for the visit
    fr: Motif de consultation
  keywords:
    en:
      - what-brings|what-is-bringing|what-has-brought -on|up|relief
      - brings-you-in|brings-you-here|brings-you-to
      - why here|come|came|coming|in-today|visit -think|pain
      - reason|purpose visit|coming|here|appointment|consultation|call|attendance -@pain
      - how-can-i-help|how-may-i-help|how-can-we-help|what-can-i-do|what-can-we-do
      - what-can-i-help|how-could-i-help|how-can-i-assist|how-i-can-help|can-i-help-you
      - chief|main|presenting|primary complaint|problem|issue|symptom
      - what-is-going-on|what-has-been-going-on|what-is-been-going-on|what-is-wrong -think
      - what-is-the-matter|what-seems-to-be|what-is-bothering|what-is-troubling -think
      - what here-for|here-today|in-for|seeing-you-for|come-in-for|see-me-about|come-in-with
      - what like-to-talk|like-to-discuss|want-to-talk|want-to-discuss -else
      - what troubling-you|bothering-you|made-you-come|decide-to-come|prompted|led-you-to|help-you-with -most|else
      - visit nature|about
      - tell-me-about|tell-me-more|more-about +@pain|headache -@worse|@better|@medicine|@start|previous|where|when
      - why appointment|book
      - what like-to-address|want-to-address|like-to-focus -else
      - you-are-here-for|you-are-in-for|you-are-here-about|you-came-in-for
      - you-are-here-because|you-are-here-today|you-are-coming-in
      - what i-can-help|we-can-help|can-i-assist|assist-you|do-for-you -else|anything|hoping
      - why are-you-in|are-you-at|you-are-in +office|clinic|hospital|today|emergency|department -pain
      - what-concerns-bring|what-problem-brings|what-symptoms-brought|whats-up
      - '~what-is-the-problem|what-is-the-trouble|what-is-the-issue|what-is-happening'
      - '~been-happening|what-is-up|what-are-your-symptoms|what-symptoms|describe-your-symptoms'
      - '~complaint'
      - '~tell-me-more|tell-me-about-it|tell-me-about-that|tell-me-about-this|tell-me-everything'
      - '~more-about|elaborate|story|walk-me-through|talk-me-through|take-me-through'
      - '~from-the-beginning|go-ahead'
      - '~tell-me-about|tell-me-more-about|talk-about @pain|symptom|problem'
      - '~what-happened'
      - '~here-for|here-about|here-today|come-in|came-in|in-today|here-because|how-can-i'
      - '~can-i-help'
      - '~fill-me-in'
      - '~not-feeling-well|not-been-feeling|not-feeling-great|what-problems|what-issues'
      - '~problem-today|issue-today|what-are-you-feeling|what-are-you-experiencing'
      - '~what-have-you-been-experiencing|what-have-you-noticed|what-do-you-feel'
    fr:
      - qui-vous-amène|qui-vous-emmène|bon-vent|qui-vous-arrive|que-vous-arrive|qui-ne-va-pas
      - qui-se-passe|que-se-passe -quand|si|avant|pensez
      - motif|raison|objet|but consultation|venue|visite|consultez|présence|admission
      - pourquoi venez|venu|ici|consultez|là|urgences|amenez|appelé|voir|consultation -@habitude|@douleur|avis
      - venez|venu|consultez|êtes-là|êtes-ici pour -déjà|@médecin|quelqu’un|ça
      - puis-je|peux-je|je-peux|peut-on aider|faire-pour|utile
      - quoi plaignez|souffrez
      - pourquoi rendez-vous|rdv
      - qui-vous-fait-venir|qui-vous-a-fait-venir|qui-vous-a-amené|qui-vous-conduit
      - qui-vous-pousse|qui-vous-a-poussé|qui-vous-a-décidé|qui-motive|à-quel-sujet
      - comment-puis-je|comment-vous-aider|pour-quelle-raison-êtes
      - pourquoi hôpital|cabinet|clinique +êtes -allé|été
      - '@chirurgie prévue|programmée|allez-vous-être|allez-être|devez-être|allez-vous-faire|venez'
      - '~racontez|expliquez|je-vous-écoute|dites-moi-tout|dites-m’en-plus|en-dire-plus'
      - '~davantage|motif|plainte|que-ressentez|quel-est-le-problème|quel-est-le-souci'
      - '~quoi-le-problème|quels-sont-vos-symptômes|quels-symptômes|qui-s’est-passé'
      - '~que-s’est-il-passé|qui-vous-est-arrivé|que-vous-est-il-arrivé'
      - '~précisez|décrivez|décrire|parlez|expliquez symptômes|problème'
      - '~parlez @douleur'
      - '~c’est-pour-quoi|qu’est-ce-que-vous-avez|qu’avez-vous|qu’est-ce-que-tu-as'
      - '~qu’est-ce-qu’il-y-a|qu’est-ce-qu’il-a|qu’est-ce-qu’elle-a|qu’y-a-t-il|votre-problème'
      - '~quel-problème|vous-venez'
      - '~ça-ne-va-pas|ça-n’allait-pas|qui-vous-gêne|qui-vous-embête|qui-vous-dérange'
      - '~vous-ressentez-quoi|quelles-sont-vos-plaintes|vos-symptômes|votre-histoire'

- id: additional_concerns
  label:
    en: Anything else
    fr: Autre chose
  default_reply:
    en: I think that’s everything.
    fr: Je crois que je vous ai tout dit.
  keywords:
    en:
      - anything-else|anything-more|anything add|discuss|tell-me|share|mention|ask|address|talk-about|should-know|to-know|help-you|do-for-you|say|cover|go-over|on-your-mind|me-to-know|i-need-to-know|bring-up|be-aware -@relative|cough|history
      - anything missed|forgotten|forgot|left-out|not-asked|not-covered|not-discussed|not-talked
      - any-questions|other-questions|questions-for-me|have-questions|further-questions|any-more-questions -i-have|ask-you
      - other|additional|further|more concerns
      - anything-else bothering|troubling|concerning|concerned|worrying|worried
      - '~anything-else|what-else|is-that-all|is-that-everything|is-that-it|nothing-else'
      - '~other-problems|other-issues|other-things|other-complaints'
    fr:
      - chose|choses|rien ajouter|rajouter|signaler|me-dire|aborder|mentionner|préciser|discuter|me-parler|savoir|sache|demander|oublié -quelque-chose-sur|@parent|@soulage|@aggrave|si
      - des-questions -poser|pose|quelques|répondre|ma|petite|dernière
      - questions me-poser
      - autre-chose inquiète|préoccupe|tracasse|embête|dérange
      - '~autre-chose|autres-problèmes|autres-soucis|c’est-tout|rien-d’autre|quoi-d’autre'
      - '~fait-le-tour|tout-dit|ajouter|rajouter|autres-informations|autres-remarques'
      - '~autres-préoccupations'

- id: patient_perspective
  label:
    en: Ideas and concerns
    fr: Idées et inquiétudes
  keywords:
    en:
      - what-do-you-think|what-you-think|why-do-you-think|any-idea|any-thoughts|your-thoughts-on|your-opinion|your-theory|your-guess|what-do-you-make-of -@worse|@better|how-long|how-much|how-many|suicide|harm|ending|kill|hurting
      - think|believe|reckon|suspect|idea|know cause|causing|wrong|going-on|might-be|could-be|due-to
      - worried|worries|concerned|concerning|concerns|afraid|scared|fear|frightened +what|anything|most|particular|might|could|serious|about-this|about-it|biggest|main|specific -@relative
      - hoping|hopes|expect|expectations +what|any|anything|for -baby|i-hope|be-expecting
      - what like-me-to-do|like-us-to-do|want-me-to-do|want-us-to-do|get-out-of|want-from
      - want-from-today|want-from-me|want-from-this
      - goals|aims visit|today|appointment|treatment|consultation
      - put-it-down-to|attribute|googled|read-online|looked-it-up|your-understanding
      - '~worried|concerns|afraid|scared|fears|ideas|expectations'
    fr:
      - à-votre-avis|selon-vous|d’après-vous quoi|pourquoi|cause|d’où|origine
      - qu’en-pensez|que-pensez|quoi-pensez -@aggrave|@soulage|position|moment|repas|médical|spécialiste
      - pensez|idée|croyez|savez cause|origine|dû|due|vient|venir|ça-peut|ça-pourrait|quoi|pourquoi|que-c’est -@habitude
      - attribuez
      - inquiète|inquiet|inquiétude|préoccupe|peur|tracasse +qui|que|quoi|chose|particulier|plus|grave
      - craignez|craintes|redoutez|attentes|espérez
      - attendez que|quoi -enfant|bébé|je
      - '~à-votre-avis|selon-vous|d’après-vous'
      - '~inquiet|inquiétude|peur|idée'
