import { useTranslation } from 'react-i18next';
import InboxButton from '../components/people/InboxButton';
import SuspensionBanner from '../components/safety/SuspensionBanner';
import PostedTaskList from '../components/tasks/PostedTaskList';
import WorkList from '../components/tasks/WorkList';
import TourStarter from '../components/tour/TourStarter';
import IconText from '../components/ui/IconText';
import SegmentedTabs from '../components/ui/SegmentedTabs';
import TabScreen from '../components/ui/TabScreen';
import { getLocalName } from '../helpers/i18n';
import useHomeLists from '../hooks/useHomeLists';
import { useSession } from '../stores/session';
import { useHomeSegment } from '../stores/viewPreferences';

const SEGMENTS = ['tasks', 'work'];

export default function HomeScreen() {
    const { t } = useTranslation();
    const { profile, account } = useSession();
    const { segment } = useHomeSegment();
    const { postedTasks, work } = useHomeLists();
    return (
        <TabScreen
            title={t('home.greeting', { name: profile.name.split(' ')[0] })}
            subtitle={
                <IconText
                    icon="home-outline"
                    colour="onHeaderMuted"
                    label={getLocalName(account.homeNames)}
                />
            }
            headerActions={<InboxButton />}
            headerContent={
                <>
                    <SuspensionBanner />
                    <SegmentedTabs
                        isOnHeader
                        values={SEGMENTS}
                        value={segment}
                        getLabel={(option) => t(`home.segments.${option}`)}
                        onChange={(option) => useHomeSegment.setState({ segment: option })}
                    />
                </>
            }
        >
            {segment === 'tasks' ? <PostedTaskList list={postedTasks} /> : <WorkList list={work} />}
            <TourStarter />
        </TabScreen>
    );
}
