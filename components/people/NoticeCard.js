import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../helpers/dates';
import useAppTheme from '../../hooks/useAppTheme';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

// Keyed by the first segment of the notice's link.
const ICONS = {
    task: 'tag-outline',
    job: 'briefcase-outline',
    user: 'star-outline',
    earnings: 'wallet-outline',
    payout: 'bank-outline',
    payments: 'receipt-text-outline',
    credits: 'gift-outline',
    chat: 'chat-outline',
    sanction: 'shield-alert-outline',
};

export default function NoticeCard({ notice: { type, values, link, createdAt }, isUnread }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const linkTo = useLinkTo();
    const time = formatTime(createdAt, 'time');
    return (
        <Card style={[tw`py-3`, isUnread && tw`border-accent`]}>
            <ListRow
                icon={ICONS[link.split('/')[0]]}
                tone={isUnread ? 'attention' : 'neutral'}
                label={t(`notices:${type}`, values)}
                hint={isUnread ? `${t('inbox.new')} · ${time}` : time}
                onPress={() => linkTo(`/${link}`)}
            />
        </Card>
    );
}
