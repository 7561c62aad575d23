import { preventWrapping } from './formatText';
import type { Option } from './options';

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

export function formatClassRange({
  minClass,
  maxClass,
}: {
  minClass: number;
  maxClass: number;
}): string {
  return minClass === maxClass
    ? `Class ${minClass}`
    : `Class ${minClass}–${maxClass}`;
}

/** "Class 6", on one line. */
export function formatClassLevel(classLevel: number): string {
  return preventWrapping(`Class ${classLevel}`);
}
