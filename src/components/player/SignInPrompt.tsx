import LogIn from 'lucide-react-native/icons/log-in';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionExpiredSheet } from '../account/SessionExpiredSheet';
import { Button } from '../Button';
import { Callout } from '../Callout';

/** Opens the sign-in form once. The student can close it and keep answering. */
export function SignInPrompt(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  return (
    <Callout
      tone="warning"
      icon={LogIn}
      message={t('attempt.save.signInRequired')}
    >
      <Button
        label={t('attempt.save.signIn')}
        variant="inverse"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      <SessionExpiredSheet
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Callout>
  );
}
