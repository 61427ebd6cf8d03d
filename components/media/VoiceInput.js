import { useTranslation } from 'react-i18next';
import useAttachments from '../../hooks/useAttachments';
import { useIsUploading } from '../../stores/uploads';
import Banner from '../ui/Banner';
import IconButton from '../ui/IconButton';
import VoicePlayer from './VoicePlayer';
import VoiceRecorder from './VoiceRecorder';

/** `value` is a list of no or one attachment. */
export default function VoiceInput({ value, onChange }) {
    const { t } = useTranslation();
    const { addAttachment, retryUpload, removeAttachment } = useAttachments(value, onChange);
    const isUploading = useIsUploading(value);
    const [note] = value;
    if (!note) {
        return <VoiceRecorder onRecorded={addAttachment} />;
    }
    return (
        <>
            <VoicePlayer url={note.url} uri={note.uri} secs={note.secs}>
                <IconButton
                    icon="delete-outline"
                    colour="danger"
                    label={t('media.removeVoiceNote')}
                    onPress={() => removeAttachment(note)}
                />
            </VoicePlayer>
            {!note.url && !isUploading && (
                <Banner
                    tone="danger"
                    message={t('media.voiceNotUploaded')}
                    action={{ label: t('common.retry'), onPress: () => retryUpload(note) }}
                />
            )}
        </>
    );
}
