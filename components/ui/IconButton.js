import useAppTheme from '../../hooks/useAppTheme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
    icon,
    label,
    colour = 'ink',
    style,
    children,
    ...touchableProps
}) {
    const { tw } = useAppTheme();
    return (
        <Touchable
            aria-label={label}
            style={[tw`h-11 w-11 items-center justify-center rounded-full`, style]}
            {...touchableProps}
        >
            <Icon name={icon} size={24} colour={colour} />
            {children}
        </Touchable>
    );
}
