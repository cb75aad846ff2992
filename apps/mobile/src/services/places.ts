import type { Page, Place } from '@brickbid/domain/contract';
import { roughly, type Bounds, type Point } from '@brickbid/domain/geo';
import { MINUTE } from '@brickbid/domain/time';
import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import { api } from './api';
import { keys } from './keys';

const NO_TOWNS: Place[] = [];

// Towns never change, and are too many to keep among the offline reads.
const townsQuery = (path: string, params: object) =>
  queryOptions({
    queryKey: keys.places({ path, ...params }),
    queryFn: async () => (await api.get<Page<Place>>(path, params)).items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 5 * MINUTE,
    meta: { persist: false },
  });

/** Rests while there is no text. Offline it fails at once, so that the field can say so. */
export const useTownSearch = (text: string, near?: Point | null) =>
  useQuery({
    ...townsQuery('/places', { q: text, ...(near && roughly(near)) }),
    enabled: text !== '',
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });

/** A map is still of use without its towns, so a failure is an empty list. */
export const useTownsWithin = (bounds: Bounds): Place[] =>
  useQuery(townsQuery('/places/within', bounds)).data ?? NO_TOWNS;
