specialty: paediatrics
premium: true
title:
  en: Bronchiolitis
  fr: Bronchiolite aiguë
pathophysiology:
  en: |-
    A virus, most often **respiratory syncytial virus (RSV)**, spreads from the nose to the bronchioles. Oedema, mucus and shed cells plug these tiny airways, causing air trapping and patches of collapse.

    Bronchospasm plays little part, which is why **bronchodilators do not help**. Young infants breathe through the nose, so a blocked nose adds to the work of breathing and hinders feeding.
  fr: |-
    Un virus, le plus souvent le **virus respiratoire syncytial (VRS)**, descend du nez vers les bronchioles. Œdème, mucus et cellules desquamées obstruent ces voies très étroites, d’où une distension et des atélectasies.

    Le bronchospasme intervient peu, ce qui explique **l’inefficacité des bronchodilatateurs**. Le jeune nourrisson respire par le nez : l’obstruction nasale majore la gêne et perturbe les tétées.
key_points:
  en: |-
    - **The diagnosis is clinical:** in an infant under 12 months, a cold followed in 2 to 3 days by cough, fast breathing, recession and crackles or wheeze.
    - Symptoms peak around **days 3 to 5**. The cough can last 3 to 4 weeks.
    - Judge severity **after clearing the nose**: alertness, respiratory rate, work of breathing, oxygen saturation and feeding.
    - **Vulnerable infants:** age under 2 to 3 months, prematurity, significant heart or lung disease, neuromuscular disease, immunodeficiency, difficult home circumstances.
    - No routine chest radiograph or blood tests.
    - **Prevention:** nirsevimab for the infant or RSV vaccination in pregnancy, hand washing, a smoke-free home.
  fr: |-
    - **Le diagnostic est clinique :** avant 12 mois, rhinite suivie en 2 à 3 jours de toux, de polypnée, de signes de lutte et de crépitants ou de sibilants.
    - Les symptômes culminent entre **le 3e et le 5e jour**. La toux peut durer 3 à 4 semaines.
    - La gravité s’évalue **après désobstruction nasale** : état général, fréquence respiratoire, signes de lutte, SpO₂ et prise alimentaire.
    - **Critères de vulnérabilité :** âge inférieur à 2 à 3 mois, prématurité, cardiopathie ou maladie pulmonaire, maladie neuromusculaire, déficit immunitaire, contexte social difficile.
    - Ni radiographie de thorax ni bilan sanguin systématiques.
    - **Prévention :** nirsévimab chez le nourrisson ou vaccination contre le VRS pendant la grossesse, lavage des mains, éviction du tabac.
red_flags:
  en: |-
    - **Apnoea**, cyanosis, floppiness or drowsiness.
    - Respiratory rate of **60/min or more**, marked recession or grunting.
    - Slow (under 30/min) or shallow breathing with fading effort: **exhaustion**, not improvement.
    - Oxygen saturation persistently below 92%.
    - **Less than half the usual intake** over three feeds in a row.
    - Age under 6 weeks.
    - A large liver, a murmur or disproportionate tachycardia: consider heart failure.
  fr: |-
    - **Apnées**, cyanose, hypotonie ou somnolence.
    - Fréquence respiratoire d’**au moins 60/min**, signes de lutte intenses ou geignement.
    - Respiration lente (moins de 30/min) ou superficielle, signes de lutte qui s’effacent : c’est un **épuisement**, pas une amélioration.
    - SpO₂ durablement inférieure à 92 %.
    - **Moins de la moitié des rations** sur trois prises consécutives.
    - Âge inférieur à 6 semaines.
    - Hépatomégalie, souffle ou tachycardie disproportionnée : penser à l’insuffisance cardiaque.
course_of_action:
  en: |-
    1. **Mild, at home:** saline to clear a blocked nose, smaller and more frequent feeds, sleeping flat on the back, no tobacco smoke.
    2. Explain the warning signs and **review within 24 to 48 hours** if the illness is in its first two days.
    3. **Send to hospital** for any red flag, and more readily if the infant is vulnerable.
    4. In hospital, give **oxygen** for a saturation persistently below 92% (British guidance: 90% from 6 weeks of age, without underlying disease), and nasogastric feeds if intake is poor.
    5. Apnoea, exhaustion or hypercapnia calls for **intensive care** and respiratory support, usually CPAP.
    6. **Do not prescribe** bronchodilators, corticosteroids, cough medicines or routine chest physiotherapy. Keep antibiotics for a bacterial co-infection.
  fr: |-
    1. **Forme légère, à domicile :** lavages de nez au sérum physiologique, repas fractionnés, couchage à plat sur le dos, éviction du tabac.
    2. Expliquer les signes d’alerte et **réévaluer sous 24 à 48 heures** si la gêne évolue depuis moins de deux jours.
    3. **Adresser à l’hôpital** au moindre signe de gravité, et plus largement en cas de vulnérabilité.
    4. À l’hôpital, **oxygène** si la SpO₂ reste inférieure à 92 % (90 % à partir de 6 semaines et sans comorbidité, selon les recommandations britanniques), et nutrition entérale si les apports sont insuffisants.
    5. Apnées, épuisement ou hypercapnie imposent **les soins critiques** et un support ventilatoire, en général une CPAP.
    6. **Ne pas prescrire** de bronchodilatateur, de corticoïde, d’antitussif ni de kinésithérapie respiratoire systématique. Réserver les antibiotiques aux surinfections bactériennes.
source_citation: "NICE NG9. Bronchiolitis in children: diagnosis and management (recommendations). HAS. Prise en charge du premier épisode de bronchiolite aiguë chez le nourrisson de moins de 12 mois, 2019 (assessment checklist)."
