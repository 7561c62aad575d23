import { NumberInput, type NumberInputProps } from '@mantine/core';
import type { ReactElement } from 'react';

export function MinutesInput({
  label,
  ...inputProps
}: NumberInputProps & { label: string }): ReactElement {
  return (
    <NumberInput
      label={`${label} (minutes)`}
      allowDecimal={false}
      allowNegative={false}
      hideControls
      maxLength={5}
      {...inputProps}
    />
  );
}
