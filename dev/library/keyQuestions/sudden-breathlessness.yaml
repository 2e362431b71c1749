onset-mode:
  en:
    - Did it come on suddenly or gradually?
    - Did it start all of a sudden?
  fr:
    - Est-ce venu brutalement ou progressivement ?
    - Ça a commencé d’un coup ?
chest-pain:
  en:
    - Do you have any chest pain?
    - Does your chest hurt?
  fr:
    - Avez-vous mal dans la poitrine ?
    - Avez-vous une douleur thoracique ?
hemoptysis:
  en:
    - Have you coughed up any blood?
    - Is there blood when you cough?
  fr:
    - Avez-vous craché du sang ?
    - Y a-t-il du sang dans vos crachats ?
syncope:
  en:
    - Did you faint?
    - Have you passed out or nearly passed out?
  fr:
    - Avez-vous perdu connaissance ?
    - Avez-vous fait un malaise ?
leg-swelling:
  en:
    - Are your legs swollen?
    - Do you have any pain in your calf?
  fr:
    - Avez-vous une jambe gonflée ?
    - Avez-vous mal au mollet ?
contraception:
  en:
    - Do you use any contraception?
    - Are you on the pill?
  fr:
    - Avez-vous une contraception ?
    - Prenez-vous la pilule ?
thrombosis-risk:
  en:
    - Have you been immobilised recently?
    - Have you ever had a blood clot?
  fr:
    - Avez-vous été immobilisée récemment ?
    - Avez-vous déjà fait une phlébite ?
family-history:
  en:
    - Do any illnesses run in your family?
    - Is there any family history I should know about?
  fr:
    - Avez-vous des antécédents familiaux ?
    - Y a-t-il des maladies dans votre famille ?
