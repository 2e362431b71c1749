onset-mode:
  en:
    - Did it start suddenly?
    - How quickly did the pain reach its peak?
  fr:
    - Le début a-t-il été brutal ?
    - La douleur est-elle arrivée d’un coup ou progressivement ?
onset-context:
  en:
    - What were you doing when it started?
    - What were you doing at the time?
  fr:
    - Que faisiez-vous quand ça a commencé ?
    - Dans quelles circonstances est-ce arrivé ?
previous-episodes:
  en:
    - Have you ever had this before?
    - Is this like your usual migraines?
  fr:
    - Est-ce que ça vous est déjà arrivé ?
    - Est-ce que ça ressemble à vos migraines habituelles ?
syncope:
  en:
    - Did you lose consciousness?
    - Did you faint?
  fr:
    - Avez-vous perdu connaissance ?
    - Vous êtes-vous évanouie ?
neck-symptoms:
  en:
    - Is your neck stiff?
    - Do you have any neck pain?
  fr:
    - Avez-vous la nuque raide ?
    - Avez-vous mal au cou ?
nausea-vomiting:
  en:
    - Have you vomited?
    - Any nausea or vomiting?
  fr:
    - Avez-vous vomi ?
    - Avez-vous des nausées ou des vomissements ?
medications:
  en:
    - What medications do you take?
    - Are you on any regular medication?
  fr:
    - Quels médicaments prenez-vous ?
    - Avez-vous un traitement habituel ?
family-history:
  en:
    - Do any illnesses run in your family?
    - Has anyone in your family had an aneurysm?
  fr:
    - Avez-vous des antécédents familiaux ?
    - Y a-t-il eu des anévrismes dans votre famille ?
smoking:
  en:
    - Do you smoke?
    - Have you ever been a smoker?
  fr:
    - Fumez-vous ?
    - Consommez-vous du tabac ?
