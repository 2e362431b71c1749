specialty: respiratory
title:
  en: Pulmonary embolism
  fr: Embolie pulmonaire
pathophysiology:
  en: |-
    A clot, usually from a deep leg or pelvic vein, lodges in the pulmonary arteries. Blood is diverted to the remaining lung, ventilation and perfusion no longer match, and **hypoxaemia with hypocapnia** follows.

    What kills is the **right ventricle**. Faced with a sudden rise in afterload it dilates, becomes ischaemic and compresses the left ventricle, until cardiac output falls.
  fr: |-
    Un thrombus, venu le plus souvent d’une veine profonde des membres inférieurs ou du pelvis, obstrue les artères pulmonaires. Le sang est redistribué vers les territoires libres : cet effet shunt donne une **hypoxémie avec hypocapnie**.

    Le pronostic dépend du **ventricule droit**. Face à la hausse brutale de sa postcharge, il se dilate, s’ischémie et comprime le ventricule gauche, jusqu’à la chute du débit cardiaque.
key_points:
  en: |-
    - Think of it in any unexplained dyspnoea, pleuritic pain, haemoptysis or syncope, above all with **clear lungs and a normal X-ray**.
    - Risk factors: recent surgery, leg fracture, immobility, cancer, previous thrombosis, oestrogen, pregnancy and the postpartum period.
    - Estimate the **clinical probability** (Wells or revised Geneva score) before any test.
    - D-dimer only rules out, and only when the probability is not high: below **500 µg/L**, or **age × 10** after 50.
    - **Simplified PESI**, one point each: age over 80, cancer, chronic heart failure or lung disease, pulse ≥ 110/min, systolic pressure < 100 mmHg, saturation < 90%.
    - A normal ECG, blood gas or echocardiogram does not exclude it in a stable patient.
  fr: |-
    - Y penser devant toute dyspnée, douleur pleurale, hémoptysie ou syncope inexpliquée, surtout si **l’auscultation et la radiographie sont normales**.
    - Facteurs de risque : chirurgie récente, fracture du membre inférieur, immobilisation, cancer, antécédent thromboembolique, œstrogènes, grossesse et post-partum.
    - Évaluer la **probabilité clinique** (score de Wells ou de Genève révisé) avant tout examen.
    - Les D-dimères ne servent qu’à exclure, et seulement si la probabilité n’est pas forte : seuil de **500 µg/L**, ou **âge × 10** après 50 ans.
    - **PESI simplifié**, un point par item : âge > 80 ans, cancer, insuffisance cardiaque ou maladie respiratoire chronique, pouls ≥ 110/min, PAS < 100 mmHg, saturation < 90 %.
    - Un ECG, des gaz du sang ou une échocardiographie normaux ne l’éliminent pas chez un patient stable.
red_flags:
  en: |-
    - **Systolic pressure < 90 mmHg**, or a fall of 40 mmHg or more, for over 15 minutes; shock; cardiac arrest: high-risk embolism.
    - Syncope, distended neck veins, mottling or a rising lactate.
    - Right-to-left ventricle ratio ≥ 1 **and** a raised troponin: intermediate-high risk.
    - Large fluid loads, sedation and intubation can each precipitate collapse.
  fr: |-
    - **PAS < 90 mmHg** ou chute d’au moins 40 mmHg pendant plus de 15 minutes, état de choc, arrêt cardiaque : embolie à haut risque.
    - Syncope, turgescence jugulaire, marbrures, ascension des lactates.
    - Rapport VD/VG ≥ 1 **et** troponine élevée : risque intermédiaire élevé.
    - Un remplissage abondant, une sédation ou une intubation peuvent précipiter le collapsus.
course_of_action:
  en: |-
    1. **Unstable:** bedside echocardiography, unfractionated heparin and thrombolysis (alteplase 100 mg over 2 hours); embolectomy or catheter treatment if thrombolysis is contraindicated.
    2. **Stable, high probability:** anticoagulate now, then CT pulmonary angiography.
    3. **Stable, other probabilities:** D-dimer, then CT if positive. With an intermediate probability, do not let a slow work-up delay anticoagulation.
    4. Give oxygen if the saturation is below 90%.
    5. **Intermediate-high risk:** low-molecular-weight heparin and a monitored bed for 48 to 72 hours.
    6. **Lower risk:** apixaban (10 mg twice daily for 7 days, then 5 mg twice daily) or rivaroxaban (15 mg twice daily for 21 days, then 20 mg daily). Not in pregnancy, antiphospholipid syndrome or severe renal failure.
    7. Consider home treatment if the simplified PESI is 0, the right ventricle is normal and follow-up is arranged.
    8. Treat for **at least 3 months**, then review the risk of recurrence and any persisting breathlessness.
  fr: |-
    1. **Patient instable :** échocardiographie au lit, héparine non fractionnée et thrombolyse (altéplase 100 mg en 2 heures) ; embolectomie ou traitement percutané si elle est contre-indiquée.
    2. **Stable, probabilité forte :** anticoaguler d’emblée, puis angioscanner.
    3. **Stable, probabilité non forte :** D-dimères, puis angioscanner s’ils sont positifs. Si la probabilité est intermédiaire, un bilan qui tarde ne doit pas retarder l’anticoagulation.
    4. Oxygène si la saturation est inférieure à 90 %.
    5. **Risque intermédiaire élevé :** HBPM et surveillance en soins intensifs pendant 48 à 72 heures.
    6. **Risque moindre :** apixaban (10 mg deux fois par jour pendant 7 jours, puis 5 mg deux fois par jour) ou rivaroxaban (15 mg deux fois par jour pendant 21 jours, puis 20 mg par jour). Pas en cas de grossesse, de syndrome des antiphospholipides ou d’insuffisance rénale sévère.
    7. Envisager l’ambulatoire si le PESI simplifié est nul, le ventricule droit normal et le suivi organisé.
    8. Traiter **au moins 3 mois**, puis réévaluer le risque de récidive et rechercher une dyspnée persistante.
source_citation: "2019 ESC Guidelines for the diagnosis and management of acute pulmonary embolism. Eur Heart J 41(4):543."
