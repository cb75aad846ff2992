import { Tappable, type TappableProps } from '../button/Tappable';
import { Small } from './Text';

export function TextLink({ children, ...props }: TappableProps) {
  return (
    <Tappable minHeight="$target" minWidth="$target" maxWidth="100%" justifyContent="center" {...props}>
      <Small color="$brandText" textDecorationLine="underline">
        {children}
      </Small>
    </Tappable>
  );
}
