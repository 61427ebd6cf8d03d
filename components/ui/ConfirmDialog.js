import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import useAction from '../../hooks/useAction';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import ErrorBanner from './ErrorBanner';
import ModalLayer from './ModalLayer';

/** Runs the async `onConfirm`, and stays open with the error if it fails. */
export default function ConfirmDialog({
    title,
    message,
    confirmLabel,
    isDestructive,
    onConfirm,
    onClose,
}) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const { run, isRunning, error } = useAction(async () => {
        await onConfirm();
        onClose();
    });
    return (
        <ModalLayer label={title} onClose={onClose}>
            <ScrollView contentContainerStyle={tw`grow justify-center px-6 py-12`}>
                <Card style={tw`rounded-3xl p-5`}>
                    <AppText role="heading" variant="heading">
                        {title}
                    </AppText>
                    <AppText colour="muted">{message}</AppText>
                    <ErrorBanner error={error} />
                    <Button
                        variant={isDestructive ? 'danger' : 'main'}
                        label={confirmLabel}
                        isLoading={isRunning}
                        onPress={run}
                    />
                    <Button variant="text" label={t('common.goBack')} onPress={onClose} />
                </Card>
            </ScrollView>
        </ModalLayer>
    );
}
