import { useState, type ReactElement, type ReactNode } from 'react';
import { ConsentStep } from './ConsentStep';
import { NewStudentStep } from './NewStudentStep';

/** The guardian's consent, then the profile form. `children` follow the consent notice. */
export function NewStudentFlow({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const [consentNoticeVersion, setConsentNoticeVersion] = useState<string>();
  return consentNoticeVersion ? (
    <NewStudentStep consentNoticeVersion={consentNoticeVersion} />
  ) : (
    <ConsentStep onConsent={setConsentNoticeVersion}>{children}</ConsentStep>
  );
}
