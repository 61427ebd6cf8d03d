import { setStringAsync } from 'expo-clipboard';

// Desktop browsers have no share sheet.
export async function shareText(message) {
    return { isCopied: await setStringAsync(message) };
}

export async function shareTextFile({ fileName, mimeType, text }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    anchor.download = fileName;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
}
