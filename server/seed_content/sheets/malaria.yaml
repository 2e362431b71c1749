specialty: infectious_diseases
title:
  en: Malaria
  fr: Paludisme
pathophysiology:
  en: |-
    Plasmodium is injected by an Anopheles mosquito, which bites at night. It multiplies silently in the liver for **at least a week**, then invades and bursts red cells, causing fever and haemolysis.

    Red cells infected by **P. falciparum** stick to capillary walls and block the brain, kidneys and lungs, so a mild illness can turn fatal within hours. **P. vivax** and **P. ovale** leave dormant liver forms that relapse months later.
  fr: |-
    Plasmodium est inoculé par l’anophèle, qui pique la nuit. Il se multiplie en silence dans le foie pendant **au moins une semaine**, puis envahit les hématies et les fait éclater, d’où la fièvre et l’hémolyse.

    Les hématies parasitées par **P. falciparum** adhèrent aux capillaires du cerveau, des reins et des poumons : un accès simple peut devenir mortel en quelques heures. **P. vivax** et **P. ovale** laissent des formes hépatiques dormantes, sources de reviviscences des mois plus tard.
key_points:
  en: |-
    - **Fever after a stay in an endemic area is malaria until proved otherwise**, even after prophylaxis. Falciparum usually appears within 2 months of return and rarely after 6; other species can take over a year.
    - It looks like influenza or gastroenteritis, and the examination is often normal. A rash or enlarged nodes suggest something else.
    - **Thrombocytopenia** with a normal white count is a strong clue.
    - Request **thick and thin films with a rapid test** (or rapid PCR), without waiting for a fever spike. Expect species and parasitaemia **within 2 hours**.
    - If they are negative and doubt remains, repeat after 12 to 24 hours. Serology has no place.
    - People who grew up in an endemic area lose their partial immunity after leaving.
  fr: |-
    - **Toute fièvre au retour d’une zone d’endémie est un paludisme jusqu’à preuve du contraire**, même sous prophylaxie. P. falciparum se déclare en général dans les 2 mois, rarement après 6 ; les autres espèces, parfois après plus d’un an.
    - Le tableau mime une grippe ou une gastro-entérite, et l’examen est souvent normal. Une éruption ou des adénopathies orientent ailleurs.
    - Une **thrombopénie** sans hyperleucocytose est très évocatrice.
    - Demander **frottis, goutte épaisse et test rapide** (ou PCR rapide), sans attendre un pic fébrile. L’espèce et la parasitémie doivent être rendues **dans les 2 heures**.
    - Si le résultat est négatif et que le doute persiste, recommencer 12 à 24 heures plus tard. La sérologie n’a aucune place.
    - Les personnes originaires d’une zone d’endémie perdent leur prémunition après l’avoir quittée.
red_flags:
  en: |-
    One criterion is enough for **severe malaria** (French thresholds for adults):

    - Any drowsiness, confusion, prostration or repeated seizures
    - Respiratory distress or saturation below 92%
    - Shock or abnormal bleeding
    - Jaundice or bilirubin above 50 µmol/L
    - Haemoglobin below 7 g/dL
    - Glucose below 2.2 mmol/L
    - Lactate above 2 mmol/L (5 for the WHO), or acidosis
    - Creatinine above 265 µmol/L
    - **Parasitaemia above 4%**

    Pregnancy, old age and asplenia raise the risk.
  fr: |-
    Un seul critère suffit à définir le **paludisme grave** (seuils français de l’adulte) :

    - Somnolence, confusion, prostration ou convulsions répétées
    - Détresse respiratoire ou saturation sous 92 %
    - État de choc ou saignement anormal
    - Ictère ou bilirubine au-dessus de 50 µmol/L
    - Hémoglobine sous 7 g/dL
    - Glycémie sous 2,2 mmol/L
    - Lactate au-dessus de 2 mmol/L (5 pour l’OMS), ou acidose
    - Créatinine au-dessus de 265 µmol/L
    - **Parasitémie au-dessus de 4 %**

    La grossesse, le grand âge et l’asplénie majorent le risque.
course_of_action:
  en: |-
    1. With the films, send a blood count, creatinine, bilirubin, glucose, lactate and blood cultures. Record an ECG.
    2. **Severe**: give **intravenous artesunate 2.4 mg/kg** at once, at 12 and 24 hours, then daily, and call intensive care.
    3. **Uncomplicated**: give an oral **artemisinin combination for 3 days**: artemether-lumefantrine with food, or artenimol-piperaquine fasting.
    4. **Vomiting**: admit and start intravenously. Switch to a full oral course as soon as possible.
    5. Check the patient and the films on **days 3, 7 and 28**. After artesunate, check haemoglobin weekly for a month for delayed haemolysis.
    6. For vivax or ovale, add primaquine once G6PD deficiency and pregnancy are excluded.
  fr: |-
    1. Avec le frottis, prélever hémogramme, créatinine, bilirubine, glycémie, lactate et hémocultures. Faire un ECG.
    2. **Accès grave** : **artésunate intraveineux, 2,4 mg/kg** à H0, H12, H24 puis chaque jour, et appel du réanimateur.
    3. **Accès simple** : **bithérapie à base d’artémisinine pendant 3 jours** : artéméther-luméfantrine au cours d’un repas, ou arténimol-pipéraquine à jeun.
    4. **Vomissements** : hospitaliser et débuter par voie veineuse. Relayer dès que possible par une cure orale complète.
    5. Contrôle clinique et parasitologique à **J3, J7 et J28**. Après artésunate, hémogramme hebdomadaire pendant un mois (hémolyse retardée).
    6. Pour P. vivax ou P. ovale, ajouter la primaquine après avoir écarté un déficit en G6PD et une grossesse.
source_citation: "Askling HH et al. Management of imported malaria in Europe. Malar J 2012;11:328 (abstract). Bruneel F et al. Prise en charge du paludisme grave d’importation de l’adulte, 2018 (abstract)."
