import { formatMoney } from '@brickbid/domain/money';
import { formatNumber } from '@brickbid/domain/numbers';
import { quantityProblem, subtotalOf } from '@brickbid/domain/pricing';
import { bricksLine } from '@/components/order/money-lines';
import { MoneyLines } from '@/components/order/MoneyLines';
import { Dialog } from '@/components/overlay/Dialog';
import { useMarket } from '@/services/market';
import type { OrderTerms } from '@/validators/quantity';
import type { TermsChange } from './useCheckout';

interface TermsDialogProps {
  change: TermsChange;
  onAgree: (terms: OrderTerms, quantity: number) => unknown;
  onClose: () => void;
}

/** The old and the new price or stock, and what the order would now come to. */
export function TermsDialog({ change: { quantity, was, now }, onAgree, onClose }: TermsDialogProps) {
  const market = useMarket();
  const money = (minor: number) => formatMoney(minor, market);
  const count = (bricks: number) => formatNumber(bricks, market);

  const problem = quantityProblem(quantity, now, market);
  const possible = problem ? problem.nearest : quantity;
  const priceMoved = was.unit_price_minor !== now.unit_price_minor;
  const title = priceMoved ? 'The price has changed' : 'The stock has changed';
  const message = [
    priceMoved &&
      `The price was ${money(was.unit_price_minor)} each and is now ${money(now.unit_price_minor)}.`,
    quantity > now.stock && `There were ${count(was.stock)} in stock and there are now ${count(now.stock)}.`,
    possible === null && 'That is too few to order.',
    'Nothing has been ordered.',
  ]
    .filter(Boolean)
    .join(' ');

  if (possible === null) {
    return (
      <Dialog
        open
        {...{ title, message, onClose }}
        cancelLabel={null}
        confirmLabel="Close"
        onConfirm={onClose}
      />
    );
  }

  const line = (when: string, bricks: number, { unit_price_minor }: typeof was) => {
    const subtotal_minor = subtotalOf(bricks, unit_price_minor);
    const { label, value } = bricksLine({ quantity: bricks, unit_price_minor, subtotal_minor }, market);
    return { label: `${when} ${label}`, value };
  };

  return (
    <Dialog
      open
      {...{ title, message, onClose }}
      cancelLabel="Not now"
      confirmLabel={possible === quantity ? 'Order at this price' : `Order ${count(possible)}`}
      onConfirm={() => onAgree(now, possible)}
    >
      <MoneyLines lines={[line('Was', quantity, was), { ...line('Now', possible, now), total: true }]} />
    </Dialog>
  );
}
