import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reviewChoices } from '../../domain/cases/choiceReview';
import { getHypothesisPath, reviewDiagnoses } from '../../domain/cases/evidence';
import type { AttemptState } from '../../domain/cases/flow';
import { getRemarks } from '../../domain/cases/remarks';
import { getStrengths } from '../../domain/cases/strengths';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { ChoiceGroupCard } from './ChoiceGroupCard';
import { ContrastSection } from './ContrastSection';
import { DiagnosisReviewCard } from './DiagnosisReviewCard';
import { describeRemark, describeStrength, remarkIcons, strengthIcons } from './feedbackText';
import { HypothesisPath } from './HypothesisPath';

const EXPANDED_DIFFERENTIAL_COUNT = 2;
/** A full stop followed by a capital, which leaves "E. coli" whole. */
const SENTENCE_BOUNDARY = /(?<=\.) (?=[A-ZÀÉ])/;

interface Props {
  state: AttemptState;
}

/** The teaching part of the debrief, from the most important feedback to the most detailed. */
export function DebriefSections({ state }: Props): ReactElement {
  const { t } = useTranslation();
  const { expertSummary } = state.clinicalCase;
  const hypothesisStages = getHypothesisPath(state);
  const reviews = reviewDiagnoses(state);
  const mainReviews = reviews.filter(({ rank, diagnosis }) => rank !== null || diagnosis.isCorrect);
  const otherReviews = reviews.filter((review) => !mainReviews.includes(review));
  return (
    <>
      <ContrastSection state={state} />
      <Section title={t('debrief.remarks.title')}>
        {getRemarks(state).map((remark) => (
          <ListRow key={remark.type} {...remarkIcons[remark.type]} {...describeRemark(remark, t)} />
        ))}
      </Section>
      <Section title={t('debrief.strengths.title')}>
        {getStrengths(state).map((strength) => (
          <ListRow
            key={strength.type}
            tone="success"
            icon={strengthIcons[strength.type]}
            {...describeStrength(strength, t)}
          />
        ))}
      </Section>
      <Section title={t('debrief.path.title')}>
        {hypothesisStages.length > 0 && <HypothesisPath stages={hypothesisStages} />}
      </Section>
      <Section title={t('debrief.expertSummary')}>
        {expertSummary !== '' && (
          <Card tone="brand">
            {expertSummary.split(SENTENCE_BOUNDARY).map((sentence, index) => (
              <AppText key={index}>{sentence}</AppText>
            ))}
          </Card>
        )}
      </Section>
      <Section title={t('debrief.evidence.title')}>
        {mainReviews.map((review, index) => (
          <DiagnosisReviewCard
            key={review.diagnosis.id}
            review={review}
            isFinal={review.diagnosis.id === state.attempt.finalDiagnosisId}
            initiallyExpanded={index < EXPANDED_DIFFERENTIAL_COUNT || review.diagnosis.isCorrect}
          />
        ))}
      </Section>
      <Section title={t('debrief.evidence.omittedTitle')}>
        {otherReviews.map((review) => (
          <DiagnosisReviewCard key={review.diagnosis.id} review={review} />
        ))}
      </Section>
      <Section title={t('debrief.choices.title')}>
        {reviewChoices(state).map((group) => (
          <ChoiceGroupCard key={`${group.kind}/${group.node.id}`} group={group} />
        ))}
      </Section>
    </>
  );
}
