symptom-onset:
  en:
    - When did the pain start?
    - How long have you had this?
  fr:
    - Depuis quand avez-vous mal ?
    - Quand est-ce que ça a commencé ?
pain-location:
  en:
    - Where does it hurt?
    - Can you show me where the pain is?
  fr:
    - Où avez-vous mal ?
    - Pouvez-vous me montrer où se situe la douleur ?
pain-radiation:
  en:
    - Has the pain moved anywhere?
    - Does the pain spread anywhere else?
  fr:
    - La douleur s’est-elle déplacée ?
    - Est-ce que la douleur irradie ?
aggravating-factors:
  en:
    - What makes the pain worse?
    - Does anything make it worse?
  fr:
    - Qu’est-ce qui aggrave la douleur ?
    - Y a-t-il quelque chose qui augmente la douleur ?
fever:
  en:
    - Have you had a fever?
    - Did you take your temperature?
  fr:
    - Avez-vous de la fièvre ?
    - Avez-vous pris votre température ?
appetite:
  en:
    - How is your appetite?
    - Do you feel hungry?
  fr:
    - Avez-vous de l’appétit ?
    - Est-ce que vous avez faim ?
nausea-vomiting:
  en:
    - Have you vomited?
    - Do you feel nauseous?
  fr:
    - Avez-vous vomi ?
    - Avez-vous des nausées ?
bowel-habit:
  en:
    - Have you had any diarrhoea?
    - When did you last open your bowels?
  fr:
    - Avez-vous de la diarrhée ?
    - Comment est votre transit ?
