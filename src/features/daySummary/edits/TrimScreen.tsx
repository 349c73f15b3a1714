import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { analyzeTrack } from '@core/track/analyzeTrack';
import { undoTrimDay } from '@core/track/edits';
import { getTimeSpan } from '@core/track/views/timeline';
import { createTrackView, type TrackView } from '@core/track/views/trackView';
import { Screen, ScreenScrollView } from '@features/common/Screen';
import { Banner } from '@ui/components/Banner';

import { useOpenedDay } from '../openedDay/openedDayContext';
import { TrackLoadState } from '../openedDay/TrackLoadState';
import { TrimEditor } from './TrimEditor';

/** The stored intervals cover only the trimmed range, so a trimmed day is analyzed again. */
function useUntrimmedView(): TrackView | null {
  const { analysis, points, view, areaMap } = useOpenedDay();
  const { edits } = analysis;
  const features = areaMap?.features;
  return useMemo(() => {
    if (edits.trim === null || !points.data) {
      return view;
    }
    const untrimmedAnalysis = analyzeTrack(points.data, { features, edits: undoTrimDay(edits) });
    return createTrackView(points.data, untrimmedAnalysis);
  }, [edits, points.data, view, features]);
}

export function TrimScreen(): ReactNode {
  const { t } = useTranslation();
  const view = useUntrimmedView();
  const recordedRange = view && getTimeSpan(view.intervals);
  if (view && recordedRange) {
    return <TrimEditor view={view} recordedRange={recordedRange} />;
  }
  return (
    <Screen title={t('day.trim.title')}>
      <ScreenScrollView>
        {view ? <Banner message={t('day.trim.tooShort')} /> : <TrackLoadState height={320} />}
      </ScreenScrollView>
    </Screen>
  );
}
