import { formatAmount } from '@brickbid/domain/money';
import { Formik } from 'formik';
import { Button } from '@/components/button/Button';
import { ButtonRow } from '@/components/button/ButtonRow';
import { FormMoneyField } from '@/components/form/FormMoneyField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/overlay/Sheet';
import { useMarket } from '@/services/market';
import { priceRangeSchema } from '@/validators/price-range';
import type { PriceRange } from './filters';

interface PriceSheetProps {
  range: PriceRange;
  onApply: (range: PriceRange) => void;
  onClose: () => void;
}

export function PriceSheet({ range, onApply, onClose }: PriceSheetProps) {
  const market = useMarket();
  const schema = priceRangeSchema(market);
  const typed = (minor?: number) => (minor === undefined ? '' : formatAmount(minor, market));

  function apply(chosen: PriceRange) {
    onApply(chosen);
    onClose();
  }

  return (
    <Formik
      initialValues={{ min: typed(range.min), max: typed(range.max) }}
      validationSchema={schema}
      onSubmit={(values) => apply(schema.cast(values))}
    >
      <Sheet
        open
        title="Price per brick"
        onClose={onClose}
        footer={
          <ButtonRow>
            <Button variant="outline" onPress={() => apply({})}>
              Any price
            </Button>
            <SubmitButton>Apply</SubmitButton>
          </ButtonRow>
        }
      >
        <FormMoneyField name="min" label="Lowest price" />
        <FormMoneyField name="max" label="Highest price" />
      </Sheet>
    </Formik>
  );
}
