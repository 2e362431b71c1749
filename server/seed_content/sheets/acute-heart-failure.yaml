specialty: cardiology
premium: true
title:
  en: Acute heart failure
  fr: Insuffisance cardiaque aiguë
pathophysiology:
  en: |-
    A ventricle that is weak or stiff can fill only at high pressure. On the left, that pressure forces fluid into the alveoli; on the right, it distends the veins, the liver and the legs. The kidneys, sensing low flow, retain salt and water and make it worse.

    Congestion may build up over days, or within minutes when a surge in blood pressure shifts blood to the lungs. **The ejection fraction is often normal**, especially in older patients with hypertension.
  fr: |-
    Un ventricule affaibli ou rigide ne se remplit qu’à pression élevée. À gauche, cette pression inonde les alvéoles ; à droite, elle engorge les veines, le foie et les membres inférieurs. Le rein, mal perfusé, retient l’eau et le sel, ce qui aggrave le tableau.

    La congestion s’installe en quelques jours, ou en quelques minutes lorsqu’une poussée hypertensive redistribue le sang vers les poumons. **La fraction d’éjection est souvent normale**, surtout chez le sujet âgé hypertendu.
key_points:
  en: |-
    - The best clues are **orthopnoea**, waking breathless, rapid weight gain, distended neck veins and a third heart sound.
    - Congestion can cause wheeze: in an older patient, it is not always COPD.
    - Ask two questions: is the patient **congested**, and is the patient **poorly perfused**?
    - **BNP < 100 ng/L** or **NT-proBNP < 300 ng/L** makes it unlikely. NT-proBNP supports it above 450 ng/L under 50 years, 900 from 50 to 75, and 1,800 over 75.
    - Peptides rise with atrial fibrillation and renal failure, and are lower in obesity.
    - Always find the **trigger**: coronary syndrome, arrhythmia, hypertension, valve disease, infection, embolism, anaemia, salt, NSAIDs or missed treatment.
  fr: |-
    - Les meilleurs indices sont l’**orthopnée**, la dyspnée paroxystique nocturne, la prise de poids rapide, la turgescence jugulaire et le galop.
    - La congestion peut faire siffler : chez le sujet âgé, des sibilants ne signent pas une BPCO.
    - Deux questions : le patient est-il **congestif** ? Est-il **en bas débit** ?
    - Un **BNP < 100 ng/L** ou un **NT-proBNP < 300 ng/L** la rend improbable. Le NT-proBNP est évocateur au-delà de 450 ng/L avant 50 ans, de 900 entre 50 et 75 ans, de 1 800 après 75 ans.
    - Les peptides augmentent avec la fibrillation atriale et l’insuffisance rénale, et sont abaissés par l’obésité.
    - Toujours chercher le **facteur déclenchant** : syndrome coronarien, arythmie, poussée hypertensive, valvulopathie, infection, embolie, anémie, écart de régime, AINS ou arrêt du traitement.
red_flags:
  en: |-
    - Respiratory rate above 25/min with a saturation below 90%, exhaustion, drowsiness or hypercapnic acidosis.
    - **Cardiogenic shock:** cold, mottled skin, oliguria, confusion and a raised lactate, usually with a systolic pressure below 90 mmHg.
    - Chest pain or ST changes: an acute coronary syndrome.
    - A new murmur, especially with fever or after an infarct: acute valve failure.
  fr: |-
    - Fréquence respiratoire supérieure à 25/min avec saturation inférieure à 90 %, épuisement, somnolence ou acidose hypercapnique.
    - **Choc cardiogénique :** extrémités froides, marbrures, oligurie, confusion et hyperlactatémie, en général avec une PAS inférieure à 90 mmHg.
    - Douleur thoracique ou modification du ST : syndrome coronarien aigu.
    - Souffle nouveau, surtout fébrile ou après un infarctus : valvulopathie aiguë.
course_of_action:
  en: |-
    1. Sit the patient up and monitor. Obtain an ECG, chest imaging, a natriuretic peptide, troponin, electrolytes and creatinine, then echocardiography.
    2. Give oxygen if the saturation is below 90%. Start **non-invasive ventilation** early if distress persists.
    3. Give **intravenous furosemide**: 40 mg, or twice the usual daily oral dose (older guidance allows half as much). Double it if urine output stays below 100 mL an hour over the first 6 hours.
    4. Consider an intravenous **nitrate** if systolic pressure is above 110 mmHg, except in severe aortic stenosis.
    5. Treat the trigger and prevent venous thrombosis. Avoid routine morphine, NSAIDs, verapamil and diltiazem; do not start a beta-blocker until the patient is stable.
    6. In shock: intensive care, urgent echocardiography and inotropic support.
    7. Follow weight, urine output, potassium and creatinine daily. Discharge without congestion, on long-term treatment that includes an SGLT2 inhibitor, with a review in 1 to 2 weeks.
  fr: |-
    1. Asseoir et scoper le patient. ECG, imagerie thoracique, peptide natriurétique, troponine, ionogramme et créatinine, puis échocardiographie.
    2. Oxygène si la saturation est inférieure à 90 %. **Ventilation non invasive** précoce si la détresse persiste.
    3. **Furosémide intraveineux** : 40 mg, ou le double de la dose orale quotidienne habituelle (les recommandations antérieures admettent la moitié). Doubler si la diurèse reste sous 100 mL par heure dans les 6 premières heures.
    4. Envisager un **dérivé nitré** intraveineux si la PAS dépasse 110 mmHg, sauf rétrécissement aortique serré.
    5. Traiter le facteur déclenchant et prévenir la thrombose veineuse. Éviter la morphine systématique, les AINS, le vérapamil et le diltiazem ; ne pas introduire de bêtabloquant avant stabilisation.
    6. En cas de choc : réanimation, échocardiographie urgente et inotropes.
    7. Suivre chaque jour poids, diurèse, kaliémie et créatinine. Sortie sans congestion résiduelle, avec un traitement de fond comprenant un inhibiteur de SGLT2, et une consultation sous 1 à 2 semaines.
source_citation: "2021 ESC Guidelines for the diagnosis and treatment of acute and chronic heart failure. Eur Heart J 42(36):3599 (since replaced by a 2026 edition)."
