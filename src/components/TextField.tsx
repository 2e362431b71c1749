import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { AlertText } from './AlertText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { Row } from './Row';

export interface TextFieldProps extends Omit<InputBoxProps, 'invalid' | 'trailing'> {
  label: string;
  hint?: string;
  error?: string;
}

/** A labelled input. With `secureTextEntry` it has a button that reveals the text. */
export function TextField({
  label,
  hint,
  error,
  secureTextEntry,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <InputBox
        {...inputProps}
        aria-label={label}
        invalid={!!error}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={
          secureTextEntry && (
            <IconButton
              variant="plain"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'common.actions.hidePassword' : 'common.actions.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
      {!!error && (
        <Row>
          <Icon name="alert-circle" size={16} color="danger" />
          <AlertText style={styles.error}>{error}</AlertText>
        </Row>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  error: { flex: 1 },
});
