import type { Schemas } from '../../api/types';
import type { Option } from '../../utils/options';

export const PAPER_KINDS = ['sample', 'mock', 'exam'] as const;

export const KIND_LABELS: Record<Schemas['PaperKind'], string> = {
  sample: 'Sample set',
  mock: 'Mock test',
  exam: 'Exam paper',
};

export const KIND_OPTIONS: Option<Schemas['PaperKind']>[] = PAPER_KINDS.map(
  kind => ({ value: kind, label: KIND_LABELS[kind] }),
);

export const FILE_FORMATS = ['xlsx', 'csv', 'gift', 'aiken'] as const;

export const FORMAT_LABELS: Record<Schemas['QuestionFileFormat'], string> = {
  xlsx: 'Excel',
  csv: 'CSV',
  gift: 'GIFT',
  aiken: 'Aiken',
};
