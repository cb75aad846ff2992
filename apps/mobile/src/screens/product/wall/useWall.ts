import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useMarket } from '@/services/market';
import { useWallDraft } from '@/stores/wall';
import { readWall } from '@/validators/wall';

/** The builder's wall. A screen that lies under another catches up on return, not at every keystroke. */
export function useWall() {
  const market = useMarket();
  const [draft, setDraft] = useState(() => useWallDraft.getState());
  useFocusEffect(
    useCallback(() => {
      setDraft(useWallDraft.getState());
      return useWallDraft.subscribe((changed) => setDraft(changed));
    }, []),
  );
  return useMemo(() => ({ draft, ...readWall(draft, market) }), [draft, market]);
}
