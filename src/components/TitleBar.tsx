import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fontScaleLimits, sizes } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  title?: string;
  subtitle?: string;
  /** Uses the 17-point title of screens that cover the tabs. */
  compact?: boolean;
  onBack?: () => void;
  onClose?: () => void;
  /** Controls at the trailing edge. */
  actions?: ReactNode;
  /** Rendered in the title's column, for example a progress bar. */
  children?: ReactNode;
}

export function TitleBar({
  title,
  subtitle,
  compact,
  onBack,
  onClose,
  actions,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.bar}>
      {onBack && (
        <IconButton icon="chevron-back" label={t('common.actions.back')} onPress={onBack} />
      )}
      {onClose && <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />}
      <View style={styles.titles}>
        {!!title && (
          <AppText
            role="heading"
            variant={compact ? 'heading' : 'display'}
            maxFontSizeMultiplier={fontScaleLimits.fixedArea}
          >
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={fontScaleLimits.fixedArea}
          >
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {!!actions && <Row>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget },
  titles: { flex: 1 },
});
