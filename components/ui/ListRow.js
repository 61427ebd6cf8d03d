import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** A row with an icon, a label, and an optional hint, value and chevron. */
export default function ListRow({ icon, tone, label, hint, value, onPress }) {
    const { tw } = useAppTheme();
    const Container = onPress ? Touchable : View;
    return (
        <Container onPress={onPress} style={tw`min-h-11 flex-row items-center gap-3`}>
            <IconTile icon={icon} tone={tone} />
            <View style={tw`flex-1`}>
                <AppText>{label}</AppText>
                {Boolean(hint) && (
                    <AppText variant="caption" colour="muted">
                        {hint}
                    </AppText>
                )}
            </View>
            {value !== undefined && <AppText variant="strong">{value}</AppText>}
            {onPress && <Icon name="chevron-right" />}
        </Container>
    );
}
