import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement } from 'react';
import {
  formatDateTime,
  formatIstInputValue,
  parseIstInputValue,
} from '../utils/formatDate';

interface IstDateTimeInputProps extends Omit<
  TextInputProps,
  'label' | 'value' | 'onChange'
> {
  label: string;
  /** An ISO string, or null while the input is empty or incomplete. */
  value?: string | null;
  onChange(value: string | null): void;
}

/** Reads and shows IST in any browser time zone. The date is repeated in words, because browsers order day and month differently. */
export function IstDateTimeInput({
  label,
  description,
  value,
  onChange,
  ...inputProps
}: IstDateTimeInputProps): ReactElement {
  return (
    <TextInput
      {...inputProps}
      type="datetime-local"
      max="2999-12-31T23:59"
      label={`${label} (IST)`}
      description={value ? formatDateTime(value) : description}
      value={value ? formatIstInputValue(value) : ''}
      onChange={({ currentTarget }) =>
        onChange(
          currentTarget.value ? parseIstInputValue(currentTarget.value) : null,
        )
      }
    />
  );
}
