import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useCatalog } from '@/db/catalog'
import { typeOf, typesOf } from '@/db/select'
import type { Soundboard, SoundPlayer } from '@/db/tables'
import { UNTYPED } from '@/lib/colors'
import { secondsText } from '@/lib/wording'
import { FileChooser } from '@/library/FileChooser'
import { Button } from '@/ui/Button'
import { TitledFader } from '@/ui/Fader'
import { Field } from '@/ui/Field'
import { Gone } from '@/ui/Gone'
import { Page, PageScroll } from '@/ui/Page'
import { Pill, PillGroup } from '@/ui/Pill'
import { Panel, Part, RowGroup, ToggleRow } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { useLeaveGuard } from '@/ui/useLeaveGuard'
import { deleteTiles } from './tileActions'
import { editType } from './TypeTray'
import { usePlayerForm } from './usePlayerForm'

const FADE = { max: 10_000, step: 100, describe: secondsText }

export function PlayerEditor() {
  const { boardId, playerId } = useLocalSearchParams<{ boardId: string; playerId: string }>()
  const board = useCatalog(({ boards }) => boards.get(boardId))
  const player = useCatalog(({ players }) => players.get(playerId))
  // A deleted player stays on show while its screen slides away.
  const [opened] = useState(player)
  if (!board || (!opened && playerId !== 'new')) return <Gone thing="player" />
  return <PlayerForm board={board} player={player ?? opened} />
}

function PlayerForm({ board, player }: { board: Soundboard; player?: SoundPlayer }) {
  const form = usePlayerForm(board.id, player)
  const { values, edit } = form
  const parent = `/board/${board.id}` as const
  const leave = useLeaveGuard(form.unsaved, parent)
  const types = useCatalog((catalog) => typesOf(catalog, board.id))
  const file = useCatalog(({ audioFiles }) => audioFiles.get(values.audioFileId ?? ''))
  const { color } = useCatalog((catalog) => typeOf(catalog, values) ?? UNTYPED)

  const footer = (
    <>
      {player && (
        <Button kind="danger" label="Delete" onPress={() => void deleteTiles([player], leave)} />
      )}
      <Button
        kind="main"
        label="Save"
        busy={form.saving}
        style={styles.save}
        onPress={() => void form.submit().then((stored) => stored && leave())}
      />
    </>
  )

  return (
    <Page
      overline={board.name}
      title={player ? 'Edit player' : 'New player'}
      parent={parent}
      hue={color}
      footer={footer}
    >
      <PageScroll>
        <Field
          label="Name"
          placeholder="Door creak"
          value={values.name}
          problem={form.nameProblem}
          onChangeText={(name) => edit({ name })}
        />
        <FileChooser
          file={file}
          color={color}
          problem={form.fileProblem}
          onChoose={form.chooseFile}
        />
        <Part title="Sound type">
          <PillGroup label="Sound type">
            {[...types, { ...UNTYPED, id: null }].map((type) => (
              <Pill
                key={type.id}
                label={type.name}
                dot={type.color}
                chosen={type.id === values.typeId}
                onPress={() => edit({ typeId: type.id })}
              />
            ))}
            <Pill
              label="New type"
              glyph="add"
              onPress={() => void editType(board.id).then((typeId) => typeId && edit({ typeId }))}
            />
          </PillGroup>
        </Part>
        <Part title="Playback">
          <RowGroup>
            <ToggleRow
              label="Loop"
              glyph="repeat"
              on={values.loop}
              onChange={(loop) => edit({ loop })}
            />
            <ToggleRow
              label="Restart on tap"
              detail="A tap starts it again; its round button stops it."
              glyph="replay"
              on={values.restartOnTap}
              onChange={(restartOnTap) => edit({ restartOnTap })}
            />
          </RowGroup>
          <Panel style={styles.faders}>
            <TitledFader
              label="Volume"
              value={values.volume}
              onChange={(volume) => edit({ volume })}
            />
            <TitledFader
              label="Fade in"
              {...FADE}
              value={values.fadeInMs}
              onChange={(fadeInMs) => edit({ fadeInMs })}
            />
            <TitledFader
              label="Fade out"
              {...FADE}
              value={values.fadeOutMs}
              onChange={(fadeOutMs) => edit({ fadeOutMs })}
            />
          </Panel>
        </Part>
      </PageScroll>
    </Page>
  )
}

const styles = StyleSheet.create({
  save: { flex: 1 },
  faders: { gap: space.xs, paddingBottom: space.xs },
})
