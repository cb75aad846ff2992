import type { TruckerDetails, User } from '@brickbid/domain/contract';
import { FIELDS } from '@brickbid/domain/fields';
import { baseOf, type Point } from '@brickbid/domain/geo';
import { formatNumber, type NumberStyle } from '@brickbid/domain/numbers';
import { mixed, object, type InferType } from 'yup';
import { optionalText, requiredText, typedNumber } from './rules';

const USUAL_RADIUS_KM = 50;

export const roleSchema = object({
  role: mixed<'client' | 'trucker'>().required('Choose how you will use BrickBid'),
});

export const contactSchema = object({
  name: requiredText(FIELDS.name),
  phone: requiredText(FIELDS.phone),
  company: optionalText(FIELDS.company),
});

export const vehicleSchema = (style: NumberStyle) =>
  object({
    vehicle_type: requiredText(FIELDS.vehicle_type),
    capacity_bricks: typedNumber(FIELDS.capacity_bricks, style),
    plate: requiredText(FIELDS.plate),
  });

export const areaSchema = (style: NumberStyle) =>
  object({
    base: mixed<Point>().required('Choose your base on the map, or find its town'),
    radius_km: typedNumber(FIELDS.radius_km, style),
  });

export const truckerSchema = (style: NumberStyle) =>
  contactSchema.concat(vehicleSchema(style)).concat(areaSchema(style));

export const profileValues = ({ name, phone, company, trucker }: User, style: NumberStyle) => ({
  name: name ?? '',
  phone: phone ?? '',
  company: company ?? '',
  vehicle_type: trucker?.vehicle_type ?? '',
  capacity_bricks: trucker ? formatNumber(trucker.capacity_bricks, style) : '',
  plate: trucker?.plate ?? '',
  base: trucker && baseOf(trucker),
  radius_km: String(trucker?.radius_km ?? USUAL_RADIUS_KM),
});

/** The form's flat values in the API's shape. */
export function truckerProfile(values: InferType<ReturnType<typeof truckerSchema>>) {
  const { name, phone, company, vehicle_type, capacity_bricks, plate, base, radius_km } = values;
  const area = { base_lat: base.lat, base_lng: base.lng, radius_km };
  const trucker: TruckerDetails = { vehicle_type, capacity_bricks, plate, ...area };
  return { name, phone, company, trucker };
}

export const TRUCKER_FIELD_NAMES = {
  'trucker.vehicle_type': 'vehicle_type',
  'trucker.capacity_bricks': 'capacity_bricks',
  'trucker.plate': 'plate',
  'trucker.base_lat': 'base',
  'trucker.base_lng': 'base',
  'trucker.radius_km': 'radius_km',
};
