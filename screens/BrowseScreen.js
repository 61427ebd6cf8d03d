import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BrowseFilters from '../components/tasks/BrowseFilters';
import BrowseList from '../components/tasks/BrowseList';
import BrowseMap from '../components/tasks/BrowseMap';
import OriginBanner from '../components/tasks/OriginBanner';
import Button from '../components/ui/Button';
import IconButton from '../components/ui/IconButton';
import IconText from '../components/ui/IconText';
import SegmentedTabs from '../components/ui/SegmentedTabs';
import TabScreen from '../components/ui/TabScreen';
import { getLocalName } from '../helpers/i18n';
import useAppTheme from '../hooks/useAppTheme';
import useBrowseFeed from '../hooks/useBrowseFeed';
import useBrowseOrigin from '../hooks/useBrowseOrigin';
import { useBrowseFilters } from '../stores/viewPreferences';

const MODES = ['nearby', 'online'];

export default function BrowseScreen() {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const { mode, radiusKm, isMapShown } = useBrowseFilters();
    const { origin, error: positionError, refreshPosition, requestPosition } = useBrowseOrigin();
    const feed = useBrowseFeed(origin);
    // Part of the list's key, so that showing the new tasks also returns to the top.
    const [reloadCount, setReloadCount] = useState(0);
    const isNearby = mode === 'nearby';
    const originLabel = origin
        ? t('places.near', { area: getLocalName(origin.areaNames) })
        : t('places.locating');
    const originBanner = isNearby && positionError && (
        <OriginBanner error={positionError} onRequestPosition={requestPosition} />
    );

    function refreshFeed() {
        refreshPosition();
        feed.retry();
    }

    function showNewTasks() {
        feed.retry();
        setReloadCount(reloadCount + 1);
    }

    return (
        <TabScreen
            title={t('browse.title')}
            subtitle={
                <IconText
                    icon={isNearby ? 'map-marker' : 'web'}
                    colour="onHeaderMuted"
                    label={isNearby ? originLabel : t('browse.anywhere')}
                />
            }
            headerActions={
                isNearby && (
                    <IconButton
                        icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
                        label={t(isMapShown ? 'browse.showList' : 'browse.showMap')}
                        colour="onHeader"
                        onPress={() => useBrowseFilters.setState({ isMapShown: !isMapShown })}
                        style={tw`bg-headerInset`}
                    />
                )
            }
            headerContent={
                <SegmentedTabs
                    isOnHeader
                    values={MODES}
                    value={mode}
                    getLabel={(option) => t(`modes.${option}`)}
                    onChange={(option) => useBrowseFilters.setState({ mode: option })}
                />
            }
        >
            <BrowseFilters />
            <View key={`${feed.filterKey}${reloadCount}`} style={tw`flex-1`}>
                {isNearby && isMapShown && feed.items?.length > 0 ? (
                    <BrowseMap feed={feed} radiusKm={radiusKm} header={originBanner} />
                ) : (
                    <BrowseList feed={feed} header={originBanner} onRefresh={refreshFeed} />
                )}
                {feed.hasNewTasks && (
                    <Button
                        icon="arrow-up"
                        label={t('browse.newTasks')}
                        onPress={showNewTasks}
                        style={tw`absolute top-2 min-h-11 self-center rounded-full`}
                    />
                )}
            </View>
        </TabScreen>
    );
}
