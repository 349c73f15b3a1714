import type { TFunction } from 'i18next';

import type { TrackFix } from '@core/day/types';
import { createPositionUrl, formatCoordinates } from '@core/emergency/coordinates';
import type { Landmark } from '@core/emergency/surroundings';
import type { Formatter } from '@core/format/formatter';
import { getFeatureName, getFeatureSubtitle } from '@features/common/featureLabels';
import type { StatItem } from '@ui/components/Stat';

/** Altitude and accuracy, where the receiver reports them. */
export function getFixStats(
  { altM, accuracyM }: TrackFix,
  { formatHeight }: Formatter,
  t: TFunction,
): StatItem[] {
  const stats: StatItem[] = [];
  if (altM !== null) {
    stats.push({ label: t('stats.altitude'), quantity: formatHeight(altM) });
  }
  if (accuracyM !== null) {
    const { value, unit, text } = formatHeight(accuracyM);
    stats.push({
      label: t('emergency.accuracy'),
      quantity: { value: `±${value}`, unit, text: `±${text}` },
    });
  }
  return stats;
}

export function describeLandmark(
  { area, feature: { properties }, distanceM }: Landmark,
  { formatLength }: Formatter,
  t: TFunction,
): { title: string; subtitle: string } {
  const distance = t('emergency.distanceAway', { distance: formatLength(distanceM).text });
  return {
    title: `${getFeatureName(properties, t)}, ${area.name}`,
    subtitle: [getFeatureSubtitle(properties, t), distance].filter(Boolean).join(' · '),
  };
}

export function createHelpMessage(
  {
    fix,
    landmark,
    utcOffsetMin,
  }: { fix: TrackFix; landmark: Landmark | null; utcOffsetMin: number },
  formatter: Formatter,
  t: TFunction,
): string {
  const { latitude, longitude } = formatCoordinates(fix);
  const landmarkText = landmark && describeLandmark(landmark, formatter, t);
  return [
    t('emergency.shareHeading', { time: formatter.formatClockTime(fix.t, utcOffsetMin) }),
    `${latitude}, ${longitude}`,
    ...getFixStats(fix, formatter, t).map(({ label, quantity }) => `${label}: ${quantity.text}`),
    ...(landmarkText ? [`${landmarkText.title} (${landmarkText.subtitle})`] : []),
    createPositionUrl(fix),
  ].join('\n');
}
