export const progress = {
  title: 'Progress',
  pending: 'Your progress has not reached this phone yet.',
  fetchNow: 'Fetch it now',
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
    pending_one: 'Say how sure you are in {{count}} more new case to compare the two.',
    pending_other: 'Say how sure you are in {{count}} more new cases to compare the two.',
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
