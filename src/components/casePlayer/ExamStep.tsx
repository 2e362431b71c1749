import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { filterChosen } from '../../domain/cases/flow';
import { sortByLabel } from '../../domain/cases/optionOrder';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CasePlayer } from '../../hooks/useCasePlayer';
import { useOptionSelection } from '../../hooks/useOptionSelection';
import type { CaseOption } from '../../schemas/api';
import { Button } from '../Button';
import { SectionLabel } from '../SectionLabel';
import { ChecklistButton } from './ChecklistButton';
import { FindingCard } from './FindingCard';
import { HypothesisCard } from './HypothesisCard';
import { OptionList } from './OptionList';
import { StepHeading } from './StepHeading';
import { StepPage } from './StepPage';
import { VitalSignsCard } from './VitalSignsCard';

interface Props {
  player: CasePlayer;
}

interface PageProps extends Props {
  options: CaseOption[];
}

export function ExamStep({ player }: Props): ReactElement {
  const options = sortByLabel(player.currentNode.options, player.clinicalCase.language);
  const chosenOptions = filterChosen(options, player.chosenIds);
  if (chosenOptions.length === 0) return <ExamChecklist player={player} options={options} />;
  return <ExamFindings player={player} options={chosenOptions} />;
}

function ExamChecklist({ player, options }: PageProps): ReactElement {
  const { t } = useTranslation();
  const selection = useOptionSelection(player, options);
  const actions = (
    <ChecklistButton
      step="exam"
      selectedCount={selection.selectedIds.length}
      onConfirm={selection.confirmSelection}
      onSkip={player.endNode}
    />
  );
  return (
    <StepPage player={player} actions={actions}>
      <HypothesisCard player={player} step="history" />
      <StepHeading
        title={t('player.exam.title')}
        hint={t('player.exam.hint')}
        prompt={player.currentNode.prompt}
      />
      <OptionList selection={selection} />
    </StepPage>
  );
}

function ExamFindings({ player, options }: PageProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('player.exam.announcement'));
  const actions = (
    <Button label={t('player.exam.finish')} trailingIcon="arrow-forward" onPress={player.endNode} />
  );
  return (
    <StepPage player={player} actions={actions}>
      <VitalSignsCard clinicalCase={player.clinicalCase} />
      <SectionLabel>{t('player.exam.findings')}</SectionLabel>
      {options.map((option) => (
        <FindingCard key={option.id} clinicalCase={player.clinicalCase} option={option} />
      ))}
      <HypothesisCard player={player} step="exam" />
    </StepPage>
  );
}
