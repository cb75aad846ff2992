import { Tappable, type TappableProps } from '../button/Tappable';
import { Icon, type IconName } from '../icon/Icon';
import { Small } from '../text/Text';

type ChipProps = TappableProps & { selected?: boolean; icon?: IconName };

export function Chip({ children, selected, icon, ...props }: ChipProps) {
  const color = selected ? 'card' : 'ink';
  return (
    <Tappable
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={6}
      minHeight="$target"
      minWidth="$target"
      maxWidth="100%"
      paddingHorizontal={14}
      paddingVertical="$xs"
      borderRadius="$pill"
      borderWidth={1}
      borderColor={selected ? '$ink' : '$line'}
      backgroundColor={selected ? '$ink' : '$card'}
      opacity={props.disabled ? 0.45 : 1}
      pressStyle={{ backgroundColor: selected ? '$inkPressed' : '$pressed' }}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Small color={`$${color}`}>{children}</Small>
    </Tappable>
  );
}
