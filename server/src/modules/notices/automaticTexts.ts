import type { NoticeRow, NoticeText } from '../../db/schema/index.ts';
import type { StaffExamSession } from '../exams/sessions.schemas.ts';

export type AutomaticKind = Exclude<NoticeRow['kind'], 'announcement'>;

type BilingualText = NoticeText & { hindi: NoticeText };

/** "Sunday, 24 January, 10:00 am IST" or "रविवार, 24 जनवरी, सुबह 10:00 IST" */
function formatStart(startsAt: Date, locale: 'en-IN' | 'hi-IN'): string {
  const timeZone = 'Asia/Kolkata';
  const date = startsAt.toLocaleDateString(locale, {
    timeZone,
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  const time = startsAt.toLocaleTimeString(locale, {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
    dayPeriod: locale === 'hi-IN' ? 'long' : undefined,
  });
  return `${date}, ${time} IST`;
}

export function buildAutomaticText(
  kind: AutomaticKind,
  { exam: { title }, classLevel, startsAt }: StaffExamSession,
): BilingualText {
  const start = formatStart(startsAt, 'en-IN');
  const hindiStart = formatStart(startsAt, 'hi-IN');
  const textsByKind: Record<AutomaticKind, BilingualText> = {
    resultPublished: {
      title: `${title} results are out`,
      body: `The Class ${classLevel} results have been published. Open your result to see how you did.`,
      hindi: {
        title: `${title} के नतीजे आ गए`,
        body: `कक्षा ${classLevel} के नतीजे घोषित हो गए हैं। अपना नतीजा खोलकर देखें कि परीक्षा कैसी रही।`,
      },
    },
    resultRevised: {
      title: `Your ${title} result has changed`,
      body: `We checked the Class ${classLevel} results again, and yours has changed. Open your result to see what is new.`,
      hindi: {
        title: `${title} का आपका नतीजा बदला है`,
        body: `हमने कक्षा ${classLevel} के नतीजे दोबारा जाँचे, और आपका नतीजा बदला है। उसे खोलकर देखें कि क्या बदला।`,
      },
    },
    sessionRescheduled: {
      title: `${title} has a new time`,
      body: `The Class ${classLevel} exam now starts on ${start}. You are still enrolled.`,
      hindi: {
        title: `${title} का समय बदल गया है`,
        body: `कक्षा ${classLevel} की परीक्षा का नया समय ${hindiStart} है। आपका नामांकन बना हुआ है।`,
      },
    },
    sessionCancelled: {
      title: `${title} is cancelled`,
      body: `The Class ${classLevel} exam on ${start} will not take place. If a new date is announced, please enrol again.`,
      hindi: {
        title: `${title} की परीक्षा रद्द हो गई है`,
        body: `कक्षा ${classLevel} की ${hindiStart} वाली परीक्षा अब नहीं होगी। नई तारीख़ आने पर दोबारा नामांकन करें।`,
      },
    },
  };
  return textsByKind[kind];
}
