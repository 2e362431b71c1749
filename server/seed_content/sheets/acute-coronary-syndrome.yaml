specialty: cardiology
title:
  en: Acute coronary syndrome
  fr: Syndrome coronarien aigu
pathophysiology:
  en: |-
    An atheromatous plaque ruptures or erodes, and a platelet-rich clot forms on it. If the artery **closes completely**, the whole thickness of the wall becomes ischaemic and the ST segment rises: muscle dies by the minute until flow is restored.

    If some flow persists, the ST segment is depressed or normal. A rise and fall in troponin then separates non-ST-elevation infarction from unstable angina.
  fr: |-
    Une plaque d’athérome se rompt ou s’érode, et un thrombus plaquettaire s’y forme. Si l’artère est **totalement occluse**, l’ischémie est transmurale et le segment ST se sus-décale : le myocarde se nécrose de minute en minute jusqu’à la reperfusion.

    Si un flux persiste, le ST est sous-décalé ou normal. La cinétique de la troponine distingue alors l’infarctus sans sus-décalage de l’angor instable.
key_points:
  en: |-
    - Typical pain is central, constricting and lasts over 20 minutes. In older people and those with diabetes, it may be only dyspnoea, epigastric pain or a faint.
    - Record and read an **ECG within 10 minutes**; repeat it if the pain persists or returns.
    - **ST elevation** counts in two contiguous leads: ≥ 1 mm, except in V2–V3 (≥ 2.5 mm in men under 40, ≥ 2 mm in older men, ≥ 1.5 mm in women). Look for reciprocal depression.
    - Inferior infarct: add **V3R–V4R**. ST depression in V1–V3: add **V7–V9**.
    - Without ST elevation, measure high-sensitivity troponin on arrival and 1 or 2 hours later.
    - Troponin means myocardial injury, not necessarily a blocked artery: think also of embolism, myocarditis, sepsis and tachyarrhythmia.
  fr: |-
    - La douleur typique est rétrosternale, constrictive et dure plus de 20 minutes. Chez le sujet âgé ou diabétique, tout peut se résumer à une dyspnée, une épigastralgie ou un malaise.
    - **ECG réalisé et lu dans les 10 minutes**, à répéter si la douleur persiste ou récidive.
    - Le **sus-décalage du ST** compte dans deux dérivations contiguës : ≥ 1 mm, sauf en V2–V3 (≥ 2,5 mm chez l’homme avant 40 ans, ≥ 2 mm ensuite, ≥ 1,5 mm chez la femme). Chercher le miroir.
    - Infarctus inférieur : ajouter **V3R–V4R**. Sous-décalage de V1 à V3 : ajouter **V7–V9**.
    - Sans sus-décalage, doser la troponine ultrasensible à l’arrivée, puis 1 ou 2 heures après.
    - La troponine signe une lésion myocardique, pas forcément une occlusion : penser aussi à l’embolie pulmonaire, à la myocardite, au sepsis et aux tachyarythmies.
red_flags:
  en: |-
    - Shock, pulmonary oedema, ventricular arrhythmia or refractory pain: **immediate angiography**, even without ST elevation.
    - Hypotension, distended neck veins and clear lungs in an inferior infarct: **right ventricular infarction**. No nitrates or diuretics.
    - A new murmur or sudden collapse: rupture of the septum, a papillary muscle or the free wall.
    - Migrating pain, unequal pulses or a neurological deficit: exclude **aortic dissection** before any antithrombotic.
  fr: |-
    - Choc, œdème pulmonaire, arythmie ventriculaire ou douleur réfractaire : **coronarographie immédiate**, même sans sus-décalage.
    - Hypotension, turgescence jugulaire et poumons libres dans un infarctus inférieur : **extension au ventricule droit**. Ni dérivés nitrés ni diurétiques.
    - Souffle nouveau ou collapsus brutal : rupture septale, de pilier ou de paroi libre.
    - Douleur migratrice, asymétrie des pouls ou déficit neurologique : éliminer une **dissection aortique** avant tout antithrombotique.
course_of_action:
  en: |-
    1. Monitor, with a **defibrillator** at hand. Outside hospital, call the emergency ambulance service.
    2. Give **aspirin** (150–300 mg orally or 75–250 mg intravenously) and relieve pain. Give oxygen only if the saturation is below 90%.
    3. **ST elevation, under 12 hours:** primary angioplasty if it is possible within **120 minutes** of diagnosis, with heparin and prasugrel or ticagrelor. Do not wait for troponin.
    4. If it is not, start fibrinolysis within 10 minutes unless contraindicated, with enoxaparin and clopidogrel, and transfer to an angioplasty centre.
    5. **No ST elevation:** anticoagulate and arrange inpatient angiography, ideally within 24 hours if infarction is confirmed, the ECG is changing or the GRACE score exceeds 140.
    6. Afterwards: dual antiplatelet therapy for 12 months by default, a high-intensity statin (LDL < 1.4 mmol/L), smoking cessation and rehabilitation. Add a beta-blocker and an ACE inhibitor, above all if the ejection fraction is ≤ 40%.
  fr: |-
    1. Scope et **défibrillateur** à proximité. Hors de l’hôpital, appeler le 15.
    2. **Aspirine** (150 à 300 mg per os ou 75 à 250 mg IV) et antalgie. Oxygène seulement si la saturation est inférieure à 90 %.
    3. **Sus-décalage de moins de 12 heures :** angioplastie primaire si elle est possible dans les **120 minutes** suivant le diagnostic, avec héparine et prasugrel ou ticagrélor. Ne pas attendre la troponine.
    4. Sinon, fibrinolyse dans les 10 minutes en l’absence de contre-indication, avec énoxaparine et clopidogrel, puis transfert vers un centre d’angioplastie.
    5. **Sans sus-décalage :** anticoagulation et coronarographie pendant l’hospitalisation, si possible dans les 24 heures en cas d’infarctus confirmé, d’ECG évolutif ou de score GRACE supérieur à 140.
    6. Ensuite : double antiagrégation pendant 12 mois en règle, statine à forte dose (LDL < 0,55 g/L), sevrage tabagique et réadaptation. Bêtabloquant et IEC, surtout si la FEVG est ≤ 40 %.
source_citation: "2023 ESC Guidelines for the management of acute coronary syndromes. Eur Heart J 44(38):3720."
