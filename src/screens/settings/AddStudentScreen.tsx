import type { ReactElement } from 'react';
import { NewStudentFlow } from '../../components/profile/NewStudentFlow';

export function AddStudentScreen(): ReactElement {
  return <NewStudentFlow />;
}
