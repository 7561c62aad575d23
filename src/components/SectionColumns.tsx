import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useBreakpoint } from '../theme';
import { Columns } from './Columns';

/** One column per child in a wide window. An upright tablet stacks them, because columns would fill only its top half. */
export function SectionColumns({ children }: PropsWithChildren): ReactElement {
  const { isWide } = useBreakpoint();
  return (
    <Columns maxColumnCount={isWide ? Children.toArray(children).length : 1}>
      {children}
    </Columns>
  );
}
