// What a board shows in place of its tiles.
import { addToBoard } from '@/library/adding'
import { Blank } from '@/ui/Blank'
import { Button } from '@/ui/Button'

export const NoMatches = ({ onClear }: { onClear: () => void }) => (
  <Blank glyph="search-off" title="No players match" message="Try another type or other words.">
    <Button label="Show every player" onPress={onClear} />
  </Blank>
)

export const NoSounds = ({ boardId }: { boardId: string }) => (
  <Blank
    glyph="graphic-eq"
    title="No sounds yet"
    message="Each file becomes a player: a tile that you tap to play, and hold to move. MP3, M4A, WAV, Ogg and FLAC all play, and stay on this device."
  >
    <Button
      kind="main"
      glyph="library-add"
      label="Pick audio files"
      onPress={() => addToBoard(boardId, 'files')}
    />
    <Button
      glyph="create-new-folder"
      label="Pick a whole folder"
      onPress={() => addToBoard(boardId, 'folder')}
    />
  </Blank>
)
