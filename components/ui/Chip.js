import { playSelectionHaptic } from '../../helpers/haptics';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A button, or a radio button if `isSelected` is defined. */
export default function Chip({ label, icon, isSelected, onPress, ...touchableProps }) {
    const { tw } = useAppTheme();
    const colour = isSelected ? 'onPrimary' : 'ink';
    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            onPress={() => {
                playSelectionHaptic();
                onPress();
            }}
            style={[
                tw`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-3xl border px-3.5 py-1`,
                isSelected ? tw`border-primary bg-primary` : tw`border-line bg-surface`,
            ]}
            {...touchableProps}
        >
            {icon && <Icon name={icon} size={18} colour={isSelected ? colour : 'primary'} />}
            <AppText variant="label" colour={colour} style={tw`shrink`}>
                {label}
            </AppText>
        </Touchable>
    );
}
