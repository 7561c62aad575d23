import { Button, Menu, SimpleGrid } from '@mantine/core';
import { ChevronDown, ListTree, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { ProblemAlert } from '../../components/Callout';
import { UnsavedChangesPrompt } from '../../components/dialogs/UnsavedChangesPrompt';
import { EmptyState } from '../../components/EmptyState';
import { SectionCard } from '../../components/SectionCard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { notifySuccess } from '../../utils/notify';
import {
  createSectionValues,
  MAX_SECTION_COUNT,
  parseTopics,
  useSyllabusForm,
} from './syllabusForm';
import { SyllabusSectionFields } from './SyllabusSectionFields';

interface SyllabusEditorProps {
  examId: string;
  classLevel: number;
  /** The exam's syllabus for each class that has one. */
  syllabi: Schemas['Syllabus'][];
}

export function SyllabusEditor({
  examId,
  classLevel,
  syllabi,
}: SyllabusEditorProps): ReactElement {
  const form = useSyllabusForm(
    syllabi.find(syllabus => syllabus.classLevel === classLevel)?.sections ??
      [],
  );
  const otherSyllabi = syllabi.filter(
    syllabus => syllabus.classLevel !== classLevel,
  );
  const { sections } = form.values;
  const saveSyllabus = api.useMutation(
    'put',
    '/admin/exams/{id}/syllabi/{classLevel}',
  );
  const { handleSubmit, isSubmitting, error } = useFormSubmit(
    form,
    async values => {
      await saveSyllabus.mutateAsync({
        params: { path: { id: examId, classLevel } },
        body: {
          sections: values.sections.map(({ name, topics }) => ({
            name,
            topics: parseTopics(topics),
          })),
        },
      });
      form.resetDirty(values);
      notifySuccess(`The Class ${classLevel} syllabus has been saved.`);
    },
  );

  function hasUnsavedChanges(): boolean {
    return form.isDirty('sections');
  }

  function addSections(newSections: Schemas['Syllabus']['sections']): void {
    form.setValues({
      sections: [...sections, ...newSections.map(createSectionValues)],
    });
  }

  const copyMenu = otherSyllabi.length > 0 && (
    <Menu width="target">
      <Menu.Target>
        <Button variant="default" rightSection={<ChevronDown size={16} />}>
          Copy from another class
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {otherSyllabi.map(syllabus => (
          <Menu.Item
            key={syllabus.classLevel}
            onClick={() => addSections(syllabus.sections)}
          >
            Class {syllabus.classLevel}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );

  const actions = (
    <>
      <Button
        variant="default"
        leftSection={<Plus size={18} />}
        disabled={sections.length >= MAX_SECTION_COUNT}
        onClick={() => addSections([{ name: '', topics: [] }])}
      >
        Add section
      </Button>
      <Button
        type="submit"
        loading={isSubmitting}
        disabled={!hasUnsavedChanges()}
      >
        Save syllabus
      </Button>
    </>
  );

  return (
    <form noValidate onSubmit={handleSubmit}>
      <SectionCard
        title={`Class ${classLevel} syllabus`}
        description="Students see it on the exam’s page, and authors tag questions with its topics."
        actions={actions}
      >
        <ProblemAlert error={error} />
        {sections.length === 0 ? (
          <EmptyState
            icon={ListTree}
            title="No sections yet"
            message="Add a section and list its topics."
            action={copyMenu}
          />
        ) : (
          <SimpleGrid minColWidth={220} spacing="sm">
            {sections.map(section => (
              <SyllabusSectionFields
                key={section.key}
                form={form}
                section={section}
              />
            ))}
          </SimpleGrid>
        )}
      </SectionCard>
      <UnsavedChangesPrompt hasUnsavedChanges={hasUnsavedChanges} />
    </form>
  );
}
