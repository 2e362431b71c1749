specialty: infectious_diseases
difficulty: 3
premium: true
title: { en: A stiff neck }
summary: { en: A student has a fever. }
patient_summary: { en: 'Man, 20' }
setting: { en: Emergency department }
age_group: adult
cost_budget: 2
expert_summary: { en: Treat before the results. }
history:
  prompt: { en: The light hurts my eyes. }
  options:
    - id: fever
      label: { en: Fever }
      keywords: { en: [fever] }
      reply: { en: Since last night. }
      key: true
      explanation: { en: It suggests an infection. }
exam:
  options:
    - id: neck
      label: { en: Neck }
      reply: { en: Rigid }
      useful: true
      explanation: { en: It shows meningism. }
investigation:
  options:
    - id: puncture
      label: { en: Lumbar puncture }
      reply: { en: Cloudy fluid }
      useful: true
      cost: 2
      explanation: { en: It finds the organism. }
diagnosis:
  options:
    - id: meningitis
      label: { en: Meningitis }
      correct: true
      plausibility: high
      rationale: { en: The fluid is cloudy. }
    - id: influenza
      label: { en: Influenza }
      plausibility: low
      rationale: { en: It spares the neck. }
management:
  dispositions:
    - { disposition: home, label: { en: Home }, explanation: { en: He is too ill. } }
    - { disposition: ward, label: { en: Ward }, explanation: { en: He may worsen. } }
    - { disposition: icu, label: { en: ICU }, explanation: { en: He is monitored. }, useful: true }
    - { disposition: referral, label: { en: Clinic }, explanation: { en: He cannot wait. } }
    - { disposition: operating_room, label: { en: Theatre }, explanation: { en: No surgery. } }
  options:
    - id: ceftriaxone
      label: { en: Ceftriaxone }
      useful: true
      explanation: { en: It covers the usual organisms. }
