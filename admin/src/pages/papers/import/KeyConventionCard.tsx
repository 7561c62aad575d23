import { Radio, SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Schemas } from '../../../api/types';
import { Callout } from '../../../components/Callout';
import { SectionCard } from '../../../components/SectionCard';
import { getOptionLetter } from '../../../utils/optionLetters';

type KeyConvention = Schemas['KeyConvention'];

const CONVENTIONS: { value: KeyConvention; label: string; example: string }[] =
  [
    { value: 'letter', label: 'Letters', example: 'B is the second option' },
    {
      value: 'number',
      label: 'Numbers from 1',
      example: '2 is the second option',
    },
    {
      value: 'zeroBasedNumber',
      label: 'Numbers from 0',
      example: '1 is the second option',
    },
    {
      value: 'text',
      label: 'The option’s text',
      example: 'The answer is written out',
    },
  ];

interface KeyConventionCardProps {
  convention: KeyConvention | null;
  ambiguity: Schemas['KeyAmbiguity'] | null;
  onChange(convention: KeyConvention): void;
}

export function KeyConventionCard({
  convention,
  ambiguity,
  onChange,
}: KeyConventionCardProps): ReactElement {
  return (
    <SectionCard
      title="Answer key"
      description="How the Answer column names the correct option. One rule applies to the whole file."
    >
      {ambiguity && (
        <Callout tone="warning" title="Which does this file mean?">
          The answer “{ambiguity.key}” in row {ambiguity.row} can be read in
          more than one way.
        </Callout>
      )}
      <SimpleGrid
        role="radiogroup"
        aria-label="Key convention"
        cols={{ base: 1, xs: 2, lg: 4 }}
      >
        {CONVENTIONS.map(({ value, label, example }) => {
          const reading = ambiguity?.readings.find(
            item => item.convention === value,
          );
          return (
            <Radio
              key={value}
              name="keyConvention"
              label={label}
              description={
                ambiguity && reading
                  ? `Row ${ambiguity.row} means option ${getOptionLetter(reading.optionIndex)}, “${reading.option}”`
                  : example
              }
              checked={convention === value}
              onChange={() => onChange(value)}
            />
          );
        })}
      </SimpleGrid>
    </SectionCard>
  );
}
