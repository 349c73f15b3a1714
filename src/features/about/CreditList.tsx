import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { ListCard } from '@ui/components/Card';
import { Icon } from '@ui/components/Icon';
import { ListRow } from '@ui/components/ListRow';

const CREDITS = [
  { topic: 'skiData', name: 'OpenSkiData / OpenSkiMap.org', url: 'https://openskimap.org' },
  {
    topic: 'mapData',
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { topic: 'skiAreas', name: 'Skimap.org', url: 'https://skimap.org' },
  { topic: 'regions', name: 'Who’s On First', url: 'https://whosonfirst.org' },
  { topic: 'elevation', name: '© Mapterhorn', url: 'https://mapterhorn.com' },
  { topic: 'baseMap', name: '© Yandex', url: 'https://yandex.com/maps' },
  { topic: 'weather', name: 'Open-Meteo.com', url: 'https://open-meteo.com' },
  {
    topic: 'typeface',
    name: 'Atkinson Hyperlegible Next',
    url: 'https://fonts.google.com/specimen/Atkinson+Hyperlegible+Next',
  },
  { topic: 'icons', name: 'Material Design Icons', url: 'https://pictogrammers.com' },
] as const;

export function CreditList(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const openLink = useAction((url: string) => device.openUrl(url));
  return (
    <ListCard>
      {CREDITS.map(({ topic, name, url }) => (
        <ListRow
          key={topic}
          title={name}
          subtitle={t(`about.credits.${topic}`)}
          trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
          hasChevron={false}
          onPress={() => openLink.run(url)}
        />
      ))}
    </ListCard>
  );
}
