import { expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';

const { fixtures, signInNewStudent, signInStaff } = await setUpServer();

const examInput = {
  code: 'ART',
  title: 'Art Olympiad',
  subject: 'Art',
  minClass: 3,
  maxClass: 8,
  description: 'Colour and form.',
};
const sections = [{ name: 'Numbers', topics: ['Fractions', 'Decimals'] }];

it('shows a created exam in the catalogue', async () => {
  const administrator = await signInStaff();
  const student = await signInNewStudent();

  await administrator.post('/admin/exams', examInput).expect(201);

  expect((await student.get('/exams')).body).toMatchObject({
    items: [examInput],
    nextCursor: null,
  });
});

it("refuses another exam's code in any letter case", async () => {
  await fixtures.createExam({ code: 'ART' });
  const administrator = await signInStaff();

  expect(
    await administrator.post('/admin/exams', { ...examInput, code: 'art' }),
  ).toMatchObject({ status: 409, body: { code: 'exam_code_taken' } });
});

it('refuses a maxClass below minClass', async () => {
  const administrator = await signInStaff();

  expect(
    await administrator.post('/admin/exams', { ...examInput, maxClass: 2 }),
  ).toMatchObject({ status: 400, body: { errors: [{ field: 'maxClass' }] } });
});

it('refuses a class range that excludes a scheduled class', async () => {
  const { examId } = await fixtures.createSession({ classLevel: 9 });
  const administrator = await signInStaff();

  expect(
    await administrator.put(`/admin/exams/${examId}`, examInput),
  ).toMatchObject({ status: 409, body: { code: 'exam_classes_in_use' } });
});

it('refuses to delete an exam that has a paper', async () => {
  const { examId } = await fixtures.createPaper();
  const administrator = await signInStaff();

  expect(await administrator.delete(`/admin/exams/${examId}`)).toMatchObject({
    status: 409,
    body: { code: 'exam_in_use' },
  });
});

it.each([
  [6, sections],
  [7, []],
])(
  'gives a Class %i student the syllabus of that class',
  async (classLevel, expectedSections) => {
    const exam = await fixtures.createExam();
    const administrator = await signInStaff();
    await administrator
      .put(`/admin/exams/${exam.id}/syllabi/6`, { sections })
      .expect(200);
    const student = await signInNewStudent({ classLevel });

    expect(
      (await student.get(`/exams/${exam.id}/syllabus`)).body.sections,
    ).toEqual(expectedSections);
  },
);

it("lists only the sessions of the student's class whose window has not ended", async () => {
  const openSession = await fixtures.createSession();
  await fixtures.createSession({ classLevel: 7 });
  await fixtures.createSession({ startsAt: new Date('2027-01-17T04:15:00Z') });
  const student = await signInNewStudent();

  expect((await student.get('/sessions')).body.items).toMatchObject([
    { id: openSession.id, markingScheme: null },
  ]);
});

it("describes the marking scheme of a session's paper", async () => {
  await fixtures.createScheduledExam({
    paper: {
      marksWrong: -0.25,
      sections: [
        { questions: 4 },
        { name: 'Challenge', questions: 2, marksCorrect: 3 },
      ],
    },
  });
  const student = await signInNewStudent();

  expect((await student.get('/sessions')).body.items[0].markingScheme).toEqual({
    questionCount: 6,
    maxScore: 10,
    marksCorrect: 1,
    marksWrong: -0.25,
    sections: [
      {
        name: 'Section 1',
        questionCount: 4,
        marksCorrect: 1,
        marksWrong: -0.25,
      },
      {
        name: 'Challenge',
        questionCount: 2,
        marksCorrect: 3,
        marksWrong: -0.25,
      },
    ],
  });
});
