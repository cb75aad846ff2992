import { formatNumber, parseNumber } from '@brickbid/domain/numbers';
import { useMarket } from '@/services/market';
import type { TextFieldProps } from '../input/TextField';
import { FormTextField } from './FormTextField';
import { useReadingHint } from './useReadingHint';

type FormNumberFieldProps = TextFieldProps & { name: string; decimals?: number };

export function FormNumberField({ decimals = 0, hint, ...props }: FormNumberFieldProps) {
  const market = useMarket();
  const reading = useReadingHint(props.name, (typed) => {
    const parsed = parseNumber(typed, market, decimals);
    return parsed.ok ? formatNumber(parsed.value, market, decimals) : undefined;
  });
  return <FormTextField inputMode={decimals ? 'decimal' : 'numeric'} hint={reading ?? hint} {...props} />;
}
