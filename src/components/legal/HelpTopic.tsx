import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

interface HelpTopicProps {
  question: string;
  answer: string;
}

export function HelpTopic({ question, answer }: HelpTopicProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          title={question}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} />}
        />
      </Touchable>
      {isExpanded && (
        <AppText color="secondaryText" style={styles.answer}>
          {answer}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ answer: { paddingBottom: spacing.lg } });
