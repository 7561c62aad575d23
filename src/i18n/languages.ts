import { getLocales } from 'react-native-localize';

export const LANGUAGES = ['en', 'hi'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so it is not translated. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
};

function isLanguage(languageCode: string): languageCode is Language {
  return languageCode in LANGUAGE_NAMES;
}

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

/** Returns the first supported language among the device's preferred ones. */
export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find(isLanguage) ?? 'en'
  );
}
