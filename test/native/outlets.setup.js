jest.mock('react-native-view-shot', () => require('./outlets').viewShot)
jest.mock('expo-media-library/legacy', () => require('./outlets').mediaLibrary)
jest.mock('expo-clipboard', () => require('./outlets').clipboard)
