import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { moduleIcons } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { FLASH_TIMEOUT_SECONDS } from '../../domain/practice/run';
import { getAccuracy } from '../../domain/progress/answerStatistics';
import { countCompletedCases } from '../../domain/progress/featuredCase';
import { useFormatters } from '../../hooks/useFormatters';
import type { StudyOverview } from '../../hooks/useStudyOverview';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardGrid } from '../CardGrid';
import { IconTile } from '../IconTile';

const tiles = [
  { moduleName: 'cases', tabName: 'CasesTab' },
  { moduleName: 'flash', tabName: 'FlashTab' },
  { moduleName: 'sheets', tabName: 'SheetsTab' },
  { moduleName: 'quiz', tabName: 'QuizTab' },
] as const;

interface Props {
  overview: StudyOverview;
}

export function ModuleTiles({ overview }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useNavigation();

  const { cases, attempts, quiz, bookmarkCount, hasHistory } = overview;
  const captions = {
    cases:
      hasHistory && cases.length > 0
        ? t('home.tiles.casesDone', {
            count: countCompletedCases(cases, attempts),
            total: cases.length,
          })
        : t('home.tiles.casesHint'),
    flash: t('practice.secondsEach', { seconds: FLASH_TIMEOUT_SECONDS }),
    sheets:
      bookmarkCount > 0
        ? t('home.tiles.bookmarked', { count: bookmarkCount })
        : t('home.tiles.sheetsHint'),
    quiz:
      quiz.answers.length > 0
        ? t('practice.percentCorrect', { percent: formatPercent(getAccuracy(quiz.answers).ratio) })
        : t('home.tiles.quizHint'),
  };

  return (
    <CardGrid>
      {tiles.map(({ moduleName, tabName }) => (
        <Card
          key={moduleName}
          onPress={() => navigation.navigate('Tabs', { screen: tabName })}
          style={styles.tile}
        >
          <IconTile {...moduleIcons[moduleName]} />
          <View>
            <AppText variant="bodyStrong">{t(`common.tabs.${moduleName}`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {captions[moduleName]}
            </AppText>
          </View>
        </Card>
      ))}
    </CardGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
});
