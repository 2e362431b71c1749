specialty: cardiology
premium: true
title:
  en: Acute pericarditis
  fr: Péricardite aiguë
pathophysiology:
  en: |-
    The two layers of the pericardium become inflamed, in Europe usually after a viral infection or with no cause found. They rub, which hurts, and the inflammation spreads to the surface of the myocardium, which alters the ECG **in nearly every lead**.

    Fluid may collect. Because the sac stretches slowly, the **speed** of accumulation matters more than the volume: a small, rapid effusion can stop the right heart from filling.
  fr: |-
    Les deux feuillets du péricarde s’enflamment, le plus souvent en Europe après une virose ou sans cause retrouvée. Leur frottement est douloureux, et l’inflammation gagne l’épicarde, d’où des anomalies ECG **dans presque toutes les dérivations**.

    Un épanchement peut se former. Le sac péricardique se distendant lentement, la **vitesse** d’installation compte plus que le volume : un épanchement modeste mais rapide peut empêcher le remplissage du cœur droit.
key_points:
  en: |-
    - The diagnosis is definite with typical pain and two other signs, and possible with one: a **friction rub**, ECG changes, a raised CRP, or a new effusion or pericardial inflammation on imaging.
    - The pain is sharp, worse on inspiration and lying flat, and **eased by sitting forward**.
    - ECG: **widespread concave ST elevation and PR depression**, with no reciprocal change (except in aVR and V1) and no Q waves.
    - The rub comes and goes, and a normal echocardiogram does not exclude the diagnosis.
    - Work-up: ECG, echocardiography, troponin, CRP, blood count, creatinine and chest X-ray. Viral serology is not useful.
    - Other causes: tuberculosis, cancer, lupus, uraemia, recent infarction or heart surgery.
  fr: |-
    - Le diagnostic est certain devant une douleur typique et deux autres signes, possible avec un seul : **frottement**, anomalies ECG, CRP élevée, épanchement récent ou inflammation péricardique à l’imagerie.
    - La douleur est vive, majorée par l’inspiration et le décubitus, **soulagée par l’antéflexion**.
    - ECG : **sus-décalage concave et diffus du ST, sous-décalage du PQ**, sans miroir (sauf en aVR et V1) ni onde Q.
    - Le frottement est fugace, et une échocardiographie normale n’élimine pas le diagnostic.
    - Bilan : ECG, échocardiographie, troponine, CRP, NFS, créatinine et radiographie du thorax. Les sérologies virales sont inutiles.
    - Autres causes : tuberculose, cancer, lupus, urémie, infarctus ou chirurgie cardiaque récents.
red_flags:
  en: |-
    - **Tamponade:** tachycardia, hypotension, distended neck veins and an inspiratory fall in systolic pressure of over 10 mmHg. Drain urgently; avoid diuretics and vasodilators.
    - **Admit** for fever above 38 °C, a subacute onset, an effusion over 20 mm or no response after a week of treatment.
    - Admit also for a raised troponin (myocardial involvement), immunosuppression, trauma or anticoagulant treatment.
    - ST elevation confined to one territory, or with reciprocal depression, is an infarct until proved otherwise.
  fr: |-
    - **Tamponnade :** tachycardie, hypotension, turgescence jugulaire et baisse inspiratoire de la PAS de plus de 10 mmHg. Drainer en urgence ; ni diurétique ni vasodilatateur.
    - **Hospitaliser** en cas de fièvre supérieure à 38 °C, de début subaigu, d’épanchement de plus de 20 mm ou d’échec après une semaine de traitement.
    - Hospitaliser aussi en cas de troponine élevée (atteinte myocardique), d’immunodépression, de traumatisme ou de traitement anticoagulant.
    - Un sus-décalage limité à un territoire, ou avec miroir, est un infarctus jusqu’à preuve du contraire.
course_of_action:
  en: |-
    1. Exclude infarction, aortic dissection and pulmonary embolism.
    2. With no red flag, treat at home.
    3. Give **ibuprofen 600 mg** or **aspirin 750–1,000 mg every 8 hours** for 1 to 2 weeks, with a proton pump inhibitor. Taper once the pain has gone and CRP is normal.
    4. Add **colchicine for at least 3 months**: 0.5 mg daily under 70 kg, otherwise 0.5 mg twice daily. It halves recurrences. Check renal function and interactions, above all macrolides; diarrhoea is the first sign of overdose.
    5. Avoid corticosteroids as first-line treatment, since they favour recurrence.
    6. No sport for **at least a month**, and until a review shows no symptoms and a normal CRP and ECG.
    7. Review at **one week**.
  fr: |-
    1. Éliminer un infarctus, une dissection aortique et une embolie pulmonaire.
    2. En l’absence de signe d’alerte, traiter en ambulatoire.
    3. **Ibuprofène 600 mg** ou **aspirine 750 à 1 000 mg toutes les 8 heures** pendant 1 à 2 semaines, avec un inhibiteur de la pompe à protons. Diminuer une fois la douleur disparue et la CRP normalisée.
    4. Associer la **colchicine pendant au moins 3 mois** : 0,5 mg par jour en dessous de 70 kg, sinon 0,5 mg deux fois par jour. Elle divise les récidives par deux. Vérifier la fonction rénale et les interactions, surtout macrolides et pristinamycine ; la diarrhée est le premier signe de surdosage.
    5. Pas de corticoïdes en première intention : ils favorisent les récidives.
    6. Pas de sport pendant **au moins un mois** ; reprise après réévaluation, si les symptômes ont disparu et si la CRP et l’ECG sont normaux.
    7. Revoir le patient à **une semaine**.
source_citation: "2025 ESC Guidelines for the management of myocarditis and pericarditis. Eur Heart J 46(40):3952."
