import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TonedIcon } from '../../constants/icons';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { User } from '../../schemas/api';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Row } from '../Row';

/** Makes a long address wrap before its domain, and not inside a word. */
const ZERO_WIDTH_SPACE = '\u200B';

interface Props {
  user: User;
}

export function AccountSummary({ user }: Props): ReactElement {
  const { t } = useTranslation();
  const { syncNow } = useSyncStatus();
  const { icon, tone, label } = useSyncSummary();
  return (
    <ListRow
      icon="person"
      tone="brand"
      title={user.email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
      trailing={
        <IconButton
          variant="plain"
          icon="sync-outline"
          label={t('settings.sync.now')}
          onPress={syncNow}
        />
      }
    >
      <Row gap="xs">
        <Icon name={icon} size={16} color={tone} />
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      </Row>
    </ListRow>
  );
}

function useSyncSummary(): TonedIcon & { label: string } {
  const { t } = useTranslation();
  const { isOnline, isSyncing, pendingCount, rejectedCount } = useSyncStatus();
  const pendingLabel = pendingCount > 0 ? t('common.offline.pending', { count: pendingCount }) : '';

  if (!isOnline) {
    return {
      icon: 'cloud-offline',
      tone: 'warning',
      label: `${t('common.offline.title')} ${pendingLabel}`.trim(),
    };
  }
  if (isSyncing) return { icon: 'sync', tone: 'info', label: t('settings.sync.running') };
  if (pendingCount > 0) return { icon: 'cloud-upload', tone: 'info', label: pendingLabel };
  if (rejectedCount > 0) {
    return { icon: 'warning', tone: 'warning', label: t('settings.sync.incomplete') };
  }
  return { icon: 'cloud-done', tone: 'success', label: t('settings.sync.done') };
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
