import { Image } from 'expo-image';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { mentionsCodeOrAdvance } from '../../functions/domain/riskyText';
import useAppTheme from '../../hooks/useAppTheme';
import PhotoStrip from '../media/PhotoStrip';
import VoicePlayer from '../media/VoicePlayer';
import AppText from '../ui/AppText';
import IconText from '../ui/IconText';
import ListenButton from './ListenButton';
import RefusedItem from './RefusedItem';

const STATUS_ICONS = { pending: 'clock-outline', sent: 'check', seen: 'check-all' };
const PHOTO_SIZE = { width: 176, height: 176 };

/** `text` is from getMessageText. A message has a `status` only if it is the user's own. */
function MessageBubble({ message, text, children }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const { status, imageUrl, imageUri, voiceUrl, voiceUri, voiceSecs } = message;

    return (
        <View
            style={tw`gap-1 rounded-2xl px-3 py-2 ${status ? 'rounded-br-md bg-primarySoft' : 'rounded-bl-md border border-line bg-surface'}`}
        >
            {imageUrl && <PhotoStrip urls={[imageUrl]} size={PHOTO_SIZE} />}
            {imageUri && (
                <Image
                    source={imageUri}
                    accessible
                    accessibilityLabel={t('chat.photo')}
                    style={[tw`rounded-xl`, PHOTO_SIZE]}
                />
            )}
            {Boolean(voiceSecs) && (
                <View style={tw`w-52`}>
                    <VoicePlayer url={voiceUrl} uri={voiceUri} secs={voiceSecs} />
                </View>
            )}
            {text !== '' && (
                <View style={tw`flex-row items-center`}>
                    <AppText selectable style={tw`shrink`}>
                        {text}
                    </AppText>
                    {!status && (
                        <ListenButton texts={[text]} colour="muted" style={tw`-my-2 -mr-2`} />
                    )}
                </View>
            )}
            {!status && mentionsCodeOrAdvance(message.text) && (
                <IconText
                    icon="shield-alert-outline"
                    colour="accentInk"
                    label={t('safety.codeWarning')}
                />
            )}
            {children}
            {STATUS_ICONS[status] && (
                <View style={tw`self-end`}>
                    <IconText
                        variant="micro"
                        icon={STATUS_ICONS[status]}
                        colour={status === 'seen' ? 'primary' : 'muted'}
                        label={t(`chat.statuses.${status}`)}
                    />
                </View>
            )}
            {status === 'refused' && <RefusedItem item={message} />}
        </View>
    );
}

// Each snapshot rebuilds every message object, though at most one of them has changed.
function arePropsEqual(previous, next) {
    return (
        shallow(previous.message, next.message) &&
        previous.text === next.text &&
        previous.children === next.children
    );
}

export default memo(MessageBubble, arePropsEqual);
