specialty: digestive
premium: true
title:
  en: Upper gastrointestinal bleeding
  fr: Hémorragie digestive haute
pathophysiology:
  en: |-
    The source lies above the duodenojejunal flexure. Two mechanisms dominate:

    - a **peptic ulcer**, from Helicobacter pylori, NSAIDs or aspirin, erodes an artery, and acid dissolves the clot
    - **portal hypertension** stretches oesophageal or gastric varices until they burst

    Oesophagitis, Mallory-Weiss tears and cancers account for most of the rest. Whole blood is lost, so **haemoglobin falls only after some hours**.
  fr: |-
    Le saignement naît en amont de l’angle duodénojéjunal. Deux mécanismes dominent :

    - un **ulcère gastroduodénal**, dû à Helicobacter pylori, aux AINS ou à l’aspirine, érode une artère, et l’acidité dissout le caillot
    - l’**hypertension portale** distend des varices œsophagiennes ou gastriques jusqu’à la rupture

    L’œsophagite, le syndrome de Mallory-Weiss et les cancers expliquent la plupart des autres cas. La perte porte sur du sang total : **l’hémoglobine ne baisse qu’après quelques heures**.
key_points:
  en: |-
    - It presents as haematemesis or melaena. Red blood from the rectum **with shock** may also come from above.
    - Judge severity on pulse, blood pressure and perfusion. A beta-blocker hides tachycardia.
    - A high urea with a normal creatinine suggests digested blood.
    - Ask about liver disease, alcohol, NSAIDs, antithrombotics and aortic surgery.
    - A **Glasgow-Blatchford score of 0 or 1** allows outpatient endoscopy.
    - Transfuse below **7 g/dL**, aiming for 7 to 9. Use a higher threshold in cardiovascular disease, and do not wait for a number in shock.
  fr: |-
    - Elle se révèle par une hématémèse ou un méléna. Des rectorragies **avec état de choc** peuvent aussi être d’origine haute.
    - La gravité se juge sur le pouls, la pression artérielle et la perfusion. Un bêtabloquant masque la tachycardie.
    - Une urée élevée avec une créatinine normale évoque du sang digéré.
    - Rechercher une hépatopathie, l’alcool, les AINS, les antithrombotiques et une chirurgie aortique.
    - Un **score de Glasgow-Blatchford à 0 ou 1** autorise une endoscopie en ambulatoire.
    - Transfuser sous **7 g/dL**, pour viser 7 à 9. Le seuil est plus haut en cas de maladie cardiovasculaire, et on n’attend pas le chiffre en cas de choc.
red_flags:
  en: |-
    - Pulse above 100, systolic pressure below 100 mmHg, syncope or mottling
    - Continuing fresh haematemesis
    - Jaundice, ascites or spider naevi: treat as **variceal**
    - Drowsiness with vomiting: protect the airway
    - Anticoagulant treatment
    - An aortic graft: **aorto-enteric fistula**, needing immediate CT angiography
  fr: |-
    - Pouls au-dessus de 100, systolique sous 100 mmHg, syncope ou marbrures
    - Hématémèse de sang rouge qui se poursuit
    - Ictère, ascite ou angiomes stellaires : traiter comme une **rupture de varices**
    - Somnolence et vomissements : protéger les voies aériennes
    - Traitement anticoagulant
    - Prothèse aortique : **fistule aortodigestive**, angioscanner immédiat
course_of_action:
  en: |-
    1. Place **two large cannulas**. Send blood count, clotting, group and antibody screen, urea, creatinine and liver tests.
    2. **Resuscitate first**, with crystalloid and red cells as needed. Withhold anticoagulants, and reverse them if life is threatened.
    3. Start a high-dose intravenous **proton pump inhibitor**, without delaying endoscopy.
    4. If cirrhosis is possible, give **terlipressin or octreotide** and **ceftriaxone** straight away.
    5. Arrange endoscopy within **24 hours**, or **12 hours** for suspected varices. In heavy bleeding, erythromycin 250 mg IV beforehand empties the stomach (check the QT).
    6. After an ulcer, eradicate Helicobacter pylori if present and stop NSAIDs. After varices, combine banding with a non-selective beta-blocker.
  fr: |-
    1. Poser **deux voies veineuses de gros calibre**. Prélever hémogramme, hémostase, groupe, RAI, urée, créatinine et bilan hépatique.
    2. **Stabiliser d’abord**, par cristalloïdes et culots globulaires si besoin. Suspendre les anticoagulants, et les antagoniser si le pronostic vital est engagé.
    3. Débuter un **inhibiteur de la pompe à protons** intraveineux à forte dose, sans retarder l’endoscopie.
    4. Si une cirrhose est possible, ajouter d’emblée **terlipressine ou octréotide** et **ceftriaxone**.
    5. Obtenir l’endoscopie dans les **24 heures**, ou les **12 heures** si l’on suspecte des varices. Si le saignement est abondant, 250 mg d’érythromycine IV vident l’estomac au préalable (vérifier le QT).
    6. Après un ulcère, éradiquer Helicobacter pylori s’il est présent et arrêter les AINS. Après des varices, associer ligatures et bêtabloquant non cardiosélectif.
source_citation: "Gralnek IM et al. Diagnosis and management of nonvariceal upper gastrointestinal hemorrhage: ESGE Guideline. Endoscopy 2015;47:a1-a46 (main recommendations; since updated)."
