import { View } from '@tamagui/core';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { growsLess, scalable } from '@/styles/fonts';

import { IconButton } from '../button/IconButton';
import { Heading, Muted, Title } from '../text/Text';
import { Column } from './Column';
import { HeaderMeasure } from './HeaderMeasure';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back chevron. An address is where it leads when there is no history, as after a reload. */
  back?: Href | (() => void);
  right?: ReactNode;
  /** Stays under the title while the content scrolls: a search field, tabs. */
  toolbar?: ReactNode;
}

/** With less, as with large text, `right` drops under the title. */
const TITLE_ROOM = scalable(120);

function goBack(back: Href | (() => void)) {
  if (typeof back === 'function') back();
  else if (router.canGoBack()) router.back();
  else router.replace(back);
}

export function ScreenHeader({ title, subtitle, back, right, toolbar }: ScreenHeaderProps) {
  const Name = back ? Heading : Title;
  return (
    <HeaderMeasure>
      <View backgroundColor="$card" borderBottomWidth={1} borderColor="$line">
        <Column flexDirection="row" alignItems="center" gap="$xs" minHeight={60} paddingVertical="$sm">
          {back && (
            <IconButton icon="chevron-back" label="Back" marginLeft={-12} onPress={() => goBack(back)} />
          )}
          <View flex={1} flexDirection="row" flexWrap="wrap" alignItems="center" gap="$xs">
            <View flexGrow={1} flexShrink={1} flexBasis={TITLE_ROOM}>
              <Name {...growsLess(back ? 'heading' : 'title')} render="h1" numberOfLines={2}>
                {title}
              </Name>
              {subtitle ? (
                <Muted {...growsLess('small')} numberOfLines={1}>
                  {subtitle}
                </Muted>
              ) : null}
            </View>
            {right}
          </View>
        </Column>
        {toolbar && <Column gap="$xs">{toolbar}</Column>}
      </View>
    </HeaderMeasure>
  );
}
