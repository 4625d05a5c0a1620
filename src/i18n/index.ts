import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatDate, formatMonth } from '@/lib/dates';
import { formatCount, formatMoney } from '@/lib/money';
import { usePreferences } from '@/lib/preferences';
import { en } from './en';
import { sw } from './sw';

/** Each feature translates its own error codes under `errors`; they are looked up together. */
function mergeErrors<Strings extends { errors: object }>(strings: Strings): Strings {
  const featureErrors = Object.values(strings).map(group =>
    'errors' in group ? group.errors : {},
  );
  return { ...strings, errors: Object.assign({}, strings.errors, ...featureErrors) };
}

export const translations = { en: mergeErrors(en), sw: mergeErrors(sw) };

void i18next.use(initReactI18next).init({
  resources: { en: { translation: translations.en }, sw: { translation: translations.sw } },
  lng: usePreferences.getState().language,
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

const formatters = {
  money: formatMoney,
  date: formatDate,
  month: formatMonth,
  // Replaces the built-in formatter, which needs Intl.
  number: formatCount,
};
for (const [name, format] of Object.entries(formatters)) {
  i18next.services.formatter?.add(name, format);
}

usePreferences.subscribe(({ language }) => {
  if (language !== i18next.language) {
    void i18next.changeLanguage(language);
  }
});
