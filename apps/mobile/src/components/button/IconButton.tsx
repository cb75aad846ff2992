import type { ColorName } from '@/styles/tokens';

import { Icon, type IconName } from '../icon/Icon';
import { Tappable, type TappableProps } from './Tappable';

type IconButtonProps = TappableProps & { icon: IconName; label: string; color?: ColorName };

export function IconButton({ icon, label, color = 'ink', ...props }: IconButtonProps) {
  return (
    <Tappable
      aria-label={label}
      width="$target"
      height="$target"
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      outlineOffset={-2}
      opacity={props.disabled ? 0.35 : 1}
      pressStyle={{ backgroundColor: '$pressed' }}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}
