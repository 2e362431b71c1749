- slug: renal-endocrine-first-drug-in-hyperkalaemia
  stem:
    en: A 70-year-old woman has a potassium of 7.6 mmol/L, with peaked T waves and a broad QRS. She does not take digoxin. Which treatment comes first?
    fr: Une femme de 70 ans a une kaliémie à 7,6 mmol/L, avec des ondes T pointues et des QRS larges. Elle ne prend pas de digoxine. Quel traitement passe en premier ?
  options:
    - en: Intravenous insulin with glucose
      fr: L’insuline–glucose intraveineuse
    - en: Nebulised salbutamol
      fr: Le salbutamol en nébulisation
    - en: Intravenous furosemide
      fr: Le furosémide intraveineux
    - en: Intravenous calcium
      fr: Le calcium intraveineux
      correct: true
  explanation:
    en: Calcium stabilises the myocardium within minutes, without changing the potassium level. Insulin with glucose follows immediately, but takes about 15 minutes to start working.
    fr: Le calcium stabilise le myocarde en quelques minutes, sans modifier la kaliémie. L’insuline–glucose suit aussitôt, mais met une quinzaine de minutes à agir.
  related_sheet: hyperkalaemia

- slug: renal-endocrine-drugs-that-raise-potassium
  stem:
    en: A 76-year-old man with chronic kidney disease has a potassium of 6.1 mmol/L. Which of his medicines contribute?
    fr: Un homme de 76 ans, insuffisant rénal chronique, a une kaliémie à 6,1 mmol/L. Lesquels de ses médicaments y contribuent ?
  options:
    - en: Losartan
      fr: Le losartan
      correct: true
    - en: Indapamide
      fr: L’indapamide
    - en: Inhaled salbutamol
      fr: Le salbutamol inhalé
    - en: Co-trimoxazole
      fr: Le cotrimoxazole
      correct: true
    - en: Spironolactone
      fr: La spironolactone
      correct: true
  explanation:
    en: Losartan and spironolactone reduce the effect of aldosterone, and the trimethoprim in co-trimoxazole blocks the same sodium channel as amiloride. Indapamide is also a diuretic but wastes potassium, and salbutamol drives it into cells.
    fr: Losartan et spironolactone diminuent l’effet de l’aldostérone, et le triméthoprime du cotrimoxazole bloque le même canal sodique que l’amiloride. L’indapamide est aussi un diurétique, mais hypokaliémiant, et le salbutamol fait entrer le potassium dans les cellules.
  related_sheet: hyperkalaemia

- slug: renal-endocrine-prerenal-indices
  stem:
    en: After three days of diarrhoea, a 68-year-old woman who takes no diuretic has a creatinine of 210 µmol/L. Which findings favour a prerenal cause?
    fr: Après trois jours de diarrhée, une femme de 68 ans qui ne prend pas de diurétique a une créatinine à 210 µmol/L. Quels résultats orientent vers une insuffisance rénale fonctionnelle ?
  options:
    - en: Urea raised more than creatinine
      fr: Une urée proportionnellement plus élevée que la créatinine
      correct: true
    - en: Red cell casts in the urine
      fr: Des cylindres hématiques
    - en: A urine osmolality of 650 mOsm/kg
      fr: Une osmolalité urinaire à 650 mOsm/kg
      correct: true
    - en: A urine sodium of 10 mmol/L
      fr: Une natriurèse à 10 mmol/L
      correct: true
    - en: A fractional sodium excretion of 3%
      fr: Une fraction d’excrétion du sodium à 3 %
  explanation:
    en: Healthy but underperfused tubules reabsorb sodium, water and urea. A fractional sodium excretion of 3% suggests that they no longer can, as in tubular necrosis, and red cell casts indicate glomerulonephritis.
    fr: Des tubules sains mais hypoperfusés réabsorbent le sodium, l’eau et l’urée. Une fraction d’excrétion du sodium à 3 % suggère qu’ils n’en sont plus capables, comme dans la nécrose tubulaire, et les cylindres hématiques signent une glomérulonéphrite.
  related_sheet: acute-kidney-injury

- slug: renal-endocrine-anuria-in-an-older-man
  stem:
    en: An 82-year-old man is agitated and has passed no urine for 18 hours, since starting hydroxyzine. He has a tender, dull suprapubic swelling, and his creatinine is 320 µmol/L. What do you do first?
    fr: Un homme de 82 ans est agité et n’a pas uriné depuis 18 heures, après l’introduction d’hydroxyzine. Il a une voussure sus-pubienne mate et douloureuse, et sa créatinine est à 320 µmol/L. Que faites-vous en premier ?
  options:
    - en: Infuse a litre of saline
      fr: Perfuser un litre de NaCl 0,9 %
    - en: Catheterise the bladder
      fr: Poser une sonde vésicale
      correct: true
    - en: Request a CT urogram
      fr: Demander un uroscanner
    - en: Give intravenous furosemide
      fr: Injecter du furosémide
  explanation:
    en: This is acute retention, provoked by an anticholinergic drug, and drainage treats both the pain and the kidneys. Watch afterwards for haematuria and a large diuresis. Furosemide or fluid would only fill the bladder further.
    fr: C’est une rétention aiguë, favorisée par un anticholinergique ; le drainage traite à la fois la douleur et le rein. On guette ensuite l’hématurie a vacuo et le syndrome de levée d’obstacle. Furosémide ou remplissage ne feraient que distendre davantage la vessie.
  related_sheet: acute-kidney-injury

- slug: renal-endocrine-urgent-dialysis
  stem:
    en: A 64-year-old man has oliguric acute kidney injury. Which complications call for urgent dialysis?
    fr: Un homme de 64 ans a une insuffisance rénale aiguë oligurique. Quelles complications imposent une dialyse en urgence ?
  options:
    - en: Potassium of 7.2 mmol/L despite treatment
      fr: Une kaliémie à 7,2 mmol/L malgré le traitement
      correct: true
    - en: A creatinine of 450 µmol/L
      fr: Une créatinine à 450 µmol/L
    - en: A phosphate of 2.0 mmol/L
      fr: Une phosphatémie à 2,0 mmol/L
    - en: Pulmonary oedema that resists diuretics
      fr: Un œdème pulmonaire résistant aux diurétiques
      correct: true
    - en: Uraemic pericarditis
      fr: Une péricardite urémique
      correct: true
  explanation:
    en: "Dialysis is urgent for complications that threaten life and resist drugs. No creatinine value is an indication by itself: starting on figures alone does not improve survival."
    fr: "La dialyse est urgente devant une complication vitale qui résiste au traitement médical. Aucun chiffre de créatinine ne constitue à lui seul une indication : dialyser sur les seuls chiffres n’améliore pas la survie."
  related_sheet: acute-kidney-injury

- slug: renal-endocrine-low-potassium-in-ketoacidosis
  stem:
    en: A 24-year-old woman has diabetic ketoacidosis, with a pH of 7.12 and a potassium of 2.9 mmol/L. Saline is running. What comes next?
    fr: Une femme de 24 ans est en acidocétose diabétique, avec un pH à 7,12 et une kaliémie à 2,9 mmol/L. La réhydratation est en cours. Quelle est l’étape suivante ?
  options:
    - en: Start insulin, then recheck potassium in two hours
      fr: Débuter l’insuline, puis contrôler la kaliémie à deux heures
    - en: Infuse sodium bicarbonate
      fr: Perfuser du bicarbonate de sodium
    - en: Replace potassium, then start insulin
      fr: Recharger en potassium, puis débuter l’insuline
      correct: true
    - en: Give an intravenous insulin bolus
      fr: Injecter un bolus d’insuline
  explanation:
    en: A low potassium despite acidosis means a profound deficit. Insulin would drive it lower and could cause a fatal arrhythmia, so it waits until potassium is about 3.5 mmol/L. Bicarbonate also lowers potassium.
    fr: "Une hypokaliémie malgré l’acidose traduit un déficit profond. L’insuline l’aggraverait, avec un risque d’arythmie mortelle : on attend une kaliémie d’environ 3,5 mmol/L. Le bicarbonate abaisse lui aussi la kaliémie."
  related_sheet: diabetic-ketoacidosis

- slug: renal-endocrine-diagnosing-diabetes
  stem:
    en: Which results establish a diagnosis of diabetes in an adult who is not pregnant?
    fr: Quels résultats permettent de porter le diagnostic de diabète chez un adulte, en dehors de la grossesse ?
  options:
    - en: Fasting glucose of 7.6 mmol/L on two occasions
      fr: Une glycémie à jeun à 1,37 g/L à deux reprises
      correct: true
    - en: Fasting glucose of 6.4 mmol/L on two occasions
      fr: Une glycémie à jeun à 1,15 g/L à deux reprises
    - en: Random glucose of 14 mmol/L with thirst and polyuria
      fr: Une glycémie à 2,52 g/L avec syndrome polyuropolydipsique
      correct: true
    - en: Glucose on two urine dipsticks
      fr: Une glycosurie sur deux bandelettes
    - en: Glucose of 9 mmol/L two hours after a 75 g load
      fr: Une glycémie à 1,62 g/L deux heures après 75 g de glucose
  explanation:
    en: Diabetes is a confirmed fasting glucose of at least 7.0 mmol/L, or at least 11.1 mmol/L with symptoms or after a glucose load. A fasting value of 6.4 and a two-hour value of 9 indicate prediabetes. Glycosuria is not a criterion.
    fr: Le diabète se définit par une glycémie à jeun d’au moins 1,26 g/L, confirmée, ou d’au moins 2 g/L avec symptômes ou après charge en glucose. Les valeurs de 1,15 g/L à jeun et de 1,62 g/L à deux heures indiquent un prédiabète. La glycosurie n’est pas un critère.

- slug: renal-endocrine-sulfonylurea-hypoglycaemia
  stem:
    en: An 83-year-old woman with kidney disease who takes glimepiride is found unconscious, with a glucose of 1.8 mmol/L. She wakes up fully after intravenous glucose. What next?
    fr: Une femme de 83 ans, insuffisante rénale et traitée par glimépiride, est trouvée inconsciente avec une glycémie à 0,32 g/L. Elle se réveille complètement après du glucose intraveineux. Que faites-vous ensuite ?
  options:
    - en: Admit her on a glucose infusion
      fr: L’hospitaliser sous perfusion de glucosé
      correct: true
    - en: Send her home after a starchy meal
      fr: La laisser rentrer après un repas riche en féculents
    - en: Give intramuscular glucagon
      fr: Injecter du glucagon intramusculaire
    - en: Halve the dose and review in a week
      fr: Diviser la dose par deux et la revoir dans une semaine
  explanation:
    en: A sulfonylurea keeps releasing insulin for a day or more, especially in kidney disease, so hypoglycaemia will return after a meal wears off. Stop the drug, infuse glucose and monitor. Glucagon stimulates yet more insulin.
    fr: "Un sulfamide stimule l’insulinosécrétion pendant un jour ou plus, surtout en cas d’insuffisance rénale : l’hypoglycémie récidivera après le repas. On l’arrête, on perfuse du glucosé et l’on surveille. Le glucagon stimule encore la sécrétion d’insuline."

- slug: renal-endocrine-first-thyroid-test
  stem:
    en: A 44-year-old woman is tired, constipated and sensitive to cold. Her thyroid feels normal and she has no pituitary history. Which thyroid test do you request first?
    fr: Une femme de 44 ans est fatiguée, constipée et frileuse. Sa thyroïde est normale à la palpation et elle n’a pas d’antécédent hypophysaire. Quel examen thyroïdien demandez-vous en premier ?
  options:
    - en: Free T3
      fr: Un dosage de la T3 libre
    - en: Thyroid ultrasound
      fr: Une échographie
    - en: Serum TSH
      fr: Un dosage de la TSH
      correct: true
    - en: Thyroid peroxidase antibodies
      fr: Des anticorps anti-TPO
  explanation:
    en: TSH is the most sensitive test, and a normal value excludes primary hypothyroidism. Free T4 and antibodies follow only if it is high. Free T3 stays normal until late, and ultrasound does not measure function.
    fr: "La TSH est le dosage le plus sensible : normale, elle exclut une hypothyroïdie périphérique. T4 libre et anticorps ne viennent que si elle est élevée. La T3 libre reste longtemps normale, et l’échographie n’évalue pas la fonction."
  related_sheet: hyperthyroidism

- slug: renal-endocrine-vomiting-with-addisons
  stem:
    en: A 40-year-old man with Addison’s disease has been vomiting for a day and cannot keep his tablets down. His blood pressure is 82/50 mmHg. What should be done at once?
    fr: Un homme de 40 ans atteint de maladie d’Addison vomit depuis la veille et ne garde pas ses comprimés. Sa pression est à 82/50 mmHg. Que faut-il faire immédiatement ?
  options:
    - en: Perform an ACTH stimulation test first
      fr: Réaliser d’abord un test au Synacthène
    - en: Inject 100 mg of hydrocortisone
      fr: Injecter 100 mg d’hydrocortisone
      correct: true
    - en: Check his capillary glucose
      fr: Mesurer la glycémie capillaire
      correct: true
    - en: Infuse 0.9% saline
      fr: Perfuser du NaCl 0,9 %
      correct: true
    - en: Add potassium to the infusion
      fr: Ajouter du potassium à la perfusion
  explanation:
    en: Adrenal crisis is treated on suspicion, with hydrocortisone and saline, and hypoglycaemia is common. No test should delay this. Despite the vomiting, potassium is usually high because aldosterone is lacking.
    fr: L’insuffisance surrénale aiguë se traite dès la suspicion, par hydrocortisone et sérum salé, et l’hypoglycémie y est fréquente. Aucun test ne doit retarder le traitement. Malgré les vomissements, la kaliémie est en général élevée, faute d’aldostérone.

- slug: renal-endocrine-seizure-with-low-sodium
  stem:
    en: A 29-year-old woman has a seizure after a marathon during which she drank a great deal of water. Her sodium is 118 mmol/L and her glucose is normal. What is the treatment?
    fr: Une femme de 29 ans convulse après un marathon pendant lequel elle a bu énormément d’eau. La natrémie est à 118 mmol/L et la glycémie normale. Quel est le traitement ?
  options:
    - en: Oral tolvaptan
      fr: Du tolvaptan oral
    - en: A bolus of 3% saline
      fr: Un bolus de NaCl à 3 %
      correct: true
    - en: Fluid restriction alone
      fr: Une restriction hydrique seule
    - en: Two litres of 0.9% saline
      fr: Deux litres de NaCl à 0,9 %
  explanation:
    en: "A seizure means cerebral oedema: give 150 mL of 3% saline over 20 minutes, repeated until sodium has risen by about 5 mmol/L. Isotonic saline is unreliable while ADH is high, and fluid restriction is far too slow."
    fr: "La convulsion traduit un œdème cérébral : 150 mL de NaCl à 3 % en 20 minutes, à répéter jusqu’à gagner environ 5 mmol/L. Le sérum isotonique est aléatoire tant que l’ADH est élevée, et la restriction hydrique bien trop lente."

- slug: renal-endocrine-complicated-renal-colic
  stem:
    en: A 46-year-old woman has an obstructing ureteric stone. Which findings call for urgent drainage of the kidney?
    fr: Une femme de 46 ans a un calcul urétéral obstructif. Quels éléments imposent une dérivation des urines en urgence ?
  options:
    - en: Blood on the dipstick
      fr: Du sang à la bandelette
    - en: A fever of 39 °C
      fr: Une fièvre à 39 °C
      correct: true
    - en: Vomiting at the peak of the pain
      fr: Un vomissement au pic de la douleur
    - en: Anuria
      fr: Une anurie
      correct: true
    - en: A stone measuring 4 mm
      fr: Un calcul de 4 mm
  explanation:
    en: Infection behind an obstruction can cause septic shock within hours, and anuria means that no kidney is draining. Haematuria and vomiting are part of simple colic, and most 4 mm stones pass by themselves.
    fr: Une infection en amont d’un obstacle peut conduire au choc septique en quelques heures, et l’anurie signifie qu’aucun rein ne se draine. Hématurie et vomissement font partie de la colique simple, et la plupart des calculs de 4 mm s’éliminent seuls.

- slug: renal-endocrine-protecting-diabetic-kidneys
  stem:
    en: A 61-year-old man with type 2 diabetes and hypertension has an eGFR of 52 mL/min/1.73 m² and a urine albumin-to-creatinine ratio of 60 mg/mmol. Which treatments slow his kidney disease?
    fr: Un homme de 61 ans, diabétique de type 2 et hypertendu, a un DFG à 52 mL/min/1,73 m² et un rapport albuminurie/créatininurie à 60 mg/mmol. Quels traitements ralentissent sa maladie rénale ?
  options:
    - en: A loop diuretic
      fr: Un diurétique de l’anse
    - en: An ACE inhibitor
      fr: Un IEC
      correct: true
    - en: An ACE inhibitor combined with losartan
      fr: L’association d’un IEC et de losartan
    - en: Low-dose aspirin
      fr: De l’aspirine à faible dose
    - en: An SGLT2 inhibitor
      fr: Un inhibiteur de SGLT2
      correct: true
  explanation:
    en: Both an ACE inhibitor and an SGLT2 inhibitor lower glomerular pressure and delay kidney failure. Adding losartan to an ACE inhibitor reduces albuminuria further but causes hyperkalaemia and acute kidney injury, with no net benefit.
    fr: L’IEC et l’inhibiteur de SGLT2 abaissent la pression glomérulaire et retardent l’insuffisance rénale terminale. Ajouter du losartan à un IEC réduit davantage l’albuminurie, mais provoque hyperkaliémies et insuffisances rénales aiguës, sans bénéfice net.

- slug: renal-endocrine-anion-gap
  stem:
    en: A patient has a sodium of 138, a chloride of 100 and a bicarbonate of 10 mmol/L, with a pH of 7.20 and a normal albumin. Which causes fit these results?
    fr: Un patient a une natrémie à 138, une chlorémie à 100 et des bicarbonates à 10 mmol/L, avec un pH à 7,20 et une albuminémie normale. Quelles causes sont compatibles avec ces résultats ?
  options:
    - en: Ethylene glycol poisoning
      fr: Une intoxication à l’éthylène glycol
      correct: true
    - en: Ketoacidosis
      fr: Une acidocétose
      correct: true
    - en: Distal renal tubular acidosis
      fr: Une acidose tubulaire distale
    - en: Lactic acidosis
      fr: Une acidose lactique
      correct: true
    - en: Uncomplicated diarrhoea
      fr: Une diarrhée non compliquée
  explanation:
    en: "The anion gap is 138 − 100 − 10 = 28 mmol/L, against a normal of about 12: an unmeasured acid has been added. In diarrhoea and tubular acidosis, chloride replaces the missing bicarbonate and the gap stays normal."
    fr: "Le trou anionique vaut 138 − 100 − 10 = 28 mmol/L, pour une normale voisine de 12 : un acide indosé s’est accumulé. Dans la diarrhée et l’acidose tubulaire, le chlore remplace les bicarbonates manquants et le trou reste normal."
  related_sheet: diabetic-ketoacidosis

- slug: renal-endocrine-first-test-in-hypercalcaemia
  stem:
    en: A well 62-year-old woman has a confirmed calcium of 2.85 mmol/L, with normal albumin and creatinine. She takes no medicines. Which test best directs the search for a cause?
    fr: Une femme de 62 ans en bon état général a une calcémie contrôlée à 2,85 mmol/L, avec une albuminémie et une créatinine normales. Elle ne prend aucun médicament. Quel examen oriente le mieux l’enquête étiologique ?
  options:
    - en: Parathyroid hormone
      fr: Le dosage de la parathormone
      correct: true
    - en: Serum protein electrophoresis
      fr: L’électrophorèse des protéines sériques
    - en: Bone scintigraphy
      fr: La scintigraphie osseuse
    - en: Ultrasound of the neck
      fr: L’échographie cervicale
  explanation:
    en: A high or inappropriately normal parathyroid hormone points to primary hyperparathyroidism; a suppressed one, to cancer or another cause. Neck ultrasound only locates an adenoma once the diagnosis is made.
    fr: Une parathormone élevée ou anormalement normale oriente vers une hyperparathyroïdie primaire ; basse, vers un cancer ou une autre cause. L’échographie cervicale ne sert qu’à localiser l’adénome une fois le diagnostic posé.

- slug: renal-endocrine-hypokalaemia-ecg
  stem:
    en: A 27-year-old woman who misuses laxatives has a potassium of 2.3 mmol/L. Which ECG changes can it cause?
    fr: Une femme de 27 ans qui abuse de laxatifs a une kaliémie à 2,3 mmol/L. Quelles anomalies ECG peuvent en résulter ?
  options:
    - en: Prominent U waves
      fr: Des ondes U amples
      correct: true
    - en: Torsades de pointes
      fr: Des torsades de pointes
      correct: true
    - en: Flattened T waves
      fr: Des ondes T aplaties
      correct: true
    - en: ST depression
      fr: Un sous-décalage du ST
      correct: true
    - en: Tall, peaked T waves
      fr: Des ondes T amples et pointues
  explanation:
    en: "Hypokalaemia delays repolarisation: the ST segment sags, the T wave flattens and a U wave appears, with a risk of torsades de pointes. Tall, peaked T waves belong to hyperkalaemia."
    fr: "L’hypokaliémie retarde la repolarisation : le ST se creuse, l’onde T s’aplatit et une onde U apparaît, avec un risque de torsades de pointes. Les ondes T amples et pointues sont celles de l’hyperkaliémie."

- slug: renal-endocrine-sick-day-medicines
  stem:
    en: A 72-year-old woman phones with profuse diarrhoea and can drink very little. Which of her medicines should be paused until she recovers?
    fr: Une femme de 72 ans vous appelle pour une diarrhée profuse ; elle boit très peu. Lesquels de ses médicaments faut-il suspendre jusqu’à la guérison ?
  options:
    - en: Levothyroxine
      fr: La lévothyroxine
    - en: Long-term prednisone
      fr: La prednisone au long cours
    - en: Dapagliflozin
      fr: La dapagliflozine
      correct: true
    - en: Perindopril
      fr: Le périndopril
      correct: true
    - en: Metformin
      fr: La metformine
      correct: true
  explanation:
    en: "During dehydration, perindopril favours kidney injury, metformin lactic acidosis and dapagliflozin ketoacidosis. Long-term prednisone must never be stopped abruptly: her adrenal glands are suppressed and she may need more. Levothyroxine continues."
    fr: "En cas de déshydratation, le périndopril expose à l’insuffisance rénale, la metformine à l’acidose lactique et la dapagliflozine à l’acidocétose. La prednisone au long cours ne s’arrête jamais brutalement : les surrénales sont freinées et il faut parfois augmenter la dose. La lévothyroxine se poursuit."
  related_sheet: acute-kidney-injury

- slug: renal-endocrine-painless-haematuria
  stem:
    en: A 66-year-old smoker has passed red urine with clots once, without pain. He takes apixaban. His urine culture is sterile and his creatinine is normal. What do you arrange?
    fr: Un fumeur de 66 ans a eu un épisode d’urines rouges avec caillots, sans douleur. Il prend de l’apixaban. L’ECBU est stérile et la créatinine normale. Que prévoyez-vous ?
  options:
    - en: A kidney biopsy
      fr: Une biopsie rénale
    - en: Tests only if the bleeding recurs
      fr: Un bilan seulement en cas de récidive
    - en: A lower dose of apixaban, with no tests
      fr: Une baisse de l’apixaban, sans autre examen
    - en: Cystoscopy and a CT urogram
      fr: Une cystoscopie et un uroscanner
      correct: true
  explanation:
    en: Painless visible haematuria in a smoker is a urothelial cancer until proved otherwise, even after one episode. An anticoagulant reveals a lesion rather than explaining the bleeding. Clots point away from the glomerulus, so biopsy is not the test.
    fr: Une hématurie macroscopique indolore chez un fumeur est une tumeur urothéliale jusqu’à preuve du contraire, même après un seul épisode. L’anticoagulant révèle une lésion plus qu’il n’explique le saignement. Les caillots plaident contre une origine glomérulaire, donc contre la biopsie.

- slug: renal-endocrine-diabetes-annual-review
  stem:
    en: A 59-year-old woman has had type 2 diabetes for eight years and has no symptoms. Which checks belong in her routine screening for complications?
    fr: Une femme de 59 ans, diabétique de type 2 depuis huit ans, est asymptomatique. Quels examens font partie du dépistage systématique des complications ?
  options:
    - en: Coronary angiography
      fr: La coronarographie
    - en: Monofilament testing of the feet
      fr: Le test au monofilament
      correct: true
    - en: Retinal examination
      fr: L’examen du fond d’œil
      correct: true
    - en: Nerve conduction studies
      fr: L’électroneuromyogramme
    - en: Urine albumin-to-creatinine ratio
      fr: Le rapport albuminurie/créatininurie
      correct: true
  explanation:
    en: Kidney, retinal and foot disease are silent at the stage when they can best be treated. Neuropathy is screened for clinically; nerve conduction studies are kept for atypical cases, and angiography is never a screening test.
    fr: Néphropathie, rétinopathie et pied à risque sont silencieux au stade où l’on peut le mieux agir. La neuropathie se dépiste cliniquement ; l’électroneuromyogramme est réservé aux formes atypiques, et la coronarographie n’est jamais un examen de dépistage.

- slug: renal-endocrine-defining-chronic-kidney-disease
  stem:
    en: A well 60-year-old man has an eGFR of 52 mL/min/1.73 m² on his first ever blood test, unchanged a week later. What is needed to diagnose chronic kidney disease?
    fr: Un homme de 60 ans en bonne santé a un DFG estimé à 52 mL/min/1,73 m² sur son tout premier bilan, inchangé une semaine plus tard. Que faut-il pour affirmer une maladie rénale chronique ?
  options:
    - en: A similar result three months later
      fr: Un résultat comparable à trois mois
      correct: true
    - en: Nothing more, since two results agree
      fr: Rien de plus, les deux résultats concordent
    - en: An eGFR that falls below 30
      fr: Un DFG devenu inférieur à 30
    - en: A kidney biopsy that shows fibrosis
      fr: Une biopsie rénale montrant une fibrose
  explanation:
    en: Chronic kidney disease is an eGFR below 60, or a marker of damage such as albuminuria, for at least three months. Two results a week apart exclude a rapid decline but do not prove that it is chronic.
    fr: La maladie rénale chronique se définit par un DFG inférieur à 60, ou un marqueur d’atteinte rénale comme l’albuminurie, pendant au moins trois mois. Deux résultats à une semaine d’écart éliminent une dégradation rapide, sans prouver la chronicité.
  related_sheet: acute-kidney-injury

- slug: renal-endocrine-falling-glucose-in-ketoacidosis
  premium: true
  stem:
    en: Six hours into treatment for ketoacidosis, a 20-year-old man has a glucose of 11 mmol/L, ketones of 3.4 mmol/L and a pH of 7.24. What do you do?
    fr: Après six heures de traitement d’une acidocétose, un homme de 20 ans a une glycémie à 2 g/L, une cétonémie à 3,4 mmol/L et un pH à 7,24. Que faites-vous ?
  options:
    - en: Switch to subcutaneous insulin
      fr: Passer à l’insuline sous-cutanée
    - en: Infuse sodium bicarbonate
      fr: Perfuser du bicarbonate de sodium
    - en: Add glucose and continue the insulin
      fr: Ajouter du glucosé et poursuivre l’insuline
      correct: true
    - en: Stop insulin until glucose rises
      fr: Suspendre l’insuline jusqu’à la remontée de la glycémie
  explanation:
    en: Glucose corrects before ketosis does. Infusing glucose lets you keep giving the insulin that switches off ketone production; stopping it would let the acidosis return.
    fr: La glycémie se corrige avant la cétose. Perfuser du glucosé permet de poursuivre l’insuline, qui seule éteint la cétogenèse ; l’arrêter ferait repartir l’acidose.
  related_sheet: diabetic-ketoacidosis

- slug: renal-endocrine-acidosis-on-a-gliflozin
  premium: true
  stem:
    en: Two days after surgery, a 56-year-old woman taking empagliflozin is vomiting and breathing deeply. Glucose is 9.8 mmol/L, pH 7.18 and the anion gap 26 mmol/L. Lactate and creatinine are normal. Which test gives the diagnosis?
    fr: Deux jours après une intervention, une femme de 56 ans sous empagliflozine vomit et respire amplement. La glycémie est à 1,76 g/L, le pH à 7,18 et le trou anionique à 26 mmol/L. Les lactates et la créatinine sont normaux. Quel dosage donne le diagnostic ?
  options:
    - en: Lipase
      fr: La lipasémie
    - en: Blood ketones
      fr: La cétonémie
      correct: true
    - en: Glycated haemoglobin
      fr: L’hémoglobine glyquée
    - en: Morning cortisol
      fr: La cortisolémie du matin
  explanation:
    en: SGLT2 inhibitors can cause ketoacidosis with a nearly normal glucose, especially with fasting or surgery, because glucose is lost in the urine. Adrenal failure also causes vomiting after surgery, but not this wide anion gap.
    fr: Les inhibiteurs de SGLT2 peuvent provoquer une acidocétose à glycémie presque normale, surtout après un jeûne ou une chirurgie, car le glucose fuit dans les urines. Une insuffisance surrénale fait aussi vomir en postopératoire, mais sans un tel trou anionique.
  related_sheet: diabetic-ketoacidosis

- slug: renal-endocrine-fever-on-carbimazole
  premium: true
  stem:
    en: A 37-year-old woman who started carbimazole five weeks ago phones with a sore throat and a fever of 39 °C. What do you tell her?
    fr: Une femme de 37 ans, sous carbimazole depuis cinq semaines, vous appelle pour une angine avec 39 °C de fièvre. Que lui dites-vous ?
  options:
    - en: Continue it and take amoxicillin for six days
      fr: De le poursuivre et de prendre six jours d’amoxicilline
    - en: Switch to propylthiouracil
      fr: De passer au propylthiouracile
    - en: Double the dose until the fever settles
      fr: De doubler la dose jusqu’à la fin de la fièvre
    - en: Stop it and have a blood count now
      fr: De l’arrêter et de faire une NFS en urgence
      correct: true
  explanation:
    en: Fever on an antithyroid drug is agranulocytosis until the neutrophil count is known, above all in the first three months. Amoxicillin alone would delay the diagnosis, and propylthiouracil carries the same risk.
    fr: Toute fièvre sous antithyroïdien est une agranulocytose tant que l’on n’a pas le chiffre des neutrophiles, surtout les trois premiers mois. L’amoxicilline seule retarderait le diagnostic, et le propylthiouracile expose au même risque.
  related_sheet: hyperthyroidism

- slug: renal-endocrine-low-uptake-thyrotoxicosis
  premium: true
  stem:
    en: A 45-year-old man has thyrotoxicosis, and his thyroid takes up almost no tracer on scintigraphy. Which causes fit?
    fr: Un homme de 45 ans a une thyrotoxicose, avec une scintigraphie thyroïdienne blanche. Quelles causes sont compatibles ?
  options:
    - en: Concealed levothyroxine intake
      fr: Une prise cachée de lévothyroxine
      correct: true
    - en: Subacute thyroiditis
      fr: Une thyroïdite subaiguë
      correct: true
    - en: Graves’ disease
      fr: Une maladie de Basedow
    - en: A toxic adenoma
      fr: Un adénome toxique
    - en: A toxic multinodular goitre
      fr: Un goitre multinodulaire toxique
  explanation:
    en: Uptake is absent when hormone leaks from a damaged gland or comes from outside, so antithyroid drugs are useless. Graves’ disease takes up tracer diffusely, and toxic nodules do so focally while the rest of the gland is switched off.
    fr: "La fixation est nulle quand les hormones s’échappent d’une glande lésée ou viennent de l’extérieur : les antithyroïdiens sont alors inutiles. La maladie de Basedow fixe de façon diffuse, et les nodules toxiques de façon focale, en éteignant le reste de la glande."
  related_sheet: hyperthyroidism

- slug: renal-endocrine-levothyroxine-in-pregnancy
  premium: true
  stem:
    en: A 30-year-old woman who takes levothyroxine after a thyroidectomy is six weeks pregnant. Her last TSH was 2.1 mU/L. What do you advise?
    fr: Une femme de 30 ans, sous lévothyroxine après une thyroïdectomie, est enceinte, à 6 SA. Sa dernière TSH était à 2,1 mUI/L. Que lui conseillez-vous ?
  options:
    - en: Increase the dose by 20 to 30% now
      fr: Augmenter la dose de 20 à 30 % dès maintenant
      correct: true
    - en: Keep the dose and check TSH in the third trimester
      fr: Garder la même dose et contrôler la TSH au troisième trimestre
    - en: Stop it during the first trimester
      fr: L’arrêter pendant le premier trimestre
    - en: Replace it with liothyronine
      fr: La remplacer par de la liothyronine
  explanation:
    en: Requirements rise from the first weeks, when the fetal brain depends on maternal T4, and she has no gland to compensate. Increase the dose at once and check TSH about every four weeks. Waiting until the third trimester misses the critical period.
    fr: Les besoins augmentent dès les premières semaines, quand le cerveau fœtal dépend de la T4 maternelle, et elle n’a plus de thyroïde pour compenser. On augmente aussitôt et l’on contrôle la TSH toutes les quatre semaines environ. Attendre le troisième trimestre ferait manquer la période critique.

- slug: renal-endocrine-inappropriate-adh
  premium: true
  stem:
    en: A 74-year-old woman has a sodium of 124 mmol/L a month after starting sertraline. Which findings support inappropriate ADH secretion?
    fr: Une femme de 74 ans a une natrémie à 124 mmol/L un mois après l’introduction de sertraline. Quels éléments sont en faveur d’une sécrétion inappropriée d’ADH ?
  options:
    - en: Postural hypotension with a raised urea
      fr: Une hypotension orthostatique avec urée élevée
    - en: A urine sodium of 60 mmol/L
      fr: Une natriurèse à 60 mmol/L
      correct: true
    - en: Pitting oedema of both legs
      fr: Des œdèmes des membres inférieurs
    - en: A urine osmolality of 480 mOsm/kg
      fr: Une osmolalité urinaire à 480 mOsm/kg
      correct: true
    - en: A plasma osmolality of 258 mOsm/kg
      fr: Une osmolalité plasmatique à 258 mOsm/kg
      correct: true
  explanation:
    en: The urine stays concentrated despite dilute plasma, and sodium excretion continues because volume is normal. Oedema or signs of depletion point to another cause. Adrenal failure and diuretics must also be excluded.
    fr: Les urines restent concentrées malgré un plasma hypotonique, et la natriurèse est conservée car la volémie est normale. Des œdèmes ou des signes de déshydratation extracellulaire orientent ailleurs. Il faut aussi écarter une insuffisance surrénale et une prise de diurétique.

- slug: renal-endocrine-overcorrected-sodium
  premium: true
  stem:
    en: A malnourished man with alcohol dependence has his sodium raised from 106 to 128 mmol/L in 24 hours. He improves, then four days later develops dysarthria, dysphagia and weakness of all four limbs. What is the cause?
    fr: Chez un homme dénutri et alcoolodépendant, la natrémie est remontée de 106 à 128 mmol/L en 24 heures. Il s’améliore, puis présente quatre jours plus tard une dysarthrie, une dysphagie et une tétraparésie. Quelle en est la cause ?
  options:
    - en: Wernicke’s encephalopathy
      fr: Une encéphalopathie de Gayet-Wernicke
    - en: Osmotic demyelination
      fr: Une myélinolyse centropontine
      correct: true
    - en: Alcohol withdrawal delirium
      fr: Un delirium tremens
    - en: Cerebral oedema
      fr: Un œdème cérébral
  explanation:
    en: A brain adapted to chronic hyponatraemia is injured by rapid correction, with signs that appear days later. The rise should not exceed 10 mmol/L in the first 24 hours, and less in a patient like him. Cerebral oedema is the danger before treatment, not after.
    fr: Un cerveau adapté à une hyponatrémie chronique est lésé par une correction rapide, avec des signes retardés de quelques jours. La hausse ne doit pas dépasser 10 mmol/L les premières 24 heures, et moins sur ce terrain. L’œdème cérébral est le danger avant le traitement, pas après.

- slug: renal-endocrine-hypertension-with-low-potassium
  premium: true
  stem:
    en: A 43-year-old man has a blood pressure of 168/102 mmHg on amlodipine and a potassium of 3.0 mmol/L, with renal potassium loss. He takes no diuretic or liquorice, and his examination is normal. Which test do you request once his potassium is corrected?
    fr: Un homme de 43 ans a une pression à 168/102 mmHg sous amlodipine et une kaliémie à 3,0 mmol/L, avec une kaliurèse inadaptée. Il ne prend ni diurétique ni réglisse, et son examen est normal. Quel examen demandez-vous une fois la kaliémie corrigée ?
  options:
    - en: Morning cortisol
      fr: Le cortisol de 8 heures
    - en: Adrenal CT
      fr: Un scanner des surrénales
    - en: Plasma metanephrines
      fr: Les métanéphrines plasmatiques
    - en: Aldosterone-to-renin ratio
      fr: Le rapport aldostérone/rénine
      correct: true
  explanation:
    en: Hypertension with renal potassium loss suggests primary aldosteronism, in which aldosterone is high and renin suppressed. CT comes only after biochemical proof, because non-functioning adrenal nodules are common.
    fr: Une HTA avec fuite rénale de potassium évoque un hyperaldostéronisme primaire, où l’aldostérone est haute et la rénine freinée. Le scanner ne vient qu’après la preuve biologique, car les nodules surrénaliens non sécrétants sont fréquents.

- slug: renal-endocrine-screening-for-cushings
  premium: true
  stem:
    en: You suspect Cushing’s syndrome in a 41-year-old woman who takes no corticosteroid or oestrogen. Which tests are suitable for screening?
    fr: Vous suspectez un syndrome de Cushing chez une femme de 41 ans qui ne prend ni corticoïde ni œstrogène. Quels examens conviennent au dépistage ?
  options:
    - en: Pituitary MRI
      fr: Une IRM hypophysaire
    - en: A 1 mg overnight dexamethasone test
      fr: Un freinage minute par 1 mg de dexaméthasone
      correct: true
    - en: A single 8 a.m. serum cortisol
      fr: Une cortisolémie isolée à 8 heures
    - en: Late-night salivary cortisol
      fr: Un cortisol salivaire nocturne
      correct: true
    - en: 24-hour urinary free cortisol
      fr: Un cortisol libre urinaire des 24 heures
      correct: true
  explanation:
    en: Screening looks for lost feedback, excess daily output or loss of the night-time trough. Morning cortisol overlaps widely with normal and is a test for adrenal failure. MRI comes later, since small incidental pituitary lesions are common.
    fr: Le dépistage cherche une perte du freinage, un excès de production ou la disparition du nadir nocturne. Le cortisol de 8 heures recoupe largement la normale et sert à chercher une insuffisance surrénale. L’IRM vient plus tard, les incidentalomes hypophysaires étant fréquents.

- slug: renal-endocrine-polyuria-on-lithium
  premium: true
  stem:
    en: A 54-year-old woman passes six litres of urine a day. Her sodium is 148 mmol/L, her glucose is normal and her urine osmolality is 140 mOsm/kg, unchanged after desmopressin. She has taken lithium for 15 years. What is the diagnosis?
    fr: Une femme de 54 ans urine six litres par jour. La natrémie est à 148 mmol/L, la glycémie normale et l’osmolalité urinaire à 140 mOsm/kg, inchangée après desmopressine. Elle prend du lithium depuis 15 ans. Quel est le diagnostic ?
  options:
    - en: Primary polydipsia
      fr: Une polydipsie primaire
    - en: Central diabetes insipidus
      fr: Un diabète insipide central
    - en: Nephrogenic diabetes insipidus
      fr: Un diabète insipide néphrogénique
      correct: true
    - en: Osmotic diuresis
      fr: Une diurèse osmotique
  explanation:
    en: Dilute urine despite hypernatraemia, with no response to desmopressin, shows that the kidney resists vasopressin, a classic effect of lithium. The central form would respond, and primary polydipsia lowers sodium.
    fr: Des urines diluées malgré l’hypernatrémie, sans réponse à la desmopressine, montrent que le rein résiste à la vasopressine, effet classique du lithium. La forme centrale répondrait, et la polydipsie primaire abaisse la natrémie.

- slug: renal-endocrine-nephrotic-complications
  premium: true
  stem:
    en: A 50-year-old man has nephrotic syndrome, with an albumin of 16 g/L. Which complications is he at risk of?
    fr: Un homme de 50 ans a un syndrome néphrotique, avec une albuminémie à 16 g/L. À quelles complications est-il exposé ?
  options:
    - en: Pneumococcal infection
      fr: Une infection à pneumocoque
      correct: true
    - en: Bleeding from a low fibrinogen
      fr: Une hémorragie par hypofibrinogénémie
    - en: Hypercalcaemia
      fr: Une hypercalcémie
    - en: Renal vein thrombosis
      fr: Une thrombose des veines rénales
      correct: true
    - en: Hypercholesterolaemia
      fr: Une hypercholestérolémie
      correct: true
  explanation:
    en: "He loses antithrombin and immunoglobulins in his urine, while his liver overproduces lipoproteins and fibrinogen: he clots rather than bleeds. Total calcium falls with albumin."
    fr: "Il perd de l’antithrombine et des immunoglobulines dans les urines, tandis que son foie surproduit lipoprotéines et fibrinogène : le risque est thrombotique, non hémorragique. La calcémie totale baisse avec l’albumine."

- slug: renal-endocrine-red-urine-with-a-sore-throat
  premium: true
  stem:
    en: For the third time, a 23-year-old man has cola-coloured urine within two days of the start of a sore throat. Between episodes he has microscopic haematuria. His complement levels are normal. What is the most likely diagnosis?
    fr: Pour la troisième fois, un homme de 23 ans a des urines couleur cola dans les deux jours suivant le début d’une angine. Entre les épisodes, il garde une hématurie microscopique. Le complément est normal. Quel est le diagnostic le plus probable ?
  options:
    - en: Post-streptococcal glomerulonephritis
      fr: Une glomérulonéphrite post-streptococcique
    - en: Lupus nephritis
      fr: Une néphrite lupique
    - en: Minimal change disease
      fr: Une néphrose à lésions glomérulaires minimes
    - en: IgA nephropathy
      fr: Une néphropathie à IgA
      correct: true
  explanation:
    en: Recurrent haematuria during a throat infection is typical of IgA nephropathy. Post-streptococcal glomerulonephritis comes one to three weeks afterwards, lowers C3 and rarely recurs.
    fr: Une hématurie récidivante contemporaine d’une infection ORL est typique de la néphropathie à IgA. La glomérulonéphrite post-streptococcique survient une à trois semaines après, abaisse le C3 et récidive rarement.

- slug: renal-endocrine-rash-and-rising-creatinine
  premium: true
  stem:
    en: Ten days into a course of amoxicillin, a 55-year-old woman has a fever, a rash and a creatinine of 260 µmol/L. She has eosinophilia and sterile pyuria, with little proteinuria. Her blood pressure and renal ultrasound are normal. What is the likely lesion?
    fr: Au dixième jour d’un traitement par amoxicilline, une femme de 55 ans a de la fièvre, une éruption et une créatinine à 260 µmol/L. Il existe une hyperéosinophilie et une leucocyturie aseptique, avec une faible protéinurie. La pression artérielle et l’échographie rénale sont normales. Quelle est l’atteinte probable ?
  options:
    - en: Acute interstitial nephritis
      fr: Une néphrite interstitielle aiguë
      correct: true
    - en: Acute tubular necrosis
      fr: Une nécrose tubulaire aiguë
    - en: Acute glomerulonephritis
      fr: Une glomérulonéphrite aiguë
    - en: Cholesterol embolism
      fr: Des emboles de cholestérol
  explanation:
    en: "Allergic signs with sterile pyuria after a new drug suggest interstitial nephritis: stop the drug for good. Cholesterol embolism also causes eosinophilia, but follows an arterial procedure, with livedo and blue toes."
    fr: "Des signes d’hypersensibilité avec leucocyturie aseptique après un nouveau médicament évoquent une néphrite immunoallergique : l’arrêt est définitif. Les emboles de cholestérol donnent aussi une éosinophilie, mais après un geste artériel, avec livedo et orteils pourpres."
  related_sheet: acute-kidney-injury

- slug: renal-endocrine-advanced-kidney-disease
  premium: true
  stem:
    en: A 67-year-old woman has untreated chronic kidney disease, with an eGFR of 14 mL/min/1.73 m². Which abnormalities do you expect?
    fr: Une femme de 67 ans a une maladie rénale chronique non traitée, avec un DFG à 14 mL/min/1,73 m². Quelles anomalies attendez-vous ?
  options:
    - en: Metabolic alkalosis
      fr: Une alcalose métabolique
    - en: A high phosphate
      fr: Une hyperphosphatémie
      correct: true
    - en: A high parathyroid hormone
      fr: Une parathormone élevée
      correct: true
    - en: A high calcitriol
      fr: Un calcitriol élevé
    - en: Normocytic anaemia
      fr: Une anémie normocytaire
      correct: true
  explanation:
    en: Failing kidneys make too little erythropoietin and calcitriol and retain phosphate, which drives parathyroid hormone up. They also retain acid, so the expected disorder is metabolic acidosis.
    fr: "Le rein malade produit trop peu d’érythropoïétine et de calcitriol et retient le phosphate, ce qui stimule la parathormone. Il retient aussi les acides : on attend une acidose métabolique."

- slug: renal-endocrine-polycystic-kidneys
  premium: true
  stem:
    en: A 36-year-old man has large polycystic kidneys, as did his mother, who started dialysis at 55. Which statements are true?
    fr: Un homme de 36 ans a de gros reins polykystiques, comme sa mère, dialysée à 55 ans. Quelles affirmations sont exactes ?
  options:
    - en: A kidney biopsy is needed to confirm it
      fr: Une biopsie rénale doit confirmer le diagnostic
    - en: Only his sons can be affected
      fr: Seuls ses fils peuvent être atteints
    - en: Each of his children has a 50% risk
      fr: Chacun de ses enfants a un risque de 50 %
      correct: true
    - en: Liver cysts are common
      fr: Les kystes hépatiques sont fréquents
      correct: true
    - en: His risk of intracranial aneurysm is increased
      fr: Son risque d’anévrisme intracrânien est augmenté
      correct: true
  explanation:
    en: The disease is autosomal dominant, so it affects sons and daughters equally, and it involves the liver and cerebral arteries too. Imaging and the family history make the diagnosis; biopsy has no role.
    fr: "La maladie est autosomique dominante : elle touche autant les filles que les garçons, et atteint aussi le foie et les artères cérébrales. L’imagerie et l’histoire familiale font le diagnostic ; la biopsie n’a pas de place."

- slug: renal-endocrine-severe-hypercalcaemia
  premium: true
  stem:
    en: A 69-year-old woman with bone metastases is confused and dehydrated. Her calcium is 3.7 mmol/L and she has no heart failure. Which treatment do you start first?
    fr: Une femme de 69 ans atteinte de métastases osseuses est confuse et déshydratée. Sa calcémie est à 3,7 mmol/L et elle n’a pas d’insuffisance cardiaque. Quel traitement débutez-vous en premier ?
  options:
    - en: Oral alendronate
      fr: De l’alendronate oral
    - en: High-dose intravenous furosemide
      fr: Du furosémide intraveineux à forte dose
    - en: Intravenous 0.9% saline
      fr: Une perfusion de NaCl 0,9 %
      correct: true
    - en: Oral hydrochlorothiazide
      fr: De l’hydrochlorothiazide oral
  explanation:
    en: Hypercalcaemia causes polyuria, and the resulting dehydration reduces calcium excretion. Saline breaks this cycle, and an intravenous bisphosphonate follows. Furosemide worsens the dehydration, and a thiazide raises calcium.
    fr: L’hypercalcémie provoque une polyurie, et la déshydratation qui en résulte diminue la calciurie. Le sérum salé rompt ce cercle, puis vient un bisphosphonate intraveineux. Le furosémide aggrave la déshydratation, et un thiazidique élève la calcémie.

- slug: renal-endocrine-raised-prolactin
  premium: true
  stem:
    en: A 28-year-old woman has amenorrhoea and galactorrhoea, with a prolactin three times the upper limit. What must you exclude before requesting a pituitary MRI?
    fr: Une femme de 28 ans a une aménorrhée et une galactorrhée, avec une prolactine à trois fois la normale. Que faut-il éliminer avant de demander une IRM hypophysaire ?
  options:
    - en: Iron deficiency
      fr: Une carence martiale
    - en: Primary hypothyroidism
      fr: Une hypothyroïdie périphérique
      correct: true
    - en: Use of an antipsychotic or antiemetic
      fr: La prise d’un neuroleptique ou d’un antiémétique
      correct: true
    - en: Pregnancy
      fr: Une grossesse
      correct: true
    - en: Use of a dopamine agonist
      fr: La prise d’un agoniste dopaminergique
  explanation:
    en: Pregnancy, dopamine antagonists and primary hypothyroidism all raise prolactin without an adenoma. Dopamine inhibits its secretion, so an agonist lowers it and is the treatment for a prolactinoma.
    fr: "Grossesse, antagonistes dopaminergiques et hypothyroïdie périphérique élèvent la prolactine en l’absence d’adénome. La dopamine freine sa sécrétion : un agoniste l’abaisse, et c’est le traitement du prolactinome."

- slug: renal-endocrine-nodule-with-low-tsh
  premium: true
  stem:
    en: A 63-year-old woman has a 3 cm thyroid nodule with no suspicious feature on ultrasound. Her TSH is 0.03 mU/L and TSH receptor antibodies are negative. Which test comes next?
    fr: Une femme de 63 ans a un nodule thyroïdien de 3 cm, sans critère suspect à l’échographie. Sa TSH est à 0,03 mUI/L et les anticorps anti-récepteur de la TSH sont négatifs. Quel examen demandez-vous ensuite ?
  options:
    - en: Serum thyroglobulin
      fr: Un dosage de la thyroglobuline
    - en: Thyroid scintigraphy
      fr: Une scintigraphie thyroïdienne
      correct: true
    - en: Neck CT with contrast
      fr: Un scanner cervical injecté
    - en: Fine-needle aspiration
      fr: Une cytoponction
  explanation:
    en: A low TSH suggests an autonomous nodule, which scintigraphy confirms. Hot nodules are almost never malignant and give misleading cytology, so aspiration is not the next step. Iodinated contrast could worsen her hyperthyroidism.
    fr: "Une TSH basse évoque un nodule autonome, que la scintigraphie confirme. Un nodule chaud n’est presque jamais malin et sa cytologie est trompeuse : on ne le ponctionne pas d’emblée. Le produit iodé pourrait aggraver l’hyperthyroïdie."
  related_sheet: hyperthyroidism

- slug: renal-endocrine-unexpected-high-potassium
  premium: true
  stem:
    en: A well 30-year-old man who takes no medicines has a potassium of 6.2 mmol/L after a difficult blood draw. The sample is haemolysed. His creatinine and ECG are normal. What do you do?
    fr: Un homme de 30 ans, en bonne santé et sans traitement, a une kaliémie à 6,2 mmol/L après un prélèvement difficile. Le tube est hémolysé. La créatinine et l’ECG sont normaux. Que faites-vous ?
  options:
    - en: Repeat the sample without a tourniquet
      fr: Refaire le prélèvement sans garrot
      correct: true
    - en: Start a potassium binder
      fr: Prescrire un chélateur du potassium
    - en: Give insulin with glucose
      fr: Perfuser de l’insuline et du glucose
    - en: Give intravenous calcium gluconate
      fr: Injecter du gluconate de calcium
  explanation:
    en: Red cells that burst in the tube release potassium. With no cause, normal kidneys and a normal ECG, confirm promptly on a clean sample. Insulin could make a normal potassium dangerously low.
    fr: Les hématies lysées dans le tube libèrent leur potassium. Sans cause, avec une fonction rénale et un ECG normaux, on contrôle rapidement sur un bon prélèvement. L’insuline pourrait transformer une kaliémie normale en hypokaliémie dangereuse.
  related_sheet: hyperkalaemia

- slug: renal-endocrine-deep-foot-ulcer
  premium: true
  stem:
    en: A 65-year-old man with diabetes has had a painless ulcer under the first metatarsal head for two months. A metal probe reaches bone. He has no fever. Which measures are appropriate?
    fr: Un homme diabétique de 65 ans a depuis deux mois un mal perforant indolore sous la tête du premier métatarsien. Le stylet arrive au contact de l’os. Il est apyrétique. Quelles mesures sont indiquées ?
  options:
    - en: Assessment of the arterial supply
      fr: Une évaluation de l’état artériel
      correct: true
    - en: An X-ray of the foot
      fr: Une radiographie du pied
      correct: true
    - en: Taking all weight off the ulcer
      fr: La mise en décharge de la plaie
      correct: true
    - en: A topical antibiotic cream
      fr: Une crème antibiotique locale
    - en: A surface swab to choose the antibiotic
      fr: Un écouvillonnage superficiel pour choisir l’antibiotique
  explanation:
    en: Contact with bone suggests osteomyelitis, even without fever. The ulcer will not heal under pressure or without blood flow. A surface swab grows only colonisers, so cultures must come from deep tissue or bone, and topical antibiotics do not help.
    fr: "Le contact osseux évoque une ostéite, même sans fièvre. La plaie ne cicatrisera ni sous appui ni sans vascularisation. L’écouvillon superficiel ne ramène que la flore de colonisation : il faut un prélèvement profond ou osseux, et les antibiotiques locaux sont inutiles."
