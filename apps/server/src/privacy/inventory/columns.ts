import type { Tables } from '../../platform/database/tables';

/** What export and erasure do with a column. One that has a `blank` is personal, and erasure writes that. */
export interface Treatment<Value = unknown> {
  exported: boolean;
  blank?: Value;
}

/** Says nothing of who a person is, and stays. */
const plain = { exported: true };
/** The same, but bookkeeping or someone else's id, and so no part of an export. */
const internal = { exported: false };
const personal = <const Value>(blank: Value) => ({ exported: true, blank });
/** Personal, but a hash that would only help someone to guess what it was made from. */
const hashed = <const Value>(blank: Value) => ({ exported: false, blank });

function all<Name extends string>(treatment: Treatment<never>, ...names: Name[]) {
  return Object.fromEntries(names.map((name) => [name, treatment])) as Record<Name, Treatment<never>>;
}

const requestMark = { idempotency_key: personal(null), request_hash: hashed(null) };

type Columns = {
  [Table in keyof Tables]: { [Name in keyof Tables[Table]]-?: Treatment<Tables[Table][Name]> };
};

/** Every column of every table. An export lists them in this order. */
export const COLUMNS: Columns = {
  market: all(internal, 'id', 'currency', 'time_zone', 'locale', 'yard', 'configured', 'currency_locked'),
  users: {
    email: personal(null),
    name: personal(null),
    phone: personal(null),
    company: personal(null),
    muted_topics: personal([]),
    password_hash: hashed(null),
    ...all(plain, 'role', 'created_at', 'deletion_requested_at', 'id'),
    deleted_at: internal,
  },
  deletions: all(internal, 'user_id', 'blocked', 'reminded', 'erased', 'completer_id', 'clean_up_owed'),
  truckers: {
    vehicle_type: personal(''),
    capacity_bricks: personal(0),
    plate: personal(''),
    base_lat: personal(0),
    base_lng: personal(0),
    radius_km: personal(0),
    available: personal(false),
    rejection_reason: personal(null),
    ...all(plain, 'approval', 'stars_total', 'rating_count', 'completed_jobs', 'cancellations'),
    ...all(internal, 'user_id', 'decider_id'),
  },
  sessions: { ...all(plain, 'created_at', 'expires_at'), ...all(internal, 'id', 'user_id') },
  access_codes: { code_hash: hashed(''), expires_at: plain, user_id: internal },
  device_tokens: { token: personal(''), platform: personal(''), ...all(internal, 'user_id', 'session_id') },
  // The catalogue is the market's, whichever operator typed it in.
  products: {
    ...all(internal, 'id', 'name', 'description', 'type', 'length_mm', 'width_mm', 'height_mm', 'weight_kg'),
    ...all(internal, 'strength_mpa', 'unit_price_minor', 'currency', 'min_order', 'stock', 'image_urls'),
    active: internal,
  },
  orders: {
    ...all(plain, 'reference', 'status', 'created_at', 'product', 'quantity', 'wanted_date'),
    site_address: personal(null),
    site_town: personal(null),
    site_lat: personal(null),
    site_lng: personal(null),
    site_contact: personal(null),
    access_options: personal([]),
    notes: personal(null),
    job_reference: personal(null),
    proof_photo_id: personal(null),
    cancel_reason: personal(null),
    ...all(plain, 'unit_price_minor', 'subtotal_minor', 'delivery_fee_minor', 'charged_minor'),
    ...all(plain, 'refunded_minor', 'yard', 'bid_deadline', 'slot_start', 'slot_end', 'pay_by'),
    ...all(plain, 'arrived_at', 'delivered_at', 'closed_at', 'owed_to_trucker_minor', 'id'),
    ...requestMark,
    ...all(internal, 'client_id', 'trucker_id', 'product_id', 'accepted_bid_id', 'pending_payment_id'),
    ...all(internal, 'bricks_paid', 'stock_held', 'bid_count', 'remind_at', 'wake_at', 'reviewed'),
  },
  // Discarding a photo has its files removed, and then its row.
  photos: {
    order_id: personal(null),
    purpose: personal('discarded'),
    uploader_id: personal(null),
    ...all(plain, 'created_at', 'id'),
  },
  status_events: {
    ...all(plain, 'order_id', 'from_status', 'to_status', 'at'),
    ...all(internal, 'id', 'actor_id'),
  },
  bids: {
    ...all(plain, 'order_id', 'fee_minor', 'slot_start', 'slot_end', 'status', 'barred', 'created_at'),
    note: personal(null),
    ...all(internal, 'id', 'trucker_id'),
  },
  payments: {
    ...all(plain, 'order_id', 'kind', 'amount_minor', 'status', 'method', 'cause', 'at', 'id'),
    reason: personal(null),
    ...requestMark,
    ...all(internal, 'author_id', 'settle_at'),
  },
  gateway_ledger: all(internal, 'key', 'order_id', 'amount_minor', 'outcome', 'answer_at'),
  pings: {
    ...all(plain, 'order_id', 'at'),
    lat: personal(0),
    lng: personal(0),
    heading: personal(null),
    ...all(internal, 'stamped_at', 'trucker_id'),
  },
  reviews: {
    ...all(plain, 'order_id', 'stars', 'at'),
    text: personal(null),
    ...all(internal, 'id', 'client_id', 'trucker_id'),
  },
  disputes: {
    ...all(plain, 'order_id', 'reported_by', 'status', 'opened_at', 'closed_at', 'refund_minor'),
    text: personal(null),
    note: personal(null),
    ...all(internal, 'id', 'reporter_id', 'closer_id'),
  },
  threads: {
    client_unread: personal(0),
    trucker_unread: personal(0),
    ...all(internal, 'order_id', 'trucker_id'),
  },
  messages: {
    ...all(plain, 'order_id', 'at'),
    body: personal(''),
    ...all(internal, 'id', 'position', 'trucker_id', 'sender_id'),
  },
  notifications: {
    ...all(plain, 'at', 'kind', 'read'),
    ...all(internal, 'id', 'user_id', 'order_id', 'facts'),
  },
};
