import { Button, Group, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useBlocker } from 'react-router';
import { Dialog } from './Dialog';

interface UnsavedChangesPromptProps {
  /** Called at the moment of leaving, so that a save can navigate without waiting for a render. */
  hasUnsavedChanges(): boolean;
}

/** Asks before a navigation or a reload discards edits. The router supports one per page. */
export function UnsavedChangesPrompt({
  hasUnsavedChanges,
}: UnsavedChangesPromptProps): ReactNode {
  const blocker = useBlocker(() => hasUnsavedChanges());
  useWindowEvent('beforeunload', event => {
    if (hasUnsavedChanges()) {
      event.preventDefault();
    }
  });
  if (blocker.state !== 'blocked') {
    return null;
  }
  return (
    <Dialog title="Leave without saving?" onClose={blocker.reset}>
      <Text>Your changes on this page haven’t been saved.</Text>
      <Group justify="flex-end" gap="xs" mt="lg">
        <Button variant="default" c="red" onClick={blocker.proceed}>
          Discard changes
        </Button>
        <Button data-autofocus onClick={blocker.reset}>
          Keep editing
        </Button>
      </Group>
    </Dialog>
  );
}
