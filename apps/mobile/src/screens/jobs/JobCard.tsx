import type { Job } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { YStack } from '@tamagui/stacks';
import type { ComponentProps } from 'react';
import { LinkCard } from '@/components/card/LinkCard';
import { Icon } from '@/components/icon/Icon';
import { ProductPicture } from '@/components/product/ProductPicture';
import { Body, Muted } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { size } from '@/styles/tokens';

interface JobCardProps extends Omit<ComponentProps<typeof LinkCard>, 'tags'> {
  job: Pick<Job, 'product' | 'quantity'>;
  title: string;
  detail: string;
}

/** A job in any of the trucker's lists. The children are its tags. */
export function JobCard({ job, title, detail, children, ...card }: JobCardProps) {
  const market = useMarket();
  return (
    <LinkCard tags={children} {...card}>
      <ProductPicture url={job.product.image_url} size={size.thumbnail} $narrow={{ display: 'none' }} />
      <YStack flex={1} gap="$xxs">
        <Body bold>{title}</Body>
        <Muted>{detail}</Muted>
        <Muted numberOfLines={2}>
          {formatNumber(job.quantity, market)} × {job.product.name}
        </Muted>
      </YStack>
      <Icon name="chevron-forward" size={18} color="muted" />
    </LinkCard>
  );
}
