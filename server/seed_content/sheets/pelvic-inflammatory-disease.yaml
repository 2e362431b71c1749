specialty: obstetrics_gynaecology
premium: true
title:
  en: Pelvic inflammatory disease
  fr: Infections génitales hautes
pathophysiology:
  en: |-
    Bacteria climb from the cervix to the endometrium, the tubes and sometimes the peritoneum. **Chlamydia trachomatis, gonococcus** and Mycoplasma genitalium often open the way, and vaginal bacteria, including anaerobes, follow. Childbirth or an intrauterine procedure can do the same.

    Inflammation destroys the tubal cilia and leaves adhesions. Even a mild episode can cause **infertility, ectopic pregnancy and chronic pain**.
  fr: |-
    Des bactéries remontent du col vers l’endomètre, les trompes et parfois le péritoine. **Chlamydia trachomatis, le gonocoque** et Mycoplasma genitalium ouvrent souvent la voie à la flore vaginale, anaérobies compris. Un accouchement ou un geste endo-utérin peut jouer le même rôle.

    L’inflammation détruit l’épithélium cilié tubaire et laisse des adhérences. Même discret, un épisode expose à **l’infertilité, à la grossesse extra-utérine et aux douleurs chroniques**.
key_points:
  en: |-
    - **The diagnosis is clinical:** pelvic pain with adnexal tenderness or pain on moving the cervix or uterus.
    - Purulent discharge, irregular bleeding, fever and a raised CRP support it. **Their absence does not exclude it.**
    - **Risk factors:** age under 25, a new or several partners, a previous sexually transmitted infection, a recent intrauterine procedure.
    - **Ultrasound** looks for an abscess or another diagnosis; it is often normal in uncomplicated disease.
    - Right upper quadrant pain suggests perihepatitis (Fitz-Hugh-Curtis syndrome).
    - **Look-alikes:** ectopic pregnancy, appendicitis, adnexal torsion, urinary infection, endometriosis.
  fr: |-
    - **Le diagnostic est clinique :** douleur pelvienne spontanée avec douleur annexielle provoquée ou douleur à la mobilisation utérine.
    - Leucorrhées purulentes, métrorragies, fièvre et CRP élevée le confortent. **Leur absence ne l’élimine pas.**
    - **Facteurs de risque :** âge inférieur à 25 ans, partenaire récent ou partenaires multiples, antécédent d’IST, geste endo-utérin récent.
    - L’**échographie** recherche un abcès ou un autre diagnostic ; elle est souvent normale dans les formes non compliquées.
    - Une douleur de l’hypochondre droit évoque une périhépatite (syndrome de Fitz-Hugh-Curtis).
    - **Diagnostics différentiels :** GEU, appendicite, torsion d’annexe, infection urinaire, endométriose.
red_flags:
  en: |-
    - A **positive pregnancy test**: ectopic pregnancy until proved otherwise.
    - High fever or an adnexal mass: **tubo-ovarian abscess**.
    - Guarding, rigidity or signs of sepsis: peritonitis or a ruptured abscess.
    - Vomiting that prevents oral treatment.
    - No improvement after 72 hours of antibiotics.
  fr: |-
    - **Test de grossesse positif** : GEU jusqu’à preuve du contraire.
    - Fièvre élevée ou masse annexielle : **abcès tubo-ovarien**.
    - Défense, contracture ou signes de sepsis : pelvipéritonite ou rupture d’abcès.
    - Vomissements empêchant le traitement oral.
    - Absence d’amélioration après 72 heures d’antibiotiques.
course_of_action:
  en: |-
    1. Obtain a pregnancy test, blood count, CRP and genital swabs for **nucleic acid tests** and culture. Arrange a pelvic ultrasound.
    2. **Treat without waiting for the results.**
    3. **Uncomplicated, as an outpatient:** ceftriaxone 1 g IM once, with doxycycline 100 mg and metronidazole 500 mg, each twice daily, for 10 days (France) to 14 days (European guidance).
    4. **Complicated:** admit for ceftriaxone 1 to 2 g IV daily until she improves, with 14 days of doxycycline (100 mg twice daily) and metronidazole (500 mg three times daily). Drain an abscess larger than 3 cm; operate at once if it has ruptured.
    5. Review at about **3 days**. With an intrauterine device in place, consider removal if the infection is complicated or does not improve.
    6. Screen for HIV, syphilis and hepatitis B. **Test and treat partners**, advise no sex until both have completed treatment, and retest at 3 to 6 months.
  fr: |-
    1. Demander hCG, NFS, CRP et prélèvements génitaux pour **PCR** et culture. Programmer une échographie pelvienne.
    2. **Traiter sans attendre les résultats.**
    3. **Forme non compliquée, en ambulatoire :** ceftriaxone 1 g IM en dose unique, avec doxycycline 100 mg et métronidazole 500 mg, chacun 2 fois par jour, pendant 10 jours (France) à 14 jours (recommandations européennes).
    4. **Forme compliquée :** hospitaliser pour ceftriaxone IV, 1 à 2 g par jour jusqu’à l’amélioration, avec 14 jours de doxycycline (100 mg 2 fois par jour) et de métronidazole (500 mg 3 fois par jour). Drainer tout abcès de plus de 3 cm ; opérer en urgence s’il est rompu.
    5. Réévaluer vers **3 jours**. En présence d’un dispositif intra-utérin, discuter son retrait si l’infection est compliquée ou ne s’améliore pas.
    6. Dépister VIH, syphilis et hépatite B. **Dépister et traiter les partenaires**, déconseiller les rapports jusqu’à la fin des traitements et refaire une PCR après 3 à 6 mois.
source_citation: "Brun JL et al. Pelvic inflammatory diseases: updated French guidelines. J Gynecol Obstet Hum Reprod 2020;49:101714 (abstract)."
