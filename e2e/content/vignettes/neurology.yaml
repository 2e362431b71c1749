- slug: thunderclap-1
  text: { en: A headache peaks within seconds. }
  choices:
    - { en: Tension headache }
    - { en: Subarachnoid haemorrhage, correct: true }
    - { en: Sinusitis }
    - { en: Acute glaucoma }
  explanation: { en: A thunderclap headache is a bleed. }

- slug: thunderclap-2
  text: { en: A headache peaks within seconds. }
  choices:
    - { en: Tension headache }
    - { en: Subarachnoid haemorrhage, correct: true }
    - { en: Sinusitis }
    - { en: Acute glaucoma }
  explanation: { en: A thunderclap headache is a bleed. }

- slug: thunderclap-3
  text: { en: A headache peaks within seconds. }
  choices:
    - { en: Tension headache }
    - { en: Subarachnoid haemorrhage, correct: true }
    - { en: Sinusitis }
    - { en: Acute glaucoma }
  explanation: { en: A thunderclap headache is a bleed. }

- slug: thunderclap-4
  text: { en: A headache peaks within seconds. }
  choices:
    - { en: Tension headache }
    - { en: Subarachnoid haemorrhage, correct: true }
    - { en: Sinusitis }
    - { en: Acute glaucoma }
  explanation: { en: A thunderclap headache is a bleed. }

- slug: thunderclap-5
  text: { en: A headache peaks within seconds. }
  choices:
    - { en: Tension headache }
    - { en: Subarachnoid haemorrhage, correct: true }
    - { en: Sinusitis }
    - { en: Acute glaucoma }
  explanation: { en: A thunderclap headache is a bleed. }

- slug: thunderclap-6
  text: { en: A headache peaks within seconds. }
  choices:
    - { en: Tension headache }
    - { en: Subarachnoid haemorrhage, correct: true }
    - { en: Sinusitis }
    - { en: Acute glaucoma }
  explanation: { en: A thunderclap headache is a bleed. }

- slug: thunderclap-7
  text: { en: A headache peaks within seconds. }
  choices:
    - { en: Tension headache }
    - { en: Subarachnoid haemorrhage, correct: true }
    - { en: Sinusitis }
    - { en: Acute glaucoma }
  explanation: { en: A thunderclap headache is a bleed. }

- slug: thunderclap-8
  text: { en: A headache peaks within seconds. }
  choices:
    - { en: Tension headache }
    - { en: Subarachnoid haemorrhage, correct: true }
    - { en: Sinusitis }
    - { en: Acute glaucoma }
  explanation: { en: A thunderclap headache is a bleed. }

- slug: thunderclap-9
  text: { en: A headache peaks within seconds. }
  choices:
    - { en: Tension headache }
    - { en: Subarachnoid haemorrhage, correct: true }
    - { en: Sinusitis }
    - { en: Acute glaucoma }
  explanation: { en: A thunderclap headache is a bleed. }

- slug: thunderclap-10
  text: { en: A headache peaks within seconds. }
  choices:
    - { en: Tension headache }
    - { en: Subarachnoid haemorrhage, correct: true }
    - { en: Sinusitis }
    - { en: Acute glaucoma }
  explanation: { en: A thunderclap headache is a bleed. }

- slug: thunderclap-premium
  premium: true
  text: { en: A headache peaks within seconds. }
  choices:
    - { en: Tension headache }
    - { en: Subarachnoid haemorrhage, correct: true }
    - { en: Sinusitis }
    - { en: Acute glaucoma }
  explanation: { en: A thunderclap headache is a bleed. }
