limb-weakness:
  en:
    - Do you have weakness in your arms or legs?
    - Is the weakness on one side or both sides?
    - Where is the weakness?
  fr:
    - Avez-vous une perte de force dans un bras ou une jambe ?
    - La faiblesse est-elle d’un seul côté ?
    - Où est la faiblesse ?
bowel-habit:
  en:
    - Have you had any diarrhoea?
    - How have your bowels been?
  fr:
    - Avez-vous eu la diarrhée ?
    - Comment est votre transit ?
urinary-symptoms:
  en:
    - Are you passing urine normally?
    - When did you last urinate?
  fr:
    - Urinez-vous normalement ?
    - Quand avez-vous uriné pour la dernière fois ?
past-medical-history:
  en:
    - Do you have any medical conditions?
    - Do you have any kidney problems?
  fr:
    - Quels sont vos antécédents médicaux ?
    - Avez-vous une maladie rénale ?
medications:
  en:
    - What medication are you on?
    - Which tablets do you take every day?
  fr:
    - Quels médicaments prenez-vous ?
    - Quel est votre traitement habituel ?
anticoagulant-nsaid-use:
  en:
    - Have you taken any anti-inflammatory drugs?
    - Do you take ibuprofen or aspirin?
  fr:
    - Avez-vous pris des anti-inflammatoires ?
    - Prenez-vous de l’ibuprofène ou de l’aspirine ?
diet:
  en:
    - What is your usual diet like?
    - Do you use a salt substitute?
  fr:
    - Quelle est votre alimentation habituelle ?
    - Utilisez-vous du sel de régime ?
