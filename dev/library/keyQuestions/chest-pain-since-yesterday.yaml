symptom-onset:
  en:
    - When did it start?
    - How long have you had the pain?
  fr:
    - Quand cela a-t-il commencé ?
    - Depuis combien de temps avez-vous mal ?
pain-character:
  en:
    - How would you describe the pain?
    - Is the pain sharp or dull?
  fr:
    - Comment décririez-vous la douleur ?
    - À quoi ressemble cette douleur ?
aggravating-factors:
  en:
    - Does anything make it worse?
    - Is it worse when you take a deep breath?
  fr:
    - Qu’est-ce qui aggrave la douleur ?
    - La douleur augmente-t-elle à l’inspiration ?
relieving-factors:
  en:
    - Does anything ease the pain?
    - Is it better when you lean forward?
  fr:
    - Qu’est-ce qui vous soulage ?
    - Est-ce que ça va mieux penché en avant ?
fever:
  en:
    - Have you had a fever?
    - Have you taken your temperature?
  fr:
    - Avez-vous eu de la fièvre ?
    - Avez-vous pris votre température ?
dyspnea:
  en:
    - Are you short of breath?
    - Do you have any difficulty breathing?
  fr:
    - Êtes-vous essoufflé ?
    - Avez-vous du mal à respirer ?
nasal-symptoms:
  en:
    - Have you had a cold or flu recently?
    - Have you had a recent infection?
  fr:
    - Avez-vous eu un rhume récemment ?
    - Avez-vous été malade récemment ?
past-medical-history:
  en:
    - Do you have any health problems?
    - Any significant medical history?
  fr:
    - Avez-vous des antécédents médicaux ?
    - Avez-vous des maladies connues ?
medications:
  en:
    - Do you take any medication?
    - Are you on any regular medicines?
  fr:
    - Prenez-vous des médicaments ?
    - Avez-vous un traitement en cours ?
