import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { StateView } from '../StateView';

/** Clears the status bar and the home indicator without a safe area provider. */
const SYSTEM_BAR_CLEARANCE = 64;

interface Props {
  supportEmail: string;
  onRestart: () => void;
}

export function RecoveryView({ supportEmail, onRestart }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(t('recovery.title'));

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <StateView
        icon="bandage-outline"
        tone="brand"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('recovery.restart'), onPress: onRestart }}
      />
      <AppText selectable variant="caption" color="textMuted" centered>
        {t('recovery.support', { email: supportEmail })}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: SYSTEM_BAR_CLEARANCE },
}));
