import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TonedIcon } from '../constants/icons';
import { Skeleton } from './Skeleton';
import { StateView } from './StateView';

const failureIcons = {
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  error: { icon: 'alert-circle-outline', tone: 'danger' },
} satisfies Record<string, TonedIcon>;

interface Props {
  status: 'loading' | 'offline' | 'error';
  onRetry: () => void;
}

/** Renders content that is not ready: a skeleton, or the failure with a Retry button. */
export function ContentStatusView({ status, onRetry }: Props): ReactElement {
  const { t } = useTranslation();

  if (status === 'loading') return <Skeleton />;
  return (
    <StateView
      {...failureIcons[status]}
      title={t(`common.states.${status}.title`)}
      message={t(`common.states.${status}.message`)}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
