import { randomUUID } from 'node:crypto';
import { ApiClient, Person } from './api';

/** Inside the area of a trucker made with the defaults. */
export const SITE = { lat: 51.5432, lng: -0.1234 };
export const YARD = { address: '1 Sample Kiln Road', lat: 51.48, lng: 0.05 };

/** A grey 1×1 PNG. */
export const TINY_PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==',
  'base64',
);

const STAGES = [
  'awaiting_bids',
  'bid_accepted',
  'confirmed',
  'loading',
  'in_transit',
  'delivered',
  'completed',
] as const;

type Fields = Record<string, unknown>;

/** Builds things in a running market through its public API alone. */
export class Market {
  readonly anyone: ApiClient;
  readonly operator: Person;
  #slotsTaken = new Map<string, number>();

  constructor(readonly url: string) {
    this.anyone = new ApiClient(url);
    this.operator = new Person(url);
  }

  /** The default is the stand-in's ready operator. */
  async signInOperator(email = 'operator@stand-in.example', password = 'stand-in-password'): Promise<this> {
    await this.#enter(this.operator, '/auth/sign-in', email, password);
    return this;
  }

  async #enter(person: Person, path: string, email: string, password: string): Promise<Person> {
    const tokens = await this.anyone.post(path, { email, password });
    Object.assign(person, {
      email,
      password,
      token: tokens.access_token,
      refreshToken: tokens.refresh_token,
    });
    const { id, name } = await person.get('/me');
    return Object.assign(person, { id, name });
  }

  /** Pounds, London time and a yard. */
  configure(settings: Fields = {}) {
    const london = { currency: 'GBP', time_zone: 'Europe/London', locale: 'en-GB', yard: YARD };
    return this.operator.patch('/operator/market', { ...london, ...settings });
  }

  now = async (): Promise<string> => (await this.anyone.get('/market')).now;
  setClock = (now: string) => this.anyone.post('/stand-in/clock', { now });
  advance = async (ms: number) => this.setClock(new Date(Date.parse(await this.now()) + ms).toISOString());

  product(fields: Fields = {}) {
    return this.operator.post('/operator/products', {
      name: 'Sample facing brick',
      type: 'clay',
      ...{ length_mm: 215, width_mm: 102, height_mm: 65, strength_mpa: 35, weight_kg: 2.2 },
      ...{ unit_price_minor: 85, min_order: 500, stock: 10_000 },
      ...fields,
    });
  }

  /** Signed up, with no role yet. */
  newcomer(email = `${randomUUID()}@example.com`, password = 'sample password') {
    return this.#enter(new Person(this.url), '/auth/sign-up', email, password);
  }

  async #withProfile(profile: Fields & { name: string }, email?: string): Promise<Person> {
    const person = await this.newcomer(email);
    const tokens = await person.post('/me/profile', profile);
    return Object.assign(person, { name: profile.name, token: tokens.access_token });
  }

  client({ email, ...profile }: Fields & { email?: string } = {}) {
    return this.#withProfile(
      { role: 'client', name: 'Sample Client', phone: '+44 7700 900111', ...profile },
      email,
    );
  }

  /** Approved unless `approval` says otherwise. Vehicle and area fields go beside the person's. */
  async trucker(fields: Fields & { email?: string; name?: string } = {}) {
    const {
      email,
      name = 'Sample Trucker',
      phone = '+44 7700 900222',
      company,
      approval = 'approved',
      ...details
    } = fields;
    const vehicle = { vehicle_type: 'Flatbed', capacity_bricks: 2000, plate: 'AB12 CDE' };
    const trucker = { ...vehicle, base_lat: 51.5, base_lng: 0, radius_km: 50, ...details };
    const person = await this.#withProfile({ role: 'trucker', name, phone, company, trucker }, email);
    if (approval !== 'pending')
      await this.operator.post(`/operator/truckers/${person.id}/approval`, { approval });
    return person;
  }

  /** A good body for `POST /orders`, wanted three days from now. */
  async orderRequest(product: any, fields: Fields = {}) {
    return {
      product_id: product.id,
      quantity: 1000,
      unit_price_minor: product.unit_price_minor,
      ...{ site_address: '12 Sample Street', site_lat: SITE.lat, site_lng: SITE.lng },
      site_contact: 'Site office, 020 7946 0000',
      wanted_date:
        fields.wanted_date ??
        new Date(Date.parse(await this.now()) + 3 * 86_400_000).toISOString().slice(0, 10),
      ...fields,
    };
  }

  async order(client: ApiClient, product: any, fields: Fields = {}) {
    return client.post('/orders', await this.orderRequest(product, fields));
  }

  /** Hours of the wanted date, in UTC. */
  slot(order: { wanted_date: string }, fromHour: number, toHour = fromHour + 1) {
    const at = (hour: number) => new Date(Date.parse(order.wanted_date) + hour * 3_600_000).toISOString();
    return { slot_start: at(fromHour), slot_end: at(toHour) };
  }

  /** Unless a slot is given, each bid of a trucker's takes their next hour of that date, from 08:00 UTC. */
  bid(trucker: Person, order: any, fields: Fields = {}) {
    const day = trucker.id + order.wanted_date;
    const taken = this.#slotsTaken.get(day) ?? 0;
    this.#slotsTaken.set(day, taken + 1);
    return trucker.put(`/orders/${order.id}/bid`, {
      fee_minor: 35_000,
      ...this.slot(order, 8 + taken),
      ...fields,
    });
  }

  /** A good body for `POST /orders/:id/accept`. */
  acceptance = ({ id, fee_minor, slot_start, slot_end }: any) => ({
    bid_id: id,
    fee_minor,
    slot_start,
    slot_end,
  });
  accept = (client: ApiClient, bid: any) =>
    client.post(`/orders/${bid.order_id}/accept`, this.acceptance(bid));
  pay = (client: ApiClient, order: any, method = 'test_success') =>
    client.post(`/orders/${order.id}/payments`, { method });
  step = (person: ApiClient, order: any, step: string) => person.post(`/orders/${order.id}/steps`, { step });

  async deliver(trucker: ApiClient, order: any, photo: Uint8Array = TINY_PHOTO) {
    const { body } = await trucker.upload(photo);
    return trucker.post(`/orders/${order.id}/steps`, { step: 'delivered', photo_id: body.id });
  }

  /** An order with one bid, taken as far as `status`. Whatever isn't given is made. */
  async orderAt(
    status: (typeof STAGES)[number],
    given: { client?: Person; trucker?: Person; product?: any; order?: Fields; bid?: Fields } = {},
  ) {
    const client = given.client ?? (await this.client());
    const trucker = given.trucker ?? (await this.trucker());
    const product = given.product ?? (await this.product());
    const placed = await this.order(client, product, given.order);
    const bid = await this.bid(trucker, placed, given.bid);
    const moves = [
      () => this.accept(client, bid),
      () => this.pay(client, placed),
      () => this.step(trucker, placed, 'loaded'),
      () => this.step(trucker, placed, 'depart'),
      () => this.deliver(trucker, placed),
      () => this.step(client, placed, 'received'),
    ];
    for (const move of moves.slice(0, STAGES.indexOf(status))) await move();
    return { client, trucker, product, bid, order: await client.get(`/orders/${placed.id}`) };
  }
}
