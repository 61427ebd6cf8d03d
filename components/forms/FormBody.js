import { createContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../stores/connection';
import { useRecording } from '../../stores/recording';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import OfflineBanner from '../ui/OfflineBanner';
import ScrollBody from '../ui/ScrollBody';
import UnsavedChangesGuard from './UnsavedChangesGuard';

export const FormScrollContext = createContext(null);

/** Scrolling fields above the submit button of `form`, which comes from useSchemaForm. */
export default function FormBody({
    form,
    submitLabel,
    offlineMessage,
    guardsChanges = false,
    worksOffline = false,
    children,
}) {
    const { t } = useTranslation();
    const isBlocked = useIsOffline() && !worksOffline;
    const { isRecording } = useRecording();
    const scrollRef = useRef(null);
    return (
        <ScrollBody
            scrollRef={scrollRef}
            footer={
                <>
                    {isBlocked ? (
                        <OfflineBanner message={offlineMessage ?? t('offline.needsConnection')} />
                    ) : (
                        <ErrorBanner error={form.submitError} />
                    )}
                    <Button
                        label={form.isUploading ? t('media.uploading') : submitLabel}
                        isLoading={form.isSaving || form.isUploading}
                        disabled={isBlocked || isRecording}
                        onPress={form.submit}
                    />
                </>
            }
        >
            <FormScrollContext value={scrollRef}>{children}</FormScrollContext>
            {guardsChanges && <UnsavedChangesGuard form={form} />}
        </ScrollBody>
    );
}
