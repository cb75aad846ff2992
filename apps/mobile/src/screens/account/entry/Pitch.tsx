import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Card } from '@/components/card/Card';
import { IconRow } from '@/components/list/IconRow';
import { Title } from '@/components/text/Text';

const STEPS = [
  { icon: 'cube-outline', title: 'Pick your bricks', subtitle: 'Compare size, strength and price per m².' },
  {
    icon: 'pricetags-outline',
    title: 'Choose a delivery bid',
    subtitle: 'Truckers nearby offer a fee and a slot.',
  },
  { icon: 'navigate-outline', title: 'Follow the truck', subtitle: 'Live on the map, from yard to site.' },
] as const;

/** A wall being built, top course first: `#` is a brick, `*` the orange one and a space a gap. */
const COURSES = ['    * ', '    ##', '#  ###', '######', '######'];

function Wall() {
  return (
    <YStack gap={6} aria-hidden>
      {COURSES.map((course, row) => (
        <XStack key={row} gap={6} width="120%" marginLeft={row % 2 ? '-10%' : '-20%'}>
          {[...course].map((brick, place) => (
            <View
              key={place}
              flex={1}
              height={34}
              borderRadius="$small"
              backgroundColor={brick === '*' ? '$accent' : brick === '#' ? '$brand' : 'transparent'}
            />
          ))}
        </XStack>
      ))}
    </YStack>
  );
}

/** What BrickBid does, beside the form on wide screens. */
export function Pitch() {
  return (
    <YStack flex={1} paddingBottom={6} borderRadius="$sheet" backgroundColor="$brandSoft" overflow="hidden">
      <YStack gap="$xl" padding="$xxl">
        <Title render="h2">{'Order the bricks.\nLet truckers bid to bring them.'}</Title>
        <Card gap="$lg">
          {STEPS.map((step) => (
            <IconRow key={step.title} {...step} />
          ))}
        </Card>
      </YStack>
      <Wall />
    </YStack>
  );
}
