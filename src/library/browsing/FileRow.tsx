import { memo } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useCatalog } from '@/db/catalog'
import type { AudioFile } from '@/db/tables'
import { countText, lengthText } from '@/lib/wording'
import { GlyphButton } from '@/ui/Button'
import { Glyph } from '@/ui/Glyph'
import { themed, usePaint } from '@/ui/paint'
import { Press } from '@/ui/Press'
import { space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { Waveform } from '@/ui/Waveform'
import { useTextScale } from '@/ui/width'
import { storedSound } from '../audition'
import { AuditionButton } from '../AuditionControls'
import { relink } from '../relinking'
import { lastFolder } from '../naming'
import { countUses } from '../usage'

/** The least; large text makes a row taller. */
export const FILE_ROW_HEIGHT = 60

interface Props {
  file: AudioFile
  /** Makes it a checkbox. */
  ticked?: boolean
  onPress: (file: AudioFile) => void
  onLongPress?: (file: AudioFile) => void
}

export const FileRow = memo(function FileRow({ file, ticked, onPress, onLongPress }: Props) {
  const styles = useStyles()
  const { gold } = usePaint()
  const room = useWindowDimensions().width / useTextScale()
  const outlineWidth = room < 300 ? 0 : room < 600 ? 48 : 160
  const uses = useCatalog((catalog) => countUses(catalog, file.id))
  const { displayName, titleTag, sourceFolder, missing, waveform } = file
  const detail = [
    missing ? 'Missing' : uses === 0 ? 'Unused' : countText(uses, 'use'),
    titleTag !== displayName && titleTag,
    sourceFolder && lastFolder(sourceFolder),
  ]
    .filter(Boolean)
    .join(' · ')

  return (
    <View style={[styles.row, ticked && styles.ticked]}>
      {missing ? (
        <GlyphButton
          label={`Relink ${displayName}`}
          glyph="link-off"
          tone="danger"
          onPress={() => relink(file.id)}
        />
      ) : (
        <AuditionButton sound={storedSound(file)} />
      )}
      <Press
        flat
        role={ticked === undefined ? 'button' : 'checkbox'}
        aria-checked={ticked}
        label={displayName}
        accessibilityHint={`${lengthText(file.durationMs)} · ${detail}`}
        style={styles.body}
        onPress={() => onPress(file)}
        onLongPress={onLongPress && (() => onLongPress(file))}
      >
        <View style={styles.words}>
          <Txt kind="label" tone={missing ? 'muted' : 'ink'} lines={1}>
            {displayName}
          </Txt>
          <Txt kind="meta" tone={missing ? 'danger' : 'muted'} lines={1}>
            {detail}
          </Txt>
        </View>
        {!!waveform && outlineWidth > 0 && !missing && ticked === undefined && (
          <Waveform waveform={waveform} color={gold} width={outlineWidth} height={22} />
        )}
        <Txt kind="mono" tone="muted" style={styles.length}>
          {lengthText(file.durationMs)}
        </Txt>
        {ticked !== undefined && (
          <Glyph
            name={ticked ? 'check-circle' : 'radio-button-unchecked'}
            tone={ticked ? 'accentInk' : 'muted'}
          />
        )}
      </Press>
    </View>
  )
})

const useStyles = themed((paint) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.md },
  ticked: { backgroundColor: paint.wash },
  body: {
    flex: 1,
    minHeight: FILE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingRight: space.lg,
    borderBottomWidth: 1,
    borderColor: paint.hairline,
  },
  words: { flex: 1, minWidth: 0 },
  length: { minWidth: 40, textAlign: 'right' },
}))
