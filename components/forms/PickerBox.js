import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

/** Looks like a text box and shows a picked value, or `placeholder` if there is none. */
export default function PickerBox({ icon, text, placeholder }) {
    const { tw } = useAppTheme();
    return (
        <View
            style={tw`min-h-12 flex-row items-center gap-2.5 rounded-xl border border-lineStrong bg-surface px-3.5 py-2`}
        >
            <Icon name={icon} colour="primary" />
            <AppText colour={text ? 'ink' : 'muted'} style={tw`flex-1`}>
                {text ?? placeholder}
            </AppText>
            <Icon name="chevron-right" />
        </View>
    );
}
