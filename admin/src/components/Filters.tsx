import { NativeSelect, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { api } from '../api/client';
import { listClassOptions } from '../utils/classLevels';
import type { Option } from '../utils/options';

const SEARCH_DEBOUNCE_MS = 300;

interface FilterProps<Value> {
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

interface SearchInputProps extends FilterProps<string> {
  label: string;
  placeholder?: string;
}

export function SearchInput({
  label,
  placeholder = label,
  value,
  onChange,
}: SearchInputProps): ReactElement {
  // Holds the text while the input has the focus, because `value` follows it with a delay.
  const [typedText, setTypedText] = useState<string | null>(null);
  const applySearch = useDebouncedCallback(
    (text: string) => onChange(text.trim() || undefined),
    SEARCH_DEBOUNCE_MS,
  );
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={placeholder}
      leftSection={<Search size={16} />}
      maxLength={100}
      flex="1 1 14rem"
      maw={{ xs: 380 }}
      value={typedText ?? value ?? ''}
      onChange={event => {
        setTypedText(event.currentTarget.value);
        applySearch(event.currentTarget.value);
      }}
      onBlur={() => {
        applySearch.flush();
        setTypedText(null);
      }}
    />
  );
}

interface SelectFilterProps<Value> extends FilterProps<Value> {
  label: string;
  /** The option that stands for no value: "All exams". */
  allLabel: string;
  options: Option<Value>[];
}

export function SelectFilter<Value extends string | number>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: SelectFilterProps<Value>): ReactElement {
  return (
    <NativeSelect
      aria-label={label}
      maw={{ xs: 260 }}
      value={value ?? ''}
      onChange={event =>
        onChange(
          options.find(
            option => String(option.value) === event.currentTarget.value,
          )?.value,
        )
      }
    >
      <option value="">{allLabel}</option>
      {options.map(option => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </NativeSelect>
  );
}

export function ExamFilter(props: FilterProps<string>): ReactElement {
  const { data } = api.useQuery('get', '/admin/exams');
  const options =
    data?.items.map(exam => ({ value: exam.id, label: exam.title })) ?? [];
  return (
    <SelectFilter
      label="Filter by exam"
      allLabel="All exams"
      options={options}
      {...props}
    />
  );
}

export function ClassFilter(props: FilterProps<number>): ReactElement {
  return (
    <SelectFilter
      label="Filter by class"
      allLabel="All classes"
      options={listClassOptions()}
      {...props}
    />
  );
}
