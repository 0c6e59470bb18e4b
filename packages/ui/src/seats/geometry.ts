import type { SeatsPerRow } from "@desktally/core/entities";
import { seatsIn, type Seats } from "@desktally/core/seats";
import type { Box } from "../touch/boxes";
import { size, space } from "../tokens";

export interface GridRow {
  /** The number of seats in the rows above. */
  before: number;
  seats: Seats;
  /** Nobody sits in it, so it is only a strip. */
  thin: boolean;
}

export interface GridPlan {
  rows: GridRow[];
  columns: number;
  gap: number;
}

function usualColumns(seatCount: number) {
  if (seatCount <= 25) return 5;
  return seatCount <= 42 ? 6 : 7;
}

export function planGrid(
  seats: Seats,
  perRow: SeatsPerRow,
  windowWidth: number,
  foldsEmptyRows: boolean,
): GridPlan {
  const columns = perRow ?? usualColumns(seats.length);
  const spare = windowWidth - 2 * space.lg - columns * size.target;
  const gap = Math.max(2, Math.min(space.sm, Math.floor(spare / (columns - 1))));
  const rows = [];
  for (let before = 0; before < seats.length; before += columns) {
    const inRow = seats.slice(before, before + columns);
    rows.push({
      before,
      seats: inRow,
      thin: foldsEmptyRows && seatsIn(inRow, "vacant").length === inRow.length,
    });
  }
  return { rows, columns, gap };
}

export const gridHeight = ({ rows, gap }: GridPlan, rowHeight: number) =>
  rows.reduce((height, { thin }) => height + gap + (thin ? size.thinRow : rowHeight), -gap);

/** The seat at a point of the page within the grid, or null between and beside the seats. */
export function seatAt(plan: GridPlan, grid: Box, x: number, y: number): number | null {
  const { rows, columns, gap } = plan;
  const columnPitch = (grid.width + gap) / columns;
  const column = Math.floor((x - grid.left) / columnPitch);
  if ((x - grid.left) % columnPitch > columnPitch - gap) return null;

  const rowHeight = (grid.height - gridHeight(plan, 0)) / rows.filter(({ thin }) => !thin).length;
  let top = grid.top;
  for (const row of rows) {
    const bottom = top + (row.thin ? size.thinRow : rowHeight);
    if (y >= top && y <= bottom && column < row.seats.length) return row.before + column + 1;
    top = bottom + gap;
  }
  return null;
}
