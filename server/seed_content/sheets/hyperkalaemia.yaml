specialty: renal_endocrine
title:
  en: Hyperkalaemia
  fr: Hyperkaliémie
pathophysiology:
  en: |-
    About 98% of the body’s potassium is inside cells, and the kidneys excrete the daily intake under the control of aldosterone. The plasma level rises when **excretion fails** or when potassium **leaves the cells**, as in acidosis, insulin deficiency or cell lysis.

    A high level partly depolarises cell membranes. In the heart, repolarisation speeds up and conduction slows, ending in ventricular fibrillation or asystole. In skeletal muscle, it causes flaccid weakness.
  fr: |-
    Environ 98 % du potassium est intracellulaire, et le rein élimine les apports quotidiens sous le contrôle de l’aldostérone. La kaliémie monte lorsque **l’excrétion diminue** ou que le potassium **sort des cellules** : acidose, carence en insuline, lyse cellulaire.

    L’hyperkaliémie dépolarise partiellement les membranes. Dans le cœur, la repolarisation s’accélère et la conduction ralentit, jusqu’à la fibrillation ventriculaire ou l’asystolie. Dans le muscle, elle donne un déficit flasque.
key_points:
  en: |-
    - Mild from 5.5 mmol/L, moderate from 6.0 and **severe from 6.5**. Any level with ECG changes is an emergency.
    - ECG: **tall, narrow, peaked T waves**, then flat P waves and a long PR, then a **broad QRS** and bradycardia, and finally a sine wave. A normal ECG does not make it safe.
    - Main causes: renal failure, adrenal insufficiency, ketoacidosis, rhabdomyolysis and tumour lysis.
    - Check the drugs: **ACE inhibitors, angiotensin receptor blockers, spironolactone, NSAIDs, trimethoprim**, heparin, potassium supplements and salt substitutes.
    - Haemolysis, a tight tourniquet or very high platelet or white cell counts give false results. Repeat the sample, but never delay treatment if the ECG is abnormal.
  fr: |-
    - Légère à partir de 5,5 mmol/L, modérée à partir de 6,0, **sévère à partir de 6,5**. Tout retentissement ECG est une urgence, quel que soit le chiffre.
    - ECG : **ondes T amples, pointues, à base étroite**, puis aplatissement de P et allongement du PR, puis **QRS larges** et bradycardie, enfin aspect sinusoïdal. Un ECG normal ne met pas à l’abri.
    - Causes principales : insuffisance rénale, insuffisance surrénale, acidocétose, rhabdomyolyse et lyse tumorale.
    - Relire l’ordonnance : **IEC, ARA II, spironolactone, AINS, triméthoprime**, héparine, suppléments potassiques et sels de régime.
    - Hémolyse, garrot serré, thrombocytose ou hyperleucocytose majeures donnent de fausses hyperkaliémies. Contrôler, sans jamais retarder le traitement si l’ECG est anormal.
red_flags:
  en: |-
    - **Broad QRS, bradycardia or ventricular arrhythmia:** cardiac arrest may be minutes away.
    - Ascending weakness, or tingling around the mouth.
    - Oliguria or a missed dialysis session: drugs will only buy time.
    - Ongoing cell lysis, in which potassium rises fast.
    - Hypotension with hyponatraemia or hypoglycaemia: adrenal crisis, which needs hydrocortisone.
  fr: |-
    - **QRS larges, bradycardie ou arythmie ventriculaire :** l’arrêt cardiaque peut survenir en quelques minutes.
    - Déficit moteur ascendant, paresthésies péribuccales.
    - Oligoanurie ou séance de dialyse manquée : les médicaments ne feront que gagner du temps.
    - Lyse cellulaire en cours, où la kaliémie monte vite.
    - Hypotension avec hyponatrémie ou hypoglycémie : insuffisance surrénale aiguë, qui impose l’hydrocortisone.
course_of_action:
  en: |-
    1. Record an ECG at once, monitor, and confirm on a blood gas analyser.
    2. **Protect the heart** if the ECG is abnormal: 30 mL of 10% calcium gluconate intravenously over 10 minutes, repeated if changes persist. It acts within minutes, lasts 30 to 60 minutes and does not lower potassium. Seek advice in digoxin toxicity.
    3. **Shift potassium into cells:** 10 units of soluble insulin with 25 g of glucose intravenously, and 10–20 mg of nebulised salbutamol. If glucose was below 7 mmol/L, follow with 10% glucose at 50 mL/h for 5 hours. Keep bicarbonate for marked metabolic acidosis.
    4. **Remove it:** restore urine flow, with fluid if depleted or a loop diuretic if overloaded. Dialyse if it is refractory or the patient is anuric. Binders are too slow to be used alone.
    5. Stop every drug and infusion that raises potassium.
    6. Check glucose regularly for at least 6 hours, and potassium at 1, 2, 4 and 6 hours: it **rebounds** as insulin wears off.
  fr: |-
    1. ECG immédiat, scope, et confirmation sur un gaz du sang.
    2. **Protéger le cœur** si l’ECG est anormal : 30 mL de gluconate de calcium à 10 % IV en 10 minutes, à renouveler si les anomalies persistent. Il agit en quelques minutes, pendant 30 à 60 minutes, sans abaisser la kaliémie. Avis spécialisé en cas d’intoxication digitalique.
    3. **Faire entrer le potassium dans les cellules :** 10 UI d’insuline rapide avec 25 g de glucose IV, et 10 à 20 mg de salbutamol en nébulisation. Si la glycémie initiale est inférieure à 1,26 g/L, prendre le relais par du glucosé à 10 %, 50 mL/h pendant 5 heures. Réserver le bicarbonate aux acidoses métaboliques marquées.
    4. **L’éliminer :** relancer la diurèse, par le remplissage en cas d’hypovolémie ou un diurétique de l’anse en cas de surcharge. Dialyser si elle est réfractaire ou si le patient est anurique. Les chélateurs sont trop lents pour suffire.
    5. Arrêter tout médicament et toute perfusion hyperkaliémiants.
    6. Surveiller la glycémie pendant au moins 6 heures, et la kaliémie à 1, 2, 4 et 6 heures : elle **remonte** quand l’effet de l’insuline s’épuise.
