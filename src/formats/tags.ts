// What music-metadata reads from a file's headers, by random access.
import { parseFromTokenizer } from 'music-metadata'
import { AbstractRandomAccessTokenizer, EndOfStreamError } from 'strtok3'
import type { INormalizedReadChunkOptions } from 'strtok3'
import type { ByteSource } from '@/platform/fileTypes'
import type { Extension } from './types'

class SourceTokenizer extends AbstractRandomAccessTokenizer {
  fileInfo

  constructor(
    private file: ByteSource,
    extension: Extension,
  ) {
    super()
    this.fileInfo = { size: file.size, path: `file.${extension}` }
  }

  protected async readAt(target: Uint8Array, wanted: INormalizedReadChunkOptions) {
    const bytes = await this.file.read(wanted.position, wanted.length)
    if (bytes.length < wanted.length && !wanted.mayBeLess) throw new EndOfStreamError()
    target.set(bytes)
    return bytes.length
  }
}

/** A broken tag gives nothing, since the sound beside it may be fine. */
export async function readTags(file: ByteSource, extension: Extension) {
  const tokenizer = new SourceTokenizer(file, extension)
  const tags = await parseFromTokenizer(tokenizer, { skipCovers: true }).catch(() => undefined)
  return { title: tags?.common.title, statedSeconds: tags?.format.duration ?? 0 }
}
