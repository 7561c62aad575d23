import { Button, Card } from '@mantine/core';
import { Lock, SearchX, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

const startPageButton = (
  <Button component={Link} to="/">
    Go to your start page
  </Button>
);

export function NotFoundPage(): ReactElement {
  return (
    <Page title="Page not found">
      <Card>
        <EmptyState
          icon={SearchX}
          title="There is nothing at this address"
          message="The link may be mistyped, or what it led to has been deleted."
          action={startPageButton}
        />
      </Card>
    </Page>
  );
}

export function ForbiddenPage(): ReactElement {
  return (
    <Page title="No access">
      <Card>
        <EmptyState
          icon={Lock}
          title="Your role doesn’t include this page"
          message="If you need it, ask an administrator to change your role."
          action={startPageButton}
        />
      </Card>
    </Page>
  );
}

/** Shown after a render error, or when a deployment has replaced a page's script. */
export function RouteErrorPage(): ReactElement {
  return (
    <Page title="Something went wrong">
      <Card>
        <EmptyState
          icon={TriangleAlert}
          color="red"
          title="This page couldn’t be shown"
          message="Check your connection and reload. Everything that you saved is safe."
          action={
            <Button onClick={() => window.location.reload()}>Reload</Button>
          }
        />
      </Card>
    </Page>
  );
}
