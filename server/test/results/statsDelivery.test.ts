import { expect, it } from 'vitest';
import { resultStatsSchema } from '../../src/modules/results/results.schemas.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { createPublishedCohort, getStats } from './cohort.ts';

const server = await setUpServer();

it.each([
  ['gzip', 'gzip'],
  ['identity', undefined],
])(
  'sends the questions and formulas for Accept-Encoding %s',
  async (acceptedEncoding, expectedEncoding) => {
    const formulas = {
      x: { svg: '<svg/>', widthEm: 1, heightEm: 1, depthEm: 0 },
    };
    const text = 'मान लें $x$ = ₹5. Is it "{odd}"?';
    const cohort = await createPublishedCohort(
      server,
      { sections: [{ questions: [{ text, formulas }, {}] }] },
      { Asha: 'B' },
    );
    const { client, attemptId } = cohort.candidates.Asha;

    const response = await client
      .get(`/attempts/${attemptId}/stats`)
      .set('Accept-Encoding', acceptedEncoding);

    expect(response.headers['content-encoding']).toBe(expectedEncoding);
    expect(response.body).toMatchObject({
      formulas,
      questions: [{ text, chosenIndex: 1 }, { chosenIndex: null }],
    });
  },
);

it('sends exactly the fields that ResultStats declares', async () => {
  const { shape } = resultStatsSchema;
  const listFields = (value: object) => Object.keys(value).sort();
  const cohort = await createPublishedCohort(server, 1, { Asha: 'A' });

  const stats = await getStats(cohort.candidates.Asha);

  expect(listFields(stats)).toEqual(listFields(shape));
  expect(listFields(stats.questions[0])).toEqual(
    listFields(shape.questions.element.shape),
  );
});
