import Bell from 'lucide-react-native/icons/bell';
import Blocks from 'lucide-react-native/icons/blocks';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ExternalLinkRow } from '../../components/legal/ExternalLinkRow';
import { FactRow } from '../../components/legal/FactRow';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';

const SECTIONS = [
  { name: 'fonts', icon: Type, tone: 'info' },
  { name: 'faceDetection', icon: ScanFace, tone: 'success' },
  { name: 'libraries', icon: Blocks, tone: 'neutral' },
] as const;

/** The tag is the version in android/app/build.gradle. */
const DISTRIBUTOR_SOURCE_URL =
  'https://codeberg.org/UnifiedPush/android-embedded_fcm_distributor/src/tag/3.0.0';

const LICENCE_URLS = {
  'Apache License 2.0': 'https://www.apache.org/licenses/LICENSE-2.0',
  'ISC License': 'https://spdx.org/licenses/ISC.html',
  'MIT License': 'https://spdx.org/licenses/MIT.html',
  'SIL Open Font License 1.1': 'https://spdx.org/licenses/OFL-1.1.html',
  'The Unlicense': 'https://unlicense.org',
};

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.titles.Licences')} width="reading">
      <AppText variant="lead">{t('legal.licences.intro')}</AppText>
      <ListCard>
        {SECTIONS.map(({ name, ...appearance }) => (
          <FactRow
            key={name}
            {...appearance}
            title={t(`legal.licences.${name}.title`)}
            text={t(`legal.licences.${name}.text`)}
          />
        ))}
      </ListCard>
      <ListCard>
        <FactRow
          icon={Bell}
          tone="warning"
          title={t('legal.licences.push.title')}
          text={t('legal.licences.push.text')}
        />
        <ExternalLinkRow
          title={t('legal.licences.push.source')}
          url={DISTRIBUTOR_SOURCE_URL}
        />
        <ExternalLinkRow
          title="GNU LGPL 2.1"
          url="https://www.gnu.org/licenses/old-licenses/lgpl-2.1.html"
        />
      </ListCard>
      <SectionHeader title={t('legal.licences.otherTexts')} />
      <ListCard>
        {Object.entries(LICENCE_URLS).map(([name, url]) => (
          <ExternalLinkRow key={name} title={name} url={url} />
        ))}
      </ListCard>
    </Screen>
  );
}
