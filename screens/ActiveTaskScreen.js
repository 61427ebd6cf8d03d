import { useTranslation } from 'react-i18next';
import JobBody from '../components/jobs/JobBody';
import DataBoundary from '../components/ui/DataBoundary';
import Screen from '../components/ui/Screen';
import useJob from '../hooks/useJob';

export default function ActiveTaskScreen({ route }) {
    const { t } = useTranslation();
    const request = useJob(route.params.taskId);
    return (
        <Screen title={t('job.title')}>
            <DataBoundary request={request}>{(task) => <JobBody task={task} />}</DataBoundary>
        </Screen>
    );
}
