export const englishProtectedWords = ``;
