import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** `action` holds the props of an optional button for the next step. */
export default function EmptyState({ icon, title, message, action }) {
    const { tw } = useAppTheme();
    return (
        <View style={tw`items-center gap-2 px-6 py-8`}>
            <View style={tw`mb-2 rounded-full border border-line p-3`}>
                <View style={tw`rounded-full border border-line p-3`}>
                    <IconTile icon={icon} size={72} />
                </View>
            </View>
            <AppText variant="heading" style={tw`text-center`}>
                {title}
            </AppText>
            <AppText colour="muted" style={tw`text-center`}>
                {message}
            </AppText>
            {action && <Button style={tw`mt-3 px-8`} {...action} />}
        </View>
    );
}
