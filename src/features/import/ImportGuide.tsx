import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '@features/common/Screen';
import { AppText } from '@ui/components/AppText';
import { ListCard, SummaryCard } from '@ui/components/Card';
import { Icon } from '@ui/components/Icon';
import { IconBadge } from '@ui/components/IconBadge';
import { Row } from '@ui/components/Layout';
import { ListRow } from '@ui/components/ListRow';
import { SectionLabel } from '@ui/components/SectionLabel';
import { Tag } from '@ui/components/Tag';

const FILE_EXTENSIONS = ['.slopes', '.skiz', '.gpx', '.zip'];

export function ImportGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <SummaryCard>
        <Icon name="tray-arrow-down" size={40} color="inverseSecondary" />
        <AppText role="heading" variant="sheetTitle" color="onInverse">
          {t('import.introTitle')}
        </AppText>
        <AppText color="onInverseSecondary">{t('import.introMessage')}</AppText>
        <Row gap="sm">
          {FILE_EXTENSIONS.map((extension) => (
            <Tag key={extension} label={extension} />
          ))}
        </Row>
      </SummaryCard>
      <SectionLabel>{t('import.sourcesTitle')}</SectionLabel>
      <ListCard>
        <ListRow
          leading={<IconBadge icon="image-filter-hdr" />}
          title="Slopes"
          subtitle={t('import.slopesHint')}
        />
        <ListRow
          leading={<IconBadge icon="ski" />}
          title="Ski Tracks"
          subtitle={t('import.skiTracksHint')}
        />
        <ListRow
          leading={<IconBadge icon="map-marker-path" />}
          title={t('import.otherApps')}
          subtitle={t('import.otherAppsHint')}
        />
      </ListCard>
    </ScreenScrollView>
  );
}
