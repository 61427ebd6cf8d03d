import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useAppTheme from '../../hooks/useAppTheme';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import PagedList from '../ui/PagedList';
import TaskCard from './TaskCard';

export default function PostedTaskList({ list }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const navigation = useNavigation();
    const postAction = {
        icon: 'plus',
        label: t('taskForm.post'),
        onPress: () => navigation.navigate('PostTask'),
    };
    return (
        <>
            <PagedList
                list={list}
                getSectionTitle={(task) => t(`statuses.${task.status}`)}
                renderItem={(task) => (
                    <TaskCard
                        task={task}
                        badge={
                            task.offerCount > 0 && (
                                <Badge
                                    tone="attention"
                                    label={t('offers.count', { count: task.offerCount })}
                                />
                            )
                        }
                    />
                )}
                emptyState={{
                    icon: 'clipboard-text-outline',
                    title: t('home.emptyTitle'),
                    message: t('home.emptyMessage'),
                    action: postAction,
                }}
            />
            {list.items?.length !== 0 && (
                <Button
                    {...postAction}
                    style={[
                        tw`absolute bottom-4 right-4 rounded-full px-5`,
                        { boxShadow: '0 4px 12px #00000040' },
                    ]}
                />
            )}
        </>
    );
}
