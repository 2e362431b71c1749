/** Frequent words, in the singular and without accents, that are one typo away from a keyword. */
export const frenchProtectedWords = `
  abattoir abattre abolition abondance absente accepta acceptera accepterait accession accidentel
  accidentelle accompagnera accordent accueille activiste addition admise admissible aeration
  affectation affectif affective agent agit agneau agresseur aident aidera aie aille aimant aiment
  ainsi aisement ajouterai alienation alignement allant allegation altercation ambiante amende amine
  analogique analyste ancienne angelique animent annexe anomalie anticipe apercois apercoit
  apparaissait apparaisse apparaissent apparaitra apparaitre apparemment apparence appartenant
  appartient apparut appela appellent appellera appreciait apprecient apprenez apprenti appretait
  approchent appuye apte ardent arete aride armer arreta arriva arriverai arriverait article
  artifice artillerie asile assiste assistee assister associent astre astronome astronomie atomique
  atteindra attendra attendre attendue attentat attentif attentive atteste attribut atypique
  augmentation augmentera aupres aurai austerite auteur authentique automatique automatisation avide
  avise baise balance balancer banc batiment battant batterie bible bille biologique biologiste
  blague blanchet boise boite bonnet borne boston boucherie boucle boue bouillante boulet bourre
  branche brasse brave bride brillent brouillon brunet brut brutalite brute buisson buteur cabine
  cacao cache cachee cachent cacher cachette cadence caillou cailloux caisse calcaire cale caler
  came campement canard cannelle capte careme carnage carrement carrier cartel cassette cedex cendre
  cereale cerise ceux chaire champagne champion chancelier changea changeait changeant changera
  changerait changeront chant chante chanter chaque char chargement charme charniere charte chasse
  chauffe chaussee chenille cherchera chercheur chercheuse chevaux cheveu chie chine choeur choque
  cire cite civique clair clarte clause clement clique cliquez close coche code collage collee
  collegien collent colloque collusion colombien coloration colore combine combinee combiner comete
  comique comite commenca commencera commerce commet commettent communion compagnie compartiment
  compassion compatible competent complaisance complet complete completee completement completent
  completer complice compliment complique comportent composite compote comprend comprendra comprenne
  comprenons compris comprise compromis compromise compta comptable compteur comptoir comte
  conception concertation conclusion concu conditionne conduira conduisait conduite cone confection
  confession confiant confidence confrerie congestion congre connaissaient connaissais connaissait
  connaissant connaisseur connaissons connasse connut conscient consciente consensus consequente
  consolation consolider conspiration constance constatation constitue constitution construction
  constructive consultatif contamine conte content contente contenter contenu contenue conteste
  contestee contester contingent continua continuera continuerai continuite contracte contractee
  contracter contractuelle contradiction contrainte contraire contraste contravention contredit
  contribue controleur convention converti conviction convocation copie coque coquille coran cornet
  corpus corse coteaux cotiere cotoie coudre coulant coupant coupent couplet coupole coureur
  courtois couscous cout coute coutent couter couterait couteuse couture couvent couvrant couvrir
  craie crasse cratere creance creatrice cree crime critique croie croise croisee croiser croissant
  croissante croque culpabiliser curie danse danser decence dechire dechiree dechirer decida
  decidement declara decollage decor decoree decoule decoupage decrite dediee defection defend
  defendait defendu defendue defense deguise deguisee deguiser delegation delicate delice delivre
  demandera demanderai demandeur demarrage denier dependant dependante dependre depens depouille
  depute deroulera deroute desavantage descendance descendre descendu descendue descente descriptif
  descriptive desire dessous detection detend detendre detenu detenue devance devaste devastee
  developpent developpeur devienne deviens devint devise devoilent devrez diabolique dialectique
  diane dieux diffuseur digne dimension dinde direction disparaisse disparaissent disparite disparut
  dispense dispersion disposait disputer distorsion distrait diversite divine document documente
  documenter doit domination domine donnera donnerai donnerait donneur dopage doublement douceur
  douche doue drague dument durant durement durera durete eclaire eclairee eclairer ecoule editer
  efficacite efforce egalement egaux election elevent emballage embleme empare empechera empecherait
  employe employee employer encaisse encourage encre energique enfance engendre engouement engrais
  ennemie entendra entourant entraide entrainerait environnemental environnementale envoie epanouir
  epanouissement epicerie epine epousa eprouve epuration equipement espionnage essaie etagere
  etalement etant etape etendre eternite ethique ethnique etrangere etrangler etre evacuation
  evaluation evidement evier evitera evocation evoque excitation exclusive execution existaient
  existant existante existence expedition expire explication expliquera expliquerait exploration
  explose exportation expres expresse extraction fable facture faiblement faille faisabilite
  faisaient familiere fasse fassiez favori favorisent favorite ferai fermete feront ferre fiable
  fiance fiere filiale film finesse finira flan flemme foire folie fonciere fonction fonctionnel
  fonctionnelle fonctionnera fonda fondu forestier forger formel formelle fouille foule foulee
  fourni fraise franche franchi franchir franchit franco frange frenesie fret frite fuient fument
  furent fureur fusee gache gage gagnerait gain gardera garderie gare garer gave geant gendre
  generalite genere generique genial geniale geniaux gent gerant gere gerent gosse grade gradin
  grandement granit grappe grasset gratin grievement grimpe grotte habitue habituee habituer hache
  hate here hermes hiver honoraire hospitalier hospitaliere hospitalite humilite humour identifie
  illimite illimitee immobiliere immunite importance importent imposant imposante impressionne
  impressionner impuissant impulsion inaction incoherence incontrolable index indignation induction
  infidelite infime infirmerie inflation influent informer infraction ingenieur injection inscrite
  insense insere insertion inspecter inspection inspirent installa instauration insulaire
  integralite integrent integrite intercepter interception interdit interdite interieur interieure
  interpelle interprete interpretee interpreter interrompre interrompt intersection intestinale
  intuition invalidite invention invisible joins lachete laitiere lame lancement largement largue
  larve latitude legalisation leger legerete legion libere liege lieux liquidite livre localite
  longuement lord lyceen lyceenne mage maghrebin maghrebine magouille maintenance mairie maladroite
  malin manager manche manege mangeait manier maniere manquant manquera manquerait marchand
  marchande marchera marcheur mardi marginale maria marin marine marqueur marquise martial martiale
  martin martini masque masquer massage matche materiel materielle maturite mauvais meaux medecine
  mediation medievale meditation mefier melangeant melent mensuel mensuelle mentalite menteuse
  mentez mention mentor merde merle messagerie metaux meteorite metier metre mettons meure migrant
  milieux mille millet mini mire moche modelisation modem moderne modernite moise moitie monastique
  monde montent montrant monture monument morale mosaique motivee motiver moto motrice moule
  musicale musique mystique naissant naissante narration naturel naturelle neveux notation notre
  nourrice nourrissant nouveaute nuisance obscure observent occupa occupera once onglet oratoire
  oreillette organisait organise organisee organiser originale originel originelle oublierai pacte
  paie pain paire palace palme panier pansement paque parametre parce pareille parenthese paresse
  parfum parlera parlerai parlerait parleur partage partageait partiel partielle party parut
  passagere passant passante passation passera passerai passerait passeront passeur passible
  passionne passionnee passons patate pate pathologique patrie pause paye payeur paysage peche
  pecher peigne peint peinte pelle pence pend pendre pensant pente pepite perce perceptible perche
  percue perdant perdra perdue perdure perfection peripetie perle permette permettre perse
  personnage personnalise personnalisee pertinence pertinente pesant pesent peste pharmacie pieux
  pioche piquant piquet pirate pise pitre placement plage plaide plaire plaisante plait plan planete
  platine pleut poele poeme poignee pointu pointue poire pois poisse pole pondre pont ponte pope
  porche porta porterait portons posera positionne positionner poulet poutre pouvons precedant
  precedee precision prefere premices prenante prendra prendrai prendrait prenons preparation
  presbytere prescrire presenta presentera preservation preserver presidence president presidente
  pressent pret prete pretendre pretent pretention preter prevention prevision prie priere prime
  primordiale prisme proces procession production productivite productrice produire produisait
  produise produite progres progression progressiste projection prolongement promesse pronom
  propension prose prospection proteine prototype provenir psychologie puce puise puissance puissent
  puissions puits pure puree qualifient quantique quelquefois querelle questionne questionner quitta
  rade raie raisin raisonne raisonner ralentissement rame rappellent rapporte rassemble ravin real
  realisation realisera realisme realiste realite rebours recense reception recette reclament
  recommence recommencer reconduit reconnaissait reconnaisse reconnaissent reconnaissez reconnaitra
  reconnaitre recourir recours rectifier recueille recul recut redaction redevient redire redresse
  reduction reduire reduite reedition refection reflexe refonte refuge refus refusa refute regale
  regard regardai regardaient regardait regarde regardee regarder regardez regent regie regit
  regulation reitere rejetee rejoindre relatif relative relativiser relaxation relegation relie
  religion relire remarquera remettent remontant remorque remportent renard rencontra rencontrera
  rendra rente renvoient repandre repandu repandue reparation repars repartition repasse repasser
  repentir repond repondait reponde repondent repondez repondit repondra reponse reprend reprendra
  reprenne repris reprit reputation reputee residant resistance resistent respectif respective
  ressent restante restera resterai resterait resultant retenu retenue retient retira retirant
  retourne retournee retournent retourner retournez retrait reussite reveillon revelation reveler
  revendre revendu revent revente revetu revienne reviens revint revois ride rient risquerait rouage
  roue roulait roulent sable sachet sacree sacrement sacrifie sagement sainte salaire salariale
  salement salle salue sapeur saturation sauraient saurez sauvagement sauvez savourer scelle
  sceptique scolaire secourir secours secte section securise securisee securiser seminaire
  sensibiliser sensualite separement sequelle serbe sergent serie serment serpent serrure serrurier
  servaient servent service seuil seulement seve severement shirt sifflet simulation site sociable
  socialiste soi sommet sortira soudan soude souhait souhaiterai souhaiterait soul soulevement
  soulignant souligner soumis soumise source sourire souvenez souvenir souvienne souviens souvient
  specialise specialisee specialite spirituel spirituelle spot stage station statique statu statue
  stature sterile subie subit suce sucer suivirent sujette super surement survecu survivant
  survivent tablette tain taire tant tare tarte tate taupe telle tempere tempete temple tend
  tentation tenu texte thermes tien tigre tirent titre tome ton torche tourna tournevis tournoi
  tournure toussa toussaint tragique trait traitance traitent traitre transat transfere transmise
  traumatise travaillera travailleur traverse traversee traverser tremblant trente tristement
  tromperie trompeuse trou troupe trousse trouva trouvera trouverai trouverait trouverez truite
  tuera tueur tunique tuteur typique universalite urne usine utilisera utilite vaille vain vaisselle
  validation value variete vecut vegetale vegetation vehicule vendez vendre vendu vendue venere
  verbe verra versa verse versement verser verso vertu vestige veuille video vieille vielle vierge
  vigilant vint violet violette violoncelle virage vire virent virtuelle visent visionner vitre
  vitrine vivre voient volent voler volet volonte voltaire vote voter voulut vraie vrille vulgaire
`;
