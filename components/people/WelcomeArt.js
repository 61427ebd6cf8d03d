import { Image } from 'expo-image';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import logo from '../../assets/logo.png';
import useAppTheme from '../../hooks/useAppTheme';
import Icon from '../ui/Icon';

const SIZE = { width: 288, height: 208 };
const RING_RADII = [52, 78, 103];
const BADGE_POSITIONS = {
    plumber: { left: 30, top: 38 },
    electrician: { left: 186, top: 6 },
    cook: { left: 224, top: 102 },
    laundry_cleaning: { left: 50, top: 140 },
    painter: { left: 164, top: 156 },
};

/** The logo with nearby trades on its rings. */
export default function WelcomeArt() {
    const { tw, colours, getCategoryStyle } = useAppTheme();
    return (
        <View aria-hidden style={[tw`items-center justify-center`, SIZE]}>
            <Svg {...SIZE} style={tw`absolute`}>
                {RING_RADII.map((radius) => (
                    <Circle
                        key={radius}
                        cx="50%"
                        cy="50%"
                        r={radius}
                        fill={colours.onHeader}
                        fillOpacity={0.06}
                    />
                ))}
            </Svg>
            <Image source={logo} accessibilityLabel="" style={tw`h-20 w-20`} />
            {Object.entries(BADGE_POSITIONS).map(([category, position]) => (
                <View
                    key={category}
                    style={[
                        tw`absolute h-10 w-10 items-center justify-center rounded-full bg-surface`,
                        position,
                    ]}
                >
                    <Icon
                        name={getCategoryStyle(category).icon}
                        colour={getCategoryStyle(category).tint}
                    />
                </View>
            ))}
        </View>
    );
}
