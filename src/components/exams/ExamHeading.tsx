import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ExamIcon } from '../ExamIcon';

interface ExamHeadingProps {
  exam: Schemas['Exam'];
  session: Schemas['ExamSession'] | undefined;
}

export function ExamHeading({ exam, session }: ExamHeadingProps): ReactElement {
  const { t } = useTranslation();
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
  return (
    <>
      <View style={styles.row}>
        <ExamIcon examCode={exam.code} size={64} />
        <View style={styles.text}>
          <AppText variant="subtitle" headingLevel={1}>
            {translateExamText(exam.title)}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
          >{`${classRange} · ${detail}`}</AppText>
        </View>
      </View>
      <AppText color="secondaryText">
        {translateExamText(exam.description)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
