import { useTranslation } from 'react-i18next';
import { RADII_KM } from '../../functions/domain/alertSettings';
import { useUserId } from '../../stores/session';
import { useBrowseFilters } from '../../stores/viewPreferences';
import Badge from '../ui/Badge';
import PagedList from '../ui/PagedList';
import TaskCard from './TaskCard';

/** Returns the filter change that is most likely to give results, and its label's key. */
function getWiderSearch({ mode, radiusKm, category }) {
    const widerRadiusKm = RADII_KM.find((km) => km > radiusKm);
    if (mode === 'nearby' && widerRadiusKm) {
        return { labelKey: 'browse.widen', change: { radiusKm: widerRadiusKm } };
    }
    if (category) {
        return { labelKey: 'browse.showAllCategories', change: { category: null } };
    }
    return mode === 'nearby'
        ? { labelKey: 'browse.showOnline', change: { mode: 'online' } }
        : { labelKey: 'browse.showNearby', change: { mode: 'nearby' } };
}

export default function BrowseList({ feed, header, onRefresh }) {
    const { t } = useTranslation();
    const userId = useUserId();
    const { labelKey, change } = getWiderSearch(useBrowseFilters());
    return (
        <PagedList
            list={feed}
            header={header}
            onRefresh={onRefresh}
            renderItem={(task) => (
                <TaskCard
                    task={task}
                    origin={feed.origin}
                    badge={task.posterId === userId && <Badge label={t('browse.ownTask')} />}
                />
            )}
            emptyState={{
                icon: 'map-search-outline',
                title: t('browse.emptyTitle'),
                message: t('browse.emptyMessage'),
                action: {
                    label: t(labelKey, change),
                    onPress: () => useBrowseFilters.setState(change),
                },
            }}
        />
    );
}
