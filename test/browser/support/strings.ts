export const stringsOf = (language: string) => require(`../../../src/i18n/locales/${language}`).default;
