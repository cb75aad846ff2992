import { MAX_COMPARED } from '@brickbid/domain/comparison';

/** A compared product, with the price that it had when it was chosen. */
export interface Chosen {
  id: string;
  unit_price_minor?: number;
}

export const compareParams = (chosen: Chosen[]) => ({
  ids: chosen.map(({ id }) => id).join(','),
  prices: chosen.map(({ unit_price_minor }) => unit_price_minor).join(','),
});

export const compareLink = (chosen: Chosen[]) =>
  ({ pathname: '/compare', params: compareParams(chosen) }) as const;

type Param = string | string[] | undefined;

const listOf = (param: Param = '') =>
  String(param)
    .split(',')
    .map((part) => part.trim().toLowerCase());

export function readChosen(params: { ids?: Param; prices?: Param }): Chosen[] {
  const prices = listOf(params.prices);
  return listOf(params.ids)
    .map((id, at) => ({
      id,
      unit_price_minor: /^\d{1,13}$/.test(prices[at] ?? '') ? Number(prices[at]) : undefined,
    }))
    .filter(({ id }, at, all) => /^[\w-]+$/.test(id) && all.findIndex((each) => each.id === id) === at)
    .slice(0, MAX_COMPARED);
}
