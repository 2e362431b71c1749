specialty: obstetrics_gynaecology
title:
  en: Ectopic pregnancy
  fr: Grossesse extra-utérine
pathophysiology:
  en: |-
    The embryo implants outside the uterine cavity, in the **fallopian tube** in about 95% of cases, usually because a damaged tube slowed its journey.

    The tube cannot stretch as the uterus does. The trophoblast erodes its wall and vessels until it ruptures and **bleeds into the peritoneum**. The small vaginal loss comes from the poorly supported endometrium and says nothing about the amount of blood in the abdomen.
  fr: |-
    L’œuf s’implante hors de la cavité utérine, dans la **trompe** dans environ 95 % des cas, le plus souvent parce qu’une trompe altérée a ralenti sa migration.

    La trompe ne se distend pas comme l’utérus. Le trophoblaste érode sa paroi et ses vaisseaux jusqu’à la rupture, responsable d’un **hémopéritoine**. Les métrorragies proviennent d’un endomètre insuffisamment stimulé et ne reflètent en rien l’abondance du saignement interne.
key_points:
  en: |-
    - It accounts for 1 to 2% of pregnancies. Pain, bleeding or a faint in a woman of childbearing age calls for a **pregnancy test**, whatever her contraception.
    - **Risk factors:** previous ectopic pregnancy, pelvic infection (chlamydia), tubal surgery, smoking, IVF, pregnancy with an intrauterine device in place. Many patients have none.
    - **Typical picture:** a late period, one-sided pelvic pain and scanty dark bleeding.
    - **Transvaginal ultrasound:** an empty uterus, an adnexal mass separate from the ovary, echogenic free fluid. A central pseudosac can mimic a gestational sac.
    - An intrauterine sac is usually seen from an hCG of **1,500 IU/L** and almost always above 3,500 IU/L. A single value never locates a pregnancy, and a low one does not exclude rupture.
    - After IVF, an intrauterine pregnancy does not exclude a second, ectopic one.
  fr: |-
    - Elle représente 1 à 2 % des grossesses. Toute douleur, tout saignement ou tout malaise chez une femme en âge de procréer impose un **test de grossesse**, quelle que soit la contraception.
    - **Facteurs de risque :** antécédent de GEU, infection génitale haute (Chlamydia), chirurgie tubaire, tabac, FIV, grossesse sur dispositif intra-utérin. Ils manquent souvent.
    - **Tableau typique :** retard de règles, douleur pelvienne latéralisée et métrorragies noirâtres peu abondantes.
    - **Échographie endovaginale :** vacuité utérine, masse latéro-utérine distincte de l’ovaire, épanchement échogène. Un pseudo-sac centré peut simuler un sac gestationnel.
    - Un sac intra-utérin est en général visible dès **1 500 UI/L** d’hCG, presque toujours au-delà de 3 500 UI/L. Un dosage isolé ne localise jamais une grossesse, et un taux bas n’exclut pas la rupture.
    - Après une FIV, une grossesse intra-utérine n’exclut pas une GEU associée.
red_flags:
  en: |-
    - Fainting, pallor, tachycardia or hypotension. A young woman maintains her blood pressure until late.
    - Heart rate higher than systolic pressure (**shock index above 1**).
    - Sudden severe pain, guarding or rebound tenderness.
    - **Shoulder-tip pain**, from blood under the diaphragm.
    - Free fluid above the uterine fundus or in the hepatorenal recess.
  fr: |-
    - Malaise, pâleur, tachycardie ou hypotension. Une femme jeune maintient longtemps sa pression artérielle.
    - Fréquence cardiaque supérieure à la pression systolique (**index de choc supérieur à 1**).
    - Douleur brutale et intense, défense ou douleur à la décompression.
    - **Scapulalgie**, due au sang sous le diaphragme.
    - Épanchement dépassant le fond utérin ou atteignant l’espace de Morison.
course_of_action:
  en: |-
    1. **Rupture or instability:** two large-bore cannulas, blood count, group and crossmatch, nil by mouth. Call the gynaecologist and the anaesthetist for **immediate surgery**, usually salpingectomy. Do not wait for the serum hCG.
    2. **Stable:** transvaginal ultrasound and serum hCG. If no pregnancy is seen, repeat the hCG at **48 hours** and give written advice on when to return.
    3. **Methotrexate** (1 mg/kg or 50 mg/m² IM) is an option with few symptoms, hCG below 5,000 IU/L, a mass under 35 mm, no heartbeat and reliable follow-up. First exclude an intrauterine pregnancy and check blood count, liver and kidney function. With no pain and an hCG of 1,000 IU/L or less, close monitoring alone is an alternative.
    4. Otherwise, **laparoscopy**: salpingectomy or salpingotomy, according to the state of both tubes and her plans.
    5. After methotrexate or salpingotomy, follow the hCG until it is negative. If she is RhD-negative, apply the local anti-D protocol.
    6. Offer support for the loss and an **early scan** in the next pregnancy: about 1 in 10 recur.
  fr: |-
    1. **Rupture ou instabilité :** deux voies veineuses de bon calibre, NFS, groupe et RAI, patiente à jeun. Appeler le gynécologue et l’anesthésiste pour une **chirurgie immédiate**, en général une salpingectomie. Ne pas attendre les hCG plasmatiques.
    2. **Patiente stable :** échographie endovaginale et hCG plasmatiques. Si aucune grossesse n’est visible, contrôler les hCG à **48 heures** et remettre des consignes écrites.
    3. Le **méthotrexate** (1 mg/kg ou 50 mg/m² IM) est possible si la GEU est peu symptomatique, avec des hCG inférieures à 5 000 UI/L, une masse de moins de 35 mm, sans activité cardiaque, et si le suivi est fiable. Éliminer d’abord une grossesse intra-utérine et vérifier NFS, bilan hépatique et créatinine. Sans douleur et avec des hCG d’au plus 1 000 UI/L, une simple surveillance rapprochée est une alternative.
    4. Sinon, **cœlioscopie** : salpingectomie ou salpingotomie, selon l’état des deux trompes et le désir de grossesse.
    5. Après méthotrexate ou salpingotomie, suivre les hCG jusqu’à négativation. Si la patiente est RhD négatif, appliquer le protocole local de prophylaxie anti-D.
    6. Proposer un soutien et une **échographie précoce** à la grossesse suivante : la récidive touche environ 1 femme sur 10.
source_citation: "CNGOF. État des lieux et expertise sur l’utilisation hors AMM du méthotrexate en gynécologie, 2014 (abstract)."
