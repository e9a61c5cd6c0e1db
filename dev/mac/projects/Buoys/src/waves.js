/** The mean of the highest third of the waves, which is what a forecast calls their height. */
export function significantHeight(heights) {
  const highestFirst = [...heights].sort().reverse()
  const highestThird = highestFirst.slice(0, Math.ceil(heights.length / 3))
  return highestThird.reduce((sum, height) => sum + height, 0) / highestThird.length
}
