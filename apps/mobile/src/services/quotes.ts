import type { Quote, QuoteRequest } from '@brickbid/domain/contract';
import { MINUTE } from '@brickbid/domain/time';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from './api';
import { keys } from './keys';

/** Kept fresh while it is on screen and dropped afterwards, since an old quote is a wrong one. */
export const useQuote = (request: QuoteRequest) =>
  useQuery({
    queryKey: keys.quote(request),
    queryFn: () => api.post<Quote>('/quotes', request),
    placeholderData: keepPreviousData,
    refetchInterval: MINUTE,
    gcTime: 0,
    meta: { persist: false },
  });
