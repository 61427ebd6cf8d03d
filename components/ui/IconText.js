import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';
import Icon from './Icon';

export default function IconText({ icon, label, variant = 'caption', colour = 'muted' }) {
    const { tw } = useAppTheme();
    const isLarge = variant === 'body';
    return (
        <View style={tw`max-w-full flex-row items-center ${isLarge ? 'gap-3' : 'gap-1'}`}>
            <Icon name={icon} size={isLarge ? 22 : 16} colour={isLarge ? 'primary' : colour} />
            <AppText variant={variant} colour={isLarge ? 'ink' : colour} style={tw`shrink`}>
                {label}
            </AppText>
        </View>
    );
}
