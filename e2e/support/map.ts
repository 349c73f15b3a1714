import { expect, type Page } from '@playwright/test';
import type { Map as MapLibreMap } from 'maplibre-gl';

import type { Coordinate } from '@core/geo/types';

type MapElement = HTMLElement & { map: MapLibreMap };

/** Camera moves and sheet animations start a few frames after the render that causes them. */
const IDLE_FRAME_COUNT = 20;

function getMapElement(page: Page) {
  return page.locator('[data-testid="map"]:visible:not([aria-hidden="true"] *)');
}

/** Resolves once the map of the current screen, if there is one, has finished moving and loading. */
export async function waitForMap(page: Page) {
  await getMapElement(page).evaluateAll(async (elements: MapElement[], requiredFrameCount) => {
    let idleFrameCount = 0;
    while (idleFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const isIdle = elements.every(
        ({ map }) => map.loaded() && map.getLayer('pistes') && !map.isMoving(),
      );
      idleFrameCount = isIdle ? idleFrameCount + 1 : 0;
    }
  }, IDLE_FRAME_COUNT);
}

async function getIdleMapElement(page: Page) {
  await expect(getMapElement(page)).toHaveClass(/maplibregl-map/);
  await waitForMap(page);
  return getMapElement(page);
}

export async function projectCoordinate(page: Page, coordinate: Coordinate) {
  const mapElement = await getIdleMapElement(page);
  return mapElement.evaluate(({ map }: MapElement, lngLat) => map.project(lngLat), coordinate);
}

export async function countRenderedFeatures(page: Page, layerId: string) {
  const mapElement = await getIdleMapElement(page);
  return mapElement.evaluate(
    ({ map }: MapElement, id) => map.queryRenderedFeatures({ layers: [id] }).length,
    layerId,
  );
}
