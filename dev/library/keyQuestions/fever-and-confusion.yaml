confusion-memory:
  en:
    - Is she usually confused?
    - Does she have memory problems?
  fr:
    - Est-elle confuse d’habitude ?
    - A-t-elle des troubles de la mémoire ?
pain-radiation:
  en:
    - Does the pain spread anywhere?
    - Did the pain radiate?
    - Does your mother’s pain spread anywhere?
  fr:
    - La douleur irradie-t-elle ?
    - Est-ce que la douleur se propage ailleurs ?
    - La douleur de votre mère irradie-t-elle ?
chills:
  en:
    - Has she had any chills?
    - Was she shivering?
    - Has your mother had any chills?
  fr:
    - A-t-elle eu des frissons ?
    - Est-ce qu’elle frissonnait ?
    - Votre mère a-t-elle eu des frissons ?
urinary-symptoms:
  en:
    - Has she had any burning when passing urine?
    - Is she passing urine normally?
  fr:
    - A-t-elle des brûlures en urinant ?
    - Est-ce qu’elle urine normalement ?
past-medical-history:
  en:
    - Does she have any medical conditions?
    - Has she ever had kidney stones?
  fr:
    - Quels sont ses antécédents médicaux ?
    - A-t-elle déjà eu des calculs rénaux ?
medications:
  en:
    - What medications does she take?
    - Is she on any regular medication?
  fr:
    - Quels médicaments prend-elle ?
    - Quel est son traitement habituel ?
allergies:
  en:
    - Does she have any allergies?
    - Is she allergic to any antibiotics?
  fr:
    - A-t-elle des allergies ?
    - Est-elle allergique à un antibiotique ?
living-situation:
  en:
    - Does she live alone?
    - Is she normally independent at home?
    - Does your mother live alone?
  fr:
    - Est-ce qu’elle vit seule ?
    - Est-elle autonome à domicile ?
    - Votre mère vit-elle seule ?
