import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import Icon from '../ui/Icon';

const BACKGROUND_ALPHA_HEX = '1F';

export default function CategoryIcon({ category, isSelected = false }) {
    const { tw, getCategoryStyle } = useAppTheme();
    const { icon, tint } = getCategoryStyle(category);
    return (
        <View
            style={[
                tw`h-11 w-11 items-center justify-center rounded-xl`,
                { backgroundColor: isSelected ? tint : tint + BACKGROUND_ALPHA_HEX },
            ]}
        >
            <Icon name={icon} size={24} colour={isSelected ? 'surface' : tint} />
            {isSelected && (
                <View style={tw`absolute -right-2.5 -top-2 rounded-full bg-background`}>
                    <Icon name="check-circle" size={22} colour="primary" />
                </View>
            )}
        </View>
    );
}
