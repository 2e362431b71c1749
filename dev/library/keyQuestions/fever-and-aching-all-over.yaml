symptom-onset:
  en:
    - When did this start?
    - How long have you been ill?
  fr:
    - Quand est-ce que ça a commencé ?
    - Depuis quand êtes-vous malade ?
chills:
  en:
    - Have you had any chills?
    - Do you get shivers?
  fr:
    - Avez-vous des frissons ?
    - Est-ce que vous frissonnez ?
travel:
  en:
    - Have you travelled recently?
    - Have you been abroad in the last few months?
  fr:
    - Avez-vous voyagé récemment ?
    - Êtes-vous parti à l’étranger ces derniers mois ?
prophylaxis:
  en:
    - Did you take malaria tablets?
    - Were you on any prophylaxis?
    - Did you take any tablets for the trip?
  fr:
    - Avez-vous pris un traitement contre le paludisme ?
    - Avez-vous suivi une chimioprophylaxie ?
    - Avez-vous pris un traitement pour le voyage ?
environmental-exposure:
  en:
    - Were you bitten by mosquitoes?
    - Any insect bites or contact with animals?
  fr:
    - Avez-vous été piqué par des moustiques ?
    - Avez-vous été en contact avec des animaux ?
nausea-vomiting:
  en:
    - How many times have you vomited?
    - Do you feel nauseous?
  fr:
    - Combien de fois avez-vous vomi ?
    - Avez-vous des nausées ?
confusion-memory:
  en:
    - Have you been confused?
    - Have you felt drowsy or muddled?
  fr:
    - Avez-vous été confus ?
    - Êtes-vous somnolent ou désorienté ?
cough:
  en:
    - Do you have a cough?
    - Have you been coughing?
  fr:
    - Est-ce que vous toussez ?
    - Avez-vous de la toux ?
