import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { MAIN_STEPS, type MainStep } from '../../domain/cases/flow';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { getStepSegments, StepBar } from '../StepBar';
import { Touchable } from '../Touchable';

const MAX_FONT_SCALE = 1.3;

interface Props {
  step: MainStep;
  /** Omit while there is nothing to restart. */
  onRestart?: () => void;
}

export function StepProgress({ step, onRestart }: Props): ReactElement {
  const { t } = useTranslation();
  const stepIndex = MAIN_STEPS.indexOf(step);
  const stepName = t(`player.steps.${step}`);
  const position = { number: stepIndex + 1, total: MAIN_STEPS.length };
  return (
    <View style={styles.progress}>
      <StepBar
        segments={getStepSegments(stepIndex, MAIN_STEPS.length)}
        label={t('player.stepProgress', { step: stepName, ...position })}
      />
      <Row spaceBetween style={styles.row}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.name}>
          {stepName}
          <AppText variant="captionStrong" color="textMuted">
            {` · ${t('player.stepCounter', position)}`}
          </AppText>
        </AppText>
        {onRestart && (
          <Touchable aria-label={t('player.restart.action')} onPress={onRestart}>
            <Row gap="xs" style={styles.row}>
              <Icon name="refresh" size={14} color="textMuted" />
              <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {t('player.restart.action')}
              </AppText>
            </Row>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row's touch target height replaces the header's bottom padding.
  progress: { marginBottom: -spacing.md },
  row: { minHeight: sizes.touchTarget },
  name: { flexShrink: 1 },
});
