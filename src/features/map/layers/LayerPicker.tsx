import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { useIsOnline } from '@features/common/useIsOnline';
import { ProTag } from '@features/paywall/ProTag';
import { useTileLayer } from '@features/skiMap/useTileLayer';
import { AppText } from '@ui/components/AppText';
import { Banner } from '@ui/components/Banner';
import { Icon } from '@ui/components/Icon';
import { Row } from '@ui/components/Layout';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

import { LayerThumbnail, type LayerName } from './LayerThumbnail';

interface LayerOptionProps {
  layer: LayerName;
  isSelected: boolean;
  isDisabled?: boolean;
  tag?: ReactNode;
  onPress: () => void;
}

function LayerOption({ layer, isSelected, isDisabled, tag, onPress }: LayerOptionProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t(`map.layers.${layer}`);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, { borderColor: isSelected ? colors.secondary : colors.outline }]}
    >
      <LayerThumbnail layer={layer} />
      <View style={styles.tag}>{tag}</View>
      <Row gap="xs" justify="center" style={styles.caption}>
        {isSelected && <Icon name="check-circle" size={20} color="secondary" />}
        <AppText variant="bodyStrong">{label}</AppText>
      </Row>
    </Touchable>
  );
}

export function LayerPicker({ onChange }: { onChange: (isSatellite: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  const { baseMapStore } = useAccount();
  const hasSatellite = useStore(baseMapStore, ({ layers }) => Boolean(layers?.satellite));
  const isOnline = useIsOnline();
  const { isSatellite } = useTileLayer();
  return (
    <>
      <Row role="radiogroup" aria-label={t('map.layers.title')} gap="md" align="stretch">
        <LayerOption layer="standard" isSelected={!isSatellite} onPress={() => onChange(false)} />
        <LayerOption
          layer="satellite"
          isSelected={isSatellite}
          isDisabled={!hasSatellite}
          tag={hasSatellite && <ProTag />}
          onPress={() => onChange(true)}
        />
      </Row>
      {!hasSatellite && <Banner message={t('map.layers.satelliteUnavailable')} />}
      {hasSatellite && !isOnline && (
        <Banner icon="cloud-off-outline" message={t('map.layers.satelliteOffline')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, borderRadius: radii.md, borderWidth: 2, overflow: 'hidden' },
  tag: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  caption: { padding: spacing.sm },
});
