specialty: paediatrics
title:
  en: Gastroenteritis in children
  fr: Gastro-entérite de l’enfant
pathophysiology:
  en: |-
    A virus, usually **rotavirus or norovirus**, damages the cells of the intestinal villi, so water and salts are lost in the stools. Infants dehydrate quickly: their water turnover is high and they cannot help themselves to a drink.

    The **sodium-glucose cotransporter** keeps working. Oral rehydration solution supplies both in the right proportions, and water follows them.
  fr: |-
    Un virus, le plus souvent **rotavirus ou norovirus**, altère les entérocytes des villosités : l’eau et les électrolytes sont perdus dans les selles. Le nourrisson se déshydrate vite, car son eau se renouvelle rapidement et il ne peut pas boire seul.

    Le **cotransport sodium-glucose** reste fonctionnel. Le soluté de réhydratation orale (SRO) apporte les deux dans les bonnes proportions, et l’eau les suit.
key_points:
  en: |-
    - **Definition:** looser or more frequent stools (typically 3 or more a day), with or without vomiting or fever, usually for under 7 days.
    - **Weight loss** is the best measure of dehydration: under 5% is mild, 5 to 10% moderate, over 10% severe.
    - **Most reliable signs:** prolonged capillary refill, reduced skin turgor and deep breathing. Also check alertness, eyes, tears, mouth, fontanelle and wet nappies.
    - **No tests** are needed in a typical mild case, though a capillary glucose is reasonable in an infant who has fed poorly for a day. Check electrolytes and glucose if dehydration is severe or IV fluids are needed.
    - Culture the stool for bloody diarrhoea, sepsis, recent travel or immunodeficiency.
    - **Vomiting without diarrhoea** is not gastroenteritis until other causes have been excluded.
  fr: |-
    - **Définition :** selles plus liquides ou plus fréquentes (en général au moins 3 par jour), avec ou sans vomissements ou fièvre, habituellement pendant moins de 7 jours.
    - La **perte de poids** mesure au mieux la déshydratation : légère en dessous de 5 %, modérée de 5 à 10 %, sévère au-delà de 10 %.
    - **Signes les plus fiables :** temps de recoloration allongé, pli cutané et respiration ample. Évaluer aussi vigilance, yeux, larmes, muqueuses, fontanelle et diurèse.
    - **Aucun examen** n’est utile dans une forme légère typique, mais une glycémie capillaire se justifie chez un nourrisson qui s’alimente mal depuis un jour. Ionogramme et glycémie s’imposent si la déshydratation est sévère ou si l’enfant est perfusé.
    - La coproculture se réserve aux diarrhées glairo-sanglantes, au sepsis, au retour de voyage et à l’immunodépression.
    - Des **vomissements sans diarrhée** ne sont une gastro-entérite qu’une fois les autres causes éliminées.
red_flags:
  en: |-
    - **Shock:** tachycardia, cold mottled limbs, capillary refill of 3 seconds or more, lethargy. Hypotension is late.
    - **Green vomit**, a distended abdomen or bouts of screaming with pallor: obstruction or intussusception.
    - Pallor and little urine after bloody diarrhoea: **haemolytic uraemic syndrome**.
    - Plenty of urine despite dehydration: diabetic ketoacidosis.
    - A bulging fontanelle, purpura or high fever.
    - Age under 3 months, chronic illness, or carers who cannot monitor the child.
  fr: |-
    - **Choc :** tachycardie, extrémités froides, marbrures, temps de recoloration d’au moins 3 secondes, léthargie. L’hypotension est tardive.
    - **Vomissements verts**, ballonnement ou accès de cris avec pâleur : occlusion ou invagination.
    - Pâleur et oligurie après une diarrhée sanglante : **syndrome hémolytique et urémique**.
    - Diurèse abondante malgré la déshydratation : acidocétose diabétique.
    - Fontanelle bombée, purpura ou fièvre élevée.
    - Âge inférieur à 3 mois, maladie chronique ou surveillance impossible à domicile.
course_of_action:
  en: |-
    1. **Weigh** the child undressed and compare with a recent weight.
    2. Give **oral rehydration solution** (one sachet in 200 mL of water): 5 mL every 1 to 2 minutes at first, then freely. If dehydrated, aim for about **50 mL/kg over 4 hours**, plus maintenance needs and ongoing losses. From 5% weight loss, do this under supervision.
    3. **Keep breastfeeding.** Resume the usual milk and food within 4 to 6 hours.
    4. Avoid fizzy drinks and plain water alone. Give **no loperamide, no NSAID** and no routine antibiotic.
    5. **Admit** for nasogastric or IV rehydration if the oral route fails or dehydration is severe. Treat shock with boluses of isotonic crystalloid, 10 to 20 mL/kg, reassessing after each.
    6. Give **written advice**: return for drowsiness, refusal to drink, persistent or green vomiting, blood in the stools or dry nappies.
    7. Prevent with hand washing and rotavirus vaccination.
  fr: |-
    1. **Peser** l’enfant nu et comparer à un poids récent.
    2. Donner un **SRO** (un sachet dans 200 mL d’eau) : 5 mL toutes les 1 à 2 minutes au début, puis à volonté. En cas de déshydratation, viser environ **50 mL/kg en 4 heures**, en plus des besoins de base et des pertes en cours. À partir de 5 % de perte de poids, réhydrater sous surveillance médicale.
    3. **Poursuivre l’allaitement.** Reprendre le lait et l’alimentation habituels dans les 4 à 6 heures.
    4. Proscrire les sodas et l’eau pure seule. **Ni lopéramide, ni AINS**, ni antibiotique systématique.
    5. **Hospitaliser** pour réhydratation entérale ou IV en cas d’échec de la voie orale ou de déshydratation sévère. Traiter un choc par bolus de cristalloïde isotonique de 10 à 20 mL/kg, en réévaluant après chacun.
    6. Remettre des **consignes écrites** : reconsulter en cas de somnolence, de refus de boire, de vomissements persistants ou verts, de sang dans les selles ou de couches sèches.
    7. Prévenir par le lavage des mains et la vaccination contre le rotavirus.
source_citation: "Guarino A et al. ESPGHAN/ESPID evidence-based guidelines for the management of acute gastroenteritis in children in Europe: update 2014. J Pediatr Gastroenterol Nutr 2014;59:132-152 (abstract). NICE CG84 (key priorities)."
