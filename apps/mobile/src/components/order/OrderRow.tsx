import { formatDate } from '@brickbid/domain/calendar';
import type { Order } from '@brickbid/domain/contract';
import { isClosed } from '@brickbid/domain/lifecycle';
import { formatMoney, type MoneyStyle } from '@brickbid/domain/money';
import { countOf, formatNumber } from '@brickbid/domain/numbers';
import { useMedia } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { Href } from 'expo-router';
import { useMarket } from '@/services/market';
import { size } from '@/styles/tokens';
import { LinkCard } from '../card/LinkCard';
import { Tag } from '../feedback/Tag';
import { Icon } from '../icon/Icon';
import { ProductPicture } from '../product/ProductPicture';
import { Body, Caption, Muted } from '../text/Text';
import { StatusTag } from './StatusTag';

/** What the row's amount stands for, where it is not simply the total. */
function amountNote(order: Order, style: MoneyStyle): string | undefined {
  if (order.refunded_minor > 0) return `${formatMoney(order.refunded_minor, style)} refunded`;
  if (order.due_minor > 0) return 'Payment due';
  if (isClosed(order.status) && order.charged_minor === 0) return 'Not charged';
  if (order.total_minor === null) return 'plus delivery';
}

export function OrderRow({ order, href }: { order: Order; href: Href }) {
  const market = useMarket();
  const { narrow } = useMedia();
  const place = order.job_reference ?? order.site_address ?? order.site_town;
  return (
    <LinkCard
      href={href}
      tags={
        <>
          <StatusTag status={order.status} />
          {order.status === 'awaiting_bids' && order.bid_count > 0 && (
            <Tag tone="warning">{countOf(order.bid_count, 'bid')}</Tag>
          )}
        </>
      }
      figure={formatMoney(order.total_minor ?? order.subtotal_minor, market)}
      figureNote={amountNote(order, market)}
    >
      <ProductPicture url={order.product.image_url} size={size.thumbnail} />
      <YStack flex={1} gap="$xxs">
        <Body bold numberOfLines={2}>
          {order.product.name}
        </Body>
        <Muted>
          {formatNumber(order.quantity, market)} for {formatDate(order.wanted_date, market)}
        </Muted>
        <Caption numberOfLines={1}>{[order.reference, place].filter(Boolean).join(' · ')}</Caption>
      </YStack>
      {!narrow && <Icon name="chevron-forward" size={18} color="muted" />}
    </LinkCard>
  );
}
