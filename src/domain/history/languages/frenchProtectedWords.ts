/** Frequent words, in the singular and without accents, that are one typo away from a keyword. */
export const frenchProtectedWords = `
  abattoir abattre abolition abondance absente abstinence accepta acceptera accepterait accession
  accidentel accidentelle accompagnera accordent accueille activiste addition adieux admise
  admissible aeration affectation affectif affective agent agit agneau agresseur aident aidera aie
  aille aimant aiment ainsi aisement ajouterai algerien algerienne alienation alignement allant
  allegation altercation ambiante amende amine analogique analyste ancienne angelique animent annexe
  annulation anomalie anticipe apercois apercoit apparaissait apparaisse apparaissent apparaitra
  apparaitre apparemment apparence apparent apparente appartenant appartient apparut appela
  appellent appellera appreciait apprecient apprenez apprenti appretait approchent appuye apte
  ardent arete argentin argentine aride armer arreta arriva arriverai arriverait article artifice
  artillerie artisanal artisanale artisanat asile assistance assiste assistee assistent assister
  associent astre astronome astronomie atomique atteindra attendra attendre attendue attentat
  attentif attentive atteste attribut atypique augmentant augmentation augmentera aupres aurai
  austerite auteur authentique autobiographie automatique automatisation avide avise baise balance
  balancer banc basilique batiment battant batterie bible bibliographie bille biologique biologiste
  blague blanchet blinde boise boite bonnet borne boston boucherie boucle boue bouillante boulet
  bourbon bourre branche brasse brave bride brillent brouillon brunet brut brutalite brute buisson
  buteur cabine cacao cache cachee cachent cacher cachette cadence caillou cailloux caisse calcaire
  cale caler came campement canard canne cannelle capte careme carnage carrement carrier cartel
  cartographie cassette cedex celebre celebree celebrent celebrer cendre centriste cereale cerise
  ceux chaine chaire champion chancelier changea changeait changeant changera changerait changeront
  chant chante chanter chaque char chargement charme charniere charte chasse chauffeur chaussee
  chauve chenille cherchera chercheur chercheuse cheveu chie chimie chiottes choeur choque cine cire
  cite civique clair clarte claude clause clement clique cliquez close coche code collage collee
  collegien collent colloque collusion colombien colonisation coloration colore combine combinee
  combiner comete comique comite commenca commencera commerce commet commettent communion compagnie
  compartiment compassion compatible competent complaisance complet complete completee completement
  completent completer complice compliment complique comportent composite compote comprend
  comprendra comprenne comprenons compris comprise compromis compromise compta comptable compteur
  comptoir comte conception concertation concession conclusion concu conditionne conduira conduisait
  conduite cone confection confession confiant confidence confiscation confrerie congre
  connaissaient connaissais connaissait connaissant connaisseur connaissons connasse connut
  conscient consciente consensus consequente consolation consolider conspiration constance
  constatation constitue constitution construction constructive consultatif contamine conte content
  contente contenter contenue conteste contestee contester continua continuera continuerai
  continuite contracte contractee contracter contractuelle contradiction contrainte contraire
  contrat contravention contredit contribue controleur convention converti conviction convocation
  copie coque coquille coran cornet corpus corse coteaux cotiere cotisation cotoie coudre coulant
  coupant coupent couplet coupole coureur courtois couscous cout coute coutent couter couterait
  couteuse couture couvent couvrant couvrir craie crasse cratere creance creatrice cree crime
  critique croie croise croisee croiser croissant croissante croque culpabiliser curie datation
  deboire decence dechire dechiree dechirer decida decidement declara decollage decor decoree
  decoule decoupage decrite dediee defection defend defendait defendu defendue defense deguise
  deguisee deguiser delegation delicate delice delivre demandera demanderai demandeur demarrage
  demographie denier dependant dependante dependre depens depouille depute deroulera deroute
  desavantage descendance descendre descendu descendue descente descriptif descriptive desire
  dessous detection detend detendre detenu detenue devance devaste devastee developpent developpeur
  devienne deviens devint devise devoilent devrez diabolique dialectique diane dieux diffuseur digne
  dimension dinde direction disparaisse disparaissent disparite disparut dispense dispersion
  disposait disputer distorsion distrait diversite divine document documente documenter doit
  domination domine donnera donnerai donnerait donneur dopage doublement douceur doue drague duche
  dument durant durement durera durete eclaire eclairee eclairer ecoule editer efficacite efforce
  egalement egaux election elevent emballage embleme empare empechera empecherait employe employee
  employer encaisse enchainement encourage encre energique enfance engendre engouement engrais
  ennemie entendra entourant entraide entrainera entrainerait entraineur environnemental
  environnementale envoie epanouir epanouissement epicerie epine epousa eprouve epuration equipement
  escadre espionnage essaie estampe etagere etalement etant etape etendre eternite ethique ethnique
  etrangere etrangler etre evacuation evaluation eveche evidement evier evitera evocation evoque
  excitation exclusive execution existaient existant existante existence expedition expire
  explication expliquera expliquerait exploration explose exportation expres expresse expression
  extraction fable facture faiblement faille faisabilite faisaient familiere fasse fassiez favori
  favorisent favorite ferai fermete feront ferre fiable fiere filiale film finance finesse finira
  flan flemme foire folie fonciere fonction fonctionnalite fonctionnel fonctionnelle fonctionnera
  fonda fondu forestier forge forger formel formelle fouille foule foulee fourni fraise franche
  franchi franchir franchit franco frange frenesie fret frite fuient fument furent fureur fusee
  gache gage gagnerait gain gardera gare garer gave geant gendre generalite genere generique genial
  geniale geniaux gent gerant gere gerent gosse grade gradin grandement granit grappe grasset gratin
  grievement grimpe grotte habitue habituee habituer hache hate here hermes hiver honoraire
  hospitalier hospitaliere hospitalite humilite humour iconographie identifie illimite illimitee
  immobilier immobiliere immunite importance importent imposant imposante impressionne impressionner
  imprime imprimee imprimer impuissant impulsion inaction incoherence incontrolable index
  indignation induction infidelite infime infirmerie inflation influent infographie informer
  infraction ingenieur injection inscrite insense insere insertion inspecter inspection inspirent
  installa instauration insulaire integralite integrent integrite intercepter interception interdit
  interdite interieur interieure interpelle interprete interpretee interpreter interrompre
  interrompt intersection intuition invalide invention invisible joins lachete laitiere lame
  lancement largement largue larve latitude legalisation leger legerete legion libere liege lieux
  liquidite livre localite longuement lord lyceen lyceenne mage maghrebin maghrebine magnifique
  magouille maintenance mairie maladroite malin manager manche manege mangeait manier maniere
  manquant manquera manquerait marchand marchande marchera marcheur mardi marginale maria marin
  marine marqueur marquise martial martiale martin martini masque masquer masser matche materiel
  materielle maturite mauvais meaux medecine mediation medievale meditation mefier melancolique
  melangeant melent mensuel mensuelle mentalite menteuse mentez mention mentor merde merle
  messagerie metaux meteorite methane metier metre mettons meure migrant milieux mille millet
  milliard mini mire moche modelisation modem moderne modernite moise moitie monastique monde
  monographie montent montrant montrera monture monument morale more mosaique motif motivee motiver
  moto motrice moule musicale musique mystique naissant naissante narration neveux notation notre
  nourrice nourrissant nouveaute nuisance obscure observent occupa occupera once onglet oratoire
  oreillette organisait organise organisee organiser originale originel originelle oublierai ouvrier
  ouvriere ouvrir pacte paie pain paire palace palme panier pansement papillon paque parametre parce
  pareille parentale parenthese paresse parlera parlerai parlerait parleur partage partageait
  partiel partielle party parut passa passagere passant passante passation passera passerai
  passerait passeront passeur passible passionne passionnee passons patate pate patente pathologique
  patrie pause paye payeur paysage peche pecher peigne peint peinte peintre pelle pence pend pendre
  pensant pepite perce perceptible perche percue perdant perdra perdue perdure perfection peripetie
  perle permette permettre perruque perse personnage personnalise personnalisee pertinence
  pertinente pesant pesent peste pharmacie photographique picard pieux pilote pioche piquant piquet
  pirate pise pitre placement plage plaide plaire plaisante plait plan planete platine pleut poele
  poeme poignee pointu pointue poire pois poisse pole pondre pont ponte pope porche pornographie
  porta porterait portons posera positionne positionner poulet poutre pouvons precaire precedant
  precedee precision prefere premices prenante prendra prendrai prendrait prenons preparation
  presbytere prescrire presenta presentera preservation preserver presidence president presidente
  pressent pret prete pretendre pretent pretention preter preuve prevention prevision prie priere
  prime primordiale prisme proces procession production productivite productrice produire produisait
  produise produite programmeur progres progression progressiste projection prolongement promesse
  pronom propension prose prospection proteine prototype provenir psychologie puise puissance puisse
  puissent puissions puits pure puree qualifient quantique quelquefois querelle questionne
  questionner quitta rade raie raisin raisonne raisonner ralentissement rame rappellent rapporte
  rassemble ravin real realisation realisera realisme realiste realite rebours recense reception
  recette reclament recommence recommencer reconduit reconnaissait reconnaisse reconnaissent
  reconnaissez reconnaitra reconnaitre recourir recours rectifier recueille recul recut redaction
  redevient redire redresse reduction reduire reduite reedition reelection refection reflexe refonte
  refuge refus refusa refute regale regard regardai regardaient regardait regarde regardee regarder
  regardez regent regie regit regler regulation reitere rejetee rejoindre relatif relative
  relativiser relaxation relegation relie religion relire remarquera remettent remontant remorque
  remportent renard rencontra rencontrera rendra rente renvoient repandre repandu repandue
  reparation repars repartition repasse repasser repentir repond repondait reponde repondent
  repondez repondit repondra reponse reprend reprendra reprenne repris reprit reputation reputee
  residant resident resilience resistance resistent resonne respectif respective ressent restante
  restera resterai resterait resultant retenu retenue reticence retient retira retirant retourne
  retournee retournent retourner retournez retrait reunie reussite reveillon revelation reveler
  revendre revendu revent revente revetu revienne reviens revint revois richard ride rient
  risquerait rouage roue roulait roulent sable sachet sacree sacrement sacrifie sagement sainte
  saisonniere salaire salariale salement salle salue sapeur saturation sauce sauraient saurez
  sauvagement sauve sauvez savions savon savourer scelle sceptique scolaire secourir secours secte
  section securise securisee securiser seminaire sensibiliser sensualite separement septieme
  sequelle serbe sergent serie serment serpent serrure serrurier servaient servent service seuil
  seulement seve severement shirt sifflet simulation site sociable socialiste soi sommet sortira
  soudan soude souhait souhaiterai souhaiterait soul soulevement soulignant souligner soumis soumise
  source sourire souvenez souvenir souvienne souviens souvient specialite spirituel spirituelle spot
  stage station statique statu statue stature sterile subie subit suce sucer suivirent sujette super
  surement survecu survivant survivent tablette tain taire tant tare tarte tate taupe telle tempere
  tempete temple tend tentation tenu texte thermes tien tigre tirent titre tome ton torche tourna
  tournevis tournoi tournure toussa toussaint tragique trait traitance traitent traitre transat
  transfere transfert transmise traumatise travaillera travailleur traverse traversee traverser
  tremblant trente tristement tromperie trompeuse trou troupe trousse trouva trouvera trouverai
  trouverait trouverez truite tuera tueur tunique tunisien tunisienne tuteur typique universalite
  urne usine utilisera utilite vaille vain vaisselle validation value variete vecut vegetale
  vehicule vendez vendre vendu vendue venere verbe verra versa verse versement verser verso vertu
  vestige veuille video vieille vielle vierge vigilant vint violet violette violoncelle virage vire
  virent virtuelle visent visionner vitre vitrine vivre voient volent voler volet volonte voltaire
  vote voter voulut vraie vrille vulgaire
`;
