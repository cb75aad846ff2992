import { Link, type Href } from 'expo-router';

import { PressFrame, type PressFrameProps } from './PressFrame';

/** Where a control leads, or what it does. */
export interface Action {
  href?: Href;
  onPress?: () => void;
}

export type TappableProps = PressFrameProps & Action & { replace?: boolean };

/** The base of every control: a real button or link in browsers, a labelled touch target on phones. */
export function Tappable({ href, replace, onPress, ...props }: TappableProps) {
  const frame = <PressFrame pressStyle={{ opacity: 0.6 }} onPress={() => onPress?.()} {...props} />;
  if (!href || props.disabled) return frame;
  return (
    <Link href={href} replace={replace} asChild>
      {frame}
    </Link>
  );
}
