import { requireHttpsOrigin } from './httpClient';

it('accepts an HTTPS origin', () => {
  expect(requireHttpsOrigin('https://padak.example:8443')).toBe(
    'https://padak.example:8443',
  );
});

it.each([
  'http://padak.example',
  'padak.example',
  'https://padak.example/api/v1',
  '',
  undefined,
])('refuses %j', origin => {
  expect(() => requireHttpsOrigin(origin)).toThrow(
    'API_URL must be an https:// origin',
  );
});
