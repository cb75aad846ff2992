import type { Step } from '@brickbid/domain/contract';
import { MOVES, type Party } from '@brickbid/domain/lifecycle';
import { isErased } from '@brickbid/domain/order-rules';
import { claimAsProof } from '../../photos/photos';
import { badField, forbidden } from '../../platform/refusal';
import type { OrderChange } from '../lifecycle/change';
import { applyMove } from '../lifecycle/moves';

export async function takeStep(change: OrderChange, party: Party, actorId: string, { step, photo_id }: Step) {
  const { tx, order } = change;
  const { by } = MOVES[step];
  if (by !== party) throw forbidden(`Only the order's ${by} can take this step.`);
  await applyMove(change, step, actorId);

  if (step === 'arrived') order.arrived_at = tx.now;
  if (step === 'delivered') order.delivered_at = tx.now;
  if (step === 'delivered' && !isErased(order)) {
    if (!photo_id || !(await claimAsProof(tx, photo_id, actorId, order.id))) {
      throw badField('photo_id', {
        reason: 'proof_required',
        message: 'Attach a photo that you took of the delivery.',
      });
    }
    order.proof_photo_id = photo_id;
  }
}
