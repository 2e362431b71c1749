specialty: respiratory
difficulty: 2
title: { en: Sudden breathlessness, fr: Un essoufflement brutal }
summary: { en: A young woman is short of breath., fr: Une jeune femme est essoufflée. }
patient_summary: { en: 'Woman, 34', fr: 'Femme, 34 ans' }
setting: { en: Emergency department, fr: Urgences }
age_group: adult
cost_budget: 4
expert_summary: { en: Clear lungs point to an embolism., fr: Tout évoque une embolie. }
history:
  prompt: { en: I can’t catch my breath., fr: Je manque d’air. }
  default_topics: [smoking]
  options:
    - id: onset
      label: { en: Onset, fr: Début }
      keywords: { en: [start], fr: [depuis] }
      reply: { en: Since this morning., fr: Depuis ce matin. }
      key: true
      explanation: { en: The onset was abrupt., fr: Le début a été brutal. }
exam:
  options:
    - id: lungs
      label: { en: Lungs, fr: Poumons }
      reply: { en: Equal breath sounds, fr: Murmure symétrique }
      useful: true
      explanation: { en: They rule out a pneumothorax., fr: Pas de pneumothorax. }
    - id: calves
      label: { en: Calves, fr: Mollets }
      reply: { en: '**Tender left calf**', fr: '**Mollet gauche douloureux**' }
      useful: true
      explanation: { en: The clot came from here., fr: Le caillot vient de là. }
    - id: heart
      label: { en: Heart, fr: Cœur }
      reply: { en: No murmur, fr: Pas de souffle }
      useful: true
      explanation: { en: There could be a rub., fr: On cherche un frottement. }
    - id: neck
      label: { en: Neck veins, fr: Jugulaires }
      reply: { en: Not distended, fr: Pas de turgescence }
      useful: true
      explanation: { en: They show severity., fr: Elles renseignent sur la gravité. }
    - id: ears
      label: { en: Ears, fr: Oreilles }
      reply: { en: Normal eardrums, fr: Tympans normaux }
      explanation: { en: She has no earache., fr: Elle n’a pas d’otalgie. }
investigation:
  options:
    - id: angiogram
      label: { en: CT angiogram, fr: Angioscanner }
      reply: { en: '**Filling defects**', fr: '**Défauts d’opacification**' }
      useful: true
      cost: 4
      explanation: { en: It confirms the diagnosis., fr: Il confirme le diagnostic. }
diagnosis:
  options:
    - id: embolism
      label: { en: Pulmonary embolism, fr: Embolie pulmonaire }
      correct: true
      plausibility: high
      rationale: { en: The scan shows the clots., fr: Le scanner montre les caillots. }
    - id: pneumothorax
      label: { en: Pneumothorax, fr: Pneumothorax }
      plausibility: high
      rationale: { en: Both lungs are inflated., fr: Les deux poumons sont à la paroi. }
management:
  dispositions:
    - disposition: home
      label: { en: Discharge home, fr: Retour à domicile }
      harmful: true
      explanation: { en: She needs oxygen., fr: Elle a besoin d’oxygène. }
    - disposition: ward
      label: { en: Medical ward, fr: Service de médecine }
      explanation: { en: She needs monitoring., fr: Elle doit être surveillée. }
      event: collapse
    - disposition: icu
      label: { en: Intensive care, fr: Soins intensifs }
      useful: true
      explanation: { en: She may go into shock., fr: Un choc peut survenir. }
    - disposition: referral
      label: { en: Chest clinic, fr: Consultation de pneumologie }
      explanation: { en: She cannot wait., fr: Elle ne peut pas attendre. }
    - disposition: operating_room
      label: { en: Operating theatre, fr: Bloc opératoire }
      explanation: { en: Drugs come first., fr: Le traitement est d’abord médical. }
  options:
    - id: heparin
      label: { en: Heparin, fr: Héparine }
      useful: true
      explanation: { en: It stops the clot growing., fr: Elle stoppe l’extension du caillot. }
events:
  - id: collapse
    time_label: { en: Two hours later, fr: Deux heures plus tard }
    title: { en: She is getting worse, fr: Son état s’aggrave }
    prompt: { en: She is in shock., fr: Elle est en état de choc. }
    options:
      - id: thrombolysis
        label: { en: Thrombolysis, fr: Thrombolyse }
        reply: { en: Her pressure recovers., fr: Sa pression remonte. }
        useful: true
        explanation: { en: Shock calls for reperfusion., fr: Le choc impose une reperfusion. }
      - id: furosemide
        label: { en: Furosemide, fr: Furosémide }
        reply: { en: Her pressure falls., fr: Sa pression chute. }
        points: -4
        explanation: { en: It lowers her preload., fr: Il diminue la précharge. }
