import { useMemo } from 'react';
import { useMarket } from '@/services/market';
import { useWallDraft } from '@/stores/wall';
import { readWall } from '@/validators/wall';

export function useWall() {
  const draft = useWallDraft();
  const market = useMarket();
  return useMemo(() => ({ draft, ...readWall(draft, market) }), [draft, market]);
}
