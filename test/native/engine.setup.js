// The real graph needs a sound card. The contract suite runs it; here the fake player stands in.
jest.mock('@/audio/engine', () => require('../standins/fakeEngine'))
