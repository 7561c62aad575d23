import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { listClassOptions } from '../utils/classLevels';

/** As in every select element, the value is a string. */
export function ClassSelect(props: NativeSelectProps): ReactElement {
  const options = listClassOptions().map(({ value, label }) => ({
    value: String(value),
    label,
  }));
  return <NativeSelect data={options} {...props} />;
}
