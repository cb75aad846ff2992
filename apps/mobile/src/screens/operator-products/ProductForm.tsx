import { FIELDS } from '@brickbid/domain/fields';
import { PRODUCT_TYPE_LABELS, PRODUCT_TYPES } from '@brickbid/domain/vocabulary';
import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Section } from '@/components/card/Section';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormChoiceChips } from '@/components/form/FormChoices';
import { FormError } from '@/components/form/FormError';
import { FormMoneyField } from '@/components/form/FormMoneyField';
import { FormNumberField } from '@/components/form/FormNumberField';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/layout/Screen';
import { scalable } from '@/styles/fonts';
import { PicturesField } from './PicturesField';

const TYPES = PRODUCT_TYPES.map((value) => ({ value, label: PRODUCT_TYPE_LABELS[value] }));

const MEASURES = [
  ['length_mm', 'mm'],
  ['width_mm', 'mm'],
  ['height_mm', 'mm'],
  ['strength_mpa', 'MPa'],
  ['weight_kg', 'kg'],
] as const;

interface ProductFormProps extends PropsWithChildren {
  title: string;
  saved: boolean;
  /** What takes effect without Save, shown above the fields. */
  status?: ReactNode;
}

/** The screen and fields that creating and editing share. The children follow the minimum order. */
export function ProductForm({ title, saved, status, children }: ProductFormProps) {
  useEffect(() => {
    if (saved) router.dismissTo('/operator/products');
  }, [saved]);

  return (
    <Screen
      title={title}
      back="/operator/products"
      footer={
        <>
          <FormError />
          <SubmitButton>Save product</SubmitButton>
        </>
      }
    >
      {status}
      <Section title="Product">
        <FormTextField name="name" label="Name" />
        <FormChoiceChips name="type" label="Type" options={TYPES} />
        <FormTextField
          name="description"
          label="Description (optional)"
          multiline
          limit={FIELDS.description.max}
        />
      </Section>
      <Section title="One brick">
        <XStack flexWrap="wrap" gap="$md">
          {MEASURES.map(([name, unit]) => (
            <YStack
              key={name}
              flexGrow={1}
              flexShrink={1}
              flexBasis={scalable(120)}
              $roomy={{ flexBasis: '30%' }}
            >
              <FormNumberField
                name={name}
                label={FIELDS[name].label}
                suffix={unit}
                decimals={FIELDS[name].decimals}
              />
            </YStack>
          ))}
        </XStack>
      </Section>
      <Section title="Selling">
        <FormMoneyField name="unit_price_minor" label="Unit price" hint="For one brick, including tax" />
        <FormNumberField name="min_order" label="Minimum order" suffix="bricks" />
        {children}
      </Section>
      <Section title="Pictures">
        <PicturesField />
      </Section>
      {!saved && <DiscardGuard />}
    </Screen>
  );
}
