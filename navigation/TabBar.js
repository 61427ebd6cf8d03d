import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TourStop from '../components/tour/TourStop';
import AppText from '../components/ui/AppText';
import CountBadge from '../components/ui/CountBadge';
import Icon from '../components/ui/Icon';
import Touchable from '../components/ui/Touchable';
import useAppTheme from '../hooks/useAppTheme';

// The library's bar has a fixed height, which clips Hindi and Telugu labels.
export default function TabBar({ state, descriptors, navigation, insets }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    return (
        <View
            role="tablist"
            style={[tw`flex-row border-t border-line bg-surface`, { paddingBottom: insets.bottom }]}
        >
            {state.routes.map((route, index) => {
                const { title, icon, unreadCount = 0 } = descriptors[route.key].options;
                const isSelected = index === state.index;
                const colour = isSelected ? 'primary' : 'muted';
                return (
                    <TourStop key={route.key} name={route.name} style={tw`flex-1`}>
                        <Touchable
                            aria-label={
                                unreadCount > 0
                                    ? `${title}, ${t('chat.unread', { unreadCount })}`
                                    : title
                            }
                            role="tab"
                            aria-selected={isSelected}
                            onPress={() => navigation.navigate(route.name)}
                            style={tw`items-center gap-0.5 pb-1.5 pt-2`}
                        >
                            <View
                                style={tw`rounded-2xl px-4 py-0.5 ${isSelected ? 'bg-primarySoft' : 'bg-surface'}`}
                            >
                                <Icon
                                    name={isSelected ? icon : `${icon}-outline`}
                                    size={24}
                                    colour={colour}
                                />
                                <CountBadge
                                    count={unreadCount}
                                    style={tw`absolute -top-1 right-0`}
                                />
                            </View>
                            <AppText variant="micro" colour={colour} maxFontSizeMultiplier={1.3}>
                                {title}
                            </AppText>
                        </Touchable>
                    </TourStop>
                );
            })}
        </View>
    );
}
