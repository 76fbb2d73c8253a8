import TextRecognition from '@react-native-ml-kit/text-recognition';
import { fireEvent, screen, within } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { openApp, withStandIn } from './support/app';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  getCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: async () => ({ canceled: false, assets: [{ uri: 'file:///label.jpg' }] }),
}));

withStandIn();
afterEach(() => TextRecognition.recognize.mockRestore?.());

/** ML Kit's answer for these lines, one block each. */
const recognized = (...lines) => ({
  text: lines.join('\n'),
  blocks: lines.map((text) => ({
    text,
    recognizedLanguages: [],
    lines: [{ text, recognizedLanguages: [], elements: text.split(' ').map((word) => ({ text: word })) }],
  })),
});

async function pressCamera({ granted }) {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  await openApp('/search');
  fireEvent.press(await screen.findByRole('button', { name: 'Scan a label' }));
}

async function expectTypingToWork() {
  fireEvent.changeText(screen.getByLabelText('Search wines'), 'quail zin');
  expect(await screen.findByText('Old Vine Zinfandel 2021')).toBeOnTheScreen();
}

test('acceptance check 7: what ML Kit reads finds the wine', async () => {
  jest.spyOn(TextRecognition, 'recognize').mockResolvedValue(recognized('R I D G E', 'Cabernet', '2O19'));
  await pressCamera({ granted: true });
  expect(within(await screen.findByLabelText('Best match')).getByText('Cabernet 2019')).toBeOnTheScreen();
  expect(TextRecognition.recognize).toHaveBeenCalledWith('file:///label.jpg');
});

test('a producer that we do not list gets no other vintages, and its words can be corrected', async () => {
  jest.spyOn(TextRecognition, 'recognize').mockResolvedValue(recognized('MOONRAKER', 'Cabernet', '2012'));
  await pressCamera({ granted: true });
  expect(await screen.findByLabelText('Closest wines')).toBeOnTheScreen();
  expect(screen.getByText('Keep this wine')).toBeOnTheScreen();
  expect(screen.queryByText(/other vintages/)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Correct the words' }));
  fireEvent.changeText(screen.getByLabelText('Words on the label'), 'RIDGE\nCabernet\n2019');
  expect(within(await screen.findByLabelText('Best match')).getByText('Cabernet 2019')).toBeOnTheScreen();
});

test('a denied camera leaves the text field and a link to settings', async () => {
  await pressCamera({ granted: false });
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: /photo|Scan a label/ })).toBeNull();
  await expectTypingToWork();
});

test('a build without ML Kit says so', async () => {
  await pressCamera({ granted: true });
  expect(await screen.findByText('The label could not be read')).toBeOnTheScreen();
  await expectTypingToWork();
});
