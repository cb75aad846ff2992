import { formatNumber } from '@brickbid/domain/numbers';
import { XStack, YStack } from '@tamagui/stacks';
import { memo, useId, useState } from 'react';

import { useMarket } from '@/services/market';
import { readQuantity, type OrderTerms } from '@/validators/quantity';

import { Button } from '../button/Button';
import { IconButton } from '../button/IconButton';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { BareInput } from '../input/BareInput';
import { ChoiceChips } from '../input/ChoiceChips';
import { InputFrame } from '../input/InputFrame';
import { Caption, Small } from '../text/Text';

const STEPS = [100, 500, 1000] as const;

const StepChips = memo(function StepChips({
  step,
  onChange,
}: {
  step: number;
  onChange: (step: number) => void;
}) {
  const market = useMarket();
  return (
    <XStack alignItems="center" gap="$sm" flexShrink={1}>
      <Caption flexShrink={0}>Step</Caption>
      <YStack flexShrink={1}>
        <ChoiceChips
          label="Step"
          hideLabel
          options={STEPS.map((each) => ({ value: each, label: formatNumber(each, market) }))}
          value={step}
          onChange={onChange}
        />
      </YStack>
    </XStack>
  );
});

interface QuantityFieldProps {
  product: OrderTerms;
  /** The text as typed; `readQuantity` gives its number. */
  value: string;
  onChange: (typed: string) => void;
  /** Shown when the field finds no problem itself, as after a refusal by the server. */
  error?: string;
}

export const QuantityField = memo(function QuantityField({
  product,
  value,
  onChange,
  error,
}: QuantityFieldProps) {
  const market = useMarket();
  const messageId = useId();
  const [step, setStep] = useState<number>(STEPS[0]);
  const [focused, setFocused] = useState(false);

  const { quantity, problem } = readQuantity(value, product, market);
  const message = problem?.message ?? error;
  const nearest = problem?.nearest;
  useAnnouncement(message);

  const count = (bricks: number) => formatNumber(bricks, market);
  const current = quantity ?? 0;
  const move = (by: number) =>
    onChange(count(Math.max(product.min_order, Math.min(current + by, product.stock))));
  const reading = quantity !== undefined && /\D/.test(value.trim()) && count(quantity) !== value.trim();

  return (
    <YStack gap="$sm">
      <XStack flexWrap="wrap" alignItems="center" gap="$sm">
        <InputFrame
          active={focused}
          invalid={Boolean(message)}
          flexGrow={1}
          flexBasis={200}
          gap={0}
          paddingHorizontal="$xxs"
        >
          <IconButton
            icon="remove"
            label={`${count(step)} fewer`}
            color="brandText"
            disabled={current <= product.min_order}
            onPress={() => move(-step)}
          />
          <BareInput
            aria-label="Quantity"
            aria-invalid={Boolean(message)}
            aria-describedby={message && messageId}
            inputMode="numeric"
            selectTextOnFocus
            style={{ textAlign: 'center' }}
            value={value}
            onChangeText={onChange}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
          />
          <IconButton
            icon="add"
            label={`${count(step)} more`}
            color="brandText"
            disabled={current >= product.stock}
            onPress={() => move(step)}
          />
        </InputFrame>
        <StepChips step={step} onChange={setStep} />
      </XStack>
      {reading && <Caption>Read as {count(quantity)}</Caption>}
      {message ? (
        <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$sm">
          <Small id={messageId} role="alert" color="$danger">
            {message}
          </Small>
          {nearest ? (
            <Button small variant="outline" onPress={() => onChange(count(nearest))}>
              Use {count(nearest)}
            </Button>
          ) : null}
        </XStack>
      ) : null}
    </YStack>
  );
});
