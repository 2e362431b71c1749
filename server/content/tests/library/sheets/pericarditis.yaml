specialty: cardiology
title: { en: Pericarditis, fr: Péricardite }
pathophysiology: { en: The pericardium is inflamed., fr: Le péricarde est inflammé. }
key_points: { en: Positional pain., fr: Douleur positionnelle. }
red_flags: { en: Hypotension., fr: Hypotension. }
course_of_action: { en: Record an ECG., fr: Faire un ECG. }
