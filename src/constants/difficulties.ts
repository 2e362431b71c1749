/** Translation keys of the case difficulties. Difficulty `n` is at index `n - 1`. */
export const difficultyKeys = ['easy', 'medium', 'hard'] as const;
