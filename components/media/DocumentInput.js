import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_FILE_COUNT } from '../../functions/domain/media';
import { formatByteCount, pickDocument } from '../../helpers/documents';
import useAppTheme from '../../hooks/useAppTheme';
import useAttachments from '../../hooks/useAttachments';
import { useUploadProgress } from '../../stores/uploads';
import AsyncButton from '../ui/AsyncButton';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import ProgressBar from './ProgressBar';

export default function DocumentInput({ value: documents, onChange }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const { addAttachment, retryUpload, removeAttachment } = useAttachments(documents, onChange);
    const progressById = useUploadProgress();

    async function addDocument() {
        const picked = await pickDocument();
        if (picked) {
            addAttachment(picked);
        }
    }

    return (
        <>
            {documents.map((file) => {
                const progress = progressById[file.id];
                const hasFailed = !file.url && progress === undefined;
                return (
                    <View key={file.id} style={tw`flex-row items-center`}>
                        <View style={tw`flex-1 gap-1`}>
                            <ListRow
                                icon="file-outline"
                                tone={hasFailed ? 'danger' : 'positive'}
                                label={file.name}
                                hint={formatByteCount(file.byteCount)}
                            />
                            {progress !== undefined && (
                                <ProgressBar label={t('media.uploading')} fraction={progress} />
                            )}
                        </View>
                        {hasFailed && (
                            <IconButton
                                icon="refresh"
                                label={t('common.retry')}
                                onPress={() => retryUpload(file)}
                            />
                        )}
                        <IconButton
                            icon="close"
                            label={`${t('common.remove')}: ${file.name}`}
                            onPress={() => removeAttachment(file)}
                        />
                    </View>
                );
            })}
            {documents.length < MAX_FILE_COUNT && (
                <AsyncButton
                    variant="secondary"
                    icon="paperclip"
                    label={t('media.addFile')}
                    onPress={addDocument}
                />
            )}
        </>
    );
}
