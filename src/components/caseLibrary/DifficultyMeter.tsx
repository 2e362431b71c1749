import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { difficultyKeys } from '../../constants/difficulties';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Row } from '../Row';

interface Props {
  difficulty: number;
}

export function DifficultyMeter({ difficulty }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs">
      <View style={styles.bars}>
        {difficultyKeys.map((key, index) => (
          <View
            key={key}
            style={[styles.bar, { height: 6 + 3 * index }, index < difficulty && styles.filledBar]}
          />
        ))}
      </View>
      <AppText variant="caption" color="textMuted">
        {t(`caseLibrary.difficulties.${difficultyKeys[difficulty - 1] ?? 'hard'}`)}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  bar: { width: 3, borderRadius: 1, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.textSecondary },
}));
