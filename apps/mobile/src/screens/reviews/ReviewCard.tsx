import type { OrderDetail } from '@brickbid/domain/contract';
import { FIELDS } from '@brickbid/domain/fields';
import { Formik } from 'formik';
import { Section } from '@/components/card/Section';
import { FormError } from '@/components/form/FormError';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Muted } from '@/components/text/Text';
import { useMe } from '@/services/me';
import { useReviewOrder } from '@/services/reviews';
import { reviewSchema } from '@/validators/feedback';
import { submitWith } from '@/validators/submit';
import { ReviewBody } from './ReviewBody';
import { StarsField } from './Stars';

function RateForm({ order }: { order: OrderDetail }) {
  const { mutateAsync: sendReview } = useReviewOrder(order.id);
  const completes = order.status === 'delivered';
  return (
    <Formik
      initialValues={{ stars: null, text: '' }}
      validationSchema={reviewSchema}
      onSubmit={submitWith(reviewSchema, (review) => sendReview(review))}
    >
      <Section title="Rate this delivery">
        <StarsField name="stars" label={`How did ${order.trucker?.name ?? 'the trucker'} do?`} />
        <FormTextField
          multiline
          name="text"
          label="Review (optional)"
          hint="Shown on the trucker's profile, with your name"
          limit={FIELDS.review_text.max}
        />
        {completes && <Muted>Sending a review also confirms receipt and completes the order.</Muted>}
        <FormError />
        <SubmitButton variant="secondary">Send review</SubmitButton>
      </Section>
    </Formik>
  );
}

/** The Rate form after delivery, then the review that was given. */
export function ReviewCard({ order }: { order: OrderDetail }) {
  const me = useMe();
  if (order.actions.includes('review')) return <RateForm order={order} />;
  if (!order.review) return null;
  return (
    <Section title={order.client_id === me.id ? 'Your review' : "The client's review"}>
      <ReviewBody review={order.review} />
    </Section>
  );
}
