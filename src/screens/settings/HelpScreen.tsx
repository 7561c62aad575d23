import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HelpTopic } from '../../components/legal/HelpTopic';
import { SupportCard } from '../../components/legal/SupportCard';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';

const SECTIONS = [
  {
    name: 'exam',
    topics: [
      'equipment',
      'lateStart',
      'connectionLost',
      'deviceLost',
      'leavingApp',
      'faceNotFound',
    ],
  },
  { name: 'results', topics: ['resultsDate', 'percentile'] },
  { name: 'account', topics: ['codeMissing', 'siblings', 'wrongClass'] },
] as const;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.titles.Help')} width="reading">
      <SupportCard />
      {SECTIONS.map(({ name, topics }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`help.sections.${name}`)} />
          <ListCard>
            {topics.map(topic => (
              <HelpTopic
                key={topic}
                question={t(`help.${topic}.question`)}
                answer={t(`help.${topic}.answer`)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
