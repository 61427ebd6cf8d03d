import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import Icon from '../ui/Icon';

const BACKGROUND_ALPHA_HEX = '1F';

export default function CategoryIcon({ category }) {
    const { tw, getCategoryStyle } = useAppTheme();
    const { icon, tint } = getCategoryStyle(category);
    return (
        <View
            style={[
                tw`h-11 w-11 items-center justify-center rounded-xl`,
                { backgroundColor: tint + BACKGROUND_ALPHA_HEX },
            ]}
        >
            <Icon name={icon} size={24} colour={tint} />
        </View>
    );
}
