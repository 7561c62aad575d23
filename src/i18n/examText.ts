import { starterExams } from '../locales/en/starterExams';
import { i18n } from './index';

const STARTER_KEYS = Object.keys(starterExams) as (keyof typeof starterExams)[];

/** Translates an exam's or a paper's title, subject or description while it equals the starter one. */
export function translateExamText(text: string): string {
  const key = STARTER_KEYS.find(candidate => starterExams[candidate] === text);
  return key ? i18n.t(`starterExams.${key}`) : text;
}
