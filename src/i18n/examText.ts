import { starterExams } from '../locales/en/starterExams';
import { i18n } from './index';

// A syllabus and a paper capitalize the same section name differently.
const KEY_BY_LOWERCASE_TEXT = new Map(
  Object.entries(starterExams).map(([key, text]) => [
    text.toLowerCase(),
    key as keyof typeof starterExams,
  ]),
);

/** Translates a title, subject, description or section name while `text` equals the starter one. */
export function translateExamText(text: string): string {
  const key = KEY_BY_LOWERCASE_TEXT.get(text.toLowerCase());
  return key && i18n.language !== 'en' ? i18n.t(`starterExams.${key}`) : text;
}
