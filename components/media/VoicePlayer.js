import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { resolveMediaUrl } from '../../helpers/attachments';
import { formatDuration } from '../../helpers/audio';
import useAppTheme from '../../hooks/useAppTheme';
import useVoicePlayer from '../../hooks/useVoicePlayer';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import ProgressBar from './ProgressBar';

/** Plays the stored `url`, or the local `uri` of a note that is not uploaded yet. */
export default function VoicePlayer({ url, uri, secs, children }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const sourceUri = url ? resolveMediaUrl(url) : uri;
    const { isPlaying, positionSecs, hasFailed, togglePlayback } = useVoicePlayer(sourceUri);
    return (
        <View style={tw`flex-row items-center gap-3 rounded-3xl bg-primarySoft p-1`}>
            <IconButton
                icon={isPlaying ? 'pause' : 'play'}
                label={t(isPlaying ? 'media.pause' : 'media.play')}
                colour="onPrimary"
                disabled={!sourceUri}
                onPress={togglePlayback}
                style={tw`bg-primary`}
            />
            {hasFailed ? (
                <AppText variant="caption" colour="danger" style={tw`flex-1`}>
                    {t('media.playFailed')}
                </AppText>
            ) : (
                <ProgressBar
                    label={t('media.voiceNote')}
                    fraction={positionSecs / secs}
                    style={tw`flex-1 bg-primary/20`}
                />
            )}
            <AppText variant="label" colour="primary" style={!children && tw`pr-3`}>
                {formatDuration(isPlaying ? positionSecs : secs)}
            </AppText>
            {children}
        </View>
    );
}
