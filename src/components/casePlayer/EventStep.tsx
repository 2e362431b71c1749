import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { filterChosen } from '../../domain/cases/flow';
import { shuffleItems } from '../../domain/shuffle';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CasePlayer } from '../../hooks/useCasePlayer';
import { useOptionSelection } from '../../hooks/useOptionSelection';
import type { CaseOption } from '../../schemas/api';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { playHaptic } from '../haptics';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { OptionList } from './OptionList';
import { StepPage } from './StepPage';
import { VitalSignsCard } from './VitalSignsCard';

interface Props {
  player: CasePlayer;
}

export function EventStep({ player }: Props): ReactElement {
  const [decision] = filterChosen(player.currentNode.options, player.chosenIds);
  if (!decision) return <DecisionPage player={player} />;
  return <OutcomePage player={player} decision={decision} />;
}

function DecisionPage({ player }: Props): ReactElement {
  const { t } = useTranslation();
  const event = player.currentNode;
  const options = shuffleItems(event.options, `${player.attempt.id}/${event.id}`);
  const selection = useOptionSelection(player, options, { isSingle: true });

  useAnnouncement(`${event.title}. ${event.prompt}`);
  useEffect(() => playHaptic('warning'), []);

  const actions = (
    <Button
      label={t('player.event.confirm')}
      disabled={selection.selectedIds.length === 0}
      onPress={selection.confirmSelection}
    />
  );

  return (
    <StepPage player={player} actions={actions}>
      <VitalSignsCard clinicalCase={player.clinicalCase} event={event} />
      <Card prominent tone="danger">
        <Row>
          <Icon name="pulse" size={18} color="danger" />
          <AppText variant="label" color="danger" style={styles.timeLabel}>
            {event.timeLabel}
          </AppText>
        </Row>
        <AppText role="heading" variant="title">
          {event.title}
        </AppText>
        <AppText color="textSecondary">{event.prompt}</AppText>
      </Card>
      <AppText role="heading" variant="heading">
        {t('player.event.decision')}
      </AppText>
      <OptionList showsLetters selection={selection} />
    </StepPage>
  );
}

function OutcomePage({ player, decision }: Props & { decision: CaseOption }): ReactElement {
  const { t } = useTranslation();
  const { title, timeLabel } = player.currentNode;
  useAnnouncement(decision.reply);
  const actions = (
    <Button
      label={t('common.actions.continue')}
      trailingIcon="arrow-forward"
      onPress={player.endNode}
    />
  );
  return (
    <StepPage player={player} actions={actions}>
      <ListRow icon="pulse" tone="danger" title={title} subtitle={timeLabel} />
      <SectionLabel>{t('player.event.outcome')}</SectionLabel>
      <Card prominent tone="brand">
        <AppText variant="bodyStrong" color="brand">
          {decision.label}
        </AppText>
        <AppText variant="lead">{decision.reply}</AppText>
      </Card>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  timeLabel: { flexShrink: 1 },
});
