import { Group, Text, ThemeIcon } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactElement } from 'react';

interface ImportStepsProps {
  activeIndex: number;
  createsPaper: boolean;
}

export function ImportSteps({
  activeIndex,
  createsPaper,
}: ImportStepsProps): ReactElement {
  const labels = [
    'Choose a file',
    'Check the rows',
    ...(createsPaper ? ['Name the paper'] : []),
  ];
  return (
    <Group component="ol" aria-label="Steps" gap="0.5rem 1.5rem" m={0} p={0}>
      {labels.map((label, index) => {
        const isActive = index === activeIndex;
        return (
          <Group
            key={label}
            component="li"
            gap="xs"
            aria-current={isActive ? 'step' : undefined}
          >
            <ThemeIcon
              radius="xl"
              variant={isActive ? 'filled' : 'default'}
              fz="xs"
              fw={700}
            >
              {index < activeIndex ? <Check size={16} /> : index + 1}
            </ThemeIcon>
            <Text
              fw={700}
              c={isActive ? undefined : 'dimmed'}
              visibleFrom={isActive ? undefined : 'xs'}
            >
              {label}
            </Text>
          </Group>
        );
      })}
    </Group>
  );
}
