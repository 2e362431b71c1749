import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ChatExchange } from '../../hooks/useHistoryChat';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { ChatBubble } from './ChatBubble';
import { TypingIndicator } from './TypingIndicator';

interface Props {
  exchange: ChatExchange;
  /** Set while no answer can arrive, so that the patient does not appear to be typing. */
  isBlocked: boolean;
}

export function ChatExchangeView({ exchange, isBlocked }: Props): ReactElement {
  return (
    <View style={styles.exchange}>
      <ChatBubble speaker="learner">
        <AppText color="onBrand">{exchange.question}</AppText>
      </ChatBubble>
      {exchange.isAnswered && <PatientAnswer exchange={exchange} />}
      {!exchange.isAnswered && !isBlocked && (
        <ChatBubble speaker="patient">
          <TypingIndicator />
        </ChatBubble>
      )}
    </View>
  );
}

function PatientAnswer({ exchange }: Pick<Props, 'exchange'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {exchange.replies.map(({ id, reply, label }) => (
        <ChatBubble key={id} speaker="patient">
          <AppText>{reply}</AppText>
          <Row gap="xs">
            <Icon name="checkmark" size={14} color="success" label={t('player.history.asked')} />
            <AppText variant="badge" color="success" style={styles.text}>
              {label}
            </AppText>
          </Row>
        </ChatBubble>
      ))}
      {exchange.replies.length === 0 && (
        <Row style={styles.noMatch}>
          <Icon name="help-circle-outline" size={16} color="textMuted" />
          <AppText variant="caption" color="textMuted" style={styles.text}>
            {t('player.history.noMatch')}
          </AppText>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.sm },
  noMatch: { justifyContent: 'center', paddingVertical: spacing.xs },
  text: { flexShrink: 1 },
});
