import { z } from 'zod';
import { FIELDS, normaliseEmail } from '../fields';
import { NOTIFICATION_TOPICS } from '../notifications';
import { APPROVALS, ROLES, type Role } from '../vocabulary';
import { id, instant, lat, lng, number, optionalText, PageQuery, text, verbatim } from './common';

const email = text(FIELDS.email).transform(normaliseEmail);
const newPassword = verbatim(FIELDS.password);
/** Any text may be tried; only new passwords are held to the rule. */
export const knownPassword = z.string().min(1, 'Password is required').max(1000);

export const SignUp = z.object({ email, password: newPassword });
export const SignIn = z.object({ email, password: knownPassword });
export type Credentials = z.input<typeof SignIn>;

/** Send `X-Refresh-Cookie: 1` to get the refresh token as a cookie in place of `refresh_token`. */
export const Tokens = z.object({ access_token: z.string(), refresh_token: z.string().optional() });
export type Tokens = z.infer<typeof Tokens>;

export interface AccessClaims {
  sub: string;
  sid: string;
  role: Role | null;
  exp: number;
}

export const RefreshRequest = z.object({ refresh_token: z.string().max(1000).optional() }).nullish();

/** Makes the first operator, or resets a password. */
export const CodeRedemption = z.object({ code: text(FIELDS.code), email, password: newPassword });
export type CodeRedemption = z.input<typeof CodeRedemption>;

export const PasswordChange = z.object({ current_password: knownPassword, password: newPassword });
export type PasswordChange = z.input<typeof PasswordChange>;

export const ResetRequest = z.object({ email });
export const ResetCode = z.object({ code: z.string(), expires_at: instant });
export type ResetCode = z.infer<typeof ResetCode>;

export const TruckerDetails = z.object({
  vehicle_type: text(FIELDS.vehicle_type),
  capacity_bricks: number(FIELDS.capacity_bricks),
  plate: text(FIELDS.plate),
  base_lat: lat,
  base_lng: lng,
  radius_km: number(FIELDS.radius_km),
});
export type TruckerDetails = z.infer<typeof TruckerDetails>;

const contact = { name: text(FIELDS.name), phone: text(FIELDS.phone), company: optionalText(FIELDS.company) };

export const NewProfile = z.object({
  role: z.enum(['client', 'trucker']),
  ...contact,
  trucker: TruckerDetails.optional(),
});
export type NewProfile = z.input<typeof NewProfile>;

export const ProfileChanges = z
  .object({
    ...contact,
    muted_topics: z.array(z.enum(NOTIFICATION_TOPICS)).max(NOTIFICATION_TOPICS.length),
    /** A new vehicle or plate, or any details from a rejected trucker, go to the operator for approval. */
    trucker: TruckerDetails.extend({ available: z.boolean() }).partial(),
  })
  .partial();
export type ProfileChanges = z.input<typeof ProfileChanges>;

const reputation = {
  rating_avg: z.number().nullable(),
  rating_count: z.int(),
  completed_jobs: z.int(),
  cancellations: z.int(),
};

export const TruckerProfile = z.object({
  user_id: id,
  ...TruckerDetails.shape,
  available: z.boolean(),
  approval: z.enum(APPROVALS),
  rejection_reason: z.string().nullable(),
  ...reputation,
});
export type TruckerProfile = z.infer<typeof TruckerProfile>;

export const User = z.object({
  id,
  auth_subject: z.string(),
  email: z.string(),
  role: z.enum(ROLES).nullable(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  company: z.string().nullable(),
  muted_topics: z.array(z.enum(NOTIFICATION_TOPICS)),
  created_at: instant,
  deletion_requested_at: instant.nullable(),
  trucker: TruckerProfile.nullable(),
});
export type User = z.infer<typeof User>;

/** What a client may know of any trucker. Once they ask for deletion, only the figures are left. */
export const PublicTrucker = z.object({
  id,
  name: z.string(),
  company: z.string().nullable(),
  vehicle_type: z.string().nullable(),
  capacity_bricks: z.int().nullable(),
  ...reputation,
});
export type PublicTrucker = z.infer<typeof PublicTrucker>;

export const Device = z.object({
  token: text({ ...FIELDS.notes, label: 'Token' }).check(z.maxLength(500)),
  platform: text({ ...FIELDS.plate, label: 'Platform' }),
});

export const TruckerQuery = PageQuery.extend({ approval: z.enum(APPROVALS).optional() });

export const ApprovalDecision = z.object({
  approval: z.enum(APPROVALS),
  reason: optionalText(FIELDS.reason),
});
export type ApprovalDecision = z.input<typeof ApprovalDecision>;
