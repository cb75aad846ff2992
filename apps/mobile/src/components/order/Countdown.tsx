import { formatDateTime } from '@brickbid/domain/calendar';
import { REMINDER_BEFORE_DEADLINE } from '@brickbid/domain/lifecycle';
import { formatDuration, msBetween, SECOND, type Instant } from '@brickbid/domain/time';
import { XStack } from '@tamagui/stacks';
import { useMarket, useNow } from '@/services/market';
import { Icon } from '../icon/Icon';
import { Muted, Small } from '../text/Text';

const TICK = 5 * SECOND;

interface CountdownProps {
  /** Finishes "2 h left …". */
  purpose: string;
  until: Instant;
}

export function Countdown({ purpose, until }: CountdownProps) {
  const market = useMarket();
  const left = msBetween(useNow(TICK), until);
  const color = left <= REMINDER_BEFORE_DEADLINE ? 'accentText' : 'ink';
  return (
    <XStack role="timer" gap="$sm">
      <Icon name="timer-outline" color={color} />
      <XStack flex={1} flexWrap="wrap" justifyContent="space-between" columnGap="$md">
        <Small bold color={`$${color}`}>
          {left > 0 ? `${formatDuration(left)} left ${purpose}` : `No time left ${purpose}`}
        </Small>
        <Muted>until {formatDateTime(until, market)}</Muted>
      </XStack>
    </XStack>
  );
}
