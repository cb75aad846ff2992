import type { FastifyInstance } from 'fastify';
import { authRoutes } from './accounts/auth-routes';
import { accountOperatorRoutes } from './accounts/operator-routes';
import { profileRoutes } from './accounts/profile-routes';
import { sessionSweep } from './accounts/sessions';
import { catalogueRoutes } from './catalogue/routes';
import { chatRoutes } from './chat/routes';
import { marketRoutes } from './market/routes';
import { notificationRoutes } from './notifications/routes';
import { bidRoutes } from './orders/bids/routes';
import { deliveryRoutes } from './orders/delivery/routes';
import { disputeRoutes } from './orders/disputes/routes';
import { orderTimerSweep } from './orders/lifecycle/change-order';
import { orderOperatorRoutes } from './orders/operator-routes';
import { paymentRoutes } from './orders/payments/routes';
import { paymentSweep } from './orders/payments/sweep';
import { reviewRoutes } from './orders/reviews/routes';
import { orderRoutes } from './orders/routes';
import { photoSweep } from './photos/photos';
import { photoRoutes } from './photos/routes';
import { placeRoutes } from './places/routes';
import { enforceAccess } from './platform/http/access';
import { API_PREFIX, type Api, type Routes } from './platform/http/api';
import { errorHandler } from './platform/http/errors';
import { publishOpenApi } from './platform/http/openapi';
import { addApiPlugins, addSecurityHeaders } from './platform/http/plugins';
import { serializerCompiler, validatorCompiler } from './platform/http/schemas';
import { serveWebApp } from './platform/http/web-app';
import type { Platform } from './platform/platform';
import type { Sweep } from './platform/sweeps';
import { cleanUpSweep } from './privacy/clean-up';
import { privacyRoutes } from './privacy/routes';
import { deletionSweep } from './privacy/watch';
import { allowSockets, socketRoutes } from './realtime/routes';

const ROUTES: Routes[] = [
  marketRoutes,
  placeRoutes,
  photoRoutes,
  notificationRoutes,
  authRoutes,
  profileRoutes,
  accountOperatorRoutes,
  catalogueRoutes,
  orderRoutes,
  orderOperatorRoutes,
  bidRoutes,
  paymentRoutes,
  deliveryRoutes,
  reviewRoutes,
  disputeRoutes,
  chatRoutes,
  privacyRoutes,
  socketRoutes,
];

export const SWEEPS: Sweep[] = [
  orderTimerSweep,
  paymentSweep,
  photoSweep,
  sessionSweep,
  deletionSweep,
  cleanUpSweep,
];

/** Puts the API, the socket and the web app on one Fastify instance. */
export async function assembleApp(
  app: FastifyInstance,
  platform: Platform,
  extraRoutes: Routes[],
): Promise<void> {
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(errorHandler(platform));
  addSecurityHeaders(app, platform.settings);
  await serveWebApp(app, platform.settings.webDir);
  await allowSockets(app);

  await app.register(
    async (api: Api) => {
      await addApiPlugins(api, platform);
      enforceAccess(api, platform);
      await publishOpenApi(api);
      for (const routes of [...ROUTES, ...extraRoutes]) routes(api, platform);
    },
    { prefix: API_PREFIX },
  );
}
