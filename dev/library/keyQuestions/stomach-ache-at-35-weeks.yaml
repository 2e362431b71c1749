pain-character:
  en:
    - What does the pain feel like?
    - Can you describe the pain?
  fr:
    - Pouvez-vous décrire la douleur ?
    - C’est quel type de douleur ?
leg-swelling:
  en:
    - Are your ankles swollen?
    - Have you noticed any swelling in your legs?
  fr:
    - Avez-vous les jambes gonflées ?
    - Avez-vous des œdèmes ?
eye-symptoms:
  en:
    - Any problems with your vision?
    - Are you seeing flashing lights?
  fr:
    - Avez-vous des troubles de la vue ?
    - Voyez-vous des points lumineux ?
headache:
  en:
    - Do you have a headache?
    - Does your head hurt?
  fr:
    - Avez-vous mal à la tête ?
    - Avez-vous des céphalées ?
vaginal-bleeding:
  en:
    - Have you had any vaginal bleeding?
    - Any spotting?
  fr:
    - Avez-vous des pertes de sang ?
    - Avez-vous eu des saignements vaginaux ?
fetal-movements:
  en:
    - Is the baby moving normally?
    - Have you felt the baby kicking today?
  fr:
    - Sentez-vous le bébé bouger ?
    - Est-ce que le bébé bouge bien ?
past-medical-history:
  en:
    - Do you have any medical conditions?
    - What is your past medical history?
  fr:
    - Avez-vous des antécédents médicaux ?
    - Avez-vous des problèmes de santé ?
hypertension-history:
  en:
    - Have you ever had high blood pressure?
    - What is your blood pressure usually?
  fr:
    - Avez-vous de l’hypertension ?
    - Quelle est votre tension habituelle ?
