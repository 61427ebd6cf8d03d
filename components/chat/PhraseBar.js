import { memo, useState } from 'react';
import { ScrollView } from 'react-native';
import { PHRASES, listPhraseKeys } from '../../functions/domain/phrases';
import { formatPhrase } from '../../helpers/messageText';
import useAppTheme from '../../hooks/useAppTheme';
import Chip from '../ui/Chip';
import PhraseValueSheet from './PhraseValueSheet';

function PhraseBar({ task, onSend }) {
    const { tw } = useAppTheme();
    const [openKey, setOpenKey] = useState(null);
    return (
        <>
            <ScrollView
                horizontal
                keyboardShouldPersistTaps="handled"
                showsHorizontalScrollIndicator={false}
                style={tw`-mx-3 grow-0`}
                contentContainerStyle={tw`gap-2 px-3`}
            >
                {listPhraseKeys(task, task.role ?? 'helper').map((phraseKey) => (
                    <Chip
                        key={phraseKey}
                        label={formatPhrase(phraseKey)}
                        onPress={() =>
                            PHRASES[phraseKey].valueType
                                ? setOpenKey(phraseKey)
                                : onSend({ phraseKey })
                        }
                    />
                ))}
            </ScrollView>
            {openKey && (
                <PhraseValueSheet
                    phraseKey={openKey}
                    budgetPaise={task.budgetPaise}
                    onSend={onSend}
                    onClose={() => setOpenKey(null)}
                />
            )}
        </>
    );
}

// The composer renders on each keystroke and each message.
export default memo(PhraseBar);
