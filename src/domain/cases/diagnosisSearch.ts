import MiniSearch from 'minisearch';

import type { CaseDetail, DiagnosisOption } from '../../schemas/api';
import { normalizeText } from '../text';
import { sortByLabel } from './optionOrder';

/** Shorter terms are mostly abbreviations, in which one letter changes the meaning. */
const MIN_FUZZY_TERM_LENGTH = 5;

/** Returns a search over labels and synonyms. A blank query gives every diagnosis, by label. */
export function createDiagnosisSearch(
  clinicalCase: CaseDetail,
): (query: string) => DiagnosisOption[] {
  const diagnoses = sortByLabel(clinicalCase.diagnoses, clinicalCase.language);
  const index = new MiniSearch<DiagnosisOption>({
    fields: ['label', 'synonyms'],
    processTerm: normalizeText,
    searchOptions: {
      combineWith: 'AND',
      prefix: true,
      fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && 1,
    },
  });
  index.addAll(diagnoses);

  return (query) => {
    if (query.trim() === '') return diagnoses;
    return index.search(query).flatMap((result) => diagnoses.filter(({ id }) => id === result.id));
  };
}
