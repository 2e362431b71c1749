import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fontScaleLimits, sizes, spacing } from '../../constants/theme';
import { MAIN_STEPS, type MainStep } from '../../domain/cases/flow';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { getStepSegments, StepBar } from '../StepBar';
import { Touchable } from '../Touchable';

interface Props {
  step: MainStep;
  /** Omit while there is nothing to restart. */
  onRestart?: () => void;
}

export function StepProgress({ step, onRestart }: Props): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useScaledWindow();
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
        <AppText
          variant="captionStrong"
          maxFontSizeMultiplier={fontScaleLimits.fixedArea}
          style={styles.name}
        >
          {stepName}
          <AppText
            variant="captionStrong"
            color="textMuted"
            maxFontSizeMultiplier={fontScaleLimits.fixedArea}
          >
            {` · ${t('player.stepCounter', position)}`}
          </AppText>
        </AppText>
        {onRestart && (
          <Touchable aria-label={t('player.restart.action')} onPress={onRestart}>
            <Row gap="xs" style={[styles.row, styles.restart]}>
              <Icon name="refresh" size={14} color="textMuted" />
              {!isNarrow && (
                <AppText
                  variant="caption"
                  color="textMuted"
                  maxFontSizeMultiplier={fontScaleLimits.fixedArea}
                >
                  {t('player.restart.action')}
                </AppText>
              )}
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
  restart: { minWidth: sizes.touchTarget, justifyContent: 'center' },
  name: { flexShrink: 1 },
});
