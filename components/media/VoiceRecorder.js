import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { MAX_VOICE_SECS } from '../../functions/domain/media';
import { formatDuration } from '../../helpers/audio';
import useAppTheme from '../../hooks/useAppTheme';
import useVoiceRecorder from '../../hooks/useVoiceRecorder';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import ErrorBanner from '../ui/ErrorBanner';
import Icon from '../ui/Icon';
import ProgressBar from './ProgressBar';

// A thumb drifts during a long recording.
const HOLD_RETENTION_OFFSET = 200;

export default function VoiceRecorder({ onRecorded }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const { isRecording, isDenied, secs, level, error, beginRecording, endRecording } =
        useVoiceRecorder(onRecorded);
    const colour = isRecording ? 'danger' : 'primary';

    if (isDenied) {
        return <ErrorBanner error={error} />;
    }
    return (
        <View style={tw`gap-2`}>
            <View style={tw`flex-row flex-wrap items-center gap-2`}>
                <Pressable
                    role="button"
                    aria-label={t('media.holdToRecord')}
                    pressRetentionOffset={HOLD_RETENTION_OFFSET}
                    // Keeps the form's scroll view from taking over the hold.
                    blockNativeResponder
                    cancelable={false}
                    // In a browser the default delay can drop a brief press, which then shows no hint.
                    delayPressIn={0}
                    onPressIn={beginRecording}
                    onPressOut={endRecording}
                    style={[
                        tw`min-h-12 shrink grow basis-40 flex-row items-center gap-2 rounded-3xl px-4 py-1 bg-${colour}Soft`,
                        { userSelect: 'none' },
                    ]}
                >
                    <Icon name="microphone" colour={colour} />
                    <AppText variant="label" colour={colour} style={tw`shrink`}>
                        {isRecording
                            ? `${formatDuration(secs)} / ${formatDuration(MAX_VOICE_SECS)}`
                            : t('media.holdToRecord')}
                    </AppText>
                    {isRecording && (
                        <ProgressBar
                            label={t('media.inputLevel')}
                            fraction={level}
                            colour="danger"
                            style={tw`flex-1`}
                        />
                    )}
                </Pressable>
                <Chip
                    icon={isRecording ? 'stop' : 'record-circle-outline'}
                    label={t(isRecording ? 'media.stopRecording' : 'media.tapToRecord')}

                    onPress={isRecording ? endRecording : beginRecording}
                />
            </View>
            <ErrorBanner error={error} />
        </View>
    );
}
