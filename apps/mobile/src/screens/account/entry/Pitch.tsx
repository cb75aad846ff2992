import { YStack } from '@tamagui/stacks';
import { Card } from '@/components/card/Card';
import { IconRow } from '@/components/list/IconRow';
import { Title } from '@/components/text/Text';
import { Wall } from './Wall';

const STEPS = [
  { icon: 'cube-outline', title: 'Pick your bricks', subtitle: 'Compare size, strength and price per m².' },
  {
    icon: 'pricetags-outline',
    title: 'Choose a delivery bid',
    subtitle: 'Truckers nearby offer a fee and a slot.',
  },
  { icon: 'navigate-outline', title: 'Follow the truck', subtitle: 'Live on the map, from yard to site.' },
] as const;

const COURSES = ['    * ', '    ##', '#  ###', '######', '######'];

/** What BrickBid does, beside the form on wide screens. */
export function Pitch() {
  return (
    <YStack flex={1} borderRadius="$sheet" backgroundColor="$brandSoft" overflow="hidden">
      <YStack gap="$xl" padding="$xxl">
        <Title render="h2">{'Order the bricks.\nLet truckers bid to bring them.'}</Title>
        <Card gap="$lg">
          {STEPS.map((step) => (
            <IconRow key={step.title} {...step} />
          ))}
        </Card>
      </YStack>
      <Wall courses={COURSES} />
    </YStack>
  );
}
