import type { BidStatus } from '@brickbid/domain/bids';
import type { DataCount, Dispute, OrderedProduct, Payment, Yard } from '@brickbid/domain/contract';
import type { OrderStatus } from '@brickbid/domain/lifecycle';
import type { NotificationKind, NotificationTopic } from '@brickbid/domain/notifications';
import type { Instant, LocalDate } from '@brickbid/domain/time';
import type { AccessOption, Approval, PaymentMethod, ProductType, Role } from '@brickbid/domain/vocabulary';
import type { RequestMark } from '../idempotency';

export interface MarketRow {
  id: 1;
  currency: string;
  time_zone: string;
  locale: string;
  yard: Yard | null;
  configured: boolean;
  currency_locked: boolean;
}

/** The row outlives erasure, emptied, so that orders and ratings still point somewhere. */
export interface UserRow {
  id: string;
  email: string | null;
  password_hash: string | null;
  role: Role | null;
  name: string | null;
  phone: string | null;
  company: string | null;
  muted_topics: NotificationTopic[];
  created_at: Instant;
  deletion_requested_at: Instant | null;
  deleted_at: Instant | null;
}

/** The progress of a deletion request, and then its record. Its dates are on the user's row. */
export interface DeletionRow {
  user_id: string;
  /** As last seen, so that operators hear when that ends. */
  blocked: boolean;
  reminded: boolean;
  erased: DataCount[] | null;
  /** The operator who completed it; null when a restore did. */
  completer_id: string | null;
  /** True from the erasure's commit until the data folder is clean too. */
  clean_up_owed: boolean;
}

export interface TruckerRow {
  user_id: string;
  vehicle_type: string;
  capacity_bricks: number;
  plate: string;
  base_lat: number;
  base_lng: number;
  radius_km: number;
  available: boolean;
  approval: Approval;
  rejection_reason: string | null;
  /** The operator who last approved or rejected, and so wrote the reason. */
  decider_id: string | null;
  stars_total: number;
  rating_count: number;
  completed_jobs: number;
  cancellations: number;
}

export interface SessionRow {
  id: string;
  user_id: string;
  created_at: Instant;
  expires_at: Instant;
}

/** A single-use code: for a password reset, or, with no user, for the first operator. */
export interface AccessCodeRow {
  code_hash: string;
  user_id: string | null;
  expires_at: Instant;
}

export interface DeviceTokenRow {
  token: string;
  user_id: string;
  session_id: string;
  platform: string;
}

export interface PhotoRow {
  id: string;
  /** Who uploaded it, until it is put to use and belongs to a product or an order. */
  uploader_id: string | null;
  /** A discarded photo's files are removed by a sweep, and then its row. */
  purpose: 'unused' | 'product' | 'proof' | 'discarded';
  order_id: string | null;
  created_at: Instant;
}

export interface ProductRow {
  id: string;
  name: string;
  description: string | null;
  type: ProductType;
  length_mm: number;
  width_mm: number;
  height_mm: number;
  strength_mpa: number;
  weight_kg: number;
  unit_price_minor: number;
  currency: string;
  min_order: number;
  stock: number;
  image_urls: string[];
  active: boolean;
}

/** The site's columns are null only after erasure, which waits for the order to close. */
export interface OrderRow extends RequestMark {
  id: string;
  reference: string;
  status: OrderStatus;
  client_id: string;
  product_id: string;
  product: OrderedProduct;
  quantity: number;
  unit_price_minor: number;
  subtotal_minor: number;
  delivery_fee_minor: number | null;
  charged_minor: number;
  /** Counts a refund from the moment it is promised. */
  refunded_minor: number;
  owed_to_trucker_minor: number;
  bricks_paid: boolean;
  stock_held: boolean;
  /** The one charge that is waiting for the gateway. */
  pending_payment_id: string | null;
  yard: Yard | null;
  site_address: string | null;
  site_lat: number | null;
  site_lng: number | null;
  site_town: string | null;
  site_contact: string | null;
  access_options: AccessOption[];
  notes: string | null;
  job_reference: string | null;
  wanted_date: LocalDate;
  bid_deadline: Instant;
  bid_count: number;
  accepted_bid_id: string | null;
  trucker_id: string | null;
  slot_start: Instant | null;
  slot_end: Instant | null;
  pay_by: Instant | null;
  remind_at: Instant | null;
  /** When the order's next timer or reminder is due. */
  wake_at: Instant | null;
  arrived_at: Instant | null;
  delivered_at: Instant | null;
  closed_at: Instant | null;
  proof_photo_id: string | null;
  reviewed: boolean;
  cancel_reason: string | null;
  created_at: Instant;
}

export interface StatusEventRow {
  id: string;
  order_id: string;
  from_status: OrderStatus | null;
  to_status: OrderStatus;
  actor_id: string | null;
  at: Instant;
}

export interface BidRow {
  id: string;
  order_id: string;
  trucker_id: string;
  fee_minor: number;
  slot_start: Instant;
  slot_end: Instant;
  note: string | null;
  status: BidStatus;
  /** The trucker cancelled this job after winning it, and can't bid on it again. */
  barred: boolean;
  created_at: Instant;
}

export interface PaymentRow extends RequestMark {
  id: string;
  order_id: string;
  kind: Payment['kind'];
  amount_minor: number;
  status: Payment['status'];
  method: PaymentMethod | null;
  cause: Payment['cause'];
  reason: string | null;
  /** The operator who wrote the reason. */
  author_id: string | null;
  /** When to ask the gateway again; null once its answer is recorded. */
  settle_at: Instant | null;
  at: Instant;
}

export interface LedgerRow {
  key: string;
  order_id: string;
  amount_minor: number;
  outcome: 'charged' | 'declined' | 'refunded';
  answer_at: Instant;
}

export interface PingRow {
  order_id: string;
  /** By the phone's clock: what makes a resent ping the same ping. */
  stamped_at: Instant;
  trucker_id: string;
  lat: number;
  lng: number;
  heading: number | null;
  at: Instant;
}

export interface ReviewRow {
  id: string;
  order_id: string;
  client_id: string;
  trucker_id: string;
  stars: number;
  text: string | null;
  at: Instant;
}

export interface DisputeRow extends Omit<Dispute, 'order_reference'> {
  reporter_id: string;
  closer_id: string | null;
}

export interface ThreadRow {
  order_id: string;
  trucker_id: string;
  client_unread: number;
  trucker_unread: number;
}

export interface MessageRow {
  id: string;
  /** Orders a thread, which an id made by a phone can't be trusted to do. */
  position: string;
  order_id: string;
  trucker_id: string;
  sender_id: string;
  body: string;
  at: Instant;
}

/** Figures for a notification's words. Never a name, a place or anything that a person wrote. */
export interface NotificationFacts {
  reference?: string;
  amount_minor?: number;
  quantity?: number;
  date?: LocalDate;
  stars?: number;
  trucker_id?: string;
}

export interface NotificationRow {
  id: string;
  user_id: string;
  kind: NotificationKind;
  order_id: string | null;
  facts: NotificationFacts;
  read: boolean;
  at: Instant;
}

export interface Tables {
  market: MarketRow;
  users: UserRow;
  deletions: DeletionRow;
  truckers: TruckerRow;
  sessions: SessionRow;
  access_codes: AccessCodeRow;
  device_tokens: DeviceTokenRow;
  products: ProductRow;
  orders: OrderRow;
  photos: PhotoRow;
  status_events: StatusEventRow;
  bids: BidRow;
  payments: PaymentRow;
  gateway_ledger: LedgerRow;
  pings: PingRow;
  reviews: ReviewRow;
  disputes: DisputeRow;
  threads: ThreadRow;
  messages: MessageRow;
  notifications: NotificationRow;
}
