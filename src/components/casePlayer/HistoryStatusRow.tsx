import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { fontScaleLimits, spacing } from '../../constants/theme';
import { useCaseDraftActions } from '../../hooks/useCaseDraft';
import type { CasePlayer } from '../../hooks/useCasePlayer';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { Row } from '../Row';

interface Props {
  player: CasePlayer;
}

/** The number of topics asked, and the button that ends the history. */
export function HistoryStatusRow({ player }: Props): ReactElement {
  const { t } = useTranslation();
  const { getDraft } = useCaseDraftActions(player.clinicalCase.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function finishHistory(): void {
    const { questionText, queuedQuestions } = getDraft();
    if (questionText.trim() !== '' || queuedQuestions.length > 0) setIsConfirming(true);
    else player.endNode();
  }

  return (
    <>
      <Row spaceBetween style={styles.row}>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={fontScaleLimits.fixedArea}
          style={styles.item}
        >
          {t('player.history.topicCount', { count: player.chosenIds.size })}
        </AppText>
        <Button
          variant="text"
          trailingIcon="arrow-forward"
          label={t('player.history.finish')}
          disabled={player.attempt.actions.length === 0}
          onPress={finishHistory}
          style={styles.item}
        />
      </Row>
      <ConfirmationSheet
        visible={isConfirming}
        title={t('player.history.unsent.title')}
        message={t('player.history.unsent.message')}
        confirmLabel={t('player.history.unsent.confirm')}
        onConfirm={player.endNode}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  item: { flexShrink: 1 },
});
