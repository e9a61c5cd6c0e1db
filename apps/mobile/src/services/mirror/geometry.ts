export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

export const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most)

export const shift = (from: Point, to: Point): Point => ({ x: to.x - from.x, y: to.y - from.y })

export const scale = ({ x, y }: Point, factor: number): Point => ({ x: x * factor, y: y * factor })

export const lengthOf = ({ x, y }: Point) => Math.hypot(x, y)

export const distance = (from: Point, to: Point) => lengthOf(shift(from, to))

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length

export function centreOf(points: Point[]): Point {
  return { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) }
}

/** Twice the mean distance from the centre. For two points, that is the distance between them. */
export function spreadOf(points: Point[]): number {
  const centre = centreOf(points)
  return 2 * mean(points.map((point) => distance(centre, point)))
}
