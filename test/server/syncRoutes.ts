import { MAX_TITLE_LENGTH } from '@core/day/title';
import { MAX_ROUTE_FEATURE_COUNT } from '@core/plannedRoute/types';
import { decodeTrack } from '@core/trackFile/trackCodec';

import type { InMemoryServer, ServerUser } from './inMemoryServer';
import { HttpError } from './routing';
import { checkRange, checkTextLength } from './validation';

function getDay(user: ServerUser, dayId: string) {
  const day = user.days.findRecord(dayId);
  if (!day) {
    throw new HttpError(404, 'not_found');
  }
  return day;
}

/** `request.formData()` needs Node's FormData, which React Native's replaces in screen tests. */
async function readUploadedTrack(request: Request) {
  const body = Buffer.from(await request.arrayBuffer());
  const track = body.subarray(body.indexOf('\r\n\r\n') + 4, body.lastIndexOf('\r\n--'));
  try {
    decodeTrack(new Uint8Array(track));
  } catch {
    throw new HttpError(422, 'invalid_track');
  }
  return new Uint8Array(track);
}

export function addSyncRoutes(server: InMemoryServer) {
  const clampTimestamp = (updatedAt: number) => Math.min(updatedAt, server.clock.getTime());

  server.addRoute('get', '/days', ({ user, query }) => user.days.listChanges(query.get('since')));

  server.addRoute('put', '/days/{day_id}', async ({ user, getParameter, readBody }) => {
    const id = getParameter('day_id');
    const update = await readBody();
    checkTextLength(update.title, 0, MAX_TITLE_LENGTH);
    const storedDay = user.days.findRecord(id);
    const day = { ...update, id, hasTrack: false, ...storedDay };
    if (!storedDay || update.titleUpdatedAt > storedDay.titleUpdatedAt) {
      day.title = update.title;
      day.titleUpdatedAt = clampTimestamp(update.titleUpdatedAt);
    }
    if (!storedDay || update.analysisUpdatedAt > storedDay.analysisUpdatedAt) {
      day.areaId = update.areaId;
      day.areaName = update.areaName;
      day.analysis = update.analysis;
      day.analysisUpdatedAt = clampTimestamp(update.analysisUpdatedAt);
    }
    day.healthSaved ||= update.healthSaved;
    server.events.publishEvent(user.id, 'days');
    return user.days.saveRecord(day);
  });

  server.addRoute('delete', '/days/{day_id}', ({ user, getParameter }) => {
    user.days.deleteRecord(getParameter('day_id'));
    user.tracks.delete(getParameter('day_id'));
    server.events.publishEvent(user.id, 'days');
  });

  server.addRoute('put', '/days/{day_id}/track', async ({ user, getParameter, request }) => {
    const track = await readUploadedTrack(request);
    const day = getDay(user, getParameter('day_id'));
    user.tracks.set(day.id, track);
    user.days.saveRecord({ ...day, hasTrack: true });
    server.events.publishEvent(user.id, 'days');
  });

  server.addRoute('get', '/days/{day_id}/track', ({ user, getParameter }) => {
    const track = user.tracks.get(getDay(user, getParameter('day_id')).id);
    if (!track) {
      throw new HttpError(404, 'not_found');
    }
    return new Response(new Uint8Array(track));
  });

  server.addRoute('get', '/planned-routes', ({ user, query }) =>
    user.plannedRoutes.listChanges(query.get('since')),
  );

  server.addRoute('put', '/planned-routes/{route_id}', async ({ user, getParameter, readBody }) => {
    const id = getParameter('route_id');
    const update = await readBody();
    checkTextLength(update.name, 0, MAX_TITLE_LENGTH);
    checkRange(update.featureIds.length, 0, MAX_ROUTE_FEATURE_COUNT);
    const storedRoute = user.plannedRoutes.findRecord(id);
    if (storedRoute && update.updatedAt <= storedRoute.updatedAt) {
      return storedRoute;
    }
    server.events.publishEvent(user.id, 'plannedRoutes');
    const updatedAt = clampTimestamp(update.updatedAt);
    return user.plannedRoutes.saveRecord({ ...update, id, updatedAt });
  });

  server.addRoute('delete', '/planned-routes/{route_id}', ({ user, getParameter }) => {
    user.plannedRoutes.deleteRecord(getParameter('route_id'));
    server.events.publishEvent(user.id, 'plannedRoutes');
  });
}
