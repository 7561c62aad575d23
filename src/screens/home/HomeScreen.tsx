import type { ReactElement } from 'react';
import { HomeSections, HomeSkeleton } from '../../components/home/HomeSections';
import { NoEnrolments } from '../../components/home/NoEnrolments';
import { StudentBar } from '../../components/home/StudentBar';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { UploadNotice } from '../../components/UploadNotice';
import { useEnrolments } from '../../hooks/queries/useEnrolments';
import { useRefetchAll } from '../../hooks/queries/useRefetchAll';

export function HomeScreen(): ReactElement {
  const enrolmentsQuery = useEnrolments();
  const refetchAll = useRefetchAll();
  return (
    <Screen header={<StudentBar />} onRefresh={refetchAll}>
      <UploadNotice />
      <QueryView query={enrolmentsQuery} skeleton={<HomeSkeleton />}>
        {enrolments =>
          enrolments.length === 0 ? (
            <NoEnrolments />
          ) : (
            <HomeSections enrolments={enrolments} />
          )
        }
      </QueryView>
    </Screen>
  );
}
