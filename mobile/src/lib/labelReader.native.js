import TextRecognition from '@react-native-ml-kit/text-recognition';

/** The text on a photo. Rejects where ML Kit is not linked, as in Expo Go. */
export async function recognizeText(uri) {
  return (await TextRecognition.recognize(uri)).text;
}
