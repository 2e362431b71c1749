specialty: neurology
title:
  en: Migraine
  fr: Migraine
pathophysiology:
  en: The trigeminovascular system is activated.
  fr: Le système trigéminovasculaire est activé.
key_points:
  en: '- An attack lasts **4 to 72 hours**.'
  fr: '- Une crise dure **de 4 à 72 heures**.'
red_flags:
  en: '- Thunderclap onset'
  fr: '- Début en coup de tonnerre'
course_of_action:
  en: 1. Exclude a secondary headache.
  fr: 1. Éliminer une céphalée secondaire.
