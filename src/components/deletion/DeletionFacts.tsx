import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FactRow } from '../legal/FactRow';
import { ListCard } from '../ListCard';

const FACTS = [
  { name: 'erased', icon: Trash, tone: 'error' },
  { name: 'kept', icon: EyeOff, tone: 'info' },
  { name: 'timing', icon: Clock, tone: 'warning' },
] as const;

export function DeletionFacts(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {FACTS.map(({ name, ...appearance }) => (
        <FactRow
          key={name}
          {...appearance}
          title={t(`deletion.facts.${name}.title`)}
          text={t(`deletion.facts.${name}.text`)}
        />
      ))}
    </ListCard>
  );
}
