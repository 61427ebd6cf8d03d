import { useEffect, useRef, useState } from 'react';
import { discardUpload } from '../helpers/attachments';
import { toRequestError } from '../helpers/errors';
import { trackUpload } from '../stores/uploads';

/** Adds, uploads and removes the `attachments` of a form field. */
export default function useAttachments(attachments, onChange) {
    const [uploadError, setUploadError] = useState(null);
    // Uploads finish in any order, and each must update the latest list.
    const latestRef = useRef(attachments);
    useEffect(() => {
        latestRef.current = attachments;
    }, [attachments]);

    function setAttachments(nextAttachments) {
        latestRef.current = nextAttachments;
        onChange(nextAttachments);
    }

    async function startUpload(attachment) {
        setUploadError(null);
        try {
            const url = await trackUpload(attachment);
            if (latestRef.current.some(({ id }) => id === attachment.id)) {
                setAttachments(
                    latestRef.current.map((item) =>
                        item.id === attachment.id ? { ...item, url } : item,
                    ),
                );
            } else {
                await discardUpload(url);
            }
        } catch (error) {
            setUploadError(toRequestError(error));
        }
    }

    return {
        uploadError: attachments.some(({ url }) => !url) ? uploadError : null,
        retryUpload: startUpload,
        addAttachment(attachment) {
            setAttachments([...latestRef.current, attachment]);
            startUpload(attachment);
        },
        removeAttachment: ({ id }) =>
            setAttachments(latestRef.current.filter((item) => item.id !== id)),
    };
}
