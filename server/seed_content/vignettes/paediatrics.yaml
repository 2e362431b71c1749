- slug: paediatrics-barking-cough-at-night
  text:
    en: A vaccinated 2-year-old with a cold wakes at night with a barking cough and a hoarse voice. He has stridor when he cries. His temperature is 38.1 °C; he is alert, drinks well and does not drool.
    fr: Un enfant de 2 ans, vacciné et enrhumé, se réveille la nuit avec une toux aboyante et une voix rauque. Il a un stridor aux pleurs et 38,1 °C. Il est bien éveillé, boit normalement et ne bave pas.
  choices:
    - en: Acute epiglottitis
      fr: Épiglottite aiguë
    - en: Viral croup
      fr: Laryngite sous-glottique
      correct: true
    - en: Inhaled foreign body
      fr: Inhalation de corps étranger
    - en: Asthma
      fr: Crise d’asthme
  explanation:
    en: A barking cough, hoarseness and stridor after a cold are croup, treated with one dose of oral corticosteroid. Epiglottitis gives a toxic, drooling child who sits forward and hardly coughs.
    fr: Toux aboyante, voix rauque et stridor au cours d’un rhume signent la laryngite, traitée par une dose de corticoïde oral. L’épiglottite donne un enfant d’aspect toxique, assis penché en avant, qui bave et ne tousse presque pas.

- slug: paediatrics-hungry-after-vomiting
  text:
    en: A 5-week-old boy has had increasingly forceful, milky vomits after every feed for 6 days. He is ravenous afterwards and has lost weight. He has no fever or diarrhoea. Chloride is 88 mmol/L, potassium 3.2 mmol/L and bicarbonate 34 mmol/L.
    fr: Un garçon de 5 semaines a depuis 6 jours des vomissements de lait, en jet, après chaque biberon. Il reste affamé et a perdu du poids. Il n’a ni fièvre ni diarrhée. Chlore 88 mmol/L, potassium 3,2 mmol/L, bicarbonates 34 mmol/L.
  choices:
    - en: Gastro-oesophageal reflux
      fr: Reflux gastro-œsophagien
    - en: Congenital adrenal hyperplasia
      fr: Hyperplasie congénitale des surrénales
    - en: Pyloric stenosis
      fr: Sténose du pylore
      correct: true
    - en: Midgut volvulus
      fr: Volvulus du grêle
  explanation:
    en: Projectile, non-bilious vomiting in a hungry baby with hypochloraemic alkalosis is pyloric stenosis. Confirm by ultrasound and correct the alkalosis before surgery. Adrenal hyperplasia also causes vomiting and weight loss, but with acidosis and high potassium.
    fr: Des vomissements en jet non bilieux chez un nourrisson affamé, avec alcalose hypochlorémique, signent la sténose du pylore. L’échographie confirme, et l’alcalose se corrige avant d’opérer. L’hyperplasie des surrénales fait aussi vomir et maigrir, mais avec acidose et hyperkaliémie.

- slug: paediatrics-screaming-and-pallor
  text:
    en: Since this morning, an 8-month-old has screamed and turned pale every 20 minutes, then lain quietly in between. She has vomited three times and refuses her bottle. She has no fever or diarrhoea, and her groins are normal.
    fr: Depuis ce matin, une fille de 8 mois hurle et pâlit toutes les 20 minutes, puis reste prostrée entre les crises. Elle a vomi trois fois et refuse le biberon. Elle n’a ni fièvre ni diarrhée, et les orifices herniaires sont libres.
  choices:
    - en: Infantile colic
      fr: Coliques du nourrisson
    - en: Viral gastroenteritis
      fr: Gastro-entérite virale
    - en: Incarcerated inguinal hernia
      fr: Hernie inguinale étranglée
    - en: Intussusception
      fr: Invagination intestinale aiguë
      correct: true
  must_not_miss: true
  explanation:
    en: Regular bouts of pain with pallor, vomiting and refusal to feed call for an urgent ultrasound, without waiting for blood in the stool. Colic ends by 4 to 5 months and leaves a baby well, and gastroenteritis needs diarrhoea.
    fr: Des crises douloureuses régulières avec pâleur, vomissements et refus du biberon imposent une échographie urgente, sans attendre les rectorragies. Les coliques cessent vers 4 à 5 mois et respectent l’état général, et il n’y a pas de gastro-entérite sans diarrhée.
  related_sheet: intussusception

- slug: paediatrics-first-wheeze-in-december
  text:
    en: In December, a thriving 4-month-old has had a runny nose for 3 days and now coughs and feeds slowly. Temperature 38 °C, 54 breaths/min, mild recession, with crackles and wheeze in both lungs. There is no murmur and the liver is not enlarged.
    fr: En décembre, un nourrisson de 4 mois à la croissance normale, enrhumé depuis 3 jours, tousse et boit lentement. Il a 38 °C, une fréquence respiratoire à 54/min, un léger tirage, des crépitants et des sibilants bilatéraux. Il n’a ni souffle ni hépatomégalie.
  choices:
    - en: Acute bronchiolitis
      fr: Bronchiolite aiguë
      correct: true
    - en: Lobar pneumonia
      fr: Pneumonie lobaire
    - en: Heart failure
      fr: Insuffisance cardiaque
    - en: Whooping cough
      fr: Coqueluche
  explanation:
    en: A cold followed by diffuse crackles and wheeze in a young infant in winter is bronchiolitis, and needs no tests. Pneumonia gives high fever and focal signs; heart failure gives poor growth, a large liver and often a murmur.
    fr: Un rhume suivi de crépitants et de sibilants diffus, en hiver, chez un jeune nourrisson, est une bronchiolite et ne demande aucun examen. La pneumonie donne une fièvre élevée et un foyer ; l’insuffisance cardiaque, une mauvaise prise de poids, un gros foie et souvent un souffle.
  related_sheet: bronchiolitis

- slug: paediatrics-fever-and-spreading-spots
  text:
    en: A 3-year-old has had a temperature of 40 °C for 6 hours. She is drowsy, with cold hands, a pulse of 180/min and a capillary refill of 4 seconds. Dark spots that do not blanch, some 5 mm across, are spreading over her legs and trunk.
    fr: Une enfant de 3 ans a 40 °C depuis 6 heures. Elle est somnolente, les mains froides, avec un pouls à 180/min et un temps de recoloration de 4 secondes. Des taches sombres ne s’effaçant pas à la pression, certaines de 5 mm, s’étendent sur les jambes et le tronc.
  choices:
    - en: Purpura fulminans
      fr: Purpura fulminans
      correct: true
    - en: IgA vasculitis
      fr: Purpura rhumatoïde
    - en: Immune thrombocytopenia
      fr: Purpura thrombopénique immunologique
    - en: Scarlet fever
      fr: Scarlatine
  must_not_miss: true
  explanation:
    en: Fever, shock and spreading purpura call for ceftriaxone or cefotaxime at once, before any test or transfer; meningococcus is the leading cause. IgA vasculitis and immune thrombocytopenia cause purpura in a child who is neither shocked nor highly febrile.
    fr: Fièvre, choc et purpura extensif imposent d’injecter immédiatement ceftriaxone ou céfotaxime, avant tout examen ou transfert ; le méningocoque est le premier responsable. Purpura rhumatoïde et purpura thrombopénique surviennent chez un enfant sans choc ni forte fièvre.
  related_sheet: fever-in-infants

- slug: paediatrics-six-days-of-fever
  premium: true
  text:
    en: A vaccinated 2-year-old has had a high fever for 6 days despite amoxicillin. He is very irritable, with red eyes without discharge, cracked lips, a rash, swollen hands and feet, and one 2 cm neck node. He has no cough.
    fr: Un enfant de 2 ans, vacciné, a une fièvre élevée depuis 6 jours malgré l’amoxicilline. Très irritable, il a les yeux rouges sans sécrétions, les lèvres fissurées, une éruption, un œdème des mains et des pieds et une adénopathie cervicale de 2 cm. Il ne tousse pas.
  choices:
    - en: Scarlet fever
      fr: Scarlatine
    - en: Kawasaki disease
      fr: Maladie de Kawasaki
      correct: true
    - en: Measles
      fr: Rougeole
    - en: Amoxicillin allergy
      fr: Allergie à l’amoxicilline
  must_not_miss: true
  explanation:
    en: Five days of fever with changes in the eyes, mouth, skin, extremities and nodes is Kawasaki disease. Immunoglobulin before day 10 prevents most coronary aneurysms. Scarlet fever spares the eyes and responds to amoxicillin; measles comes with cough and coryza.
    fr: Cinq jours de fièvre avec atteinte des yeux, de la bouche, de la peau, des extrémités et des ganglions définissent la maladie de Kawasaki. Les immunoglobulines avant le 10e jour préviennent la plupart des anévrismes coronaires. La scarlatine épargne les yeux et cède sous amoxicilline ; la rougeole s’accompagne de toux et de coryza.
  related_sheet: fever-in-infants

- slug: paediatrics-pale-after-diarrhoea
  premium: true
  text:
    en: A week after bloody diarrhoea, a 3-year-old is pale and tired and has hardly passed urine, although she drinks. Her eyelids are puffy and she has gained weight. Haemoglobin is 7 g/dL and platelets are 45 × 10⁹/L.
    fr: Une semaine après une diarrhée sanglante, une enfant de 3 ans est pâle, fatiguée, et n’urine presque plus alors qu’elle boit. Ses paupières sont gonflées et elle a pris du poids. L’hémoglobine est à 7 g/dL et les plaquettes à 45 G/L.
  choices:
    - en: Severe dehydration
      fr: Déshydratation sévère
    - en: Acute glomerulonephritis
      fr: Glomérulonéphrite aiguë
    - en: Haemolytic uraemic syndrome
      fr: Syndrome hémolytique et urémique
      correct: true
    - en: Nephrotic syndrome
      fr: Syndrome néphrotique
  must_not_miss: true
  explanation:
    en: Anaemia, low platelets and kidney failure after bloody diarrhoea point to Shiga toxin-producing E. coli. Look for schistocytes and check potassium urgently. Dehydration also reduces urine output, but with weight loss and no anaemia.
    fr: Anémie, thrombopénie et insuffisance rénale après une diarrhée sanglante orientent vers un E. coli producteur de shigatoxine. Il faut chercher des schizocytes et doser la kaliémie en urgence. Une déshydratation réduit aussi la diurèse, mais avec perte de poids et sans anémie.
  related_sheet: gastroenteritis-in-children

- slug: paediatrics-green-vomit-in-a-newborn
  premium: true
  text:
    en: A 6-day-old who passed meconium on the first day and had been feeding well suddenly vomits green fluid three times. He is pale and in pain. His abdomen is flat, his groins are normal and he has no fever.
    fr: Un nouveau-né de 6 jours, qui a émis son méconium le premier jour et tétait bien, a brutalement trois vomissements verts. Il est pâle et douloureux. Le ventre est plat, les orifices herniaires sont libres et il n’a pas de fièvre.
  choices:
    - en: Duodenal atresia
      fr: Atrésie duodénale
    - en: Pyloric stenosis
      fr: Sténose du pylore
    - en: Hirschsprung’s disease
      fr: Maladie de Hirschsprung
    - en: Midgut volvulus
      fr: Volvulus du grêle
      correct: true
  must_not_miss: true
  explanation:
    en: Green vomit with a flat abdomen after days of normal feeding is volvulus on a malrotation until proved otherwise; the bowel can die within hours. Duodenal atresia presents from the first feeds, and Hirschsprung’s disease with late meconium and distension.
    fr: Des vomissements verts à ventre plat, après un intervalle libre, sont un volvulus sur malrotation jusqu’à preuve du contraire ; le grêle peut se nécroser en quelques heures. L’atrésie duodénale se révèle dès les premières tétées, et la maladie de Hirschsprung par un retard d’émission du méconium et un ballonnement.

- slug: paediatrics-febrile-and-not-walking
  premium: true
  text:
    en: A 3-year-old has refused to stand since yesterday. Her temperature is 39.3 °C. She holds her left hip flexed and screams at the slightest rotation. CRP is 96 mg/L, and ultrasound shows a hip effusion.
    fr: Une enfant de 3 ans refuse de poser le pied depuis hier. Elle a 39,3 °C, garde la hanche gauche fléchie et hurle à la moindre rotation. La CRP est à 96 mg/L et l’échographie montre un épanchement de la hanche.
  choices:
    - en: Transient synovitis
      fr: Synovite aiguë transitoire
    - en: Septic arthritis
      fr: Arthrite septique
      correct: true
    - en: Perthes disease
      fr: Ostéochondrite primitive
    - en: Juvenile idiopathic arthritis
      fr: Arthrite juvénile idiopathique
  must_not_miss: true
  explanation:
    en: Fever, refusal to bear weight and a high CRP with an effusion call for urgent aspiration, then IV antibiotics. Transient synovitis also gives an effusion, but in a well child with little or no fever who can usually still walk.
    fr: Fièvre, impotence totale et CRP élevée avec épanchement imposent une ponction en urgence, puis une antibiothérapie IV. La synovite transitoire donne aussi un épanchement, mais chez un enfant en forme, peu ou pas fébrile, qui marche en boitant.

- slug: paediatrics-knee-pain-at-13
  premium: true
  text:
    en: An overweight 13-year-old has limped for a month, with pain in his right knee but no injury or fever. The knee is normal. When you flex his right hip, it rolls outwards, and internal rotation is lost.
    fr: Un garçon de 13 ans en surpoids boite depuis un mois et se plaint du genou droit, sans traumatisme ni fièvre. Le genou est normal. À la flexion, la hanche droite part en rotation externe, et la rotation interne est abolie.
  choices:
    - en: Osgood-Schlatter disease
      fr: Maladie d’Osgood-Schlatter
    - en: Transient synovitis of the hip
      fr: Synovite aiguë transitoire de hanche
    - en: Perthes disease
      fr: Ostéochondrite primitive de hanche
    - en: Slipped upper femoral epiphysis
      fr: Épiphysiolyse fémorale supérieure
      correct: true
  must_not_miss: true
  explanation:
    en: "Knee pain with a normal knee comes from the hip. In an overweight adolescent, obligatory external rotation means a slipped epiphysis: stop weight bearing, obtain radiographs and call the surgeon. Osgood-Schlatter disease gives a tender tibial tuberosity and a normal hip."
    fr: "Une gonalgie à genou normal vient de la hanche. Chez un adolescent en surpoids, la rotation externe automatique signe l’épiphysiolyse : arrêt de l’appui, radiographies et avis chirurgical. La maladie d’Osgood-Schlatter donne une tubérosité tibiale douloureuse, avec une hanche normale."

- slug: paediatrics-rash-as-the-fever-ends
  premium: true
  text:
    en: A 10-month-old had a temperature of 39.5 °C for 3 days, but kept playing and had no cough or red eyes. Today the fever has gone and small pink spots that blanch have appeared on her trunk. She has taken only paracetamol.
    fr: Une fille de 10 mois a eu 39,5 °C pendant 3 jours, bien tolérés, sans toux ni conjonctivite. Aujourd’hui, la fièvre est tombée et de petites macules rosées, s’effaçant à la pression, sont apparues sur le tronc. Elle n’a reçu que du paracétamol.
  choices:
    - en: Roseola infantum
      fr: Exanthème subit
      correct: true
    - en: Measles
      fr: Rougeole
    - en: Scarlet fever
      fr: Scarlatine
    - en: Erythema infectiosum
      fr: Mégalérythème épidémique
  explanation:
    en: A rash that appears as three days of high fever end is roseola, caused by human herpesvirus 6, and needs no treatment. In measles the rash starts on the head at the height of the fever, in a miserable child with cough and conjunctivitis.
    fr: Une éruption qui apparaît à la chute de trois jours de forte fièvre est un exanthème subit, dû à l’herpèsvirus humain 6, et ne se traite pas. Dans la rougeole, l’éruption débute à la tête en pleine fièvre, chez un enfant abattu, avec toux et conjonctivite.
  related_sheet: fever-in-infants

- slug: paediatrics-drowsy-with-a-bruise
  premium: true
  text:
    en: A 3-month-old is brought in pale and drowsy after vomiting and a brief seizure. He has no fever, and no fall is reported. His fontanelle is tense and there is a bruise on his chest. Fundoscopy shows many haemorrhages in both retinas. Platelets and clotting are normal.
    fr: Un nourrisson de 3 mois est amené pâle et somnolent, après des vomissements et une brève convulsion. Il est apyrétique et aucune chute n’est rapportée. La fontanelle est tendue et il a une ecchymose thoracique. Le fond d’œil montre des hémorragies rétiniennes bilatérales diffuses. Plaquettes et hémostase sont normales.
  choices:
    - en: Bacterial meningitis
      fr: Méningite bactérienne
    - en: Vitamin K deficiency bleeding
      fr: Hémorragie par carence en vitamine K
    - en: Abusive head trauma
      fr: Syndrome du bébé secoué
      correct: true
    - en: Infantile spasms
      fr: Spasmes infantiles
  must_not_miss: true
  explanation:
    en: Raised intracranial pressure, diffuse retinal haemorrhages and a bruise in a baby who cannot move about indicate inflicted injury. He needs urgent CT, admission and a safeguarding report. Meningitis would not explain the bruise and retinal findings, and vitamin K deficiency prolongs clotting times.
    fr: "Hypertension intracrânienne, hémorragies rétiniennes diffuses et ecchymose chez un nourrisson qui ne se déplace pas signent un traumatisme infligé : scanner urgent, hospitalisation et signalement. Une méningite n’expliquerait ni l’ecchymose ni le fond d’œil, et une carence en vitamine K abaisse le TP."
