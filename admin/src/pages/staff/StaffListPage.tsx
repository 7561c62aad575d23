import { Badge, Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { UserPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { Column } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { PersonLabel } from '../../components/PersonLabel';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDate } from '../../utils/formatDate';
import { capitalizeText } from '../../utils/formatText';
import { InvitationDialog } from './staffDialogs';
import { StaffMemberMenu } from './StaffMemberMenu';

const STATUS_COLORS = {
  active: 'green',
  invited: 'yellow',
  deactivated: 'gray',
};

function MemberStatus({
  member: { status, invitationExpiresAt },
}: {
  member: Schemas['StaffMember'];
}): ReactElement {
  const now = useServerTime();
  if (
    status === 'invited' &&
    invitationExpiresAt &&
    Date.parse(invitationExpiresAt) <= now
  ) {
    return <Badge color="red">Invitation expired</Badge>;
  }
  return <Badge color={STATUS_COLORS[status]}>{capitalizeText(status)}</Badge>;
}

const COLUMNS: Column<Schemas['StaffMember']>[] = [
  {
    header: 'Name',
    kind: 'title',
    render: ({ name, email }) => <PersonLabel name={name} subtitle={email} />,
  },
  { header: 'Role', render: member => capitalizeText(member.role) },
  { header: 'Status', render: member => <MemberStatus member={member} /> },
  {
    header: 'Added',
    render: member => formatDate(member.createdAt),
  },
  {
    header: 'Actions',
    kind: 'menu',
    render: member => <StaffMemberMenu member={member} />,
  },
];

export function StaffListPage(): ReactElement {
  const [isInviting, invitationDialog] = useDisclosure();
  const staffQuery = api.useQuery('get', '/admin/staff');
  return (
    <Page
      title="Staff"
      subtitle="Everyone signs in with a password and an emailed code."
      actions={
        <Button
          leftSection={<UserPlus size={18} />}
          onClick={invitationDialog.open}
        >
          Invite
        </Button>
      }
    >
      {/* The list always holds the signed-in administrator. */}
      <PagedTable
        label="Staff"
        query={staffQuery}
        columns={COLUMNS}
        getRowKey={member => member.id}
        emptyState={null}
      />
      {isInviting && <InvitationDialog onClose={invitationDialog.close} />}
    </Page>
  );
}
