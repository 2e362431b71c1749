import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sortByLabel } from '../../domain/cases/optionOrder';
import { getInvestigationRounds } from '../../domain/cases/transcript';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CasePlayer } from '../../hooks/useCasePlayer';
import { useOptionSelection } from '../../hooks/useOptionSelection';
import type { CaseOption } from '../../schemas/api';
import { ButtonPair } from '../ButtonPair';
import { SectionLabel } from '../SectionLabel';
import { BudgetMeter } from './BudgetMeter';
import { ChecklistButton } from './ChecklistButton';
import { FindingCard } from './FindingCard';
import { OptionList } from './OptionList';
import { StepHeading } from './StepHeading';
import { StepPage } from './StepPage';
import { VitalSignsCard } from './VitalSignsCard';

interface Props {
  player: CasePlayer;
}

interface PageProps extends Props {
  rounds: CaseOption[][];
  remainingTests: CaseOption[];
  onSwitchPage: () => void;
}

export function InvestigationStep({ player }: Props): ReactElement {
  const [isOrderingMore, setIsOrderingMore] = useState(false);
  const rounds = getInvestigationRounds(player.clinicalCase, player.attempt.actions);
  const remainingTests = player.currentNode.options.filter(({ id }) => !player.chosenIds.has(id));
  const pageProps = { player, rounds, remainingTests };

  if (rounds.length === 0 || isOrderingMore) {
    return <OrderForm {...pageProps} onSwitchPage={() => setIsOrderingMore(false)} />;
  }
  return <ResultList {...pageProps} onSwitchPage={() => setIsOrderingMore(true)} />;
}

function OrderForm({ player, rounds, remainingTests, onSwitchPage }: PageProps): ReactElement {
  const { t } = useTranslation();
  const { clinicalCase, chosenIds } = player;
  const selection = useOptionSelection(player, sortByLabel(remainingTests, clinicalCase.language));
  const selectedCount = selection.selectedIds.length;

  function orderTests(): void {
    selection.confirmSelection();
    onSwitchPage();
  }

  const actions = (
    <>
      <BudgetMeter
        clinicalCase={clinicalCase}
        optionIds={new Set([...chosenIds, ...selection.selectedIds])}
      />
      {rounds.length === 0 ? (
        <ChecklistButton
          step="investigation"
          selectedCount={selectedCount}
          onConfirm={orderTests}
          onSkip={player.endNode}
        />
      ) : (
        <ButtonPair
          secondary={{
            icon: 'arrow-back',
            label: t('player.investigation.results'),
            onPress: onSwitchPage,
          }}
          primary={{
            label: t('player.investigation.confirm', { count: selectedCount }),
            disabled: selectedCount === 0,
            onPress: orderTests,
          }}
        />
      )}
    </>
  );

  return (
    <StepPage player={player} actions={actions}>
      <StepHeading
        title={t('player.investigation.title')}
        hint={t('player.investigation.hint')}
        prompt={player.currentNode.prompt}
      />
      <OptionList showsCost selection={selection} />
    </StepPage>
  );
}

function ResultList({ player, rounds, remainingTests, onSwitchPage }: PageProps): ReactElement {
  const { t } = useTranslation();
  const { clinicalCase } = player;
  useAnnouncement(t('player.investigation.announcement'));

  const actions = (
    <>
      <BudgetMeter clinicalCase={clinicalCase} optionIds={player.chosenIds} />
      <ButtonPair
        secondary={{
          icon: 'add',
          label: t('player.investigation.more'),
          disabled: remainingTests.length === 0,
          onPress: onSwitchPage,
        }}
        primary={{
          label: t('player.steps.diagnosis'),
          trailingIcon: 'arrow-forward',
          onPress: player.endNode,
        }}
      />
    </>
  );

  const roundSections = rounds.map((tests, roundIndex) => (
    <Fragment key={roundIndex}>
      <SectionLabel>
        {rounds.length === 1
          ? t('player.investigation.results')
          : t('player.investigation.roundResults', { number: roundIndex + 1 })}
      </SectionLabel>
      {sortByLabel(tests, clinicalCase.language).map((test) => (
        <FindingCard key={test.id} clinicalCase={clinicalCase} option={test} />
      ))}
    </Fragment>
  ));

  return (
    <StepPage player={player} actions={actions}>
      <VitalSignsCard clinicalCase={clinicalCase} />
      {roundSections.reverse()}
    </StepPage>
  );
}
