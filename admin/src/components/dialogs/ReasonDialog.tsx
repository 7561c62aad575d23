import { Textarea, type TextareaProps } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { KeyboardEvent, ReactElement } from 'react';
import { FormDialog, type ActionDialogProps } from './FormDialog';

export const validateReason = isNotEmpty('Give a reason.');

/** A reason is one paragraph, so Enter submits its form, as in a text input. */
function submitOnEnter(event: KeyboardEvent<HTMLTextAreaElement>): void {
  if (event.key === 'Enter' && !event.nativeEvent.isComposing) {
    event.preventDefault();
    event.currentTarget.form?.requestSubmit();
  }
}

export function ReasonField(props: TextareaProps): ReactElement {
  return (
    <Textarea
      label="Reason"
      description="Kept in the audit log, with your name."
      maxLength={500}
      rows={3}
      onKeyDown={submitOnEnter}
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
