onset-mode:
  en:
    - Did it start suddenly?
    - Did it come on gradually or all at once?
  fr:
    - Est-ce que ça a commencé brutalement ?
    - C’est venu d’un coup ou progressivement ?
symptom-pattern:
  en:
    - Is it constant or does it come and go?
    - How long does each episode last?
    - Does he cry all the time?
  fr:
    - Est-ce permanent ou par crises ?
    - Combien de temps dure chaque crise ?
    - Est-ce qu’il pleure tout le temps ?
fever:
  en:
    - Has he had a fever?
    - Have you taken his temperature?
  fr:
    - A-t-il de la fièvre ?
    - Avez-vous pris sa température ?
nausea-vomiting:
  en:
    - Has he vomited?
    - What colour is the vomit?
  fr:
    - A-t-il vomi ?
    - De quelle couleur sont les vomissements ?
bowel-habit:
  en:
    - Has he had any diarrhoea?
    - When was his last stool?
  fr:
    - A-t-il la diarrhée ?
    - Comment sont ses selles ?
blood-in-stool:
  en:
    - Have you seen any blood in his stools?
    - Was there blood in his poo?
  fr:
    - Avez-vous vu du sang dans ses selles ?
    - A-t-il eu des selles sanglantes ?
child-feeding:
  en:
    - Is he taking his bottles?
    - How is he feeding?
  fr:
    - Prend-il ses biberons ?
    - Est-ce qu’il refuse le biberon ?
child-behavior:
  en:
    - Is he playing as usual?
    - How is he between episodes?
  fr:
    - Comment est son comportement ?
    - Comment est-il entre les crises ?
