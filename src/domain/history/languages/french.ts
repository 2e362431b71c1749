import { frenchIncidentalPassages } from './frenchIncidentalPassages';
import { frenchProtectedWords } from './frenchProtectedWords';
import { frenchWordClasses } from './frenchWordClasses';
import type { LanguageRules } from './languageRules';

export const frenchRules: LanguageRules = {
  accentRewrites: [
    // Without its accent, "où" would be the conjunction "ou", and "né" the negation "ne".
    [/(moments?|jours?|fois|cas|périodes?) où/g, '$1 que'],
    [/\boù/g, 'quel endroit'],
    [/(^|[\s-])née?s?(?![a-zé])/g, '$1naitre'],
    // Accents also tell "tète" from "tête", "couché" from "couche" and "tâche" from "tache".
    [/\b(tète|tétée?s?|téter)/g, 'succion'],
    [/\bcouch(ée?|ez|er|ant)/g, 'allongé'],
    [/\btâches?/g, 'activités'],
  ],
  phraseRewrites: [
    // "où" typed without its accent, in the positions where no conjunction can stand.
    [
      /^(et |alors )?ou(?= (avez vous mal|as tu mal|a t \w+ mal|est (la|votre|ce que (vous avez mal|ca|c est|se))|se|ca|sont|exactement|precisement|\w+ez vous)\b|[ ?]*$)/,
      'quel endroit',
    ],
    [
      /\b(mal|est|situee?|localisee?|irradie|elle|jusqu|d|par|vers|habitez|vivez) ou(?=( ca| exactement| precisement)?[ ?]*$)/,
      '$1 quel endroit',
    ],
    // The past tense of these verbs changes the subject: "mangez" is diet, "avez mangé" a meal.
    [/\b(avez|as|aviez|il a|elle a|a t)( vous| tu| il| elle)? mang(e|er|ez)\b/g, '$1$2 ingere'],
    // Set phrases whose words mean something else on their own.
    [/\b(par|dans) le passe\b/g, 'auparavant'],
    [/\ben meme temps\b/g, 'simultanement'],
    [/\bdu mal (a|pour)\b(?! (quelqu|vous meme|autrui))/g, 'difficulte $1'],
    [/\bsouffrez( vous)? (de|d) (?!l |la |quoi|quelque)/g, 'avez$1 $2 '],
    // A greeting is a clause of its own, even without a comma.
    [/^(bonjour|bonsoir)\b/, '$1,'],
    // A bare "des douleurs ?" is a full question, even beside another one.
    [
      /\bdes douleurs(?<=(^|[.?,] |\b(vous|avez|eu|et|ou) )des douleurs)(?= ?(\?|$))/g,
      'des douleurs quelque part',
    ],
    // The spellings of "est-ce que".
    [/\bquest ce\b/g, 'qu est ce'],
    [/\b(est? ?ce( que?)?|esque|eske)\b/g, 'estceque'],
    // Two questions dictated without punctuation.
    [
      /(\bestceque (vous|tu|il|elle|ca|c)( \w+)+?) (?=((depuis )?quand |qu |comment |pourquoi |quel endroit )?estceque)/g,
      '$1, ',
    ],
    // The "si" of an indirect question sets no condition.
    [/\b(savoir|savez vous|savez|dire|demander|remarque) si\b/g, '$1 estceque'],
    // Short questions that suggest answers are examples: "Qu’est-ce qui l’aggrave ? La toux ?"
    [
      /\?(?<=(aggrave|soulage|declenche)( \w+ douleur)?( ?\? l[ea]?s? \w+)* ?\?)(?= l[ea]?s? \w+ ?[?,])/g,
      ', comme',
    ],
  ],
  ignoredPatterns: [
    // Question tags and filler.
    /\b(d accord|ok|hein) ?\?/g,
    /\b(d accord|ca marche(?= *[.,!])|s il (vous|te) plait)\b/g,
    /\b(ne (vous|t) inquiete[sz]? pas|(calmez|detendez|rassurez) vous)\b/g,
    /\b(un (petit )?peu|a peu pres|tout a l heure|en fait|du coup|en ce moment|quand meme)\b/g,
    /\b(au niveau|au courant|au sein(?= d)|en regle generale|par rapport|de plus pres)\b/g,
    /\bquelques( \w+)? questions( (sur|concernant)( \w+){1,3})?/g,
    /\b(par ailleurs|a votre connaissance|(des|quelque) choses? comme ca|ou autre chose(?= ?\?|$))/g,
    /(?<=^|[,.?!] ) *(tres bien|bien|bon|parfait|autre chose|(une )?(derniere|autre) question)(?= ?,)|^tres bien/g,
    /\b((ca|il) (vous|t) arrive|(vous|t) arrive t il) (parfois |souvent )?(de|d)\b/g,
    // A time frame, which does not change what is asked.
    /\b(ces|(dans|durant) les|au cours des) (\w+ )?(derniers|dernieres) (temps|jours|semaines|mois|annees)\b/g,
    /(?<!depuis|est|et) quand (ca (vous )?arrive|vous avez (mal|la douleur))(?= ?\?|$)/g,
    /(?<=\bdepuis) que (ca|la douleur) a (commence|debute)\b/g,
    // An offer, or an instruction of the physical examination.
    /\b((voulez|souhaitez) vous|vous (voulez|souhaitez)) (une?|que?|du|des) [^,.?]*/g,
    /^(mettez|allongez|tournez|deshabillez) vous (sur|la|ici)[^,.?]*/g,
    // A symptom that is only mentioned: "à part la toux".
    /\b(a part|en dehors d[eu]|en plus d[eu]|hormis) (l[ea]s?|l|ce|cette|ces|votre|vos) (?!regle|repas)\w+/g,
    // The site of a pain that is already known: "la douleur au ventre est forte ?".
    /(?<=\b(la|cette|votre) douleur) (au ventre|au dos|dans la poitrine|abdominale|thoracique)(?= \w)/g,
  ],
  stemRewrites: [
    // Plurals, feminines, then verb endings.
    [/(\w{2}[^s])s$|(eau|ou)x$/, '$1$2'],
    [/euse$/, 'eux'],
    [/(\w{3})ive$/, '$1if'],
    [/(\w{3}e[ln])[ln]e$/, '$1'],
    [/(fl|ul|ch|gn|rn|tt|ss|di|ll|ug|ng|nc|ur|qu)ent$/, '$1e'],
    [/^(\w{3,}?)(issement|issez|isse|aient|ait|ai|iez|ier|iee|ie|ir|it|i|ez|er|ee|e)$/, '$1'],
  ],
  irregularForms: {
    est: 'etes es sont etre',
    etait: 'etait etais etiez etaient',
    fait: 'fait faites faite faits fais faire font',
    faisait: 'faisait faisais faisiez',
    va: 'allez vas vont aller',
    alle: 'alle allee alles',
    peut: 'pouvez peux peuvent pourriez',
    prend: 'prenez prends prendre prennent preniez prenait prennez',
    pris: 'pris prise prises',
    boire: 'boire buvez bois boit buviez buvait boivent',
    dorm: 'dors dort',
    sent: 'sens',
    ressent: 'ressens',
    ven: 'viens vient viennent',
    surven: 'survient surviennent',
    reven: 'revient reviennent',
    vivre: 'vivre vivez vis vit vivent',
    voir: 'voir voyez vois voit verrez verrai',
    perd: 'perdu perdus perdue perdre',
    quel: 'quelle quelles',
    que: 'qu',
    ca: 'cela',
    quand: 'lorsque lorsqu qd',
    combien: 'cb cmb',
    mal: 'maux',
    oeil: 'yeux',
    medical: 'medicaux',
    familial: 'familiaux',
    dern: 'derniere dernieres',
    prem: 'premiere premieres',
    regul: 'reguliere regulieres',
    particul: 'particuliere particulieres',
    // Words whose regular stem would be that of another word.
    maladie: 'maladie maladies',
    oreiller: 'oreiller oreillers',
    dose: 'dose doses',
    partie: 'partie parties',
    parti: 'parti partis partir',
    assis: 'assis assise',
    petit: 'petit petits',
    grossir: 'grossi grossir grossit grossissez',
    courir: 'courir courez',
    couper: 'coupe coupee coupez couper',
  },
  invariantWords: `abces agit ains apparentes assez attente boite bossez bouchees bouffi cannes
    compagnie cran cuite devez entrain envie etranger face fils foie fois foule frottis fumees gens
    gouter grandit grossesses immobilier jaunisse jeter jeun laitiers manie mari mars masser
    medecine mere metier mince mois moitie morale motif motifs ouie ouvrier palais pays penis
    pilules pilulier pipe plait poule puree purees rapporte rapports rats regler reglisse rhum rots
    savon sortir tante tantes tempes tournis toux vesicules voler`,
  stopWords: `le la les l un une des de du d au aux a votre vos ton ta tes son sa ses leur leurs ce cet
    cette ces c vous tu il elle ils elles t te se s ne n y lui et ou mais avez as ont avoir aviez
    avait avais estceque euh alors donc svp madame monsieur actuellement plutot`,
  wordClasses: frenchWordClasses,
  protectedWords: frenchProtectedWords,
  clauseBoundary: /(?<=[,;:]|\b(?:et|ou|mais)\b)/g,
  questionPatterns: [
    /^((alors|donc|sinon) )*(quel(le)?s?|qu|comment|combien|pourquoi|quand(?! (vous|tu|on|je|j)\b))\b/,
    /^((alors|donc|sinon) )*(tu|vous(?! allez (vous|etre|devoir|prendre|faire)| dev(ri)?ez))\b(?! (m |me )?(avez |aviez |as )?(dit|dites|disiez|parle|parliez|signale|mentionne)\b)/,
    /\b(estceque|depuis quand|combien|(\w+ez|etes|faites) vous(?! faire)|as tu|t (il|elle))\b/,
    /\b(dites|parlez|racontez) moi\b(?! si ca fait)/,
    /^(quoi d autre|rien d autre|autre chose)\b(?! comme)/,
  ],
  statementPatterns: [
    /\b(je (vais|pense|suis desolee?)|on va|nous allons|il (va falloir|faut|faudra|faudrait))\b/,
    /\bje vous (prescris|propose|conseille|envoie|recommande|donne|laisse|fais|revois|adresse)\b/,
    /\bvous (allez (vous|etre|devoir|prendre|faire)|devez|devriez)\b/,
    /\b(c est|il s agit) (probablement|surement|sans doute)\b|\bca va (aller|passer|bien se)\b/,
    /^(votre|vos) (tension|examens?|analyses|radio|resultats|bilan) (est|sont) (bon|norma|correct)/,
    /^((alors|bon) )?(prenez|revenez|evitez|arretez|continuez|ouvrez|respirez|appelez|essayez|pensez a|n hesitez) (?!vous)/,
    /\b(j (essa[iy]e|espere|examine|ecoute|appelle)|je (regarde|note|prends|reviens|termine|verifie|pose|dois|vous (explique|rassure|mets|garde)))\b/,
    /^((alors|bon|donc) )?(nous (ne )?(nous|avons|devons|pouvons|ferons|verrons)|on (vous )?(\w+ra|doit|s occupe))\b/,
    /\b(c est (tres )?(important|rassurant)|ce n est (rien|pas grave)|ca (devrait|va vous)|tout (va bien se|ira))\b/,
    /^(ne \w+ez (pas|plus)|desolee? pour|c est bien d|bravo)\b|\b(mauvais|dangereux) pour\b/,
    /\b(vous avez (probablement|surement|sans doute)|va (baisser|disparaitre|diminuer|guerir))\b/,
    /\b(ecg|radio|scanner|echographie|bilan|examens?|resultats|analyses) (montre|revele|confirme)/,
  ],
  recapPatterns: [
    /\b(je (comprends|vois|sais|resume|recapitule)|j ai (bien )?(compris|note)|(pour|en) resumer?)\b/,
    /^((et|donc|alors) )*(vous|tu) (?!pou|peux)/,
    /\b(vous|tu) (m |me )?(avez |aviez |as )?(dit|dites|disiez|parle|parliez|signale|mentionne)\b/,
  ],
  continuationPatterns: [
    /^(comme|par exemple|notamment|si oui|de (?!l|quo|quel))\b/,
    /^(et )?(depuis (quand|combien de temps)|combien de (fois|temps)|quel endroit( ca)?|(c etait )?quand|que s est il passe) *\??$/,
    /^(ou (?!estceque|vous|\w+ vous|pas)|(pour|avec) (l[ea]s?|l|votre|vos)\b(?!.*(,|vous|estceque)))/,
    /^((pouvez vous|vous pouvez) m en dire|dites m en) (plus|davantage) *[.?]*$/,
  ],
  incidentalPassages: frenchIncidentalPassages,
};
