- slug: first-test
  stem: { en: Choose the first test., fr: Choisissez le premier examen. }
  options:
    - { en: MRI, fr: IRM }
    - { en: ECG, fr: ECG, correct: true }
  explanation: { en: It takes minutes., fr: Il est immédiat. }
  related_sheet: pericarditis
