specialty: respiratory
premium: true
title:
  en: Community-acquired pneumonia
  fr: Pneumonie aiguë communautaire
pathophysiology:
  en: |-
    Organisms that are inhaled, or aspirated from the throat, multiply in the alveoli, which fill with exudate. Blood still flows through this airless lung, and the **shunt** causes hypoxaemia. Infection can then spread to the pleura or the bloodstream.

    The **pneumococcus** is the bacterium to cover first, because it is common and can kill quickly. Viruses, Mycoplasma, Haemophilus and Legionella account for most other identified causes.
  fr: |-
    Des germes inhalés, ou micro-inhalés depuis l’oropharynx, se multiplient dans les alvéoles, qui se comblent d’exsudat. Ce poumon non ventilé reste perfusé : le **shunt** explique l’hypoxémie. L’infection peut ensuite gagner la plèvre ou le sang.

    Le **pneumocoque** est la bactérie à couvrir en priorité, car il est fréquent et peut tuer vite. Virus, mycoplasme, Haemophilus et légionelle représentent l’essentiel des autres causes identifiées.
key_points:
  en: |-
    - The diagnosis combines fever, cough or dyspnoea, focal crackles and **new consolidation** on X-ray or ultrasound.
    - In older people, confusion, a fall or a fast respiratory rate may be the only sign.
    - No clinical picture identifies the organism reliably. Diarrhoea, confusion and hyponatraemia should prompt a **Legionella urinary antigen** test.
    - **CRB-65**, one point each: confusion, respiratory rate ≥ 30/min, systolic pressure < 90 or diastolic ≤ 60 mmHg, age ≥ 65. At 0, home treatment is usually possible; otherwise consider hospital assessment.
    - Outpatients need no microbiology. In severe disease, take blood and sputum cultures, urinary antigens and a viral PCR.
  fr: |-
    - Le diagnostic associe fièvre, toux ou dyspnée, foyer de crépitants et **condensation récente** à la radiographie ou à l’échographie.
    - Chez le sujet âgé, une confusion, une chute ou une polypnée peut être le seul signe.
    - Aucun tableau clinique n’identifie le germe à coup sûr. Diarrhée, confusion et hyponatrémie doivent faire demander une **antigénurie légionelle**.
    - **CRB-65**, un point par item : confusion, fréquence respiratoire ≥ 30/min, PAS < 90 ou PAD ≤ 60 mmHg, âge ≥ 65 ans. À 0, le traitement ambulatoire est en règle possible ; sinon, envisager une évaluation hospitalière.
    - Pas de microbiologie en ambulatoire. Dans les formes graves : hémocultures, examen des crachats, antigénuries et PCR virale.
red_flags:
  en: |-
    - Septic shock or a need for ventilation: intensive care.
    - Saturation below 90%, respiratory rate ≥ 30/min, confusion, hypothermia or several lobes involved.
    - Immunosuppression, asplenia, decompensated chronic disease or isolation at home.
    - A significant **pleural effusion**: sample it, and drain it if it is purulent, contains bacteria or has a pH below 7.2.
    - No improvement at 72 hours: empyema, abscess, an uncovered organism, tuberculosis, embolism or cancer.
  fr: |-
    - Choc septique ou besoin de ventilation : réanimation.
    - Saturation inférieure à 90 %, fréquence respiratoire ≥ 30/min, confusion, hypothermie ou atteinte multilobaire.
    - Immunodépression, asplénie, comorbidité décompensée ou isolement.
    - **Épanchement pleural** notable : le ponctionner, et le drainer s’il est purulent, s’il contient des germes ou si son pH est inférieur à 7,2.
    - Pas d’amélioration à 72 heures : pleurésie purulente, abcès, germe non couvert, tuberculose, embolie ou cancer.
course_of_action:
  en: |-
    1. Assess severity, choose where to treat and start antibiotics without delay: within an hour in shock.
    2. **Previously well, not severe:** amoxicillin 1 g three times daily; a macrolide if an atypical organism is strongly suspected.
    3. **Significant comorbidity, aspiration or recent influenza:** amoxicillin–clavulanate, following local guidance.
    4. **Severe:** intravenous cefotaxime or ceftriaxone **plus a macrolide**. Consider hydrocortisone.
    5. Give oxygen and fluids as needed. Avoid NSAIDs.
    6. **Reassess at 48 to 72 hours.** Five days of treatment is usually enough once the patient is stable, and some guidelines allow three; more than seven needs a reason.
    7. Offer vaccination and help to stop smoking. Arrange follow-up imaging if symptoms persist, or in a smoker over 50.
  fr: |-
    1. Évaluer la gravité, choisir le lieu de prise en charge et débuter l’antibiotique sans délai : dans l’heure en cas de choc.
    2. **Sujet sain, forme non grave :** amoxicilline 1 g trois fois par jour ; macrolide si un germe atypique est fortement suspecté.
    3. **Comorbidité notable, inhalation ou contexte grippal :** amoxicilline–acide clavulanique, selon les recommandations locales.
    4. **Forme grave :** céfotaxime ou ceftriaxone par voie intraveineuse, **avec un macrolide**. Discuter l’hydrocortisone.
    5. Oxygène et hydratation selon les besoins. Pas d’AINS.
    6. **Réévaluer à 48–72 heures.** Cinq jours suffisent en général une fois le patient stable, trois selon certaines recommandations ; dépasser sept jours doit être justifié.
    7. Proposer vaccinations et sevrage tabagique. Prévoir une imagerie de contrôle si les symptômes persistent, ou chez un fumeur de plus de 50 ans.
source_citation: "NICE NG250. Pneumonia: diagnosis and management, 2025 (recommendations, without the antibiotic tables)."
