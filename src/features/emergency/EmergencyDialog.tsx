import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackFix } from '@core/day/types';
import { MS_PER_SECOND } from '@core/time/constants';
import { useServices } from '@features/common/appContext';
import { Dialog } from '@features/common/dialogs/Dialog';
import { useAction } from '@features/common/useAction';
import { useCurrentTime } from '@features/common/useCurrentTime';
import { useFormatter } from '@features/common/useFormatter';
import { useCurrentPosition } from '@features/recording/useCurrentPosition';
import { Banner } from '@ui/components/Banner';
import { Button } from '@ui/components/Button';

import { CallButtons } from './CallButtons';
import { NoPositionBanner } from './NoPositionBanner';
import { PositionDetails } from './PositionDetails';
import { createHelpMessage } from './positionText';
import { useSurroundings } from './useSurroundings';

const MAX_FIX_AGE_SEC = 120;

export function EmergencyDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock, share } = useServices();
  const currentTime = useCurrentTime();
  const { position, requestPosition } = useCurrentPosition();
  const { countryCode, landmark } = useSurroundings(position);
  const sharePosition = useAction((fix: TrackFix) => {
    const utcOffsetMin = clock.getUtcOffsetMin(fix.t);
    return share.shareText(createHelpMessage({ fix, landmark, utcOffsetMin }, formatter, t));
  });
  const fixAgeSec = position ? (currentTime - position.t) / MS_PER_SECOND : 0;

  return (
    <Dialog
      title={t('emergency.title')}
      message={t(position ? 'emergency.instruction' : 'emergency.instructionWithoutPosition')}
      onClose={onClose}
    >
      {/* First, so that calling needs no scrolling on a small screen. */}
      <CallButtons countryCode={countryCode} />
      {fixAgeSec > MAX_FIX_AGE_SEC && (
        <Banner
          tone="warning"
          message={t('emergency.stalePosition', { age: formatter.formatDuration(fixAgeSec).text })}
        />
      )}
      {position ? (
        <>
          <PositionDetails fix={position} landmark={landmark} />
          <Button
            variant="outlined"
            size="primary"
            icon="share-variant-outline"
            label={t('emergency.share')}
            onPress={() => sharePosition.run(position)}
          />
        </>
      ) : (
        <NoPositionBanner requestPosition={requestPosition} />
      )}
      <Button variant="text" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
