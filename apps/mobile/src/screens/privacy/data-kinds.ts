import type { DataCount } from '@brickbid/domain/contract';

interface Wording {
  title: string;
  detail: string;
}

/** Worded to suit both the person and the operator. */
export const DATA_KINDS: Record<DataCount['kind'], Wording> = {
  account: { title: 'Account', detail: 'Email, password, name, phone and company' },
  vehicle: { title: 'Vehicle and service area', detail: 'Type, plate, capacity and base' },
  sites: { title: 'Site details on orders', detail: 'Address, map pin, contact and notes' },
  messages: { title: 'Chat messages', detail: 'Questions about jobs too' },
  photos: { title: 'Photos', detail: 'Uploads, and for a client the delivery photos' },
  bid_notes: { title: 'Notes on bids', detail: 'The fee and the slot stay' },
  review_texts: { title: 'Words of reviews', detail: 'The stars stay' },
  reports: { title: 'Reported problems', detail: 'The report and its answer' },
  reasons: { title: "Operators' reasons", detail: 'Written on refunds and other decisions' },
  positions: { title: 'Truck positions', detail: 'From a delivery under way' },
  notifications: { title: 'Notifications', detail: 'Read or not' },
  sign_ins: { title: 'Sign-ins', detail: 'Every device is signed out' },
  devices: { title: 'Devices', detail: 'Those registered for alerts' },

  orders: { title: 'Orders', detail: 'Bricks, quantities, dates and history, so that stock adds up' },
  jobs: { title: 'Jobs', detail: "Fees, dates and history, which are part of clients' orders" },
  bids: { title: 'Bids', detail: 'Fees and slots, which show what clients chose from' },
  payments: { title: 'Payments and refunds', detail: 'Amounts and dates, so that the accounts add up' },
  stars: { title: 'Star ratings', detail: "Without their words, so that truckers' ratings stand" },
};

/** What a person and an operator can quote to each other, since the queue shows no names. */
export const requestCode = (userId: string): string => userId.slice(-6).toUpperCase();
