import { resolve } from 'node:path';
import type { Blocker } from '@brickbid/domain/contract';
import { backUp } from '../backup/back-up';
import type { ListOptions } from '../backup/erasures';
import { restore } from '../backup/restore';
import { storageSettings, type StorageOptions } from './options';
import { onStopSignal } from './run-until-stopped';

/** Exiting, unlike dying of the signal, lets the scratch folder be removed. */
const exitOnSignal = () => onStopSignal(() => process.exit(1));

export async function backUpTo(file: string, options: StorageOptions): Promise<void> {
  exitOnSignal();
  const storage = storageSettings(options);
  const { photos, lostPhotos } = await backUp(storage, resolve(file));
  console.log(`Saved the market to ${file}. Photos: ${photos}.`);
  if (lostPhotos > 0) {
    throw new Error(`The backup lacks photos that are in use but not in ${storage.dataDir}: ${lostPhotos}.`);
  }
}

const TO_SETTLE: Record<Blocker['kind'], (reference: string) => string> = {
  active_order: (reference) => `Order ${reference} of an erased person is active again. Check how it ended.`,
  open_dispute: (reference) => `A problem reported on order ${reference} is open again. Close it.`,
  pending_refund: (reference) =>
    `A refund on order ${reference} is pending again. The server will settle it.`,
  last_operator: () => 'The only operator was erased. Make another with "brickbid operator add".',
};

export async function restoreFrom(file: string, options: StorageOptions & ListOptions): Promise<void> {
  exitOnSignal();
  const { madeAt, lists, erased, unsettled } = await restore(file, storageSettings(options), options);
  const lines = [
    `Restored the market as it was at ${madeAt}.`,
    lists.length > 0
      ? `People erased again: ${erased}, going by ${lists.join(' and ')}.`
      : 'No list of erased accounts was read, so anyone erased since then is back.',
    ...new Set(unsettled.map(({ kind, reference }) => TO_SETTLE[kind](reference ?? ''))),
  ];
  console.log(lines.join('\n'));
}
