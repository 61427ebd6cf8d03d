import { View } from 'react-native';
import { playSelectionHaptic } from '../../helpers/haptics';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';
import Touchable from './Touchable';

export default function SegmentedTabs({ values, value, getLabel, onChange, isOnHeader = false }) {
    const { tw } = useAppTheme();
    const colours = isOnHeader
        ? {
              track: 'headerInset',
              text: 'onHeaderMuted',
              selected: 'onHeader',
              selectedText: 'header',
          }
        : { track: 'surfaceMuted', text: 'muted', selected: 'primary', selectedText: 'onPrimary' };
    return (
        <View role="tablist" style={tw`flex-row rounded-2xl p-0.5 bg-${colours.track}`}>
            {values.map((option) => (
                <Touchable
                    key={option}
                    role="tab"
                    aria-selected={option === value}
                    onPress={() => {
                        playSelectionHaptic();
                        onChange(option);
                    }}
                    style={[
                        tw`min-h-11 flex-1 justify-center rounded-[14px] px-2`,
                        option === value && tw`bg-${colours.selected}`,
                    ]}
                >
                    <AppText
                        variant="label"
                        colour={option === value ? colours.selectedText : colours.text}
                        style={tw`text-center`}
                    >
                        {getLabel(option)}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}
