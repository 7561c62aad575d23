import { isNotEmpty, useForm, type UseFormReturnType } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import type { Schemas } from '../../api/types';

export const MAX_SECTION_COUNT = 20;
export const MAX_NAME_LENGTH = 80;
const MAX_TOPIC_COUNT = 40;

type SyllabusSection = Schemas['Syllabus']['sections'][number];

export interface SectionValues {
  key: string;
  name: string;
  /** One topic per line. */
  topics: string;
}

export type SyllabusForm = UseFormReturnType<{ sections: SectionValues[] }>;

export function createSectionValues({
  name,
  topics,
}: SyllabusSection): SectionValues {
  return { key: randomId(), name, topics: topics.join('\n') };
}

export function parseTopics(text: string): string[] {
  const lines = text.split('\n').map(line => line.trim());
  return [...new Set(lines)].filter(Boolean);
}

function validateTopics(text: string): string | null {
  const topics = parseTopics(text);
  if (topics.length === 0 || topics.length > MAX_TOPIC_COUNT) {
    return `Enter 1 to ${MAX_TOPIC_COUNT} topics.`;
  }
  const longTopic = topics.find(topic => topic.length > MAX_NAME_LENGTH);
  return longTopic
    ? `Shorten “${longTopic.slice(0, 20)}…” to ${MAX_NAME_LENGTH} characters.`
    : null;
}

export function useSyllabusForm(sections: SyllabusSection[]): SyllabusForm {
  return useForm({
    initialValues: { sections: sections.map(createSectionValues) },
    validate: {
      sections: { name: isNotEmpty('Enter a name.'), topics: validateTopics },
    },
  });
}
