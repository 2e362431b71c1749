- slug: respiratory-after-the-hip
  text:
    en: Twelve days after a hip replacement, a 68-year-old woman suddenly becomes breathless, with right-sided pain on inspiration. Pulse is 114/min, saturation 90% and temperature 37.7 °C. Breath sounds and the chest X-ray are normal.
    fr: Douze jours après la pose d’une prothèse de hanche, une femme de 68 ans présente une dyspnée brutale avec une douleur inspiratoire droite. Le pouls est à 114/min, la saturation à 90 % et la température à 37,7 °C. L’auscultation et la radiographie du thorax sont normales.
  choices:
    - en: Pulmonary embolism
      fr: Embolie pulmonaire
      correct: true
    - en: Fat embolism syndrome
      fr: Embolie graisseuse
    - en: Hospital-acquired pneumonia
      fr: Pneumonie nosocomiale
    - en: Lobar collapse
      fr: Atélectasie lobaire
  must_not_miss: true
  explanation:
    en: Sudden hypoxaemia with a normal X-ray after major orthopaedic surgery is a pulmonary embolism until CT says otherwise. Fat embolism occurs in the first three days, and pneumonia or collapse would show on the film.
    fr: Une hypoxémie brutale à radiographie normale après une chirurgie orthopédique lourde est une embolie pulmonaire tant que l’angioscanner ne l’a pas écartée. L’embolie graisseuse survient dans les trois premiers jours ; une pneumonie ou une atélectasie se verrait sur le cliché.
  related_sheet: pulmonary-embolism

- slug: respiratory-tall-young-smoker
  text:
    en: A tall, thin 21-year-old smoker feels a sudden stab in the left side of his chest while watching television. Blood pressure is 124/76 mmHg and saturation 96%. On the left, breath sounds and vocal fremitus are reduced and percussion is hyperresonant.
    fr: Un fumeur de 21 ans, grand et mince, ressent un coup de poignard dans l’hémithorax gauche devant la télévision. La pression artérielle est à 124/76 mmHg et la saturation à 96 %. À gauche, le murmure vésiculaire et les vibrations vocales sont diminués, avec un tympanisme.
  choices:
    - en: Pulmonary embolism
      fr: Embolie pulmonaire
    - en: Primary pneumothorax
      fr: Pneumothorax spontané
      correct: true
    - en: Pleural effusion
      fr: Épanchement pleural liquidien
    - en: Acute viral pericarditis
      fr: Péricardite aiguë virale
  must_not_miss: true
  explanation:
    en: A quiet, hyperresonant side after sudden pain means air in the pleura, typically from an apical bleb in a tall young smoker. An effusion also reduces breath sounds and fremitus, but it is dull to percussion.
    fr: Un hémithorax silencieux et tympanique après une douleur brutale traduit de l’air dans la plèvre, typiquement par rupture d’un bleb apical chez un jeune fumeur longiligne. Un épanchement liquidien diminue aussi murmure et vibrations, mais il est mat.

- slug: respiratory-rusty-sputum
  text:
    en: A 52-year-old man had a single violent rigor yesterday, followed by a fever of 39.8 °C, right-sided pleuritic pain and rust-coloured sputum. The right base is dull, with increased vocal fremitus, bronchial breathing and crackles.
    fr: Un homme de 52 ans a eu hier un grand frisson, suivi d’une fièvre à 39,8 °C, d’un point de côté droit et de crachats rouillés. La base droite est mate, avec des vibrations vocales augmentées, un souffle tubaire et des crépitants.
  choices:
    - en: Pleural empyema
      fr: Pleurésie purulente
    - en: Pulmonary infarction
      fr: Infarctus pulmonaire
    - en: Lobar pneumonia
      fr: Pneumonie lobaire
      correct: true
    - en: Acute bronchitis
      fr: Bronchite aiguë
  explanation:
    en: Abrupt high fever with signs of consolidation is lobar pneumonia, most often pneumococcal. Solid lung transmits the voice, so fremitus increases; the fluid of an empyema would abolish it.
    fr: Une fièvre élevée de début brutal avec syndrome de condensation est une pneumonie franche lobaire, le plus souvent à pneumocoque. Le poumon condensé transmet la voix et augmente les vibrations ; le liquide d’une pleurésie les abolirait.
  related_sheet: community-acquired-pneumonia

- slug: respiratory-the-wheeze-has-stopped
  text:
    en: A 19-year-old woman with asthma has used her reliever all night during a cold. She is now drowsy and cannot speak. Her chest is hyperinflated and almost silent on both sides, and her trachea is central. Saturation is 86%. There is no rash or stridor.
    fr: Une asthmatique de 19 ans, enrhumée, a pris son traitement de secours toute la nuit. Elle est maintenant somnolente et ne peut plus parler. Le thorax est distendu et presque silencieux des deux côtés, la trachée médiane. La saturation est à 86 %. Il n’y a ni éruption ni stridor.
  choices:
    - en: Tension pneumothorax
      fr: Pneumothorax compressif
    - en: Anaphylaxis
      fr: Anaphylaxie
    - en: Inducible laryngeal obstruction
      fr: Dyskinésie des cordes vocales
    - en: Life-threatening asthma
      fr: Asthme aigu grave
      correct: true
  must_not_miss: true
  explanation:
    en: A silent chest means that too little air is moving to make a wheeze; with drowsiness, respiratory arrest is close. A tension pneumothorax must be considered, but it would silence only one side.
    fr: Le silence auscultatoire signifie que le débit ne suffit plus à produire des sibilants ; avec la somnolence, l’arrêt respiratoire est proche. Un pneumothorax compressif doit être évoqué, mais le silence serait unilatéral.
  related_sheet: acute-asthma

- slug: respiratory-green-sputum
  text:
    en: A 70-year-old man with 50 pack-years and an FEV₁ of 45% has been more breathless for four days, with more sputum, now green. He has a diffuse wheeze and a prolonged expiration, with no crackles or oedema. The chest X-ray shows only hyperinflation.
    fr: Un homme de 70 ans, tabagique à 50 paquets-années et dont le VEMS est à 45 %, est plus essoufflé depuis quatre jours, avec des crachats plus abondants et verdâtres. Il a des sibilants diffus et une expiration prolongée, sans crépitants ni œdèmes. La radiographie ne montre qu’une distension.
  choices:
    - en: Bronchopneumonia
      fr: Bronchopneumonie
    - en: Pulmonary embolism
      fr: Embolie pulmonaire
    - en: Left ventricular failure
      fr: Insuffisance ventriculaire gauche
    - en: COPD exacerbation
      fr: Exacerbation de BPCO
      correct: true
  explanation:
    en: More dyspnoea, more sputum and new purulence make an infective exacerbation, in which an antibiotic is justified. Pneumonia gives similar symptoms, but with new shadowing on the X-ray.
    fr: "Majoration de la dyspnée, du volume et de la purulence des crachats : c’est une exacerbation infectieuse, qui justifie un antibiotique. Une pneumonie donne des symptômes voisins, mais avec une opacité récente à la radiographie."
  related_sheet: copd-exacerbation

- slug: respiratory-three-months-of-cough
  premium: true
  text:
    en: A 34-year-old man who lives in a hostel has coughed for three months, with night sweats, a 7 kg weight loss and, lately, streaks of blood. The chest X-ray shows nodular shadowing in both upper lobes, with a cavity on the right. His urine dipstick is normal.
    fr: Un homme de 34 ans vivant en foyer tousse depuis trois mois, avec des sueurs nocturnes, une perte de 7 kg et, depuis peu, des crachats hémoptoïques. La radiographie montre des infiltrats nodulaires des deux sommets, excavés à droite. La bandelette urinaire est normale.
  choices:
    - en: Sarcoidosis
      fr: Sarcoïdose
    - en: Granulomatosis with polyangiitis
      fr: Granulomatose avec polyangéite
    - en: Pulmonary tuberculosis
      fr: Tuberculose pulmonaire
      correct: true
    - en: Squamous cell lung cancer
      fr: Carcinome épidermoïde bronchique
  must_not_miss: true
  explanation:
    en: "A chronic cough with wasting and upper lobe cavitation is tuberculosis until proved otherwise: isolate him and send sputum. Squamous cancer can cavitate, but as a single mass in an older smoker."
    fr: "Une toux chronique avec altération de l’état général et caverne du sommet est une tuberculose jusqu’à preuve du contraire : isolement respiratoire et examen des crachats. Un carcinome épidermoïde peut s’excaver, mais sous forme de masse unique chez un fumeur plus âgé."

- slug: respiratory-shock-after-a-line
  premium: true
  text:
    en: Ten minutes after a right subclavian line is inserted, a ventilated 58-year-old man becomes hard to ventilate. Blood pressure falls to 64/40 mmHg and saturation to 80%. His neck veins are distended. The right side of the chest is expanded, silent and hyperresonant.
    fr: Dix minutes après la pose d’un cathéter sous-clavier droit, un homme de 58 ans intubé devient difficile à ventiler. La pression chute à 64/40 mmHg et la saturation à 80 %. Les jugulaires sont turgescentes. L’hémithorax droit est distendu, silencieux et tympanique.
  choices:
    - en: Tension pneumothorax
      fr: Pneumothorax compressif
      correct: true
    - en: Venous air embolism
      fr: Embolie gazeuse
    - en: Massive haemothorax
      fr: Hémothorax massif
    - en: Cardiac tamponade
      fr: Tamponnade
  must_not_miss: true
  explanation:
    en: Shock with one silent, hyperresonant side calls for decompression at once, without an X-ray. A haemothorax would be dull, with flat neck veins, and tamponade leaves the breath sounds equal.
    fr: Un choc avec un hémithorax silencieux et tympanique impose une exsufflation immédiate, sans radiographie. Un hémothorax serait mat, avec des jugulaires plates, et la tamponnade laisse l’auscultation symétrique.

- slug: respiratory-back-from-the-spa
  premium: true
  text:
    en: Six days after a stay in a spa hotel, a 63-year-old smoker has a fever of 40 °C, diarrhoea and confusion. Two days of amoxicillin have not helped. The X-ray shows consolidation in two lobes. Sodium is 126 mmol/L and creatine kinase is raised.
    fr: Six jours après un séjour dans un hôtel avec spa, un fumeur de 63 ans a 40 °C de fièvre, une diarrhée et une confusion. Deux jours d’amoxicilline sont restés sans effet. La radiographie montre une condensation bilobaire. La natrémie est à 126 mmol/L et les CPK sont élevées.
  choices:
    - en: Pneumococcal pneumonia
      fr: Pneumonie à pneumocoque
    - en: Legionnaires’ disease
      fr: Légionellose
      correct: true
    - en: Pneumocystis pneumonia
      fr: Pneumocystose
    - en: Hypersensitivity pneumonitis
      fr: Pneumopathie d’hypersensibilité
  must_not_miss: true
  explanation:
    en: Water aerosol exposure, digestive and neurological signs, hyponatraemia and failure of amoxicillin suggest Legionella. Request the urinary antigen and give a macrolide or levofloxacin. A pneumococcus would usually be responding by now.
    fr: "Exposition à des aérosols d’eau, signes digestifs et neurologiques, hyponatrémie et échec de l’amoxicilline évoquent une légionellose : antigénurie, puis macrolide ou lévofloxacine sans attendre. Un pneumocoque aurait en général déjà répondu."
  related_sheet: community-acquired-pneumonia

- slug: respiratory-velcro-crackles
  premium: true
  text:
    en: A 72-year-old retired teacher has had a dry cough and worsening exertional dyspnoea for 18 months. He takes no medicines and has no birds, dust exposure or joint symptoms. He has clubbing and fine basal crackles. CT shows subpleural honeycombing at both bases.
    fr: Un enseignant retraité de 72 ans a depuis 18 mois une toux sèche et une dyspnée d’effort croissante. Il ne prend aucun médicament et n’a ni oiseaux, ni exposition aux poussières, ni signe articulaire. Il a un hippocratisme digital et des crépitants secs des bases. Le scanner montre un rayon de miel sous-pleural bibasal.
  choices:
    - en: Idiopathic pulmonary fibrosis
      fr: Fibrose pulmonaire idiopathique
      correct: true
    - en: Left-sided heart failure
      fr: Insuffisance cardiaque gauche
    - en: Fibrotic sarcoidosis
      fr: Sarcoïdose fibrosante
    - en: Bronchiectasis
      fr: Dilatation des bronches
  explanation:
    en: Basal, subpleural honeycombing with no identifiable cause in an older man is idiopathic pulmonary fibrosis. Heart failure also gives basal crackles, but neither clubbing nor honeycombing; sarcoidosis scars the upper lobes.
    fr: Un rayon de miel sous-pleural et basal, sans cause identifiable chez un homme âgé, est une fibrose pulmonaire idiopathique. L’insuffisance cardiaque donne aussi des crépitants des bases, mais ni hippocratisme ni rayon de miel ; la sarcoïdose fibrose les sommets.

- slug: respiratory-shoulder-and-eyelid
  premium: true
  text:
    en: A 61-year-old heavy smoker has had right shoulder pain for three months, worse at night and running down the inner arm to the little finger. He has lost 6 kg. His right eyelid droops and the right pupil is small. His neck and shoulder move freely.
    fr: Un grand fumeur de 61 ans souffre depuis trois mois de l’épaule droite, surtout la nuit, avec une irradiation à la face interne du bras jusqu’à l’auriculaire. Il a perdu 6 kg. Il existe un ptosis et un myosis droits. Le cou et l’épaule sont bien mobiles.
  choices:
    - en: Rotator cuff tear
      fr: Rupture de la coiffe des rotateurs
    - en: Carotid artery dissection
      fr: Dissection carotidienne
    - en: Cervical disc herniation
      fr: Hernie discale cervicale
    - en: Apical lung cancer
      fr: Cancer de l’apex pulmonaire
      correct: true
  must_not_miss: true
  explanation:
    en: "C8–T1 pain with Horner syndrome means a lesion invading the lower brachial plexus and sympathetic chain: a Pancoast tumour. A disc could cause the arm pain, but would stiffen the neck and not explain the weight loss."
    fr: "Une névralgie C8–T1 avec syndrome de Claude Bernard-Horner traduit l’envahissement du plexus brachial et du sympathique : c’est un syndrome de Pancoast-Tobias. Une hernie discale donnerait la névralgie, mais avec un cou raide et sans amaigrissement."

- slug: respiratory-ankles-and-red-lumps
  premium: true
  text:
    en: A 29-year-old woman has a mild fever, arthritis of both ankles and tender red lumps on her shins. She has no cough or weight loss. The chest X-ray shows symmetrical enlargement of the hilar lymph nodes, with clear lungs.
    fr: Une femme de 29 ans a une fébricule, une arthrite des deux chevilles et des nouures rouges et douloureuses sur les jambes. Elle ne tousse pas et n’a pas maigri. La radiographie montre des adénopathies hilaires bilatérales et symétriques, sans atteinte du parenchyme.
  choices:
    - en: Systemic lupus
      fr: Lupus systémique
    - en: Primary tuberculosis
      fr: Primo-infection tuberculeuse
    - en: Acute sarcoidosis
      fr: Sarcoïdose aiguë
      correct: true
    - en: Hodgkin lymphoma
      fr: Lymphome de Hodgkin
  explanation:
    en: Erythema nodosum, ankle arthritis and bilateral hilar nodes form Löfgren syndrome, which needs no biopsy and usually resolves. Primary tuberculosis can cause erythema nodosum too, but its nodes are typically one-sided.
    fr: Érythème noueux, arthrite des chevilles et adénopathies hilaires bilatérales forment le syndrome de Löfgren, qui dispense de biopsie et guérit le plus souvent seul. La primo-infection tuberculeuse donne aussi un érythème noueux, mais des adénopathies typiquement unilatérales.

- slug: respiratory-asleep-at-the-lights
  premium: true
  text:
    en: A 51-year-old lorry driver with a body mass index of 33 has dozed off at traffic lights. He snores, wakes unrefreshed after eight hours and passes urine three times a night. His hypertension resists three drugs. His daytime blood gases are normal.
    fr: Un chauffeur routier de 51 ans, dont l’IMC est à 33, s’est assoupi à un feu rouge. Il ronfle, se réveille fatigué après huit heures de sommeil et urine trois fois par nuit. Son hypertension résiste à une trithérapie. Les gaz du sang diurnes sont normaux.
  choices:
    - en: Narcolepsy
      fr: Narcolepsie
    - en: Obstructive sleep apnoea
      fr: Apnées obstructives du sommeil
      correct: true
    - en: Obesity hypoventilation syndrome
      fr: Syndrome obésité-hypoventilation
    - en: Chronic sleep deprivation
      fr: Dette chronique de sommeil
  explanation:
    en: Snoring, sleepiness, nocturia and resistant hypertension suggest obstructive apnoea; he needs a sleep study and must not drive until treated. Obesity hypoventilation requires daytime hypercapnia, which he does not have.
    fr: "Ronflement, somnolence, nycturie et HTA résistante évoquent des apnées obstructives : il faut un enregistrement du sommeil et l’arrêt de la conduite jusqu’au traitement. Le syndrome obésité-hypoventilation suppose une hypercapnie diurne, absente ici."
