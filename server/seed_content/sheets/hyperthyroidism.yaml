specialty: renal_endocrine
premium: true
title:
  en: Hyperthyroidism
  fr: Hyperthyroïdie
pathophysiology:
  en: |-
    Excess thyroid hormone speeds up metabolism, heightens the response to catecholamines and suppresses pituitary TSH.

    The gland may be **overproducing**, driven by antibodies to the TSH receptor (Graves’ disease) or by autonomous nodules. Or it may be **leaking** stored hormone, as in thyroiditis, or be bypassed by hormone taken as tablets. The difference matters, because antithyroid drugs work only on overproduction.
  fr: |-
    L’excès d’hormones thyroïdiennes accélère le métabolisme, majore la réponse aux catécholamines et freine la TSH hypophysaire.

    La glande peut **trop produire**, sous l’effet d’anticorps anti-récepteur de la TSH (maladie de Basedow) ou de nodules autonomes. Elle peut aussi **libérer son stock**, comme dans les thyroïdites, ou être mise au repos par une prise d’hormones. La distinction compte : les antithyroïdiens n’agissent que sur l’hyperproduction.
key_points:
  en: |-
    - **Weight loss despite a good appetite**, heat intolerance, palpitations, tremor, irritability and frequent stools. In older people, atrial fibrillation or wasting may be the only sign.
    - Measure **TSH first**; if it is low, measure free T4, and free T3 if T4 is normal.
    - **Graves’ disease:** diffuse goitre, sometimes with a bruit, eye signs and TSH receptor antibodies. Positive antibodies make scintigraphy unnecessary in a typical case.
    - If antibodies are negative, scintigraphy separates hot nodules from the low uptake of thyroiditis, iodine overload or hormone intake.
    - A painful gland after a viral illness suggests subacute thyroiditis; a painless one in the year after childbirth, postpartum thyroiditis.
    - Ask about amiodarone, iodinated contrast, slimming products and biotin, which distorts the assays.
  fr: |-
    - **Amaigrissement malgré un appétit conservé**, thermophobie, palpitations, tremblement, irritabilité et transit accéléré. Chez le sujet âgé, une fibrillation atriale ou une altération de l’état général peut être isolée.
    - Doser **la TSH en premier** ; si elle est basse, la T4 libre, puis la T3 libre si la T4 est normale.
    - **Maladie de Basedow :** goitre diffus, parfois soufflant, orbitopathie et anticorps anti-récepteur de la TSH. Leur positivité rend la scintigraphie inutile dans une forme typique.
    - Si les anticorps sont négatifs, la scintigraphie distingue les nodules hyperfixants des formes à fixation basse : thyroïdite, surcharge iodée, prise d’hormones.
    - Une thyroïde douloureuse après une virose évoque une thyroïdite subaiguë ; indolore dans l’année suivant un accouchement, une thyroïdite du post-partum.
    - Rechercher amiodarone, produit de contraste iodé, produits amaigrissants et biotine, qui fausse les dosages.
red_flags:
  en: |-
    - **Thyroid storm:** fever, agitation or confusion, marked tachycardia, heart failure, vomiting or jaundice. Admit to intensive care.
    - Atrial fibrillation, heart failure or angina.
    - Loss of visual acuity or colour vision, or eyelids that do not close: same-day ophthalmology.
    - **Fever or sore throat on an antithyroid drug:** stop it and obtain an urgent blood count, for agranulocytosis.
    - Pregnancy, current or planned: carbimazole is teratogenic in the first trimester.
  fr: |-
    - **Crise aiguë thyrotoxique :** fièvre, agitation ou confusion, tachycardie majeure, insuffisance cardiaque, vomissements ou ictère. Admission en réanimation.
    - Fibrillation atriale, insuffisance cardiaque ou angor.
    - Baisse de l’acuité visuelle ou de la vision des couleurs, inocclusion palpébrale : avis ophtalmologique le jour même.
    - **Fièvre ou angine sous antithyroïdien :** arrêt du traitement et NFS en urgence, à la recherche d’une agranulocytose.
    - Grossesse en cours ou envisagée : le carbimazole est tératogène au premier trimestre.
course_of_action:
  en: |-
    1. Record an ECG. Before treatment, obtain a blood count, liver tests and, where relevant, a pregnancy test.
    2. Relieve symptoms with a **beta-blocker**, such as propranolol 20–40 mg three times daily, unless the patient has asthma or another contraindication.
    3. **Graves’ disease:** carbimazole or thiamazole for 12 to 18 months, with effective contraception and an endocrinologist’s follow-up. Propylthiouracil is preferred around conception and in the first trimester.
    4. Adjust the dose on **free T4** after 3 to 6 weeks, since TSH stays low for months.
    5. Help the patient to stop smoking, which worsens eye disease.
    6. **Relapse or toxic nodules:** discuss radioiodine or surgery. Radioiodine is contraindicated in pregnancy and breastfeeding, and can worsen active eye disease.
    7. **Thyroiditis:** no antithyroid drug. Treat the symptoms and watch for a hypothyroid phase.
  fr: |-
    1. Faire un ECG. Avant de traiter : NFS, bilan hépatique et, s’il y a lieu, test de grossesse.
    2. Soulager par un **bêtabloquant**, par exemple propranolol 20 à 40 mg trois fois par jour, sauf asthme ou autre contre-indication.
    3. **Maladie de Basedow :** carbimazole ou thiamazole pendant 12 à 18 mois, sous contraception efficace, avec un suivi endocrinologique. Préférer le propylthiouracile autour de la conception et au premier trimestre.
    4. Adapter la dose sur la **T4 libre** après 3 à 6 semaines, la TSH restant basse pendant des mois.
    5. Aider au sevrage tabagique : le tabac aggrave l’orbitopathie.
    6. **Récidive ou nodules toxiques :** discuter l’iode radioactif ou la chirurgie. L’iode est contre-indiqué pendant la grossesse et l’allaitement, et peut aggraver une orbitopathie active.
    7. **Thyroïdite :** pas d’antithyroïdien. Traiter les symptômes et guetter la phase d’hypothyroïdie.
source_citation: "Kahaly GJ et al. 2018 European Thyroid Association guideline for the management of Graves’ hyperthyroidism. Eur Thyroid J 2018;7:167-186 (abstract)."
