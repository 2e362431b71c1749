- slug: cardiology-tearing-pain
  text:
    en: A 64-year-old man with poorly controlled hypertension has chest pain that was at its worst from the first second and has now moved between his shoulder blades. Blood pressure is 184/70 mmHg in the right arm and 146/64 in the left. There is a new early diastolic murmur.
    fr: Un homme de 64 ans, hypertendu mal contrôlé, a une douleur thoracique d’emblée maximale, qui a migré entre les omoplates. La pression artérielle est à 184/70 mmHg au bras droit et à 146/64 au bras gauche. Vous entendez un souffle diastolique non connu.
  choices:
    - en: Oesophageal rupture
      fr: Rupture de l’œsophage
    - en: Pulmonary embolism
      fr: Embolie pulmonaire
    - en: Aortic dissection
      fr: Dissection aortique
      correct: true
    - en: Anterior myocardial infarction
      fr: Infarctus antérieur
  must_not_miss: true
  explanation:
    en: Instantly maximal, migrating pain with unequal arm pressures and aortic regurgitation indicates a dissection of the ascending aorta. Infarct pain builds up and stays put, and treating him for one with antithrombotics could be fatal.
    fr: Une douleur d’emblée maximale et migratrice, avec asymétrie tensionnelle et insuffisance aortique, signe une dissection de l’aorte ascendante. La douleur d’infarctus monte progressivement et ne migre pas ; des antithrombotiques pourraient être fatals à ce patient.

- slug: cardiology-diabetic-nausea
  text:
    en: A 71-year-old woman with diabetes has had nausea, sweating and epigastric heaviness for 90 minutes. Her abdomen is soft and not tender, and her pulse is 50/min. The ECG shows 2 mm of ST elevation in II, III and aVF, with ST depression in aVL.
    fr: Une femme diabétique de 71 ans a depuis 90 minutes des nausées, des sueurs et une pesanteur épigastrique. L’abdomen est souple et indolore, le pouls à 50/min. L’ECG montre un sus-décalage du ST de 2 mm en DII, DIII et aVF, avec un sous-décalage en aVL.
  choices:
    - en: Acute biliary pancreatitis
      fr: Pancréatite aiguë biliaire
    - en: Diabetic gastroparesis
      fr: Gastroparésie diabétique
    - en: Acute pericarditis
      fr: Péricardite aiguë
    - en: Inferior infarction
      fr: Infarctus inférieur
      correct: true
  must_not_miss: true
  explanation:
    en: An inferior infarct often looks digestive, especially in diabetes. ST elevation in one territory with reciprocal depression calls for immediate reperfusion; in pericarditis it would be widespread, with no mirror image in aVL.
    fr: L’infarctus inférieur prend souvent un masque digestif, surtout chez le diabétique. Un sus-décalage systématisé avec miroir impose une reperfusion immédiate ; dans la péricardite, il serait diffus et sans miroir en aVL.
  related_sheet: acute-coronary-syndrome

- slug: cardiology-after-the-wedding
  text:
    en: The morning after a wedding at which he drank heavily, a 46-year-old man notices that his heart is racing. Blood pressure is 132/80 mmHg. The ECG shows narrow complexes at about 140/min, with no pattern to the RR intervals and no identifiable P waves.
    fr: Au lendemain d’un mariage très arrosé, un homme de 46 ans sent son cœur s’emballer. La pression artérielle est à 132/80 mmHg. L’ECG montre des QRS fins à 140/min environ, des intervalles RR totalement anarchiques et aucune onde P identifiable.
  choices:
    - en: Atrial fibrillation
      fr: Fibrillation atriale
      correct: true
    - en: Atrial flutter with 2:1 block
      fr: Flutter atrial à conduction 2/1
    - en: Nodal re-entrant tachycardia
      fr: Tachycardie jonctionnelle
    - en: Sinus tachycardia
      fr: Tachycardie sinusale
  explanation:
    en: Irregularly irregular narrow complexes without P waves define atrial fibrillation, here triggered by alcohol. Flutter with 2:1 block runs at a similar rate but is regular, with sawtooth waves.
    fr: Des QRS fins irrégulièrement irréguliers sans onde P définissent la fibrillation atriale, déclenchée ici par l’alcool. Le flutter 2/1 a une fréquence voisine, mais il est régulier, avec des ondes en dents de scie.
  related_sheet: atrial-fibrillation

- slug: cardiology-faint-on-the-hill
  text:
    en: A 79-year-old man faints while walking uphill. He has been breathless on exertion for six months. His carotid pulse rises slowly. A harsh mid-systolic murmur radiates to the neck, and the second heart sound is barely audible.
    fr: Un homme de 79 ans fait une syncope en montant une côte. Il est essoufflé à l’effort depuis six mois. Le pouls carotidien est faible et retardé. Un souffle mésosystolique râpeux irradie aux carotides, et le B2 est presque aboli.
  choices:
    - en: Mitral regurgitation
      fr: Insuffisance mitrale
    - en: Aortic stenosis
      fr: Rétrécissement aortique
      correct: true
    - en: Vasovagal syncope
      fr: Syncope vasovagale
    - en: Obstructive cardiomyopathy
      fr: Cardiomyopathie obstructive
  must_not_miss: true
  explanation:
    en: A slow-rising pulse and a fading second sound indicate severe aortic stenosis, and exertional syncope makes valve replacement urgent. In obstructive cardiomyopathy the pulse is brisk, the second sound is preserved and the murmur spares the neck.
    fr: Le pouls retardé et l’abolition du B2 indiquent un rétrécissement aortique serré, et la syncope d’effort rend le remplacement valvulaire urgent. Dans la cardiomyopathie obstructive, le pouls est vif, le B2 conservé et le souffle n’irradie pas au cou.

- slug: cardiology-pink-froth
  text:
    en: An 82-year-old woman with hypertension wakes at 3 a.m. fighting for breath and cannot lie down. Blood pressure is 204/108 mmHg, saturation 84% and temperature 36.7 °C. There are crackles to both mid-zones, with some wheeze.
    fr: Une femme hypertendue de 82 ans se réveille à 3 heures en suffoquant et ne supporte pas d’être allongée. La pression artérielle est à 204/108 mmHg, la saturation à 84 % et la température à 36,7 °C. Il existe des crépitants bilatéraux à mi-champs et quelques sibilants.
  choices:
    - en: Massive pulmonary embolism
      fr: Embolie pulmonaire grave
    - en: Bilateral pneumonia
      fr: Pneumonie bilatérale
    - en: Acute pulmonary oedema
      fr: Œdème aigu du poumon
      correct: true
    - en: Acute severe asthma
      fr: Asthme aigu grave
  must_not_miss: true
  explanation:
    en: "Sudden nocturnal orthopnoea with bilateral crackles and very high blood pressure is cardiogenic pulmonary oedema. The wheeze comes from congested bronchi: asthma would not cause crackles."
    fr: "Une orthopnée nocturne brutale avec crépitants bilatéraux et poussée hypertensive est un œdème pulmonaire cardiogénique. Les sibilants viennent de la congestion bronchique : un asthme ne donnerait pas de crépitants."
  related_sheet: acute-heart-failure

- slug: cardiology-fading-pulse
  premium: true
  text:
    en: A 59-year-old woman treated for breast cancer has become breathless over a week. Pulse is 124/min and blood pressure 88/70 mmHg, and her radial pulse fades with each inspiration. Her neck veins are distended, and breath sounds are clear and equal. QRS complexes are small and alternate in height.
    fr: Une femme de 59 ans traitée pour un cancer du sein s’essouffle depuis une semaine. Le pouls est à 124/min, la pression à 88/70 mmHg, et le pouls radial s’efface à chaque inspiration. Les jugulaires sont turgescentes, l’auscultation pulmonaire normale. Les QRS sont microvoltés, d’amplitude alternante.
  choices:
    - en: Anthracycline cardiomyopathy
      fr: Cardiomyopathie aux anthracyclines
    - en: Pulmonary embolism
      fr: Embolie pulmonaire
    - en: Tension pneumothorax
      fr: Pneumothorax compressif
    - en: Cardiac tamponade
      fr: Tamponnade
      correct: true
  must_not_miss: true
  explanation:
    en: Pulsus paradoxus with low voltage and electrical alternans means that the heart is swinging in a compressive effusion, which must be drained. Pulmonary embolism also causes shock with clear lungs in cancer, but not this ECG.
    fr: Un pouls paradoxal avec microvoltage et alternance électrique traduit un cœur qui oscille dans un épanchement compressif, à drainer. L’embolie pulmonaire donne aussi un choc à poumons libres sur ce terrain, mais pas cet ECG.
  related_sheet: acute-pericarditis

- slug: cardiology-sitting-forward
  premium: true
  text:
    en: A 24-year-old woman has had sharp central chest pain for two days, eased by sitting forward. The ECG shows concave ST elevation in most leads, with PR depression. CRP is 54 mg/L. Troponin and left ventricular function are normal.
    fr: Une femme de 24 ans a depuis deux jours une douleur rétrosternale vive, calmée par l’antéflexion. L’ECG montre un sus-décalage concave du ST dans la plupart des dérivations et un sous-décalage du PQ. La CRP est à 54 mg/L. La troponine et la fonction ventriculaire gauche sont normales.
  choices:
    - en: Costochondritis
      fr: Syndrome de Tietze
    - en: Acute pericarditis
      fr: Péricardite aiguë
      correct: true
    - en: Coronary spasm
      fr: Spasme coronaire
    - en: Acute myocarditis
      fr: Myocardite aiguë
  explanation:
    en: Positional pain with widespread ST elevation and PR depression is pericarditis. Myocarditis can give the same pain and ECG, but troponin would be raised.
    fr: Une douleur positionnelle avec sus-décalage diffus et sous-décalage du PQ est une péricardite. La myocardite peut donner la même douleur et le même ECG, mais la troponine serait élevée.
  related_sheet: acute-pericarditis

- slug: cardiology-six-weeks-of-fever
  premium: true
  text:
    en: A 62-year-old man with mitral valve prolapse has had evening fevers for six weeks and has lost 5 kg. His murmur is louder than before. He has a tender red nodule on a fingertip, a palpable spleen and microscopic haematuria.
    fr: Un homme de 62 ans, porteur d’un prolapsus mitral, a de la fièvre le soir depuis six semaines et a perdu 5 kg. Son souffle s’est majoré. Il présente un nodule rouge et douloureux de la pulpe d’un doigt, une splénomégalie et une hématurie microscopique.
  choices:
    - en: Infective endocarditis
      fr: Endocardite infectieuse
      correct: true
    - en: Hodgkin lymphoma
      fr: Lymphome de Hodgkin
    - en: Polyarteritis nodosa
      fr: Périartérite noueuse
    - en: Left atrial myxoma
      fr: Myxome atrial gauche
  must_not_miss: true
  explanation:
    en: "Prolonged fever with a changing murmur, an Osler node and glomerular bleeding is endocarditis: take three sets of blood cultures before any antibiotic. Lymphoma would explain the fever and spleen, but not the murmur or the finger."
    fr: "Une fièvre prolongée avec souffle modifié, faux panaris d’Osler et hématurie est une endocardite : trois paires d’hémocultures avant tout antibiotique. Un lymphome expliquerait la fièvre et la rate, mais ni le souffle ni le doigt."

- slug: cardiology-drop-without-warning
  premium: true
  text:
    en: An 84-year-old woman has twice lost consciousness without warning, once while seated, and recovered within a minute. Her pulse is regular at 34/min. The ECG shows P waves at 80/min and broad QRS complexes that bear no relation to them.
    fr: Une femme de 84 ans a perdu connaissance deux fois sans prodrome, dont une en position assise, et a récupéré en moins d’une minute. Le pouls est régulier à 34/min. L’ECG montre des ondes P à 80/min et des QRS larges, sans aucun lien avec elles.
  choices:
    - en: Mobitz I block
      fr: BAV 2 Mobitz I
    - en: Slow atrial fibrillation
      fr: Fibrillation atriale lente
    - en: Sinus node dysfunction
      fr: Dysfonction sinusale
    - en: Complete heart block
      fr: BAV complet
      correct: true
  must_not_miss: true
  explanation:
    en: P waves dissociated from a slow, broad escape rhythm define complete heart block; she needs monitoring and a pacemaker. In sinus node dysfunction the P waves themselves would be slow or missing.
    fr: "Des ondes P dissociées d’un échappement lent à QRS larges définissent le bloc atrioventriculaire complet : il faut la scoper et l’appareiller. Dans la dysfonction sinusale, ce sont les ondes P qui seraient lentes ou absentes."

- slug: cardiology-broad-and-regular
  premium: true
  text:
    en: A 68-year-old man who had an anterior infarct eight years ago has had palpitations for 30 minutes. He is alert, with a blood pressure of 112/70 mmHg. The ECG shows a regular tachycardia at 170/min with a QRS of 160 ms, interrupted by an occasional narrow complex.
    fr: Un homme de 68 ans, victime d’un infarctus antérieur il y a huit ans, a des palpitations depuis 30 minutes. Il est conscient, avec une pression à 112/70 mmHg. L’ECG montre une tachycardie régulière à 170/min, à QRS de 160 ms, entrecoupée de rares complexes fins.
  choices:
    - en: Flutter with bundle branch block
      fr: Flutter avec bloc de branche
    - en: Ventricular tachycardia
      fr: Tachycardie ventriculaire
      correct: true
    - en: Pre-excited atrial fibrillation
      fr: Fibrillation atriale préexcitée
    - en: Torsades de pointes
      fr: Torsades de pointes
  must_not_miss: true
  explanation:
    en: A regular broad-complex tachycardia after an infarct is ventricular, and the narrow capture beats prove it. Good tolerance is no argument for flutter with bundle branch block.
    fr: Une tachycardie régulière à QRS larges après un infarctus est ventriculaire, et les complexes de capture le prouvent. La bonne tolérance n’est pas un argument pour un flutter avec bloc de branche.

- slug: cardiology-after-the-funeral
  premium: true
  text:
    en: A 69-year-old woman develops chest pain at her husband’s funeral. There is anterior ST elevation and a modest troponin rise. Her coronary arteries are normal. The whole apex is akinetic and the base hyperkinetic; MRI shows no late enhancement.
    fr: Une femme de 69 ans ressent une douleur thoracique aux obsèques de son mari. Il existe un sus-décalage antérieur du ST et une élévation modérée de la troponine. Les coronaires sont normales. Tout l’apex est akinétique et la base hyperkinétique ; l’IRM ne montre pas de rehaussement tardif.
  choices:
    - en: Dilated cardiomyopathy
      fr: Cardiomyopathie dilatée
    - en: Embolic myocardial infarction
      fr: Infarctus d’origine embolique
    - en: Takotsubo syndrome
      fr: Syndrome de Takotsubo
      correct: true
    - en: Acute myocarditis
      fr: Myocardite aiguë
  explanation:
    en: Apical ballooning beyond one coronary territory after intense stress is Takotsubo syndrome, which usually recovers within weeks. An embolic infarct or myocarditis would typically leave late enhancement on MRI.
    fr: Une ballonisation apicale dépassant un territoire coronaire après un stress intense est un Takotsubo, qui récupère en général en quelques semaines. Un infarctus embolique ou une myocardite laisserait typiquement un rehaussement tardif à l’IRM.

- slug: cardiology-cold-white-leg
  premium: true
  text:
    en: A 77-year-old woman with an irregular pulse and no regular treatment has had severe pain in her left leg for two hours. The leg is white and cold below the knee, and her toes are numb. There are no pulses below the left femoral artery; all are present on the right.
    fr: Une femme de 77 ans, au pouls irrégulier et sans traitement, a très mal à la jambe gauche depuis deux heures. La jambe est blanche et froide sous le genou, les orteils sont engourdis. Aucun pouls n’est perçu sous la fémorale gauche ; tous sont présents à droite.
  choices:
    - en: Arterial embolism
      fr: Embolie artérielle
      correct: true
    - en: Acute sciatica
      fr: Sciatique aiguë
    - en: In situ arterial thrombosis
      fr: Thrombose sur artériopathie
    - en: Deep vein thrombosis
      fr: Thrombose veineuse profonde
  must_not_miss: true
  explanation:
    en: "Sudden ischaemia with untreated atrial fibrillation and normal pulses on the other side is embolic. Numbness means that the limb is threatened: give heparin and call the surgeon. Thrombosis in situ usually follows claudication, with poor pulses in both legs."
    fr: "Une ischémie brutale sur fibrillation atriale non traitée, avec des pouls controlatéraux normaux, est embolique. Le déficit sensitif signe la menace : héparine et appel du chirurgien. Une thrombose sur artériopathie suit en général une claudication, avec des pouls diminués des deux côtés."
  related_sheet: atrial-fibrillation
