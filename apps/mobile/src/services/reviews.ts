import type { NewReview, PublicReview, PublicTrucker, Review } from '@brickbid/domain/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './api';
import { keys } from './keys';
import { usePagedQuery } from './paging';
import { reread, rereadOrder } from './query-client';

const truckerPath = (id: string) => `/truckers/${encodeURIComponent(id)}`;

export const useTrucker = (id: string) =>
  useQuery({ queryKey: keys.trucker(id), queryFn: () => api.get<PublicTrucker>(truckerPath(id)) });

export const useReviews = (truckerId: string) =>
  usePagedQuery<PublicReview>(keys.reviews(truckerId), `${truckerPath(truckerId)}/reviews`);

export function useReviewOrder(orderId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (review: NewReview) => api.post<Review>(`/orders/${orderId}/review`, review),
    onSuccess: () => Promise.all([rereadOrder(client, orderId), reread(client, keys.truckers)]),
  });
}
