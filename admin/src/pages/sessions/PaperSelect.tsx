import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';

export const NO_PAPER = '';

interface PaperSelectProps extends NativeSelectProps {
  papers: Pick<Schemas['AdminPaperSummary'], 'id' | 'title' | 'publishedAt'>[];
}

export function PaperSelect({
  papers,
  ...selectProps
}: PaperSelectProps): ReactElement {
  return (
    <NativeSelect {...selectProps}>
      <option value={NO_PAPER}>
        {papers.length > 0 ? 'Choose later' : 'No exam paper yet'}
      </option>
      {papers.map(({ id, title, publishedAt }) => (
        <option key={id} value={id}>
          {publishedAt ? title : `${title} (draft)`}
        </option>
      ))}
    </NativeSelect>
  );
}
