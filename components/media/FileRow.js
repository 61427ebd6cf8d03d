import { useTranslation } from 'react-i18next';
import { resolveMediaUrl } from '../../helpers/attachments';
import { formatByteCount } from '../../helpers/documents';
import { shareRemoteFile } from '../../helpers/sharing';
import useAction from '../../hooks/useAction';
import ErrorBanner from '../ui/ErrorBanner';
import ListRow from '../ui/ListRow';

export default function FileRow({ file: { url, name, byteCount } }) {
    const { t } = useTranslation();
    const { run, isRunning, error } = useAction(() =>
        shareRemoteFile({ fileName: name, uri: resolveMediaUrl(url) }),
    );
    return (
        <>
            <ListRow
                icon="file-download-outline"
                label={name}
                hint={isRunning ? t('common.loading') : formatByteCount(byteCount)}
                onPress={run}
            />
            <ErrorBanner error={error} />
        </>
    );
}
