import { useState } from 'react';
import { TextInput, View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from '../ui/AppText';

export default function TextBox({
    label,
    prefix,
    variant = 'body',
    isInvalid,
    style,
    onFocus,
    onBlur,
    ...inputProps
}) {
    const { tw, colours, isDark, textStyles } = useAppTheme();
    // A line height misaligns the text of a single-line input on iOS.
    const { fontFamily, fontSize, top } = textStyles[variant];
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View
            style={[
                tw`flex-row items-center gap-2 rounded-xl border border-lineStrong bg-surface px-3.5`,
                inputProps.readOnly && tw`border-line bg-surfaceMuted`,
                isFocused && [
                    tw`border-primary`,
                    { boxShadow: `0 0 0 1px ${colours[isInvalid ? 'danger' : 'primary']}` },
                ],
                isInvalid && tw`border-danger`,
            ]}
        >
            {prefix && (
                <AppText variant={variant} colour="muted">
                    {prefix}
                </AppText>
            )}
            <TextInput
                aria-label={label}
                placeholderTextColor={colours.muted}
                cursorColor={colours.primary}
                keyboardAppearance={isDark ? 'dark' : 'light'}
                textAlignVertical={inputProps.multiline ? 'top' : 'center'}
                onFocus={() => {
                    setIsFocused(true);
                    onFocus?.();
                }}
                onBlur={() => {
                    setIsFocused(false);
                    onBlur?.();
                }}
                style={[
                    tw`relative min-w-0 flex-1 py-2.5 text-ink ${inputProps.multiline ? 'min-h-24' : 'min-h-12'}`,
                    { fontFamily, fontSize, top, outlineWidth: 0, outlineStyle: 'solid' },
                    style,
                ]}
                {...inputProps}
            />
        </View>
    );
}
