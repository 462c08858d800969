jest.mock('expo-document-picker', () => require('./picker').documentPicker)
