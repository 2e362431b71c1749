- slug: positional-pain
  text: { en: Pain eased by leaning forward., fr: Douleur calmée par l’antéflexion. }
  choices:
    - { en: Pericarditis, fr: Péricardite, correct: true }
    - { en: Angina, fr: Angor }
    - { en: Reflux, fr: Reflux }
    - { en: Shingles, fr: Zona }
  explanation: { en: The pain is positional., fr: La douleur est positionnelle. }
