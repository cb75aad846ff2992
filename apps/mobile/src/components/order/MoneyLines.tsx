import { YStack } from '@tamagui/stacks';
import { Fragment } from 'react';
import { Divider } from '../card/Card';
import { FactRow } from '../list/FactRow';
import type { MoneyLine } from './money-lines';

export function MoneyLines({ lines }: { lines: MoneyLine[] }) {
  return (
    <YStack gap="$md">
      {lines.map((line, index) => (
        <Fragment key={index}>
          {line.total && index > 0 && <Divider />}
          <FactRow {...line} />
        </Fragment>
      ))}
    </YStack>
  );
}
