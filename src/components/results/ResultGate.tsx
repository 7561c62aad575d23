import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../hooks/queries/combineQueries';
import { getErrorMessage } from '../../i18n/errorMessage';
import { hasErrorCode, type Schemas } from '../../services/api';
import { EmptyState } from '../EmptyState';
import { QueryFallback } from '../QueryView';
import { Screen } from '../Screen';

const REFUSAL_CODES = [
  'attempt_disqualified',
  'results_not_published',
  'attempt_not_submitted',
] as const;

interface ResultGateProps {
  title: string;
  query: QueryState<Schemas['ResultStats']>;
  skeleton: ReactNode;
  /** Renders a whole screen. */
  children: (stats: Schemas['ResultStats']) => ReactElement;
}

/** The screen shown until a result is available. A refusal hides cached stats, which a disqualification can have withdrawn. */
export function ResultGate({
  title,
  query,
  skeleton,
  children,
}: ResultGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusalCode = REFUSAL_CODES.find(code =>
    hasErrorCode(query.error, code),
  );

  if (refusalCode) {
    const isDisqualified = refusalCode === 'attempt_disqualified';
    const action = isDisqualified
      ? {
          label: t('results.list.getHelp'),
          onPress: () => navigation.navigate('Help'),
        }
      : {
          label: t('results.unavailable.seeResults'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Results' }, { pop: true }),
        };
    return (
      <Screen title={title}>
        <EmptyState
          icon={isDisqualified ? Ban : Clock}
          title={t(`results.unavailable.${refusalCode}`)}
          message={getErrorMessage(query.error)}
          action={action}
        />
      </Screen>
    );
  }
  if (!query.data) {
    return (
      <Screen title={title}>
        <QueryFallback query={query} skeleton={skeleton} />
      </Screen>
    );
  }
  return children(query.data);
}
