import { create } from 'zustand';
import { uploadAttachment } from '../helpers/attachments';

/** The progress (0 to 1) of each running upload, by attachment id. */
export const useUploadProgress = create(() => ({}));

export async function trackUpload(attachment) {
    const setProgress = (progress) => useUploadProgress.setState({ [attachment.id]: progress });
    setProgress(0);
    try {
        return await uploadAttachment(attachment, setProgress);
    } finally {
        setProgress(undefined);
    }
}

export function useIsUploading(attachments) {
    return useUploadProgress((progressById) =>
        attachments.some(({ id }) => progressById[id] !== undefined),
    );
}
