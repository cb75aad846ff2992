import type { Product, Quote } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { formatTonnes } from '@brickbid/domain/product-facts';
import { useFormikContext } from 'formik';
import { Card, Divider } from '@/components/card/Card';
import { Notice } from '@/components/feedback/Notice';
import { ShownIfRefused } from '@/components/form/ShownIfRefused';
import { useFormField } from '@/components/form/useFormField';
import { BrickSummary } from '@/components/order/BrickSummary';
import { bricksLine, DELIVERY_TO_COME } from '@/components/order/money-lines';
import { MoneyLines } from '@/components/order/MoneyLines';
import { QuantityField } from '@/components/product/QuantityField';
import { useMarket } from '@/services/market';
import type { CheckoutValues } from '@/validators/checkout';

export function QuoteCard({ product, quote }: { product: Product; quote: Quote }) {
  const market = useMarket();
  const quantity = useFormField<string>('quantity');
  const { seen } = useFormikContext<CheckoutValues>().values;
  const money = (minor: number) => formatMoney(minor, market);

  return (
    <Card>
      <BrickSummary brick={{ ...product, image_url: product.image_urls[0] ?? null }} />
      <ShownIfRefused error={quantity.error}>
        <QuantityField
          product={quote}
          value={quantity.value}
          onChange={quantity.onChange}
          error={quantity.error}
        />
      </ShownIfRefused>
      {seen.unit_price_minor !== quote.unit_price_minor && (
        <Notice tone="warning">
          {`The price has changed from ${money(seen.unit_price_minor)} to ${money(quote.unit_price_minor)} each.`}
        </Notice>
      )}
      <Divider />
      <MoneyLines
        lines={[
          bricksLine(quote, market),
          { label: 'Weight', value: formatTonnes(quote.weight_kg, market) },
          DELIVERY_TO_COME,
          {
            label: 'Subtotal',
            value: money(quote.subtotal_minor),
            note: 'Tax included. Nothing is charged yet: you pay after you accept a bid.',
            total: true,
          },
        ]}
      />
    </Card>
  );
}
