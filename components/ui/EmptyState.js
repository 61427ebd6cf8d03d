import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import useIsTallWindow from '../../hooks/useIsTallWindow';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** `action` holds the props of an optional button for the next step. */
export default function EmptyState({ icon, title, message, action }) {
    const { tw } = useAppTheme();
    const isTallWindow = useIsTallWindow();
    return (
        <View style={tw`items-center gap-2 px-4 ${isTallWindow ? 'py-8' : 'py-2'}`}>
            {isTallWindow ? (
                <View style={tw`mb-2 rounded-full border border-line p-3`}>
                    <View style={tw`rounded-full border border-line p-3`}>
                        <IconTile icon={icon} size={72} />
                    </View>
                </View>
            ) : (
                <IconTile icon={icon} size={48} />
            )}
            <AppText variant="heading" style={tw`text-center`}>
                {title}
            </AppText>
            <AppText colour="muted" style={tw`text-center`}>
                {message}
            </AppText>
            {action && <Button style={tw`mt-3 px-6`} {...action} />}
        </View>
    );
}
