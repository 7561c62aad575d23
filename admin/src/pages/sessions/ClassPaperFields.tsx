import { Checkbox, Group, Input, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { api, MAX_PAGE_SIZE } from '../../api/client';
import type { Schemas } from '../../api/types';
import { listClassLevels } from '../../utils/classLevels';
import { formatDate } from '../../utils/formatDate';
import { NO_PAPER, PaperSelect } from './PaperSelect';
import type { ScheduleValues } from './schedule';

type Paper = Schemas['AdminPaperSummary'];

export interface NewSessionsValues extends ScheduleValues {
  examId: string;
  classLevels: number[];
  /** The explicit choices, by class. */
  paperIds: Partial<Record<number, string>>;
}

/** Without an explicit choice, a class that has exactly one published paper gets it. */
export function getPaperId(
  { paperIds }: NewSessionsValues,
  papers: Paper[],
  classLevel: number,
): string {
  const [paper, ...otherPapers] = papers.filter(
    candidate => candidate.classLevel === classLevel && candidate.publishedAt,
  );
  return (
    paperIds[classLevel] ??
    (paper && otherPapers.length === 0 ? paper.id : NO_PAPER)
  );
}

interface ClassPaperFieldsProps {
  form: UseFormReturnType<NewSessionsValues>;
  exam: Schemas['Exam'];
  papers: Paper[];
}

export function ClassPaperFields({
  form,
  exam,
  papers,
}: ClassPaperFieldsProps): ReactElement {
  const upcomingQuery = api.useQuery('get', '/admin/sessions', {
    params: {
      query: { examId: exam.id, phase: 'upcoming', limit: MAX_PAGE_SIZE },
    },
  });
  const eligibleLevels = listClassLevels(exam.minClass, exam.maxClass);
  const { classLevels, paperIds } = form.values;
  const areAllSelected = classLevels.length === eligibleLevels.length;

  function setClassSelected(classLevel: number, isSelected: boolean): void {
    form.setFieldValue(
      'classLevels',
      eligibleLevels.filter(level =>
        level === classLevel ? isSelected : classLevels.includes(level),
      ),
    );
  }

  return (
    <Stack role="group" aria-label="Classes" gap="sm">
      <Group mih={36} gap="0 1rem">
        <Checkbox
          label={<b>All classes</b>}
          data-path="classLevels"
          checked={areAllSelected}
          indeterminate={classLevels.length > 0 && !areAllSelected}
          onChange={() =>
            form.setFieldValue(
              'classLevels',
              areAllSelected ? [] : eligibleLevels,
            )
          }
        />
        {form.errors.classLevels && (
          <Input.Error role="alert" size="md">
            {form.errors.classLevels}
          </Input.Error>
        )}
      </Group>
      {eligibleLevels.map(classLevel => {
        const isSelected = classLevels.includes(classLevel);
        const upcomingSession = upcomingQuery.data?.items.find(
          session => session.classLevel === classLevel,
        );
        return (
          <Group key={classLevel} mih={36} gap="0.25rem 0.5rem">
            <Checkbox
              label={`Class ${classLevel}`}
              w={100}
              checked={isSelected}
              onChange={() => setClassSelected(classLevel, !isSelected)}
            />
            {isSelected && (
              <PaperSelect
                aria-label={`Paper for Class ${classLevel}`}
                flex="1 1 13rem"
                papers={papers.filter(paper => paper.classLevel === classLevel)}
                {...form.getInputProps(
                  `classes.${classLevels.indexOf(classLevel)}.paperId`,
                )}
                value={getPaperId(form.values, papers, classLevel)}
                onChange={event =>
                  form.setFieldValue('paperIds', {
                    ...paperIds,
                    [classLevel]: event.currentTarget.value,
                  })
                }
              />
            )}
            {upcomingSession && (
              <Text
                size="xs"
                flex="1 1 8rem"
                c={isSelected ? 'yellow' : 'dimmed'}
              >
                Already scheduled for {formatDate(upcomingSession.startsAt)}
              </Text>
            )}
          </Group>
        );
      })}
    </Stack>
  );
}
