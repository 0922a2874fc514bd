/** Only a web page has a language of its own to tell screen readers. */
export const declareLanguage = (_language: string): void => undefined;
