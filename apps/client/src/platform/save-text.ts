import { Share } from 'react-native';

/** Lets the person keep a short text outside the app: the share sheet on a phone, a file in a browser. */
export async function saveText(title: string, text: string): Promise<void> {
  await Share.share({ title, message: text }, { subject: title });
}
