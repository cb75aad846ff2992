import type { Routes } from '../platform/http/api';

export const privacyRoutes: Routes = () => undefined;
