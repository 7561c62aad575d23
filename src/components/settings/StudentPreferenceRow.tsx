import type { ReactElement } from 'react';
import { useUpdateStudent } from '../../hooks/queries/useStudents';
import { useActiveStudent } from '../../hooks/useAccount';
import { showErrorToast } from '../../store/toastStore';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';

interface StudentPreferenceRowProps extends Pick<
  SwitchRowProps,
  'icon' | 'title' | 'subtitle'
> {
  preference: 'notifyEnabled' | 'showNameOnLeaderboard';
}

/** A switch that moves at once, and moves back when the change cannot be saved. */
export function StudentPreferenceRow({
  preference,
  ...rowProps
}: StudentPreferenceRowProps): ReactElement {
  const student = useActiveStudent();
  const { mutate: updateStudent, isPending, variables } = useUpdateStudent();

  function savePreference(isEnabled: boolean): void {
    if (!isPending) {
      updateStudent({ [preference]: isEnabled }, { onError: showErrorToast });
    }
  }

  return (
    <SwitchRow
      {...rowProps}
      value={Boolean((isPending ? variables : student)[preference])}
      onChange={savePreference}
    />
  );
}
