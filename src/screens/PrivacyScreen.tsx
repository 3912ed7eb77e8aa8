import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../components/common/DetailHeader';
import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { PrivacySummaryCard } from '../components/settings/PrivacySummaryCard';
import type { RootScreenProps } from '../navigation/routes';

const TOPIC_ICONS = {
  history: Smartphone,
  passcode: KeyRound,
  reminder: Bell,
  sharing: Share2,
  widget: LayoutGrid,
  ads: Megaphone,
} satisfies Record<string, LucideIcon>;

const SECTIONS = [
  { name: 'private', topics: ['history', 'passcode', 'reminder'] },
  { name: 'visible', topics: ['sharing', 'widget', 'ads'] },
] as const;

export function PrivacyScreen({
  navigation,
}: RootScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasReadableWidth hasEdgeToEdgeScroll>
      <DetailHeader
        title={t('navigation.privacy')}
        onBack={() => navigation.goBack()}
      />
      <ScrollContent>
        <PrivacySummaryCard />
        {SECTIONS.map(({ name, topics }) => (
          <ListGroup key={name} label={t(`settings.privacy.sections.${name}`)}>
            {topics.map(topic => (
              <ListRow
                key={topic}
                icon={TOPIC_ICONS[topic]}
                label={t(`settings.privacy.${topic}.title`)}
                description={t(`settings.privacy.${topic}.text`)}
              />
            ))}
          </ListGroup>
        ))}
      </ScrollContent>
    </Screen>
  );
}
