import { createHash } from 'node:crypto';

/** A UUID derived from `name`, by which a later start finds the demo row that an earlier one created. */
export function createDemoId(name: string): string {
  const digest = createHash('sha256').update(name).digest('hex');
  return digest.replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  );
}
