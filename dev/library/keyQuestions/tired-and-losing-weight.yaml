sweats:
  en:
    - Do you sweat more than usual?
    - How do you cope with the heat?
  fr:
    - Transpirez-vous plus que d’habitude ?
    - Supportez-vous bien la chaleur ?
weight-change:
  en:
    - How much weight have you lost?
    - Has your weight changed?
  fr:
    - Combien de kilos avez-vous perdus ?
    - Avez-vous perdu du poids ?
appetite:
  en:
    - How is your appetite?
    - Have you lost your appetite?
  fr:
    - Comment est votre appétit ?
    - Avez-vous perdu l’appétit ?
palpitations:
  en:
    - Do you get palpitations?
    - Does your heart race?
  fr:
    - Avez-vous des palpitations ?
    - Votre cœur bat-il trop vite ?
eye-symptoms:
  en:
    - Have you had any problems with your eyes?
    - Do you have blurred or double vision?
  fr:
    - Avez-vous des problèmes aux yeux ?
    - Voyez-vous flou ou double ?
obstetric-history:
  en:
    - When did you give birth?
    - How many pregnancies have you had?
  fr:
    - Quand avez-vous accouché ?
    - Combien de grossesses avez-vous eues ?
contraception:
  en:
    - Are you using contraception?
    - What birth control do you use?
  fr:
    - Avez-vous une contraception ?
    - Quel moyen de contraception utilisez-vous ?
medications:
  en:
    - Do you take any medication?
    - Are you taking any supplements?
  fr:
    - Prenez-vous des médicaments ?
    - Prenez-vous des compléments alimentaires ?
smoking:
  en:
    - Do you smoke?
    - Are you a smoker?
  fr:
    - Fumez-vous ?
    - Consommez-vous du tabac ?
