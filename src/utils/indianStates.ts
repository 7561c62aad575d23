import { i18n } from '../i18n';
import { states } from '../locales/en/states';
import type { Schemas } from '../services/api';

type IndianState = Schemas['IndianState'];

export const INDIAN_STATES = Object.keys(states) as IndianState[];

export function findIndianState(name: string): IndianState | undefined {
  return INDIAN_STATES.find(state => state === name);
}

/** The name of a state or union territory in the current language. */
export function formatState(name: string): string {
  const state = findIndianState(name);
  return state ? i18n.t(`states.${state}`) : name;
}
