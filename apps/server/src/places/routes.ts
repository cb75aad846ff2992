import { pageOf, Place, PlaceBounds, PlaceSearch } from '@brickbid/domain/contract';
import { forSignedIn, type Routes } from '../platform/http/api';
import { searchTowns, townsWithin } from './towns';

/** More than a map has room to name. */
const TOWNS_IN_VIEW = 120;
const CREDIT = 'Towns are from GeoNames (geonames.org), under CC BY 4.0.';

export const placeRoutes: Routes = (api) => {
  api.get(
    '/places',
    {
      config: forSignedIn,
      schema: {
        summary: 'Find towns by name, bigger and nearer first',
        description: CREDIT,
        querystring: PlaceSearch,
        response: { 200: pageOf(Place) },
      },
    },
    async ({ query: { q, lat, lng } }) => {
      const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
      return { items: await searchTowns(q, near), next_cursor: null };
    },
  );

  api.get(
    '/places/within',
    {
      config: forSignedIn,
      schema: {
        summary: 'The biggest towns in a box, which may cross the date line',
        description: CREDIT,
        querystring: PlaceBounds,
        response: { 200: pageOf(Place) },
      },
    },
    async ({ query }) => ({ items: await townsWithin(query, TOWNS_IN_VIEW), next_cursor: null }),
  );
};
