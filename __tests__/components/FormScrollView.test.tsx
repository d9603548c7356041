import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from '../../components/layout/FormScrollView';

/** Opens the keyboard over a 50 dp field at `fieldTop`, which leaves the view 200 dp high. */
function openKeyboard(fieldTop: number) {
  const focusedInput = {
    measureLayout: (_ancestor: unknown, report: (...frame: number[]) => void) =>
      report(0, fieldTop, 300, 50),
  };
  (jest.spyOn(TextInput.State, 'currentlyFocusedInput') as jest.Mock).mockReturnValue(focusedInput);
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.instance.getNativeScrollRef.mockReturnValue({});
  scrollView.instance.scrollTo.mockClear();

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return scrollView.instance.scrollTo;
}

it('scrolls a field that the keyboard covers into view', () => {
  expect(openKeyboard(400)).toHaveBeenCalledWith({ y: 282 });
});

it('does not scroll a field that is still visible', () => {
  expect(openKeyboard(40)).not.toHaveBeenCalled();
});
