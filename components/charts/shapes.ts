import type { Point } from '@/components/court/projection';

export type Shape = 'circle' | 'square' | 'cross' | 'triangle' | 'tick';

export const SIDE_SHAPES = { A: 'circle', B: 'square' } as const;

/** A shape around the path's current point. */
export function outline(shape: Shape, r: number): string {
  const d = 2 * r;
  switch (shape) {
    case 'circle':
      return `m${-r} 0a${r} ${r} 0 1 0 ${d} 0a${r} ${r} 0 1 0 ${-d} 0`;
    case 'square':
      return `m${-r} ${-r}h${d}v${d}h${-d}z`;
    case 'cross':
      return `m${-r} ${-r}l${d} ${d}m0 ${-d}l${-d} ${d}`;
    case 'tick':
      return `m${-d} -1h${2 * d}v2h${-2 * d}z`;
    case 'triangle':
      return `m0 ${-r}l${r} ${d}h${-d}z`;
  }
}

/** Any number of marks as one SVG path. Marks within the same two screen points are drawn once. */
export function marksPath(mark: string, points: readonly Point[]): string {
  const drawn = new Set<number>();
  let path = '';
  for (const point of points) {
    const x = Math.round(point.x);
    const y = Math.round(point.y);
    const cell = (x >> 1) * 8192 + (y >> 1);
    if (!drawn.has(cell)) path += `M${x} ${y}${mark}`;
    drawn.add(cell);
  }
  return path;
}
