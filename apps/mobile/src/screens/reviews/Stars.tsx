import { FIELDS } from '@brickbid/domain/fields';
import { countOf } from '@brickbid/domain/numbers';
import { XStack } from '@tamagui/stacks';
import { Tappable } from '@/components/button/Tappable';
import { useFormField } from '@/components/form/useFormField';
import { Icon } from '@/components/icon/Icon';
import { Field } from '@/components/input/Field';
import { OptionGroup } from '@/components/input/OptionGroup';
import { Figure } from '@/components/media/Figure';
import { Small } from '@/components/text/Text';

const SCALE = Array.from({ length: FIELDS.stars.max }, (_, at) => at + 1);
const CHOICES = SCALE.map((value) => ({ value, label: countOf(value, 'star') }));

const outOfAll = (stars: number) => `${stars} out of ${SCALE.length}`;

function Star({ lit, size }: { lit: boolean; size: number }) {
  return <Icon name={lit ? 'star' : 'star-outline'} size={size} color={lit ? 'accent' : 'outline'} />;
}

export function Stars({ count }: { count: number }) {
  return (
    <Figure label={`Rated ${outOfAll(count)}`} flexDirection="row" alignItems="center" gap="$xxs">
      {SCALE.map((star) => (
        <Star key={star} lit={star <= count} size={16} />
      ))}
      <Small marginLeft="$xs">{count}</Small>
    </Figure>
  );
}

export function StarsField({ name, label }: { name: string; label: string }) {
  const { value, error, onChange } = useFormField<number | null>(name);
  return (
    <Field label={label} error={error}>
      <XStack flexWrap="wrap" alignItems="center" columnGap="$md">
        <OptionGroup label={label} options={CHOICES} value={value} onChange={onChange}>
          {(star, control) => (
            <Tappable
              {...control}
              aria-label={star.label}
              width="$control"
              height="$control"
              alignItems="center"
              justifyContent="center"
              borderRadius="$control"
            >
              <Star lit={star.value <= (value ?? 0)} size={32} />
            </Tappable>
          )}
        </OptionGroup>
        {value ? <Small bold>{outOfAll(value)}</Small> : null}
      </XStack>
    </Field>
  );
}
