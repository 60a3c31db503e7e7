import { setStringAsync } from 'expo-clipboard';

/** `localOnly` keeps the text from Apple's Universal Clipboard. */
export async function copyText(text, { isSensitive }) {
  const isCopied = await setStringAsync(text, {
    ios: { localOnly: true },
    android: { isSensitive },
  });
  if (!isCopied) throw new Error('the clipboard refused the text');
}
