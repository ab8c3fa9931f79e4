import { I18n } from 'i18n-js';

import en from './en.json';
import es from './es.json';

export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];

type Message = string | { one: string; other: string };
type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends Message ? Key : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];
export type MessageKey = KeyPaths<typeof en>;

const i18n = new I18n({ en, es }, { locale: 'en' });
let localeTag = 'en-GB';
let numberFormat = new Intl.NumberFormat(localeTag);

// A single pass, so that a name containing "%{count}" or "$&" is inserted as typed.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    typeof values[name] === 'number' ? formatNumber(values[name]) : values[name],
  );

/** Takes the catalogue from the first supported locale, and date and number formats from the first locale. */
export function setLocale(deviceLocales: { languageCode: string | null; languageTag: string }[]): void {
  const supportedLocale = deviceLocales.find(({ languageCode }) => languages.some((code) => code === languageCode));
  i18n.locale = supportedLocale?.languageCode ?? 'en';
  localeTag = deviceLocales[0].languageTag;
  numberFormat = new Intl.NumberFormat(localeTag);
}

export function getLanguage(): Language {
  return i18n.locale as Language;
}

export function getLocaleTag(): string {
  return localeTag;
}

export function translateMessage(key: MessageKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}

/** Returns "Ann, Ben and 3 more" for five names and a `maxCount` of 2. */
export function formatNameList(names: string[], maxCount: number): string {
  const listedNames = names.slice(0, maxCount).join(', ');
  if (names.length <= maxCount) return listedNames;
  return translateMessage('common.andMore', { names: listedNames, remaining: names.length - maxCount });
}

/** Groups digits for the locale and uses a true minus sign (U+2212). */
export function formatNumber(value: number): string {
  return numberFormat.format(value).replace('-', '−');
}
