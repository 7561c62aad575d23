export interface Option<Value> {
  value: Value;
  label: string;
}

export function listClassLevels(minClass = 1, maxClass = 10): number[] {
  return Array.from(
    { length: maxClass - minClass + 1 },
    (_, index) => minClass + index,
  );
}

export function listClassOptions(
  minClass?: number,
  maxClass?: number,
): Option<number>[] {
  return listClassLevels(minClass, maxClass).map(classLevel => ({
    value: classLevel,
    label: `Class ${classLevel}`,
  }));
}
