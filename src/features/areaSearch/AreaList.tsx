import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AreaMatch, SkiArea } from '@core/area/types';
import { useFormatter } from '@features/common/useFormatter';
import { getCountryName } from '@i18n/countryNames';
import { AppText } from '@ui/components/AppText';
import { ListCard } from '@ui/components/Card';
import { IconBadge } from '@ui/components/IconBadge';
import { ListRow } from '@ui/components/ListRow';
import { SectionLabel } from '@ui/components/SectionLabel';
import { Tag } from '@ui/components/Tag';
import { useIsCompact } from '@ui/theme';

function AreaDistance({ distanceM }: { distanceM: number }): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  return distanceM === 0 ? (
    <Tag label={t('areaSearch.here')} />
  ) : (
    <AppText variant="secondaryStrong">{formatLength(distanceM).text}</AppText>
  );
}

interface AreaListProps {
  title?: string;
  matches: readonly AreaMatch[];
  onSelect: (area: SkiArea) => void;
}

/** Renders nothing when `matches` is empty. */
export function AreaList({ title, matches, onSelect }: AreaListProps): ReactNode {
  const { t, i18n } = useTranslation();
  const isCompact = useIsCompact();
  if (matches.length === 0) {
    return null;
  }
  return (
    <>
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      <ListCard>
        {matches.map(({ area, distanceM }) => (
          <ListRow
            key={area.id}
            title={area.name}
            subtitle={[
              getCountryName(area.country, i18n.language),
              t('map.liftCount', { count: area.liftCount }),
            ]
              .filter(Boolean)
              .join(' · ')}
            leading={!isCompact && <IconBadge icon="image-filter-hdr" />}
            trailing={distanceM !== null && <AreaDistance distanceM={distanceM} />}
            onPress={() => onSelect(area)}
          />
        ))}
      </ListCard>
    </>
  );
}
