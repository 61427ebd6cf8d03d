import { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDayAndTime } from '../../helpers/dates';
import useAppTheme from '../../hooks/useAppTheme';
import useTextStyle from '../../hooks/useTextStyle';
import { useUserId } from '../../stores/session';
import EmptyState from '../ui/EmptyState';
import PendingState from '../ui/PendingState';

/** chat-ui's list in the app's theme. Every message is 'custom', so `renderMessage` draws it. */
export default function MessageList({ messages, list, renderMessage, footer }) {
    const { t } = useTranslation();
    const { tw, colours } = useAppTheme();
    const dateTextStyle = useTextStyle('caption');
    return (
        <Chat
            user={{ id: useUserId() }}
            messages={messages.map((message) => ({
                id: message.id,
                type: 'custom',
                author: { id: message.senderId },
                createdAt: message.createdAt,
                metadata: message,
            }))}
            renderBubble={({ message }) => renderMessage(message.metadata)}
            customBottomComponent={() => footer}
            customDateHeaderText={formatDayAndTime}
            emptyState={() => (
                <View style={tw`self-stretch`}>
                    {list.items ? (
                        <EmptyState
                            icon="translate"
                            title={t('chat.startTitle')}
                            message={t('chat.startMessage')}
                        />
                    ) : (
                        <PendingState error={list.error} onRetry={list.retry} />
                    )}
                </View>
            )}
            // chat-ui's own onEndReached ignores a scroll that ends exactly at the top.
            flatListProps={{
                contentContainerStyle: tw`grow pt-1 ${messages.length === 0 ? 'justify-center' : ''}`,
                onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
                    if (contentSize.height - contentOffset.y < 2 * layoutMeasurement.height) {
                        list.loadMore();
                    }
                },
            }}
            disableImageGallery
            usePreviewData={false}
            theme={{
                ...defaultTheme,
                colors: { ...defaultTheme.colors, background: colours.background },
                fonts: {
                    ...defaultTheme.fonts,
                    dateDividerTextStyle: { ...dateTextStyle, color: colours.muted },
                },
            }}
        />
    );
}
