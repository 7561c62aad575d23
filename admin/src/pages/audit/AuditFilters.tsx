import { Button, Text, TextInput } from '@mantine/core';
import { X } from 'lucide-react';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { api } from '../../api/client';
import { SelectFilter } from '../../components/Filters';
import type { Filters } from '../../hooks/useUrlFilters';
import { describeAction } from './auditLabels';

export const AUDIT_FILTER_SCHEMAS = {
  staffId: z.uuid(),
  studentId: z.uuid(),
  action: z.string(),
  /** An IST calendar date. */
  date: z.iso.date(),
};

interface AuditFiltersProps {
  filters: Filters<typeof AUDIT_FILTER_SCHEMAS>;
  onChange(changes: Filters<typeof AUDIT_FILTER_SCHEMAS>): void;
}

export function AuditFilters({
  filters,
  onChange,
}: AuditFiltersProps): ReactElement {
  const staffQuery = api.useQuery('get', '/admin/staff');
  const actionsQuery = api.useQuery('get', '/admin/audit-actions');
  const staffOptions =
    staffQuery.data?.items.map(({ id, name }) => ({
      value: id,
      label: name,
    })) ?? [];
  const actionOptions =
    actionsQuery.data?.items.map(action => ({
      value: action,
      label: describeAction(action),
    })) ?? [];
  return (
    <>
      <SelectFilter
        label="Filter by staff member"
        allLabel="All staff"
        options={staffOptions}
        value={filters.staffId}
        onChange={staffId => onChange({ staffId })}
      />
      <SelectFilter
        label="Filter by action"
        allLabel="All actions"
        options={actionOptions}
        value={filters.action}
        onChange={action => onChange({ action })}
      />
      <TextInput
        type="date"
        aria-label="Filter by date (IST)"
        leftSection={<Text size="xs">On</Text>}
        max="2999-12-31"
        value={filters.date ?? ''}
        onChange={event => onChange({ date: event.currentTarget.value })}
      />
      {filters.studentId && (
        <Button
          variant="light"
          rightSection={<X size={16} role="img" aria-label="(remove filter)" />}
          onClick={() => onChange({ studentId: undefined })}
        >
          One student
        </Button>
      )}
    </>
  );
}
