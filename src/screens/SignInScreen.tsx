import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../components/account/FormField';
import { SignInHeader } from '../components/account/SignInHeader';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { centeredColumn, isTabletSize, sizes, spacing } from '../constants/theme';
import { useAccount } from '../hooks/useAccount';
import { useApiForm } from '../hooks/useApiForm';
import { useScaledWindow } from '../hooks/useScaledWindow';
import type { ScreenProps } from '../navigation/types';
import { signInFormSchema } from '../schemas/accountForms';

const TABLET_TOP_OFFSET = 160;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { notice, dismissNotice, signIn, requestMagicLink } = useAccount();
  const isTablet = isTabletSize(useScaledWindow());
  const form = useApiForm({
    schema: signInFormSchema,
    defaultValues: { method: 'password', email: '', password: '' },
    onSubmit: async ({ method, email, password }) => {
      if (method === 'password') return signIn({ email, password });
      await requestMagicLink({ email });
      navigation.navigate('VerifyCode', { email });
    },
  });
  const { value: method, onChange: setMethod } = useController({
    control: form.control,
    name: 'method',
  }).field;
  const usesPassword = method === 'password';

  return (
    <Screen>
      <View style={[styles.form, isTablet && styles.tabletForm]}>
        <SignInHeader />
        {notice && notice !== 'passwordRemoved' && (
          <Notice tone="info" message={t(`account.notices.${notice}`)} onDismiss={dismissNotice} />
        )}
        <SegmentedControl
          label={t('account.signIn.method')}
          options={[
            { value: 'link', label: t('account.signIn.linkMethod') },
            { value: 'password', label: t('account.fields.password') },
          ]}
          value={method}
          onChange={setMethod}
        />
        <FormField
          form={form}
          name="email"
          kind="email"
          hint={usesPassword ? undefined : t('account.signIn.linkHint')}
          nextName={usesPassword ? 'password' : undefined}
        />
        {usesPassword && <FormField form={form} name="password" kind="password" />}
        {!!form.errorMessage && <Notice tone="danger" message={form.errorMessage} />}
        <Button
          label={t(usesPassword ? 'account.signIn.submit' : 'account.signIn.sendLink')}
          loading={form.isSubmitting}
          onPress={form.submitForm}
          style={styles.submit}
        />
        {usesPassword && (
          <Button
            variant="text"
            label={t('account.signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: form.getValues('email') })
            }
          />
        )}
      </View>
      <Row wrap gap="xs" style={styles.signUp}>
        <AppText color="textSecondary">{t('account.signIn.newHere')}</AppText>
        <Button
          variant="text"
          label={t('account.signUp.title')}
          onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { ...centeredColumn, flexGrow: 1, maxWidth: sizes.maxFormWidth, gap: spacing.md },
  // A fixed offset, because centring would move the controls whenever the form's height changes.
  tabletForm: { paddingTop: TABLET_TOP_OFFSET },
  submit: { marginTop: spacing.xs },
  signUp: { justifyContent: 'center' },
});
