jest.mock('react-native-zip-archive', () => require('./zip'))
