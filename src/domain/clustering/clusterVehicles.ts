import type {LatLng, MapRegion} from '../geo';
import type {Vehicle} from '../vehicle';
import {mergeVehicleGroups, type VehicleGroup} from '../vehicleGroup';
import {projectPosition, unprojectPoint} from './mercator';
import {getCentroid, mergeCells} from './mergeCells';
import {
  createGrid,
  getCellKey,
  MIN_CELL_SIZE,
  updateGrid,
  type GridCell,
  type VehicleGrid,
} from './vehicleGrid';

export const MAX_MARKER_COUNT = 150;
/** The side, in points, of the square that contains any marker. */
export const MARKER_SIZE = 56;
/** The cell size changes four times per zoom level. */
const CELL_SIZE_STEP = 2 ** (1 / 4);

export interface MapViewport {
  region: MapRegion;
  /** The width of the map in points. */
  width: number;
}

/** The vehicles that one marker stands for. */
export interface Cluster extends VehicleGroup {
  id: number;
  position: LatLng;
}

export type Clusterer = (
  chunks: Vehicle[][],
  viewport: MapViewport,
) => Cluster[];

interface WorldBounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

function projectRegion({lat, lng, latDelta, lngDelta}: MapRegion): WorldBounds {
  const {x: left, y: top} = projectPosition({
    lat: lat + latDelta / 2,
    lng: lng - lngDelta / 2,
  });
  const {x: right, y: bottom} = projectPosition({
    lat: lat - latDelta / 2,
    lng: lng + lngDelta / 2,
  });
  return {left, top, width: right - left, height: bottom - top};
}

/** An upper bound of the cells that `findVisibleCells` visits along `length`. */
function countCells(length: number, cellSize: number): number {
  return Math.ceil(length / cellSize) + 2;
}

/** Returns the smallest cell size that holds a marker and respects `MAX_MARKER_COUNT`. */
function chooseCellSize(bounds: WorldBounds, viewportWidth: number): number {
  const markerSize = (MARKER_SIZE * bounds.width) / viewportWidth;
  let cellSize = MIN_CELL_SIZE;
  while (
    cellSize < markerSize ||
    countCells(bounds.width, cellSize) * countCells(bounds.height, cellSize) >=
      MAX_MARKER_COUNT
  ) {
    cellSize *= CELL_SIZE_STEP;
  }
  return cellSize;
}

/** Includes a margin of half a cell, for markers that are partly visible. */
function findVisibleCells(
  {cellSize, cellsByKey}: VehicleGrid,
  {left, top, width, height}: WorldBounds,
): GridCell[] {
  const firstColumn = Math.floor(left / cellSize - 0.5);
  const lastColumn = Math.floor((left + width) / cellSize + 0.5);
  const firstRow = Math.floor(top / cellSize - 0.5);
  const lastRow = Math.floor((top + height) / cellSize + 0.5);
  const cells: GridCell[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const cell = cellsByKey.get(getCellKey(column, row));
      if (cell) {
        cells.push(cell);
      }
    }
  }
  return cells;
}

/**
 * Creates a function that groups vehicles into markers that do not overlap. It
 * keeps its grid between calls, so only a zoom visits every vehicle.
 */
export function createClusterer(): Clusterer {
  let grid = createGrid(MIN_CELL_SIZE);

  return function clusterVehicles(chunks, {region, width}) {
    const bounds = projectRegion(region);
    const cellSize = chooseCellSize(bounds, width);
    if (grid.cellSize !== cellSize) {
      grid = createGrid(cellSize);
    }
    updateGrid(grid, chunks);
    return mergeCells(grid, findVisibleCells(grid, bounds)).map(
      ({anchor, cells}) => ({
        ...mergeVehicleGroups(cells),
        id: getCellKey(anchor.column, anchor.row),
        position: unprojectPoint(getCentroid(anchor)),
      }),
    );
  };
}
