- slug: infectious-diseases-fever-after-cameroon
  text:
    en: Three weeks after returning from a visit to family in Cameroon, a 41-year-old woman develops fever, rigors, headache and loose stools. She took no preventive treatment. There is no rash. Platelets are 64 × 10⁹/L, white cells normal and bilirubin slightly raised.
    fr: Trois semaines après son retour d’un séjour familial au Cameroun, une femme de 41 ans a de la fièvre, des frissons, des céphalées et des selles molles. Elle n’a pris aucun traitement préventif. Il n’y a pas d’éruption. Les plaquettes sont à 64 G/L, les leucocytes normaux et la bilirubine un peu élevée.
  choices:
    - en: Dengue
      fr: Dengue
    - en: Amoebic liver abscess
      fr: Amœbose hépatique
    - en: Bacterial gastroenteritis
      fr: Gastro-entérite bactérienne
    - en: Falciparum malaria
      fr: Paludisme à P. falciparum
      correct: true
  must_not_miss: true
  explanation:
    en: Fever with thrombocytopenia after sub-Saharan Africa needs a blood film within two hours, even with digestive symptoms. Dengue lowers platelets too, but begins within two weeks of exposure.
    fr: Une fièvre avec thrombopénie au retour d’Afrique subsaharienne impose un frottis dans les deux heures, même avec des signes digestifs. La dengue donne aussi une thrombopénie, mais débute moins de deux semaines après l’exposition.
  related_sheet: malaria

- slug: infectious-diseases-spots-that-do-not-fade
  text:
    en: An 18-year-old student has had fever and aching legs since this morning. By evening he is drowsy, with cold hands and a pulse of 132/min. Purple spots that do not fade under pressure are spreading over his legs, some with a dark centre.
    fr: Un étudiant de 18 ans a de la fièvre et mal aux jambes depuis ce matin. Le soir, il est somnolent, avec des extrémités froides et un pouls à 132/min. Des taches violacées ne s’effaçant pas à la vitropression s’étendent sur ses jambes, certaines à centre nécrotique.
  choices:
    - en: Meningococcal sepsis
      fr: Méningococcémie
      correct: true
    - en: IgA vasculitis
      fr: Purpura rhumatoïde
    - en: Immune thrombocytopenia
      fr: Purpura thrombopénique immunologique
    - en: Measles
      fr: Rougeole
  must_not_miss: true
  explanation:
    en: 'Fever with spreading necrotic purpura is purpura fulminans: inject ceftriaxone or cefotaxime before any test or transfer. IgA vasculitis also affects the legs, but in a patient who is not septic.'
    fr: 'Une fièvre avec purpura nécrotique extensif est un purpura fulminans : ceftriaxone ou céfotaxime avant tout examen ou transfert. Le purpura rhumatoïde touche aussi les jambes, mais sans état septique.'
  related_sheet: bacterial-meningitis

- slug: infectious-diseases-fever-and-loin-pain
  text:
    en: A 27-year-old woman has had burning on passing urine for three days. Today she has a temperature of 39 °C and a steady ache in the left loin, which is tender to percussion. Her blood pressure is normal. The dipstick shows leucocytes and nitrites; hCG is negative.
    fr: Une femme de 27 ans a des brûlures mictionnelles depuis trois jours. Aujourd’hui, elle a 39 °C et une douleur lombaire gauche continue, réveillée par la percussion. La pression artérielle est normale. La bandelette montre des leucocytes et des nitrites ; les hCG sont négatives.
  choices:
    - en: Acute salpingitis
      fr: Salpingite aiguë
    - en: Acute cystitis
      fr: Cystite aiguë
    - en: Acute pyelonephritis
      fr: Pyélonéphrite aiguë
      correct: true
    - en: Uncomplicated renal colic
      fr: Colique néphrétique simple
  explanation:
    en: 'Fever and loin pain show that the infection has reached the kidney: culture the urine, then treat. Cystitis gives the same dipstick result but never a fever.'
    fr: 'La fièvre et la douleur lombaire montrent que l’infection a gagné le rein : ECBU, puis antibiothérapie. La cystite donne la même bandelette, mais jamais de fièvre.'
  related_sheet: urinary-tract-infection

- slug: infectious-diseases-hot-red-leg
  text:
    en: A 66-year-old woman with athlete’s foot suddenly has rigors and a temperature of 39.2 °C. Hours later one shin is bright red, hot and swollen, with a tender groin node. Pain is moderate, sensation is normal and there is no necrosis. Her blood pressure is normal.
    fr: Une femme de 66 ans, porteuse d’un intertrigo des orteils, a brutalement des frissons et 39,2 °C. Quelques heures plus tard, une jambe est rouge vif, chaude et gonflée, avec une adénopathie inguinale sensible. La douleur est modérée, sans hypoesthésie ni nécrose. La pression artérielle est normale.
  choices:
    - en: Deep vein thrombosis
      fr: Thrombose veineuse profonde
    - en: Erysipelas
      fr: Érysipèle
      correct: true
    - en: Stasis dermatitis
      fr: Dermite de stase
    - en: Necrotising fasciitis
      fr: Fasciite nécrosante
  explanation:
    en: An acutely red, febrile leg with a portal of entry is a streptococcal skin infection; outline it and treat the toes too. Necrotising fasciitis would bring extreme pain, numb or dusky skin, or shock.
    fr: Une grosse jambe rouge aiguë fébrile avec porte d’entrée est une dermohypodermite streptococcique ; il faut en tracer les contours et traiter l’intertrigo. Une fasciite nécrosante donnerait une douleur extrême, une hypoesthésie, une nécrose ou un choc.

- slug: infectious-diseases-sore-throat-and-big-spleen
  text:
    en: A 19-year-old has had fever, exhaustion and a sore throat for ten days. Both tonsils are coated, and she has posterior neck nodes and a palpable spleen. Her blood film shows many large, reactive lymphocytes. ALT is three times normal.
    fr: Une femme de 19 ans a depuis dix jours de la fièvre, une grande fatigue et mal à la gorge. Les deux amygdales sont recouvertes d’un enduit, avec des adénopathies cervicales postérieures et une rate palpable. Le frottis montre de grands lymphocytes hyperbasophiles. Les ALAT sont à trois fois la normale.
  choices:
    - en: Infectious mononucleosis
      fr: Mononucléose infectieuse
      correct: true
    - en: Peritonsillar abscess
      fr: Phlegmon périamygdalien
    - en: Streptococcal tonsillitis
      fr: Angine streptococcique
    - en: Diphtheria
      fr: Diphtérie
  explanation:
    en: Prolonged tonsillitis with splenomegaly, reactive lymphocytes and mild hepatitis suggests Epstein-Barr virus; keep acute HIV in mind. Streptococcal tonsillitis raises neutrophils and spares the spleen and liver.
    fr: Une angine traînante avec splénomégalie, syndrome mononucléosique et cytolyse modérée évoque le virus d’Epstein-Barr, sans oublier le VIH. L’angine streptococcique donne une polynucléose et épargne la rate et le foie.

- slug: infectious-diseases-pain-beyond-the-redness
  premium: true
  text:
    en: A 58-year-old man with diabetes grazed his calf two days ago and has been taking ibuprofen. The pain is now unbearable and extends well beyond a dusky, numb patch with blood-filled blisters. His temperature is 39.6 °C and blood pressure 86/50 mmHg.
    fr: Un diabétique de 58 ans s’est écorché le mollet il y a deux jours et a pris de l’ibuprofène. La douleur est devenue insupportable et déborde largement un placard grisâtre, insensible, couvert de bulles hémorragiques. Il a 39,6 °C et une pression à 86/50 mmHg.
  choices:
    - en: Bullous erysipelas
      fr: Érysipèle bulleux
    - en: Acute limb ischaemia
      fr: Ischémie aiguë de membre
    - en: Deep vein thrombosis
      fr: Thrombose veineuse profonde
    - en: Necrotising fasciitis
      fr: Fasciite nécrosante
      correct: true
  must_not_miss: true
  explanation:
    en: 'Disproportionate pain, numb dusky skin and shock mean dying tissue: he needs surgery now, without waiting for imaging. Erysipelas may blister, but the skin stays red and sensitive.'
    fr: 'Douleur disproportionnée, peau grisâtre et insensible et état de choc traduisent une nécrose : la chirurgie s’impose sans attendre d’imagerie. Un érysipèle peut être bulleux, mais la peau y reste rouge et sensible.'
  related_sheet: sepsis

- slug: infectious-diseases-weeks-of-fever-and-a-murmur
  premium: true
  text:
    en: A 63-year-old man with bad teeth has had evening fevers and weight loss for five weeks. Two short antibiotic courses each helped briefly. He has a new mitral regurgitant murmur, a painful nodule on a fingertip and microscopic haematuria.
    fr: Un homme de 63 ans, en mauvais état dentaire, a une fièvre vespérale et maigrit depuis cinq semaines. Deux courtes cures d’antibiotiques l’ont brièvement amélioré. Il a un souffle d’insuffisance mitrale récent, un nodule douloureux de la pulpe d’un doigt et une hématurie microscopique.
  choices:
    - en: Hodgkin lymphoma
      fr: Lymphome de Hodgkin
    - en: Microscopic polyangiitis
      fr: Polyangéite microscopique
    - en: Infective endocarditis
      fr: Endocardite infectieuse
      correct: true
    - en: Miliary tuberculosis
      fr: Tuberculose miliaire
  must_not_miss: true
  explanation:
    en: Fever with a new murmur is endocarditis until three sets of blood cultures and echocardiography say otherwise. Polyangiitis could explain the haematuria, but not the murmur or the response to antibiotics.
    fr: 'Une fièvre avec un souffle récent est une endocardite jusqu’à preuve du contraire : trois paires d’hémocultures et une échocardiographie. Une polyangéite expliquerait l’hématurie, mais ni le souffle ni la réponse aux antibiotiques.'

- slug: infectious-diseases-rash-and-mouth-ulcers
  premium: true
  text:
    en: Three weeks after condomless sex with a new partner, a 32-year-old man has fever, a sore throat, mouth ulcers, diarrhoea, widespread nodes and a rash on his trunk. Platelets and lymphocytes are low. Serology shows past Epstein-Barr infection.
    fr: Trois semaines après un rapport sans préservatif avec un nouveau partenaire, un homme de 32 ans a de la fièvre, une pharyngite, des ulcérations buccales, une diarrhée, une polyadénopathie et un exanthème du tronc. Il a une thrombopénie et une lymphopénie. La sérologie EBV montre une immunité ancienne.
  choices:
    - en: Secondary syphilis
      fr: Syphilis secondaire
    - en: Acute HIV infection
      fr: Primo-infection par le VIH
      correct: true
    - en: Disseminated gonococcal infection
      fr: Infection gonococcique disséminée
    - en: Acute hepatitis B
      fr: Hépatite B aiguë
  must_not_miss: true
  explanation:
    en: A flu-like illness with ulcers and rash, two to four weeks after exposure, calls for an HIV test and viral load. Secondary syphilis looks similar but appears after six weeks or more.
    fr: Un tableau pseudo-grippal avec ulcérations et exanthème, deux à quatre semaines après une exposition, impose une sérologie et une charge virale VIH. La syphilis secondaire lui ressemble, mais survient après six semaines au moins.

- slug: infectious-diseases-diarrhoea-after-antibiotics
  premium: true
  text:
    en: Ten days after a hospital stay for pneumonia treated with co-amoxiclav, an 81-year-old woman on omeprazole has had eight watery stools a day for four days, with cramps and fever. She has not vomited and nobody around her is ill. White cells are 19 × 10⁹/L.
    fr: Dix jours après une hospitalisation pour une pneumonie traitée par amoxicilline-acide clavulanique, une femme de 81 ans sous oméprazole a huit selles liquides par jour depuis quatre jours, avec douleurs et fièvre. Elle ne vomit pas et personne n’est malade autour d’elle. Les leucocytes sont à 19 G/L.
  choices:
    - en: Faecal impaction with overflow
      fr: Fausse diarrhée sur fécalome
    - en: Microscopic colitis
      fr: Colite microscopique
    - en: Norovirus gastroenteritis
      fr: Gastro-entérite à norovirus
    - en: Clostridioides difficile colitis
      fr: Colite à Clostridioides difficile
      correct: true
  must_not_miss: true
  explanation:
    en: Febrile diarrhoea after antibiotics needs a stool toxin test and contact precautions; this white count marks it as severe. Omeprazole can cause microscopic colitis, but without fever or leucocytosis.
    fr: Une diarrhée fébrile après des antibiotiques impose une recherche de toxines et des précautions contact ; cette hyperleucocytose est un critère de sévérité. L’oméprazole peut donner une colite microscopique, mais sans fièvre ni hyperleucocytose.

- slug: infectious-diseases-expanding-red-ring
  premium: true
  text:
    en: Twelve days after a walk in a forest in Alsace, a 45-year-old woman notices a red patch behind her knee. Over a week it has slowly widened to 12 cm and cleared in the centre. It is flat and smooth, and neither hurts nor itches. She has no fever.
    fr: Douze jours après une promenade en forêt en Alsace, une femme de 45 ans remarque une tache rouge derrière le genou. En une semaine, celle-ci s’est lentement étendue à 12 cm en s’éclaircissant au centre. Elle est plane, lisse, indolore et ne gratte pas. Il n’y a pas de fièvre.
  choices:
    - en: Erythema migrans
      fr: Érythème migrant
      correct: true
    - en: Local reaction to a bite
      fr: Réaction locale à une piqûre
    - en: Tinea corporis
      fr: Dermatophytie circinée
    - en: Erysipelas
      fr: Érysipèle
  explanation:
    en: A painless ring that expands days after possible tick exposure is early Lyme disease, treated without serology. A local bite reaction appears within hours, itches and fades in a few days.
    fr: Un anneau indolore qui s’étend plusieurs jours après une possible piqûre de tique est une borréliose de Lyme précoce, à traiter sans sérologie. Une réaction à la piqûre apparaît en quelques heures, démange et régresse en quelques jours.

- slug: infectious-diseases-hot-swollen-knee
  premium: true
  text:
    en: Four days after a corticosteroid injection into the knee, a 70-year-old man has rigors and a temperature of 39 °C. The knee has become hot and tense, and he cannot bear the slightest movement. The fluid is turbid, with 90,000 white cells/mm³ and no crystals.
    fr: Quatre jours après une infiltration de corticoïde dans le genou, un homme de 70 ans a des frissons et 39 °C. Le genou est devenu chaud et tendu, et la moindre mobilisation est intolérable. Le liquide est trouble, avec 90 000 leucocytes/mm³, sans cristaux.
  choices:
    - en: Haemarthrosis
      fr: Hémarthrose
    - en: Septic arthritis
      fr: Arthrite septique
      correct: true
    - en: Calcium pyrophosphate arthritis
      fr: Accès de chondrocalcinose
    - en: Post-injection flare
      fr: Réaction microcristalline au corticoïde
  must_not_miss: true
  explanation:
    en: A febrile monoarthritis with purulent fluid is septic until cultures say otherwise, and needs drainage and antibiotics. A post-injection flare comes within a day or two and does not cause rigors.
    fr: 'Une monoarthrite fébrile à liquide purulent est septique jusqu’au résultat des cultures : drainage et antibiotiques. La réaction microcristalline au corticoïde survient en un ou deux jours et ne donne pas de frissons.'

- slug: infectious-diseases-months-of-cough-and-sweats
  premium: true
  text:
    en: A 36-year-old man who lives in a crowded hostel has coughed for two months, lately with streaks of blood. He has night sweats and has lost 8 kg. Amoxicillin made no difference. His chest X-ray shows nodules and a cavity at the right apex.
    fr: Un homme de 36 ans vivant en foyer tousse depuis deux mois, avec depuis peu des crachats striés de sang. Il a des sueurs nocturnes et a perdu 8 kg. L’amoxicilline est restée sans effet. La radiographie montre des nodules et une image excavée de l’apex droit.
  choices:
    - en: Sarcoidosis
      fr: Sarcoïdose
    - en: Squamous cell lung cancer
      fr: Carcinome épidermoïde bronchique
    - en: Pulmonary tuberculosis
      fr: Tuberculose pulmonaire
      correct: true
    - en: Pneumococcal pneumonia
      fr: Pneumonie à pneumocoque
  must_not_miss: true
  explanation:
    en: Chronic cough, wasting and an apical cavity require airborne isolation and sputum tests today. Squamous cell cancer can cavitate too, but as a single mass in an older smoker.
    fr: Toux chronique, amaigrissement et caverne apicale imposent le jour même un isolement respiratoire et l’examen des crachats. Un carcinome épidermoïde peut s’excaver, mais sous forme d’une masse unique chez un fumeur plus âgé.
