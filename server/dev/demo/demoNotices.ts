import { subHours } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import { exams, examSessions, notices } from '../../src/db/schema/index.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { createDemoId } from './demoId.ts';

const DEMO_NOTICES = [
  {
    ageHours: 2,
    examCode: 'SCI',
    title: 'Check your phone before the Science Olympiad',
    body: 'The Science Olympiad uses your camera and microphone.\n\nOpen the device check on Home and try both. On the day, charge the battery, sit in a quiet, well-lit room and keep rough paper and a pencil beside you.',
    hindi: {
      title: 'विज्ञान ओलंपियाड से पहले अपना फ़ोन जाँच लें',
      body: 'विज्ञान ओलंपियाड में आपका कैमरा और माइक्रोफ़ोन चालू रहेंगे।\n\nहोम पर जाकर दोनों को एक बार जाँच लें। परीक्षा के दिन फ़ोन चार्ज रखें, शांत और रोशनी वाले कमरे में बैठें, और रफ़ कागज़ व पेंसिल पास रखें।',
    },
  },
  {
    ageHours: 27,
    title: 'New mock tests are ready',
    body: 'Every Olympiad now has sample questions and a timed mock test for your class.\n\nYou can take a mock as often as you like. Open Practice once while you are online, and it works without internet too.',
    hindi: {
      title: 'नए मॉक टेस्ट तैयार हैं',
      body: 'अब हर ओलंपियाड में आपकी कक्षा के लिए नमूना प्रश्न और एक मॉक टेस्ट है।\n\nमॉक टेस्ट जितनी बार चाहें, दे सकते हैं। इंटरनेट रहते एक बार अभ्यास खोल लें, फिर वह बिना इंटरनेट के भी चलेगा।',
    },
  },
  {
    ageHours: 9 * 24,
    title: 'Enrolment is open for this season',
    body: 'The dates of all eight Olympiads are under Exams. Enrol in as many as you like.\n\nBrothers and sisters can share one account: tap the name at the top of Home to add a child.',
    hindi: {
      title: 'इस सत्र के लिए नामांकन शुरू हो गया है',
      body: 'आठों ओलंपियाड की तारीखें आ गई हैं। जितनी परीक्षाओं में चाहें, नामांकन करें।\n\nभाई-बहन एक ही खाता इस्तेमाल कर सकते हैं: बच्चे को जोड़ने के लिए होम पर सबसे ऊपर नाम पर टैप करें।',
    },
  },
  {
    ageHours: -3 * 24,
    examCode: 'MATH',
    title: 'Five days to the Mathematics Olympiad',
    body: 'Take one more mock test this week, then go through My mistakes.',
  },
];

/** Keeps each demo notice at its age. A negative age is a scheduled notice. */
export async function renewDemoNotices({
  database,
  clock,
}: Dependencies): Promise<void> {
  const examRows = await database.select().from(exams);
  for (const { ageHours, examCode, ...text } of DEMO_NOTICES) {
    const publishedAt = subHours(clock.getNow(), ageHours);
    await database
      .insert(notices)
      .values({
        ...text,
        id: createDemoId(`notice ${text.title}`),
        examId: examRows.find(({ code }) => code === examCode)?.id,
        publishedAt,
      })
      .onConflictDoUpdate({ target: notices.id, set: { publishedAt } });
  }
  // The first start publishes the past sessions' results late, so their notices are backdated.
  await database
    .update(notices)
    .set({ publishedAt: examSessions.resultsAt })
    .from(examSessions)
    .where(
      and(
        eq(notices.kind, 'resultPublished'),
        eq(notices.sessionId, examSessions.id),
      ),
    );
}
