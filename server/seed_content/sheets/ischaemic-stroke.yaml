specialty: neurology
title:
  en: Ischaemic stroke
  fr: Infarctus cérébral
pathophysiology:
  en: |-
    When a cerebral artery blocks, a core of tissue dies within minutes. Around it lies the **penumbra**: silent, but kept alive by collateral flow. Reopening the artery saves it; low blood pressure, fever and high glucose shrink it.

    The main causes are large-artery atheroma, embolism from the heart (above all **atrial fibrillation**) and small-vessel disease. In a young adult, think of cervical artery dissection.
  fr: |-
    Après l’occlusion d’une artère cérébrale, une zone centrale se nécrose en quelques minutes. Autour, la **pénombre** ne fonctionne plus mais survit grâce aux collatérales. La recanalisation la sauve ; l’hypotension, la fièvre et l’hyperglycémie la réduisent.

    Les grandes causes sont l’athérome, les cardiopathies emboligènes (surtout la **fibrillation atriale**) et la maladie des petites artères. Chez l’adulte jeune, penser à la dissection cervicale.
key_points:
  en: |-
    The deficit is **sudden and focal**. Only imaging tells an infarct from a bleed, and an early CT is often normal.

    - **Middle cerebral artery**: opposite face and arm, with aphasia (dominant side) or neglect
    - **Anterior cerebral artery**: opposite leg, apathy
    - **Posterior cerebral artery**: opposite homonymous hemianopia
    - **Brainstem and cerebellum**: diplopia, vertigo, ataxia, crossed signs

    The **NIHSS** grades severity from 0 to 42. The clock starts when the patient was **last seen well**.

    - **Thrombolysis**: within **4.5 hours**, or later if imaging selects the patient
    - **Thrombectomy** for a large-vessel occlusion: within **6 hours**, and up to **24 hours** if imaging selects the patient
  fr: |-
    Le déficit est **brutal et focal**. Seule l’imagerie distingue l’infarctus de l’hémorragie, et le scanner précoce est souvent normal.

    - **Artère cérébrale moyenne** : déficit brachiofacial controlatéral, aphasie (hémisphère dominant) ou héminégligence
    - **Artère cérébrale antérieure** : déficit crural controlatéral, apathie
    - **Artère cérébrale postérieure** : hémianopsie latérale homonyme controlatérale
    - **Tronc cérébral et cervelet** : diplopie, vertige, ataxie, syndrome alterne

    Le **NIHSS** cote la gravité de 0 à 42. Le délai court depuis le moment où le patient a été **vu sans déficit pour la dernière fois**.

    - **Thrombolyse** : dans les **4 h 30**, ou au-delà sur critères d’imagerie
    - **Thrombectomie** en cas d’occlusion proximale : dans les **6 heures**, et jusqu’à **24 heures** sur critères d’imagerie
red_flags:
  en: |-
    - Reduced consciousness with bilateral or eye-movement signs: **basilar occlusion**
    - Growing drowsiness after a large hemispheric or cerebellar infarct: swelling that may need surgery
    - Headache, vomiting or worsening during thrombolysis: stop it and scan at once
    - Neck pain with Horner’s syndrome: dissection
    - Fever with a murmur: endocarditis, which rules out thrombolysis
    - A deficit that has resolved: a **TIA** needs specialist assessment within 24 hours
  fr: |-
    - Trouble de la vigilance avec signes bilatéraux ou oculomoteurs : **occlusion du tronc basilaire**
    - Somnolence croissante après un infarctus sylvien étendu ou cérébelleux : œdème pouvant relever de la chirurgie
    - Céphalée, vomissements ou aggravation pendant la thrombolyse : l’arrêter et refaire l’imagerie
    - Cervicalgie avec signe de Claude Bernard-Horner : dissection
    - Fièvre et souffle cardiaque : endocardite, qui contre-indique la thrombolyse
    - Déficit régressif : un **AIT** impose un bilan spécialisé dans les 24 heures
course_of_action:
  en: |-
    1. Alert the **stroke unit**. Note the time last seen well and any anticoagulant.
    2. Check **capillary glucose**.
    3. Image the brain and its arteries at once, by MRI or CT. Neither the ECG nor routine blood results should delay this.
    4. Reperfuse if eligible: alteplase 0.9 mg/kg (at most 90 mg) or tenecteplase 0.25 mg/kg (at most 25 mg), and thrombectomy.
    5. Bring blood pressure below **185/110 mmHg** before thrombolysis, then keep it below 180/105 mmHg for 24 hours. Without reperfusion, leave it alone up to **220/120 mmHg**.
    6. Give nothing by mouth before a swallow test. Treat fever, hypoxaemia and hyperglycaemia.
    7. Give aspirin 160 to 300 mg once bleeding is excluded; wait **24 hours** after thrombolysis.
    8. Find the cause: neck arteries, rhythm monitoring, echocardiography.
  fr: |-
    1. Déclencher l’alerte auprès de l’**unité neurovasculaire**. Noter l’heure à laquelle le patient a été vu sans déficit pour la dernière fois, et toute prise d’anticoagulant.
    2. Mesurer la **glycémie capillaire**.
    3. Obtenir aussitôt une imagerie cérébrale et artérielle, par IRM ou scanner. Ni l’ECG ni le bilan biologique usuel ne doivent la retarder.
    4. Recanaliser si possible : altéplase 0,9 mg/kg (90 mg au plus) ou ténectéplase 0,25 mg/kg (25 mg au plus), et thrombectomie.
    5. Ramener la pression sous **185/110 mmHg** avant une thrombolyse, puis la maintenir sous 180/105 mmHg pendant 24 heures. Sans recanalisation, la respecter jusqu’à **220/120 mmHg**.
    6. Laisser à jeun jusqu’au test de déglutition. Traiter fièvre, hypoxémie et hyperglycémie.
    7. Donner 160 à 300 mg d’aspirine une fois l’hémorragie écartée ; attendre **24 heures** après une thrombolyse.
    8. Chercher la cause : troncs supra-aortiques, monitorage du rythme, échocardiographie.
source_citation: "European Stroke Organisation guidelines on intravenous thrombolysis (2021) and blood pressure management (2021), and expedited recommendation on tenecteplase (abstracts). NICE NG128. Stroke and transient ischaemic attack in over 16s (recommendations)."
