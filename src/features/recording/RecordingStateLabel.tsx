import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActiveDay } from '@core/day/types';
import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { Row } from '@ui/components/Layout';

/** For use on `inverseSurface`. */
export function RecordingStateLabel({ state }: Pick<ActiveDay, 'state'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      {state === 'recording' ? (
        <Icon name="record" size={16} color="inverseAccent" />
      ) : (
        <Icon name="pause" size={16} color="onInverseSecondary" />
      )}
      <AppText variant="secondaryStrong" color="onInverse">
        {t(`recording.state.${state}`)}
      </AppText>
    </Row>
  );
}
