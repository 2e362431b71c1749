import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_QUESTION_LENGTH } from '../../domain/cases/limits';
import { useCaseDraftActions, useCaseDraftField } from '../../hooks/useCaseDraft';
import { AlertText } from '../AlertText';
import { IconButton } from '../IconButton';
import { InputBox } from '../InputBox';
import { Row } from '../Row';

interface Props {
  caseId: string;
  onSend: () => void;
}

export function QuestionComposer({ caseId, onSend }: Props): ReactElement {
  const { t } = useTranslation();
  const questionText = useCaseDraftField(caseId, 'questionText');
  const { updateDraft } = useCaseDraftActions(caseId);
  return (
    <>
      {questionText.length >= MAX_QUESTION_LENGTH && (
        <AlertText color="warning">
          {t('player.history.lengthLimit', { limit: MAX_QUESTION_LENGTH })}
        </AlertText>
      )}
      <Row>
        <View style={styles.input}>
          <InputBox
            rounded
            aria-label={t('player.history.inputLabel')}
            placeholder={t('player.history.placeholder')}
            value={questionText}
            onChangeText={(text) => updateDraft({ questionText: text })}
            maxLength={MAX_QUESTION_LENGTH}
            autoComplete="off"
            enterKeyHint="send"
            blurOnSubmit={false}
            onSubmitEditing={onSend}
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('player.history.send')}
          disabled={questionText.trim() === ''}
          onPress={onSend}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
});
