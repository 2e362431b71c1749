onset-mode:
  en:
    - Did the pain start suddenly?
    - Did it come on gradually or all at once?
  fr:
    - La douleur est-elle apparue brutalement ?
    - C’est venu d’un coup ou petit à petit ?
pain-radiation:
  en:
    - Does the pain spread anywhere?
    - Do you have any pain in your shoulder?
  fr:
    - La douleur irradie-t-elle quelque part ?
    - Avez-vous mal à l’épaule ?
syncope:
  en:
    - Did you faint?
    - Have you passed out at all?
  fr:
    - Avez-vous fait un malaise ?
    - Avez-vous perdu connaissance ?
last-menstrual-period:
  en:
    - When was your last period?
    - Is your period late?
  fr:
    - Quelle est la date de vos dernières règles ?
    - Avez-vous un retard de règles ?
vaginal-bleeding:
  en:
    - Have you had any vaginal bleeding?
    - Any spotting between periods?
  fr:
    - Avez-vous des saignements vaginaux ?
    - Avez-vous des pertes de sang en dehors des règles ?
pregnancy-status:
  en:
    - Could you be pregnant?
    - Have you done a pregnancy test?
  fr:
    - Pourriez-vous être enceinte ?
    - Avez-vous fait un test de grossesse ?
contraception:
  en:
    - Do you use any contraception?
    - What birth control are you on?
  fr:
    - Avez-vous une contraception ?
    - Prenez-vous la pilule ?
sexual-history:
  en:
    - Have you ever had a sexually transmitted infection?
    - Are you sexually active?
  fr:
    - Avez-vous déjà eu une infection sexuellement transmissible ?
    - Avez-vous des rapports sexuels ?
