specialty: respiratory
title:
  en: Acute asthma in adults
  fr: Exacerbation d’asthme de l’adulte
pathophysiology:
  en: |-
    A virus, an allergen or a lapse in treatment inflames airways that are already hyperreactive. **Bronchospasm** narrows them within minutes; **oedema and mucus** follow over hours. Bronchodilators treat the first, corticosteroids the second.

    Air enters more easily than it leaves, so the lungs overinflate and each breath costs more. The patient first hyperventilates, with a low PaCO₂. A PaCO₂ that returns to normal while the attack continues means that the muscles are tiring.
  fr: |-
    Un virus, un allergène ou un arrêt du traitement enflamme des bronches déjà hyperréactives. Le **bronchospasme** les rétrécit en quelques minutes ; l’**œdème et l’hypersécrétion** suivent en quelques heures. Les bronchodilatateurs traitent le premier, les corticoïdes les seconds.

    L’air entre mieux qu’il ne sort : le thorax se distend et chaque cycle coûte davantage. Le patient hyperventile d’abord, avec une PaCO₂ basse. Une PaCO₂ qui se normalise alors que la crise persiste annonce l’épuisement.
key_points:
  en: |-
    - Grade the attack on speech, respiratory rate, pulse, saturation and **peak flow**, not on how loud the wheeze is.
    - **Mild or moderate:** speaks in phrases, saturation at least 92%, peak flow above 50% of best or predicted.
    - **Severe:** speaks in single words, saturation below 92%, peak flow of 50% or less, or respiratory rate above 30/min. British guidance also counts a rate of 25/min or a pulse of 110/min.
    - Risk factors for death: previous intubation, admission in the past year, no inhaled corticosteroid, heavy reliever use, psychosocial difficulties and food allergy.
    - A chest X-ray is needed only for suspected pneumothorax or pneumonia, or a poor response. Keep blood gases for severe attacks that do not improve.
  fr: |-
    - La gravité se juge sur la parole, la fréquence respiratoire, le pouls, la saturation et le **débit expiratoire de pointe (DEP)**, pas sur l’intensité des sibilants.
    - **Légère à modérée :** parle par phrases, saturation d’au moins 92 %, DEP supérieur à 50 % de la meilleure valeur ou de la théorique.
    - **Sévère :** parle par mots, saturation inférieure à 92 %, DEP ≤ 50 % ou fréquence respiratoire supérieure à 30/min. Les recommandations britanniques retiennent aussi une fréquence de 25/min ou un pouls de 110/min.
    - Facteurs de risque de décès : antécédent d’intubation, hospitalisation dans l’année, absence de corticoïde inhalé, surconsommation du traitement de secours, difficultés psychosociales et allergie alimentaire.
    - Radiographie seulement si l’on suspecte un pneumothorax ou une pneumonie, ou en cas de mauvaise réponse. Réserver les gaz du sang aux formes sévères qui ne s’améliorent pas.
red_flags:
  en: |-
    - **Silent chest**, cyanosis, or paradoxical or slowing breathing.
    - Drowsiness, confusion, bradycardia or hypotension: arrest is close.
    - A **normal or raised PaCO₂** during a severe attack.
    - Sudden one-sided pain or subcutaneous emphysema: pneumothorax.
    - Urticaria, angioedema or shock: anaphylaxis, which needs intramuscular adrenaline.
  fr: |-
    - **Silence auscultatoire**, cyanose, respiration paradoxale ou bradypnée.
    - Somnolence, confusion, bradycardie ou collapsus : l’arrêt est imminent.
    - **PaCO₂ normale ou élevée** au cours d’une crise sévère.
    - Douleur unilatérale brutale ou emphysème sous-cutané : pneumothorax.
    - Urticaire, angio-œdème ou choc : anaphylaxie, qui impose l’adrénaline intramusculaire.
course_of_action:
  en: |-
    1. Give **salbutamol**: 4 to 6 puffs through a spacer; if severe, 6 to 10 puffs or 5 mg nebulised. Give up to three doses, 20 to 30 minutes apart, reassessing after each: an excess causes lactic acidosis.
    2. Unless the attack is mild, add nebulised **ipratropium**, 0.25 or 0.5 mg depending on the guideline.
    3. Give oxygen if the saturation is below 92%, aiming for 92–95% (94–98% in some guidelines).
    4. Give **prednisolone 40–50 mg** within the first hour, and continue for 5 to 7 days without a taper.
    5. If a severe attack does not respond, call intensive care and consider magnesium sulfate, 2 g intravenously over 20 minutes. **Never sedate.** Antibiotics are not routine.
    6. Reassess at one hour. Discharge is possible if symptoms have settled, peak flow is above about 70% and there is support at home.
    7. Send every patient home with an **inhaled corticosteroid**, a checked inhaler technique, a written action plan and a review within a week.
  fr: |-
    1. **Salbutamol** : 4 à 6 bouffées en chambre d’inhalation ; si la crise est sévère, 6 à 10 bouffées ou 5 mg en nébulisation. Jusqu’à trois prises espacées de 20 à 30 minutes, en réévaluant après chacune : un excès provoque une acidose lactique.
    2. Sauf crise légère, ajouter de l’**ipratropium** en nébulisation, 0,25 ou 0,5 mg selon les recommandations.
    3. Oxygène si la saturation est inférieure à 92 %, avec une cible de 92 à 95 % (94 à 98 % selon certaines recommandations).
    4. **Prednisolone 40 à 50 mg** dès la première heure, poursuivie 5 à 7 jours, sans décroissance.
    5. Si une forme sévère résiste : appeler le réanimateur et discuter le sulfate de magnésium, 2 g IV en 20 minutes. **Jamais de sédatif.** Pas d’antibiotique systématique.
    6. Réévaluer à une heure. La sortie est possible si les symptômes ont cédé, si le DEP dépasse environ 70 % et si l’entourage le permet.
    7. Tout patient repart avec un **corticoïde inhalé**, une technique d’inhalation vérifiée, un plan d’action écrit et une consultation dans la semaine.
