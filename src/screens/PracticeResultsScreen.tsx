import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../components/CardList';
import { ContentStatusView } from '../components/ContentStatusView';
import { DoubleTapGuard } from '../components/DoubleTapGuard';
import { AnsweredItemCard } from '../components/practice/AnsweredItemCard';
import { DeletedRunView } from '../components/practice/DeletedRunView';
import { ResultActions } from '../components/practice/ResultActions';
import { RunScoreCard } from '../components/practice/RunScoreCard';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { TitleBar } from '../components/TitleBar';
import { spacing } from '../constants/theme';
import type { PracticeAnswer } from '../domain/practice/run';
import { useItemBank } from '../hooks/useItemBank';
import { usePracticeRun } from '../hooks/usePracticeRun';
import type { ScreenProps } from '../navigation/types';

/** A quiz opens on its mistakes, expanded. A flash session opens on all its vignettes. */
export function PracticeResultsScreen({
  navigation,
  route,
}: ScreenProps<'PracticeResults'>): ReactElement {
  const { t } = useTranslation();
  const { mode, runId, isReview = false } = route.params;
  const { run } = usePracticeRun(mode, runId);
  const { bank, status, refreshContent } = useItemBank(mode);
  const [filter, setFilter] = useState(mode === 'quiz' ? 'mistakes' : 'all');
  const [expansionsByItemId, setExpansionsByItemId] = useState<Record<string, boolean>>({});

  if (!run) return <DeletedRunView />;

  const mistakes = run.answers.filter(({ correct }) => !correct);
  const hasFilter = mistakes.length > 0 && mistakes.length < run.answers.length;
  const shownAnswers = hasFilter && filter === 'mistakes' ? mistakes : run.answers;
  const filterOptions = [
    { value: 'all', label: t('practice.results.all', { total: run.answers.length }) },
    { value: 'mistakes', label: t('practice.results.mistakes', { total: mistakes.length }) },
  ];

  const renderAnswer = ({ item: answer }: { item: PracticeAnswer }): ReactElement => {
    const isExpanded = expansionsByItemId[answer.itemId] ?? (mode === 'quiz' && !answer.correct);
    return (
      <AnsweredItemCard
        run={run}
        answer={answer}
        bank={bank}
        isExpanded={isExpanded}
        onToggle={() =>
          setExpansionsByItemId({ ...expansionsByItemId, [answer.itemId]: !isExpanded })
        }
      />
    );
  };

  return (
    <Screen
      scrollable={false}
      header={
        <TitleBar compact title={t(`practice.${mode}.resultsTitle`)} onClose={navigation.goBack} />
      }
      footer={
        <DoubleTapGuard>
          <ResultActions run={run} isReview={isReview} />
        </DoubleTapGuard>
      }
    >
      <CardList
        data={status === 'ready' ? shownAnswers : []}
        keyExtractor={({ itemId }) => itemId}
        renderItem={renderAnswer}
        ListHeaderComponent={
          <View style={styles.summary}>
            <RunScoreCard run={run} />
            {hasFilter && (
              <SegmentedControl
                label={t('practice.results.filter')}
                options={filterOptions}
                value={filter}
                onChange={setFilter}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          status === 'ready' ? null : <ContentStatusView status={status} onRetry={refreshContent} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
