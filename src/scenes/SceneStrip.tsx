import { useCatalog } from '@/db/catalog'
import { scenesOf } from '@/db/select'
import type { Scene } from '@/db/tables'
import { useLive } from '@/playback/live'
import { GlyphButton } from '@/ui/Button'
import { feel } from '@/ui/feel'
import { Pill, PillStrip } from '@/ui/Pill'
import { isOnStage } from './mix'
import { recallScene } from './recall'
import { showSceneMenu, showScenes } from './sceneActions'

function ScenePill({ scene }: { scene: Scene }) {
  const catalog = useCatalog()
  const onStage = useLive((live) => isOnStage(catalog, live, scene))
  return (
    <Pill
      role="button"
      label={`Scene ${scene.name}`}
      text={scene.name}
      glyph={onStage ? 'bookmark' : 'bookmark-border'}
      chosen={onStage || undefined}
      aria-checked={undefined}
      accessibilityHint={onStage ? 'Playing now' : ''}
      onLongPress={() => showSceneMenu(scene)}
      onPress={() => {
        recallScene(scene)
        feel('trigger')
      }}
    />
  )
}

/** A board's scenes, just above the dock. It takes no room until there is one. */
export function SceneStrip({ boardId }: { boardId: string }) {
  const scenes = useCatalog((catalog) => scenesOf(catalog, boardId))
  if (scenes.length === 0) return null
  return (
    <PillStrip>
      {scenes.map((scene) => (
        <ScenePill key={scene.id} scene={scene} />
      ))}
      <GlyphButton
        label="Edit scenes"
        glyph="more-horiz"
        tone="muted"
        onPress={() => showScenes(boardId)}
      />
    </PillStrip>
  )
}
