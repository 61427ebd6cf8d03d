import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import useIsTallWindow from '../../hooks/useIsTallWindow';
import AreaMap from '../map/AreaMap';
import Banner from '../ui/Banner';
import OfflineBanner from '../ui/OfflineBanner';
import TaskCard from './TaskCard';

// Leaves a margin around the search circle.
const SPAN_PER_RADIUS = 2.2;

export default function BrowseMap({ feed, radiusKm, header }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const isTallWindow = useIsTallWindow();
    const [selectedTasks, setSelectedTasks] = useState([]);
    const { items, origin } = feed;
    return (
        <View style={tw`flex-1 gap-2 px-4 py-3`}>
            <OfflineBanner message={t('offline.savedData')} />
            {isTallWindow && header}
            {feed.hasMore && (
                <Banner
                    tone="neutral"
                    message={t('browse.partialMap', { shownCount: items.length })}
                    action={{ label: t('common.showMore'), onPress: feed.loadMore }}
                />
            )}
            <AreaMap
                key={`${origin.lat},${origin.lng}`}
                origin={origin}
                spanKm={radiusKm * SPAN_PER_RADIUS}
                shadedKm={radiusKm}
                tasks={items}
                selectedTasks={selectedTasks}
                onSelectTasks={(tasks) =>
                    setSelectedTasks(tasks[0] === selectedTasks[0] ? [] : tasks)
                }
                style={tw`flex-1`}
            >
                {selectedTasks.length > 0 && (
                    <FlatList
                        data={selectedTasks}
                        renderItem={({ item }) => <TaskCard task={item} origin={origin} />}
                        style={tw`absolute inset-x-0 bottom-0 max-h-44`}
                        contentContainerStyle={tw`gap-2 p-2`}
                    />
                )}
            </AreaMap>
        </View>
    );
}
