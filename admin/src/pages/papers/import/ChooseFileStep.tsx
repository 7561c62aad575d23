import '@mantine/dropzone/styles.layer.css';
import { Button, Group, List } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { Download, Upload } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { API_PREFIX } from '../../../api/client';
import { Callout } from '../../../components/Callout';
import { EmptyState } from '../../../components/EmptyState';
import { SectionCard } from '../../../components/SectionCard';
import { FILE_FORMATS, FORMAT_LABELS } from '../paperLabels';

const MAX_FILE_BYTES = 5 * 1024 * 1024;

export function ChooseFileStep({
  onChoose,
}: {
  onChoose(file: File): void;
}): ReactElement {
  const [isRejected, setIsRejected] = useState(false);

  // The copy makes the saved questions the previewed ones, even if the file on disk changes.
  function copyFile([file]: File[]): void {
    file?.arrayBuffer().then(
      bytes => onChoose(new File([bytes], file.name)),
      () => setIsRejected(true),
    );
  }

  return (
    <>
      <Dropzone
        radius="lg"
        multiple={false}
        maxSize={MAX_FILE_BYTES}
        inputProps={{ 'aria-label': 'Question file' }}
        onDrop={copyFile}
        onReject={() => setIsRejected(true)}
      >
        <EmptyState
          icon={Upload}
          title="Drop a question file here, or click to choose"
          message="Excel (.xlsx), CSV, Aiken or GIFT. Up to 5 MB and 2,000 questions."
        />
      </Dropzone>
      {isRejected && (
        <Callout tone="error">Choose one readable file of up to 5 MB.</Callout>
      )}
      <SectionCard
        title="Start from a template"
        description="Your own layout works too: you can match its columns in the next step."
      >
        <List size="sm" spacing={4}>
          <List.Item>
            One question a row, with 2 to 5 options and one answer.
          </List.Item>
          <List.Item>
            Give answers one way throughout: letters, numbers from 1, or the
            option’s text.
          </List.Item>
          <List.Item>
            Format the cells as Text, or Excel turns 1/2 into a date.
          </List.Item>
          <List.Item>
            For a picture, put its file name in the Image column. You upload it
            in the next step.
          </List.Item>
        </List>
        <Group gap="xs">
          {FILE_FORMATS.map(format => (
            <Button
              key={format}
              variant="default"
              component="a"
              download
              href={`${API_PREFIX}/admin/question-imports/template?format=${format}`}
              leftSection={<Download size={16} />}
            >
              {FORMAT_LABELS[format]} template
            </Button>
          ))}
        </Group>
      </SectionCard>
    </>
  );
}
