import type { FormRulesRecord } from '@mantine/form';
import type { Schemas } from '../../../api/types';
import {
  SETTINGS_RULES,
  validateMarksCorrect,
  type NumberValue,
  type SettingsValues,
} from './settingsValues';

export interface SectionValues {
  /** Temporary for a section that is not saved yet. */
  id: string;
  name: string;
  /** Empty marks inherit the paper's. */
  marksCorrect: NumberValue;
  marksWrong: NumberValue;
  advice: string;
}

export interface PaperValues extends SettingsValues {
  sections: SectionValues[];
}

function validateSectionName(
  name: string,
  { sections }: PaperValues,
): string | null {
  const normalizeName = (text: string): string => text.trim().toLowerCase();
  if (normalizeName(name) === '') {
    return 'Enter a name.';
  }
  const sameNameCount = sections.filter(
    section => normalizeName(section.name) === normalizeName(name),
  ).length;
  return sameNameCount > 1 ? 'Another section has this name.' : null;
}

export const PAPER_RULES: FormRulesRecord<PaperValues> = {
  ...SETTINGS_RULES,
  sections: {
    name: validateSectionName,
    marksCorrect: value => (value === '' ? null : validateMarksCorrect(value)),
  },
};

export function buildSectionValues(
  section: Schemas['AdminPaperSection'],
): SectionValues {
  return {
    ...section,
    marksCorrect: section.marksCorrect ?? '',
    marksWrong: section.marksWrong === null ? '' : Math.abs(section.marksWrong),
  };
}

/** A section whose id is not in `paper` is sent as a new one. */
export function buildSectionInput(
  section: SectionValues,
  paper: Schemas['AdminPaper'],
): Schemas['SectionInput'] {
  return {
    id: paper.sections.find(({ id }) => id === section.id)?.id,
    name: section.name,
    marksCorrect:
      section.marksCorrect === '' ? null : Number(section.marksCorrect),
    marksWrong: section.marksWrong === '' ? null : -Number(section.marksWrong),
    advice: section.advice,
  };
}
