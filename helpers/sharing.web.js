import { setStringAsync } from 'expo-clipboard';

// Desktop browsers have no share sheet.
export async function shareText(message) {
    return { isCopied: await setStringAsync(message) };
}

function downloadBlob(fileName, blob) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(blob);
    anchor.download = fileName;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
}

export async function shareTextFile({ fileName, mimeType, text }) {
    downloadBlob(fileName, new Blob([text], { type: mimeType }));
}

export async function shareRemoteFile({ fileName, uri }) {
    const response = await fetch(uri);
    if (!response.ok) {
        throw new Error(`Download of "${fileName}" returned status ${response.status}`);
    }
    downloadBlob(fileName, await response.blob());
}
