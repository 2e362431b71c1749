import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { brandShadow, radii, spacing } from '../../constants/theme';
import { usePreferences } from '../../hooks/usePreferences';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import { languageNames } from '../../i18n';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Row } from '../Row';

export function SignInHeader(): ReactElement {
  const { t } = useTranslation();
  const { language, updatePreferences } = usePreferences();
  const otherLanguage = language === 'en' ? 'fr' : 'en';
  const isCompact = useScaledWindow().isShort;

  const appName = (
    <AppText role="heading" variant="hero">
      {t('common.appName')}
    </AppText>
  );
  return (
    <View style={isCompact ? styles.compactHeader : styles.header}>
      <Row wrap spaceBetween style={!isCompact && styles.logoRow}>
        {isCompact ? (
          appName
        ) : (
          <View style={styles.logoShadow}>
            <Image
              aria-hidden
              source={require('../../../assets/splash-icon.png')}
              style={styles.logo}
            />
          </View>
        )}
        <Chip
          icon="language"
          label={languageNames[otherLanguage]}
          onPress={() => updatePreferences({ language: otherLanguage })}
        />
      </Row>
      {!isCompact && appName}
      <AppText variant={isCompact ? 'body' : 'lead'} color="textSecondary">
        {t('account.signIn.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.xxl, paddingBottom: spacing.lg },
  compactHeader: { gap: spacing.xs, paddingTop: spacing.lg },
  logoRow: { marginBottom: spacing.lg },
  logoShadow: { borderRadius: radii.prominent, boxShadow: brandShadow },
  logo: { width: 64, height: 64 },
});
