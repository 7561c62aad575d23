import Wrench from 'lucide-react-native/icons/wrench';
import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createThemedStyles, spacing } from '../theme';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that fail to render. Retry remounts them. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return (
        <RenderFailure onRetry={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

function RenderFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      role="main"
      style={styles.page}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={Wrench}
        badgeColor="orange"
        headingLevel={1}
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { backgroundColor: colors.plainPage },
  content: { flexGrow: 1, padding: spacing.lg },
}));
