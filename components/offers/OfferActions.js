import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCompositeId } from '../../functions/domain/ids';
import { listNearbyAmounts } from '../../functions/domain/money';
import useAppTheme from '../../hooks/useAppTheme';
import { enqueueOutboxItem } from '../../stores/outbox';
import ChatButton from '../chat/ChatButton';
import PhraseValueSheet from '../chat/PhraseValueSheet';
import Button from '../ui/Button';

const COUNTER_OFFER_STEPS = [-3, -2, -1];

/** The poster's buttons on a pending offer. */
export default function OfferActions({ task, offer: { taskId, helperId, amountPaise } }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const navigation = useNavigation();
    const [isCountering, setIsCountering] = useState(false);

    function sendCounterOffer(values) {
        enqueueOutboxItem({ targetId: getCompositeId(taskId, helperId), values });
        navigation.navigate('Chat', { taskId, helperId }, { pop: true });
    }

    return (
        <>
            <ChatButton taskId={taskId} helperId={helperId} style={tw`grow`} />
            <Button
                label={t('offers.accept', { amount: amountPaise })}
                onPress={() => navigation.navigate('Checkout', { taskId, helperId })}
                style={tw`min-h-12 grow-2`}
            />
            {task.negotiable && (
                <Button
                    variant="text"
                    label={t('offers.counter')}
                    onPress={() => setIsCountering(true)}
                    style={tw`-mb-2 w-full`}
                />
            )}
            {isCountering && (
                <PhraseValueSheet
                    phraseKey="counterOffer"
                    title={t('offers.counter')}
                    suggestedAmounts={listNearbyAmounts(amountPaise, COUNTER_OFFER_STEPS)}
                    onSend={sendCounterOffer}
                    onClose={() => setIsCountering(false)}
                />
            )}
        </>
    );
}
