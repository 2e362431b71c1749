import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { usePreferences } from '../../hooks/usePreferences';
import { useTheme } from '../../hooks/useTheme';
import { languageNames } from '../../i18n';
import { SettingsGroup } from './SettingsGroup';
import { SettingsPickerRow } from './SettingsPickerRow';
import { SettingsRow } from './SettingsRow';

export function PreferencesGroup(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
      <SettingsRow
        icon="bug-outline"
        label={t('settings.diagnostics')}
        description={t('settings.diagnosticsHint')}
        trailing={
          <Switch
            aria-label={t('settings.diagnostics')}
            value={preferences.diagnosticsEnabled}
            onValueChange={(diagnosticsEnabled) => updatePreferences({ diagnosticsEnabled })}
            trackColor={{ false: colors.controlBorder, true: colors.brandFill }}
            thumbColor={colors.onBrand}
          />
        }
      />
    </SettingsGroup>
  );
}
