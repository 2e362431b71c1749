specialty: obstetrics_gynaecology
premium: true
title:
  en: Pre-eclampsia
  fr: Prééclampsie
pathophysiology:
  en: |-
    Early in pregnancy, the trophoblast fails to widen the spiral arteries. The underperfused placenta later releases anti-angiogenic factors such as sFlt-1, which injure the **mother’s endothelium**.

    Vessels constrict, leak and form microthrombi in the kidneys, liver and brain, while the fetus grows poorly. Drugs control the consequences; only **delivery of the placenta** removes the cause.
  fr: |-
    En début de grossesse, le trophoblaste remodèle mal les artères spiralées. Le placenta hypoperfusé libère ensuite des facteurs antiangiogéniques, dont sFlt-1, qui lèsent l’**endothélium maternel**.

    Vasoconstriction, fuite capillaire et microthromboses atteignent le rein, le foie et le cerveau, tandis que la croissance fœtale ralentit. Les médicaments traitent les conséquences ; seules **la naissance et la délivrance** suppriment la cause.
key_points:
  en: |-
    - **Classic definition:** blood pressure ≥ 140 and/or 90 mmHg after 20 weeks, with proteinuria ≥ 0.3 g/24 h or a protein/creatinine ratio ≥ 30 mg/mmol.
    - Hypertension with organ dysfunction needs the same urgency, even without proteinuria.
    - **Risk factors:** previous pre-eclampsia, chronic hypertension, kidney disease, diabetes, antiphospholipid syndrome, first or multiple pregnancy, obesity, age over 40, family history.
    - **HELLP syndrome:** haemolysis (LDH > 600 IU/L, low haptoglobin, schistocytes), transaminases above twice normal, platelets < 100 × 10⁹/L.
    - It can begin or worsen **after the birth**, mostly in the first week.
    - After a previous pre-eclampsia, **low-dose aspirin** started before 16 weeks lowers the risk.
  fr: |-
    - **Définition classique :** pression artérielle ≥ 140 et/ou 90 mmHg après 20 SA, avec protéinurie ≥ 0,3 g/24 h ou rapport protéinurie/créatininurie ≥ 30 mg/mmol.
    - Une HTA avec atteinte d’organe relève de la même urgence, même sans protéinurie.
    - **Facteurs de risque :** antécédent de prééclampsie, HTA chronique, néphropathie, diabète, SAPL, nulliparité, grossesse multiple, obésité, âge supérieur à 40 ans, antécédent familial.
    - **HELLP syndrome :** hémolyse (LDH > 600 UI/L, haptoglobine effondrée, schizocytes), transaminases à plus de 2 fois la normale, plaquettes < 100 G/L.
    - Elle peut débuter ou s’aggraver dans le **post-partum**, surtout la première semaine.
    - Après un antécédent de prééclampsie, l’**aspirine à faible dose** débutée avant 16 SA réduit le risque.
red_flags:
  en: |-
    - Blood pressure **≥ 160 and/or 110 mmHg**.
    - Severe headache, visual disturbance, brisk reflexes or clonus: eclampsia may be imminent.
    - **Epigastric or right upper quadrant pain:** HELLP syndrome or liver haematoma.
    - Breathlessness (pulmonary oedema), oliguria or rising creatinine.
    - A hard, painful uterus or bleeding: placental abruption.
    - Reduced fetal movements or an abnormal fetal heart trace.
  fr: |-
    - Pression artérielle **≥ 160 et/ou 110 mmHg**.
    - Céphalées intenses, troubles visuels, réflexes vifs et polycinétiques : l’éclampsie menace.
    - **Barre épigastrique ou douleur de l’hypochondre droit :** HELLP syndrome ou hématome sous-capsulaire du foie.
    - Dyspnée (œdème pulmonaire), oligurie ou élévation de la créatinine.
    - Utérus dur et douloureux ou métrorragies : hématome rétroplacentaire.
    - Diminution des mouvements actifs ou anomalies du rythme cardiaque fœtal.
course_of_action:
  en: |-
    1. **Admit.** Obtain a blood count, liver tests, LDH, creatinine, coagulation, urine protein, fetal heart trace and ultrasound.
    2. **Treat severe hypertension at once**, with IV labetalol (first choice in France, but not in asthma), a calcium-channel blocker such as nicardipine, or urapidil. Avoid an abrupt fall, which starves the placenta.
    3. **Magnesium sulfate** for eclampsia, or severe disease with warning signs: **4 g by slow IV loading, then 1 g/h**. Check reflexes, breathing and urine output hourly; the antidote is calcium gluconate, 1 g by slow IV injection.
    4. Limit fluids: routine volume loading causes pulmonary oedema.
    5. Before 34 weeks, give antenatal corticosteroids and arrange care in a unit suited to the gestation.
    6. **Deliver** at 37 weeks in non-severe disease, and generally from 34 weeks in severe disease. Eclampsia, abruption, uncontrolled hypertension, worsening HELLP syndrome or fetal compromise calls for birth at any gestation, once the mother is stabilised.
    7. Check blood pressure and proteinuria after the birth. Her long-term cardiovascular risk is raised.
  fr: |-
    1. **Hospitaliser.** Demander NFS, bilan hépatique, LDH, créatinine, hémostase, protéinurie, rythme cardiaque fœtal et échographie.
    2. **Traiter sans délai l’HTA sévère** par labétalol IV (premier choix en France, sauf asthme), par un inhibiteur calcique comme la nicardipine ou par urapidil. Éviter toute chute brutale, qui compromet la perfusion placentaire.
    3. **Sulfate de magnésium** en cas d’éclampsie ou de forme sévère avec signes de gravité : **4 g en dose de charge IV lente, puis 1 g/h**. Surveiller chaque heure réflexes, respiration et diurèse ; l’antidote est le gluconate de calcium, 1 g en IV lente.
    4. Limiter les apports : le remplissage systématique expose à l’œdème pulmonaire.
    5. Avant 34 SA, débuter la corticothérapie anténatale et orienter vers une maternité adaptée au terme.
    6. **Faire naître** à 37 SA dans les formes non sévères, en règle dès 34 SA dans les formes sévères. Éclampsie, hématome rétroplacentaire, HTA incontrôlée, HELLP syndrome qui s’aggrave ou anomalies du rythme fœtal imposent la naissance quel que soit le terme, après stabilisation maternelle.
    7. Contrôler pression artérielle et protéinurie après l’accouchement. Le risque cardiovasculaire reste accru à long terme.
source_citation: "La Revue du Praticien. Prise en charge d’une patiente atteinte de prééclampsie (introduction). The Magpie Trial. Lancet 2002;359:1877-1890 (abstract). NICE NG133. Hypertension in pregnancy: diagnosis and management (recommendations)."
