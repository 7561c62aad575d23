import { createLinking } from './linking';

function parsePath(entryRouteName, path) {
  const { getStateFromPath, config } = createLinking(entryRouteName);
  return getStateFromPath(path, config);
}

it('opens a linked screen above its own tab', () => {
  expect(parsePath('Tabs', '/results/attempt-1').routes).toMatchObject([
    { name: 'Tabs', state: { routes: [{ name: 'Results' }] } },
    { name: 'Analysis', params: { attemptId: 'attempt-1' } },
  ]);
});

it('opens a public page above the sign-in screen when signed out', () => {
  expect(parsePath('SignIn', '/privacy').routes).toMatchObject([
    { name: 'SignIn' },
    { name: 'Privacy' },
  ]);
});

it('ignores an unknown path', () => {
  expect(parsePath('Tabs', '/unknown/path')).toBeUndefined();
});

it.each([
  ['VerifyCode', '/sign-up'],
  ['ResetPassword', '/reset-password'],
])("keeps the identifier out of %s's URL", (name, expectedPath) => {
  const { getPathFromState, config } = createLinking('SignIn');
  const state = { routes: [{ name, params: { identifier: '9876543210' } }] };

  expect(getPathFromState(state, config)).toBe(expectedPath);
});
