import type { PassageRule } from './languageRules';

const PHRASE_END = /[,;:.?!]|\b(et|ou|mais|vous|tu|il|elle|ca|estceque|\w+ez vous)\b/;

export const frenchIncidentalPassages: readonly PassageRule[] = [
  // A circumstance: "êtes-vous essoufflé quand vous faites du vélo ?"
  {
    opening:
      /\b(quand|lorsque?|si|parce que?|(depuis|avant|apres|pendant|des) que?)(?<!(\w et|depuis|moi|dire|savoir|demander|savez vous) \w+) (vous|tu|il|elle|on|je|j|ca|l[ae])\b|\ben \w{3,}ant\b/g,
    terminator:
      /[,;:.?!]|\b(estceque|(et|ou) (des|du|de|une?|ca|pire|mieux|(soulag|calm|aggrav)\w+)|(\w+ez|etes) vous|a t (il|elle))\b/,
  },
  // An object: "opéré pour votre cancer de la peau ?" A treated risk factor is asked about too.
  {
    opening:
      /\b(pour(?<!^(et )?pour)|depuis|avant|contre) (l[ea]s?|l|votre|vos|ton|ta|tes|son|sa|ses|ce|cet|cette|ces|une?)\b(?! ((hyper)?tension|diabete|cholesterol|moment|instant))/g,
    terminator: PHRASE_END,
  },
  // A time frame, a reason or a place: "avez-vous vomi après la chute ?"
  {
    opening:
      /\b(pendant(?! combien)|lors|durant|apres|au cours|(a cause|en raison) d\w*|suite (a|au|aux)|(liee?s?|due?s?|en lien) (a|au|aux|avec)|avec (ce|cette|ces)|au travail|en vacances)\b/g,
    terminator: PHRASE_END,
  },
  // The triggers after a verb: "augmentée par la toux, l’effort ou l’alcool ?"
  {
    opening:
      /\b(par|avec|a|au|apres|quand|lors|lorsque|si|en)\b(?<=\b(pire|mieux|aggrav|augment|major|declench|provoqu|favoris|soulag|calm|amelior|diminu)\w*( t (il|elle))? \w+)/g,
    terminator: /\b(pire|mieux|aggrav|augment|soulag|calm|amelior|diminu)/,
  },
  // The triggers before a verb: "le café ou l’alcool aggrave la douleur ?"
  {
    opening:
      /(^|\bestceque )(l[ea]s?|l) (?!douleur|mal|symptome)(?=.* (aggrav|augment|declench|soulag|calm)e(nt)?( t)?( (il|elle)s?)? (l[ae]s?|vos|votre)\b)/g,
    terminator: /\b(aggrav|augment|declench|soulag|calm)e/,
  },
  // Examples of an answer: "des allergies, par exemple aux chats ?" Examples of a symptom are asked.
  {
    opening:
      /\b(comme|par exemple|notamment|tel(le)?s? que?)\b(?<=\b(aggrav|augment|declench|soulag|calm|allerg|reaction|essay|activite|loisir|expos|chirurg|oper|examen|vaccin|faisiez|decri|empech|ingere)\w*\b.*)/g,
    terminator: /\bsinon\b/,
  },
  // A gloss in parentheses, unless it lists symptoms or illnesses.
  {
    opening:
      /\((?<!(symptome|signe|probleme|trouble|maladie|pathologie|antecedent|risque|chose)s?( \w+)? \()/g,
    terminator: /\)/,
  },
];
