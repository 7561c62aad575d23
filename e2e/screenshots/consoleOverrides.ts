// Steps that replace API responses, for console states that the demo data does not reach.
import { addDays } from 'date-fns';
import { overrideResponse } from './browserSteps.ts';
import { LONG_PROFILE } from './longContent.ts';
import { combineSteps, type Step } from './scene.ts';
import { LONG_NAME_IDENTIFIER } from './sceneData.ts';

const ATTEMPT_REVIEW_PATH = 'admin/proctoring/attempts/*';
const PAST_INSTANT = '2027-01-05T04:30:00Z';

/** Waits for the handlers in progress, which would throw once the page closes. */
export const removeOverrides: Step = ({ page }) =>
  page.unrouteAll({ behavior: 'wait' });

export function overrideListAsEmpty(apiPath: string): Step {
  return overrideResponse(apiPath, { items: [], nextCursor: null });
}

export const overrideOverviewWithoutExams = combineSteps(
  overrideResponse('admin/overview', {
    studentCount: 0,
    upcomingEnrolmentCount: 0,
    attemptsInProgressCount: 0,
    draftPaperCount: 0,
    oldestDeletionRequestedAt: null,
    waitingSessions: [],
    readiness: [],
  }),
  overrideListAsEmpty(
    'admin/{exams,pending-republications,proctoring/sessions}*',
  ),
);

/** Leaves every class with a draft exam paper and no session. */
export const overrideReadiness: Step = context =>
  overrideResponse('admin/overview', {
    readiness: context.data.mocks.map(({ id, examId, classLevel }) => ({
      examId,
      classLevel,
      hasSyllabus: true,
      sample: { id, isPublished: true },
      mock: { id, isPublished: true },
      paper: { id, isPublished: false },
      sessionStartsAt: null,
    })),
  })(context);

export const overrideReviewWithLateUpload = overrideResponse(
  ATTEMPT_REVIEW_PATH,
  {
    studentName: LONG_PROFILE.name,
    school: LONG_PROFILE.school,
    score: 41,
    flags: [
      { type: 'lateUpload', count: 1, severity: 'high' },
      { type: 'silentClient', count: 1, severity: 'medium' },
      { type: 'sharedAccount', count: 1, severity: 'medium' },
    ],
    snapshotCount: 0,
    events: [],
    lateUpload: {
      receivedAt: PAST_INSTANT,
      changedAnswerCount: 4,
      earlierScore: 29,
    },
    sharedAccountAttempts: [
      { attemptId: 'sibling', studentName: 'Ira Chakravarthy', score: 38 },
    ],
  },
);

export const overrideReviewWithVerdict = overrideResponse(ATTEMPT_REVIEW_PATH, {
  reviewStatus: 'disqualified',
  verdict: {
    verdict: 'disqualified',
    reason: 'A second person answered.',
    reviewerName: 'Deepa Nair',
    reviewedAt: PAST_INSTANT,
  },
});

/** The verdict predates a flag, and the late upload changes no answer. */
export const overrideReviewWithOutdatedVerdict = overrideResponse(
  ATTEMPT_REVIEW_PATH,
  {
    reviewStatus: 'pending',
    verdict: {
      verdict: 'cleared',
      reason: 'Reviewed, and no malpractice was found.',
      reviewerName: 'Deepa Nair',
      reviewedAt: PAST_INSTANT,
    },
    lateUpload: {
      receivedAt: PAST_INSTANT,
      changedAnswerCount: 0,
      earlierScore: 23,
    },
  },
);

export const overrideResultsWithLateUpload: Step = ({ page }) =>
  page.route('**/api/v1/admin/sessions/*/results', async route => {
    const results = await (await route.fetch()).json();
    results.versions[0].underReviewCount = 1;
    await route.fulfill({ json: results });
  });

export const overrideClosedDeletionRequests = overrideResponse(
  'admin/deletion-requests*',
  {
    items: ['account', 'student'].map(scope => ({
      id: scope,
      scope,
      status: 'completed',
      requestedAt: '2026-12-20T04:30:00Z',
      dueAt: '2027-01-19T04:30:00Z',
      closedAt: PAST_INSTANT,
      identifier: null,
      students: [],
    })),
  },
);

export const overrideStaffStatuses = overrideResponse('admin/staff', {
  items: [
    {
      name: LONG_PROFILE.guardianName,
      email: LONG_NAME_IDENTIFIER,
      status: 'active',
    },
    { name: 'Arun Das', email: 'arun@padak.test', status: 'invited' },
    {
      name: 'Farah Khan',
      email: 'farah@padak.test',
      status: 'invited',
      invitationExpiresAt: PAST_INSTANT,
    },
    { name: 'Meera Iyer', email: 'meera@padak.test', status: 'deactivated' },
  ].map(member => ({
    id: member.email,
    role: 'reviewer',
    invitationExpiresAt: null,
    createdAt: PAST_INSTANT,
    ...member,
  })),
});

/** Replaces the syllabi with those of Class 7 and 8. */
export const overrideSyllabiWithoutFirstClass = overrideResponse(
  'admin/exams/*/syllabi',
  {
    items: [7, 8].map(classLevel => ({
      classLevel,
      sections: [{ name: 'Space', topics: ['Planets'] }],
    })),
  },
);

/** One request is overdue and one is due soon. */
export const overrideUrgentDeletionRequests: Step = context =>
  overrideResponse('admin/deletion-requests*', {
    items: [-2, 3].map(remainingDays => ({
      id: String(remainingDays),
      scope: 'account',
      status: 'pending',
      requestedAt: addDays(context.server.clock.getNow(), remainingDays - 30),
      dueAt: addDays(context.server.clock.getNow(), remainingDays),
      identifier: LONG_NAME_IDENTIFIER,
      students:
        remainingDays < 0 ? [{ id: 'student', name: LONG_PROFILE.name }] : [],
    })),
  })(context);

export const overrideDisconnectedCandidate = combineSteps(
  overrideResponse('admin/sessions/*/monitor', {
    enrolled: 1,
    notStarted: 0,
    inProgress: 0,
    disconnected: 1,
    submitted: 0,
  }),
  overrideResponse('admin/sessions/*/candidates*', {
    items: [
      {
        enrolmentId: 'enrolment',
        attemptId: 'attempt',
        name: 'Rohan Verma',
        school: 'Model School',
        status: 'disconnected',
        answeredCount: 9,
        extraMinutes: 15,
        lastSeenAt: PAST_INSTANT,
        deadline: '2027-01-05T05:15:00Z',
        deviceModel: 'Redmi A3',
      },
    ],
  }),
);
