import { ActionableOrder, Done, IdParams, PingBatch, Step, Tracking } from '@brickbid/domain/contract';
import { forRoles, type Routes } from '../../platform/http/api';
import { actOnOrder, changeOwnOrder } from '../act';
import { readOwnOrder } from '../parties';
import { takeStep } from './steps';
import { recordPings, trackOrder } from './tracking';

export const deliveryRoutes: Routes = (api, platform) => {
  const forParties = forRoles('client', 'trucker');

  api.post(
    '/orders/:id/steps',
    {
      config: forParties,
      schema: {
        summary: 'Take the next step of a delivery',
        params: IdParams,
        body: Step,
        response: { 200: ActionableOrder },
      },
    },
    ({ caller, params, body }) =>
      actOnOrder(platform, caller, params.id, (change, party) => takeStep(change, party, caller.id, body)),
  );

  api.post(
    '/orders/:id/pings',
    {
      config: forRoles('trucker'),
      schema: {
        summary: "Report the truck's positions",
        params: IdParams,
        body: PingBatch,
        response: { 200: Done },
      },
    },
    async ({ caller, params, body }) => {
      await changeOwnOrder(platform, caller, params.id, (change) => recordPings(change, caller.id, body));
      return { ok: true as const };
    },
  );

  api.get(
    '/orders/:id/tracking',
    {
      config: forParties,
      schema: {
        summary: 'Where the truck is, while in transit',
        params: IdParams,
        response: { 200: Tracking },
      },
    },
    async ({ caller, params }) =>
      trackOrder(await platform.scope(), await readOwnOrder(platform.db, caller, params.id)),
  );
};
