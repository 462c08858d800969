// Every message, as the end that receives it checks it. docs/protocol.md describes them.
import { z } from 'zod'

const id = z.string().min(1).max(64)
const name = z.string().max(1000)
const percent = z.number().min(0).max(100).transform(Math.round)
const count = z.int().nonnegative()
const playState = z.enum(['stopped', 'playing', 'paused'])

const message = <T extends string, Shape extends z.ZodRawShape>(t: T, shape: Shape) =>
  z.object({ v: z.literal(1), t: z.literal(t), ...shape })

const clientMessage = z.discriminatedUnion('t', [
  message('join', { code: name.optional(), token: id.optional(), deviceName: name.optional() }),
  message('play', { playerId: id }),
  message('stop', { playerId: id.optional() }),
  message('volume', { playerId: id, value: percent }),
  message('effect', { effectId: id.nullable(), mix: percent, playerId: id.optional() }),
  message('playlist', {
    action: z.enum(['play', 'pause', 'next', 'previous']),
    playlistId: id.optional(),
  }),
  message('reorder', { playerId: id, position: count }),
  message('sync', {}),
  message('alive', {}),
])

/** What most tiles lack is left out, because a phone pays for every byte eight times. */
const mirroredPlayer = z.object({
  id,
  name,
  state: playState,
  volume: percent,
  /** An index into the board's `types`. */
  type: count.optional(),
  durationMs: count.optional(),
  loop: z.boolean().optional(),
  restartOnTap: z.boolean().optional(),
  missing: z.boolean().optional(),
  effectId: id.optional(),
  mix: percent.optional(),
})

const mirroredBoard = z.object({
  id,
  name,
  effectId: id.nullable(),
  mix: percent,
  types: z.array(z.object({ name, color: z.string().regex(/^#[\da-f]{6}$/i) })),
  players: z.array(mirroredPlayer),
  /** `track` counts from 1. A track's name is its file's, so it stays on the host. */
  playlists: z.array(
    z.object({ id, name, state: playState, trackCount: count, track: count.optional() }),
  ),
})

export const stateMessage = message('state', { rev: count, board: mirroredBoard.nullable() })

const refusal = <Reason extends string, Shape extends z.ZodRawShape>(
  reasons: readonly Reason[],
  shape: Shape,
) => z.object({ ok: z.literal(false), reason: z.enum(reasons), ...shape })

export const joinReply = z.union([
  z.object({ ok: z.literal(true), token: id }),
  refusal(['wrong-code'], { triesLeft: count }),
  refusal(['wait'], { waitMs: count }),
  refusal(['full', 'locked', 'expired', 'invalid'], {}),
])

export const aliveReply = z.object({ rev: count })

export type ClientMessage = z.infer<typeof clientMessage>
export type JoinMessage = Extract<ClientMessage, { t: 'join' }>
export type JoinReply = z.infer<typeof joinReply>
export type Refusal = Extract<JoinReply, { ok: false }>
export type StateMessage = z.infer<typeof stateMessage>
export type MirroredBoard = z.infer<typeof mirroredBoard>
export type MirroredPlayer = z.infer<typeof mirroredPlayer>

/** Null unless it is valid. The payload may leave out `t`, which the event's name gives. */
export function readClientMessage(event: unknown, payload: unknown): ClientMessage | null {
  if (typeof payload !== 'object') return null
  const { data } = clientMessage.safeParse({ t: event, ...payload })
  return data && data.t === event ? data : null
}
