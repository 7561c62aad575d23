import type { ReactNode } from 'react';

/** A drag becomes a swipe after this distance horizontally, and a scroll after it vertically. */
export const ACTIVATION_DISTANCE = 20;
export const SWIPE_DISTANCE = 64;
/** The content moves this fraction of the finger's distance. */
export const DRAG_RATIO = 0.35;
export const RETURN_DURATION_MS = 120;

export interface SwipeViewProps {
  /** Receives 1 for a swipe to the next question, and -1 for the previous. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}
