import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getTaskSource } from '../../helpers/tasks';
import useDocument from '../../hooks/useDocument';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import PagedList from '../ui/PagedList';
import StatusBadge from './StatusBadge';
import TaskCard from './TaskCard';

function MadeOfferCard({ offer }) {
    const { t } = useTranslation();
    const { data: task } = useDocument(getTaskSource(offer.taskId));
    const badge = (
        <Badge
            tone={offer.status === 'pending' ? 'attention' : 'neutral'}
            label={t('offers.yourAmount', { amount: offer.amountPaise })}
        />
    );
    return task ? <TaskCard task={task} badge={badge} /> : <Card>{badge}</Card>;
}

export default function WorkList({ list }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <PagedList
            list={list}
            getSectionTitle={({ section }) => t(`home.sections.${section}`)}
            renderItem={({ item }) =>
                item.taskId ? (
                    <MadeOfferCard offer={item} />
                ) : (
                    <TaskCard task={item} badge={<StatusBadge status={item.status} />} />
                )
            }
            emptyState={{
                icon: 'briefcase-outline',
                title: t('home.noWorkTitle'),
                message: t('home.noWorkMessage'),
                action: { label: t('home.findWork'), onPress: () => navigation.navigate('Browse') },
            }}
        />
    );
}
