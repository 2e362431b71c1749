- slug: infectious-diseases-returning-traveller-first-test
  stem:
    en: A 30-year-old man has a temperature of 39 °C and diarrhoea 10 days after returning from Mali. He says that he took his prophylaxis. Which test is the most urgent?
    fr: Un homme de 30 ans a 39 °C et une diarrhée 10 jours après son retour du Mali. Il dit avoir pris sa prophylaxie. Quel examen est le plus urgent ?
  options:
    - en: Malaria serology
      fr: Sérologie du paludisme
    - en: Stool culture
      fr: Coproculture
    - en: Thick and thin blood films
      fr: Frottis sanguin et goutte épaisse
      correct: true
    - en: Liver ultrasound
      fr: Échographie hépatique
  explanation:
    en: Malaria can present with diarrhoea and despite prophylaxis, and can kill within days. Stool culture is reasonable but can wait, and serology does not diagnose an acute attack.
    fr: Le paludisme peut se révéler par une diarrhée, même sous prophylaxie, et tuer en quelques jours. La coproculture se justifie mais peut attendre, et la sérologie ne diagnostique pas un accès.
  related_sheet: malaria

- slug: infectious-diseases-severe-malaria-criteria
  stem:
    en: A 44-year-old woman has falciparum malaria. Which findings would classify it as severe?
    fr: Une femme de 44 ans a un paludisme à P. falciparum. Quels éléments en feraient un accès grave ?
  options:
    - en: A temperature of 40.2 °C
      fr: Une température à 40,2 °C
    - en: Lactate of 6 mmol/L
      fr: Un lactate à 6 mmol/L
      correct: true
    - en: Platelets of 60 × 10⁹/L without bleeding
      fr: Des plaquettes à 60 G/L sans saignement
    - en: Glucose of 1.9 mmol/L
      fr: Une glycémie à 1,9 mmol/L
      correct: true
    - en: Drowsiness and confusion
      fr: Une somnolence avec confusion
      correct: true
  explanation:
    en: Impaired consciousness, hyperlactataemia and hypoglycaemia each define severe malaria. Thrombocytopenia and a high fever are common in uncomplicated attacks and are not criteria.
    fr: Trouble de conscience, hyperlactatémie et hypoglycémie définissent chacun un accès grave. La thrombopénie et la fièvre élevée sont banales dans l’accès simple et ne sont pas des critères.
  related_sheet: malaria

- slug: infectious-diseases-severe-malaria-treatment
  premium: true
  stem:
    en: A 52-year-old man back from Guinea is confused and jaundiced, with a falciparum parasitaemia of 11%. Which treatment do you start?
    fr: Un homme de 52 ans, de retour de Guinée, est confus et ictérique, avec une parasitémie à P. falciparum de 11 %. Quel traitement débutez-vous ?
  options:
    - en: Intravenous artesunate
      fr: Artésunate intraveineux
      correct: true
    - en: Oral atovaquone-proguanil
      fr: Atovaquone-proguanil per os
    - en: Oral artemether-lumefantrine
      fr: Artéméther-luméfantrine per os
    - en: Intravenous quinine
      fr: Quinine intraveineuse
  explanation:
    en: Artesunate clears parasites faster than quinine and lowers mortality, with less hypoglycaemia. Quinine is used only if artesunate is not immediately available, and oral drugs have no place at this stage.
    fr: L’artésunate élimine les parasites plus vite que la quinine et réduit la mortalité, avec moins d’hypoglycémies. La quinine ne sert que s’il n’est pas immédiatement disponible, et la voie orale n’a pas sa place à ce stade.
  related_sheet: malaria

- slug: infectious-diseases-before-primaquine
  premium: true
  stem:
    en: A 28-year-old man has been treated for a second attack of Plasmodium vivax malaria. Which test is essential before giving primaquine to prevent relapse?
    fr: Un homme de 28 ans vient d’être traité pour un deuxième accès à Plasmodium vivax. Quel examen est indispensable avant de prescrire la primaquine contre les reviviscences ?
  options:
    - en: Direct antiglobulin test
      fr: Test de Coombs direct
    - en: G6PD activity
      fr: Dosage de la G6PD
      correct: true
    - en: Fundoscopy
      fr: Fond d’œil
    - en: Haemoglobin electrophoresis
      fr: Électrophorèse de l’hémoglobine
  explanation:
    en: Primaquine kills the dormant liver forms but causes severe oxidative haemolysis in G6PD deficiency. Haemoglobin electrophoresis detects sickle cell disease, not this enzyme defect.
    fr: La primaquine détruit les formes hépatiques dormantes, mais provoque une hémolyse grave en cas de déficit en G6PD. L’électrophorèse de l’hémoglobine dépiste la drépanocytose et non ce déficit enzymatique.
  related_sheet: malaria

- slug: infectious-diseases-dengue-warning-signs
  premium: true
  stem:
    en: On day 5 of confirmed dengue, a 34-year-old woman’s fever is settling. Which findings warn of severe dengue?
    fr: Au cinquième jour d’une dengue confirmée, la fièvre d’une femme de 34 ans commence à tomber. Quels signes font craindre une forme sévère ?
  options:
    - en: An itchy, blanching rash
      fr: Un exanthème prurigineux
    - en: Intense abdominal pain
      fr: Des douleurs abdominales intenses
      correct: true
    - en: Pain behind the eyes
      fr: Des douleurs rétro-orbitaires
    - en: A rising haematocrit with falling platelets
      fr: Une hausse de l’hématocrite avec chute des plaquettes
      correct: true
    - en: Bleeding gums
      fr: Des gingivorragies
      correct: true
  explanation:
    en: Plasma leaks as the fever falls, causing abdominal pain and haemoconcentration, and mucosal bleeding is another warning. Pain behind the eyes and a rash belong to ordinary dengue.
    fr: La fuite plasmatique survient à la défervescence, d’où douleurs abdominales et hémoconcentration ; un saignement muqueux est un autre signe d’alerte. Douleurs rétro-orbitaires et exanthème appartiennent à la dengue banale.

- slug: infectious-diseases-qsofa-items
  stem:
    en: You assess a 74-year-old man with a chest infection. Which findings score a point in the qSOFA?
    fr: Vous évaluez un homme de 74 ans atteint d’une infection respiratoire. Quels éléments comptent un point dans le qSOFA ?
  options:
    - en: A heart rate of 118/min
      fr: Une fréquence cardiaque à 118/min
    - en: A respiratory rate of 26/min
      fr: Une fréquence respiratoire à 26/min
      correct: true
    - en: New disorientation
      fr: Une désorientation récente
      correct: true
    - en: A systolic pressure of 96 mmHg
      fr: Une pression systolique à 96 mmHg
      correct: true
    - en: A temperature of 39.5 °C
      fr: Une température à 39,5 °C
  explanation:
    en: The score counts a respiratory rate of 22 or more, a systolic pressure of 100 or less and altered mentation. Fever and tachycardia belong to the SIRS criteria and occur in many mild infections.
    fr: Le score retient une fréquence respiratoire d’au moins 22, une systolique d’au plus 100 et un trouble des fonctions supérieures. Fièvre et tachycardie relèvent du SRIS et se voient dans bien des infections bénignes.
  related_sheet: sepsis

- slug: infectious-diseases-septic-shock-vasopressor
  premium: true
  stem:
    en: After 30 mL/kg of crystalloid, a man with pneumonia still has a mean arterial pressure of 55 mmHg. What do you give next?
    fr: Après 30 mL/kg de cristalloïdes, un homme atteint de pneumonie garde une pression artérielle moyenne à 55 mmHg. Qu’administrez-vous ?
  options:
    - en: Hydroxyethyl starch
      fr: Hydroxyéthylamidon
    - en: Dobutamine
      fr: Dobutamine
    - en: Dopamine
      fr: Dopamine
    - en: Noradrenaline
      fr: Noradrénaline
      correct: true
  explanation:
    en: Noradrenaline corrects the vasodilation, with a target of 65 mmHg. Dopamine causes more arrhythmias, dobutamine can lower the pressure further, and starches damage the kidneys.
    fr: La noradrénaline corrige la vasoplégie, avec un objectif de 65 mmHg. La dopamine donne plus de troubles du rythme, la dobutamine peut aggraver l’hypotension, et les amidons sont néphrotoxiques.
  related_sheet: sepsis

- slug: infectious-diseases-purpura-at-home
  stem:
    en: On a home visit you find a 20-year-old with a temperature of 40 °C and spreading purpura, including a 6 mm necrotic spot. The ambulance is on its way. What do you do?
    fr: En visite à domicile, vous trouvez un patient de 20 ans à 40 °C, avec un purpura extensif dont un élément nécrotique de 6 mm. Le SMUR est en route. Que faites-vous ?
  options:
    - en: Give a first dose of oral amoxicillin
      fr: Donner une première dose d’amoxicilline orale
    - en: Inject dexamethasone alone
      fr: Injecter de la dexaméthasone seule
    - en: Withhold antibiotics until blood cultures are taken
      fr: Différer l’antibiotique jusqu’aux hémocultures
    - en: Inject ceftriaxone immediately
      fr: Injecter immédiatement de la ceftriaxone
      correct: true
  explanation:
    en: Purpura fulminans kills within hours, so the antibiotic is injected on the spot, into a vein or a muscle. Waiting for blood cultures is not justified, since PCR can still identify the organism.
    fr: 'Le purpura fulminans tue en quelques heures : l’antibiotique s’injecte sur place, par voie veineuse ou intramusculaire. Attendre les hémocultures ne se justifie pas, la PCR pouvant encore identifier le germe.'
  related_sheet: bacterial-meningitis

- slug: infectious-diseases-meningitis-with-hemiparesis
  premium: true
  stem:
    en: A 55-year-old man has fever, neck stiffness and a new left hemiparesis. Blood cultures have been taken. What is the correct order?
    fr: Un homme de 55 ans a de la fièvre, une raideur de nuque et une hémiparésie gauche récente. Les hémocultures sont prélevées. Quel est le bon ordre ?
  options:
    - en: CT, puncture if safe, then dexamethasone and antibiotics
      fr: Scanner, ponction si possible, puis dexaméthasone et antibiotiques
    - en: Dexamethasone and antibiotics, CT, then puncture if safe
      fr: Dexaméthasone et antibiotiques, scanner, puis ponction si possible
      correct: true
    - en: CT, dexamethasone and antibiotics, then puncture
      fr: Scanner, dexaméthasone et antibiotiques, puis ponction
    - en: Immediate puncture, dexamethasone and antibiotics, then CT
      fr: Ponction immédiate, dexaméthasone et antibiotiques, puis scanner cérébral
  explanation:
    en: A focal deficit requires imaging before lumbar puncture, but treatment never waits for imaging. Going to CT first is the commonest cause of delayed antibiotics, and delay worsens outcome.
    fr: Un signe de localisation impose une imagerie avant la ponction lombaire, mais le traitement n’attend jamais l’imagerie. Commencer par le scanner est la première cause de retard à l’antibiothérapie, et ce retard aggrave le pronostic.
  related_sheet: bacterial-meningitis

- slug: infectious-diseases-bacterial-fluid-profile
  stem:
    en: A 25-year-old woman has a lumbar puncture for fever and meningism. Which results favour a bacterial over a viral cause?
    fr: Une femme de 25 ans a une ponction lombaire pour un syndrome méningé fébrile. Quels résultats orientent vers une cause bactérienne plutôt que virale ?
  options:
    - en: A serum procalcitonin of 0.1 µg/L
      fr: Procalcitonine sérique à 0,1 µg/L
    - en: A fluid-to-blood glucose ratio of 0.2
      fr: Rapport glycorachie sur glycémie à 0,2
      correct: true
    - en: A fluid lactate of 7 mmol/L
      fr: Lactate du liquide cérébrospinal à 7 mmol/L
      correct: true
    - en: A protein level of 0.6 g/L
      fr: Protéinorachie à 0,6 g/L
    - en: 120 white cells/mm³, of which 90% lymphocytes
      fr: 120 leucocytes/mm³, dont 90 % de lymphocytes
  explanation:
    en: Low glucose and high lactate in the fluid are strong markers of bacterial infection. A protein of 0.6 g/L is only mildly raised and, like a modest lymphocytosis, fits a virus.
    fr: L’hypoglycorachie et un lactate élevé sont de solides marqueurs d’infection bactérienne. Une protéinorachie à 0,6 g/L n’est que peu augmentée et, comme une lymphocytose modérée, cadre avec un virus.
  related_sheet: bacterial-meningitis

- slug: infectious-diseases-gram-positive-rods-in-fluid
  premium: true
  stem:
    en: A 78-year-old woman on long-term prednisolone has had fever and headache for four days, and now has diplopia. Her cerebrospinal fluid shows Gram-positive rods. Which antibiotic is essential?
    fr: Une femme de 78 ans sous prednisolone au long cours a de la fièvre et des céphalées depuis quatre jours, puis une diplopie. Le liquide cérébrospinal montre des bacilles à Gram positif. Quel antibiotique est indispensable ?
  options:
    - en: Vancomycin
      fr: Vancomycine
    - en: Metronidazole
      fr: Métronidazole
    - en: Amoxicillin
      fr: Amoxicilline
      correct: true
    - en: Ceftriaxone
      fr: Ceftriaxone
  explanation:
    en: Age, immunosuppression, brainstem signs and Gram-positive rods point to Listeria, treated with high-dose amoxicillin. Ceftriaxone, the usual choice in meningitis, has no activity against it.
    fr: L’âge, l’immunodépression, l’atteinte du tronc cérébral et les bacilles à Gram positif désignent Listeria, qui se traite par amoxicilline à forte dose. La ceftriaxone, choix habituel des méningites, est inactive sur ce germe.
  related_sheet: bacterial-meningitis

- slug: infectious-diseases-meningococcal-contacts
  premium: true
  stem:
    en: A student is admitted with meningococcal meningitis. Who needs antibiotic prophylaxis?
    fr: Un étudiant est hospitalisé pour une méningite à méningocoque. Qui doit recevoir une antibioprophylaxie ?
  options:
    - en: His girlfriend, who kissed him two days ago
      fr: Sa petite amie, qui l’a embrassé il y a deux jours
      correct: true
    - en: Every student in his lecture theatre
      fr: Tous les étudiants de son amphithéâtre
    - en: His flatmate’s parents, who have not met him
      fr: Les parents du colocataire, qui ne l’ont pas vu
    - en: The flatmate who lives with him
      fr: Le colocataire qui vit avec lui
      correct: true
    - en: The masked nurse who took his blood cultures
      fr: L’infirmière masquée qui a prélevé ses hémocultures
  explanation:
    en: The organism spreads by droplets during close, prolonged or intimate contact, so household members and partners are treated urgently. Sharing a lecture theatre, giving care with a mask on or being a contact of a contact is not enough.
    fr: 'Le germe se transmet par gouttelettes lors de contacts proches et prolongés, ou intimes : on traite en urgence le foyer et les partenaires. Partager un amphithéâtre, donner des soins avec un masque ou être contact d’un contact ne suffit pas.'
  related_sheet: bacterial-meningitis

- slug: infectious-diseases-simple-cystitis-treatment
  stem:
    en: A healthy 24-year-old woman, who is not pregnant, has a first episode of dysuria and frequency without fever or loin pain. The dipstick is positive. Which antibiotic do you choose?
    fr: Une femme de 24 ans, sans antécédent et non enceinte, a pour la première fois des brûlures mictionnelles et une pollakiurie, sans fièvre ni lombalgie. La bandelette est positive. Quel antibiotique choisissez-vous ?
  options:
    - en: One dose of fosfomycin trometamol
      fr: Fosfomycine-trométamol en dose unique
      correct: true
    - en: Ciprofloxacin for 5 days
      fr: Ciprofloxacine pendant 5 jours
    - en: One injection of ceftriaxone
      fr: Ceftriaxone en injection unique
    - en: Amoxicillin for 7 days
      fr: Amoxicilline pendant 7 jours
  explanation:
    en: Fosfomycin is effective, meets little resistance and spares the gut flora. Ciprofloxacin would work, but its adverse effects and selection of resistance rule it out for simple cystitis.
    fr: La fosfomycine est efficace, rencontre peu de résistances et épargne le microbiote. La ciprofloxacine serait active, mais ses effets indésirables et sa pression de sélection l’excluent dans la cystite simple.
  related_sheet: urinary-tract-infection

- slug: infectious-diseases-bacteriuria-who-to-treat
  stem:
    en: Each of these patients has significant bacteriuria without any symptom. Who should receive an antibiotic?
    fr: Chacun de ces patients a une bactériurie significative, sans aucun symptôme. Lesquels doivent recevoir un antibiotique ?
  options:
    - en: A nursing home resident with smelly urine
      fr: Une résidente d’EHPAD aux urines malodorantes
    - en: A man with a long-term urinary catheter
      fr: Un homme porteur d’une sonde à demeure
    - en: A man about to have a transurethral prostate resection
      fr: Un homme avant une résection transurétrale de prostate
      correct: true
    - en: A woman with well-controlled diabetes
      fr: Une femme diabétique bien équilibrée
    - en: A woman who is 20 weeks pregnant
      fr: Une femme enceinte à 20 SA
      correct: true
  explanation:
    en: Treatment prevents pyelonephritis in pregnancy and sepsis after surgery that breaches the urinary lining. In old age, diabetes or with a catheter it only selects resistance, and smell is not a symptom of infection.
    fr: Le traitement prévient la pyélonéphrite gravidique et le sepsis après un geste urologique. Chez le sujet âgé, diabétique ou sondé, il ne fait que sélectionner des résistances, et l’odeur n’est pas un signe d’infection.
  related_sheet: urinary-tract-infection

- slug: infectious-diseases-pyelonephritis-still-febrile
  premium: true
  stem:
    en: A 46-year-old woman with pyelonephritis still has a temperature of 39 °C after 72 hours of an antibiotic to which her E. coli is sensitive. What is the priority?
    fr: Une femme de 46 ans traitée pour une pyélonéphrite a toujours 39 °C après 72 heures d’un antibiotique actif sur son E. coli. Quelle est la priorité ?
  options:
    - en: Request a contrast CT of the urinary tract
      fr: Demander un uroscanner
      correct: true
    - en: Add oral nitrofurantoin
      fr: Ajouter de la nitrofurantoïne
    - en: Continue unchanged for another four days
      fr: Poursuivre à l’identique quatre jours de plus
    - en: Switch to a carbapenem
      fr: Passer à un carbapénème
  explanation:
    en: Fever beyond 72 hours of active treatment suggests an abscess or an obstruction, which may need drainage. A carbapenem adds nothing against an organism that is already sensitive.
    fr: Une fièvre persistant après 72 heures d’un traitement actif fait chercher un abcès ou un obstacle, à drainer le cas échéant. Un carbapénème n’apporte rien sur un germe déjà sensible.
  related_sheet: urinary-tract-infection

- slug: infectious-diseases-febrile-man-with-dysuria
  premium: true
  stem:
    en: A 67-year-old man has a temperature of 39 °C, dysuria, a weak stream and a tender prostate. Which steps are appropriate?
    fr: Un homme de 67 ans a 39 °C, des brûlures mictionnelles, un jet faible et une prostate douloureuse. Quelles mesures sont adaptées ?
  options:
    - en: A check for urinary retention
      fr: La recherche d’une rétention d’urine
      correct: true
    - en: Urine culture before antibiotics
      fr: Un ECBU avant l’antibiothérapie
      correct: true
    - en: Nitrofurantoin for 5 days
      fr: De la nitrofurantoïne pendant 5 jours
    - en: A PSA measurement
      fr: Un dosage du PSA
    - en: Prostatic massage to obtain a sample
      fr: Un massage prostatique pour prélèvement
  explanation:
    en: Acute prostatitis needs a culture to guide treatment, and retention needs drainage. PSA rises with any inflammation, nitrofurantoin does not reach the prostate, and massage can cause bacteraemia.
    fr: Une prostatite aiguë demande un ECBU pour guider le traitement, et une rétention doit être drainée. Le PSA s’élève avec toute inflammation, la nitrofurantoïne ne diffuse pas dans la prostate, et le massage expose à une bactériémie.
  related_sheet: urinary-tract-infection

- slug: infectious-diseases-fever-after-chemotherapy
  stem:
    en: Ten days after chemotherapy for acute leukaemia, a 50-year-old man has a temperature of 38.6 °C and 0.1 × 10⁹/L neutrophils. His examination is normal. Blood cultures have been taken. What do you do?
    fr: Dix jours après une chimiothérapie pour leucémie aiguë, un homme de 50 ans a 38,6 °C et 0,1 G/L de neutrophiles. L’examen est normal. Les hémocultures sont prélevées. Que faites-vous ?
  options:
    - en: Wait for the cultures, since there is no focus
      fr: Attendre les cultures, en l’absence de foyer
    - en: Give a granulocyte growth factor alone
      fr: Injecter seulement un facteur de croissance
    - en: Start vancomycin alone
      fr: Débuter de la vancomycine seule
    - en: Start piperacillin-tazobactam now
      fr: Débuter aussitôt pipéracilline-tazobactam
      correct: true
  explanation:
    en: Febrile neutropenia needs an antipseudomonal beta-lactam within the hour. Without neutrophils there is no pus and often no focus, so waiting for cultures can be fatal.
    fr: 'Une neutropénie fébrile impose dans l’heure une bêtalactamine active sur Pseudomonas. Sans neutrophiles, il n’y a pas de pus et souvent pas de foyer : attendre les cultures peut être fatal.'
  related_sheet: sepsis

- slug: infectious-diseases-after-splenectomy
  stem:
    en: A 26-year-old man has had a splenectomy after a road accident. Against which organisms does this particularly call for vaccination?
    fr: Un homme de 26 ans a été splénectomisé après un accident de la route. Contre quels germes cela justifie-t-il tout particulièrement de le vacciner ?
  options:
    - en: Hepatitis A virus
      fr: Virus de l’hépatite A
    - en: Streptococcus pneumoniae
      fr: Streptococcus pneumoniae
      correct: true
    - en: Neisseria meningitidis
      fr: Neisseria meningitidis
      correct: true
    - en: Haemophilus influenzae type b
      fr: Haemophilus influenzae de type b
      correct: true
    - en: Mycobacterium tuberculosis
      fr: Mycobacterium tuberculosis
  explanation:
    en: The spleen clears encapsulated bacteria, which can now cause overwhelming sepsis; any fever needs immediate antibiotics. Defence against tuberculosis relies on T cells and is preserved.
    fr: La rate épure les bactéries encapsulées, qui peuvent désormais causer un sepsis foudroyant ; toute fièvre impose un antibiotique immédiat. La défense contre la tuberculose repose sur les lymphocytes T et reste intacte.

- slug: infectious-diseases-prosthetic-valve-fever
  stem:
    en: A 71-year-old man with a prosthetic aortic valve has had unexplained fever for ten days. He is stable. What comes first?
    fr: Un homme de 71 ans, porteur d’une prothèse valvulaire aortique, a une fièvre inexpliquée depuis dix jours. Il est stable. Que faites-vous en premier ?
  options:
    - en: Give a week of co-amoxiclav as a trial
      fr: Prescrire une semaine d’amoxicilline-acide clavulanique
    - en: Take three sets of blood cultures
      fr: Prélever trois paires d’hémocultures
      correct: true
    - en: Recheck his CRP in a week
      fr: Recontrôler la CRP dans une semaine
    - en: Request a whole-body PET-CT
      fr: Demander un TEP-scanner
  explanation:
    en: This is endocarditis until proved otherwise, and blood cultures come before any antibiotic, followed by echocardiography. A trial of antibiotics can sterilise the cultures without curing the valve.
    fr: 'C’est une endocardite jusqu’à preuve du contraire : les hémocultures précèdent tout antibiotique, puis vient l’échocardiographie. Une antibiothérapie à l’aveugle peut les négativer sans guérir la valve.'

- slug: infectious-diseases-staphylococcus-in-blood
  premium: true
  stem:
    en: One blood culture bottle from a febrile 60-year-old inpatient with an inflamed cannula site grows meticillin-sensitive Staphylococcus aureus. What does management include?
    fr: Chez un patient fébrile de 60 ans, dont le point de perfusion est inflammatoire, un flacon d’hémoculture est positif à Staphylococcus aureus sensible à la méticilline. Que comprend la prise en charge ?
  options:
    - en: Intravenous cefazolin or cloxacillin
      fr: De la céfazoline ou de la cloxacilline intraveineuse
      correct: true
    - en: Stopping antibiotics after 5 days if afebrile
      fr: L’arrêt des antibiotiques à 5 jours en cas d’apyrexie
    - en: Follow-up blood cultures
      fr: Des hémocultures de contrôle
      correct: true
    - en: Echocardiography
      fr: Une échocardiographie
      correct: true
    - en: Removing the cannula
      fr: Le retrait du cathéter
      correct: true
  explanation:
    en: 'Even in one bottle, S. aureus is treated as real, because it seeds valves and bone. Stopping after 5 days invites relapse: the minimum is 14 days from the first negative culture.'
    fr: 'Même sur un seul flacon, S. aureus n’est pas tenu pour un contaminant, car il se greffe sur les valves et l’os. Un arrêt à 5 jours expose à la rechute : le minimum est de 14 jours après la première hémoculture négative.'

- slug: infectious-diseases-endocarditis-portal-of-entry
  premium: true
  stem:
    en: A 69-year-old man has endocarditis due to Streptococcus gallolyticus. Which test looks for the portal of entry?
    fr: Un homme de 69 ans a une endocardite à Streptococcus gallolyticus. Quel examen recherche la porte d’entrée ?
  options:
    - en: Cystoscopy
      fr: Cystoscopie
    - en: Dental panoramic X-ray
      fr: Panoramique dentaire
    - en: Colonoscopy
      fr: Coloscopie totale
      correct: true
    - en: Sinus CT
      fr: Scanner des sinus
  explanation:
    en: This gut organism is strongly associated with colonic adenomas and cancer. A dental X-ray is the right search for oral streptococci, not for this species.
    fr: Cette bactérie digestive est fortement associée aux adénomes et aux cancers du côlon. Le panoramique dentaire convient aux streptocoques oraux, pas à cette espèce.

- slug: infectious-diseases-cat-bite
  stem:
    en: Six hours after a cat bite, a 40-year-old woman’s hand is very painful, red and swollen. Which organism is most likely?
    fr: Six heures après une morsure de chat, la main d’une femme de 40 ans est très douloureuse, rouge et gonflée. Quel germe est le plus probable ?
  options:
    - en: Bartonella henselae
      fr: Bartonella henselae
    - en: Pasteurella multocida
      fr: Pasteurella multocida
      correct: true
    - en: Erysipelothrix rhusiopathiae
      fr: Erysipelothrix rhusiopathiae
    - en: Clostridium tetani
      fr: Clostridium tetani
  explanation:
    en: Intense inflammation within hours of a bite is typical of Pasteurella, covered by co-amoxiclav. Bartonella also comes from cats, but causes a swollen lymph node two or three weeks later.
    fr: Une inflammation intense quelques heures après une morsure est typique de la pasteurellose, couverte par l’amoxicilline-acide clavulanique. Bartonella vient aussi du chat, mais donne une adénopathie deux à trois semaines plus tard.

- slug: infectious-diseases-tetanus-prone-wound
  stem:
    en: A 72-year-old gardener has a deep, soil-contaminated wound. She has never been vaccinated against tetanus. What does she need today?
    fr: Une femme de 72 ans s’est fait en jardinant une plaie profonde, souillée de terre. Elle n’a jamais été vaccinée contre le tétanos. Que lui faut-il aujourd’hui ?
  options:
    - en: An antibody level before any injection
      fr: Un dosage des anticorps avant toute injection
    - en: A first dose of tetanus vaccine
      fr: Une première dose de vaccin antitétanique
      correct: true
    - en: Cleaning and debridement of the wound
      fr: Un lavage et un parage de la plaie
      correct: true
    - en: A wound swab for Clostridium tetani
      fr: Un prélèvement de plaie à la recherche de Clostridium tetani
    - en: Tetanus immunoglobulin
      fr: Des immunoglobulines antitétaniques
      correct: true
  explanation:
    en: Immunoglobulin protects her at once, while the vaccine, given at another site, starts lasting immunity. A wound swab can neither predict nor exclude tetanus, and in someone never vaccinated an antibody level only causes delay.
    fr: Les immunoglobulines la protègent tout de suite, tandis que le vaccin, injecté en un autre site, amorce une immunité durable. Un prélèvement ne peut ni prédire ni exclure le tétanos, et chez une personne jamais vaccinée le dosage des anticorps ne fait que retarder la prévention.

- slug: infectious-diseases-needlestick-injury
  stem:
    en: A nurse has just had a deep injury from a needle used in the vein of a patient with untreated HIV. What should be done?
    fr: Une infirmière vient de se piquer profondément avec une aiguille de prélèvement veineux d’un patient vivant avec le VIH, non traité. Que faut-il faire ?
  options:
    - en: Treat only if her HIV test turns positive
      fr: Ne traiter que si sa sérologie VIH se positive
    - en: Check her hepatitis B immunity
      fr: Vérifier son immunité contre l’hépatite B
      correct: true
    - en: Wash the wound, then apply an antiseptic
      fr: Laver la plaie, puis appliquer un antiseptique
      correct: true
    - en: Squeeze the wound to make it bleed
      fr: Presser la plaie pour la faire saigner
    - en: Start antiretroviral prophylaxis within hours
      fr: Débuter un traitement post-exposition dans les premières heures
      correct: true
  explanation:
    en: Prophylaxis works best in the first 4 hours and lasts about a month, and hepatitis B is even more transmissible than HIV. Squeezing the wound damages tissue without removing the virus.
    fr: Le traitement post-exposition est d’autant plus efficace qu’il débute dans les 4 heures, et dure environ un mois ; l’hépatite B est encore plus transmissible que le VIH. Faire saigner lèse les tissus sans éliminer le virus.

- slug: infectious-diseases-early-hiv-test
  premium: true
  stem:
    en: Twelve days after condomless sex, a 29-year-old man has fever, pharyngitis and a rash. Which test is the most sensitive for HIV at this stage?
    fr: Douze jours après un rapport sans préservatif, un homme de 29 ans a de la fièvre, une pharyngite et un exanthème. Quel test est le plus sensible pour le VIH à ce stade ?
  options:
    - en: Plasma HIV RNA
      fr: ARN VIH plasmatique
      correct: true
    - en: Western blot
      fr: Western blot
    - en: A rapid antibody self-test
      fr: Autotest rapide détectant les anticorps
    - en: CD4 lymphocyte count
      fr: Numération des lymphocytes CD4
  explanation:
    en: Viral RNA is detectable from about day 10, p24 antigen from day 15 and antibodies from about day 20. A rapid antibody test would be falsely reassuring just when he is most infectious.
    fr: L’ARN viral est détectable vers J10, l’antigène p24 vers J15 et les anticorps à partir de J20 environ. Un autotest rassurerait à tort, au moment où il est le plus contagieux.

- slug: infectious-diseases-breathless-with-low-cd4
  premium: true
  stem:
    en: A 42-year-old man with untreated HIV and 80 CD4 cells/mm³ has had a dry cough and worsening breathlessness for three weeks. CT shows diffuse ground-glass opacities. What is the first-line treatment?
    fr: Un homme de 42 ans vivant avec le VIH, non traité, à 80 CD4/mm³, a une toux sèche et une dyspnée croissante depuis trois semaines. Le scanner montre un verre dépoli diffus. Quel est le traitement de première intention ?
  options:
    - en: High-dose amoxicillin
      fr: Amoxicilline à forte dose
    - en: Intravenous voriconazole
      fr: Voriconazole intraveineux
    - en: Intravenous amphotericin B
      fr: Amphotéricine B intraveineuse
    - en: High-dose co-trimoxazole
      fr: Cotrimoxazole à forte dose
      correct: true
  explanation:
    en: This is Pneumocystis pneumonia, treated for 21 days, with corticosteroids if he is hypoxaemic. Although Pneumocystis is a fungus, voriconazole and amphotericin do not work against it.
    fr: C’est une pneumocystose, à traiter 21 jours, avec des corticoïdes en cas d’hypoxémie. Bien que Pneumocystis soit un champignon, le voriconazole et l’amphotéricine B sont inactifs.

- slug: infectious-diseases-ring-enhancing-lesions
  premium: true
  stem:
    en: A 37-year-old woman with untreated HIV and 40 CD4 cells/mm³ has fever and hemiparesis. MRI shows several ring-enhancing lesions with oedema in the basal ganglia. What is the most likely diagnosis?
    fr: Une femme de 37 ans vivant avec le VIH, non traitée, à 40 CD4/mm³, a de la fièvre et une hémiparésie. L’IRM montre plusieurs lésions des noyaux gris, rehaussées en anneau et entourées d’œdème. Quel est le diagnostic le plus probable ?
  options:
    - en: Cryptococcal meningitis
      fr: Cryptococcose neuroméningée
    - en: HIV encephalitis
      fr: Encéphalite à VIH
    - en: Cerebral toxoplasmosis
      fr: Toxoplasmose cérébrale
      correct: true
    - en: Progressive multifocal leukoencephalopathy
      fr: Leucoencéphalopathie multifocale progressive
  explanation:
    en: Multiple ring-enhancing abscesses at this CD4 count are treated as toxoplasmosis, and improvement within two weeks confirms it. Progressive multifocal leukoencephalopathy gives white matter lesions without enhancement or oedema.
    fr: Des abcès multiples en cocarde à ce taux de CD4 se traitent comme une toxoplasmose, que confirme l’amélioration en deux semaines. La leucoencéphalopathie multifocale donne des lésions de la substance blanche sans rehaussement ni œdème.

- slug: infectious-diseases-suspected-tuberculosis
  stem:
    en: A 45-year-old man is admitted with two months of cough, weight loss and an upper lobe cavity. What do you arrange?
    fr: Un homme de 45 ans est hospitalisé pour deux mois de toux, un amaigrissement et une caverne du lobe supérieur. Que mettez-vous en place ?
  options:
    - en: A single room with airborne precautions
      fr: Une chambre seule avec précautions air
      correct: true
    - en: An interferon-gamma test to rule out the disease
      fr: Un test de libération d’interféron gamma pour éliminer la maladie
    - en: A trial of levofloxacin
      fr: Un traitement d’épreuve par lévofloxacine
    - en: Sputum microscopy, PCR and culture
      fr: Un examen direct, une PCR et une culture des crachats
      correct: true
    - en: An HIV test
      fr: Une sérologie VIH
      correct: true
  explanation:
    en: Isolate on suspicion, prove the diagnosis on sputum and always offer an HIV test. An interferon-gamma test cannot exclude active disease, and levofloxacin partly treats tuberculosis and delays its diagnosis.
    fr: On isole dès la suspicion, on prouve le diagnostic sur les crachats et on propose toujours une sérologie VIH. Le test à l’interféron gamma n’élimine pas une tuberculose maladie, et la lévofloxacine la décapite et en retarde le diagnostic.

- slug: infectious-diseases-colour-vision-on-treatment
  premium: true
  stem:
    en: Six weeks into treatment for tuberculosis, a 58-year-old man has blurred vision and confuses red with green. Which drug must be stopped?
    fr: Après six semaines de traitement antituberculeux, un homme de 58 ans voit flou et confond le rouge et le vert. Quel médicament faut-il arrêter ?
  options:
    - en: Rifampicin
      fr: Rifampicine
    - en: Ethambutol
      fr: Éthambutol
      correct: true
    - en: Isoniazid
      fr: Isoniazide
    - en: Pyrazinamide
      fr: Pyrazinamide
  explanation:
    en: Ethambutol causes an optic neuropathy that begins with red-green vision and may become permanent. Isoniazid mainly harms the peripheral nerves and the liver.
    fr: L’éthambutol provoque une neuropathie optique qui débute par une dyschromatopsie rouge-vert et peut devenir définitive. L’isoniazide est surtout toxique pour les nerfs périphériques et le foie.

- slug: infectious-diseases-rifampicin-interactions
  premium: true
  stem:
    en: A 33-year-old woman is about to start rifampicin. Which treatments will it make less effective?
    fr: Une femme de 33 ans va débuter de la rifampicine. Quels traitements deviendront moins efficaces ?
  options:
    - en: An etonogestrel implant
      fr: Un implant à l’étonogestrel
      correct: true
    - en: Enoxaparin
      fr: L’énoxaparine
    - en: Warfarin
      fr: La warfarine
      correct: true
    - en: A combined contraceptive pill
      fr: Une pilule œstroprogestative
      correct: true
    - en: A copper intrauterine device
      fr: Un dispositif intra-utérin au cuivre
  explanation:
    en: Rifampicin induces liver enzymes and speeds the breakdown of warfarin and contraceptive hormones, including those of the implant. A copper device and enoxaparin do not depend on these enzymes.
    fr: Puissant inducteur enzymatique, la rifampicine accélère la dégradation de la warfarine et des hormones contraceptives, y compris celle de l’implant. Le DIU au cuivre et l’énoxaparine ne dépendent pas de ces enzymes.

- slug: infectious-diseases-painless-genital-ulcer
  stem:
    en: A 31-year-old man has a single, painless, firm genital ulcer with groin nodes. Treponemal and non-treponemal tests are positive. He has no allergy and no eye or neurological signs. What is the treatment of choice?
    fr: Un homme de 31 ans a une ulcération génitale unique, indolore et indurée, avec des adénopathies inguinales. Les tests tréponémique et non tréponémique sont positifs. Il n’a ni allergie ni signe oculaire ou neurologique. Quel est le traitement de référence ?
  options:
    - en: One injection of benzathine penicillin
      fr: Une injection de benzathine pénicilline
      correct: true
    - en: One oral dose of azithromycin
      fr: Une prise orale d’azithromycine
    - en: Intravenous benzylpenicillin for 14 days
      fr: Pénicilline G intraveineuse pendant 14 jours
    - en: Valaciclovir for 10 days
      fr: Valaciclovir pendant 10 jours
  explanation:
    en: Early syphilis is cured by 2.4 million units intramuscularly; test for other infections and treat partners. Intravenous penicillin for 14 days is for neurological or eye involvement.
    fr: Une syphilis précoce guérit avec 2,4 millions d’unités en intramusculaire ; on dépiste les autres IST et on traite les partenaires. La pénicilline G intraveineuse pendant 14 jours se réserve aux atteintes neurologiques ou oculaires.

- slug: infectious-diseases-gonococcal-urethritis
  stem:
    en: A 23-year-old man has a purulent urethral discharge, with Gram-negative diplococci on microscopy. What does his management include?
    fr: Un homme de 23 ans a un écoulement urétral purulent, avec des diplocoques à Gram négatif à l’examen direct. Que comprend la prise en charge ?
  options:
    - en: Testing and treatment of recent partners
      fr: Le dépistage et le traitement des partenaires récents
      correct: true
    - en: Empirical oral ciprofloxacin
      fr: De la ciprofloxacine orale en probabiliste
    - en: A single injection of ceftriaxone
      fr: Une injection unique de ceftriaxone
      correct: true
    - en: Gonococcal serology
      fr: Une sérologie du gonocoque
    - en: Tests for chlamydia, HIV and syphilis
      fr: Un dépistage de Chlamydia, du VIH et de la syphilis
      correct: true
  explanation:
    en: Ceftriaxone is the reference treatment, co-infection is common, and untreated partners reinfect him. More than half of European strains resist ciprofloxacin, so it is never given blind.
    fr: La ceftriaxone est le traitement de référence, les co-infections sont fréquentes, et un partenaire non traité le réinfecterait. Plus de la moitié des souches européennes résistent à la ciprofloxacine, qui ne se donne jamais à l’aveugle.

- slug: infectious-diseases-difficile-management
  premium: true
  stem:
    en: A 76-year-old inpatient has a first episode of Clostridioides difficile colitis, without ileus or shock. Which measures are appropriate?
    fr: Une patiente hospitalisée de 76 ans a un premier épisode de colite à Clostridioides difficile, sans iléus ni choc. Quelles mesures sont adaptées ?
  options:
    - en: A stool test to confirm cure
      fr: Contrôle des selles pour confirmer la guérison
    - en: Contact precautions, washing hands with soap
      fr: Précautions contact et lavage des mains au savon
      correct: true
    - en: Loperamide after each loose stool
      fr: Lopéramide après chaque selle liquide
    - en: Intravenous vancomycin
      fr: Vancomycine intraveineuse
    - en: Oral fidaxomicin or oral vancomycin
      fr: Fidaxomicine ou vancomycine par voie orale
      correct: true
  explanation:
    en: The drug must reach the gut lumen, which intravenous vancomycin does not. The spores resist alcohol rub, hence the soap, and loperamide risks toxic megacolon. Tests can stay positive for weeks after recovery, so cure is judged clinically.
    fr: 'L’antibiotique doit atteindre la lumière colique, ce que ne fait pas la vancomycine intraveineuse. Les spores résistent à la friction hydroalcoolique, d’où le savon, et le lopéramide expose à la colectasie. Les tests peuvent rester positifs des semaines : la guérison se juge sur la clinique.'

- slug: infectious-diseases-vomiting-after-a-buffet
  stem:
    en: Three hours after a buffet that included cream pastries, eight guests start vomiting violently. None has a fever, and all are better the next day. Which agent is most likely?
    fr: Trois heures après un buffet comprenant des pâtisseries à la crème, huit convives sont pris de vomissements violents. Aucun n’a de fièvre, et tous vont mieux le lendemain. Quel agent est le plus probable ?
  options:
    - en: Salmonella Enteritidis
      fr: Salmonella Enteritidis
    - en: Campylobacter jejuni
      fr: Campylobacter jejuni
    - en: Clostridium botulinum
      fr: Clostridium botulinum
    - en: Staphylococcus aureus
      fr: Staphylococcus aureus
      correct: true
  explanation:
    en: Vomiting without fever within a few hours means a toxin already formed in the food. Salmonella also contaminates egg dishes, but causes febrile diarrhoea after 12 hours or more.
    fr: Des vomissements sans fièvre en quelques heures signent une toxine préformée dans l’aliment. Salmonella contamine aussi les préparations aux œufs, mais donne une diarrhée fébrile après 12 heures ou plus.

- slug: infectious-diseases-sore-throat-negative-test
  stem:
    en: A healthy 27-year-old has a sore throat, fever and tonsillar exudate, without trismus or swelling on one side. The rapid streptococcal test is negative. What do you prescribe?
    fr: Un patient de 27 ans, sans antécédent, a une angine érythématopultacée fébrile, sans trismus ni asymétrie. Le test rapide du streptocoque est négatif. Que prescrivez-vous ?
  options:
    - en: Amoxicillin for 6 days
      fr: De l’amoxicilline pendant 6 jours
    - en: Prednisolone for 7 days
      fr: De la prednisolone pendant 7 jours
    - en: Paracetamol, with return advice
      fr: Du paracétamol, avec des consignes de surveillance
      correct: true
    - en: Co-amoxiclav for 7 days
      fr: De l’amoxicilline-acide clavulanique pendant 7 jours
  explanation:
    en: A negative test makes a virus the likely cause, and only symptoms need treating. Exudate does not prove a bacterial infection, so amoxicillin would bring adverse effects without benefit. A week of prednisolone is out of proportion and can hide an abscess.
    fr: 'Un test négatif rend l’origine virale probable : le traitement est symptomatique. L’aspect pultacé ne prouve pas une infection bactérienne, et l’amoxicilline n’apporterait que ses effets indésirables. Une semaine de prednisolone serait disproportionnée et pourrait masquer un phlegmon.'

- slug: infectious-diseases-shingles-on-the-forehead
  premium: true
  stem:
    en: A 74-year-old woman has had painful vesicles on the left forehead and the tip of the nose since yesterday. Her left eye is red. What do you arrange?
    fr: Une femme de 74 ans a depuis hier des vésicules douloureuses sur la moitié gauche du front et la pointe du nez. Son œil gauche est rouge. Que mettez-vous en œuvre ?
  options:
    - en: Aciclovir cream as the only antiviral
      fr: De l’aciclovir en crème comme seul antiviral
    - en: An urgent eye examination
      fr: Un examen ophtalmologique urgent
      correct: true
    - en: Systemic antiviral treatment today
      fr: Un antiviral par voie générale dès aujourd’hui
      correct: true
    - en: Corticosteroid eye drops while she waits
      fr: Un collyre corticoïde en attendant
    - en: Serology before any treatment
      fr: Une sérologie avant tout traitement
  explanation:
    en: Ophthalmic zoster needs valaciclovir or aciclovir within 72 hours, and lesions on the nose predict eye involvement. Corticosteroid drops can worsen a keratitis and are for the ophthalmologist alone to decide.
    fr: Le zona ophtalmique impose valaciclovir ou aciclovir dans les 72 heures, et l’atteinte du nez annonce celle de l’œil. Un collyre corticoïde peut aggraver une kératite et relève du seul ophtalmologiste.

- slug: infectious-diseases-airborne-precautions
  premium: true
  stem:
    en: Which of these inpatients need airborne precautions, with an FFP2 respirator for staff?
    fr: Parmi ces patients hospitalisés, lesquels relèvent des précautions air, avec masque FFP2 pour les soignants ?
  options:
    - en: A woman with latent tuberculosis infection
      fr: Une femme ayant une infection tuberculeuse latente
    - en: A woman with chickenpox
      fr: Une femme atteinte de varicelle
      correct: true
    - en: A man with smear-positive lung tuberculosis
      fr: Un homme atteint de tuberculose pulmonaire bacillifère
      correct: true
    - en: A student with measles
      fr: Un étudiant atteint de rougeole
      correct: true
    - en: A man with Legionella pneumonia
      fr: Un homme atteint de légionellose
  explanation:
    en: Measles, chickenpox and active lung tuberculosis spread in particles that stay suspended in the air. Legionella is inhaled from water systems rather than from patients, and latent tuberculosis is not contagious.
    fr: Rougeole, varicelle et tuberculose pulmonaire active se transmettent par des particules restant en suspension. La légionelle s’inhale à partir de réseaux d’eau et non de malades, et l’infection tuberculeuse latente n’est pas contagieuse.

- slug: infectious-diseases-live-vaccines
  stem:
    en: A 40-year-old kidney transplant recipient takes tacrolimus and mycophenolate. Which vaccines are contraindicated?
    fr: Un greffé rénal de 40 ans est traité par tacrolimus et mycophénolate. Quels vaccins sont contre-indiqués ?
  options:
    - en: Yellow fever
      fr: Fièvre jaune
      correct: true
    - en: Injectable influenza
      fr: Grippe, vaccin injectable
    - en: Measles, mumps and rubella
      fr: Rougeole-oreillons-rubéole
      correct: true
    - en: Hepatitis B
      fr: Hépatite B
    - en: Pneumococcal conjugate
      fr: Pneumocoque, vaccin conjugué
  explanation:
    en: Live attenuated vaccines can cause disease under immunosuppression. Injectable influenza, pneumococcal and hepatitis B vaccines contain nothing living and are particularly recommended for him.
    fr: Les vaccins vivants atténués peuvent provoquer une maladie vaccinale sous immunosuppresseurs. Les vaccins injectables contre la grippe, le pneumocoque et l’hépatite B sont inertes et lui sont particulièrement recommandés.

- slug: infectious-diseases-fever-cough-and-rash
  stem:
    en: An unvaccinated 22-year-old has had a high fever, cough, a runny nose and red eyes for four days. A rash starts behind the ears and spreads downwards, and there are white specks inside the cheeks. What is the diagnosis?
    fr: Un patient de 22 ans, non vacciné, a depuis quatre jours une forte fièvre, une toux, une rhinorrhée et les yeux rouges. Une éruption débute derrière les oreilles puis descend, et la face interne des joues porte un semis de points blancs. Quel est le diagnostic ?
  options:
    - en: Scarlet fever
      fr: Scarlatine
    - en: Measles
      fr: Rougeole
      correct: true
    - en: Parvovirus B19 infection
      fr: Infection à parvovirus B19
    - en: Rubella
      fr: Rubéole
  explanation:
    en: 'Febrile catarrh, Koplik’s spots and a descending rash are measles: isolate, notify and trace contacts. Rubella also spreads downwards, but with little fever and no such catarrh.'
    fr: 'Catarrhe fébrile, signe de Koplik et éruption descendante signent la rougeole : isoler, signaler et rechercher les contacts. La rubéole donne aussi une éruption descendante, mais peu fébrile et sans ce catarrhe.'

- slug: infectious-diseases-heel-pain-on-antibiotics
  premium: true
  stem:
    en: A 73-year-old man on prednisolone develops pain in both Achilles tendons on day 4 of an antibiotic. Which one is most likely responsible?
    fr: Un homme de 73 ans sous prednisolone a mal aux deux tendons d’Achille au quatrième jour d’un antibiotique. Lequel est le plus probablement en cause ?
  options:
    - en: Co-trimoxazole
      fr: Cotrimoxazole
    - en: Doxycycline
      fr: Doxycycline
    - en: Clarithromycin
      fr: Clarithromycine
    - en: Levofloxacin
      fr: Lévofloxacine
      correct: true
  explanation:
    en: 'Fluoroquinolones cause tendinitis and rupture, especially with age and corticosteroids: stop the drug and rest the tendons. Clarithromycin can cause muscle pain by interacting with a statin, but does not harm tendons.'
    fr: 'Les fluoroquinolones provoquent tendinites et ruptures, surtout chez le sujet âgé sous corticoïdes : il faut les arrêter et mettre les tendons au repos. La clarithromycine peut donner des myalgies par interaction avec une statine, mais n’atteint pas les tendons.'
