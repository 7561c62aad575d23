import { Button } from '@mantine/core';
import { CalendarDays, CalendarPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Page } from '../../components/Page';
import {
  enrolledColumn,
  examColumn,
  paperColumn,
  phaseColumn,
  startColumn,
} from './sessionColumns';
import { SessionTable } from './SessionTable';

export function SessionListPage(): ReactElement {
  return (
    <Page
      title="Sessions"
      subtitle="A session is one sitting of an exam by one class. The nearest come first."
      actions={
        <Button
          component={Link}
          to="/sessions/new"
          leftSection={<CalendarPlus size={18} />}
        >
          Schedule sessions
        </Button>
      }
    >
      <SessionTable
        columns={[
          examColumn,
          startColumn,
          paperColumn,
          enrolledColumn,
          phaseColumn,
        ]}
        emptyState={{
          icon: CalendarDays,
          title: 'No sessions yet',
          message: 'Students can enrol as soon as their class has a session.',
        }}
      />
    </Page>
  );
}
