import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { moduleIcons } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { FLASH_TIMEOUT_SECONDS, FLASH_VIGNETTE_COUNT } from '../../domain/practice/run';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ProgressRing } from '../ProgressRing';
import { Row } from '../Row';

// The card fills the free height of a phone, but not that of a tablet.
const MAX_CARD_HEIGHT = 480;

export function FlashIntroduction(): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = moduleIcons.flash;
  const { fontScale } = useWindowDimensions();
  const { isShort } = useScaledWindow();
  const timeLimit = t('practice.secondsEach', { seconds: FLASH_TIMEOUT_SECONDS });
  return (
    <Card prominent style={[styles.card, { maxHeight: MAX_CARD_HEIGHT * fontScale }]}>
      {!isShort && (
        <View aria-hidden>
          <ProgressRing progress={0.75} tone={tone} label={timeLimit} size={96} strokeWidth={8}>
            <Icon name={icon} size={40} color={tone} />
          </ProgressRing>
        </View>
      )}
      <AppText role="heading" variant="title" centered>
        {t('practice.flash.introTitle')}
      </AppText>
      <Row wrap style={styles.badges}>
        <Badge
          icon="albums"
          label={t('practice.flash.vignetteCount', { total: FLASH_VIGNETTE_COUNT })}
        />
        <Badge icon="timer" tone={tone} label={timeLimit} />
      </Row>
      <AppText color="textSecondary" centered>
        {t('practice.flash.introMessage')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  badges: { justifyContent: 'center' },
});
