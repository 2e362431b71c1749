import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { moduleIcons } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { MAX_TOTAL_SCORE } from '../../domain/cases/scoring';
import { getMeanDurationSeconds, type PracticeRun } from '../../domain/practice/run';
import type { ActivityEntry } from '../../domain/progress/activity';
import { getAccuracy } from '../../domain/progress/answerStatistics';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsRecordRejected } from '../../hooks/useRecords';
import type { CaseAttempt, CaseSummary } from '../../schemas/api';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Row } from '../Row';

interface Props {
  entry: ActivityEntry;
  cases: readonly CaseSummary[];
  currentTime: Date;
  onOpen: () => void;
  onDelete: () => void;
}

interface Description {
  title: string;
  outcome: string;
}

function describeAttempt(t: TFunction, attempt: CaseAttempt, cases: Props['cases']): Description {
  const { caseId, status, totalScore } = attempt;
  return {
    title: cases.find(({ id }) => id === caseId)?.title ?? t('progress.history.untitledCase'),
    outcome:
      status === 'completed'
        ? t('practice.fraction', { value: totalScore ?? 0, total: MAX_TOTAL_SCORE })
        : t(`progress.history.statuses.${status}`),
  };
}

function getRunTitle(t: TFunction, { mode, answers }: PracticeRun): string {
  if (mode === 'flash') return t('progress.history.flashSession');
  const [specialty, ...otherSpecialties] = new Set(answers.map((answer) => answer.specialty));
  return specialty && otherSpecialties.length === 0
    ? `${t('common.tabs.quiz')} · ${t(`common.specialties.${specialty}`)}`
    : t('progress.history.mixedQuiz');
}

function describeRun(t: TFunction, run: PracticeRun): Description {
  const title = getRunTitle(t, run);
  const { correctCount, answerCount } = getAccuracy(run.answers);
  if (run.finishedAt === null) {
    return {
      title,
      outcome: t('practice.answered', { count: answerCount, total: run.itemIds.length }),
    };
  }
  const score = t('practice.fraction', { value: correctCount, total: answerCount });
  const meanTime = t('practice.secondsEach', { seconds: getMeanDurationSeconds(run.answers) });
  return { title, outcome: run.mode === 'flash' ? `${score} · ${meanTime}` : score };
}

/** The delete button overlays the row, because a screen reader cannot reach a nested button. */
export function ActivityRow({ entry, cases, currentTime, onOpen, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const isCase = entry.recordKind === 'attempts';
  const isAbandoned = isCase && entry.attempt.status === 'abandoned';
  const isRejected = useIsRecordRejected(entry.recordKind, entry.id);
  const { title, outcome } = isCase
    ? describeAttempt(t, entry.attempt, cases)
    : describeRun(t, entry.run);
  const time = formatRelativeTime(entry.occurredAt, currentTime);

  return (
    <View style={styles.row}>
      <ListRow
        {...moduleIcons[isCase ? 'cases' : entry.run.mode]}
        title={title}
        subtitle={`${time} · ${outcome}`}
        trailing={<View style={styles.buttonSpacer} />}
        onPress={isAbandoned ? undefined : onOpen}
      >
        {isRejected && (
          <Row>
            <Badge tone="warning" label={t('progress.history.rejected')} />
          </Row>
        )}
      </ListRow>
      <View style={styles.deleteButton}>
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('progress.history.deleteEntry', { title, time })}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  buttonSpacer: { width: spacing.lg },
  deleteButton: { position: 'absolute', right: spacing.xs },
});
