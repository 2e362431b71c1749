import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { moduleIcons } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { FLASH_VIGNETTE_COUNT } from '../../domain/practice/run';
import { countAnswersOnDay } from '../../domain/progress/answerStatistics';
import { useCurrentHour } from '../../hooks/useCurrentHour';
import type { PracticeModule } from '../../hooks/usePracticeModule';
import { useSpacedReview } from '../../hooks/useSpacedReview';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardGrid } from '../CardGrid';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ProgressRing } from '../ProgressRing';

interface Props {
  flash: PracticeModule;
  quiz: PracticeModule;
}

/** Today's flash count and the number of items due for review. */
export function DailyCounters({ flash, quiz }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flashCount = countAnswersOnDay(flash.answers, useCurrentHour());
  const { dueCount, startReview } = useSpacedReview(flash, quiz);
  const [isHintVisible, setIsHintVisible] = useState(false);
  const { icon, tone } = moduleIcons.flash;

  function openFlashTab(): void {
    setIsHintVisible(false);
    navigation.navigate('Tabs', { screen: 'FlashTab' });
  }

  return (
    <>
      <CardGrid>
        <CounterCard count={flashCount} label={t('home.flashToday')} onPress={openFlashTab}>
          <ProgressRing
            progress={flashCount / FLASH_VIGNETTE_COUNT}
            tone={tone}
            label={t('home.flashToday')}
          >
            <Icon name={icon} size={16} color={tone} />
          </ProgressRing>
        </CounterCard>
        <CounterCard
          count={dueCount}
          label={t('home.toReview')}
          onPress={startReview ?? (() => setIsHintVisible(true))}
        >
          <IconTile icon="repeat" tone="info" />
        </CounterCard>
      </CardGrid>
      <ConfirmationSheet
        visible={isHintVisible}
        title={t('home.nothingDue.title')}
        message={t('home.nothingDue.message')}
        confirmLabel={t('home.nothingDue.action')}
        cancelLabel={t('common.actions.close')}
        onConfirm={openFlashTab}
        onCancel={() => setIsHintVisible(false)}
      />
    </>
  );
}

interface CounterCardProps {
  count: number;
  label: string;
  onPress: () => void;
  /** The decorative graphic before the count. */
  children: ReactNode;
}

function CounterCard({ count, label, onPress, children }: CounterCardProps): ReactElement {
  return (
    <Card aria-label={`${label}, ${count}`} onPress={onPress} style={styles.card}>
      <View aria-hidden>{children}</View>
      <View style={styles.texts}>
        <AppText tabular variant="heading">
          {count}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
