import { LRUCache } from 'lru-cache';
import { definePreparedQuery, type Database } from '../../db/database.ts';

interface QuestionPosition {
  id: string;
  sectionPosition: number;
}

const selectQuestionPositions = definePreparedQuery<
  [paperId: string],
  QuestionPosition
>(
  'select_question_positions',
  `select questions.id, paper_sections.position as "sectionPosition"
  from questions
  join paper_sections on paper_sections.id = questions.section_id
  where questions.paper_id = $1
  order by paper_sections.position, questions.position`,
);

// Only attempted papers are loaded. They are frozen, so an entry is never stale.
const positionsByPaperId = new LRUCache<string, QuestionPosition[]>({
  max: 500,
});

async function loadQuestionPositions(
  database: Database,
  paperId: string,
): Promise<QuestionPosition[]> {
  const positions =
    positionsByPaperId.get(paperId) ??
    (await selectQuestionPositions(database, paperId));
  positionsByPaperId.set(paperId, positions);
  return positions;
}

/** A random order of a frozen paper's questions that keeps each one in its section. */
export async function shuffleQuestionIndexes(
  database: Database,
  paperId: string,
): Promise<number[]> {
  const positions = await loadQuestionPositions(database, paperId);
  return positions
    .map(({ sectionPosition }, index) => ({
      index,
      sectionPosition,
      sortKey: Math.random(),
    }))
    .sort(
      (first, second) =>
        first.sectionPosition - second.sectionPosition ||
        first.sortKey - second.sortKey,
    )
    .map(({ index }) => index);
}

export async function loadQuestionOrder(
  database: Database,
  paperId: string,
  questionIndexes: number[] | null,
): Promise<string[]> {
  const questionIds = (await loadQuestionPositions(database, paperId)).map(
    ({ id }) => id,
  );
  return (
    questionIndexes?.flatMap(index => questionIds[index] ?? []) ?? questionIds
  );
}
