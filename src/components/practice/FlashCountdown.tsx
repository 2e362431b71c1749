import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fontScaleLimits } from '../../constants/theme';
import { FLASH_TIMEOUT_SECONDS, getRemainingSeconds } from '../../domain/practice/run';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClockValue } from '../../hooks/useClockValue';
import { AppText } from '../AppText';
import { ProgressRing } from '../ProgressRing';

const CLOCK_INTERVAL_MS = 200;
const WARNING_SECONDS = 10;
// A screen reader repeats the label of its focused element whenever that label changes.
const SPOKEN_STEP_SECONDS = 10;
const RING_SIZE = 48;

interface Props {
  shownAtMs: number;
  /** The answer's duration. Once it is set, the countdown stops at that time. */
  stoppedAfterMs: number | undefined;
  onTimeout: () => void;
}

/** Holds the ticking state, so that a tick renders nothing else. */
export function FlashCountdown({ shownAtMs, stoppedAfterMs, onTimeout }: Props): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useClockValue(
    (now) => getRemainingSeconds(stoppedAfterMs ?? now.getTime() - shownAtMs),
    CLOCK_INTERVAL_MS,
  );
  const isRunning = stoppedAfterMs === undefined;
  const isUrgent = remainingSeconds <= WARNING_SECONDS;
  const hasTimedOut = isRunning && remainingSeconds === 0;
  const spokenSeconds = Math.ceil(remainingSeconds / SPOKEN_STEP_SECONDS) * SPOKEN_STEP_SECONDS;
  const label = isRunning
    ? t('practice.countdown.running', { seconds: spokenSeconds })
    : t('practice.countdown.stopped');
  useAnnouncement(isRunning && isUrgent && !hasTimedOut ? label : null);

  const reportTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (hasTimedOut) reportTimeout();
  }, [hasTimedOut]);

  return (
    <ProgressRing
      label={label}
      progress={remainingSeconds / FLASH_TIMEOUT_SECONDS}
      tone={isUrgent ? 'danger' : 'warning'}
      size={RING_SIZE}
    >
      <AppText
        tabular
        variant="button"
        color={isUrgent ? 'danger' : 'text'}
        maxFontSizeMultiplier={fontScaleLimits.fixedArea}
      >
        {remainingSeconds}
      </AppText>
    </ProgressRing>
  );
}
