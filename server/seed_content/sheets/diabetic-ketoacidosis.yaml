specialty: renal_endocrine
premium: true
title:
  en: Diabetic ketoacidosis in adults
  fr: Acidocétose diabétique de l’adulte
pathophysiology:
  en: |-
    Without insulin, and under the drive of stress hormones, fat is broken down and the liver turns it into **ketoacids**. Meanwhile hyperglycaemia causes an osmotic diuresis that drains several litres of water, with sodium and potassium.

    Plasma potassium is often normal or high because it has left the cells, but the **body’s stores are depleted**. Insulin sends it back in and can unmask a dangerous hypokalaemia.
  fr: |-
    Sans insuline, et sous l’effet des hormones de contre-régulation, la lipolyse s’emballe et le foie produit des **corps cétoniques** acides. L’hyperglycémie entraîne en parallèle une diurèse osmotique qui fait perdre plusieurs litres d’eau, du sodium et du potassium.

    La kaliémie est souvent normale ou haute, car le potassium est sorti des cellules, mais **le stock de l’organisme est effondré**. L’insuline l’y fait rentrer et peut démasquer une hypokaliémie dangereuse.
key_points:
  en: |-
    - Thirst, polyuria and weight loss, then **vomiting, abdominal pain** and deep, rapid breathing. It can mimic a surgical abdomen.
    - Three criteria: glucose ≥ 11.1 mmol/L or known diabetes; **blood ketones ≥ 3 mmol/L**; **pH < 7.30** or bicarbonate < 18 mmol/L (15 in some protocols).
    - A venous gas is enough. The anion gap is raised.
    - Glucose can be nearly normal with an **SGLT2 inhibitor**, in pregnancy or after fasting.
    - Find the trigger: new diabetes, missed insulin or pump failure, infection, infarction, corticosteroids.
    - A high white cell count is usual and does not prove infection; fever does suggest it.
  fr: |-
    - Syndrome polyuropolydipsique et amaigrissement, puis **vomissements, douleurs abdominales** et dyspnée de Kussmaul. Le tableau peut être pseudochirurgical.
    - Trois critères : glycémie ≥ 2 g/L (11,1 mmol/L) ou diabète connu ; **cétonémie ≥ 3 mmol/L** ; **pH < 7,30** ou bicarbonates < 18 mmol/L (15 dans certains protocoles).
    - Un gaz veineux suffit. Le trou anionique est augmenté.
    - La glycémie peut être presque normale sous **inhibiteur de SGLT2**, pendant la grossesse ou après un jeûne.
    - Chercher la cause : diabète inaugural, arrêt de l’insuline ou panne de pompe, infection, infarctus, corticoïdes.
    - L’hyperleucocytose est habituelle et ne prouve pas l’infection ; la fièvre, elle, doit la faire chercher.
red_flags:
  en: |-
    - **pH < 7.0**, bicarbonate < 10 mmol/L or ketones > 6 mmol/L.
    - **Potassium < 3.5 mmol/L** on arrival, or ECG changes.
    - Reduced consciousness, shock, oliguria or hypoxaemia.
    - Pregnancy, old age, or heart or kidney failure.
    - Headache or drowsiness during treatment: cerebral oedema, mainly in the young.
  fr: |-
    - **pH < 7,0**, bicarbonates < 10 mmol/L ou cétonémie > 6 mmol/L.
    - **Kaliémie < 3,5 mmol/L** à l’arrivée, ou anomalies ECG.
    - Troubles de la conscience, choc, oligurie ou hypoxémie.
    - Grossesse, grand âge, insuffisance cardiaque ou rénale.
    - Céphalées ou somnolence en cours de traitement : œdème cérébral, surtout chez le sujet jeune.
course_of_action:
  en: |-
    1. **Fluid first:** 0.9% saline or a balanced crystalloid, about 1 L in the first hour, then the remaining deficit over 24 to 48 hours.
    2. **Know the potassium before giving insulin.** Below 3.5 mmol/L, replace it first. Otherwise add it once it is below about 5 mmol/L, aiming for 4–5.
    3. Infuse soluble **insulin at 0.1 unit/kg/h**. Continue any usual long-acting insulin.
    4. When glucose falls below **14 mmol/L**, add a glucose infusion and keep the insulin running, usually at half the rate: it is there to clear the ketones.
    5. Treat the trigger. Bicarbonate is not routine.
    6. Check glucose hourly, and ketones, potassium and pH every 2 to 4 hours.
    7. Once ketones are below 0.6 mmol/L, pH is at least 7.30 and the patient is eating, give subcutaneous insulin **before** stopping the infusion. Teach sick-day rules.
  fr: |-
    1. **Réhydrater d’abord :** NaCl 0,9 % ou cristalloïde balancé, environ 1 L la première heure, puis le reste du déficit en 24 à 48 heures.
    2. **Connaître la kaliémie avant l’insuline.** Sous 3,5 mmol/L, recharger d’abord. Sinon, apporter du potassium dès qu’elle passe sous 5 mmol/L environ, pour une cible de 4 à 5.
    3. **Insuline rapide à 0,1 UI/kg/h** à la seringue électrique. Maintenir l’insuline basale habituelle.
    4. Quand la glycémie passe sous **2,5 g/L (14 mmol/L)**, ajouter du glucosé sans arrêter l’insuline, en général à demi-débit : elle sert à éteindre la cétose.
    5. Traiter la cause. Pas de bicarbonate systématique.
    6. Glycémie toutes les heures ; cétonémie, kaliémie et pH toutes les 2 à 4 heures.
    7. Quand la cétonémie est inférieure à 0,6 mmol/L, le pH d’au moins 7,30 et l’alimentation reprise, injecter l’insuline sous-cutanée **avant** d’arrêter la perfusion. Enseigner la conduite à tenir en cas de maladie intercurrente.
