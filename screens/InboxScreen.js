import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import NoticeCard from '../components/people/NoticeCard';
import PagedList from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import { formatDay } from '../helpers/dates';
import { INBOX_MARKER_ID } from '../helpers/notices';
import useInbox from '../hooks/useInbox';
import useReadMarker from '../hooks/useReadMarker';

export default function InboxScreen() {
    const { t } = useTranslation();
    const inbox = useInbox();
    // What was unread on arrival stays highlighted after the marker moves.
    const [initialReadAt] = useState(inbox.readAt);
    useReadMarker(INBOX_MARKER_ID, inbox.unreadNotices[0]?.createdAt);
    return (
        <Screen title={t('inbox.title')}>
            <PagedList
                list={inbox}
                getSectionTitle={(notice) => formatDay(notice.createdAt)}
                renderItem={(notice) => (
                    <NoticeCard notice={notice} isUnread={notice.createdAt > initialReadAt} />
                )}
                emptyState={{
                    icon: 'bell-outline',
                    title: t('inbox.emptyTitle'),
                    message: t('inbox.emptyMessage'),
                }}
            />
        </Screen>
    );
}
