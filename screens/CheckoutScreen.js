import { useTranslation } from 'react-i18next';
import CheckoutBody from '../components/money/CheckoutBody';
import DataBoundary from '../components/ui/DataBoundary';
import Screen from '../components/ui/Screen';
import { getOfferSource } from '../helpers/offers';
import useCheckoutExit from '../hooks/useCheckoutExit';
import useDocument from '../hooks/useDocument';
import useTask from '../hooks/useTask';

export default function CheckoutScreen({ route }) {
    const { t } = useTranslation();
    const { taskId, helperId } = route.params;
    const taskRequest = useTask(taskId);
    const offerRequest = useDocument(getOfferSource(taskId, helperId));
    useCheckoutExit(taskId, Boolean(taskRequest.data?.helperId));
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
