specialty: digestive
premium: true
title:
  en: Gallstone complications
  fr: Complications de la lithiase biliaire
pathophysiology:
  en: |-
    Most gallstones are made of cholesterol, and four in five never cause symptoms. What happens depends on **where a stone sticks, and for how long**:

    - briefly in the cystic duct: **biliary colic**
    - lastingly in the cystic duct: **cholecystitis**
    - in the common bile duct, with infected bile under pressure: **cholangitis**
    - at the ampulla: **pancreatitis**
  fr: |-
    La plupart des calculs sont cholestéroliques, et quatre sur cinq restent asymptomatiques. Le tableau dépend **du siège et de la durée de l’enclavement** :

    - transitoire dans le canal cystique : **colique hépatique**
    - prolongé dans le canal cystique : **cholécystite**
    - dans la voie biliaire principale, avec une bile infectée sous pression : **angiocholite**
    - dans l’ampoule : **pancréatite**
key_points:
  en: |-
    - **Biliary colic**: steady epigastric or right upper quadrant pain for **under 6 hours**, with no fever and normal blood tests.
    - **Cholecystitis**: longer pain, fever, Murphy’s sign and a raised CRP, usually **without jaundice**. Ultrasound shows stones and a tender gallbladder with a wall of 4 mm or more.
    - **Cholangitis**: **pain, then fever, then jaundice** (Charcot’s triad, often incomplete), with cholestasis and dilated ducts.
    - Ultrasound often misses a duct stone. If doubt remains, use **MR cholangiography or endoscopic ultrasound**. ERCP is a treatment, not a diagnostic test.
    - Silent gallbladder stones need no treatment.
  fr: |-
    - **Colique hépatique** : douleur continue de l’épigastre ou de l’hypocondre droit, durant **moins de 6 heures**, sans fièvre ni anomalie biologique.
    - **Cholécystite** : douleur prolongée, fièvre, signe de Murphy et CRP élevée, en règle **sans ictère**. L’échographie montre une vésicule lithiasique et douloureuse, à paroi de 4 mm ou plus.
    - **Angiocholite** : **douleur, puis fièvre, puis ictère** (triade de Charcot, souvent incomplète), avec cholestase et dilatation des voies biliaires.
    - L’échographie manque souvent un calcul du cholédoque. En cas de doute : **bili-IRM ou échoendoscopie**. La CPRE est un traitement, pas un examen diagnostique.
    - Des calculs vésiculaires asymptomatiques ne se traitent pas.
red_flags:
  en: |-
    - Jaundice and fever with **hypotension or confusion**: severe cholangitis
    - Oliguria, low platelets or a rising INR
    - Diffuse guarding, or gas in the gallbladder wall: gangrene or perforation
    - Old age or diabetes: severe disease with few signs
    - Bowel obstruction with air in the bile ducts: gallstone ileus
    - **Painless** jaundice with a palpable gallbladder: think of cancer
  fr: |-
    - Ictère fébrile avec **hypotension ou confusion** : angiocholite grave
    - Oligurie, thrombopénie ou baisse du TP
    - Défense diffuse, ou gaz dans la paroi vésiculaire : gangrène ou perforation
    - Sujet âgé ou diabétique : formes graves peu bruyantes
    - Occlusion avec aérobilie : iléus biliaire
    - Ictère **nu** avec grosse vésicule palpable : penser au cancer
course_of_action:
  en: |-
    1. Request a blood count, CRP, liver tests, lipase and an **ultrasound**. Take blood cultures if febrile.
    2. **Biliary colic**: give an NSAID, with an antispasmodic or opioid if needed, and plan an early cholecystectomy.
    3. **Cholecystitis**: admit, give fluids, analgesia and antibiotics, and arrange **laparoscopic cholecystectomy early**, ideally within 72 hours.
    4. **Cholangitis**: start antibiotics at once, for example ceftriaxone with metronidazole. **Drain the duct by ERCP** within 48 hours as a rule. With shock or another organ failure, drain it as soon as resuscitation allows, within 12 hours in septic shock.
    5. Once the duct is clear, remove the gallbladder to prevent recurrence.
  fr: |-
    1. Demander hémogramme, CRP, bilan hépatique, lipasémie et **échographie**. Prélever des hémocultures en cas de fièvre.
    2. **Colique hépatique** : AINS, avec antispasmodique ou morphinique si besoin, puis cholécystectomie programmée rapidement.
    3. **Cholécystite** : hospitalisation, perfusion, antalgiques, antibiotiques et **cholécystectomie cœlioscopique précoce**, idéalement dans les 72 heures.
    4. **Angiocholite** : antibiothérapie immédiate, par exemple ceftriaxone et métronidazole. **Drainage biliaire par CPRE** en règle dans les 48 heures. En cas de choc ou d’une autre défaillance d’organe, drainer dès que la réanimation le permet, dans les 12 heures pour un choc septique.
    5. Une fois la voie biliaire libérée, retirer la vésicule pour prévenir la récidive.
source_citation: "Buxbaum JL et al. ASGE guideline on the management of cholangitis. Gastrointest Endosc 2021;94:207-221 (abstract)."
