import type { ColumnField } from '../import.schemas.ts';

/** The header that the template and the export give each field. */
export const COLUMN_LABELS: Record<ColumnField, string> = {
  section: 'Section',
  topic: 'Topic',
  skill: 'Skill',
  text: 'Question',
  image: 'Image',
  imageDescription: 'Image description',
  optionA: 'Option A',
  optionB: 'Option B',
  optionC: 'Option C',
  optionD: 'Option D',
  optionE: 'Option E',
  extraOption: 'Option F',
  answer: 'Answer',
  explanation: 'Explanation',
  optionAImage: 'Option A image',
  optionAImageDescription: 'Option A image description',
  optionBImage: 'Option B image',
  optionBImageDescription: 'Option B image description',
  optionCImage: 'Option C image',
  optionCImageDescription: 'Option C image description',
  optionDImage: 'Option D image',
  optionDImageDescription: 'Option D image description',
  optionEImage: 'Option E image',
  optionEImageDescription: 'Option E image description',
};
