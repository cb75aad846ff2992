import {
  Device,
  Done,
  NewProfile,
  PasswordChange,
  ProfileChanges,
  Tokens,
  User,
} from '@brickbid/domain/contract';
import { forSignedIn, type Routes } from '../platform/http/api';
import { setPassword } from './codes';
import { hashPassword, passwordCheck } from './passwords';
import { changeProfile, createProfile } from './profile';
import { replyWithTokens } from './token-reply';
import { describeUser, lockUser } from './users';

export const profileRoutes: Routes = (api, platform) => {
  const checkPassword = passwordCheck(platform);

  api.get(
    '/me',
    { config: forSignedIn, schema: { summary: "The caller's account", response: { 200: User } } },
    ({ caller }) => describeUser(platform.db, caller.id),
  );

  api.post(
    '/me/profile',
    {
      config: forSignedIn,
      schema: { summary: 'Choose a role', body: NewProfile, response: { 200: Tokens } },
    },
    async ({ caller, body }, reply) => {
      await platform.transact((tx) => createProfile(tx, caller.id, body));
      return replyWithTokens(platform, reply, { ...caller, role: body.role });
    },
  );

  api.patch(
    '/me',
    {
      config: forSignedIn,
      schema: {
        summary: 'Change profile, vehicle, area or availability',
        body: ProfileChanges,
        response: { 200: User },
      },
    },
    ({ caller, body }) =>
      platform.transact(async (tx) => {
        await changeProfile(tx, caller.id, body);
        return describeUser(tx.db, caller.id);
      }),
  );

  api.post(
    '/me/password',
    {
      config: forSignedIn,
      schema: {
        summary: 'Change the password and sign out elsewhere',
        body: PasswordChange,
        response: { 200: Done },
      },
    },
    async ({ caller, body }) => {
      await checkPassword(caller.id, 'current_password', body.current_password);
      const passwordHash = await hashPassword(body.password);
      await platform.transact((tx) => setPassword(tx, caller.id, passwordHash, caller.sessionId));
      return { ok: true as const };
    },
  );

  api.post(
    '/me/devices',
    {
      config: forSignedIn,
      schema: { summary: 'Tie a device token to this session', body: Device, response: { 200: Device } },
    },
    ({ caller, body }) =>
      platform.transact(async (tx) => {
        await lockUser(tx, caller.id);
        const device = { ...body, user_id: caller.id, session_id: caller.sessionId };
        await tx.db
          .insertInto('device_tokens')
          .values(device)
          .onConflict((clash) => clash.column('token').doUpdateSet(device))
          .execute();
        return body;
      }),
  );
};
