import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { fontScaleLimits } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentHour } from '../../hooks/useCurrentHour';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { TitleBar } from '../TitleBar';

// In a narrower window, the longest greeting would wrap beside the two buttons.
const MIN_DISPLAY_TITLE_WIDTH = 360;

interface Props {
  onOpenProgress: () => void;
  onOpenSettings: () => void;
}

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader({ onOpenProgress, onOpenSettings }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const { width } = useWindowDimensions();
  const currentHour = useCurrentHour();
  const displayName = useAccount().user?.displayName;
  const greeting = t(`home.greetings.${getDayPeriod(currentHour.getHours())}`);
  return (
    <TitleBar
      actions={
        <>
          <IconButton icon="stats-chart" label={t('progress.title')} onPress={onOpenProgress} />
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={onOpenSettings}
          />
        </>
      }
    >
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={fontScaleLimits.fixedArea}
      >
        {formatWeekdayDate(currentHour)}
      </AppText>
      <AppText
        role="heading"
        variant={displayName || width < MIN_DISPLAY_TITLE_WIDTH ? 'title' : 'display'}
        numberOfLines={2}
        maxFontSizeMultiplier={fontScaleLimits.fixedArea}
      >
        {displayName ? `${greeting}, ${displayName}` : greeting}
      </AppText>
    </TitleBar>
  );
}
