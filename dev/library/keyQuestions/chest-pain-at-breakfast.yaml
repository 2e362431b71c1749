symptom-onset:
  en:
    - When did the pain start?
    - How long have you had this?
  fr:
    - Depuis quand avez-vous mal ?
    - À quelle heure cela a-t-il commencé ?
previous-episodes:
  en:
    - Have you ever had this pain before?
    - Has anything like this happened before?
    - Do you get chest pain on exertion?
  fr:
    - Avez-vous déjà eu cette douleur ?
    - Est-ce la première fois que cela vous arrive ?
    - Avez-vous des douleurs dans la poitrine à l’effort ?
pain-character:
  en:
    - What does the pain feel like?
    - Can you describe the pain?
  fr:
    - Pouvez-vous me décrire la douleur ?
    - Est-ce que ça serre ou est-ce que ça brûle ?
pain-radiation:
  en:
    - Does the pain spread anywhere?
    - Does it go into your arm or jaw?
  fr:
    - La douleur irradie-t-elle ?
    - Est-ce que ça va dans le bras ou la mâchoire ?
past-medical-history:
  en:
    - Do you have any medical conditions?
    - What is your past medical history?
    - Any cardiovascular risk factors?
  fr:
    - Quels sont vos antécédents médicaux ?
    - Avez-vous des problèmes de santé ?
    - Avez-vous des facteurs de risque cardiovasculaire ?
medications:
  en:
    - What medication do you take?
    - Are you on any regular tablets?
  fr:
    - Quels médicaments prenez-vous ?
    - Avez-vous un traitement habituel ?
allergies:
  en:
    - Do you have any allergies?
    - Are you allergic to any medicines?
  fr:
    - Avez-vous des allergies ?
    - Êtes-vous allergique à un médicament ?
smoking:
  en:
    - Do you smoke?
    - How many cigarettes do you smoke a day?
  fr:
    - Est-ce que vous fumez ?
    - Combien de cigarettes par jour ?
