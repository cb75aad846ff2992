import type { PaymentGateway } from '../../src/platform/gateway';

export type GatewayFault = 'none' | 'loses replies' | 'down';

/** Wraps the local gateway so that a test can cut it off, lose its replies or hold its answers back. */
export function faultyGateway() {
  const control = {
    fault: 'none' as GatewayFault,
    /** The fault heals after this many calls. */
    callsLeft: Infinity,
    /** While set, answers wait for it. */
    hold: undefined as Promise<void> | undefined,
    wrap: (local: PaymentGateway): PaymentGateway => ({
      test: true,
      charge: (...request) => through(() => local.charge(...request)),
      closeCharge: (transfer) => through(() => local.closeCharge(transfer)),
      refund: (transfer) => through(() => local.refund(transfer)),
    }),
  };

  async function through<T>(call: () => Promise<T>): Promise<T> {
    const fault = control.callsLeft-- > 0 ? control.fault : 'none';
    if (fault === 'down') throw new Error('The gateway is down');
    const answer = await call();
    await control.hold;
    if (fault === 'loses replies') throw new Error('The reply was lost');
    return answer;
  }

  return control;
}
