import { NewProduct } from '@brickbid/domain/contract';
import { PRODUCT_TYPES } from '@brickbid/domain/vocabulary';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawBrickPictures } from '../src/demo/brick-picture';
import { SAMPLE_BRICKS } from '../src/demo/bricks';

test('the samples are valid products of every type, and say that they are samples', () => {
  const products = SAMPLE_BRICKS.map((brick) => NewProduct.parse(brick));
  expect(new Set(products.map(({ type }) => type))).toEqual(new Set(PRODUCT_TYPES));
  expect(products.filter(({ description }) => !description.includes('sample'))).toEqual([]);
  expect(products.filter(({ stock, min_order }) => stock < min_order)).toHaveLength(1);
});

test('a sample has three square pictures, the same each time', async () => {
  const pictures = await drawBrickPictures(SAMPLE_BRICKS[0]);
  const sizes = await Promise.all(pictures.map((picture) => sharp(picture).metadata()));
  expect(sizes).toMatchObject(Array(3).fill({ width: 800, height: 800 }));
  expect(Buffer.concat(await drawBrickPictures(SAMPLE_BRICKS[0])).equals(Buffer.concat(pictures))).toBe(true);
});
