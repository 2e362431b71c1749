export const frenchWordClasses = {
  douleur: 'douleur douloureux mal souffrez gêne inconfort',
  symptôme: `symptôme ça toux tousse fièvre boutons éruption vomissements vomi diarrhée diarrhéique
    nausées vertiges gonflement saignement boule démangeaisons raideur fourmillements lésion brûlure
    essoufflement palpitations fatigue constipation tremblements engourdissement`,
  maladie: 'maladie pathologie affection',
  détail: `depuis quand combien-de-temps où quel-niveau quel-côté commencé débuté apparu aggrave
    augmente soulage calme décrire décrivez échelle intensité sur-10 irradie type genre comment
    permanente continue constante déjà-eu première-fois brutalement progressivement situe localisée
    évolué autres-douleurs déclenche ressemble pris dure`,
  début: `commencé débuté début apparu apparue apparition apparaît démarré survenu survenue installé
    déclaré ça-a-pris`,
  aggrave: `aggrave aggravation augmente empire pire accentue majore exacerbe amplifie intensifie
    plus-mal plus-fort plus-intense plus-douloureux plus-important plus-marqué`,
  soulage: `soulage soulagement calme apaise atténue améliore diminue mieux moins-mal moins-fort
    passer disparaît disparaître cède fait-du-bien aide réduit`,
  effort: `effort exercice activité activité-physique marche marchant courir courant montez montant
    escaliers étages sport vélo nagez jardinage footing pente forcez`,
  déclencheur: `effort exercice activité activité-physique marche marchant courir escaliers sport
    bougez bougeant mouvement mobilisation penchez penchant baissez soulevez assis debout allongé
    couché position respirez respirant respiration inspirez inspirant inspiration toussez toussant
    toux éternuez mangez mangeant ingéré repas aliments alimentation nourriture appuie appui
    palpation pression touche relâche stress vélo forcez levez tournez accroupi étirez mâchez`,
  habitude: `fumez fumeur tabac cigarettes vapotez buvez alcool drogue cannabis consommez travaillez
    travail métier retraite chômage marié couple partenaire rapports vivez habitez prenez traitement
    médicament pilule stérilet contraception diabète diabétique hypertension hypertendu tension
    cholestérol asthme asthmatique diagnostiqué opéré opération intervention chirurgie hospitalisé
    hospitalisation enceinte grossesse accouchement né règles cycles ménopause ménopausée voyage
    séjour rentré vol sport allergie allergique vaccin allaitez tète biberon frottis mammographie
    café infarctus avc cancer épilepsie insuffisance thyroïde végétarien sevré divorcé veuf stent
    pacemaker vélo natation footing exercice activité-physique hôpital médecin dentiste radio
    scanner irm échographie bilan glycémie appendicite décédé déménagé`,
  partieDuCorps: `tête visage mâchoire cou nuque gorge épaule omoplate bras main doigts poitrine
    thorax dos reins lombaires flanc ventre abdomen estomac aine hanche fesse jambe cuisse genou
    mollet cheville pied yeux oreille testicules organes-génitaux front tempe joue coude poignet
    pouce aisselle bassin talon orteil`,
  organe: `cœur cardiaque cardiovasculaire cardio vasculaire coronaire artères poumons pulmonaire
    respiratoire peau yeux articulaire coagulation psychiatrique`,
  ventre: `ventre abdomen abdominal abdominaux abdo estomac bide bidon bas-ventre pelvien pelvis
    épigastre épigastrique nombril fosse-iliaque hypochondre bedaine bedon ombilic ombilical
    hypogastre hypogastrique sus-pubien`,
  jambe: 'jambe mollet cuisse membres-inférieurs',
  articulation: 'articulation genou hanche épaule coude poignet orteil pouce',
  sexe: `génital génitaux vagin vaginal vaginaux vulve vulvaire pénis verge testicule testiculaire
    bourses urètre urétral parties-intimes prépuce scrotum périnée zizi zézette`,
  gonflé: 'gonflé gonflement enflé enflure œdème bouffi',
  sang: 'sang saignez saignement sanglant sanguinolent',
  souffle: `essoufflé essoufflement dyspnée dyspnéique souffle souffle-court manque-d’air
    manquez-d’air étouffez étouffement suffoquez haletant hors-d’haleine à-bout-de-souffle
    court-d’haleine cherchez-votre-souffle anhélation`,
  urine: 'urine urinez urinant urinaire pipi pisser miction mictionnel',
  selles: 'selles caca diarrhée diarrhéique déféquer défécation fécal excréments grosse-commission',
  vomi: 'vomi vomissement vomissez dégobillé gerbé dégueulé restitué',
  règles: 'règles menstruations menstruel cycle cycle-menstruel ragnagnas',
  ist: `ist mst vih sida chlamydia gonocoque syphilis herpès vénérienne salpingite its itss mts
    gonorrhée blennorragie chaude-pisse condylomes trichomonas`,
  médicament: 'médicament médoc traitement comprimé cachet gélule médication pilules',
  remède: `paracétamol doliprane dafalgan efferalgan antalgique antidouleur analgésique calmant
    antipyrétique codéine tramadol morphine spasfon antispasmodique smecta imodium gaviscon
    antiacide crème pommade sirop glace bouillotte kiné ostéopathe antihistaminique réhydratation
    triptan trinitrine tylenol acétaminophène tempra lamaline izalgi ixprim acupan décontractant
    myorelaxant vogalène primpéran motilium antiémétique antivomitif gravol tiorfan lopéramide
    maalox rennie débridat météospasmyl fervex humex pastilles collyre benadryl aerius zyrtec
    natispray nitro suppositoire onguent kinésithérapie physiothérapie physio chiropraticien ostéo
    acupuncture massage`,
  ains: `ains anti-inflammatoire antiinflammatoire ibuprofène advil nurofen kétoprofène profénid
    voltarène diclofénac naproxène aspirine aspégic motrin aleve apranax antadys spifen flector
    célébrex ponstyl *profène *coxib`,
  allergie: 'allergie allergique allergène',
  vaccin: 'vaccin vacciné vaccination vaccinal',
  médecin: `médecin généraliste spécialiste cardiologue neurologue gynécologue gynéco pédiatre
    dermatologue pneumologue gastro-entérologue pharmacien sage-femme professionnel-de-santé sos
    dentiste ophtalmo dermato chirurgien rhumatologue urologue néphrologue endocrinologue oncologue
    ophtalmologue diabétologue toubib clsc`,
  parent: `famille familial père mère papa maman parents frère sœur grands-parents grand-père
    grand-mère oncle tante cousin paternel côté-maternel apparentés tantes papy mamie grand-maman
    grand-papa neveu nièce jumeau jumelle parenté aïeux`,
  conjoint: `conjoint mari époux épouse femme compagnon compagne copain copine petit-ami petite-amie
    partenaire chum blonde fiancé concubin`,
  enfant: 'enfant fils fille',
  foyer: `vivez habitez aider soutien entouré proximité prévenir appeler accompagne contact occuper
    visite`,
  travail: 'travail travaillez profession professionnel métier emploi boulot job bossez',
  voyage: `voyage voyagé voyagez étranger vacances avion vol tropical tropicaux tropiques croisière
    endémie`,
  chirurgie: `opéré opération chirurgie chirurgical chirurgicaux intervention arthroscopie
    circoncision circoncis amputation amputé résection exérèse *ectomie *otomie *ostomie *plastie
    *pexie`,
  repère: 'quand-ça avant-que depuis',
};
