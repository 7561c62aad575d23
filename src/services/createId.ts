import { v4 } from 'uuid';

/** Hermes has no `crypto.randomUUID`. */
export function createId(): string {
  return v4();
}
