specialty: neurology
premium: true
title:
  en: Status epilepticus
  fr: État de mal épileptique
pathophysiology:
  en: |-
    Most seizures stop by themselves within 2 minutes. When one goes on, inhibitory **GABA-A receptors** leave the synapse and excitatory glutamate receptors move in. The seizure then sustains itself, and benzodiazepines work less well with each minute.

    After about **30 minutes** of convulsions, neurons may be permanently injured. Hypoxia, acidosis, hyperthermia and rhabdomyolysis add to the harm.
  fr: |-
    La plupart des crises cèdent seules en moins de 2 minutes. Quand une crise se prolonge, les **récepteurs GABA-A** inhibiteurs quittent la synapse, au profit des récepteurs excitateurs du glutamate. La crise s’auto-entretient et les benzodiazépines perdent de leur efficacité à chaque minute.

    Après environ **30 minutes** de convulsions, les lésions neuronales peuvent être définitives. Hypoxie, acidose, hyperthermie et rhabdomyolyse les aggravent.
key_points:
  en: |-
    - **Convulsive status**: a tonic-clonic seizure lasting **5 minutes or more**, or repeated seizures without recovery in between.
    - In known epilepsy, the leading cause is **missed medication**.
    - Otherwise look for low glucose, sodium or calcium, alcohol withdrawal, poisoning, stroke, head injury, tumour and brain infection.
    - The commonest treatment errors are a benzodiazepine given **too late or at too low a dose**, and more than two doses.
    - Status is **refractory** once a benzodiazepine and a second-line drug have failed.
    - Closed eyes that resist opening, and movements that wax and wane out of step, suggest a functional seizure.
  fr: |-
    - **État de mal tonico-clonique** : convulsions durant **5 minutes ou plus**, ou crises répétées sans reprise de conscience.
    - Chez l’épileptique connu, la première cause est l’**arrêt ou l’oubli du traitement**.
    - Sinon, chercher une hypoglycémie, une hyponatrémie, une hypocalcémie, un sevrage alcoolique, une intoxication, un AVC, un traumatisme, une tumeur ou une infection neuroméningée.
    - Les erreurs habituelles : une benzodiazépine **tardive ou sous-dosée**, ou plus de deux injections.
    - L’état de mal est **réfractaire** après l’échec d’une benzodiazépine et d’un traitement de deuxième ligne.
    - Des yeux fermés résistant à l’ouverture et des mouvements asynchrones et fluctuants évoquent une crise fonctionnelle.
red_flags:
  en: |-
    - **No waking** after the convulsions stop: urgent EEG for non-convulsive status
    - **Fever**: treat as meningitis or herpes encephalitis without waiting for the lumbar puncture
    - **Pregnancy beyond 20 weeks or recent childbirth**: eclampsia, treated with magnesium sulfate
    - A focal deficit, head injury or anticoagulant: immediate brain imaging
    - Slow or shallow breathing after a benzodiazepine
    - A wide QRS: tricyclic or other sodium-channel blocker poisoning
  fr: |-
    - **Absence de réveil** après l’arrêt des convulsions : EEG en urgence à la recherche d’un état de mal non convulsif
    - **Fièvre** : traiter comme une méningite ou une encéphalite herpétique sans attendre la ponction lombaire
    - **Grossesse après 20 SA ou post-partum** : éclampsie, à traiter par sulfate de magnésium
    - Déficit focal, traumatisme crânien ou anticoagulant : imagerie cérébrale immédiate
    - Bradypnée ou respiration superficielle après une benzodiazépine
    - QRS larges : intoxication par un tricyclique ou un autre stabilisant de membrane
course_of_action:
  en: |-
    Doses are for adults.

    1. Note the time. Protect the airway, give oxygen, monitor and check **capillary glucose**.
    2. **At 5 minutes**, give one benzodiazepine: clonazepam 1 mg IV, lorazepam 4 mg IV or, without a line, **midazolam 10 mg IM**.
    3. If convulsions persist 5 minutes later, give **one** more dose, intravenously.
    4. If they persist after 5 more minutes, infuse **levetiracetam 60 mg/kg** (at most 4 to 4.5 g, depending on the protocol), valproate 40 mg/kg (at most 3 g) or fosphenytoin 20 mg/kg of phenytoin equivalent.
    5. Avoid valproate in liver disease or possible pregnancy, and fosphenytoin in heart block.
    6. If refractory: general anaesthesia, intubation and EEG in intensive care.
    7. Treat the cause. Give thiamine in alcohol misuse or malnutrition.
  fr: |-
    Les doses sont celles de l’adulte.

    1. Noter l’heure. Libérer les voies aériennes, oxygéner, scoper et mesurer la **glycémie capillaire**.
    2. **À 5 minutes**, injecter une benzodiazépine : clonazépam 1 mg IV, lorazépam 4 mg IV ou, sans voie veineuse, **midazolam 10 mg IM**.
    3. Si les convulsions persistent 5 minutes plus tard, faire **une seule** autre injection, par voie veineuse.
    4. Si elles persistent encore 5 minutes, perfuser du **lévétiracétam 60 mg/kg** (4 à 4,5 g au plus selon le protocole), du valproate 40 mg/kg (3 g au plus) ou de la fosphénytoïne 20 mg/kg d’équivalent phénytoïne.
    5. Éviter le valproate en cas d’hépatopathie ou de grossesse possible, et la fosphénytoïne en cas de trouble de conduction.
    6. État de mal réfractaire : anesthésie générale, intubation et EEG en réanimation.
    7. Traiter la cause. Donner de la vitamine B1 en cas d’alcoolisme ou de dénutrition.
source_citation: "SRLF and SFMU. Prise en charge des états de mal épileptiques en préhospitalier, en structure d’urgence et en réanimation dans les 48 premières heures. doi:10.37051/mir-00010 (abstract). Herlin B. Prise en charge de l’état de mal épileptique : mise au point sur les recommandations actuelles. La Lettre du Neurologue (summary and dose table)."
