- slug: renal-endocrine-missed-dialysis
  text:
    en: A 58-year-old man on haemodialysis has missed two sessions. He has heavy legs and tingling lips, but no pain. His pulse is 44/min. The ECG shows barely visible P waves, a QRS of 150 ms and tall, narrow T waves in most leads.
    fr: Un homme de 58 ans, hémodialysé, a manqué deux séances. Il a les jambes lourdes et des fourmillements des lèvres, sans douleur. Le pouls est à 44/min. L’ECG montre des ondes P à peine visibles, des QRS à 150 ms et des ondes T amples et pointues dans la plupart des dérivations.
  choices:
    - en: Uraemic pericarditis
      fr: Péricardite urémique
    - en: Hypocalcaemia
      fr: Hypocalcémie
    - en: Hyperkalaemia
      fr: Hyperkaliémie
      correct: true
    - en: Anterior infarction
      fr: Infarctus antérieur
  must_not_miss: true
  explanation:
    en: "Flat P waves, a broad QRS and peaked T waves after missed dialysis mean severe hyperkalaemia: give intravenous calcium now and arrange dialysis. Hypocalcaemia also makes the lips tingle, but it lengthens the QT without widening the QRS."
    fr: "Ondes P aplaties, QRS larges et ondes T pointues après des séances manquées signent une hyperkaliémie menaçante : calcium intraveineux immédiat, puis dialyse. L’hypocalcémie donne aussi des paresthésies péribuccales, mais allonge le QT sans élargir les QRS."
  related_sheet: hyperkalaemia

- slug: renal-endocrine-thirst-and-deep-breaths
  text:
    en: An 18-year-old man has been thirsty for three weeks and has lost 6 kg. Since last night he has had abdominal pain and vomiting. He is alert and dehydrated, and takes 30 deep breaths a minute, with clear lungs. His capillary glucose is 24 mmol/L.
    fr: Un homme de 18 ans a soif depuis trois semaines et a perdu 6 kg. Depuis hier soir, il a mal au ventre et vomit. Il est conscient, déshydraté, avec une respiration ample à 30/min et une auscultation normale. La glycémie capillaire est à 4,3 g/L (24 mmol/L).
  choices:
    - en: Diabetic ketoacidosis
      fr: Acidocétose diabétique
      correct: true
    - en: Hyperosmolar state
      fr: Syndrome hyperosmolaire
    - en: Acute appendicitis
      fr: Appendicite aiguë
    - en: Acute pancreatitis
      fr: Pancréatite aiguë
  must_not_miss: true
  explanation:
    en: Weeks of thirst and weight loss followed by vomiting and Kussmaul breathing reveal type 1 diabetes with ketoacidosis; confirm with ketones and a blood gas. The hyperosmolar state affects older patients and causes no acidotic breathing.
    fr: Un syndrome cardinal suivi de vomissements et d’une dyspnée de Kussmaul révèle un diabète de type 1 en acidocétose, à confirmer par la cétonémie et un gaz du sang. Le syndrome hyperosmolaire touche des patients plus âgés et ne donne pas de dyspnée d’acidose.
  related_sheet: diabetic-ketoacidosis

- slug: renal-endocrine-tanned-and-collapsed
  text:
    en: A 36-year-old woman with vitiligo has been tired and losing weight for months. During a cold she starts vomiting and collapses, with a blood pressure of 76/44 mmHg. Her palm creases and gums are dark. Sodium is 124 mmol/L, potassium 5.9 mmol/L and glucose 3.1 mmol/L.
    fr: Une femme de 36 ans atteinte de vitiligo est fatiguée et maigrit depuis des mois. Au cours d’un rhume, elle vomit et fait un collapsus à 76/44 mmHg. Ses plis palmaires et ses gencives sont pigmentés. La natrémie est à 124 mmol/L, la kaliémie à 5,9 mmol/L et la glycémie à 0,56 g/L.
  choices:
    - en: Severe gastroenteritis
      fr: Gastro-entérite sévère
    - en: Pituitary apoplexy
      fr: Apoplexie hypophysaire
    - en: Septic shock
      fr: Choc septique
    - en: Addisonian crisis
      fr: Insuffisance surrénale aiguë
      correct: true
  must_not_miss: true
  explanation:
    en: "Shock with low sodium, high potassium and low glucose in a pigmented patient is primary adrenal failure: give 100 mg of hydrocortisone and saline without waiting for tests. Pituitary failure causes neither pigmentation nor hyperkalaemia."
    fr: "Un collapsus avec hyponatrémie, hyperkaliémie et hypoglycémie chez une patiente mélanodermique est une insuffisance surrénale primaire : 100 mg d’hydrocortisone et du sérum salé, sans attendre les dosages. Une atteinte hypophysaire ne donne ni mélanodermie ni hyperkaliémie."

- slug: renal-endocrine-cold-and-slow
  text:
    en: A 52-year-old woman has felt tired, cold and constipated for a year and has gained 5 kg. Her skin is dry, her voice hoarse and her pulse 54/min. She has a firm, painless goitre. TSH is 48 mU/L and free T4 is low.
    fr: Une femme de 52 ans est fatiguée, frileuse et constipée depuis un an, et a pris 5 kg. Sa peau est sèche, sa voix rauque et son pouls à 54/min. Elle a un goitre ferme et indolore. La TSH est à 48 mUI/L et la T4 libre est basse.
  choices:
    - en: Central hypothyroidism
      fr: Hypothyroïdie centrale
    - en: Hashimoto’s thyroiditis
      fr: Thyroïdite de Hashimoto
      correct: true
    - en: TSH-secreting adenoma
      fr: Adénome thyréotrope
    - en: De Quervain’s thyroiditis
      fr: Thyroïdite de De Quervain
  explanation:
    en: A high TSH with a low free T4 places the fault in the thyroid, and a firm, painless goitre suggests autoimmunity. In central hypothyroidism TSH would not be this high; a TSH-secreting adenoma raises free T4.
    fr: Une TSH élevée avec T4 libre basse situe l’atteinte dans la thyroïde, et le goitre ferme et indolore évoque l’auto-immunité. Dans une hypothyroïdie centrale, la TSH ne serait pas aussi haute ; un adénome thyréotrope élève la T4 libre.

- slug: renal-endocrine-cannot-keep-still
  text:
    en: A 35-year-old man has sudden, severe pain in his left flank that comes in waves and spreads to the groin. He paces about, unable to find a comfortable position. He has no fever, his abdomen is soft and his testes are normal. The dipstick shows blood, with no nitrites or leucocytes.
    fr: Un homme de 35 ans a une douleur brutale et intense du flanc gauche, évoluant par vagues et irradiant vers l’aine. Il s’agite sans trouver de position antalgique. Il est apyrétique, l’abdomen est souple et les testicules sont normaux. La bandelette montre du sang, sans nitrites ni leucocytes.
  choices:
    - en: Acute pyelonephritis
      fr: Pyélonéphrite aiguë
    - en: Ureteric colic
      fr: Colique néphrétique
      correct: true
    - en: Testicular torsion
      fr: Torsion testiculaire
    - en: Sigmoid diverticulitis
      fr: Diverticulite sigmoïdienne
  explanation:
    en: Restless loin-to-groin pain with haematuria suggests a ureteric stone; an NSAID is the first treatment. Pyelonephritis would bring fever and leucocytes, and with a stone it would need emergency drainage.
    fr: Une douleur lombaire descendante, avec agitation et hématurie, évoque un calcul urétéral ; l’AINS est le premier traitement. Une pyélonéphrite donnerait fièvre et leucocyturie, et imposerait, sur un calcul, un drainage en urgence.

- slug: renal-endocrine-pale-and-pounding
  premium: true
  text:
    en: A 42-year-old woman has attacks of pounding headache, palpitations and drenching sweat that last about 20 minutes. During one, she is strikingly pale, with a blood pressure of 224/122 mmHg. She takes no drugs. Her father had medullary thyroid cancer.
    fr: Une femme de 42 ans a des accès de céphalées pulsatiles, de palpitations et de sueurs profuses durant une vingtaine de minutes. Au cours de l’un d’eux, elle est très pâle, avec une pression à 224/122 mmHg. Elle ne prend aucun produit. Son père a eu un cancer médullaire de la thyroïde.
  choices:
    - en: Primary aldosteronism
      fr: Hyperaldostéronisme primaire
    - en: Carcinoid syndrome
      fr: Syndrome carcinoïde
    - en: Panic disorder
      fr: Trouble panique
    - en: Phaeochromocytoma
      fr: Phéochromocytome
      correct: true
  must_not_miss: true
  explanation:
    en: "Headache, palpitations and sweating with surges of hypertension suggest catecholamine excess, perhaps from multiple endocrine neoplasia type 2: measure metanephrines. Carcinoid syndrome causes flushing and diarrhoea, not pallor."
    fr: "La triade céphalées, palpitations et sueurs avec poussées hypertensives évoque un excès de catécholamines, peut-être dans le cadre d’une NEM 2 : on dose les métanéphrines. Le syndrome carcinoïde donne des flushs et une diarrhée, pas une pâleur."

- slug: renal-endocrine-a-night-on-the-floor
  premium: true
  text:
    en: An 81-year-old woman is found after 18 hours on her kitchen floor. Her right thigh is swollen and tender, and her urine is scanty and brown. The dipstick is strongly positive for blood, but microscopy shows no red cells. Creatinine is 310 µmol/L and haemoglobin is normal.
    fr: Une femme de 81 ans est retrouvée après 18 heures passées au sol. Sa cuisse droite est gonflée et douloureuse, ses urines sont rares et brunes. La bandelette est très positive pour le sang, mais il n’y a pas d’hématies au microscope. La créatinine est à 310 µmol/L et l’hémoglobine est normale.
  choices:
    - en: Rhabdomyolysis
      fr: Rhabdomyolyse
      correct: true
    - en: Acute glomerulonephritis
      fr: Glomérulonéphrite aiguë
    - en: Renal trauma
      fr: Contusion rénale
    - en: Intravascular haemolysis
      fr: Hémolyse intravasculaire
  must_not_miss: true
  explanation:
    en: A dipstick that shows blood without red cells is detecting a pigment, here myoglobin from crushed muscle. Check creatine kinase and potassium and give fluid. Haemolysis gives the same dipstick result, but with anaemia.
    fr: Une bandelette positive sans hématies détecte un pigment, ici la myoglobine d’un muscle comprimé. Il faut doser CPK et kaliémie, et réhydrater. Une hémolyse donne la même bandelette, mais avec une anémie.
  related_sheet: acute-kidney-injury

- slug: renal-endocrine-frothy-urine
  premium: true
  text:
    en: A 45-year-old man has gained 9 kg in three weeks, with puffy eyelids and soft oedema up to the thighs. His neck veins are flat and his blood pressure is 126/78 mmHg. Albumin is 19 g/L, creatinine is normal, and he passes 7 g of protein a day, with no haematuria.
    fr: Un homme de 45 ans a pris 9 kg en trois semaines, avec des paupières bouffies et des œdèmes mous jusqu’aux cuisses. Les jugulaires sont plates et la pression à 126/78 mmHg. L’albuminémie est à 19 g/L, la créatinine normale et la protéinurie à 7 g par jour, sans hématurie.
  choices:
    - en: Acute nephritic syndrome
      fr: Syndrome néphritique aigu
    - en: Right heart failure
      fr: Insuffisance cardiaque droite
    - en: Nephrotic syndrome
      fr: Syndrome néphrotique
      correct: true
    - en: Decompensated cirrhosis
      fr: Cirrhose décompensée
  explanation:
    en: Heavy proteinuria with an albumin below 30 g/L defines nephrotic syndrome, which exposes him to thrombosis and infection. Nephritic syndrome also causes oedema, but with haematuria, hypertension and a rising creatinine.
    fr: Une protéinurie massive avec une albuminémie inférieure à 30 g/L définit le syndrome néphrotique, qui expose aux thromboses et aux infections. Le syndrome néphritique donne aussi des œdèmes, mais avec hématurie, hypertension et insuffisance rénale.

- slug: renal-endocrine-heatwave-confusion
  premium: true
  text:
    en: During a heatwave, an 84-year-old woman with type 2 diabetes becomes drowsy over five days. She is severely dehydrated and breathes normally. Glucose is 46 mmol/L, sodium 149 mmol/L, blood ketones 0.8 mmol/L and pH 7.36.
    fr: Pendant une canicule, une femme de 84 ans, diabétique de type 2, devient somnolente en cinq jours. Elle est très déshydratée et respire normalement. La glycémie est à 8,3 g/L (46 mmol/L), la natrémie à 149 mmol/L, la cétonémie à 0,8 mmol/L et le pH à 7,36.
  choices:
    - en: Diabetic ketoacidosis
      fr: Acidocétose diabétique
    - en: Central diabetes insipidus
      fr: Diabète insipide central
    - en: Hyperosmolar state
      fr: Syndrome hyperosmolaire
      correct: true
    - en: Lactic acidosis
      fr: Acidose lactique
  must_not_miss: true
  explanation:
    en: Extreme hyperglycaemia with an effective osmolality of 344 mOsm/kg and no acidosis is the hyperosmolar state. Gradual rehydration comes before insulin. Ketoacidosis would need ketones of at least 3 mmol/L and an acidosis.
    fr: Une hyperglycémie majeure avec une osmolalité efficace à 344 mOsm/kg, sans acidose, définit le syndrome hyperosmolaire. La réhydratation progressive passe avant l’insuline. Une acidocétose supposerait une cétonémie d’au moins 3 mmol/L et une acidose.

- slug: renal-endocrine-nose-lungs-and-kidneys
  premium: true
  text:
    en: A 57-year-old man has had crusting, bloody nasal discharge for three months and now coughs up blood. CT shows cavitating lung nodules. His creatinine has risen from 90 to 380 µmol/L in three weeks, with proteinuria and red cell casts.
    fr: Un homme de 57 ans a une rhinite croûteuse et sanglante depuis trois mois, et crache maintenant du sang. Le scanner montre des nodules pulmonaires excavés. Sa créatinine est passée de 90 à 380 µmol/L en trois semaines, avec protéinurie et cylindres hématiques.
  choices:
    - en: IgA nephropathy
      fr: Néphropathie à IgA
    - en: ANCA-associated vasculitis
      fr: Vascularite à ANCA
      correct: true
    - en: Anti-GBM disease
      fr: Syndrome de Goodpasture
    - en: Disseminated tuberculosis
      fr: Tuberculose disséminée
  must_not_miss: true
  explanation:
    en: Nasal disease, cavitating nodules and rapidly progressive glomerulonephritis suggest granulomatosis with polyangiitis, which needs treatment within days. Anti-GBM disease also affects lungs and kidneys, but spares the nose and forms no nodules.
    fr: Atteinte ORL, nodules excavés et glomérulonéphrite rapidement progressive évoquent une granulomatose avec polyangéite, à traiter en urgence. Le syndrome de Goodpasture touche aussi poumon et rein, mais épargne le nez et ne forme pas de nodules.
  related_sheet: acute-kidney-injury

- slug: renal-endocrine-cramps-after-thyroidectomy
  premium: true
  text:
    en: The day after a total thyroidectomy, a 47-year-old woman has tingling around her mouth and in her fingers. Her hand goes into spasm when the blood pressure cuff is inflated. She is calm and breathing normally, and her neck is not swollen. Her QT interval is prolonged.
    fr: Au lendemain d’une thyroïdectomie totale, une femme de 47 ans a des fourmillements autour de la bouche et dans les doigts. Sa main se contracte au gonflage du brassard. Elle est calme, respire normalement, et son cou n’est pas gonflé. L’intervalle QT est allongé.
  choices:
    - en: Hypoparathyroidism
      fr: Hypoparathyroïdie
      correct: true
    - en: Hyperventilation syndrome
      fr: Syndrome d’hyperventilation
    - en: Acute hypothyroidism
      fr: Hypothyroïdie aiguë
    - en: Thyroid storm
      fr: Crise thyrotoxique
  must_not_miss: true
  explanation:
    en: Trousseau’s sign with a long QT means hypocalcaemia, from injury to the parathyroid glands; she needs intravenous calcium before laryngospasm or arrhythmia occurs. Hypothyroidism takes weeks to appear, since thyroxine has a half-life of seven days.
    fr: Un signe de Trousseau avec QT long traduit une hypocalcémie par lésion des parathyroïdes ; il faut du calcium intraveineux avant le laryngospasme ou l’arythmie. L’hypothyroïdie met des semaines à apparaître, la demi-vie de la thyroxine étant de sept jours.

- slug: renal-endocrine-purple-stretch-marks
  premium: true
  text:
    en: A 38-year-old woman has gained 12 kg in a year, on her face and trunk, while her thighs have wasted. She bruises easily and has wide purple stretch marks. She has developed hypertension and diabetes, and her periods are irregular. She takes no medicines.
    fr: Une femme de 38 ans a pris 12 kg en un an, au visage et au tronc, tandis que ses cuisses ont fondu. Elle a des ecchymoses faciles et de larges vergetures pourpres. Une hypertension et un diabète sont apparus, et ses cycles sont irréguliers. Elle ne prend aucun médicament.
  choices:
    - en: Polycystic ovary syndrome
      fr: Syndrome des ovaires polykystiques
    - en: Metabolic syndrome
      fr: Syndrome métabolique
    - en: Acromegaly
      fr: Acromégalie
    - en: Cushing’s syndrome
      fr: Syndrome de Cushing
      correct: true
  explanation:
    en: Bruising, purple striae and muscle wasting show protein breakdown, which points to cortisol excess. Polycystic ovary and metabolic syndromes share the weight gain and insulin resistance, but leave skin and muscle strong.
    fr: Ecchymoses, vergetures pourpres et amyotrophie sont des signes d’hypercatabolisme, qui orientent vers un excès de cortisol. Les ovaires polykystiques et le syndrome métabolique partagent la prise de poids et l’insulinorésistance, sans fragilité cutanée ni fonte musculaire.
