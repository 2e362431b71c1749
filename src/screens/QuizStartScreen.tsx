import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpecialtyChoices } from '../components/practice/SpecialtyChoices';
import { StartPage } from '../components/practice/StartPage';
import { SectionLabel } from '../components/SectionLabel';
import { SegmentedControl } from '../components/SegmentedControl';
import { QUIZ_QUESTION_COUNTS } from '../domain/practice/run';
import { usePracticeModule } from '../hooks/usePracticeModule';
import { useQuizSettings } from '../hooks/useQuizSettings';

const countOptions = QUIZ_QUESTION_COUNTS.map((count) => ({ value: count, label: String(count) }));

export function QuizStartScreen(): ReactElement {
  const { t } = useTranslation();
  const quiz = usePracticeModule('quiz');
  const { specialty, questionCount, updateQuizSettings } = useQuizSettings();

  return (
    <StartPage practice={quiz} requestedCount={questionCount} specialty={specialty}>
      <SectionLabel>{t('practice.quiz.length')}</SectionLabel>
      <SegmentedControl
        label={t('practice.quiz.length')}
        options={countOptions}
        value={questionCount}
        onChange={(value) => updateQuizSettings({ questionCount: value })}
      />
      <SectionLabel>{t('practice.quiz.specialty')}</SectionLabel>
      <SpecialtyChoices
        quiz={quiz}
        value={specialty}
        onChange={(value) => updateQuizSettings({ specialty: value })}
      />
    </StartPage>
  );
}
