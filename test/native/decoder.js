// react-native-audio-api's decoder of files in memory. It reads WAV; other formats give silence.
const decodeWav = require('@audio/decode-wav').default

async function decodeAudioData(buffer) {
  const bytes = new Uint8Array(buffer)
  const isWav = String.fromCharCode(...bytes.subarray(0, 4)) === 'RIFF'
  const channels = isWav ? (await decodeWav(bytes)).channelData : [new Float32Array(128)]
  return { numberOfChannels: channels.length, getChannelData: (index) => channels[index] }
}

module.exports = { decodeAudioData }
