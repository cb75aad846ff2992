import { View } from '@tamagui/core';
import { useRef, useState } from 'react';
import { FlatList } from 'react-native';

import { size } from '@/styles/tokens';

import { Tappable } from '../button/Tappable';
import { EmptyState } from '../feedback/EmptyState';
import { Icon } from '../icon/Icon';
import { Body } from '../text/Text';
import type { ChoiceProps } from './OptionGroup';
import { SearchField } from './SearchField';

const MOST_WITHOUT_SEARCH = 8;
/** Fixed while searching, so that the sheet doesn't jump with each letter. */
const SEARCHED_HEIGHT = 420;
const ROWS_AT_FIRST = 50;

/** So that "sao paulo" finds "America/São_Paulo". */
const searchable = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s_/:.-]/g, '');

export function SelectOptions<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const [search, setSearch] = useState('');
  const hasSearch = options.length > MOST_WITHOUT_SEARCH;
  const wanted = searchable(search);
  const matches = options.filter((option) => searchable(option.label).includes(wanted));
  const list = useRef<FlatList<(typeof options)[number]>>(null);

  function showChosen() {
    const row = matches.findIndex((option) => option.value === value);
    if (row < 3 || row >= ROWS_AT_FIRST) return;
    list.current?.scrollToOffset({ offset: (row - 2.5) * size.control, animated: false });
  }

  return (
    <View flexShrink={1} height={hasSearch ? SEARCHED_HEIGHT : undefined} paddingBottom="$sm">
      {hasSearch && (
        <View paddingHorizontal="$lg" paddingVertical="$xs">
          <SearchField label="Search" value={search} onChangeText={setSearch} />
        </View>
      )}
      {matches.length === 0 ? (
        <EmptyState icon="search" title="Nothing matches" message="Try fewer letters." />
      ) : (
        <FlatList
          role="radiogroup"
          aria-label={label}
          data={matches}
          keyExtractor={(option) => String(option.value)}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={ROWS_AT_FIRST}
          ref={list}
          onLayout={showChosen}
          renderItem={({ item }) => (
            <Tappable
              role="radio"
              aria-checked={item.value === value}
              flexDirection="row"
              alignItems="center"
              gap="$md"
              minHeight="$control"
              paddingHorizontal="$lg"
              paddingVertical="$sm"
              outlineOffset={-2}
              pressStyle={{ backgroundColor: '$pressed' }}
              onPress={() => onChange(item.value)}
            >
              <Body flex={1} bold={item.value === value}>
                {item.label}
              </Body>
              {item.value === value && <Icon name="checkmark-sharp" color="brandText" />}
            </Tappable>
          )}
        />
      )}
    </View>
  );
}
