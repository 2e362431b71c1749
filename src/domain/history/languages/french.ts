import { frenchProtectedWords } from './frenchProtectedWords';
import { frenchWordClasses } from './frenchWordClasses';
import type { LanguageRules } from './languageRules';

export const frenchRules: LanguageRules = {
  accentRewrites: [
    // Without its accent, "où" would be the conjunction "ou", and "né" the negation "ne".
    [/(moments?|jours?|fois|cas|périodes?) où/g, '$1 que'],
    [/\boù/g, 'quel endroit'],
    [/(^|[\s-])née?s?(?![a-zé])/g, '$1naitre'],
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
    [/\b(avez|as|a|aviez)( vous| tu| t il| t elle)? mang(e|er|ez)\b/g, '$1$2 ingere'],
    // Filler.
    [
      /\b(d accord|ca marche(?= *[.,!])|s il (vous|te) plait|un (petit )?peu|a peu pres|tout a l heure|en fait|du coup|en ce moment|quand meme|au niveau|^tres bien)\b/g,
      ' ',
    ],
    [/\best ce( que?)?\b/g, 'estceque'],
    // A symptom that is only mentioned: "à part la toux".
    [
      /\b(a part|en dehors d[eu]s?|en plus d[eu]s?|hormis) (l[ea]s?|l|ce|cette|ces|votre|vos) \w+/g,
      'aussi',
    ],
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
    voir: 'voir voyez vois voit',
    perd: 'perdu perdre perdue',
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
    toux: 'toux',
    grossesses: 'grossesses',
    oreiller: 'oreiller oreillers',
    fois: 'fois',
    mois: 'mois',
    dose: 'dose doses',
    partie: 'partie parties',
    parti: 'parti partis partir',
    grossir: 'grossi grossir grossit grossissez',
    courir: 'courir courez',
    manie: 'manie',
    envie: 'envie envies',
    medecine: 'medecine',
  },
  stopWords: `le la les l un une des de du d au aux a votre vos ton ta tes son sa ses leur leurs ce cet
    cette ces c vous tu il elle ils elles t te se s ne n y lui et ou mais avez as ont avoir aviez
    avait avais estceque euh alors donc svp madame monsieur actuellement plutot`,
  wordClasses: frenchWordClasses,
  protectedWords: frenchProtectedWords,
  clauseSeparator: /[,;:]|\b(?:et|ou|mais)\b/,
  questionPattern:
    /^((alors|donc|sinon) )*(vous(?! allez (vous|etre|devoir))|tu|quel(le)?s?|qu|quand|comment|combien|pourquoi)\b|\b(estceque|(\w+ez|etes|faites) vous(?! faire)|as tu|t (il|elle)|(dites|parlez|racontez) moi|(demander|savoir) si)\b/,
  announcementPattern:
    /\b(je (vais|pense|vous (prescris|propose|conseille|envoie))|on va|nous allons|il (va falloir|faut|faudra)|vous allez (vous|etre|devoir))\b/,
  continuationPattern: /^(comme|par exemple|de type|ou|notamment|si oui|d |de (?!l)|(et )?depuis)/,
};
