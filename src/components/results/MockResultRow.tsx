import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { useBreakpoint } from '../../theme';
import { formatShortDate } from '../../utils/formatDate';
import { formatScore } from '../../utils/formatResult';
import { AppText } from '../AppText';
import { ExamIcon } from '../ExamIcon';
import { ListRow } from '../ListRow';

export function MockResultRow({
  result,
}: {
  result: Schemas['ResultSummary'];
}): ReactElement {
  const navigation = useNavigation();
  const { hasLargeText } = useBreakpoint();
  return (
    <ListRow
      title={translateExamText(result.title)}
      subtitle={`${translateExamText(result.examTitle)} · ${formatShortDate(result.takenAt)}`}
      leading={
        !hasLargeText && <ExamIcon examCode={result.examCode} size={40} />
      }
      trailing={
        <AppText variant="label">
          {formatScore(result.score ?? 0, result.maxScore ?? 0)}
        </AppText>
      }
      onPress={() => navigation.navigate('Analysis', { attemptId: result.id })}
    />
  );
}
