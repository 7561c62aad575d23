import { Anchor, Box, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ChevronLeft } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  /** The list that this page belongs to. */
  parent?: { label: string; to: string };
  status?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** A page's header, and its sections in a column. */
export function Page({
  title,
  subtitle,
  parent,
  status,
  actions,
  children,
}: PageProps): ReactElement {
  useDocumentTitle(`${title} · Padak console`);
  return (
    <Stack>
      <div>
        {parent && (
          <Anchor
            component={Link}
            to={parent.to}
            aria-label={`Back to ${parent.label}`}
            underline="hover"
            c="dimmed"
            fz="xs"
            fw={700}
            display="inline-block"
            py={2}
            ml={-4}
          >
            <Group gap={2}>
              <ChevronLeft size={16} />
              {parent.label}
            </Group>
          </Anchor>
        )}
        <Group gap="sm">
          <Box miw={0} mr="auto">
            <Title>{title}</Title>
            {subtitle && (
              <Text component="div" size="xs" c="dimmed">
                {subtitle}
              </Text>
            )}
          </Box>
          {status}
          {actions && (
            <Group gap="xs" w={{ base: '100%', xs: 'auto' }}>
              {actions}
            </Group>
          )}
        </Group>
      </div>
      {children}
    </Stack>
  );
}
