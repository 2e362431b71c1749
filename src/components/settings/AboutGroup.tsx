import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLinkRow } from './ExternalLinkRow';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function AboutGroup(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('settings.about.title')}>
      <SettingsRow
        icon="information-circle-outline"
        label={t('settings.about.training')}
        description={t('settings.about.trainingDetail')}
      />
      <SettingsRow
        icon="document-text-outline"
        label={t('settings.about.content')}
        description={t('settings.about.contentDetail')}
      />
      <ExternalLinkRow page="terms" icon="reader-outline" label={t('paywall.termsTitle')} />
      <ExternalLinkRow
        page="privacy"
        icon="shield-checkmark-outline"
        label={t('paywall.privacyTitle')}
      />
    </SettingsGroup>
  );
}
