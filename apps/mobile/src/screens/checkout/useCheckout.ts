import type { NewOrder, Order, Product } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useFormik, type FormikHelpers } from 'formik';
import { useEffect, useMemo, useState } from 'react';
import type { InferType } from 'yup';
import { ApiError } from '@/services/api-error';
import { keys } from '@/services/keys';
import { useMarket } from '@/services/market';
import { reread } from '@/services/query-client';
import { useCheckoutDraft } from '@/stores/checkout-draft';
import { checkoutSchema, type CheckoutValues, type SeenTerms } from '@/validators/checkout';
import type { OrderTerms } from '@/validators/quantity';
import { submitWith } from '@/validators/submit';
import { placeOnce } from './place-once';
import { useCheckoutQuote } from './useCheckoutQuote';

type Filled = InferType<ReturnType<typeof checkoutSchema>>;

/** A price or stock that is no longer what the client saw. */
export interface TermsChange {
  quantity: number;
  was: SeenTerms;
  now: OrderTerms;
}

const needsNewYes = ({ quantity, was, now }: TermsChange) =>
  now.unit_price_minor !== was.unit_price_minor || (quantity > now.stock && quantity <= was.stock);

const requestFor = (product: Product, { site, seen, ...details }: Filled): NewOrder => ({
  ...details,
  product_id: product.id,
  unit_price_minor: seen.unit_price_minor,
  site_lat: site.lat,
  site_lng: site.lng,
});

/** The checkout form: its draft, its quote, and the questions that placing the order can raise. */
export function useCheckout(product: Product, origin: string, initialValues: CheckoutValues) {
  const market = useMarket();
  const client = useQueryClient();
  const schema = useMemo(() => checkoutSchema(market), [market]);
  const [change, setChange] = useState<TermsChange>();
  const [earlier, setEarlier] = useState<Order>();
  const placing = useMutation({
    mutationFn: placeOnce,
    onSuccess: () => void reread(client, keys.orderLists),
    onError: (error) =>
      error.refused ? reread(client, keys.quote({}), keys.product(product.id)) : undefined,
  });
  const isPlaced = placing.data?.isEarlier === false;

  async function place(filled: Filled, terms: OrderTerms): Promise<void> {
    if (isPlaced) return;
    const seen = { quantity: filled.quantity, was: filled.seen };
    if (needsNewYes({ ...seen, now: terms })) return setChange({ ...seen, now: terms });
    try {
      const { order, isEarlier } = await placing.mutateAsync(requestFor(product, filled));
      if (isEarlier) setEarlier(order);
      else router.replace(`/orders/${order.id}`);
    } catch (error) {
      const refused = { ...seen, now: { ...terms, ...(error instanceof ApiError && error.details) } };
      if (!needsNewYes(refused)) throw error;
      setChange(refused);
    }
  }

  const form = useFormik<CheckoutValues>({
    initialValues,
    validationSchema: schema,
    onSubmit: (values, helpers): Promise<void> => submit(values, quote, helpers),
  });
  const quote = useCheckoutQuote(product, form.values);
  useEffect(() => void useCheckoutDraft.setState({ origin, values: form.values }), [origin, form.values]);

  function submit(values: CheckoutValues, terms: OrderTerms, helpers: FormikHelpers<CheckoutValues>) {
    return submitWith(schema, (filled) => place(filled, terms))(values, helpers);
  }

  /** The client's yes to the new terms, for the quantity that the question named. */
  async function agree(terms: OrderTerms, quantity: number) {
    const seen = { unit_price_minor: terms.unit_price_minor, stock: terms.stock };
    const values = { ...form.values, seen, quantity: formatNumber(quantity, market) };
    setChange(undefined);
    await form.setValues(values, false);
    await submit(values, terms, form);
  }

  function dismiss() {
    setChange(undefined);
    setEarlier(undefined);
  }

  return { form, quote, change, earlier, agree, dismiss, isPlacing: placing.isPending || isPlaced };
}
