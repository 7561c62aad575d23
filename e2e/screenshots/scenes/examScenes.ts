import { leaveTab } from '../../proctoring/proctoredTest.ts';
import { recordOpenedTracks } from '../../support/mediaTracks.ts';
import {
  enrolStudent,
  signInDemoStudent,
  signInLongNameStudent,
  signInNewStudent,
  startOnOtherDevice,
} from '../dataSteps.ts';
import { LONG_PROFILE } from '../longContent.ts';
import {
  captureDialog,
  captureFullPage,
  captureState,
  failRequests,
  openPath,
  pressButton,
  pressControl,
  pressKeys,
  setOffline,
  waitForText,
} from '../browserSteps.ts';
import {
  answerQuestions,
  capturePalette,
  denyDevices,
  disconnectDevice,
  fillStorage,
  movePlayerToOtherTab,
  openLargestQuestion,
  openLongMock,
  openOneMinuteMock,
  openPreExam,
  openQuestion,
  openStarterMock,
  openWideFormulaMock,
  startExam,
  startMock,
} from '../playerSteps.ts';
import type { Messages, Scenes, Step } from '../scene.ts';

function captureQuestion(stateName: string): Step {
  return captureState(stateName, { includesSmallPhone: true });
}

function createStarterPaperSteps(
  messages: Messages,
  classLevel: number,
): Step[] {
  return [
    openStarterMock('MATH', classLevel),
    startMock(messages),
    openLargestQuestion(
      messages,
      ({ text, options }) => [text, ...options].join().length,
    ),
    captureQuestion('longest'),
    openLargestQuestion(messages, ({ image }) => image?.width ?? 0),
    pressControl('radio', 'A.'),
    captureQuestion('figure'),
  ];
}

export function createExamScenes(messages: Messages): Scenes {
  const { attempt, common, exams, proctoring, questions } = messages;
  return {
    proctored: [
      ({ page }) => recordOpenedTracks(page),
      openPreExam('proctoredSessionId'),
      waitForText(proctoring.faces.one),
      captureFullPage('pre-exam'),
      pressButton(proctoring.photo.take),
      waitForText(proctoring.photo.retake),
      captureState('photo-taken'),
      startExam(messages),
      answerQuestions,
      waitForText(attempt.save.saved),
      captureQuestion('player'),
      ({ page }) => leaveTab(page, 3),
      captureDialog('warning'),
      disconnectDevice('audio'),
      captureDialog('microphone-lost'),
      disconnectDevice('video'),
      captureDialog('camera-lost'),
    ],
    exam: [
      openPreExam('openSessionId'),
      captureState('pre-exam'),
      startExam(messages),
      answerQuestions,
      capturePalette(messages),
      setOffline(true),
      pressKeys('b'),
      waitForText(attempt.save.offline),
      captureQuestion('offline'),
      pressButton(attempt.player.submit),
      waitForText(attempt.submit.title.exam),
      captureState('submit'),
      pressButton(attempt.submit.confirm.exam),
      waitForText(attempt.submitted.offlineTitle),
      captureFullPage('submitted-offline'),
      setOffline(false),
      waitForText(attempt.submitted.confirmed.answerCount),
      captureState('submitted'),
      openPath('/get-ready/:enrolmentId'),
      waitForText(proctoring.finished.title),
      captureState('already-attempted'),
    ],
    takeover: [
      signInNewStudent(LONG_PROFILE),
      enrolStudent('openSessionId'),
      startOnOtherDevice,
      openPath('/'),
      captureState('home'),
      pressButton(exams.actions.running),
      waitForText(proctoring.takeover.title),
      captureState('offer'),
      pressButton(proctoring.takeover.action),
      waitForText(proctoring.takeover.confirmMessage),
      captureState('confirm'),
      pressButton(proctoring.takeover.confirm),
      waitForText(attempt.save.saved),
      startOnOtherDevice,
      pressKeys('a'),
      waitForText(attempt.takenOver.title),
      captureState('moved-away'),
    ],
    resume: [
      signInNewStudent(),
      enrolStudent('openSessionId'),
      startOnOtherDevice,
      // Without the attempt's record, the app assumes that this device holds it.
      ({ page }) => page.route('**/api/v1/attempts/*', route => route.abort()),
      openPath('/get-ready/:enrolmentId'),
      ({ page }) =>
        page
          .getByRole('button', {
            name: proctoring.resume.action,
            disabled: false,
          })
          .waitFor(),
      captureState('offer'),
    ],
    'pre-exam-denied': [
      denyDevices,
      openPreExam('upcomingSessionId'),
      waitForText(proctoring.status.blocked),
      pressButton(proctoring.openSettings),
      captureFullPage('countdown'),
    ],
    'pre-exam': [
      signInLongNameStudent,
      openPath('/get-ready/:missedEnrolmentId'),
      captureState('closed'),
      openPath('/get-ready/unknown'),
      captureState('not-enrolled'),
    ],
    'device-check': [
      signInDemoStudent,
      openPath('/device-check'),
      waitForText(proctoring.deviceCheck.ready),
      captureState('ready'),
    ],
    'player-class-1': createStarterPaperSteps(messages, 1),
    'player-class-6': [
      ...createStarterPaperSteps(messages, 6),
      pressButton(questions.zoomImage),
      captureDialog('zoom'),
      pressButton(common.close),
      captureDialog('leave'),
    ],
    'player-class-10': [
      ...createStarterPaperSteps(messages, 10),
      openLargestQuestion(
        messages,
        ({ text, options }) => [text, ...options].join().split('\\').length,
      ),
      captureQuestion('formulas'),
    ],
    'player-wide-formula': [
      openWideFormulaMock,
      startMock(messages),
      captureQuestion('question'),
    ],
    'time-limit': [
      openOneMinuteMock,
      startMock(messages),
      captureState('last-minute'),
      waitForText(attempt.submitted.confirmed.titles.deadline),
      captureState('submitted'),
    ],
    'player-expired': [
      openPreExam('openSessionId'),
      startExam(messages),
      failRequests('attempts/.+/(responses|submit)', 401, 'unauthenticated'),
      failRequests('auth/refresh', 401, 'invalid_refresh_token'),
      pressKeys('a'),
      waitForText(attempt.save.signInRequired),
      captureQuestion('signed-out'),
    ],
    'player-refused': [
      openPreExam('openSessionId'),
      startExam(messages),
      failRequests('attempts/.+/(responses|submit)', 409, 'attempt_finalized'),
      pressKeys('a'),
      waitForText(attempt.save.refused),
      captureState('question'),
      pressButton(attempt.player.submit),
      pressButton(attempt.submit.confirm.exam),
      waitForText(attempt.submitted.refused.title),
      captureState('submitted'),
    ],
    'player-storage-full': [
      openPreExam('openSessionId'),
      startExam(messages),
      fillStorage,
      pressKeys('a'),
      waitForText(attempt.save.storageFailed),
      captureState('question'),
    ],
    'player-other-tab': [
      openPreExam('openSessionId'),
      startExam(messages),
      movePlayerToOtherTab,
      waitForText(attempt.otherTab.title),
      captureState('refused'),
    ],
    'long-mock': [
      openLongMock,
      captureFullPage('instructions'),
      startMock(messages),
      pressKeys('a'),
      captureFullPage('question'),
      openQuestion(messages, 60),
      captureState('picture-options'),
      capturePalette(messages),
      pressButton(attempt.player.submit),
      pressButton(attempt.submit.confirm.mock),
      waitForText(attempt.submitted.confirmed.answerCount),
      captureState('submitted'),
      pressButton(attempt.submitted.seeAnalysis),
      captureFullPage('analysis'),
    ],
  };
}
