import { useTranslation } from 'react-i18next';
import JobEventForm from '../components/jobs/JobEventForm';
import DataBoundary from '../components/ui/DataBoundary';
import Screen from '../components/ui/Screen';
import useJob from '../hooks/useJob';

export default function JobEventScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { taskId, event } = route.params;
    const request = useJob(taskId);
    return (
        <Screen title={t(`actions.${event}.label`)}>
            <DataBoundary request={request}>
                {(task) => <JobEventForm task={task} event={event} onSent={navigation.goBack} />}
            </DataBoundary>
        </Screen>
    );
}
