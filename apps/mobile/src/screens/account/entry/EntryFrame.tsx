import { useMedia, View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { PropsWithChildren } from 'react';
import { Image, type ImageSourcePropType } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { Muted, Title } from '@/components/text/Text';
import { space } from '@/styles/tokens';
import { Pitch } from './Pitch';
import { Wall } from './Wall';

const LOGO = require('../../../../assets/logo.png') as ImageSourcePropType;
const LOGO_SIZE = 64;
const FORM_WIDTH = 380;
const COURSES = ['    *#', '#  ###', '######'];

interface EntryFrameProps extends PropsWithChildren {
  title: string;
  lead: string;
}

/** The page around each signed-out form. */
export function EntryFrame({ title, lead, children }: EntryFrameProps) {
  const { roomy } = useMedia();
  return (
    <Screen bare wide title={title}>
      <XStack flexGrow={1} alignItems="center" gap="$xxl">
        {roomy && <Pitch />}
        <View flex={1} alignItems="center">
          <YStack width="100%" maxWidth={FORM_WIDTH} gap="$lg">
            <YStack alignItems="center" gap="$xs" marginBottom="$sm">
              <Image source={LOGO} alt="BrickBid" style={{ width: LOGO_SIZE, height: LOGO_SIZE }} />
              <Title textAlign="center" marginTop="$md">
                {title}
              </Title>
              <Muted textAlign="center">{lead}</Muted>
            </YStack>
            {children}
          </YStack>
        </View>
      </XStack>
      {!roomy && (
        <View marginHorizontal={-space.lg} marginBottom={-space.xl}>
          <Wall courses={COURSES} />
        </View>
      )}
    </Screen>
  );
}
