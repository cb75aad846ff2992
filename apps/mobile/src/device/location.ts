import type { Ping } from '@brickbid/domain/contract';
import { instantAt, SECOND } from '@brickbid/domain/time';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { LocationListener } from './location-listener';

const TASK = 'delivery-location';

function toPings(locations: Location.LocationObject[]): Ping[] {
  // Android may stamp a fix with the satellites' time, while the server corrects by the phone's.
  const shift = Platform.OS === 'android' ? Date.now() - (locations.at(-1)?.timestamp ?? 0) : 0;
  return locations.map(({ coords, timestamp }) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    heading: coords.heading,
    at: instantAt(timestamp + shift),
  }));
}

export async function mayLocate(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

export async function askToLocate(): Promise<void> {
  await Location.requestForegroundPermissionsAsync();
}

export async function askToLocateInBackground(): Promise<void> {
  await Location.requestBackgroundPermissionsAsync();
}

/** After a firm no, only the phone's settings can give the permission. */
export async function openSettingsIfBlocked(): Promise<void> {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (!granted && !canAskAgain) await Linking.openSettings();
}

/** Call it as the app's code loads: the system may wake the task with no screen. */
export function createWatch({ onPositions, onFailure }: LocationListener) {
  defineTask<{ locations: Location.LocationObject[] }>(TASK, ({ data, error }) =>
    error ? onFailure() : onPositions(toPings(data.locations)),
  );

  return {
    async start(): Promise<void> {
      await Location.startLocationUpdatesAsync(TASK, {
        accuracy: Location.Accuracy.High,
        activityType: Location.ActivityType.AutomotiveNavigation,
        timeInterval: 5 * SECOND,
        // A standing truck reports too, or the client would see its position grow old.
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: 'Delivery under way',
          notificationBody: 'Your client can see the truck until you tap Delivered.',
        },
      });
      // The task's first report can be a while coming.
      void Location.getCurrentPositionAsync().then((first) => onPositions(toPings([first])), onFailure);
    },

    async stop(): Promise<void> {
      if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
    },
  };
}
