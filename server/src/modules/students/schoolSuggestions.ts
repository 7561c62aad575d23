import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Database } from '../../db/database.ts';
import type { School, SchoolQuery } from './students.schemas.ts';

const MAX_SUGGESTION_COUNT = 5;

function normalizeText(text: SQL): SQL {
  return sql`regexp_replace(lower(${text}), '[[:punct:][:space:]]', '', 'g')`;
}

/** Matches without case, spacing and punctuation, and returns the most common spelling of each school. */
export function suggestSchools(
  database: Database,
  { state, search }: SchoolQuery,
): Promise<School[]> {
  return queryRows<School>(
    database,
    sql`
      with spellings as materialized (
        select school, city, count(*) as student_count
        from students
        where state = ${state}
        group by school, city
      )
      select (array_agg(school order by student_count desc, school))[1] as school,
        (array_agg(city order by student_count desc, school))[1] as city
      from spellings
      where strpos(${normalizeText(sql`school`)}, nullif(${normalizeText(sql`${search}`)}, '')) > 0
      group by ${normalizeText(sql`spellings.school`)}, ${normalizeText(sql`spellings.city`)}
      order by sum(student_count) desc, 1
      limit ${MAX_SUGGESTION_COUNT}`,
  );
}
