import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CasePlayer } from '../../hooks/useCasePlayer';
import { usePlayerLayout } from '../../hooks/usePlayerLayout';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { BottomSheet } from '../BottomSheet';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { IconButton } from '../IconButton';
import { SaveFailureNotices } from '../SaveFailureNotices';
import { Screen } from '../Screen';
import { TitleBar } from '../TitleBar';
import { TrainingBanner } from '../TrainingBanner';
import { describePatient } from './describePatient';
import { PatientRecord } from './PatientRecord';
import { StepProgress } from './StepProgress';

interface Props {
  player: CasePlayer;
  footer: ReactNode;
  scrollable?: boolean;
  children: ReactNode;
}

/** What every step shares: the banner, the title, the step bar, the patient record and Restart. */
export function PlayerFrame({ player, ...screenProps }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort, isMinimal } = usePlayerLayout();
  const { hasStorageFailure } = useSyncStatus();
  const [openSheet, setOpenSheet] = useState<'record' | 'restart' | null>(null);
  const { title, patientSummary } = player.clinicalCase;

  const header = (
    <>
      <TitleBar
        compact
        title={title}
        subtitle={isShort ? patientSummary : describePatient(player.clinicalCase)}
        onClose={navigation.goBack}
        actions={
          <IconButton
            icon="clipboard-outline"
            label={t('player.record.title')}
            onPress={() => setOpenSheet('record')}
          />
        }
      />
      <StepProgress
        step={player.step}
        onRestart={player.attempt.actions.length > 0 ? () => setOpenSheet('restart') : undefined}
      />
      {hasStorageFailure && <SaveFailureNotices />}
    </>
  );

  return (
    <>
      <Screen banner={<TrainingBanner />} header={isMinimal ? <View /> : header} {...screenProps} />
      <BottomSheet
        visible={openSheet === 'record'}
        title={t('player.record.title')}
        onClose={() => setOpenSheet(null)}
      >
        <PatientRecord state={player} />
      </BottomSheet>
      <ConfirmationSheet
        destructive
        visible={openSheet === 'restart'}
        title={t('player.restart.title')}
        message={t('player.restart.message')}
        confirmLabel={t('player.restart.confirm')}
        onConfirm={() => {
          setOpenSheet(null);
          player.restartCase();
        }}
        onCancel={() => setOpenSheet(null)}
      />
    </>
  );
}
