import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAttemptStep, MAIN_STEPS } from '../../domain/cases/flow';
import { useCaseDetail } from '../../hooks/useCaseDetail';
import type { CaseAttempt, CaseSummary } from '../../schemas/api';
import { getStepSegments, StepBar } from '../StepBar';
import { FeaturedCard } from './FeaturedCard';

interface Props {
  attempt: CaseAttempt;
  cases: readonly CaseSummary[];
}

export function ContinueCard({ attempt, cases }: Props): ReactElement {
  const { t } = useTranslation();
  const { caseId, language, caseVersion } = attempt;
  const summary = cases.find(({ id }) => id === caseId);
  // An unpublished case is absent from `cases`, but the attempt's version is still served.
  const detail = useCaseDetail({ caseId, language, version: caseVersion });
  const metadata = summary ?? detail.clinicalCase;
  const { step, stepNumber } = getAttemptStep(attempt);
  const stepLabel = t('player.stepProgress', {
    step: t(`player.steps.${step}`),
    number: stepNumber,
    total: MAIN_STEPS.length,
  });

  return (
    <FeaturedCard
      label={t('home.inProgress.label')}
      title={metadata?.title ?? t('home.inProgress.fallbackTitle')}
      description={metadata ? `${metadata.patientSummary} · ${stepLabel}` : stepLabel}
      actionLabel={t('common.actions.continue')}
      targetCase={{ id: caseId, locked: summary?.locked ?? detail.status === 'locked' }}
    >
      <StepBar segments={getStepSegments(stepNumber - 1, MAIN_STEPS.length)} label={stepLabel} />
    </FeaturedCard>
  );
}
