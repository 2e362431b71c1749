specialty: neurology
premium: true
title:
  en: Subarachnoid haemorrhage
  fr: Hémorragie sous-arachnoïdienne
pathophysiology:
  en: |-
    About 85% of spontaneous cases come from a ruptured **aneurysm** of the circle of Willis. Arterial blood floods the subarachnoid space and intracranial pressure jumps, causing instant headache and sometimes a collapse.

    The blood then irritates the meninges, blocks the flow of cerebrospinal fluid and, days later, narrows the arteries. Smoking, hypertension, an affected first-degree relative and polycystic kidney disease raise the risk.
  fr: |-
    Environ 85 % des formes spontanées sont dues à la rupture d’un **anévrisme** du polygone de Willis. Le sang artériel envahit les espaces sous-arachnoïdiens et la pression intracrânienne s’élève d’un coup : céphalée instantanée, parfois perte de connaissance.

    Le sang irrite ensuite les méninges, gêne l’écoulement du liquide cérébrospinal puis, après quelques jours, provoque un vasospasme. Le tabac, l’HTA, un antécédent au premier degré et la polykystose rénale augmentent le risque.
key_points:
  en: |-
    - A **thunderclap headache** peaks in **under a minute**, but investigate any severe headache that peaks within 5. Speed matters more than severity.
    - The examination may be normal: neck stiffness takes hours to appear. Relief with painkillers excludes nothing.
    - **Unenhanced CT** finds nearly every bleed within **6 hours**, but only about half after a week.
    - If imaging finds no cause, do a **lumbar puncture**; xanthochromia is reliable from **12 hours**. Some guidelines omit it after a normal CT done within 6 hours and read by an experienced radiologist, if the neurological examination is normal.
    - **WFNS grade**: I, Glasgow 15; II, 13 to 14; III, 13 to 14 with a motor deficit; IV, 7 to 12; V, 3 to 6.
    - Other causes of thunderclap headache need vessel imaging: reversible cerebral vasoconstriction, cervical dissection, venous thrombosis.
  fr: |-
    - Une **céphalée en coup de tonnerre** est maximale en **moins d’une minute**, mais toute céphalée intense maximale en 5 minutes doit être explorée. La brutalité compte plus que l’intensité.
    - L’examen peut être normal : la raideur de nuque met des heures à apparaître. Un soulagement sous antalgiques n’élimine rien.
    - Le **scanner sans injection** détecte presque tous les saignements dans les **6 heures**, mais environ la moitié après une semaine.
    - Si l’imagerie ne trouve pas de cause, faire une **ponction lombaire** ; la xanthochromie est fiable à partir de **12 heures**. Certaines recommandations en dispensent après un scanner normal réalisé dans les 6 heures et lu par un radiologue expérimenté, si l’examen neurologique est normal.
    - **Grade WFNS** : I, Glasgow 15 ; II, 13 à 14 ; III, 13 à 14 avec déficit moteur ; IV, 7 à 12 ; V, 3 à 6.
    - Les autres causes de coup de tonnerre demandent une imagerie vasculaire : vasoconstriction cérébrale réversible, dissection cervicale, thrombose veineuse.
red_flags:
  en: |-
    - Sudden new headache or coma: **rebleeding**, most likely in the first 24 hours
    - Increasing drowsiness over hours: **acute hydrocephalus**, treated by external ventricular drainage
    - A new deficit or confusion on **days 4 to 14**: delayed cerebral ischaemia
    - A painful third nerve palsy with a dilated pupil: posterior communicating artery aneurysm
    - Seizures, pulmonary oedema or arrhythmia
    - Hyponatraemia: do not restrict fluids
  fr: |-
    - Nouvelle céphalée brutale ou coma : **resaignement**, surtout dans les 24 premières heures
    - Somnolence croissante en quelques heures : **hydrocéphalie aiguë**, à traiter par dérivation ventriculaire externe
    - Nouveau déficit ou confusion entre **J4 et J14** : ischémie cérébrale retardée
    - Paralysie douloureuse du III avec mydriase : anévrisme de la communicante postérieure
    - Crise épileptique, œdème pulmonaire ou trouble du rythme
    - Hyponatrémie : pas de restriction hydrique
course_of_action:
  en: |-
    1. Get an immediate **unenhanced CT**, then **CT angiography** if there is blood. A positive CT makes lumbar puncture needless and dangerous.
    2. Call the neurosurgeon and neuroradiologist; transfer to **neurocritical care**.
    3. Keep on bed rest, head raised, nil by mouth. Check consciousness and pupils at least hourly.
    4. Treat pain (paracetamol, titrated morphine) and vomiting. No aspirin or NSAID; reverse any anticoagulant.
    5. Lower severe hypertension gradually with a titratable drug, and avoid hypotension.
    6. Have the aneurysm **coiled or clipped** as early as possible, ideally within 24 hours.
    7. Give **nimodipine 60 mg by mouth every 4 hours for 21 days**, and keep the blood volume normal with isotonic fluid.
  fr: |-
    1. Obtenir aussitôt un **scanner sans injection**, complété d’un **angioscanner** s’il montre du sang. La ponction lombaire est alors inutile et dangereuse.
    2. Appeler le neurochirurgien et le neuroradiologue ; transférer en **neuroréanimation**.
    3. Repos strict au lit, tête surélevée, à jeun. Surveiller conscience et pupilles au moins toutes les heures.
    4. Traiter la douleur (paracétamol, morphine titrée) et les vomissements. Ni aspirine ni AINS ; antagoniser tout anticoagulant.
    5. Abaisser progressivement une HTA sévère avec un produit titrable, sans provoquer d’hypotension.
    6. Faire **exclure l’anévrisme**, par embolisation ou par clip, au plus tôt et si possible dans les 24 heures.
    7. Prescrire la **nimodipine, 60 mg per os toutes les 4 heures pendant 21 jours**, et maintenir la volémie par un soluté isotonique.
source_citation: "International Classification of Headache Disorders, 3rd edition (beta), 6.2.2 Headache attributed to non-traumatic subarachnoid haemorrhage. NICE NG228, 2022 (initial assessment)."
