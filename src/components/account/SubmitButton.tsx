import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FormSubmission } from '../../hooks/useFormSubmission';
import { getErrorMessage } from '../../i18n/errorMessage';
import { contentWidths } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Callout } from '../Callout';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  submission: FormSubmission;
}

/** A form's main button, with the failure of its latest submission above it. */
export function SubmitButton({
  submission,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  return (
    <>
      {submission.error ? (
        <Callout tone="error" message={getErrorMessage(submission.error)} />
      ) : null}
      <Button
        {...buttonProps}
        isBusy={submission.isSubmitting}
        onPress={submission.submitForm}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', maxWidth: contentWidths.form, alignSelf: 'center' },
});
