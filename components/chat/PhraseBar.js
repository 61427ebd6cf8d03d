import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { listNearbyAmounts } from '../../functions/domain/money';
import { PHRASES, listPhraseKeys } from '../../functions/domain/phrases';
import { formatPhrase } from '../../helpers/messageText';
import useAppTheme from '../../hooks/useAppTheme';
import Chip from '../ui/Chip';
import IconButton from '../ui/IconButton';
import PhraseValueSheet from './PhraseValueSheet';

/** The ready phrases in one row, which expands to show them all. */
function PhraseBar({ task, isExpanded, onExpandedChange, onSend }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const [openKey, setOpenKey] = useState(null);

    function selectPhrase(phraseKey) {
        onExpandedChange(false);
        if (PHRASES[phraseKey].valueType) {
            setOpenKey(phraseKey);
        } else {
            onSend({ phraseKey });
        }
    }

    function toggleExpanded() {
        Keyboard.dismiss();
        onExpandedChange(!isExpanded);
    }

    return (
        <View style={tw`-mr-3 flex-row items-end gap-2`}>
            <IconButton
                icon={isExpanded ? 'chevron-down' : 'translate'}
                colour="primary"
                label={t('chat.allPhrases')}
                aria-expanded={isExpanded}
                onPress={toggleExpanded}
                style={tw`bg-primarySoft`}
            />
            <ScrollView
                horizontal={!isExpanded}
                keyboardShouldPersistTaps="handled"
                showsHorizontalScrollIndicator={false}
                style={tw`max-h-72 flex-1`}
                contentContainerStyle={tw`flex-row gap-2 pr-3 ${isExpanded ? 'flex-wrap' : ''}`}
            >
                {listPhraseKeys(task, task.role ?? 'helper').map((phraseKey) => (
                    <Chip
                        key={phraseKey}
                        label={formatPhrase(phraseKey)}
                        onPress={() => selectPhrase(phraseKey)}
                    />
                ))}
            </ScrollView>
            {openKey && (
                <PhraseValueSheet
                    phraseKey={openKey}
                    suggestedAmounts={listNearbyAmounts(task.budgetPaise)}
                    onSend={onSend}
                    onClose={() => setOpenKey(null)}
                />
            )}
        </View>
    );
}

// The composer renders on each keystroke and each message.
export default memo(PhraseBar);
