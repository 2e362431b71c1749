specialty: digestive
title:
  en: Acute appendicitis
  fr: Appendicite aiguë
pathophysiology:
  en: |-
    A faecolith or swollen lymphoid tissue blocks the appendix, which distends and becomes infected. Distension stimulates visceral nerves, so the first pain is vague and **central**.

    Once inflammation reaches the parietal peritoneum, the pain **moves to the right iliac fossa** and worsens with movement. The wall may then die and perforate, giving an abscess or generalised peritonitis.
  fr: |-
    Obstrué par un stercolithe ou une hyperplasie lymphoïde, l’appendice se distend et s’infecte. La distension stimule les afférences viscérales : la douleur initiale est vague, **épigastrique ou périombilicale**.

    Quand l’inflammation atteint le péritoine pariétal, la douleur **migre en fosse iliaque droite** et augmente aux mouvements. La paroi peut ensuite se nécroser et se perforer, d’où un abcès ou une péritonite généralisée.
key_points:
  en: |-
    - The usual order is pain, anorexia, nausea, then a fever of about 38 °C.
    - Look for **guarding** at McBurney’s point, rebound tenderness and Rovsing’s sign.
    - A retrocaecal appendix gives loin pain and a psoas sign; a pelvic one gives urinary or rectal symptoms.
    - **Alvarado score**, out of 10: right iliac fossa tenderness and leucocytosis score 2 each; migration, anorexia, nausea, rebound, fever and neutrophilia score 1 each. Below 5, appendicitis is unlikely; a high score does not prove it.
    - Imaging shows a non-compressible appendix **wider than 6 mm** with inflamed fat. An ultrasound that does not find the appendix excludes nothing.
    - A few white cells in the urine do not rule it out.
  fr: |-
    - L’ordre habituel : douleur, anorexie, nausées, puis fièvre autour de 38 °C.
    - Chercher une **défense** au point de McBurney, une douleur à la décompression et un signe de Rovsing.
    - Un appendice rétrocæcal donne une douleur lombaire et un psoïtis ; un appendice pelvien, des signes urinaires ou rectaux.
    - **Score d’Alvarado**, sur 10 : 2 points pour la douleur provoquée en fosse iliaque droite et pour l’hyperleucocytose ; 1 point pour la migration, l’anorexie, les nausées, la douleur à la décompression, la fièvre et la polynucléose. Sous 5, le diagnostic est peu probable ; un score élevé ne le prouve pas.
    - L’imagerie montre un appendice incompressible de **plus de 6 mm** avec infiltration de la graisse. Une échographie qui ne voit pas l’appendice n’élimine rien.
    - Une discrète leucocyturie n’écarte pas le diagnostic.
red_flags:
  en: |-
    - Diffuse pain with **rigidity**, high fever or shock: peritonitis
    - Several days of pain and fever with a mass: abscess
    - Any woman who could be pregnant: **ectopic pregnancy** until hCG is negative
    - A boy or young man with lower abdominal pain: examine the testes for **torsion**
    - Old age, pregnancy, early childhood or immunosuppression: few signs and more perforations
  fr: |-
    - Douleur diffuse avec **contracture**, fièvre élevée ou choc : péritonite
    - Plusieurs jours de douleur fébrile avec une masse : abcès ou plastron
    - Femme en âge de procréer : **grossesse extra-utérine** tant que les hCG ne sont pas négatives
    - Douleur abdominale basse chez un garçon ou un homme jeune : chercher une **torsion testiculaire**
    - Grand âge, grossesse, petite enfance ou immunodépression : signes frustes et perforations plus fréquentes
course_of_action:
  en: |-
    1. **Treat the pain at once**, with morphine if needed. It does not hide the diagnosis.
    2. Keep nil by mouth and give intravenous fluid.
    3. Request a blood count, CRP, urine dipstick and, where relevant, hCG.
    4. Image: **ultrasound** first in children, young slim adults and pregnancy; **CT** if it is inconclusive or the patient is older or obese (MRI in pregnancy). A plain X-ray is of no use.
    5. Call the surgeon: **laparoscopic appendicectomy within 24 hours**, and immediately for peritonitis.
    6. Give one antibiotic dose before incision. Continue afterwards only for complicated disease.
  fr: |-
    1. **Soulager d’emblée**, par la morphine si besoin. Elle ne masque pas le diagnostic.
    2. Laisser à jeun et perfuser.
    3. Demander un hémogramme, une CRP, une bandelette urinaire et, le cas échéant, des hCG.
    4. Imagerie : **échographie** d’abord chez l’enfant, l’adulte jeune et mince et la femme enceinte ; **scanner** si elle ne conclut pas, ou chez le sujet âgé ou obèse (IRM pendant la grossesse). L’ASP est inutile.
    5. Appeler le chirurgien : **appendicectomie par cœlioscopie dans les 24 heures**, sans délai en cas de péritonite.
    6. Injecter une dose d’antibiotique avant l’incision. Ne poursuivre que dans les formes compliquées.
source_citation: "Di Saverio S et al. WSES Jerusalem guidelines for diagnosis and treatment of acute appendicitis. World J Emerg Surg 2016;11:34 (tables)."
