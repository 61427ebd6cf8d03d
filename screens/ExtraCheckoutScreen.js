import { useTranslation } from 'react-i18next';
import CheckoutBody from '../components/money/CheckoutBody';
import DataBoundary from '../components/ui/DataBoundary';
import Screen from '../components/ui/Screen';
import useCheckoutExit from '../hooks/useCheckoutExit';
import useJob from '../hooks/useJob';

export default function ExtraCheckoutScreen({ route }) {
    const { t } = useTranslation();
    const { taskId, extraId } = route.params;
    const request = useJob(taskId);
    useCheckoutExit(taskId, Boolean(request.data) && request.data.extraId !== extraId);
    return (
        <Screen title={t('extra.pay')}>
            <DataBoundary request={request}>
                {(task) => (
                    <CheckoutBody
                        task={task}
                        terms={{ ...route.params, helperId: task.helperId }}
                    />
                )}
            </DataBoundary>
        </Screen>
    );
}
