import Joi from 'joi';

/** `vehicle_type` and `form_factor` are common vendor extensions. */
export interface GbfsVehicle {
  lat?: number;
  lon?: number;
  is_reserved: boolean;
  is_disabled: boolean;
  vehicle_type_id?: string | number;
  vehicle_type?: string | number;
  form_factor?: string | number;
  current_fuel_percent?: number;
  current_range_meters?: number;
}

const blankSchema = Joi.valid(null, '');
// Feeds print coordinates with more digits than a double holds.
const numberSchema = Joi.number().unsafe().empty(blankSchema);
const labelSchema = Joi.alternatives(Joi.string(), Joi.number()).empty(
  blankSchema,
);
// GBFS 1.x writes booleans as 1 and 0.
const flagSchema = Joi.boolean()
  .truthy(1, '1')
  .falsy(0, '0')
  .empty(blankSchema)
  .default(false);

const vehiclesSchema = Joi.array().items(
  Joi.object({
    lat: numberSchema,
    lon: numberSchema,
    is_reserved: flagSchema,
    is_disabled: flagSchema,
    vehicle_type_id: labelSchema,
    vehicle_type: labelSchema,
    form_factor: labelSchema,
    current_fuel_percent: numberSchema,
    current_range_meters: numberSchema,
  }).or('bike_id', 'vehicle_id'),
);

const feedSchema = Joi.object<{
  data: {bikes: GbfsVehicle[]} | {vehicles: GbfsVehicle[]};
}>({
  data: Joi.object({bikes: vehiclesSchema, vehicles: vehiclesSchema})
    .xor('bikes', 'vehicles')
    .required(),
});

/** Throws an error that names the first invalid field of `feed`. */
export function validateGbfsFeed(feed: unknown): GbfsVehicle[] {
  const result = feedSchema.validate(feed, {allowUnknown: true});
  if (result.error) {
    throw new Error(`invalid GBFS vehicle feed, ${result.error.message}`);
  }
  const {data} = result.value;
  return 'bikes' in data ? data.bikes : data.vehicles;
}
