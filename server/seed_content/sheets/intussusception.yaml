specialty: paediatrics
premium: true
title:
  en: Intussusception
  fr: Invagination intestinale aiguë
pathophysiology:
  en: |-
    A segment of bowel telescopes into the next, usually the **ileum into the colon**, and drags its mesentery with it. Each peristaltic wave causes a bout of pain. Venous congestion makes the mucosa bleed; arterial compression then leads to **necrosis and perforation**.

    In infants the trigger is usually lymphoid tissue swollen by a viral infection. In about 1 child in 10 there is a lead point, such as a Meckel’s diverticulum.
  fr: |-
    Un segment d’intestin pénètre dans le segment d’aval, le plus souvent **l’iléon dans le côlon**, en entraînant son mésentère. Chaque onde péristaltique déclenche une crise douloureuse. La stase veineuse fait saigner la muqueuse, puis la compression artérielle conduit à **la nécrose et à la perforation**.

    Chez le nourrisson, le point de départ est en général une hyperplasie lymphoïde d’origine virale. Environ 1 fois sur 10, il existe une cause locale, comme un diverticule de Meckel.
key_points:
  en: |-
    - It occurs mostly between **3 months and 3 years**, with a peak in the first year, more often in boys.
    - **Sudden bouts of screaming with pallor**, legs drawn up, separated by calm intervals. The child vomits and refuses feeds.
    - **Blood in the stool is late.** Most children do not have the full triad of pain, vomiting and bleeding.
    - A sausage-shaped mass may be felt in the right upper abdomen. A normal examination between bouts excludes nothing.
    - **Lethargy** or floppiness can be the only sign.
    - **Ultrasound** is close to 100% sensitive in trained hands: a target in cross-section, a sandwich lengthways. A normal radiograph does not exclude it.
    - Outside the usual ages, look for a **lead point**: Meckel’s diverticulum, polyp, lymphoma, IgA vasculitis.
  fr: |-
    - Elle survient surtout entre **3 mois et 3 ans**, avec un pic la première année, plus souvent chez le garçon.
    - **Accès brutaux de cris avec pâleur**, jambes repliées, séparés par des intervalles libres. L’enfant vomit et refuse le biberon.
    - **Les rectorragies sont tardives.** La triade douleur, vomissements, rectorragies est le plus souvent incomplète.
    - Le boudin se palpe parfois dans l’hypochondre droit. Un examen normal entre les crises n’élimine rien.
    - Une **léthargie** ou une hypotonie peut être le seul signe.
    - L’**échographie** a une sensibilité proche de 100 % en des mains entraînées : cocarde en coupe transversale, sandwich en coupe longitudinale. Un ASP normal n’élimine pas le diagnostic.
    - En dehors de l’âge habituel, chercher une **cause secondaire** : diverticule de Meckel, polype, lymphome, purpura rhumatoïde.
red_flags:
  en: |-
    - **Green vomit** or abdominal distension: established obstruction.
    - Guarding, rigidity or fever: necrosis or perforation.
    - Tachycardia, mottling, prolonged capillary refill or persistent lethargy.
    - Heavy rectal bleeding, or symptoms for more than 24 to 48 hours.
    - No Doppler flow in the bowel wall, trapped fluid or free air on imaging.
  fr: |-
    - **Vomissements bilieux** ou météorisme : occlusion constituée.
    - Défense, contracture ou fièvre : nécrose ou perforation.
    - Tachycardie, marbrures, temps de recoloration allongé ou léthargie persistante.
    - Rectorragies abondantes ou évolution depuis plus de 24 à 48 heures.
    - Paroi non vascularisée au Doppler, liquide piégé dans le boudin ou pneumopéritoine.
course_of_action:
  en: |-
    1. Request an **urgent ultrasound** on the history alone, by day or night.
    2. Keep nil by mouth, insert a cannula, correct hypovolaemia and **treat the pain**. Pass a gastric tube if there is obstruction.
    3. Call the **paediatric surgeon**. Transfer under medical supervision if radiology, surgery and anaesthesia for children are not on site.
    4. Reduce by **air or liquid enema** under imaging, with the surgeon informed. It succeeds in 80 to 90% of cases.
    5. **Operate** if the enema fails, and from the outset for peritonitis, perforation or shock that persists despite resuscitation.
    6. Observe and restart feeds. Warn the parents that **about 1 in 10 recur**, often in the first few days.
  fr: |-
    1. Demander une **échographie en urgence** sur le seul interrogatoire, de jour comme de nuit.
    2. Laisser à jeun, perfuser, corriger l’hypovolémie et **traiter la douleur**. Poser une sonde gastrique en cas d’occlusion.
    3. Appeler le **chirurgien pédiatre**. Organiser un transfert médicalisé si radiologie, chirurgie et anesthésie pédiatriques ne sont pas sur place.
    4. Réduire par **lavement pneumatique ou hydrostatique** sous contrôle d’imagerie, chirurgien prévenu. Il réussit dans 80 à 90 % des cas.
    5. **Opérer** en cas d’échec, et d’emblée en cas de péritonite, de perforation ou de choc persistant malgré la réanimation.
    6. Surveiller et réalimenter. Prévenir les parents du risque de **récidive, d’environ 10 %**, souvent dans les premiers jours.
source_citation: Hwang et al. Current diagnosis and image-guided reduction for intussusception in children. Clin Exp Pediatr 2023;66(1) (abstract).
