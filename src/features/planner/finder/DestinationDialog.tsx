import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { DifficultyConvention, MapFeature, MapFeatureProperties } from '@core/area/types';
import type { LatLon } from '@core/geo/types';
import { listDestinations, searchDestinations } from '@core/plannedRoute/destinations';
import { Dialog } from '@features/common/dialogs/Dialog';
import {
  getFeatureName,
  getFeatureSubtitle,
  getFeatureTypeLabel,
} from '@features/common/featureLabels';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { Banner } from '@ui/components/Banner';
import { FeatureBadge } from '@ui/components/FeatureBadge';
import { IconButton } from '@ui/components/IconButton';
import { Column, Row } from '@ui/components/Layout';
import { ListRow } from '@ui/components/ListRow';
import { TextField } from '@ui/components/TextField';

function getSearchText(properties: MapFeatureProperties, t: TFunction): string {
  const { kind, name, ref } = properties;
  return [name, ref, t(`feature.kind.${kind}`), getFeatureTypeLabel(properties, t)].join(' ');
}

interface DestinationDialogProps {
  features: readonly MapFeature[];
  convention: DifficultyConvention;
  start: LatLon | null;
  onSelect: (destination: MapFeature) => void;
  onClose: () => void;
}

export function DestinationDialog({
  features,
  convention,
  start,
  onSelect,
  onClose,
}: DestinationDialogProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const windowHeight = useWindowDimensions().height;
  const [query, setQuery] = useState('');
  const destinations = useMemo(
    () => listDestinations(features, (properties) => getSearchText(properties, t)),
    [features, t],
  );
  const matches = searchDestinations(destinations, query, start);
  return (
    <Dialog title={t('planner.find.chooseDestination')} onClose={onClose}>
      <Row gap="sm" align="flex-end">
        <Column fill>
          <TextField
            autoFocus
            autoCorrect={false}
            label={t('planner.find.searchLabel')}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        </Column>
        <IconButton icon="close" label={t('common.cancel')} variant="tonal" onPress={onClose} />
      </Row>
      {/* Keeps the dialog at full height, so the field does not move as the matches change. */}
      <View style={{ minHeight: windowHeight }}>
        {matches.length === 0 && <Banner icon="magnify" message={t('planner.find.noMatches')} />}
        {matches.map(({ feature, distanceM }) => (
          <ListRow
            key={feature.properties.id}
            title={getFeatureName(feature.properties, t)}
            subtitle={getFeatureSubtitle(feature.properties, t)}
            leading={<FeatureBadge feature={feature.properties} convention={convention} />}
            trailing={
              distanceM !== null && (
                <AppText variant="secondary" color="textSecondary">
                  {formatter.formatLength(distanceM).text}
                </AppText>
              )
            }
            onPress={() => {
              onClose();
              onSelect(feature);
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
