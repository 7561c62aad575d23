import {
  Box,
  Card,
  Flex,
  Group,
  Stack,
  Text,
  ThemeIcon,
  Title,
} from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { Activity, ChartColumn, FileText } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Logo } from '../../components/Logo';

const SEASON_STAGES = [
  { icon: FileText, label: 'Write the papers and schedule every class' },
  { icon: Activity, label: 'Watch exam day, and review its flags' },
  { icon: ChartColumn, label: 'Check the keys and publish the ranks' },
];

function BrandPanel(): ReactElement {
  return (
    <Stack
      visibleFrom="md"
      w="40%"
      maw={620}
      p={48}
      c="white"
      bg="var(--padak-hero-gradient)"
    >
      <Logo size={48} />
      <Stack my="auto" pb={48}>
        <Text fz={36} fw={800} lh={1.2} mb="md">
          One console for the whole{' '}
          <Text span inherit c="var(--padak-hero-figure)">
            Olympiad season
          </Text>
        </Text>
        {SEASON_STAGES.map(({ icon: Icon, label }) => (
          <Group key={label} gap="sm" wrap="nowrap">
            <ThemeIcon size={40} c="white" bg="var(--padak-rail-hover)">
              <Icon size={20} />
            </ThemeIcon>
            <Text size="md" c="var(--padak-rail-text)">
              {label}
            </Text>
          </Group>
        ))}
      </Stack>
    </Stack>
  );
}

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

export function AuthLayout({
  title,
  subtitle,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  useDocumentTitle(`${title} · Padak console`);
  return (
    <Flex component="main" mih="100dvh">
      <BrandPanel />
      <Stack
        flex={1}
        miw={0}
        align="center"
        justify="center"
        gap="lg"
        p="md"
        bg="var(--padak-page-gradient)"
      >
        <Box hiddenFrom="md">
          <Logo size={56} />
        </Box>
        <Card w="100%" maw={420} p={{ base: 'md', xs: 'xl' }} shadow="md">
          <Title>{title}</Title>
          <Text c="dimmed" mt={4} mb="lg">
            {subtitle}
          </Text>
          {children}
        </Card>
        <Text fw={700}>{footer}</Text>
      </Stack>
    </Flex>
  );
}
