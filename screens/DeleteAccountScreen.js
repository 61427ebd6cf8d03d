import { useTranslation } from 'react-i18next';
import StatusBadge from '../components/tasks/StatusBadge';
import TaskCard from '../components/tasks/TaskCard';
import Banner from '../components/ui/Banner';
import Card from '../components/ui/Card';
import ConfirmButton from '../components/ui/ConfirmButton';
import DataBoundary from '../components/ui/DataBoundary';
import IconText from '../components/ui/IconText';
import Screen from '../components/ui/Screen';
import ScrollBody from '../components/ui/ScrollBody';
import useAccountDeletion from '../hooks/useAccountDeletion';

const EFFECT_ICONS = {
    cancelled: 'cancel',
    erased: 'eraser',
    kept: 'archive-outline',
    money: 'cash',
};

export default function DeleteAccountScreen() {
    const { t } = useTranslation();
    const deletion = useAccountDeletion();
    return (
        <Screen title={t('actions.deleteAccount.label')}>
            <DataBoundary request={deletion}>
                {({ blockingTasks, owedPaise }) => (
                    <ScrollBody
                        footer={
                            <ConfirmButton
                                variant="danger"
                                textKey="actions.deleteAccount"
                                disabled={blockingTasks.length > 0}
                                onConfirm={deletion.confirmDeletion}
                            />
                        }
                    >
                        {blockingTasks.length > 0 && (
                            <Banner tone="danger" message={t('errors.deletionBlocked')} />
                        )}
                        {blockingTasks.map((task) => (
                            <TaskCard
                                key={task.id}
                                task={task}
                                badge={<StatusBadge status={task.status} />}
                            />
                        ))}
                        {owedPaise > 0 && (
                            <Banner message={t('deletion.owed', { amount: owedPaise })} />
                        )}
                        <Card>
                            {Object.entries(EFFECT_ICONS).map(([effect, icon]) => (
                                <IconText
                                    key={effect}
                                    variant="body"
                                    icon={icon}
                                    label={t(`deletion.effects.${effect}`)}
                                />
                            ))}
                        </Card>
                    </ScrollBody>
                )}
            </DataBoundary>
        </Screen>
    );
}
