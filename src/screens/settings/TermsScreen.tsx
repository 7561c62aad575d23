import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FactRow } from '../../components/legal/FactRow';
import { SupportCard } from '../../components/legal/SupportCard';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';

const SECTIONS = [
  { name: 'account', icon: Users, tone: 'info' },
  { name: 'fairness', icon: Scale, tone: 'warning' },
  { name: 'timing', icon: Clock, tone: 'neutral' },
  { name: 'results', icon: Award, tone: 'success' },
  { name: 'content', icon: BookOpen, tone: 'info' },
  { name: 'changes', icon: FileText, tone: 'neutral' },
] as const;

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.titles.Terms')} width="reading">
      <AppText variant="lead">{t('legal.terms.intro')}</AppText>
      <ListCard>
        {SECTIONS.map(({ name, ...appearance }) => (
          <FactRow
            key={name}
            {...appearance}
            title={t(`legal.terms.${name}.title`)}
            text={t(`legal.terms.${name}.text`)}
          />
        ))}
      </ListCard>
      <SupportCard />
    </Screen>
  );
}
