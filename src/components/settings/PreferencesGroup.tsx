import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '../../hooks/usePreferences';
import { languageNames } from '../../i18n';
import { SettingsGroup } from './SettingsGroup';
import { SettingsPickerRow } from './SettingsPickerRow';
import { SettingsSwitchRow } from './SettingsSwitchRow';

export function PreferencesGroup(): ReactElement {
  const { t } = useTranslation();
  const { updatePreferences, ...preferences } = usePreferences();

  return (
    <SettingsGroup title={t('settings.preferences')}>
      <SettingsPickerRow
        icon="language-outline"
        label={t('settings.language')}
        values={['en', 'fr']}
        value={preferences.language}
        getValueLabel={(language) => languageNames[language]}
        onChange={(language) => updatePreferences({ language })}
      />
      <SettingsPickerRow
        icon="moon-outline"
        label={t('settings.appearance')}
        values={['dark', 'light', 'system']}
        value={preferences.appearance}
        getValueLabel={(appearance) => t(`settings.appearances.${appearance}`)}
        onChange={(appearance) => updatePreferences({ appearance })}
      />
      <SettingsSwitchRow
        icon="bug-outline"
        label={t('settings.diagnostics')}
        description={t('settings.diagnosticsHint')}
        value={preferences.diagnosticsEnabled}
        onChange={(diagnosticsEnabled) => updatePreferences({ diagnosticsEnabled })}
      />
    </SettingsGroup>
  );
}
