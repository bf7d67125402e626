import type {WorldPoint} from './mercator';
import {getCellKey, type GridCell, type VehicleGrid} from './vehicleGrid';

export interface CellGroup {
  /** The cell at whose centroid the group's marker is drawn. */
  anchor: GridCell;
  cells: GridCell[];
}

export function getCentroid({sumX, sumY, vehicles}: GridCell): WorldPoint {
  return {x: sumX / vehicles.length, y: sumY / vehicles.length};
}

/** Larger cells rank higher. Adjacent cells differ in parity, so they never tie. */
function getRank({vehicles, column, row}: GridCell): number {
  return vehicles.length * 4 + (column % 2) * 2 + (row % 2);
}

/** Returns the cells whose centroid is within one cell size of that of `cell`. */
function findOverlappingCells(
  {cellSize, cellsByKey}: VehicleGrid,
  cell: GridCell,
): GridCell[] {
  const centroid = getCentroid(cell);
  const overlappingCells: GridCell[] = [];
  for (let column = cell.column - 1; column <= cell.column + 1; column++) {
    for (let row = cell.row - 1; row <= cell.row + 1; row++) {
      const neighbor = cellsByKey.get(getCellKey(column, row));
      if (!neighbor || neighbor === cell) {
        continue;
      }
      const {x, y} = getCentroid(neighbor);
      if (
        Math.abs(x - centroid.x) < cellSize &&
        Math.abs(y - centroid.y) < cellSize
      ) {
        overlappingCells.push(neighbor);
      }
    }
  }
  return overlappingCells;
}

function memoizeByCell<Result>(computeResult: (cell: GridCell) => Result) {
  const resultsByCell = new Map<GridCell, Result>();
  return (cell: GridCell): Result => {
    const result = resultsByCell.get(cell) ?? computeResult(cell);
    resultsByCell.set(cell, result);
    return result;
  };
}

/**
 * Returns a group for each anchor among `candidateCells`. A cell is an anchor
 * unless it overlaps an anchor of higher rank, so no two anchors overlap. Every
 * other cell joins one anchor. Neither rule depends on `candidateCells`, so
 * panning never regroups vehicles.
 */
export function mergeCells(
  grid: VehicleGrid,
  candidateCells: GridCell[],
): CellGroup[] {
  const getOverlappingCells = memoizeByCell(cell =>
    findOverlappingCells(grid, cell),
  );
  const isAnchor: (cell: GridCell) => boolean = memoizeByCell(
    cell =>
      !getOverlappingCells(cell).some(
        other => getRank(other) > getRank(cell) && isAnchor(other),
      ),
  );

  return candidateCells.filter(isAnchor).map(anchor => ({
    anchor,
    cells: [
      anchor,
      ...getOverlappingCells(anchor).filter(
        cell => getOverlappingCells(cell).find(isAnchor) === anchor,
      ),
    ],
  }));
}
