export const home = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  inProgress: { label: 'Case in progress', fallbackTitle: 'Your patient is waiting' },
  first: { label: 'Your first patient', action: 'Start your first case' },
  next: { label: 'Your next patient', action: 'Start this case' },
  library: {
    label: 'Clinical cases',
    action: 'Browse cases',
    noCases: { title: 'Meet a patient', message: 'Take the history, examine, then make the call.' },
    allDone: {
      title: 'No patient is waiting',
      message: 'Play a case again to improve your score.',
    },
  },
  flashToday: 'Flash today',
  toReview: 'To review',
  nothingDue: {
    title: 'Nothing to review today',
    message:
      'The vignettes and questions you miss come back here on a later day, then less and less often as you get them right.',
    action: 'Practise with Flash',
  },
  weakSpecialty: {
    titles: {
      cardiology: 'Work on cardiology',
      respiratory: 'Work on respiratory medicine',
      digestive: 'Work on digestive medicine',
      neurology: 'Work on neurology',
      infectious_diseases: 'Work on infectious diseases',
      renal_endocrine: 'Work on renal and endocrine medicine',
      obstetrics_gynaecology: 'Work on obstetrics and gynaecology',
      paediatrics: 'Work on paediatrics',
    },
    accuracy: 'Your weakest: {{percent}} of {{answerCount}} answers',
  },
  train: 'Train',
  tiles: {
    casesDone_one: '{{count}} of {{total}} done',
    casesDone_other: '{{count}} of {{total}} done',
    casesHint: 'Step by step',
    bookmarked_one: '{{count}} bookmarked',
    bookmarked_other: '{{count}} bookmarked',
    sheetsHint: 'The essentials',
    quizHint: 'Exam practice',
  },
};
