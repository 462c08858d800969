// A file or a folder in the review. A folder's controls set all of its files.
import { View } from 'react-native'
import { showTypeMenu } from '@/boards/typeMenu'
import { useCatalog } from '@/db/catalog'
import { UNTYPED } from '@/lib/colors'
import { countText, lengthText, sizeText } from '@/lib/wording'
import { askName, showMenu } from '@/ui/ask'
import { GlyphButton } from '@/ui/Button'
import { Glyph } from '@/ui/Glyph'
import { themed } from '@/ui/paint'
import { Pill } from '@/ui/Pill'
import { Press } from '@/ui/Press'
import { space, THUMB } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { useTextScale } from '@/ui/width'
import { offeredSound } from '../audition'
import { AuditionButton } from '../AuditionControls'
import { FILE_NAME_LIMIT, lastFolder } from '../naming'
import { shared, type Edit, type Entry } from './review'

interface Editing {
  /** Null when the files go to the Library, where they have no type or Loop. */
  boardId: string | null
  onEdit: (targets: readonly Entry[], edit: Edit) => void
}

function TileControls(props: Editing & { boardId: string; name: string; entries: Entry[] }) {
  const { boardId, name, entries, onEdit } = props
  const textScale = useTextScale()
  const typeId = shared(entries, ({ choice }) => choice.typeId)
  const loop = shared(entries, ({ choice }) => choice.loop) === true
  const type = useCatalog(({ soundTypes }) => soundTypes.get(typeId ?? '')) ?? UNTYPED
  const typeName = typeId === undefined ? 'Mixed' : type.name

  const chooseType = () =>
    showTypeMenu({ overline: name, boardId, typeId }, ({ id }) => onEdit(entries, { typeId: id }))

  return (
    <>
      <View style={{ maxWidth: 40 + 64 * textScale }}>
        <Pill
          label={`Type of ${name}: ${typeName}`}
          text={typeName}
          dot={typeId === undefined ? undefined : type.color}
          onPress={chooseType}
        />
      </View>
      <GlyphButton
        role="switch"
        aria-checked={loop}
        label={`Loop ${name}`}
        glyph={loop ? 'repeat-on' : 'repeat'}
        tone={loop ? 'accentInk' : 'muted'}
        onPress={() => onEdit(entries, { loop: !loop })}
      />
    </>
  )
}

export function FolderRow(props: Editing & { folder: string | null; entries: Entry[] }) {
  const { folder, entries, boardId, onEdit } = props
  const styles = useStyles()
  const name = folder === null ? 'All files' : lastFolder(folder)
  const playlist = entries.find(({ choice }) => choice.playlist)?.choice.playlist
  const leftOut = entries.every((entry) => entry.leftOut)
  const open = entries.filter((entry) => !entry.present && !entry.leftOut)
  const parent = folder?.split('/').at(-2)
  const count = `${playlist ? 'Playlist of ' : ''}${countText(entries.length, 'sound')}`
  const detail = parent ? `${count} · in ${parent}` : count

  const menu = () =>
    showMenu({ overline: countText(entries.length, 'sound'), title: folder ?? name }, [
      !!boardId &&
        folder !== null && {
          label: playlist ? 'Make them tiles' : 'Make it a playlist',
          glyph: playlist ? 'grid-view' : 'queue-music',
          run: () => onEdit(entries, { playlist: playlist ? undefined : name, leftOut: false }),
        },
      {
        label: leftOut ? 'Include them' : 'Leave them out',
        glyph: leftOut ? 'add-circle-outline' : 'remove-circle-outline',
        run: () => onEdit(entries, { leftOut: !leftOut }),
      },
    ])

  return (
    <View style={[styles.row, styles.folder]}>
      <Press
        flat
        label={`Options for ${folder ?? name}`}
        accessibilityHint={detail}
        style={styles.heading}
        onPress={menu}
      >
        <View style={styles.icon}>
          <Glyph name={playlist ? 'queue-music' : 'folder'} tone="gold" />
        </View>
        <View style={styles.shrinking}>
          <Txt kind="label" lines={1}>
            {name}
          </Txt>
          <Txt kind="caption" tone="muted" lines={1}>
            {detail}
          </Txt>
        </View>
        <Glyph name="expand-more" size={18} tone="muted" />
      </Press>
      {boardId && !playlist && open.length > 0 && (
        <TileControls {...props} boardId={boardId} name={folder ?? name} entries={open} />
      )}
    </View>
  )
}

export function EntryRow({ entry, boardId, onEdit }: Editing & { entry: Entry }) {
  const styles = useStyles()
  const { choice, source, facts, leftOut, present } = entry
  const edit = (change: Edit) => onEdit([entry], change)
  const idle = leftOut || present
  const standing = leftOut ? 'Left out' : present ? 'Already there' : sizeText(source.size)
  const detail = `${lengthText(facts.durationMs)} · ${standing}`

  const rename = () =>
    askName({
      title: 'Rename sound',
      action: 'Rename',
      limit: FILE_NAME_LIMIT,
      initial: choice.name,
      async submit(name) {
        edit({ name })
        return true
      },
    })

  const menu = () =>
    showMenu({ overline: source.name, title: choice.name }, [
      !idle && { label: 'Rename', glyph: 'edit', run: rename },
      {
        label: leftOut ? 'Include it' : 'Leave it out',
        glyph: leftOut ? 'add-circle-outline' : 'remove-circle-outline',
        run: () => edit({ leftOut: !leftOut }),
      },
    ])

  return (
    <View style={styles.row}>
      <AuditionButton sound={offeredSound(entry, choice.name)} />
      <Press
        flat
        label={`Options for ${choice.name}`}
        accessibilityHint={detail}
        style={styles.words}
        onPress={menu}
      >
        <Txt kind="label" tone={idle ? 'muted' : 'ink'} lines={1} style={leftOut && styles.struck}>
          {choice.name}
        </Txt>
        <Txt kind="caption" tone="muted" lines={1}>
          {detail}
        </Txt>
      </Press>
      {boardId && !idle && !choice.playlist && (
        <TileControls boardId={boardId} name={choice.name} entries={[entry]} onEdit={onEdit} />
      )}
    </View>
  )
}

const useStyles = themed((paint) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  folder: { backgroundColor: paint.well },
  heading: { flex: 1, minHeight: THUMB, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  icon: { width: THUMB, alignItems: 'center' },
  shrinking: { flexShrink: 1, gap: 2 },
  words: { flex: 1, minHeight: THUMB, justifyContent: 'center', gap: 2 },
  struck: { textDecorationLine: 'line-through' },
}))
