import type { Schemas } from '../../src/services/api';
import { createId } from '../../src/services/createId';
import { openLink } from '../appSteps';
import { createFakeServer, type FakeServer } from '../fakeServer';
import type { Fixtures } from '../fakeServer/fixtures';
import type { FakeAttempt, FakePaper } from '../fakeServer/state';
import type { RenderedApp } from '../renderWithRuntime';

const TAKEN_AT = '2027-01-03T04:30:00.000Z';

type SessionValues = Parameters<Fixtures['createScheduledExam']>[0];

/** `answers` has a character per question: the chosen option's letter, or `-`. The fixtures' key is A. */
export interface StudentHistory {
  server: FakeServer;
  studentId: string;
  addMock(answers: string, paper?: FakePaper): FakeAttempt;
  /** Its results are due a week before the fake's start time, by default. */
  addExam(answers: string, sessionValues?: SessionValues): FakeAttempt;
  openPath(path: string): Promise<RenderedApp>;
}

export function createStudentHistory(): StudentHistory {
  const server = createFakeServer();
  const { fixtures } = server;
  const studentId = createId();
  const signedInAs = fixtures.createAccount({ students: [{ id: studentId }] });

  function addSubmittedAttempt(
    answers: string,
    target: Partial<FakeAttempt>,
  ): FakeAttempt {
    const attempt = fixtures.createAttempt({
      studentId,
      startedAt: TAKEN_AT,
      submittedAt: TAKEN_AT,
      finalizedAt: TAKEN_AT,
      status: 'submitted',
      timeUsedSec: 2890,
      ...target,
    });
    attempt.responses = attempt.questionOrder.map(
      (questionId, index): Schemas['Attempt']['responses'][number] => ({
        attemptId: attempt.id,
        questionId,
        chosenIndex:
          answers[index] === '-' ? null : 'ABCD'.indexOf(answers.charAt(index)),
        markedForReview: false,
        timeSpentSec: 38,
        updatedAt: TAKEN_AT,
      }),
    );
    return attempt;
  }

  return {
    server,
    studentId,
    addMock: (
      answers,
      paper = fixtures.createPaper({
        sections: [{ questions: answers.length }],
      }),
    ) => addSubmittedAttempt(answers, { paperId: paper.id }),
    addExam(answers, sessionValues) {
      const { session } = fixtures.createScheduledExam({
        startsAt: TAKEN_AT,
        resultsAt: '2027-01-10T04:30:00.000Z',
        paper: { sections: [{ questions: answers.length }] },
        ...sessionValues,
      });
      return addSubmittedAttempt(answers, {
        enrolmentId: fixtures.createEnrolment({
          studentId,
          sessionId: session.id,
        }).id,
      });
    },
    openPath: path => openLink(path, { server, signedInAs }),
  };
}
