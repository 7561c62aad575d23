import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveStudent } from '../../hooks/useAccount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SubmitReason } from '../../services/attempts/types';
import { spacing, useBreakpoint } from '../../theme';
import { getFirstName } from '../../utils/names';
import { AppText } from '../AppText';
import {
  Illustration,
  type IllustrationProps,
} from '../illustrations/Illustration';

/** `pending` lasts until the server has confirmed the submit and every answer. */
export type SubmissionStatus = 'pending' | 'confirmed' | 'refused';

const ILLUSTRATIONS: Record<SubmissionStatus, IllustrationProps> = {
  pending: { icon: CloudUpload, badgeColor: 'navy' },
  confirmed: { icon: Check, badgeColor: 'green' },
  refused: { icon: TriangleAlert, badgeColor: 'orange' },
};

interface SubmissionHeadlineProps {
  status: SubmissionStatus;
  reason: SubmitReason;
  attemptTitle: string;
}

function getMessage(
  t: TFunction,
  { status, reason, attemptTitle }: SubmissionHeadlineProps,
): string {
  return status === 'refused'
    ? t('attempt.submitted.refused.message')
    : t(`attempt.submitted.${status}.messages.${reason}`, {
        title: attemptTitle,
      });
}

export function SubmissionHeadline(
  props: SubmissionHeadlineProps,
): ReactElement {
  const { t } = useTranslation();
  const { isCompact, deviceKind } = useBreakpoint();
  const firstName = getFirstName(useActiveStudent().name);
  const titles = {
    pending: t(`attempt.submitted.pending.titles.${deviceKind}`),
    confirmed: t(`attempt.submitted.confirmed.titles.${props.reason}`, {
      name: firstName,
    }),
    refused: t('attempt.submitted.refused.title'),
  };
  const title = titles[props.status];
  useAnnouncement(title);
  return (
    <View role="status" style={styles.headline}>
      <Illustration
        {...ILLUSTRATIONS[props.status]}
        width={isCompact ? 140 : 200}
      />
      <AppText
        variant="title"
        align="center"
        headingLevel={1}
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </AppText>
      <AppText variant="lead" color="secondaryText" align="center">
        {getMessage(t, props)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.md, paddingVertical: spacing.md },
});
