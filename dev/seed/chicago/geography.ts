import type {MultiPolygon} from 'geojson';
import type {LatLng} from '../../../src/domain/geo';

/** Wells Street at Erie Street. */
export const USER_POSITION: LatLng = {lat: 41.894, lng: -87.6342};

/** Stations and sights around which rentals end. */
export const DEMAND_CENTERS: LatLng[] = [
  {lat: 41.8917, lng: -87.628},
  {lat: 41.8967, lng: -87.6243},
  {lat: 41.9039, lng: -87.6315},
  {lat: 41.9111, lng: -87.6348},
  {lat: 41.9182, lng: -87.6486},
  {lat: 41.8827, lng: -87.6262},
  {lat: 41.7995, lng: -87.5895},
];

const NEAR_NORTH_SIDE = [
  [-87.6395, 41.8885],
  [-87.627, 41.8882],
  [-87.6135, 41.8892],
  [-87.6135, 41.8935],
  [-87.6195, 41.9012],
  [-87.624, 41.903],
  [-87.6258, 41.913],
  [-87.6298, 41.926],
  [-87.654, 41.9257],
  [-87.653, 41.911],
  [-87.6435, 41.8975],
  [-87.6395, 41.8885],
];
const LINCOLN_PARK_ZOO = [
  [-87.6352, 41.916],
  [-87.636, 41.9235],
  [-87.6322, 41.9235],
  [-87.6303, 41.916],
  [-87.6352, 41.916],
];
const LOOP = [
  [-87.6358, 41.8762],
  [-87.6236, 41.8762],
  [-87.6238, 41.8862],
  [-87.6364, 41.8862],
  [-87.6358, 41.8762],
];
const WEST_LOOP = [
  [-87.6665, 41.8765],
  [-87.6405, 41.8765],
  [-87.641, 41.8875],
  [-87.667, 41.8875],
  [-87.6665, 41.8765],
];
const HYDE_PARK = [
  [-87.6062, 41.7876],
  [-87.5862, 41.7878],
  [-87.5845, 41.7955],
  [-87.5862, 41.8028],
  [-87.6066, 41.8025],
  [-87.6062, 41.7876],
];

export const GEOFENCES = {
  riverNorth: {
    type: 'MultiPolygon',
    coordinates: [[NEAR_NORTH_SIDE, LINCOLN_PARK_ZOO], [LOOP]],
  },
  westLoop: {type: 'MultiPolygon', coordinates: [[WEST_LOOP]]},
  hydePark: {type: 'MultiPolygon', coordinates: [[HYDE_PARK]]},
} satisfies Record<string, MultiPolygon>;
