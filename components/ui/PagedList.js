import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { getErrorMessage } from '../../helpers/errors';
import useAppTheme from '../../hooks/useAppTheme';
import { useIsOffline } from '../../stores/connection';
import AppText from './AppText';
import Banner from './Banner';
import EmptyState from './EmptyState';
import PendingState from './PendingState';

// New rows arrive at the top, where keeping the scroll anchor would hide them.
const SCROLL_ANCHORING = { disabled: true };

/** Draws a `list` from useLiveList or useFetchedList in each of its states. */
export default function PagedList({
    list,
    renderItem,
    getSectionTitle,
    header,
    emptyState,
    onRefresh,
}) {
    const { t } = useTranslation();
    const { tw, colours } = useAppTheme();
    const navigation = useNavigation();
    const { items, hasMore, error, loadMore, retry } = list;
    const isStale = useIsOffline() || error?.reason === 'network';

    function renderRow({ item, index }) {
        const sectionTitle = getSectionTitle?.(item);
        const startsSection =
            sectionTitle && (index === 0 || sectionTitle !== getSectionTitle(items[index - 1]));
        return (
            <View style={tw`gap-2 pt-3`}>
                {startsSection && (
                    <AppText role="heading" variant="strong" colour="muted" style={tw`pt-1`}>
                        {sectionTitle}
                    </AppText>
                )}
                {renderItem(item)}
            </View>
        );
    }

    return (
        <FlashList
            data={items ?? []}
            keyExtractor={(item) => item.id}
            renderItem={renderRow}
            contentContainerStyle={tw`px-4 pb-24`}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            // A covered screen has no height, so its list is always at its end.
            onEndReached={() => hasMore && navigation.isFocused() && loadMore()}
            onEndReachedThreshold={0.5}
            refreshing={false}
            onRefresh={onRefresh}
            ListHeaderComponent={
                <>
                    {items && (isStale || error) && (
                        <View style={tw`pt-3`}>
                            {isStale ? (
                                <Banner icon="cloud-off-outline" message={t('offline.savedData')} />
                            ) : (
                                <Banner
                                    tone="danger"
                                    message={getErrorMessage(error)}
                                    action={{ label: t('common.retry'), onPress: retry }}
                                />
                            )}
                        </View>
                    )}
                    {header && <View style={tw`gap-4 pt-3`}>{header}</View>}
                </>
            }
            ListEmptyComponent={
                <View style={tw`pt-3`}>
                    {items ? (
                        <EmptyState {...emptyState} />
                    ) : (
                        <PendingState error={error} onRetry={retry} />
                    )}
                </View>
            }
            ListFooterComponent={
                hasMore && !isStale && !error ? (
                    <ActivityIndicator
                        aria-label={t('common.loading')}
                        color={colours.primary}
                        style={tw`py-4`}
                    />
                ) : null
            }
        />
    );
}
