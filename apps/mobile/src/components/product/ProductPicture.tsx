import { PICTURE_WIDTHS } from '@brickbid/domain/vocabulary';
import type { ComponentProps } from 'react';
import { PixelRatio } from 'react-native';

import { absoluteUrl } from '@/services/http';

import { Picture } from '../media/Picture';

type ProductPictureProps = Partial<Omit<ComponentProps<typeof Picture>, 'source'>> & {
  url: string | null | undefined;
  /** The width shown, and the height too unless that is given. */
  size: number;
};

/** Finer than this, a photograph only costs more to download. */
const MAX_DENSITY = 2;

function addressAt(url: string, size: number): string {
  const pixels = size * Math.min(PixelRatio.get(), MAX_DENSITY);
  const width = PICTURE_WIDTHS.find((each) => each >= pixels);
  return absoluteUrl(width ? `${url}?w=${width}` : url);
}

export function ProductPicture({ url, size, alt = '', ...frame }: ProductPictureProps) {
  return <Picture source={url && addressAt(url, size)} alt={alt} width={size} height={size} {...frame} />;
}
