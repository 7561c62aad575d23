import { expect, it } from 'vitest';
import { normalizeIdentifier } from '../../src/modules/auth/identifier.ts';

it.each([
  '98765 43210',
  '09876543210',
  '+91-98765-43210',
  '919876543210',
  ' (98765) 43210 ',
])('normalizes %j to one mobile number', text => {
  expect(normalizeIdentifier(text)).toBe('+919876543210');
});

it.each(['6000000001', '6543210987', '7012345678', '8012345678', '9123456789'])(
  'accepts the mobile number %s',
  text => {
    expect(normalizeIdentifier(text)).toBe(`+91${text}`);
  },
);

it('ignores the case and outer spaces of an email address', () => {
  expect(normalizeIdentifier('  Lakshmi.Rao@Example.COM ')).toBe(
    'lakshmi.rao@example.com',
  );
});

it.each([
  '',
  '98765',
  '1234567890',
  '+14155550123',
  'call 9876543210',
  'lakshmi@',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
])('refuses %j', text => {
  expect(normalizeIdentifier(text)).toBeUndefined();
});
