import { useTranslation } from 'react-i18next';
import ThreadCard from '../components/chat/ThreadCard';
import PagedList from '../components/ui/PagedList';
import TabScreen from '../components/ui/TabScreen';
import { getThreadsSource } from '../helpers/chat';
import useLiveList from '../hooks/useLiveList';
import { useUserId } from '../stores/session';

export default function ChatsScreen({ navigation }) {
    const { t } = useTranslation();
    const threads = useLiveList(getThreadsSource(useUserId()));
    return (
        <TabScreen title={t('tabs.chats')}>
            <PagedList
                list={threads}
                renderItem={(thread) => <ThreadCard thread={thread} />}
                emptyState={{
                    icon: 'chat-outline',
                    title: t('chat.emptyTitle'),
                    message: t('chat.emptyMessage'),
                    action: {
                        label: t('home.findWork'),
                        onPress: () => navigation.navigate('Browse'),
                    },
                }}
            />
        </TabScreen>
    );
}
