import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import Touchable from './Touchable';

export default function Card({ style, ...props }) {
    const { tw } = useAppTheme();
    const Container = props.onPress ? Touchable : View;
    return (
        <Container
            style={[tw`gap-3 overflow-hidden rounded-2xl border border-line bg-surface p-4`, style]}
            {...props}
        />
    );
}
