import { pickFile } from '@dr.pogodin/react-native-fs';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { ThemeProvider } from '@rneui/themed';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { launchImageLibrary } from 'react-native-image-picker';
import { getItem, setItem } from 'react-native-sensitive-info';
import Share from 'react-native-share';
import { WebView } from 'react-native-webview';
import { createNativeAdapters } from '../../adapters/native/createNativeAdapters';
import type { Adapters, SignatureCanvasHandle } from '../../adapters/types';
import { mockFileSystem } from '../../testHelpers/mockNativeLibraries';

describe.each(['ios', 'android'] as const)('on %s', platform => {
  let adapters: Adapters;

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
    adapters = createNativeAdapters(null);
  });

  it('stores the token without a biometric prompt', async () => {
    await adapters.secureStorage.setItem('token', 'secret');

    expect(setItem).toHaveBeenCalledWith('token', 'secret', { accessControl: 'none' });
  });

  it.each([
    [{ value: 'secret' }, 'secret'],
    [null, null],
  ])('reads the keychain item %j as %j', async (item, expectedValue) => {
    (getItem as jest.Mock).mockResolvedValue(item);

    expect(await adapters.secureStorage.getItem('token')).toBe(expectedValue);
  });

  it('turns off the reachability request', () => {
    const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall!;

    expect(reachabilityShouldRun!()).toBe(false);
  });

  it('treats an unknown connection state as connected', () => {
    const listener = jest.fn();
    adapters.connectivity.subscribe(listener);

    (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({
      isConnected: null,
      isInternetReachable: false,
    });

    expect(listener).toHaveBeenCalledWith(true);
  });

  it('writes a white US Letter PDF', async () => {
    await adapters.pdfWriter.writePdf('<p>Text</p>');

    expect(generatePDF).toHaveBeenCalledWith(
      expect.objectContaining({ width: 612, height: 792, padding: 36, bgColor: '#FFFFFF' }),
    );
  });

  it('needs CSS page margins on Android only', () => {
    expect(adapters.pdfWriter.needsCssPageMargins).toBe(platform === 'android');
  });

  it('shares several files by URL and without file names', async () => {
    await adapters.shareSheet.shareFiles(['/cache/a.csv', '/cache/b.csv'], 'text/csv');

    expect(Share.open).toHaveBeenCalledWith({
      urls: ['file:///cache/a.csv', 'file:///cache/b.csv'],
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it.each([
    [{ didCancel: true }, { status: 'cancelled' }],
    [{ errorCode: 'permission' as const }, { status: 'denied' }],
    [{ assets: [{ type: 'image/png' }] }, { status: 'unreadable' }],
    [
      { assets: [{ type: 'image/jpg', base64: 'AAAA' }] },
      { status: 'picked', mimeType: 'image/jpeg', base64: 'AAAA' },
    ],
  ])('maps the image picker response %j', async (response, expectedResult) => {
    jest.mocked(launchImageLibrary).mockResolvedValue(response);

    expect(await adapters.imagePicker.pickImage({ maxWidth: 1, maxHeight: 1 })).toEqual(
      expectedResult,
    );
  });

  it('copies each picked file into the cache', async () => {
    mockFileSystem.files.set('content://prices', 'abc');
    jest.mocked(pickFile).mockResolvedValue(['content://prices']);
    await adapters.filePicker.pickFile();

    expect(await adapters.filePicker.pickFile()).toEqual({
      path: '/cache/picked-file',
      sizeBytes: 3,
    });
  });

  it('reports a cancelled file pick as null', async () => {
    jest.mocked(pickFile).mockResolvedValue([]);

    expect(await adapters.filePicker.pickFile()).toBeNull();
  });

  it('moves a file over an existing one', async () => {
    mockFileSystem.files.set('/cache/new', 'new').set('/cache/old', 'old');

    await adapters.fileSystem.moveFile('/cache/new', '/cache/old');

    expect(mockFileSystem.files.get('/cache/old')).toBe('new');
  });

  it('reads a byte range', async () => {
    mockFileSystem.files.set('/cache/file', 'abcdef');

    expect(
      atob(await adapters.fileSystem.readBase64('/cache/file', { offset: 1, length: 3 })),
    ).toBe('bcd');
  });

  it('lets the HTML view run no script and open no URL', () => {
    render(<adapters.components.HtmlView html="" accessibilityLabel="Preview" />);

    const { props } = screen.UNSAFE_getByType(WebView);
    expect(props).toMatchObject({ javaScriptEnabled: false, originWhitelist: ['*'] });
    expect(
      ['about:blank', 'https://example.com'].map(url =>
        props.onShouldStartLoadWithRequest({ url }),
      ),
    ).toEqual([true, false]);
  });

  it('reads no strokes before the signature page has loaded', async () => {
    const ref = createRef<SignatureCanvasHandle>();

    render(<adapters.components.SignatureCanvas ref={ref} onStrokeStart={() => {}} />);

    expect(await ref.current!.readStrokes()).toEqual([]);
  });

  it('reports the picked date', () => {
    const onSelect = jest.fn();
    const date = new Date(2027, 0, 2);
    render(
      <ThemeProvider>
        <adapters.components.DatePicker
          value={new Date()}
          onSelect={onSelect}
          onDismiss={() => {}}
        />
      </ThemeProvider>,
    );
    const pickerProps =
      platform === 'ios'
        ? screen.UNSAFE_getByType(DateTimePicker).props
        : (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];

    pickerProps.onValueChange({}, date);

    expect(onSelect).toHaveBeenCalledWith(date);
  });
});
