import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_IMAGE_COUNT } from '../../functions/domain/media';
import { MAX_MESSAGE_LENGTH } from '../../functions/domain/messages';
import useAppTheme from '../../hooks/useAppTheme';
import usePhotoPicker from '../../hooks/usePhotoPicker';
import { setChatDraft, useChatDrafts } from '../../stores/chatDrafts';
import TextBox from '../forms/TextBox';
import PhotoSourceChips from '../media/PhotoSourceChips';
import VoiceRecorder from '../media/VoiceRecorder';
import Banner from '../ui/Banner';
import ErrorBanner from '../ui/ErrorBanner';
import IconButton from '../ui/IconButton';
import PhraseBar from './PhraseBar';

export default function Composer({ threadId, task, onSend }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const text = useChatDrafts((drafts) => drafts.texts[threadId] ?? '');
    const [tray, setTray] = useState('phrases');
    const [arePhrasesExpanded, setArePhrasesExpanded] = useState(false);
    const toggleTray = (name) => setTray(tray === name ? 'phrases' : name);
    const isTooLong = Array.from(text).length > MAX_MESSAGE_LENGTH;

    function sendAttachment(values) {
        onSend(values);
        setTray('phrases');
    }

    function sendText() {
        onSend({ text: text.trim() });
        setChatDraft(threadId, '');
    }

    const photoPicker = usePhotoPicker(MAX_IMAGE_COUNT, (photo) =>
        sendAttachment({ photos: [photo] }),
    );
    return (
        <View style={tw`gap-2 border-t border-line bg-background px-3 py-2`}>
            <ErrorBanner error={photoPicker.error} />
            {isTooLong && <Banner tone="danger" message={t('errors.messageTooLong')} />}
            {tray === 'phrases' && (
                <PhraseBar
                    task={task}
                    isExpanded={arePhrasesExpanded}
                    onExpandedChange={setArePhrasesExpanded}
                    onSend={onSend}
                />
            )}
            {tray === 'photo' && <PhotoSourceChips picker={photoPicker} />}
            {tray === 'voice' && (
                <VoiceRecorder onRecorded={(note) => sendAttachment({ voiceNotes: [note] })} />
            )}
            <View style={tw`flex-row items-center gap-2`}>
                <IconButton
                    icon={tray === 'photo' ? 'close' : 'camera-outline'}
                    colour="primary"
                    label={t('chat.photo')}
                    aria-expanded={tray === 'photo'}
                    onPress={() => toggleTray('photo')}
                />
                <View style={tw`flex-1`}>
                    <TextBox
                        multiline
                        textAlignVertical="center"
                        label={t('offers.message')}
                        placeholder={t('offers.message')}
                        value={text}
                        onFocus={() => setArePhrasesExpanded(false)}
                        onChangeText={(nextText) => setChatDraft(threadId, nextText)}
                        // A phone's input grows with its text; `fieldSizing` does that in a browser.
                        style={[tw`max-h-28 min-h-11`, { fieldSizing: 'content' }]}
                    />
                </View>
                {text.trim() === '' ? (
                    <IconButton
                        icon={tray === 'voice' ? 'close' : 'microphone'}
                        colour="onPrimary"
                        label={t('media.voiceNote')}
                        aria-expanded={tray === 'voice'}
                        onPress={() => toggleTray('voice')}
                        style={tw`bg-primary`}
                    />
                ) : (
                    <IconButton
                        icon="send"
                        colour="onAccent"
                        label={t('chat.send')}
                        disabled={isTooLong}
                        onPress={sendText}
                        style={tw`bg-accent`}
                    />
                )}
            </View>
        </View>
    );
}
