import type { FormErrors } from '@mantine/form';
import type { Schemas } from '../../api/types';

interface NoticeText {
  title: string;
  body: string;
}

/** An empty `examId` or `classLevel` means all. */
export interface NoticeValues extends NoticeText {
  hindi: NoticeText;
  examId: string;
  classLevel: string;
  timing: 'now' | 'later';
  publishedAt: string | null;
}

export function buildNoticeValues(
  notice?: Schemas['StaffNotice'],
): NoticeValues {
  return {
    title: notice?.title ?? '',
    body: notice?.body ?? '',
    hindi: notice?.hindi ?? { title: '', body: '' },
    examId: notice?.examId ?? '',
    classLevel: String(notice?.classLevel ?? ''),
    timing: notice && !notice.isPublished ? 'later' : 'now',
    publishedAt: notice?.publishedAt ?? null,
  };
}

export function hasText({ title, body }: NoticeText): boolean {
  return title.trim() !== '' || body.trim() !== '';
}

function requireText(text: string, message: string): string | null {
  return text.trim() === '' ? message : null;
}

export function validateNotice(values: NoticeValues): FormErrors {
  const { title, body, hindi, timing, publishedAt } = values;
  return {
    title: requireText(title, 'Enter a title.'),
    body: requireText(body, 'Enter the message.'),
    ...(hasText(hindi) && {
      'hindi.title': requireText(hindi.title, 'Enter the title in Hindi too.'),
      'hindi.body': requireText(hindi.body, 'Enter the message in Hindi too.'),
    }),
    publishedAt:
      timing === 'later' && !publishedAt ? 'Choose a date and time.' : null,
  };
}

export function buildNoticeText({
  title,
  body,
  hindi,
}: NoticeValues): Schemas['NoticeInput'] {
  return { title, body, hindi: hasText(hindi) ? hindi : null };
}

export function buildNoticeInput(values: NoticeValues): Schemas['NoticeInput'] {
  return {
    ...buildNoticeText(values),
    examId: values.examId || null,
    classLevel: Number(values.classLevel) || null,
    publishedAt: values.timing === 'later' ? values.publishedAt : null,
  };
}
