import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../constants/theme';
import { getRankedDiagnoses } from '../../domain/cases/evidence';
import { MAX_DIFFERENTIAL_COUNT } from '../../domain/cases/limits';
import type { CasePlayer } from '../../hooks/useCasePlayer';
import { usePlayerLayout } from '../../hooks/usePlayerLayout';
import type { Confidence } from '../../schemas/api';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipBar } from '../ChipBar';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { DiagnosisPicker } from './DiagnosisPicker';
import { RankingList } from './RankingList';
import { StepHeading } from './StepHeading';
import { StepPage } from './StepPage';

const CONFIDENCE_LEVELS: Confidence[] = ['unsure', 'fairly_sure', 'certain'];

interface Props {
  player: CasePlayer;
}

interface PageProps extends Props {
  onSwitchPage: () => void;
}

export function DiagnosisStep({ player }: Props): ReactElement {
  const hasDifferentials = player.attempt.differentials.length > 0;
  const [isRanking, setIsRanking] = useState(hasDifferentials);
  if (isRanking && !hasDifferentials) setIsRanking(false);

  if (isRanking) return <RankingPage player={player} onSwitchPage={() => setIsRanking(false)} />;
  return <SearchPage player={player} onSwitchPage={() => setIsRanking(true)} />;
}

function SearchPage({ player, onSwitchPage }: PageProps): ReactElement {
  const { t } = useTranslation();
  const { isMinimal } = usePlayerLayout();
  const { differentials } = player.attempt;
  const counts = { count: differentials.length, limit: MAX_DIFFERENTIAL_COUNT };

  function toggleDifferential(diagnosisId: string): void {
    const type = differentials.includes(diagnosisId) ? 'removeDifferential' : 'addDifferential';
    player.runCommand({ type, diagnosisId });
  }

  const actions = (
    <>
      {counts.count > 0 && !isMinimal && (
        <ChipBar>
          {getRankedDiagnoses(player)
            .reverse()
            .map(({ id, label }) => (
              <Chip
                key={id}
                selected
                role="checkbox"
                label={label}
                trailingIcon="close"
                onPress={() => toggleDifferential(id)}
              />
            ))}
        </ChipBar>
      )}
      <Button
        label={t('player.diagnosis.rank', counts)}
        trailingIcon="arrow-forward"
        disabled={counts.count === 0}
        onPress={onSwitchPage}
      />
    </>
  );

  return (
    <StepPage player={player} actions={actions}>
      <StepHeading
        title={t('player.diagnosis.title')}
        hint={t('player.diagnosis.searchHint', counts)}
        prompt={player.currentNode.prompt}
      />
      <DiagnosisPicker
        clinicalCase={player.clinicalCase}
        rowRole="checkbox"
        selectedIds={differentials}
        isFull={counts.count >= counts.limit}
        onPress={toggleDifferential}
      />
    </StepPage>
  );
}

function RankingPage({ player, onSwitchPage }: PageProps): ReactElement {
  const { t } = useTranslation();
  const { finalDiagnosisId, confidence } = player.attempt;

  function toggleConfidence(level: Confidence): void {
    player.runCommand({ type: 'setConfidence', confidence: level === confidence ? null : level });
  }

  const actions = (
    <Button
      label={t(`player.diagnosis.${finalDiagnosisId ? 'confirm' : 'finalRequired'}`)}
      disabled={!finalDiagnosisId}
      onPress={player.endNode}
    />
  );

  return (
    <StepPage player={player} actions={actions}>
      <StepHeading title={t('player.diagnosis.title')} hint={t('player.diagnosis.rankHint')} />
      <View>
        <RankingList player={player} />
        <Button
          variant="text"
          icon="search"
          label={t('player.diagnosis.edit')}
          onPress={onSwitchPage}
        />
      </View>
      <SectionLabel>{t('player.diagnosis.confidenceTitle')}</SectionLabel>
      <Row wrap role="radiogroup" aria-label={t('player.diagnosis.confidenceTitle')}>
        {CONFIDENCE_LEVELS.map((level) => (
          <Chip
            key={level}
            role="radio"
            label={t(`player.diagnosis.confidence.${level}`)}
            selected={level === confidence}
            onPress={() => toggleConfidence(level)}
            style={styles.chip}
          />
        ))}
      </Row>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: '30%', minHeight: sizes.button },
});
