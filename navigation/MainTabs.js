import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import TourProvider from '../components/tour/TourProvider';
import useOutboxSync from '../hooks/useOutboxSync';
import usePaymentRecovery from '../hooks/usePaymentRecovery';
import useUnreadMessageCount from '../hooks/useUnreadMessageCount';
import HomeScreen from '../screens/HomeScreen';
import TabBar from './TabBar';
import { preloadTaskDetail } from './routes';

const Tabs = createBottomTabNavigator();

export default function MainTabs() {
    const { t } = useTranslation();
    const unreadCount = useUnreadMessageCount();
    useOutboxSync();
    usePaymentRecovery();
    useEffect(preloadTaskDetail, []);
    return (
        <TourProvider>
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
                    name="Chats"
                    getComponent={() => require('../screens/ChatsScreen').default}
                    options={{ title: t('tabs.chats'), icon: 'chat', unreadCount }}
                />
                <Tabs.Screen
                    name="Profile"
                    getComponent={() => require('../screens/ProfileScreen').default}
                    options={{ title: t('tabs.profile'), icon: 'account' }}
                />
            </Tabs.Navigator>
        </TourProvider>
    );
}
