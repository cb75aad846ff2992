import { formatAmount, parseMoney } from '@brickbid/domain/money';
import { useMarket } from '@/services/market';
import type { TextFieldProps } from '../input/TextField';
import { FormTextField } from './FormTextField';
import { useReadingHint } from './useReadingHint';

export function FormMoneyField({ hint, ...props }: TextFieldProps & { name: string }) {
  const market = useMarket();
  const reading = useReadingHint(props.name, (typed) => {
    const parsed = parseMoney(typed, market);
    return parsed.ok ? formatAmount(parsed.value, market) : undefined;
  });
  return (
    <FormTextField
      inputMode={market.currency_digits ? 'decimal' : 'numeric'}
      prefix={market.currency_prefix.trim()}
      suffix={market.currency_suffix.trim()}
      hint={reading ?? hint}
      {...props}
    />
  );
}
