import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineDownload } from '../../hooks/useOfflineDownload';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function OfflineGroup(): ReactElement {
  const { t } = useTranslation();
  const { status, completedCount, totalCount, startDownload } = useOfflineDownload();
  const statusMessage = t(`settings.download.${status}`, { completedCount, totalCount });
  const hasFailed = status === 'offline' || status === 'error';

  return (
    <SettingsGroup title={t('settings.offline')}>
      <SettingsRow
        icon="cloud-download-outline"
        label={t('settings.download.label')}
        description={hasFailed ? undefined : statusMessage}
        error={hasFailed ? statusMessage : null}
        loading={status === 'running'}
        trailing={
          status === 'done' ? (
            <Icon name="checkmark-circle" color="success" />
          ) : (
            <Icon name={hasFailed ? 'refresh' : 'arrow-down-circle'} color="brand" />
          )
        }
        onPress={startDownload}
      >
        {status === 'running' && (
          <ProgressBar progress={completedCount / Math.max(totalCount, 1)} label={statusMessage} />
        )}
      </SettingsRow>
    </SettingsGroup>
  );
}
