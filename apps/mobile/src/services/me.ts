import type { NewProfile, ProfileChanges, Tokens, User } from '@brickbid/domain/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { currentSession } from '@/stores/session';
import { api } from './api';
import { keys } from './keys';
import { reread } from './query-client';
import { useSignedIn } from './signed-in';
import { adoptTokens } from './tokens';

export const useMeQuery = () => useQuery({ queryKey: keys.me, queryFn: () => api.get<User>('/me') });

export const useMe = (): User => useSignedIn().me;

export function useUpdateMe() {
  const client = useQueryClient();
  return useMutation({
    // One at a time, so that quick changes reach the server in order.
    scope: { id: 'me' },
    mutationFn: (changes: ProfileChanges) => api.patch<User>('/me', changes),
    async onSuccess(me, changes) {
      await client.cancelQueries({ queryKey: keys.me, exact: true });
      client.setQueryData(keys.me, me);
      // A trucker's area, vehicle and availability decide which jobs they see.
      if (changes.trucker) void reread(client, keys.orderLists);
    },
  });
}

export function useCreateProfile() {
  const client = useQueryClient();
  return useMutation({
    async mutationFn(profile: NewProfile) {
      const session = currentSession();
      // The role's screens open with the new tokens, and must find the profile in the cache.
      const tokens = await api.post<Tokens>('/me/profile', profile).finally(() => reread(client, keys.me));
      if (!session?.ended.aborted) await adoptTokens(tokens);
    },
  });
}
