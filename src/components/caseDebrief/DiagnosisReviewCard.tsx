import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiagnosisReview } from '../../domain/cases/evidence';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { DisclosureHeader } from './DisclosureHeader';
import { FindingList } from './FindingList';

interface Props {
  review: DiagnosisReview;
  isFinal?: boolean;
  initiallyExpanded?: boolean;
}

export function DiagnosisReviewCard({
  review,
  isFinal,
  initiallyExpanded = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(initiallyExpanded);
  const { label, isCorrect, plausibility, mustNotMiss, rationale } = review.diagnosis;
  const isRanked = review.rank !== null;
  const canExpand = !isRanked || review.findings.length > 0;
  return (
    <Card>
      <DisclosureHeader
        title={isRanked ? `${review.rank}. ${label}` : label}
        isExpanded={isExpanded}
        onToggle={canExpand ? () => setIsExpanded(!isExpanded) : undefined}
      >
        {isCorrect ? (
          <Badge tone="success" label={t('debrief.evidence.correct')} />
        ) : (
          <Badge
            tone={plausibility === 'high' ? 'info' : 'warning'}
            label={t(`debrief.evidence.plausibility.${plausibility}`)}
          />
        )}
        {isFinal && <Badge label={t('player.diagnosis.final')} />}
        {mustNotMiss && <Badge tone="danger" icon="warning" label={t('common.mustNotMiss')} />}
      </DisclosureHeader>
      {(isExpanded || isRanked) && <AppText color="textSecondary">{rationale}</AppText>}
      {isExpanded && <FindingList findings={review.findings} />}
    </Card>
  );
}
