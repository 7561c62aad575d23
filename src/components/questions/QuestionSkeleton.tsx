import type { ReactElement } from 'react';
import { radius, sizes } from '../../theme';
import { Skeleton } from '../Skeleton';

const OPTION_COUNT = 4;

export function QuestionSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="40%" height={18} />
      <Skeleton height={18} />
      <Skeleton width="70%" height={18} />
      {Array.from({ length: OPTION_COUNT }, (_, index) => (
        <Skeleton
          key={index}
          height={sizes.option}
          borderRadius={radius.control}
        />
      ))}
    </>
  );
}
