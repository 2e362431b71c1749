- slug: respiratory-age-adjusted-d-dimer
  stem:
    en: A 72-year-old woman with pleuritic pain has a low clinical probability of pulmonary embolism. She takes no anticoagulant. Her D-dimer is 640 µg/L, with a standard cut-off of 500. What do you conclude?
    fr: Une femme de 72 ans a une douleur pleurale, avec une probabilité clinique faible d’embolie pulmonaire. Elle ne prend pas d’anticoagulant. Ses D-dimères sont à 640 µg/L, pour un seuil standard de 500. Qu’en concluez-vous ?
  options:
    - en: She needs CT pulmonary angiography
      fr: Il faut un angioscanner
    - en: Embolism is excluded without imaging
      fr: L’embolie est exclue sans imagerie
      correct: true
    - en: She needs leg vein ultrasound
      fr: Il faut un écho-Doppler veineux
    - en: The test should be repeated
      fr: Il faut refaire le dosage
  explanation:
    en: After 50, the cut-off is age × 10, which is 720 µg/L for her. With a low probability, a result below it safely excludes embolism. Using 500 would send many older patients for a needless CT.
    fr: Après 50 ans, le seuil est l’âge × 10, soit 720 µg/L pour elle. Avec une probabilité faible, un résultat inférieur exclut l’embolie. S’en tenir à 500 enverrait beaucoup de patients âgés au scanner pour rien.
  related_sheet: pulmonary-embolism
  source_citation: "Righini M et al. Age-adjusted D-dimer cutoff levels to rule out pulmonary embolism: the ADJUST-PE study. JAMA 2014;311:1117-1124 (abstract)."

- slug: respiratory-high-probability-embolism
  stem:
    en: A 60-year-old man with active cancer has sudden dyspnoea, a streak of haemoptysis, a pulse of 112/min and a swollen, tender calf. His blood pressure, platelets and renal function are normal. What should you do?
    fr: Un homme de 60 ans atteint d’un cancer actif a une dyspnée brutale, un crachat hémoptoïque, un pouls à 112/min et un gros mollet douloureux. La pression artérielle, les plaquettes et la fonction rénale sont normales. Que faut-il faire ?
  options:
    - en: Start anticoagulation before imaging
      fr: Anticoaguler avant l’imagerie
      correct: true
    - en: Wait for a D-dimer result
      fr: Attendre le résultat des D-dimères
    - en: Request CT pulmonary angiography
      fr: Demander un angioscanner pulmonaire
      correct: true
    - en: Give systemic thrombolysis
      fr: Réaliser une thrombolyse systémique
    - en: Insert a vena cava filter
      fr: Poser un filtre cave
  explanation:
    en: With a high clinical probability, treat first and confirm by CT. A D-dimer cannot rule it out at this probability. Thrombolysis is for shock, and a filter for patients who cannot be anticoagulated.
    fr: Avec une probabilité clinique forte, on traite d’abord et l’on confirme par l’angioscanner. Les D-dimères ne permettent pas d’exclure à ce niveau de probabilité. La thrombolyse est réservée au choc, le filtre aux contre-indications des anticoagulants.
  related_sheet: pulmonary-embolism

- slug: respiratory-asthma-danger-signs
  stem:
    en: A 24-year-old man is having an asthma attack. Which findings indicate that it is life-threatening?
    fr: Un homme de 24 ans fait une crise d’asthme. Quels signes indiquent une menace vitale ?
  options:
    - en: Drowsiness
      fr: Une somnolence
      correct: true
    - en: A PaCO₂ of 48 mmHg (6.4 kPa)
      fr: Une PaCO₂ à 48 mmHg
      correct: true
    - en: A peak flow of 65% of his best
      fr: Un DEP à 65 % de sa meilleure valeur
    - en: A silent chest
      fr: Un silence auscultatoire
      correct: true
    - en: A very loud wheeze
      fr: Des sibilants très bruyants
  explanation:
    en: Silence, drowsiness and hypercapnia show that ventilation is failing. A loud wheeze needs good airflow and does not measure severity, and a peak flow of 65% is a moderate attack.
    fr: Silence, somnolence et hypercapnie montrent que la ventilation s’effondre. Des sibilants bruyants supposent un bon débit et ne mesurent pas la gravité ; un DEP à 65 % correspond à une crise modérée.
  related_sheet: acute-asthma

- slug: respiratory-severe-asthma-first-hour
  stem:
    en: A 30-year-old woman with asthma can speak only single words. Her peak flow is 35% of predicted, her saturation 89% and her temperature 37 °C. What do you give in the first hour?
    fr: Une asthmatique de 30 ans ne parle que par mots isolés. Son DEP est à 35 % de la théorique, sa saturation à 89 % et sa température à 37 °C. Qu’administrez-vous dans la première heure ?
  options:
    - en: Nebulised ipratropium
      fr: De l’ipratropium en nébulisation
      correct: true
    - en: Amoxicillin–clavulanate
      fr: De l’amoxicilline–acide clavulanique
    - en: A systemic corticosteroid
      fr: Un corticoïde par voie générale
      correct: true
    - en: Nebulised salbutamol
      fr: Du salbutamol en nébulisation
      correct: true
    - en: Titrated oxygen
      fr: De l’oxygène titré
      correct: true
  explanation:
    en: A severe attack needs both bronchodilators, oxygen and an early corticosteroid, which takes hours to act. Most attacks are viral or allergic, so an antibiotic is given only for evidence of bacterial infection.
    fr: "Une crise sévère impose les deux bronchodilatateurs, l’oxygène et un corticoïde précoce, qui met des heures à agir. La plupart des crises sont virales ou allergiques : l’antibiotique est réservé à une infection bactérienne avérée."
  related_sheet: acute-asthma

- slug: respiratory-oxygen-target-in-copd
  stem:
    en: A 71-year-old man with severe COPD has an exacerbation and a saturation of 82% on air. Which saturation do you aim for while waiting for his blood gas?
    fr: Un homme de 71 ans atteint de BPCO sévère fait une exacerbation, avec une saturation à 82 % en air ambiant. Quelle saturation visez-vous en attendant les gaz du sang ?
  options:
    - en: 82 to 86%
      fr: 82 à 86 %
    - en: 99 to 100%
      fr: 99 à 100 %
    - en: 88 to 92%
      fr: 88 à 92 %
      correct: true
    - en: 94 to 98%
      fr: 94 à 98 %
  explanation:
    en: A target of 88 to 92% corrects dangerous hypoxaemia while limiting hypercapnia, and lowers mortality. The usual target of 94 to 98% can cause respiratory acidosis in these patients.
    fr: Une cible de 88 à 92 % corrige l’hypoxémie dangereuse en limitant l’hypercapnie, et réduit la mortalité. La cible habituelle de 94 à 98 % expose ces patients à l’acidose respiratoire.
  related_sheet: copd-exacerbation

- slug: respiratory-hypercapnic-acidosis
  stem:
    en: After an hour of bronchodilators and titrated oxygen, a woman with a COPD exacerbation is alert but tiring. Her pH is 7.28, PaCO₂ 66 mmHg (8.8 kPa) and saturation 90%. What is the next step?
    fr: Après une heure de bronchodilatateurs et d’oxygène titré, une patiente en exacerbation de BPCO est consciente mais se fatigue. Le pH est à 7,28, la PaCO₂ à 66 mmHg et la saturation à 90 %. Quelle est l’étape suivante ?
  options:
    - en: Stopping the oxygen
      fr: L’arrêt de l’oxygène
    - en: Immediate tracheal intubation
      fr: Une intubation trachéale d’emblée
    - en: Intravenous sodium bicarbonate
      fr: Une perfusion de bicarbonate de sodium
    - en: Non-invasive ventilation
      fr: Une ventilation non invasive
      correct: true
  explanation:
    en: Persistent hypercapnic acidosis is the best indication for non-invasive ventilation, which reduces both intubation and death. Intubation is for its failure or contraindication, and bicarbonate only generates more carbon dioxide.
    fr: Une acidose hypercapnique persistante est la meilleure indication de la ventilation non invasive, qui réduit les intubations et la mortalité. L’intubation est réservée à ses échecs et contre-indications, et le bicarbonate ne fait que produire du CO₂.
  related_sheet: copd-exacerbation

- slug: respiratory-first-antibiotic-in-pneumonia
  stem:
    en: A previously well 45-year-old woman has an abrupt fever of 39.5 °C and lobar consolidation, with no sign of severity. She has no allergy. Which antibiotic do you choose?
    fr: Une femme de 45 ans sans antécédent a une fièvre brutale à 39,5 °C et une condensation lobaire, sans signe de gravité. Elle n’a pas d’allergie. Quel antibiotique choisissez-vous ?
  options:
    - en: Amoxicillin
      fr: L’amoxicilline
      correct: true
    - en: Cefixime
      fr: Le céfixime
    - en: Azithromycin
      fr: L’azithromycine
    - en: Levofloxacin
      fr: La lévofloxacine
  explanation:
    en: The pneumococcus is the target, and amoxicillin covers it with the narrowest spectrum. Many pneumococci resist azithromycin, cefixime is weak against them, and levofloxacin is held in reserve.
    fr: La cible est le pneumocoque, que l’amoxicilline couvre avec le spectre le plus étroit. Beaucoup de pneumocoques résistent à l’azithromycine, le céfixime est peu actif sur eux, et la lévofloxacine est un dernier recours.
  related_sheet: community-acquired-pneumonia

- slug: respiratory-crb-65
  stem:
    en: You see a 58-year-old man with pneumonia at home. Which findings score a point on CRB-65?
    fr: Vous voyez à domicile un homme de 58 ans atteint de pneumonie. Quels éléments comptent un point dans le score CRB-65 ?
  options:
    - en: New confusion
      fr: Une confusion récente
      correct: true
    - en: A temperature of 39.6 °C
      fr: Une température à 39,6 °C
    - en: A pulse of 112/min
      fr: Un pouls à 112/min
    - en: A respiratory rate of 32/min
      fr: Une fréquence respiratoire à 32/min
      correct: true
    - en: A systolic pressure of 86 mmHg
      fr: Une PAS à 86 mmHg
      correct: true
  explanation:
    en: "CRB-65 counts confusion, a respiratory rate of 30 or more, low blood pressure and an age of 65 or more. Fever and pulse are not in it: a high temperature is striking but predicts death poorly."
    fr: "Le CRB-65 retient la confusion, une fréquence respiratoire d’au moins 30, l’hypotension et un âge d’au moins 65 ans. La fièvre et le pouls n’y figurent pas : une température élevée impressionne mais prédit mal la mortalité."
  related_sheet: community-acquired-pneumonia

- slug: respiratory-fixed-obstruction
  stem:
    en: A 62-year-old smoker has had exertional dyspnoea for two years. After a bronchodilator, his FEV₁/FVC ratio is 0.58 and his FEV₁ is 60% of predicted, up by 3% and 60 mL. What does this show?
    fr: Un fumeur de 62 ans a une dyspnée d’effort depuis deux ans. Après bronchodilatateur, le rapport VEMS/CVF est à 0,58 et le VEMS à 60 % de la théorique, en hausse de 3 % et de 60 mL. Que montre cette spirométrie ?
  options:
    - en: Normal ageing of the lungs
      fr: Un vieillissement pulmonaire normal
    - en: Persistent airflow obstruction
      fr: Un trouble obstructif persistant
      correct: true
    - en: Significantly reversible obstruction
      fr: Un trouble obstructif significativement réversible
    - en: A restrictive defect
      fr: Un trouble restrictif
  explanation:
    en: A ratio below 0.70 after a bronchodilator confirms COPD in a symptomatic smoker. A gain of 3% and 60 mL is within normal variation. Restriction would preserve the ratio and needs total lung capacity to confirm it.
    fr: Un rapport inférieur à 0,70 après bronchodilatateur confirme la BPCO chez un fumeur symptomatique. Un gain de 3 % et de 60 mL reste dans la variabilité normale. Une restriction conserverait le rapport et se définit par la capacité pulmonaire totale.
  related_sheet: copd-exacerbation

- slug: respiratory-reliever-only-asthma
  stem:
    en: A 22-year-old woman with confirmed asthma uses only salbutamol, four days a week, and wakes with symptoms twice a month. Her technique is good. What must her treatment now include?
    fr: Une femme de 22 ans, dont l’asthme est confirmé, n’utilise que du salbutamol, quatre jours par semaine, et se réveille gênée deux fois par mois. Sa technique est bonne. Que doit désormais comporter son traitement ?
  options:
    - en: A long-acting beta-2 agonist alone
      fr: Un bêta-2-mimétique de longue durée seul
    - en: Low-dose prednisone
      fr: De la prednisone à faible dose
    - en: An inhaled corticosteroid
      fr: Un corticoïde inhalé
      correct: true
    - en: A daily oral antihistamine
      fr: Un antihistaminique quotidien
  explanation:
    en: An inhaled corticosteroid, alone or with formoterol, treats the inflammation and prevents severe attacks. A long-acting beta-2 agonist without it masks worsening and increases asthma deaths.
    fr: Le corticoïde inhalé, seul ou associé au formotérol, traite l’inflammation et prévient les crises graves. Un bêta-2-mimétique de longue durée sans corticoïde masque l’aggravation et augmente la mortalité.
  related_sheet: acute-asthma

- slug: respiratory-effusion-signs
  stem:
    en: A 66-year-old woman has a large left pleural effusion. Which signs do you expect over it?
    fr: Une femme de 66 ans a un épanchement pleural liquidien gauche abondant. Quels signes attendez-vous en regard ?
  options:
    - en: Hyperresonance
      fr: Un tympanisme
    - en: Dullness to percussion
      fr: Une matité à la percussion
      correct: true
    - en: Absent breath sounds
      fr: Une abolition du murmure vésiculaire
      correct: true
    - en: Increased vocal fremitus
      fr: Une augmentation des vibrations vocales
    - en: Reduced vocal fremitus
      fr: Une diminution des vibrations vocales
      correct: true
  explanation:
    en: Fluid is dull and insulates the lung from the chest wall, so both breath sounds and fremitus fade. Increased fremitus with dullness indicates consolidation, and hyperresonance a pneumothorax.
    fr: "Le liquide est mat et isole le poumon de la paroi : murmure et vibrations s’effacent. Des vibrations augmentées avec matité indiquent une condensation, et le tympanisme un pneumothorax."

- slug: respiratory-tension-pneumothorax
  stem:
    en: After a fall from a ladder, a 40-year-old man is in respiratory distress, with a blood pressure of 70/40 mmHg. His left chest is silent and hyperresonant, with subcutaneous emphysema. What do you do first, along with oxygen?
    fr: Après une chute d’échelle, un homme de 40 ans est en détresse respiratoire, avec une pression à 70/40 mmHg. L’hémithorax gauche est silencieux et tympanique, avec un emphysème sous-cutané. Que faites-vous en premier, avec l’oxygène ?
  options:
    - en: Intubate and ventilate him
      fr: L’intuber et le ventiler
    - en: Request a whole-body CT
      fr: Demander un scanner corps entier
    - en: Obtain a portable chest X-ray
      fr: Faire une radiographie du thorax au lit
    - en: Decompress the left chest
      fr: Décomprimer l’hémithorax gauche
      correct: true
  explanation:
    en: A tension pneumothorax with shock is a clinical diagnosis, treated at once by needle or thoracostomy. Waiting for an X-ray risks cardiac arrest, and positive-pressure ventilation before decompression increases the tension.
    fr: Le pneumothorax compressif avec choc est un diagnostic clinique, traité sur-le-champ par exsufflation ou thoracostomie. Attendre la radiographie expose à l’arrêt cardiaque, et ventiler en pression positive avant de décomprimer aggrave la compression.

- slug: respiratory-opioid-blood-gas
  stem:
    en: A drowsy 35-year-old man is breathing six times a minute. His pH is 7.22, PaCO₂ 68 mmHg (9.1 kPa) and bicarbonate 27 mmol/L. What is the disorder?
    fr: Un homme de 35 ans, somnolent, respire six fois par minute. Le pH est à 7,22, la PaCO₂ à 68 mmHg et les bicarbonates à 27 mmol/L. Quel est le trouble ?
  options:
    - en: Acute respiratory acidosis
      fr: Une acidose respiratoire aiguë
      correct: true
    - en: Mixed acidosis
      fr: Une acidose mixte
    - en: Chronic respiratory acidosis
      fr: Une acidose respiratoire chronique
    - en: Compensated metabolic acidosis
      fr: Une acidose métabolique compensée
  explanation:
    en: The high PaCO₂ explains the low pH. Bicarbonate has risen by only about 1 mmol/L for each 10 mmHg, so the kidneys have not had time to respond; in chronic hypercapnia it would be near 35, with an almost normal pH.
    fr: "L’hypercapnie explique la baisse du pH. Les bicarbonates n’ont monté que d’environ 1 mmol/L pour 10 mmHg : le rein n’a pas eu le temps de compenser. Dans une hypercapnie chronique, ils approcheraient 35, avec un pH presque normal."

- slug: respiratory-acute-bronchitis
  stem:
    en: A healthy 33-year-old has coughed for five days after a cold, with yellow sputum. Temperature is 37.6 °C, pulse 76/min and respiratory rate 14/min. You hear a few rhonchi that clear on coughing. What do you offer?
    fr: Un homme de 33 ans sans antécédent tousse depuis cinq jours après un rhume, avec des crachats jaunes. La température est à 37,6 °C, le pouls à 76/min et la fréquence respiratoire à 14/min. Quelques ronchi disparaissent à la toux. Que proposez-vous ?
  options:
    - en: A chest X-ray today
      fr: Une radiographie du thorax
    - en: Five days of prednisone
      fr: Cinq jours de prednisone
    - en: Five days of amoxicillin
      fr: Cinq jours d’amoxicilline
    - en: Advice and symptom relief
      fr: Un traitement symptomatique
      correct: true
  explanation:
    en: This is viral bronchitis, and the cough may last three weeks. Yellow sputum does not mean bacterial infection in a healthy adult, so amoxicillin brings only side effects. Normal vital signs without focal crackles make an X-ray unnecessary.
    fr: "C’est une bronchite virale, dont la toux peut durer trois semaines. Chez l’adulte sain, des crachats jaunes ne signent pas une infection bactérienne : l’amoxicilline n’apporterait que ses effets indésirables. Avec des constantes normales et sans foyer, la radiographie est inutile."
  related_sheet: community-acquired-pneumonia

- slug: respiratory-smoker-with-haemoptysis
  stem:
    en: A 64-year-old man with 45 pack-years has coughed up streaks of blood several times in a month. He has no fever, and his chest X-ray is normal. What is the next step?
    fr: Un homme de 64 ans, tabagique à 45 paquets-années, a eu plusieurs crachats hémoptoïques en un mois. Il est apyrétique et sa radiographie du thorax est normale. Quelle est l’étape suivante ?
  options:
    - en: Serum tumour markers
      fr: Des marqueurs tumoraux
    - en: Chest CT with contrast
      fr: Un scanner thoracique injecté
      correct: true
    - en: Another X-ray in three months
      fr: Une nouvelle radiographie dans trois mois
    - en: A trial of antibiotics
      fr: Une antibiothérapie d’épreuve
  explanation:
    en: "Haemoptysis in a smoker is lung cancer until proved otherwise: he needs CT, often followed by bronchoscopy. An X-ray misses small and central tumours, so repeating it later only delays the diagnosis."
    fr: "Toute hémoptysie du fumeur est un cancer bronchique jusqu’à preuve du contraire : il faut un scanner, souvent suivi d’une bronchoscopie. La radiographie manque les tumeurs petites ou centrales ; la répéter plus tard ne ferait que retarder le diagnostic."

- slug: respiratory-suspected-tuberculosis
  stem:
    en: A 41-year-old man is admitted with two months of cough, weight loss and an upper lobe cavity. Which measures are appropriate?
    fr: Un homme de 41 ans est hospitalisé pour une toux de deux mois, avec amaigrissement et caverne d’un lobe supérieur. Quelles mesures sont indiquées ?
  options:
    - en: A single room with airborne precautions
      fr: Une chambre seule avec précautions « air »
      correct: true
    - en: Sputum for microscopy, PCR and culture
      fr: Des crachats pour examen direct, PCR et culture
      correct: true
    - en: An offer of an HIV test
      fr: La proposition d’une sérologie VIH
      correct: true
    - en: A trial of levofloxacin
      fr: Un traitement d’épreuve par lévofloxacine
    - en: An interferon-gamma test to rule it out
      fr: Un test interféron gamma pour exclure le diagnostic
  explanation:
    en: Isolate on suspicion, prove it on sputum and look for HIV. An interferon-gamma test can be negative in active tuberculosis. Levofloxacin partly treats it, which delays diagnosis and selects resistance.
    fr: On isole dès la suspicion, on prouve par les crachats et l’on dépiste le VIH. Le test interféron gamma peut être négatif dans une tuberculose maladie. La lévofloxacine la décapite, retarde le diagnostic et sélectionne des résistances.

- slug: respiratory-chronic-cough-causes
  stem:
    en: A 50-year-old non-smoker has had a dry cough for four months, with a normal examination and chest X-ray. Which are common causes?
    fr: Une femme de 50 ans, non fumeuse, a une toux sèche depuis quatre mois, avec un examen et une radiographie normaux. Quelles en sont les causes fréquentes ?
  options:
    - en: Asthma
      fr: Un asthme
      correct: true
    - en: An ACE inhibitor
      fr: Un IEC
      correct: true
    - en: Gastro-oesophageal reflux
      fr: Un reflux gastro-œsophagien
      correct: true
    - en: Pleural mesothelioma
      fr: Un mésothéliome pleural
    - en: Chronic rhinosinusitis
      fr: Une rhinosinusite chronique
      correct: true
  explanation:
    en: With a normal X-ray and no warning sign, check the prescription, then look for asthma, nasal disease and reflux. Mesothelioma is rare and presents with pain, dyspnoea and an effusion.
    fr: Avec une radiographie normale et sans signe d’alarme, on relit l’ordonnance, puis on cherche un asthme, une cause rhinosinusienne et un reflux. Le mésothéliome est rare et se révèle par une douleur, une dyspnée et un épanchement.

- slug: respiratory-wheeze-after-peanuts
  stem:
    en: Minutes after eating a peanut sauce, a 20-year-old woman with asthma has hives, a hoarse voice and a marked wheeze. Her blood pressure is 110/70 mmHg. Which drug comes first?
    fr: Quelques minutes après avoir mangé une sauce aux cacahuètes, une asthmatique de 20 ans présente une urticaire, une voix rauque et des sibilants intenses. Sa pression est à 110/70 mmHg. Quel médicament passe en premier ?
  options:
    - en: Nebulised salbutamol
      fr: Le salbutamol en nébulisation
    - en: Intravenous methylprednisolone
      fr: La méthylprednisolone intraveineuse
    - en: Intramuscular adrenaline
      fr: L’adrénaline intramusculaire
      correct: true
    - en: An intravenous antihistamine
      fr: Un antihistaminique intraveineux
  explanation:
    en: "Skin and airway signs after an allergen are anaphylaxis, even with a normal pressure: inject 0.5 mg of adrenaline into the thigh. Salbutamol can be added, but does nothing for laryngeal oedema."
    fr: "Des signes cutanés et respiratoires après un allergène définissent une anaphylaxie, même sans hypotension : 0,5 mg d’adrénaline dans la cuisse. Le salbutamol peut s’y ajouter, mais il est sans effet sur l’œdème laryngé."
  related_sheet: acute-asthma

- slug: respiratory-stopping-smoking
  stem:
    en: A 49-year-old man who smokes 25 cigarettes a day wants to stop. Which measures are proven to improve his chances?
    fr: Un homme de 49 ans qui fume 25 cigarettes par jour souhaite arrêter. Quelles mesures augmentent ses chances de façon démontrée ?
  options:
    - en: Structured behavioural support
      fr: Un accompagnement comportemental structuré
      correct: true
    - en: A benzodiazepine for the first month
      fr: Une benzodiazépine le premier mois
    - en: Varenicline
      fr: La varénicline
      correct: true
    - en: A nicotine patch with a fast-acting form
      fr: Un patch de nicotine associé à une forme orale
      correct: true
    - en: Switching to low-tar cigarettes
      fr: Le passage aux cigarettes légères
  explanation:
    en: Combined nicotine replacement and varenicline are the most effective drugs, and support adds to either. Smokers inhale low-tar cigarettes more deeply and gain nothing; a benzodiazepine only adds a second dependence.
    fr: La substitution nicotinique combinée et la varénicline sont les traitements les plus efficaces, et l’accompagnement renforce l’un comme l’autre. Les cigarettes légères sont inhalées plus profondément, sans bénéfice ; une benzodiazépine n’ajoute qu’une seconde dépendance.
  related_sheet: copd-exacerbation

- slug: respiratory-confirming-sleep-apnoea
  stem:
    en: A 55-year-old woman with obesity snores and falls asleep in meetings. Her Epworth score is 15. Which test confirms the likely diagnosis?
    fr: Une femme obèse de 55 ans ronfle et s’endort en réunion. Son score d’Epworth est à 15. Quel examen confirme le diagnostic suspecté ?
  options:
    - en: Overnight respiratory polygraphy
      fr: Une polygraphie ventilatoire nocturne
      correct: true
    - en: A multiple sleep latency test
      fr: Un test itératif de latence d’endormissement
    - en: Spirometry with reversibility testing
      fr: Une spirométrie avec test de réversibilité
    - en: A daytime arterial blood gas
      fr: Des gaz du sang diurnes
  explanation:
    en: Sleep apnoea is confirmed by counting apnoeas and hypopnoeas during sleep, by polygraphy or polysomnography. A multiple sleep latency test measures sleepiness and is used for narcolepsy.
    fr: Le syndrome d’apnées se confirme en comptant apnées et hypopnées pendant le sommeil, par polygraphie ou polysomnographie. Le test de latence d’endormissement mesure la somnolence et sert au diagnostic de narcolepsie.

- slug: respiratory-exudate-criteria
  premium: true
  stem:
    en: You aspirate a pleural effusion in a 67-year-old man. According to Light’s criteria, which results make it an exudate?
    fr: Vous ponctionnez un épanchement pleural chez un homme de 67 ans. D’après les critères de Light, quels résultats en font un exsudat ?
  options:
    - en: A volume of more than 1.5 litres
      fr: Un volume supérieur à 1,5 litre
    - en: A fluid-to-serum protein ratio of 0.65
      fr: Un rapport protides pleuraux/sériques à 0,65
      correct: true
    - en: A fluid LDH at half the upper serum limit
      fr: Des LDH pleurales à la moitié de la limite sérique
    - en: A fluid-to-serum LDH ratio of 0.8
      fr: Un rapport LDH pleurales/sériques à 0,8
      correct: true
    - en: A fluid glucose equal to blood glucose
      fr: Une glycopleurie égale à la glycémie
  explanation:
    en: "One criterion is enough: a protein ratio above 0.5, an LDH ratio above 0.6, or a fluid LDH above two-thirds of the upper serum limit. Half that limit falls short, and neither glucose nor volume is a criterion."
    fr: "Un seul critère suffit : rapport des protides supérieur à 0,5, rapport des LDH supérieur à 0,6, ou LDH pleurales au-delà des deux tiers de la limite sérique supérieure. La moitié ne suffit pas, et ni le glucose ni le volume ne sont des critères."

- slug: respiratory-draining-an-effusion
  premium: true
  stem:
    en: A 54-year-old man with pneumonia is still febrile on day 4 and has a moderate effusion. Which pleural fluid findings call for a chest drain?
    fr: Un homme de 54 ans traité pour une pneumonie reste fébrile à J4, avec un épanchement de moyenne abondance. Quels résultats de la ponction imposent un drainage ?
  options:
    - en: A predominance of neutrophils
      fr: Une prédominance de polynucléaires neutrophiles
    - en: A protein level of 38 g/L
      fr: Des protides à 38 g/L
    - en: A pH of 7.05
      fr: Un pH à 7,05
      correct: true
    - en: Frank pus
      fr: Un liquide franchement purulent
      correct: true
    - en: Bacteria on Gram staining
      fr: Des bactéries à l’examen direct
      correct: true
  explanation:
    en: Pus, bacteria or a pH below 7.2 mean that the pleural space is infected and will not clear with antibiotics alone. High protein and neutrophils are found in simple parapneumonic effusions too.
    fr: Du pus, des germes ou un pH inférieur à 7,2 signifient que la plèvre est infectée et ne guérira pas sous antibiotiques seuls. Des protides élevés et des neutrophiles se voient aussi dans un épanchement parapneumonique simple.
  related_sheet: community-acquired-pneumonia

- slug: respiratory-embolism-in-pregnancy
  premium: true
  stem:
    en: A woman who is 22 weeks pregnant has a confirmed pulmonary embolism. Her blood pressure and renal function are normal. Which treatment do you choose?
    fr: Une femme enceinte, à 22 SA, a une embolie pulmonaire confirmée. Sa pression artérielle et sa fonction rénale sont normales. Quel traitement choisissez-vous ?
  options:
    - en: Warfarin
      fr: La warfarine
    - en: Rivaroxaban
      fr: Le rivaroxaban
    - en: Enoxaparin
      fr: L’énoxaparine
      correct: true
    - en: Alteplase
      fr: L’altéplase
  explanation:
    en: Low-molecular-weight heparin does not cross the placenta, and is continued until at least six weeks after delivery. Rivaroxaban and warfarin both cross it. Alteplase is for shock.
    fr: Les HBPM ne passent pas le placenta ; on les poursuit au moins six semaines après l’accouchement. Le rivaroxaban et la warfarine le traversent. L’altéplase est réservée au choc.
  related_sheet: pulmonary-embolism

- slug: respiratory-length-of-anticoagulation
  premium: true
  stem:
    en: A 50-year-old man had a first pulmonary embolism ten days after major knee surgery. He has recovered fully and has no other risk factor. How long should he be anticoagulated?
    fr: Un homme de 50 ans a fait une première embolie pulmonaire dix jours après une chirurgie lourde du genou. Il a totalement récupéré et n’a pas d’autre facteur de risque. Combien de temps faut-il l’anticoaguler ?
  options:
    - en: Eighteen to twenty-four months
      fr: Dix-huit à vingt-quatre mois
    - en: Three to six months
      fr: Trois à six mois
      correct: true
    - en: Four to six weeks
      fr: Quatre à six semaines
    - en: Indefinitely
      fr: Indéfiniment
  explanation:
    en: After a major transient risk factor, recurrence is rare and three months is usually enough. Six weeks is too short for any embolism. Indefinite treatment is considered when there is no trigger, or one that persists.
    fr: Après un facteur majeur transitoire, la récidive est rare et trois mois suffisent en général. Six semaines sont insuffisantes pour toute embolie. Un traitement non limité se discute en l’absence de facteur déclenchant, ou s’il persiste.
  related_sheet: pulmonary-embolism

- slug: respiratory-breathless-after-embolism
  premium: true
  stem:
    en: Six months after a pulmonary embolism, a 59-year-old woman is still breathless despite good anticoagulation. Echocardiography suggests pulmonary hypertension. Which test best screens for the cause that you suspect?
    fr: Six mois après une embolie pulmonaire, une femme de 59 ans reste dyspnéique malgré une anticoagulation bien conduite. L’échocardiographie évoque une hypertension pulmonaire. Quel examen dépiste le mieux la cause suspectée ?
  options:
    - en: Chest CT without contrast
      fr: Un scanner thoracique sans injection
    - en: Leg vein ultrasound
      fr: Un écho-Doppler veineux
    - en: A D-dimer measurement
      fr: Un dosage des D-dimères
    - en: Ventilation–perfusion scintigraphy
      fr: Une scintigraphie de ventilation–perfusion
      correct: true
  explanation:
    en: A normal perfusion scan virtually excludes chronic thromboembolic pulmonary hypertension, which can be cured by surgery. The obstruction is old and fibrous, so the D-dimer and leg veins are often normal.
    fr: "Une scintigraphie de perfusion normale élimine pratiquement l’hypertension pulmonaire thromboembolique chronique, curable par la chirurgie. L’obstruction est ancienne et fibreuse : D-dimères et veines des jambes sont souvent normaux."
  related_sheet: pulmonary-embolism

- slug: respiratory-long-term-oxygen
  premium: true
  stem:
    en: Four ex-smokers with COPD are assessed twice, at rest, while stable on optimal treatment. Which one qualifies for long-term oxygen?
    fr: Quatre anciens fumeurs atteints de BPCO sont évalués à deux reprises, au repos et à l’état stable, sous traitement optimal. Lequel relève d’une oxygénothérapie de longue durée ?
  options:
    - en: PaO₂ 53 mmHg (7.1 kPa), few symptoms
      fr: PaO₂ à 53 mmHg, peu de symptômes
      correct: true
    - en: PaO₂ 64 mmHg (8.5 kPa), FEV₁ 28%
      fr: PaO₂ à 64 mmHg, VEMS à 28 %
    - en: PaO₂ 68 mmHg (9.1 kPa), severe dyspnoea
      fr: PaO₂ à 68 mmHg, dyspnée très invalidante
    - en: PaO₂ 70 mmHg (9.3 kPa), frequent exacerbations
      fr: PaO₂ à 70 mmHg, exacerbations fréquentes
  explanation:
    en: At least 15 hours of oxygen a day prolongs life when PaO₂ is 55 mmHg (7.3 kPa) or less, or below 60 mmHg (8 kPa) with right heart failure or polycythaemia. Dyspnoea without such hypoxaemia calls for rehabilitation instead.
    fr: Au moins 15 heures d’oxygène par jour prolongent la vie si la PaO₂ est inférieure ou égale à 55 mmHg, ou inférieure à 60 mmHg avec insuffisance cardiaque droite ou polyglobulie. Une dyspnée sans cette hypoxémie relève de la réadaptation.
  related_sheet: copd-exacerbation

- slug: respiratory-early-emphysema
  premium: true
  stem:
    en: A 39-year-old man who has smoked very little has emphysema that predominates in the lower lobes. His brother has unexplained cirrhosis. What do you measure?
    fr: Un homme de 39 ans, très peu fumeur, a un emphysème prédominant aux lobes inférieurs. Son frère a une cirrhose inexpliquée. Que dosez-vous ?
  options:
    - en: Alpha-1 antitrypsin
      fr: L’alpha-1-antitrypsine
      correct: true
    - en: Angiotensin-converting enzyme
      fr: L’enzyme de conversion de l’angiotensine
    - en: Caeruloplasmin
      fr: La céruloplasmine
    - en: Sweat chloride
      fr: Le chlore sudoral
  explanation:
    en: Early basal emphysema with liver disease in the family suggests alpha-1 antitrypsin deficiency. Cystic fibrosis, detected by sweat chloride, can also affect lung and liver, but causes bronchiectasis.
    fr: Un emphysème précoce des bases avec hépatopathie familiale évoque un déficit en alpha-1-antitrypsine. La mucoviscidose, dépistée par le test de la sueur, peut aussi toucher poumon et foie, mais donne des bronchectasies.
  related_sheet: copd-exacerbation

- slug: respiratory-tuberculosis-drug-and-vision
  premium: true
  stem:
    en: Six weeks into standard treatment for tuberculosis, a 46-year-old woman has blurred vision and confuses red with green. Which drug do you stop?
    fr: Après six semaines de quadrithérapie antituberculeuse, une femme de 46 ans voit flou et confond le rouge et le vert. Quel médicament arrêtez-vous ?
  options:
    - en: Pyrazinamide
      fr: Le pyrazinamide
    - en: Isoniazid
      fr: L’isoniazide
    - en: Ethambutol
      fr: L’éthambutol
      correct: true
    - en: Rifampicin
      fr: La rifampicine
  explanation:
    en: Loss of colour vision is an early sign of ethambutol optic neuropathy, which can recover if the drug is stopped at once. Isoniazid typically damages peripheral nerves and the liver; rifampicin only colours the tears orange.
    fr: La dyschromatopsie est un signe précoce de la névrite optique à l’éthambutol, réversible si l’arrêt est immédiat. L’isoniazide atteint typiquement les nerfs périphériques et le foie ; la rifampicine ne fait que colorer les larmes en orange.

- slug: respiratory-lung-mass-and-low-sodium
  premium: true
  stem:
    en: A 66-year-old smoker has a central lung mass with bulky mediastinal nodes. He is euvolaemic, with a sodium of 122 mmol/L and concentrated urine. Which tumour is most likely?
    fr: Un fumeur de 66 ans a une masse pulmonaire proximale avec de volumineuses adénopathies médiastinales. Il est euvolémique, avec une natrémie à 122 mmol/L et des urines concentrées. Quelle est la tumeur la plus probable ?
  options:
    - en: Typical carcinoid tumour
      fr: Une tumeur carcinoïde typique
    - en: Adenocarcinoma
      fr: Un adénocarcinome
    - en: Squamous cell carcinoma
      fr: Un carcinome épidermoïde
    - en: Small cell carcinoma
      fr: Un carcinome à petites cellules
      correct: true
  explanation:
    en: Inappropriate ADH secretion is the classic paraneoplastic syndrome of small cell carcinoma. Squamous carcinoma is also central and linked to smoking, but it typically causes hypercalcaemia.
    fr: La sécrétion inappropriée d’ADH est le syndrome paranéoplasique classique du carcinome à petites cellules. L’épidermoïde est lui aussi proximal et lié au tabac, mais donne typiquement une hypercalcémie.

- slug: respiratory-vena-cava-obstruction
  premium: true
  stem:
    en: A 63-year-old woman has a right upper lobe tumour. Which signs suggest obstruction of the superior vena cava?
    fr: Une femme de 63 ans a une tumeur du lobe supérieur droit. Quels signes évoquent un syndrome cave supérieur ?
  options:
    - en: Facial swelling that is worse on waking
      fr: Un œdème du visage prédominant au réveil
      correct: true
    - en: Dilated veins over the upper chest
      fr: Une circulation collatérale thoracique
      correct: true
    - en: Distended neck veins that do not pulsate
      fr: Une turgescence jugulaire non pulsatile
      correct: true
    - en: A tender, enlarged liver
      fr: Une hépatomégalie douloureuse
    - en: Oedema of both ankles
      fr: Des œdèmes des deux chevilles
  explanation:
    en: Congestion is confined to the head, neck and arms, and collaterals open over the chest. Ankle oedema and a tender liver would show that the inferior vena cava territory is congested too, as in right heart failure or tamponade.
    fr: La stase se limite à la tête, au cou et aux bras, avec des collatérales thoraciques. Des œdèmes des chevilles et un foie douloureux traduiraient aussi une stase cave inférieure, comme dans l’insuffisance cardiaque droite ou la tamponnade.

- slug: respiratory-major-haemoptysis
  premium: true
  stem:
    en: A 57-year-old man with right upper lobe bronchiectasis coughs up 300 mL of fresh blood. He is conscious, with a saturation of 90%. Which measures are appropriate?
    fr: Un homme de 57 ans, porteur de bronchectasies du lobe supérieur droit, crache 300 mL de sang rouge. Il est conscient, avec une saturation à 90 %. Quelles mesures sont indiquées ?
  options:
    - en: Waiting for the haemoglobin to judge severity
      fr: L’attente de l’hémoglobine pour juger de la gravité
    - en: Lying him on his left side
      fr: Un décubitus latéral gauche
    - en: CT angiography of the chest
      fr: Un angioscanner thoracique
      correct: true
    - en: Oxygen and admission to intensive care
      fr: De l’oxygène et une admission en soins intensifs
      correct: true
    - en: Bronchial artery embolisation
      fr: Une embolisation artérielle bronchique
      correct: true
  explanation:
    en: Haemoptysis kills by asphyxia long before the haemoglobin falls. CT locates the bleeding and guides embolisation. If he lies down, it must be on the bleeding side, here the right, to protect the good lung.
    fr: L’hémoptysie tue par asphyxie bien avant de faire baisser l’hémoglobine. Le scanner localise le saignement et guide l’embolisation. Si on l’allonge, c’est du côté qui saigne, ici le droit, pour protéger le poumon sain.

- slug: respiratory-fibrosis-lung-function
  premium: true
  stem:
    en: A 70-year-old man has idiopathic pulmonary fibrosis. Which results do you expect on lung function testing?
    fr: Un homme de 70 ans a une fibrose pulmonaire idiopathique. Quels résultats attendez-vous aux explorations fonctionnelles respiratoires ?
  options:
    - en: A reduced carbon monoxide transfer
      fr: Une DLCO diminuée
      correct: true
    - en: A marked response to salbutamol
      fr: Une nette réversibilité sous salbutamol
    - en: An increased residual volume
      fr: Un volume résiduel augmenté
    - en: An FEV₁/FVC ratio below 0.70
      fr: Un rapport VEMS/CVF inférieur à 0,70
    - en: A reduced total lung capacity
      fr: Une capacité pulmonaire totale diminuée
      correct: true
  explanation:
    en: Stiff, thickened lungs are small and transfer gas poorly. FEV₁ falls in proportion to vital capacity, so the ratio is normal or high; a low ratio with a large residual volume indicates obstruction.
    fr: Un poumon rigide et épaissi est petit et diffuse mal. Le VEMS baisse en proportion de la capacité vitale, si bien que le rapport est normal ou élevé ; un rapport bas avec un grand volume résiduel signe une obstruction.

- slug: respiratory-asbestos-diseases
  premium: true
  stem:
    en: A retired shipyard worker was heavily exposed to asbestos 40 years ago. Which conditions can result from it?
    fr: Un ancien ouvrier des chantiers navals a été fortement exposé à l’amiante il y a 40 ans. Quelles affections peuvent en résulter ?
  options:
    - en: Basal pulmonary fibrosis
      fr: Une fibrose pulmonaire des bases
      correct: true
    - en: Pleural plaques
      fr: Des plaques pleurales
      correct: true
    - en: Allergic asthma
      fr: Un asthme allergique
    - en: Mesothelioma
      fr: Un mésothéliome
      correct: true
    - en: Lung cancer
      fr: Un cancer bronchique
      correct: true
  explanation:
    en: "Asbestos causes benign plaques, fibrosis and cancers of the pleura and lung, decades after exposure. It is not an allergen: occupational asthma comes from agents such as flour or isocyanates and begins during exposure."
    fr: "L’amiante provoque des plaques bénignes, une fibrose et des cancers de la plèvre et du poumon, des décennies après l’exposition. Ce n’est pas un allergène : l’asthme professionnel est dû à des agents comme la farine ou les isocyanates et débute pendant l’exposition."

- slug: respiratory-daily-purulent-sputum
  premium: true
  stem:
    en: A 48-year-old woman who has never smoked has coughed up purulent sputum every day for years, with several chest infections each winter. She had severe whooping cough as a child. Which test confirms the likely diagnosis?
    fr: Une femme de 48 ans n’ayant jamais fumé a une bronchorrhée purulente quotidienne depuis des années, avec plusieurs surinfections chaque hiver. Elle a eu une coqueluche grave dans l’enfance. Quel examen confirme le diagnostic suspecté ?
  options:
    - en: Bronchoscopy
      fr: Une bronchoscopie
    - en: Thin-section chest CT
      fr: Un scanner en coupes fines
      correct: true
    - en: Sputum culture
      fr: Une culture des crachats
    - en: Spirometry
      fr: Une spirométrie
  explanation:
    en: Bronchiectasis is defined on CT by airways wider than their artery that fail to taper. Sputum culture and spirometry guide its treatment but cannot make the diagnosis.
    fr: La dilatation des bronches se définit au scanner par des bronches plus larges que leur artère et dont le calibre ne diminue pas. La culture des crachats et la spirométrie guident le traitement, mais ne font pas le diagnostic.

- slug: respiratory-pigeon-keeper
  premium: true
  stem:
    en: A 56-year-old pigeon keeper has fever, cough and dyspnoea about six hours after each cleaning of his loft. CT shows ground-glass shadowing with air trapping, and lavage shows 55% lymphocytes. What is the most important treatment?
    fr: Un colombophile de 56 ans a de la fièvre, une toux et une dyspnée six heures environ après chaque nettoyage de son pigeonnier. Le scanner montre du verre dépoli avec piégeage, et le lavage alvéolaire 55 % de lymphocytes. Quel est le traitement essentiel ?
  options:
    - en: Allergen immunotherapy
      fr: Une désensibilisation
    - en: An inhaled corticosteroid
      fr: Un corticoïde inhalé
    - en: Avoiding all contact with the birds
      fr: L’éviction complète des oiseaux
      correct: true
    - en: Three weeks of doxycycline
      fr: Trois semaines de doxycycline
  explanation:
    en: This is hypersensitivity pneumonitis, which can progress to fibrosis while exposure continues. Doxycycline treats psittacosis, a single infection that does not return with each exposure. Inhaled steroids and immunotherapy do not work.
    fr: C’est une pneumopathie d’hypersensibilité, qui peut évoluer vers la fibrose tant que l’exposition persiste. La doxycycline traite la psittacose, une infection qui ne récidive pas à chaque exposition. Corticoïdes inhalés et désensibilisation sont inefficaces.

- slug: respiratory-uncontrolled-asthma
  premium: true
  stem:
    en: A 38-year-old man’s asthma remains uncontrolled on an inhaled corticosteroid with formoterol. What do you do before stepping up his treatment?
    fr: L’asthme d’un homme de 38 ans reste non contrôlé sous corticoïde inhalé et formotérol. Que faites-vous avant de majorer le traitement ?
  options:
    - en: Arrange a bronchoscopy
      fr: Programmer une bronchoscopie
    - en: Start long-term oral prednisone
      fr: Instaurer de la prednisone au long cours
    - en: Ask how often he really takes it
      fr: Évaluer son observance réelle
      correct: true
    - en: Look for smoking and workplace exposure
      fr: Rechercher un tabagisme et une exposition professionnelle
      correct: true
    - en: Watch him use his inhaler
      fr: Observer sa technique d’inhalation
      correct: true
  explanation:
    en: Poor technique, missed doses and continued exposure explain most uncontrolled asthma. Long-term prednisone is a last resort because of its harms, and bronchoscopy is useful only when another diagnosis is suspected.
    fr: Mauvaise technique, oublis et exposition persistante expliquent la plupart des asthmes non contrôlés. La prednisone au long cours est un dernier recours du fait de sa toxicité, et la bronchoscopie ne sert que si l’on suspecte un autre diagnostic.
  related_sheet: acute-asthma

- slug: respiratory-asthma-and-polyps
  premium: true
  stem:
    en: A 42-year-old woman has asthma and nasal polyps. She was once admitted with bronchospasm an hour after taking aspirin. Which drugs could trigger a severe attack?
    fr: Une femme de 42 ans a un asthme et une polypose nasale. Elle a été hospitalisée pour un bronchospasme une heure après une prise d’aspirine. Quels médicaments risquent de déclencher une crise grave ?
  options:
    - en: Montelukast
      fr: Le montélukast
    - en: Cetirizine
      fr: La cétirizine
    - en: Timolol eye drops
      fr: Le timolol en collyre
      correct: true
    - en: Ibuprofen
      fr: L’ibuprofène
      correct: true
    - en: Omeprazole
      fr: L’oméprazole
  explanation:
    en: Her reaction comes from cyclo-oxygenase-1 inhibition, so it extends to ibuprofen and similar NSAIDs. Timolol is absorbed from the eye and blocks bronchial beta-2 receptors in any patient with asthma. Montelukast opposes the leukotrienes involved and is safe.
    fr: "Sa réaction tient à l’inhibition de la COX-1 : elle s’étend donc à l’ibuprofène et aux AINS classiques. Le timolol passe dans la circulation et bloque les récepteurs bêta-2 bronchiques de tout asthmatique. Le montélukast s’oppose aux leucotriènes en cause et reste autorisé."
  related_sheet: acute-asthma

- slug: respiratory-after-a-pneumothorax
  premium: true
  stem:
    en: A 23-year-old smoker has recovered from a first spontaneous pneumothorax, treated by aspiration. Which advice is correct?
    fr: Un fumeur de 23 ans est guéri d’un premier pneumothorax spontané, traité par exsufflation. Quels conseils sont justes ?
  options:
    - en: A recurrence would lead to an offer of surgery
      fr: Une récidive ferait proposer une chirurgie
      correct: true
    - en: He must never fly again
      fr: L’avion lui est définitivement interdit
    - en: He must not go scuba diving
      fr: La plongée avec bouteille lui est interdite
      correct: true
    - en: He should avoid all sport for a year
      fr: Il doit éviter tout sport pendant un an
    - en: Stopping smoking lowers the risk of recurrence
      fr: L’arrêt du tabac réduit le risque de récidive
      correct: true
  explanation:
    en: About three in ten recur, more often in smokers, and a recurrence justifies pleurodesis. A pneumothorax at depth can be fatal on ascent. Flying and sport can resume within weeks of full resolution.
    fr: Environ trois pneumothorax sur dix récidivent, davantage chez le fumeur, et la récidive justifie une symphyse pleurale. En plongée, un pneumothorax peut être mortel à la remontée. L’avion et le sport peuvent reprendre quelques semaines après la guérison.

- slug: respiratory-family-with-headaches
  premium: true
  stem:
    en: On a winter morning, a couple and their son all have headache and nausea, and the mother has fainted. Their flat has an old gas heater. Her pulse oximeter reads 99%. Once she is out of the flat, what do you give?
    fr: Un matin d’hiver, un couple et son fils ont tous des céphalées et des nausées, et la mère a perdu connaissance. Le logement est chauffé par un vieil appareil à gaz. Sa saturation est à 99 % à l’oxymètre de pouls. Une fois la patiente évacuée, que lui administrez-vous ?
  options:
    - en: Oxygen only if her saturation falls below 94%
      fr: De l’oxygène seulement si la saturation passe sous 94 %
    - en: Oxygen at 15 L/min by reservoir mask
      fr: De l’oxygène à 15 L/min au masque à réserve
      correct: true
    - en: Oxygen at 2 L/min by nasal cannula
      fr: De l’oxygène à 2 L/min aux lunettes
    - en: Intravenous methylene blue
      fr: Du bleu de méthylène intraveineux
  explanation:
    en: This is carbon monoxide poisoning. A standard oximeter reads carboxyhaemoglobin as oxyhaemoglobin, so titrating to saturation would leave her untreated. High-concentration oxygen speeds elimination; after a loss of consciousness, call the hyperbaric centre.
    fr: "C’est une intoxication au monoxyde de carbone. Un oxymètre standard confond carboxyhémoglobine et oxyhémoglobine : se fier à la saturation la priverait de traitement. L’oxygène à haute concentration accélère l’élimination ; la perte de connaissance fait appeler le centre hyperbare."

- slug: respiratory-legionella-antigen
  premium: true
  stem:
    en: A 69-year-old man is in intensive care with pneumonia, on cefotaxime and a macrolide. Legionella is strongly suspected, but his urinary antigen is negative. What do you do?
    fr: Un homme de 69 ans est en réanimation pour une pneumonie, sous céfotaxime et macrolide. Une légionellose est fortement suspectée, mais l’antigénurie est négative. Que faites-vous ?
  options:
    - en: Replace both drugs with meropenem
      fr: Remplacer les deux antibiotiques par du méropénème
    - en: Stop the macrolide, since Legionella is excluded
      fr: Arrêter le macrolide, la légionellose étant maintenant exclue
    - en: Rely on standard blood cultures to find it
      fr: Compter sur les hémocultures standard pour l’identifier
    - en: Keep the macrolide and send a sputum PCR
      fr: Garder le macrolide et demander une PCR respiratoire
      correct: true
  explanation:
    en: The urinary test mainly detects Legionella pneumophila serogroup 1, so a negative result does not exclude the disease. PCR and special culture of a lower respiratory sample find the rest. No beta-lactam treats it, and it does not grow in standard blood cultures.
    fr: "L’antigénurie détecte surtout Legionella pneumophila de sérogroupe 1 : négative, elle n’exclut pas la maladie. La PCR et la culture spécifique d’un prélèvement respiratoire bas identifient les autres. Aucune bêtalactamine n’est efficace, et le germe ne pousse pas dans les hémocultures standard."
  related_sheet: community-acquired-pneumonia
