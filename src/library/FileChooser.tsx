// TODO(LIBRARY)
import type { AudioFile } from '@/db/tables'

interface Props {
  file: AudioFile | undefined
  /** Of the waveform. */
  color: string
  problem: string | null
  /** `stored` resolves when the copy ends, to null if the file was refused. */
  onChoose: (name: string, stored: Promise<AudioFile | null>) => void
}

/** The Player Editor's file: "Choose file", "From Library", its waveform and an audition. */
export function FileChooser(_props: Props) {
  return null
}
