import { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDayAndTime } from '../../helpers/dates';
import useAppTheme from '../../hooks/useAppTheme';
import { useUserId } from '../../stores/session';
import EmptyState from '../ui/EmptyState';
import PendingState from '../ui/PendingState';
import MessageCell from './MessageCell';

/** chat-ui's list in the app's theme. Every message is 'custom', so `renderMessage` draws it. */
export default function MessageList({ messages, list, renderMessage, footer }) {
    const { t } = useTranslation();
    const { tw, colours, textStyles } = useAppTheme();
    const userId = useUserId();
    const emptyState = (
        <View style={tw`px-6`}>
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
    );
    return (
        <Chat
            user={{ id: userId }}
            messages={messages.map((message) => ({
                id: message.id,
                type: 'custom',
                author: { id: message.senderId },
                createdAt: message.createdAt,
                metadata: { bubble: renderMessage(message), isOwn: message.senderId === userId },
            }))}
            customBottomComponent={() => footer}
            customDateHeaderText={formatDayAndTime}
            flatListProps={{
                contentContainerStyle: tw`grow pt-1 ${messages.length === 0 ? 'justify-center' : ''}`,
                keyboardShouldPersistTaps: 'handled',
                initialNumToRender: 15,
                // Each list update renders every mounted cell, so these limit cells and updates.
                windowSize: 5,
                scrollEventThrottle: 100,
                updateCellsBatchingPeriod: 200,
                CellRendererComponent: MessageCell,
                // chat-ui's `emptyState` flips one axis, but Android inverts the list on both.
                ListEmptyComponent: emptyState,
                // chat-ui's own onEndReached ignores a scroll that ends exactly at the top.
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
                    dateDividerTextStyle: { ...textStyles.caption, color: colours.muted },
                },
            }}
        />
    );
}
