import type { Place } from '@brickbid/domain/contract';
import { parseCoordinates, type Point } from '@brickbid/domain/geo';
import { YStack } from '@tamagui/stacks';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useMarket } from '@/services/market';
import { useTownSearch } from '@/services/places';
import { space } from '@/styles/tokens';

import { Tappable } from '../button/Tappable';
import { TextField } from '../input/TextField';
import { useReveal } from '../layout/ScrollArea';
import { Body, Caption } from '../text/Text';
import { TOWNS_CREDIT } from './town-labels';

/** Starts with anything but the signs of coordinates, and is not a link. */
const NAME = /^(?![\d(+-]|\w+:).{2,100}$/;
const HOW_TO_WRITE = 'Write the latitude (-90 to 90), then the longitude (-180 to 180), such as 51.5, -0.12.';

const nameOf = (town: Place) => `${town.name}, ${town.country}`;

function Suggestion({ town, onPress }: { town: Place; onPress: () => void }) {
  return (
    <Tappable
      minHeight="$target"
      flexDirection="row"
      flexWrap="wrap"
      alignItems="center"
      alignContent="center"
      justifyContent="space-between"
      columnGap="$md"
      paddingHorizontal="$md"
      paddingVertical="$xs"
      outlineOffset={-2}
      hoverStyle={{ backgroundColor: '$page' }}
      pressStyle={{ backgroundColor: '$pressed' }}
      onPress={onPress}
    >
      <Body>{nameOf(town)}</Body>
      {/* Tells apart towns of one name in one country. */}
      <Caption>{`${town.lat.toFixed(1)}, ${town.lng.toFixed(1)}`}</Caption>
    </Tappable>
  );
}

/** Coordinates are taken as they are typed. A town is taken from the suggestions, or the first by Enter. */
export function PlaceField({ onPick }: { onPick: (point: Point, isTown?: boolean) => void }) {
  const [text, setText] = useState('');
  const [isSettled, setIsSettled] = useState(true);
  const [hasLeft, setHasLeft] = useState(false);
  const name = !isSettled && NAME.test(text.trim()) ? text.trim() : '';
  const search = useTownSearch(name, useMarket().yard);
  const towns = (name && search.data) || [];

  // The field is often the last thing above the foot or the keyboard.
  const [field, reveal] = useReveal();
  useEffect(() => {
    if (towns.length > 0) reveal();
  }, [towns.length, reveal]);

  const type = (typed: string) => {
    const point = parseCoordinates(typed);
    setText(typed);
    setIsSettled(point !== null || typed.trim() === '');
    setHasLeft(false);
    if (point) onPick(point);
  };
  const choose = (town: Place) => {
    setText(nameOf(town));
    setIsSettled(true);
    onPick({ lat: town.lat, lng: town.lng }, true);
  };
  const submit = async () => {
    setHasLeft(true);
    const [first] = name ? ((await search.refetch({ cancelRefetch: false })).data ?? []) : [];
    if (first) choose(first);
  };

  const problem = () => {
    if (!name) return !isSettled && hasLeft ? HOW_TO_WRITE : undefined;
    if (search.error)
      return search.error.offline
        ? "You're offline. Paste coordinates, or tap the map."
        : search.error.message;
    const isUnknown = search.isSuccess && !search.isPlaceholderData && towns.length === 0;
    return isUnknown ? 'No town has that name. Try a bigger one nearby, then tap the map.' : undefined;
  };

  return (
    <View ref={field} collapsable={false} style={{ gap: space.xs }}>
      <TextField
        label="Find a town or paste coordinates"
        value={text}
        error={problem()}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        onChangeText={type}
        onSubmitEditing={submit}
        onBlur={() => setHasLeft(true)}
      />
      {towns.length > 0 && (
        <YStack
          overflow="hidden"
          backgroundColor="$card"
          borderColor="$line"
          borderWidth={1}
          borderRadius="$control"
        >
          {towns.map((town) => (
            <Suggestion
              key={`${town.name} ${town.lat} ${town.lng}`}
              town={town}
              onPress={() => choose(town)}
            />
          ))}
          <Caption paddingHorizontal="$md" paddingBottom="$xs" textAlign="right">
            {TOWNS_CREDIT}
          </Caption>
        </YStack>
      )}
    </View>
  );
}
