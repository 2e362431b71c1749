import { englishProtectedWords } from './englishProtectedWords';
import { englishWordClasses } from './englishWordClasses';
import type { LanguageRules } from './languageRules';

export const englishRules: LanguageRules = {
  accentRewrites: [],
  phraseRewrites: [
    // Abbreviations and contractions.
    [/\b(dr|mr|mrs|ms)\./g, '$1'],
    [/\b(can t|cant|cannot)\b/g, 'can not'],
    [/\b(do|does|did|is|are|was|were|has|have|had|would|could)n ?t\b/g, '$1 not'],
    [/\b(what|how|where|when|who|that|there|it|he|she) ?s\b/g, '$1 is'],
    [/\b(i) ?m\b|\b(you|they) ?re\b|\b(we) re\b/g, '$1$2$3 are'],
    [/\b(i|you|we|they) ?ve\b/g, '$1 have'],
    [/ ll\b/g, ' will'],
    // Filler.
    [
      /\b(a (little )?bit|all right|at all|by any chance|if you do not mind( m[ey] asking)?|(any|some)thing( else)? like that|(sorry|glad|good|happy) to hear|are you able to tell me|right now)\b/g,
      ' ',
    ],
    // A symptom that is only mentioned: "apart from the cough", "with this headache".
    [
      /\b((apart from|aside from|besides|other than|along with|in addition to) (the|your|this|these)|with (this|these)) \w+( pains?)?/g,
      'also',
    ],
  ],
  stemRewrites: [
    // British and American spelling.
    [/[ao]e(?=[a-z]{2}|a)/, 'e'],
    [/(\w{3})our/, '$1or'],
    [/(\w{3})iz(?=[eai])/, '$1is'],
    // Plurals, then -ed and -ing. A short word keeps its final e: "plane" is not "plan".
    [/(\w{2})ie[sd]$/, '$1y'],
    [/(\w{2}[^siu])s$/, '$1'],
    [/^([^aeiou]*[aeiou][^aeiouwxy])(ed|ing)$/, '$1e'],
    [/([bdgmnprt])\1(ed|ing)$/, '$1'],
    [/([aeiouy]\w*)ing$|([aeiouy]\w*[^e])ed$/, '$1$2'],
    [/([aeiouy]\w*[aeiouy][^aeiouy]+|[aeiouy][^aeiouy]{2,})e$/, '$1'],
  ],
  irregularForms: {
    you: 'he she him u ya',
    are: 'is am r',
    were: 'was',
    have: 'has',
    do: 'does',
    doing: 'doing',
    go: 'goes',
    feel: 'felt',
    begin: 'began begun',
    lose: 'lost loss',
    get: 'got gotten',
    come: 'came',
    bring: 'brought',
    make: 'made',
    wake: 'woke woken',
    sleep: 'slept',
    swell: 'swollen',
    pee: 'peed',
    foot: 'feet',
    calf: 'calves',
    child: 'children kid kids',
    anyon: 'anybody someone somebody',
    anyth: 'something',
    anywher: 'somewhere',
    ok: 'okay alright',
    doctor: 'dr doc physician physicians',
    yourself: 'himself herself',
    // Words whose regular stem would be that of another word.
    evening: 'evening evenings',
    spotting: 'spotting',
    pregnancies: 'pregnancies',
    deliveries: 'deliveries',
  },
  stopWords: `a an the your ur his her their of and or but s um uh er erm please just really so
    currently actually maybe perhaps possibly quite very some`,
  wordClasses: englishWordClasses,
  protectedWords: englishProtectedWords,
  clauseSeparator: /[,;:]|\b(?:and|or|but)\b/,
  questionPattern:
    /^((so|ok|okay|now|then|also|well) )*(what|when|where|why|who|which|how|do|does|did|have|has|is|are|was|were|can|could|would|describe)\b|\b((do|did|have|are|were|can|could|would) you|tell me|(ask|know|wondering) (you )?(if|whether))\b/,
  announcementPattern:
    /\b((i|we) (will|shall|are (just )?(going to|gonna)|can|should|need to|recommend|suggest|think|wanna|want you)|i see (we|that)|(like|need) you to|let s|lets|let me|you (should|will))\b/,
  continuationPattern: /^(like|such as|for (example|instance)|things like|or|especially|if so)\b/,
};
