// The two promises of privacy that are kept at run time, where `expo prebuild` cannot show them.
import NetInfo from '@react-native-community/netinfo'
import { disk } from '@test/native/disk'
import { prepareAudioFolder } from './audioFolder'
import './discovery'

test('the audio folder is kept out of iCloud', async () => {
  disk.reset()
  await prepareAudioFolder()
  expect([...disk.keptFromCloud]).toEqual([expect.stringMatching(/Documents\/audio\/?$/)])
})

test('NetInfo never probes the internet', () => {
  const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls
  expect(reachabilityShouldRun()).toBe(false)
})
