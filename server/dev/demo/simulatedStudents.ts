import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Database } from '../../src/db/database.ts';
import { CONSENT_NOTICE_VERSION } from '../../src/modules/students/students.schemas.ts';

/** Of FIXTURE_PASSWORD, with the production cost, because the benchmark signs these accounts in. */
const PASSWORD_HASH =
  '$argon2id$v=19$m=19456,t=2,p=1$KNPMzwGQ9lOY0kGXwCtWNQ$QcswqxT+KhsAVonVa0jlAFoM4XuylXwzbHNtvWQsMCI';

const FIRST_NAMES = (
  'Aarav Aditi Advait Aisha Anika Arjun Aryan Bhavya Dev Diya Farhan Gauri Gurleen Harsh Ira Ishaan Jia Kabir Kavya Krish Lata ' +
  'Manav Meera Naina Neil Nikhil Pooja Pranav Rehan Riya Rohan Saanvi Sara Tanvi Tenzin Uday Vihaan Yash Zoya'
).split(' ');
const LAST_NAMES =
  'Banerjee Bora Chauhan Das Fernandes Gill Gupta Iyer Joshi Khan Kulkarni Mehta Mishra Nair Patel Reddy Sharma Singh Thomas Verma Yadav'.split(
    ' ',
  );
const SCHOOLS = [
  'Green Valley School',
  'Sunrise Public School',
  'Government High School',
  'Riverside Academy',
  'Model School',
];
const CITY_BY_STATE = {
  Assam: 'Guwahati',
  Bihar: 'Patna',
  Delhi: 'New Delhi',
  Gujarat: 'Surat',
  Karnataka: 'Mysuru',
  Kerala: 'Kochi',
  Maharashtra: 'Pune',
  Odisha: 'Cuttack',
  Punjab: 'Ludhiana',
  Rajasthan: 'Jaipur',
  Sikkim: 'Gangtok',
  'Tamil Nadu': 'Madurai',
  Telangana: 'Hyderabad',
  'Uttar Pradesh': 'Lucknow',
  'West Bengal': 'Kolkata',
};

/** Chooses by a hash of the account's identifier, so equal salts choose equal indexes. */
function buildChoiceSql(values: string[], salt: string): SQL {
  return sql`(${sql.param(values)}::text[])[1 + abs(hashtext(identifier || ${salt}) % ${values.length})]`;
}

/** Creates the missing Class 6 students of `simulated-1@padak.test` to `simulated-<studentCount>@padak.test`, and returns the ids of all. */
export async function createSimulatedStudents(
  database: Database,
  studentCount: number,
  now: Date,
): Promise<string[]> {
  const identifiers = sql`select 'simulated-' || number || '@padak.test' as identifier, number from generate_series(1, ${studentCount}::integer) as number`;
  const lastName = buildChoiceSql(LAST_NAMES, 'last name');
  await queryRows(
    database,
    sql`with new_accounts as (
      insert into accounts (identifier, password_hash, created_at)
      select identifier, ${PASSWORD_HASH}, ${now} from (${identifiers}) as identifiers
      on conflict do nothing
      returning id, identifier
    )
    insert into students (
      account_id, name, class_level, school, state, city, dob, guardian_name,
      show_name_on_leaderboard, consent_version, consented_at, created_at
    )
    select id, ${buildChoiceSql(FIRST_NAMES, 'first name')} || ' ' || ${lastName}, 6, ${buildChoiceSql(SCHOOLS, 'school')},
      ${buildChoiceSql(Object.keys(CITY_BY_STATE), 'state')}, ${buildChoiceSql(Object.values(CITY_BY_STATE), 'state')},
      date '2015-01-01' + (random() * 364)::integer, ${buildChoiceSql(FIRST_NAMES, 'guardian')} || ' ' || ${lastName},
      random() < 0.85, ${CONSENT_NOTICE_VERSION}, ${now}, ${now}
    from new_accounts`,
  );
  const rows = await queryRows<{ id: string }>(
    database,
    sql`select students.id from (${identifiers}) as identifiers
    join accounts using (identifier)
    join students on students.account_id = accounts.id
    order by number`,
  );
  return rows.map(({ id }) => id);
}
