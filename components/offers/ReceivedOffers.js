import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useAppTheme from '../../hooks/useAppTheme';
import useReceivedOffers from '../../hooks/useReceivedOffers';
import ChipGroup from '../forms/ChipGroup';
import Button from '../ui/Button';
import InlineList from '../ui/InlineList';
import Section from '../ui/Section';
import OfferCard from './OfferCard';

const OFFER_SORTS = ['price', 'rating'];

export default function ReceivedOffers({ task }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const navigation = useNavigation();
    const offers = useReceivedOffers(task);
    const isOpen = task.status === 'open';
    return (
        <Section title={t('offers.title')}>
            {isOpen && offers.items?.length > 1 && (
                <ChipGroup
                    values={OFFER_SORTS}
                    value={offers.sort}
                    getLabel={(sort) => t(`offers.sorts.${sort}`)}
                    onChange={offers.setSort}
                />
            )}
            <InlineList
                list={offers}
                emptyMessage={t(isOpen ? 'offers.noneYet' : 'offers.none')}
                renderItem={(offer) => (
                    <OfferCard
                        offer={offer}
                        actions={
                            isOpen && (
                                <Button
                                    label={t('offers.accept', { amount: offer.amountPaise })}
                                    onPress={() =>
                                        navigation.navigate('Checkout', {
                                            taskId: task.id,
                                            helperId: offer.helperId,
                                        })
                                    }
                                    style={tw`min-h-12 grow`}
                                />
                            )
                        }
                    />
                )}
            />
        </Section>
    );
}
