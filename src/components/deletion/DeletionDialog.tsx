import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentAnswersWarning } from '../account/UnsentAnswersWarning';
import type { ModalControls } from '../AppModal';
import { ConfirmDialog } from '../ConfirmDialog';

interface DeletionDialogProps extends ModalControls {
  /** Omit it when the request covers the whole account. */
  studentName?: string;
  onConfirm: () => void;
}

export function DeletionDialog({
  studentName,
  ...dialogProps
}: DeletionDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      icon={Trash}
      title={
        studentName
          ? t('deletion.confirm.studentTitle', { name: studentName })
          : t('deletion.confirm.accountTitle')
      }
      message={t('deletion.confirm.message')}
      confirmLabel={t('deletion.confirm.action')}
      isDestructive
    >
      <UnsentAnswersWarning />
    </ConfirmDialog>
  );
}
