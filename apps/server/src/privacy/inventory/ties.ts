import type { ErasedKind, KeptKind } from '@brickbid/domain/privacy';
import type { Role } from '@brickbid/domain/vocabulary';
import { sql, type RawBuilder } from 'kysely';
import type { Tables } from '../../platform/database/tables';

type Match = (personId: string) => RawBuilder<unknown>;

/** One way in which rows belong to a person. Each must be found through an index. */
interface TieTo<Table extends keyof Tables> {
  table: Table;
  where: Partial<Record<keyof Tables[Table], Match>>;
  /** The person's part of each row: the row itself, all its personal columns, or only those listed. */
  erases: 'rows' | 'personal columns' | (keyof Tables[Table])[];
  /** The export's section. It shows the plain columns and the person's part, and never anyone else's. */
  exportedAs?: string;
  /** Plain columns that would tell this person something private of someone else's. */
  withheld?: (keyof Tables[Table])[];
  erasedAs?: ErasedKind;
  keptAs?: KeptKind;
}

export type Tie = { [Table in keyof Tables]: TieTo<Table> }[keyof Tables];

const them: Match = (id) => sql`= ${id}`;
const others: Match = (id) => sql`!= ${id}`;
const is =
  (value: string): Match =>
  () =>
    sql`= ${value}`;
const theirOrders: Match = (id) => sql`in (select id from orders where client_id = ${id})`;
const theirJobs: Match = (id) => sql`in (select id from orders where trucker_id = ${id})`;
const theyBidOn: Match = (id) => sql`in (select order_id from bids where trucker_id = ${id})`;
const theyCancelled: Match = (id) =>
  sql`in (select order_id from status_events where actor_id = ${id} and to_status = 'cancelled')`;

// prettier-ignore
const OF_EVERYONE: Tie[] = [
  { table: 'users', where: { id: them }, erases: 'personal columns', exportedAs: 'account', erasedAs: 'account' },
  { table: 'photos', where: { uploader_id: them }, erases: 'personal columns', exportedAs: 'uploads', erasedAs: 'photos' },
  { table: 'disputes', where: { reporter_id: them }, erases: 'personal columns', exportedAs: 'problems_reported', erasedAs: 'reports' },
  { table: 'notifications', where: { user_id: them }, erases: 'rows', exportedAs: 'notifications', erasedAs: 'notifications' },
  { table: 'device_tokens', where: { user_id: them }, erases: 'rows', exportedAs: 'devices', erasedAs: 'devices' },
  { table: 'sessions', where: { user_id: them }, erases: 'rows', exportedAs: 'sign_ins', erasedAs: 'sign_ins' },
  { table: 'access_codes', where: { user_id: them }, erases: 'rows', exportedAs: 'password_reset_codes' },
];

// Whatever anyone wrote on a client's order may quote the site, so it goes too, but isn't theirs to export.
// prettier-ignore
const OF_ROLE: Record<Role, Tie[]> = {
  client: [
    { table: 'orders', where: { client_id: them }, erases: 'personal columns', exportedAs: 'orders', erasedAs: 'sites', keptAs: 'orders' },
    { table: 'status_events', where: { order_id: theirOrders }, erases: [], exportedAs: 'order_history' },
    { table: 'payments', where: { order_id: theirOrders, kind: is('charge') }, erases: 'personal columns', exportedAs: 'payments', keptAs: 'payments' },
    // A refund's key is the operator's, and stays so that a late repeat can't refund twice.
    { table: 'payments', where: { order_id: theirOrders, kind: is('refund') }, erases: ['reason', 'request_hash'], exportedAs: 'refunds', erasedAs: 'reasons', keptAs: 'payments' },
    { table: 'photos', where: { order_id: theirOrders }, erases: 'personal columns', exportedAs: 'delivery_photos', erasedAs: 'photos' },
    { table: 'reviews', where: { client_id: them }, erases: 'personal columns', exportedAs: 'reviews_written', erasedAs: 'review_texts', keptAs: 'stars' },
    { table: 'messages', where: { order_id: theirOrders, sender_id: them }, erases: 'rows', exportedAs: 'messages_sent', erasedAs: 'messages' },
    { table: 'messages', where: { order_id: theirOrders, sender_id: others }, erases: 'rows', erasedAs: 'messages' },
    { table: 'threads', where: { order_id: theirOrders }, erases: 'rows' },
    { table: 'bids', where: { order_id: theirOrders }, erases: 'personal columns', erasedAs: 'bid_notes' },
    { table: 'disputes', where: { order_id: theirOrders, reporter_id: others }, erases: 'personal columns' },
    { table: 'pings', where: { order_id: theirOrders }, erases: 'rows' },
  ],
  trucker: [
    { table: 'truckers', where: { user_id: them }, erases: 'personal columns', exportedAs: 'vehicle_and_area', erasedAs: 'vehicle' },
    { table: 'orders', where: { trucker_id: them }, erases: [], exportedAs: 'jobs', withheld: ['charged_minor', 'refunded_minor'], keptAs: 'jobs' },
    { table: 'status_events', where: { order_id: theyBidOn, actor_id: them }, erases: [], exportedAs: 'steps_taken' },
    { table: 'bids', where: { trucker_id: them }, erases: 'personal columns', exportedAs: 'bids', erasedAs: 'bid_notes', keptAs: 'bids' },
    // A review's words are about its trucker as much as by its client, so they go with either.
    { table: 'reviews', where: { trucker_id: them }, erases: 'personal columns', exportedAs: 'reviews_received', erasedAs: 'review_texts', keptAs: 'stars' },
    { table: 'messages', where: { trucker_id: them, sender_id: them }, erases: 'rows', exportedAs: 'messages_sent', erasedAs: 'messages' },
    { table: 'threads', where: { trucker_id: them }, erases: 'personal columns' },
    { table: 'pings', where: { order_id: theirJobs }, erases: 'rows', exportedAs: 'positions', erasedAs: 'positions' },
  ],
  operator: [
    { table: 'orders', where: { id: theyCancelled }, erases: ['cancel_reason'], exportedAs: 'orders_cancelled', erasedAs: 'reasons' },
    { table: 'payments', where: { author_id: them }, erases: 'personal columns', exportedAs: 'refunds_made', erasedAs: 'reasons' },
    { table: 'disputes', where: { closer_id: them }, erases: ['note'], exportedAs: 'problems_answered', erasedAs: 'reasons' },
    { table: 'truckers', where: { decider_id: them }, erases: ['rejection_reason'], exportedAs: 'approval_decisions', erasedAs: 'reasons' },
  ],
};

export function tiesOf(role: Role | null): Tie[] {
  // The account leads an export, and what the role adds matters more than the rest.
  return OF_EVERYONE.toSpliced(1, 0, ...(role ? OF_ROLE[role] : []));
}
