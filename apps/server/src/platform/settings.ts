export interface Settings {
  /** Holds the SQLite file, the photos and the generated secret. */
  dataDir: string;
  /** A PostgreSQL URL, or `:memory:`. Without it, SQLite in `dataDir`. */
  database?: string;
  host: string;
  port: number;
  /** Requests a minute per caller; 0 lifts every rate limit. */
  rateLimit: number;
  /** Addresses of the proxies whose forwarding headers are believed. */
  trustProxy?: string;
  mapTiles?: { url: string; attribution: string };
  /** The app's web export. */
  webDir?: string;
  logLevel: string;
  demo?: boolean;
}
