onset-mode:
  en:
    - Did the headache come on suddenly or gradually?
    - How quickly did the pain reach its peak?
  fr:
    - Est-ce que ça a commencé brutalement ou progressivement ?
    - La douleur est-elle arrivée d’un coup ?
previous-episodes:
  en:
    - Has this ever happened before?
    - Have you had similar episodes in the past?
    - Do you suffer from migraines?
  fr:
    - Est-ce que ça vous est déjà arrivé ?
    - Avez-vous déjà eu des épisodes similaires ?
    - Êtes-vous migraineuse ?
pain-character:
  en:
    - What does the pain feel like?
    - Can you describe the pain?
  fr:
    - À quoi ressemble la douleur ?
    - Pouvez-vous décrire la douleur ?
eye-symptoms:
  en:
    - Have you had any problems with your vision?
    - Did you see flashing lights or zigzags?
  fr:
    - Avez-vous eu des troubles de la vision ?
    - Avez-vous vu des points lumineux ou des zigzags ?
limb-weakness:
  en:
    - Any weakness in your arms or legs?
    - Have you lost strength on one side?
  fr:
    - Avez-vous une faiblesse dans un bras ou une jambe ?
    - Avez-vous eu une perte de force d’un côté ?
photophobia:
  en:
    - Does the light bother you?
    - Are you sensitive to light or noise?
  fr:
    - La lumière vous gêne-t-elle ?
    - Êtes-vous gênée par le bruit ou la lumière ?
contraception:
  en:
    - Do you use any contraception?
    - Are you on the pill?
  fr:
    - Avez-vous une contraception ?
    - Prenez-vous la pilule ?
smoking:
  en:
    - Do you smoke?
    - How many cigarettes a day?
  fr:
    - Est-ce que vous fumez ?
    - Combien de cigarettes par jour ?
