- slug: obstetrics-gynaecology-spotting-and-left-sided-pain
  text:
    en: A 31-year-old smoker has left pelvic pain and dark spotting 7 weeks after her last period. She has passed no clots. Serum hCG is 4,200 IU/L. Transvaginal ultrasound shows an empty uterus, normal ovaries and a little fluid in the pouch of Douglas.
    fr: Une fumeuse de 31 ans a une douleur pelvienne gauche et des métrorragies noirâtres, sans caillots, à 7 SA. Les hCG sont à 4 200 UI/L. L’échographie endovaginale montre un utérus vide, des ovaires normaux et une lame d’épanchement dans le Douglas.
  choices:
    - en: Complete miscarriage
      fr: Fausse couche complète
    - en: Normal early pregnancy
      fr: Grossesse normale débutante
    - en: Ectopic pregnancy
      fr: Grossesse extra-utérine
      correct: true
    - en: Molar pregnancy
      fr: Môle hydatiforme
  must_not_miss: true
  explanation:
    en: At this hCG level an intrauterine sac should be visible. An empty uterus with one-sided pain is ectopic until proved otherwise. A complete miscarriage would have followed heavy bleeding with clots, and the pain would have settled.
    fr: À ce taux d’hCG, un sac intra-utérin devrait être visible. Un utérus vide avec une douleur latéralisée est une GEU jusqu’à preuve du contraire. Une fausse couche complète aurait été précédée d’un saignement abondant avec caillots, et la douleur aurait cédé.
  related_sheet: ectopic-pregnancy

- slug: obstetrics-gynaecology-hard-uterus-at-34-weeks
  text:
    en: At 34 weeks, a hypertensive woman with no previous surgery has sudden, constant abdominal pain and a little dark vaginal bleeding. Her uterus is tender and does not relax. The fetal heart rate is 90/min.
    fr: À 34 SA, une femme hypertendue, jamais opérée, a une douleur abdominale brutale et permanente, avec des métrorragies noirâtres peu abondantes. L’utérus est douloureux et ne se relâche pas. Le rythme cardiaque fœtal est à 90/min.
  choices:
    - en: Placenta praevia
      fr: Placenta prævia
    - en: Placental abruption
      fr: Hématome rétroplacentaire
      correct: true
    - en: Uterine rupture
      fr: Rupture utérine
    - en: Preterm labour
      fr: Travail prématuré
  must_not_miss: true
  explanation:
    en: Constant pain, a woody uterus and fetal bradycardia indicate abruption; most of the blood is trapped behind the placenta. Placenta praevia bleeds bright red from a soft, painless uterus, and rupture is very rare without a scar. She needs an immediate caesarean.
    fr: Douleur permanente, utérus de bois et bradycardie fœtale signent l’hématome rétroplacentaire ; l’essentiel du sang reste derrière le placenta. Un placenta prævia saigne rouge, avec un utérus souple et indolore, et la rupture est exceptionnelle sans cicatrice. La césarienne est immédiate.
  related_sheet: pre-eclampsia

- slug: obstetrics-gynaecology-painless-bleeding-at-32-weeks
  premium: true
  text:
    en: A woman with two previous caesareans and no antenatal scans wakes at 32 weeks with heavy, bright red bleeding. She has no pain and her membranes are intact. The uterus is soft, the fetus lies transversely and its heart trace is normal.
    fr: Une femme deux fois césarisée, sans suivi échographique, est réveillée à 32 SA par un saignement rouge abondant. Elle n’a pas mal et les membranes sont intactes. L’utérus est souple, le fœtus en présentation transverse et son rythme cardiaque normal.
  choices:
    - en: Placental abruption
      fr: Hématome rétroplacentaire
    - en: Ruptured vasa praevia
      fr: Hémorragie de Benckiser
    - en: Uterine rupture
      fr: Rupture utérine
    - en: Placenta praevia
      fr: Placenta prævia
      correct: true
  must_not_miss: true
  explanation:
    en: Painless red bleeding with a soft uterus and an abnormal lie suggests a placenta covering the cervix. Scan before any digital examination. Vasa praevia bleeds when the membranes rupture, and since the blood is fetal, the trace deteriorates at once.
    fr: Un saignement rouge indolore, avec utérus souple et présentation anormale, évoque un placenta recouvrant le col. L’échographie précède tout toucher vaginal. L’hémorragie de Benckiser survient à la rupture des membranes et, le sang étant fœtal, altère aussitôt le tracé.

- slug: obstetrics-gynaecology-sudden-pain-and-vomiting
  text:
    en: A 23-year-old has had sudden, unrelenting right pelvic pain for 3 hours and has vomited four times. She has no fever and her hCG is negative. Ultrasound shows a 6 cm dermoid cyst in a swollen right ovary, with arterial flow present and no free fluid.
    fr: Une femme de 23 ans a depuis 3 heures une douleur pelvienne droite brutale, sans répit, et a vomi quatre fois. Elle est apyrétique, les hCG sont négatives. L’échographie montre un kyste dermoïde de 6 cm sur un ovaire droit œdématié, avec un flux artériel présent, sans épanchement.
  choices:
    - en: Adnexal torsion
      fr: Torsion d’annexe
      correct: true
    - en: Ruptured ovarian cyst
      fr: Rupture de kyste ovarien
    - en: Appendicitis
      fr: Appendicite
    - en: Tubo-ovarian abscess
      fr: Abcès tubo-ovarien
  must_not_miss: true
  explanation:
    en: Sudden pain with vomiting and an enlarged, oedematous ovary is torsion. Doppler flow does not exclude it, and urgent laparoscopy can save the ovary. A ruptured cyst would have collapsed and left free fluid.
    fr: Une douleur brutale avec vomissements et un gros ovaire œdématié est une torsion. Un flux Doppler ne l’élimine pas, et une cœlioscopie urgente peut sauver l’ovaire. Un kyste rompu serait affaissé, avec un épanchement.

- slug: obstetrics-gynaecology-pelvic-pain-and-discharge
  text:
    en: A 21-year-old with a new partner has had pain on both sides of her pelvis for 5 days. Her temperature is 38.1 °C. There is pus at the cervix, and moving it is very painful. Her hCG and urine dipstick are negative.
    fr: Une femme de 21 ans, qui a un nouveau partenaire, a des douleurs pelviennes bilatérales depuis 5 jours et 38,1 °C. La glaire est purulente et la mobilisation utérine très douloureuse. Les hCG et la bandelette urinaire sont négatives.
  choices:
    - en: Bacterial vaginosis
      fr: Vaginose bactérienne
    - en: Pelvic appendicitis
      fr: Appendicite pelvienne
    - en: Pelvic inflammatory disease
      fr: Infection génitale haute
      correct: true
    - en: Deep endometriosis
      fr: Endométriose profonde
  explanation:
    en: Pelvic pain with cervical motion tenderness and cervicitis is enough to start antibiotics, once swabs are taken. Bacterial vaginosis causes an odorous discharge without pain or fever, and appendicitis does not produce pus at the cervix.
    fr: Douleur pelvienne, douleur à la mobilisation utérine et cervicite suffisent à débuter l’antibiothérapie, après prélèvements. La vaginose donne des pertes malodorantes sans douleur ni fièvre, et l’appendicite ne rend pas la glaire purulente.
  related_sheet: pelvic-inflammatory-disease

- slug: obstetrics-gynaecology-seizure-after-birth
  premium: true
  text:
    en: Three days after giving birth under an epidural, a woman has a headache that does not change with posture, sees flashing lights, then has a generalised seizure. BP 176/114 mmHg, temperature 37 °C, urine protein 3+. She wakes with no focal deficit.
    fr: Trois jours après un accouchement sous péridurale, une femme a des céphalées non posturales et des phosphènes, puis une crise convulsive généralisée. PA 176/114 mmHg, 37 °C, protéinurie 3+. Elle se réveille sans déficit focal.
  choices:
    - en: Postpartum eclampsia
      fr: Éclampsie du post-partum
      correct: true
    - en: Cerebral venous thrombosis
      fr: Thrombose veineuse cérébrale
    - en: Dural puncture
      fr: Brèche durale
    - en: Bacterial meningitis
      fr: Méningite bactérienne
  must_not_miss: true
  explanation:
    en: "A seizure with hypertension and proteinuria is eclampsia, even after the birth: give magnesium sulfate and lower the pressure. Cerebral venous thrombosis is sought on imaging, but would not explain the proteinuria. Headache from a dural puncture is postural."
    fr: "Une convulsion avec HTA et protéinurie est une éclampsie, même après l’accouchement : sulfate de magnésium et antihypertenseur. L’imagerie recherchera une thrombose veineuse cérébrale, qui n’expliquerait pas la protéinurie. La céphalée de brèche durale est posturale."
  related_sheet: pre-eclampsia

- slug: obstetrics-gynaecology-bleeding-after-a-large-baby
  premium: true
  text:
    en: Twenty minutes after a long labour and the birth of a 4.3 kg baby, a woman has lost 900 mL of blood, which clots normally. The placenta was complete. Her fundus is soft and lies above the umbilicus.
    fr: Vingt minutes après la naissance d’un enfant de 4,3 kg, au terme d’un long travail, une femme a perdu 900 mL de sang, qui coagule normalement. Le placenta est complet. Le fond utérin est mou, au-dessus de l’ombilic.
  choices:
    - en: Cervical laceration
      fr: Déchirure du col
    - en: Uterine inversion
      fr: Inversion utérine
    - en: Amniotic fluid embolism
      fr: Embolie amniotique
    - en: Uterine atony
      fr: Atonie utérine
      correct: true
  must_not_miss: true
  explanation:
    en: "A soft, high uterus after overdistension and a long labour is atonic: massage it and give oxytocin. A cervical laceration bleeds despite a firm uterus, and in inversion the fundus can no longer be felt in its usual position."
    fr: "Un utérus mou et haut, après surdistension et travail prolongé, est atone : massage et oxytocine. Une déchirure du col saigne malgré un bon globe utérin et, dans l’inversion, le fond n’est plus palpé à sa place."
  related_sheet: postpartum-haemorrhage

- slug: obstetrics-gynaecology-itching-at-33-weeks
  premium: true
  text:
    en: At 33 weeks, a woman cannot sleep because her palms and soles itch. She has scratch marks but no rash, and feels otherwise well. Blood pressure, platelets, glucose and clotting are normal. ALT is 110 U/L.
    fr: À 33 SA, une femme ne dort plus à cause d’un prurit des paumes et des plantes. Elle a des lésions de grattage sans éruption, et va bien par ailleurs. Pression artérielle, plaquettes, glycémie et TP sont normaux. Les ALAT sont à 110 UI/L.
  choices:
    - en: Acute fatty liver of pregnancy
      fr: Stéatose hépatique aiguë gravidique
    - en: Cholestasis of pregnancy
      fr: Cholestase gravidique
      correct: true
    - en: Pemphigoid gestationis
      fr: Pemphigoïde gestationnelle
    - en: HELLP syndrome
      fr: HELLP syndrome
  must_not_miss: true
  explanation:
    en: "Night-time itching of the palms and soles without a rash is typical. Measure bile acids: stillbirth risk rises at 100 µmol/L or more. Acute fatty liver makes a woman ill, with vomiting and liver failure, and pemphigoid causes plaques and blisters."
    fr: "Un prurit palmoplantaire nocturne sans éruption est typique. Il faut doser les acides biliaires : le risque de mort fœtale augmente à partir de 100 µmol/L. La stéatose aiguë altère l’état général, avec vomissements et insuffisance hépatique, et la pemphigoïde donne des plaques et des bulles."
  source_citation: "Girling J et al. Intrahepatic cholestasis of pregnancy. BJOG 129(13). doi:10.1111/1471-0528.17206 (abstract)."

- slug: obstetrics-gynaecology-large-uterus-at-11-weeks
  premium: true
  text:
    en: At 11 weeks, a 41-year-old has vaginal bleeding and severe vomiting. Her uterus is the size expected at 16 weeks and her hCG is 320,000 IU/L. Ultrasound shows a cavity filled with tissue containing many small cysts, and no embryo.
    fr: À 11 SA, une femme de 41 ans a des métrorragies et des vomissements incoercibles. L’utérus a la taille attendue à 16 SA et les hCG sont à 320 000 UI/L. À l’échographie, la cavité est remplie d’un tissu multivésiculaire, sans embryon.
  choices:
    - en: Complete molar pregnancy
      fr: Môle hydatiforme complète
      correct: true
    - en: Missed miscarriage
      fr: Grossesse arrêtée
    - en: Twin pregnancy
      fr: Grossesse gémellaire
    - en: Degenerating fibroid
      fr: Nécrobiose de fibrome
  explanation:
    en: A large uterus, very high hCG and vesicular tissue without an embryo indicate a complete mole. Evacuate by suction and follow the hCG to detect trophoblastic neoplasia. In a missed miscarriage the uterus is small for dates and hCG falls.
    fr: Gros utérus, hCG très élevées et tissu vésiculaire sans embryon signent une môle complète. On l’évacue par aspiration, puis on suit les hCG pour dépister une tumeur trophoblastique. Dans une grossesse arrêtée, l’utérus est petit pour le terme et les hCG baissent.

- slug: obstetrics-gynaecology-worsening-period-pain
  text:
    en: A 30-year-old has had increasingly painful periods for 5 years, with deep pain during sex and pain on opening her bowels when she menstruates. She has been trying to conceive for 18 months. There is a tender nodule behind the cervix.
    fr: Une femme de 30 ans a des règles de plus en plus douloureuses depuis 5 ans, une dyspareunie profonde et des douleurs à la défécation pendant les règles. Elle essaie de concevoir depuis 18 mois. On palpe un nodule sensible en arrière du col.
  choices:
    - en: Primary dysmenorrhoea
      fr: Dysménorrhée primaire
    - en: Uterine fibroid
      fr: Fibrome utérin
    - en: Deep endometriosis
      fr: Endométriose profonde
      correct: true
    - en: Irritable bowel syndrome
      fr: Syndrome de l’intestin irritable
  explanation:
    en: Worsening cyclical pain, deep dyspareunia, infertility and a nodule behind the cervix point to endometriosis. Primary dysmenorrhoea starts in adolescence, does not progress and leaves the examination normal.
    fr: Douleurs cycliques croissantes, dyspareunie profonde, infertilité et nodule rétrocervical orientent vers l’endométriose. La dysménorrhée primaire débute à l’adolescence, ne s’aggrave pas et laisse l’examen normal.

- slug: obstetrics-gynaecology-pain-during-labour
  premium: true
  text:
    en: A woman with one previous caesarean is in labour at 8 cm. Despite an epidural that was working, she has sudden, tearing pain. Contractions vanish from the trace, the fetal heart falls to 70/min and the head can no longer be reached.
    fr: Une femme ayant un antécédent de césarienne est en travail, à 8 cm. Malgré une péridurale jusque-là efficace, elle ressent une douleur brutale, en déchirure. Les contractions disparaissent du tracé, le cœur fœtal chute à 70/min et la tête n’est plus perçue au toucher.
  choices:
    - en: Placental abruption
      fr: Hématome rétroplacentaire
    - en: Cord prolapse
      fr: Procidence du cordon
    - en: Amniotic fluid embolism
      fr: Embolie amniotique
    - en: Uterine rupture
      fr: Rupture utérine
      correct: true
  must_not_miss: true
  explanation:
    en: Breakthrough pain, fetal bradycardia and a presenting part that moves back up, with a scarred uterus, mean rupture and immediate laparotomy. Abruption makes the uterus hypertonic and does not raise the head; cord prolapse is painless.
    fr: "Sur utérus cicatriciel, une douleur malgré la péridurale, une bradycardie fœtale et une ascension de la présentation signent la rupture : laparotomie immédiate. L’hématome rétroplacentaire donne une hypertonie sans faire remonter la tête ; la procidence est indolore."

- slug: obstetrics-gynaecology-bleeding-at-66
  premium: true
  text:
    en: A 66-year-old with obesity and diabetes, who takes no hormones, has had three episodes of painless vaginal bleeding. Her cervix looks normal and her last HPV test was negative. The endometrium is 16 mm thick, irregular and richly vascular.
    fr: Une femme de 66 ans, obèse et diabétique, sans traitement hormonal, a eu trois épisodes de métrorragies indolores. Le col est d’aspect normal et le dernier test HPV était négatif. L’endomètre mesure 16 mm ; il est irrégulier et très vascularisé.
  choices:
    - en: Endometrial atrophy
      fr: Atrophie de l’endomètre
    - en: Endometrial cancer
      fr: Cancer de l’endomètre
      correct: true
    - en: Cervical cancer
      fr: Cancer du col utérin
    - en: Submucosal fibroid
      fr: Fibrome sous-muqueux
  must_not_miss: true
  explanation:
    en: Postmenopausal bleeding with a thick, irregular endometrium is cancer until a biopsy says otherwise, and obesity is a major risk factor. Atrophy is a commoner cause of bleeding, but the endometrium is then thin, 4 mm or less.
    fr: Des métrorragies postménopausiques avec un endomètre épais et irrégulier sont un cancer jusqu’à preuve histologique du contraire, l’obésité étant un facteur de risque majeur. L’atrophie est une cause plus fréquente, mais l’endomètre est alors fin, de 4 mm au plus.
