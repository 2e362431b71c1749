import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { filterBySpecialty } from '../../domain/practice/items';
import { QUIZ_QUESTION_COUNTS } from '../../domain/practice/run';
import type { SpecialtyAccuracy } from '../../domain/progress/answerStatistics';
import { useFormatters } from '../../hooks/useFormatters';
import type { PracticeModule } from '../../hooks/usePracticeModule';
import { useQuizSettings } from '../../hooks/useQuizSettings';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import { ListRow } from '../ListRow';

interface Props {
  quiz: PracticeModule;
  accuracy: SpecialtyAccuracy;
}

export function WeakSpecialtyRow({ quiz, accuracy }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useNavigation();
  const { updateQuizSettings } = useQuizSettings();
  const { startDrawnRun } = useRunLauncher();
  const { specialty, ratio, answerCount } = accuracy;

  function startQuiz(): void {
    const [questionCount] = QUIZ_QUESTION_COUNTS;
    if (filterBySpecialty(quiz.bank.itemsById.values(), specialty).length >= questionCount) {
      startDrawnRun(quiz, questionCount, specialty);
    } else {
      // The start screen says first how many questions are available.
      updateQuizSettings({ specialty, questionCount });
      navigation.navigate('Tabs', { screen: 'QuizTab' });
    }
  }

  return (
    <ListRow
      icon="trending-down"
      tone="danger"
      title={t(`home.weakSpecialty.titles.${specialty}`)}
      subtitle={t('home.weakSpecialty.accuracy', { percent: formatPercent(ratio), answerCount })}
      onPress={startQuiz}
    />
  );
}
