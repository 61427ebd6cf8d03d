import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipGroup from '../components/forms/ChipGroup';
import MoneyCard from '../components/money/MoneyCard';
import PagedList from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import { SUPPORT_QUEUES } from '../functions/domain/supportCases';
import { fetchCasePage } from '../helpers/support';
import useFetchedList from '../hooks/useFetchedList';

export default function SupportDeskScreen({ navigation }) {
    const { t } = useTranslation();
    const [queue, setQueue] = useState(SUPPORT_QUEUES[0]);
    // Loads again on each focus, so that a decided case leaves the queue.
    const cases = useFetchedList(fetchCasePage, useIsFocused() ? { queue } : null);
    return (
        <Screen title={t('support.title')}>
            <PagedList
                list={cases}
                onRefresh={cases.retry}
                header={
                    <ChipGroup
                        values={SUPPORT_QUEUES}
                        value={queue}
                        getLabel={(name) => t(`support.queues.${name}`)}
                        onChange={setQueue}
                    />
                }
                renderItem={({ id, kind, title, amountPaise, sanctionAction, createdAt }) => (
                    <MoneyCard
                        title={title}
                        amountPaise={amountPaise}
                        timeMs={createdAt}
                        statusLabel={t(`support.kinds.${kind}`, { context: sanctionAction })}
                        tone="attention"
                        onPress={() => navigation.navigate('SupportCase', { caseId: id })}
                    />
                )}
                emptyState={{
                    icon: 'check-all',
                    title: t('support.emptyTitle'),
                    message: t('support.emptyMessage'),
                }}
            />
        </Screen>
    );
}
