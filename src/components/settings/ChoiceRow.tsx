import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import type { ChoiceOption } from '../ChipGroup';
import { SelectSheet } from '../form/SelectSheet';
import { ListRow } from '../ListRow';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  icon,
  ...choice
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choice.options.find(
    option => option.value === choice.value,
  );
  return (
    <>
      <ListRow
        icon={icon}
        title={choice.title}
        subtitle={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        {...choice}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
