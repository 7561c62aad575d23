import { Center, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import medalUrl from '../assets/medal.svg';

export function AppIcon({ size }: { size: number }): ReactElement {
  return (
    <Center flex="none" w={size} h={size} bg="white" bdrs={size * 0.27}>
      <img src={medalUrl} alt="" width={size * 0.68} height={size * 0.68} />
    </Center>
  );
}

export function Logo({ size = 38 }: { size?: number }): ReactElement {
  return (
    <Group gap={size * 0.27} wrap="nowrap">
      <AppIcon size={size} />
      <Text fz={size * 0.48} fw={800}>
        Padak
      </Text>
    </Group>
  );
}
