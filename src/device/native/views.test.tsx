import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PICKED_FILE } from '@test/fakeDevice';
import { renderComponent } from '@test/render';
import { AndroidDatePicker, IosDatePicker } from './DatePicker';
import { HtmlView } from './HtmlView';
import { PdfView } from './PdfView';

const mockInjectJavaScript = jest.fn();

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({
  WebView: ({ ref, ...props }) => {
    const { View } = jest.requireActual('react-native');
    ref.current = { injectJavaScript: mockInjectJavaScript };
    return <View {...props} />;
  },
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKER_PROPS = { title: 'Date', value: '2026-03-10', onCancel: jest.fn() };

test('the Android date dialog returns the local date that was picked', () => {
  const onPick = jest.fn();
  render(<AndroidDatePicker {...PICKER_PROPS} onPick={onPick} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2026, 2, 1, 0, 30));

  expect(onPick).toHaveBeenCalledWith('2026-03-01');
});

test('the Android date dialog is not reopened by a render', () => {
  DateTimePickerAndroid.open.mockClear();
  render(<AndroidDatePicker {...PICKER_PROPS} onPick={jest.fn()} />);

  screen.rerender(<AndroidDatePicker {...PICKER_PROPS} onPick={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the iOS calendar returns only the confirmed date', async () => {
  const onPick = jest.fn();
  const { user } = renderComponent(<IosDatePicker {...PICKER_PROPS} onPick={onPick} />);
  const doneButton = await screen.findByRole('button', { name: 'Done' });

  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2026, 2, 5));
  await user.press(doneButton);

  expect(onPick.mock.calls).toEqual([['2026-03-05']]);
});

test('the web view receives its message as a string literal once it has loaded', () => {
  render(<HtmlView html="" label="Chart" message={'"); alert("'} />);
  expect(mockInjectJavaScript).not.toHaveBeenCalled();

  fireEvent(screen.getByLabelText('Chart'), 'loadEnd');

  expect(mockInjectJavaScript).toHaveBeenCalledWith(
    String.raw`window.postMessage("\"); alert(\"", '*'); true;`,
  );
});

test('the PDF view checks certificates', () => {
  render(<PdfView file={PICKED_FILE} onError={jest.fn()} />);

  expect(screen.UNSAFE_getByType('Pdf').props.trustAllCerts).toBe(false);
});
