import { sql, type Migration } from 'kysely';
import type { ColumnTypes } from '../engine';

const statements = ({ id, instant, date, json }: ColumnTypes) => `
  create table market (
    id integer primary key check (id = 1),
    currency text not null,
    time_zone text not null,
    locale text not null,
    yard ${json},
    configured boolean not null,
    currency_locked boolean not null
  );
  insert into market values (1, 'USD', 'UTC', 'en-US', null, false, false);

  create table users (
    id ${id} primary key,
    email text unique,
    password_hash text,
    role text,
    name text,
    phone text,
    company text,
    muted_topics ${json} not null,
    created_at ${instant} not null,
    deletion_requested_at ${instant},
    deleted_at ${instant}
  );
  create index users_by_role on users (role, deleted_at);
  create index users_by_deletion on users (deleted_at, deletion_requested_at, id)
    where deletion_requested_at is not null;

  create table deletions (
    user_id ${id} primary key references users (id),
    blocked boolean not null,
    reminded boolean not null,
    erased ${json},
    completer_id ${id} references users (id),
    clean_up_owed boolean not null
  );
  create index deletions_to_clean_up on deletions (clean_up_owed);

  create table truckers (
    user_id ${id} primary key references users (id),
    vehicle_type text not null,
    capacity_bricks integer not null,
    plate text not null,
    base_lat double precision not null,
    base_lng double precision not null,
    radius_km integer not null,
    available boolean not null,
    approval text not null,
    rejection_reason text,
    decider_id ${id} references users (id),
    stars_total integer not null,
    rating_count integer not null,
    completed_jobs integer not null,
    cancellations integer not null
  );
  create index truckers_by_base on truckers (approval, available, base_lat, base_lng, radius_km, user_id);
  create index truckers_by_approval on truckers (approval, user_id);
  create index truckers_by_decider on truckers (decider_id);

  create table sessions (
    id ${id} primary key,
    user_id ${id} not null references users (id),
    created_at ${instant} not null,
    expires_at ${instant} not null
  );
  create index sessions_by_user on sessions (user_id);
  create index sessions_by_expiry on sessions (expires_at);

  create table access_codes (
    code_hash text primary key,
    user_id ${id} unique references users (id),
    expires_at ${instant} not null
  );

  create table device_tokens (
    token text primary key,
    user_id ${id} not null references users (id),
    session_id ${id} not null references sessions (id) on delete cascade,
    platform text not null
  );
  create index device_tokens_by_user on device_tokens (user_id);
  create index device_tokens_by_session on device_tokens (session_id);

  create table products (
    id ${id} primary key,
    name text not null,
    description text,
    type text not null,
    length_mm integer not null,
    width_mm integer not null,
    height_mm integer not null,
    strength_mpa double precision not null,
    weight_kg double precision not null,
    unit_price_minor bigint not null,
    currency text not null,
    min_order bigint not null,
    stock bigint not null check (stock >= 0),
    image_urls ${json} not null,
    active boolean not null
  );
  create index products_by_price on products (active, unit_price_minor, id);
  create index products_by_type on products (active, type, unit_price_minor, id);

  create table orders (
    id ${id} primary key,
    reference text not null,
    status text not null,
    client_id ${id} not null references users (id),
    product_id ${id} not null references products (id),
    product ${json} not null,
    quantity bigint not null,
    unit_price_minor bigint not null,
    subtotal_minor bigint not null,
    delivery_fee_minor bigint,
    charged_minor bigint not null,
    refunded_minor bigint not null,
    owed_to_trucker_minor bigint not null,
    bricks_paid boolean not null,
    stock_held boolean not null,
    pending_payment_id ${id},
    yard ${json},
    site_address text,
    site_lat double precision,
    site_lng double precision,
    site_town text,
    site_contact text,
    access_options ${json} not null,
    notes text,
    job_reference text,
    wanted_date ${date} not null,
    bid_deadline ${instant} not null,
    bid_count integer not null,
    accepted_bid_id ${id},
    trucker_id ${id} references users (id),
    slot_start ${instant},
    slot_end ${instant},
    pay_by ${instant},
    remind_at ${instant},
    wake_at ${instant},
    arrived_at ${instant},
    delivered_at ${instant},
    closed_at ${instant},
    proof_photo_id ${id},
    reviewed boolean not null,
    cancel_reason text,
    idempotency_key text,
    request_hash text,
    created_at ${instant} not null,
    check (refunded_minor <= charged_minor)
  );
  create index orders_by_client on orders (client_id, id);
  create index orders_by_trucker on orders (trucker_id, id) where trucker_id is not null;
  create index orders_by_schedule on orders (trucker_id, status, slot_end) where trucker_id is not null;
  create index orders_by_status on orders (status, id, site_lat, site_lng);
  create index orders_by_reference on orders (reference);
  create index orders_by_wake on orders (wake_at) where wake_at is not null;
  create unique index orders_by_key on orders (client_id, idempotency_key) where idempotency_key is not null;

  create table photos (
    id ${id} primary key,
    uploader_id ${id} references users (id),
    purpose text not null,
    order_id ${id} references orders (id),
    created_at ${instant} not null
  );
  create index photos_by_purpose on photos (purpose, created_at);
  create index photos_by_uploader on photos (uploader_id) where uploader_id is not null;
  create index photos_by_order on photos (order_id) where order_id is not null;

  create table status_events (
    id ${id} not null,
    order_id ${id} not null references orders (id),
    from_status text,
    to_status text not null,
    actor_id ${id} references users (id),
    at ${instant} not null,
    primary key (order_id, id)
  );
  create index cancellations_by_actor on status_events (actor_id) where to_status = 'cancelled';

  create table bids (
    id ${id} primary key,
    order_id ${id} not null references orders (id),
    trucker_id ${id} not null references users (id),
    fee_minor bigint not null,
    slot_start ${instant} not null,
    slot_end ${instant} not null,
    note text,
    status text not null,
    barred boolean not null,
    created_at ${instant} not null,
    unique (order_id, trucker_id)
  );
  create index bids_by_trucker on bids (trucker_id, id);
  create index bids_by_status on bids (trucker_id, status);

  create table payments (
    id ${id} primary key,
    order_id ${id} not null references orders (id),
    kind text not null,
    amount_minor bigint not null check (amount_minor > 0),
    status text not null,
    method text,
    cause text,
    reason text,
    author_id ${id} references users (id),
    settle_at ${instant},
    idempotency_key text,
    request_hash text,
    at ${instant} not null
  );
  create unique index payments_by_order on payments (order_id, kind, idempotency_key);
  create index payments_by_author on payments (author_id) where author_id is not null;
  create index payments_unsettled on payments (settle_at) where settle_at is not null;

  create table gateway_ledger (
    key ${id} primary key,
    order_id ${id} not null,
    amount_minor bigint not null,
    outcome text not null,
    answer_at ${instant} not null
  );

  create table pings (
    order_id ${id} not null references orders (id),
    stamped_at ${instant} not null,
    trucker_id ${id} not null references users (id),
    lat double precision not null,
    lng double precision not null,
    heading double precision,
    at ${instant} not null,
    primary key (order_id, stamped_at)
  );
  create index pings_by_time on pings (order_id, at);

  create table reviews (
    id ${id} primary key,
    order_id ${id} not null unique references orders (id),
    client_id ${id} not null references users (id),
    trucker_id ${id} not null references users (id),
    stars integer not null,
    text text,
    at ${instant} not null
  );
  create index reviews_by_trucker on reviews (trucker_id, id);
  create index reviews_by_client on reviews (client_id);

  create table disputes (
    id ${id} primary key,
    order_id ${id} not null references orders (id),
    reporter_id ${id} not null references users (id),
    reported_by text not null,
    text text,
    status text not null,
    closer_id ${id} references users (id),
    note text,
    refund_minor bigint not null,
    opened_at ${instant} not null,
    closed_at ${instant}
  );
  create index disputes_by_order on disputes (order_id);
  create index disputes_by_reporter on disputes (reporter_id);
  create index disputes_by_closer on disputes (closer_id);
  create index disputes_by_status on disputes (status, id);

  create table threads (
    order_id ${id} not null references orders (id),
    trucker_id ${id} not null references users (id),
    client_unread integer not null,
    trucker_unread integer not null,
    primary key (order_id, trucker_id)
  );
  create index threads_by_trucker on threads (trucker_id);

  create table messages (
    id ${id} primary key,
    position ${id} not null,
    order_id ${id} not null references orders (id),
    trucker_id ${id} not null references users (id),
    sender_id ${id} not null references users (id),
    body text not null,
    at ${instant} not null
  );
  create index messages_by_thread on messages (order_id, trucker_id, position);
  create index messages_by_trucker on messages (trucker_id);

  create table notifications (
    id ${id} not null,
    user_id ${id} not null references users (id),
    kind text not null,
    order_id ${id},
    facts ${json} not null,
    read boolean not null,
    at ${instant} not null,
    primary key (user_id, id)
  );
  create index notifications_unread on notifications (user_id) where not read`;

export const firstRelease = (types: ColumnTypes): Migration => ({
  async up(db) {
    for (const statement of statements(types).split(';')) await sql.raw(statement).execute(db);
  },
});
