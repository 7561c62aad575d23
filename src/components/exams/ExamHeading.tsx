import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { spacing, useBreakpoint } from '../../theme';
import { AppText } from '../AppText';
import { ExamIcon } from '../ExamIcon';
import { ExamHero } from './ExamHero';

interface ExamHeadingProps {
  exam: Schemas['Exam'];
  session: Schemas['ExamSession'] | undefined;
}

export function ExamHeading({ exam, session }: ExamHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { isMedium } = useBreakpoint();
  const classRange = t('exams.classRange', {
    minClass: exam.minClass,
    maxClass: exam.maxClass,
  });
  const detail = session
    ? t(
        session.proctored
          ? 'exams.detail.proctored'
          : 'exams.detail.unproctored',
      )
    : translateExamText(exam.subject);
  const subtitle = `${classRange} · ${detail}`;
  const description = translateExamText(exam.description);
  if (isMedium) {
    return (
      <ExamHero
        exam={exam}
        headingLevel={1}
        subtitle={subtitle}
        message={description}
      />
    );
  }
  return (
    <>
      <View style={styles.row}>
        <ExamIcon examCode={exam.code} size={64} />
        <View style={styles.text}>
          <AppText variant="subtitle" headingLevel={1}>
            {translateExamText(exam.title)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        </View>
      </View>
      <AppText color="secondaryText">{description}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
