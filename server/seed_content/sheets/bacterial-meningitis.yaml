specialty: infectious_diseases
premium: true
title:
  en: Bacterial meningitis
  fr: Méningite bactérienne
pathophysiology:
  en: |-
    Bacteria reach the cerebrospinal fluid through the blood, or from an ear, a sinus or a skull fracture. They multiply freely there, and the **inflammatory response** causes oedema, vasculitis and deafness. Killing them briefly worsens that response, hence dexamethasone with the first dose.

    In adults, **pneumococcus** leads. **Meningococcus** affects the young, and **Listeria** older, pregnant or immunosuppressed people.
  fr: |-
    Les bactéries gagnent le liquide cérébrospinal par voie sanguine, ou à partir d’une otite, d’une sinusite ou d’une brèche. Elles s’y multiplient librement, et la **réaction inflammatoire** provoque œdème, vascularite et surdité. Leur lyse l’aggrave transitoirement, d’où la dexaméthasone dès la première dose.

    Chez l’adulte, le **pneumocoque** domine. Le **méningocoque** touche les sujets jeunes, et **Listeria** les personnes âgées, enceintes ou immunodéprimées.
key_points:
  en: |-
    - Nearly all patients have two of **fever, headache, neck stiffness and altered consciousness**. Fewer than half have the classic triad.
    - **Bacterial fluid** is cloudy, usually with over 1,000 cells/mm³, mostly neutrophils, protein above 1 g/L and a **fluid-to-blood glucose ratio below 0.4**.
    - **Viral fluid** is clear and lymphocytic, with normal glucose and low lactate.
    - Lymphocytes with low glucose suggest tuberculosis, Listeria or a fungus.
    - Gram-positive diplococci are pneumococci, Gram-negative diplococci meningococci, and Gram-positive rods Listeria.
    - Most patients need **no CT before lumbar puncture**.
  fr: |-
    - Presque tous les patients ont deux signes parmi **fièvre, céphalées, raideur de nuque et trouble de conscience**. Moins de la moitié ont la triade classique.
    - Le **liquide bactérien** est trouble, avec en général plus de 1 000 éléments/mm³, surtout des neutrophiles, une protéinorachie au-dessus de 1 g/L et un **rapport glycorachie sur glycémie inférieur à 0,4**.
    - Le **liquide viral** est clair, lymphocytaire et normoglycorachique, avec un lactate bas.
    - Un liquide lymphocytaire hypoglycorachique évoque une tuberculose, une listériose ou une mycose.
    - Diplocoques à Gram positif : pneumocoque ; à Gram négatif : méningocoque ; bacilles à Gram positif : Listeria.
    - Le plus souvent, **aucun scanner n’est nécessaire avant la ponction lombaire**.
red_flags:
  en: |-
    **Purpura fulminans**: fever with spreading purpura, or one necrotic or bruise-like spot of 3 mm or more. Inject ceftriaxone or cefotaxime immediately, wherever you are.

    **Treat first and postpone the lumbar puncture** if there is:

    - a focal deficit or a recent focal seizure
    - deep coma, a dilated pupil or another sign of herniation
    - continuing convulsions
    - shock or respiratory failure
    - a bleeding disorder or full anticoagulation
  fr: |-
    **Purpura fulminans** : fièvre avec purpura extensif, ou un élément nécrotique ou ecchymotique d’au moins 3 mm. Injecter ceftriaxone ou céfotaxime immédiatement, où que l’on soit.

    **Traiter d’abord et différer la ponction lombaire** en cas de :

    - signe de localisation ou crise focale récente
    - coma profond, mydriase ou autre signe d’engagement
    - convulsions persistantes
    - état de choc ou détresse respiratoire
    - trouble de l’hémostase ou anticoagulation efficace
course_of_action:
  en: |-
    1. Undress the patient to look for purpura. Use droplet precautions.
    2. Take **blood cultures** and do the **lumbar puncture** at once, with a blood glucose.
    3. Treat **within an hour** of arrival, and always before a scan.
    4. Give **dexamethasone 10 mg** just before or with the antibiotic, then every 6 hours for 4 days. Stop it if bacterial meningitis is excluded; French guidance also withholds it in listeriosis.
    5. Give high-dose **cefotaxime or ceftriaxone** (in France, 300 or 100 mg/kg a day respectively).
    6. Add **amoxicillin** (200 mg/kg a day) if Listeria is possible, since it resists cephalosporins. Add **aciclovir** if herpes encephalitis is possible.
    7. For meningococcus, notify public health at once so that close contacts receive prophylaxis.
    8. Look for the portal of entry, and test hearing.
  fr: |-
    1. Déshabiller le patient à la recherche d’un purpura. Appliquer les précautions gouttelettes.
    2. Prélever des **hémocultures** et faire aussitôt la **ponction lombaire**, avec une glycémie.
    3. Traiter **dans l’heure** qui suit l’arrivée, et toujours avant un scanner.
    4. Injecter **10 mg de dexaméthasone** juste avant ou avec l’antibiotique, puis toutes les 6 heures pendant 4 jours. L’arrêter si la méningite bactérienne est écartée ; les recommandations françaises l’excluent aussi dans la listériose.
    5. Donner du **céfotaxime ou de la ceftriaxone** à forte dose (en France, respectivement 300 ou 100 mg/kg par jour).
    6. Ajouter de l’**amoxicilline** (200 mg/kg par jour) si une listériose est possible, car Listeria résiste aux céphalosporines. Ajouter de l’**aciclovir** si une encéphalite herpétique est possible.
    7. En cas de méningocoque, signaler sans délai aux autorités sanitaires pour la prophylaxie des sujets contacts.
    8. Chercher la porte d’entrée et contrôler l’audition.
source_citation: "Méningites aiguës infectieuses de l’adulte. EM-consulte, article 1633254, 2023 (abstract)."
