import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { sizes } from '../../constants/theme';
import { getRankedDiagnoses } from '../../domain/cases/evidence';
import type { CasePlayer } from '../../hooks/useCasePlayer';
import type { DiagnosisOption } from '../../schemas/api';
import { playHaptic } from '../haptics';
import { PickerSheet } from '../PickerSheet';
import { RankingRow } from './RankingRow';

/** Below the page's scroll threshold, so that a drag on a handle wins over scrolling. */
const DRAG_ACTIVATION_DISTANCE = 4;
/** Only the column of handles starts a drag; the rest of a row scrolls the page. */
const HANDLE_COLUMN = { right: 0, width: sizes.touchTarget };

interface Props {
  player: CasePlayer;
}

/** Ranks the differentials: drag a handle, or tap it to pick a rank without dragging. */
export function RankingList({ player }: Props): ReactElement {
  const { t } = useTranslation();
  const [diagnosisToMove, setDiagnosisToMove] = useState<DiagnosisOption | null>(null);
  const hasDraggedRef = useRef(false);
  const { attempt, runCommand } = player;
  const diagnoses = getRankedDiagnoses(player);

  function moveDiagnosis({ id, label }: DiagnosisOption, index: number): void {
    runCommand({ type: 'moveDifferential', diagnosisId: id, index });
    const announcement = t('player.diagnosis.rankedLabel', { rank: index + 1, label });
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  return (
    <>
      <DraggableFlatList
        // A quick tap starts a drag that the list never ends. Remounting after the picker clears it.
        key={diagnosisToMove?.id}
        data={diagnoses}
        keyExtractor={({ id }) => id}
        scrollEnabled={false}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        dragHitSlop={HANDLE_COLUMN}
        onPlaceholderIndexChange={() => {
          hasDraggedRef.current = true;
          playHaptic('selection');
        }}
        onDragEnd={({ data, from, to }) => {
          hasDraggedRef.current = false;
          if (data[to] && from !== to) moveDiagnosis(data[to], to);
        }}
        renderItem={({ item, drag, isActive }) => (
          <RankingRow
            label={item.label}
            rank={attempt.differentials.indexOf(item.id) + 1}
            isFinal={item.id === attempt.finalDiagnosisId}
            isDragging={isActive}
            onSelect={() => {
              playHaptic('selection');
              runCommand({ type: 'setFinalDiagnosis', diagnosisId: item.id });
            }}
            onRemove={() => runCommand({ type: 'removeDifferential', diagnosisId: item.id })}
            onDragStart={drag}
            onHandlePress={() => {
              if (!hasDraggedRef.current) setDiagnosisToMove(item);
            }}
          />
        )}
      />
      {diagnosisToMove && (
        <PickerSheet
          visible
          title={diagnosisToMove.label}
          options={diagnoses.map((_, index) => ({
            value: index,
            label: t('player.diagnosis.rankOption', { rank: index + 1 }),
          }))}
          value={attempt.differentials.indexOf(diagnosisToMove.id)}
          onChange={(index) => moveDiagnosis(diagnosisToMove, index)}
          onClose={() => setDiagnosisToMove(null)}
        />
      )}
    </>
  );
}
