import { Button, Grid } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ScrollText } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { Callout } from '../../components/Callout';
import { DetailList, type Detail } from '../../components/DetailList';
import { Page } from '../../components/Page';
import { PageQueryView } from '../../components/QueryView';
import { SectionCard } from '../../components/SectionCard';
import { StudentLink } from '../../components/StudentLink';
import { useRouteParam } from '../../hooks/useRouteParam';
import { formatClassLevel } from '../../utils/classLevels';
import { formatDate } from '../../utils/formatDate';
import { joinParts } from '../../utils/formatText';
import { ClassCorrectionDialog } from './ClassCorrectionDialog';
import { EnrolmentTable } from './EnrolmentTable';

function listProfileDetails(student: Schemas['AdminStudent']): Detail[] {
  const siblingLinks = student.siblings.map(({ id, name, classLevel }) => (
    <div key={id}>
      <StudentLink id={id} name={`${name}, Class ${classLevel}`} />
    </div>
  ));
  return [
    { label: 'Signs in with', value: student.identifier },
    {
      label: 'Class',
      value: joinParts(
        String(student.classLevel),
        student.classLocked && 'only staff can change it',
      ),
    },
    { label: 'School', value: student.school },
    { label: 'City', value: `${student.city}, ${student.state}` },
    { label: 'Date of birth', value: formatDate(student.dob) },
    { label: 'Guardian', value: student.guardianName },
    {
      label: 'Consent',
      value: `${formatDate(student.consentedAt)} (notice ${student.consentVersion})`,
    },
    {
      label: 'Same account',
      value: siblingLinks.length > 0 ? siblingLinks : 'Nobody else',
    },
  ];
}

export function StudentPage(): ReactElement {
  const id = useRouteParam('studentId');
  const [isCorrecting, correctionDialog] = useDisclosure();
  const studentQuery = api.useQuery('get', '/admin/students/{id}', {
    params: { path: { id } },
  });
  return (
    <PageQueryView query={studentQuery}>
      {student => (
        <Page
          title={student.name}
          subtitle={joinParts(
            formatClassLevel(student.classLevel),
            `Joined ${formatDate(student.createdAt)}`,
          )}
          parent={{ label: 'Students', to: '/students' }}
          actions={
            <>
              <Button
                component={Link}
                to={`/audit-log?studentId=${id}`}
                variant="default"
                leftSection={<ScrollText size={16} />}
              >
                History
              </Button>
              <Button onClick={correctionDialog.open}>Correct class…</Button>
            </>
          }
        >
          {student.deletionRequestId && (
            <Callout
              tone="warning"
              action={
                <Button
                  component={Link}
                  to="/deletion-requests"
                  variant="default"
                  size="xs"
                >
                  See requests
                </Button>
              }
            >
              The guardian has asked for this student’s data to be deleted.
            </Callout>
          )}
          <Grid>
            <Grid.Col span={{ base: 12, lg: 4.8 }} display="grid">
              <SectionCard title="Profile">
                <DetailList details={listProfileDetails(student)} />
              </SectionCard>
            </Grid.Col>
            <Grid.Col span={{ base: 12, lg: 7.2 }} display="grid">
              <SectionCard title="Exams">
                <EnrolmentTable student={student} />
              </SectionCard>
            </Grid.Col>
          </Grid>
          {isCorrecting && (
            <ClassCorrectionDialog
              student={student}
              onClose={correctionDialog.close}
            />
          )}
        </Page>
      )}
    </PageQueryView>
  );
}
