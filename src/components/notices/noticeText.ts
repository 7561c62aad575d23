import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';

/** A notice without a Hindi version is shown as written. */
export function getNoticeText(
  notice: Schemas['Notice'],
  language: string,
): { title: string; body: string } {
  const { hindi, exam } = notice;
  if (language !== 'hi' || !hindi) {
    return notice;
  }
  // The server knows only an exam's original title.
  const title = exam
    ? hindi.title.replace(exam.title, translateExamText)
    : hindi.title;
  return { ...hindi, title };
}
