import type { Ping } from '@brickbid/domain/contract';

export interface LocationListener {
  /** Oldest first, stamped by the device's own clock, and as often as the device likes. */
  onPositions: (positions: Ping[]) => Promise<void>;
  onFailure: () => Promise<void>;
}
