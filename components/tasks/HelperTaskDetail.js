import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getOfferSource, withdrawOffer } from '../../helpers/offers';
import useAppTheme from '../../hooks/useAppTheme';
import useDocument from '../../hooks/useDocument';
import { useUserId } from '../../stores/session';
import ChatButton from '../chat/ChatButton';
import OfferCard from '../offers/OfferCard';
import OfferSheet from '../offers/OfferSheet';
import Button from '../ui/Button';
import ConfirmButton from '../ui/ConfirmButton';
import Section from '../ui/Section';
import OpenJobButton from './OpenJobButton';
import TaskDetailBody from './TaskDetailBody';

export default function HelperTaskDetail({ task }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const userId = useUserId();
    const { data: offer } = useDocument(getOfferSource(task.id, userId));
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const pendingOffer = offer?.status === 'pending' ? offer : null;
    const offerButtons = task.status === 'open' && (
        <View style={tw`flex-row flex-wrap gap-2`}>
            <ChatButton taskId={task.id} helperId={userId} style={tw`grow`} />
            <Button
                label={t(pendingOffer ? 'offers.edit' : 'offers.make')}
                onPress={() => setIsSheetOpen(true)}
                style={tw`grow-3`}
            />
        </View>
    );
    return (
        <>
            <TaskDetailBody
                task={task}
                footer={task.role === 'helper' ? <OpenJobButton task={task} /> : offerButtons}
            >
                {offer && (
                    <Section title={t('offers.yours')}>
                        <OfferCard
                            offer={offer}
                            actions={
                                pendingOffer && (
                                    <ConfirmButton
                                        variant="danger"
                                        textKey="actions.withdrawOffer"
                                        values={{ amount: offer.amountPaise }}
                                        onConfirm={() => withdrawOffer(offer)}
                                        style={tw`flex-1`}
                                    />
                                )
                            }
                        />
                    </Section>
                )}
            </TaskDetailBody>
            {isSheetOpen && (
                <OfferSheet
                    task={task}
                    pendingOffer={pendingOffer}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
