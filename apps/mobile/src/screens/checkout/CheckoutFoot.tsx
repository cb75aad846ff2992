import type { Quote } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useFormikContext } from 'formik';
import { Button } from '@/components/button/Button';
import { ButtonRow } from '@/components/button/ButtonRow';
import { Notice } from '@/components/feedback/Notice';
import { FormError } from '@/components/form/FormError';
import { FootEnd } from '@/components/order/FootEnd';
import { Muted, Price, Small } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { useCheckoutDraft } from '@/stores/checkout-draft';
import type { CheckoutValues } from '@/validators/checkout';

/** In page order. The form is long, so the foot names what needs another look. */
const FIELD_NAMES = [
  ['quantity', 'quantity'],
  ['site', 'point on the map'],
  ['site_address', 'address'],
  ['site_contact', 'site contact'],
  ['wanted_date', 'delivery date'],
  ['notes', 'notes'],
  ['job_reference', 'job reference'],
] as const;

export function CheckoutFoot({ quote, isPlacing }: { quote: Quote; isPlacing: boolean }) {
  const market = useMarket();
  const { errors, submitCount, handleSubmit } = useFormikContext<CheckoutValues>();
  const isUnsure = useCheckoutDraft((draft) => draft.unanswered.length > 0) && !isPlacing;
  const faulty = FIELD_NAMES.filter(([field]) => errors[field]).map(([, name]) => name);

  return (
    <FootEnd>
      {isUnsure ? (
        <Notice tone="warning">No answer came to your last try. Ask again: it can’t be ordered twice.</Notice>
      ) : (
        <FormError />
      )}
      {submitCount > 0 && faulty.length > 0 && <Small color="$danger">Check the {faulty.join(', ')}.</Small>}
      <XStack flexWrap="wrap" alignItems="baseline" columnGap="$md">
        <Muted>Subtotal, before delivery</Muted>
        <Price flexGrow={1}>{formatMoney(quote.subtotal_minor, market)}</Price>
      </XStack>
      <ButtonRow>
        <Button variant="secondary" aria-label="Change brick" onPress={() => router.dismissTo('/catalogue')}>
          Change
        </Button>
        <Button loading={isPlacing} onPress={() => handleSubmit()}>
          Ask for bids
        </Button>
      </ButtonRow>
    </FootEnd>
  );
}
