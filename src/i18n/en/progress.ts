export const progress = {
  title: 'Progress',
  pending: {
    title: 'Waiting for your progress',
    message: 'Your progress will appear on this device after the next sync.',
  },
  counts: { cases: 'Cases', flash: 'Flash', sheets: 'Bookmarks', quiz: 'MCQ' },
  scores: {
    title: 'Case scores',
    average: 'Average',
    singleScore: 'Finish a second case to see your trend.',
    spoken: 'Latest case scores, oldest first: {{scores}}',
  },
  weakestStep: { title: 'Weakest step: {{step}}', share: '{{percent}} of its points on average' },
  accuracy: { title: 'MCQ accuracy', overall: 'Overall' },
  calibration: {
    title: 'Confidence and accuracy',
    pending_one:
      'Rate your confidence in {{count}} more new case to see how it matches your results.',
    pending_other:
      'Rate your confidence in {{count}} more new cases to see how it matches your results.',
    overconfident: 'You are right less often than you think.',
    underconfident: 'You are right more often than you think.',
    calibrated: 'Your confidence matches your results.',
    method: 'Correct final diagnoses, on your first attempt at each case.',
  },
  history: {
    title: 'History',
    untitledCase: 'Clinical case',
    flashSession: 'Flash session',
    mixedQuiz: 'Mixed MCQ',
    statuses: { in_progress: 'In progress', abandoned: 'Abandoned' },
    rejected: 'Only on this device',
    deleteEntry: 'Delete {{title}}, {{time}}',
  },
  deletion: {
    title: 'Delete from your history?',
    message: 'It is erased on all your devices, and no longer counts in your figures or reviews.',
  },
  empty: {
    title: 'No history yet',
    message: 'Play a case, a Flash session or a quiz, and your results appear here.',
  },
};
