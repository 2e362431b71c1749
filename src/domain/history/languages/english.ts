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
    [/\bi ?m\b/g, 'i am'],
    [/\b(you|they) ?re\b|\b(we) re\b/g, '$1$2 are'],
    [/\b(i|you|we|they) ?ve\b/g, '$1 have'],
    [/ ll\b/g, ' will'],
    // American spelling, before typo correction counts it as an error.
    [/(\w{3}[il])z(?=[eai])/g, '$1s'],
    [/\b(i|you|we) d\b/g, '$1 would'],
    // Put to a parent, "drinking" is about fluids.
    [/\b(he|she)( still| been)? drinking\b(?! alcohol)/g, '$1 drinking fluids'],
    // Initials as transcripts spell them: "M R I", "E R".
    [/\b([b-z]) ([b-hj-z])(?: ([a-z]))?(?: ([b-hj-z]))?\b/g, '$1$2$3$4'],
  ],
  ignoredPatterns: [
    // False starts and filler.
    /\b((is|are) there|(do|did|have) you)( had| have| been)?( any)?,/g,
    /\b(a (little )?bit|all right|at all|by any chance|right now|(any|some)thing( else)? like that)\b/g,
    /\b(if you do not mind( m[ey] asking)?|are you able to (?=tell|describe|show)|would you say)\b/g,
    /\b((sorry|glad|good|happy) to hear|do not worry|no worries|^no problem|thanks?( you)? for \w+( in)?)\b/g,
    /\b(some|a few|couple of)( \w+){0,2} questions( (about|on|regarding|related to)( \w+){1,3})?/g,
    /\b(before we (start|begin|go on|finish|go any further|move on)|to start with|first of all)\b/g,
    /^(and |so |ok,? )?(mum|mom|dad),|, (mum|mom|dad)(?= ?\?)|\bin the past(?= (\w+ ){0,2}(day|week|month|year))/g,
    // A symptom that is only mentioned: "apart from the cough", "with this headache".
    /\b(apart from|aside from|besides|other than|along with|in addition to) (the|your|this) (?!period)\w+( pain)?/g,
    /\bwith (this|these) (\w+ )?(pain|headache|cough|fever|rash)s?\b/g,
    // An instruction of the physical examination.
    /\b(can|could) you (just )?(lift|raise|bend|stand|open|push|press|squeeze|turn|lie|sit)\b.* for me\b/g,
  ],
  stemRewrites: [
    // British and American spelling.
    [/[ao]e(?=[a-z]{2}|a)/, 'e'],
    [/(\w{3})our/, '$1or'],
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
  },
  invariantWords: `imaging screening interesting sectioned monthlies headed doing evening spotting pregnancies deliveries timing dating ringing fasting winded
    tearing testes housing motions piles spirits others`,
  stopWords: `a an the your ur his her their of and or but s um uh erm please just really so
    currently actually maybe perhaps possibly quite very some`,
  wordClasses: englishWordClasses,
  protectedWords: englishProtectedWords,
  clauseSeparator: /[,;:]|\b(?:and|or|but)\b/,
  questionPatterns: [
    /^((so|ok|okay|now|then|also|well) )*(what|when|where|why|who|which|how)\b(?! (i|we|you|it)\b)/,
    /^((so|ok|okay|now|then|also|well) )*(do|does|did|have|has|is|are|was|were|can|could|would)\b/,
    /\b((do|did|have|are|were|can|could|would) you|(tell|talk|walk) me(?! if| when)|describe)\b/,
    /\b(ask|to know|wondering) (you )?(if|whether|how|what|when)\b/,
  ],
  statementPatterns: [
    /\b(i|we) (will|shall|(am|are) (just )?(going to|gonna|sorry|glad)|can|wanna|want you)\b/,
    /\b(i|we) (should|need to)(?! know| be aware)\b/,
    /\b(i|we) (would )?(recommend|suggest|advise|think|suspect|hope|do not think)\b/,
    /\bi would like to (examine|do|order|get|send|listen|start|check|prescribe|refer|see)\b/,
    /\b(i see (we|that)|(like|need) you to|let ?s|let me)\b|^(so )?you (should|will|can|need)\b/,
    /^((so|ok|okay|well|oh) )*(that|it|this) (sounds|must|could be|might be|is (probably|likely))\b/,
    /^your .* (is|are|was|were|looks?) (good|normal|fine|great|clear|high|low)\b/,
    /^((so|just|please) )*(take (?!any)|keep|try|make sure|avoid|if it gets|tell me if)\b/,
  ],
  recapPatterns: [
    /\b(you (have )?(also )?(said|mentioned|told|were saying)|sounds like|i (know|understand|hear))\b/,
    /^so (the|your|it|this) .*ed\b/,
  ],
  continuationPatterns: [
    /^(like|such as|for (example|instance)|(any)?things? like|especially|if so)\b/,
    /^(and )?(for )?(how (long|often|many times)( for| ago)?|since when|where) *\??$/,
  ],
};
