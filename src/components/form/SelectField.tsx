import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { ChoiceOption } from '../ChipGroup';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerBox';
import { SelectSheet } from './SelectSheet';

interface SelectFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  options: readonly ChoiceOption<string | number>[];
  isSearchable?: boolean;
  isDisabled?: boolean;
}

export function SelectField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hint,
  options,
  isSearchable,
  isDisabled,
}: SelectFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        ref={field.ref}
        label={label}
        valueText={options.find(option => option.value === field.value)?.label}
        icon={isDisabled ? Lock : ChevronDown}
        isInvalid={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        isSearchable={isSearchable}
      />
    </Field>
  );
}
