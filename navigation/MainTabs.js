import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import usePaymentRecovery from '../hooks/usePaymentRecovery';
import HomeScreen from '../screens/HomeScreen';
import TabBar from './TabBar';
import usePendingTaskLink from './usePendingTaskLink';

const Tabs = createBottomTabNavigator();

export default function MainTabs() {
    const { t } = useTranslation();
    usePendingTaskLink();
    usePaymentRecovery();
    return (
        <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tabs.Screen
                name="Home"
                component={HomeScreen}
                options={{ title: t('tabs.home'), icon: 'home' }}
            />
            <Tabs.Screen
                name="Browse"
                getComponent={() => require('../screens/BrowseScreen').default}
                options={{ title: t('tabs.browse'), icon: 'compass' }}
            />
            <Tabs.Screen
                name="Profile"
                getComponent={() => require('../screens/ProfileScreen').default}
                options={{ title: t('tabs.profile'), icon: 'account' }}
            />
        </Tabs.Navigator>
    );
}
