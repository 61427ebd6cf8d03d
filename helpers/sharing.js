import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Returns `{ isCopied }`, which is true if `message` went to the clipboard instead. */
export async function shareText(message) {
    await Share.share({ message });
    return { isCopied: false };
}

export async function shareTextFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
}
