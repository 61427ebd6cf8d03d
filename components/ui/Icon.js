import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import useAppTheme from '../../hooks/useAppTheme';

/** A decorative icon. `colour` is a colour role of the theme or a hex value. */
export default function Icon({ name, size = 22, colour = 'muted' }) {
    const { colours } = useAppTheme();
    return (
        <MaterialDesignIcons
            aria-hidden
            name={name}
            size={size}
            color={colours[colour] ?? colour}
        />
    );
}
