import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';

/**
 * A cell of MessageList. chat-ui wraps a message in a Pressable, which hides the buttons inside it
 * from VoiceOver, so `children` is used only for a date header.
 */
export default function MessageCell({ item, style, onLayout, children }) {
    const { tw } = useAppTheme();
    return (
        <View style={style} onLayout={onLayout}>
            {item.type === 'dateHeader' ? (
                children
            ) : (
                <View
                    style={tw`mx-3 mb-2 max-w-[80%] ${item.metadata.isOwn ? 'self-end' : 'self-start'}`}
                >
                    {item.metadata.bubble}
                </View>
            )}
        </View>
    );
}
