import type { ReactElement } from 'react';
import { EnrolledExams } from '../../components/home/EnrolledExams';
import { StudentBar } from '../../components/home/StudentBar';
import { NoEnrolments } from '../../components/home/NoEnrolments';
import { LatestToppers } from '../../components/leaderboard/LatestToppers';
import { LatestNotices } from '../../components/notices/LatestNotices';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionColumns } from '../../components/SectionColumns';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { UploadNotice } from '../../components/UploadNotice';
import { useEnrolments } from '../../hooks/queries/useEnrolments';
import { useRefetchAll } from '../../hooks/queries/useRefetchAll';

export function HomeScreen(): ReactElement {
  const enrolmentsQuery = useEnrolments();
  const refetchAll = useRefetchAll();
  const skeleton = (
    <SectionColumns>
      <>
        <Skeleton height={176} />
        <Skeleton height={94} />
        <ListSkeleton rowCount={2} />
      </>
      <>
        <ListSkeleton rowCount={2} />
        <Skeleton height={176} />
      </>
    </SectionColumns>
  );
  return (
    <Screen header={<StudentBar />} onRefresh={refetchAll}>
      <UploadNotice />
      <QueryView query={enrolmentsQuery} skeleton={skeleton}>
        {enrolments =>
          enrolments.length === 0 ? (
            <NoEnrolments />
          ) : (
            <SectionColumns>
              <EnrolledExams enrolments={enrolments} />
              <>
                <LatestNotices />
                <LatestToppers />
              </>
            </SectionColumns>
          )
        }
      </QueryView>
    </Screen>
  );
}
