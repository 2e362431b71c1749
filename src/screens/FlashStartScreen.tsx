import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureRow } from '../components/FigureRow';
import { FlashIntroduction } from '../components/practice/FlashIntroduction';
import { StartPage } from '../components/practice/StartPage';
import { getScoreTone } from '../constants/theme';
import { countUnseenItems } from '../domain/practice/draw';
import { FLASH_VIGNETTE_COUNT } from '../domain/practice/run';
import { countAnswersOnDay, getAccuracy } from '../domain/progress/answerStatistics';
import { useCurrentHour } from '../hooks/useCurrentHour';
import { useFormatters } from '../hooks/useFormatters';
import { usePracticeModule } from '../hooks/usePracticeModule';

export function FlashStartScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const flash = usePracticeModule('flash');
  const todayCount = countAnswersOnDay(flash.answers, useCurrentHour());
  const unseenCount = countUnseenItems([...flash.bank.itemsById.values()], flash.answers);
  const { answerCount, ratio } = getAccuracy(flash.answers);

  return (
    <StartPage practice={flash} requestedCount={FLASH_VIGNETTE_COUNT}>
      <FlashIntroduction />
      <FigureRow
        figures={[
          { label: t('practice.flash.today'), value: formatNumber(todayCount), color: 'warning' },
          { label: t('practice.flash.unseen'), value: formatNumber(unseenCount), color: 'brand' },
          {
            label: t('practice.flash.accuracy'),
            value: answerCount > 0 ? formatPercent(ratio) : '–',
            color: answerCount > 0 ? getScoreTone(ratio) : 'textMuted',
          },
        ]}
      />
    </StartPage>
  );
}
