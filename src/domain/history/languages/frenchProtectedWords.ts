export const frenchProtectedWords = ``;
