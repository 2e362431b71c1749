import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findDiagnosis } from '../../domain/cases/evidence';
import type { CasePlayer } from '../../hooks/useCasePlayer';
import type { Hypothesis } from '../../schemas/api';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { DiagnosisPicker } from './DiagnosisPicker';

interface Props {
  player: CasePlayer;
  step: Hypothesis['step'];
}

/** Offers to name a working hypothesis at the end of `step`. Ignoring it skips it. */
export function HypothesisCard({ player, step }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const hypothesis = player.attempt.hypotheses.find((candidate) => candidate.step === step);
  const diagnosis = findDiagnosis(player.clinicalCase, hypothesis?.diagnosisId);

  function setHypothesis(diagnosisId: string | null): void {
    player.runCommand({ type: 'setHypothesis', step, diagnosisId });
    setIsPicking(false);
  }

  return (
    <>
      <ListRow
        icon={diagnosis ? 'bulb' : 'bulb-outline'}
        tone="brand"
        title={diagnosis?.label ?? t(`player.hypothesis.${step}`)}
        subtitle={t(`player.hypothesis.${diagnosis ? step : 'optional'}`)}
        onPress={() => setIsPicking(true)}
      />
      <BottomSheet
        visible={isPicking}
        title={t('player.hypothesis.title')}
        onClose={() => setIsPicking(false)}
        footer={
          <Button
            variant="secondary"
            label={t('player.hypothesis.skip')}
            onPress={() => setHypothesis(null)}
          />
        }
      >
        <DiagnosisPicker
          clinicalCase={player.clinicalCase}
          rowRole="radio"
          selectedIds={diagnosis ? [diagnosis.id] : []}
          onPress={setHypothesis}
        />
      </BottomSheet>
    </>
  );
}
