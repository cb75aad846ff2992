import { styled, View, type GetProps } from '@tamagui/core';
import { Link, type Href } from 'expo-router';

const Frame = styled(View, {
  render: 'button',
  role: 'button',
  tabIndex: 0,
  cursor: 'pointer',
  outlineOffset: 2,
  focusVisibleStyle: { outlineColor: '$ink', outlineStyle: 'solid', outlineWidth: 2 },
});

/** Where a control leads, or what it does. */
export interface Action {
  href?: Href;
  onPress?: () => void;
}

export type TappableProps = Omit<GetProps<typeof Frame>, keyof Action> & Action & { replace?: boolean };

/** The base of every control: a real button or link in browsers, a labelled touch target on phones. */
export function Tappable({ href, replace, disabled, onPress, pressStyle, ...props }: TappableProps) {
  // Marked rather than natively disabled, so that a button which starts loading keeps the keyboard's focus.
  if (disabled) return <Frame aria-disabled cursor="default" {...props} />;

  const active = {
    pressStyle: pressStyle ?? { opacity: 0.6 },
    onPress: onPress && (() => onPress()),
    ...props,
  };
  if (!href) return <Frame {...active} />;
  return (
    <Link href={href} replace={replace} asChild>
      <Frame render="a" {...active} />
    </Link>
  );
}
