- slug: digestive-pain-through-to-the-back
  text:
    en: A 54-year-old woman with known gallstones has had severe epigastric pain going through to her back for eight hours, with repeated vomiting. Leaning forward eases it. She is afebrile, her abdomen is tender but not rigid, and her ECG is normal.
    fr: Une femme de 54 ans, porteuse de calculs vésiculaires, a depuis huit heures une douleur épigastrique intense et transfixiante, avec des vomissements répétés. L’antéflexion la soulage. Elle est apyrétique, l’abdomen est sensible sans contracture et l’ECG est normal.
  choices:
    - en: Biliary colic
      fr: Colique hépatique
    - en: Acute pancreatitis
      fr: Pancréatite aiguë
      correct: true
    - en: Acute cholecystitis
      fr: Cholécystite aiguë
    - en: Perforated peptic ulcer
      fr: Ulcère perforé
  must_not_miss: true
  explanation:
    en: Prolonged pain going through to the back and eased by leaning forward suggests pancreatitis; a lipase three times normal confirms it. Biliary colic settles within six hours.
    fr: Une douleur transfixiante prolongée, calmée par l’antéflexion, évoque une pancréatite ; une lipasémie à trois fois la normale la confirme. Une colique hépatique cède en moins de six heures.
  related_sheet: acute-pancreatitis

- slug: digestive-pain-fever-jaundice
  text:
    en: A 72-year-old man had right upper quadrant pain yesterday, then rigors during the night. This morning his eyes are yellow and his urine is dark. His temperature is 39.4 °C and his pulse 112/min.
    fr: Un homme de 72 ans a eu hier une douleur de l’hypocondre droit, puis des frissons dans la nuit. Ce matin, ses conjonctives sont jaunes et ses urines foncées. La température est à 39,4 °C et le pouls à 112/min.
  choices:
    - en: Pancreatic head cancer
      fr: Cancer de la tête du pancréas
    - en: Viral hepatitis
      fr: Hépatite virale
    - en: Acute cholecystitis
      fr: Cholécystite aiguë
    - en: Acute cholangitis
      fr: Angiocholite aiguë
      correct: true
  must_not_miss: true
  explanation:
    en: Pain, fever and jaundice in that order mean an infected, obstructed bile duct, which needs antibiotics and drainage. Cholecystitis blocks only the gallbladder and does not usually cause frank jaundice.
    fr: Douleur, fièvre puis ictère signent l’infection d’une voie biliaire obstruée, à traiter par antibiotiques et drainage. La cholécystite n’obstrue que la vésicule et ne donne pas, en règle, d’ictère franc.
  related_sheet: gallstone-complications

- slug: digestive-pain-that-moved
  text:
    en: A 17-year-old girl had pain around the navel yesterday, which has settled in the right iliac fossa. She is off her food, with a temperature of 38 °C and local guarding. She has never had sex. Urine dipstick and hCG are negative.
    fr: Une adolescente de 17 ans a eu hier une douleur périombilicale, maintenant fixée en fosse iliaque droite. Elle n’a pas faim, a 38 °C et une défense localisée. Elle n’a jamais eu de rapport sexuel. La bandelette urinaire et les hCG sont négatives.
  choices:
    - en: Acute appendicitis
      fr: Appendicite aiguë
      correct: true
    - en: Ovarian torsion
      fr: Torsion d’annexe
    - en: Acute pyelonephritis
      fr: Pyélonéphrite aiguë
    - en: Acute salpingitis
      fr: Salpingite aiguë
  must_not_miss: true
  explanation:
    en: Migrating pain with anorexia, a low fever and guarding is appendicitis; ultrasound is the first test. Ovarian torsion starts abruptly, low and to one side, with early vomiting.
    fr: Une douleur migratrice avec anorexie, fièvre modérée et défense est une appendicite ; l’échographie est le premier examen. La torsion d’annexe débute brutalement, d’emblée latéropelvienne, avec des vomissements précoces.
  related_sheet: acute-appendicitis

- slug: digestive-left-iliac-fossa-pain
  text:
    en: A 64-year-old man has had steady left iliac fossa pain for three days, with constipation and a temperature of 38.3 °C. He is passing wind and has seen no blood. There is localised tenderness without distension. CRP is 96 mg/L.
    fr: Un homme de 64 ans a depuis trois jours une douleur continue de la fosse iliaque gauche, avec constipation et fièvre à 38,3 °C. Les gaz sont conservés et il n’a pas saigné. La douleur provoquée est localisée, sans météorisme. La CRP est à 96 mg/L.
  choices:
    - en: Left renal colic
      fr: Colique néphrétique gauche
    - en: Sigmoid volvulus
      fr: Volvulus du sigmoïde
    - en: Sigmoid diverticulitis
      fr: Diverticulite sigmoïdienne
      correct: true
    - en: Ischaemic colitis
      fr: Colite ischémique
  explanation:
    en: Febrile left iliac fossa pain at this age is usually diverticulitis; CT confirms it and looks for an abscess. Ischaemic colitis causes sudden cramps followed by bloody diarrhoea.
    fr: Une douleur fébrile de la fosse iliaque gauche à cet âge est le plus souvent une diverticulite ; le scanner la confirme et cherche un abcès. La colite ischémique donne des crampes brutales suivies d’une diarrhée sanglante.

- slug: digestive-years-of-bloating
  text:
    en: For three years a 28-year-old woman has had bloating and cramps on most days, eased by opening her bowels. Her stools alternate between hard and loose, without blood, and never wake her. Her weight is stable. Blood count, CRP and transglutaminase antibodies are normal.
    fr: Depuis trois ans, une femme de 28 ans a presque chaque jour des ballonnements et des crampes, soulagés par la défécation. Diarrhée et constipation alternent, sans sang ni réveil nocturne. Son poids est stable. Hémogramme, CRP et anticorps antitransglutaminase sont normaux.
  choices:
    - en: Exocrine pancreatic insufficiency
      fr: Insuffisance pancréatique exocrine
    - en: Irritable bowel syndrome
      fr: Syndrome de l’intestin irritable
      correct: true
    - en: Crohn’s disease
      fr: Maladie de Crohn
    - en: Coeliac disease
      fr: Maladie cœliaque
  explanation:
    en: Chronic pain linked to defecation and stool form, with no alarm feature, allows a positive diagnosis without colonoscopy. Crohn’s disease would be suggested by weight loss, night-time symptoms or inflammation.
    fr: Des douleurs chroniques liées à la défécation et au transit, sans signe d’alarme, permettent un diagnostic positif sans coloscopie. Un amaigrissement, des symptômes nocturnes ou un syndrome inflammatoire feraient évoquer une maladie de Crohn.

- slug: digestive-agony-with-a-soft-abdomen
  premium: true
  text:
    en: An 80-year-old woman with atrial fibrillation stopped her anticoagulant last month. Three hours ago she developed sudden, agonising central abdominal pain and passed one loose stool. Morphine barely helps, yet her abdomen is soft and flat. Lactate is normal.
    fr: Une femme de 80 ans en fibrillation atriale a arrêté son anticoagulant le mois dernier. Depuis trois heures, elle a une douleur périombilicale brutale et atroce, avec une selle liquide. La morphine la soulage à peine, mais le ventre est plat et souple. Le lactate est normal.
  choices:
    - en: Perforated peptic ulcer
      fr: Ulcère gastroduodénal perforé
    - en: Acute infectious gastroenteritis
      fr: Gastro-entérite aiguë infectieuse
    - en: Acute mesenteric ischaemia
      fr: Ischémie mésentérique aiguë
      correct: true
    - en: Sigmoid volvulus
      fr: Volvulus du sigmoïde
  must_not_miss: true
  explanation:
    en: Pain out of proportion to the signs, with a source of emboli, needs immediate CT angiography; lactate rises only once the bowel is dying. A perforated ulcer would make the abdomen rigid.
    fr: Une douleur disproportionnée à l’examen, sur cardiopathie emboligène, impose un angioscanner immédiat ; le lactate ne monte qu’au stade de nécrose. Un ulcère perforé donnerait une contracture.

- slug: digestive-board-like-abdomen
  premium: true
  text:
    en: A 46-year-old smoker has taken ketoprofen for back pain for three weeks. Two hours ago he felt a stabbing epigastric pain that spread across the abdomen. He lies motionless. His abdomen is rigid and liver dullness has disappeared.
    fr: Un fumeur de 46 ans prend du kétoprofène depuis trois semaines pour une lombalgie. Il y a deux heures, il a ressenti un coup de poignard épigastrique qui a diffusé à tout l’abdomen. Il reste immobile. Il a une contracture, et la matité préhépatique a disparu.
  choices:
    - en: Perforated peptic ulcer
      fr: Ulcère gastroduodénal perforé
      correct: true
    - en: Acute cholecystitis
      fr: Cholécystite aiguë
    - en: Acute pancreatitis
      fr: Pancréatite aiguë
    - en: Ruptured aortic aneurysm
      fr: Rupture d’anévrisme de l’aorte abdominale
  must_not_miss: true
  explanation:
    en: 'Sudden pain, rigidity and signs of free air in someone on an NSAID mean perforation: call the surgeon. Pancreatitis is as painful, but does not abolish liver dullness.'
    fr: 'Douleur brutale, contracture et signes de pneumopéritoine sous AINS signent la perforation : il faut appeler le chirurgien. La pancréatite est aussi douloureuse, mais n’efface pas la matité hépatique.'

- slug: digestive-vomiting-blood-with-ascites
  premium: true
  text:
    en: A 57-year-old man who has drunk heavily for thirty years suddenly vomits a large amount of red blood, without pain or previous retching. He has spider naevi, ascites and a large spleen. His pulse is 118/min.
    fr: Un homme de 57 ans, qui boit beaucoup depuis trente ans, vomit brutalement une grande quantité de sang rouge, sans douleur ni efforts de vomissement préalables. Il a des angiomes stellaires, une ascite et une splénomégalie. Le pouls est à 118/min.
  choices:
    - en: Spontaneous oesophageal rupture
      fr: Perforation spontanée de l’œsophage
    - en: Bleeding duodenal ulcer
      fr: Ulcère duodénal hémorragique
    - en: Mallory-Weiss tear
      fr: Syndrome de Mallory-Weiss
    - en: Bleeding oesophageal varices
      fr: Rupture de varices œsophagiennes
      correct: true
  must_not_miss: true
  explanation:
    en: 'With signs of portal hypertension, haematemesis is variceal in about 70% of cases: start a vasoactive drug and an antibiotic before endoscopy. A Mallory-Weiss tear follows repeated retching.'
    fr: 'En présence de signes d’hypertension portale, une hématémèse est variqueuse dans environ 70 % des cas : vasoactif et antibiotique se débutent avant l’endoscopie. Le syndrome de Mallory-Weiss suit des efforts de vomissement répétés.'
  related_sheet: upper-gastrointestinal-bleeding

- slug: digestive-cramps-and-an-old-scar
  premium: true
  text:
    en: A 61-year-old woman who had an open hysterectomy ten years ago has had waves of central abdominal pain since last night, with early, copious green vomiting. She has passed no wind today. She is moderately distended, with high-pitched bowel sounds and no hernia.
    fr: Une femme de 61 ans, hystérectomisée par laparotomie il y a dix ans, a depuis cette nuit des douleurs périombilicales par vagues, avec des vomissements bilieux précoces et abondants. Elle n’a plus de gaz. Le météorisme est modéré, les bruits sont métalliques et les orifices herniaires libres.
  choices:
    - en: Gastric outlet obstruction
      fr: Sténose du pylore
    - en: Obstructing sigmoid cancer
      fr: Cancer du sigmoïde en occlusion
    - en: Paralytic ileus
      fr: Iléus réflexe
    - en: Adhesive small bowel obstruction
      fr: Occlusion du grêle sur bride
      correct: true
  must_not_miss: true
  explanation:
    en: Colic, early bilious vomiting and a scar point to adhesions; CT looks for strangulation. An obstructing sigmoid cancer builds over days, with marked distension and late vomiting.
    fr: Coliques, vomissements bilieux précoces et cicatrice orientent vers une bride ; le scanner cherche une strangulation. Un cancer sigmoïdien occlusif s’installe en plusieurs jours, avec un météorisme majeur et des vomissements tardifs.

- slug: digestive-painless-jaundice
  premium: true
  text:
    en: A 69-year-old man has become steadily more jaundiced over three weeks, with itching, pale stools and a 7 kg weight loss. He has had no pain or fever. A smooth, non-tender gallbladder is palpable.
    fr: Un homme de 69 ans a un ictère qui fonce sans rémission depuis trois semaines, avec prurit, selles décolorées et perte de 7 kg. Il n’a eu ni douleur ni fièvre. On palpe une grosse vésicule lisse et indolore.
  choices:
    - en: Primary biliary cholangitis
      fr: Cholangite biliaire primitive
    - en: Common bile duct stone
      fr: Lithiase de la voie biliaire principale
    - en: Pancreatic head cancer
      fr: Cancer de la tête du pancréas
      correct: true
    - en: Hilar cholangiocarcinoma
      fr: Cholangiocarcinome du hile
  must_not_miss: true
  explanation:
    en: Painless, progressive jaundice with a distended gallbladder means a tumour blocking the lower bile duct. A hilar cholangiocarcinoma lies above the cystic duct, so the gallbladder stays empty.
    fr: 'Un ictère nu et progressif avec grosse vésicule traduit un obstacle tumoral du bas cholédoque. Un cholangiocarcinome du hile siège en amont du canal cystique : la vésicule reste vide.'
  related_sheet: gallstone-complications

- slug: digestive-weeks-of-bloody-diarrhoea
  premium: true
  text:
    en: For two months a 26-year-old non-smoker has passed four loose stools a day with blood and mucus, and urgency. Stool tests are negative and the anus is normal. Endoscopy shows continuous inflammation from the rectum to the splenic flexure, with a sharp upper limit.
    fr: Depuis deux mois, un non-fumeur de 26 ans a quatre selles glairosanglantes par jour, avec des besoins impérieux. Les examens de selles sont négatifs et l’anus est normal. L’endoscopie montre une inflammation continue du rectum à l’angle gauche, à limite supérieure nette.
  choices:
    - en: Ischaemic colitis
      fr: Colite ischémique
    - en: Ulcerative colitis
      fr: Rectocolite hémorragique
      correct: true
    - en: Crohn’s disease
      fr: Maladie de Crohn
    - en: Pseudomembranous colitis
      fr: Colite pseudomembraneuse
  explanation:
    en: Continuous inflammation that starts in the rectum is typical of ulcerative colitis. Crohn’s disease leaves healthy stretches between lesions and often involves the ileum or anus.
    fr: Une atteinte continue partant du rectum est typique de la rectocolite hémorragique. La maladie de Crohn laisse des intervalles de muqueuse saine et touche souvent l’iléon ou l’anus.

- slug: digestive-food-and-drink-both-stick
  premium: true
  text:
    en: For two years a 38-year-old woman has felt both food and drink stick behind her breastbone, more on some days than others. At night she brings up undigested, non-acid food. Endoscopy shows retained saliva but no stricture, and biopsies are normal.
    fr: Depuis deux ans, une femme de 38 ans a une dysphagie rétrosternale capricieuse, aux liquides comme aux solides. La nuit, elle régurgite des aliments non digérés, sans acidité. L’endoscopie montre une stase salivaire sans sténose, et les biopsies sont normales.
  choices:
    - en: Achalasia
      fr: Achalasie
      correct: true
    - en: Pharyngeal pouch
      fr: Diverticule de Zenker
    - en: Eosinophilic oesophagitis
      fr: Œsophagite à éosinophiles
    - en: Oesophageal cancer
      fr: Cancer de l’œsophage
  explanation:
    en: Variable dysphagia for liquids as well as solids, without a lesion, is a motor disorder; manometry confirms achalasia. A pharyngeal pouch also causes regurgitation, but in older people and with dysphagia in the neck.
    fr: Une dysphagie capricieuse touchant aussi les liquides, sans lésion, est un trouble moteur ; la manométrie confirme l’achalasie. Le diverticule de Zenker fait aussi régurgiter, mais chez le sujet âgé, avec une dysphagie cervicale.
