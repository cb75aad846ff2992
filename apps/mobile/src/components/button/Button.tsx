import { ActivityIndicator } from 'react-native';

import { colors, type ColorName } from '@/styles/tokens';

import { Icon, type IconName } from '../icon/Icon';
import { Body, Small } from '../text/Text';
import { Tappable, type TappableProps } from './Tappable';

interface Look {
  text: ColorName;
  pressed: ColorName;
  fill?: ColorName;
  edge?: ColorName;
}

const LOOKS = {
  primary: { text: 'ink', fill: 'brand', pressed: 'brandPressed' },
  secondary: { text: 'card', fill: 'ink', pressed: 'inkPressed' },
  outline: { text: 'ink', fill: 'card', edge: 'outline', pressed: 'pressed' },
  danger: { text: 'card', fill: 'danger', pressed: 'dangerPressed' },
  quiet: { text: 'brandText', pressed: 'brandSoft' },
  quietDanger: { text: 'danger', pressed: 'dangerSoft' },
} satisfies Record<string, Look>;

const DISABLED: Look = { text: 'muted', fill: 'line', pressed: 'line' };

export type ButtonProps = TappableProps & {
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  small?: boolean;
  loading?: boolean;
};

export function Button({
  children,
  variant = 'primary',
  icon,
  small,
  loading,
  disabled,
  ...props
}: ButtonProps) {
  const { text, fill, edge, pressed }: Look = disabled ? DISABLED : LOOKS[variant];
  const Label = small ? Small : Body;
  return (
    <Tappable
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      maxWidth="100%"
      minHeight={small ? '$target' : '$control'}
      paddingHorizontal={small ? '$md' : '$lg'}
      paddingVertical="$sm"
      borderRadius="$control"
      borderWidth={1}
      borderColor={edge ? `$${edge}` : 'transparent'}
      backgroundColor={fill ? `$${fill}` : 'transparent'}
      pressStyle={{ backgroundColor: `$${pressed}` }}
      disabled={disabled || loading}
      aria-busy={loading}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <Label bold color={`$${text}`} textAlign="center">
        {children}
      </Label>
    </Tappable>
  );
}
