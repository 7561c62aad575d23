import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/account/FormScreen';
import { Button } from '../../components/Button';
import { ReceiptCodeForm } from '../../components/deletion/ReceiptCodeForm';
import { ReceiptStatus } from '../../components/deletion/ReceiptStatus';
import { Screen } from '../../components/Screen';
import { usePreferencesStore } from '../../store/preferencesStore';

export function DeletionStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const { deletionReceipt, setDeletionReceipt } = usePreferencesStore();
  // Undefined shows this device's receipt, and null the form for another code.
  const [enteredCode, setEnteredCode] = useState<string | null>();
  const receiptCode = enteredCode === undefined ? deletionReceipt : enteredCode;
  if (receiptCode === null) {
    return (
      <FormScreen>
        <ReceiptCodeForm onFound={setEnteredCode} />
      </FormScreen>
    );
  }
  return (
    <Screen title={t('navigation.titles.DeletionStatus')} width="form">
      <ReceiptStatus receiptCode={receiptCode} />
      <Button
        variant="secondary"
        label={t('deletion.receipt.checkAnother')}
        onPress={() => setEnteredCode(null)}
      />
      {receiptCode === deletionReceipt && (
        <Button
          variant="text"
          size="small"
          label={t('deletion.receipt.forget')}
          onPress={() => setDeletionReceipt(null)}
        />
      )}
    </Screen>
  );
}
