import { groupItems, sumBy } from '../aggregation.ts';
import type { Findings, WeakSection } from '../results.schemas.ts';
import type { AnswerKey } from './answerKey.ts';
import type { ComparedAnswer } from './comparison.ts';
import { getQuestionIds, hasRightAnswer, isMissed } from './markedAnswers.ts';

/** One question is too little evidence to call a section or a topic weak or strong. */
const MIN_EVIDENCE_COUNT = 2;
const WEAK_BELOW_SHARE = 0.75;
const EASY_FROM_PERCENT = 60;
const RUSHED_BELOW_RATIO = 0.5;
const SLOW_ABOVE_RATIO = 1.5;
const MAX_WEAK_SECTION_COUNT = 2;
const MAX_WEAK_TOPIC_COUNT = 3;

/** A section or a topic. */
interface QuestionGroup {
  name: string;
  answers: ComparedAnswer[];
  missedAnswers: ComparedAnswer[];
  correctCount: number;
  correctShare: number;
}

function groupQuestions(
  allAnswers: ComparedAnswer[],
  field: 'section' | 'topic',
): QuestionGroup[] {
  return groupItems(allAnswers, ({ question }) => question[field]).map(
    ([name, answers]) => {
      const missedAnswers = answers.filter(isMissed);
      const correctCount = answers.length - missedAnswers.length;
      return {
        name,
        answers,
        missedAnswers,
        correctCount,
        correctShare: correctCount / answers.length,
      };
    },
  );
}

function isWeak({ missedAnswers, correctShare }: QuestionGroup): boolean {
  return (
    missedAnswers.length >= MIN_EVIDENCE_COUNT &&
    correctShare < WEAK_BELOW_SHARE
  );
}

function isEasy({ averages }: ComparedAnswer): boolean {
  return averages !== null && averages.correctPercent >= EASY_FROM_PERCENT;
}

function findWeakTopics(answers: ComparedAnswer[]): WeakSection['topics'] {
  return groupQuestions(answers, 'topic')
    .filter(isWeak)
    .sort(
      (first, second) =>
        second.missedAnswers.length - first.missedAnswers.length,
    )
    .slice(0, MAX_WEAK_TOPIC_COUNT)
    .map(({ name, missedAnswers }) => ({
      name,
      missedQuestionIds: getQuestionIds(missedAnswers),
    }));
}

function findWeakSections(
  allAnswers: ComparedAnswer[],
  sections: AnswerKey['sections'],
): WeakSection[] {
  return groupQuestions(allAnswers, 'section')
    .filter(isWeak)
    .sort(
      (first, second) =>
        first.correctShare - second.correctShare ||
        second.missedAnswers.length - first.missedAnswers.length,
    )
    .slice(0, MAX_WEAK_SECTION_COUNT)
    .map(({ name, answers, missedAnswers }) => ({
      name,
      advice: sections.find(section => section.name === name)?.advice ?? '',
      missedQuestionIds: getQuestionIds(missedAnswers),
      easyMissedCount: missedAnswers.filter(isEasy).length,
      topics: findWeakTopics(answers),
    }));
}

/** The best section, or else the best topic. Nothing is both a strength and a weakness. */
function findStrength(
  answers: ComparedAnswer[],
  weakSections: WeakSection[],
): Findings['strength'] {
  const weakNames = weakSections
    .flatMap(section => [section, ...section.topics])
    .map(({ name }) => name);
  const findBestGroup = (
    field: 'section' | 'topic',
  ): QuestionGroup | undefined =>
    groupQuestions(answers, field)
      .filter(
        group =>
          group.correctCount >= MIN_EVIDENCE_COUNT &&
          !isWeak(group) &&
          !weakNames.includes(group.name),
      )
      .sort(
        (first, second) =>
          second.correctShare - first.correctShare ||
          second.correctCount - first.correctCount,
      )[0];
  const group = findBestGroup('section') ?? findBestGroup('topic');
  return group
    ? {
        name: group.name,
        correct: group.correctCount,
        questionCount: group.answers.length,
      }
    : null;
}

/** A question's usual time is the cohort's average, or without a cohort the student's own average per question. */
function findMistimedAnswers(
  answers: ComparedAnswer[],
): Pick<Findings, 'rushedQuestionIds' | 'slowQuestionIds'> {
  const visitedAnswers = answers.filter(({ timeSpentSec }) => timeSpentSec > 0);
  const ownAverageSec =
    sumBy(visitedAnswers, ({ timeSpentSec }) => timeSpentSec) /
    Math.max(visitedAnswers.length, 1);
  const getUsualSec = ({ averages }: ComparedAnswer): number =>
    averages?.timeSec ?? ownAverageSec;
  const wrongAnswers = answers.filter(({ outcome }) => outcome === 'wrong');
  return {
    rushedQuestionIds: getQuestionIds(
      wrongAnswers.filter(
        answer =>
          answer.timeSpentSec < getUsualSec(answer) * RUSHED_BELOW_RATIO,
      ),
    ),
    slowQuestionIds: getQuestionIds(
      wrongAnswers.filter(
        answer => answer.timeSpentSec > getUsualSec(answer) * SLOW_ABOVE_RATIO,
      ),
    ),
  };
}

function summarizeAnswers(answers: ComparedAnswer[]): Findings['summary'] {
  if (!answers.some(isMissed)) {
    return 'fullScore';
  }
  if (answers.every(({ outcome }) => outcome === 'skipped')) {
    return 'blank';
  }
  return answers.every(isMissed) ? 'noneCorrect' : 'mixed';
}

/** The facts behind the feedback. The app words them, so that they translate. */
export function buildFindings(
  allAnswers: ComparedAnswer[],
  sections: AnswerKey['sections'],
): Findings {
  const answers = allAnswers.filter(hasRightAnswer);
  const missedAnswers = answers.filter(isMissed);
  const summary = summarizeAnswers(answers);
  // A blank paper shows nothing about what the student finds hard.
  const weakSections =
    summary === 'blank' ? [] : findWeakSections(answers, sections);
  return {
    summary,
    strength: findStrength(answers, weakSections),
    weakSections,
    missedQuestionIds: getQuestionIds(missedAnswers),
    easyMissedQuestionIds: getQuestionIds(missedAnswers.filter(isEasy)),
    ...findMistimedAnswers(answers),
  };
}
