specialty: obstetrics_gynaecology
premium: true
title:
  en: Postpartum haemorrhage
  fr: Hémorragie du post-partum
pathophysiology:
  en: |-
    At term, the uterus receives over half a litre of blood a minute. When the placenta separates, it is the **contraction of the myometrium** that clamps the open vessels; clotting only completes the seal.

    A uterus that is slack, or that cannot close because it is not empty, therefore bleeds very fast. Fibrinogen is soon used up, and the **coagulopathy** sustains the bleeding.
  fr: |-
    À terme, l’utérus reçoit plus d’un demi-litre de sang par minute. Au décollement du placenta, c’est la **rétraction du myomètre** qui obture les vaisseaux béants ; la coagulation ne fait que compléter l’hémostase.

    Un utérus atone, ou qui ne peut se rétracter parce qu’il n’est pas vide, saigne donc très vite. Le fibrinogène est rapidement consommé et la **coagulopathie** entretient l’hémorragie.
key_points:
  en: |-
    - **Definition:** loss of **500 mL** or more within 24 hours of birth; severe from **1,000 mL**. Act from 300 mL if vital signs are abnormal.
    - **Four causes, the four Ts:** tone (atony, by far the commonest), tissue (retained placenta), trauma (tears, rupture, inversion), thrombin (coagulopathy).
    - **Risk factors:** previous haemorrhage, twins, macrosomia, polyhydramnios, prolonged labour, placenta praevia or accreta. Many women have none.
    - **Prevention at every birth:** oxytocin 5 to 10 IU, IM or by slow IV injection.
    - Visual estimates are too low: use a graduated drape and weigh the swabs. An early haemoglobin can be normal.
    - Bleeding after the first 24 hours suggests retained tissue or endometritis.
  fr: |-
    - **Définition :** pertes d’au moins **500 mL** dans les 24 heures suivant la naissance ; forme sévère à partir de **1 000 mL**. Agir dès 300 mL si les constantes sont anormales.
    - **Quatre causes, les 4 T :** tonus (atonie, de loin la plus fréquente), tissu (rétention placentaire), traumatisme (plaie, rupture, inversion), thrombine (coagulopathie).
    - **Facteurs de risque :** antécédent d’HPP, grossesse gémellaire, macrosomie, hydramnios, travail prolongé, placenta prævia ou accreta. Ils manquent souvent.
    - **Prévention à chaque naissance :** oxytocine 5 à 10 UI, en IM ou IV lente.
    - L’estimation visuelle minore les pertes : utiliser un sac de recueil gradué et peser les compresses. L’hémoglobine initiale peut être normale.
    - Après 24 heures, un saignement évoque une rétention ou une endométrite.
red_flags:
  en: |-
    - Loss above 1,000 mL, or bleeding that continues despite oxytocin.
    - Heart rate higher than systolic pressure, agitation or drowsiness. **Hypotension is late.**
    - Blood that does not clot, oozing from puncture sites, **fibrinogen below 2 g/L**.
    - Shock out of proportion to the visible loss: genital haematoma, uterine rupture or inversion.
    - Sudden respiratory distress and collapse: amniotic fluid embolism.
  fr: |-
    - Pertes supérieures à 1 000 mL ou saignement persistant malgré l’oxytocine.
    - Fréquence cardiaque supérieure à la pression systolique, agitation ou somnolence. **L’hypotension est tardive.**
    - Sang incoagulable, saignement aux points de ponction, **fibrinogène inférieur à 2 g/L**.
    - Choc sans rapport avec les pertes visibles : thrombus génital, rupture ou inversion utérine.
    - Détresse respiratoire brutale avec collapsus : embolie amniotique.
course_of_action:
  en: |-
    1. **Call** the midwife, obstetrician and anaesthetist. Note the time and measure the loss.
    2. **Resuscitate in parallel:** two cannulas, warmed crystalloid, blood count, coagulation with fibrinogen, crossmatch. Keep her warm.
    3. **Find the cause:** empty the bladder, make sure that the uterus is empty, massage it, inspect the genital tract and suture any tear.
    4. Give **oxytocin** 5 to 10 IU by slow IV injection, then an infusion (40 IU in all at most), and **tranexamic acid** 1 g IV, early and within 3 hours of the birth.
    5. If atony persists, start a **second-line uterotonic** within 30 minutes (sulprostone in France).
    6. Transfuse red cells and plasma as the bleeding requires, and keep fibrinogen at 2 g/L or more.
    7. Then escalate: **intrauterine balloon**, embolisation if she is stable, surgery if she is not (arterial ligation, compression sutures, hysterectomy).
  fr: |-
    1. **Appeler** sage-femme, obstétricien et anesthésiste. Noter l’heure et quantifier les pertes.
    2. **Réanimer en parallèle :** deux voies veineuses, cristalloïdes réchauffés, NFS, hémostase avec fibrinogène, RAI. Lutter contre l’hypothermie.
    3. **Chercher la cause :** sondage vésical, délivrance artificielle ou révision utérine, massage utérin, examen de la filière génitale et suture des plaies.
    4. Injecter l’**oxytocine**, 5 à 10 UI en IV lente puis en perfusion (40 UI au total au plus), et l’**acide tranexamique**, 1 g IV, tôt et dans les 3 heures suivant la naissance.
    5. Si l’atonie persiste, débuter un **utérotonique de deuxième ligne** dans les 30 minutes (sulprostone en France).
    6. Transfuser culots globulaires et plasma selon le saignement, et maintenir le fibrinogène à 2 g/L au moins.
    7. En cas d’échec : **ballonnet intra-utérin**, embolisation si la patiente est stable, chirurgie sinon (ligatures artérielles, capitonnage, hystérectomie).
source_citation: "Sentilhes L et al. Postpartum hemorrhage: guidelines for clinical practice from the CNGOF, with the SFAR. Eur J Obstet Gynecol Reprod Biol 2016;198:12-21 (abstract). WOMAN trial. Lancet 2017;389:2105-2116 (abstract)."
