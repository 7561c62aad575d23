import { ActionIcon, Menu } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Ellipsis } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { notifyProblem, notifySuccess } from '../../utils/notify';
import { RoleDialog } from './staffDialogs';

export function StaffMemberMenu({
  member,
}: {
  member: Schemas['StaffMember'];
}): ReactElement {
  const { id, name, email, role, status } = member;
  const [isChangingRole, roleDialog] = useDisclosure();
  const [isDeactivating, deactivationDialog] = useDisclosure();
  const resendInvitation = api.useMutation('post', '/admin/staff', {
    onSuccess: () =>
      notifySuccess(`A new invitation has been sent to ${email}.`),
    onError: notifyProblem,
  });
  const updateMember = api.useMutation('patch', '/admin/staff/{id}');

  async function setActive(active: boolean): Promise<void> {
    await updateMember.mutateAsync({
      params: { path: { id } },
      body: { active },
    });
    notifySuccess(
      `${name} has been ${active ? 'reactivated' : 'deactivated'}.`,
    );
  }

  return (
    <>
      <Menu position="bottom-end">
        <Menu.Target>
          <ActionIcon
            variant="default"
            size="lg"
            aria-label={`Actions for ${name}`}
            loading={resendInvitation.isPending || updateMember.isPending}
          >
            <Ellipsis size={18} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          {status === 'invited' && (
            <Menu.Item
              onClick={() =>
                resendInvitation.mutate({ body: { name, email, role } })
              }
            >
              Resend invitation
            </Menu.Item>
          )}
          <Menu.Item onClick={roleDialog.open}>Change role…</Menu.Item>
          <Menu.Item component={Link} to={`/audit-log?staffId=${id}`}>
            See activity
          </Menu.Item>
          {status === 'deactivated' ? (
            <Menu.Item onClick={() => setActive(true).catch(notifyProblem)}>
              Reactivate
            </Menu.Item>
          ) : (
            <Menu.Item c="red" onClick={deactivationDialog.open}>
              Deactivate…
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
      {isChangingRole && (
        <RoleDialog member={member} onClose={roleDialog.close} />
      )}
      {isDeactivating && (
        <ConfirmDialog
          title={`Deactivate ${name}?`}
          submitLabel="Deactivate"
          isDestructive
          onSubmit={() => setActive(false)}
          onClose={deactivationDialog.close}
        >
          They are signed out at once and can’t sign in until you reactivate
          them. Their work and its history stay.
        </ConfirmDialog>
      )}
    </>
  );
}
