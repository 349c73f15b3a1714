import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDefaultPosition } from '@core/area/defaultPosition';
import { getPistes } from '@core/area/features';
import { createRegionAround, selectAreaInRegion, type MapRegion } from '@core/area/mapRegion';
import type { AreaMatch, AreaSearchResult, MapFeature, SkiArea } from '@core/area/types';
import { containsPosition, getBoundingBox } from '@core/geo/boundingBox';
import { toCoordinate } from '@core/geo/distance';
import type { LatLon } from '@core/geo/types';
import type { AccountContext } from '@data/accountContext';
import { createNearestAreaLookup } from '@data/areas/nearestAreaLookup';
import type { CameraTarget } from '@services/mapView';

import type { AccountData } from './accountData';
import { subscribeToResume } from './subscribeToResume';

const POSITION_ZOOM = 14;
const OVERVIEW_ZOOM = 9;

export type AreaSelection =
  | { type: 'loading'; area: null }
  /** A `suggested` area is shown to a new user whose position is unknown. */
  | { type: 'selected' | 'suggested'; area: SkiArea }
  | { type: 'empty'; area: null; nearestMatch: AreaMatch | null; isFromCache: boolean };

interface SelectedAreaState {
  selection: AreaSelection;
  cameraTarget: CameraTarget | null;
  openArea(area: SkiArea): Promise<void>;
  /**
   * Narrows the camera from the area's `bbox` to its pistes, unless the user has moved the map. The
   * `bbox` includes access lifts, which can be several times longer than the pistes.
   */
  fitCameraToPistes(features: readonly MapFeature[]): void;
  /** Selects the area in the region that the user has panned to. The camera stays. */
  browseRegion(region: MapRegion): Promise<void>;
  centerOnPosition(position: LatLon): Promise<void>;
  /** Opens the area at `position`, unless the user is browsing. */
  followPosition(position: LatLon | null): Promise<void>;
  /** Repeats the last lookup if the server did not answer it. */
  retryLookup(): Promise<void>;
}

export type SelectedAreaStore = StoreApi<SelectedAreaState>;

function createEmptySelection({ matches, isFromCache }: AreaSearchResult): AreaSelection {
  return { type: 'empty', area: null, nearestMatch: matches[0] ?? null, isFromCache };
}

export async function loadSelectedAreaStore(
  context: AccountContext,
  { areaCatalog }: AccountData,
): Promise<SelectedAreaStore> {
  const { device } = context.services;
  const lookup = createNearestAreaLookup(areaCatalog, context.signal);
  const [lastArea] = await areaCatalog.getRecentAreas();
  /** Whether the user has chosen a view since the app entered the foreground. */
  let isBrowsing = false;
  let isCameraOnAreaBbox = lastArea !== undefined;

  const store = createStore<SelectedAreaState>(() => ({
    selection: lastArea ? { type: 'selected', area: lastArea } : { type: 'loading', area: null },
    cameraTarget: lastArea ? { bounds: lastArea.bbox } : null,
    browseRegion,
    followPosition: (position) => (position ? openAreaAt(position) : suggestArea()),
    retryLookup: lookup.retryRequest,
    openArea(area) {
      isBrowsing = true;
      lookup.cancelRequest();
      return showArea(area);
    },
    fitCameraToPistes(features) {
      if (isCameraOnAreaBbox) {
        isCameraOnAreaBbox = false;
        const bounds = getBoundingBox(
          getPistes(features).flatMap(({ geometry }) => geometry.coordinates),
        );
        if (bounds) {
          store.setState({ cameraTarget: { bounds } });
        }
      }
    },
    centerOnPosition(position) {
      store.setState({ cameraTarget: { center: toCoordinate(position), zoom: POSITION_ZOOM } });
      return browseRegion(createRegionAround(position));
    },
  }));

  /** A suggested area does not count. */
  function getSelectedArea(): SkiArea | null {
    const { selection } = store.getState();
    return selection.type === 'selected' ? selection.area : null;
  }

  function isInSelectedArea(position: LatLon): boolean {
    const area = getSelectedArea();
    return area !== null && containsPosition(area.bbox, position);
  }

  function findArea(region: MapRegion, { matches }: AreaSearchResult): SkiArea | null {
    const areas = matches.map(({ area }) => area);
    return selectAreaInRegion(region, areas, getSelectedArea());
  }

  function showAreaBbox(type: 'selected' | 'suggested', area: SkiArea): void {
    isCameraOnAreaBbox = true;
    store.setState({ selection: { type, area }, cameraTarget: { bounds: area.bbox } });
  }

  function showArea(area: SkiArea): Promise<void> {
    showAreaBbox('selected', area);
    return areaCatalog.addRecentArea(area.id);
  }

  function showOverview(position: LatLon, result: AreaSearchResult): void {
    store.setState({
      selection: createEmptySelection(result),
      cameraTarget: { center: toCoordinate(position), zoom: OVERVIEW_ZOOM },
    });
  }

  async function browseRegion(region: MapRegion): Promise<void> {
    isBrowsing = true;
    isCameraOnAreaBbox = false;
    if (isInSelectedArea(region.center)) {
      lookup.cancelRequest();
      return;
    }
    await lookup.startRequest(region.center, async (result) => {
      const area = findArea(region, result);
      if (area) {
        store.setState({ selection: { type: 'selected', area } });
        await areaCatalog.addRecentArea(area.id);
      } else {
        store.setState({ selection: createEmptySelection(result) });
      }
    });
  }

  async function openAreaAt(position: LatLon): Promise<void> {
    if (isBrowsing || isInSelectedArea(position)) {
      return;
    }
    await lookup.startRequest(position, async (result) => {
      const area = findArea(createRegionAround(position), result);
      if (area && area.id !== getSelectedArea()?.id) {
        await showArea(area);
      } else if (!getSelectedArea()) {
        showOverview(position, result);
      }
    });
  }

  async function suggestArea(): Promise<void> {
    if (store.getState().selection.type !== 'loading') {
      return;
    }
    const position = getDefaultPosition(device.getLanguageTags());
    await lookup.startRequest(position, (result) => {
      const area = result.matches[0]?.area;
      if (area) {
        showAreaBbox('suggested', area);
      } else {
        showOverview(position, result);
      }
    });
  }

  subscribeToResume(context, () => void lookup.retryRequest());
  context.signal.addEventListener(
    'abort',
    device.subscribeToForeground(() => {
      isBrowsing = false;
    }),
  );
  return store;
}
