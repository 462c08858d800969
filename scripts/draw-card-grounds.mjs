// Draws the card's grounds into assets/card: three sheets of parchment and a slate. It is seeded,
// so it always draws the same. Phones cannot render SVG noise, which is why these are pictures.
import { writeFileSync } from 'node:fs'
import jpeg from 'jpeg-js'
import { createNoise2D } from 'simplex-noise'
import { hashOf, seededRandom, within } from '../src/lib/numbers.ts'

const [WIDTH, HEIGHT] = [1080, 1350]

const ease = (from, to, value) => {
  const share = within((value - from) / (to - from), 0, 1)
  return share * share * (3 - 2 * share)
}

/** A sheet is a depth of stain at each pixel, built up in layers and coloured last. */
function createSheet(name) {
  const random = seededRandom(hashOf(name))
  const noise = createNoise2D(random)
  const depth = new Float32Array(WIDTH * HEIGHT)

  const cloud = (x, y, size, octaves = 5) => {
    let total = 0
    for (let step = 0; step < octaves; step++) {
      total += noise((x / size) * 2 ** step + step * 17, (y / size) * 2 ** step) * 0.58 ** step
    }
    return total / 1.6
  }
  const layer = (amountAt, [left, top, right, bottom] = [0, 0, WIDTH, HEIGHT]) => {
    for (let y = Math.max(0, top | 0); y < Math.min(HEIGHT, bottom); y++) {
      for (let x = Math.max(0, left | 0); x < Math.min(WIDTH, right); x++) {
        depth[y * WIDTH + x] += amountAt(x, y)
      }
    }
  }
  /** `amountAt` is given the distance from the centre, with 1 at the ragged rim. */
  const blot = (cx, cy, radius, amountAt) =>
    layer(
      (x, y) => amountAt(Math.hypot(x - cx, y - cy) / radius + cloud(x, y, radius * 1.1, 4) * 0.22),
      [cx - radius * 2, cy - radius * 2, cx + radius * 2, cy + radius * 2],
    )
  const fibres = (count, strength) => {
    for (let made = 0; made < count; made++) {
      let [x, y, heading] = [random() * WIDTH, random() * HEIGHT, random() * 7]
      const amount = (random() - 0.42) * strength
      for (let left = 8 + random() ** 3 * 70; left > 0; left--) {
        heading += (random() - 0.5) * 0.35
        x += Math.cos(heading)
        y += Math.sin(heading)
        layer(() => amount, [x, y, Math.floor(x) + 1, Math.floor(y) + 1])
      }
    }
  }
  const save = (colorOf) => {
    const data = Buffer.alloc(depth.length * 4)
    depth.forEach((value, at) =>
      data.set(
        colorOf(value).map((part) => within(part, 0, 255)),
        at * 4,
      ),
    )
    const picture = jpeg.encode({ data, width: WIDTH, height: HEIGHT }, 80)
    writeFileSync(`assets/card/${name}.jpg`, picture.data)
  }
  return { random, cloud, layer, blot, fibres, save }
}

/** The distance to the nearest edge, less toward the corners. */
const inset = (x, y) =>
  -46 * Math.log([x, y, WIDTH - x, HEIGHT - y].reduce((all, gap) => all + Math.exp(-gap / 46), 0))

function parchment(name, burn, wear) {
  const sheet = createSheet(name)
  const { random, cloud, layer, blot, fibres, save } = sheet
  layer((x, y) => {
    const rim = inset(x, y) + cloud(x, y, 130) * 20
    const cockle = cloud(x, y, 95, 4) - cloud(x + 2, y + 3, 95, 4)
    return (
      0.16 +
      cloud(x, y, 380, 7) * 0.13 +
      cockle * 0.2 +
      (random() - 0.5) * 0.07 +
      ease(210, -10, rim) ** 2 * 0.52 +
      ease(26, -22, rim) ** 2 * burn
    )
  })
  fibres(5200, 0.2)
  // Foxing gathers in drifts, and mostly where hands have been.
  for (let tries = 0; tries < 2600; tries++) {
    const [x, y] = [random() * WIDTH, random() * HEIGHT]
    const margin = ease(240, 40, inset(x, y))
    if (random() > (0.04 + margin * 0.4) * ease(-0.1, 0.5, cloud(x, y, 260, 2))) continue
    const strength = 0.14 + random() * (0.2 + margin * 0.35)
    const radius = 2 + random() ** 4 * (6 + margin * 16)
    blot(x, y, radius, (out) => strength * (ease(1, 0.2, out) * 0.75 + ease(1.9, 0, out) * 0.35))
  }
  wear(sheet)
  // A stain takes blue first and red last, as rust and old size do.
  save((value) => [
    252 * Math.exp(-0.4 * value),
    243 * Math.exp(-0.72 * value),
    220 * Math.exp(-1.3 * value),
  ])
}

const tideMark = (out) => ease(1.02, 0.99, out) * (0.05 + ease(0.8, 1, out) ** 3 * 0.2)

parchment('scorched', 1.9, ({ blot }) => {
  blot(1090, 420, 70, (out) => ease(1.5, 0, out) ** 2 * 0.9)
  blot(-10, 1010, 90, (out) => ease(1.5, 0, out) ** 2 * 0.7)
})

parchment('folded', 0.6, ({ cloud, layer }) => {
  // A fold is a worn line, with shadow on one side and light on the other.
  const fold = (gap, worn) =>
    Math.exp(-((gap / 1.5) ** 2)) * (0.15 + worn * 0.16) +
    Math.exp(-Math.abs(gap) / 34) * (gap > 0 ? 0.09 : -0.045)
  layer((x, y) => {
    const [wander, worn] = [cloud(x, y, 150, 3) * 2, cloud(x, y, 22, 2)]
    return [x - WIDTH / 2, y - HEIGHT / 2].reduce((all, gap) => all + fold(gap + wander, worn), 0)
  })
})

parchment('stained', 0.9, ({ blot }) => {
  for (const radius of [330, 260]) blot(1060, 1330, radius, tideMark)
  for (const radius of [250, 150]) blot(10, 40, radius, tideMark)
  blot(1040, 520, 110, tideMark)
})

const slate = createSheet('slate')
slate.layer(
  (x, y) =>
    (0.45 + ease(-20, 420, inset(x, y)) * 0.55) *
    (1 + slate.cloud(x, y, 300, 8) * 0.42 + (slate.random() - 0.5) * 0.36),
)
slate.fibres(1500, 0.6)
slate.save((value) => [value * 36, value * 35, value * 35])
