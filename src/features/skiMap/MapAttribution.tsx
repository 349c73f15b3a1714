import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useServices } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { AppText } from '@ui/components/AppText';
import { Row } from '@ui/components/Layout';
import { mapColors } from '@ui/tokens';

import { useTileLayer } from './useTileLayer';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

function AttributionLink({ label, url }: { label: string; url: string | null }): ReactNode {
  const { device } = useServices();
  const openLink = useAction(() => url && device.openUrl(url));
  return (
    <AppText
      role={url ? 'link' : undefined}
      variant="caption"
      style={styles.text}
      onPress={() => openLink.run()}
    >
      {label}
    </AppText>
  );
}

export function MapAttribution(): ReactNode {
  const { tileLayer } = useTileLayer();
  return (
    <Row gap="xs" style={styles.container}>
      {tileLayer?.logoUrl ? (
        <Image
          aria-hidden
          source={{ uri: tileLayer.logoUrl }}
          resizeMode="contain"
          style={styles.logo}
        />
      ) : null}
      <AppText variant="caption" style={styles.text}>
        {tileLayer && (
          <AttributionLink label={`${tileLayer.attribution} · `} url={tileLayer.attributionUrl} />
        )}
        <AttributionLink label="© OpenStreetMap" url={OPENSTREETMAP_COPYRIGHT_URL} />
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: mapColors.attributionBackground,
  },
  logo: { width: 60, height: 24 },
  text: { flexShrink: 1, color: mapColors.label },
});
