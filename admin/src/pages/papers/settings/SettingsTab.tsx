import { Box, SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { api } from '../../../api/client';
import { SectionCard } from '../../../components/SectionCard';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { notifySuccess } from '../../../utils/notify';
import { usePaperMutationOptions, type Paper } from '../paperQueries';
import { SaveBar } from '../SaveBar';
import { useVersionedForm } from '../useVersionedForm';
import { SectionsCard } from './SectionsCard';
import {
  PAPER_RULES,
  buildSectionInput,
  buildSectionValues,
  type PaperValues,
} from './sectionValues';
import { SettingsFields } from './SettingsFields';
import { buildPaperSettings, buildSettingsValues } from './settingsValues';

export function SettingsTab({ paper }: { paper: Paper }): ReactElement {
  const versionedForm = useVersionedForm<PaperValues>(
    paper.settingsVersion,
    {
      ...buildSettingsValues(paper),
      sections: paper.sections.map(buildSectionValues),
    },
    PAPER_RULES,
  );
  const { form, baseVersion } = versionedForm;
  const updatePaper = api.useMutation(
    'put',
    '/admin/papers/{id}',
    usePaperMutationOptions(paper.id),
  );
  const { handleSubmit, ...submitState } = useFormSubmit(form, async values => {
    await updatePaper.mutateAsync({
      params: { path: { id: paper.id } },
      body: {
        ...buildPaperSettings(values),
        settingsVersion: baseVersion,
        sections: values.sections.map(section =>
          buildSectionInput(section, paper),
        ),
      },
    });
    versionedForm.markSaved(values);
    notifySuccess('Settings saved.');
  });
  const isInUse = Boolean(
    paper.publishedAt || paper.frozenAt || paper.sessionId,
  );

  return (
    <form noValidate onSubmit={handleSubmit}>
      <SimpleGrid cols={{ base: 1, lg: 2 }} style={{ alignItems: 'start' }}>
        <Box pos={{ lg: 'sticky' }} top={16}>
          <SectionCard
            title="Paper"
            description={
              isInUse &&
              'The exam, class and type can change only on a draft that nobody has attempted.'
            }
          >
            <SettingsFields
              form={form}
              isInUse={isInUse}
              isFrozen={paper.frozenAt !== null}
            />
          </SectionCard>
        </Box>
        <SectionsCard paper={paper} form={form} />
      </SimpleGrid>
      <SaveBar
        label="Save settings"
        versionedForm={versionedForm}
        {...submitState}
      />
    </form>
  );
}
