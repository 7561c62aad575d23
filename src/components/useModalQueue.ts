import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

interface ModalQueue {
  requestedIds: string[];
  /** The modal on screen, from the start of its entrance to the end of its exit. */
  presentedId: string | null;
}

export function createModalQueue(): StoreApi<ModalQueue> {
  return createStore<ModalQueue>(() => ({
    requestedIds: [],
    presentedId: null,
  }));
}

/** Each modal provides a new queue to the modals nested in it. */
export const ModalQueueContext = createContext(createModalQueue());

interface QueuedModal {
  isPresentable: boolean;
  markPresented: () => void;
  markHidden: () => void;
}

/**
 * iOS refuses to present a modal while a sibling is on screen. The newest request
 * wins: the other modal hides first, and returns when the newest one closes.
 */
export function useModalQueue(isRequested: boolean): QueuedModal {
  const modalId = useId();
  const queue = useContext(ModalQueueContext);
  const isNext = useStore(
    queue,
    ({ requestedIds, presentedId }) =>
      requestedIds.at(-1) === modalId && (presentedId ?? modalId) === modalId,
  );
  const markHidden = useCallback(() => {
    if (queue.getState().presentedId === modalId) {
      queue.setState({ presentedId: null });
    }
  }, [modalId, queue]);

  useEffect(() => {
    if (!isRequested) {
      return undefined;
    }
    queue.setState(({ requestedIds }) => ({
      requestedIds: [...requestedIds, modalId],
    }));
    return () =>
      queue.setState(({ requestedIds }) => ({
        requestedIds: requestedIds.filter(id => id !== modalId),
      }));
  }, [isRequested, modalId, queue]);
  useEffect(() => markHidden, [markHidden]);

  return {
    isPresentable: isRequested && isNext,
    markPresented: () => queue.setState({ presentedId: modalId }),
    markHidden,
  };
}
