/** A phone's location services and its clock, standing in for expo-location and expo-task-manager. */
const FRESH = {
  /** What the person says when asked. */
  answer: true,
  granted: false,
  hasFix: true,
  /** The options of the running task; null while none runs. */
  options: null,
  /** How far the phone's clock is ahead. */
  skew: 0,
};

export const gps = { ...FRESH, asked: [] };

const realNow = Date.now;
let task;

export function resetGps() {
  Object.assign(gps, FRESH, { asked: [] });
  Date.now = () => realNow() + gps.skew;
}

const fixAt = (latitude, stampError = 0) => ({
  coords: { latitude, longitude: 0, heading: -1 },
  timestamp: Date.now() + stampError,
});

/** Moves the phone's clock on, then hands the task a position as the system does. */
export function wakeTask(seconds, latitude, { stampError } = {}) {
  gps.skew += seconds * 1000;
  return task({ data: { locations: [fixAt(latitude, stampError)] }, error: null });
}

export const taskManager = { defineTask: (_name, executor) => (task = executor) };

export const location = {
  Accuracy: {},
  ActivityType: {},
  getForegroundPermissionsAsync: async () => ({ granted: gps.granted, canAskAgain: true }),
  async requestForegroundPermissionsAsync() {
    gps.asked.push('foreground');
    gps.granted = gps.answer;
  },
  requestBackgroundPermissionsAsync: async () => void gps.asked.push('background'),
  startLocationUpdatesAsync: async (_name, options) => void (gps.options = options),
  stopLocationUpdatesAsync: async () => void (gps.options = null),
  hasStartedLocationUpdatesAsync: async () => gps.options !== null,
  async getCurrentPositionAsync() {
    if (!gps.hasFix) throw new Error('Current location is unavailable');
    return fixAt(51);
  },
};
