import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DailyCounters } from '../components/home/DailyCounters';
import { FeaturedCase } from '../components/home/FeaturedCase';
import { HomeHeader } from '../components/home/HomeHeader';
import { ModuleTiles } from '../components/home/ModuleTiles';
import { UnconfirmedEmailRow } from '../components/home/UnconfirmedEmailRow';
import { WeakSpecialtyRow } from '../components/home/WeakSpecialtyRow';
import { OfflineBanner } from '../components/OfflineBanner';
import { PullToRefresh } from '../components/PullToRefresh';
import { SaveFailureNotices } from '../components/SaveFailureNotices';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { findWeakSpecialty } from '../domain/progress/answerStatistics';
import { useStudyOverview } from '../hooks/useStudyOverview';
import type { ScreenProps } from '../navigation/types';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const overview = useStudyOverview();
  const { cases, attempts, flash, quiz, hasHistory, isRefreshing, refreshContent } = overview;
  const weakSpecialty = useMemo(() => findWeakSpecialty(quiz.answers), [quiz.answers]);

  return (
    <Screen
      header={
        <HomeHeader
          onOpenProgress={() => navigation.navigate('Progress')}
          onOpenSettings={() => navigation.navigate('Settings')}
        />
      }
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refreshContent} />}
    >
      <OfflineBanner />
      <SaveFailureNotices />
      <FeaturedCase cases={cases} attempts={attempts} hasHistory={hasHistory} />
      {hasHistory && <DailyCounters flash={flash} quiz={quiz} />}
      {weakSpecialty && <WeakSpecialtyRow quiz={quiz} accuracy={weakSpecialty} />}
      <Section title={t('home.train')}>
        <ModuleTiles overview={overview} />
      </Section>
      <UnconfirmedEmailRow />
    </Screen>
  );
}
