import { expect, it } from 'vitest';
import { parseConfig, productionConfigSchema } from '../../src/config.ts';

it.each(['DATABASE_URL', 'PUBLIC_URL', 'TOKEN_SECRET', 'SMTP_URL'])(
  'has no production default for %s',
  variable => {
    expect(() => parseConfig(productionConfigSchema, {})).toThrow(variable);
  },
);

it('refuses a plain-HTTP public address in production', () => {
  expect(() =>
    parseConfig(productionConfigSchema, { PUBLIC_URL: 'http://padak.example' }),
  ).toThrow('PUBLIC_URL: expected an https:// address');
});
