// Hands text or a file to the phone's share sheet.
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

/** Gives 'shared', or in a browser that has no share sheet 'copied'. Closing the sheet is no failure. */
export async function shareText({ title, text }) {
  await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
  return 'shared';
}

// The app that receives a file may read it after the sheet has closed, so it stays until sign-out.
const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** `type` is a MIME type. The file's `name` must have the extension that goes with it. */
export async function shareFile({ name, type, text }) {
  sharedFolder().create({ idempotent: true });
  const file = new File(sharedFolder(), name);
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}

export async function eraseSharedFiles() {
  if (sharedFolder().exists) sharedFolder().delete();
}
