import { create } from 'zustand';
import { getErrorMessage } from '../i18n/errorMessage';

export interface Toast {
  message: string;
  tone: 'success' | 'error' | 'info';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

/** Replaces the toast on screen. An open sheet or dialog covers it. */
export function showToast(
  message: string,
  tone: Toast['tone'] = 'success',
): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
