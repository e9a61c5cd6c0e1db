import { significantHeight } from './waves.js'

const READING_INTERVAL_MS = 1000

function printReading() {
  const heights = Array.from({ length: 30 }, () => Math.random() * 3)
  console.log(`${new Date().toLocaleTimeString()}  ${significantHeight(heights).toFixed(1)} m`)
}

console.log('Watching the outer buoy')
setInterval(printReading, READING_INTERVAL_MS)
