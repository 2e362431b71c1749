specialty: cardiology
difficulty: 2
title: { en: Chest pain, fr: Douleur thoracique }
summary: { en: It began yesterday., fr: Elle a débuté hier. }
patient_summary: { en: 'Man, 27', fr: 'Homme, 27 ans' }
setting: { en: Emergency department, fr: Urgences }
vital_signs:
  heart_rate: 92
  systolic_pressure: 124
  diastolic_pressure: 76
  respiratory_rate: 16
  oxygen_saturation: 98
  temperature: 38.6
cost_budget: 3
expert_summary: { en: Febrile pericarditis., fr: Péricardite fébrile. }
related_sheets: [pericarditis]
history:
  prompt: { en: My chest hurts., fr: J’ai mal à la poitrine. }
  default_topics: [smoking]
  options:
    - id: onset
      keywords: { en: [since], fr: [depuis] }
      label: { en: Onset, fr: Début }
      reply: { en: Since yesterday., fr: Depuis hier. }
      key: true
      explanation: { en: The pain is acute., fr: La douleur est aiguë. }
exam:
  options:
    - id: auscultation
      label: { en: Heart sounds, fr: Auscultation cardiaque }
      reply: { en: '**Friction rub**', fr: '**Frottement**' }
      useful: true
      explanation: { en: A rub is specific., fr: Le frottement est spécifique. }
investigation:
  options:
    - id: ecg
      label: { en: ECG, fr: ECG }
      reply: { en: Diffuse ST elevation, fr: Sus-décalage diffus du ST }
      image: { file: ecg.png, alt_text: { en: A simulated ECG, fr: Un ECG simulé } }
      useful: true
      cost: 1
      explanation: { en: It is always needed., fr: Il est systématique. }
diagnosis:
  options:
    - id: pericarditis
      label: { en: Pericarditis, fr: Péricardite }
      correct: true
      plausibility: high
      rationale: { en: Two criteria are met., fr: Deux critères sont réunis. }
      evidence:
        - { option: ecg, direction: for, text: { en: Diffuse changes, fr: Anomalies diffuses } }
management:
  dispositions:
    - disposition: home
      label: { en: Home, fr: Domicile }
      harmful: true
      explanation: { en: Fever is a risk factor., fr: La fièvre est un facteur de risque. }
      event: collapse
    - disposition: ward
      label: { en: Ward, fr: Hospitalisation }
      useful: true
      explanation: { en: He needs monitoring., fr: Il doit être surveillé. }
    - disposition: icu
      label: { en: Intensive care, fr: Soins intensifs }
      explanation: { en: He is stable., fr: Il est stable. }
    - disposition: referral
      label: { en: Referral, fr: Consultation }
      explanation: { en: It is too slow., fr: C’est trop lent. }
    - disposition: operating_room
      label: { en: Theatre, fr: Bloc }
      explanation: { en: Nothing needs draining., fr: Il n’y a rien à drainer. }
  options:
    - id: aspirin
      label: { en: Aspirin, fr: Aspirine }
      useful: true
      explanation: { en: It is first line., fr: C’est la première intention. }
events:
  - id: collapse
    title: { en: He collapses, fr: Il fait un malaise }
    prompt: { en: His neck veins are distended., fr: Ses jugulaires sont turgescentes. }
    options:
      - id: drain
        label: { en: Drain, fr: Drainer }
        reply: { en: He recovers., fr: Il récupère. }
        useful: true
        explanation: { en: It is tamponade., fr: C’est une tamponnade. }
      - id: wait
        label: { en: Wait, fr: Attendre }
        reply: { en: He worsens., fr: Il s’aggrave. }
        points: -3
        explanation: { en: Delay is dangerous., fr: Tout retard est dangereux. }
