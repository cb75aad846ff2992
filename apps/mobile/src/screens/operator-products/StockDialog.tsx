import type { Product } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { FormikProvider, useFormik } from 'formik';
import { FormError } from '@/components/form/FormError';
import { FormNumberField } from '@/components/form/FormNumberField';
import { SegmentedControl } from '@/components/input/SegmentedControl';
import { Dialog } from '@/components/overlay/Dialog';
import { useMarket } from '@/services/market';
import { useChangeStock } from '@/services/operator-products';
import { stockChangeSchema } from '@/validators/product';
import { submitWith } from '@/validators/submit';

const DIRECTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'remove', label: 'Remove' },
];

/** Stock changes by a difference, so that a sale made meanwhile still counts. */
export function StockDialog({ product, onClose }: { product: Product; onClose: () => void }) {
  const market = useMarket();
  const schema = stockChangeSchema(market);
  const { mutateAsync: changeBy } = useChangeStock(product.id);
  const form = useFormik({
    initialValues: { direction: 'add', amount: '' },
    validationSchema: schema,
    onSubmit: submitWith(schema, ({ direction, amount }) =>
      changeBy(direction === 'add' ? amount : -amount).then(onClose),
    ),
  });
  const { direction } = form.values;

  return (
    <FormikProvider value={form}>
      <Dialog
        open
        title="Change stock"
        message={`${formatNumber(product.stock, market)} in stock now`}
        confirmLabel={direction === 'add' ? 'Add to stock' : 'Remove from stock'}
        loading={form.isSubmitting}
        onConfirm={() => form.handleSubmit()}
        onClose={onClose}
      >
        <SegmentedControl
          label="Change"
          options={DIRECTIONS}
          value={direction}
          onChange={(next) => void form.setFieldValue('direction', next)}
        />
        <FormNumberField name="amount" label="Quantity" suffix="bricks" />
        <FormError />
      </Dialog>
    </FormikProvider>
  );
}
