import { Modal, type ModalProps } from '@mantine/core';
import { useEffect, useState, type ReactElement } from 'react';

/** A modal that is open while it is mounted, so that each opening starts with fresh state. */
export function Dialog(props: Omit<ModalProps, 'opened'>): ReactElement {
  // Mantine returns the focus only when `opened` changes.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) {
        opener.focus({ preventScroll: true });
      }
    },
    [opener],
  );
  return <Modal opened size={480} {...props} />;
}
