import { Activity } from 'lucide-react';
import type { ReactElement } from 'react';
import { Page } from '../../components/Page';
import {
  enrolledColumn,
  examColumn,
  phaseColumn,
  startColumn,
  type SessionColumn,
} from '../sessions/sessionColumns';
import { SessionTable } from '../sessions/SessionTable';
import { SessionProgress } from './SessionProgress';

const progressColumn: SessionColumn = {
  header: 'Status',
  width: '32%',
  render: session =>
    session.phase === 'running' && session.hasAttempts ? (
      <SessionProgress sessionId={session.id} />
    ) : (
      phaseColumn.render(session)
    ),
};

export function MonitorListPage(): ReactElement {
  return (
    <Page
      title="Live monitor"
      subtitle="Running sessions come first. Open one to find a student, give extra time or reopen an attempt."
    >
      <SessionTable
        columns={[examColumn, startColumn, enrolledColumn, progressColumn]}
        emptyState={{
          icon: Activity,
          title: 'Nothing to monitor yet',
          message:
            'On exam day, this shows who is writing, disconnected or done.',
        }}
      />
    </Page>
  );
}
