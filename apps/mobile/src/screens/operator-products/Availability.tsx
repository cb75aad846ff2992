import type { Product } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { Section } from '@/components/card/Section';
import { ListRow } from '@/components/list/ListRow';
import { Dialog } from '@/components/overlay/Dialog';
import { useMarket } from '@/services/market';
import { useChangeProduct } from '@/services/operator-products';
import { StockDialog } from './StockDialog';

const DEACTIVATE = {
  verb: 'Deactivate',
  message: 'It leaves the catalogue. Orders already placed go ahead.',
};
const REACTIVATE = { verb: 'Reactivate', message: 'It returns to the catalogue, and clients can order it.' };

function SaleDialog({ product, onClose }: { product: Product; onClose: () => void }) {
  const [active] = useState(product.active);
  const { mutate, isPending, error } = useChangeProduct(product.id);
  const { verb, message } = active ? DEACTIVATE : REACTIVATE;
  return (
    <Dialog
      open
      title={`${verb} ${product.name}?`}
      message={message}
      confirmLabel={verb}
      danger={active}
      loading={isPending}
      error={error?.message}
      onConfirm={() => mutate({ active: !active }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function Availability({ product }: { product: Product }) {
  const market = useMarket();
  const [asking, setAsking] = useState<'stock' | 'sale'>();
  const close = () => setAsking(undefined);

  const opener = (subject: typeof asking, label: string) => (
    <Button small variant="outline" onPress={() => setAsking(subject)}>
      {label}
    </Button>
  );

  return (
    <>
      <Section rows title="Availability">
        <ListRow
          title={`${formatNumber(product.stock, market)} in stock`}
          trailing={opener('stock', 'Change stock')}
        />
        <ListRow
          title={product.active ? 'On sale' : 'No longer on sale'}
          trailing={opener('sale', (product.active ? DEACTIVATE : REACTIVATE).verb)}
        />
      </Section>
      {asking === 'stock' && <StockDialog product={product} onClose={close} />}
      {asking === 'sale' && <SaleDialog product={product} onClose={close} />}
    </>
  );
}
