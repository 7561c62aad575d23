import { buffer } from 'node:stream/consumers';
import {
  signInDemoStudent,
  signInLongNameStudent,
  signInNewStudent,
} from '../dataSteps.ts';
import {
  captureFullPage,
  captureState,
  openPath,
  overrideResponse,
  pressButton,
  pressControl,
  waitForText,
} from '../browserSteps.ts';
import { LONG_PROFILE } from '../longContent.ts';
import type { Messages, Scenes, Step } from '../scene.ts';

/** Simulated cohorts usually tie at the top, and a large tie replaces the podium. */
const UNTIED_ENTRIES = [
  { name: 'Meera N.', state: 'Kerala' },
  { name: 'Venkatanarasimha C.', state: LONG_PROFILE.state },
  { name: null, state: 'Uttar Pradesh' },
  { name: 'Kabir M.', state: 'Punjab' },
  { name: 'Tenzin B.', state: 'Sikkim' },
].map((entry, index) => ({
  ...entry,
  position: index + 1,
  rank: index + 1,
  score: 15 - index,
  isOwn: false,
}));

/** Downloads the certificate and opens the verification link that it contains. */
function openCertificateLink(buttonName: string): Step {
  return async context => {
    const [download] = await Promise.all([
      context.page.waitForEvent('download'),
      pressButton(buttonName)(context),
    ]);
    const pdf = await buffer(await download.createReadStream());
    await openPath(pdf.toString('latin1').match(/\/verify\/[^)]+/)?.[0] ?? '')(
      context,
    );
  };
}

export function createResultScenes({ questions, results }: Messages): Scenes {
  return {
    results: [signInDemoStudent, openPath('/results'), captureFullPage('list')],
    'results-long-name': [
      signInLongNameStudent,
      openPath('/results'),
      captureFullPage('every-status'),
      openPath('/results/:topperAttemptId'),
      captureFullPage('full-marks'),
      openPath('/results/:revisedAttemptId'),
      captureState('revised'),
      openPath(
        '/results/:revisedAttemptId/review?questionId=:droppedQuestionId',
      ),
      captureFullPage('dropped-question'),
      openPath('/results/:awaitedAttemptId'),
      captureState('awaiting'),
      openPath('/results/:disqualifiedAttemptId'),
      captureState('disqualified'),
    ],
    'results-new-student': [
      signInNewStudent({ state: 'Goa' }),
      openPath('/results'),
      captureState('empty'),
      openPath('/practice/mistakes'),
      captureState('no-mistakes'),
      openPath('/leaderboards/:publishedSessionId'),
      ({ page }) => page.getByRole('radio', { checked: false }).click(),
      waitForText(results.leaderboard.emptyTitle),
      captureState('empty-leaderboard'),
    ],
    analysis: [
      signInDemoStudent,
      openPath('/results/:mockAttemptId'),
      captureFullPage('mock'),
      openPath('/results/:examAttemptId'),
      captureFullPage('exam'),
    ],
    certificate: [
      signInDemoStudent,
      openPath('/verify/unknown'),
      waitForText(results.certificate.unknownTitle),
      captureState('unknown'),
      openPath('/results/:examAttemptId'),
      openCertificateLink(results.certificate.share),
      captureState('genuine'),
      overrideResponse('certificates/*', { status: 'superseded' }),
      ({ page }) => page.reload(),
      waitForText(results.certificate.supersededTitle),
      captureState('superseded'),
    ],
    review: [
      signInDemoStudent,
      openPath('/results/:mockAttemptId/review'),
      pressControl('radio', results.review.filters.wrong),
      captureFullPage('wrong'),
      pressControl('radio', results.review.filters.skipped),
      captureState('empty'),
    ],
    mistakes: [
      signInDemoStudent,
      openPath('/practice/mistakes'),
      captureState('list'),
      openPath('/results/:mockAttemptId/practice/1'),
      pressButton(questions.practice.finish),
      captureState('finished'),
    ],
    leaderboard: [
      signInDemoStudent,
      openPath('/leaderboards/:publishedSessionId'),
      captureState('india'),
    ],
    'leaderboard-podium': [
      signInDemoStudent,
      overrideResponse('sessions/*/leaderboard*', {
        items: UNTIED_ENTRIES,
        firstRankCount: 1,
        nextCursor: null,
      }),
      openPath('/leaderboards/:publishedSessionId'),
      captureState('india'),
    ],
    'leaderboard-tied': [
      signInLongNameStudent,
      openPath('/leaderboards/:tiedSessionId'),
      captureState('india'),
      ({ page }) => page.getByRole('radio', { checked: false }).click(),
      captureState('state'),
    ],
  };
}
