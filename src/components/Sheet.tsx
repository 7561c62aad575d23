import type { ReactElement } from 'react';
import { useBreakpoint } from '../theme';
import { AppModal, type ModalControls } from './AppModal';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** A bottom sheet on a phone, and a centred panel on a larger screen. */
export function Sheet({
  isVisible,
  onHidden,
  ...panelProps
}: ModalControls & SheetPanelProps): ReactElement {
  const { isMedium } = useBreakpoint();
  return (
    <AppModal
      label={panelProps.title}
      position={isMedium ? 'center' : 'bottom'}
      isVisible={isVisible}
      onClose={panelProps.onClose}
      onHidden={onHidden}
    >
      <SheetPanel {...panelProps} />
    </AppModal>
  );
}
