import {
  ActionIcon,
  Group,
  Paper,
  Stack,
  Text,
  Textarea,
  TextInput,
} from '@mantine/core';
import { ArrowLeft, ArrowRight, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import {
  MAX_NAME_LENGTH,
  type SectionValues,
  type SyllabusForm,
} from './syllabusForm';

interface SyllabusSectionFieldsProps {
  form: SyllabusForm;
  section: SectionValues;
}

export function SyllabusSectionFields({
  form,
  section,
}: SyllabusSectionFieldsProps): ReactElement {
  const { sections } = form.values;
  const index = sections.indexOf(section);
  const otherSections = sections.toSpliced(index, 1);
  const label = `Section ${index + 1}`;

  function moveSection(offset: number): void {
    form.setValues({
      sections: otherSections.toSpliced(index + offset, 0, section),
    });
  }

  return (
    <Paper
      role="group"
      aria-label={label}
      p="sm"
      bg="var(--padak-page)"
      withBorder
    >
      <Stack gap="xs">
        <Group gap={2}>
          <Text size="xs" fw={700} c="dimmed" mr="auto">
            {label}
          </Text>
          {index > 0 && (
            <ActionIcon
              variant="subtle"
              aria-label="Move earlier"
              onClick={() => moveSection(-1)}
            >
              <ArrowLeft size={16} />
            </ActionIcon>
          )}
          {index < sections.length - 1 && (
            <ActionIcon
              variant="subtle"
              aria-label="Move later"
              onClick={() => moveSection(1)}
            >
              <ArrowRight size={16} />
            </ActionIcon>
          )}
          <ActionIcon
            variant="subtle"
            color="red"
            aria-label="Remove"
            onClick={() => form.setValues({ sections: otherSections })}
          >
            <Trash2 size={16} />
          </ActionIcon>
        </Group>
        <TextInput
          label="Name"
          autoFocus={section.name === ''}
          maxLength={MAX_NAME_LENGTH}
          {...form.getInputProps(`sections.${index}.name`)}
        />
        <Textarea
          label="Topics"
          description="One on each line."
          autosize
          minRows={5}
          {...form.getInputProps(`sections.${index}.topics`)}
        />
      </Stack>
    </Paper>
  );
}
