import { useTranslation } from 'react-i18next';
import useReceivedOffers from '../../hooks/useReceivedOffers';
import ChipGroup from '../forms/ChipGroup';
import InlineList from '../ui/InlineList';
import Section from '../ui/Section';
import OfferActions from './OfferActions';
import OfferCard from './OfferCard';

const OFFER_SORTS = ['price', 'rating'];

export default function ReceivedOffers({ task }) {
    const { t } = useTranslation();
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
                        actions={isOpen && <OfferActions task={task} offer={offer} />}
                    />
                )}
            />
        </Section>
    );
}
