import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../components/CardList';
import { CaseFilterBar } from '../components/caseLibrary/CaseFilterBar';
import { CaseRow } from '../components/caseLibrary/CaseRow';
import { FinishedCaseSheet } from '../components/caseLibrary/FinishedCaseSheet';
import { ContentStatusView } from '../components/ContentStatusView';
import { OfflineBanner } from '../components/OfflineBanner';
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { TitleBar } from '../components/TitleBar';
import { moduleIcons } from '../constants/icons';
import {
  buildCaseEntries,
  emptyCaseFilters,
  filterCaseEntries,
  type CaseEntry,
} from '../domain/caseLibrary';
import { useContentList } from '../hooks/useContentList';
import { useFocusedRecords } from '../hooks/useFocusedRecords';
import type { ScreenProps } from '../navigation/types';

export function CaseLibraryScreen({ navigation }: ScreenProps<'CaseLibrary'>): ReactElement {
  const { t } = useTranslation();
  const { items, status, isRefreshing, refreshContent } = useContentList('cases');
  const attempts = useFocusedRecords('attempts');
  const entries = useMemo(() => buildCaseEntries(items, attempts), [items, attempts]);
  const [filters, setFilters] = useState(emptyCaseFilters);
  const [finishedEntry, setFinishedEntry] = useState<CaseEntry | null>(null);
  const waitingCount = entries.filter((entry) => entry.status !== 'done').length;
  const subtitle =
    waitingCount > 0 ? t('caseLibrary.waiting', { count: waitingCount }) : t('caseLibrary.allSeen');

  function openCase(entry: CaseEntry): void {
    const { id, locked } = entry.summary;
    if (locked) navigation.navigate('Paywall', { lockedItem: { kind: 'case', id } });
    else if (entry.status === 'done') setFinishedEntry(entry);
    else navigation.navigate('CasePlayer', { caseId: id });
  }

  function renderEmptyState(): ReactElement {
    if (status !== 'ready') return <ContentStatusView status={status} onRetry={refreshContent} />;
    if (entries.length === 0) {
      return (
        <StateView
          {...moduleIcons.cases}
          title={t('caseLibrary.empty.title')}
          message={t('caseLibrary.empty.message')}
          action={{ label: t('common.actions.refresh'), onPress: refreshContent }}
        />
      );
    }
    return (
      <StateView
        icon="funnel-outline"
        tone="brand"
        title={t('caseLibrary.noMatch.title')}
        message={t('caseLibrary.noMatch.message')}
        action={{
          label: t('caseLibrary.noMatch.action'),
          onPress: () => setFilters(emptyCaseFilters),
        }}
      />
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <>
          <TitleBar
            title={t('common.tabs.cases')}
            subtitle={entries.length > 0 ? subtitle : undefined}
          />
          <OfflineBanner />
          <CaseFilterBar filters={filters} onChange={setFilters} />
        </>
      }
    >
      <CardList
        data={filterCaseEntries(entries, filters)}
        scrollResetKey={filters}
        keyExtractor={(entry) => entry.summary.id}
        renderItem={({ item }) => <CaseRow entry={item} onPress={() => openCase(item)} />}
        ListEmptyComponent={renderEmptyState()}
        refreshing={isRefreshing}
        onRefresh={refreshContent}
      />
      {finishedEntry?.completedAttempt && (
        <FinishedCaseSheet
          title={finishedEntry.summary.title}
          attempt={finishedEntry.completedAttempt}
          onClose={() => setFinishedEntry(null)}
        />
      )}
    </Screen>
  );
}
