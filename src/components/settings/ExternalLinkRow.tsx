import type { ReactElement } from 'react';

import { useExternalLink, type ExternalPage } from '../../hooks/useExternalLink';
import { Icon } from '../Icon';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface Props extends Pick<SettingsRowProps, 'icon' | 'label' | 'description'> {
  page: ExternalPage;
}

export function ExternalLinkRow({ page, ...rowProps }: Props): ReactElement {
  const { openLink, errorMessage } = useExternalLink(page);
  return (
    <SettingsRow
      {...rowProps}
      error={errorMessage}
      trailing={<Icon name="open-outline" size={16} color="textMuted" />}
      onPress={openLink}
    />
  );
}
