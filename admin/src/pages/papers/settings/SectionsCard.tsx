import {
  Button,
  Group,
  Paper as Panel,
  SimpleGrid,
  Stack,
  Text,
  Textarea,
  TextInput,
  Title,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import { ArrowDown, ArrowUp, Plus, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { SectionCard } from '../../../components/SectionCard';
import { formatCount } from '../../../utils/formatNumber';
import { IconAction } from '../IconAction';
import type { Paper } from '../paperQueries';
import type { PaperValues } from './sectionValues';
import { MarksInput } from './SettingsFields';

const MAX_SECTION_COUNT = 20;

interface SectionsCardProps {
  paper: Paper;
  form: UseFormReturnType<PaperValues>;
}

function SectionFields({
  paper,
  form,
  index,
}: SectionsCardProps & { index: number }): ReactElement {
  const { sections, marksCorrect, marksWrong } = form.values;
  const questionCount = paper.questions.filter(
    ({ sectionId }) => sectionId === sections[index]?.id,
  ).length;
  const isFrozen = paper.frozenAt !== null;
  const moveSection = (to: number): void =>
    form.reorderListItem('sections', { from: index, to });
  return (
    <Panel withBorder p="sm" role="group" aria-label={`Section ${index + 1}`}>
      <Stack gap="xs">
        <Group gap={2}>
          <Group flex={1} gap="0 0.5rem">
            <Title order={3}>Section {index + 1}</Title>
            <Text size="xs" c="dimmed">
              {formatCount(questionCount, 'question')}
            </Text>
          </Group>
          {!isFrozen && (
            <>
              <IconAction
                icon={ArrowUp}
                label="Move section up"
                disabled={index === 0}
                onClick={() => moveSection(index - 1)}
              />
              <IconAction
                icon={ArrowDown}
                label="Move section down"
                disabled={index === sections.length - 1}
                onClick={() => moveSection(index + 1)}
              />
              <IconAction
                icon={Trash2}
                label="Remove section"
                disabled={questionCount > 0 || sections.length === 1}
                onClick={() => form.removeListItem('sections', index)}
              />
            </>
          )}
        </Group>
        <TextInput
          label="Name"
          maxLength={80}
          {...form.getInputProps(`sections.${index}.name`)}
        />
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
          <MarksInput
            label="Marks if correct"
            placeholder={`As the paper (${marksCorrect || 0})`}
            disabled={isFrozen}
            {...form.getInputProps(`sections.${index}.marksCorrect`)}
          />
          <MarksInput
            label="Lost if wrong"
            placeholder={`As the paper (${marksWrong || 0})`}
            disabled={isFrozen}
            {...form.getInputProps(`sections.${index}.marksWrong`)}
          />
        </SimpleGrid>
        <Textarea
          label="Advice for a student who is weak here"
          autosize
          minRows={2}
          maxLength={600}
          {...form.getInputProps(`sections.${index}.advice`)}
        />
      </Stack>
    </Panel>
  );
}

export function SectionsCard({ paper, form }: SectionsCardProps): ReactElement {
  const { sections } = form.values;

  function addSection(): void {
    form.insertListItem('sections', {
      id: randomId(),
      name: '',
      marksCorrect: '',
      marksWrong: '',
      advice: '',
    });
  }

  return (
    <SectionCard
      title="Sections"
      description="A section can have its own marks. Only an empty section can be removed."
    >
      {sections.map((section, index) => (
        <SectionFields
          key={section.id}
          paper={paper}
          form={form}
          index={index}
        />
      ))}
      {!paper.frozenAt && sections.length < MAX_SECTION_COUNT && (
        <Button
          variant="default"
          leftSection={<Plus size={16} />}
          onClick={addSection}
        >
          Add section
        </Button>
      )}
    </SectionCard>
  );
}
