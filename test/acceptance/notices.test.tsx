import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeNotifier } from '../fakeNotifier';
import { buildPushMessage, receivePush } from '../notices/noticeSteps';
import { renderApp } from '../renderApp';

beforeEach(() => jest.useFakeTimers());

it('acceptance 11: shows a pushed notice, and opens its detail on a tap', async () => {
  const notifier = createFakeNotifier('granted');
  const app = await renderApp({ signedIn: true, services: { notifier } });
  const { students } = app.server.state.accounts[0];
  await waitFor(() => expect(students[0].pushToken).toMatch(/^[\da-f]{64}$/));

  const notice = app.server.fixtures.createNotice({
    title: 'New exam date',
    body: 'Science moves to 31 January.',
  });
  await receivePush(app, buildPushMessage(notice, students));
  expect(notifier.shownMessages).toMatchObject([
    { title: 'New exam date', body: 'Science moves to 31 January.' },
  ]);
  await act(async () => notifier.tapNotification(notifier.shownMessages[0]));

  expect(
    await screen.findByRole('heading', { name: 'New exam date' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Science moves to 31 January.')).toBeOnTheScreen();
});
