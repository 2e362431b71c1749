fever:
  en:
    - Has she had a fever?
    - Did you take her temperature?
  fr:
    - A-t-elle de la fièvre ?
    - Avez-vous pris sa température ?
nausea-vomiting:
  en:
    - How many times has she vomited?
    - What colour is the vomit?
  fr:
    - Combien de fois a-t-elle vomi ?
    - De quelle couleur sont les vomissements ?
bowel-habit:
  en:
    - Does she have diarrhoea?
    - What are her stools like?
  fr:
    - A-t-elle la diarrhée ?
    - Comment sont ses selles ?
blood-in-stool:
  en:
    - Is there any blood in her stools?
    - Have you seen blood in her poo?
  fr:
    - Y a-t-il du sang dans les selles ?
    - Ses selles sont-elles sanglantes ?
child-feeding:
  en:
    - Is she still taking her bottles?
    - How is she feeding?
  fr:
    - Prend-elle bien ses biberons ?
    - Quelle quantité de lait prend-elle ?
child-behavior:
  en:
    - Is she playing as usual?
    - Has she been crying a lot?
  fr:
    - Comment est son comportement ?
    - Pleure-t-elle beaucoup ?
infant-urine-output:
  en:
    - How many wet nappies has she had?
    - Are her diapers as wet as usual?
  fr:
    - Mouille-t-elle bien ses couches ?
    - Combien de couches mouillées aujourd’hui ?
sick-contacts:
  en:
    - Has she been in contact with anyone who is ill?
    - Is anyone else sick at home?
    - Is her mother sick?
  fr:
    - Y a-t-il des personnes malades dans son entourage ?
    - A-t-elle été en contact avec quelqu’un de malade ?
    - Sa maman est-elle malade ?
