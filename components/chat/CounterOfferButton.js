import { useTranslation } from 'react-i18next';
import { saveOffer } from '../../helpers/offers';
import useAppTheme from '../../hooks/useAppTheme';
import { assertCanWrite, useUserId } from '../../stores/session';
import AsyncButton from '../ui/AsyncButton';

/** Sets the helper's own offer to the poster's price. */
export default function CounterOfferButton({ task, amountPaise }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const helperId = useUserId();

    async function takeCounterOffer() {
        assertCanWrite();
        await saveOffer({ task, helperId, isEdit: true }, { amountPaise });
    }

    return (
        <AsyncButton
            label={t('chat.takePrice', { amount: amountPaise })}
            onPress={takeCounterOffer}
            style={tw`mb-1 min-h-11`}
        />
    );
}
