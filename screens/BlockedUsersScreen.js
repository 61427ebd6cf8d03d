import { useTranslation } from 'react-i18next';
import PersonRow from '../components/people/PersonRow';
import UnblockButton from '../components/safety/UnblockButton';
import Card from '../components/ui/Card';
import PagedList from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import { useAccount } from '../stores/session';

export default function BlockedUsersScreen() {
    const { t } = useTranslation();
    const { blockedIds } = useAccount();
    return (
        <Screen title={t('safety.blockedTitle')}>
            <PagedList
                list={{ items: blockedIds.map((id) => ({ id })) }}
                renderItem={({ id }) => (
                    <Card>
                        <PersonRow userId={id} />
                        <UnblockButton targetId={id} />
                    </Card>
                )}
                emptyState={{
                    icon: 'shield-check-outline',
                    title: t('safety.noneBlocked'),
                    message: t('safety.blockHint'),
                }}
            />
        </Screen>
    );
}
