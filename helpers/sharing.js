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
    file.write(text);
    await shareAsync(file.uri, { mimeType });
}

export async function shareRemoteFile({ fileName, uri }) {
    // `fileName` comes from another user, so it must not be able to name a path.
    const file = new File(Paths.cache, fileName.replace(/[/\\%]|^\./g, '_'));
    await File.downloadFileAsync(uri, file, { idempotent: true });
    await shareAsync(file.uri);
}
