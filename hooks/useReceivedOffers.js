import { useEffect, useState } from 'react';
import { getProfileSource } from '../helpers/account';
import { fetchRecord } from '../helpers/database';
import { getReceivedOffersSource } from '../helpers/offers';
import useAsyncValue from './useAsyncValue';
import useLiveList from './useLiveList';

async function fetchRatings(helperIds) {
    const profiles = await Promise.all(
        helperIds.map((id) => fetchRecord(getProfileSource(id).path)),
    );
    return Object.fromEntries(profiles.map(({ id, ratingAvg }) => [id, ratingAvg]));
}

/** The offers on the user's own `task`, sorted by 'price' or 'rating'. */
export default function useReceivedOffers(task) {
    const list = useLiveList(getReceivedOffersSource(task));
    const [sort, setSort] = useState('price');
    // The server orders by price, so the best-rated helper can be on any page.
    useEffect(() => {
        if (sort === 'rating' && list.hasMore) {
            list.loadMore();
        }
    });
    const helperIds =
        sort === 'rating' && list.items ? list.items.map((offer) => offer.helperId) : [];
    const { data: ratings } = useAsyncValue(fetchRatings, helperIds);
    const getRating = (offer) => ratings?.[offer.helperId] ?? 0;
    // The sort is stable, so equal or unloaded ratings keep the price order.
    const items =
        list.items && [...list.items].sort((first, second) => getRating(second) - getRating(first));
    return { ...list, items, sort, setSort };
}
