import type { Product } from '@brickbid/domain/contract';
import { useMedia } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { IconButton } from '@/components/button/IconButton';
import { Tappable } from '@/components/button/Tappable';
import { ProductPicture } from '@/components/product/ProductPicture';
import { Caption } from '@/components/text/Text';
import { growsLess } from '@/styles/fonts';
import { LabelSlot, Line, Slot } from './Grid';

/** The columns' headings, which stay in view while the table scrolls. */
export function ColumnNames({ products }: { products: Product[] }) {
  return (
    <Line paddingBottom="$xs">
      <LabelSlot />
      {products.map(({ id, name }) => (
        <Slot key={id}>
          <Tappable
            href={`/products/${id}`}
            flexGrow={1}
            minHeight="$target"
            justifyContent="center"
            borderRadius="$small"
          >
            <Caption
              {...growsLess('caption')}
              bold
              color="$brandText"
              textAlign="center"
              numberOfLines={3}
              $roomy={{ fontSize: '$body', lineHeight: '$body' }}
            >
              {name}
            </Caption>
          </Tappable>
        </Slot>
      ))}
    </Line>
  );
}

interface ColumnPicturesProps {
  products: Product[];
  onSwap: (id: string) => void;
  onRemove: (id: string) => void;
}

export function ColumnPictures({ products, onSwap, onRemove }: ColumnPicturesProps) {
  const side = useMedia().roomy ? 160 : 88;
  return (
    <Line paddingTop="$sm" borderRadius="$panel" backgroundColor="$card">
      <LabelSlot />
      {products.map(({ id, name, image_urls }) => (
        <Slot key={id} alignItems="center">
          <ProductPicture url={image_urls[0]} size={side} height={side * 0.75} />
          <XStack>
            <IconButton
              icon="swap-horizontal-outline"
              color="muted"
              label={`Swap ${name}`}
              onPress={() => onSwap(id)}
            />
            <IconButton icon="close" color="muted" label={`Remove ${name}`} onPress={() => onRemove(id)} />
          </XStack>
        </Slot>
      ))}
    </Line>
  );
}
