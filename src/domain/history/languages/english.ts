import { englishIncidentalPassages } from './englishIncidentalPassages';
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
    [/\b(i|you|we) d\b/g, '$1 would'],
    [/ ll\b/g, ' will'],
    [/\bmed student/g, 'student'],
    [/\bhx\b/g, 'history'],
    // American spelling, before typo correction counts it as an error.
    [/(\w{3}[il])z(?=[eai])/g, '$1s'],
    // A set phrase whose words mean something else on their own.
    [/\bat the same time\b(?! each| every| of)/g, 'simultaneously'],
    // The "if" of an indirect question sets no condition.
    [
      /\b(know|you tell me|ask|ask you|wondering|check|remember|recall|noticed?) if\b/g,
      '$1 whether',
    ],
    // Short questions that suggest answers are examples: "What makes it worse? Stress? Coffee?"
    [
      /\?(?<=makes? (it|the pain) (worse|better)( ?\? \w+( \w+)?)* ?\?)(?= (?!any)\w+( \w+)? ?[?,])/g,
      ', like',
    ],
    // A greeting is a clause of its own, even without a comma.
    [/^(hello|hi|good (morning|afternoon|evening))\b/, '$1,'],
    // Only the singular is a contraceptive.
    [/\bthe pills\b/g, 'the tablets'],
    // A bare "any pain?" is a full question, even beside another one.
    [/\bany pain(?= ?(\?|$))/g, 'any pain anywhere'],
    // Put to a parent, "drinking" is about fluids.
    [/\b(he|she)( still| been)? drinking\b(?! alcohol)/g, '$1 drinking fluids'],
    // Initials as transcripts spell them: "M R I", "E R".
    [/\b([b-z]) ([b-hj-z])(?: ([a-z]))?(?: ([b-hj-z]))?\b/g, '$1$2$3$4'],
  ],
  ignoredPatterns: [
    // Question tags, false starts and filler.
    /, (ok|okay|alright|all right) ?\?/g,
    /\b((is|are) there|(do|did|have) you)( had| have| been)?( any)?,/g,
    /\b(a (little )?bit|all right|at all|of course|(?<=new )or worsening|by any chance|right now|(any|some)thing( else)? like that)\b/g,
    /\b(if you do not mind( m[ey] asking)?|are you able to (?=tell|describe|show)|would you say)\b/g,
    /\b((sorry|glad|good|happy) to hear|do not worry|no worries|^no problem)\b/g,
    /\bthanks?( you)? for \w+( in)?\b/g,
    /\b(some|a few|couple of)( \w+){0,2} questions( (about|on|regarding|related to)( \w+){1,3})?/g,
    /\b(before we (start|begin|go on|finish|go any further|move on)|to start with|first of all)\b/g,
    /\b(if you (can )?(remember|recall)|that you know of|or anything else(?= ?\?|$))/g,
    /(?<=^|[,.?!] )((and|so|just) )*(ok|okay|alright|great|good|fine|right|well|now|next)(?= ?,| and | so )/g,
    /\b(moving on|(quick|last) question|(one more|another|last) thing|that helps|this is hard)(?= ?[,.])/g,
    /\b(i (forgot|have|need|wanted|want)|sorry) to ask( you)?( again)?(?= ?[,.])/g,
    // A time frame, which does not change what is asked.
    /\b(in|during|within) the (past|last) (\w+ ){0,2}(hour|day|week|month|year)s?\b/g,
    /\b(when (this|that|it) happens|during this time|as well(?= ?\?|$))/g,
    /(?<=\bsince) (all )?(this|it|the pain|the symptoms)( all| first)? (started|began)\b/g,
    // A parent who is addressed is not family history.
    /^(and |so |ok,? )?(mum|mom|dad),|, (mum|mom|dad)(?= ?\?)/g,
    // A symptom that is only mentioned: "apart from the cough", "with this headache".
    /\b(apart from|aside from|besides|other than|along with|in addition to) (the|your|this) (?!period)\w+( pain)?/g,
    /\bwith (this|these) (\w+ )?(pain|headache|cough|fever|rash)s?\b/g,
    // The site of a pain that is already known: "does the back pain spread".
    /(?<=\b(the|your|this|that)) (lower )?(back|chest|stomach|tummy|belly|abdominal)(?= pain \w)/g,
    // An offer, or an instruction of the physical examination.
    /\bwould you (like (a|an|some) |be (willing|happy|ok))[^,.?]*/g,
    /\b(are you (happy|ok) (with th|to|for|if)|do you mind if i (?!ask))[^,.?]*/g,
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
  invariantWords: `blinding boiling comforted dating deliveries discharged doing drained evening
    fasting graves headed housing imaging interesting monthlies motions others piles pregnancies
    privates ringing screening sectioned separated soil solids spirits spotted spotting sweets
    tearing testes times timing tripped united winded`,
  stopWords: `a an the your ur his her their of and or but s um uh erm please just really so
    currently actually maybe perhaps possibly quite very some`,
  wordClasses: englishWordClasses,
  protectedWords: englishProtectedWords,
  clauseBoundary: /(?<=[,;:]|\b(?:and|or|but)\b)/g,
  questionPatterns: [
    /^((so|ok|okay|now|then|also|well) )*(what|when|where|why|who|which|how)\b(?! (i|we|you|it)\b)/,
    /^((so|ok|okay|now|then|also|well) )*(do(?! not (?!you))|does|did|have|has|is|are|was|were|can|could|would)\b/,
    /\b((do|did|have|are|were|can|could|would) you|(tell|talk|walk) me(?! if| when)|describe)\b/,
    /\b(what|when|where|why|how) (is|are|was|did|does|has|long|much|many|often|makes|brings)\b/,
    /\b(does|did|is|has) (it|there|anything|the pain)\b/,
    /\b(ask|to know|wondering) (you )?(if|whether|how|what|when)\b/,
    /^anything else\b(?! like)/,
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
    /^((so|just|please|now) )*(do not|stop|come back|call|continue|drink plenty|relax|breathe)\b/,
    /\b(i am|we are) (just |now |only )?(?!wondering|asking|guessing|assuming)\w+ing\b(?! student)/,
    /\b(i|we) (could|might|may|must|would(?! like| love))\b(?! ask)/,
    /\b(i|we) (would like|want|have|plan) to (take|give|run|arrange|book|admit|keep|measure|put|rule)\b/,
    /^(so )?you (must|may|might|have to|ought|do not (need|have to)|are (going to|in good hands))\b/,
    /^(so )?(it|that|this|there) is (very |really |quite )?(important|common|best|nothing|no need)\b/,
    /^(good for you|well done|sorry (about|for))\b|\b(is bad for|you (probably|most likely) have)\b/,
    /\b(will|should) (help|settle|pass|improve|ease|clear|go away|get better|be (fine|ok|okay))\b/,
    /^(the|your) (\w+ )?(results?|tests?|x ray|scan|ecg|exam\w*) (shows?|showed|came|is|are|was|were)\b/,
  ],
  recapPatterns: [
    /\b(you (have )?(also )?(said|mentioned|told|were saying)|sounds like|i (know|understand|hear))\b/,
    /^so (the|your|it|this) .*ed\b|\b(in terms of|regarding|as for) (?!.*family)/,
    /^((so|ok|okay) )*you (have|had|are|were) (?!any|no|never)/,
    /\b(to (recap|summarise|sum up)|you (want|wanted|would like) to (talk|discuss)|we have (covered|talked))\b/,
  ],
  continuationPatterns: [
    /^(like|such as|for (example|instance)|(any)?things? like|especially|if so)\b/,
    /^(and )?(for )?(how (long|often|many times)( for| ago)?|since when|where( to)?|when( was (that|it))?|what happen(s|ed)) *\??$/,
    /^(or (?!do|did|ha[sv]|is|are|was|were|any)|(for|with) (the|your)\b[^,]*$)/,
    /^((can|could) you )?(please )?(tell me( more|(?= about))|elaborate)( (about|on) (it|them|(that|this)( pain)?))? *[.?]*$/,
  ],
  incidentalPassages: englishIncidentalPassages,
};
