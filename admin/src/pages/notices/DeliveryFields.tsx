import { Group, NativeSelect, Radio, SimpleGrid } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { Callout, ProblemAlert } from '../../components/Callout';
import { IstDateTimeInput } from '../../components/IstDateTimeInput';
import { SectionCard } from '../../components/SectionCard';
import { listClassOptions } from '../../utils/classLevels';
import { formatCount } from '../../utils/formatNumber';
import { describeAudience } from './noticeLabels';
import type { NoticeValues } from './noticeValues';

interface AudienceSummaryProps {
  exam: Schemas['Exam'] | null;
  classLevel: number | null;
}

function AudienceSummary({
  exam,
  classLevel,
}: AudienceSummaryProps): ReactElement {
  const { data } = api.useQuery('get', '/admin/notice-audience', {
    params: {
      query: { examId: exam?.id, classLevel: classLevel ?? undefined },
    },
  });
  return (
    <>
      <Callout tone={data?.studentCount === 0 ? 'warning' : 'info'}>
        {describeAudience({ kind: 'announcement', exam, classLevel })}
        {data && `: ${formatCount(data.studentCount, 'student')} today.`}
      </Callout>
      {data?.isPushConfigured === false && (
        <Callout tone="warning">
          This server has no push keys, so students will see the notice only
          when they open Padak.
        </Callout>
      )}
    </>
  );
}

export function DeliveryFields({
  form,
}: {
  form: UseFormReturnType<NoticeValues>;
}): ReactElement {
  const examsQuery = api.useQuery('get', '/admin/exams');
  const exams = examsQuery.data?.items ?? [];
  const { examId, classLevel, timing } = form.values;
  const exam = exams.find(({ id }) => id === examId) ?? null;
  return (
    <SectionCard title="Audience and time">
      <SimpleGrid cols={{ base: 1, xs: 2, sm: 1, lg: 2 }}>
        <NativeSelect
          label="Exam"
          {...form.getInputProps('examId')}
          onChange={event =>
            form.setValues({
              examId: event.currentTarget.value,
              classLevel: '',
            })
          }
        >
          <option value="">Everyone, enrolled or not</option>
          {exams.map(({ id, title }) => (
            <option key={id} value={id}>
              {title}
            </option>
          ))}
        </NativeSelect>
        <NativeSelect label="Class" {...form.getInputProps('classLevel')}>
          <option value="">All classes</option>
          {listClassOptions(exam?.minClass, exam?.maxClass).map(option => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </NativeSelect>
      </SimpleGrid>
      <ProblemAlert error={examsQuery.error} />
      <AudienceSummary exam={exam} classLevel={Number(classLevel) || null} />
      <Radio.Group label="When" {...form.getInputProps('timing')}>
        <Group mt="xs">
          <Radio value="now" label="Now" />
          <Radio value="later" label="At a set time" />
        </Group>
      </Radio.Group>
      {timing === 'later' && (
        <IstDateTimeInput
          label="Date and time"
          {...form.getInputProps('publishedAt')}
        />
      )}
    </SectionCard>
  );
}
