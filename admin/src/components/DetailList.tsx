import { DataList } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import classes from './DetailList.module.css';

export interface Detail {
  label: string;
  value: ReactNode;
}

export function DetailList({ details }: { details: Detail[] }): ReactElement {
  return (
    <DataList withDivider gap="xs">
      {details.map(({ label, value }) => (
        <DataList.Item key={label} className={classes.item}>
          <DataList.ItemLabel w={120}>{label}</DataList.ItemLabel>
          <DataList.ItemValue miw={0}>{value}</DataList.ItemValue>
        </DataList.Item>
      ))}
    </DataList>
  );
}
