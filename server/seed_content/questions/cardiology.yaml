- slug: cardiology-first-test-in-chest-pain
  stem:
    en: A 61-year-old man reaches the emergency department with 40 minutes of constricting chest pain. His vital signs are normal. Which test comes first?
    fr: Un homme de 61 ans arrive aux urgences pour une douleur thoracique constrictive depuis 40 minutes. Ses constantes sont normales. Quel examen réalisez-vous en premier ?
  options:
    - en: Chest X-ray
      fr: Une radiographie du thorax
    - en: A 12-lead ECG
      fr: Un ECG 12 dérivations
      correct: true
    - en: High-sensitivity troponin
      fr: Une troponine ultrasensible
    - en: Echocardiography
      fr: Une échocardiographie
  explanation:
    en: The ECG must be read within 10 minutes, because ST elevation triggers reperfusion on its own. Troponin takes longer and may still be normal at 40 minutes.
    fr: L’ECG doit être lu dans les 10 minutes, car un sus-décalage suffit à déclencher la reperfusion. La troponine demande plus de temps et peut être encore normale à 40 minutes.
  related_sheet: acute-coronary-syndrome

- slug: cardiology-remote-stemi
  stem:
    en: A 55-year-old woman has an anterior ST-elevation infarct that began 90 minutes ago. Angioplasty cannot be performed for another three hours. She has no bleeding risk. Which strategy do you choose?
    fr: Une femme de 55 ans fait un infarctus antérieur avec sus-décalage du ST depuis 90 minutes. L’angioplastie ne sera pas possible avant trois heures. Elle n’a aucun risque hémorragique. Quelle stratégie choisissez-vous ?
  options:
    - en: Fibrinolysis now, then immediate transfer
      fr: Fibrinolyse, puis transfert immédiat
      correct: true
    - en: Heparin, then angiography the next day
      fr: Héparine, puis coronarographie le lendemain
    - en: Fibrinolysis, with transfer only if it fails
      fr: Fibrinolyse, et transfert seulement en cas d’échec
    - en: Transfer for angioplasty without fibrinolysis
      fr: Transfert pour angioplastie, sans fibrinolyse
  explanation:
    en: "When angioplasty is more than 120 minutes away, fibrinolysis should start within 10 minutes. Transfer does not wait to see whether it fails: she needs rescue angioplasty if it does, and angiography within 2 to 24 hours if it works."
    fr: "Quand l’angioplastie n’est pas possible dans les 120 minutes, la fibrinolyse doit débuter dans les 10 minutes. Le transfert n’attend pas son résultat : il faudra une angioplastie de sauvetage en cas d’échec, et une coronarographie entre 2 et 24 heures en cas de succès."
  related_sheet: acute-coronary-syndrome

- slug: cardiology-right-ventricular-infarct
  stem:
    en: A man with an inferior infarct has a blood pressure of 92/60 mmHg, distended neck veins, clear lungs and ST elevation in V4R. Which treatments should be avoided?
    fr: Au cours d’un infarctus inférieur, un patient a une pression à 92/60 mmHg, une turgescence jugulaire, des poumons libres et un sus-décalage en V4R. Quels traitements faut-il éviter ?
  options:
    - en: Unfractionated heparin
      fr: L’héparine non fractionnée
    - en: Glyceryl trinitrate
      fr: La trinitrine
      correct: true
    - en: Furosemide
      fr: Le furosémide
      correct: true
    - en: Aspirin
      fr: L’aspirine
    - en: A cautious saline bolus
      fr: Un remplissage prudent
  explanation:
    en: An infarcted right ventricle depends on preload, which nitrates and diuretics reduce. The distended neck veins do not mean overload, so a cautious saline bolus is allowed. Aspirin and heparin remain essential.
    fr: "Un ventricule droit infarci dépend de sa précharge, que nitrés et diurétiques abaissent. La turgescence jugulaire ne traduit pas une surcharge : un remplissage prudent est permis. Aspirine et héparine restent indispensables."
  related_sheet: acute-coronary-syndrome

- slug: cardiology-stroke-risk-score
  stem:
    en: A 77-year-old man with hypertension and diabetes is found to have atrial fibrillation. He has no heart failure, vascular disease or previous stroke. What is his CHA₂DS₂-VA score?
    fr: Vous découvrez une fibrillation atriale chez un homme de 77 ans, hypertendu et diabétique, sans insuffisance cardiaque, maladie vasculaire ni antécédent d’AVC. Quel est son score CHA₂DS₂-VA ?
  options:
    - en: 2 points
      fr: 2 points
    - en: 5 points
      fr: 5 points
    - en: 4 points
      fr: 4 points
      correct: true
    - en: 3 points
      fr: 3 points
  explanation:
    en: Hypertension and diabetes score one each, and an age of 75 or more scores two. Counting age only once gives 3, the usual mistake. Anticoagulation is recommended from 2 points.
    fr: L’HTA et le diabète comptent chacun un point, et un âge d’au moins 75 ans en compte deux. Ne compter l’âge qu’une fois donne 3, l’erreur habituelle. L’anticoagulation est recommandée dès 2 points.
  related_sheet: atrial-fibrillation

- slug: cardiology-vitamin-k-antagonist-needed
  stem:
    en: In which situations does atrial fibrillation require a vitamin K antagonist rather than a direct oral anticoagulant?
    fr: Dans quelles situations une fibrillation atriale impose-t-elle un AVK plutôt qu’un anticoagulant oral direct ?
  options:
    - en: An aortic bioprosthesis implanted two years ago
      fr: Une bioprothèse aortique posée il y a deux ans
    - en: Moderate mitral regurgitation
      fr: Une insuffisance mitrale modérée
    - en: Age over 80
      fr: Un âge supérieur à 80 ans
    - en: Severe rheumatic mitral stenosis
      fr: Un rétrécissement mitral rhumatismal serré
      correct: true
    - en: A mechanical aortic valve
      fr: Une prothèse aortique mécanique
      correct: true
  explanation:
    en: Direct anticoagulants protect less well with mechanical valves and significant mitral stenosis. They remain the first choice in other valve diseases, with an established bioprosthesis, and in old age, when they cause fewer brain haemorrhages.
    fr: Les anticoagulants directs protègent moins bien en cas de valve mécanique ou de rétrécissement mitral significatif. Ils restent le premier choix dans les autres valvulopathies, avec une bioprothèse ancienne et chez le sujet âgé, où ils provoquent moins d’hémorragies cérébrales.
  related_sheet: atrial-fibrillation

- slug: cardiology-unstable-tachycardia
  stem:
    en: A 66-year-old man has a regular broad-complex tachycardia at 190/min. He has a pulse, but is confused and mottled, with a blood pressure of 70/40 mmHg. What is the treatment?
    fr: Un homme de 66 ans présente une tachycardie régulière à QRS larges à 190/min. Il a un pouls, mais il est confus et marbré, avec une pression à 70/40 mmHg. Quel est le traitement ?
  options:
    - en: Intravenous adenosine
      fr: De l’adénosine intraveineuse
    - en: Intravenous verapamil
      fr: Du vérapamil intraveineux
    - en: Amiodarone over 20 minutes
      fr: De l’amiodarone en 20 minutes
    - en: Synchronised cardioversion
      fr: Un choc électrique synchronisé
      correct: true
  explanation:
    en: A tachyarrhythmia that causes shock needs an immediate synchronised shock, with sedation if possible. Amiodarone is too slow and lowers pressure further; verapamil can cause arrest in ventricular tachycardia.
    fr: Une tachyarythmie responsable d’un état de choc impose une cardioversion immédiate, sous sédation si possible. L’amiodarone est trop lente et hypotensive ; le vérapamil peut provoquer un arrêt cardiaque en cas de tachycardie ventriculaire.

- slug: cardiology-heart-failure-survival
  stem:
    en: A 63-year-old woman has stable heart failure with an ejection fraction of 30%. Which drugs improve her survival?
    fr: Une femme de 63 ans a une insuffisance cardiaque stable, avec une FEVG à 30 %. Quels médicaments améliorent sa survie ?
  options:
    - en: Bisoprolol
      fr: Le bisoprolol
      correct: true
    - en: Sacubitril–valsartan
      fr: Le sacubitril–valsartan
      correct: true
    - en: Dapagliflozin
      fr: La dapagliflozine
      correct: true
    - en: Spironolactone
      fr: La spironolactone
      correct: true
    - en: Furosemide
      fr: Le furosémide
  explanation:
    en: The four foundations are a beta-blocker, an SGLT2 inhibitor, a mineralocorticoid antagonist, and sacubitril–valsartan or an ACE inhibitor. Furosemide relieves congestion but has not been shown to prolong life.
    fr: Les quatre piliers sont le bêtabloquant, l’inhibiteur de SGLT2, l’antialdostérone, et le sacubitril–valsartan ou un IEC. Le furosémide soulage la congestion, sans bénéfice démontré sur la survie.
  related_sheet: acute-heart-failure

- slug: cardiology-low-natriuretic-peptide
  stem:
    en: A 70-year-old smoker of normal weight has been breathless for three days. His NT-proBNP is 110 ng/L. What do you conclude?
    fr: Un fumeur de 70 ans, de poids normal, est dyspnéique depuis trois jours. Son NT-proBNP est à 110 ng/L. Qu’en concluez-vous ?
  options:
    - en: He has heart failure with a preserved ejection fraction
      fr: Il a une insuffisance cardiaque à fraction d’éjection préservée
    - en: Acute heart failure is very unlikely
      fr: Une insuffisance cardiaque aiguë est très improbable
      correct: true
    - en: Pulmonary embolism is excluded
      fr: Une embolie pulmonaire est exclue
    - en: The result cannot be interpreted at his age
      fr: Le résultat est ininterprétable à son âge
  explanation:
    en: "Below 300 ng/L, acute heart failure is very unlikely at any age: only the thresholds that support the diagnosis rise with age. The peptide is often normal in pulmonary embolism, so that still has to be considered."
    fr: "En dessous de 300 ng/L, l’insuffisance cardiaque aiguë est très improbable quel que soit l’âge : ce sont les seuils de confirmation qui augmentent avec l’âge. Le peptide est souvent normal dans l’embolie pulmonaire, qui reste à évoquer."
  related_sheet: acute-heart-failure

- slug: cardiology-hypertensive-pulmonary-oedema
  stem:
    en: An 80-year-old woman has acute pulmonary oedema with swollen legs. She is alert, with a blood pressure of 196/104 mmHg, 34 breaths a minute and a saturation of 85% on oxygen. Which treatments are appropriate now?
    fr: Une femme de 80 ans fait un œdème aigu du poumon, avec des œdèmes des jambes. Elle est consciente, avec une pression à 196/104 mmHg, une fréquence respiratoire à 34/min et une saturation à 85 % sous oxygène. Quels traitements sont indiqués maintenant ?
  options:
    - en: Intravenous furosemide
      fr: Du furosémide intraveineux
      correct: true
    - en: A dobutamine infusion
      fr: Une perfusion de dobutamine
    - en: An intravenous nitrate
      fr: Un dérivé nitré intraveineux
      correct: true
    - en: An intravenous beta-blocker
      fr: Un bêtabloquant intraveineux
    - en: Non-invasive ventilation
      fr: Une ventilation non invasive
      correct: true
  explanation:
    en: Positive pressure, a vasodilator and a loop diuretic treat her hypoxaemia, afterload and congestion. Dobutamine is for low output with hypotension, and a beta-blocker is not started during pulmonary oedema.
    fr: Pression positive, vasodilatateur et diurétique de l’anse traitent l’hypoxémie, la postcharge et la congestion. La dobutamine s’adresse au bas débit avec hypotension, et l’on n’introduit pas de bêtabloquant en plein œdème pulmonaire.
  related_sheet: acute-heart-failure

- slug: cardiology-shockable-rhythms
  stem:
    en: Which rhythms call for defibrillation during a cardiac arrest?
    fr: Quels rythmes relèvent d’une défibrillation au cours d’un arrêt cardiaque ?
  options:
    - en: Pulseless ventricular tachycardia
      fr: La tachycardie ventriculaire sans pouls
      correct: true
    - en: Asystole
      fr: L’asystolie
    - en: Ventricular fibrillation
      fr: La fibrillation ventriculaire
      correct: true
    - en: P waves with no ventricular response
      fr: Des ondes P sans réponse ventriculaire
    - en: Narrow-complex pulseless electrical activity
      fr: L’activité électrique sans pouls à QRS fins
  explanation:
    en: A shock ends chaotic or re-entrant ventricular activity; it cannot start a silent ventricle. Asystole and pulseless electrical activity need compressions, adrenaline and a search for the cause, and isolated P waves may respond to pacing.
    fr: Le choc interrompt une activité ventriculaire anarchique ou réentrante ; il ne relance pas un ventricule silencieux. Asystolie et activité électrique sans pouls relèvent du massage, de l’adrénaline et du traitement de la cause ; des ondes P isolées peuvent répondre à la stimulation.

- slug: cardiology-regular-narrow-tachycardia
  stem:
    en: A 25-year-old woman has had palpitations for 20 minutes. Blood pressure is 118/74 mmHg. The ECG shows a regular narrow-complex tachycardia at 190/min with no visible P waves. What do you try first?
    fr: Une femme de 25 ans a des palpitations depuis 20 minutes. La pression artérielle est à 118/74 mmHg. L’ECG montre une tachycardie régulière à QRS fins à 190/min, sans onde P visible. Que tentez-vous en premier ?
  options:
    - en: Electrical cardioversion
      fr: Une cardioversion électrique
    - en: Intravenous adenosine
      fr: De l’adénosine intraveineuse
    - en: A modified Valsalva manoeuvre
      fr: Une manœuvre de Valsalva modifiée
      correct: true
    - en: Intravenous amiodarone
      fr: De l’amiodarone intraveineuse
  explanation:
    en: A vagal manoeuvre briefly blocks the atrioventricular node and often ends a re-entrant tachycardia. Adenosine comes next if it fails; cardioversion is for an unstable patient.
    fr: Une manœuvre vagale bloque brièvement le nœud atrioventriculaire et réduit souvent une tachycardie jonctionnelle. L’adénosine vient en cas d’échec ; la cardioversion est réservée aux formes mal tolérées.

- slug: cardiology-high-risk-syncope
  stem:
    en: A 52-year-old man has fainted. Which features point to a cardiac cause?
    fr: Un homme de 52 ans a fait une syncope. Quels éléments orientent vers une cause cardiaque ?
  options:
    - en: He had been standing for a long time in the heat
      fr: Il était debout depuis longtemps, à la chaleur
    - en: Sudden palpitations came just before it
      fr: Des palpitations brutales l’ont précédée
      correct: true
    - en: His ECG shows left bundle branch block
      fr: L’ECG montre un bloc de branche gauche
      correct: true
    - en: Nausea and sweating built up beforehand
      fr: Des nausées et des sueurs l’ont annoncée
    - en: It happened while he was running
      fr: Elle est survenue en pleine course
      correct: true
  explanation:
    en: Syncope during effort, after sudden palpitations or with a conduction defect suggests obstruction or arrhythmia and needs prompt assessment. Prolonged standing and a build-up of nausea and sweating are typical of a reflex faint.
    fr: Une syncope d’effort, précédée de palpitations ou associée à un trouble de conduction évoque un obstacle ou une arythmie et impose un bilan rapide. La station debout prolongée et les prodromes vagaux sont typiques d’une syncope réflexe.

- slug: cardiology-confirming-hypertension
  stem:
    en: A 48-year-old man with no symptoms has a blood pressure of 152/94 mmHg on repeated readings at one visit. His examination is normal. What is the next step?
    fr: Un homme de 48 ans, asymptomatique, a une pression artérielle à 152/94 mmHg à plusieurs reprises au cours d’une même consultation. L’examen est normal. Quelle est l’étape suivante ?
  options:
    - en: Home or ambulatory measurement
      fr: Une automesure ou une MAPA
      correct: true
    - en: Renal artery ultrasound
      fr: Un écho-Doppler des artères rénales
    - en: Two antihypertensive drugs
      fr: Une bithérapie antihypertensive d’emblée
    - en: Another check in two years
      fr: Un contrôle dans deux ans
  explanation:
    en: Measurement outside the surgery confirms hypertension and detects a white-coat effect. Starting drugs after one visit is justified only by severe hypertension or organ damage.
    fr: La mesure hors du cabinet confirme l’hypertension et dépiste un effet blouse blanche. Traiter dès la première consultation ne se justifie qu’en cas d’HTA sévère ou d’atteinte d’un organe cible.

- slug: cardiology-ace-inhibitor-effects
  stem:
    en: You start ramipril in a 58-year-old woman. Which adverse effects can it cause?
    fr: Vous introduisez du ramipril chez une femme de 58 ans. Quels effets indésirables peut-il provoquer ?
  options:
    - en: Bradycardia
      fr: Une bradycardie
    - en: Gum overgrowth
      fr: Une hypertrophie gingivale
    - en: Hyperkalaemia
      fr: Une hyperkaliémie
      correct: true
    - en: Angioedema
      fr: Un angio-œdème
      correct: true
    - en: A dry cough
      fr: Une toux sèche
      correct: true
  explanation:
    en: Bradykinin accumulates, causing cough and angioedema, and aldosterone falls, raising potassium. Gum overgrowth belongs to calcium channel blockers; ACE inhibitors do not slow the heart.
    fr: L’accumulation de bradykinine explique la toux et l’angio-œdème, la baisse de l’aldostérone l’hyperkaliémie. L’hypertrophie gingivale est le fait des inhibiteurs calciques ; les IEC ne ralentissent pas le cœur.

- slug: cardiology-apical-murmur
  stem:
    en: A 60-year-old woman has a blowing murmur that lasts throughout systole, is loudest at the apex and radiates to the axilla. Which valve lesion is most likely?
    fr: Une femme de 60 ans a un souffle holosystolique en jet de vapeur, maximal à la pointe et irradiant vers l’aisselle. Quelle est la valvulopathie la plus probable ?
  options:
    - en: Tricuspid regurgitation
      fr: Une insuffisance tricuspide
    - en: Aortic stenosis
      fr: Un rétrécissement aortique
    - en: Mitral stenosis
      fr: Un rétrécissement mitral
    - en: Mitral regurgitation
      fr: Une insuffisance mitrale
      correct: true
  explanation:
    en: This is the murmur of mitral regurgitation. Aortic stenosis is harsh, mid-systolic and radiates to the neck; tricuspid regurgitation is parasternal and louder on inspiration; mitral stenosis is diastolic.
    fr: C’est le souffle de l’insuffisance mitrale. Celui du rétrécissement aortique est râpeux, mésosystolique et irradie aux carotides ; celui de l’insuffisance tricuspide est xiphoïdien et augmente à l’inspiration ; le rétrécissement mitral est diastolique.

- slug: cardiology-lengthening-pr
  stem:
    en: A sleeping 22-year-old endurance athlete has a PR interval that lengthens from beat to beat until one P wave is not conducted. The QRS is narrow. What is this?
    fr: Pendant le sommeil d’un sportif d’endurance de 22 ans, l’intervalle PR s’allonge de battement en battement jusqu’à une onde P bloquée. Les QRS sont fins. De quoi s’agit-il ?
  options:
    - en: Mobitz II second-degree block
      fr: D’un BAV 2 Mobitz II
    - en: First-degree block
      fr: D’un BAV du premier degré
    - en: Mobitz I second-degree block
      fr: D’un BAV 2 Mobitz I
      correct: true
    - en: Sinoatrial block
      fr: D’un bloc sinoatrial
  explanation:
    en: Progressive PR lengthening before a dropped beat is the Wenckebach pattern, which is nodal and benign in a sleeping athlete. In Mobitz II the PR is constant before the dropped beat, and the block is lower and needs pacing.
    fr: L’allongement progressif du PR avant l’onde P bloquée est une période de Wenckebach, nodale et bénigne chez un sportif endormi. Dans le Mobitz II, le PR est fixe avant le blocage, qui est infranodal et impose un stimulateur.

- slug: cardiology-inferior-leads
  stem:
    en: Which leads face the inferior wall of the left ventricle?
    fr: Quelles dérivations explorent la paroi inférieure du ventricule gauche ?
  options:
    - en: Lead II
      fr: DII
      correct: true
    - en: V2
      fr: V2
    - en: aVF
      fr: aVF
      correct: true
    - en: aVL
      fr: aVL
    - en: Lead III
      fr: DIII
      correct: true
  explanation:
    en: Leads II, III and aVF look up at the inferior wall, usually supplied by the right coronary artery. aVL is high lateral and shows the mirror image of an inferior infarct; V2 is anteroseptal.
    fr: DII, DIII et aVF regardent la paroi inférieure, le plus souvent irriguée par la coronaire droite. aVL est latérale haute et montre le miroir d’un infarctus inférieur ; V2 est antéroseptale.
  related_sheet: acute-coronary-syndrome

- slug: cardiology-calf-claudication
  stem:
    en: A 65-year-old smoker gets a cramp in his right calf after walking 300 metres, which goes within minutes of stopping. Which test do you perform first?
    fr: Un fumeur de 65 ans ressent une crampe du mollet droit après 300 mètres de marche, qui cède en quelques minutes à l’arrêt. Quel examen réalisez-vous en premier ?
  options:
    - en: Venous compression ultrasound
      fr: Un écho-Doppler veineux
    - en: Ankle–brachial index
      fr: Un index de pression systolique
      correct: true
    - en: CT angiography of the legs
      fr: Un angioscanner des membres inférieurs
    - en: Lumbar MRI
      fr: Une IRM lombaire
  explanation:
    en: An ankle–brachial index of 0.90 or less confirms peripheral arterial disease at the bedside. CT angiography maps the lesions only when revascularisation is planned.
    fr: Un index de pression systolique inférieur ou égal à 0,90 confirme l’artériopathie dès la consultation. L’angioscanner ne sert à cartographier les lésions que si l’on envisage une revascularisation.

- slug: cardiology-after-a-stent
  stem:
    en: A 57-year-old smoker goes home after a stented infarct. He is in sinus rhythm, with a normal ejection fraction and a low bleeding risk. What belongs in his plan?
    fr: Un fumeur de 57 ans sort après un infarctus traité par stent. Il est en rythme sinusal, avec une FEVG normale et un faible risque hémorragique. Que comporte sa prise en charge ?
  options:
    - en: Dual antiplatelet therapy
      fr: Une double antiagrégation plaquettaire
      correct: true
    - en: Full-dose oral anticoagulation
      fr: Une anticoagulation orale curative
    - en: A high-intensity statin
      fr: Une statine à forte dose
      correct: true
    - en: No exercise for six months
      fr: L’arrêt de tout exercice pendant six mois
    - en: Cardiac rehabilitation
      fr: Une réadaptation cardiaque
      correct: true
  explanation:
    en: Two antiplatelets, usually for 12 months, a potent statin and rehabilitation with smoking cessation all reduce recurrence. Full anticoagulation needs its own indication, such as atrial fibrillation, and supervised exercise starts early.
    fr: Deux antiagrégants, en règle pendant 12 mois, une statine puissante et la réadaptation avec sevrage tabagique réduisent les récidives. Une anticoagulation curative demande sa propre indication, comme une fibrillation atriale, et l’exercice encadré reprend tôt.
  related_sheet: acute-coronary-syndrome

- slug: cardiology-fever-with-a-valve
  stem:
    en: A 70-year-old man with an aortic bioprosthesis has had an unexplained fever for ten days. He is stable. What do you do first?
    fr: Un homme de 70 ans, porteur d’une bioprothèse aortique, a une fièvre inexpliquée depuis dix jours. Son état est stable. Que faites-vous en premier ?
  options:
    - en: Prescribe a week of oral amoxicillin
      fr: Prescrire une semaine d’amoxicilline orale
    - en: Request a PET-CT scan
      fr: Demander un TEP-scanner
    - en: Start vancomycin and gentamicin
      fr: Débuter vancomycine et gentamicine
    - en: Take three sets of blood cultures
      fr: Prélever trois paires d’hémocultures
      correct: true
  explanation:
    en: Fever with a prosthetic valve is endocarditis until proved otherwise, and cultures come before any antibiotic, followed by echocardiography. A blind course of amoxicillin can sterilise the cultures without curing the valve.
    fr: "Toute fièvre chez un porteur de prothèse valvulaire est une endocardite jusqu’à preuve du contraire : hémocultures avant tout antibiotique, puis échocardiographie. De l’amoxicilline à l’aveugle peut négativer les cultures sans guérir la valve."

- slug: cardiology-pericarditis-admission
  premium: true
  stem:
    en: A 35-year-old woman has acute pericarditis. Which findings would justify admission?
    fr: Une femme de 35 ans a une péricardite aiguë. Quels éléments justifieraient une hospitalisation ?
  options:
    - en: A clearly raised troponin
      fr: Une troponine nettement élevée
      correct: true
    - en: A loud friction rub
      fr: Un frottement intense
    - en: PR depression on the ECG
      fr: Un sous-décalage du PQ
    - en: An effusion of 24 mm
      fr: Un épanchement de 24 mm
      correct: true
    - en: A temperature of 39 °C
      fr: Une température à 39 °C
      correct: true
  explanation:
    en: High fever suggests a bacterial cause, an effusion over 20 mm threatens tamponade, and troponin shows myocardial involvement. A rub and PR depression make the diagnosis but say nothing about severity.
    fr: Une fièvre élevée fait craindre une cause bactérienne, un épanchement de plus de 20 mm une tamponnade, et la troponine signe l’atteinte myocardique. Le frottement et le sous-décalage du PQ font le diagnostic, sans valeur pronostique.
  related_sheet: acute-pericarditis

- slug: cardiology-preventing-recurrent-pericarditis
  premium: true
  stem:
    en: A 30-year-old man starts ibuprofen for a first viral pericarditis. Which additional drug lowers his risk of recurrence?
    fr: Un homme de 30 ans est mis sous ibuprofène pour une première péricardite virale. Quel médicament associé diminue son risque de récidive ?
  options:
    - en: Colchicine
      fr: La colchicine
      correct: true
    - en: Prednisone
      fr: La prednisone
    - en: Aspirin
      fr: L’aspirine
    - en: Valaciclovir
      fr: Le valaciclovir
  explanation:
    en: At least three months of colchicine roughly halves recurrences. Prednisone relieves pain quickly but, used first, makes recurrence more likely; aspirin would only duplicate the ibuprofen.
    fr: Au moins trois mois de colchicine divisent les récidives par deux environ. La prednisone soulage vite mais, en première intention, favorise les rechutes ; l’aspirine ferait double emploi avec l’ibuprofène.
  related_sheet: acute-pericarditis

- slug: cardiology-type-a-dissection
  premium: true
  stem:
    en: CT shows a dissection of the ascending aorta in a 60-year-old man. Blood pressure is 178/92 mmHg and pulse 96/min, with no aortic regurgitation or effusion. Which measures are appropriate?
    fr: Le scanner montre une dissection de l’aorte ascendante chez un homme de 60 ans. La pression est à 178/92 mmHg et le pouls à 96/min, sans insuffisance aortique ni épanchement. Quelles mesures sont indiquées ?
  options:
    - en: Titrated morphine
      fr: Une titration de morphine
      correct: true
    - en: Emergency cardiac surgery
      fr: Une chirurgie cardiaque en urgence
      correct: true
    - en: Coronary angiography before any decision
      fr: Une coronarographie avant toute décision
    - en: An intravenous beta-blocker
      fr: Un bêtabloquant intraveineux
      correct: true
    - en: Treatment-dose heparin
      fr: Une héparine à dose curative
  explanation:
    en: A type A dissection needs surgery at once. Meanwhile, analgesia and a beta-blocker bring systolic pressure below 120 mmHg and slow the pulse. Heparin favours bleeding into the pericardium, and angiography only delays the operation.
    fr: Une dissection de type A s’opère sans délai. En attendant, antalgie et bêtabloquant ramènent la PAS sous 120 mmHg et ralentissent le pouls. L’héparine favorise l’hémopéricarde, et la coronarographie ne fait que retarder l’intervention.

- slug: cardiology-severe-aortic-stenosis
  premium: true
  stem:
    en: An 80-year-old woman has calcific aortic stenosis with a normal cardiac output. Which echocardiographic findings show that it is severe?
    fr: Une femme de 80 ans a un rétrécissement aortique calcifié, à débit conservé. Quels résultats échographiques indiquent qu’il est serré ?
  options:
    - en: A mean gradient of 52 mmHg
      fr: Un gradient moyen à 52 mmHg
      correct: true
    - en: An ascending aorta of 38 mm
      fr: Une aorte ascendante à 38 mm
    - en: Mild associated regurgitation
      fr: Une fuite aortique minime associée
    - en: A peak velocity of 4.6 m/s
      fr: Une vitesse maximale à 4,6 m/s
      correct: true
    - en: A valve area of 0.7 cm²
      fr: Une surface valvulaire à 0,7 cm²
      correct: true
  explanation:
    en: Stenosis is severe with a mean gradient of at least 40 mmHg, a peak velocity of at least 4 m/s and an area of 1 cm² or less. The size of the aorta and a small leak may influence the procedure but do not grade the stenosis.
    fr: Le rétrécissement est serré pour un gradient moyen d’au moins 40 mmHg, une vitesse d’au moins 4 m/s et une surface de 1 cm² ou moins. Le diamètre de l’aorte et une petite fuite peuvent influer sur le geste, mais ne quantifient pas la sténose.

- slug: cardiology-torsades-treatment
  premium: true
  stem:
    en: A 72-year-old woman taking sotalol and a thiazide has repeated brief faints. Her QTc is 580 ms, with self-terminating runs of polymorphic ventricular tachycardia. Which drug do you inject first?
    fr: Une femme de 72 ans, sous sotalol et thiazidique, fait des syncopes brèves à répétition. Le QTc est à 580 ms, avec des salves de tachycardie ventriculaire polymorphe spontanément résolutives. Quel médicament injectez-vous en premier ?
  options:
    - en: Amiodarone
      fr: De l’amiodarone
    - en: Sodium bicarbonate
      fr: Du bicarbonate de sodium
    - en: Magnesium sulfate
      fr: Du sulfate de magnésium
      correct: true
    - en: Flecainide
      fr: Du flécaïnide
  explanation:
    en: "These are torsades de pointes: give 2 g of magnesium, correct potassium and stop both drugs. Amiodarone, the reflex for ventricular tachycardia, lengthens the QT further."
    fr: "Ce sont des torsades de pointes : 2 g de magnésium, correction de la kaliémie et arrêt des deux médicaments. L’amiodarone, réflexe devant une tachycardie ventriculaire, allonge encore le QT."

- slug: cardiology-pre-excited-fibrillation
  premium: true
  stem:
    en: A 23-year-old man with Wolff–Parkinson–White syndrome has an irregular tachycardia at 240/min, with broad complexes of varying width. Which treatments are dangerous?
    fr: Un homme de 23 ans, porteur d’un syndrome de Wolff-Parkinson-White, a une tachycardie irrégulière à 240/min, à QRS larges et de durée variable. Quels traitements sont dangereux ?
  options:
    - en: Later ablation of the pathway
      fr: L’ablation ultérieure de la voie accessoire
    - en: Digoxin
      fr: La digoxine
      correct: true
    - en: Adenosine
      fr: L’adénosine
      correct: true
    - en: Synchronised cardioversion
      fr: La cardioversion électrique
    - en: Verapamil
      fr: Le vérapamil
      correct: true
  explanation:
    en: This is pre-excited atrial fibrillation. Drugs that block the atrioventricular node favour conduction down the accessory pathway and can cause ventricular fibrillation. Cardioversion is the safe treatment, and ablation prevents recurrence.
    fr: C’est une fibrillation atriale préexcitée. Les freinateurs nodaux favorisent la conduction par la voie accessoire et exposent à la fibrillation ventriculaire. La cardioversion est le traitement sûr, et l’ablation prévient la récidive.
  related_sheet: atrial-fibrillation

- slug: cardiology-planned-cardioversion
  premium: true
  stem:
    en: A 58-year-old man has had well-tolerated atrial fibrillation for about ten days and takes no anticoagulant. You plan cardioversion without transoesophageal echocardiography. What anticoagulation does he need?
    fr: Un homme de 58 ans est en fibrillation atriale bien tolérée depuis une dizaine de jours, sans anticoagulant. Vous prévoyez une cardioversion sans échographie transœsophagienne. Quelle anticoagulation faut-il ?
  options:
    - en: None if his stroke risk score is zero
      fr: Aucune si son score de risque embolique est nul
    - en: Three weeks before and at least four after
      fr: Trois semaines avant et au moins quatre après
      correct: true
    - en: Three weeks before, stopped once in sinus rhythm
      fr: Trois semaines avant, avec arrêt dès le retour en rythme sinusal
    - en: One heparin bolus just before the shock
      fr: Un bolus d’héparine juste avant le choc
  explanation:
    en: Three weeks of treatment deal with any existing thrombus. The atrium then stays stunned for weeks, so stopping once in sinus rhythm is unsafe. This applies whatever the risk score, which only decides long-term treatment.
    fr: "Trois semaines de traitement éliminent un éventuel thrombus. L’oreillette reste ensuite sidérée plusieurs semaines : arrêter dès le retour en rythme sinusal est dangereux. La règle vaut quel que soit le score, qui ne décide que du traitement au long cours."
  related_sheet: atrial-fibrillation

- slug: cardiology-murmur-after-infarct
  premium: true
  stem:
    en: Four days after an inferior infarct, a 73-year-old woman suddenly develops pulmonary oedema and shock. There is a new apical systolic murmur. Echocardiography shows a hyperdynamic left ventricle, with no shunt or effusion. What has happened?
    fr: Quatre jours après un infarctus inférieur, une femme de 73 ans présente brutalement un œdème pulmonaire et un état de choc. Un souffle systolique est apparu à la pointe. À l’échographie, le ventricule gauche est hyperkinétique, sans shunt ni épanchement. Que s’est-il passé ?
  options:
    - en: Papillary muscle rupture
      fr: Une rupture de pilier mitral
      correct: true
    - en: Ventricular septal rupture
      fr: Une rupture du septum interventriculaire
    - en: Dressler syndrome
      fr: Un syndrome de Dressler
    - en: Free wall rupture
      fr: Une rupture de la paroi libre
  explanation:
    en: Shock with flooded lungs and a vigorous ventricle means acute mitral regurgitation, which needs emergency surgery. Septal rupture also gives a new murmur, but with a shunt; free wall rupture causes tamponade.
    fr: Un choc avec œdème pulmonaire et ventricule hyperkinétique traduit une insuffisance mitrale aiguë, à opérer en urgence. La rupture septale donne aussi un souffle, mais avec un shunt ; celle de la paroi libre, une tamponnade.
  related_sheet: acute-coronary-syndrome

- slug: cardiology-immediate-angiography
  premium: true
  stem:
    en: A 69-year-old man has an acute coronary syndrome without ST elevation. Which findings call for immediate angiography?
    fr: Un homme de 69 ans a un syndrome coronarien aigu sans sus-décalage du ST. Quels éléments imposent une coronarographie immédiate ?
  options:
    - en: Pain that persists despite treatment
      fr: Une douleur réfractaire au traitement
      correct: true
    - en: Long-standing diabetes
      fr: Un diabète ancien
    - en: Cardiogenic shock
      fr: Un choc cardiogénique
      correct: true
    - en: Sustained ventricular tachycardia
      fr: Une tachycardie ventriculaire soutenue
      correct: true
    - en: A raised troponin, now that he is pain-free
      fr: Une troponine élevée alors qu’il n’a plus mal
  explanation:
    en: Haemodynamic or electrical instability and refractory pain mark very high risk and are handled like ST elevation. A raised troponin in a settled patient calls for early inpatient angiography, not an immediate one; diabetes alone does not set the timing.
    fr: L’instabilité hémodynamique ou rythmique et la douleur réfractaire définissent le très haut risque, traité comme un sus-décalage. Une troponine élevée chez un patient stabilisé justifie une coronarographie précoce, mais pas immédiate ; le diabète seul ne fixe pas le délai.
  related_sheet: acute-coronary-syndrome

- slug: cardiology-ldl-target
  premium: true
  stem:
    en: According to European guidelines, what is the LDL cholesterol goal after a first myocardial infarction?
    fr: D’après les recommandations européennes, quel est l’objectif de LDL-cholestérol après un premier infarctus du myocarde ?
  options:
    - en: Below 3.0 mmol/L (116 mg/dL)
      fr: Moins de 1,16 g/L (3,0 mmol/L)
    - en: Below 2.6 mmol/L (100 mg/dL)
      fr: Moins de 1,00 g/L (2,6 mmol/L)
    - en: Below 1.8 mmol/L (70 mg/dL)
      fr: Moins de 0,70 g/L (1,8 mmol/L)
    - en: Below 1.4 mmol/L (55 mg/dL)
      fr: Moins de 0,55 g/L (1,4 mmol/L)
      correct: true
  explanation:
    en: "Established coronary disease means very high risk: the goal is below 1.4 mmol/L, with a fall of at least half. The goal of 1.8 mmol/L applies to high-risk patients who have not had an event."
    fr: "Une maladie coronaire avérée classe à très haut risque : l’objectif est inférieur à 0,55 g/L, avec une baisse d’au moins 50 %. Le seuil de 0,70 g/L concerne les patients à haut risque en prévention primaire."
  related_sheet: acute-coronary-syndrome

- slug: cardiology-dental-prophylaxis
  premium: true
  stem:
    en: Which patients need antibiotic prophylaxis against endocarditis before a tooth extraction?
    fr: Quels patients doivent recevoir une antibioprophylaxie de l’endocardite avant une extraction dentaire ?
  options:
    - en: A man with a coronary stent
      fr: Un homme porteur d’un stent coronaire
    - en: A woman who has had endocarditis
      fr: Une femme ayant déjà fait une endocardite
      correct: true
    - en: A man with a transcatheter aortic valve
      fr: Un homme porteur d’un TAVI
      correct: true
    - en: A woman with mitral prolapse and no leak
      fr: Une femme ayant un prolapsus mitral sans fuite
    - en: A man who has had coronary bypass surgery
      fr: Un homme ayant eu un pontage coronaire
  explanation:
    en: "Prophylaxis is for the highest risk: any prosthetic valve, previous endocarditis and some congenital heart diseases. Stents and bypass grafts carry no added risk, and simple mitral prolapse calls only for good dental care."
    fr: "La prophylaxie est réservée au haut risque : toute prothèse valvulaire, antécédent d’endocardite et certaines cardiopathies congénitales. Stents et pontages n’augmentent pas le risque, et un simple prolapsus mitral ne demande qu’une bonne hygiène dentaire."

- slug: cardiology-gut-organism-endocarditis
  premium: true
  stem:
    en: A 68-year-old man is treated for endocarditis due to Streptococcus gallolyticus. Which test looks for the portal of entry?
    fr: Un homme de 68 ans est traité pour une endocardite à Streptococcus gallolyticus. Quel examen recherche la porte d’entrée ?
  options:
    - en: Colonoscopy
      fr: Une coloscopie
      correct: true
    - en: CT of the sinuses
      fr: Un scanner des sinus
    - en: Cystoscopy
      fr: Une cystoscopie
    - en: A dental panoramic X-ray
      fr: Un panoramique dentaire
  explanation:
    en: This streptococcus lives in the gut and is strongly associated with colorectal adenoma and cancer. A dental source is sought for oral streptococci.
    fr: Ce streptocoque est d’origine digestive et fortement associé aux adénomes et aux cancers colorectaux. La porte d’entrée dentaire concerne les streptocoques oraux.

- slug: cardiology-young-athlete-murmur
  premium: true
  stem:
    en: A 19-year-old footballer nearly faints during a sprint. His uncle died suddenly at 35. He has a systolic murmur at the left sternal edge that gets louder during a Valsalva manoeuvre. What is the most likely diagnosis?
    fr: Un footballeur de 19 ans fait une lipothymie en plein sprint. Son oncle est mort subitement à 35 ans. Il a un souffle systolique au bord gauche du sternum, qui augmente à la manœuvre de Valsalva. Quel est le diagnostic le plus probable ?
  options:
    - en: A ventricular septal defect
      fr: Une communication interventriculaire
    - en: Stenosis of a bicuspid aortic valve
      fr: Un rétrécissement aortique sur bicuspidie
    - en: Hypertrophic cardiomyopathy
      fr: Une cardiomyopathie hypertrophique
      correct: true
    - en: An innocent flow murmur
      fr: Un souffle fonctionnel
  explanation:
    en: Straining shrinks the ventricle and worsens a dynamic obstruction, so the murmur grows. The murmur of aortic stenosis, like a flow murmur, softens. He must stop sport until he has had an ECG and echocardiography.
    fr: "La manœuvre de Valsalva réduit le volume du ventricule et majore l’obstruction dynamique : le souffle augmente. Celui d’un rétrécissement aortique, comme un souffle fonctionnel, diminue. Le sport est suspendu jusqu’à l’ECG et à l’échocardiographie."

- slug: cardiology-amiodarone-toxicity
  premium: true
  stem:
    en: A 74-year-old man has taken amiodarone for three years. Which problems can it cause?
    fr: Un homme de 74 ans prend de l’amiodarone depuis trois ans. Quelles complications peut-elle provoquer ?
  options:
    - en: Hypothyroidism
      fr: Une hypothyroïdie
      correct: true
    - en: Photosensitivity
      fr: Une photosensibilisation
      correct: true
    - en: Hyperthyroidism
      fr: Une hyperthyroïdie
      correct: true
    - en: Interstitial lung disease
      fr: Une pneumopathie interstitielle
      correct: true
    - en: Achilles tendon rupture
      fr: Une rupture du tendon d’Achille
  explanation:
    en: "Amiodarone is rich in iodine and accumulates in tissues: it can push the thyroid either way and damage the lungs, skin and liver. Tendon rupture is an effect of fluoroquinolones, which also prolong the QT interval."
    fr: "Riche en iode, l’amiodarone s’accumule dans les tissus : elle dérègle la thyroïde dans les deux sens et atteint le poumon, la peau et le foie. La rupture tendineuse est un effet des fluoroquinolones, qui allongent elles aussi le QT."
  related_sheet: atrial-fibrillation

- slug: cardiology-drugs-that-worsen-heart-failure
  premium: true
  stem:
    en: You review the prescription of a man whose ejection fraction is 28%. Which drugs should be stopped because they can worsen his heart failure?
    fr: Vous réévaluez l’ordonnance d’un patient dont la FEVG est à 28 %. Quels médicaments faut-il arrêter parce qu’ils peuvent aggraver son insuffisance cardiaque ?
  options:
    - en: Diltiazem
      fr: Le diltiazem
      correct: true
    - en: Empagliflozin
      fr: L’empagliflozine
    - en: Naproxen
      fr: Le naproxène
      correct: true
    - en: Atorvastatin
      fr: L’atorvastatine
    - en: Carvedilol
      fr: Le carvédilol
  explanation:
    en: Diltiazem depresses contraction, and naproxen retains salt and water. Carvedilol is also a negative inotrope but, increased slowly in a stable patient, it prolongs life. Empagliflozin is a core treatment, and atorvastatin is neutral.
    fr: Le diltiazem déprime la contractilité et le naproxène retient l’eau et le sel. Le carvédilol est lui aussi inotrope négatif mais, augmenté lentement chez un patient stable, il prolonge la vie. L’empagliflozine est un traitement de fond, et l’atorvastatine est neutre.
  related_sheet: acute-heart-failure

- slug: cardiology-hypertensive-emergency
  premium: true
  stem:
    en: Four patients have a blood pressure of about 200/115 mmHg. Which one needs immediate intravenous treatment to lower it?
    fr: Quatre patients ont une pression artérielle voisine de 200/115 mmHg. Lequel relève d’un traitement antihypertenseur intraveineux immédiat ?
  options:
    - en: A man with painful urinary retention
      fr: Un homme en rétention aiguë d’urine
    - en: A woman whose nosebleed has stopped
      fr: Une femme dont l’épistaxis a cessé
    - en: A woman with no symptoms who missed her tablets
      fr: Une femme asymptomatique qui a oublié ses comprimés
    - en: A man with confusion and papilloedema
      fr: Un homme confus, avec un œdème papillaire
      correct: true
  explanation:
    en: "Acute organ damage, not the figure, defines an emergency: confusion with papilloedema is hypertensive encephalopathy. Without it, treat pain or retention and resume oral drugs; a rapid fall could cause a stroke."
    fr: "C’est la souffrance viscérale aiguë, et non le chiffre, qui fait l’urgence : confusion et œdème papillaire signent une encéphalopathie hypertensive. En son absence, on traite la douleur ou le globe et l’on reprend le traitement oral ; une baisse brutale exposerait à l’AVC."

- slug: cardiology-confirming-myocarditis
  premium: true
  stem:
    en: A 26-year-old man has chest pain a week after a flu-like illness. Troponin is 40 times normal, his coronary arteries are normal and he is stable. Which test best confirms the likely diagnosis?
    fr: Un homme de 26 ans a une douleur thoracique une semaine après un syndrome grippal. La troponine est à 40 fois la normale, les coronaires sont saines et il est stable. Quel examen confirme le mieux le diagnostic suspecté ?
  options:
    - en: Viral serology
      fr: Des sérologies virales
    - en: Cardiac MRI with gadolinium
      fr: Une IRM cardiaque avec gadolinium
      correct: true
    - en: A 24-hour ECG
      fr: Un Holter ECG
    - en: An exercise ECG
      fr: Une épreuve d’effort
  explanation:
    en: MRI shows the oedema and subepicardial late enhancement of myocarditis, and distinguishes it from infarction. Viral serology says nothing about the myocardium, and exercise is contraindicated in the acute phase.
    fr: L’IRM montre l’œdème et le rehaussement tardif sous-épicardique de la myocardite, et la distingue d’un infarctus. Les sérologies ne disent rien du myocarde, et l’effort est contre-indiqué à la phase aiguë.
  related_sheet: acute-pericarditis

- slug: cardiology-digoxin-toxicity
  premium: true
  stem:
    en: An 85-year-old woman on digoxin has nausea, yellow-tinged vision and a pulse of 42/min. Which factors favour this toxicity?
    fr: Une femme de 85 ans sous digoxine a des nausées, une vision teintée de jaune et un pouls à 42/min. Quels facteurs favorisent cette intoxication ?
  options:
    - en: Hyperthyroidism
      fr: Une hyperthyroïdie
    - en: Acute kidney injury
      fr: Une insuffisance rénale aiguë
      correct: true
    - en: Taking St John’s wort
      fr: La prise de millepertuis
    - en: Hypokalaemia
      fr: Une hypokaliémie
      correct: true
    - en: Recently started amiodarone
      fr: L’introduction récente d’amiodarone
      correct: true
  explanation:
    en: The kidneys clear digoxin, amiodarone raises its level, and hypokalaemia increases its binding to the sodium pump. St John’s wort lowers the level, and hyperthyroidism makes patients relatively resistant.
    fr: La digoxine est éliminée par le rein, l’amiodarone élève sa concentration et l’hypokaliémie accroît sa fixation sur la pompe à sodium. Le millepertuis abaisse la digoxinémie, et l’hyperthyroïdie rend plutôt résistant.
  related_sheet: atrial-fibrillation

- slug: cardiology-collapse-with-back-pain
  premium: true
  stem:
    en: A 74-year-old smoker collapses with sudden left flank pain. He is pale, with a blood pressure of 86/50 mmHg and a tender, pulsatile mass above the umbilicus. What is the priority?
    fr: Un fumeur de 74 ans fait un malaise avec une douleur brutale du flanc gauche. Il est pâle, avec une pression à 86/50 mmHg et une masse sus-ombilicale battante et douloureuse. Quelle est la priorité ?
  options:
    - en: Start treatment-dose heparin
      fr: Débuter une héparine à dose curative
    - en: Infuse fluid until systolic pressure is 140 mmHg
      fr: Remplir jusqu’à obtenir une PAS de 140 mmHg
    - en: Call the vascular surgeon at once
      fr: Appeler aussitôt le chirurgien vasculaire
      correct: true
    - en: Give an NSAID for renal colic
      fr: Injecter un AINS pour une colique néphrétique
  explanation:
    en: "Pain, hypotension and a pulsatile mass mean a ruptured aortic aneurysm, which only repair can stop. Restoring a normal pressure with fluid restarts the bleeding: accept a low one as long as he is conscious."
    fr: "Douleur, hypotension et masse battante signent un anévrisme aortique rompu, que seule la réparation peut contrôler. Normaliser la pression par le remplissage relance l’hémorragie : on tolère une pression basse tant qu’il reste conscient."

- slug: cardiology-thick-walls-small-complexes
  premium: true
  stem:
    en: An 81-year-old man has heart failure with a preserved ejection fraction. He has never had hypertension, and has had surgery for carpal tunnel syndrome on both sides. His ventricular walls measure 17 mm, yet his QRS complexes are small. What do you suspect?
    fr: Un homme de 81 ans a une insuffisance cardiaque à FEVG préservée. Il n’a jamais été hypertendu et a été opéré des deux canaux carpiens. Ses parois ventriculaires mesurent 17 mm, alors que l’ECG est microvolté. Que suspectez-vous ?
  options:
    - en: Cardiac amyloidosis
      fr: Une amylose cardiaque
      correct: true
    - en: Sarcomeric hypertrophic cardiomyopathy
      fr: Une cardiomyopathie hypertrophique sarcomérique
    - en: Haemochromatosis
      fr: Une hémochromatose
    - en: Constrictive pericarditis
      fr: Une péricardite constrictive
  explanation:
    en: Thick walls with low voltage mean infiltration rather than extra muscle, and carpal tunnel syndrome often precedes transthyretin amyloidosis by years. Sarcomeric hypertrophic cardiomyopathy gives large complexes.
    fr: Des parois épaisses avec un microvoltage traduisent une infiltration plutôt qu’un excès de muscle, et le canal carpien précède souvent de plusieurs années l’amylose à transthyrétine. La cardiomyopathie sarcomérique donne de grands voltages.
  related_sheet: acute-heart-failure
