import type { ReactElement } from 'react';
import { useDeletionStatus } from '../../hooks/queries/useDeletionRequests';
import { QueryView } from '../QueryView';
import { ListSkeleton, Skeleton } from '../Skeleton';
import { DeletionReceipt } from './DeletionReceipt';

export function ReceiptStatus({
  receiptCode,
}: {
  receiptCode: string;
}): ReactElement {
  const statusQuery = useDeletionStatus(receiptCode);
  return (
    <QueryView
      query={statusQuery}
      skeleton={
        <>
          <Skeleton height={190} />
          <ListSkeleton />
        </>
      }
    >
      {receipt => <DeletionReceipt receipt={receipt} />}
    </QueryView>
  );
}
