import { Textarea, type TextareaProps } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { FormDialog, type ActionDialogProps } from './FormDialog';

export const validateReason = isNotEmpty('Give a reason.');

export function ReasonField(props: TextareaProps): ReactElement {
  return (
    <Textarea
      label="Reason"
      description="Kept in the audit log, with your name."
      maxLength={500}
      rows={3}
      {...props}
    />
  );
}

interface ReasonDialogProps extends ActionDialogProps {
  onSubmit(reason: string): Promise<unknown>;
}

export function ReasonDialog({
  onSubmit,
  children,
  ...dialogProps
}: ReasonDialogProps): ReactElement {
  const form = useForm({
    initialValues: { reason: '' },
    validate: { reason: validateReason },
  });
  return (
    <FormDialog
      {...dialogProps}
      form={form}
      onSubmit={({ reason }) => onSubmit(reason)}
    >
      {children}
      <ReasonField data-autofocus {...form.getInputProps('reason')} />
    </FormDialog>
  );
}
