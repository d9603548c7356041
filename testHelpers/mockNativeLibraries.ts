// Mocks each native-only library, with the behavior that it has on a phone.
import { createFakeFileSystem } from '../dev/fakes/fakeFileSystem';
import { createFakeStorage } from '../dev/fakes/fakeStorage';

export const mockFileSystem = createFakeFileSystem();
const mockStorage = createFakeStorage();

async function mockRejectExistingPath(path: string) {
  if (await mockFileSystem.exists(path)) {
    throw new Error(`EEXIST: ${path}`);
  }
}

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: mockFileSystem.documentsDirectory,
  CachesDirectoryPath: mockFileSystem.cacheDirectory,
  pickFile: jest.fn(),
  mkdir: mockFileSystem.makeDirectory,
  readdir: mockFileSystem.listDirectory,
  exists: mockFileSystem.exists,
  writeFile: mockFileSystem.writeBase64,
  appendFile: mockFileSystem.appendBase64,
  readFile: (path: string) => mockFileSystem.readBase64(path),
  read: (path: string, length: number, offset: number) =>
    mockFileSystem.readBase64(path, { offset, length }),
  stat: async (path: string) => ({ size: await mockFileSystem.getFileSize(path) }),
  async unlink(path: string) {
    if (!(await mockFileSystem.exists(path))) {
      throw new Error(`ENOENT: ${path}`);
    }
    await mockFileSystem.removePath(path);
  },
  async moveFile(sourcePath: string, destinationPath: string) {
    await mockRejectExistingPath(destinationPath);
    await mockFileSystem.moveFile(sourcePath, destinationPath);
  },
  async copyFile(sourcePath: string, destinationPath: string) {
    await mockRejectExistingPath(destinationPath);
    await mockFileSystem.writeBase64(destinationPath, await mockFileSystem.readBase64(sourcePath));
  },
}));

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async ({ fileName }) => {
    const filePath = `/cache/${fileName}8675309.pdf`;
    mockFileSystem.files.set(filePath, '%PDF from the library');
    return { filePath };
  }),
}));

jest.mock('react-native-webview', () => {
  const { Component, createElement } = require('react');
  class WebView extends Component {
    injectJavaScript() {}

    render() {
      return createElement('WebView', this.props);
    }
  }
  return { WebView };
});

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockStorage,
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => () => {}),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-sensitive-info', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  deleteItem: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: false })) }));
