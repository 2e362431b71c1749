import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { TitleBar } from '../TitleBar';

interface Props {
  title: string;
  message: string;
  submitLabel: string;
  form: { isSubmitting: boolean; errorMessage: string | undefined; submitForm: () => void };
  children: ReactNode;
}

export function FormScreen({ title, message, submitLabel, form, children }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      header={<TitleBar onBack={navigation.goBack} />}
      footer={
        <>
          {!!form.errorMessage && <Notice tone="danger" message={form.errorMessage} />}
          <Button label={submitLabel} loading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      <View style={styles.fields}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
  fields: { gap: spacing.lg },
});
