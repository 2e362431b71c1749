specialty: paediatrics
premium: true
title:
  en: Fever in infants
  fr: Fièvre du nourrisson
pathophysiology:
  en: |-
    Cytokines released during an infection raise the hypothalamic set point. The fever itself is rarely harmful: **what matters is its cause**.

    Most fevers are viral. Before 3 months, however, immunity is immature, bacteria spread easily and signs are few: about **1 febrile infant in 10** of that age has a serious bacterial infection, most often urinary.
  fr: |-
    Les cytokines libérées au cours d’une infection élèvent le point d’équilibre thermique hypothalamique. La fièvre est rarement dangereuse en elle-même : **c’est sa cause qui compte**.

    La plupart des fièvres sont virales. Mais avant 3 mois, l’immunité est immature, les bactéries diffusent facilement et les signes sont pauvres : à cet âge, environ **1 nourrisson fébrile sur 10** a une infection bactérienne sévère, le plus souvent urinaire.
key_points:
  en: |-
    - Fever is a temperature of **38 °C or more**. A septic newborn may be hypothermic instead.
    - Examine the child **fully undressed**: colour, alertness, cry, breathing, capillary refill, fontanelle, skin, eardrums and limbs.
    - A fall in temperature after paracetamol does not exclude a bacterial infection.
    - With no focus, **test the urine**. Confirm a positive bag sample by clean catch or catheter.
    - Neck stiffness is often absent in infant meningitis.
    - **Newborn pathogens:** group B streptococcus, E. coli, more rarely Listeria and herpes simplex virus.
    - Fever for **5 days or more**: think of Kawasaki disease.
  fr: |-
    - La fièvre se définit par une température d’**au moins 38 °C**. Un nouveau-né septique peut au contraire être hypotherme.
    - Examiner l’enfant **entièrement nu** : teint, vigilance, cri, respiration, temps de recoloration, fontanelle, peau, tympans et membres.
    - La baisse de la température sous paracétamol n’élimine pas une infection bactérienne.
    - En l’absence de foyer, **examiner les urines**. Confirmer un résultat positif sur poche par un recueil au jet ou par sondage.
    - La raideur de nuque manque souvent dans la méningite du nourrisson.
    - **Germes du nouveau-né :** streptocoque B, E. coli, plus rarement Listeria et virus herpès simplex.
    - Fièvre depuis **5 jours ou plus** : penser à la maladie de Kawasaki.
red_flags:
  en: |-
    - **Age under 3 months**, and above all under 1 month.
    - **Non-blanching rash**, especially if it spreads or one spot is necrotic or 3 mm or more across.
    - Grey or mottled skin, capillary refill of 3 seconds or more, persistent tachycardia.
    - Drowsiness, floppiness, a weak or inconsolable cry, refusal to feed.
    - A bulging fontanelle or a seizure.
    - Grunting, fast breathing or hypoxaemia.
    - A limb that the child no longer moves.
  fr: |-
    - **Âge inférieur à 3 mois**, et surtout à 1 mois.
    - **Purpura**, surtout s’il s’étend ou comporte un élément nécrotique ou d’au moins 3 mm.
    - Teint gris, marbrures, temps de recoloration d’au moins 3 secondes, tachycardie persistante.
    - Somnolence, hypotonie, cri faible ou inconsolable, refus de boire.
    - Fontanelle bombée ou convulsion.
    - Geignement, polypnée ou hypoxémie.
    - Impotence d’un membre.
course_of_action:
  en: |-
    1. **Suspected purpura fulminans:** inject ceftriaxone or cefotaxime at once, IV or IM, and call the emergency team. In septic shock, give fluids and antibiotics within the hour.
    2. **Under 1 month, or unwell under 3 months:** admit. Take blood and urine cultures, perform a lumbar puncture when safe, and start IV antibiotics without waiting for results.
    3. **1 to 3 months and well:** same-day hospital assessment with urine tests, blood count, CRP or procalcitonin, and blood culture.
    4. **Over 3 months and well:** treat the focus. If there is none, consider a urine test and review within 48 hours.
    5. For discomfort, give **paracetamol 15 mg/kg every 6 hours**, offer drinks and avoid overdressing. No cool baths or aspirin; no ibuprofen in chickenpox or dehydration.
    6. Give written advice on when to return. Antipyretics do not prevent febrile seizures.
  fr: |-
    1. **Suspicion de purpura fulminans :** injecter immédiatement ceftriaxone ou céfotaxime, en IV ou IM, et appeler le SAMU. En cas de choc septique, remplissage et antibiotiques dans l’heure.
    2. **Avant 1 mois, ou avant 3 mois si l’état général est altéré :** hospitaliser. Prélever hémoculture et ECBU, faire la ponction lombaire dès que l’état le permet, et débuter l’antibiothérapie IV sans attendre les résultats.
    3. **De 1 à 3 mois, bon état général :** évaluation hospitalière le jour même, avec examen des urines, NFS, CRP ou procalcitonine, et hémoculture.
    4. **Après 3 mois, bon état général :** traiter le foyer. En son absence, discuter une bandelette urinaire et réévaluer sous 48 heures.
    5. En cas d’inconfort, **paracétamol 15 mg/kg toutes les 6 heures** ; faire boire et ne pas trop couvrir. Ni bain frais ni aspirine ; pas d’ibuprofène en cas de varicelle ou de déshydratation.
    6. Remettre des consignes écrites de surveillance. Les antipyrétiques ne préviennent pas les crises fébriles.
