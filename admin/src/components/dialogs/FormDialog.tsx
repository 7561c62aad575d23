import { Button, Group, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement, ReactNode } from 'react';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { ProblemAlert } from '../Callout';
import { Dialog } from './Dialog';
import classes from './FormDialog.module.css';

export interface ActionDialogProps {
  title: string;
  submitLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  width?: number;
  /** Also called after a successful submit. */
  onClose(): void;
  children: ReactNode;
}

interface FormDialogProps<Values> extends ActionDialogProps {
  form: UseFormReturnType<Values>;
  onSubmit(values: Values): Promise<unknown>;
}

/** Stays open with its values when `onSubmit` rejects. Once edited, only its buttons dismiss it. */
export function FormDialog<Values>({
  title,
  submitLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isSubmitDisabled,
  width = 480,
  form,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<Values>): ReactElement {
  const { handleSubmit, isSubmitting, error } = useFormSubmit(
    form,
    async values => {
      await onSubmit(values);
      onClose();
    },
  );
  const isDismissible = !form.isDirty() && !isSubmitting;
  return (
    <Dialog
      title={title}
      size={width}
      classNames={{ content: classes.content }}
      onClose={onClose}
      closeOnEscape={isDismissible}
      closeOnClickOutside={isDismissible}
    >
      <form
        noValidate
        onSubmit={event => {
          // React propagates the event through the portal to any form around the dialog.
          event.stopPropagation();
          handleSubmit(event);
        }}
      >
        <Stack fz="sm">
          {children}
          <Stack className={classes.footer}>
            <ProblemAlert error={error} />
            <Group justify="flex-end" gap="xs">
              <Button variant="default" onClick={onClose}>
                {cancelLabel}
              </Button>
              <Button
                type="submit"
                color={isDestructive ? 'red' : undefined}
                loading={isSubmitting}
                disabled={isSubmitDisabled}
              >
                {submitLabel}
              </Button>
            </Group>
          </Stack>
        </Stack>
      </form>
    </Dialog>
  );
}
