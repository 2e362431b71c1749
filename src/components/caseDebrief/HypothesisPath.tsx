import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { HypothesisStage } from '../../domain/cases/evidence';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';

interface Props {
  stages: HypothesisStage[];
}

export function HypothesisPath({ stages }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {stages.map(({ step, diagnosis: { label, isCorrect } }, index) => (
        <View key={step} accessible style={styles.stage}>
          <View style={styles.rail}>
            <Icon
              name={isCorrect ? 'checkmark-circle' : 'close-circle'}
              color={isCorrect ? 'success' : 'textMuted'}
              label={t(isCorrect ? 'debrief.evidence.correct' : 'debrief.path.incorrect')}
            />
            {index < stages.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={styles.texts}>
            <AppText variant="caption" color="textMuted">
              {t(`debrief.path.${step}`)}
            </AppText>
            <AppText variant="bodyStrong">{label}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  stage: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: {
    flexGrow: 1,
    width: spacing.xxs,
    marginBottom: -spacing.md,
    backgroundColor: colors.border,
  },
  texts: { flex: 1 },
}));
