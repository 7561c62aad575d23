import type { PaperValues } from '../../server/dev/fixtures.ts';
import type { QuestionRow } from '../../server/src/db/schema/index.ts';
import { renderFormulas } from '../../server/src/modules/papers/tex/formulas.ts';
import { endTrack } from '../support/mediaTracks.ts';
import { enrolStudent, signInNewStudent } from './dataSteps.ts';
import {
  LONG_PAPER,
  LONG_PROFILE,
  WIDE_FORMULA_QUESTION,
} from './longContent.ts';
import {
  openPath,
  pressButton,
  pressKeys,
  waitForText,
} from './browserSteps.ts';
import {
  combineSteps,
  getPathParam,
  type Messages,
  type Step,
} from './scene.ts';
import { findMock } from './sceneData.ts';

export function openPreExam(sessionParamName: string): Step {
  return combineSteps(
    signInNewStudent(),
    enrolStudent(sessionParamName),
    openPath('/get-ready/:enrolmentId'),
  );
}

export function startExam({ proctoring, attempt }: Messages): Step {
  return combineSteps(
    pressButton(proctoring.preExam.start),
    waitForText(attempt.save.saved),
  );
}

export function startMock({ attempt }: Messages): Step {
  return combineSteps(
    pressButton(attempt.mockStart.start),
    waitForText(attempt.save.saved),
  );
}

export function openStarterMock(examCode: string, classLevel: number): Step {
  return combineSteps(signInNewStudent({ classLevel }), context => {
    context.paper = findMock(context.data.mocks, examCode, classLevel);
    return openPath(`/practice/mocks/${context.paper.id}`)(context);
  });
}

function openNewMock(values: PaperValues): Step {
  return async context => {
    const { id } = await context.server.fixtures.createPaper({
      ...values,
      examId: getPathParam(context, 'rmoExamId'),
    });
    await openPath(`/practice/mocks/${id}`)(context);
  };
}

/** Appends a 60th question, whose options are figures from the starter mocks. */
export const openLongMock = combineSteps(
  signInNewStudent({ ...LONG_PROFILE, classLevel: LONG_PAPER.classLevel }),
  context => {
    const optionImages = context.data.mocks
      .flatMap(mock => mock.questions.flatMap(({ image }) => image ?? []))
      .slice(0, 4);
    const question = {
      text: 'Which picture shows a pattern?',
      options: optionImages.map(() => ''),
      optionImages,
    };
    return openNewMock({
      ...LONG_PAPER,
      sections: [
        ...LONG_PAPER.sections,
        { name: 'Pictures', questions: [question] },
      ],
    })(context);
  },
);

export const openOneMinuteMock = combineSteps(
  signInNewStudent({ classLevel: 8 }),
  openNewMock({ title: 'Speed round', classLevel: 8, durationMinutes: 1 }),
);

export const openWideFormulaMock = combineSteps(
  signInNewStudent({ classLevel: 8 }),
  async context => {
    const { text, options } = WIDE_FORMULA_QUESTION;
    const formulas = await renderFormulas([text, ...options].join(' '));
    await openNewMock({
      classLevel: 8,
      sections: [{ questions: [{ text, options, formulas }] }],
    })(context);
  },
);

/** A wide variant closes the palette's sheet, so each narrow one reopens it. */
export function capturePalette({ attempt }: Messages): Step {
  return async ({ page, captureVariants }) => {
    const button = page.getByRole('button', { name: attempt.palette.title });
    await captureVariants('palette', {
      async restoreState() {
        if (await button.isVisible()) {
          await button.click();
        }
      },
    });
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  };
}

export function openQuestion({ attempt }: Messages, number: number): Step {
  return combineSteps(
    pressButton(attempt.palette.title),
    pressButton(attempt.palette.cell.replace('{{number}}', String(number))),
    ({ page }) => page.getByRole('dialog').waitFor({ state: 'hidden' }),
  );
}

/** Opens the starter mock's question for which `measureQuestion` is largest. */
export function openLargestQuestion(
  messages: Messages,
  measureQuestion: (question: QuestionRow) => number,
): Step {
  return context => {
    const sizes = context.paper?.questions.map(measureQuestion) ?? [];
    return openQuestion(
      messages,
      sizes.indexOf(Math.max(...sizes)) + 1,
    )(context);
  };
}

/** Leaves a question in each of the palette's five states, and stops on the sixth. */
export const answerQuestions = pressKeys(
  ...['a', 'b', '', 'cm', 'm'].flatMap(keys => [...keys, 'ArrowRight']),
  'c',
);

/** Later requests fail too, so that the app's automatic retry does not close the dialog. */
export function disconnectDevice(trackKind: 'audio' | 'video'): Step {
  return async ({ page }) => {
    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('No device', 'NotFoundError'));
    });
    await endTrack(page, trackKind);
  };
}

/** Chromium's fake prompt accepts every request, so the refusal is made in the page. */
export const denyDevices: Step = async ({ page }) => {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
};

export const fillStorage: Step = ({ page }) =>
  page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });

export const movePlayerToOtherTab: Step = async ({ page }) => {
  const playerUrl = page.url();
  await page.goto('about:blank');
  const otherTab = await page.context().newPage();
  await otherTab.goto(playerUrl);
  await otherTab.getByRole('timer').waitFor();
  await page.goto(playerUrl);
};
