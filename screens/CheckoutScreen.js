import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import CheckoutBody from '../components/money/CheckoutBody';
import DataBoundary from '../components/ui/DataBoundary';
import Screen from '../components/ui/Screen';
import { playSuccessHaptic } from '../helpers/haptics';
import { getOfferSource } from '../helpers/offers';
import useDocument from '../hooks/useDocument';
import useTask from '../hooks/useTask';

export default function CheckoutScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { taskId, helperId } = route.params;
    const isFocused = useIsFocused();
    const taskRequest = useTask(taskId);
    const offerRequest = useDocument(getOfferSource(taskId, helperId));
    const isPaid = Boolean(taskRequest.data?.helperId);

    useEffect(() => {
        if (isPaid && isFocused) {
            playSuccessHaptic();
            navigation.popTo('ActiveTask', { taskId });
        }
    }, [isPaid, isFocused, navigation, taskId]);

    return (
        <Screen title={t('checkout.title')}>
            <DataBoundary request={taskRequest}>
                {(task) => (
                    <DataBoundary request={offerRequest}>
                        {({ amountPaise }) => (
                            <CheckoutBody task={task} terms={{ taskId, helperId, amountPaise }} />
                        )}
                    </DataBoundary>
                )}
            </DataBoundary>
        </Screen>
    );
}
