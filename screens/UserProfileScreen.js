import { useTranslation } from 'react-i18next';
import ProfileSummary from '../components/people/ProfileSummary';
import ReviewCard from '../components/people/ReviewCard';
import SafetyButton from '../components/safety/SafetyButton';
import DataBoundary from '../components/ui/DataBoundary';
import PagedList from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import { getProfileSource } from '../helpers/account';
import { getReceivedReviewsSource } from '../helpers/reviews';
import useDocument from '../hooks/useDocument';
import useLiveList from '../hooks/useLiveList';

export default function UserProfileScreen({ route }) {
    const { t } = useTranslation();
    const { userId } = route.params;
    const profileRequest = useDocument(getProfileSource(userId));
    const reviews = useLiveList(getReceivedReviewsSource(userId));
    return (
        <Screen
            title={t('tabs.profile')}
            headerActions={<SafetyButton targetId={userId} subject="profile" />}
        >
            <DataBoundary request={profileRequest}>
                {(profile) => (
                    <PagedList
                        list={reviews}
                        header={<ProfileSummary profile={profile} />}
                        getSectionTitle={() => t('review.listTitle')}
                        renderItem={(review) => <ReviewCard review={review} />}
                        emptyState={{
                            icon: 'star-outline',
                            title: t('people.noRating'),
                            message: t('review.emptyMessage'),
                        }}
                    />
                )}
            </DataBoundary>
        </Screen>
    );
}
