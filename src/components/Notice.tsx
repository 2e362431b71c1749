import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../constants/icons';
import { radii, spacing, type Tone } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

const defaultIcons: Record<Tone, IconName> = {
  brand: 'sparkles',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
};

interface Props {
  tone: Tone;
  /** Bold text before the message, on the same line. */
  title?: string;
  message?: string;
  icon?: IconName;
  onDismiss?: () => void;
  action?: { label: string; onPress: () => void };
}

/** An inline banner. Screen readers announce the `danger` and `success` tones. */
export function Notice({ tone, title, message, icon, onDismiss, action }: Props): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isOutcome = tone === 'danger' || tone === 'success';
  useAnnouncement(isOutcome ? message : null);

  return (
    <Row style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon ?? defaultIcons[tone]} size={18} color={tone} />
      <View style={styles.body}>
        <AppText role={isOutcome ? 'alert' : undefined} variant="caption" color={tone}>
          {!!title && <AppText variant="captionStrong" color={tone}>{`${title} `}</AppText>}
          {message}
        </AppText>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.actions.dismiss')}
            onPress={onDismiss}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: spacing.md, borderRadius: radii.control },
  body: { flex: 1, alignItems: 'flex-start' },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  dismiss: { margin: -spacing.md, marginLeft: 0 },
});
