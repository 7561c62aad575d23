import type { ReactElement } from 'react';
import { SignOutRow } from '../../components/account/SignOutRow';
import { ListCard } from '../../components/ListCard';
import { NewStudentFlow } from '../../components/profile/NewStudentFlow';

export function ProfileSetupScreen(): ReactElement {
  return (
    <NewStudentFlow>
      <ListCard>
        <SignOutRow />
      </ListCard>
    </NewStudentFlow>
  );
}
