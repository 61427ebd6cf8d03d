import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';

export default function Section({ title, children }) {
    const { tw } = useAppTheme();
    return (
        <View style={tw`gap-3`}>
            <AppText role="heading" variant="heading">
                {title}
            </AppText>
            {children}
        </View>
    );
}
