import { en } from '../locales/en';
import { hi } from '../locales/hi';

function listPlaceholders(messages, path = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/\{\{\w+/g))].map(
          name => `${path}${key} ${name}`,
        )
      : listPlaceholders(value, `${path}${key}.`),
  );
}

it('uses the same placeholders in Hindi as in English', () => {
  // A singular form may spell the number out in one language only.
  const isRequired = placeholder => !placeholder.endsWith('_one {{count');

  expect(listPlaceholders(hi).filter(isRequired).sort()).toEqual(
    listPlaceholders(en).filter(isRequired).sort(),
  );
});

it('selects plural forms on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;

  jest.isolateModules(() => {
    require('../platform/native/polyfills');
    const { i18n } = require('./index');
    // Hindi uses the singular for 0, which i18next's own fallback rule does not.
    const text = i18n.t('dates.units.hours', { count: 0, lng: 'hi' });
    Intl.PluralRules = PluralRules;

    expect(text).toBe('0 घंटा');
  });
});
