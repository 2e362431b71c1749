import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CasePlayer } from '../../hooks/useCasePlayer';
import { useHistoryChat, type ChatExchange } from '../../hooks/useHistoryChat';
import { usePlayerLayout } from '../../hooks/usePlayerLayout';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { ChatBubble } from './ChatBubble';
import { ChatExchangeView } from './ChatExchangeView';
import { HistoryStatusRow } from './HistoryStatusRow';
import { PlayerFrame } from './PlayerFrame';
import { QuestionComposer } from './QuestionComposer';
import { VitalSignsCard } from './VitalSignsCard';

interface Props {
  player: CasePlayer;
}

export function HistoryStep({ player }: Props): ReactElement {
  const { t } = useTranslation();
  const { isShort, isMinimal } = usePlayerLayout();
  const chat = useHistoryChat(player);
  const listRef = useRef<FlatList<ChatExchange>>(null);
  const { clinicalCase, currentNode } = player;

  const lastAnswer = chat.exchanges.findLast(({ isAnswered }) => isAnswered);
  const lastReplies = lastAnswer?.replies.map(({ reply }) => reply).join(' ');
  // The question is included so that a repeated reply is announced again.
  useAnnouncement(
    lastAnswer && `${lastAnswer.question}\n${lastReplies || t('player.history.noMatch')}`,
  );

  function sendQuestion(): void {
    chat.sendQuestion();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const vitalSigns = <VitalSignsCard clinicalCase={clinicalCase} />;

  const opening = (
    <View style={styles.opening}>
      {isShort && vitalSigns}
      <AppText variant="caption" color="textMuted" centered>
        {`${clinicalCase.summary} ${t('player.history.introduction')}`}
      </AppText>
      {currentNode.prompt !== '' && (
        <ChatBubble speaker="patient">
          <AppText>{currentNode.prompt}</AppText>
        </ChatBubble>
      )}
    </View>
  );

  const topicsFailure = (
    <Notice
      tone="warning"
      message={t('player.history.topicsFailed')}
      action={{ label: t('common.actions.retry'), onPress: chat.retryTopics }}
    />
  );

  const phrasingHelp = lastAnswer?.needsPhrasingHelp ? (
    <Notice tone="info" icon="bulb-outline" message={t('player.history.help')} />
  ) : null;
  const footer = (
    <>
      {!isMinimal && <HistoryStatusRow player={player} />}
      {chat.isAtQuestionLimit ? (
        <Notice
          tone="info"
          message={t('player.history.questionLimit', { limit: chat.exchanges.length })}
        />
      ) : (
        <QuestionComposer caseId={clinicalCase.id} onSend={sendQuestion} />
      )}
    </>
  );

  return (
    <PlayerFrame player={player} scrollable={false} footer={footer}>
      {!isShort && <View style={styles.vitalSigns}>{vitalSigns}</View>}
      {/* Inverted, so that the last reply stays in view when the keyboard shortens the list. */}
      <FlatList
        ref={listRef}
        inverted
        data={[...chat.exchanges].reverse()}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item }) => (
          <ChatExchangeView exchange={item} isBlocked={chat.haveTopicsFailed} />
        )}
        ListHeaderComponent={chat.haveTopicsFailed ? topicsFailure : phrasingHelp}
        ListFooterComponent={opening}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.messages}
      />
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  vitalSigns: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  opening: { gap: spacing.md },
  messages: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
