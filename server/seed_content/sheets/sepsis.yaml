specialty: infectious_diseases
premium: true
title:
  en: Sepsis and septic shock
  fr: Sepsis et choc septique
pathophysiology:
  en: |-
    Sepsis is **organ dysfunction** caused by a dysregulated response to infection. Vessels dilate and leak, small clots form and the heart may weaken, so tissues are poorly perfused and lactate rises.

    The usual sources are the **lungs, abdomen, urinary tract, skin and catheters**. Antibiotics cannot sterilise pus under pressure, dead tissue or an infected device: these need a procedure.
  fr: |-
    Le sepsis est une **dysfonction d’organe** due à une réponse inappropriée de l’hôte à une infection. Vasodilatation, fuite capillaire, microthromboses et parfois dépression myocardique compromettent la perfusion des tissus, et le lactate s’élève.

    Les portes d’entrée habituelles sont **pulmonaire, digestive, urinaire, cutanée ou un cathéter**. Les antibiotiques ne stérilisent ni du pus sous pression, ni un tissu nécrosé, ni un matériel infecté : il y faut un geste.
key_points:
  en: |-
    - **Sepsis**: infection with a rise of **2 points or more in the SOFA score**.
    - **Septic shock**: despite fluids, a vasopressor is needed to keep mean arterial pressure at **65 mmHg**, and lactate is **above 2 mmol/L**. About 40% die.
    - **qSOFA** gives a point each for a respiratory rate of 22 or more, a systolic pressure of 100 mmHg or less, and altered mentation. Two points signal high risk, but a lower score does not exclude sepsis.
    - Fever may be absent. In older people, **confusion or a fall** may be the only sign.
    - No blood marker, procalcitonin included, should decide whether to start antibiotics.
  fr: |-
    - **Sepsis** : infection avec augmentation d’**au moins 2 points du score SOFA**.
    - **Choc septique** : malgré le remplissage, un vasopresseur est nécessaire pour maintenir la pression artérielle moyenne à **65 mmHg**, et le lactate **dépasse 2 mmol/L**. La mortalité avoisine 40 %.
    - Le **qSOFA** compte un point pour une fréquence respiratoire d’au moins 22, une systolique d’au plus 100 mmHg et un trouble des fonctions supérieures. Deux points signalent un haut risque, mais un score inférieur n’élimine pas un sepsis.
    - La fièvre peut manquer. Chez le sujet âgé, **une confusion ou une chute** est parfois le seul signe.
    - Aucun biomarqueur, procalcitonine comprise, ne doit décider de la mise sous antibiotiques.
red_flags:
  en: |-
    - **Mottling**, capillary refill over 3 seconds or oliguria, even with a normal pressure
    - Lactate of 4 mmol/L or more, or not falling
    - Hypothermia
    - **Spreading purpura**: ceftriaxone or cefotaxime at once
    - Limb pain out of proportion to the skin signs: necrotising infection
    - Neutropenia or asplenia
    - An obstructed kidney or bile duct, or peritonitis
  fr: |-
    - **Marbrures**, temps de recoloration au-delà de 3 secondes ou oligurie, même sans hypotension
    - Lactate à 4 mmol/L ou plus, ou qui ne baisse pas
    - Hypothermie
    - **Purpura extensif** : ceftriaxone ou céfotaxime sur-le-champ
    - Douleur d’un membre disproportionnée aux signes cutanés : infection nécrosante
    - Neutropénie ou asplénie
    - Obstacle urinaire ou biliaire, ou péritonite
course_of_action:
  en: |-
    1. Monitor, place two cannulas and give oxygen if needed. Call intensive care early.
    2. Take **blood cultures** and **lactate**, with blood count, creatinine, bilirubin and clotting.
    3. Give intravenous **antibiotics within an hour** in shock or probable sepsis, chosen for the source and the risk of resistance. Do not reduce the first dose for kidney failure.
    4. For hypotension or hypoperfusion, give **crystalloid** in boluses, up to about **30 mL/kg** in 3 hours, reassessing after each. No starches.
    5. If mean pressure stays below 65 mmHg, start **noradrenaline**, peripherally if necessary.
    6. **Control the source** as soon as possible: drain, operate or remove the line.
    7. Follow urine output and lactate. Narrow the antibiotics when cultures return.
  fr: |-
    1. Scoper, poser deux voies veineuses et oxygéner si besoin. Appeler tôt le réanimateur.
    2. Prélever **hémocultures** et **lactate**, avec hémogramme, créatinine, bilirubine et hémostase.
    3. Injecter les **antibiotiques dans l’heure** en cas de choc ou de sepsis probable, selon la porte d’entrée et le risque de résistance. Ne pas réduire la première dose pour une insuffisance rénale.
    4. En cas d’hypotension ou d’hypoperfusion, remplir par **cristalloïdes**, jusqu’à environ **30 mL/kg** en 3 heures, en réévaluant après chaque bolus. Pas d’hydroxyéthylamidon.
    5. Si la pression moyenne reste sous 65 mmHg, débuter la **noradrénaline**, au besoin sur voie périphérique.
    6. **Contrôler la source** au plus tôt : drainer, opérer ou retirer le cathéter.
    7. Suivre diurèse et lactate. Réduire le spectre dès le retour des cultures.
source_citation: "Singer M et al. The Third International Consensus Definitions for Sepsis and Septic Shock (Sepsis-3), 2016 (abstract)."
