export const caseLibrary = {
  waiting_one: '{{count}} patient is waiting for you',
  waiting_other: '{{count}} patients are waiting for you',
  allSeen: 'You have seen every patient',
  filters: { specialty: 'Specialty', difficulty: 'Difficulty', status: 'Status' },
  anyValue: { specialty: 'All specialties', difficulty: 'Any difficulty', status: 'Any status' },
  difficulties: { easy: 'Easy', medium: 'Medium', hard: 'Hard' },
  statuses: { new: 'New', inProgress: 'In progress', done: 'Done' },
  score: 'Done, {{score}} of 100',
  noMatch: {
    title: 'No case matches',
    message: 'Try another specialty, difficulty or status.',
    action: 'Show all cases',
  },
  empty: {
    title: 'No cases yet',
    message: 'New patients appear here as soon as they are published.',
  },
  finished: {
    message: 'You scored {{score}} of 100 last time.',
    debrief: 'See the debrief',
    replay: 'Play again',
  },
};
