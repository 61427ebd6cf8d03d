import ErrorBanner from '../../components/ui/ErrorBanner';
import ListRow from '../../components/ui/ListRow';
import Sheet from '../../components/ui/Sheet';
import { formatRupees } from '../../functions/domain/money';
import useAction from '../../hooks/useAction';
import { sendDevCommand } from './devState';

const TEST_CARDS = [
    { scenario: 'pay', tone: 'positive', label: 'Test card that pays', hint: '•••• 4242' },
    { scenario: 'decline', tone: 'danger', label: 'Test card that declines', hint: '•••• 0002' },
    {
        scenario: 'stayPending',
        tone: 'attention',
        label: 'Slow bank',
        hint: 'Pays after 10 minutes',
    },
    {
        scenario: 'timeOut',
        tone: 'attention',
        label: 'Bank timeout',
        hint: 'Fails after 10 minutes',
    },
    {
        scenario: 'payLate',
        tone: 'neutral',
        label: 'Late success',
        hint: 'Fails, then pays after 2 days',
    },
    {
        scenario: 'chargeBack',
        tone: 'neutral',
        label: 'Chargeback',
        hint: 'Pays, then is charged back after a day',
    },
];

export default function TestCardSheet({ request: { order, close } }) {
    const { run, error } = useAction(async (scenario) => {
        await sendDevCommand('submitAttempt', { ...order, scenario });
        close();
    });
    return (
        <Sheet title={`Test payment of ${formatRupees(order.amountPaise)}`} onClose={close}>
            {TEST_CARDS.map(({ scenario, ...rowProps }) => (
                <ListRow
                    key={scenario}
                    icon="credit-card-outline"
                    onPress={() => run(scenario)}
                    {...rowProps}
                />
            ))}
            <ErrorBanner error={error} />
        </Sheet>
    );
}
