import { ActivityIndicator } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
    main: { classes: 'bg-accent min-h-13', colour: 'onAccent' },
    secondary: { classes: 'bg-primarySoft min-h-12', colour: 'primary' },
    danger: { classes: 'bg-dangerSoft min-h-12', colour: 'danger' },
    text: { classes: 'min-h-11', colour: 'primary' },
};

export default function Button({
    label,
    icon,
    variant = 'main',
    isLoading = false,
    disabled,
    style,
    ...touchableProps
}) {
    const { tw, colours } = useAppTheme();
    const { classes, colour } = VARIANTS[variant];
    return (
        <Touchable
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            style={[
                tw`flex-row items-center justify-center gap-2 rounded-2xl px-4 py-2 ${classes}`,
                style,
            ]}
            {...touchableProps}
        >
            {isLoading && <ActivityIndicator aria-hidden color={colours[colour]} />}
            {icon && !isLoading && <Icon name={icon} size={20} colour={colour} />}
            <AppText variant="strong" colour={colour} style={tw`shrink text-center`}>
                {label}
            </AppText>
        </Touchable>
    );
}
