import { randomUUID } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { pause, say, type Stage } from '../stage'

async function drawChart(colour: string): Promise<Buffer> {
  const { default: sharp } = await import('sharp')
  const points = Array.from(
    { length: 121 },
    (_, step) => `${step * 10},${340 - 170 * Math.sin(step / 9.5)}`,
  ).join(' ')
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="640">
    <rect width="1200" height="640" fill="#eef3fa" />
    <polygon points="0,640 ${points} 1200,640" fill="${colour}" opacity="0.15" />
    <polyline points="${points}" fill="none" stroke="${colour}" stroke-width="10" />
  </svg>`
  return sharp(Buffer.from(svg)).png().toBuffer()
}

/** One image comes from a tool, and one is a file that the reply names. */
export async function showCharts(stage: Stage): Promise<void> {
  const data = (await drawChart('#3d68e0')).toString('base64')
  await stage.send({
    sessionUpdate: 'tool_call',
    toolCallId: randomUUID(),
    title: 'Draw today’s tides',
    status: 'completed',
    content: [{ type: 'content', content: { type: 'image', mimeType: 'image/png', data } }],
  })
  await pause(stage)

  await writeFile(join(stage.cwd, 'tides-red.png'), await drawChart('#cf3d2e'))
  await say(stage, 'Those are today’s tides. I saved a red version as `tides-red.png`.')
}
