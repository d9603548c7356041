import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { WebView } from 'react-native-webview';
import { extractBodyText } from '../../testHelpers/fileContent';
import { mockFileSystem } from '../../testHelpers/mockNativeLibraries';
import {
  advanceTime,
  completeOnboarding,
  fillFields,
  press,
} from '../../testHelpers/screenActions';
import signaturePadData from '../fixtures/signaturePadData.json';

function answerGetData(pointGroups: unknown) {
  const { props } = screen.UNSAFE_getByType(WebView);
  act(() => props.onLoadEnd());
  jest.spyOn(WebView.prototype, 'injectJavaScript').mockImplementation(script => {
    if (script.includes('getData')) {
      props.onMessage({ nativeEvent: { data: JSON.stringify(pointGroups) } });
    }
  });
}

it('completes a job from index.js with only the native libraries mocked', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const RootComponent = registerComponent.mock.lastCall![1]();
  render(<RootComponent />);
  await advanceTime();

  await completeOnboarding();
  await press('Quotes', 'New Quote', 'Add customer');
  await fillFields({ Name: 'José Nguyễn' });
  await press('Save', 'Failed capacitor', 'Present', 'Better');
  answerGetData(signaturePadData.dot);
  await press('Accept');
  expect(screen.getByText('Please sign before tapping Accept.')).toBeOnTheScreen();
  answerGetData(signaturePadData.signature);
  await press('Accept', 'Make invoice', 'Cash', 'Send PDF');
  await fillFields({ 'Business name': 'Polar Air' });
  await press('Save', 'Share');

  const [{ html }] = jest.mocked(generatePDF).mock.lastCall!;
  const [{ url }] = jest.mocked(Share.open).mock.lastCall!;
  expect(extractBodyText(html)).toMatch(/Polar Air.*PAID.*José Nguyễn.*Total \$377\.00/);
  expect(html).toMatch(/class="signature" alt="" src="data:image/);
  expect(html).not.toMatch(/https?:|url\(|@import|href=|src="(?!data:)/);
  expect(url).toMatch(/^file:\/\/\/cache\/.*\/Invoice-I-0001\.pdf$/);
  expect(mockFileSystem.files.get(url!.replace('file://', ''))).toBe('%PDF from the library');
});
