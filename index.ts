import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { appendTrackPoints } from '@data/days/appendTrackPoints';
import { openSqliteDatabase } from '@lib/database/sqliteDatabase';
import { createLocationService } from '@lib/location/locationService';
import { createNativeServices } from '@lib/nativeServices';

import { createApp } from './src/createApp';

const database = openSqliteDatabase();
// Defines the location task. This must happen at module scope: a headless start renders nothing.
const location = createLocationService((fixes) => appendTrackPoints(database, fixes));

registerRootComponent(createApp({ ...createNativeServices(), database, location }));
