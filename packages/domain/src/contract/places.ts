import { z } from 'zod';

export const Place = z.object({
  name: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
  population: z.int(),
});
export type Place = z.infer<typeof Place>;

const latitude = z.coerce.number().min(-90).max(90);
const longitude = z.coerce.number().min(-180).max(180);

export const PlaceSearch = z.object({
  q: z.string().max(100).default(''),
  lat: latitude.optional(),
  lng: longitude.optional(),
});

export const PlaceBounds = z.object({ south: latitude, west: longitude, north: latitude, east: longitude });
