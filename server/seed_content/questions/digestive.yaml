- slug: digestive-right-iliac-fossa-first-test
  stem:
    en: A 25-year-old woman has had right iliac fossa pain for 12 hours. She is stable. Which result do you need before choosing her imaging?
    fr: Une femme de 25 ans a une douleur de la fosse iliaque droite depuis 12 heures. Elle est stable. De quel résultat avez-vous besoin avant de choisir l’imagerie ?
  options:
    - en: Serum lipase
      fr: La lipasémie
    - en: Serum procalcitonin
      fr: La procalcitonine
    - en: Urine culture
      fr: L’ECBU
    - en: A pregnancy test
      fr: Un test de grossesse
      correct: true
  explanation:
    en: A positive test makes ectopic pregnancy the first concern and steers you away from CT. A urine culture takes a day or more, and procalcitonin neither confirms nor excludes appendicitis.
    fr: Un test positif fait d’abord craindre une grossesse extra-utérine et éviter le scanner. La culture de l’ECBU demande au moins un jour, et la procalcitonine ne confirme ni n’écarte une appendicite.
  related_sheet: acute-appendicitis

- slug: digestive-uncomplicated-appendicitis-care
  stem:
    en: CT shows uncomplicated appendicitis with an appendicolith in a 35-year-old man, whose pain is 8 out of 10. What does his management include?
    fr: Le scanner montre une appendicite non compliquée avec stercolithe chez un homme de 35 ans, dont la douleur est à 8 sur 10. Que comprend la prise en charge ?
  options:
    - en: A colonoscopy before the operation
      fr: Une coloscopie avant l’intervention
    - en: One antibiotic dose before incision
      fr: Une dose d’antibiotique avant l’incision
      correct: true
    - en: Laparoscopic appendicectomy within 24 hours
      fr: Une appendicectomie cœlioscopique dans les 24 heures
      correct: true
    - en: Titrated morphine straight away
      fr: Une titration de morphine d’emblée
      correct: true
    - en: Seven days of antibiotics after the operation
      fr: Sept jours d’antibiotiques après l’intervention
  explanation:
    en: Analgesia does not hinder the surgical decision, and one antibiotic dose prevents wound infection. Antibiotics after the operation are only for perforation, abscess or peritonitis.
    fr: L’antalgie ne gêne pas la décision chirurgicale, et une dose d’antibiotique prévient l’infection du site opératoire. L’antibiothérapie postopératoire se réserve aux perforations, abcès et péritonites.
  related_sheet: acute-appendicitis

- slug: digestive-appendicitis-in-pregnancy
  premium: true
  stem:
    en: At 22 weeks of pregnancy, a woman has right-sided abdominal pain and a temperature of 38.1 °C. Her urine dipstick is negative, and ultrasound does not find the appendix. All tests are available at once. Which do you choose?
    fr: À 22 SA, une femme a une douleur du flanc droit et 38,1 °C. La bandelette est négative et l’échographie ne retrouve pas l’appendice. Tous les examens sont disponibles sans délai. Lequel choisissez-vous ?
  options:
    - en: Repeat ultrasound in three days
      fr: Nouvelle échographie dans trois jours
    - en: Abdominal MRI without gadolinium
      fr: IRM abdominale sans gadolinium
      correct: true
    - en: Plain abdominal X-ray
      fr: Abdomen sans préparation
    - en: Abdominal CT with contrast
      fr: Scanner abdominal injecté
  explanation:
    en: MRI is accurate and uses no radiation; CT is the fallback when it is unavailable. Repeating the ultrasound in three days risks perforation, which greatly increases fetal loss.
    fr: L’IRM est performante et n’irradie pas ; le scanner reste le recours si elle est indisponible. Attendre trois jours une nouvelle échographie expose à la perforation, qui majore nettement le risque de perte fœtale.
  related_sheet: acute-appendicitis

- slug: digestive-pancreatitis-first-imaging
  stem:
    en: A 48-year-old woman has had typical pancreatic pain for 6 hours, with lipase 12 times normal. She has no organ failure or guarding. Which imaging does she need on the first day?
    fr: Une femme de 48 ans a depuis 6 heures une douleur pancréatique typique, avec une lipasémie à 12 fois la normale. Elle n’a ni défaillance d’organe ni défense. Quelle imagerie faut-il le premier jour ?
  options:
    - en: Biliary ultrasound
      fr: Une échographie biliaire
      correct: true
    - en: Plain abdominal X-ray
      fr: Un abdomen sans préparation
    - en: Contrast-enhanced CT
      fr: Un scanner injecté
    - en: Diagnostic ERCP
      fr: Une CPRE diagnostique
  explanation:
    en: Pain and lipase already make the diagnosis, so the question is the cause, and ultrasound finds gallstones best. CT this early underestimates necrosis.
    fr: La douleur et la lipasémie suffisent au diagnostic ; reste la cause, et l’échographie est le meilleur examen pour les calculs vésiculaires. Un scanner aussi précoce sous-estime la nécrose.
  related_sheet: acute-pancreatitis

- slug: digestive-mild-pancreatitis-care
  stem:
    en: A 52-year-old man has mild gallstone pancreatitis, without fever or jaundice. Which measures are recommended?
    fr: Un homme de 52 ans a une pancréatite biliaire bénigne, sans fièvre ni ictère. Quelles mesures sont recommandées ?
  options:
    - en: Prophylactic antibiotics
      fr: Antibioprophylaxie
    - en: Fasting until the lipase is normal
      fr: Jeûne jusqu’à normalisation de la lipase
    - en: Oral feeding as soon as he tolerates it
      fr: Réalimentation orale dès qu’elle est tolérée
      correct: true
    - en: Cholecystectomy during this admission
      fr: Cholécystectomie pendant cette hospitalisation
      correct: true
    - en: ERCP within 24 hours
      fr: CPRE dans les 24 heures
  explanation:
    en: Early feeding shortens the stay, and removing the gallbladder before discharge prevents a recurrence. Urgent ERCP is for cholangitis, and the lipase level does not guide feeding.
    fr: La réalimentation précoce raccourcit le séjour, et la cholécystectomie avant la sortie prévient la récidive. La CPRE urgente se réserve à l’angiocholite, et la lipasémie ne guide pas la réalimentation.
  related_sheet: acute-pancreatitis

- slug: digestive-pancreatitis-severity
  premium: true
  stem:
    en: On day 3 of acute pancreatitis, which finding classifies the attack as severe?
    fr: Au troisième jour d’une pancréatite aiguë, quel élément la classe comme sévère ?
  options:
    - en: Lipase at 40 times normal
      fr: Une lipasémie à 40 fois la normale
    - en: Pain that still needs morphine
      fr: Une douleur nécessitant encore de la morphine
    - en: Kidney failure lasting over 48 hours
      fr: Une insuffisance rénale de plus de 48 heures
      correct: true
    - en: A peripancreatic fluid collection
      fr: Une collection liquidienne péripancréatique
  explanation:
    en: Severe pancreatitis is defined by organ failure that persists beyond 48 hours. A fluid collection alone makes it moderately severe, and the height of the lipase has no prognostic value.
    fr: La pancréatite sévère se définit par une défaillance d’organe persistant au-delà de 48 heures. Une collection isolée la rend modérément sévère, et le taux de lipase n’a aucune valeur pronostique.
  related_sheet: acute-pancreatitis

- slug: digestive-variceal-bleed-first-steps
  stem:
    en: A 59-year-old man with cirrhosis has haematemesis. After initial fluids he is stable, with haemoglobin 8.6 g/dL and INR 1.6. What do you arrange?
    fr: Un homme de 59 ans, cirrhotique, a une hématémèse. Après le remplissage initial, il est stable, avec une hémoglobine à 8,6 g/dL et un INR à 1,6. Que mettez-vous en œuvre ?
  options:
    - en: Fresh frozen plasma to correct the INR
      fr: Plasma frais congelé pour corriger l’INR
    - en: Endoscopy within 12 hours
      fr: Endoscopie dans les 12 heures
      correct: true
    - en: Terlipressin or octreotide
      fr: Terlipressine ou octréotide
      correct: true
    - en: Transfusion to a haemoglobin of 11 g/dL
      fr: Transfusion jusqu’à 11 g/dL d’hémoglobine
    - en: Antibiotic prophylaxis
      fr: Antibioprophylaxie
      correct: true
  explanation:
    en: A vasoactive drug, an antibiotic and early banding each reduce rebleeding. Extra red cells or plasma raise portal pressure, and the INR does not reflect bleeding risk in cirrhosis.
    fr: Vasoactif, antibiotique et ligature précoce réduisent chacun la récidive hémorragique. Un excès de culots ou de plasma élève la pression portale, et l’INR ne reflète pas le risque hémorragique du cirrhotique.
  related_sheet: upper-gastrointestinal-bleeding

- slug: digestive-shocked-with-melaena
  stem:
    en: A 66-year-old man taking naproxen has had melaena for two hours. His pulse is 124/min, blood pressure 84/50 mmHg and haemoglobin 12.1 g/dL. What comes first?
    fr: Un homme de 66 ans sous naproxène a un méléna depuis deux heures. Le pouls est à 124/min, la pression à 84/50 mmHg et l’hémoglobine à 12,1 g/dL. Quelle est la priorité ?
  options:
    - en: Endoscopy before any other treatment
      fr: L’endoscopie avant tout autre traitement
    - en: Resuscitation through two large cannulas
      fr: Le remplissage sur deux voies de gros calibre
      correct: true
    - en: A repeat haemoglobin measurement in six hours
      fr: Un contrôle de l’hémoglobine dans six heures
    - en: Intravenous tranexamic acid
      fr: L’injection intraveineuse d’acide tranexamique
  explanation:
    en: He is in haemorrhagic shock; haemoglobin is still near normal only because dilution takes hours. Endoscopy follows resuscitation, since sedating a shocked patient can cause cardiac arrest.
    fr: Il est en choc hémorragique ; si l’hémoglobine est encore presque normale, c’est que l’hémodilution prend des heures. L’endoscopie vient après la stabilisation, car sédater un patient en choc expose à l’arrêt cardiaque.
  related_sheet: upper-gastrointestinal-bleeding

- slug: digestive-blatchford-components
  premium: true
  stem:
    en: You are deciding whether a 34-year-old with one small haematemesis can go home. Which items count in the Glasgow-Blatchford score?
    fr: Vous vous demandez si un patient de 34 ans, après une hématémèse minime, peut rentrer chez lui. Quels éléments entrent dans le score de Glasgow-Blatchford ?
  options:
    - en: Syncope at presentation
      fr: La survenue d’une syncope
      correct: true
    - en: Haemoglobin
      fr: L’hémoglobine
      correct: true
    - en: Systolic blood pressure
      fr: La pression artérielle systolique
      correct: true
    - en: Blood urea
      fr: L’urée sanguine
      correct: true
    - en: The appearance of the lesion at endoscopy
      fr: L’aspect endoscopique de la lésion
    - en: The patient’s age
      fr: L’âge du patient
  explanation:
    en: The score uses only bedside and blood findings, so it can be applied on arrival; 0 or 1 allows outpatient care. Age counts in the Rockall score but not in this one, and the endoscopic appearance belongs to the Forrest classification.
    fr: Le score ne repose que sur la clinique et la biologie, et se calcule donc dès l’arrivée ; à 0 ou 1, il autorise l’ambulatoire. L’âge compte dans le score de Rockall mais pas dans celui-ci, et l’aspect endoscopique relève de la classification de Forrest.
  related_sheet: upper-gastrointestinal-bleeding

- slug: digestive-incidental-gallstones
  stem:
    en: A kidney ultrasound in a 50-year-old woman shows several 8 mm stones in an otherwise normal gallbladder. She has never had biliary pain. What do you advise?
    fr: Chez une femme de 50 ans, une échographie rénale découvre plusieurs calculs de 8 mm dans une vésicule par ailleurs normale. Elle n’a jamais eu de douleur biliaire. Que proposez-vous ?
  options:
    - en: Long-term ursodeoxycholic acid
      fr: De l’acide ursodésoxycholique au long cours
    - en: Elective laparoscopic cholecystectomy
      fr: Une cholécystectomie cœlioscopique programmée
    - en: No treatment or follow-up imaging
      fr: Ni traitement ni imagerie de contrôle
      correct: true
    - en: MR cholangiography
      fr: Une bili-IRM
  explanation:
    en: About four in five silent stones never cause symptoms, so cholecystectomy would carry more risk than benefit. Tell her what biliary pain feels like and when to seek help.
    fr: 'Environ quatre lithiases asymptomatiques sur cinq le restent : la cholécystectomie ferait courir plus de risques qu’elle n’en évite. Il suffit de lui décrire la douleur biliaire et les motifs de consultation.'
  related_sheet: gallstone-complications

- slug: digestive-cholecystitis-timing
  premium: true
  stem:
    en: A fit 45-year-old woman has had right upper quadrant pain and fever for 36 hours. Ultrasound shows gallstones, a 6 mm gallbladder wall and a normal bile duct. Liver tests are normal. What is the best treatment?
    fr: Une femme de 45 ans en bonne santé a une douleur fébrile de l’hypocondre droit depuis 36 heures. L’échographie montre des calculs, une paroi vésiculaire de 6 mm et une voie biliaire fine. Le bilan hépatique est normal. Quel est le meilleur traitement ?
  options:
    - en: Endoscopic sphincterotomy
      fr: Sphinctérotomie endoscopique
    - en: Percutaneous gallbladder drainage
      fr: Drainage percutané de la vésicule
    - en: Antibiotics, then cholecystectomy in 3 months
      fr: Antibiotiques, puis cholécystectomie à 3 mois
    - en: Early laparoscopic cholecystectomy
      fr: Cholécystectomie cœlioscopique précoce
      correct: true
  explanation:
    en: Operating in the first days of acute cholecystitis is safe and shortens the illness. Deferring surgery for 3 months exposes her to further attacks, and drainage is for patients unfit for surgery.
    fr: Opérer dans les premiers jours d’une cholécystite aiguë est sûr et raccourcit la maladie. Différer de 3 mois expose aux récidives, et le drainage se réserve aux patients inopérables.
  related_sheet: gallstone-complications

- slug: digestive-severe-cholangitis
  premium: true
  stem:
    en: A 78-year-old man has fever, jaundice, confusion and a blood pressure of 82/48 mmHg. Ultrasound shows gallstones and a 14 mm bile duct. What does he need in the next few hours?
    fr: Un homme de 78 ans a un ictère fébrile, une confusion et une pression à 82/48 mmHg. L’échographie montre des calculs vésiculaires et un cholédoque à 14 mm. Que lui faut-il dans les prochaines heures ?
  options:
    - en: Fluid resuscitation
      fr: Un remplissage vasculaire
      correct: true
    - en: MR cholangiography before any procedure
      fr: Une bili-IRM avant tout geste
    - en: Endoscopic biliary drainage
      fr: Un drainage biliaire endoscopique
      correct: true
    - en: Blood cultures, then intravenous antibiotics
      fr: Des hémocultures, puis une antibiothérapie intraveineuse
      correct: true
    - en: Emergency cholecystectomy
      fr: Une cholécystectomie en urgence
  explanation:
    en: Cholangitis with shock needs resuscitation, antibiotics and urgent decompression of the duct. Cholecystectomy does not drain the duct and comes later, and MR cholangiography would only cause delay.
    fr: Une angiocholite avec choc impose réanimation, antibiotiques et décompression urgente de la voie biliaire. La cholécystectomie ne draine pas le cholédoque et viendra ensuite ; la bili-IRM ne ferait que retarder le geste.
  related_sheet: gallstone-complications

- slug: digestive-reflux-alarm-features
  stem:
    en: A 42-year-old man has heartburn. Which additional findings call for an upper endoscopy rather than a simple trial of treatment?
    fr: Un homme de 42 ans a un pyrosis. Quels éléments associés imposent une endoscopie haute plutôt qu’un simple traitement d’épreuve ?
  options:
    - en: Unintended weight loss
      fr: Un amaigrissement involontaire
      correct: true
    - en: Acid regurgitation on bending forward
      fr: Des régurgitations acides en antéflexion
    - en: Worsening after large meals
      fr: Une aggravation après les repas copieux
    - en: Food sticking on swallowing
      fr: Une dysphagie aux solides
      correct: true
    - en: Iron deficiency anaemia
      fr: Une anémie ferriprive
      correct: true
  explanation:
    en: Dysphagia, weight loss and anaemia may reveal a stricture or a cancer. Regurgitation on bending and symptoms after meals are simply typical of reflux.
    fr: Dysphagie, amaigrissement et anémie peuvent révéler une sténose ou un cancer. Les régurgitations posturales et la recrudescence postprandiale sont simplement typiques du reflux.

- slug: digestive-helicobacter-test-of-cure
  stem:
    en: A 39-year-old man has finished Helicobacter pylori eradication for an uncomplicated duodenal ulcer and feels well. How do you check that it worked?
    fr: Un homme de 39 ans a terminé un traitement d’éradication d’Helicobacter pylori pour un ulcère duodénal non compliqué et va bien. Comment en vérifiez-vous l’efficacité ?
  options:
    - en: Urea breath test after at least 4 weeks
      fr: Test respiratoire à l’urée après au moins 4 semaines
      correct: true
    - en: Serology after at least 4 weeks
      fr: Sérologie après au moins 4 semaines
    - en: No test, since his symptoms have gone
      fr: Aucun test, puisque les symptômes ont disparu
    - en: Urea breath test on the last day of treatment
      fr: Test respiratoire à l’urée au dernier jour du traitement
  explanation:
    en: Test at least 4 weeks after antibiotics and 2 weeks after stopping the proton pump inhibitor, or the result may be falsely negative. Serology stays positive long after cure.
    fr: Le test se fait au moins 4 semaines après les antibiotiques et 2 semaines après l’arrêt de l’IPP, sous peine de faux négatif. La sérologie reste positive longtemps après la guérison.

- slug: digestive-progressive-dysphagia
  premium: true
  stem:
    en: A 63-year-old man who smokes and drinks heavily has had worsening dysphagia for solids for two months and has lost 6 kg. Which test comes first?
    fr: Un homme de 63 ans, alcoolotabagique, a depuis deux mois une dysphagie aux solides qui s’aggrave, et a perdu 6 kg. Quel examen demandez-vous en premier ?
  options:
    - en: Oesophageal manometry
      fr: Manométrie œsophagienne
    - en: Upper endoscopy with biopsies
      fr: Endoscopie haute avec biopsies
      correct: true
    - en: 24-hour pH monitoring
      fr: pH-métrie des 24 heures
    - en: PET-CT
      fr: TEP-scanner
  explanation:
    en: Progressive dysphagia for solids is oesophageal cancer until endoscopy shows otherwise. Manometry comes only after a lesion has been excluded, and PET-CT stages a proven cancer.
    fr: Une dysphagie progressive aux solides est un cancer de l’œsophage jusqu’à preuve endoscopique du contraire. La manométrie ne vient qu’après avoir exclu une lésion, et le TEP-scanner sert au bilan d’un cancer prouvé.

- slug: digestive-iron-deficiency-in-a-man
  stem:
    en: A 67-year-old man has haemoglobin 9.8 g/dL and ferritin 6 µg/L. He has no digestive symptoms or visible bleeding. Besides giving iron, what do you arrange?
    fr: Un homme de 67 ans a une hémoglobine à 9,8 g/dL et une ferritine à 6 µg/L. Il n’a ni symptôme digestif ni saignement extériorisé. En plus du fer, que prescrivez-vous ?
  options:
    - en: Bone marrow aspiration
      fr: Un myélogramme
    - en: A faecal blood test first
      fr: D’abord un test fécal
    - en: Capsule endoscopy
      fr: Une vidéocapsule du grêle
    - en: Upper endoscopy and colonoscopy
      fr: Une gastroscopie et une coloscopie
      correct: true
  explanation:
    en: Iron deficiency anaemia in an older man is gastrointestinal blood loss until proved otherwise, often from a right colon cancer. A negative faecal test does not exclude it, and the capsule comes after both endoscopies.
    fr: Une anémie ferriprive chez l’homme âgé est un saignement digestif jusqu’à preuve du contraire, notamment un cancer du côlon droit. Un test fécal négatif ne l’élimine pas, et la vidéocapsule vient après les deux endoscopies.

- slug: digestive-positive-screening-test
  stem:
    en: A 58-year-old woman with no symptoms has a positive faecal immunochemical screening test. She has had haemorrhoids in the past. What is the next step?
    fr: Une femme de 58 ans, asymptomatique, a un test immunologique fécal de dépistage positif. Elle a déjà eu des hémorroïdes. Quelle est l’étape suivante ?
  options:
    - en: A complete colonoscopy
      fr: Une coloscopie totale
      correct: true
    - en: A second faecal test
      fr: Un second test fécal
    - en: Treatment of her haemorrhoids
      fr: Un traitement des hémorroïdes
    - en: A carcinoembryonic antigen assay
      fr: Un dosage de l’antigène carcinoembryonnaire
  explanation:
    en: Every positive test leads to colonoscopy, which often finds an advanced adenoma and sometimes a cancer. Lesions bleed intermittently, so a negative second test would reassure falsely.
    fr: Tout test positif conduit à une coloscopie, qui trouve souvent un adénome avancé et parfois un cancer. Les lésions saignant par intermittence, un second test négatif rassurerait à tort.

- slug: digestive-coeliac-first-tests
  stem:
    en: A 30-year-old woman has chronic loose stools and iron deficiency. You suspect coeliac disease. What does the initial work-up include?
    fr: Une femme de 30 ans a une diarrhée chronique et une carence martiale. Vous suspectez une maladie cœliaque. Que comprend la démarche initiale ?
  options:
    - en: Total serum IgA
      fr: Le dosage des IgA totales
      correct: true
    - en: Wheat-specific IgE
      fr: Le dosage des IgE spécifiques du blé
    - en: Native gliadin antibodies
      fr: Le dosage des anticorps antigliadine native
    - en: A gluten-free diet for a month before testing
      fr: Un mois de régime sans gluten avant les examens
    - en: IgA transglutaminase antibodies
      fr: Le dosage des IgA antitransglutaminase
      correct: true
  explanation:
    en: Transglutaminase IgA is the first test, and total IgA detects the deficiency that would make it falsely negative. A gluten-free diet started beforehand can normalise both serology and duodenal biopsies.
    fr: Les IgA antitransglutaminase sont l’examen de première intention, et les IgA totales dépistent le déficit qui les rendrait faussement négatives. Un régime sans gluten préalable peut normaliser la sérologie comme les biopsies duodénales.

- slug: digestive-crohn-or-colitis
  premium: true
  stem:
    en: A 24-year-old man has inflammatory bowel disease. Which findings point to Crohn’s disease rather than ulcerative colitis?
    fr: Un homme de 24 ans a une maladie inflammatoire chronique de l’intestin. Quels éléments orientent vers une maladie de Crohn plutôt qu’une rectocolite hémorragique ?
  options:
    - en: Epithelioid granulomas on biopsy
      fr: Des granulomes épithélioïdes sur les biopsies
      correct: true
    - en: A complex anal fistula
      fr: Une fistule anale complexe
      correct: true
    - en: Continuous inflammation from the rectum upwards
      fr: Une atteinte continue depuis le rectum
    - en: A raised faecal calprotectin
      fr: Une calprotectine fécale élevée
    - en: A stricture of the terminal ileum
      fr: Une sténose de l’iléon terminal
      correct: true
  explanation:
    en: Crohn’s disease is transmural and can affect any segment, hence fistulas, ileal strictures and granulomas. Calprotectin rises in both diseases, and continuous rectal involvement suggests ulcerative colitis.
    fr: La maladie de Crohn est transmurale et peut toucher tout le tube digestif, d’où fistules, sténoses iléales et granulomes. La calprotectine s’élève dans les deux maladies, et l’atteinte continue depuis le rectum évoque la rectocolite.

- slug: digestive-acute-severe-colitis
  premium: true
  stem:
    en: A 32-year-old woman with ulcerative colitis passes ten bloody stools a day. Her temperature is 38.2 °C, pulse 104/min and haemoglobin 9.9 g/dL. There is no perforation or colonic dilatation. What do you prescribe on admission?
    fr: Une femme de 32 ans atteinte de rectocolite hémorragique a dix selles sanglantes par jour, 38,2 °C, un pouls à 104/min et une hémoglobine à 9,9 g/dL. Il n’y a ni perforation ni colectasie. Que prescrivez-vous à l’admission ?
  options:
    - en: Intravenous corticosteroids
      fr: Une corticothérapie intraveineuse
      correct: true
    - en: Prophylactic low-molecular-weight heparin
      fr: Une HBPM à dose préventive
      correct: true
    - en: A stool test for Clostridioides difficile
      fr: Une recherche de Clostridioides difficile
      correct: true
    - en: Full colonoscopy after bowel preparation
      fr: Une coloscopie totale après préparation
    - en: Loperamide after each loose stool
      fr: Du lopéramide après chaque selle liquide
  explanation:
    en: Acute severe colitis needs corticosteroids, a search for superinfection and heparin, since the thrombotic risk is high despite the bleeding. Loperamide and full colonoscopy can precipitate megacolon or perforation.
    fr: La colite aiguë grave impose corticoïdes, recherche d’une surinfection et héparine, car le risque thrombotique est élevé malgré le saignement. Le lopéramide et la coloscopie totale exposent à la colectasie et à la perforation.

- slug: digestive-irritable-bowel-alarm-features
  stem:
    en: A patient has had abdominal pain and irregular bowels for six months. Which findings argue against simply diagnosing irritable bowel syndrome?
    fr: Un patient a des douleurs abdominales et un transit irrégulier depuis six mois. Quels éléments interdisent de conclure d’emblée à un syndrome de l’intestin irritable ?
  options:
    - en: Relief after opening his bowels
      fr: Un soulagement après la défécation
    - en: Bloating that builds through the day
      fr: Un ballonnement croissant dans la journée
    - en: Improvement during holidays
      fr: Une amélioration pendant les vacances
    - en: Diarrhoea that wakes him at night
      fr: Une diarrhée qui le réveille la nuit
      correct: true
    - en: Onset at the age of 62
      fr: Un début à 62 ans
      correct: true
  explanation:
    en: A first change in bowel habit after 50 and night-time diarrhoea suggest organic disease and call for colonoscopy. Relief on defecation, bloating and a link with stress are usual in irritable bowel syndrome.
    fr: Une modification récente du transit après 50 ans et une diarrhée nocturne évoquent une cause organique et justifient une coloscopie. Le soulagement par la défécation, le ballonnement et le lien avec le stress sont habituels dans l’intestin irritable.

- slug: digestive-strangulation-signs
  premium: true
  stem:
    en: A 58-year-old woman has adhesive small bowel obstruction. Which findings call for emergency surgery rather than a trial of nasogastric suction?
    fr: Une femme de 58 ans a une occlusion du grêle sur bride. Quels signes imposent une chirurgie en urgence plutôt qu’un essai d’aspiration gastrique ?
  options:
    - en: Bilious fluid in the nasogastric tube
      fr: Un liquide bilieux dans la sonde gastrique
    - en: Free air in the peritoneum
      fr: Un pneumopéritoine
      correct: true
    - en: A loop that does not enhance on CT
      fr: Un défaut de rehaussement d’une anse au scanner
      correct: true
    - en: Abdominal guarding
      fr: Une défense abdominale
      correct: true
    - en: Air-fluid levels in the small bowel
      fr: Des niveaux hydroaériques du grêle
  explanation:
    en: Guarding, absent enhancement and free air mean ischaemic or perforated bowel. Air-fluid levels and bilious aspirate are found in any small bowel obstruction and say nothing about viability.
    fr: Défense, défaut de rehaussement et pneumopéritoine traduisent une ischémie ou une perforation. Niveaux hydroaériques et aspiration bilieuse se voient dans toute occlusion du grêle et ne préjugent pas de sa vitalité.

- slug: digestive-tender-groin-lump
  stem:
    en: A thin 81-year-old woman has been vomiting for 12 hours. Below her right inguinal ligament is a tense, tender 3 cm lump with no cough impulse. What do you do?
    fr: Une femme maigre de 81 ans vomit depuis 12 heures. Sous l’arcade crurale droite, on palpe une tuméfaction de 3 cm, tendue, douloureuse et non impulsive à la toux. Que faites-vous ?
  options:
    - en: Prescribe antibiotics
      fr: Prescrire des antibiotiques
    - en: Aspirate the lump with a needle
      fr: Ponctionner la tuméfaction
    - en: Arrange emergency surgery
      fr: Organiser une chirurgie en urgence
      correct: true
    - en: Reduce the lump firmly under sedation
      fr: Réduire la tuméfaction en force sous sédation
  explanation:
    en: This is a strangulated femoral hernia with obstruction, and the bowel can die within hours. Firm reduction may push necrotic bowel back into the abdomen.
    fr: C’est une hernie fémorale étranglée avec occlusion, et l’anse peut se nécroser en quelques heures. Une réduction forcée risque de réintégrer dans l’abdomen un intestin nécrosé.

- slug: digestive-sigmoid-volvulus-treatment
  premium: true
  stem:
    en: An 84-year-old nursing home resident has a hugely distended abdomen without guarding. CT shows a sigmoid volvulus with no sign of ischaemia or perforation. What is the first treatment?
    fr: Un homme de 84 ans vivant en EHPAD a un météorisme majeur, sans défense. Le scanner montre un volvulus du sigmoïde, sans signe d’ischémie ni de perforation. Quel est le premier traitement ?
  options:
    - en: Intravenous neostigmine
      fr: Néostigmine intraveineuse
    - en: Emergency Hartmann’s procedure
      fr: Intervention de Hartmann en urgence
    - en: Endoscopic detorsion
      fr: Détorsion endoscopique
      correct: true
    - en: High-dose oral macrogol
      fr: Macrogol per os à forte dose
  explanation:
    en: Endoscopy untwists a viable colon in most cases, and a planned resection can then prevent recurrence. Hartmann’s procedure is for necrosis, perforation or failure, and neostigmine is dangerous in mechanical obstruction.
    fr: L’endoscopie détord le plus souvent un côlon viable, et une résection programmée peut ensuite prévenir la récidive. L’intervention de Hartmann se réserve à la nécrose, à la perforation ou à l’échec ; la néostigmine est dangereuse sur un obstacle mécanique.

- slug: digestive-mesenteric-ischaemia-test
  premium: true
  stem:
    en: A 77-year-old man with atrial fibrillation has sudden, intense abdominal pain and a soft abdomen. His lactate is normal and creatinine 140 µmol/L. What do you request?
    fr: Un homme de 77 ans en fibrillation atriale a une douleur abdominale brutale et intense, avec un ventre souple. Le lactate est normal et la créatinine à 140 µmol/L. Que demandez-vous ?
  options:
    - en: A repeat lactate in six hours
      fr: Un nouveau lactate dans six heures
    - en: Abdominal CT without contrast
      fr: Un scanner abdominal sans injection
    - en: Abdominal ultrasound
      fr: Une échographie abdominale
    - en: Immediate CT angiography
      fr: Un angioscanner immédiat
      correct: true
  explanation:
    en: Only contrast shows the blocked mesenteric artery while the bowel can still be saved, and that outweighs the renal risk. Waiting for the lactate to rise means waiting for necrosis.
    fr: Seule l’injection montre l’occlusion mésentérique tant que l’intestin peut être sauvé, ce qui l’emporte sur le risque rénal. Attendre l’élévation du lactate, c’est attendre la nécrose.

- slug: digestive-diverticulitis-confirmation
  stem:
    en: A 60-year-old woman has a first episode of left iliac fossa pain with fever and a CRP of 120 mg/L. Her kidney function is normal. Which test best confirms the diagnosis and looks for complications?
    fr: Une femme de 60 ans a un premier épisode de douleur fébrile de la fosse iliaque gauche, avec une CRP à 120 mg/L. Sa fonction rénale est normale. Quel examen confirme le mieux le diagnostic et cherche une complication ?
  options:
    - en: Contrast-enhanced abdominal CT
      fr: Scanner abdominopelvien injecté
      correct: true
    - en: Plain abdominal X-ray
      fr: Abdomen sans préparation
    - en: Colonoscopy within 24 hours
      fr: Coloscopie dans les 24 heures
    - en: CT colonography
      fr: Coloscopie virtuelle
  explanation:
    en: CT shows the inflamed diverticula and any abscess or perforation. Colonoscopy and CT colonography are avoided during the attack, since insufflation may perforate the colon.
    fr: Le scanner montre la diverticulite, ainsi qu’un éventuel abcès ou une perforation. La coloscopie, même virtuelle, est à éviter pendant la poussée, car l’insufflation peut perforer le côlon.

- slug: digestive-fever-with-ascites
  stem:
    en: A 61-year-old man with cirrhosis and ascites has a temperature of 38.2 °C and mild abdominal pain. His INR is 1.8 and platelets 70 × 10⁹/L. What is the key step?
    fr: Un homme de 61 ans, cirrhotique avec ascite, a 38,2 °C et de légères douleurs abdominales. L’INR est à 1,8 et les plaquettes à 70 G/L. Quel est le geste essentiel ?
  options:
    - en: Wait for the blood culture results
      fr: Attendre le résultat des hémocultures
    - en: Tap the ascites without delay
      fr: Ponctionner l’ascite sans délai
      correct: true
    - en: Increase his diuretics
      fr: Augmenter les diurétiques
    - en: Transfuse plasma, then tap the ascites
      fr: Transfuser du plasma, puis ponctionner l’ascite
  explanation:
    en: Spontaneous bacterial peritonitis is diagnosed by 250 or more neutrophils per mm³ of fluid, and is treated with an antibiotic and albumin. The tap is safe with these clotting results, so plasma only causes delay, and blood cultures are often negative.
    fr: 'L’infection du liquide d’ascite se définit par au moins 250 neutrophiles par mm³ et se traite par antibiotique et albumine. La ponction est sans danger avec cette hémostase : le plasma ne ferait que la retarder, et les hémocultures sont souvent négatives.'

- slug: digestive-encephalopathy-triggers
  premium: true
  stem:
    en: A 64-year-old woman with cirrhosis has become drowsy and has a flapping tremor. Which of these can trigger hepatic encephalopathy?
    fr: Une femme de 64 ans, cirrhotique, devient somnolente et a un astérixis. Quels facteurs peuvent déclencher une encéphalopathie hépatique ?
  options:
    - en: A urinary infection
      fr: Une infection urinaire
      correct: true
    - en: A benzodiazepine
      fr: La prise d’une benzodiazépine
      correct: true
    - en: A normal daily protein intake
      fr: Des apports protidiques normaux
    - en: Gastrointestinal bleeding
      fr: Une hémorragie digestive
      correct: true
    - en: Dehydration from diuretics
      fr: Une déshydratation sous diurétiques
      correct: true
  explanation:
    en: 'Bleeding, infection, sedatives and dehydration are the usual triggers, and treating them matters as much as lactulose. A normal protein intake is not to blame: restricting it worsens muscle loss and prognosis.'
    fr: 'Hémorragie, infection, sédatifs et déshydratation sont les facteurs habituels, et leur traitement compte autant que le lactulose. Des apports protidiques normaux ne sont pas en cause : les restreindre aggrave la sarcopénie et le pronostic.'

- slug: digestive-cirrhosis-surveillance
  premium: true
  stem:
    en: A 56-year-old man has compensated cirrhosis. His hepatitis C was cured last year. How do you screen him for hepatocellular carcinoma?
    fr: Un homme de 56 ans a une cirrhose compensée. Son hépatite C est guérie depuis un an. Comment dépistez-vous le carcinome hépatocellulaire ?
  options:
    - en: Liver ultrasound every 6 months
      fr: Échographie hépatique tous les 6 mois
      correct: true
    - en: Transaminases every 6 months
      fr: Transaminases tous les 6 mois
    - en: No screening now that he is cured
      fr: Aucun dépistage, puisqu’il est guéri
    - en: Contrast-enhanced liver CT every 2 years
      fr: Scanner hépatique injecté tous les 2 ans
  explanation:
    en: Six-monthly ultrasound finds tumours while they are small enough to cure. Clearing the virus lowers the risk but does not remove it once cirrhosis is established, so screening continues.
    fr: 'L’échographie semestrielle découvre les tumeurs à un stade curable. La guérison virologique diminue le risque sans le supprimer une fois la cirrhose constituée : le dépistage se poursuit.'

- slug: digestive-hepatitis-b-serology
  stem:
    en: A 29-year-old nurse has negative HBs antigen, positive anti-HBs antibodies and negative anti-HBc antibodies. What does this mean?
    fr: Une infirmière de 29 ans a un antigène HBs négatif, des anticorps anti-HBs positifs et des anticorps anti-HBc négatifs. Qu’en concluez-vous ?
  options:
    - en: Early acute infection
      fr: Infection aiguë débutante
    - en: Immunity from vaccination
      fr: Immunité vaccinale
      correct: true
    - en: Chronic inactive infection
      fr: Portage chronique inactif
    - en: Immunity after a past infection
      fr: Immunité après une infection guérie
  explanation:
    en: The vaccine contains only surface antigen, so it produces anti-HBs alone. A past infection would also have left anti-HBc antibodies.
    fr: Le vaccin ne contient que l’antigène de surface et n’induit donc que des anti-HBs. Une infection guérie aurait aussi laissé des anticorps anti-HBc.

- slug: digestive-acute-hepatitis-severity
  premium: true
  stem:
    en: A 35-year-old woman has acute hepatitis with jaundice. Which findings require an immediate call to a liver transplant centre?
    fr: Une femme de 35 ans a une hépatite aiguë ictérique. Quels éléments imposent de contacter sans délai un centre de transplantation hépatique ?
  options:
    - en: Drowsiness with a flapping tremor
      fr: Une somnolence avec astérixis
      correct: true
    - en: Intense itching
      fr: Un prurit intense
    - en: An INR of 2.4 despite vitamin K
      fr: Un TP à 30 % malgré la vitamine K
      correct: true
    - en: An ALT of 2,500 U/L
      fr: Des ALAT à 2 500 U/L
    - en: A tender, slightly enlarged liver
      fr: Un foie sensible et un peu augmenté de volume
  explanation:
    en: Failing synthesis of clotting factors and encephalopathy define acute liver failure. The ALT measures cell injury, not remaining function, and can even fall as the liver fails.
    fr: La chute des facteurs de coagulation et l’encéphalopathie définissent l’insuffisance hépatique aiguë grave. Les ALAT mesurent la cytolyse et non la fonction restante ; elles peuvent même baisser quand le foie s’effondre.

- slug: digestive-late-paracetamol-overdose
  stem:
    en: A 20-year-old weighing 60 kg swallowed 20 g of paracetamol 10 hours ago. She has only mild nausea. What do you do first?
    fr: Une femme de 20 ans, pesant 60 kg, a avalé 20 g de paracétamol il y a 10 heures. Elle n’a que de légères nausées. Que faites-vous en premier ?
  options:
    - en: Give activated charcoal alone
      fr: Donner du charbon activé seul
    - en: Perform gastric lavage
      fr: Faire un lavage gastrique
    - en: Start acetylcysteine at once
      fr: Débuter aussitôt l’acétylcystéine
      correct: true
    - en: Wait for the paracetamol level before treating
      fr: Attendre la paracétamolémie pour traiter
  explanation:
    en: Over 300 mg/kg is clearly toxic, and the antidote loses effect after 8 hours, so take blood and treat without waiting for the level. Feeling well on the first day is usual and does not reassure.
    fr: 'Plus de 300 mg/kg est une dose nettement toxique, et l’antidote perd en efficacité après 8 heures : on prélève et on traite sans attendre la paracétamolémie. L’absence de symptômes le premier jour est habituelle et ne rassure pas.'

- slug: digestive-jaundice-when-fasting
  premium: true
  stem:
    en: A 21-year-old man’s eyes turn slightly yellow when he fasts or has a cold. Bilirubin is 48 µmol/L, almost all unconjugated. Liver enzymes, blood count, reticulocytes and haptoglobin are normal. What is the diagnosis?
    fr: Un homme de 21 ans a un subictère quand il jeûne ou s’enrhume. La bilirubine est à 48 µmol/L, presque entièrement libre. Enzymes hépatiques, hémogramme, réticulocytes et haptoglobine sont normaux. Quel est le diagnostic ?
  options:
    - en: Hereditary spherocytosis
      fr: Sphérocytose héréditaire
    - en: Dubin-Johnson syndrome
      fr: Syndrome de Dubin-Johnson
    - en: Acute viral hepatitis
      fr: Hépatite virale aiguë
    - en: Gilbert’s syndrome
      fr: Syndrome de Gilbert
      correct: true
  explanation:
    en: Mild, isolated unconjugated hyperbilirubinaemia without haemolysis is Gilbert’s syndrome, which is harmless. Spherocytosis also raises unconjugated bilirubin, but with high reticulocytes and low haptoglobin.
    fr: Une hyperbilirubinémie libre modérée et isolée, sans hémolyse, est un syndrome de Gilbert, bénin. La sphérocytose élève aussi la bilirubine libre, mais avec des réticulocytes hauts et une haptoglobine basse.

- slug: digestive-high-ferritin-next-test
  premium: true
  stem:
    en: A 48-year-old man has fatigue, painful second and third knuckles and a ferritin of 950 µg/L. His CRP is normal. Which test comes next?
    fr: Un homme de 48 ans a une asthénie, des douleurs des deuxième et troisième métacarpophalangiennes et une ferritine à 950 µg/L. La CRP est normale. Quel examen demandez-vous ensuite ?
  options:
    - en: Liver MRI to measure iron
      fr: IRM hépatique avec mesure de la charge en fer
    - en: Serum caeruloplasmin
      fr: Céruloplasmine
    - en: Liver biopsy with iron staining
      fr: Biopsie hépatique avec coloration de Perls
    - en: Transferrin saturation
      fr: Coefficient de saturation de la transferrine
      correct: true
  explanation:
    en: A saturation above 45% suggests haemochromatosis and leads to HFE testing; a normal one points to alcohol or metabolic syndrome. MRI measures the overload later without giving its cause, and liver biopsy is no longer needed for the diagnosis.
    fr: Une saturation supérieure à 45 % évoque une hémochromatose et fait rechercher la mutation HFE ; normale, elle oriente vers l’alcool ou le syndrome métabolique. L’IRM quantifie ensuite la surcharge sans en donner la cause, et la biopsie hépatique n’est plus nécessaire au diagnostic.

- slug: digestive-chronic-pancreatitis-complications
  premium: true
  stem:
    en: A 53-year-old man has had alcohol-related chronic calcifying pancreatitis for 12 years. Which complications can it cause?
    fr: Un homme de 53 ans a une pancréatite chronique calcifiante alcoolique depuis 12 ans. Quelles complications peut-elle entraîner ?
  options:
    - en: Diabetes
      fr: Un diabète
      correct: true
    - en: Duodenal villous atrophy
      fr: Une atrophie villositaire duodénale
    - en: Steatorrhoea
      fr: Une stéatorrhée
      correct: true
    - en: Compression of the common bile duct
      fr: Une compression de la voie biliaire principale
      correct: true
    - en: Primary sclerosing cholangitis
      fr: Une cholangite sclérosante primitive
  explanation:
    en: 'Fibrosis destroys both enzyme and insulin secretion, and can narrow the bile duct in the head of the gland. His malabsorption comes from poor digestion: villous atrophy would indicate another disease, such as coeliac disease. Primary sclerosing cholangitis goes with inflammatory bowel disease.'
    fr: 'La fibrose détruit les sécrétions exocrine et endocrine, et peut enserrer le cholédoque dans la tête du pancréas. Sa malabsorption est une maldigestion : une atrophie villositaire signerait une autre maladie, comme la maladie cœliaque. La cholangite sclérosante primitive s’associe aux MICI.'

- slug: digestive-painful-defecation
  stem:
    en: A constipated 31-year-old woman has a tearing anal pain with each stool, which returns as a burning ache for an hour, and a streak of red blood on the paper. There is no lump or fever. What is the most likely diagnosis?
    fr: Une femme constipée de 31 ans a une douleur anale déchirante à chaque selle, qui reprend ensuite pendant une heure à type de brûlure, avec une trace de sang rouge sur le papier. Elle n’a ni tuméfaction ni fièvre. Quel est le diagnostic le plus probable ?
  options:
    - en: Perianal abscess
      fr: Abcès de la marge anale
    - en: Thrombosed external haemorrhoid
      fr: Thrombose hémorroïdaire externe
    - en: Anal fissure
      fr: Fissure anale
      correct: true
    - en: Rectal prolapse
      fr: Prolapsus rectal
  explanation:
    en: Pain triggered by each stool and lingering afterwards is typical of a fissure, seen by gently parting the anal folds. A thrombosed haemorrhoid hurts constantly and forms a bluish lump.
    fr: Une douleur déclenchée par chaque selle et se prolongeant ensuite est typique de la fissure, visible en déplissant la marge anale. La thrombose hémorroïdaire donne une douleur continue et une tuméfaction bleutée.

- slug: digestive-lynch-syndrome-clues
  premium: true
  stem:
    en: A man has been diagnosed with right colon cancer. Which findings suggest Lynch syndrome?
    fr: On découvre un cancer du côlon droit chez un homme. Quels éléments font évoquer un syndrome de Lynch ?
  options:
    - en: He is 41 years old
      fr: Il a 41 ans
      correct: true
    - en: His mother had endometrial cancer at 47
      fr: Sa mère a eu un cancer de l’endomètre à 47 ans
      correct: true
    - en: He has dark spots on his lips
      fr: Il a une lentiginose des lèvres
    - en: His colon holds hundreds of adenomas
      fr: Son côlon porte des centaines d’adénomes
    - en: The tumour shows microsatellite instability
      fr: La tumeur présente une instabilité microsatellitaire
      correct: true
  explanation:
    en: An inherited mismatch repair defect causes early colon and endometrial cancers with microsatellite instability. Hundreds of adenomas indicate familial adenomatous polyposis, and lip spots Peutz-Jeghers syndrome.
    fr: Un défaut héréditaire de réparation des mésappariements donne des cancers précoces du côlon et de l’endomètre, avec instabilité microsatellitaire. Des centaines d’adénomes signent une polypose adénomateuse familiale, et la lentiginose un syndrome de Peutz-Jeghers.

- slug: digestive-epigastric-pain-and-sweating
  stem:
    en: A 68-year-old man with diabetes has had epigastric pain, nausea and sweating for an hour. His abdomen is soft and not tender. Which test comes first?
    fr: Un diabétique de 68 ans a depuis une heure une douleur épigastrique, des nausées et des sueurs. L’abdomen est souple et indolore à la palpation. Quel examen réalisez-vous en premier ?
  options:
    - en: An upper endoscopy
      fr: Une endoscopie haute
    - en: An electrocardiogram
      fr: Un électrocardiogramme
      correct: true
    - en: Serum lipase
      fr: Une lipasémie
    - en: An abdominal ultrasound
      fr: Une échographie abdominale
  explanation:
    en: Epigastric pain with a normal abdomen may be an inferior myocardial infarction, so the ECG is done within 10 minutes. Lipase is reasonable afterwards, but pancreatitis would usually be tender.
    fr: 'Une épigastralgie avec un abdomen normal peut être un infarctus inférieur : l’ECG se fait dans les 10 minutes. La lipasémie se justifie ensuite, mais une pancréatite serait en général douloureuse à la palpation.'

- slug: digestive-chest-pain-after-vomiting
  premium: true
  stem:
    en: After violent vomiting at the end of a heavy meal, a 55-year-old man has severe chest pain and breathlessness. You feel crackling under the skin of his neck. What is the most likely diagnosis?
    fr: Après de violents vomissements à la fin d’un repas copieux, un homme de 55 ans a une douleur thoracique intense et une dyspnée. Vous palpez une crépitation neigeuse cervicale. Quel est le diagnostic le plus probable ?
  options:
    - en: Oesophageal rupture
      fr: Rupture de l’œsophage
      correct: true
    - en: Acute aortic dissection
      fr: Dissection aortique aiguë
    - en: Aspiration pneumonia
      fr: Pneumopathie d’inhalation
    - en: Mallory-Weiss tear
      fr: Syndrome de Mallory-Weiss
  explanation:
    en: 'Vomiting, chest pain and subcutaneous emphysema suggest Boerhaave’s syndrome, which needs urgent CT and a surgeon. A Mallory-Weiss tear involves only the mucosa: it bleeds but lets no air out.'
    fr: 'Vomissements, douleur thoracique et emphysème sous-cutané évoquent un syndrome de Boerhaave : scanner et avis chirurgical en urgence. La déchirure de Mallory-Weiss ne touche que la muqueuse : elle saigne, mais ne laisse pas fuir d’air.'

- slug: digestive-drugs-to-avoid-in-ascites
  premium: true
  stem:
    en: A 60-year-old woman has decompensated cirrhosis with ascites. Which drugs should she avoid because they endanger her kidneys?
    fr: Une femme de 60 ans a une cirrhose décompensée avec ascite. Quels médicaments faut-il éviter en raison de leur risque rénal ?
  options:
    - en: Gentamicin
      fr: Gentamicine
      correct: true
    - en: Ramipril
      fr: Ramipril
      correct: true
    - en: Paracetamol, 2 g a day
      fr: Paracétamol, 2 g par jour
    - en: Ibuprofen
      fr: Ibuprofène
      correct: true
    - en: Lactulose
      fr: Lactulose
  explanation:
    en: Her renal perfusion depends on prostaglandins and angiotensin, which NSAIDs and ACE inhibitors block, and aminoglycosides are directly toxic. Paracetamol at a reduced dose remains her safest painkiller.
    fr: Sa perfusion rénale dépend des prostaglandines et de l’angiotensine, que bloquent les AINS et les IEC, et les aminosides sont directement néphrotoxiques. Le paracétamol à dose réduite reste l’antalgique le plus sûr.
