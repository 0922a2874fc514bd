export const declareLanguage = (language: string): void => {
  document.documentElement.lang = language;
};
