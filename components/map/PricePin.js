import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRupees } from '../../functions/domain/money';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

const ANCHOR_SIZE = { width: 140, height: 44 };

/** The price of one task, or the count of a cluster. */
export default function PricePin({ pin: { x, y, tasks }, isSelected, onPress }) {
    const { t } = useTranslation();
    const { tw, getCategoryStyle } = useAppTheme();
    const [task] = tasks;
    const isCluster = tasks.length > 1;
    const text = isCluster
        ? t('browse.taskCount', { count: tasks.length })
        : formatRupees(task.budgetPaise);
    const colour = isSelected ? 'onAccent' : 'onPrimary';
    const position = { left: x - ANCHOR_SIZE.width / 2, top: y - ANCHOR_SIZE.height / 2 };
    return (
        <View
            style={[
                tw`absolute items-center`,
                ANCHOR_SIZE,
                position,
                { pointerEvents: 'box-none' },
            ]}
        >
            <Touchable
                aria-label={isCluster ? text : `${task.title}, ${text}`}
                onPress={onPress}
                style={tw`h-11 justify-center`}
            >
                <View
                    style={tw`flex-row items-center gap-1 rounded-full border-2 border-surface px-2 py-1 ${isSelected ? 'bg-accent' : 'bg-primary'}`}
                >
                    {!isCluster && (
                        <Icon
                            name={getCategoryStyle(task.category).icon}
                            size={14}
                            colour={colour}
                        />
                    )}
                    <AppText variant="micro" colour={colour}>
                        {text}
                    </AppText>
                </View>
            </Touchable>
        </View>
    );
}
