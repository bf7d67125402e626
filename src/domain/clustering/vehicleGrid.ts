import type {LatLng} from '../geo';
import type {Vehicle} from '../vehicle';
import {
  createCategoryCounts,
  getStateCategory,
  type CategoryCounts,
} from '../vehicleState';
import {projectPosition, WORLD_SIZE} from './mercator';

export const MIN_CELL_SIZE = 64;
const MAX_ROW_COUNT = WORLD_SIZE / MIN_CELL_SIZE;

export interface GridCell {
  column: number;
  row: number;
  vehicles: Vehicle[];
  categoryCounts: CategoryCounts;
  sumX: number;
  sumY: number;
}

/** A mutable index of vehicles in square cells that are fixed to the world. */
export interface VehicleGrid {
  cellSize: number;
  cellsByKey: Map<number, GridCell>;
  /** The chunks whose vehicles the cells hold. */
  chunks: Vehicle[][];
}

export function getCellKey(column: number, row: number): number {
  return column * MAX_ROW_COUNT + row;
}

export function createGrid(cellSize: number): VehicleGrid {
  return {cellSize, cellsByKey: new Map(), chunks: []};
}

/** Adds `vehicle` to its cell when `sign` is 1, and removes it when `sign` is -1. */
function updateCell(
  {cellSize, cellsByKey}: VehicleGrid,
  vehicle: Vehicle,
  position: LatLng,
  sign: 1 | -1,
) {
  const {x, y} = projectPosition(position);
  const column = Math.floor(x / cellSize);
  const row = Math.floor(y / cellSize);
  const key = getCellKey(column, row);
  let cell = cellsByKey.get(key);
  if (!cell) {
    const categoryCounts = createCategoryCounts();
    cell = {column, row, vehicles: [], categoryCounts, sumX: 0, sumY: 0};
    cellsByKey.set(key, cell);
  }
  cell.sumX += sign * x;
  cell.sumY += sign * y;
  cell.categoryCounts[getStateCategory(vehicle.stateId)] += sign;
  if (sign === 1) {
    cell.vehicles.push(vehicle);
  } else if (cell.vehicles.length > 1) {
    cell.vehicles.splice(cell.vehicles.indexOf(vehicle), 1);
  } else {
    cellsByKey.delete(key);
  }
}

function replaceChunk(
  grid: VehicleGrid,
  previousChunk: Vehicle[] = [],
  chunk: Vehicle[] = [],
) {
  const staleVehicles = new Set(previousChunk);
  for (const vehicle of chunk) {
    if (!staleVehicles.delete(vehicle) && vehicle.position) {
      updateCell(grid, vehicle, vehicle.position, 1);
    }
  }
  for (const vehicle of staleVehicles) {
    if (vehicle.position) {
      updateCell(grid, vehicle, vehicle.position, -1);
    }
  }
}

/** Makes `grid` hold `chunks`, visiting only the chunks whose identity changed. */
export function updateGrid(grid: VehicleGrid, chunks: Vehicle[][]) {
  const chunkCount = Math.max(grid.chunks.length, chunks.length);
  for (let index = 0; index < chunkCount; index++) {
    if (grid.chunks[index] !== chunks[index]) {
      replaceChunk(grid, grid.chunks[index], chunks[index]);
    }
  }
  grid.chunks = chunks;
}
