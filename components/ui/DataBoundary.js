import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';
import PendingState from './PendingState';
import ScrollBody from './ScrollBody';

/** Renders `children(data)` once `request` ({ data, error, retry }) has data. */
export default function DataBoundary({
    request: { data, error, retry },
    missingState,
    isNullable = false,
    children,
}) {
    const { t } = useTranslation();
    if (data === undefined) {
        return (
            <ScrollBody>
                <PendingState error={error} onRetry={retry} />
            </ScrollBody>
        );
    }
    if (data === null && !isNullable) {
        return (
            <ScrollBody>
                <EmptyState
                    icon="magnify-close"
                    title={t('common.notFound')}
                    message={t('common.notFoundMessage')}
                    {...missingState}
                />
            </ScrollBody>
        );
    }
    return children(data);
}
