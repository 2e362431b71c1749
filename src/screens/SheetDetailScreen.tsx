import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentStatusView } from '../components/ContentStatusView';
import { LockedView } from '../components/LockedView';
import { Screen } from '../components/Screen';
import { BookmarkButton } from '../components/sheets/BookmarkButton';
import { NoteEditor } from '../components/sheets/NoteEditor';
import { SheetReader } from '../components/sheets/SheetReader';
import { SheetTitle } from '../components/sheets/SheetTitle';
import { StateView } from '../components/StateView';
import { TitleBar } from '../components/TitleBar';
import { moduleIcons } from '../constants/icons';
import { useContentList } from '../hooks/useContentList';
import type { ScreenProps } from '../navigation/types';

export function SheetDetailScreen({ navigation, route }: ScreenProps<'SheetDetail'>): ReactElement {
  const { t } = useTranslation();
  const { items, status, refreshContent } = useContentList('sheets');
  const { sheetId } = route.params;
  const sheet = items.find(({ id }) => id === sheetId);
  const header = (
    <TitleBar onBack={navigation.goBack} actions={sheet && <BookmarkButton sheetId={sheetId} />} />
  );

  if (status !== 'ready') {
    return (
      <Screen header={header}>
        <ContentStatusView status={status} onRetry={refreshContent} />
      </Screen>
    );
  }
  if (sheet && !sheet.locked) return <SheetReader sheet={sheet} onBack={navigation.goBack} />;
  return (
    <Screen header={header}>
      {sheet ? (
        <>
          <SheetTitle sheet={sheet} />
          <LockedView lockedItem={{ kind: 'sheet', id: sheetId }} />
        </>
      ) : (
        <StateView
          {...moduleIcons.sheets}
          title={t('sheets.states.missing.title')}
          message={t('sheets.states.missing.message')}
        />
      )}
      <NoteEditor sheetId={sheetId} />
    </Screen>
  );
}
