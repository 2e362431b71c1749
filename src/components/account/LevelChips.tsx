import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { levels } from '../../schemas/accountForms';
import type { Level } from '../../schemas/api';
import { AppText } from '../AppText';
import { Chip } from '../Chip';

interface Props {
  value: Level;
  onChange: (level: Level) => void;
}

export function LevelChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="captionStrong" color="textSecondary">
        {t('account.fields.level')}
      </AppText>
      <View role="radiogroup" aria-label={t('account.fields.level')} style={styles.chips}>
        {levels.map((level) => (
          <Chip
            key={level}
            role="radio"
            label={t(`common.levels.${level}`)}
            selected={level === value}
            icon={level === value ? 'checkmark' : undefined}
            onPress={() => onChange(level)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});
