import { isNotEmpty, useForm, type UseFormReturnType } from '@mantine/form';
import type { Schemas } from '../../../api/types';
import { usePaperFilters } from '../usePaperFilters';

/** A NumberInput holds a string while it is empty or incomplete. */
export type NumberValue = number | string;

export interface SettingsValues {
  title: string;
  examId: string;
  classLevel: string;
  kind: Schemas['PaperKind'];
  marksCorrect: NumberValue;
  /** The marks lost, as a positive number. */
  marksWrong: NumberValue;
  durationMinutes: NumberValue;
  shuffleQuestions: boolean;
}

export function validateMarksCorrect(value: NumberValue): string | null {
  return Number(value) > 0 ? null : 'Enter more than 0.';
}

export const SETTINGS_RULES = {
  title: isNotEmpty('Enter a title.'),
  examId: isNotEmpty('Choose an exam.'),
  classLevel: isNotEmpty('Choose a class.'),
  marksCorrect: validateMarksCorrect,
};

export function buildSettingsValues(
  paper: Schemas['AdminPaper'],
): SettingsValues {
  return {
    title: paper.title,
    examId: paper.examId,
    classLevel: String(paper.classLevel),
    kind: paper.kind,
    marksCorrect: paper.marksCorrect,
    marksWrong: Math.abs(paper.marksWrong),
    durationMinutes: paper.durationMinutes ?? '',
    shuffleQuestions: paper.shuffleQuestions,
  };
}

export function buildPaperSettings(
  values: SettingsValues,
): Schemas['PaperSettings'] {
  return {
    ...values,
    classLevel: Number(values.classLevel),
    marksCorrect: Number(values.marksCorrect),
    marksWrong: -Number(values.marksWrong),
    durationMinutes: Number(values.durationMinutes) || null,
  };
}

/** Starts from the exam, class and type in the URL. The default type is the one that hides its questions from students. */
export function useNewPaperForm(): UseFormReturnType<SettingsValues> {
  const [filters] = usePaperFilters();
  return useForm<SettingsValues>({
    initialValues: {
      title: '',
      examId: filters.examId ?? '',
      classLevel: String(filters.classLevel ?? ''),
      kind: filters.kind ?? 'exam',
      marksCorrect: 1,
      marksWrong: 0,
      durationMinutes: 60,
      shuffleQuestions: false,
    },
    validate: SETTINGS_RULES,
  });
}
