import { z } from 'zod';
import { BLOCKER_KINDS, ERASED_KINDS, KEPT_KINDS } from '../privacy';
import { ROLES } from '../vocabulary';
import { knownPassword } from './accounts';
import { id, instant, PageQuery } from './common';
import { orderStatus } from './orders';

export const DeletionRequest = z.object({ password: knownPassword });

/** What must end before a deletion can be completed. Only `last_operator` has no order. */
export const Blocker = z.object({
  kind: z.enum(BLOCKER_KINDS),
  order_id: id.nullable(),
  reference: z.string().nullable(),
  status: orderStatus.nullable(),
});
export type Blocker = z.infer<typeof Blocker>;

export const DataCount = z.object({ kind: z.enum([...ERASED_KINDS, ...KEPT_KINDS]), count: z.int() });
export type DataCount = z.infer<typeof DataCount>;

/** Kinds of which the person has nothing are left out. */
export const DeletionEffect = z.object({ erased: z.array(DataCount), kept: z.array(DataCount) });
export type DeletionEffect = z.infer<typeof DeletionEffect>;

/** The dates are null until the person asks. */
export const DeletionStatus = z.object({
  requested_at: instant.nullable(),
  due_at: instant.nullable(),
  blockers: z.array(Blocker),
  ...DeletionEffect.shape,
});
export type DeletionStatus = z.infer<typeof DeletionStatus>;

/** A request as an operator sees it, and afterwards its record. It names nobody. */
export const Deletion = z.object({
  user_id: id,
  role: z.enum(ROLES).nullable(),
  requested_at: instant,
  due_at: instant,
  /** Negative when overdue. Counted until completion. */
  days_left: z.int(),
  blockers: z.array(Blocker),
  completed_at: instant.nullable(),
  /** What completion erased; null before it. */
  erased: z.array(DataCount).nullable(),
  /** True while erased bytes may still be in the data folder. The server keeps trying. */
  clean_up_owed: z.boolean(),
});
export type Deletion = z.infer<typeof Deletion>;

export const DeletionPreview = Deletion.extend(DeletionEffect.shape);
export type DeletionPreview = z.infer<typeof DeletionPreview>;

export const DeletionQuery = PageQuery.extend({ state: z.enum(['open', 'completed']).default('open') });
export type DeletionQuery = z.output<typeof DeletionQuery>;

export const ExportQuery = z.object({ format: z.enum(['json', 'html']).default('json') });
export type ExportFormat = z.output<typeof ExportQuery>['format'];
