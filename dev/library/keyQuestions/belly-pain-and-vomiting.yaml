symptom-onset:
  en:
    - When did this start?
    - How long have you been unwell?
  fr:
    - Depuis quand avez-vous mal ?
    - Quand est-ce que ça a commencé ?
nausea-vomiting:
  en:
    - How many times have you vomited?
    - Do you feel nauseous?
  fr:
    - Combien de fois avez-vous vomi ?
    - Avez-vous des nausées ?
thirst-fluid-intake:
  en:
    - Have you been more thirsty than usual?
    - How much water are you drinking?
  fr:
    - Avez-vous plus soif que d’habitude ?
    - Buvez-vous beaucoup d’eau ?
urinary-symptoms:
  en:
    - Are you passing more urine than usual?
    - Any problems when you pee?
  fr:
    - Urinez-vous plus que d’habitude ?
    - Avez-vous des troubles urinaires ?
weight-change:
  en:
    - Have you lost weight?
    - Has your weight changed recently?
  fr:
    - Avez-vous perdu du poids ?
    - Avez-vous maigri récemment ?
dyspnea:
  en:
    - Are you short of breath?
    - Do you have trouble breathing?
  fr:
    - Êtes-vous essoufflée ?
    - Avez-vous du mal à respirer ?
bowel-habit:
  en:
    - Do you have diarrhoea?
    - Have your bowels been normal?
  fr:
    - Avez-vous eu de la diarrhée ?
    - Votre transit est-il normal ?
last-menstrual-period:
  en:
    - When was your last period?
    - Is your period late?
  fr:
    - De quand datent vos dernières règles ?
    - Avez-vous un retard de règles ?
