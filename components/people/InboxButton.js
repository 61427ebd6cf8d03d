import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useAppTheme from '../../hooks/useAppTheme';
import useInbox from '../../hooks/useInbox';
import CountBadge from '../ui/CountBadge';
import IconButton from '../ui/IconButton';

export default function InboxButton() {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const navigation = useNavigation();
    const unreadCount = useInbox().unreadNotices.length;
    return (
        <IconButton
            icon="bell-outline"
            colour="onHeader"
            label={unreadCount > 0 ? t('inbox.withUnread', { unreadCount }) : t('inbox.title')}
            onPress={() => navigation.navigate('Inbox')}
            style={tw`bg-headerInset`}
        >
            <CountBadge count={unreadCount} style={tw`absolute -right-1 -top-1`} />
        </IconButton>
    );
}
