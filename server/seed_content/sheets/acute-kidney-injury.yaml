specialty: renal_endocrine
premium: true
title:
  en: Acute kidney injury
  fr: Insuffisance rénale aiguë
pathophysiology:
  en: |-
    Filtration falls within hours or days for one of three reasons: too little blood reaches the kidney (**prerenal**), the kidney itself is damaged (**intrinsic**), or urine cannot leave (**obstructive**).

    A poorly perfused kidney protects filtration by dilating its afferent arteriole with prostaglandins and constricting its efferent arteriole with angiotensin II. NSAIDs block the first; ACE inhibitors and angiotensin receptor blockers, the second. If hypoperfusion lasts, the tubules die and fluid no longer reverses it.
  fr: |-
    La filtration chute en quelques heures ou jours pour l’une de ces trois raisons : le rein est mal perfusé (**fonctionnelle**), il est lésé (**organique**) ou l’urine ne s’écoule plus (**obstructive**).

    Un rein hypoperfusé préserve sa filtration en dilatant l’artériole afférente grâce aux prostaglandines et en contractant l’efférente grâce à l’angiotensine II. Les AINS bloquent le premier mécanisme ; les IEC et les ARA II, le second. Si l’hypoperfusion dure, les tubules se nécrosent et le remplissage ne suffit plus.
key_points:
  en: |-
    - **Definition:** creatinine up by 26.5 µmol/L or more in 48 hours, or to 1.5 times baseline in 7 days, or urine below 0.5 mL/kg/h for 6 hours.
    - Stage 2 is a doubling of creatinine; stage 3, a tripling, a rise to 354 µmol/L or more, or dialysis. Estimated GFR is not valid while creatinine is changing.
    - Find an earlier creatinine. Small kidneys, anaemia and hypocalcaemia suggest chronic disease.
    - **Prerenal:** concentrated urine, urine sodium below 20 mmol/L, fractional sodium excretion below 1%. Diuretics make these unreliable.
    - **Tubular necrosis**, the commonest intrinsic cause, follows shock, sepsis, nephrotoxic drugs or rhabdomyolysis.
    - Blood and protein on the dipstick suggest glomerular disease; rash, fever and sterile pyuria after a new drug, interstitial nephritis.
  fr: |-
    - **Définition :** hausse de la créatinine d’au moins 26,5 µmol/L en 48 heures ou de 50 % en 7 jours, ou diurèse inférieure à 0,5 mL/kg/h pendant 6 heures.
    - Stade 2 : créatinine doublée ; stade 3 : créatinine triplée ou atteignant 354 µmol/L, ou dialyse. Le DFG estimé n’a pas de valeur tant que la créatinine varie.
    - Retrouver une créatinine antérieure. Petits reins, anémie et hypocalcémie orientent vers une atteinte chronique.
    - **Fonctionnelle :** urines concentrées, natriurèse inférieure à 20 mmol/L, fraction d’excrétion du sodium inférieure à 1 %. Les diurétiques faussent ces indices.
    - La **nécrose tubulaire**, première cause organique, suit un choc, un sepsis, un néphrotoxique ou une rhabdomyolyse.
    - Hématurie et protéinurie évoquent une atteinte glomérulaire ; éruption, fièvre et leucocyturie aseptique après un nouveau médicament, une néphrite interstitielle.
red_flags:
  en: |-
    - **Hyperkalaemia, severe acidosis or pulmonary oedema** that resists treatment: urgent dialysis.
    - Uraemic pericarditis or encephalopathy, or a dialysable poison such as lithium or ethylene glycol.
    - Obstruction with **fever**, anuria or a single kidney: urgent drainage.
    - Blood and protein in the urine with haemoptysis or purpura: rapidly progressive glomerulonephritis.
    - Haemolytic anaemia with low platelets: thrombotic microangiopathy.
  fr: |-
    - **Hyperkaliémie, acidose sévère ou œdème pulmonaire** résistant au traitement : dialyse en urgence.
    - Péricardite ou encéphalopathie urémique, toxique dialysable comme le lithium ou l’éthylène glycol.
    - Obstacle **fébrile**, anurique ou sur rein unique : dérivation en urgence.
    - Hématurie et protéinurie avec hémoptysie ou purpura : glomérulonéphrite rapidement progressive.
    - Anémie hémolytique et thrombopénie : microangiopathie thrombotique.
course_of_action:
  en: |-
    1. Look first for what kills: potassium, ECG, blood gas and signs of overload.
    2. **Exclude obstruction:** examine or scan the bladder, and obtain a renal ultrasound unless the cause is obvious and improving.
    3. Assess volume. If depleted, give crystalloid in boluses of 250–500 mL and reassess after each. Use diuretics only for overload.
    4. Dip the urine, and measure urinary electrolytes and protein.
    5. **Stop** NSAIDs and other nephrotoxic drugs. Withhold ACE inhibitors, angiotensin receptor blockers and metformin, and adjust the dose of everything cleared by the kidney.
    6. Follow urine output, weight, potassium and creatinine daily.
    7. Call the nephrologist for any red flag, stage 3 or an unclear cause. Recheck creatinine and albuminuria at 3 months.
  fr: |-
    1. Chercher d’abord ce qui tue : kaliémie, ECG, gaz du sang et signes de surcharge.
    2. **Éliminer un obstacle :** rechercher un globe et demander une échographie rénale, sauf cause évidente d’évolution favorable.
    3. Évaluer la volémie. En cas d’hypovolémie, cristalloïdes par 250 à 500 mL en réévaluant à chaque fois. Diurétiques seulement en cas de surcharge.
    4. Bandelette, ionogramme urinaire et protéinurie.
    5. **Arrêter** les AINS et les autres néphrotoxiques. Suspendre IEC, ARA II et metformine, et adapter tout médicament à élimination rénale.
    6. Suivre chaque jour diurèse, poids, kaliémie et créatinine.
    7. Avis néphrologique devant tout signe d’alerte, un stade 3 ou une cause incertaine. Contrôler créatinine et albuminurie à 3 mois.
source_citation: "NICE NG148. Acute kidney injury: prevention, detection and management (recommendations)."
