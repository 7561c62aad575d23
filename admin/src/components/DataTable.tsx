import { Table, VisuallyHidden } from '@mantine/core';
import type { Key, ReactElement, ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';
import classes from './DataTable.module.css';

export interface Column<Row> {
  header: string;
  /**
   * On a narrow screen a row is stacked: `title` and then `text` take a line each, and the other cells share lines.
   * A `menu` stays beside the title. The headers of `actions` and `menu` are for screen readers only.
   */
  kind?: 'title' | 'text' | 'actions' | 'menu';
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
  /** The columns fit the narrowest screen, so the rows are never stacked. */
  isCompact?: boolean;
}

export function DataTable<Row>({
  label,
  rows,
  columns,
  getRowKey,
  getRowLink,
  selectedRowKey,
  isCompact,
}: DataTableProps<Row>): ReactElement {
  return (
    <div
      className={classes.scroller}
      role="group"
      aria-label={label}
      tabIndex={0}
    >
      <Table
        aria-label={label}
        className={isCompact ? undefined : classes.stackingTable}
      >
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ header, kind, align, width }) => (
              <Table.Th
                key={header}
                scope="col"
                className={classes.cell}
                mod={{ align }}
                w={width}
              >
                {kind === 'actions' || kind === 'menu' ? (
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
                <Table.Td
                  key={column.header}
                  className={classes.cell}
                  mod={{
                    kind: column.kind,
                    align: column.align,
                    header: column.header,
                  }}
                >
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
