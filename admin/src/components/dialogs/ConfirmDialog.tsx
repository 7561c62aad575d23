import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { FormDialog, type ActionDialogProps } from './FormDialog';

interface ConfirmDialogProps extends ActionDialogProps {
  onSubmit(): Promise<unknown>;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const form = useForm();
  return <FormDialog {...props} form={form} />;
}
