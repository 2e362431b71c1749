- slug: obstetrics-gynaecology-first-test-in-pelvic-pain
  stem:
    en: A 26-year-old on the pill has had left pelvic pain and spotting since yesterday. Her vital signs are normal. Which test comes first?
    fr: Une femme de 26 ans sous pilule a depuis hier une douleur pelvienne gauche et de petites métrorragies. Ses constantes sont normales. Quel examen demandez-vous en premier ?
  options:
    - en: A pelvic CT
      fr: Un scanner pelvien
    - en: A pregnancy test
      fr: Un test de grossesse
      correct: true
    - en: A chlamydia swab test
      fr: Une PCR Chlamydia
    - en: A C-reactive protein level
      fr: Un dosage de la protéine C réactive
  explanation:
    en: Pain with bleeding is an ectopic pregnancy until hCG is negative, whatever the contraception. A chlamydia test may well follow, but it does not exclude the life-threatening cause, and CT is not considered before pregnancy has been excluded.
    fr: Douleur et métrorragies sont une GEU tant que les hCG ne sont pas négatives, quelle que soit la contraception. La PCR Chlamydia pourra suivre, mais elle n’écarte pas l’urgence vitale, et le scanner ne se discute pas avant d’avoir éliminé une grossesse.
  related_sheet: ectopic-pregnancy

- slug: obstetrics-gynaecology-ectopic-risk-factors
  stem:
    en: A woman has just had a positive pregnancy test. What in her history makes an ectopic pregnancy more likely?
    fr: Une femme vient d’avoir un test de grossesse positif. Dans ses antécédents, qu’est-ce qui augmente le risque de grossesse extra-utérine ?
  options:
    - en: Previous salpingitis
      fr: Une salpingite
      correct: true
    - en: Past use of the combined pill
      fr: Une prise ancienne de pilule œstroprogestative
    - en: Recurrent vaginal thrush
      fr: Des mycoses vaginales répétées
    - en: Current smoking
      fr: Un tabagisme actif
      correct: true
    - en: Previous tubal surgery
      fr: Une chirurgie tubaire
      correct: true
  explanation:
    en: Infection and surgery scar the tube, and smoking impairs its cilia and motility. Past use of the combined pill leaves the tubes intact, and thrush does not ascend beyond the vagina.
    fr: L’infection et la chirurgie laissent des séquelles tubaires, et le tabac altère les cils et la motricité de la trompe. Une prise ancienne de pilule ne lèse pas les trompes, et les mycoses restent vulvovaginales.
  related_sheet: ectopic-pregnancy

- slug: obstetrics-gynaecology-unknown-location
  stem:
    en: At 5 weeks, a woman has light spotting and no pain. She is stable, her hCG is 600 IU/L and transvaginal ultrasound shows nothing in the uterus or adnexa. What is the next step?
    fr: À 5 SA, une femme a des métrorragies minimes, sans douleur. Elle est stable, les hCG sont à 600 UI/L et l’échographie endovaginale ne montre rien dans l’utérus ni dans les annexes. Que proposez-vous ?
  options:
    - en: Give a dose of methotrexate
      fr: Une injection de méthotrexate
    - en: Perform a laparoscopy
      fr: Une cœlioscopie exploratrice
    - en: Wait for the routine 12-week scan
      fr: L’attente de l’échographie de 12 SA
    - en: Repeat the hCG in 48 hours
      fr: Un contrôle des hCG à 48 heures
      correct: true
  explanation:
    en: "This is a pregnancy of unknown location: at 600 IU/L even a normal one is too small to see. The hCG trend guides the next scan, and she must return at once if she has pain. Methotrexate could destroy a normal pregnancy, and waiting for weeks could let an ectopic one rupture."
    fr: "C’est une grossesse de localisation indéterminée : à 600 UI/L, même une grossesse normale est invisible. La cinétique des hCG guide l’échographie suivante, avec consigne de revenir en cas de douleur. Le méthotrexate pourrait détruire une grossesse normale, et attendre des semaines laisserait une GEU se rompre."
  related_sheet: ectopic-pregnancy

- slug: obstetrics-gynaecology-methotrexate-limits
  premium: true
  stem:
    en: A tubal pregnancy is confirmed in a 32-year-old. What would make you choose surgery rather than methotrexate?
    fr: Une grossesse tubaire est confirmée chez une femme de 32 ans. Qu’est-ce qui ferait préférer la chirurgie au méthotrexate ?
  options:
    - en: An adnexal mass of 18 mm
      fr: Une masse annexielle de 18 mm
    - en: An embryo with a heartbeat
      fr: Un embryon avec activité cardiaque
      correct: true
    - en: An hCG of 12,000 IU/L
      fr: Des hCG à 12 000 UI/L
      correct: true
    - en: Being unable to attend follow-up
      fr: Un suivi impossible
      correct: true
    - en: A wish for a future pregnancy
      fr: Un désir de grossesse ultérieure
  explanation:
    en: Cardiac activity and a high hCG predict failure, and the tube can rupture during treatment, so follow-up is essential. An 18 mm mass is well within the limit of about 35 mm. Methotrexate does not reduce later fertility, though it is teratogenic and the next conception must be postponed.
    fr: Une activité cardiaque et des hCG élevées prédisent l’échec, et la trompe peut se rompre sous traitement, d’où un suivi indispensable. Une masse de 18 mm reste bien en deçà de la limite d’environ 35 mm. Le méthotrexate n’altère pas la fertilité, mais il est tératogène et fait différer la conception suivante.
  related_sheet: ectopic-pregnancy

- slug: obstetrics-gynaecology-severe-pre-eclampsia-features
  stem:
    en: A woman is admitted with pre-eclampsia at 33 weeks. What would indicate severe disease?
    fr: Une femme est hospitalisée pour prééclampsie à 33 SA. Qu’est-ce qui indiquerait une forme sévère ?
  options:
    - en: Blood pressure of 168/112 mmHg
      fr: Une pression artérielle à 168/112 mmHg
      correct: true
    - en: Persistent epigastric pain
      fr: Une barre épigastrique persistante
      correct: true
    - en: Platelets of 80 × 10⁹/L
      fr: Des plaquettes à 80 G/L
      correct: true
    - en: Pitting oedema of both ankles
      fr: Des œdèmes des chevilles prenant le godet
    - en: Headache with flashing lights
      fr: Des céphalées avec phosphènes
      correct: true
  explanation:
    en: Severity comes from a pressure of 160/110 or more, or from injury to the liver, blood, brain, kidneys or lungs. Ankle oedema occurs in most normal pregnancies and is not a severity criterion.
    fr: La sévérité tient à une pression d’au moins 160/110 ou à une atteinte hépatique, hématologique, cérébrale, rénale ou pulmonaire. Les œdèmes des chevilles accompagnent la plupart des grossesses normales et ne sont pas un critère de sévérité.
  related_sheet: pre-eclampsia

- slug: obstetrics-gynaecology-eclampsia-drug
  stem:
    en: At 37 weeks, a woman with a blood pressure of 170/110 mmHg has just had a 90-second generalised seizure. Which drug best prevents another?
    fr: À 37 SA, une femme dont la pression artérielle est à 170/110 mmHg vient de faire une crise convulsive généralisée de 90 secondes. Quel médicament prévient le mieux la récidive ?
  options:
    - en: Magnesium sulfate
      fr: Le sulfate de magnésium
      correct: true
    - en: Diazepam
      fr: Le diazépam
    - en: Levetiracetam
      fr: Le lévétiracétam
    - en: Phenytoin
      fr: La phénytoïne
  explanation:
    en: In eclampsia, magnesium sulfate (4 g IV, then 1 g/h) prevents recurrence better than diazepam or phenytoin. Diazepam, a usual first choice in other seizures, also depresses the newborn’s breathing.
    fr: Dans l’éclampsie, le sulfate de magnésium (4 g IV, puis 1 g/h) prévient mieux la récidive que le diazépam ou la phénytoïne. Le diazépam, réflexe habituel devant une convulsion, déprime en outre la respiration du nouveau-né.
  related_sheet: pre-eclampsia
  source_citation: "Which anticonvulsant for women with eclampsia? Evidence from the Collaborative Eclampsia Trial. Lancet 1995;345:1455-1463 (abstract)."

- slug: obstetrics-gynaecology-magnesium-overdose
  premium: true
  stem:
    en: An oliguric woman on magnesium sulfate becomes drowsy. Her knee reflexes are absent and she takes 9 breaths a minute. You stop the infusion and support her breathing. What do you inject?
    fr: Une femme oligurique sous sulfate de magnésium devient somnolente. Les réflexes rotuliens sont abolis et la fréquence respiratoire est à 9/min. Vous arrêtez la perfusion et assistez la ventilation. Qu’injectez-vous ?
  options:
    - en: Sodium bicarbonate
      fr: Du bicarbonate de sodium
    - en: Naloxone
      fr: De la naloxone
    - en: Calcium gluconate
      fr: Du gluconate de calcium
      correct: true
    - en: Flumazenil
      fr: Du flumazénil
  explanation:
    en: Magnesium accumulates when urine output falls, and blocks neuromuscular transmission. Calcium gluconate, 1 g by slow IV injection, antagonises it. Naloxone would suit slow breathing with small pupils after an opioid, which is not the setting here.
    fr: Le magnésium s’accumule en cas d’oligurie et bloque la transmission neuromusculaire. Le gluconate de calcium, 1 g en IV lente, l’antagonise. La naloxone conviendrait à une bradypnée avec myosis après un morphinique, ce qui n’est pas le contexte.
  related_sheet: pre-eclampsia

- slug: obstetrics-gynaecology-preventing-pre-eclampsia
  premium: true
  stem:
    en: A woman whose first pregnancy ended at 31 weeks with pre-eclampsia is now 11 weeks pregnant. Her blood pressure is normal and she has no antiphospholipid antibodies. What lowers her risk of recurrence?
    fr: Une femme ayant accouché à 31 SA pour prééclampsie est de nouveau enceinte, à 11 SA. Sa pression artérielle est normale et elle n’a pas d’anticorps antiphospholipides. Qu’est-ce qui réduit le risque de récidive ?
  options:
    - en: Low-dose aspirin, starting today
      fr: L’aspirine à faible dose, à débuter dès maintenant
      correct: true
    - en: Low-dose aspirin from 28 weeks
      fr: L’aspirine à faible dose à partir de 28 SA
    - en: A strict low-salt diet
      fr: Un régime sans sel strict
    - en: Preventive labetalol
      fr: Le labétalol à titre préventif
  explanation:
    en: Aspirin acts on placentation, so it should start before 16 weeks; at 28 weeks it is too late. Neither salt restriction nor an antihypertensive prevents the disease.
    fr: L’aspirine agit sur la placentation et doit donc être débutée avant 16 SA ; à 28 SA, il est trop tard. Ni le régime sans sel ni un antihypertenseur ne préviennent la maladie.
  related_sheet: pre-eclampsia

- slug: obstetrics-gynaecology-first-steps-in-haemorrhage
  stem:
    en: Fifteen minutes after delivery of the placenta, a woman has lost 700 mL of blood and her uterus is soft. What do you do straight away?
    fr: Quinze minutes après la délivrance, une femme a perdu 700 mL de sang et son utérus est mou. Que faites-vous immédiatement ?
  options:
    - en: Wait for the haemoglobin before treating
      fr: Un dosage d’hémoglobine avant tout traitement
    - en: Massage the uterus
      fr: Un massage utérin
      correct: true
    - en: Request arterial embolisation
      fr: Une embolisation artérielle
    - en: Give oxytocin
      fr: Une injection d’oxytocine
      correct: true
    - en: Check for retained tissue and tears
      fr: La recherche d’une rétention et d’une plaie
      correct: true
  explanation:
    en: Call for help, treat the atony and look for another cause at the same time. Haemoglobin falls late and must not delay treatment. Embolisation comes only after uterotonics have failed.
    fr: On appelle l’équipe, on traite l’atonie et on cherche en même temps une autre cause. L’hémoglobine baisse avec retard et ne doit pas différer le traitement. L’embolisation ne vient qu’après l’échec des utérotoniques.
  related_sheet: postpartum-haemorrhage
  source_citation: "Sentilhes L et al. Postpartum hemorrhage: guidelines for clinical practice from the CNGOF, with the SFAR. Eur J Obstet Gynecol Reprod Biol 2016;198:12-21 (abstract)."

- slug: obstetrics-gynaecology-bleeding-with-a-firm-uterus
  premium: true
  stem:
    en: After a forceps birth, a woman has steady, bright red bleeding that clots. Her uterus is firm and empty. What is the most likely cause?
    fr: Après un accouchement par forceps, une femme a un saignement rouge continu, qui coagule. L’utérus est tonique et vide. Quelle est la cause la plus probable ?
  options:
    - en: Intermittent uterine atony
      fr: Une atonie utérine intermittente
    - en: A retained placental cotyledon
      fr: La rétention d’un cotylédon
    - en: A clotting disorder
      fr: Un trouble de l’hémostase
    - en: A cervical or vaginal tear
      fr: Une plaie du col ou du vagin
      correct: true
  explanation:
    en: "Bleeding despite a contracted, empty uterus after an instrumental birth is traumatic: inspect the whole genital tract and suture. Atony is the commonest cause overall, but the uterus would be soft."
    fr: "Un saignement malgré un utérus rétracté et vide, après extraction instrumentale, est traumatique : il faut examiner la filière sous valves et suturer. L’atonie est la première cause d’hémorragie, mais l’utérus serait mou."
  related_sheet: postpartum-haemorrhage

- slug: obstetrics-gynaecology-failure-to-lactate
  premium: true
  stem:
    en: Six months after a birth complicated by haemorrhagic shock, a woman is exhausted and feels the cold. She never produced milk and her periods have not returned. What is the most likely diagnosis?
    fr: Six mois après un accouchement compliqué de choc hémorragique, une femme est épuisée et frileuse. Elle n’a eu ni montée de lait ni retour de couches. Quel est le diagnostic le plus probable ?
  options:
    - en: Intrauterine adhesions
      fr: Des synéchies utérines
    - en: Postpartum thyroiditis
      fr: Une thyroïdite du post-partum
    - en: Pituitary necrosis
      fr: Une nécrose hypophysaire
      correct: true
    - en: Prolactinoma
      fr: Un adénome à prolactine
  explanation:
    en: "This is Sheehan’s syndrome: shock infarcted the enlarged pituitary, removing prolactin, gonadotrophins and TSH. Check cortisol urgently. Adhesions would explain only the amenorrhoea, and thyroiditis would not prevent milk from coming in."
    fr: "C’est un syndrome de Sheehan : le choc a nécrosé une hypophyse hypertrophiée, d’où les déficits en prolactine, gonadotrophines et TSH. Le cortisol est à doser en urgence. Des synéchies n’expliqueraient que l’aménorrhée, et une thyroïdite n’empêche pas la montée de lait."
  related_sheet: postpartum-haemorrhage

- slug: obstetrics-gynaecology-pelvic-infection-antibiotics
  stem:
    en: A 22-year-old who is not pregnant and has no allergies has uncomplicated pelvic inflammatory disease. What belongs in her first-line treatment?
    fr: Une femme de 22 ans, non enceinte et sans allergie, a une infection génitale haute non compliquée. Que comporte le traitement de première intention ?
  options:
    - en: Amoxicillin
      fr: De l’amoxicilline
    - en: Ceftriaxone
      fr: De la ceftriaxone
      correct: true
    - en: Doxycycline
      fr: De la doxycycline
      correct: true
    - en: Metronidazole
      fr: Du métronidazole
      correct: true
    - en: Fluconazole
      fr: Du fluconazole
  explanation:
    en: One dose of ceftriaxone covers gonococcus, doxycycline covers chlamydia and metronidazole covers anaerobes. Amoxicillin is unreliable against this mixed flora, and Candida, the target of fluconazole, does not cause salpingitis.
    fr: La ceftriaxone en dose unique couvre le gonocoque, la doxycycline Chlamydia et le métronidazole les anaérobies. L’amoxicilline couvre mal cette flore mixte, et Candida, cible du fluconazole, ne donne pas de salpingite.
  related_sheet: pelvic-inflammatory-disease
  source_citation: "Brun JL et al. Pelvic inflammatory diseases: updated French guidelines. J Gynecol Obstet Hum Reprod 2020;49:101714 (abstract)."

- slug: obstetrics-gynaecology-tubo-ovarian-abscess
  premium: true
  stem:
    en: A 38-year-old has pelvic pain, a temperature of 39 °C and a 7 cm tubo-ovarian abscess. She is stable, with no peritonitis. What is the best treatment?
    fr: Une femme de 38 ans a des douleurs pelviennes, 39 °C de fièvre et un abcès tubo-ovarien de 7 cm. Elle est stable, sans péritonite. Quel est le meilleur traitement ?
  options:
    - en: Oral antibiotics at home
      fr: Antibiothérapie orale à domicile
    - en: IV antibiotics and prompt drainage
      fr: Antibiothérapie IV et drainage rapide
      correct: true
    - en: IV antibiotics alone
      fr: Antibiothérapie IV seule
    - en: Emergency removal of both adnexa
      fr: Annexectomie bilatérale en urgence
  explanation:
    en: Antibiotics alone often fail in an abscess of this size, so it is drained, usually through the vagina under ultrasound guidance. Emergency surgery is for rupture or septic shock, and is as conservative as possible.
    fr: "Les antibiotiques seuls échouent souvent sur un abcès de cette taille : il faut le drainer, en général par ponction transvaginale échoguidée. La chirurgie en urgence se réserve à la rupture ou au choc septique, et reste aussi conservatrice que possible."
  related_sheet: pelvic-inflammatory-disease
  source_citation: "Brun JL et al. Pelvic inflammatory diseases: updated French guidelines. J Gynecol Obstet Hum Reprod 2020;49:101714 (abstract)."

- slug: obstetrics-gynaecology-combined-pill-contraindications
  stem:
    en: A woman asks for the combined oral contraceptive pill. What would rule it out?
    fr: Une femme demande une pilule œstroprogestative. Qu’est-ce qui la contre-indiquerait ?
  options:
    - en: Migraine with aura
      fr: Une migraine avec aura
      correct: true
    - en: A previous ectopic pregnancy
      fr: Un antécédent de grossesse extra-utérine
    - en: A previous deep vein thrombosis
      fr: Un antécédent de thrombose veineuse profonde
      correct: true
    - en: Blood pressure of 165/100 mmHg
      fr: Une HTA à 165/100 mmHg
      correct: true
    - en: A breast fibroadenoma
      fr: Un adénofibrome du sein
  explanation:
    en: Oestrogen raises the risk of venous thrombosis and of stroke, which aura and hypertension already increase. A fibroadenoma, unlike breast cancer, is no contraindication, and by blocking ovulation the pill protects against ectopic pregnancy.
    fr: Les œstrogènes majorent le risque de thrombose veineuse et celui d’AVC, déjà accru par l’aura et l’HTA. Un adénofibrome, à la différence d’un cancer du sein, n’est pas une contre-indication, et la pilule protège de la GEU en bloquant l’ovulation.

- slug: obstetrics-gynaecology-emergency-contraception
  stem:
    en: A 24-year-old had unprotected sex 4 days ago, around mid-cycle. Which emergency contraception is the most effective?
    fr: Une femme de 24 ans a eu un rapport non protégé il y a 4 jours, en milieu de cycle. Quelle contraception d’urgence est la plus efficace ?
  options:
    - en: A copper intrauterine device
      fr: Un dispositif intra-utérin au cuivre
      correct: true
    - en: Ulipristal acetate, 30 mg once
      fr: L’ulipristal, 30 mg en prise unique
    - en: Levonorgestrel, 1.5 mg once
      fr: Le lévonorgestrel, 1,5 mg en prise unique
    - en: An etonogestrel implant
      fr: Un implant à l’étonogestrel
  explanation:
    en: A copper device fitted within 5 days fails in about 1 case in 1,000, and works after ovulation. Ulipristal can also be taken up to 5 days, but only delays an ovulation that has not yet happened. Levonorgestrel is licensed for 3 days.
    fr: Posé dans les 5 jours, le DIU au cuivre échoue environ 1 fois sur 1 000 et agit même après l’ovulation. L’ulipristal se prend aussi jusqu’à 5 jours, mais ne fait que retarder une ovulation qui n’a pas encore eu lieu. Le lévonorgestrel est limité à 3 jours.
  source_citation: "Cleland K et al. The efficacy of intrauterine devices for emergency contraception: a systematic review of 35 years of experience. Hum Reprod 2012;27:1994-2000 (abstract)."

- slug: obstetrics-gynaecology-preconception-supplement
  stem:
    en: A healthy 28-year-old is about to stop her contraception in order to conceive. Which supplement should she start now?
    fr: Une femme de 28 ans en bonne santé va arrêter sa contraception pour concevoir. Quelle supplémentation doit-elle débuter dès maintenant ?
  options:
    - en: Ferrous sulfate
      fr: Le sulfate ferreux
    - en: Vitamin A
      fr: La vitamine A
    - en: Calcium
      fr: Le calcium
    - en: Folic acid
      fr: L’acide folique
      correct: true
  explanation:
    en: The neural tube closes about 4 weeks after conception, so folic acid, 0.4 mg a day, starts beforehand and continues to 12 weeks. Iron is for proven deficiency, and high doses of vitamin A are teratogenic.
    fr: "Le tube neural se ferme environ 4 semaines après la conception : l’acide folique, à 0,4 mg par jour, se débute donc avant et se poursuit jusqu’à 12 SA. Le fer se réserve aux carences prouvées, et la vitamine A à forte dose est tératogène."

- slug: obstetrics-gynaecology-drugs-before-pregnancy
  stem:
    en: You review the prescriptions of women who are planning a pregnancy. What must be stopped or replaced because of the risk to the fetus?
    fr: Vous revoyez les ordonnances de femmes ayant un projet de grossesse. Que faut-il arrêter ou remplacer en raison du risque fœtal ?
  options:
    - en: Sodium valproate
      fr: Le valproate de sodium
      correct: true
    - en: Isotretinoin
      fr: L’isotrétinoïne
      correct: true
    - en: Levothyroxine
      fr: La lévothyroxine
    - en: Inhaled budesonide
      fr: Le budésonide inhalé
    - en: Insulin
      fr: L’insuline
  explanation:
    en: "Valproate causes malformations and neurodevelopmental disorders, and is replaced under specialist care, never stopped abruptly. Isotretinoin is a major teratogen. Levothyroxine, inhaled budesonide and insulin must continue: the untreated disease is the danger."
    fr: "Le valproate provoque malformations et troubles du neurodéveloppement ; il se remplace sur avis spécialisé, sans arrêt brutal. L’isotrétinoïne est un tératogène majeur. Lévothyroxine, budésonide inhalé et insuline se poursuivent : c’est la maladie non traitée qui est dangereuse."

- slug: obstetrics-gynaecology-anti-d-indications
  premium: true
  stem:
    en: An RhD-negative woman with no anti-D antibodies is carrying an RhD-positive fetus. When does she need anti-D immunoglobulin?
    fr: Une femme RhD négatif, non immunisée, porte un fœtus RhD positif. Quand doit-elle recevoir des immunoglobulines anti-D ?
  options:
    - en: After an amniocentesis at 17 weeks
      fr: Après une amniocentèse à 17 SA
      correct: true
    - en: After pyelonephritis at 22 weeks
      fr: Après une pyélonéphrite à 22 SA
    - en: After abdominal trauma at 24 weeks
      fr: Après un traumatisme abdominal à 24 SA
      correct: true
    - en: Routinely at about 28 weeks
      fr: À titre systématique vers 28 SA
      correct: true
    - en: Within 72 hours of the birth
      fr: Dans les 72 heures suivant l’accouchement
      correct: true
  explanation:
    en: Anti-D is given whenever fetal red cells may enter her circulation, and routinely in the third trimester to cover silent bleeds. Pyelonephritis causes no fetomaternal haemorrhage.
    fr: Les anti-D s’administrent chaque fois que des hématies fœtales peuvent passer dans sa circulation, et systématiquement au troisième trimestre pour couvrir les passages silencieux. Une pyélonéphrite n’entraîne pas d’hémorragie fœtomaternelle.

- slug: obstetrics-gynaecology-fever-after-soft-cheese
  premium: true
  stem:
    en: At 29 weeks, a woman has a temperature of 39 °C and muscle aches, two weeks after eating unpasteurised cheese. Examination and urine dipstick show no focus. Which antibiotic do you start after blood cultures?
    fr: À 29 SA, une femme a 39 °C et des myalgies, deux semaines après avoir mangé un fromage au lait cru. L’examen et la bandelette urinaire ne trouvent pas de foyer. Quel antibiotique débutez-vous après les hémocultures ?
  options:
    - en: Ceftriaxone
      fr: La ceftriaxone
    - en: Doxycycline
      fr: La doxycycline
    - en: Amoxicillin
      fr: L’amoxicilline
      correct: true
    - en: Nitrofurantoin
      fr: La nitrofurantoïne
  explanation:
    en: "Unexplained fever in pregnancy is treated as listeriosis, which is mild for the mother but can kill the fetus. Amoxicillin is the reference treatment. Ceftriaxone is the trap: Listeria is naturally resistant to cephalosporins."
    fr: "Une fièvre inexpliquée pendant la grossesse se traite comme une listériose, bénigne pour la mère mais parfois mortelle pour le fœtus. L’amoxicilline est le traitement de référence. La ceftriaxone est le piège : Listeria résiste naturellement aux céphalosporines."

- slug: obstetrics-gynaecology-gestational-diabetes-risks
  stem:
    en: A woman has poorly controlled gestational diabetes that began at 26 weeks, after normal glucose levels in the first trimester. What is her baby at increased risk of?
    fr: Une femme a un diabète gestationnel mal équilibré, apparu à 26 SA après des glycémies normales au premier trimestre. À quoi son enfant est-il davantage exposé ?
  options:
    - en: Macrosomia
      fr: À une macrosomie
      correct: true
    - en: Neonatal hyperglycaemia
      fr: À une hyperglycémie néonatale
    - en: Shoulder dystocia
      fr: À une dystocie des épaules
      correct: true
    - en: Spina bifida
      fr: À un spina bifida
    - en: Neonatal hypoglycaemia
      fr: À une hypoglycémie néonatale
      correct: true
  explanation:
    en: Maternal glucose crosses the placenta and stimulates fetal insulin, a growth factor that broadens the trunk and shoulders. At birth the glucose supply stops while insulin stays high, so the baby’s glucose falls rather than rises. Spina bifida is a risk of diabetes that predates the pregnancy, since the neural tube closes in the first month.
    fr: "Le glucose maternel traverse le placenta et stimule l’insuline fœtale, facteur de croissance qui élargit le tronc et les épaules. À la naissance, l’apport de glucose cesse alors que l’insuline reste élevée : la glycémie chute au lieu de monter. Le spina bifida est un risque du diabète antérieur à la grossesse, car le tube neural se ferme dès le premier mois."

- slug: obstetrics-gynaecology-preterm-labour-at-28-weeks
  premium: true
  stem:
    en: At 28 weeks, a woman has regular painful contractions and a cervix dilated to 2 cm, with intact membranes. There is no fever or bleeding and the fetal trace is normal. What is appropriate?
    fr: À 28 SA, une femme a des contractions régulières et douloureuses, avec un col dilaté à 2 cm et des membranes intactes. Il n’y a ni fièvre ni saignement, et le rythme fœtal est normal. Que proposez-vous ?
  options:
    - en: Tocolysis until 37 weeks
      fr: Une tocolyse d’entretien jusqu’à 37 SA
    - en: A course of antenatal corticosteroids
      fr: Une cure de corticoïdes anténatale
      correct: true
    - en: Tocolysis for 48 hours
      fr: Une tocolyse de 48 heures
      correct: true
    - en: Strict bed rest until the birth
      fr: Un alitement strict jusqu’à l’accouchement
    - en: Care in a centre with neonatal intensive care
      fr: Une prise en charge en maternité de type III
      correct: true
  explanation:
    en: Corticosteroids reduce neonatal death and respiratory distress; tocolysis serves only to gain time for them and for transfer. Add magnesium sulfate if birth is imminent. Prolonged tocolysis brings no benefit, and bed rest adds a risk of thrombosis.
    fr: Les corticoïdes réduisent la mortalité et la détresse respiratoire néonatales ; la tocolyse ne sert qu’à leur laisser le temps d’agir et à permettre le transfert. On ajoute du sulfate de magnésium si la naissance est imminente. La tocolyse d’entretien est inutile, et l’alitement expose à la thrombose.

- slug: obstetrics-gynaecology-fever-with-ruptured-membranes
  premium: true
  stem:
    en: Four days after her membranes ruptured at 33 weeks, a woman has a temperature of 38.8 °C, a tender uterus and purulent fluid. The fetal heart rate is 175/min. What is the right plan?
    fr: Quatre jours après une rupture des membranes à 33 SA, une femme a 38,8 °C, un utérus douloureux et un liquide purulent. Le rythme cardiaque fœtal est à 175/min. Quelle est la bonne conduite ?
  options:
    - en: IV antibiotics and tocolysis
      fr: Antibiothérapie IV et tocolyse
    - en: IV antibiotics and delivery
      fr: Antibiothérapie IV et naissance
      correct: true
    - en: IV antibiotics until 37 weeks
      fr: Antibiothérapie IV jusqu’à 37 SA
    - en: Corticosteroids and delivery in 48 hours
      fr: Corticoïdes et naissance dans 48 heures
  explanation:
    en: This is intrauterine infection, which antibiotics cannot cure while the pregnancy continues. Birth is needed whatever the gestation, without waiting for corticosteroids to act, and may be vaginal. Tocolysis is contraindicated, since it would keep the fetus in an infected cavity.
    fr: "C’est une infection intra-utérine, que les antibiotiques ne guérissent pas tant que l’utérus n’est pas évacué. La naissance s’impose quel que soit le terme, sans attendre l’effet des corticoïdes, et peut se faire par voie basse. La tocolyse est contre-indiquée : elle maintiendrait le fœtus en milieu infecté."

- slug: obstetrics-gynaecology-shoulder-dystocia
  premium: true
  stem:
    en: The head of a large baby is born, then retracts against the perineum, and the shoulders do not follow. You call for help. What is the first manoeuvre?
    fr: La tête d’un gros enfant se dégage, puis reste plaquée contre le périnée, et les épaules ne suivent pas. Vous appelez de l’aide. Quelle est la première manœuvre ?
  options:
    - en: Hyperflex the mother’s hips
      fr: Hyperfléchir les cuisses de la mère
      correct: true
    - en: Press on the uterine fundus
      fr: Appuyer sur le fond utérin
    - en: Pull harder on the baby’s head
      fr: Tirer plus fort sur la tête de l’enfant
    - en: Deliver the posterior arm
      fr: Abaisser le bras postérieur
  explanation:
    en: The McRoberts manoeuvre, with suprapubic pressure, frees the anterior shoulder in many cases. Delivering the posterior arm is a second-line step. Fundal pressure worsens the impaction, and traction injures the brachial plexus.
    fr: La manœuvre de McRoberts, avec pression sus-pubienne, suffit souvent à libérer l’épaule antérieure. L’abaissement du bras postérieur vient en deuxième intention. L’expression utérine aggrave l’enclavement, et la traction lèse le plexus brachial.

- slug: obstetrics-gynaecology-cord-in-the-vagina
  premium: true
  stem:
    en: At 5 cm dilatation the membranes rupture and the fetal heart falls to 70/min. You feel a pulsating cord in the vagina. What do you do?
    fr: À 5 cm de dilatation, la poche des eaux se rompt et le cœur fœtal chute à 70/min. Vous palpez un cordon battant dans le vagin. Que faites-vous ?
  options:
    - en: Push the cord back and let labour continue
      fr: Réintégrer le cordon et poursuivre le travail
    - en: Start oxytocin to reach full dilatation sooner
      fr: Accélérer la dilatation par de l’oxytocine
    - en: Lift the head and go for immediate caesarean
      fr: Refouler la tête et césariser immédiatement
      correct: true
    - en: Deliver at once with forceps
      fr: Extraire aussitôt par forceps
  explanation:
    en: The head is compressing the cord. Hold it up by hand all the way to theatre. Handling the cord causes vasospasm, oxytocin increases the compression, and forceps require full dilatation.
    fr: "La tête comprime le cordon : on la refoule à la main jusqu’au bloc. Manipuler le cordon provoque un spasme vasculaire, l’oxytocine majore la compression, et le forceps exige une dilatation complète."

- slug: obstetrics-gynaecology-normal-fetal-trace
  stem:
    en: You read the fetal heart trace of a woman in labour at term. What is reassuring?
    fr: Vous analysez le rythme cardiaque fœtal d’une femme en travail à terme. Qu’est-ce qui est rassurant ?
  options:
    - en: A baseline of 135/min
      fr: Un rythme de base à 135/min
      correct: true
    - en: Variability of 10 to 15/min
      fr: Une variabilité de 10 à 15/min
      correct: true
    - en: Decelerations after each contraction
      fr: Des ralentissements après chaque contraction
    - en: Accelerations with movement
      fr: Des accélérations lors des mouvements
      correct: true
    - en: A smooth, regular sine-wave pattern
      fr: Un tracé sinusoïdal, lisse et régulier
  explanation:
    en: A baseline of 110 to 160, normal variability and accelerations show a well-oxygenated fetus. Late decelerations suggest hypoxia. A sinusoidal trace may look calm, but suggests severe fetal anaemia.
    fr: Un rythme de base entre 110 et 160, une variabilité normale et des accélérations témoignent d’une bonne oxygénation. Des ralentissements tardifs évoquent une hypoxie. Un tracé sinusoïdal, faussement paisible, fait craindre une anémie fœtale sévère.

- slug: obstetrics-gynaecology-physiology-of-pregnancy
  premium: true
  stem:
    en: A well woman has blood tests at 30 weeks. What can be put down to normal pregnancy?
    fr: Une femme bien portante a un bilan sanguin à 30 SA. Que peut-on attribuer à une grossesse normale ?
  options:
    - en: Raised alkaline phosphatase
      fr: Des phosphatases alcalines élevées
      correct: true
    - en: ALT at three times normal
      fr: Des ALAT à trois fois la normale
    - en: Fibrinogen of 5 g/L
      fr: Un fibrinogène à 5 g/L
      correct: true
    - en: Creatinine of 105 µmol/L
      fr: Une créatinine à 105 µmol/L
    - en: Platelets of 60 × 10⁹/L
      fr: Des plaquettes à 60 G/L
  explanation:
    en: The placenta makes alkaline phosphatase, and clotting factors rise. Filtration increases by half, so a creatinine of 105 µmol/L means kidney injury. Transaminases do not rise in normal pregnancy, and platelets fall only slightly.
    fr: "Le placenta produit des phosphatases alcalines, et les facteurs de coagulation augmentent. La filtration glomérulaire s’accroît de moitié : une créatinine à 105 µmol/L traduit donc une insuffisance rénale. Les transaminases ne s’élèvent pas, et les plaquettes ne baissent que légèrement."
  source_citation: "Serum creatinine in pregnancy: a systematic review. Kidney Int Rep 2019;4:408-419 (abstract)."

- slug: obstetrics-gynaecology-fever-after-caesarean
  stem:
    en: Four days after a caesarean in labour, a woman has a temperature of 38.7 °C, pelvic pain and foul-smelling lochia. Her uterus is large and tender; the wound is clean. What is the most likely diagnosis?
    fr: Quatre jours après une césarienne en cours de travail, une femme a 38,7 °C, des douleurs pelviennes et des lochies fétides. L’utérus est mal involué et douloureux ; la cicatrice est propre. Quel est le diagnostic le plus probable ?
  options:
    - en: Ovarian vein thrombosis
      fr: Une thrombose de la veine ovarienne
    - en: Acute endometritis
      fr: Une endométrite aiguë
      correct: true
    - en: Pyelonephritis
      fr: Une pyélonéphrite
    - en: Breast engorgement
      fr: Un engorgement mammaire
  explanation:
    en: Fever, a tender, poorly involuted uterus and offensive lochia define endometritis, whose main risk factor is a caesarean. Ovarian vein thrombosis is much rarer, and is sought when fever persists despite antibiotics.
    fr: Fièvre, utérus douloureux mal involué et lochies fétides définissent l’endométrite, dont la césarienne est le premier facteur de risque. La thrombose de la veine ovarienne, bien plus rare, se recherche si la fièvre persiste sous antibiotiques.

- slug: obstetrics-gynaecology-delusions-after-birth
  premium: true
  stem:
    en: Ten days after giving birth, a woman has hardly slept for three nights, seems perplexed and says that her baby has been swapped. What do you do?
    fr: Dix jours après son accouchement, une femme ne dort presque plus depuis trois nuits, paraît perplexe et affirme que son bébé a été échangé. Que faites-vous ?
  options:
    - en: Reassure the family that it is baby blues
      fr: Une simple réassurance sur le baby blues
    - en: Start sertraline and review in two weeks
      fr: De la sertraline, avec réévaluation à 15 jours
    - en: Prescribe a hypnotic at home
      fr: Une prescription d’hypnotique à domicile
    - en: Arrange emergency psychiatric admission
      fr: Une hospitalisation urgente en psychiatrie
      correct: true
  explanation:
    en: Delusions, confusion and insomnia indicate postpartum psychosis, with a risk of suicide and infanticide. She must not be left alone with the baby. Baby blues causes a few days of tearfulness and never delusions.
    fr: Délire, confusion et insomnie signent une psychose puerpérale, avec un risque de suicide et d’infanticide. Elle ne doit pas rester seule avec l’enfant. Le baby blues se limite à quelques jours de labilité émotionnelle, sans jamais de délire.

- slug: obstetrics-gynaecology-thrombosis-in-pregnancy
  premium: true
  stem:
    en: A proximal deep vein thrombosis is confirmed at 20 weeks of pregnancy. Kidney function is normal. Which treatment do you choose?
    fr: Une thrombose veineuse profonde proximale est confirmée à 20 SA. La fonction rénale est normale. Quel traitement choisissez-vous ?
  options:
    - en: Rivaroxaban
      fr: Le rivaroxaban
    - en: Warfarin
      fr: La warfarine
    - en: Enoxaparin
      fr: L’énoxaparine
      correct: true
    - en: Aspirin
      fr: L’aspirine
  explanation:
    en: Low-molecular-weight heparin does not cross the placenta. Anticoagulation continues until at least 6 weeks after the birth. Rivaroxaban, a first choice outside pregnancy, crosses the placenta, as does warfarin; aspirin does not treat a thrombosis.
    fr: Les héparines de bas poids moléculaire ne traversent pas le placenta. L’anticoagulation se poursuit au moins 6 semaines après l’accouchement. Le rivaroxaban, de première intention hors grossesse, passe le placenta, comme la warfarine ; l’aspirine ne traite pas une thrombose.

- slug: obstetrics-gynaecology-embryo-without-heartbeat
  premium: true
  stem:
    en: At 9 weeks, ultrasound shows a 14 mm intrauterine embryo with no heartbeat, confirmed by a second operator. The woman is stable, and this is her first pregnancy. What can you tell her?
    fr: À 9 SA, l’échographie montre un embryon intra-utérin de 14 mm sans activité cardiaque, ce que confirme un second opérateur. La patiente est stable ; c’est sa première grossesse. Que pouvez-vous lui dire ?
  options:
    - en: It is too early to expect a heartbeat
      fr: Il est trop tôt pour voir une activité cardiaque
    - en: A chromosomal error is the commonest cause
      fr: Une anomalie chromosomique est la cause la plus fréquente
      correct: true
    - en: Both partners now need a karyotype
      fr: Un caryotype des deux membres du couple s’impose
    - en: She should wait a year before trying again
      fr: Il faut attendre un an avant une nouvelle grossesse
    - en: Medical or surgical treatment is possible
      fr: Un traitement médical ou chirurgical est possible
      correct: true
  explanation:
    en: No heartbeat in an embryo of 7 mm or more establishes a miscarriage. Most are chance chromosomal errors, so a single loss calls for no karyotype or other work-up, and she can try again when she feels ready.
    fr: "L’absence d’activité cardiaque chez un embryon d’au moins 7 mm affirme la grossesse arrêtée. Il s’agit le plus souvent d’un accident chromosomique : un épisode isolé ne justifie ni caryotype ni autre bilan, et une nouvelle grossesse est possible dès qu’elle le souhaite."

- slug: obstetrics-gynaecology-grey-discharge
  stem:
    en: A 27-year-old has a thin, grey vaginal discharge with a fishy smell, without itching or pain. Vaginal pH is 5.5 and microscopy shows clue cells. What is the treatment?
    fr: Une femme de 27 ans a des leucorrhées fluides, grisâtres, à odeur de poisson, sans prurit ni douleur. Le pH vaginal est à 5,5 et l’examen direct montre des clue cells. Quel est le traitement ?
  options:
    - en: Metronidazole
      fr: Le métronidazole
      correct: true
    - en: Fluconazole
      fr: Le fluconazole
    - en: Doxycycline
      fr: La doxycycline
    - en: Valaciclovir
      fr: Le valaciclovir
  explanation:
    en: In bacterial vaginosis, anaerobes replace the lactobacilli and the pH rises above 4.5. Fluconazole treats thrush, which itches and gives a thick, odourless discharge with a normal pH.
    fr: Dans la vaginose bactérienne, des anaérobies remplacent les lactobacilles et le pH dépasse 4,5. Le fluconazole traite la candidose, qui démange et donne des pertes épaisses, inodores, à pH normal.

- slug: obstetrics-gynaecology-bleeding-after-sex
  stem:
    en: A 44-year-old who has never been screened bleeds after sex. You see a friable, ulcerated 2 cm lesion on the cervix. Which test makes the diagnosis?
    fr: Une femme de 44 ans, jamais dépistée, saigne après les rapports. Vous voyez sur le col une lésion ulcérée et friable de 2 cm. Quel examen fait le diagnostic ?
  options:
    - en: A cervical smear
      fr: Un frottis cervico-utérin
    - en: A high-risk HPV DNA test
      fr: Un test HPV à haut risque
    - en: A pelvic MRI
      fr: Une IRM pelvienne
    - en: A biopsy of the lesion
      fr: Une biopsie de la lésion
      correct: true
  explanation:
    en: A visible lesion is biopsied. The smear and the HPV test screen a cervix that looks normal, and a smear can be falsely negative in invasive cancer. MRI stages the tumour once it is proven.
    fr: Toute lésion visible se biopsie. Le frottis et le test HPV servent au dépistage sur un col d’aspect normal, et le frottis peut être faussement négatif en cas de cancer invasif. L’IRM fait le bilan d’extension une fois le diagnostic posé.

- slug: obstetrics-gynaecology-hpv-vaccine-advice
  stem:
    en: The parents of a 12-year-old ask about human papillomavirus (HPV) vaccination. What can you tell them?
    fr: Les parents d’un enfant de 12 ans vous interrogent sur la vaccination contre les papillomavirus (HPV). Que pouvez-vous leur dire ?
  options:
    - en: It makes later cervical screening unnecessary
      fr: Elle dispense plus tard du dépistage du cancer du col
    - en: It clears an infection that is already present
      fr: Elle guérit une infection déjà présente
    - en: It contains a live attenuated virus
      fr: Elle utilise un virus vivant atténué
    - en: It is recommended for boys as well as girls
      fr: Elle est recommandée aux garçons comme aux filles
      correct: true
    - en: It works best before any sexual contact
      fr: Elle est plus efficace avant tout rapport sexuel
      correct: true
  explanation:
    en: The vaccine consists of non-infectious virus-like particles and prevents infections that cause cancers in both sexes. It does not treat an existing infection, and does not cover every oncogenic type, so screening remains necessary.
    fr: "Le vaccin, fait de pseudoparticules virales non infectieuses, prévient des infections responsables de cancers dans les deux sexes. Il ne traite pas une infection en cours et ne couvre pas tous les types oncogènes : le dépistage reste nécessaire."

- slug: obstetrics-gynaecology-breast-lump-signs
  stem:
    en: A 54-year-old has found a lump in her breast. What on examination suggests cancer?
    fr: Une femme de 54 ans a découvert un nodule du sein. À l’examen, qu’est-ce qui oriente vers un cancer ?
  options:
    - en: Dimpling of the overlying skin
      fr: Une fossette cutanée en regard
      correct: true
    - en: A smooth, very mobile lump
      fr: Un nodule lisse et très mobile
    - en: Milky discharge from both nipples
      fr: Un écoulement laiteux bilatéral
    - en: Recent retraction of the nipple
      fr: Une rétraction récente du mamelon
      correct: true
    - en: A hard, fixed axillary node
      fr: Une adénopathie axillaire dure et fixée
      correct: true
  explanation:
    en: Cancer infiltrates and pulls on the skin and ducts, then spreads to the axilla. Bilateral milky discharge is hormonal. A smooth, mobile lump suggests a benign lesion, but at her age still needs mammography and ultrasound.
    fr: Le cancer infiltre et rétracte la peau et les canaux, puis gagne l’aisselle. Un écoulement laiteux bilatéral est d’origine hormonale. Un nodule lisse et mobile évoque une lésion bénigne, mais impose tout de même, à son âge, mammographie et échographie.

- slug: obstetrics-gynaecology-irregular-cycles-and-hirsutism
  premium: true
  stem:
    en: A 24-year-old has had about five periods a year since puberty, with acne and slowly progressive hirsutism. Testosterone is slightly raised; hCG, TSH, prolactin, FSH and 17-hydroxyprogesterone are normal. What is the most likely diagnosis?
    fr: Une femme de 24 ans a environ cinq cycles par an depuis la puberté, avec de l’acné et un hirsutisme lentement progressif. La testostérone est un peu élevée ; hCG, TSH, prolactine, FSH et 17-hydroxyprogestérone sont normales. Quel est le diagnostic le plus probable ?
  options:
    - en: Non-classic adrenal hyperplasia
      fr: Une hyperplasie surrénalienne non classique
    - en: Polycystic ovary syndrome
      fr: Un syndrome des ovaires polykystiques
      correct: true
    - en: An androgen-secreting tumour
      fr: Une tumeur sécrétant des androgènes
    - en: Hypothalamic amenorrhoea
      fr: Une aménorrhée hypothalamique
  explanation:
    en: Infrequent ovulation and hyperandrogenism are two of the three Rotterdam criteria, enough once other causes are excluded. Adrenal hyperplasia looks the same but raises 17-hydroxyprogesterone. A tumour causes rapid virilisation with very high testosterone.
    fr: Oligo-anovulation et hyperandrogénie sont deux des trois critères de Rotterdam, suffisants une fois les autres causes écartées. L’hyperplasie surrénalienne donne le même tableau, mais élève la 17-hydroxyprogestérone. Une tumeur entraîne une virilisation rapide, avec une testostérone très élevée.

- slug: obstetrics-gynaecology-amenorrhoea-with-flushes
  premium: true
  stem:
    en: A 34-year-old has had no periods for 8 months and has hot flushes. Her hCG is negative, oestradiol is low and FSH is 62 IU/L on two occasions. Where is the problem?
    fr: Une femme de 34 ans est en aménorrhée depuis 8 mois, avec des bouffées de chaleur. Les hCG sont négatives, l’estradiol est bas et la FSH à 62 UI/L à deux reprises. Où se situe l’atteinte ?
  options:
    - en: In the pituitary
      fr: Dans l’hypophyse
    - en: In the ovaries
      fr: Dans les ovaires
      correct: true
    - en: In the hypothalamus
      fr: Dans l’hypothalamus
    - en: In the uterus
      fr: Dans l’utérus
  explanation:
    en: "High FSH with low oestradiol shows a pituitary driving ovaries that no longer respond: before 40, this is premature ovarian insufficiency. A hypothalamic or pituitary cause gives a low or normal FSH, and a uterine cause leaves the hormones normal."
    fr: "Une FSH élevée avec un estradiol bas montre que l’hypophyse stimule des ovaires qui ne répondent plus : avant 40 ans, c’est une insuffisance ovarienne prématurée. Une cause hypothalamique ou hypophysaire donne une FSH basse ou normale, et une cause utérine un bilan hormonal normal."

- slug: obstetrics-gynaecology-progestogen-in-hormone-therapy
  premium: true
  stem:
    en: A 52-year-old with an intact uterus starts transdermal oestradiol for disabling hot flushes. Why do you add a progestogen?
    fr: Une femme de 52 ans, non hystérectomisée, débute de l’estradiol transdermique pour des bouffées de chaleur invalidantes. Pourquoi y associer un progestatif ?
  options:
    - en: To prevent breast cancer
      fr: Pour prévenir le cancer du sein
    - en: To prevent venous thrombosis
      fr: Pour prévenir la thrombose veineuse
    - en: To prevent vertebral fractures
      fr: Pour prévenir les fractures vertébrales
    - en: To prevent endometrial cancer
      fr: Pour prévenir le cancer de l’endomètre
      correct: true
  explanation:
    en: "Unopposed oestrogen causes endometrial hyperplasia, then cancer. The progestogen does not protect the breast: combined therapy carries more breast risk than oestrogen alone. It is the oestrogen that protects bone."
    fr: "Un œstrogène seul provoque une hyperplasie, puis un cancer de l’endomètre. Le progestatif ne protège pas le sein : l’association comporte plus de risque mammaire que l’œstrogène seul. C’est l’œstrogène qui protège l’os."

- slug: obstetrics-gynaecology-heavy-periods
  stem:
    en: A 39-year-old has heavy, regular periods and iron deficiency. Examination and ultrasound are normal. She also wants long-term, reversible contraception. What do you offer first, along with iron?
    fr: Une femme de 39 ans a des règles régulières très abondantes et une carence martiale. L’examen et l’échographie sont normaux. Elle souhaite aussi une contraception réversible de longue durée. Que proposez-vous d’abord, en plus du fer ?
  options:
    - en: A levonorgestrel intrauterine device
      fr: Un dispositif intra-utérin au lévonorgestrel
      correct: true
    - en: A copper intrauterine device
      fr: Un dispositif intra-utérin au cuivre
    - en: Endometrial ablation
      fr: Une destruction de l’endomètre
    - en: A long-term GnRH agonist
      fr: Un agoniste de la GnRH au long cours
  explanation:
    en: Local levonorgestrel thins the endometrium and greatly reduces bleeding, meeting both her needs. A copper device makes periods heavier. Ablation is irreversible and is not a contraceptive.
    fr: "Le lévonorgestrel local atrophie l’endomètre et réduit fortement les saignements : il répond à ses deux demandes. Le DIU au cuivre augmente le volume des règles. La destruction de l’endomètre est irréversible et n’est pas contraceptive."

- slug: obstetrics-gynaecology-first-infertility-tests
  premium: true
  stem:
    en: A couple, both aged 31, have not conceived after 18 months of regular intercourse. What belongs in the first-line work-up?
    fr: Un couple, dont les deux membres ont 31 ans, n’a pas conçu après 18 mois de rapports réguliers. Que comporte le bilan de première intention ?
  options:
    - en: A diagnostic laparoscopy
      fr: Une cœlioscopie diagnostique
    - en: A semen analysis
      fr: Un spermogramme
      correct: true
    - en: An assessment of ovulation
      fr: Une évaluation de l’ovulation
      correct: true
    - en: A karyotype of both partners
      fr: Un caryotype des deux partenaires
    - en: An endometrial biopsy
      fr: Une biopsie d’endomètre
  explanation:
    en: "Both partners are assessed from the start: sperm, ovulation, then the uterus and tubes by imaging. Laparoscopy is kept for suspected pelvic disease, and a karyotype for findings such as a very low sperm count. Endometrial biopsy does not predict fertility."
    fr: "On explore d’emblée les deux partenaires : sperme, ovulation, puis utérus et trompes par l’imagerie. La cœlioscopie se réserve à une suspicion de pathologie pelvienne, et le caryotype à des anomalies comme une oligospermie sévère. La biopsie d’endomètre ne prédit pas la fertilité."

- slug: obstetrics-gynaecology-bloating-at-63
  stem:
    en: A 63-year-old with no previous bowel trouble has had daily bloating, early satiety and urinary frequency for 3 months. Her waist has grown although she eats less. Which diagnosis must you exclude first?
    fr: Une femme de 63 ans, sans passé digestif, a depuis 3 mois des ballonnements quotidiens, une satiété précoce et une pollakiurie. Son tour de taille augmente alors qu’elle mange moins. Quel diagnostic faut-il éliminer en premier ?
  options:
    - en: Irritable bowel syndrome
      fr: Un syndrome de l’intestin irritable
    - en: Genital prolapse
      fr: Un prolapsus génital
    - en: Ovarian cancer
      fr: Un cancer de l’ovaire
      correct: true
    - en: Endometriosis
      fr: Une endométriose
  explanation:
    en: "Persistent distension with early satiety after 50 suggests an ovarian mass or ascites: examine her and request a pelvic ultrasound and CA-125. Irritable bowel syndrome rarely begins at this age, and that label is a classic cause of delay."
    fr: "Après 50 ans, une distension persistante avec satiété précoce évoque une masse ovarienne ou une ascite : examen clinique, échographie pelvienne et CA 125. Un intestin irritable débute rarement à cet âge, et cette étiquette est une cause classique de retard diagnostique."
