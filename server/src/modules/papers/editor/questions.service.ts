import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';
import {
  questions,
  type AttachedImage,
  type QuestionRow,
} from '../../../db/schema/index.ts';
import {
  ConflictError,
  NotFoundError,
  ValidationError,
} from '../../../http/errors.ts';
import { findImages, type ImageSummary } from '../images/images.service.ts';
import { MAX_QUESTION_COUNT } from '../paperLimits.ts';
import type { StoredPaper } from '../papers.queries.ts';
import { findEmptyFields, renderQuestionFormulas } from '../questionRules.ts';
import {
  assertNotFrozen,
  changePaper,
  type EditorContext,
} from './changePaper.ts';
import type { AdminPaper, QuestionInput } from './editor.schemas.ts';

export type QuestionValues = Omit<
  QuestionRow,
  'id' | 'paperId' | 'sectionId' | 'position' | 'version'
>;

/** Validates a question, renders its TeX and attaches its images. */
export async function buildQuestionValues(
  input: QuestionInput,
  imagesById: Map<string, ImageSummary>,
): Promise<QuestionValues> {
  const { formulas, problems } = await renderQuestionFormulas(input);
  problems.push(...findEmptyFields(input));
  if (input.correctIndex >= input.options.length) {
    problems.push({
      field: 'correctIndex',
      message: `${input.correctIndex} is outside 0..${input.options.length - 1}`,
    });
  }

  function attachImage(
    field: string,
    reference: QuestionInput['image'] = null,
  ): AttachedImage | null {
    const image = reference && imagesById.get(reference.id);
    if (reference && !image) {
      problems.push({ field, message: `image ${reference.id} was not found` });
    }
    return image ? { ...image, description: reference.description } : null;
  }

  const image = attachImage('image', input.image);
  const optionImages = input.options.map((_, index) =>
    attachImage(`optionImages.${index}`, input.optionImages[index]),
  );
  if (problems.length > 0) {
    throw new ValidationError(problems);
  }
  return { ...input, formulas, image, optionImages };
}

async function prepareQuestion(
  database: Database,
  input: QuestionInput,
): Promise<QuestionValues> {
  const imageIds = [input.image, ...input.optionImages].flatMap(
    image => image?.id ?? [],
  );
  return buildQuestionValues(input, await findImages(database, imageIds));
}

export function assertQuestionCapacity(
  paper: StoredPaper,
  addedCount: number,
): void {
  if (paper.questionCount + addedCount > MAX_QUESTION_COUNT) {
    throw new ConflictError(
      'too_many_questions',
      `${paper.questionCount} + ${addedCount} questions exceed the limit of ${MAX_QUESTION_COUNT}`,
    );
  }
}

export function getNextPosition(paper: StoredPaper, sectionId: string): number {
  const lastQuestion = paper.questions.findLast(
    question => question.sectionId === sectionId,
  );
  return lastQuestion ? lastQuestion.position + 1 : 0;
}

function assertSectionExists(paper: StoredPaper, sectionId: string): void {
  if (!paper.sections.some(({ id }) => id === sectionId)) {
    throw new ValidationError([
      {
        field: 'sectionId',
        message: `${sectionId} is not a section of paper ${paper.id}`,
      },
    ]);
  }
}

/** With `version`, refuses a question that changed since the caller read it. */
function assertQuestionEditable(
  paper: StoredPaper,
  questionId: string,
  version?: number,
): void {
  assertNotFrozen(paper);
  const question = paper.questions.find(({ id }) => id === questionId);
  if (!question) {
    throw new NotFoundError('question', questionId);
  }
  if (version !== undefined && version !== question.version) {
    throw new ConflictError(
      'edit_conflict',
      `version ${version} is not the current ${question.version}`,
    );
  }
}

/** Appends the question to its section. */
export async function addQuestion(
  context: EditorContext,
  paperId: string,
  { sectionId, ...input }: QuestionInput & { sectionId: string },
): Promise<AdminPaper> {
  const values = await prepareQuestion(context.dependencies.database, input);
  return changePaper(
    context,
    paperId,
    { action: 'paper.questionAdded', details: { sectionId } },
    async (transaction, paper) => {
      assertNotFrozen(paper);
      assertQuestionCapacity(paper, 1);
      assertSectionExists(paper, sectionId);
      await transaction.insert(questions).values({
        ...values,
        paperId,
        sectionId,
        position: getNextPosition(paper, sectionId),
      });
    },
  );
}

export async function updateQuestion(
  context: EditorContext,
  paperId: string,
  questionId: string,
  { version, ...input }: QuestionInput & { version: number },
): Promise<AdminPaper> {
  const values = await prepareQuestion(context.dependencies.database, input);
  return changePaper(
    context,
    paperId,
    { action: 'paper.questionUpdated', details: { questionId } },
    async (transaction, paper) => {
      assertQuestionEditable(paper, questionId, version);
      await transaction
        .update(questions)
        .set({ ...values, version: version + 1 })
        .where(eq(questions.id, questionId));
    },
  );
}

export function deleteQuestion(
  context: EditorContext,
  paperId: string,
  questionId: string,
  version: number,
): Promise<AdminPaper> {
  return changePaper(
    context,
    paperId,
    { action: 'paper.questionDeleted', details: { questionId } },
    async (transaction, paper) => {
      assertQuestionEditable(paper, questionId, version);
      await transaction.delete(questions).where(eq(questions.id, questionId));
    },
  );
}

/** Moves one question and keeps the order of the others, so concurrent moves and additions all apply. */
export function moveQuestion(
  context: EditorContext,
  paperId: string,
  questionId: string,
  { sectionId, index }: { sectionId: string; index: number },
): Promise<AdminPaper> {
  return changePaper(
    context,
    paperId,
    {
      action: 'paper.questionMoved',
      details: { questionId, sectionId, index },
    },
    async (transaction, paper) => {
      assertQuestionEditable(paper, questionId);
      assertSectionExists(paper, sectionId);
      const orderedIds = paper.questions
        .filter(
          question =>
            question.sectionId === sectionId && question.id !== questionId,
        )
        .map(({ id }) => id)
        .toSpliced(index, 0, questionId);
      await transaction.execute(sql`
      update questions set section_id = ${sectionId}, position = ordered.number - 1
      from unnest(${sql.param(orderedIds)}::uuid[]) with ordinality as ordered(id, number)
      where questions.id = ordered.id`);
    },
  );
}
