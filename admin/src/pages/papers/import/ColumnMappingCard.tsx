import { NativeSelect, SimpleGrid, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Schemas } from '../../../api/types';
import { SelectFilter } from '../../../components/Filters';
import { SectionCard } from '../../../components/SectionCard';
import type { Option } from '../../../utils/options';
import { OPTION_LETTERS } from '../../../utils/optionLetters';
import type { ImportOptions } from './useImportPreview';

type ColumnField = Schemas['ColumnField'];

const FIELD_OPTIONS: Option<ColumnField>[] = [
  { value: 'text', label: 'Question' },
  ...OPTION_LETTERS.map((letter): Option<ColumnField> => ({
    value: `option${letter}`,
    label: `Option ${letter}`,
  })),
  { value: 'answer', label: 'Answer' },
  { value: 'explanation', label: 'Explanation' },
  { value: 'section', label: 'Section' },
  { value: 'topic', label: 'Topic' },
  { value: 'skill', label: 'Skill' },
  { value: 'image', label: 'Image' },
  { value: 'imageDescription', label: 'Image description' },
  ...OPTION_LETTERS.flatMap((letter): Option<ColumnField>[] => [
    { value: `option${letter}Image`, label: `Option ${letter} image` },
    {
      value: `option${letter}ImageDescription`,
      label: `Option ${letter} image description`,
    },
  ]),
  { value: 'extraOption', label: 'Sixth option (not supported)' },
];

const MAX_HEADER_ROW = 50;

const HEADER_ROW_OPTIONS = Array.from(
  { length: MAX_HEADER_ROW + 1 },
  (_, row) => ({
    value: String(row),
    label: row === 0 ? 'No header row' : `Header in row ${row}`,
  }),
);

interface ColumnMappingCardProps {
  table: Schemas['TableLayout'];
  options: ImportOptions;
  hasFileError: boolean;
  onChange(changes: ImportOptions): void;
}

export function ColumnMappingCard({
  table,
  options,
  hasFileError,
  onChange,
}: ColumnMappingCardProps): ReactElement {
  const fields = options.columns ?? table.columns.map(({ field }) => field);

  /** Unmaps any other column that is mapped to `field`. */
  function mapColumn(columnIndex: number, field: ColumnField | null): void {
    const columns = fields
      .map(other => (other === field ? null : other))
      .with(columnIndex, field);
    onChange({ columns, keyConvention: undefined });
  }

  return (
    <SectionCard
      title="Columns"
      description="Check what each column holds."
      actions={
        <>
          {table.sheets.length > 1 && (
            <SelectFilter
              label="Sheet"
              allLabel="Choose a sheet"
              options={table.sheets.map(name => ({ value: name, label: name }))}
              value={options.sheet ?? (hasFileError ? undefined : table.sheet)}
              onChange={sheet =>
                onChange({
                  sheet,
                  headerRow: undefined,
                  columns: undefined,
                  keyConvention: undefined,
                })
              }
            />
          )}
          <NativeSelect
            aria-label="Header row"
            data={HEADER_ROW_OPTIONS}
            value={options.headerRow ?? table.headerRow}
            onChange={event =>
              onChange({
                headerRow: Number(event.currentTarget.value),
                columns: undefined,
              })
            }
          />
        </>
      }
    >
      <SimpleGrid cols={{ base: 2, sm: 3, md: 4, lg: 6 }} spacing="sm">
        {table.columns.map(({ header, sample }, index) => {
          const name = header || `Column ${index + 1}`;
          return (
            <div key={index}>
              <Text fw={700} truncate>
                {name}
              </Text>
              <Text size="xs" c="dimmed" mb={4} truncate>
                {sample || 'Empty'}
              </Text>
              <SelectFilter
                label={`Field of ${name}`}
                allLabel="Left out"
                options={FIELD_OPTIONS}
                value={fields[index] ?? undefined}
                onChange={field => mapColumn(index, field ?? null)}
              />
            </div>
          );
        })}
      </SimpleGrid>
    </SectionCard>
  );
}
