import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutRow } from '../../components/account/SignOutRow';
import { StudentList } from '../../components/account/StudentList';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { DeletionReceipt } from '../../components/deletion/DeletionReceipt';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { DownloadDataRow } from '../../components/settings/DownloadDataRow';
import { useWithdrawDeletion } from '../../hooks/queries/useDeletionRequests';
import { useAccount } from '../../hooks/useAccount';
import { getErrorMessage } from '../../i18n/errorMessage';

export function PendingDeletionScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { account, activeStudent, selectStudent } = useAccount(state => state);
  const withdrawMutation = useWithdrawDeletion();
  const request = account?.pendingDeletion ?? activeStudent?.pendingDeletion;
  if (!account || !request) {
    return null;
  }
  const student = request.scope === 'student' ? activeStudent : null;
  return (
    <Screen
      title={t('navigation.titles.PendingDeletion')}
      width="form"
      footer={
        <>
          {withdrawMutation.isError && (
            <Callout
              tone="error"
              message={getErrorMessage(withdrawMutation.error)}
            />
          )}
          <Button
            label={t('deletion.withdraw')}
            isBusy={withdrawMutation.isPending}
            onPress={() => withdrawMutation.mutate(request)}
          />
        </>
      }
    >
      <AppText variant="lead">
        {student
          ? t('deletion.pendingStudent', { name: student.name })
          : t('deletion.pendingAccount')}
      </AppText>
      {student && account.students.length > 1 && (
        <StudentList onSelect={selectStudent} />
      )}
      <DeletionReceipt receipt={request} />
      <ListCard>
        <DownloadDataRow />
        <SignOutRow />
      </ListCard>
    </Screen>
  );
}
