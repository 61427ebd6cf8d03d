import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import PendingState from './PendingState';

/** Draws a short `list` inside a scrolling screen, where PagedList cannot be nested. */
export default function InlineList({ list, renderItem, emptyMessage }) {
    const { t } = useTranslation();
    if (!list.items) {
        return <PendingState error={list.error} onRetry={list.retry} />;
    }
    return (
        <>
            {list.items.length === 0 && <AppText colour="muted">{emptyMessage}</AppText>}
            {list.items.map((item) => (
                <Fragment key={item.id}>{renderItem(item)}</Fragment>
            ))}
            {list.hasMore && (
                <Button variant="text" label={t('common.showMore')} onPress={list.loadMore} />
            )}
        </>
    );
}
