import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './Field';

/** The field's value and these dates are `YYYY-MM-DD`. An empty value is ''. */
export interface DateFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  minimumDate: string;
  maximumDate: string;
  /** Where the phone's picker opens while the field is empty. */
  initialDate?: string;
}
