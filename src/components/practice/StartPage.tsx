import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { moduleIcons } from '../../constants/icons';
import { fontScaleLimits } from '../../constants/theme';
import { filterBySpecialty } from '../../domain/practice/items';
import { findResumableRun } from '../../domain/practice/run';
import { KINDS_BY_MODE } from '../../domain/practice/runRecords';
import type { PracticeModule } from '../../hooks/usePracticeModule';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import type { Specialty } from '../../schemas/api';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ContentStatusView } from '../ContentStatusView';
import { ListRow } from '../ListRow';
import { OfflineBanner } from '../OfflineBanner';
import { PullToRefresh } from '../PullToRefresh';
import { Screen } from '../Screen';
import { StateView } from '../StateView';
import { TitleBar } from '../TitleBar';
import { ResumeCard } from './ResumeCard';

interface Props {
  practice: PracticeModule;
  requestedCount: number;
  specialty?: Specialty | null;
  /** Rendered once the module has items. */
  children: ReactNode;
}

/** The frame of the Flash and MCQ tabs: content states, resume, locked count and start button. */
export function StartPage({
  practice,
  requestedCount,
  specialty = null,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startDrawnRun } = useRunLauncher();
  const { mode, bank, runs, status, isRefreshing, refreshContent } = practice;
  const header = (
    <>
      <TitleBar title={t(`common.tabs.${mode}`)} subtitle={t(`practice.${mode}.subtitle`)} />
      <OfflineBanner />
    </>
  );

  if (bank.itemsById.size + bank.lockedItems.length === 0) {
    return (
      <Screen header={header}>
        {status === 'ready' ? (
          <StateView
            {...moduleIcons[mode]}
            title={t(`practice.${mode}.emptyTitle`)}
            message={t('practice.emptyMessage')}
            action={{ label: t('common.actions.refresh'), onPress: refreshContent }}
          />
        ) : (
          <ContentStatusView status={status} onRetry={refreshContent} />
        )}
      </Screen>
    );
  }

  const resumableRun = findResumableRun(runs, bank);
  const unlockedCount = filterBySpecialty(bank.itemsById.values(), specialty).length;
  const lockedCount = filterBySpecialty(bank.lockedItems, specialty).length;

  function openPaywall(): void {
    navigation.navigate('Paywall', { lockedItem: { kind: KINDS_BY_MODE[mode].contentKind } });
  }

  const footer = (
    <>
      {unlockedCount < requestedCount && (
        <AppText
          variant="captionStrong"
          color="warning"
          centered
          maxFontSizeMultiplier={fontScaleLimits.fixedArea}
        >
          {unlockedCount === 0
            ? t(`practice.${mode}.noneAvailable`)
            : t(`practice.${mode}.fewerAvailable`, { count: unlockedCount })}
        </AppText>
      )}
      {unlockedCount === 0 && lockedCount > 0 ? (
        <Button label={t('common.actions.unlock')} onPress={openPaywall} />
      ) : (
        <Button
          variant={resumableRun ? 'secondary' : 'primary'}
          label={t(`practice.${mode}.${resumableRun ? 'startNew' : 'start'}`)}
          disabled={unlockedCount === 0}
          onPress={() => startDrawnRun(practice, requestedCount, specialty)}
        />
      )}
    </>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refreshContent} />}
    >
      {resumableRun && <ResumeCard run={resumableRun} />}
      {children}
      {lockedCount > 0 && (
        <ListRow
          icon="lock-closed"
          tone="warning"
          title={t(`practice.${mode}.locked`, { count: lockedCount })}
          subtitle={t('common.states.locked.title')}
          onPress={openPaywall}
        />
      )}
    </Screen>
  );
}
