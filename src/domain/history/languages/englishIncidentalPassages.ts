import type { PassageRule } from './languageRules';

const PHRASE_END =
  /[,;:.?!]|\b(and|or|but|any|(do|does|did|is|are|was|were|have|has) (you|it|there|he|she))\b/;

export const englishIncidentalPassages: readonly PassageRule[] = [
  // A circumstance: "do you wheeze when you exercise?"
  {
    opening:
      /\b(when|whenever|while|whilst|if|because|since|before|after|until)(?<!(\w and|\bme|know|remember|recall|ask|wondering) \w+) (you|he|she|i|it|the|\w+ing)\b/g,
    terminator:
      /[,;:.?!]|\b(any|worse|better|relieved|eased)\b|\b(do|does|did|is|are|was|were|have|has|can) (you|it|there|he|she)\b/,
  },
  // An object: "any surgery for the skin cancer?" A treated risk factor is asked about too.
  {
    opening:
      /\b(for|since|before|following|from) (the|your|his|her|this|that|these)\b(?! (high )?(blood pressure|diabetes|cholesterol))/g,
    terminator: PHRASE_END,
  },
  // The object of care, with no article: "admitted with pneumonia".
  {
    opening:
      /\b(for|with|against)\b(?<=\b(surger|operat|hospital|admitted|vaccin|immunis|screen|doctor|specialist)\w* \w+)/g,
    terminator: PHRASE_END,
  },
  // A known symptom: "any fever with the cough?", unlike "any trouble with the bowels?"
  {
    opening:
      /\bwith(?<!(problem|trouble|issue|difficult|wrong|change)\w* with) (the|this|that|these)\b/g,
    terminator: PHRASE_END,
  },
  // A time frame, a reason or a place: "did you vomit after the fall?"
  {
    opening:
      /\b(during|after|while|(related|due|linked|prior) to|because of|caused by|as a result of|at (work|school|the gym)|on (holiday|vacation))\b/g,
    terminator: PHRASE_END,
  },
  // The triggers after a verb: "is it worse with exercise, stress or alcohol?"
  {
    opening:
      /\b(with|by|on|after|when|if|during|around)\b(?<=\b(wors|better|aggravat|trigger|brought on|set off|reliev|eas|improv|increas)\w* \w+)/g,
    terminator: /\b(any|worse\w*|better|(aggravat|reliev|eas|improv|increas|decreas)e[sd]?)\b/,
  },
  // The triggers before a verb: "does coffee or alcohol make it worse?"
  {
    opening:
      /\b(do|does|did|can) (?!you|he|she)(?=.* (make .*(worse|better)|bring .*on|set .*off|trigger)\b)/g,
    terminator: /\b(make|bring|set|trigger|help|ease|relieve)\b/,
  },
  // Examples of an answer: "any allergies, such as to cats?" Examples of a symptom are asked.
  {
    opening:
      /\b(such as|like|for (example|instance)|including|eg)\b(?<=\b(wors|better|trigger|reliev|allerg|reaction|tried|activit|hobb|expos|surger|operation|tests|vaccin|doing|describe|affect|ate\b|eat)\w*\b.*)/g,
    terminator: /\b((and|or) any|worse|better)\b/,
  },
  // A gloss in parentheses, unless it lists symptoms or illnesses.
  {
    opening:
      /\((?<!(symptom|sign|problem|issue|condition|illness|disease|history|factor|else)\w* \()/g,
    terminator: /\)/,
  },
];
