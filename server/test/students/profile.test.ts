import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { INDIAN_STATES } from '../../src/modules/students/indianStates.ts';
import { sendInParallel } from '../support/authHelpers.ts';
import { setUpServer } from '../support/setUpServer.ts';

const { fixtures, signInStaff, signInStudent } = await setUpServer();
const profile = {
  name: 'Kabir Rao',
  classLevel: 4,
  school: 'Green Valley School',
  state: 'Karnataka',
  city: 'Mysuru',
  dob: '2017-08-09',
  guardianName: 'Lakshmi Rao',
};
let student;
let client;

function addStudent(values) {
  return client.post('/students', {
    ...profile,
    consentNoticeVersion: '1',
    ...values,
  });
}

async function listStudentNames() {
  const { body } = await client.get('/account');
  return body.students.map(({ name }) => name);
}

beforeEach(async () => {
  student = await fixtures.createStudent();
  client = await signInStudent(student);
});

describe('adding a student', () => {
  it('turns notifications on and the leaderboard name off', async () => {
    const response = await addStudent();

    expect(response).toMatchObject({
      status: 201,
      body: {
        ...profile,
        authUserId: student.accountId,
        notifyEnabled: true,
        showNameOnLeaderboard: false,
        classLocked: false,
        pendingDeletion: null,
      },
    });
  });

  it("records the version and time of the guardian's consent", async () => {
    const { body } = await addStudent();

    const administrator = await signInStaff();
    const detail = await administrator.get(`/admin/students/${body.id}`);

    expect(detail.body).toMatchObject({
      consentVersion: '1',
      consentedAt: '2027-01-17T04:30:00.000Z',
    });
  });

  it('refuses consent to another version of the notice', async () => {
    expect((await addStudent({ consentNoticeVersion: '0' })).body.code).toBe(
      'consent_outdated',
    );
  });

  it('adds one student for a repeated request', async () => {
    const id = randomUUID();

    await sendInParallel(2, () => addStudent({ id }).expect(201));

    expect(await listStudentNames()).toEqual(['Ananya Rao', 'Kabir Rao']);
  });

  it('stops at five students, even with parallel requests', async () => {
    const responses = await sendInParallel(5, () => addStudent());

    expect(responses.filter(response => !response.ok)).toMatchObject([
      { status: 409, body: { code: 'student_limit_reached' } },
    ]);
  });

  it('collapses the spaces of a name in any script', async () => {
    expect((await addStudent({ name: '  कबीर \n राव ' })).body.name).toBe(
      'कबीर राव',
    );
  });

  it('offers 36 states and union territories', () => {
    expect(new Set(INDIAN_STATES).size).toBe(36);
  });

  it.each([
    ['consentNoticeVersion', undefined],
    ['name', '   '],
    ['name', 'x'.repeat(81)],
    ['name', 'Kabir\u202E'],
    ['classLevel', 0],
    ['classLevel', 11],
    ['classLevel', 4.5],
    ['state', 'Bombay'],
    ['school', '...'],
    ['dob', '2017-02-30'],
    ['dob', '2030-01-01'],
    ['dob', '0000-01-01'],
    ['guardianName', null],
  ])('names the invalid %s %j', async (field, value) => {
    expect(await addStudent({ [field]: value })).toMatchObject({
      status: 400,
      body: { errors: [{ field }] },
    });
  });
});

describe('changing a student', () => {
  it('changes only the fields that are sent', async () => {
    const response = await client.patch(`/students/${student.id}`, {
      city: 'Hubballi',
      notifyEnabled: false,
      showNameOnLeaderboard: true,
    });

    expect(response.body).toMatchObject({
      name: 'Ananya Rao',
      city: 'Hubballi',
      notifyEnabled: false,
      showNameOnLeaderboard: true,
    });
  });

  it('ignores fields that a student cannot change', async () => {
    const otherStudent = await fixtures.createStudent();

    const response = await client.patch(`/students/${student.id}`, {
      accountId: otherStudent.accountId,
    });

    expect(response.body.authUserId).toBe(student.accountId);
  });
});

describe("another account's student", () => {
  let otherStudent;

  beforeEach(async () => {
    otherStudent = await fixtures.createStudent({ name: 'Zoya Khan' });
  });

  it('is not listed', async () => {
    expect(await listStudentNames()).toEqual(['Ananya Rao']);
  });

  it('cannot be changed', async () => {
    expect(
      (await client.patch(`/students/${otherStudent.id}`, { name: 'Changed' }))
        .status,
    ).toBe(404);
  });

  it('cannot be read or replaced by adding a student with its id', async () => {
    expect(await addStudent({ id: otherStudent.id })).toMatchObject({
      status: 400,
      body: { errors: [{ field: 'id' }] },
    });
  });

  it('cannot be named in X-Student-Id', async () => {
    const response = await client
      .get('/enrolments')
      .set('X-Student-Id', otherStudent.id);

    expect(response).toMatchObject({
      status: 403,
      body: { code: 'student_not_owned' },
    });
  });
});

describe('school suggestions', () => {
  async function searchSchools(search, state = 'Karnataka') {
    return (await client.get('/schools').query({ state, search })).body.items;
  }

  it('return the most common spelling, ignoring case, spacing and punctuation', async () => {
    for (const school of [
      "St. Mary's School",
      'st marys school',
      "St. Mary's School",
    ]) {
      await fixtures.createStudent({ school });
    }

    expect(await searchSchools('ST MARYS')).toEqual([
      { school: "St. Mary's School", city: 'Mysuru' },
    ]);
  });

  it('match a Devanagari name', async () => {
    await fixtures.createStudent({ school: 'केन्द्रीय विद्यालय' });

    expect(await searchSchools('विद्या')).toEqual([
      { school: 'केन्द्रीय विद्यालय', city: 'Mysuru' },
    ]);
  });

  it.each([
    ['a zero-width joiner', 'केन्\u200Dद्रीय विद्यालय', 1],
    ['a vowel sign', 'केन्द्रिय विद्यालय', 2],
    ['a virama', 'केनद्रीय विद्यालय', 2],
  ])(
    'group two names that differ by %s as the class rank does',
    async (_difference, school, expectedCount) => {
      await fixtures.createStudent({ school: 'केन्द्रीय विद्यालय' });
      await fixtures.createStudent({ school });

      expect(await searchSchools('विद्यालय')).toHaveLength(expectedCount);
    },
  );

  it('are limited to the state', async () => {
    expect(await searchSchools('Green', 'Kerala')).toEqual([]);
  });

  it('treat wildcards as punctuation', async () => {
    expect(await searchSchools('%_')).toEqual([]);
  });
});
