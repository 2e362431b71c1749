import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseDetailResult } from '../../hooks/useCaseDetail';
import { Notice } from '../Notice';
import { Skeleton } from '../Skeleton';

interface Props {
  status: Exclude<CaseDetailResult['status'], 'ready'>;
  onRetry: () => void;
}

/** Stands under the stored scores while the case itself cannot be read. */
export function UnavailableExplanations({ status, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  switch (status) {
    case 'loading':
      return <Skeleton rowCount={3} />;
    case 'missing':
      return <Notice tone="info" message={t('debrief.states.missing')} />;
    case 'locked':
      return (
        <Notice
          tone="warning"
          icon="lock-closed"
          message={t('debrief.states.locked')}
          action={{
            label: t('common.actions.unlock'),
            onPress: () => navigation.navigate('Paywall'),
          }}
        />
      );
    case 'offline':
    case 'error':
      return (
        <Notice
          tone="warning"
          message={t(`debrief.states.${status}`)}
          action={{ label: t('debrief.states.reload'), onPress: onRetry }}
        />
      );
  }
}
