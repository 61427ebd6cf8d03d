import { useTranslation } from 'react-i18next';
import { getHomeLocation } from '../../helpers/account';
import useAppTheme from '../../hooks/useAppTheme';
import { useAccount } from '../../stores/session';
import { useLastOrigin } from '../../stores/viewPreferences';
import AreaMap from '../map/AreaMap';
import PersonRow from '../people/PersonRow';
import Card from '../ui/Card';
import IconText from '../ui/IconText';
import OfflineBanner from '../ui/OfflineBanner';
import ScrollBody from '../ui/ScrollBody';
import Section from '../ui/Section';
import TaskSummary from './TaskSummary';

const APPROXIMATE_RADIUS_KM = 0.5;

/** What every reader sees of a task, around the `children` and `footer` of their role. */
export default function TaskDetailBody({ task, footer, children }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const home = getHomeLocation(useAccount());
    const origin = useLastOrigin().origin ?? home;
    return (
        <ScrollBody footer={footer}>
            <OfflineBanner message={t('offline.savedData')} />
            <TaskSummary task={task} origin={task.role === 'poster' ? null : origin} />
            {children}
            <Section title={t('task.postedBy')}>
                <Card>
                    <PersonRow userId={task.posterId} />
                </Card>
            </Section>
            {task.mode === 'in_person' && (
                <Section title={t('task.approximateArea')}>
                    <AreaMap
                        key={task.geohash}
                        isStatic
                        origin={task}
                        spanKm={4}
                        shadedKm={APPROXIMATE_RADIUS_KM}
                        style={tw`h-52`}
                    />
                    <IconText icon="lock-outline" label={t('task.addressHidden')} />
                </Section>
            )}
        </ScrollBody>
    );
}
