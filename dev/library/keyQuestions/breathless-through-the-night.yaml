weight-change:
  en:
    - Has your weight changed?
    - Have you put on weight recently?
  fr:
    - Avez-vous pris du poids ?
    - Votre poids a-t-il changé récemment ?
orthopnea:
  en:
    - How many pillows do you sleep on?
    - Are you breathless when you lie flat?
  fr:
    - Avec combien d’oreillers dormez-vous ?
    - Êtes-vous essoufflée quand vous êtes allongée ?
sputum:
  en:
    - Are you bringing up any phlegm?
    - What colour is your sputum?
  fr:
    - Est-ce que vous crachez ?
    - De quelle couleur sont vos crachats ?
palpitations:
  en:
    - Have you had any palpitations?
    - Does your heart feel like it is racing?
  fr:
    - Avez-vous des palpitations ?
    - Sentez-vous votre cœur battre vite ?
leg-swelling:
  en:
    - Are your ankles swollen?
    - Have you noticed any swelling in your legs?
  fr:
    - Avez-vous les chevilles gonflées ?
    - Avez-vous des œdèmes des jambes ?
past-medical-history:
  en:
    - What medical conditions do you have?
    - Tell me about your medical history.
  fr:
    - Quels sont vos antécédents ?
    - Avez-vous d’autres problèmes de santé ?
medications:
  en:
    - What medicines do you take?
    - Have you started any new medication?
  fr:
    - Quel est votre traitement habituel ?
    - Prenez-vous de nouveaux médicaments ?
