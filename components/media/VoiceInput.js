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
    const { add, retry, remove } = useAttachments(value, onChange);
    const isUploading = useIsUploading(value);
    const [note] = value;
    if (!note) {
        return <VoiceRecorder onRecorded={add} />;
    }
    return (
        <>
            <VoicePlayer url={note.url} uri={note.uri} secs={note.secs}>
                <IconButton
                    icon="delete-outline"
                    colour="danger"
                    label={t('media.removeVoiceNote')}
                    onPress={() => remove(note)}
                />
            </VoicePlayer>
            {!note.url && !isUploading && (
                <Banner
                    tone="danger"
                    message={t('media.voiceNotUploaded')}
                    action={{ label: t('common.retry'), onPress: () => retry(note) }}
                />
            )}
        </>
    );
}
