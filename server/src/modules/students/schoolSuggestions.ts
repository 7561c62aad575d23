import { sql } from 'drizzle-orm';
import { queryRows, type Database } from '../../db/database.ts';
import { calculateSchoolKey, normalizeName } from '../enrolments/schoolKey.ts';
import type { School, SchoolQuery } from './students.schemas.ts';

const MAX_SUGGESTION_COUNT = 5;
const MAX_SPELLING_COUNT = 200;
const MAX_PATTERN_CHARACTER_COUNT = 60;

type Spelling = School & { studentCount: number };

/**
 * The spellings that may contain `normalizedSearch`, most common first. PostgreSQL's character classes depend on
 * its locale, so the pattern skips more characters than `normalizeName` removes, and the caller filters the rows.
 */
function selectSpellings(
  database: Database,
  state: string,
  normalizedSearch: string,
): Promise<Spelling[]> {
  const pattern = [...normalizedSearch]
    .slice(0, MAX_PATTERN_CHARACTER_COUNT)
    .join('[^a-z0-9]*');
  return queryRows<Spelling>(
    database,
    sql`
      with spellings as materialized (
        select school, city, count(*) as "studentCount"
        from students
        where state = ${state}
        group by school, city
      )
      select * from spellings
      where school ~* ${pattern}
      order by "studentCount" desc, school, city
      limit ${MAX_SPELLING_COUNT}`,
  );
}

/** Returns the most common spelling of each matching school. Two spellings are one school when they share a class rank. */
export async function suggestSchools(
  database: Database,
  { state, search }: SchoolQuery,
): Promise<School[]> {
  const normalizedSearch = normalizeName(search);
  if (!normalizedSearch) {
    return [];
  }
  const spellings = await selectSpellings(database, state, normalizedSearch);
  const matches = spellings.filter(({ school }) =>
    normalizeName(school).includes(normalizedSearch),
  );
  const suggestionsByKey = new Map<string, Spelling>();
  for (const spelling of matches) {
    const schoolKey = calculateSchoolKey({ ...spelling, state });
    const suggestion = suggestionsByKey.get(schoolKey);
    if (suggestion) {
      suggestion.studentCount += spelling.studentCount;
    } else {
      suggestionsByKey.set(schoolKey, spelling);
    }
  }
  return [...suggestionsByKey.values()]
    .sort((first, second) => second.studentCount - first.studentCount)
    .slice(0, MAX_SUGGESTION_COUNT);
}
