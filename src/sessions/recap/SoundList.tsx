// Every sound of a session. A name can spoil the plot, so each can be hidden or renamed on the card.
import { useState } from 'react'
import type { GameSession } from '@/db/tables'
import { countText } from '@/lib/wording'
import { askName, showMenu } from '@/ui/ask'
import { Button } from '@/ui/Button'
import { Part, RowGroup } from '@/ui/Rows'
import { Txt } from '@/ui/Txt'
import { nameOnCard } from '../edits'
import type { Counted } from '../figures'
import { SoundRow } from '../SoundRow'
import { SESSION_LIMITS } from '../systems'

const SHOWN_AT_FIRST = 20

function showChoices(sessionId: string, { id, name, count }: Counted, onCard?: string | null) {
  showMenu({ overline: countText(count, 'play'), title: name }, [
    {
      label: 'Rename on card',
      glyph: 'edit',
      run: () =>
        askName({
          overline: 'Only the card changes',
          title: 'Rename on card',
          action: 'Save',
          initial: onCard ?? name,
          limit: SESSION_LIMITS.cardName,
          submit: (typed) => nameOnCard(sessionId, id, typed === name ? undefined : typed),
        }),
    },
    onCard !== null && {
      label: 'Hide from card',
      detail: 'Its plays still count in the totals.',
      glyph: 'visibility-off',
      run: () => nameOnCard(sessionId, id, null),
    },
    onCard !== undefined && {
      label: onCard === null ? 'Show on card' : 'Use its own name',
      glyph: 'undo',
      run: () => nameOnCard(sessionId, id, undefined),
    },
  ])
}

export function SoundList({ session, sounds }: { session: GameSession; sounds: Counted[] }) {
  const [all, setAll] = useState(false)
  const shown = all ? sounds : sounds.slice(0, SHOWN_AT_FIRST)
  return (
    <Part title="Every sound">
      <Txt kind="meta" tone="muted">
        Would a name spoil the plot? Tap it to rename it or hide it on the card.
      </Txt>
      <RowGroup>
        {shown.map((sound) => {
          const onCard = session.cardNames?.[sound.id]
          return (
            <SoundRow
              key={sound.id}
              sound={sound}
              note={
                onCard === null ? 'Hidden from the card' : onCard && `On the card as “${onCard}”`
              }
              onPress={() => showChoices(session.id, sound, onCard)}
            />
          )
        })}
      </RowGroup>
      {shown.length < sounds.length && (
        <Button
          kind="quiet"
          label={`Show all ${sounds.length} sounds`}
          onPress={() => setAll(true)}
        />
      )}
    </Part>
  )
}
