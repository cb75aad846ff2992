import type { Product } from '@brickbid/domain/contract';
import { FIELDS } from '@brickbid/domain/fields';
import { FormikProvider } from 'formik';
import { Section } from '@/components/card/Section';
import { FormTextField } from '@/components/form/FormTextField';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import type { CheckoutValues } from '@/validators/checkout';
import { CheckoutFoot } from './CheckoutFoot';
import { DateField } from './DateField';
import { EarlierOrderDialog } from './EarlierOrderDialog';
import { EarlierSites } from './EarlierSites';
import { QuoteCard } from './QuoteCard';
import { SiteFields } from './SiteFields';
import { TermsDialog } from './TermsDialog';
import { useCheckout } from './useCheckout';

interface CheckoutFormProps {
  product: Product;
  origin: string;
  initialValues: CheckoutValues;
}

export function CheckoutForm({ product, origin, initialValues }: CheckoutFormProps) {
  const { form, quote, change, earlier, agree, dismiss, isPlacing } = useCheckout(
    product,
    origin,
    initialValues,
  );

  function placeAnother() {
    dismiss();
    form.handleSubmit();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        wide
        title="Checkout"
        back={`/products/${product.id}`}
        footer={<CheckoutFoot quote={quote} isPlacing={isPlacing} />}
      >
        <Columns
          first={
            <>
              <QuoteCard product={product} quote={quote} />
              <EarlierSites />
            </>
          }
          second={
            <>
              <SiteFields truckersNearby={quote.truckers_nearby} />
              <DateField quote={quote} />
              <Section title="Anything else">
                <FormTextField
                  name="notes"
                  label="Notes (optional)"
                  hint="Only the trucker you choose sees these."
                  multiline
                  limit={FIELDS.notes.max}
                />
                <FormTextField
                  name="job_reference"
                  label="Job reference (optional)"
                  hint="Your own, for the receipt and for search."
                />
              </Section>
            </>
          }
        />
      </Screen>
      {change && <TermsDialog change={change} onAgree={agree} onClose={dismiss} />}
      {earlier && <EarlierOrderDialog order={earlier} onPlaceAnother={placeAnother} onClose={dismiss} />}
    </FormikProvider>
  );
}
