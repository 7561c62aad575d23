import { Group, Paper, SegmentedControl, Stack, Text } from '@mantine/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AppIcon } from '../../components/Logo';
import { SectionCard } from '../../components/SectionCard';
import { hasText, type NoticeValues } from './noticeValues';

interface NoticePreviewProps {
  values: NoticeValues;
  /** The buttons under the preview. */
  children: ReactNode;
}

export function NoticePreview({
  values,
  children,
}: NoticePreviewProps): ReactElement {
  const [language, setLanguage] = useState('English');
  const hasHindi = hasText(values.hindi);
  const text = hasHindi && language === 'Hindi' ? values.hindi : values;
  const title = text.title.trim() || 'Your title';
  const body = text.body.trim() || 'Your message appears here.';
  return (
    <SectionCard
      title="Preview"
      description="As a notification, and in the app."
      actions={
        hasHindi && (
          <SegmentedControl
            aria-label="Preview language"
            size="xs"
            data={['English', 'Hindi']}
            value={language}
            onChange={setLanguage}
          />
        )
      }
    >
      <Stack gap="sm" style={{ overflowWrap: 'anywhere' }}>
        <Paper p="sm" radius="lg" bg="var(--padak-muted-surface)">
          <Group gap="sm" wrap="nowrap" align="flex-start">
            <AppIcon size={32} />
            <div>
              <Text size="xs" c="dimmed">
                Padak · now
              </Text>
              <Text fw={700} lineClamp={1}>
                {title}
              </Text>
              <Text lineClamp={2}>{body}</Text>
            </div>
          </Group>
        </Paper>
        <Paper p="md" radius="lg" withBorder>
          <Text fz={20} fw={700} lh={1.3} mb="sm">
            {title}
          </Text>
          <Text ff="Poppins" fw={400} style={{ whiteSpace: 'pre-wrap' }}>
            {body}
          </Text>
        </Paper>
      </Stack>
      <Stack gap="xs">{children}</Stack>
    </SectionCard>
  );
}
