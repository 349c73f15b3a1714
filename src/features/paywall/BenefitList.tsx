import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { IconBadge } from '@ui/components/IconBadge';
import { Column } from '@ui/components/Layout';
import { ListRow } from '@ui/components/ListRow';

const BENEFITS = [
  { name: 'offlineMaps', icon: 'tray-arrow-down' },
  { name: 'planner', icon: 'sign-direction' },
  { name: 'satellite', icon: 'satellite-variant' },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  const hasSatellite = useStore(useAccount().baseMapStore, ({ layers }) =>
    Boolean(layers?.satellite),
  );
  return (
    <Column justify="center" style={{ flexGrow: 1 }}>
      {BENEFITS.filter(({ name }) => name !== 'satellite' || hasSatellite).map(({ name, icon }) => (
        <ListRow
          key={name}
          leading={<IconBadge icon={icon} size={44} />}
          title={t(`paywall.benefits.${name}.title`)}
          subtitle={t(`paywall.benefits.${name}.detail`)}
        />
      ))}
    </Column>
  );
}
