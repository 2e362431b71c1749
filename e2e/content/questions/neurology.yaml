- slug: red-flags-1
  stem: { en: Select the red flags. }
  options: [{ en: Fever, correct: true }, { en: Yawning }, { en: Seizure, correct: true }]
  explanation: { en: Both suggest a secondary headache. }

- slug: red-flags-2
  stem: { en: Select the red flags. }
  options: [{ en: Fever, correct: true }, { en: Yawning }, { en: Seizure, correct: true }]
  explanation: { en: Both suggest a secondary headache. }

- slug: red-flags-3
  stem: { en: Select the red flags. }
  options: [{ en: Fever, correct: true }, { en: Yawning }, { en: Seizure, correct: true }]
  explanation: { en: Both suggest a secondary headache. }

- slug: red-flags-premium
  premium: true
  stem: { en: Select the red flags. }
  options: [{ en: Fever, correct: true }, { en: Yawning }, { en: Seizure, correct: true }]
  explanation: { en: Both suggest a secondary headache. }
