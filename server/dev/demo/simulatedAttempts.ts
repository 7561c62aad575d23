import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Database } from '../../src/db/database.ts';
import { students } from '../../src/db/schema/index.ts';
import { scoreAttempts } from '../../src/modules/attempts/scoring.ts';
import { calculateSchoolKey } from '../../src/modules/enrolments/schoolKey.ts';

/** A fixed value with a bell-shaped distribution around 0, derived from an id. */
function buildTraitSql(id: SQL): SQL {
  const uniform = sql`(0.5 + abs(hashtext(${id}::text) % 1000)::float) / 1000`;
  return sql`0.55 * ln(${uniform} / (1 - ${uniform}))`;
}

/** A table of the students' distinct schools, each with its `school_key`. */
async function buildSchoolKeysSql(
  database: Database,
  studentIds: string[],
): Promise<SQL> {
  const schools = await database
    .selectDistinct({
      school: students.school,
      city: students.city,
      state: students.state,
    })
    .from(students)
    .where(sql`${students.id} = any(${sql.param(studentIds)}::uuid[])`);
  const rows = schools.map(school => ({
    ...school,
    school_key: calculateSchoolKey(school),
  }));
  return sql`json_to_recordset(${JSON.stringify(rows)}) as school_keys(school text, city text, state text, school_key uuid)`;
}

/**
 * Enrols the students in a session and gives each a submitted, scored attempt. Returns the new attempts' ids.
 * The chance of a correct answer is a logistic function of the student's ability minus the question's difficulty.
 */
export async function simulateExamAttempts(
  database: Database,
  sessionId: string,
  studentIds: string[],
): Promise<string[]> {
  const schoolKeys = await buildSchoolKeysSql(database, studentIds);
  const rows = await queryRows<{ id: string }>(
    database,
    sql`with paper as (
      select id from papers where session_id = ${sessionId}
    ), frozen as (
      update papers set frozen_at = published_at where session_id = ${sessionId} and frozen_at is null
    ), new_enrolments as (
      insert into enrolments (student_id, session_id, status, class_level, school, city, state, school_key, created_at)
      select students.id, exam_sessions.id, 'submitted', exam_sessions.class_level, school, city, state,
        school_key, starts_at - interval '7 days'
      from unnest(${sql.param(studentIds)}::uuid[]) as student_id
      join students on students.id = student_id
      join ${schoolKeys} using (school, city, state)
      join exam_sessions on exam_sessions.id = ${sessionId}
      on conflict do nothing
      returning id, student_id
    ), timings as materialized (
      select new_enrolments.*, duration_minutes, starts_at + random() * interval '5 minutes' as started_at,
        (duration_minutes * 60 * (0.6 + 0.4 * random()))::integer as time_used_sec
      from new_enrolments
      join exam_sessions on exam_sessions.id = ${sessionId}
    ), new_attempts as (
      insert into attempts (
        id, student_id, paper_id, enrolment_id, started_at, deadline, last_seen_at, submitted_at, finalized_at,
        status, submit_reason, time_used_sec, device_id, device_model
      )
      select gen_random_uuid(), student_id, paper.id, timings.id, started_at, started_at + make_interval(mins => duration_minutes),
        ended_at, ended_at, ended_at, 'submitted', 'manual', time_used_sec, 'simulated', 'Android phone'
      from paper, timings, lateral (select started_at + make_interval(secs => time_used_sec) as ended_at) as ending
      returning id, time_used_sec, ${buildTraitSql(sql`student_id`)} as ability
    ), items as materialized (
      select questions.id, correct_index, cardinality(options) as option_count, count(*) over () as question_count,
        ${buildTraitSql(sql`questions.text`)} - 0.2 as difficulty
      from questions join paper on paper.id = questions.paper_id
    ), new_responses as (
      insert into responses (attempt_id, question_id, updated_at, time_spent_sec, marked_for_review, chosen_index)
      select new_attempts.id, item.id, (select starts_at from exam_sessions where id = ${sessionId}),
        (time_used_sec * (0.1 + 1.7 * random()) / question_count)::integer, random() < 0.08, chosen_index
      from new_attempts
      cross join lateral (
        select id, question_count,
          case
            when random() < 1 / (1 + exp(difficulty - ability)) then correct_index
            when random() < 0.8 then (correct_index + 1 + floor(random() * (option_count - 1))::integer) % option_count
          end as chosen_index
        from items
      ) as item
    )
    select id from new_attempts`,
  );
  const attemptIds = rows.map(({ id }) => id);
  await scoreAttempts(database, attemptIds);
  return attemptIds;
}
