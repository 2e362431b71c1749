import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findLatestAttemptInProgress } from '../../domain/cases/attempt';
import { findSuggestedCase } from '../../domain/progress/featuredCase';
import type { CaseAttempt, CaseSummary } from '../../schemas/api';
import { PendingRecordsView } from '../PendingRecordsView';
import { ContinueCard } from './ContinueCard';
import { FeaturedCard } from './FeaturedCard';

interface Props {
  cases: readonly CaseSummary[];
  attempts: readonly CaseAttempt[];
  hasHistory: boolean;
}

/** Home's main action: the case in progress, or else the next case to start. */
export function FeaturedCase({ cases, attempts, hasHistory }: Props): ReactElement {
  const { t } = useTranslation();

  const attempt = findLatestAttemptInProgress(attempts);
  if (attempt) return <ContinueCard attempt={attempt} cases={cases} />;
  if (!hasHistory) return <PendingRecordsView inline />;

  const stage = attempts.length === 0 ? 'first' : 'next';
  const suggestedCase = findSuggestedCase(cases, attempts);
  if (suggestedCase) {
    const { title, patientSummary, specialty } = suggestedCase;
    return (
      <FeaturedCard
        label={t(`home.${stage}.label`)}
        title={title}
        description={`${patientSummary} · ${t(`common.specialties.${specialty}`)}`}
        actionLabel={t(suggestedCase.locked ? 'common.actions.unlock' : `home.${stage}.action`)}
        targetCase={suggestedCase}
      />
    );
  }

  const libraryState = cases.length > 0 ? 'allDone' : 'noCases';
  return (
    <FeaturedCard
      label={t('home.library.label')}
      title={t(`home.library.${libraryState}.title`)}
      description={t(`home.library.${libraryState}.message`)}
      actionLabel={stage === 'first' ? t('home.first.action') : t('home.library.action')}
    />
  );
}
