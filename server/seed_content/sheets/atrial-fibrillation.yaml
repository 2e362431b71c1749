specialty: cardiology
title:
  en: Atrial fibrillation
  fr: Fibrillation atriale
pathophysiology:
  en: |-
    Rapid discharges, often from the pulmonary veins, break up into chaotic activity in atria that age, pressure or valve disease have stretched and scarred. The atrioventricular node lets impulses through at random.

    Two things follow. The lost atrial contraction and the short diastole **reduce cardiac output**, especially in a stiff ventricle. And blood stagnates in the left atrial appendage, where it clots and can **embolise**.
  fr: |-
    Des foyers rapides, souvent situés dans les veines pulmonaires, dégénèrent en activité anarchique dans des oreillettes dilatées et fibrosées par l’âge, l’hypertension ou une valvulopathie. Le nœud atrioventriculaire filtre les influx de façon aléatoire.

    Deux conséquences en découlent. La perte de la systole atriale et le raccourcissement de la diastole **diminuent le débit**, surtout si le ventricule est rigide. Et le sang stagne dans l’auricule gauche, où un thrombus peut se former puis **emboliser**.
key_points:
  en: |-
    - The diagnosis needs an ECG: **irregularly irregular QRS complexes with no P waves**.
    - It is paroxysmal if it stops within 7 days, persistent beyond that, and permanent once no further attempt to restore sinus rhythm is planned.
    - Look for a trigger: infection, alcohol, hyperthyroidism, hypokalaemia, pulmonary embolism, surgery.
    - First work-up: blood count, electrolytes, creatinine, liver tests, glucose, TSH and echocardiography.
    - **CHA₂DS₂-VA:** heart failure 1, hypertension 1, age ≥ 75 years 2, diabetes 1, previous stroke, TIA or arterial embolism 2, vascular disease 1, age 65–74 years 1.
    - The decision to anticoagulate is the same for paroxysmal and permanent forms. **Aspirin is no substitute.**
  fr: |-
    - Le diagnostic exige un ECG : **QRS irrégulièrement irréguliers, sans onde P**.
    - Elle est paroxystique si elle cesse en 7 jours au plus, persistante au-delà, permanente lorsqu’on renonce à rétablir le rythme sinusal.
    - Chercher un facteur déclenchant : infection, alcool, hyperthyroïdie, hypokaliémie, embolie pulmonaire, chirurgie.
    - Bilan initial : NFS, ionogramme, créatinine, bilan hépatique, glycémie, TSH et échocardiographie.
    - **CHA₂DS₂-VA :** insuffisance cardiaque 1, HTA 1, âge ≥ 75 ans 2, diabète 1, antécédent d’AVC, d’AIT ou d’embolie artérielle 2, maladie vasculaire 1, âge de 65 à 74 ans 1.
    - L’indication d’anticoagulation est la même dans les formes paroxystiques et permanentes. **L’aspirine ne la remplace pas.**
red_flags:
  en: |-
    - Shock, severe pulmonary oedema or ongoing ischaemia caused by the arrhythmia: **emergency synchronised cardioversion**.
    - Very fast, irregular, broad complexes of varying width: pre-excitation. Give no drug that blocks the atrioventricular node.
    - A neurological deficit, a cold limb or sudden abdominal pain: embolism.
    - A slow, regular pulse in atrial fibrillation: complete heart block, sometimes from digoxin.
  fr: |-
    - Choc, œdème pulmonaire grave ou ischémie persistante dus à l’arythmie : **cardioversion électrique synchronisée en urgence**.
    - Tachycardie très rapide et irrégulière à QRS larges et variables : préexcitation. Aucun freinateur nodal.
    - Déficit neurologique, membre froid ou douleur abdominale brutale : embolie.
    - Rythme lent et régulier sur fond de fibrillation : bloc atrioventriculaire complet, parfois dû à la digoxine.
course_of_action:
  en: |-
    1. Assess tolerance and treat the trigger.
    2. **Anticoagulate** if the score is 2 or more, and consider it at 1. Choose a direct oral anticoagulant, except with a mechanical valve or moderate-to-severe mitral stenosis, which need a vitamin K antagonist.
    3. **Slow the rate** to below 110/min at rest with a beta-blocker or digoxin. Use diltiazem or verapamil only if the ejection fraction is above 40%.
    4. Before a planned **cardioversion**, give 3 weeks of effective anticoagulation or exclude a thrombus by transoesophageal echocardiography. Only an episode known to have lasted under 24 hours (formerly 48) is exempt from this wait. Anticoagulate from before the cardioversion until at least 4 weeks afterwards.
    5. Discuss an antiarrhythmic drug or catheter ablation if symptoms persist or the ventricle weakens.
    6. Treat what sustains it: hypertension, heart failure, obesity, sleep apnoea, diabetes and alcohol.
  fr: |-
    1. Évaluer la tolérance et traiter le facteur déclenchant.
    2. **Anticoaguler** si le score est d’au moins 2, l’envisager s’il est de 1. Choisir un anticoagulant oral direct, sauf valve mécanique ou rétrécissement mitral modéré à serré, qui relèvent des AVK.
    3. **Ralentir** sous 110/min au repos par un bêtabloquant ou la digoxine. Diltiazem ou vérapamil seulement si la FEVG dépasse 40 %.
    4. Avant une **cardioversion** programmée : 3 semaines d’anticoagulation efficace, ou échographie transœsophagienne sans thrombus. Seul un épisode datant avec certitude de moins de 24 heures (48 auparavant) dispense de ce délai. L’anticoagulation débute avant la cardioversion et se poursuit au moins 4 semaines après.
    5. Discuter un antiarythmique ou une ablation si les symptômes persistent ou si la fonction ventriculaire s’altère.
    6. Traiter ce qui l’entretient : HTA, insuffisance cardiaque, obésité, apnées du sommeil, diabète et alcool.
source_citation: "2024 ESC Guidelines for the management of atrial fibrillation. Eur Heart J 45(36):3314."
