// Draws the iOS app icon and launch mark from mark.svg: `npx tsx scripts/drawIcons.ts`.
// Xcode makes the icon's other sizes. Android draws the mark itself, from res/drawable.
import { join } from 'node:path'

import { colors } from '@farperch/mobile/src/theme'
import sharp from 'sharp'

const APP = join(__dirname, '../apps/mobile')
const ICON = join(APP, 'ios/Farperch/Images.xcassets/AppIcon.appiconset/AppIcon.png')
const LAUNCH_MARKS = join(APP, 'ios/Shared/Shared.xcassets/Mark.imageset')

const ICON_PIXELS = 1024
const ICON_MARGIN_PIXELS = 152
const LAUNCH_MARK_POINTS = 120

const drawMark = (pixels: number) => sharp(join(APP, 'assets/mark.svg')).resize(pixels)

async function drawIcons(): Promise<void> {
  const { background } = colors
  const margin = ICON_MARGIN_PIXELS

  // The App Store refuses an icon with an alpha channel.
  await drawMark(ICON_PIXELS - 2 * margin)
    .flatten({ background })
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background })
    .toFile(ICON)

  for (const scale of [2, 3]) {
    await drawMark(LAUNCH_MARK_POINTS * scale).toFile(join(LAUNCH_MARKS, `Mark@${scale}x.png`))
  }
}

void drawIcons()
