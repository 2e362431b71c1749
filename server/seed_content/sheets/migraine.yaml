specialty: neurology
title:
  en: Migraine
  fr: Migraine
pathophysiology:
  en: |-
    Migraine is an inherited tendency of the brain to over-react to change: lost sleep, a missed meal, a fall in oestrogen.

    The pain comes from trigeminal fibres around the meningeal vessels, which release **CGRP**. The aura is a wave of depolarisation that crosses the cortex at about 3 mm a minute. That is why its symptoms **spread**, whereas those of ischaemia arrive all at once.
  fr: |-
    La migraine est une hyperexcitabilité cérébrale, en partie héréditaire, que révèle tout changement : dette de sommeil, repas sauté, chute des œstrogènes.

    La douleur naît des fibres trigéminales qui entourent les vaisseaux méningés et libèrent du **CGRP**. L’aura est une vague de dépolarisation qui parcourt le cortex à environ 3 mm par minute. D’où la **marche migraineuse**, alors qu’un déficit ischémique est maximal d’emblée.
key_points:
  en: |-
    The diagnosis is clinical. Typical attacks with a normal examination need **no imaging**.

    **Without aura**: at least 5 attacks of **4 to 72 hours**, with:

    - two features among unilateral, pulsating, moderate or severe, worse with routine activity
    - nausea or vomiting, or both photophobia and phonophobia

    **With typical aura**: at least 2 attacks of fully reversible visual, sensory or language symptoms. They are often positive (zigzags, tingling), spread over **5 minutes or more** and last **5 to 60 minutes** each.

    **Medication overuse**: for over 3 months, paracetamol or an NSAID on 15 or more days a month; a triptan, an opioid or a combination on 10 or more.
  fr: |-
    Le diagnostic est clinique. Des crises typiques avec un examen normal ne justifient **aucune imagerie**.

    **Sans aura** : au moins 5 crises de **4 à 72 heures**, avec :

    - deux caractères parmi : unilatérale, pulsatile, modérée ou sévère, aggravée par l’activité courante
    - des nausées ou des vomissements, ou une photophobie et une phonophobie

    **Avec aura typique** : au moins 2 crises de troubles visuels, sensitifs ou du langage entièrement réversibles. Souvent positifs (scintillements, paresthésies), ils s’installent en **5 minutes ou plus** et durent chacun **5 à 60 minutes**.

    **Abus médicamenteux** : depuis plus de 3 mois, paracétamol ou AINS au moins 15 jours par mois ; triptan, opioïde ou association au moins 10 jours par mois.
red_flags:
  en: |-
    - Severe pain that peaks **within 5 minutes**: subarachnoid haemorrhage until proved otherwise
    - A headache that the patient calls **different from usual**
    - Fever, neck stiffness, a seizure, papilloedema or any abnormal neurological sign
    - A first aura, or one that is sudden, includes weakness or lasts over an hour
    - A new headache after 50: think of giant cell arteritis
    - A new headache in pregnancy, after childbirth, or with cancer or immunosuppression
    - Several people unwell in the same place: carbon monoxide
  fr: |-
    - Douleur intense, maximale **en 5 minutes ou moins** : hémorragie méningée jusqu’à preuve du contraire
    - Céphalée que le patient dit **inhabituelle**
    - Fièvre, raideur de nuque, crise épileptique, œdème papillaire ou toute anomalie de l’examen neurologique
    - Première aura, ou aura brutale, motrice ou durant plus d’une heure
    - Céphalée récente après 50 ans : penser à l’artérite à cellules géantes
    - Céphalée récente pendant la grossesse, en post-partum, ou sur un terrain de cancer ou d’immunodépression
    - Plusieurs personnes atteintes dans un même lieu : monoxyde de carbone
course_of_action:
  en: |-
    1. Ask how fast the pain peaked and whether it is the usual headache. Check blood pressure, temperature, neck, fundi and the nervous system.
    2. Treat early with an **NSAID** (ibuprofen 400 mg) or a **triptan** (sumatriptan 50 to 100 mg), or both. Take the triptan when the headache starts, not during the aura.
    3. No triptan in coronary, cerebrovascular or peripheral arterial disease, or uncontrolled hypertension. **No opioids.**
    4. Add metoclopramide 10 mg for marked nausea.
    5. With aura, **stop combined hormonal contraception**, offer a progestogen-only method or a copper device, and help with stopping smoking.
    6. Start a headache diary. Offer prevention for frequent or disabling attacks, for example propranolol or amitriptyline, and judge it at 3 months.
  fr: |-
    1. Faire préciser la vitesse d’installation et le caractère habituel ou non. Vérifier pression artérielle, température, nuque, fond d’œil et examen neurologique.
    2. Traiter tôt par un **AINS** (ibuprofène 400 mg), un **triptan** (sumatriptan 50 à 100 mg) ou les deux. Le triptan se prend au début de la céphalée, pas pendant l’aura.
    3. Pas de triptan en cas de coronaropathie, d’antécédent d’AVC, d’artériopathie ou d’HTA non contrôlée. **Pas d’opioïde.**
    4. Ajouter du métoclopramide 10 mg si les nausées sont marquées.
    5. En cas d’aura, **arrêter la contraception œstroprogestative**, proposer un progestatif seul ou un DIU au cuivre, et aider au sevrage tabagique.
    6. Faire tenir un agenda des crises. Si elles sont fréquentes ou invalidantes, proposer un traitement de fond, par exemple propranolol ou amitriptyline, à évaluer à 3 mois.
source_citation: International Classification of Headache Disorders, 1.2 Migraine with aura, https://www.ichd-3.org/1-migraine/1-2-migraine-with-aura/
