import { useTranslation } from 'react-i18next';
import { saveOffer } from '../../helpers/offers';
import useAction from '../../hooks/useAction';
import useAppTheme from '../../hooks/useAppTheme';
import { useUserId } from '../../stores/session';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';

/** Sets the helper's own offer to the poster's price. */
export default function CounterOfferButton({ task, amountPaise }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const helperId = useUserId();
    const { run, isRunning, error } = useAction(() =>
        saveOffer({ task, helperId, isEdit: true }, { amountPaise }),
    );
    return (
        <>
            <Button
                label={t('chat.takePrice', { amount: amountPaise })}
                isLoading={isRunning}
                onPress={run}
                style={tw`mb-1 min-h-11`}
            />
            <ErrorBanner error={error} />
        </>
    );
}
