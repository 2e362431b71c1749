specialty: digestive
title:
  en: Acute pancreatitis
  fr: Pancréatite aiguë
pathophysiology:
  en: |-
    Digestive enzymes are activated inside the pancreas and digest the gland. The inflammation makes capillaries leak, so fluid leaves the circulation, and can spread to the lungs and kidneys.

    **Gallstones** and **alcohol** cause most cases. Next come triglycerides above about 11 mmol/L, ERCP, hypercalcaemia, drugs and tumours. Four attacks in five are mild.
  fr: |-
    Les enzymes digestives s’activent dans le pancréas et digèrent la glande. L’inflammation provoque une fuite capillaire, donc un troisième secteur, et peut retentir sur les poumons et les reins.

    La **lithiase biliaire** et l’**alcool** expliquent la plupart des cas. Viennent ensuite l’hypertriglycéridémie au-delà d’environ 11 mmol/L (10 g/L), la CPRE, l’hypercalcémie, les médicaments et les tumeurs. Quatre pancréatites sur cinq sont bénignes.
key_points:
  en: |-
    The diagnosis needs **two of three** criteria:

    - severe, persistent epigastric pain, often going through to the back
    - **lipase at least 3 times** the upper limit of normal
    - typical imaging

    The lipase level says nothing about severity and need not be repeated. An early ALT above 150 U/L strongly suggests a stone.

    **Severity** (revised Atlanta classification):

    - mild: no organ failure or complication
    - moderately severe: organ failure for under 48 hours, or a local or systemic complication
    - severe: **organ failure for over 48 hours**
  fr: |-
    Le diagnostic repose sur **deux critères parmi trois** :

    - douleur épigastrique intense et prolongée, souvent transfixiante
    - **lipasémie à au moins 3 fois** la normale
    - imagerie caractéristique

    Le taux de lipase ne préjuge pas de la gravité et n’a pas à être recontrôlé. Des ALAT précoces au-delà de 150 U/L orientent fortement vers un calcul.

    **Gravité** (classification d’Atlanta révisée) :

    - bénigne : ni défaillance d’organe ni complication
    - modérément sévère : défaillance de moins de 48 heures, ou complication locale ou générale
    - sévère : **défaillance d’organe de plus de 48 heures**
red_flags:
  en: |-
    - Hypotension, hypoxaemia, oliguria or confusion: intensive care
    - **SIRS lasting 48 hours**, meaning two of: temperature below 36 or above 38 °C, pulse above 90, respiratory rate above 20, white cells below 4 or above 12 × 10⁹/L
    - Rising urea or haematocrit despite fluids
    - Fever with jaundice: **cholangitis**
    - Deterioration after the first week, or gas in a collection: infected necrosis
  fr: |-
    - Hypotension, hypoxémie, oligurie ou confusion : soins critiques
    - **SRIS persistant à 48 heures**, soit deux critères parmi : température sous 36 ou au-dessus de 38 °C, pouls au-dessus de 90, fréquence respiratoire au-dessus de 20, leucocytes sous 4 ou au-dessus de 12 G/L
    - Urée ou hématocrite en hausse malgré l’hydratation
    - Fièvre et ictère : **angiocholite**
    - Aggravation après la première semaine, ou bulles de gaz dans une collection : infection de nécrose
course_of_action:
  en: |-
    1. Admit. Give **Ringer’s lactate**, adjusted to pulse, urine output and urea; avoid overload.
    2. Treat pain promptly, with opioids if needed.
    3. Get a **biliary ultrasound** early, with liver tests, calcium and triglycerides.
    4. Scan at once only if the diagnosis is in doubt. To assess necrosis, wait **72 to 96 hours** from onset.
    5. **Feed early** by mouth. If that fails, use a tube rather than a vein.
    6. Give **no prophylactic antibiotics**. Arrange urgent ERCP for cholangitis.
    7. Prevent the next attack: cholecystectomy **during the same admission** after mild gallstone pancreatitis, or help with alcohol.
  fr: |-
    1. Hospitaliser. Perfuser du **Ringer lactate**, adapté au pouls, à la diurèse et à l’urée, sans surcharger.
    2. Soulager rapidement, par des morphiniques si besoin.
    3. Obtenir tôt une **échographie biliaire**, un bilan hépatique, une calcémie et des triglycérides.
    4. Ne faire un scanner d’emblée qu’en cas de doute diagnostique. Pour évaluer la nécrose, attendre **72 à 96 heures** après le début des douleurs.
    5. **Réalimenter tôt** par la bouche. À défaut, préférer la voie entérale à la voie parentérale.
    6. **Pas d’antibioprophylaxie.** CPRE en urgence en cas d’angiocholite.
    7. Prévenir la récidive : cholécystectomie **pendant la même hospitalisation** après une forme biliaire bénigne, ou aide au sevrage alcoolique.
