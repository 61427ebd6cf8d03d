import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import InviteCard from '../components/money/InviteCard';
import PersonRow from '../components/people/PersonRow';
import Badge from '../components/ui/Badge';
import Card from '../components/ui/Card';
import ListRow from '../components/ui/ListRow';
import PagedList from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import SegmentedTabs from '../components/ui/SegmentedTabs';
import { formatDay } from '../helpers/dates';
import { getCreditEntriesSource, getReferralsSource } from '../helpers/ledger';
import useLiveList from '../hooks/useLiveList';
import { useSession } from '../stores/session';

function CreditEntryRow({ item: { reason, delta, createdAt } }) {
    const { t } = useTranslation();
    return (
        <ListRow
            icon={delta > 0 ? 'plus' : 'minus'}
            tone={delta > 0 ? 'positive' : 'neutral'}
            label={t(`credits.reasons.${reason}`)}
            hint={formatDay(createdAt)}
            value={delta > 0 ? `+${delta}` : `−${-delta}`}
        />
    );
}

function ReferralRow({ item: { refereeId, status } }) {
    const { t } = useTranslation();
    return (
        <PersonRow
            userId={refereeId}
            subtitle={
                <Badge
                    tone={status === 'rewarded' ? 'positive' : 'neutral'}
                    label={t(`referral.statuses.${status}`)}
                />
            }
        />
    );
}

const HISTORIES = {
    entries: { getSource: getCreditEntriesSource, Row: CreditEntryRow },
    invitations: { getSource: getReferralsSource, Row: ReferralRow },
};

export default function CreditsScreen() {
    const { t } = useTranslation();
    const { userId, account } = useSession();
    const [historyName, setHistoryName] = useState('entries');
    const { getSource, Row } = HISTORIES[historyName];
    const list = useLiveList(getSource(userId));
    return (
        <Screen title={t('credits.title')}>
            <PagedList
                list={list}
                header={
                    <>
                        <Card>
                            <ListRow
                                icon="ticket-percent-outline"
                                label={t('checkout.creditBalance', { count: account.credits })}
                                hint={t('credits.hint')}
                            />
                        </Card>
                        <InviteCard />
                        <SegmentedTabs
                            values={Object.keys(HISTORIES)}
                            value={historyName}
                            getLabel={(name) => t(`credits.histories.${name}`)}
                            onChange={setHistoryName}
                        />
                    </>
                }
                renderItem={(item) => (
                    <Card>
                        <Row item={item} />
                    </Card>
                )}
                emptyState={{
                    icon: 'gift-outline',
                    title: t('credits.emptyTitle'),
                    message: t('credits.emptyMessage'),
                }}
            />
        </Screen>
    );
}
