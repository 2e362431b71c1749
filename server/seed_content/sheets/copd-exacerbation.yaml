specialty: respiratory
premium: true
title:
  en: COPD exacerbation
  fr: Exacerbation de BPCO
pathophysiology:
  en: |-
    Infection or pollution inflames airways that are permanently narrowed. Expiration no longer has time to finish, air is trapped, and the flattened diaphragm works at a disadvantage. When it tires, **carbon dioxide rises and pH falls**.

    Too much oxygen worsens hypercapnia, mainly by sending blood back to poorly ventilated lung and by releasing carbon dioxide from haemoglobin. The answer is to **titrate** oxygen, never to withhold it.
  fr: |-
    Une infection ou un pic de pollution enflamme des bronches déjà obstruées. L’expiration n’a plus le temps de s’achever, l’air reste piégé et le diaphragme aplati perd son efficacité. Lorsqu’il s’épuise, **la capnie monte et le pH baisse**.

    Un excès d’oxygène aggrave l’hypercapnie, surtout en reperfusant des zones mal ventilées et en libérant le CO₂ lié à l’hémoglobine. Il faut donc **titrer** l’oxygène, jamais en priver le patient.
key_points:
  en: |-
    - An exacerbation is an increase in dyspnoea, cough or sputum over less than 14 days, beyond the usual daily variation.
    - Look for what mimics or accompanies it: **pneumonia, heart failure, pulmonary embolism**, pneumothorax, arrhythmia, and sedatives or opioids.
    - Find out the baseline: FEV₁, usual saturation, home oxygen or ventilation, and previous admissions.
    - In hospital: blood gas, chest X-ray, ECG, blood count, CRP and electrolytes.
    - **The pH, not the PaCO₂, shows how acute it is.** A high bicarbonate indicates long-standing hypercapnia.
    - Frankly **purulent sputum** is the best bedside sign of bacterial infection.
  fr: |-
    - L’exacerbation est une majoration de la dyspnée, de la toux ou de l’expectoration en moins de 14 jours, au-delà des variations quotidiennes.
    - Chercher ce qui la mime ou l’accompagne : **pneumonie, insuffisance cardiaque, embolie pulmonaire**, pneumothorax, arythmie, prise de sédatifs ou d’opioïdes.
    - Connaître l’état de base : VEMS, saturation habituelle, oxygène ou ventilation à domicile, hospitalisations antérieures.
    - À l’hôpital : gaz du sang, radiographie du thorax, ECG, NFS, CRP et ionogramme.
    - **C’est le pH, et non la PaCO₂, qui signe le caractère aigu.** Des bicarbonates élevés témoignent d’une hypercapnie ancienne.
    - La **purulence franche** des crachats est le meilleur signe clinique d’infection bactérienne.
red_flags:
  en: |-
    - Drowsiness, confusion, asterixis or sweating: hypercapnia.
    - Paradoxical abdominal movement, an ineffective cough or inability to speak.
    - **pH < 7.35 with PaCO₂ > 45 mmHg (6 kPa)**; below 7.25, non-invasive ventilation often fails.
    - Hypotension, mottling, arrhythmia or new right heart failure.
    - Admit also for severe underlying disease, major comorbidity, failed treatment or isolation at home.
  fr: |-
    - Somnolence, confusion, astérixis ou sueurs : hypercapnie.
    - Respiration abdominale paradoxale, toux inefficace, impossibilité de parler.
    - **pH < 7,35 avec PaCO₂ > 45 mmHg** ; en dessous de 7,25, l’échec de la ventilation non invasive est fréquent.
    - Hypotension, marbrures, arythmie ou signes droits récents.
    - Hospitaliser aussi en cas de BPCO sévère, de comorbidité lourde, d’échec du traitement ou d’isolement.
course_of_action:
  en: |-
    1. Titrate oxygen to **88–92%** and repeat the blood gas within an hour.
    2. Give a short-acting **beta-2 agonist**, with or without ipratropium. Drive nebulisers with air if the patient is hypercapnic.
    3. Consider prednisone 40 mg daily for **5 days**, mainly in hospital or when bronchodilators are not enough.
    4. Give an antibiotic for 5 days, such as amoxicillin with or without clavulanate, if sputum has become more abundant and purulent, or the patient needs ventilation.
    5. Start **non-invasive ventilation** for hypercapnic acidosis. Intubate if it fails, in keeping with the patient’s wishes.
    6. Prevent venous thrombosis. Give no sedatives or cough suppressants.
    7. Before discharge: long-acting bronchodilators, inhaler technique, smoking cessation, vaccines and pulmonary rehabilitation.
  fr: |-
    1. Titrer l’oxygène pour une saturation de **88 à 92 %** et contrôler les gaz du sang dans l’heure.
    2. **Bêta-2-mimétique** de courte durée d’action, avec ou sans ipratropium. Nébuliser sous air en cas d’hypercapnie.
    3. Discuter la prednisone, 40 mg par jour pendant **5 jours**, surtout à l’hôpital ou si les bronchodilatateurs ne suffisent pas.
    4. Antibiotique pendant 5 jours, par exemple amoxicilline avec ou sans acide clavulanique, si les crachats sont devenus plus abondants et purulents, ou si le patient doit être ventilé.
    5. **Ventilation non invasive** en cas d’acidose hypercapnique. Intubation en cas d’échec, dans le respect des volontés du patient.
    6. Prévenir la thrombose veineuse. Ni sédatif ni antitussif.
    7. Avant la sortie : bronchodilatateurs de longue durée d’action, technique d’inhalation, sevrage tabagique, vaccinations et réadaptation respiratoire.
