import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findChosenDisposition, getManagementOptions } from '../../domain/cases/flow';
import { sortDispositions } from '../../domain/cases/optionOrder';
import { shuffleItems } from '../../domain/shuffle';
import type { CasePlayer } from '../../hooks/useCasePlayer';
import { useOptionSelection } from '../../hooks/useOptionSelection';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { ChecklistButton } from './ChecklistButton';
import { OptionList } from './OptionList';
import { StepHeading } from './StepHeading';
import { StepPage } from './StepPage';
import { VitalSignsCard } from './VitalSignsCard';

interface Props {
  player: CasePlayer;
}

export function ManagementStep({ player }: Props): ReactElement {
  const disposition = findChosenDisposition(player);
  if (!disposition) return <DispositionPage player={player} />;
  return <ActionsPage player={player} dispositionLabel={disposition.label} />;
}

function DispositionPage({ player }: Props): ReactElement {
  const { t } = useTranslation();
  const { dispositions } = getManagementOptions(player.clinicalCase);
  const selection = useOptionSelection(player, sortDispositions(dispositions), { isSingle: true });
  const actions = (
    <Button
      label={t('player.disposition.confirm')}
      disabled={selection.selectedIds.length === 0}
      onPress={selection.confirmSelection}
    />
  );
  return (
    <StepPage player={player} actions={actions}>
      <VitalSignsCard clinicalCase={player.clinicalCase} />
      <StepHeading
        title={t('player.disposition.title')}
        hint={t('player.disposition.hint')}
        prompt={player.currentNode.prompt}
      />
      <OptionList selection={selection} />
    </StepPage>
  );
}

function ActionsPage({
  player,
  dispositionLabel,
}: Props & { dispositionLabel: string }): ReactElement {
  const { t } = useTranslation();
  const options = shuffleItems(
    getManagementOptions(player.clinicalCase).actions,
    player.attempt.id,
  );
  const selection = useOptionSelection(player, options);

  function confirmPlan(): void {
    selection.confirmSelection();
    player.endNode();
  }

  const actions = (
    <ChecklistButton
      step="management"
      selectedCount={selection.selectedIds.length}
      onConfirm={confirmPlan}
      onSkip={player.endNode}
    />
  );

  return (
    <StepPage player={player} actions={actions}>
      <ListRow
        icon="navigate"
        tone="info"
        title={dispositionLabel}
        subtitle={t('player.disposition.label')}
      />
      <StepHeading title={t('player.management.title')} hint={t('player.management.hint')} />
      <OptionList selection={selection} />
    </StepPage>
  );
}
