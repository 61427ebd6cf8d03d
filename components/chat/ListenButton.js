import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../helpers/errors';
import { speakTexts, stopSpeaking } from '../../helpers/speech';
import useAction from '../../hooks/useAction';
import { showToast } from '../../stores/toast';
import IconButton from '../ui/IconButton';

export default function ListenButton({ texts, ...buttonProps }) {
    const { t } = useTranslation();
    const { run, isRunning } = useAction(() =>
        speakTexts(texts).catch((error) => showToast(getErrorMessage(error))),
    );
    const stopOwnSpeech = useEffectEvent(() => isRunning && stopSpeaking());
    useEffect(
        () => () => {
            stopOwnSpeech();
        },
        [],
    );
    return (
        <IconButton
            icon={isRunning ? 'stop-circle-outline' : 'volume-high'}
            label={t(isRunning ? 'chat.stopListening' : 'chat.listen')}
            onPress={isRunning ? stopSpeaking : run}
            {...buttonProps}
        />
    );
}
