import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMessageText } from '../../helpers/messageText';
import { getOfferSource } from '../../helpers/offers';
import useAppTheme from '../../hooks/useAppTheme';
import useDocument from '../../hooks/useDocument';
import useProfile from '../../hooks/useProfile';
import useThread from '../../hooks/useThread';
import { useAccount } from '../../stores/session';
import UnblockButton from '../safety/UnblockButton';
import Banner from '../ui/Banner';
import Composer from './Composer';
import CounterOfferButton from './CounterOfferButton';
import MessageBubble from './MessageBubble';
import MessageList from './MessageList';
import PinnedTask from './PinnedTask';

/** Returns the poster's latest counter-offer if the helper can still take it. */
function findOpenCounterOffer(task, offer, messages) {
    if (task.role === 'poster' || task.status !== 'open' || !task.negotiable) {
        return undefined;
    }
    const message = messages.find(
        ({ phraseKey, senderId }) => phraseKey === 'counterOffer' && senderId === task.posterId,
    );
    const isTaken = offer?.status === 'pending' && offer.amountPaise === message?.phraseValue;
    return isTaken ? undefined : message;
}

export default function ThreadBody({ task, helperId, otherId }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const { threadId, list, messages, enqueueMessage } = useThread(task.id, helperId);
    const { data: offer } = useDocument(getOfferSource(task.id, helperId));
    const isBlocked = useAccount().blockedIds.includes(otherId);
    const isDeleted = useProfile(otherId)?.deleted;
    const counterOffer = findOpenCounterOffer(task, offer, messages);
    return (
        <>
            <PinnedTask task={task} helperId={helperId} offer={offer} />
            <MessageList
                messages={messages}
                list={list}
                renderMessage={(message) => (
                    <MessageBubble message={message} text={getMessageText(message)}>
                        {message.id === counterOffer?.id && (
                            <CounterOfferButton task={task} amountPaise={message.phraseValue} />
                        )}
                    </MessageBubble>
                )}
                footer={
                    isBlocked || isDeleted ? (
                        <View style={tw`gap-2 p-3`}>
                            <Banner
                                tone="neutral"
                                icon="cancel"
                                message={t(isBlocked ? 'safety.blocked' : 'chat.deletedUser')}
                            />
                            {isBlocked && <UnblockButton targetId={otherId} />}
                        </View>
                    ) : (
                        <Composer threadId={threadId} task={task} onSend={enqueueMessage} />
                    )
                }
            />
        </>
    );
}
