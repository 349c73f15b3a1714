import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { navigateBack } from '@features/common/navigateBack';
import { EmergencyButton } from '@features/emergency/EmergencyButton';
import { useFollowedRouteBands } from '@features/planner/useFollowedRouteBands';
import { MapScaffold } from '@features/skiMap/MapScaffold';
import type { AreaMap } from '@features/skiMap/useAreaMap';
import { IconButton } from '@ui/components/IconButton';
import { Row } from '@ui/components/Layout';

import { convertToMapLines } from './liveTrackLines';
import { useCurrentPosition } from './useCurrentPosition';
import { useFollowCamera } from './useFollowCamera';
import { useRecordingStore } from './useRecordingStore';

interface RecordingMapProps {
  areaMap: AreaMap | null;
  isRecording: boolean;
  /** The content of the sheet. */
  children: ReactNode;
}

export function RecordingMap({ areaMap, isRecording, children }: RecordingMapProps): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = useStore(useRecordingStore().liveTrackStore);
  const { finalLines, openLines, position: trackEnd = null } = snapshot ?? {};
  const currentPosition = useCurrentPosition().position;
  const position = isRecording ? (trackEnd ?? currentPosition) : (currentPosition ?? trackEnd);
  const camera = useFollowCamera(position, areaMap?.area.bbox);
  const bands = useFollowedRouteBands();
  const trackLines = useMemo(() => convertToMapLines(finalLines), [finalLines]);
  const openTrackLines = useMemo(() => convertToMapLines(openLines), [openLines]);

  return (
    <MapScaffold
      // Like a tab bar, the controls below the sheet cover the safe area.
      isTab
      collapsedFraction={0.65}
      map={{
        ...areaMap,
        bands,
        position,
        trackLines,
        openTrackLines,
        cameraTarget: camera.cameraTarget,
        onGestureStart: camera.stopFollowing,
      }}
      topControls={
        <>
          <IconButton
            icon="chevron-down"
            label={t('recording.minimize')}
            variant="map"
            size="glove"
            onPress={navigateBack}
          />
          <Row gap="sm">
            <EmergencyButton size="glove" />
            <IconButton
              icon={camera.isFollowing ? 'crosshairs-gps' : 'crosshairs'}
              label={t('recording.recenter')}
              variant="map"
              size="glove"
              onPress={camera.startFollowing}
            />
          </Row>
        </>
      }
    >
      {children}
    </MapScaffold>
  );
}
