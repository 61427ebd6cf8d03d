import { useTranslation } from 'react-i18next';
import InviteCard from '../components/money/InviteCard';
import PayoutPrompt from '../components/money/PayoutPrompt';
import DisplaySettings from '../components/people/DisplaySettings';
import ProfileSummary from '../components/people/ProfileSummary';
import Card from '../components/ui/Card';
import ConfirmButton from '../components/ui/ConfirmButton';
import ErrorBanner from '../components/ui/ErrorBanner';
import IconButton from '../components/ui/IconButton';
import ListRow from '../components/ui/ListRow';
import ScrollBody from '../components/ui/ScrollBody';
import TabScreen from '../components/ui/TabScreen';
import { formatRupees } from '../functions/domain/money';
import { downloadOwnData } from '../helpers/account';
import { fetchHasSupportRole, signOutUser } from '../helpers/auth';
import { getEarnedPaise, getEarningsSource } from '../helpers/ledger';
import useAction from '../hooks/useAction';
import useAppTheme from '../hooks/useAppTheme';
import useAsyncValue from '../hooks/useAsyncValue';
import useDocument from '../hooks/useDocument';
import { useSession } from '../stores/session';

export default function ProfileScreen({ navigation }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const { userId, profile, account } = useSession();
    const { data: earnings } = useDocument(getEarningsSource(userId));
    const { data: hasSupportRole } = useAsyncValue(fetchHasSupportRole, userId);
    const download = useAction(downloadOwnData);
    const linkTo = (screenName, params) => () => navigation.navigate(screenName, params);
    return (
        <TabScreen
            title={t('tabs.profile')}
            headerActions={
                <IconButton
                    icon="pencil-outline"
                    colour="onHeader"
                    label={t('profileForm.editTitle')}
                    onPress={linkTo('EditProfile')}
                    style={tw`bg-headerInset`}
                />
            }
        >
            <ScrollBody>
                <ProfileSummary profile={profile} />
                <PayoutPrompt />
                <Card>
                    {hasSupportRole && (
                        <ListRow
                            icon="headset"
                            tone="attention"
                            label={t('support.title')}
                            onPress={linkTo('SupportDesk')}
                        />
                    )}
                    <ListRow
                        icon="wallet-outline"
                        label={t('earnings.title')}
                        value={earnings && formatRupees(getEarnedPaise(earnings))}
                        onPress={linkTo('Earnings')}
                    />
                    <ListRow
                        icon="bank-outline"
                        label={t('payout.title')}
                        hint={account.payoutLabel ?? t('payout.notAdded')}
                        onPress={linkTo('PayoutDetails')}
                    />
                    <ListRow
                        icon="receipt-text-outline"
                        label={t('payments.title')}
                        onPress={linkTo('Payments')}
                    />
                    <ListRow
                        icon="ticket-percent-outline"
                        label={t('credits.title')}
                        value={account.credits}
                        onPress={linkTo('Credits')}
                    />
                    <ListRow
                        icon="star-outline"
                        label={t('review.listTitle')}
                        value={profile.ratingCount}
                        onPress={linkTo('UserProfile', { userId })}
                    />
                </Card>
                <Card>
                    <ListRow
                        icon="bell-ring-outline"
                        label={t('alerts.title')}
                        hint={t(
                            account.alerts.isAvailable ? 'alerts.available' : 'alerts.unavailable',
                        )}
                        onPress={linkTo('AlertSettings')}
                    />
                </Card>
                <InviteCard />
                <DisplaySettings />
                <Card>
                    <ListRow
                        icon="help-circle-outline"
                        tone="neutral"
                        label={t('help.title')}
                        onPress={linkTo('Help')}
                    />
                    <ListRow
                        icon="cancel"
                        tone="neutral"
                        label={t('safety.blockedTitle')}
                        onPress={linkTo('BlockedUsers')}
                    />
                    <ListRow
                        icon="download-outline"
                        tone="neutral"
                        label={t('profile.download')}
                        hint={download.isRunning && t('common.loading')}
                        onPress={download.run}
                    />
                    <ErrorBanner error={download.error} />
                    <ListRow
                        icon="delete-outline"
                        tone="danger"
                        label={t('actions.deleteAccount.label')}
                        onPress={linkTo('DeleteAccount')}
                    />
                </Card>
                <ConfirmButton
                    variant="secondary"
                    icon="logout"
                    textKey="actions.signOut"
                    onConfirm={signOutUser}
                />
            </ScrollBody>
        </TabScreen>
    );
}
