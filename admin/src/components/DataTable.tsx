import { Table, Text, VisuallyHidden } from '@mantine/core';
import type { Key, ReactElement, ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';
import classes from './DataTable.module.css';

export interface Column<Row> {
  header: string;
  isHeaderHidden?: boolean;
  align?: 'right';
  width?: number | string;
  render(row: Row): ReactNode;
}

export interface DataTableProps<Row> {
  label: string;
  rows: Row[];
  columns: Column<Row>[];
  getRowKey(row: Row): Key;
  /** Makes the whole row a link, named by its first cell. */
  getRowLink?(row: Row): LinkProps['to'];
  /** With `getRowLink`: the row that is open beside the table. Links then keep the scroll position. */
  selectedRowKey?: Key;
  /** Below this width the table scrolls sideways. */
  minWidth?: number;
}

export function DataTable<Row>({
  label,
  rows,
  columns,
  getRowKey,
  getRowLink,
  selectedRowKey,
  minWidth = 720,
}: DataTableProps<Row>): ReactElement {
  return (
    <div
      className={classes.scroller}
      role="group"
      aria-label={label}
      tabIndex={0}
    >
      <Table aria-label={label} miw={minWidth}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header, isHeaderHidden, align, width }) => (
              <Table.Th key={header} scope="col" ta={align} w={width}>
                {isHeaderHidden ? (
                  <VisuallyHidden>{header}</VisuallyHidden>
                ) : (
                  header
                )}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(row => (
            <Table.Tr
              key={getRowKey(row)}
              className={getRowLink && classes.linkedRow}
              aria-current={getRowKey(row) === selectedRowKey || undefined}
            >
              {columns.map((column, columnIndex) => (
                <Table.Td key={column.header} ta={column.align}>
                  {getRowLink && columnIndex === 0 ? (
                    <Link
                      to={getRowLink(row)}
                      preventScrollReset={selectedRowKey !== undefined}
                      className={classes.rowLink}
                    >
                      {column.render(row)}
                    </Link>
                  ) : (
                    column.render(row)
                  )}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}

interface CellTextProps {
  primary: ReactNode;
  secondary?: ReactNode;
  isBold?: boolean;
}

/** A cell's value, with `secondary` dimmed under it. */
export function CellText({
  primary,
  secondary,
  isBold,
}: CellTextProps): ReactElement {
  return (
    <div>
      <Text component="div" fw={isBold ? 700 : undefined}>
        {primary}
      </Text>
      {secondary && (
        <Text component="div" size="xs" c="dimmed">
          {secondary}
        </Text>
      )}
    </div>
  );
}
