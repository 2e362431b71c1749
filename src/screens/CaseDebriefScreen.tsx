import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonPair } from '../components/ButtonPair';
import { DebriefSections } from '../components/caseDebrief/DebriefSections';
import { ReadNextSection } from '../components/caseDebrief/ReadNextSection';
import { ScoreCard } from '../components/caseDebrief/ScoreCard';
import { UnavailableExplanations } from '../components/caseDebrief/UnavailableExplanations';
import { DoubleTapGuard } from '../components/DoubleTapGuard';
import { ProvenanceFooter } from '../components/ProvenanceFooter';
import { Screen } from '../components/Screen';
import { StateView } from '../components/StateView';
import { TitleBar } from '../components/TitleBar';
import { TrainingBanner } from '../components/TrainingBanner';
import { useCaseDebrief } from '../hooks/useCaseDebrief';
import { useRecord } from '../hooks/useRecords';
import type { ScreenProps } from '../navigation/types';
import type { CaseAttempt, CaseSummary } from '../schemas/api';

type Props = ScreenProps<'CaseDebrief'>;

export function CaseDebriefScreen({ navigation, route }: Props): ReactElement {
  const { t } = useTranslation();
  const attempt = useRecord('attempts', route.params.attemptId);

  if (attempt?.status === 'completed') {
    return <CompletedDebrief navigation={navigation} attempt={attempt} />;
  }

  return (
    <Screen header={<TitleBar compact title={t('debrief.title')} onClose={navigation.goBack} />}>
      <StateView
        icon="file-tray-outline"
        tone="info"
        title={t('debrief.states.attemptMissing.title')}
        message={t('debrief.states.attemptMissing.message')}
        action={{ label: t('debrief.allCases'), onPress: () => openLibrary(navigation) }}
      />
    </Screen>
  );
}

function openLibrary(navigation: Props['navigation']): void {
  navigation.popTo('Tabs', { screen: 'CasesTab' });
}

function CompletedDebrief({
  navigation,
  attempt,
}: Pick<Props, 'navigation'> & { attempt: CaseAttempt }): ReactElement {
  const { t } = useTranslation();
  const { status, retryLoading, caseTitle, state, nextCase } = useCaseDebrief(attempt);

  function openCase({ id, locked }: CaseSummary): void {
    if (locked) navigation.navigate('Paywall', { lockedItem: { kind: 'case', id } });
    else navigation.replace('CasePlayer', { caseId: id });
  }

  const footer = (
    <DoubleTapGuard>
      <ButtonPair
        secondary={{
          icon: 'refresh',
          label: t('debrief.retry'),
          onPress: () => navigation.replace('CasePlayer', { caseId: attempt.caseId }),
        }}
        primary={
          nextCase
            ? { label: t('debrief.nextCase'), onPress: () => openCase(nextCase) }
            : { label: t('debrief.allCases'), onPress: () => openLibrary(navigation) }
        }
      />
    </DoubleTapGuard>
  );

  return (
    <Screen
      banner={<TrainingBanner />}
      header={
        <TitleBar
          compact
          title={t('debrief.title')}
          subtitle={caseTitle}
          onClose={navigation.goBack}
        />
      }
      footer={footer}
    >
      <ScoreCard attempt={attempt} state={state} />
      {status !== 'ready' && <UnavailableExplanations status={status} onRetry={retryLoading} />}
      {state && (
        <>
          <DebriefSections state={state} />
          <ReadNextSection
            clinicalCase={state.clinicalCase}
            nextCase={nextCase}
            onOpenCase={openCase}
          />
          <ProvenanceFooter item={state.clinicalCase} title={state.clinicalCase.title} />
        </>
      )}
    </Screen>
  );
}
