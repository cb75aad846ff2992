import type { OrderStatus } from '@brickbid/domain/lifecycle';
import type { NotificationRow } from './database/tables';

/**
 * What a committed transaction tells every server process. Signals hold ids and figures, never
 * what a person wrote or where they are. `to` is a user's id.
 */
export type Signal =
  | { type: 'status_changed'; to: string; order_id: string; status: OrderStatus }
  | { type: 'bid_new'; to: string; order_id: string; bid_id: string }
  | { type: 'location'; to: string; order_id: string }
  | { type: 'message'; to: string; message_id: string }
  | { type: 'notification'; to: string; notification: NotificationRow }
  | { type: 'signed_out'; to: string; session_id: string }
  /** Whether this trucker's open bids can be accepted may have changed. */
  | { type: 'offers_changed'; trucker_id: string }
  /** How this person appears to others has changed. */
  | { type: 'person_changed'; user_id: string }
  | { type: 'catalogue_changed' }
  | { type: 'market_changed' }
  /** Raised locally when other processes' signals may have been missed. */
  | { type: 'signals_lost' };
