import { describe, expect, test } from 'vitest';
import { isClosed, MOVES, type MoveName } from '../src/lifecycle';
import {
  actionsFor,
  balanceOf,
  canMove,
  dueOn,
  overdueMove,
  settlementFor,
  type OrderState,
} from '../src/order-rules';
import { after, DAY, HOUR } from '../src/time';
import { fc } from './support';

const NOW = '2027-01-11T10:00:00.000Z';

const PLACED: OrderState = {
  status: 'awaiting_bids',
  subtotal_minor: 50_000,
  delivery_fee_minor: null,
  charged_minor: 0,
  refunded_minor: 0,
  bricks_paid: false,
  bid_deadline: after(NOW, DAY),
  pay_by: null,
  arrived_at: null,
  delivered_at: null,
  closed_at: null,
  reviewed: false,
};

/** The bookkeeping that a server does around the rules. */
function move(order: OrderState, name: MoveName, fee = 35_001): OrderState {
  const { to } = MOVES[name];
  return {
    ...order,
    status: to,
    refunded_minor: order.refunded_minor + settlementFor(name, order).refund,
    ...(name === 'accept' && { delivery_fee_minor: fee, pay_by: after(NOW, 2 * HOUR) }),
    ...(name === 'confirm' && { charged_minor: order.charged_minor + dueOn(order), bricks_paid: true }),
    ...(name === 'arrived' && { arrived_at: NOW }),
    ...(name === 'delivered' && { delivered_at: NOW }),
    ...(to === 'awaiting_bids' && { delivery_fee_minor: null, pay_by: null }),
    ...(isClosed(to) && { closed_at: NOW }),
  };
}

const orderAfter = (names: string) =>
  (names.match(/\w+/g) ?? []).reduce((order, name) => move(order, name as MoveName), PLACED);

describe('money, with bricks at 50000 and a fee of 35001', () => {
  test.each<[string, MoveName, number, number]>([
    ['accept', 'cancel', 0, 0],
    ['accept confirm', 'cancel', 85_001, 0],
    ['accept confirm loaded', 'cancel', 67_501, 17_500],
    ['accept confirm loaded', 'trucker_cancel', 35_001, 0],
    ['accept confirm loaded depart', 'force_cancel', 85_001, 0],
    ['accept confirm loaded depart delivered', 'received', 0, 35_001],
    ['accept confirm trucker_cancel', 'expire', 50_000, 0],
    ['accept confirm trucker_cancel accept', 'trucker_cancel', 0, 0],
  ])('after "%s", %s refunds %d and keeps %d', (history, name, refund, kept) => {
    expect(settlementFor(name, orderAfter(history))).toEqual({ refund, kept });
  });

  test('after a trucker cancels, only the new fee is due', () => {
    expect(dueOn(orderAfter('accept'))).toBe(85_001);
    expect(dueOn(move(orderAfter('accept confirm trucker_cancel'), 'accept', 40_000))).toBe(40_000);
  });
});

describe('in any history', () => {
  const anyFee = fc.integer({ min: 1, max: 500_000 });
  const anyHistory = fc.array(fc.record({ choice: fc.nat(), fee: anyFee, goodwill: fc.nat(100) }), {
    minLength: 12,
    maxLength: 30,
  });

  /** Favours moves that keep the order open, so that histories get far, and tries the closing ones at each step. */
  function walk(
    history: { choice: number; fee: number; goodwill: number }[],
    visit: (order: OrderState) => void,
  ) {
    let order = PLACED;
    for (const { choice, fee, goodwill } of history) {
      const possible = (Object.keys(MOVES) as MoveName[]).filter((name) => canMove(name, order));
      possible.forEach((name) => visit(move(order, name, fee)));
      const onward = possible.filter((name) => !isClosed(MOVES[name].to));
      if (onward.length === 0) return;
      order = move(order, onward[choice % onward.length], fee);
      order.refunded_minor += Math.floor((balanceOf(order) * goodwill) / 100);
    }
  }

  test("refunds never exceed charges, even after an operator's own refunds", () => {
    fc.assert(
      fc.property(anyHistory, (history) =>
        walk(history, (order) => {
          expect(balanceOf(order)).toBeGreaterThanOrEqual(0);
          expect(Number.isInteger(order.refunded_minor) && order.refunded_minor >= 0).toBe(true);
          expect(dueOn(order) > 0).toBe(order.status === 'bid_accepted');
        }),
      ),
    );
  });

  test('the client pays for the bricks and one delivery, or at most half a fee for none', () => {
    const withoutGoodwill = anyHistory.map((history) => history.map((step) => ({ ...step, goodwill: 0 })));
    fc.assert(
      fc.property(withoutGoodwill, (history) =>
        walk(history, (order) => {
          const fee = order.delivery_fee_minor ?? 0;
          if (order.status === 'completed') expect(balanceOf(order)).toBe(order.subtotal_minor + fee);
          if (order.status === 'cancelled') expect(balanceOf(order)).toBeLessThanOrEqual(fee / 2);
          if (order.status === 'expired') expect(balanceOf(order)).toBe(0);
        }),
      ),
    );
  });
});

describe('actions', () => {
  test.each([
    ['', 'accept cancel', '', 'cancel'],
    ['accept', 'pay cancel', 'cancel', 'cancel'],
    ['accept confirm', 'cancel report', 'cancel loaded report', 'cancel refund'],
    ['accept confirm loaded', 'cancel report', 'cancel depart report', 'cancel refund'],
    ['accept confirm loaded depart', 'report', 'arrived delivered report', 'cancel refund'],
    ['accept confirm loaded depart arrived', 'report', 'delivered report', 'cancel refund'],
    ['accept confirm loaded depart delivered', 'received review report', 'report', 'refund'],
    ['accept confirm loaded depart delivered received', 'review report', 'report', 'refund'],
    ['cancel', '', '', ''],
  ])('after "%s"', (history, client, trucker, operator) => {
    const offered = (party: any) => actionsFor(party, orderAfter(history), NOW).join(' ');
    expect(['client', 'trucker', 'operator'].map(offered)).toEqual([client, trucker, operator]);
  });

  test.each([
    ['', DAY, 'accept', 'expire'],
    ['accept', 2 * HOUR, 'pay', 'lapse'],
    ['accept confirm loaded depart delivered', 48 * HOUR, 'received', 'auto_complete'],
    ['accept confirm loaded depart delivered received', 7 * DAY, 'report', undefined],
  ])('after "%s", a deadline %d ms on ends %s at its very instant', (history, wait, action, timer) => {
    const order = orderAfter(history);
    expect(actionsFor('client', order, after(NOW, wait - 1))).toContain(action);
    expect(actionsFor('client', order, after(NOW, wait))).not.toContain(action);
    expect([wait - 1, wait].map((ms) => overdueMove(order, after(NOW, ms)))).toEqual([undefined, timer]);
  });

  test('an order is reviewed once', () => {
    const reviewed = { ...orderAfter('accept confirm loaded depart delivered received'), reviewed: true };
    expect(actionsFor('client', reviewed, NOW)).not.toContain('review');
  });
});
