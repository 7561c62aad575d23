export interface Option<Value> {
  value: Value;
  label: string;
}

export function listKeys<Key extends string>(
  record: Record<Key, unknown>,
): Key[] {
  return Object.keys(record) as Key[];
}

export function listOptions<Value extends string>(
  labelsByValue: Record<Value, { label: string }>,
): Option<Value>[] {
  return listKeys(labelsByValue).map(value => ({
    value,
    label: labelsByValue[value].label,
  }));
}
