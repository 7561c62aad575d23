import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { splitIntoRuns } from '../../src/modules/certificates/pdf/fonts.ts';
import {
  createPublishedCohort,
  takeMock,
  type Attempted,
} from '../results/cohort.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();

function publishCohort(topperName = 'Asha Devi Rao') {
  return createPublishedCohort(server, 2, {
    Asha: { answers: 'AA', name: topperName },
    Bala: 'AB',
    Chitra: 'BB',
  });
}

async function downloadPdf({ client, attemptId }: Attempted): Promise<Buffer> {
  return (
    await client
      .get(`/attempts/${attemptId}/certificate`)
      .expect(200)
      .expect('Content-Type', 'application/pdf')
  ).body;
}

async function readPages(candidate: Attempted) {
  const { text } = await extractText(
    new Uint8Array(await downloadPdf(candidate)),
  );
  return text.map(page => page.replace(/\s+/g, ' '));
}

async function readCode(candidate: Attempted) {
  return (await readPages(candidate))[1]?.match(
    /\/verify\/([0-9a-f]{32})\b/,
  )?.[1];
}

async function verifyCode(code: string | undefined) {
  return (await server.anonymousClient.get(`/certificates/${code}`).expect(200))
    .body;
}

describe('the PDF', () => {
  it('awards merit on its first page', async () => {
    const { candidates } = await publishCohort();

    const [certificatePage] = await readPages(candidates.Asha);

    expect(certificatePage).toContain(
      'Certificate of Merit is proudly presented to Asha Devi Rao Class 6 · Green Valley School, Mysuru',
    );
    expect(certificatePage).toContain(
      'Mathematics Olympiad held on 17 January 2027',
    );
  });

  it('awards participation below the 90th percentile, without a rank', async () => {
    const { candidates } = await publishCohort();

    const [certificatePage] = await readPages(candidates.Bala);

    expect(certificatePage).toContain('Certificate of Participation');
    expect(certificatePage).not.toContain('Rank');
  });

  it('has the score report, with a truncated percentile, as its second and last page', async () => {
    const { candidates } = await publishCohort();

    const pages = await readPages(candidates.Bala);

    expect(pages).toHaveLength(2);
    expect(pages[1]).toContain('Score 1 out of 2 Percentile 66.6 across India');
    expect(pages[1]).toContain('Rank in India 2 of 3 students');
  });

  it.each([
    ['अनन्या श्रीवास्तव', 'NotoSansDevanagari'],
    ['রমেশ চট্টোপাধ্যায়', 'NotoSansBengali'],
    ['ਹਰਪ੍ਰੀਤ ਕੌਰ', 'NotoSansGurmukhi'],
    ['ધ્રુવ ત્રિવેદી', 'NotoSansGujarati'],
    ['ଶ୍ରେୟା ମହାପାତ୍ର', 'NotoSansOriya'],
    ['கௌசல்யா', 'NotoSansTamil'],
    ['శ్రీనివాస్ రెడ్డి', 'NotoSansTelugu'],
    ['ಲಕ್ಷ್ಮೀ ಹೆಗ್ಡೆ', 'NotoSansKannada'],
    ['ഉണ്ണികൃഷ്ണൻ', 'NotoSansMalayalam'],
    ['عائشہ صدیقی', 'NotoNaskhArabic'],
    ['ᱥᱟᱞᱜᱮ ᱢᱩᱨᱢᱩ', 'NotoSansOlChiki'],
    ['ꯇꯣꯝꯕꯤ ꯆꯅꯨ', 'NotoSansMeeteiMayek'],
  ])('prints %s in %s', async (name, fontName) => {
    const { candidates } = await publishCohort(name);

    expect((await downloadPdf(candidates.Asha)).includes(fontName)).toBe(true);
  });

  it('prints a school whose name has dotted Latin letters', async () => {
    const cohort = await createPublishedCohort(server, 1, {
      Asha: { answers: 'A', school: 'Ṭhuampui School' },
    });

    const pdf = await downloadPdf(cohort.candidates.Asha);

    expect(pdf.includes('PlayfairDisplay-Regular')).toBe(true);
  });

  it('has the same bytes after another certificate has used its fonts', async () => {
    const { candidates } = await publishCohort('Zoë अनन्या');
    const firstPdf = await downloadPdf(candidates.Bala);

    await downloadPdf(candidates.Asha);

    expect((await downloadPdf(candidates.Bala)).equals(firstPdf)).toBe(true);
  });

  it('splits mixed text by script, keeping the words of one script together', () => {
    const runs = splitIntoRuns('DAV पब्लिक स्कूल, சென்னை 2', 'regular');

    expect(runs.map(({ text }) => text)).toEqual([
      'DAV ',
      'पब्लिक स्कूल',
      ', ',
      'சென்னை',
      ' 2',
    ]);
  });

  it('does not exist for a mock', async () => {
    const client = await server.signInNewStudent();
    const { attemptId } = await takeMock(
      server,
      client,
      await server.fixtures.createPaper(),
      'A',
    );

    expect(
      (await client.get(`/attempts/${attemptId}/certificate`)).status,
    ).toBe(404);
  });

  it('is not available to another student', async () => {
    const { candidates } = await publishCohort();

    expect(
      (
        await candidates.Bala.client.get(
          `/attempts/${candidates.Asha.attemptId}/certificate`,
        )
      ).status,
    ).toBe(404);
  });
});

describe('verification', () => {
  it('shows anyone only the initials, exam, class and award', async () => {
    const { candidates } = await publishCohort();

    expect(await verifyCode(await readCode(candidates.Asha))).toEqual({
      status: 'valid',
      initials: 'A. D. R.',
      examTitle: 'Mathematics Olympiad',
      classLevel: 6,
      award: 'merit',
    });
  });

  it('keeps one code across downloads', async () => {
    const { candidates } = await publishCohort();

    const codes = await Promise.all([
      readCode(candidates.Asha),
      readCode(candidates.Asha),
    ]);

    expect([...new Set(codes)]).toEqual([expect.any(String)]);
  });

  it('supersedes the certificates whose result a republication changed, and no others', async () => {
    const cohort = await publishCohort();
    const { Asha, Chitra } = cohort.candidates;
    const [unchangedCode, changedCode] = [
      await readCode(Asha),
      await readCode(Chitra),
    ];

    await cohort.correctKey(0, { rule: 'marksToAll' });
    await cohort.republishResults();

    expect((await verifyCode(unchangedCode)).status).toBe('valid');
    expect((await verifyCode(changedCode)).status).toBe('superseded');
    expect((await verifyCode(await readCode(Chitra))).status).toBe('valid');
  });

  it('supersedes the certificate of a disqualified student', async () => {
    const cohort = await publishCohort();
    const code = await readCode(cohort.candidates.Asha);

    await cohort.saveVerdict('Asha', 'disqualified');
    await cohort.republishResults();

    expect((await verifyCode(code)).status).toBe('superseded');
  });

  it('supersedes a certificate when the student is renamed', async () => {
    const { Asha } = (await publishCohort()).candidates;
    const code = await readCode(Asha);

    await Asha.client
      .patch(`/students/${Asha.student.id}`, { name: 'Someone Else' })
      .expect(200);

    expect(await verifyCode(code)).toMatchObject({
      status: 'superseded',
      initials: 'A. D. R.',
    });
  });

  it.each([
    ['0'.repeat(32), 404],
    ['not-a-code', 400],
  ])('answers the code %s with %i', async (code, expectedStatus) => {
    expect(
      (await server.anonymousClient.get(`/certificates/${code}`)).status,
    ).toBe(expectedStatus);
  });
});
