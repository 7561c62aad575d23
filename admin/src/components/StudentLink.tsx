import { Anchor } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

export function StudentLink({
  id,
  name,
}: {
  id: string;
  name: string;
}): ReactElement {
  return (
    <Anchor component={Link} to={`/students/${id}`} underline="hover" fw={700}>
      {name}
    </Anchor>
  );
}
