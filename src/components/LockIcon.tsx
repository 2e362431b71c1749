import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';

export function LockIcon(): ReactElement {
  const { t } = useTranslation();
  return <Icon name="lock-closed" size={18} color="warning" label={t('common.locked')} />;
}
