import { signInDemoStudent } from '../dataSteps.ts';
import {
  captureState,
  failRequests,
  openPath,
  pressControl,
  setOffline,
  stallRequests,
  waitForText,
} from '../browserSteps.ts';
import type { Messages, Scenes } from '../scene.ts';

/** Every request except those that restore the sign-in. */
const CONTENT_REQUESTS = '(?!auth|account|app-config|time)';

const PATH_BY_SCREEN = {
  home: '/',
  catalogue: '/exams',
  'exam-detail': '/exams/:mathExamId',
  practice: '/practice',
  samples: '/practice/samples/:sampleSetId',
  'mock-start': '/practice/mocks/:mockId',
  mistakes: '/practice/mistakes',
  'pre-exam': '/get-ready/:missedEnrolmentId',
  player: '/attempts/:mockAttemptId',
  results: '/results',
  analysis: '/results/:examAttemptId',
  leaderboard: '/leaderboards/:publishedSessionId',
  notices: '/notices',
};

export function createQueryStateScenes({
  errors,
  navigation,
}: Messages): Scenes {
  const screens = Object.entries(PATH_BY_SCREEN);
  return {
    loading: [
      signInDemoStudent,
      stallRequests(CONTENT_REQUESTS),
      ...screens.flatMap(([name, path]) => [
        openPath(path),
        captureState(name, { isLoading: true }),
      ]),
    ],
    failed: [
      signInDemoStudent,
      failRequests(CONTENT_REQUESTS),
      ...screens.flatMap(([name, path]) => [
        openPath(path),
        waitForText(errors.loadFailed),
        captureState(name),
      ]),
    ],
    offline: [
      signInDemoStudent,
      openPath('/settings'),
      setOffline(true),
      pressControl('tab', navigation.titles.Results),
      waitForText(errors.notCached),
      captureState('not-cached'),
    ],
  };
}
