import { Markers, refund, say, secondOperator } from './privacy';
import { startMarket } from './server';

/**
 * A client, a trucker and an operator with a marker in everything that they can fill, and closed orders
 * between them. `onOrders` is what the other two wrote on the client's orders.
 */
export async function startMarkedMarket() {
  const market = await startMarket();
  await market.configure();
  const marks = { client: new Markers(), trucker: new Markers(), operator: new Markers() };
  const { client: c, trucker: t, operator: o } = marks;
  const contact = (m: Markers) => ({
    name: m.text('name'),
    phone: m.phone('phone'),
    company: m.text('company'),
  });

  const operator = await secondOperator(market);
  await operator.patch('/me', contact(o));
  o.add('email', operator.email);
  const product = await market.product();
  const client = await market.client({ email: `${c.text('email')}@example.com`, ...contact(c) });
  const trucker = await market.trucker({
    email: `${t.text('email')}@example.com`,
    ...contact(t),
    vehicle_type: t.text('vehicle'),
    plate: t.text('plate'),
    base_lat: t.coordinate('base latitude', 51.47),
    base_lng: t.coordinate('base longitude', 0.03),
    approval: 'pending',
  });
  const decide = (id: string, decision: object) =>
    operator.post(`/operator/truckers/${id}/approval`, decision);
  await decide(trucker.id, { approval: 'rejected', reason: t.text('earlier rejection') });
  await decide(trucker.id, { approval: 'approved' });
  const rejected = await market.trucker({ approval: 'pending' });
  await decide(rejected.id, { approval: 'rejected', reason: o.text('rejection') });

  const people = { client, trucker, operator };
  for (const role of ['client', 'trucker', 'operator'] as const) {
    await people[role].post('/me/devices', { token: marks[role].text('device'), platform: 'ios' });
    await marks[role].photo('unused upload', people[role]);
    await market.operator.post('/operator/password-resets', { email: people[role].email });
  }

  async function place(name: string) {
    const request = await market.orderRequest(product, {
      site_address: c.text(`${name} address`),
      site_lat: c.coordinate(`${name} latitude`, 51.54),
      site_lng: c.coordinate(`${name} longitude`, -0.12),
      site_contact: c.text(`${name} contact`),
      notes: c.text(`${name} notes`),
      job_reference: c.text(`${name} job reference`),
      access_options: ['narrow_access'],
    });
    const order = await client.post('/orders', request, { 'idempotency-key': c.text(`${name} key`) });
    await say(trucker, order, trucker, t.text(`${name} question`));
    await say(client, order, trucker, c.text(`${name} answer`));
    await market.accept(client, await market.bid(trucker, order, { note: t.text(`${name} bid note`) }));
    const key = { 'idempotency-key': c.text(`${name} payment key`) };
    await client.post(`/orders/${order.id}/payments`, { method: 'test_success' }, key);
    return order;
  }

  const delivered = await place('first');
  await market.step(trucker, delivered, 'loaded');
  await market.step(trucker, delivered, 'depart');
  const position = { lat: t.coordinate('ping latitude', 51.52), lng: t.coordinate('ping longitude', -0.05) };
  await trucker.post(`/orders/${delivered.id}/pings`, { pings: [{ ...position, at: await market.now() }] });
  const photo_id = await c.photo('proof', trucker);
  await trucker.post(`/orders/${delivered.id}/steps`, { step: 'delivered', photo_id });
  await client.post(`/orders/${delivered.id}/review`, { stars: 4, text: c.text('review') });
  for (const role of ['client', 'trucker'] as const) {
    const text = marks[role].text('report');
    const { id } = await people[role].post(`/orders/${delivered.id}/disputes`, { text });
    await operator.post(`/operator/disputes/${id}/close`, { note: o.text(`answer to the ${role}`) });
  }
  await refund(operator, delivered, o.text('refund reason'));

  const cancelled = await place('second');
  await operator.post(`/operator/orders/${cancelled.id}/cancel`, { reason: o.text('cancel reason') });

  return { market, marks, people, product, rejected, orders: [delivered, cancelled] };
}
