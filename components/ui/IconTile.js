import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import Icon from './Icon';
import { TONES } from './tones';

export default function IconTile({ icon, tone = 'positive', size = 40 }) {
    const { tw } = useAppTheme();
    const { background, foreground } = TONES[tone];
    return (
        <View
            style={[
                tw`items-center justify-center rounded-full bg-${background}`,
                { width: size, height: size },
            ]}
        >
            <Icon name={icon} size={size * 0.52} colour={foreground} />
        </View>
    );
}
