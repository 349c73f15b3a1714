import type { ReactNode } from 'react';

import { RouteDetails } from '../route/RouteDetails';
import { RouteStats } from '../route/RouteStats';
import type { Planner } from '../usePlanner';
import { DepartureRow } from './DepartureRow';
import { EndpointFields } from './EndpointFields';
import { OptionChips } from './OptionChips';

export function FinderPanel({ planner }: { planner: Planner }): ReactNode {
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
          <RouteDetails steps={summary.steps} convention={area.difficultyConvention} />
        </>
      )}
    </>
  );
}
