import { expect, it } from 'vitest';
import { simulateExamAttempts } from '../../dev/demo/simulatedAttempts.ts';
import { enrolments } from '../../src/db/schema/index.ts';
import { enrolCandidate } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { database } = server.dependencies;

it('gives a simulated student the school key of a real schoolmate', async () => {
  const school = "St. Mary's School";
  const exam = await server.fixtures.createScheduledExam();
  const candidate = await enrolCandidate(server, exam, { school });
  await candidate.startAttempt().expect(200);
  const schoolmate = await server.fixtures.createStudent({ school });

  await simulateExamAttempts(database, exam.session.id, [schoolmate.id]);

  const [first, second] = await database.select().from(enrolments);
  expect(second.schoolKey).toBe(first.schoolKey);
});
