import { useTranslation } from 'react-i18next';
import FileRow from '../media/FileRow';
import PhotoStrip from '../media/PhotoStrip';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';

export default function EventDetails({
    details: { issueReason, text, imageUrls = [], files = [] },
}) {
    const { t } = useTranslation();
    return (
        <>
            {issueReason && <Badge tone="danger" label={t(`issue.reasons.${issueReason}`)} />}
            {Boolean(text) && <AppText selectable>{text}</AppText>}
            <PhotoStrip urls={imageUrls} />
            {files.map((file) => (
                <FileRow key={file.url} file={file} />
            ))}
        </>
    );
}
