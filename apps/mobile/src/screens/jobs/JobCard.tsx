import type { Job } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { XStack, YStack } from '@tamagui/stacks';
import type { Href } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { Tappable } from '@/components/button/Tappable';
import { Divider } from '@/components/card/Card';
import { Icon } from '@/components/icon/Icon';
import { ProductPicture } from '@/components/product/ProductPicture';
import { Body, Caption, Muted, Price } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { size } from '@/styles/tokens';

interface JobCardProps extends PropsWithChildren {
  job: Pick<Job, 'product' | 'quantity'>;
  href: Href;
  title: string;
  detail: string;
  /** The figure that the list is read for, and what it is. */
  figure: string;
  figureNote?: string;
}

/** A job in any of the trucker's lists. The children are its tags. */
export function JobCard({ job, href, title, detail, figure, figureNote, children }: JobCardProps) {
  const market = useMarket();
  return (
    <Tappable
      href={href}
      gap="$md"
      padding="$lg"
      borderRadius="$panel"
      backgroundColor="$card"
      pressStyle={{ backgroundColor: '$pressed' }}
    >
      <XStack alignItems="center" gap="$md">
        <ProductPicture url={job.product.image_url} size={size.thumbnail} $narrow={{ display: 'none' }} />
        <YStack flex={1} gap="$xxs">
          <Body bold>{title}</Body>
          <Muted>{detail}</Muted>
          <Muted numberOfLines={2}>
            {formatNumber(job.quantity, market)} × {job.product.name}
          </Muted>
        </YStack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </XStack>
      <Divider />
      <XStack flexWrap="wrap" alignItems="center" gap="$xs">
        {children}
        <YStack flexGrow={1} alignItems="flex-end" maxWidth="100%">
          <Price maxWidth="100%">{figure}</Price>
          {figureNote && <Caption textAlign="right">{figureNote}</Caption>}
        </YStack>
      </XStack>
    </Tappable>
  );
}
