import { formatDate } from '@brickbid/domain/calendar';
import type { LocalDate } from '@brickbid/domain/time';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Tappable } from '@/components/button/Tappable';
import { Sheet } from '@/components/overlay/Sheet';
import { Body, Caption } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { growsLess } from '@/styles/fonts';
import { space } from '@/styles/tokens';
import { monthsBetween, weekdayNames } from './months';

interface CalendarSheetProps {
  earliest: LocalDate;
  latest: LocalDate;
  value: LocalDate;
  onChoose: (date: LocalDate) => void;
  onClose: () => void;
}

/** Draws only the dates that can be ordered. */
export function CalendarSheet({ earliest, latest, value, onChoose, onClose }: CalendarSheetProps) {
  const market = useMarket();
  const weekdays = weekdayNames(market.locale);

  const day = (date: LocalDate) => (
    <Tappable
      aria-label={formatDate(date, market)}
      aria-current={date === value ? 'date' : undefined}
      minHeight="$target"
      alignItems="center"
      justifyContent="center"
      borderRadius="$control"
      backgroundColor={date === value ? '$ink' : 'transparent'}
      pressStyle={{ backgroundColor: '$brand' }}
      onPress={() => onChoose(date)}
    >
      <Body {...growsLess('body')} color={date === value ? '$card' : '$ink'}>
        {Number(date.slice(-2))}
      </Body>
    </Tappable>
  );

  return (
    <Sheet open title="Delivery date" onClose={onClose}>
      {monthsBetween(earliest, latest, market.locale).map(({ name, weeks }) => (
        <YStack key={name} gap="$sm">
          <Body bold>{name}</Body>
          {/* Seven full-size targets need nearly all of a small phone's width. */}
          <YStack marginHorizontal={-space.md}>
            <XStack aria-hidden paddingBottom="$xs">
              {weekdays.map((weekday) => (
                <Caption
                  key={weekday}
                  {...growsLess('caption')}
                  flex={1}
                  textAlign="center"
                  numberOfLines={1}
                >
                  {weekday}
                </Caption>
              ))}
            </XStack>
            {weeks.map((week, row) => (
              <XStack key={row}>
                {week.map((date, place) => (
                  <View key={place} flex={1}>
                    {date && day(date)}
                  </View>
                ))}
              </XStack>
            ))}
          </YStack>
        </YStack>
      ))}
    </Sheet>
  );
}
