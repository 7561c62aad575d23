import { sql } from 'drizzle-orm';
import {
  numeric,
  pgEnum,
  pgTable,
  pgView,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from './columns.ts';
import { questions } from './papers.ts';

export const markingRule = pgEnum('marking_rule', [
  'acceptOptions',
  'marksToAll',
  'dropped',
]);

/** Personal data: no. Overrides a frozen question's key. */
export const keyCorrections = pgTable('key_corrections', {
  questionId: uuid()
    .primaryKey()
    .references(() => questions.id, { onDelete: 'cascade' }),
  rule: markingRule().notNull(),
  /** Set for the rule `acceptOptions` only. */
  acceptedIndexes: smallint().array(),
  /** Students read it in the question review. */
  reason: text().notNull(),
  correctedAt: defineInstantColumn().notNull(),
});

function buildOptionMarksSql(optionIndex: number): string {
  return `case
      when marking.rule = 'dropped' then 0
      when marking.rule = 'marksToAll' or ${optionIndex} = any(marking.accepted_indexes) then marking.marks_correct
      else marking.marks_wrong
    end`;
}

/**
 * The one definition of what a response is worth, with section marks and key corrections applied:
 * `coalesce(option_marks[chosen_index + 1], blank_marks)`.
 */
export const questionMarkings = pgView('question_markings', {
  questionId: uuid().notNull(),
  paperId: uuid().notNull(),
  sectionId: uuid().notNull(),
  rule: markingRule().notNull(),
  acceptedIndexes: smallint().array().notNull(),
  maxMarks: numeric({ mode: 'number' }).notNull(),
  blankMarks: numeric({ mode: 'number' }).notNull(),
  optionMarks: numeric({ mode: 'number' }).array().notNull(),
}).as(sql`
  select questions.id as question_id, questions.paper_id, questions.section_id, marking.rule, marking.accepted_indexes,
    case when marking.rule = 'dropped' then 0 else marking.marks_correct end as max_marks,
    case when marking.rule = 'marksToAll' then marking.marks_correct else 0 end as blank_marks,
    array[${sql.raw([0, 1, 2, 3, 4].map(buildOptionMarksSql).join(', '))}] as option_marks
  from questions
  join paper_sections on paper_sections.id = questions.section_id and paper_sections.paper_id = questions.paper_id
  join papers on papers.id = questions.paper_id
  left join key_corrections on key_corrections.question_id = questions.id
  cross join lateral (
    select coalesce(key_corrections.rule, 'acceptOptions') as rule,
      coalesce(key_corrections.accepted_indexes, array[questions.correct_index]) as accepted_indexes,
      coalesce(paper_sections.marks_correct, papers.marks_correct) as marks_correct,
      coalesce(paper_sections.marks_wrong, papers.marks_wrong) as marks_wrong
  ) as marking
`);
