import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../helpers/dates';
import { getMessagePreview } from '../../helpers/messageText';
import { getDisplayName } from '../../helpers/people';
import useAppTheme from '../../hooks/useAppTheme';
import useProfile from '../../hooks/useProfile';
import { useUserId } from '../../stores/session';
import Avatar from '../people/Avatar';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import CountBadge from '../ui/CountBadge';

export default function ThreadCard({ thread }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const navigation = useNavigation();
    const userId = useUserId();
    const { taskId, helperId, posterId, taskTitle } = thread;
    const profile = useProfile(userId === posterId ? helperId : posterId);
    const unreadCount = thread.unreadCounts[userId];
    const preview = getMessagePreview(thread.lastMessage);
    const labelParts = [
        getDisplayName(profile),
        taskTitle,
        preview,
        unreadCount > 0 && t('chat.unread', { unreadCount }),
    ];
    return (
        <Card
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={() => navigation.navigate('Chat', { taskId, helperId })}
            style={tw`flex-row items-center py-3`}
        >
            <Avatar profile={profile} />
            <View style={tw`flex-1`}>
                <View style={tw`flex-row items-center gap-2`}>
                    <AppText variant="strong" numberOfLines={1} style={tw`flex-1`}>
                        {getDisplayName(profile)}
                    </AppText>
                    <AppText variant="caption" colour="muted">
                        {formatDay(thread.lastMessageAt)}
                    </AppText>
                </View>
                <AppText variant="caption" colour="primary" numberOfLines={1}>
                    {taskTitle}
                </AppText>
                <View style={tw`flex-row items-center gap-2`}>
                    <AppText
                        variant={unreadCount > 0 ? 'label' : 'caption'}
                        colour={unreadCount > 0 ? 'ink' : 'muted'}
                        numberOfLines={1}
                        style={tw`flex-1`}
                    >
                        {preview}
                    </AppText>
                    <CountBadge count={unreadCount} />
                </View>
            </View>
        </Card>
    );
}
