import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fontScaleLimits, spacing, typography } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export function TrainingBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.banner}>
      <Icon name="information-circle" size={14} color="info" />
      <AppText
        variant="caption"
        color="info"
        maxFontSizeMultiplier={fontScaleLimits.fixedArea}
        style={styles.text}
      >
        {t('common.trainingOnly')}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { justifyContent: 'center', padding: spacing.xs, backgroundColor: colors.infoTint },
  text: { flexShrink: 1, fontSize: typography.small.fontSize },
}));
