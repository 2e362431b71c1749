import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findWrongDiagnosis,
  getCorrectDiagnosis,
  getDiscriminatingFindings,
} from '../../domain/cases/evidence';
import type { AttemptState } from '../../domain/cases/flow';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Section } from '../Section';
import { FindingList } from './FindingList';

/** The full lists follow under "For and against". */
const MAX_FINDINGS_PER_SIDE = 4;

interface Props {
  state: AttemptState;
}

/** After a wrong diagnosis, the findings that separate it from the correct one. */
export function ContrastSection({ state }: Props): ReactElement | null {
  const { t } = useTranslation();
  const wrongDiagnosis = findWrongDiagnosis(state);
  if (!wrongDiagnosis) return null;

  const correctLabel = getCorrectDiagnosis(state.clinicalCase).label;
  const { forCorrect, againstWrong } = getDiscriminatingFindings(state, wrongDiagnosis);
  const sides = [
    {
      title: t('debrief.contrast.against', { label: wrongDiagnosis.label }),
      findings: againstWrong,
    },
    { title: t('debrief.contrast.for', { label: correctLabel }), findings: forCorrect },
  ].filter(({ findings }) => findings.length > 0);

  return (
    <Section title={t('debrief.contrast.title')}>
      {sides.map(({ title, findings }) => (
        <Card key={title}>
          <AppText variant="bodyStrong">{title}</AppText>
          <FindingList findings={findings.slice(0, MAX_FINDINGS_PER_SIDE)} />
        </Card>
      ))}
    </Section>
  );
}
