import path from 'node:path';
import { addDays } from 'date-fns';
import {
  openPath,
  overrideResponse,
  pressButton,
  pressControl,
} from './browserSteps.ts';
import { resizeWindow } from './captureVariants.ts';
import { signInStaff } from './dataSteps.ts';
import { LONG_PAPER, LONG_PROFILE } from './longContent.ts';
import { combineSteps, getPathParam, type Step } from './scene.ts';
import { LONG_NAME_IDENTIFIER } from './sceneData.ts';

const ATTEMPT_REVIEW_PATH = 'admin/proctoring/attempts/*';
const PAST_INSTANT = '2027-01-05T04:30:00Z';

export function openConsole(pagePath: string): Step {
  return combineSteps(signInStaff(), openPath(`/admin/${pagePath}`));
}

export const openDrawer = combineSteps(
  ({ page }) => resizeWindow(page, 390),
  pressButton('Open the menu'),
  ({ page }) => page.getByRole('dialog').waitFor(),
);

/** The drawer has its own account menu, which mounts closed whenever the window becomes narrow. */
export const reopenAccountMenuOnResize: Step = ({ page }) =>
  page.evaluate(() =>
    new MutationObserver(() =>
      document
        .querySelector<HTMLElement>('[role=dialog] [aria-expanded=false]')
        ?.click(),
    ).observe(document.body, { childList: true, subtree: true }),
  );

export const waitForAlert: Step = ({ page }) =>
  page.getByRole('alert').first().waitFor();

/** Cancels the notification's auto-close timeout, as a pointer over it does. */
export const holdNotification: Step = async ({ page }) => {
  await page.getByRole('alert').dispatchEvent('mouseover');
};

/** Waits for the handlers in progress, which would throw once the page closes. */
export const removeOverrides: Step = ({ page }) =>
  page.unrouteAll({ behavior: 'wait' });

export const expireSession: Step = ({ page }) => page.context().clearCookies();

export const refetchQueries: Step = ({ page }) =>
  page.evaluate(() => dispatchEvent(new Event('visibilitychange')));

/** Waits for a warning above the page's title. */
export const waitForPageWarning: Step = ({ page }) =>
  page.locator('[role=status] + * h1').waitFor();

export const runJobs: Step = ({ server }) => server.runJobs();

/** A capture moves the pointer away, so the tooltip is opened by keyboard focus. */
export function openTooltip(buttonName: string): Step {
  return async ({ page }) => {
    await page.getByRole('button', { name: buttonName }).focus();
    await page.keyboard.press('Shift+Tab');
    await page.keyboard.press('Tab');
    await page.getByRole('tooltip', { name: buttonName }).waitFor();
  };
}

export function selectOption(label: string, optionLabel: string): Step {
  return ({ page }) =>
    page.getByLabel(label, { exact: true }).selectOption(optionLabel);
}

export function chooseMenuItem(buttonName: string, itemName: string): Step {
  return combineSteps(
    pressButton(buttonName),
    pressControl('menuitem', itemName),
  );
}

/** Captures the menu that the previous step opened, then closes it. */
export function captureMenu(stateName: string): Step {
  return async ({ page, captureVariants }) => {
    await page.getByRole('menu').waitFor();
    await captureVariants(stateName, { isFullPage: true });
    await page.keyboard.press('Escape');
    await page.getByRole('menu').waitFor({ state: 'hidden' });
  };
}

export function overrideListAsEmpty(apiPath: string): Step {
  return overrideResponse(apiPath, { items: [], nextCursor: null });
}

export function failScript(moduleName: string): Step {
  return ({ page }) =>
    page.route(`**/${moduleName}-*.js`, route => route.abort());
}

export function chooseQuestionFile(...lines: string[]): Step {
  return ({ page }) =>
    page.getByLabel('Question file').setInputFiles({
      name: 'questions.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\n')),
    });
}

export const chooseOversizedFile = chooseQuestionFile('A'.repeat(6_000_000));

export const chooseTwoSheetFile: Step = ({ page }) =>
  page
    .getByLabel('Question file')
    .setInputFiles(path.join(import.meta.dirname, '../admin/twoSheets.xlsx'));

/** Sets `:draftId`. The first question has an image without a description, which prevents publishing. */
export const createLongDraft: Step = async context => {
  const [image] = context.data.mocks.flatMap(({ questions }) =>
    questions.flatMap(question => question.image ?? []),
  );
  const { id } = await context.server.fixtures.createPaper({
    ...LONG_PAPER,
    examId: getPathParam(context, 'rmoExamId'),
    publishedAt: null,
    sections: [
      {
        name: 'Pictures',
        questions: [
          {
            text: 'What is $\\frac{3}{4}$ of the largest number?',
            image: image && { ...image, description: '' },
          },
        ],
      },
      ...LONG_PAPER.sections.slice(0, 1),
    ],
  });
  context.pathParams.draftId = id;
};

export const editDraftAsOtherAuthor: Step = async context => {
  const author = await context.server.signInStaff('author');
  const paperPath = `/admin/papers/${getPathParam(context, 'draftId')}`;
  const [question] = (await author.get(paperPath)).body.questions;
  await author
    .put(`${paperPath}/questions/${question.id}`, {
      ...question,
      text: 'What is half of the largest number?',
    })
    .expect(200);
};

export const deleteQuestionAsOtherAuthor: Step = async context => {
  const author = await context.server.signInStaff('author');
  const paperPath = `/admin/papers/${getPathParam(context, 'draftId')}`;
  const [question] = (await author.get(paperPath)).body.questions;
  await author
    .delete(`${paperPath}/questions/${question.id}?version=${question.version}`)
    .expect(200);
};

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

export const openDroppedQuestion: Step = ({ page }) =>
  page
    .getByRole('row', { name: 'Dropped' })
    .getByRole('button', { name: 'Correct key…' })
    .click();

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
