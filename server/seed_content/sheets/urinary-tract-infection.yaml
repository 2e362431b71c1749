specialty: infectious_diseases
premium: true
title:
  en: Urinary tract infection
  fr: Infections urinaires
pathophysiology:
  en: |-
    Gut bacteria, **Escherichia coli** in about three cases out of four, climb the urethra. In the bladder they inflame only the lining: **cystitis**, without fever.

    When they invade the kidney or prostate they cause fever and may enter the blood. Behind an **obstruction**, infected urine is under pressure and out of reach of antibiotics, and septic shock can follow within hours.
  fr: |-
    Des bactéries digestives, **Escherichia coli** dans environ trois cas sur quatre, remontent l’urètre. Dans la vessie, elles n’atteignent que la muqueuse : c’est la **cystite**, sans fièvre.

    Quand elles envahissent le rein ou la prostate, elles donnent de la fièvre et peuvent passer dans le sang. En amont d’un **obstacle**, l’urine infectée est sous pression et hors de portée des antibiotiques : le choc septique peut survenir en quelques heures.
key_points:
  en: |-
    - **Cystitis**: burning, frequency and urgency, with no fever or loin pain.
    - **Pyelonephritis**: fever and loin pain; bladder symptoms may be absent.
    - In a **man** with fever, assume that the prostate is involved and look for retention.
    - A dipstick negative for leucocytes and nitrites makes infection unlikely in a woman.
    - **Culture the urine** in every case except simple cystitis. No test of cure is needed if symptoms resolve, outside pregnancy.
    - **Bacteriuria without symptoms** is common in older people and with catheters. Treat it only in **pregnancy** or **before a urological procedure**. Smelly urine alone is not an infection.
  fr: |-
    - **Cystite** : brûlures, pollakiurie et impériosités, sans fièvre ni douleur lombaire.
    - **Pyélonéphrite** : fièvre et douleur lombaire ; les signes vésicaux peuvent manquer.
    - Chez l’**homme** fébrile, considérer la prostate comme atteinte et chercher un globe.
    - Chez la femme, une bandelette sans leucocytes ni nitrites rend l’infection peu probable.
    - L’**ECBU** s’impose toujours, sauf dans la cystite simple. Hors grossesse, pas de contrôle si l’évolution est favorable.
    - La **colonisation urinaire** est fréquente chez le sujet âgé ou sondé. Elle ne se traite que pendant la **grossesse** ou **avant un geste urologique**. Des urines malodorantes ne font pas une infection.
red_flags:
  en: |-
    - Hypotension, fast breathing or confusion: **sepsis**
    - **Renal colic with fever**, anuria or acute kidney injury: obstruction until imaging shows otherwise
    - A single or transplanted kidney, pregnancy or immunosuppression
    - Acute urinary retention
    - Fever after **72 hours** of an active antibiotic: abscess or obstruction
    - A recent ESBL-producing organism, which changes the first antibiotic
  fr: |-
    - Hypotension, polypnée ou confusion : **sepsis**
    - **Colique néphrétique fébrile**, anurie ou insuffisance rénale aiguë : obstacle jusqu’à preuve radiologique du contraire
    - Rein unique ou greffé, grossesse ou immunodépression
    - Rétention aiguë d’urine
    - Fièvre après **72 heures** d’un antibiotique actif : abcès ou obstacle
    - Antécédent récent d’entérobactérie productrice de BLSE, qui modifie l’antibiothérapie probabiliste
course_of_action:
  en: |-
    1. **Simple cystitis**: one 3 g dose of **fosfomycin trometamol**, or a short course of **pivmecillinam**. No fluoroquinolone.
    2. **Simple pyelonephritis**: culture, then ciprofloxacin or levofloxacin if no quinolone was taken in the past 6 months, or else ceftriaxone. Adjust at 48 hours; 7 days is usually enough with these drugs, but most others need at least 10.
    3. Do not use oral fosfomycin or nitrofurantoin for a febrile infection: their levels in kidney tissue are too low.
    4. **Sepsis or suspected obstruction**: take blood and urine cultures, give **ceftriaxone or cefotaxime with amikacin** and image at once. Use a carbapenem instead of the cephalosporin after a recent ESBL, or in septic shock with a risk factor for one, such as a broad-spectrum antibiotic in the past 3 months.
    5. **Obstruction**: emergency drainage by **ureteric stent or nephrostomy**. The stone is removed later.
  fr: |-
    1. **Cystite simple** : **fosfomycine-trométamol**, 3 g en dose unique, ou **pivmécillinam** en cure courte. Pas de fluoroquinolone.
    2. **Pyélonéphrite simple** : ECBU, puis ciprofloxacine ou lévofloxacine en l’absence de quinolone dans les 6 mois, sinon ceftriaxone. Adapter à 48 heures ; 7 jours suffisent en général avec ces molécules, mais il en faut au moins 10 avec la plupart des autres.
    3. Pas de fosfomycine orale ni de nitrofurantoïne dans une infection fébrile : leur diffusion dans le parenchyme rénal est insuffisante.
    4. **Sepsis ou suspicion d’obstacle** : hémocultures et ECBU, **ceftriaxone ou céfotaxime avec amikacine** et imagerie immédiate. Remplacer la céphalosporine par un carbapénème en cas de BLSE récente, ou de choc septique avec un facteur de risque de BLSE, tel un antibiotique à large spectre dans les 3 mois.
    5. **Obstacle** : dérivation en urgence par **sonde urétérale ou néphrostomie**. Le calcul est traité à distance.
source_citation: "La Revue du Praticien. Traitement probabiliste des pyélonéphrites aiguës (table)."
