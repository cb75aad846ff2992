import { instantAt, SECOND } from '@brickbid/domain/time';
import type { LocationListener } from './location-listener';

const LONGEST_SILENCE = 5 * SECOND;

/** Some browsers allow it for one visit, and go on reporting that they would ask. */
let allowedThisVisit = false;

export async function mayLocate(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'granted' || (state === 'prompt' && allowedThisVisit);
}

export async function askToLocate(): Promise<void> {
  allowedThisVisit = await new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      // Only the answer matters here, and the timeout doesn't run while the person decides.
      { timeout: 1 },
    ),
  );
}

/** A page can't locate in the background, nor open the browser's settings. */
export async function askToLocateInBackground(): Promise<void> {}
export async function openSettingsIfBlocked(): Promise<void> {}

export function createWatch({ onPositions, onFailure }: LocationListener) {
  let watchId: number | undefined;
  let silence: ReturnType<typeof setTimeout> | undefined;

  function stop() {
    clearTimeout(silence);
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  }

  function report({ coords: { latitude: lat, longitude: lng, heading } }: GeolocationPosition) {
    // A watch says nothing while the truck stands still, but a new one always reports.
    clearTimeout(silence);
    silence = setTimeout(start, LONGEST_SILENCE);
    void onPositions([{ lat, lng, heading, at: instantAt(Date.now()) }]);
  }

  function start() {
    stop();
    const options = { enableHighAccuracy: true, maximumAge: 0 };
    watchId = navigator.geolocation.watchPosition(report, () => void onFailure(), options);
  }

  return { start, stop };
}
