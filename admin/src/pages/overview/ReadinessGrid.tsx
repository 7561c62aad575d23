import {
  Badge,
  Group,
  Menu,
  Table,
  Text,
  UnstyledButton,
  VisuallyHidden,
} from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import type { Schemas } from '../../api/types';
import { ExamLabel } from '../../components/ExamLabel';
import { SectionCard } from '../../components/SectionCard';
import { listClassLevels } from '../../utils/classLevels';
import { capitalizeText } from '../../utils/formatText';
import classes from './Overview.module.css';
import { listReadinessSteps } from './readinessSteps';

const STATUS_COLORS = { ready: 'green', incomplete: 'yellow', missing: 'red' };

function ReadinessCell({
  examTitle,
  readiness,
}: {
  examTitle: string;
  readiness: Schemas['Readiness'];
}): ReactElement {
  const steps = listReadinessSteps(readiness);
  const readyCount = steps.filter(({ status }) => status === 'ready').length;
  const isReady = readyCount === steps.length;
  const name = `${examTitle}, Class ${readiness.classLevel}`;
  const progress = `${readyCount} of ${steps.length}`;
  return (
    <Menu width={310} withArrow>
      <Menu.Target>
        <UnstyledButton
          className={classes.cell}
          mod={{ ready: isReady }}
          aria-label={`${name}: ${progress} ready`}
        >
          {isReady ? (
            <Check size={18} strokeWidth={3} />
          ) : (
            <>
              {progress}
              <Group component="span" gap={2} wrap="nowrap">
                {steps.map(({ label, status }) => (
                  <span
                    key={label}
                    className={classes.stepMark}
                    data-status={status}
                  />
                ))}
              </Group>
            </>
          )}
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{name}</Menu.Label>
        {steps.map(({ label, status, statusText, path }) => (
          <Menu.Item
            key={label}
            component={Link}
            to={path}
            rightSection={
              <Badge color={STATUS_COLORS[status]}>{statusText}</Badge>
            }
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

interface ReadinessGridProps {
  exams: Schemas['Exam'][];
  readiness: Schemas['Readiness'][];
}

export function ReadinessGrid({
  exams,
  readiness,
}: ReadinessGridProps): ReactElement {
  const legend = Object.keys(STATUS_COLORS).map(status => (
    <Group key={status} gap={6} mr={4}>
      <span className={classes.stepMark} data-status={status} />
      <Text size="xs" c="dimmed">
        {capitalizeText(status)}
      </Text>
    </Group>
  ));
  return (
    <SectionCard
      title="Readiness"
      description="The dots are syllabus, sample, mock, exam paper and session. Open a cell to finish what is missing."
      actions={legend}
    >
      <Table
        aria-label="Readiness by exam and class"
        className={classes.readinessTable}
        layout="fixed"
        withRowBorders={false}
        horizontalSpacing={2}
        verticalSpacing={2}
      >
        <Table.Thead>
          <Table.Tr>
            <Table.Th scope="col" w={{ base: '24%', lg: '28%' }}>
              Exam
            </Table.Th>
            {listClassLevels().map(classLevel => (
              <Table.Th key={classLevel} scope="col" ta="center">
                Class {classLevel}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {exams.map(exam => (
            <Table.Tr key={exam.id}>
              <Table.Th scope="row">
                <ExamLabel examCode={exam.code} title={exam.title} />
              </Table.Th>
              {listClassLevels().map(classLevel => {
                const cell = readiness.find(
                  entry =>
                    entry.examId === exam.id && entry.classLevel === classLevel,
                );
                return (
                  <Table.Td
                    key={classLevel}
                    data-header={cell && `Class ${classLevel}`}
                  >
                    {cell ? (
                      <ReadinessCell examTitle={exam.title} readiness={cell} />
                    ) : (
                      <VisuallyHidden>Not offered</VisuallyHidden>
                    )}
                  </Table.Td>
                );
              })}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </SectionCard>
  );
}
