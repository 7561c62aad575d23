import { Button, Menu } from '@mantine/core';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { API_PREFIX } from '../../../api/client';
import { CellText } from '../../../components/CellText';
import { FILE_FORMATS, FORMAT_LABELS } from '../paperLabels';
import type { Paper } from '../paperQueries';

const FORMAT_DETAILS = {
  xlsx: { holdsImages: true, description: 'Every field. Best for editing' },
  csv: { holdsImages: true, description: 'Every field' },
  gift: { holdsImages: false, description: 'No topics or skills' },
  aiken: {
    holdsImages: false,
    description: 'Questions, options and keys only',
  },
};

export function ExportMenu({ paper }: { paper: Paper }): ReactElement {
  const hasImages = paper.questions.some(
    ({ image, optionImages }) => image || optionImages.some(Boolean),
  );
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button
          variant="default"
          leftSection={<Download size={16} />}
          disabled={paper.questionCount === 0}
        >
          Export
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>The file includes the answer key</Menu.Label>
        {FILE_FORMATS.map(format => {
          const { holdsImages, description } = FORMAT_DETAILS[format];
          return hasImages && !holdsImages ? (
            <Menu.Item key={format} disabled>
              <CellText
                primary={FORMAT_LABELS[format]}
                secondary="Can’t hold this paper’s images"
                isBold
              />
            </Menu.Item>
          ) : (
            <Menu.Item
              key={format}
              component="a"
              download
              href={`${API_PREFIX}/admin/papers/${paper.id}/export?format=${format}`}
            >
              <CellText
                primary={FORMAT_LABELS[format]}
                secondary={description}
                isBold
              />
            </Menu.Item>
          );
        })}
      </Menu.Dropdown>
    </Menu>
  );
}
