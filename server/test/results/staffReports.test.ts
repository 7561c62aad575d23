import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import type { PaperValues } from '../../dev/fixtures.ts';
import type { ItemAnalysis } from '../../src/modules/results/results.admin.schemas.ts';
import { setUpServer } from '../support/setUpServer.ts';
import {
  createPublishedCohort,
  type CandidateValues,
  type Cohort,
} from './cohort.ts';

const server = await setUpServer();

async function getReport(
  {
    administrator,
    getSessionResults,
  }: Pick<Cohort<string>, 'administrator' | 'getSessionResults'>,
  report: string,
) {
  const { versions } = await getSessionResults();
  return administrator
    .get(`/admin/result-versions/${versions[0]?.id}/${report}`)
    .expect(200);
}

describe('item analysis', () => {
  async function analyzeItems(
    paper: PaperValues | number,
    answerSets: string[],
  ): Promise<ItemAnalysis> {
    const cohort = await createPublishedCohort(
      server,
      paper,
      Object.fromEntries(
        answerSets.map((answers, index) => [`Student ${index}`, answers]),
      ),
    );
    return (await getReport(cohort, 'item-analysis')).body;
  }

  const GRADED_ANSWERS = ['AAA', 'AAB', 'ABC', 'B-B'];

  it('calculates difficulty', async () => {
    const { questions } = await analyzeItems(3, GRADED_ANSWERS);

    expect(questions.map(({ difficulty }) => difficulty)).toEqual([
      0.75, 0.5, 0.25,
    ]);
  });

  it('counts the options and the blanks', async () => {
    const { questions } = await analyzeItems(3, GRADED_ANSWERS);

    expect(questions[1]).toMatchObject({
      number: 2,
      blankCount: 1,
      options: [{ count: 2 }, { count: 1 }, { count: 0 }, { count: 0 }],
    });
  });

  it('correlates a question with the rest of the paper', async () => {
    const { questions } = await analyzeItems(3, GRADED_ANSWERS);

    // Question 2 is right for [1, 1, 0, 0], whose other questions total [2, 1, 1, 0].
    expect(questions[1]?.pointBiserial).toBeCloseTo(0.707107, 6);
  });

  it('applies negative marks to the rest score', async () => {
    const { questions } = await analyzeItems(
      { marksCorrect: 4, marksWrong: -1, sections: [{ questions: 2 }] },
      ['AA', 'A-', 'BB', '-A'],
    );

    // Question 1 is right for [1, 1, 0, 0], whose question 2 is worth [4, 0, -1, 4].
    expect(questions[0]?.pointBiserial).toBeCloseTo(0.109764, 6);
  });

  it('calculates KR-20', async () => {
    // 3/2 × (1 − 0.625/1.25)
    expect((await analyzeItems(3, GRADED_ANSWERS)).kr20).toBeCloseTo(0.75, 9);
  });

  it('suspects the key when the strong candidates choose a distractor', async () => {
    const { questions } = await analyzeItems(4, [
      'AAAC',
      'AAAC',
      'BBBA',
      'BBBA',
    ]);

    expect(questions.map(({ suspectedKeyIndex }) => suspectedKeyIndex)).toEqual(
      [null, null, null, 2],
    );
  });

  it('reports no correlation when nothing varies', async () => {
    expect(await analyzeItems(2, ['AB', 'AB'])).toMatchObject({
      kr20: null,
      questions: [
        { pointBiserial: null, suspectedKeyIndex: null },
        { pointBiserial: null, suspectedKeyIndex: null },
      ],
    });
  });
});

describe('the candidate list', () => {
  it.each([
    ['iyer', [{ studentName: 'Bala Iyer', rankNational: 2 }]],
    ['%25', []],
  ])('searches the names for %s', async (search, expectedItems) => {
    const cohort = await createPublishedCohort(server, 1, {
      'Asha Rao': 'A',
      'Bala Iyer': 'B',
    });

    const { body } = await getReport(cohort, `candidates?search=${search}`);

    expect(body.items).toMatchObject(expectedItems);
  });

  it('shows what a republication changed, with disqualified attempts last', async () => {
    const cohort = await createPublishedCohort(server, 2, {
      Asha: 'AA',
      Bala: 'AB',
      Chitra: 'BB',
    });
    await cohort.saveVerdict('Bala', 'disqualified');
    await cohort.republishResults();

    expect(
      (await getReport(cohort, 'candidates?show=changed')).body.items,
    ).toMatchObject([
      {
        studentName: 'Chitra',
        status: 'ranked',
        rankNational: 2,
        previousRankNational: 3,
      },
      {
        studentName: 'Bala',
        status: 'disqualified',
        rankNational: null,
        previousRankNational: 2,
      },
    ]);
  });
});

describe('the CSV export', () => {
  async function exportRows(
    paper: PaperValues | number,
    candidates: Record<string, CandidateValues>,
  ) {
    const { text } = await getReport(
      await createPublishedCohort(server, paper, candidates),
      'export',
    );
    return parse(text, { bom: true, columns: true });
  }

  it('writes a row per candidate in rank order, with negative scores as numbers', async () => {
    const rows = await exportRows(
      { marksWrong: -0.25, sections: [{ questions: 1 }] },
      { 'Rao, "Bala"': 'B', अनन्या: 'A' },
    );

    expect(rows).toMatchObject([
      {
        'National rank': '1',
        Student: 'अनन्या',
        School: 'Green Valley School',
        Score: '1',
        Percentile: '100',
        Award: 'merit',
      },
      {
        'National rank': '2',
        Student: 'Rao, "Bala"',
        Score: '-0.25',
        'Maximum score': '1',
        Percentile: '50',
      },
    ]);
  });

  it('keeps a spreadsheet from evaluating what students typed', async () => {
    const rows = await exportRows(1, {
      '=SUM(A1:A9)': { answers: 'A', school: '@School', city: '-2+3' },
    });

    expect(rows).toMatchObject([
      { Student: "'=SUM(A1:A9)", School: "'@School", City: "'-2+3" },
    ]);
  });

  it('is audited', async () => {
    const cohort = await createPublishedCohort(server, 1, { Asha: 'A' });

    await getReport(cohort, 'export');

    expect(
      (
        await cohort.administrator.get(
          '/admin/audit-entries?action=results.exported',
        )
      ).body.items,
    ).toMatchObject([{ targetId: cohort.session.id }]);
  });
});
