import fc from 'fast-check'
import { builtInTypes, newType } from '@/boards/rows'
import { guessLoop, guessType } from './guessing'
import { defaultName, inNaturalOrder, pathOf } from './naming'

test.each([
  ['01 - Into the Crypt.mp3', 'Into the Crypt'],
  ['1-03 Ambush.flac', 'Ambush'],
  ['07_door_creak.ogg', 'door creak'],
  ['412345__someone__sword_clash_v1.2_final.wav', 'sword clash v1.2 final'],
  ['1812 Overture.mp3', '1812 Overture'],
  ['3 Witches.m4a', '3 Witches'],
  ['0.5 second beep.wav', '0.5 second beep'],
  ['01.mp3', '01'],
  ['THUNDER.MP3', 'THUNDER'],
  ['Mt. Doom', 'Mt. Doom'],
  ['Tavern%20Night 100% - #2.mp3', 'Tavern%20Night 100% - #2'],
  ['Fore\u0302t.ogg', 'Forêt'],
  ['.mp3', 'Untitled'],
])('%s is named %s', (fileName, name) => expect(defaultName(fileName)).toBe(name))

test('no file is left without a name', () => {
  const named = fc.property(fc.string({ unit: 'binary' }), (text) => defaultName(text) !== '')
  fc.assert(named, { seed: 4 })
})

test('files are ordered by folder, with 2 before 10', () => {
  const paths = ['Act 2/door.wav', 'Act 2/Door 2.wav', 'Act 2/door 10.wav', 'Act 2/Écho.wav']
  paths.push('Act 2/zap.wav', 'Act 2/Boss/roar.wav', 'Act 2 extras/a.wav', 'Act 10/a.wav')
  const files = paths.map((path) => {
    const [, folder, name] = path.match(/(.*)\/(.*)/)
    return { folder, name }
  })
  expect(inNaturalOrder(files.reverse()).map(pathOf)).toEqual(paths)
})

test.each([
  ['Pack/Music', 'Goblins.mp3', 5, 'Music', false],
  ['Pack/SFX', 'Long collapse.wav', 90, 'SFX', false],
  ['Pack/Ambience', 'Crypt.ogg', 8, 'Ambient', true],
  ['Ambience/One-shots', 'Owl.wav', 3, 'SFX', false],
  ['Music', 'BattleLoop02.ogg', 40, 'Music', true],
  ['Loops', 'Battle theme (no loop).ogg', 40, 'Music', false],
  ['Music and SFX', 'Door.wav', 2, 'SFX', false],
  ['Pack/weather', 'Hail.wav', 2, 'Weather', false],
  [null, 'Heavy rain.mp3', 600, 'Ambient', false],
  [null, 'Loophole.mp3', 600, 'Music', false],
])('%s/%s of %i s is guessed to be %s', (folder, name, seconds, type, loop) => {
  const types = [...builtInTypes('board'), newType('board', 'Weather', '#2ec4b6', 3)]
  const clues = { name, folder, durationMs: seconds * 1000 }
  expect([guessType(clues, types).name, guessLoop(clues)]).toEqual([type, loop])
})
