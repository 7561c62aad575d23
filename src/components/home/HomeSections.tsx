import type { ReactElement } from 'react';
import { useLatestToppers } from '../../hooks/queries/useLeaderboard';
import { useNotices } from '../../hooks/queries/useNotices';
import type { Schemas } from '../../services/api';
import { LatestToppers } from '../leaderboard/LatestToppers';
import { LatestNotices } from '../notices/LatestNotices';
import { SectionColumns } from '../SectionColumns';
import { ListSkeleton, Skeleton } from '../Skeleton';
import { EnrolledExams } from './EnrolledExams';

export function HomeSkeleton(): ReactElement {
  return (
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
}

export function HomeSections({
  enrolments,
}: {
  enrolments: Schemas['Enrolment'][];
}): ReactElement {
  const notices = useNotices().data?.items;
  const leaderboard = useLatestToppers().data?.leaderboard;
  // True while they load, so that the usual layout does not change when they arrive.
  const hasSecondColumn = notices?.length !== 0 || leaderboard !== null;
  return (
    <SectionColumns>
      <EnrolledExams enrolments={enrolments} />
      {hasSecondColumn && (
        <>
          <LatestNotices />
          <LatestToppers />
        </>
      )}
    </SectionColumns>
  );
}
