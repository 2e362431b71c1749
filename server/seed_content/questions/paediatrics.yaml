- slug: paediatrics-measuring-dehydration
  stem:
    en: A 7-month-old with diarrhoea weighs 7.36 kg. Three days ago, on the same scales, she weighed 8 kg. What is her estimated fluid deficit?
    fr: Une fille de 7 mois qui a la diarrhée pèse 7,36 kg. Il y a trois jours, sur la même balance, elle pesait 8 kg. À combien estimez-vous sa déshydratation ?
  options:
    - en: 3% of body weight
      fr: 3 % du poids du corps
    - en: 6.4% of body weight
      fr: 6,4 % du poids du corps
    - en: 8% of body weight
      fr: 8 % du poids du corps
      correct: true
    - en: 12% of body weight
      fr: 12 % du poids du corps
  explanation:
    en: "Weight lost over a few days is water: 640 g out of 8,000 g is 8%, a moderate dehydration that needs supervised rehydration. The figure of 6.4% comes from dividing by 10 kg instead of her previous weight."
    fr: "Le poids perdu en quelques jours est de l’eau : 640 g sur 8 000 g font 8 %, soit une déshydratation modérée, à corriger sous surveillance. On obtient 6,4 % en rapportant la perte à 10 kg au lieu du poids antérieur."
  related_sheet: gastroenteritis-in-children

- slug: paediatrics-home-care-for-diarrhoea
  stem:
    en: A breastfed 9-month-old has had watery diarrhoea since yesterday. He is alert, drinks well and has lost 2% of his weight. What do you advise?
    fr: Un nourrisson de 9 mois, allaité, a une diarrhée aqueuse depuis hier. Il est éveillé, boit bien et a perdu 2 % de son poids. Que conseillez-vous ?
  options:
    - en: Offer oral rehydration solution often
      fr: Proposer souvent un soluté de réhydratation orale
      correct: true
    - en: Stop solid food for 48 hours
      fr: Arrêter les aliments solides pendant 48 heures
    - en: Give loperamide after each stool
      fr: Donner du lopéramide après chaque selle
    - en: Continue breastfeeding
      fr: Poursuivre l’allaitement
      correct: true
    - en: Change to a lactose-free formula
      fr: Passer à un lait sans lactose
  explanation:
    en: Rehydration solution replaces his losses, while breast milk and his usual food help the gut to recover. Fasting delays recovery, a lactose-free formula has no place in a breastfed baby with a mild illness, and loperamide is contraindicated at his age.
    fr: Le soluté compense les pertes, tandis que le lait maternel et l’alimentation habituelle aident la muqueuse à se réparer. La diète retarde la guérison, un lait sans lactose n’a pas sa place chez un enfant allaité peu atteint, et le lopéramide est contre-indiqué à son âge.
  related_sheet: gastroenteritis-in-children
  source_citation: "Guarino A et al. ESPGHAN/ESPID evidence-based guidelines for the management of acute gastroenteritis in children in Europe: update 2014. J Pediatr Gastroenterol Nutr 2014;59:132-152 (abstract)."

- slug: paediatrics-maintenance-fluids
  premium: true
  stem:
    en: A well-hydrated child weighing 16 kg must stay nil by mouth. By the Holliday-Segar formula, what is the daily maintenance volume?
    fr: Un enfant de 16 kg, bien hydraté, doit rester à jeun. Selon la formule de Holliday et Segar, quels sont ses besoins hydriques quotidiens de base ?
  options:
    - en: 800 mL
      fr: 800 mL
    - en: 1,300 mL
      fr: 1 300 mL
      correct: true
    - en: 1,120 mL
      fr: 1 120 mL
    - en: 1,600 mL
      fr: 1 600 mL
  explanation:
    en: "Count 100 mL/kg for the first 10 kg, 50 mL/kg for the next 10 and 20 mL/kg beyond: 1,000 + 300 mL. Applying 100 mL/kg to the whole weight gives 1,600 mL, too much. Use an isotonic crystalloid with glucose; acutely ill children often need less."
    fr: "On compte 100 mL/kg pour les 10 premiers kilos, 50 mL/kg pour les 10 suivants et 20 mL/kg au-delà : 1 000 + 300 mL. Appliquer 100 mL/kg à tout le poids donne 1 600 mL, ce qui est excessif. On utilise un cristalloïde isotonique additionné de glucose, souvent en quantité moindre en cas de maladie aiguë."
  source_citation: "ESPNIC guidelines on intravenous maintenance fluid therapy in children. doi:10.1007/s00134-022-06882-z (abstract)."

- slug: paediatrics-imaging-for-bouts-of-pain
  stem:
    en: A 10-month-old has had bouts of screaming with pallor and vomiting for 5 hours. Between bouts, her examination is normal. What do you do?
    fr: Une fille de 10 mois a depuis 5 heures des accès de cris avec pâleur et vomissements. Entre les crises, l’examen est normal. Que faites-vous ?
  options:
    - en: Request an urgent abdominal radiograph
      fr: Une radiographie de l’abdomen en urgence
    - en: Request an abdominal CT
      fr: Un scanner abdominal injecté
    - en: Review if blood appears in the stool
      fr: Une réévaluation en cas de rectorragies
    - en: Request an urgent ultrasound
      fr: Une échographie abdominale en urgence
      correct: true
  explanation:
    en: The history alone suggests intussusception, which ultrasound confirms or excludes without radiation. A radiograph can be normal, as can the examination between bouts. Blood in the stool is a late sign of bowel injury.
    fr: L’interrogatoire suffit à évoquer une invagination, que l’échographie affirme ou élimine sans irradiation. La radiographie peut être normale, tout comme l’examen entre les crises. Les rectorragies sont un signe tardif de souffrance digestive.
  related_sheet: intussusception
  source_citation: Hwang et al. Current diagnosis and image-guided reduction for intussusception in children. Clin Exp Pediatr 2023;66(1) (abstract).

- slug: paediatrics-enema-contraindications
  premium: true
  stem:
    en: Ultrasound confirms an ileocolic intussusception in an infant. What rules out reduction by enema?
    fr: L’échographie confirme une invagination iléocolique chez un nourrisson. Qu’est-ce qui contre-indique la réduction par lavement ?
  options:
    - en: A streak of blood in the nappy
      fr: Une trace de sang dans la couche
    - en: Free air in the abdomen
      fr: Un pneumopéritoine
      correct: true
    - en: Generalised abdominal rigidity
      fr: Une contracture abdominale généralisée
      correct: true
    - en: Symptoms for 12 hours
      fr: Une évolution depuis 12 heures
    - en: One previous episode
      fr: Un antécédent d’invagination
  explanation:
    en: Perforation and peritonitis require surgery, as does shock that persists despite resuscitation. Rectal bleeding lowers the success rate a little but does not forbid an attempt. A 12-hour history or a first recurrence is still treated by enema.
    fr: Perforation et péritonite imposent la chirurgie, de même qu’un choc persistant malgré la réanimation. Les rectorragies diminuent un peu les chances de succès sans interdire le lavement. Une évolution de 12 heures ou une première récidive relève toujours du lavement.
  related_sheet: intussusception
  source_citation: Hwang et al. Current diagnosis and image-guided reduction for intussusception in children. Clin Exp Pediatr 2023;66(1) (abstract).

- slug: paediatrics-mild-bronchiolitis-care
  stem:
    en: A 6-month-old has a first, mild bronchiolitis with a blocked nose. Saturation is 97% and she takes three quarters of her feeds. What do you recommend?
    fr: Une fille de 6 mois a une première bronchiolite, légère, avec le nez bouché. La saturation est à 97 % et elle prend les trois quarts de ses biberons. Que recommandez-vous ?
  options:
    - en: Saline to clear the nose
      fr: Des lavages de nez au sérum physiologique
      correct: true
    - en: Inhaled salbutamol
      fr: Du salbutamol inhalé
    - en: A short course of prednisolone
      fr: Une cure courte de prednisolone
    - en: Chest percussion physiotherapy
      fr: Une kinésithérapie par clapping
    - en: Smaller, more frequent feeds
      fr: Des repas fractionnés
      correct: true
  explanation:
    en: "Treatment is supportive: a clear nose, enough milk and parents who know the warning signs. The airways are plugged rather than in spasm, so salbutamol does not help. Neither corticosteroids nor chest percussion shorten the illness."
    fr: "Le traitement est symptomatique : un nez dégagé, des apports suffisants et des parents informés des signes d’alerte. Les bronchioles sont obstruées et non spasmées, d’où l’inefficacité du salbutamol. Ni les corticoïdes ni le clapping ne raccourcissent la maladie."
  related_sheet: bronchiolitis

- slug: paediatrics-bronchiolitis-referral
  stem:
    en: You see an infant with bronchiolitis in general practice. What requires referral to hospital?
    fr: Vous voyez au cabinet un nourrisson atteint de bronchiolite. Qu’est-ce qui impose de l’adresser à l’hôpital ?
  options:
    - en: Wheeze heard throughout both lungs
      fr: Des sibilants diffus dans les deux champs
    - en: Pauses in breathing seen by the parents
      fr: Des apnées constatées par les parents
      correct: true
    - en: Less than half the usual milk intake
      fr: Des prises inférieures à la moitié des rations
      correct: true
    - en: An oxygen saturation of 89%
      fr: Une saturation à 89 %
      correct: true
    - en: A temperature of 38.2 °C at 8 months
      fr: Une température à 38,2 °C à 8 mois
  explanation:
    en: Apnoea, poor feeding and hypoxaemia each need hospital care. The amount of wheeze does not measure severity, since an exhausted baby may have a quiet chest, and a mild fever at 8 months is expected.
    fr: Apnées, difficultés alimentaires et hypoxémie justifient chacune l’hôpital. L’intensité des sibilants ne mesure pas la gravité, car un nourrisson épuisé peut avoir un thorax silencieux, et une fièvre modérée à 8 mois est attendue.
  related_sheet: bronchiolitis

- slug: paediatrics-fever-at-18-days
  stem:
    en: An 18-day-old has a rectal temperature of 38.4 °C. He feeds fairly well and his examination is normal. His brother has a cold. What do you do?
    fr: Un nouveau-né de 18 jours a 38,4 °C de température rectale. Il boit assez bien et son examen est normal. Son frère est enrhumé. Que faites-vous ?
  options:
    - en: Admit for cultures and IV antibiotics
      fr: Hospitalisation, prélèvements et antibiotiques IV
      correct: true
    - en: Give paracetamol and review tomorrow
      fr: Paracétamol et réévaluation le lendemain
    - en: Send home if a urine dipstick is negative
      fr: Retour à domicile si la bandelette urinaire est négative
    - en: Prescribe oral amoxicillin
      fr: Amoxicilline orale à domicile
  explanation:
    en: At this age a normal examination does not exclude bacteraemia or meningitis. He needs blood, urine and usually cerebrospinal fluid cultures, then antibiotics. Neither a brother’s cold nor a negative dipstick makes it safe to wait.
    fr: À cet âge, un examen normal n’élimine ni une bactériémie ni une méningite. Il faut hémoculture, ECBU et en règle ponction lombaire, puis une antibiothérapie. Ni le rhume du frère ni une bandelette négative n’autorisent à attendre.
  related_sheet: fever-in-infants

- slug: paediatrics-paracetamol-dose
  stem:
    en: A 2-year-old weighing 12 kg is uncomfortable with a fever. Which dose of oral paracetamol do you prescribe?
    fr: Un enfant de 2 ans, pesant 12 kg, supporte mal sa fièvre. Quelle dose de paracétamol oral prescrivez-vous ?
  options:
    - en: 60 mg every 6 hours
      fr: 60 mg toutes les 6 heures
    - en: 180 mg every 6 hours
      fr: 180 mg toutes les 6 heures
      correct: true
    - en: 720 mg every 6 hours
      fr: 720 mg toutes les 6 heures
    - en: 500 mg every 12 hours
      fr: 500 mg toutes les 12 heures
  explanation:
    en: "The dose is 15 mg/kg every 6 hours, or 60 mg/kg a day. The figure of 720 mg is his total for the day: giving it at each dose would be a hepatotoxic overdose."
    fr: "La posologie est de 15 mg/kg toutes les 6 heures, soit 60 mg/kg par jour. Les 720 mg représentent sa dose quotidienne : les donner à chaque prise serait un surdosage hépatotoxique."
  related_sheet: fever-in-infants

- slug: paediatrics-fever-without-a-focus
  stem:
    en: A vaccinated 8-month-old girl has had a temperature of 39.4 °C for 3 days. She looks well and a full examination finds nothing. Which test comes first?
    fr: Une fille de 8 mois, vaccinée, a 39,4 °C depuis 3 jours. Son état général est bon et l’examen complet ne trouve rien. Quel examen demandez-vous en premier ?
  options:
    - en: A chest radiograph
      fr: Une radiographie de thorax
    - en: A lumbar puncture
      fr: Une ponction lombaire
    - en: A urine dipstick
      fr: Une bandelette urinaire
      correct: true
    - en: A throat swab
      fr: Un prélèvement de gorge
  explanation:
    en: Urinary infection is the commonest hidden bacterial infection in infants, and fever is often its only sign. A positive dipstick is confirmed by culture of a clean sample. A chest radiograph rarely helps without cough or fast breathing.
    fr: L’infection urinaire est la plus fréquente des infections bactériennes occultes du nourrisson, et la fièvre en est souvent le seul signe. Une bandelette positive se confirme par un ECBU recueilli proprement. La radiographie est peu rentable sans toux ni polypnée.
  related_sheet: fever-in-infants

- slug: paediatrics-simple-febrile-seizure
  stem:
    en: A child has had a seizure with a temperature of 39.5 °C. What fits a simple febrile seizure?
    fr: Un enfant a convulsé lors d’une fièvre à 39,5 °C. Qu’est-ce qui est compatible avec une crise fébrile simple ?
  options:
    - en: Jerking of the left arm only
      fr: Des clonies limitées au bras gauche
    - en: A second seizure 6 hours later
      fr: Une deuxième crise 6 heures plus tard
    - en: An age of 20 months
      fr: Un âge de 20 mois
      correct: true
    - en: Generalised jerking for 3 minutes
      fr: Des clonies généralisées pendant 3 minutes
      correct: true
    - en: A normal examination an hour later
      fr: Un examen normal une heure après
      correct: true
  explanation:
    en: A simple febrile seizure is generalised, shorter than 15 minutes, single within 24 hours and followed by full recovery, in a child of the usual age. It needs no EEG or imaging. A focal seizure or an early recurrence makes it complex and calls for hospital assessment.
    fr: Une crise fébrile simple est généralisée, de moins de 15 minutes, unique sur 24 heures et suivie d’une récupération complète, à l’âge habituel. Elle ne justifie ni EEG ni imagerie. Un caractère focal ou une récidive précoce la rend complexe et impose une évaluation hospitalière.
  related_sheet: fever-in-infants
  source_citation: "Srour M, Périvier M. Crises fébriles : conduite à tenir, 2023. doi:10.1016/j.jpp.2022.11.003 (abstract)."

- slug: paediatrics-meningitis-signs-in-infants
  premium: true
  stem:
    en: A 4-month-old has a temperature of 39.2 °C and a supple neck. What should make you suspect meningitis?
    fr: Un nourrisson de 4 mois a 39,2 °C et une nuque souple. Qu’est-ce qui doit faire suspecter une méningite ?
  options:
    - en: A bulging fontanelle when calm
      fr: Une fontanelle bombée en dehors des pleurs
      correct: true
    - en: Crying that worsens when he is held
      fr: Des pleurs majorés quand on le prend dans les bras
      correct: true
    - en: Unusual floppiness
      fr: Une hypotonie inhabituelle
      correct: true
    - en: Flushed cheeks at the peak of fever
      fr: Des joues rouges au pic fébrile
    - en: Moaning and refusing feeds
      fr: Un geignement avec refus de boire
      correct: true
  explanation:
    en: Neck stiffness is often absent in infants. Changes in tone and behaviour, pain on handling and a bulging fontanelle are the signs that call for lumbar puncture. Flushed cheeks are an ordinary effect of fever; it is a grey colour that is worrying.
    fr: La raideur de nuque manque souvent chez le nourrisson. Ce sont les troubles du tonus et du comportement, la douleur à la mobilisation et le bombement de la fontanelle qui font poser l’indication de ponction lombaire. Des joues rouges sont banales ; c’est le teint gris qui inquiète.
  related_sheet: fever-in-infants

- slug: paediatrics-croup-treatment
  stem:
    en: A 2-year-old with croup has stridor at rest, marked recession and agitation. What do you give?
    fr: Un enfant de 2 ans atteint de laryngite a un stridor de repos, un tirage marqué et une agitation. Que lui administrez-vous ?
  options:
    - en: Nebulised salbutamol
      fr: Du salbutamol en nébulisation
    - en: Oral dexamethasone
      fr: De la dexaméthasone orale
      correct: true
    - en: Oral amoxicillin
      fr: De l’amoxicilline orale
    - en: Nebulised adrenaline
      fr: De l’adrénaline en nébulisation
      correct: true
    - en: A light sedative
      fr: Un sédatif léger
  explanation:
    en: Adrenaline shrinks the subglottic oedema within minutes, while the corticosteroid takes over for the following hours; observe him as the adrenaline wears off. Salbutamol acts on the bronchi, not the larynx. The cause is viral, and sedation is dangerous.
    fr: L’adrénaline réduit l’œdème sous-glottique en quelques minutes, et le corticoïde prend le relais ; il faut surveiller l’enfant quand l’effet de l’adrénaline s’estompe. Le salbutamol agit sur les bronches, pas sur le larynx. La cause est virale, et toute sédation est dangereuse.

- slug: paediatrics-choking-infant
  stem:
    en: An 8-month-old chokes on a piece of apple. She is conscious but cannot cry or cough. What do you do first?
    fr: Une fille de 8 mois s’étouffe avec un morceau de pomme. Elle est consciente, mais ne peut ni crier ni tousser. Que faites-vous en premier ?
  options:
    - en: Up to five back blows
      fr: Jusqu’à cinq claques dans le dos
      correct: true
    - en: Up to five abdominal thrusts
      fr: Jusqu’à cinq compressions abdominales
    - en: A blind finger sweep
      fr: Un balayage de la bouche au doigt, à l’aveugle
    - en: Five rescue breaths
      fr: Cinq insufflations
  explanation:
    en: Hold her face down, head low, and give up to five back blows, then five chest thrusts if they fail. Abdominal thrusts can injure an infant’s liver, and a blind sweep pushes the object deeper. Rescue breaths begin if she loses consciousness.
    fr: On la place à plat ventre, tête en bas, pour donner jusqu’à cinq claques dorsales, puis cinq compressions thoraciques en cas d’échec. Les compressions abdominales peuvent léser le foie du nourrisson, et le doigt enfonce le corps étranger. Les insufflations débutent si elle perd connaissance.

- slug: paediatrics-cough-after-peanuts
  premium: true
  stem:
    en: Yesterday a 2-year-old had a violent choking fit while eating peanuts. He now seems well, but breath sounds are reduced on the right. An inspiratory chest radiograph is normal. What is the next step?
    fr: Hier, un enfant de 2 ans a eu un violent accès de suffocation en mangeant des cacahuètes. Il paraît aller bien, mais le murmure vésiculaire est diminué à droite. La radiographie en inspiration est normale. Que proposez-vous ?
  options:
    - en: Chest physiotherapy
      fr: Une kinésithérapie respiratoire
    - en: A trial of salbutamol
      fr: Un essai de salbutamol
    - en: Review in a month
      fr: Un contrôle dans un mois
    - en: Bronchoscopy under anaesthesia
      fr: Une bronchoscopie sous anesthésie générale
      correct: true
  explanation:
    en: A witnessed choking episode with one-sided signs requires prompt bronchoscopy. Peanuts are radiolucent, so a normal film is no reason to wait. Physiotherapy could move the fragment into the trachea.
    fr: "Un syndrome de pénétration avec asymétrie auscultatoire impose une bronchoscopie rapide. La cacahuète est radiotransparente : un cliché normal n’autorise pas à attendre. La kinésithérapie pourrait mobiliser le fragment vers la trachée."

- slug: paediatrics-lobar-pneumonia-antibiotic
  premium: true
  stem:
    en: A vaccinated 3-year-old with no allergies has a sudden fever of 39.8 °C, fast breathing and right lower lobe consolidation. She drinks well and her saturation is 97%. Which antibiotic do you choose?
    fr: Une enfant de 3 ans, vaccinée et sans allergie, a une fièvre brutale à 39,8 °C, une polypnée et un foyer du lobe inférieur droit. Elle boit bien et sa saturation est à 97 %. Quel antibiotique choisissez-vous ?
  options:
    - en: Azithromycin
      fr: L’azithromycine
    - en: Cefixime
      fr: Le céfixime
    - en: Amoxicillin
      fr: L’amoxicilline
      correct: true
    - en: Ciprofloxacin
      fr: La ciprofloxacine
  explanation:
    en: Sudden lobar pneumonia is pneumococcal until proved otherwise, and oral amoxicillin is the best treatment, with review at 48 to 72 hours. A macrolide targets Mycoplasma, which begins gradually in older children, and many pneumococci resist it.
    fr: "Une pneumonie lobaire brutale est à pneumocoque jusqu’à preuve du contraire : amoxicilline orale et réévaluation après 48 à 72 heures. Un macrolide vise le mycoplasme, de début progressif chez l’enfant plus grand, et de nombreux pneumocoques y résistent."

- slug: paediatrics-whooping-cough-at-six-weeks
  premium: true
  stem:
    en: A 6-week-old has fits of coughing with cyanosis and no fever. Her father has been coughing for two weeks. What is appropriate?
    fr: Une fille de 6 semaines a des quintes de toux cyanosantes, sans fièvre. Son père tousse depuis deux semaines. Que proposez-vous ?
  options:
    - en: Pertussis serology
      fr: Une sérologie de la coqueluche
    - en: A cough suppressant at night
      fr: Un antitussif le soir
    - en: Admission with continuous monitoring
      fr: Une hospitalisation sous surveillance scopée
      correct: true
    - en: A nasopharyngeal PCR test
      fr: Une PCR sur prélèvement nasopharyngé
      correct: true
    - en: A macrolide antibiotic
      fr: Un traitement par macrolide
      correct: true
  explanation:
    en: Whooping cough can cause fatal apnoea before 3 months, so she is admitted. PCR confirms it, and a macrolide stops transmission; her household needs treatment or prophylaxis too. Serology is of no use at this age, and cough suppressants are contraindicated.
    fr: Avant 3 mois, la coqueluche expose à des apnées mortelles et impose l’hospitalisation. La PCR la confirme et le macrolide interrompt la transmission ; l’entourage relève aussi d’un traitement ou d’une prophylaxie. La sérologie n’a pas d’intérêt, et les antitussifs sont contre-indiqués.

- slug: paediatrics-swelling-behind-the-ear
  premium: true
  stem:
    en: An 18-month-old with acute otitis media is still febrile. His ear is pushed forward by a red, tender swelling behind it. What does he need?
    fr: Un enfant de 18 mois ayant une otite moyenne aiguë reste fébrile. Le pavillon est décollé par une tuméfaction rétro-auriculaire rouge et douloureuse. Que lui faut-il ?
  options:
    - en: Admission for IV antibiotics
      fr: Une antibiothérapie IV à l’hôpital
      correct: true
    - en: A different oral antibiotic
      fr: Un autre antibiotique oral
    - en: Antibiotic ear drops
      fr: Des gouttes auriculaires antibiotiques
    - en: An oral corticosteroid
      fr: Une corticothérapie orale
  explanation:
    en: This is acute mastoiditis. He needs IV antibiotics and an urgent ENT opinion, with imaging and drainage as required. Changing the oral antibiotic suits simple treatment failure, not a bone infection that can spread to the venous sinuses and meninges.
    fr: "C’est une mastoïdite aiguë : antibiothérapie IV et avis ORL urgent, avec imagerie et drainage selon les cas. Changer d’antibiotique oral convient à un simple échec de traitement, pas à une infection osseuse qui peut gagner les sinus veineux et les méninges."

- slug: paediatrics-worrying-jaundice
  stem:
    en: You examine a jaundiced baby who was born at term. What indicates that the jaundice is not physiological?
    fr: Vous examinez un nouveau-né à terme ictérique. Qu’est-ce qui indique que l’ictère n’est pas physiologique ?
  options:
    - en: Onset at 12 hours of life
      fr: Un début à 12 heures de vie
      correct: true
    - en: Pale stools
      fr: Des selles décolorées
      correct: true
    - en: Onset on the third day
      fr: Un début au troisième jour
    - en: Purely unconjugated bilirubin
      fr: Une bilirubine exclusivement libre
    - en: An enlarged spleen
      fr: Une splénomégalie
      correct: true
  explanation:
    en: Jaundice in the first 24 hours or with a large spleen suggests haemolysis or infection, and pale stools mean cholestasis. Physiological jaundice is unconjugated, begins on day 2 or 3 and is isolated; its level must still be plotted against age in hours.
    fr: Un ictère des 24 premières heures ou avec splénomégalie évoque une hémolyse ou une infection, et des selles décolorées une cholestase. L’ictère physiologique est à bilirubine libre, débute au 2e ou 3e jour et reste isolé ; son taux doit tout de même être rapporté à l’âge en heures.

- slug: paediatrics-pale-stools-at-four-weeks
  premium: true
  stem:
    en: A breastfed 4-week-old is gaining weight but is still jaundiced. Her stools are putty-coloured and her urine is dark. Which diagnosis must be excluded urgently?
    fr: Une fille de 4 semaines, allaitée, grossit bien mais reste ictérique. Ses selles sont couleur mastic et ses urines foncées. Quel diagnostic faut-il éliminer en urgence ?
  options:
    - en: Breast milk jaundice
      fr: Un ictère au lait de mère
    - en: Gilbert’s syndrome
      fr: Une maladie de Gilbert
    - en: ABO incompatibility
      fr: Une incompatibilité ABO
    - en: Biliary atresia
      fr: Une atrésie des voies biliaires
      correct: true
  explanation:
    en: "Pale stools and dark urine mean cholestasis: measure conjugated bilirubin and refer at once, since the earlier the Kasai operation, the better it works. Breast milk jaundice is unconjugated and leaves the stools yellow. Good weight gain is no reassurance."
    fr: "Selles décolorées et urines foncées signent une cholestase : il faut doser la bilirubine conjuguée et adresser sans délai, car l’intervention de Kasai réussit d’autant mieux qu’elle est précoce. L’ictère au lait de mère est à bilirubine libre, avec des selles colorées. Une bonne prise de poids ne rassure pas."

- slug: paediatrics-newborn-not-breathing
  premium: true
  stem:
    en: A baby born at term is floppy and not breathing after being dried, stimulated and positioned. The heart rate is 80/min. What is the next step?
    fr: Un nouveau-né à terme reste hypotonique et ne respire pas après séchage, stimulation et positionnement de la tête. La fréquence cardiaque est à 80/min. Quelle est l’étape suivante ?
  options:
    - en: Chest compressions
      fr: Des compressions thoraciques
    - en: Mask ventilation with air
      fr: Une ventilation au masque en air
      correct: true
    - en: Free-flow 100% oxygen
      fr: De l’oxygène pur en débit libre
    - en: Adrenaline by the umbilical vein
      fr: De l’adrénaline par la veine ombilicale
  explanation:
    en: A newborn’s bradycardia comes from unaerated lungs, so ventilation starts within the first minute, with air at term. Compressions are added only if the rate stays below 60/min despite effective ventilation. Free-flow oxygen cannot reach the lungs of a baby who is not breathing.
    fr: "La bradycardie du nouveau-né vient d’un défaut d’aération pulmonaire : on ventile dès la première minute, en air chez l’enfant à terme. Les compressions ne s’ajoutent que si la fréquence reste inférieure à 60/min malgré une ventilation efficace. L’oxygène en débit libre est inutile en apnée."

- slug: paediatrics-safe-sleep
  stem:
    en: The parents of a newborn ask how to reduce the risk of sudden infant death. What do you recommend?
    fr: Les parents d’un nouveau-né demandent comment réduire le risque de mort inattendue du nourrisson. Que recommandez-vous ?
  options:
    - en: Sleeping on the side after feeds
      fr: Le couchage sur le côté après les repas
    - en: Sleeping on the back
      fr: Le couchage sur le dos
      correct: true
    - en: A padded cot bumper
      fr: Un tour de lit rembourré
    - en: A separate cot in the parents’ room
      fr: Un lit à part dans la chambre des parents
      correct: true
    - en: A smoke-free home
      fr: Un logement sans tabac
      correct: true
  explanation:
    en: The baby sleeps on the back, on a firm mattress in an empty cot, in the parents’ room for the first 6 months. The side position is unstable and lets the baby roll face down, and bumpers, pillows and duvets can obstruct breathing.
    fr: L’enfant dort sur le dos, sur un matelas ferme, dans un lit vide placé dans la chambre des parents les 6 premiers mois. Sur le côté, il peut basculer sur le ventre ; tour de lit, oreiller et couette exposent à l’enfouissement.

- slug: paediatrics-developmental-red-flags
  stem:
    en: You carry out routine checks on children born at term. What calls for further assessment?
    fr: Vous assurez le suivi systématique d’enfants nés à terme. Qu’est-ce qui justifie un bilan ?
  options:
    - en: Not sitting unsupported at 11 months
      fr: L’absence de station assise à 11 mois
      correct: true
    - en: Loss of acquired words at 20 months
      fr: La perte de mots acquis à 20 mois
      correct: true
    - en: Using only the left hand at 6 months
      fr: L’usage exclusif de la main gauche à 6 mois
      correct: true
    - en: Not walking alone at 13 months
      fr: L’absence de marche autonome à 13 mois
    - en: Fear of strangers at 9 months
      fr: La peur de l’étranger à 9 mois
  explanation:
    en: Sitting is expected by 9 months, and any regression is abnormal. A hand preference before one year suggests weakness of the other side. Walking may normally begin as late as 18 months, and fear of strangers is a normal stage.
    fr: La station assise est attendue à 9 mois, et toute régression est anormale. Une préférence manuelle avant un an évoque un déficit de l’autre côté. La marche peut s’acquérir normalement jusqu’à 18 mois, et la peur de l’étranger est une étape normale.

- slug: paediatrics-faltering-growth-and-diarrhoea
  premium: true
  stem:
    en: Since the age of 9 months, a 16-month-old on a varied diet has had bulky stools, a swollen abdomen and faltering weight. She is miserable and iron-deficient, with no chest symptoms. What is the first step?
    fr: Depuis l’âge de 9 mois, une enfant de 16 mois à l’alimentation diversifiée a des selles abondantes, un gros ventre et une cassure pondérale. Elle est triste et carencée en fer, sans signe respiratoire. Que prescrivez-vous en premier ?
  options:
    - en: A month’s trial of a gluten-free diet
      fr: Un régime d’épreuve sans gluten pendant un mois
    - en: Colonoscopy with biopsies
      fr: Une coloscopie avec biopsies
    - en: Anti-transglutaminase IgA and total IgA
      fr: Les IgA antitransglutaminase et IgA totales
      correct: true
    - en: Wheat-specific IgE
      fr: Les IgE spécifiques du blé
  explanation:
    en: "Malabsorption that begins after gluten is introduced suggests coeliac disease. Total IgA is measured too, because a deficiency makes the test falsely negative. A trial diet must not come first: it lowers the antibodies and blurs a lifelong diagnosis."
    fr: "Une malabsorption apparue après l’introduction du gluten évoque une maladie cœliaque. On dose aussi les IgA totales, car un déficit rend le test faussement négatif. Le régime d’épreuve est à proscrire : il fait baisser les anticorps et brouille un diagnostic qui engage à vie."

- slug: paediatrics-new-bedwetting-and-thirst
  stem:
    en: A 6-year-old who was dry at night has been wetting the bed for two weeks. He is always thirsty and has lost 2 kg. What do you do?
    fr: Un enfant de 6 ans, jusque-là propre la nuit, mouille son lit depuis deux semaines. Il a toujours soif et a perdu 2 kg. Que faites-vous ?
  options:
    - en: Check capillary glucose now
      fr: Une glycémie capillaire immédiate
      correct: true
    - en: Book a fasting glucose this week
      fr: Une glycémie à jeun dans la semaine
    - en: Request a renal ultrasound
      fr: Une échographie rénale
    - en: Start desmopressin at bedtime
      fr: Un essai de desmopressine au coucher
  explanation:
    en: Secondary enuresis with thirst and weight loss is type 1 diabetes until proved otherwise. A random glucose of 11.1 mmol/L or more sends him to hospital the same day. Waiting for a fasting sample leaves time for ketoacidosis to develop.
    fr: Une énurésie secondaire avec soif et amaigrissement est un diabète de type 1 jusqu’à preuve du contraire. Une glycémie d’au moins 11,1 mmol/L (2 g/L) impose de l’adresser aux urgences le jour même. Attendre un prélèvement à jeun laisse à l’acidocétose le temps de s’installer.

- slug: paediatrics-purpura-follow-up
  premium: true
  stem:
    en: A well 5-year-old has palpable purpura on his legs and buttocks, with painful ankles, no fever and a normal platelet count. What should be monitored over the next months?
    fr: Un enfant de 5 ans, en bon état général, a un purpura infiltré des jambes et des fesses et des chevilles douloureuses, sans fièvre ni thrombopénie. Que faut-il surveiller dans les mois qui suivent ?
  options:
    - en: The serum IgA level
      fr: Le taux d’IgA sériques
    - en: The platelet count
      fr: La numération plaquettaire
    - en: The urine dipstick
      fr: La bandelette urinaire
      correct: true
    - en: Blood pressure
      fr: La pression artérielle
      correct: true
    - en: The echocardiogram
      fr: L’échocardiographie
  explanation:
    en: "The long-term outcome of IgA vasculitis depends on nephritis, which is silent and can appear after the rash has gone: check urine and blood pressure for at least 6 months. The IgA level predicts nothing, and platelets are not involved."
    fr: "Le pronostic à long terme du purpura rhumatoïde dépend de la néphropathie, silencieuse et parfois retardée : on surveille bandelette et pression artérielle pendant au moins 6 mois. Le taux d’IgA n’a pas de valeur pronostique, et les plaquettes ne sont pas en cause."
  source_citation: "Narchi H. Risk of long term renal impairment and duration of follow up recommended for Henoch-Schönlein purpura with normal or minimal urinary findings. Arch Dis Child 2005;90:916-920 (abstract)."

- slug: paediatrics-puffy-eyes-and-proteinuria
  premium: true
  stem:
    en: A 4-year-old has puffy eyelids and swollen legs. He has heavy proteinuria and an albumin of 17 g/L, with normal blood pressure, creatinine and complement, and no haematuria. What is the next step?
    fr: Un enfant de 4 ans a des œdèmes des paupières et des jambes. La protéinurie est massive et l’albuminémie à 17 g/L ; pression artérielle, créatinine et complément sont normaux, sans hématurie. Quelle est l’étape suivante ?
  options:
    - en: A kidney biopsy
      fr: Une biopsie rénale
    - en: Oral corticosteroids
      fr: Une corticothérapie orale
      correct: true
    - en: High-dose IV furosemide
      fr: Du furosémide IV à forte dose
    - en: Cyclophosphamide
      fr: Du cyclophosphamide
  explanation:
    en: Typical nephrotic syndrome at this age responds to corticosteroids in about 9 cases out of 10, so treatment starts without histology. Biopsy is for atypical features or steroid resistance. Vigorous diuresis risks hypovolaemia and thrombosis.
    fr: "À cet âge, un syndrome néphrotique pur est corticosensible environ 9 fois sur 10 : on traite sans histologie. La biopsie se réserve aux formes atypiques ou corticorésistantes. Les diurétiques à forte dose exposent à l’hypovolémie et à la thrombose."

- slug: paediatrics-bone-pain-and-bruises
  premium: true
  stem:
    en: A 4-year-old has been tired for three weeks and wakes with leg pain. She has bruises and a large spleen. Haemoglobin is 7.5 g/dL, platelets 38 × 10⁹/L and neutrophils 0.6 × 10⁹/L. What is the most likely diagnosis?
    fr: Une enfant de 4 ans est fatiguée depuis trois semaines et réveillée par des douleurs des jambes. Elle a des ecchymoses et une grosse rate. Hémoglobine 7,5 g/dL, plaquettes 38 G/L, neutrophiles 0,6 G/L. Quel est le diagnostic le plus probable ?
  options:
    - en: Immune thrombocytopenia
      fr: Un purpura thrombopénique immunologique
    - en: Aplastic anaemia
      fr: Une aplasie médullaire
    - en: Juvenile idiopathic arthritis
      fr: Une arthrite juvénile idiopathique
    - en: Acute leukaemia
      fr: Une leucémie aiguë
      correct: true
  explanation:
    en: Failure of all three cell lines with bone pain and a large spleen indicates marrow infiltration. She needs a marrow examination before any corticosteroid. Immune thrombocytopenia affects only platelets, and aplastic anaemia causes neither pain nor splenomegaly.
    fr: Une atteinte des trois lignées avec douleurs osseuses et splénomégalie traduit un envahissement médullaire. Le myélogramme doit précéder toute corticothérapie. Le purpura thrombopénique ne touche que les plaquettes, et l’aplasie ne donne ni douleurs ni syndrome tumoral.

- slug: paediatrics-injuries-suggesting-abuse
  stem:
    en: You see several injured children during a shift. What should make you suspect abuse?
    fr: Vous voyez plusieurs enfants blessés pendant une garde. Qu’est-ce qui doit faire suspecter une maltraitance ?
  options:
    - en: A bruise on the cheek at 3 months
      fr: Une ecchymose de la joue à 3 mois
      correct: true
    - en: Rib fractures of different ages
      fr: Des fractures de côtes d’âges différents
      correct: true
    - en: Several bruises on the shins at 3 years
      fr: Plusieurs ecchymoses des tibias à 3 ans
    - en: A forehead bump in a new walker
      fr: Une bosse du front à l’âge des premiers pas
    - en: A sharply edged scald of both feet
      fr: Une brûlure à bords nets des deux pieds
      correct: true
  explanation:
    en: A baby who cannot move about does not bruise by accident. Fractures of different ages suggest repeated violence, and stocking scalds forced immersion. Protect the child and report. Shins and forehead are where mobile children ordinarily hurt themselves.
    fr: Un nourrisson qui ne se déplace pas ne se fait pas de bleus tout seul. Des fractures d’âges différents évoquent des violences répétées, et une brûlure en chaussettes une immersion forcée. Il faut protéger l’enfant et signaler. Tibias et front sont les zones habituelles des chocs chez l’enfant qui marche.

- slug: paediatrics-button-battery
  premium: true
  stem:
    en: An hour ago a 2-year-old swallowed a 20 mm button battery. He seems well. A radiograph shows it in the upper oesophagus. What do you arrange?
    fr: Un enfant de 2 ans a avalé une pile bouton de 20 mm il y a une heure. Il paraît aller bien. La radiographie la situe dans le haut de l’œsophage. Qu’organisez-vous ?
  options:
    - en: Endoscopy after a 6-hour fast
      fr: Une endoscopie après 6 heures de jeûne
    - en: A repeat radiograph in 24 hours
      fr: Une radiographie de contrôle à 24 heures
    - en: Immediate endoscopic removal
      fr: Une extraction endoscopique immédiate
      correct: true
    - en: Induced vomiting
      fr: Des vomissements provoqués
  explanation:
    en: A battery lodged in the oesophagus causes a deep alkaline burn within 2 hours, and can erode into the trachea or aorta. It is removed at once, even without symptoms and without waiting for an empty stomach.
    fr: Une pile enclavée dans l’œsophage provoque en 2 heures une brûlure alcaline profonde, avec un risque de fistule trachéale ou aortique. On l’extrait immédiatement, même sans symptôme et sans attendre que l’enfant soit à jeun.
  source_citation: "Diagnosis, management, and prevention of button battery ingestion in childhood: an ESPGHAN position paper. J Pediatr Gastroenterol Nutr 2021 (abstract)."

- slug: paediatrics-anaphylaxis-first-drug
  stem:
    en: Minutes after eating a cashew nut, a 5-year-old weighing 20 kg has hives, vomiting and wheeze. What do you give first?
    fr: Quelques minutes après avoir mangé une noix de cajou, un enfant de 5 ans pesant 20 kg a une urticaire, des vomissements et des sibilants. Qu’administrez-vous en premier ?
  options:
    - en: Adrenaline 0.2 mg IV
      fr: Adrénaline 0,2 mg IV
    - en: Adrenaline 0.2 mg IM
      fr: Adrénaline 0,2 mg IM
      correct: true
    - en: Methylprednisolone 40 mg IV
      fr: Méthylprednisolone 40 mg IV
    - en: Cetirizine 5 mg orally
      fr: Cétirizine 5 mg per os
  explanation:
    en: "This is anaphylaxis: inject 0.01 mg/kg of adrenaline into the outer thigh, and repeat after 5 minutes if needed. The same dose intravenously is for cardiac arrest and is dangerous here. Corticosteroids and antihistamines treat neither bronchospasm nor shock in time."
    fr: "C’est une anaphylaxie : 0,01 mg/kg d’adrénaline dans la face latérale de la cuisse, à répéter après 5 minutes si besoin. La même dose par voie IV est celle de l’arrêt cardiaque et serait dangereuse. Corticoïdes et antihistaminiques ne traitent à temps ni le bronchospasme ni le choc."

- slug: paediatrics-drugs-in-chickenpox
  stem:
    en: A 4-year-old has uncomplicated chickenpox, with fever and itching. What should be avoided?
    fr: Un enfant de 4 ans a une varicelle non compliquée, avec fièvre et prurit. Que faut-il éviter ?
  options:
    - en: Ibuprofen
      fr: L’ibuprofène
      correct: true
    - en: Paracetamol
      fr: Le paracétamol
    - en: Aspirin
      fr: L’aspirine
      correct: true
    - en: A daily lukewarm shower
      fr: Une douche tiède quotidienne
    - en: An antihistamine at bedtime
      fr: Un antihistaminique au coucher
  explanation:
    en: NSAIDs are linked to severe skin and soft tissue infection in chickenpox, and aspirin to Reye’s syndrome. Paracetamol is the antipyretic to use. An antihistamine can ease night-time itching, and washing reduces bacterial infection of the spots.
    fr: Au cours de la varicelle, les AINS sont associés à des infections graves de la peau et des tissus mous, et l’aspirine au syndrome de Reye. Le paracétamol est l’antipyrétique de choix. Un antihistaminique peut calmer le prurit nocturne, et la toilette limite la surinfection.

- slug: paediatrics-live-vaccines
  premium: true
  stem:
    en: A 14-month-old is receiving chemotherapy. Which of these vaccines must not be given?
    fr: Un enfant de 14 mois est sous chimiothérapie. Dans cette liste, qu’est-ce qui est contre-indiqué ?
  options:
    - en: Injectable influenza
      fr: Le vaccin grippal injectable
    - en: Pneumococcal conjugate
      fr: Le vaccin pneumococcique conjugué
    - en: Hepatitis B
      fr: Le vaccin contre l’hépatite B
    - en: Measles, mumps and rubella
      fr: Le vaccin rougeole-oreillons-rubéole
      correct: true
    - en: Varicella
      fr: Le vaccin contre la varicelle
      correct: true
  explanation:
    en: "Live attenuated vaccines can cause disseminated infection in an immunosuppressed child. The injectable influenza, pneumococcal and hepatitis B vaccines contain nothing that can replicate: they are safe, though they may work less well."
    fr: "Les vaccins vivants atténués exposent l’enfant immunodéprimé à une maladie vaccinale disséminée. Les vaccins grippal injectable, pneumococcique et contre l’hépatite B ne contiennent aucun agent capable de se répliquer : ils sont sûrs, mais parfois moins efficaces."

- slug: paediatrics-sudden-scrotal-pain
  stem:
    en: A 13-year-old woke 2 hours ago with severe left scrotal pain and vomiting. The testis is high and very tender, and the cremasteric reflex is absent. What do you arrange?
    fr: Un garçon de 13 ans a été réveillé il y a 2 heures par une violente douleur scrotale gauche, avec vomissements. Le testicule est ascensionné, très douloureux, et le réflexe crémastérien aboli. Qu’organisez-vous ?
  options:
    - en: Surgery only if Doppler shows no flow
      fr: Une chirurgie seulement si le Doppler est anormal
    - en: Urine culture and antibiotics
      fr: Un ECBU et une antibiothérapie
    - en: Analgesia and review in 6 hours
      fr: Des antalgiques et une réévaluation à 6 heures
    - en: Immediate surgical exploration
      fr: Une exploration chirurgicale immédiate
      correct: true
  explanation:
    en: This is testicular torsion, and the chance of saving the testis falls quickly after 6 hours. Doppler flow can persist in a twisted testis, so imaging must neither delay nor cancel surgery when the picture is typical.
    fr: "C’est une torsion du cordon spermatique, et les chances de sauver le testicule chutent après 6 heures. Un flux Doppler peut persister malgré la torsion : devant un tableau typique, l’imagerie ne doit ni retarder ni annuler l’intervention."

- slug: paediatrics-collapse-with-weak-femoral-pulses
  premium: true
  stem:
    en: A 7-day-old becomes grey and breathless. His liver is large, his right brachial pulse is strong and his femoral pulses cannot be felt. Alongside resuscitation, which drug does he need urgently?
    fr: Un nouveau-né de 7 jours devient gris et polypnéique. Le foie est gros, le pouls huméral droit bien frappé et les pouls fémoraux abolis. En plus de la réanimation, quel médicament lui faut-il en urgence ?
  options:
    - en: Prostaglandin E1
      fr: De la prostaglandine E1
      correct: true
    - en: Intravenous ibuprofen
      fr: De l’ibuprofène intraveineux
    - en: Propranolol
      fr: Du propranolol
    - en: Adenosine
      fr: De l’adénosine
  explanation:
    en: "In critical coarctation, the lower body depends on the ductus arteriosus, and the baby collapses when it closes. Prostaglandin E1 reopens it until surgery; watch for apnoea. Ibuprofen does the opposite: it closes the ductus."
    fr: "Dans une coarctation serrée, la perfusion de la moitié inférieure du corps dépend du canal artériel, dont la fermeture déclenche le choc. La prostaglandine E1 le rouvre en attendant la chirurgie, au prix d’un risque d’apnées. L’ibuprofène fait l’inverse : il ferme le canal."

- slug: paediatrics-salt-loss-in-a-newborn
  premium: true
  stem:
    en: A 12-day-old boy is vomiting, dehydrated and below his birth weight. Sodium is 122 mmol/L, potassium 7.1 mmol/L and glucose 2.3 mmol/L. His scrotum is darkly pigmented. Besides saline and glucose, what does he need at once?
    fr: Un garçon de 12 jours vomit, est déshydraté et n’a pas repris son poids de naissance. Sodium 122 mmol/L, potassium 7,1 mmol/L, glycémie 2,3 mmol/L. Le scrotum est très pigmenté. Outre le sérum salé et le glucose, que lui faut-il immédiatement ?
  options:
    - en: Levothyroxine
      fr: De la lévothyroxine
    - en: Desmopressin
      fr: De la desmopressine
    - en: Hydrocortisone
      fr: De l’hydrocortisone
      correct: true
    - en: A pyloromyotomy
      fr: Une pylorotomie extramuqueuse
  explanation:
    en: Salt loss, high potassium, hypoglycaemia and pigmentation indicate an adrenal crisis from congenital adrenal hyperplasia. Take blood for 17-hydroxyprogesterone and treat without waiting. Pyloric stenosis comes later and lowers potassium.
    fr: Perte de sel, hyperkaliémie, hypoglycémie et pigmentation signent une insuffisance surrénale aiguë par hyperplasie congénitale. On prélève la 17-hydroxyprogestérone et on traite sans attendre. La sténose du pylore survient plus tard et abaisse la kaliémie.

- slug: paediatrics-white-pupil
  premium: true
  stem:
    en: The parents of a 14-month-old have noticed a white reflection in her left pupil on photographs, and a recent squint. What do you do?
    fr: Les parents d’une enfant de 14 mois ont remarqué un reflet blanc dans sa pupille gauche sur des photos, et un strabisme récent. Que faites-vous ?
  options:
    - en: Refer urgently for dilated fundoscopy
      fr: Un fond d’œil dilaté en urgence
      correct: true
    - en: Refer routinely for an orthoptic assessment
      fr: Un bilan orthoptique sans urgence
    - en: Patch the right eye for a month
      fr: Une occlusion de l’œil droit pendant un mois
    - en: Review at the age of 2
      fr: Un contrôle à l’âge de 2 ans
  explanation:
    en: A white pupil is retinoblastoma until proved otherwise, and needs an ophthalmologist within days. Orthoptic assessment and patching treat a squint only after an organic cause has been excluded.
    fr: Une leucocorie est un rétinoblastome jusqu’à preuve du contraire, et impose un examen ophtalmologique en quelques jours. Bilan orthoptique et occlusion ne s’envisagent devant un strabisme qu’après avoir éliminé une cause organique.

- slug: paediatrics-clusters-of-flexion
  premium: true
  stem:
    en: For two weeks, a 6-month-old has had clusters of brief, sudden flexion of the neck and arms on waking. He smiles less and no longer reaches for toys. Which test is the priority?
    fr: Depuis deux semaines, un nourrisson de 6 mois a au réveil des salves de flexions brusques et brèves de la tête et des bras. Il sourit moins et n’attrape plus ses jouets. Quel examen est prioritaire ?
  options:
    - en: Oesophageal pH monitoring
      fr: Une pH-métrie œsophagienne des 24 heures
    - en: An EEG, awake and asleep
      fr: Un EEG de veille et de sommeil
      correct: true
    - en: An abdominal ultrasound
      fr: Une échographie abdominale
    - en: A cranial ultrasound
      fr: Une échographie transfontanellaire
  explanation:
    en: Spasms in clusters with regression suggest infantile spasms (West syndrome). An urgent EEG looks for hypsarrhythmia, because early treatment improves development. They are often mistaken for reflux or colic, neither of which causes loss of skills. Imaging looks for the cause afterwards, by MRI rather than cranial ultrasound.
    fr: Des spasmes en salves avec régression évoquent un syndrome de West. L’EEG, urgent, recherche une hypsarythmie, car un traitement précoce améliore le développement. On les confond souvent avec un reflux ou des coliques, qui ne font jamais perdre d’acquisitions. L’imagerie cherche ensuite la cause, par IRM plutôt que par échographie transfontanellaire.

- slug: paediatrics-pale-toddler-on-milk
  premium: true
  stem:
    en: An 18-month-old drinks a litre of cow’s milk a day and eats little else. Haemoglobin is 8.6 g/dL, mean cell volume 63 fL and ferritin 4 µg/L. He is pale but lively. What is appropriate?
    fr: Un enfant de 18 mois boit un litre de lait de vache par jour et mange peu. Hémoglobine 8,6 g/dL, VGM 63 fL, ferritine 4 µg/L. Il est pâle mais plein d’entrain. Que proposez-vous ?
  options:
    - en: Oral iron for at least 3 months
      fr: Du fer oral pendant au moins 3 mois
      correct: true
    - en: A red cell transfusion
      fr: Une transfusion de culot globulaire
    - en: Less cow’s milk and more iron-rich food
      fr: Moins de lait de vache, plus d’aliments riches en fer
      correct: true
    - en: A blood count to check the response
      fr: Une NFS de contrôle sous traitement
      correct: true
    - en: A bone marrow examination before treatment
      fr: Un myélogramme avant tout traitement
  explanation:
    en: Cow’s milk is poor in iron and displaces other food. Iron is continued long enough to refill the stores, and a rise in haemoglobin confirms the diagnosis. A well-tolerated chronic anaemia needs no transfusion, and this ferritin makes a marrow examination pointless.
    fr: Le lait de vache est pauvre en fer et prend la place des autres aliments. Le traitement dure assez pour reconstituer les réserves, et la remontée de l’hémoglobine confirme le diagnostic. Une anémie chronique bien tolérée ne se transfuse pas, et cette ferritine rend le myélogramme inutile.

- slug: paediatrics-thriving-baby-who-spits-up
  stem:
    en: A cheerful, bottle-fed 3-month-old brings up a little milk after most feeds, without effort. Her growth and examination are normal. What do you propose?
    fr: Une fille de 3 mois, souriante, nourrie au biberon, régurgite sans effort un peu de lait après la plupart des repas. Sa croissance et son examen sont normaux. Que proposez-vous ?
  options:
    - en: A trial of treatment with a proton pump inhibitor
      fr: Essayer un inhibiteur de la pompe à protons
    - en: Putting her to sleep on her front after feeds
      fr: La coucher sur le ventre après les repas
    - en: An ultrasound of the pylorus
      fr: Demander une échographie du pylore
    - en: Reassurance and a review of feed volumes
      fr: Rassurer et vérifier le volume des biberons
      correct: true
  explanation:
    en: Simple regurgitation in a thriving baby resolves by about one year of age. Avoid overfeeding, and thicken feeds if needed. A proton pump inhibitor does not reduce regurgitation and increases infections, and sleeping prone raises the risk of sudden death.
    fr: Les régurgitations simples d’un nourrisson qui grossit bien disparaissent vers un an. On évite la suralimentation et on épaissit le lait si besoin. Un inhibiteur de la pompe à protons ne les réduit pas et favorise les infections, et le couchage ventral expose à la mort inattendue.
