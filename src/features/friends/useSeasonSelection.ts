import { useState } from 'react';

import { getDefaultSeason, listSelectableSeasons } from '@core/friends/seasons';
import type { Skier } from '@core/friends/types';
import { getSeason, type Season } from '@core/season/season';
import { useToday } from '@features/common/useCurrentTime';

interface SeasonSelection {
  seasons: Season[];
  season: Season;
  selectSeason: (season: Season) => void;
}

export function useSeasonSelection(skiers: Skier[], initialSeason?: Season): SeasonSelection {
  const currentSeason = getSeason(useToday());
  const [selectedSeason, selectSeason] = useState(initialSeason);
  const season = selectedSeason ?? getDefaultSeason(skiers, currentSeason);
  return { seasons: listSelectableSeasons(skiers, [currentSeason, season]), season, selectSeason };
}
