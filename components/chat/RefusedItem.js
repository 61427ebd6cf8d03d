import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getReasonMessage } from '../../helpers/errors';
import useAppTheme from '../../hooks/useAppTheme';
import { removeOutboxItem, retryOutboxItem } from '../../stores/outbox';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';

/** The reason why an outbox item was refused, with Retry and Remove. */
export default function RefusedItem({ item: { id, reason, reasonValues } }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    return (
        <View style={tw`gap-2`}>
            <AppText
                role="alert"
                variant="caption"
                colour="danger"
            >{`${t('chat.notSent')} ${getReasonMessage(reason, reasonValues)}`}</AppText>
            <View style={tw`flex-row flex-wrap gap-2`}>
                <Chip label={t('common.retry')} onPress={() => retryOutboxItem(id)} />
                <Chip label={t('common.remove')} onPress={() => removeOutboxItem(id)} />
            </View>
        </View>
    );
}
