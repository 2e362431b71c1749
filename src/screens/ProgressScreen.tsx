import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../components/CardList';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { OfflineBanner } from '../components/OfflineBanner';
import { PendingRecordsView } from '../components/PendingRecordsView';
import { ActivityRow } from '../components/progress/ActivityRow';
import { ProgressFigures } from '../components/progress/ProgressFigures';
import { Screen } from '../components/Screen';
import { SectionLabel } from '../components/SectionLabel';
import { StateView } from '../components/StateView';
import { TitleBar } from '../components/TitleBar';
import { spacing } from '../constants/theme';
import { listActivity, type ActivityEntry } from '../domain/progress/activity';
import { useCurrentHour } from '../hooks/useCurrentHour';
import { useRecordActions } from '../hooks/useRecords';
import { useStudyOverview } from '../hooks/useStudyOverview';
import type { ScreenProps } from '../navigation/types';

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const { t } = useTranslation();
  const overview = useStudyOverview();
  const { attempts, cases, flash, quiz, hasHistory } = overview;
  const { deleteRecord } = useRecordActions();
  const currentHour = useCurrentHour();
  const [entryToDelete, setEntryToDelete] = useState<ActivityEntry | null>(null);
  const entries = useMemo(
    () => listActivity(attempts, [...flash.runs, ...quiz.runs]),
    [attempts, flash.runs, quiz.runs],
  );

  function openEntry(entry: ActivityEntry): void {
    if (entry.recordKind !== 'attempts') {
      navigation.navigate('PracticeResults', { mode: entry.run.mode, runId: entry.id });
    } else if (entry.attempt.status === 'completed') {
      navigation.navigate('CaseDebrief', { attemptId: entry.id });
    } else {
      navigation.navigate('CasePlayer', { caseId: entry.attempt.caseId });
    }
  }

  function confirmDeletion(): void {
    if (entryToDelete) deleteRecord(entryToDelete.recordKind, entryToDelete.id);
    setEntryToDelete(null);
  }

  const emptyState = (
    <StateView
      icon="stats-chart-outline"
      tone="brand"
      title={t('progress.empty.title')}
      message={t('progress.empty.message')}
      action={{ label: t('home.library.action'), onPress: () => navigation.navigate('CasesTab') }}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={<TitleBar title={t('progress.title')} onBack={navigation.goBack} />}
    >
      <CardList
        data={entries}
        keyExtractor={({ recordKind, id }) => `${recordKind}/${id}`}
        renderItem={({ item: entry }) => (
          <ActivityRow
            entry={entry}
            cases={cases}
            currentTime={currentHour}
            onOpen={() => openEntry(entry)}
            onDelete={() => setEntryToDelete(entry)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.figures}>
            <OfflineBanner />
            {hasHistory && <ProgressFigures overview={overview} />}
            {!hasHistory && entries.length > 0 && <PendingRecordsView inline />}
            {entries.length > 0 && <SectionLabel>{t('progress.history.title')}</SectionLabel>}
          </View>
        }
        ListEmptyComponent={hasHistory ? emptyState : <PendingRecordsView />}
        refreshing={overview.isRefreshing}
        onRefresh={overview.refreshContent}
      />
      <ConfirmationSheet
        destructive
        visible={entryToDelete !== null}
        title={t('progress.deletion.title')}
        message={t('progress.deletion.message')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setEntryToDelete(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md },
});
