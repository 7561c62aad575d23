import { Button, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../../api/ApiError';
import { Callout, ProblemAlert } from '../../components/Callout';
import { UnsavedChangesPrompt } from '../../components/dialogs/UnsavedChangesPrompt';
import classes from './SaveBar.module.css';
import type { VersionedForm } from './useVersionedForm';

interface SaveBarProps {
  label: string;
  versionedForm: Pick<
    VersionedForm<unknown>,
    'hasConflict' | 'hasUnsavedChanges' | 'discardChanges' | 'keepChanges'
  >;
  isSubmitting: boolean;
  error: unknown;
  /** Someone else deleted the record, and saving creates it again. */
  deletionWarning?: string;
}

/** A form's submit button, with its failure, its conflict and its guard against leaving. */
export function SaveBar({
  label,
  versionedForm,
  isSubmitting,
  error,
  deletionWarning,
}: SaveBarProps): ReactElement {
  const { hasConflict, hasUnsavedChanges, discardChanges, keepChanges } =
    versionedForm;
  const isErrorExplained =
    hasErrorCode(error, 'edit_conflict') ||
    (deletionWarning !== undefined && hasErrorCode(error, 'not_found'));
  return (
    <Stack gap="xs" className={classes.bar}>
      {hasConflict && (
        <Callout tone="warning" title="Someone else saved a change">
          Your edits are still here, but saving them would replace that change.
          <Group gap="xs" mt="xs">
            <Button size="xs" variant="default" onClick={discardChanges}>
              Use their version
            </Button>
            <Button size="xs" variant="default" onClick={keepChanges}>
              Keep mine
            </Button>
          </Group>
        </Callout>
      )}
      {deletionWarning && <Callout tone="warning">{deletionWarning}</Callout>}
      {!isErrorExplained && <ProblemAlert error={error} />}
      <Group gap="xs" justify="flex-end">
        {hasUnsavedChanges() && (
          <>
            <Text size="xs" c="dimmed" mr="auto" visibleFrom="xs">
              Unsaved changes
            </Text>
            <Button variant="default" onClick={discardChanges}>
              Undo all
            </Button>
          </>
        )}
        <Button type="submit" loading={isSubmitting} disabled={hasConflict}>
          {label}
        </Button>
      </Group>
      <UnsavedChangesPrompt hasUnsavedChanges={hasUnsavedChanges} />
    </Stack>
  );
}
