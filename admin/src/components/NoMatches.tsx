import { Button } from '@mantine/core';
import { SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { EmptyState } from './EmptyState';

/** The empty state of a list whose filters, kept in the URL, exclude every row. */
export function NoMatches({ title }: { title: string }): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title={title}
      message="Change the filters, or clear them to see the whole list."
      action={
        <Button component={Link} to="." replace variant="default">
          Clear filters
        </Button>
      }
    />
  );
}
