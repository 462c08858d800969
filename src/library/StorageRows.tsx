// The space that audio takes, and the ways to tidy it.
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { useCatalog } from '@/db/catalog'
import { countText, sizeText } from '@/lib/wording'
import { freeBytes } from '@/platform/audioFolder'
import { Meter } from '@/ui/Meter'
import { ListRow, RowGroup } from '@/ui/Rows'
import { space } from '@/ui/tokens'
import { Txt } from '@/ui/Txt'
import { askToDeleteFiles } from './browsing/fileActions'
import { relinkFolder } from './relinking'
import { missingFiles, storedBytes, unusedFiles } from './usage'

export function StorageRows() {
  const files = useCatalog(({ audioFiles }) => audioFiles)
  const unused = useCatalog(useShallow(unusedFiles))
  const missing = useCatalog((catalog) => missingFiles(catalog).length)
  const used = storedBytes([...files.values()])
  const [free, setFree] = useState<number | null>(null)
  useEffect(() => void freeBytes().then(setFree, () => setFree(null)), [used])

  return (
    <RowGroup>
      <View style={styles.usage}>
        <Txt kind="figure">{sizeText(used)}</Txt>
        <Meter label="Storage used" share={free === null ? 0 : used / (used + free)} />
        <Txt kind="meta" tone="muted">
          {countText(files.size, 'audio file')}
          {free !== null && ` · ${sizeText(free)} free`}
        </Txt>
      </View>
      {unused.length > 0 && (
        <ListRow
          label="Delete unused files"
          detail={`${countText(unused.length, 'kept file')} on no board or playlist · ${sizeText(storedBytes(unused))}`}
          glyph="cleaning-services"
          onPress={() => void askToDeleteFiles(unused)}
        />
      )}
      {missing > 0 && (
        <ListRow
          label="Relink from a folder"
          detail={`${countText(missing, 'file')} missing`}
          glyph="link"
          onPress={relinkFolder}
        />
      )}
    </RowGroup>
  )
}

const styles = StyleSheet.create({ usage: { gap: space.sm, padding: space.lg } })
