import type { PublicTrucker } from '@brickbid/domain/contract';
import { useMedia } from '@tamagui/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { ListRow } from '../list/ListRow';
import { Avatar } from '../media/Avatar';
import { Rating } from '../media/Rating';

interface TruckerRowProps extends PropsWithChildren {
  trucker: PublicTrucker;
  trailing?: ReactNode;
  dimmed?: boolean;
}

/** A trucker as a client sees them. It opens their reviews and record. */
export function TruckerRow({ trucker, children, ...row }: TruckerRowProps) {
  const { narrow } = useMedia();
  return (
    <ListRow
      title={trucker.name}
      leading={!narrow && <Avatar name={trucker.name} />}
      href={`/truckers/${trucker.id}`}
      {...row}
    >
      <Rating average={trucker.rating_avg} count={trucker.rating_count} />
      {children}
    </ListRow>
  );
}
