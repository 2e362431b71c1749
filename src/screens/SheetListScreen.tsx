import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../components/CardList';
import { ContentStatusView } from '../components/ContentStatusView';
import { OfflineBanner } from '../components/OfflineBanner';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { SectionLabel } from '../components/SectionLabel';
import { SheetFilterBar, type SheetFilter } from '../components/sheets/SheetFilterBar';
import { SheetRow } from '../components/sheets/SheetRow';
import { Skeleton } from '../components/Skeleton';
import { StateView } from '../components/StateView';
import { TitleBar } from '../components/TitleBar';
import { moduleIcons } from '../constants/icons';
import { spacing } from '../constants/theme';
import { useContentList } from '../hooks/useContentList';
import { useFocusedRecords } from '../hooks/useFocusedRecords';
import { useSheetSearch } from '../hooks/useSheetSearch';

export function SheetListScreen(): ReactElement {
  const { t } = useTranslation();
  const { items, status, isRefreshing, refreshContent } = useContentList('sheets');
  const notes = useFocusedRecords('notes');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SheetFilter>('all');
  const { results, isRanked, isIndexing } = useSheetSearch(items, query);

  const bookmarkedIds = new Set(notes.filter((note) => note.bookmarked).map((note) => note.id));
  const sheets = results.filter(({ id, specialty }) =>
    filter === 'bookmarked' ? bookmarkedIds.has(id) : filter === 'all' || filter === specialty,
  );

  function showAllSheets(): void {
    setQuery('');
    setFilter('all');
  }

  function renderEmptyState(): ReactElement {
    if (status !== 'ready') return <ContentStatusView status={status} onRetry={refreshContent} />;
    if (isIndexing) return <Skeleton />;
    if (items.length === 0) {
      return (
        <StateView
          {...moduleIcons.sheets}
          title={t('sheets.states.empty.title')}
          message={t('sheets.states.empty.message')}
          action={{ label: t('common.actions.refresh'), onPress: refreshContent }}
        />
      );
    }
    const state = filter === 'bookmarked' && !isRanked ? 'noBookmarks' : 'noMatch';
    return (
      <StateView
        icon={state === 'noBookmarks' ? 'bookmark-outline' : 'search-outline'}
        tone="success"
        title={t(`sheets.states.${state}.title`)}
        message={t(`sheets.states.${state}.message`)}
        action={{ label: t('sheets.browse'), onPress: showAllSheets }}
      />
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <>
          <TitleBar title={t('common.tabs.sheets')} />
          <OfflineBanner />
          <SearchField label={t('sheets.search')} value={query} onChangeText={setQuery} />
          <SheetFilterBar value={filter} onChange={setFilter} />
        </>
      }
    >
      <CardList
        data={sheets}
        scrollResetKey={`${filter}/${query}`}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            {!isRanked && item.specialty !== sheets[index - 1]?.specialty && (
              <SectionLabel>{t(`common.specialties.${item.specialty}`)}</SectionLabel>
            )}
            <SheetRow sheet={item} showsSpecialty={isRanked} />
          </View>
        )}
        ListEmptyComponent={renderEmptyState()}
        refreshing={isRefreshing}
        onRefresh={refreshContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
});
