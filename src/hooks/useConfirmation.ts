import { useRef, useState } from 'react';

interface Confirmation {
  /** Opens the dialog. Resolves after its exit animation, when it is safe to navigate or move the focus. */
  requestConfirmation: () => Promise<boolean>;
  /** Spread these on a `ConfirmDialog`. */
  dialogProps: {
    isVisible: boolean;
    onConfirm: () => void;
    onClose: () => void;
    onHidden: () => void;
  };
}

export function useConfirmation(): Confirmation {
  const [isVisible, setIsVisible] = useState(false);
  const request = useRef<{
    resolve?: (isConfirmed: boolean) => void;
    isConfirmed?: boolean;
  }>({});

  function closeDialog(isConfirmed: boolean): void {
    request.current.isConfirmed ??= isConfirmed;
    setIsVisible(false);
  }

  return {
    requestConfirmation: () =>
      new Promise(resolve => {
        request.current = { resolve };
        setIsVisible(true);
      }),
    dialogProps: {
      isVisible,
      onConfirm: () => closeDialog(true),
      onClose: () => closeDialog(false),
      onHidden() {
        const { resolve, isConfirmed } = request.current;
        // An unanswered dialog also hides while a newer one is on screen.
        if (isConfirmed !== undefined) {
          resolve?.(isConfirmed);
        }
      },
    },
  };
}
