import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DifficultyConvention, MapFeatureProperties } from '@core/area/types';

import { getPisteColor } from '../pisteColor';
import { useColors } from '../theme';
import { mapColors, pisteColors, radii } from '../tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MAX_REF_LENGTH = 3;

const KIND_ICONS: Record<MapFeatureProperties['kind'], IconName> = {
  piste: 'ski',
  lift: 'gondola',
  hut: 'home',
  restaurant: 'silverware-fork-knife',
};

interface FeatureBadgeProps {
  feature: Pick<MapFeatureProperties, 'kind'> &
    Partial<Pick<MapFeatureProperties, 'ref' | 'difficulty' | 'isUngroomed'>>;
  convention: DifficultyConvention;
}

/** A piste's number on its color, or the icon of a lift, hut or restaurant. */
export function FeatureBadge({ feature, convention }: FeatureBadgeProps): ReactNode {
  const colors = useColors();
  const { kind, ref, difficulty = null, isUngroomed = false } = feature;
  const isPiste = kind === 'piste';
  const backgroundColor = isPiste
    ? getPisteColor({ difficulty, isUngroomed }, convention)
    : mapColors.lift;
  // Black would not show on the dark theme's surface.
  const borderColor =
    backgroundColor === pisteColors.black ? colors.textSecondary : backgroundColor;
  return (
    <View style={[styles.badge, { backgroundColor, borderColor }]}>
      {isPiste && ref && ref.length <= MAX_REF_LENGTH ? (
        <AppText variant="captionStrong" color="onInverse" allowFontScaling={false}>
          {ref}
        </AppText>
      ) : (
        <Icon name={KIND_ICONS[kind]} size={17} color="onInverse" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
