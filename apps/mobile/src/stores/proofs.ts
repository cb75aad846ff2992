import { createSessionStore } from './session-store';

/** Proof photos that the server doesn't have yet, as `data:` addresses by order. */
const useProofs = createSessionStore<{ photos: Partial<Record<string, string>> }>('proofs', { photos: {} });

export const useUnsentProof = (orderId: string) => useProofs(({ photos }) => photos[orderId]);

export function keepProof(orderId: string, photo: string): void {
  useProofs.setState(({ photos }) => ({ photos: { ...photos, [orderId]: photo } }));
}

export function dropProof(orderId: string): void {
  const { [orderId]: dropped, ...photos } = useProofs.getState().photos;
  if (dropped) useProofs.setState({ photos });
}
