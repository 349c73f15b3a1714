import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@features/common/useFormatter';
import { Banner } from '@ui/components/Banner';

import { RouteDetails } from '../route/RouteDetails';
import { RouteStats } from '../route/RouteStats';
import { MIN_DISPLAYED_WALK_M } from '../route/StepRow';
import type { Planner } from '../usePlanner';
import { DepartureRow } from './DepartureRow';
import { EndpointFields } from './EndpointFields';
import { OptionChips } from './OptionChips';

export function FinderPanel({ planner }: { planner: Planner }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { area, finder, summary } = planner;
  return (
    <>
      <EndpointFields planner={planner} />
      {finder.route && <RouteStats summary={summary} pace={planner.pace} />}
      <OptionChips options={finder.options} onChange={finder.updateOptions} />
      {finder.route && (
        <>
          <DepartureRow
            durationSec={summary.durationSec}
            arrivalTime={finder.arrivalTime}
            onChange={finder.setArrivalTime}
          />
          {finder.route.accessDistanceM >= MIN_DISPLAYED_WALK_M && (
            <Banner
              icon="walk"
              message={t('planner.find.accessWalk', {
                distance: formatter.formatLength(finder.route.accessDistanceM).text,
              })}
            />
          )}
          <RouteDetails steps={summary.steps} convention={area.difficultyConvention} />
        </>
      )}
    </>
  );
}
